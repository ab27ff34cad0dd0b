import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { notableDelayMin } from '@/lib/domain/comparison/timing';
import type { Leg } from '@/lib/domain/journey/journey';

import { Badge } from '../ui/Badge';

/** Nothing for a delay under 2 minutes, and nothing without live data. */
export function LiveBadge({ leg }: { leg: Leg }): ReactElement | null {
  const { t } = useTranslation();
  if (leg.cancelled) return <Badge tone="danger" label={t('journey.live.cancelled')} />;
  const lateMin = notableDelayMin(leg);
  return lateMin === null ? null : <Badge tone="warning" label={t('journey.live.late', { count: lateMin })} />;
}
