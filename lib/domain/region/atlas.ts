import { distanceM, type LatLon } from '../geo';
import { NearestPlace } from '../places/nearest';
import { isSettlement, type Place } from '../places/place';
import type { Boundaries, Shape } from './boundaries';
import { Region } from './region';

const NEAR_M = 15_000;
/** A station is the better way into the region, so it wins over a town that is only a little nearer. */
const STATION_PREFERENCE = 1.5;
const LEAST_OFFERED_POPULATION = 1000;

/** What the app knows of the country without asking the server: the region, the coast and the main places. */
export class Atlas {
  readonly region: Region;
  private readonly settlements: Record<'inside' | 'outside', NearestPlace<Place>>;
  private readonly stationsInside: NearestPlace<Place>;
  private readonly townsInside: NearestPlace<Place>;

  constructor(
    boundaries: Boundaries,
    readonly land: Shape,
    readonly places: readonly Place[],
  ) {
    this.region = new Region(boundaries);
    const inside = new Set(places.filter((place) => this.region.locate(place)));
    const among = (wanted: (place: Place) => boolean): NearestPlace<Place> => new NearestPlace(places.filter(wanted));
    this.settlements = {
      inside: among((place) => isSettlement(place) && inside.has(place)),
      outside: among((place) => isSettlement(place) && !inside.has(place)),
    };
    this.stationsInside = among((place) => place.kind === 'station' && inside.has(place));
    this.townsInside = among((place) => (place.population ?? 0) >= LEAST_OFFERED_POPULATION && inside.has(place));
  }

  /** The town or suburb to name a point by. It is on the point's side of the line, so it can stand for it in a link. */
  settlementNear(point: LatLon): Place | null {
    return this.settlements[this.region.locate(point) ? 'inside' : 'outside'].to(point, NEAR_M);
  }

  /** The station or town at which to join the region from a point. */
  nearestInside(point: LatLon): Place | null {
    const town = this.townsInside.to(point);
    return this.stationsInside.to(point, town ? STATION_PREFERENCE * distanceM(point, town) : Infinity) ?? town;
  }
}

/** What a map draws underneath its lines and markers. */
export interface MapBase {
  /** Null until it has loaded. */
  atlas: Atlas | null;
  styleUrl: string | null;
  /** Without a connection there are no tiles. */
  online: boolean;
}
