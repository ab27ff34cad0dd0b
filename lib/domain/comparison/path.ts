import { decode } from '@mapbox/polyline';

import type { LatLon } from '../geo';
import type { Leg } from '../journey';

export function pathOf(leg: Leg): LatLon[] {
  const points = decode(leg.polyline).map(([lat, lon]) => ({ lat, lon }));
  return points.length >= 2 ? points : [leg.from, leg.to];
}
