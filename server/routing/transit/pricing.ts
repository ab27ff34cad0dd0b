/**
 * What the search needs to know of fares, for one party. A fare state is a small whole number that stands for the
 * tickets in hand, as far as they bear on later rides. The fewer distinct states, the quicker the search.
 */
export interface Pricing {
  /** One more ride. Positions count from 0 within the trip, and times are scheduled epoch seconds. */
  ride(
    state: number,
    trip: number,
    fromPosition: number,
    toPosition: number,
    departAt: number,
    arriveAt: number,
  ): FareStep;
  /** What the fare of a ride on this route depends on: nothing more, its two stops, or its times too. */
  dependsOn(route: number): 'route' | 'stops' | 'times';
  /** No ride on this route adds less, whatever came before it, apart from a `refundPence`. */
  leastPence(route: number): number;
  /** The most that further rides can take off the price so far, as when a through ticket costs less than its first part. */
  refundPence(state: number): number;
  /** The most that any further rides can cost someone in state `a`, over what they cost someone in state `b`. */
  handicapPence(a: number, b: number): number;
}

export interface FareStep {
  state: number;
  /** What the ride adds to the price, with `UNKNOWN_PENCE` for each fare that is not known. It can be below 0. */
  pence: number;
}

/** An arrive-by search meets the rides last to first, so there each ride comes before those already priced. */
export type RideOrder = 'first_to_last' | 'last_to_first';

export const NO_TICKETS = 0;

/** More than any real journey, so that every known price comes before an unknown one. */
export const UNKNOWN_PENCE = 10_000_000;
