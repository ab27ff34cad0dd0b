import type { Age, Railcard } from '@/lib/domain/journey/travellers';

/**
 * Every published fare, as plain data. GTFS, the railway's feed, NeTEx and a network file's own prices all come down to
 * this: a route takes tariffs, a tariff prices products between areas, conditions say when a product is good, and
 * transfer rules say what holding it is worth on the legs that follow. Indexes are `NONE` where they do not apply.
 */
export interface Fares {
  timeZone: string;
  tariffs: Tariff[];
  prices: Prices;
  products: Product[];
  conditions: Condition[];
  transfers: FareTransfer[];
  /** One operator's routes that take the same tariffs share a class. */
  routeClasses: RouteClass[];
  classOfRoute: Int32Array;
  /** A place is a set of areas (zones, fare stages, stations and their clusters), ascending. Place 0 is in none. */
  places: number[][];
  placeOfStop: Int32Array;
  /** On-demand routes and zones are not in the schedule, so they go by `onDemandKey`. */
  classOfOnDemandRoute: Map<string, number>;
  placeOfOnDemandStop: Map<string, number>;
}

export interface RouteClass {
  operatorId: string;
  tariffs: number[];
  takesBusPass: boolean;
  /** Its tariffs are the railway's alone, so no ticket joins a ride here to one elsewhere. */
  takesRailcards: boolean;
  /** Its operator's tickets are sold here, so a price for buying ahead can be had. */
  isSoldAhead: boolean;
}

/** The time allowed between one end of an earlier leg and one end of a later one. */
export interface TimeLimit {
  seconds: number;
  from: 'departAt' | 'arriveAt';
  to: 'departAt' | 'arriveAt';
}

/** A table of prices, and how many rides make one leg of it. */
export interface Tariff {
  /** Its rows in `Prices`. */
  firstRow: number;
  endRow: number;
  /** `ANY_AREA` does not match a stop in one of these. */
  anyFromExcludes: number[];
  anyToExcludes: number[];
  /** Exactly the areas that the leg must pass through, ascending. */
  through: number[] | null;
  /** Of the tariffs that match a leg, only those of the highest priority apply. */
  priority: number;
  /** Over 1 for through tickets, which take rides in a row as one leg. */
  maxRides: number;
  /** From the leg's first ride to its last. */
  limit: TimeLimit | null;
  /** What transfer rules know it by. */
  group: number;
  /** The way back on a return shares one of these areas with the way out, at each end. Null for anywhere. */
  stages: Set<number> | null;
  /** Only the railway takes it, so its through tickets are good only by a reasonable route. */
  isRailway: boolean;
  /** It is the national feed's, which has a fare between any two stations, and sells returns only between those named. */
  isNational: boolean;
}

/** One row for each product between two areas, in order of tariff and then `pair`. A price is `NONE` if there is none. */
export interface Prices {
  /** An `areaPair`. */
  pair: Float64Array;
  product: Int32Array;
  adultPence: Int32Array;
  childPence: Int32Array;
}

export type Card = Railcard | 'bus_pass';

/** A leg must meet every condition in `needs`, and none in `bars`. */
export interface Validity {
  needs: number[];
  bars: number[];
}

/** A kind of ticket, whatever its price. */
export interface Product extends Validity {
  name: string | null;
  /** Its conditions, as sentences for the traveller. */
  terms: string[];
  /** The condition under which it is not on sale at all, so that it overrides nothing. */
  lapse: number;
  /** For a return: the way back, and how many days after the way out it may be. */
  back: (Validity & { minDays: number; maxDays: number }) | null;
  allowsChanges: boolean;
  /** Its prices are for those who hold this. */
  card: Card | null;
  discounts: Discount[];
  /**
   * Products of one kind are the same ticket for the same person. The highest rank overrides the others, and if two
   * prices are left, nothing says which one is charged.
   */
  kind: number;
  rank: number;
  /** On one route, a flow with fewer clusters for ends overrides all of another's fares. */
  flow: { route: number; clusters: number } | null;
  /** An `advance` is tied to one train and sells out, so it is mentioned and never offered. */
  sold: 'on_board' | 'ahead' | 'advance' | null;
  isEstimate: boolean;
}

/** How a price follows from the adult's. */
export interface Discount {
  age: Age;
  railcard: Railcard | null;
  /** Thousandths off. */
  perMille: number;
  minPence: number;
  maxPence: number;
  /** The conditions under which it is not given, on the way out and on the way back. */
  bars: number[];
  backBars: number[];
  isEstimate: boolean;
}

/** A leg meets a condition if any of its rides meets any clause. */
export type Condition = Clause[];

export type Clause =
  | TimeClause
  | { kind: 'trip'; trips: Set<number>; days: Days }
  | { kind: 'operator'; operatorIds: string[] }
  | { kind: 'calls_in'; area: number }
  | { kind: 'may_pass'; lat: number; lon: number };

export interface TimeClause {
  kind: 'time';
  /** The leg's own two ends, or those of any ride in it. */
  at: 'start' | 'end' | 'boarding' | 'alighting';
  area: number;
  /** Null for any. */
  operatorIds: string[] | null;
  /** By the clock. `endSec` is the first second that is not in it. */
  startSec: number;
  endSec: number;
  days: Days;
}

/** A service of the timetable's calendar, or any of some bands. */
export type Days = number | DateBand[];

export interface DateBand {
  firstDay: number;
  lastDay: number;
  /** In each year, as month × 100 + day. It may run over the new year. */
  fromMonthDay: number;
  toMonthDay: number;
  /** Bit 0 is Monday. */
  weekdays: number;
}

export interface FareTransfer {
  fromGroup: number;
  toGroup: number;
  /** In a row, within one group. */
  maxTransfers: number;
  /** Counted from the first of the legs in a row that are in `fromGroup`. */
  limit: TimeLimit | null;
  /** Both legs must start on the same day of travel. */
  sameDay: boolean;
  /** What the transfer itself costs, if anything. */
  fee: RiderPrices | null;
  /** Which of the two legs' own fares are paid as well. */
  pays: 'earlier' | 'later' | 'both' | 'neither';
}

export type RiderCategory = Age | 'bus_pass';

/** A rider with no price of their own pays the adult's. With none at all, as in another currency, it cannot be had. */
export interface RiderPrices {
  name: string | null;
  pence: Partial<Record<RiderCategory, number>>;
}

export const ANY_AREA = 0;
export const MAX_AREAS = 2 ** 22;

export function areaPair(fromArea: number, toArea: number): number {
  return fromArea * MAX_AREAS + toArea;
}

export function areasOfPair(pair: number): [from: number, to: number] {
  return [Math.floor(pair / MAX_AREAS), pair % MAX_AREAS];
}

export const ANYWHERE = areaPair(ANY_AREA, ANY_AREA);

export function onDemandKey(feedId: string, id: string): string {
  return `${feedId}\n${id}`;
}
