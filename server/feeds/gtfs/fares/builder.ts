import { type Fares, MAX_AREAS, onDemandKey, type Product, type Ticket } from '../../../model/fares';
import { NONE } from '../../../model/schedule';
import { FeedError } from '../../feed-error';
import type { Feed, FeedRoute } from '../feed';
import type { MergedFeeds } from '../merge/merge-feeds';

/** The tickets that each route takes, by one source of fares. */
export type RouteTickets = Map<FeedRoute, number[]>;

/** Gathers the fares of every feed and format into one `Fares`. */
export class FaresBuilder {
  readonly fares: Fares;
  /** Of the feed in hand: each area's number, and the areas of each stop or on-demand zone. */
  private areas = new Map<string, number>();
  private areasById = new Map<string, Set<number>>();
  private areaCount = 0;
  private groupCount = 0;
  private readonly classes = new Map<string, number>();
  private readonly places = new Map<string, number>([['', 0]]);

  constructor({ timeZone, routes, stops }: MergedFeeds) {
    this.fares = {
      timeZone,
      products: [],
      tickets: [],
      transfers: [],
      timeframes: [],
      routeClasses: [],
      classOfRoute: new Int32Array(routes.length),
      places: [[]],
      placeOfStop: new Int32Array(stops.count),
      classOfOnDemandRoute: new Map(),
      placeOfOnDemandStop: new Map(),
    };
  }

  addProduct(product: Product): number {
    return this.fares.products.push(product) - 1;
  }

  addTicket(conditions: Partial<Ticket>): number {
    const plain: Ticket = {
      prices: new Map(),
      anyFromExcludes: [],
      anyToExcludes: [],
      through: null,
      fromTimeframe: NONE,
      toTimeframe: NONE,
      priority: 0,
      maxRides: 1,
      limit: null,
      group: NONE,
    };
    return this.fares.tickets.push({ ...plain, ...conditions }) - 1;
  }

  addGroup(): number {
    return this.groupCount++;
  }

  /** A new group whose tickets are good for further rides in it, at no cost. */
  addPassGroup(validity: Pick<Fares['transfers'][number], 'maxTransfers' | 'limit' | 'sameDay'>): number {
    const group = this.addGroup();
    this.fares.transfers.push({ fromGroup: group, toGroup: group, product: NONE, pays: 'earlier', ...validity });
    return group;
  }

  /** Zones and areas may share an id without being the same, so `kind` tells them apart. */
  area(kind: 'zone' | 'area', id: string): number {
    const key = `${kind} ${id}`;
    if (!this.areas.has(key)) this.areas.set(key, ++this.areaCount);
    if (this.areaCount >= MAX_AREAS) throw new FeedError('fares', null, `there are over ${MAX_AREAS} fare zones`);
    return this.areas.get(key) ?? NONE;
  }

  putInArea(stopId: string, area: number): void {
    this.areasById.set(stopId, (this.areasById.get(stopId) ?? new Set<number>()).add(area));
  }

  /** Each route takes the tickets of the first source that has any for it. Returns the routes that have none. */
  finishFeed(feed: Feed, sources: readonly RouteTickets[]): FeedRoute[] {
    const { fares } = this;
    const onDemandRoutes = new Set([...feed.onDemandTrips].map((trip) => trip.route));
    const unpriced: FeedRoute[] = [];
    for (const route of feed.routes.values()) {
      if (route.index === NONE && !onDemandRoutes.has(route)) continue;
      const tickets = sources.find((source) => source.has(route))?.get(route) ?? [];
      if (tickets.length === 0) unpriced.push(route);
      // A bus pass is good on an on-demand route only where the feed calls it an ordinary bus.
      const routeClass = this.classOf(route.kind?.mode === 'bus', tickets);
      if (route.index !== NONE) fares.classOfRoute[route.index] = routeClass;
      if (onDemandRoutes.has(route)) fares.classOfOnDemandRoute.set(onDemandKey(feed.id, route.id), routeClass);
    }

    const placeOf = (id: string): number => {
      const station = feed.stopsById.get(id)?.parent;
      const areas = this.areasById.get(id) ?? (station && this.areasById.get(station.id));
      return areas ? this.placeOf(areas) : 0;
    };
    for (const stop of feed.stops) if (stop.index !== NONE) fares.placeOfStop[stop.index] = placeOf(stop.id);
    if (onDemandRoutes.size > 0) {
      for (const id of [...feed.stopsById.keys(), ...this.areasById.keys()]) {
        if (placeOf(id) !== 0) fares.placeOfOnDemandStop.set(onDemandKey(feed.id, id), placeOf(id));
      }
    }
    this.areas = new Map();
    this.areasById = new Map();
    return unpriced;
  }

  private classOf(isBus: boolean, tickets: number[]): number {
    const key = `${isBus} ${tickets.join()}`;
    if (!this.classes.has(key)) this.classes.set(key, this.fares.routeClasses.push({ isBus, tickets }) - 1);
    return this.classes.get(key) ?? NONE;
  }

  private placeOf(areas: Iterable<number>): number {
    const sorted = [...areas].sort((a, b) => a - b);
    const key = sorted.join();
    if (!this.places.has(key)) this.places.set(key, this.fares.places.push(sorted) - 1);
    return this.places.get(key) ?? NONE;
  }
}
