import { areasOfPair, onDemandKey, type Product, type RiderPrices } from '../../../model/fares';
import { NONE } from '../../../model/schedule';
import { type FaresBuilder, takesBusPass } from '../../fares/builder';
import type { Feed, FeedRoute } from '../feed';

/** The tariffs that each route takes, by one source of fares. */
export type RouteTariffs = Map<FeedRoute, number[]>;

/** Puts a product's prices in a tariff, between an `areaPair`. */
export type Offering = (tariff: number, pair: number) => void;

/** One feed's fares on their way into the builder, while its stops and zones still go by their ids. */
export class FeedFares {
  private readonly areasById = new Map<string, Set<number>>();

  constructor(
    readonly builder: FaresBuilder,
    readonly feed: Feed,
  ) {}

  /** Zones and areas may share an id without being the same, so `kind` tells them apart. */
  area(kind: 'zone' | 'area' | 'excepted', id: string): number {
    return this.builder.area(this.feed.id, kind, id);
  }

  putInArea(stopId: string, area: number): void {
    this.areasById.set(stopId, (this.areasById.get(stopId) ?? new Set<number>()).add(area));
  }

  offering({ name, pence }: RiderPrices, terms: Partial<Product> = {}): Offering {
    const { builder } = this;
    const { adult = NONE, child = NONE, bus_pass: concession = NONE } = pence;
    const product = builder.addProduct({ name, ...terms });
    const withPass = concession === NONE ? NONE : builder.addProduct({ name, ...terms, card: 'bus_pass' });
    return (tariff, pair) => {
      builder.prices.add(tariff, ...areasOfPair(pair), product, adult, child);
      if (withPass !== NONE) builder.prices.add(tariff, ...areasOfPair(pair), withPass, concession, NONE);
    };
  }

  /** Each route takes the tariffs of the first source that has any for it, and those of `own` are final. */
  finish(own: RouteTariffs, published: readonly RouteTariffs[]): void {
    const { builder, feed } = this;
    const onDemandRoutes = new Set([...feed.onDemandTrips].map((trip) => trip.route));
    for (const route of feed.routes.values()) {
      const tariffs = [own, ...published].find((source) => source.has(route))?.get(route) ?? [];
      if (route.index !== NONE) builder.tariffsOfRoute.set(route.index, tariffs);
      if (route.index !== NONE && own.has(route)) builder.settledRoutes.add(route.index);
      if (!onDemandRoutes.has(route)) continue;
      builder.onDemandRoutes.set(onDemandKey(feed.id, route.id), {
        operatorId: route.agency.operatorId,
        // A bus pass is good on an on-demand route only where the feed calls it an ordinary bus.
        takesBusPass: route.kind !== null && !route.mustBeBooked && takesBusPass(route.kind),
        tariffs,
      });
    }

    const place = (id: string, stop: number | string): void => {
      const station = feed.stopsById.get(id)?.parent;
      const areas = this.areasById.get(id) ?? (station && this.areasById.get(station.id));
      for (const area of areas ?? []) builder.putInArea(stop, area);
    };
    for (const stop of feed.stops) if (stop.index !== NONE) place(stop.id, stop.index);
    if (onDemandRoutes.size === 0) return;
    for (const id of [...feed.stopsById.keys(), ...this.areasById.keys()]) place(id, onDemandKey(feed.id, id));
  }
}
