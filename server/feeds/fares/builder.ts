import {
  ANY_AREA,
  type Clause,
  type Condition,
  type Fares,
  type FareTransfer,
  MAX_AREAS,
  type Product,
  type RouteClass,
  type Tariff,
} from '../../model/fares';
import { isTrain, NONE, type Route, type Schedule } from '../../model/schedule';
import { FeedError } from '../feed-error';
import { PriceRows } from './price-rows';
import { publishedDiscounts } from './published-discounts';
import { EVERY_DAY, starting } from './times';

const EMPTY: never[] = [];

const PLAIN_PRODUCT: Product = {
  name: null,
  terms: EMPTY,
  needs: EMPTY,
  bars: EMPTY,
  lapse: NONE,
  back: null,
  allowsChanges: true,
  card: null,
  discounts: EMPTY,
  kind: NONE,
  rank: 0,
  flow: null,
  sold: null,
  isEstimate: false,
};

const PLAIN_TARIFF: Tariff = {
  firstRow: 0,
  endRow: 0,
  anyFromExcludes: EMPTY,
  anyToExcludes: EMPTY,
  through: null,
  priority: 0,
  maxRides: 1,
  limit: null,
  group: NONE,
  stages: null,
  isRailway: false,
  isNational: false,
};

/** Numbers things by a key, in the order in which they are first met. */
class Numbering<Value> {
  readonly values: Value[] = [];
  private readonly numbers = new Map<string, number>();

  of(key: string, value: Value): number {
    let number = this.numbers.get(key);
    if (number === undefined) this.numbers.set(key, (number = this.values.push(value) - 1));
    return number;
  }
}

interface OnDemandRoute {
  operatorId: string;
  takesBusPass: boolean;
  tariffs: number[];
}

/** Trains, and the buses that their operators run in their place. */
export function railwayRoutes({ routes }: Schedule): boolean[] {
  const operators = new Set(routes.filter(isTrain).map((route) => route.agency));
  return routes.map((route) => isTrain(route) || (route.vehicle === 'replacement_bus' && operators.has(route.agency)));
}

export function takesBusPass({ mode, vehicle }: Pick<Route, 'mode' | 'vehicle'>): boolean {
  return mode === 'bus' && vehicle !== 'ferry' && vehicle !== 'replacement_bus';
}

/** Gathers the fares of every feed and format into one `Fares`. Routes and stops go by their places in the schedule. */
export class FaresBuilder {
  readonly prices = new PriceRows();
  readonly tariffs: Tariff[] = [];
  readonly transfers: FareTransfer[] = [];
  readonly tariffsOfRoute = new Map<number, number[]>();
  /** Those priced in the network file, which no feed overrides. */
  readonly settledRoutes = new Set<number>();
  /** By `onDemandKey`. */
  readonly onDemandRoutes = new Map<string, OnDemandRoute>();
  private readonly areasOfStop = new Map<number | string, Set<number>>();
  private readonly products: Product[] = [];
  private readonly conditions = new Numbering<Condition>();
  private readonly areas = new Numbering<null>();
  private readonly kinds = new Numbering<null>();
  private groupCount = 0;

  addProduct(product: Partial<Product>): number {
    return this.products.push({ ...PLAIN_PRODUCT, ...product }) - 1;
  }

  addTariff(tariff: Partial<Tariff>): number {
    return this.tariffs.push({ ...PLAIN_TARIFF, ...tariff }) - 1;
  }

  addGroup(): number {
    return this.groupCount++;
  }

  /** A new group whose tickets are good for further rides in it, at no cost. */
  addPassGroup(validity: Pick<FareTransfer, 'maxTransfers' | 'limit' | 'sameDay'>): number {
    const group = this.addGroup();
    this.transfers.push({ fromGroup: group, toGroup: group, fee: null, pays: 'earlier', ...validity });
    return group;
  }

  readonly addCondition = (condition: Condition): number => {
    const key = JSON.stringify(condition, (_, value: unknown) => (value instanceof Set ? [...value] : value));
    return this.conditions.of(key, condition);
  };

  /** A condition, with what it says of any start narrowed to starts in one area. */
  startingIn(condition: number, area: number): number {
    const isOfAnyStart = (clause: Clause): boolean =>
      clause.kind === 'time' && clause.at === 'start' && clause.area === ANY_AREA;
    return this.addCondition(
      this.conditions.values[condition].map((each) => (isOfAnyStart(each) ? { ...each, area } : each)),
    );
  }

  /** The condition of travelling outside two days, either of which may be infinite. */
  lapseOutside(firstDay: number, lastDay: number): number {
    const outside = [
      ...(firstDay === -Infinity ? [] : [{ ...EVERY_DAY, lastDay: firstDay - 1 }]),
      ...(lastDay === Infinity ? [] : [{ ...EVERY_DAY, firstDay: lastDay + 1 }]),
    ];
    return outside.length === 0 ? NONE : this.addCondition([starting(outside)]);
  }

  /** The same number for the same words, which must say whose area it is. */
  area(...key: string[]): number {
    if (this.areas.values.length + 1 >= MAX_AREAS)
      throw new FeedError('fares', null, `there are over ${MAX_AREAS} zones`);
    return this.areas.of(key.join('\n'), null) + 1;
  }

  /** A `Product.kind`, the same for the same words. */
  kind(...key: unknown[]): number {
    return this.kinds.of(JSON.stringify(key), null);
  }

  /** An on-demand stop or zone goes by its `onDemandKey`. */
  putInArea(stop: number | string, area: number): void {
    this.areasOfStop.set(stop, (this.areasOfStop.get(stop) ?? new Set<number>()).add(area));
  }

  build(schedule: Schedule, isSoldAhead: (operatorId: string) => boolean): Fares {
    const { prices, firstRows } = this.prices.sorted(this.tariffs.length, this.areas.values.length + 1);
    const railwayTariffs = this.railwayTariffs(schedule);
    const published = Object.values(publishedDiscounts(this.addCondition)).flat();
    this.tariffs.forEach((tariff, index) => {
      [tariff.firstRow, tariff.endRow] = [firstRows[index], firstRows[index + 1]];
      tariff.isRailway = railwayTariffs.has(index);
      if (!tariff.isRailway || tariff.isNational) return;
      for (const product of new Set(prices.product.subarray(tariff.firstRow, tariff.endRow))) {
        if (this.products[product].card === null) this.products[product].discounts = published;
      }
    });

    const classes = new Numbering<RouteClass>();
    const classOf = (operatorId: string, isBus: boolean, tariffs: number[]): number => {
      const takesRailcards = tariffs.length > 0 && tariffs.every((tariff) => railwayTariffs.has(tariff));
      const routeClass = {
        operatorId,
        tariffs,
        takesBusPass: isBus,
        takesRailcards,
        isSoldAhead: isSoldAhead(operatorId),
      };
      return classes.of(JSON.stringify(routeClass), routeClass);
    };
    const classOfRoute = Int32Array.from(schedule.routes, (route, index) =>
      classOf(schedule.agencies[route.agency].operatorId, takesBusPass(route), this.tariffsOfRoute.get(index) ?? []),
    );
    const classOfOnDemandRoute = new Map(
      [...this.onDemandRoutes].map(([key, route]) => [
        key,
        classOf(route.operatorId, route.takesBusPass, route.tariffs),
      ]),
    );
    const { tariffs, products, transfers } = this;
    return {
      timeZone: schedule.timeZone,
      ...{ tariffs, prices, products, transfers, conditions: this.conditions.values },
      ...{ routeClasses: classes.values, classOfRoute, classOfOnDemandRoute },
      ...this.places(schedule),
    };
  }

  /** Those that the railway alone takes, and that no transfer rule ties to anything else. */
  private railwayTariffs(schedule: Schedule): Set<number> {
    const isRailway = railwayRoutes(schedule);
    const tied = new Set(this.transfers.flatMap((rule) => [rule.fromGroup, rule.toGroup]));
    const routes = [...this.tariffsOfRoute];
    const found = new Set(routes.flatMap(([route, tariffs]) => (isRailway[route] ? tariffs : [])));
    for (const [route, tariffs] of routes) {
      const isMixed = !isRailway[route] || tariffs.some((tariff) => tied.has(this.tariffs[tariff].group));
      if (isMixed) for (const tariff of tariffs) found.delete(tariff);
    }
    return found;
  }

  private places({ stops }: Schedule): Pick<Fares, 'places' | 'placeOfStop' | 'placeOfOnDemandStop'> {
    const places = new Numbering<number[]>();
    places.of('', []);
    const placeOfStop = new Int32Array(stops.count);
    const placeOfOnDemandStop = new Map<string, number>();
    for (const [stop, areas] of this.areasOfStop) {
      const sorted = [...areas].sort((a, b) => a - b);
      const place = places.of(sorted.join(), sorted);
      if (typeof stop === 'number') placeOfStop[stop] = place;
      else placeOfOnDemandStop.set(stop, place);
    }
    return { places: places.values, placeOfStop, placeOfOnDemandStop };
  }
}
