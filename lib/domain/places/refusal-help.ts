import { distanceM, type LatLon } from '../geo';
import type { SearchEnd } from '../journey/search-link';
import type { Atlas } from '../region/atlas';
import type { PlaceRefusal } from './refusal';

export type EndField = 'from' | 'to';

/** What is wrong with one end of a search, and a place that would do instead. */
export interface Remedy {
  field: EndField;
  /** How far the end is from the region. */
  outsideM: number;
  /** How far out the boundary may be there, if the end could be inside after all. Otherwise 0. */
  doubtM: number;
  instead: (SearchEnd & { awayM: number }) | null;
}

/** It is as near to the traveller's own point as can be, so it is kept out of links as that is. */
function edgeNear(end: LatLon, atlas: Atlas): SearchEnd {
  const edge = atlas.region.nearestTo(end);
  const name = `Edge of ${atlas.region.locate(edge)?.name}`;
  return { ...edge, name, personal: true, near: atlas.placeNear(edge) ?? undefined };
}

function placeInstead({ code, nearest }: PlaceRefusal, end: LatLon, atlas: Atlas): SearchEnd | null {
  const side = atlas.region.locate(end) ? 'inside' : 'outside';
  const town = code === 'unreachable' ? atlas.nearestSettlement(end, side) : null;
  const place = code === 'outside_coverage' ? nearest : (town ?? atlas.nearestInside(end));
  return place ? { name: place.name, lat: place.lat, lon: place.lon } : null;
}

/** One remedy for each end at fault. With both ends outside the region, either remedy is enough. */
export function remediesFor(refusal: PlaceRefusal, ends: Record<EndField, LatLon>, atlas: Atlas): Remedy[] {
  const fields: EndField[] = refusal.code === 'outside_region' ? ['from', 'to'] : refusal.field ? [refusal.field] : [];
  return fields.map((field) => {
    const end = ends[field];
    const doubtM = refusal.code === 'outside_region' ? atlas.region.doubtM(end) : 0;
    const place = doubtM > 0 ? edgeNear(end, atlas) : placeInstead(refusal, end, atlas);
    const awayM = place ? distanceM(end, place) : 0;
    return {
      field,
      outsideM: atlas.region.distanceOutsideM(end),
      doubtM,
      instead: place && awayM > 0 ? { ...place, awayM } : null,
    };
  });
}
