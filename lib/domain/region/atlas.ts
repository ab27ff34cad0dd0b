import { distanceM, type LatLon } from '../geo';
import { NearestPlace } from '../places/nearest';
import { isSettlement, type Place } from '../places/place';
import type { Boundaries, Shape } from './boundaries';
import { Coast } from './coast';
import { Region } from './region';

const NEAR_M = 20_000;
/** A station is the better way into the region, so it wins over a town that is only a little nearer. */
const STATION_PREFERENCE = 1.5;
const LEAST_OFFERED_POPULATION = 1000;

/** What the app knows of the country without asking the server: the region, the coast and the main places. */
export class Atlas {
  readonly region: Region;
  private readonly coast: Coast;
  private readonly landmarks: NearestPlace<Place>;
  private readonly settlements: Record<'inside' | 'outside', NearestPlace<Place>>;
  private readonly stationsInside: NearestPlace<Place>;
  private readonly townsInside: NearestPlace<Place>;

  constructor(
    boundaries: Boundaries,
    readonly land: Shape,
    readonly places: readonly Place[],
  ) {
    this.region = new Region(boundaries);
    this.coast = new Coast(land);
    const inside = new Set(places.filter((place) => this.region.locate(place)));
    const among = (wanted: (place: Place) => boolean): NearestPlace<Place> => new NearestPlace(places.filter(wanted));
    this.settlements = {
      inside: among((place) => isSettlement(place) && inside.has(place)),
      outside: among((place) => isSettlement(place) && !inside.has(place)),
    };
    this.landmarks = among((place) => place.kind === 'landmark');
    this.stationsInside = among((place) => place.kind === 'station' && inside.has(place));
    this.townsInside = among((place) => (place.population ?? 0) >= LEAST_OFFERED_POPULATION && inside.has(place));
  }

  /**
   * The town or suburb to name a point by, or on an island without one, a landmark. It is on the point's side of any
   * water and of the region's boundary, so it can stand for the point in a link.
   */
  placeNear(point: LatLon): Place | null {
    const shore = this.coast.ashore(point, NEAR_M);
    if (!shore) return null;
    const side = this.region.locate(point) || this.region.locate(shore) ? 'inside' : 'outside';
    const overland = (place: Place): boolean => !this.coast.divides(point, place);
    return this.settlements[side].to(point, NEAR_M, overland) ?? this.landmarks.to(point, NEAR_M, overland);
  }

  /** The nearest town or suburb on one side of the region's boundary, whatever lies between. */
  nearestSettlement(point: LatLon, side: 'inside' | 'outside'): Place | null {
    return this.settlements[side].to(point, NEAR_M);
  }

  /** The station or town at which to join the region from a point. */
  nearestInside(point: LatLon): Place | null {
    const town = this.townsInside.to(point);
    return this.stationsInside.to(point, town ? STATION_PREFERENCE * distanceM(point, town) : Infinity) ?? town;
  }
}
