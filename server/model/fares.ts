/**
 * Every published fare, as plain data. GTFS Fares v1, Fares v2 and a network file's own prices all come down to this:
 * a ticket prices one leg, and transfer rules say what holding it is worth on the legs that follow.
 */
export interface Fares {
  timeZone: string;
  products: Product[];
  tickets: Ticket[];
  transfers: FareTransfer[];
  timeframes: Timeframe[];
  /** Routes that take the same tickets share a class. */
  routeClasses: RouteClass[];
  classOfRoute: Int32Array;
  /** A place is a set of areas (zones, in Fares v1). Place 0 is in none. */
  places: number[][];
  placeOfStop: Int32Array;
  /** On-demand routes and zones are not in the schedule, so they go by `onDemandKey`. */
  classOfOnDemandRoute: Map<string, number>;
  placeOfOnDemandStop: Map<string, number>;
}

export const RIDERS = ['adults', 'children', 'busPass'] as const;
export type Rider = (typeof RIDERS)[number];

/** A rider with no price of their own pays the adult's. With none at all, as in another currency, it cannot be had. */
export interface Product {
  name: string | null;
  pence: Partial<Record<Rider, number>>;
}

export interface RouteClass {
  isBus: boolean;
  tickets: number[];
}

/** The time allowed between one end of an earlier leg and one end of a later one. */
export interface TimeLimit {
  seconds: number;
  from: 'departAt' | 'arriveAt';
  to: 'departAt' | 'arriveAt';
}

/** Fares that differ only in the areas that they run between. Indexes are `NONE` where they do not apply. */
export interface Ticket {
  /** Products, by `areaPair`. */
  prices: Map<number, number[]>;
  /** `ANY_AREA` does not match a stop in one of these. */
  anyFromExcludes: number[];
  anyToExcludes: number[];
  /** Exactly the areas that the leg must pass through, ascending. */
  through: number[] | null;
  fromTimeframe: number;
  toTimeframe: number;
  /** Of the tickets that match a leg, only those of the highest priority apply. */
  priority: number;
  /** Over 1 for a through ticket, which takes rides in a row as one leg. */
  maxRides: number;
  /** From the leg's first ride to its last. */
  limit: TimeLimit | null;
  /** What transfer rules know it by. */
  group: number;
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
  /** What the transfer itself costs, or `NONE`. */
  product: number;
  /** Which of the two legs' own fares are paid as well. */
  pays: 'earlier' | 'later' | 'both' | 'neither';
}

/** The hours in which a peak or off-peak fare applies. */
type Timeframe = { service: number; startSec: number; endSec: number }[];

export const ANY_AREA = 0;
export const MAX_AREAS = 2 ** 20;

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
