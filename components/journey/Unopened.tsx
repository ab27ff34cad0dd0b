import { mdiClockRemoveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DamagedLink } from '../results/DamagedLink';
import { FailureState } from '../results/FailureState';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

interface Props {
  /** Null for a damaged link, and undefined until it has been read. */
  opened:
    { found: readonly unknown[] | null; failure: { error: unknown; retry: () => void } | null } | null | undefined;
  onPlan: () => void;
  onSeeOptions: () => void;
}

/** What a link to a journey or a comparison shows while it has no option to show. */
export function Unopened({ opened, onPlan, onSeeOptions }: Props): ReactElement {
  const { t } = useTranslation();
  if (opened === null) return <DamagedLink onPlan={onPlan} />;
  if (opened?.failure) return <FailureState {...opened.failure} onChangeSearch={onPlan} />;
  if (!opened?.found) return <LoadingState label={t('results.searching')} />;
  return (
    <EmptyState
      icon={mdiClockRemoveOutline}
      title={t('journey.gone')}
      action={{ label: t('journey.seeOptions'), onPress: onSeeOptions }}
    />
  );
}
