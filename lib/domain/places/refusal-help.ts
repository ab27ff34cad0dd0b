import { distanceM, type LatLon } from '../geo';
import type { Atlas } from '../region/atlas';
import type { NamedPoint } from './place';
import type { PlaceRefusal } from './refusal';

export type EndField = 'from' | 'to';

/** What is wrong with one end of a search, and a place that would do instead. */
export interface Remedy {
  field: EndField;
  /** How far the end is from the region. */
  outsideM: number;
  instead: (NamedPoint & { awayM: number }) | null;
}

function placeInstead({ code, nearest }: PlaceRefusal, end: LatLon, atlas: Atlas): NamedPoint | null {
  if (code === 'outside_coverage') return nearest ?? null;
  if (code === 'outside_region') return atlas.nearestInside(end);
  return atlas.nearestSettlement(end, atlas.region.locate(end) ? 'inside' : 'outside') ?? atlas.nearestInside(end);
}

/** One remedy for each end at fault. With both ends outside the region, either remedy is enough. */
export function remediesFor(refusal: PlaceRefusal, ends: Record<EndField, LatLon>, atlas: Atlas): Remedy[] {
  const fields: EndField[] = refusal.code === 'outside_region' ? ['from', 'to'] : refusal.field ? [refusal.field] : [];
  return fields.map((field) => {
    const end = ends[field];
    const place = placeInstead(refusal, end, atlas);
    const awayM = place ? distanceM(end, place) : 0;
    return {
      field,
      outsideM: atlas.region.distanceOutsideM(end),
      instead: place && awayM > 0 ? { name: place.name, lat: place.lat, lon: place.lon, awayM } : null,
    };
  });
}
