import { distanceM, type LatLon, METRES_PER_DEGREE } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/places/place';

import type { Search } from '../search';
import type { End } from '../stop-index';
import { type Hop, SHORT_WALK_M, shortWalk, type Stretch } from './passage';

/** A metre on foot takes as long as this many on wheels. */
const WALK_WEIGHT = 3;
const MOST_TRIED = 3;

export interface Reached<Place> {
  place: Place;
  walk: Hop[];
}

/** The place to take or leave a vehicle, within a short walk of one end of a stretch and favouring those on the way. */
export function handiest<Place extends NamedPoint>(
  search: Search,
  places: readonly Place[],
  stretch: Stretch,
  end: End,
): Reached<Place> | null {
  const [here, beyond] = end === 'access' ? [stretch.from, stretch.to] : [stretch.to, stretch.from];
  const effort = (place: LatLon): number => WALK_WEIGHT * distanceM(here, place) + distanceM(place, beyond);
  const near = places
    .filter(
      (place) =>
        Math.abs(place.lat - here.lat) * METRES_PER_DEGREE <= SHORT_WALK_M && distanceM(here, place) <= SHORT_WALK_M,
    )
    .sort((a, b) => effort(a) - effort(b));
  for (const place of near.slice(0, MOST_TRIED)) {
    const walk = end === 'access' ? shortWalk(search, here, place) : shortWalk(search, place, here);
    if (walk) return { place, walk };
  }
  return null;
}
