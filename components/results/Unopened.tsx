import { mdiClockRemoveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/EmptyState';
import { LoadingState } from '../feedback/LoadingState';
import { DamagedLink } from './DamagedLink';
import { FailureState } from './FailureState';

interface Props {
  /** Null for a damaged link. */
  opened: { found: readonly unknown[] | null; failure: { error: unknown; retry: () => void } | null } | null;
  /** Says that what the link named has gone. */
  gone: string;
  onPlan: () => void;
  onSeeOptions: () => void;
}

/** What a link to a journey or a comparison shows while it has no option to show. */
export function Unopened({ opened, gone, onPlan, onSeeOptions }: Props): ReactElement {
  const { t } = useTranslation();
  if (opened === null) return <DamagedLink onPlan={onPlan} />;
  if (opened.failure) return <FailureState {...opened.failure} onChangeSearch={onPlan} />;
  if (!opened.found) return <LoadingState label={t('results.searching')} />;
  return (
    <EmptyState
      icon={mdiClockRemoveOutline}
      title={gone}
      action={{ label: t('journey.seeOptions'), onPress: onSeeOptions }}
    />
  );
}
