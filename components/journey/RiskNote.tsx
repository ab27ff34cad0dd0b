import { mdiAlertCircleOutline, mdiAlertOutline, mdiSwapHorizontal } from '@mdi/js';
import type { ReactElement } from 'react';

import { costOfMissingMin, type Change } from '@/lib/domain/comparison/timing';

import { Text } from '../ui/Text';
import { Note } from './Note';

const COSTLY_MISS_MIN = 30;

interface Props {
  change: Change | null;
  text: string;
  /** With nothing to warn of, it has no icon. */
  plain?: boolean;
}

/** Warns only where there is something to lose, so that a warning still means something. No change: a cancellation. */
export function RiskNote({ change, text, plain }: Props): ReactElement {
  if (!change || change.state === 'broken') return <Note icon={mdiAlertCircleOutline} tone="danger" text={text} />;
  const risky = change.state === 'tight' || (costOfMissingMin(change) ?? 0) >= COSTLY_MISS_MIN;
  if (risky) return <Note icon={mdiAlertOutline} tone="warning" text={text} />;
  return plain ? (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  ) : (
    <Note icon={mdiSwapHorizontal} text={text} />
  );
}
