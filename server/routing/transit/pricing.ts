/**
 * What the search needs to know of fares, for one party, in one search. A basket is a small whole number that stands
 * for all that matters about the price of the rides so far. The fewer distinct baskets, the quicker the search.
 */
export interface Pricing {
  /** The basket after one more ride. Positions count from 0 within the trip, and times are scheduled epoch seconds. */
  add(
    basket: number,
    trip: number,
    fromPosition: number,
    toPosition: number,
    departAt: number,
    arriveAt: number,
  ): number;
  /** True if `add` gives the same basket for every ride on this route, whatever its trip, stops and times. */
  isFlat(route: number): boolean;
  /** The price of a journey with just these rides, plus `UNKNOWN_PENCE` if any of it is unknown. */
  pence(basket: number): number;
  /**
   * An upper bound on `pence(a + rest) - pence(b + rest)`, over every rest of the journey, the empty one included.
   * It must be 0 where `a` is `b`, and should be at most 0 wherever `a` can never end up dearer.
   */
  worstGap(a: number, b: number): number;
  /** A lower bound on `pence` after `flatRides` or more further rides on flat routes, which may be 0, and any others. */
  floor(basket: number, flatRides: number): number;
}

/** An arrive-by search meets the rides last to first, so there `add` puts its ride before those in the basket. */
export type RideOrder = 'first_to_last' | 'last_to_first';

export const EMPTY_BASKET = 0;

/** More than any real journey, so that every known price comes before an unknown one. */
export const UNKNOWN_PENCE = 10_000_000;
