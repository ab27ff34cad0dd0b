import { distanceM, type LatLon, metresPerDegreeOfLongitude, METRES_PER_DEGREE } from '../geo';
import type { Atlas } from '../region/atlas';

const NEAR_M = 1500;
/** A town of this size reaches further from its centre than "near" does. */
const LARGE_TOWN = 10_000;
const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const BEFORE_PLACE = new RegExp(`^(Near|\\d+ km (${COMPASS.join('|')}) of) `);

export const UNNAMED_POINT = 'Point on the map';

function direction(from: LatLon, to: LatLon): string {
  const eastM = (to.lon - from.lon) * metresPerDegreeOfLongitude(from.lat);
  const turns = Math.atan2(eastM, (to.lat - from.lat) * METRES_PER_DEGREE) / (2 * Math.PI);
  return COMPASS[Math.round((turns + 1) * COMPASS.length) % COMPASS.length];
}

/**
 * A point in words that are true, and that place it no closer than to a kilometre or so:
 * "Near Peebles", or "6 km north of Ettrickbridge".
 */
export function describePoint(point: LatLon, atlas: Atlas | null): string {
  const place = atlas?.placeNear(point);
  if (!place) return UNNAMED_POINT;
  const awayM = distanceM(place, point);
  if (awayM < NEAR_M) return `Near ${place.name}`;
  const centre = (place.population ?? 0) >= LARGE_TOWN ? ' centre' : '';
  return `${Math.round(awayM / 1000)} km ${direction(place, point)} of ${place.name}${centre}`;
}

/** The place that a description goes by. Any other name is left as it is. */
export function placeIn(description: string): string {
  return description.replace(BEFORE_PLACE, '');
}
