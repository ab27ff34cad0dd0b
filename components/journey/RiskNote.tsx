import { mdiAlertCircleOutline, mdiAlertOutline, mdiSwapHorizontal } from '@mdi/js';
import type { ReactElement } from 'react';

import { costOfMissingMin, type Change } from '@/lib/domain/comparison/timing';

import { Note } from './Note';

const COSTLY_MISS_MIN = 30;

/** Warns only where there is something to lose, so that a warning still means something. No change: a cancellation. */
export function RiskNote({ change, text }: { change: Change | null; text: string }): ReactElement {
  if (!change || change.state === 'broken') return <Note icon={mdiAlertCircleOutline} tone="danger" text={text} />;
  const risky = change.state === 'tight' || (costOfMissingMin(change) ?? 0) >= COSTLY_MISS_MIN;
  return risky ? (
    <Note icon={mdiAlertOutline} tone="warning" text={text} />
  ) : (
    <Note icon={mdiSwapHorizontal} text={text} />
  );
}
