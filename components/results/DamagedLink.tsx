import { mdiLinkVariantOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/EmptyState';

export function DamagedLink({ onPlan }: { onPlan: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiLinkVariantOff}
      title={t('results.damagedLink')}
      action={{ label: t('common.planJourney'), onPress: onPlan }}
    />
  );
}
