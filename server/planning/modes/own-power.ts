import { USUAL_LONGEST_WALK_MIN } from '@/lib/domain/journey/preferences';

import { SHORT_WALK } from '../../routing/streets/footpaths';
import { flatRate } from '../streets/fan';
import type { Service } from '../streets/street-path';
import type { StreetSearch } from '../streets/street-search';
import { HOUR_SEC, MINUTE_SEC } from '../time';
import type { StreetModeRules } from './mode';
import { ownVehiclePaths } from './own-vehicle';

export const LONGEST_RIDE_SEC = 2 * HOUR_SEC;

/** People cycle about as long to a stop as they would walk, and much longer to go all the way. */
export function longestRideSec({ isDoorToDoor, request }: StreetSearch): number {
  if (!isDoorToDoor) return USUAL_LONGEST_WALK_MIN * MINUTE_SEC;
  return request.isUncapped ? Infinity : LONGEST_RIDE_SEC;
}

/** With walking turned off, short walks to and from vehicles remain. */
export const walk: StreetModeRules = {
  tier: 'public',
  streets: 'walk',
  paths(search) {
    const { modes, longestWalkSec, walker } = search.request;
    if (search.isDoorToDoor && !modes.has('walk')) return [];
    const limit = modes.has('walk') ? { maxSeconds: longestWalkSec / walker.pace } : SHORT_WALK;
    return search.walksFromDoor(limit);
  },
};

const OWN_BIKE: Service = { mode: 'cycle', handlingSec: 2 * MINUTE_SEC, isDriven: false };

export const cycle: StreetModeRules = {
  tier: 'own',
  streets: 'cycle',
  paths(search) {
    const limit = { maxSeconds: longestRideSec(search) - OWN_BIKE.handlingSec };
    return ownVehiclePaths(search, 'cycle', {
      limit,
      fromDoor: () => [
        search.fan(OWN_BIKE, null, search.trips('cycle', search.door, limit), flatRate(0), (trip) => [
          search.path(trip.site, null, search.leg(OWN_BIKE, search.door, search.pointOf(trip.site), trip)),
        ]),
      ],
      serviceTo: () => OWN_BIKE,
    });
  },
};
