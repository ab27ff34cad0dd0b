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
  /** Whether every ride on this route is priced alike, whatever its stops and times. */
  isFlat(route: number): boolean;
  /** Every ride that has a fare is on a ticket of one of these. They are the same for every party. */
  readonly ranges: readonly TicketRange[];
  readonly payers: readonly Payer[];
  /** The most that any further rides can cost someone in state `a`, over what they cost someone in state `b`. */
  handicapPence(a: number, b: number): number;
}

/** Tickets that are good on some routes, with any changes between them, at a price that goes by their two zones. */
export interface TicketRange {
  routes: readonly number[];
  /** Its price is not settled until its last ride. */
  isThrough: boolean;
  zoneCount: number;
  /** `NONE` where no ticket starts or ends. */
  zoneOf(stop: number): number;
}

/** With a through ticket open, they have no way on but to make use of it. */
export type WithTickets = Pick<FareChoice, 'pence' | 'isOpen'>;

/** Those of a party who pay alike. */
export interface Payer {
  /** Their part of the party, out of 1. */
  readonly share: number;
  /** By the zone that the search meets first: no ticket of a range between there and this zone costs them less. */
  leastPenceTo(range: number, zone: number): ArrayLike<number>;
  /**
   * The least that the rest of a journey can add, if it makes use of a ticket that they have in a fare state.
   * `onward` gives, by zone, the least from where a ticket of a range is last used. It can be below 0.
   */
  leastWithTickets(state: number, onward: (range: number) => ArrayLike<number>): WithTickets;
}

/** Prices count `UNKNOWN_PENCE` for each fare that is not known. They can be below 0, where a fare is given back. */
export interface FareStep {
  /** What the ride adds if it is the last. Infinite where a through ticket that was begun can't end so. */
  readonly pence: number;
  /** A run that the search meets later might cost less between the same stops. */
  readonly mayFall: boolean;
  /** Every way to pay that may turn out cheapest. */
  readonly choices: readonly FareChoice[];
}

export interface FareChoice {
  state: number;
  pence: number;
  /** It leaves the ride to a through ticket, which a later ride must end and pay for. */
  isOpen: boolean;
}

/** The bits of `joins`: the ride's vehicle is that of the ride met before it, or of the one met after. */
export const Joins = { before: 1, after: 2 } as const;

/** An arrive-by search meets the rides last to first, so there each ride comes before those already priced. */
export type RideOrder = 'first_to_last' | 'last_to_first';

export const NO_TICKETS = 0;

/** More than any real journey, so that every known price comes before an unknown one. */
export const UNKNOWN_PENCE = 10_000_000;
