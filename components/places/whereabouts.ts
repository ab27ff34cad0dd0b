import { distanceM, type LatLon } from '@/lib/domain/geo';
import { fixInRegion, type Fix } from '@/lib/domain/places/position';
import type { Region } from '@/lib/domain/region/region';
import { formatDistance } from '@/lib/format/amounts';
import { t } from '@/lib/i18n';

/** Nearer than this, it may be the outline that is out. */
const NOTABLY_OFFSHORE_M = 150;

/** A point's council area, or how far outside the region it is. The rough lines keep each known place on its own side. */
export function whereaboutsOf(point: LatLon, region: Region, isKnownPlace = false): string {
  const area = region.locate(point)?.name;
  const offshoreM = distanceM(point, region.shoreNear(point) ?? point);
  if (area && offshoreM > NOTABLY_OFFSHORE_M) return t('plan.offshore', { area, distance: formatDistance(offshoreM) });
  if (area) return isKnownPlace || region.doubtM(point) === 0 ? area : t('plan.probably', { area });
  if (region.doubtM(point) > 0) return t('plan.probablyOutside');
  return t('plan.distanceOutside', { distance: formatDistance(Math.max(10, region.distanceOutsideM(point))) });
}

/** The same for the device's position, which may be too rough to give one answer. */
export function whereaboutsOfFix(fix: Fix, region: Region): string {
  const { kind, areas } = fixInRegion(fix, region);
  const [first, second] = areas.map((area) => area.name);
  if (kind === 'on_edge') return t('plan.location.edgeOf', { area: first });
  return second ? t('plan.either', { first, second }) : whereaboutsOf(fix, region);
}
