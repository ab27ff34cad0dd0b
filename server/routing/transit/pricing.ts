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
    joins: number,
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
  /** A run that the search meets later might cost less between the same stops. */
  mayFall?: boolean;
  /**
   * Ways to pay that cost no less now but may pay off, such as a day ticket. Each is a state of its own, which keeps the
   * states few, and only a search that is exact in price need follow them.
   */
  others?: readonly FareStep[];
}

/** The bits of `joins`: the ride's vehicle is that of the ride met before it, or of the one met after. */
export const Joins = { before: 1, after: 2 } as const;

/** An arrive-by search meets the rides last to first, so there each ride comes before those already priced. */
export type RideOrder = 'first_to_last' | 'last_to_first';

export const NO_TICKETS = 0;

/** More than any real journey, so that every known price comes before an unknown one. */
export const UNKNOWN_PENCE = 10_000_000;

/** The cheapest way to each fare state that one more step leads to, with the whole price so far, the cheapest first. */
export function waysOn(ways: readonly FareStep[], stepFrom: (state: number) => FareStep): FareStep[] {
  const best = new Map<number, FareStep>();
  for (const before of ways) {
    const step = stepFrom(before.state);
    for (const { state, pence, mayFall } of [step, ...(step.others ?? [])]) {
      const way = { state, pence: before.pence + pence, mayFall: before.mayFall || mayFall };
      if (way.pence < (best.get(state)?.pence ?? Infinity)) best.set(state, way);
    }
  }
  return [...best.values()].sort((a, b) => a.pence - b.pence);
}
