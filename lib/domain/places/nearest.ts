import { distanceM, type LatLon, METRES_PER_DEGREE } from '../geo';
import { firstWhere } from '../sorted';

/** Finds the nearest of a set of places, by looking north and south until latitude alone rules the rest out. */
export class NearestPlace<T extends LatLon> {
  private readonly byLatitude: T[];

  constructor(places: readonly T[]) {
    this.byLatitude = [...places].sort((a, b) => a.lat - b.lat);
  }

  to(point: LatLon, withinM = Infinity, accepts: (place: T) => boolean = () => true): T | null {
    const { byLatitude } = this;
    const start = firstWhere(byLatitude.length, (i) => byLatitude[i].lat >= point.lat);
    let nearest: T | null = null;
    let nearestM = withinM;
    for (const step of [1, -1]) {
      for (let i = step > 0 ? start : start - 1; i >= 0 && i < byLatitude.length; i += step) {
        const place = byLatitude[i];
        if (Math.abs(place.lat - point.lat) * METRES_PER_DEGREE > nearestM) break;
        const placeM = distanceM(point, place);
        if (placeM < nearestM && accepts(place)) [nearest, nearestM] = [place, placeM];
      }
    }
    return nearest;
  }
}
