import { decode } from '@mapbox/polyline';

import type { LatLon } from '../geo';
import type { JourneyOption, Leg } from '../journey/journey';

export function pathOf(leg: Leg): LatLon[] {
  const points = decode(leg.polyline).map(([lat, lon]) => ({ lat, lon }));
  return points.length >= 2 ? points : [leg.from, leg.to];
}

/** Most of its length lies where no streets are loaded, so its line and its time are estimates. */
export function isSketched({ legs }: JourneyOption): boolean {
  return legs.reduce((leadM, leg) => leadM + (leg.estimated ? leg.distanceM : -leg.distanceM), 0) > 0;
}
