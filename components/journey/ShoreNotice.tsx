import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { distanceM } from '@/lib/domain/geo';
import type { Leg } from '@/lib/domain/journey/journey';
import { MIN_DISTANCE_M } from '@/lib/domain/journey/query-check';
import type { Search } from '@/lib/domain/journey/search-link';
import { formatDistance } from '@/lib/format/amounts';
import { placeName } from '@/lib/format/journey';

import { Banner } from '../feedback/Banner';

interface Props {
  legs: readonly Leg[];
  search: Pick<Search, 'from' | 'to'>;
}

/** A journey stops short of the place that was asked for only where that is on water or tidal sands. */
export function ShoreNotice({ legs, search }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reached = { from: legs[0].from, to: legs[legs.length - 1].to };
  const lines = (['from', 'to'] as const).flatMap((end) => {
    const shortM = distanceM(reached[end], search[end]);
    if (shortM < MIN_DISTANCE_M) return [];
    return t(`journey.shore.${end}`, { distance: formatDistance(shortM), place: placeName(search[end]) });
  });
  return lines.length > 0 ? <Banner message={lines.join(' ')} /> : null;
}
