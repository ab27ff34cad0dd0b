import type { FareTransfer, TimeLimit } from '../model/fares';
import { NONE } from '../model/schedule';
import { serviceDayAt, SMALL_HOURS_SEC } from '../model/service-day';
import { UNKNOWN_PENCE } from '../routing/transit/pricing';
import { type FareBook, FREE, type Offer, type Price } from './fare-book';
import { type FareRide, type RideEnd, unionOf } from './fare-ride';

interface Times {
  departAt: number;
  arriveAt: number;
}

/** A ticket that may still earn a transfer. Fields that its rules do not ask about are 0. */
export interface Held extends Times {
  group: number;
  transfers: number;
  refundPence: number;
}

/** Rides in a row that one through ticket is to cover. It has no price until a later ride ends it. */
export interface OpenLeg extends Times {
  tickets: number[];
  from: RideEnd;
  through: number[];
  rides: number;
  firstRide: number;
}

interface Payment {
  ride: number;
  /** Null where no fare is known. */
  price: Price | null;
  before: Payment | null;
}

/** One way for one rider to pay for the rides so far. */
export interface FareState {
  /** With `UNKNOWN_PENCE` for each ride that has no fare. */
  pence: number;
  held: Held[];
  open: OpenLeg | null;
  /** The latest. */
  paid: Payment | null;
  estimates: number;
}

export const NOTHING_PAID: FareState = { pence: 0, held: [], open: null, paid: null, estimates: 0 };

/** Every way to go on from a fare state with one more ride, the `index`th. */
export function statesAfter(book: FareBook, state: FareState, ride: FareRide, index: number): FareState[] {
  const { tickets, routeClasses } = book.fares;
  const { isBus, tickets: taken } = routeClasses[ride.routeClass];
  const { from, through, departAt, arriveAt } = ride;
  const leg: OpenLeg = state.open
    ? extended(book, state.open, ride)
    : { tickets: taken, from, through, rides: 1, firstRide: index, departAt, arriveAt };
  const lasting = state.held.filter((held) => book.entitlement(held.group)?.lasts);
  const offers = book.offers(leg.tickets, leg.from, ride.to, leg.through);
  const states: FareState[] = [];

  if (!state.open && isBus && book.rider === 'busPass') states.push(paying(state, lasting, index, FREE));
  else if (!state.open && offers.length === 0) states.push(paying(state, lasting, index, null));

  const times = { departAt: leg.departAt, arriveAt };
  for (const offer of offers) {
    for (const held of state.held) {
      for (const rule of transfersAllowed(book, held, offer.group, times)) {
        const after = transferring(book, state, lasting, { held, rule, offer, times, ride: leg.firstRide });
        if (after) states.push(after);
      }
    }
    states.push(paying(state, holding(book, lasting, offer.group, times, 0, offer.pence), leg.firstRide, offer));
  }

  const roomy = leg.tickets.filter((ticket) => ride.goesOn || leg.rides < tickets[ticket].maxRides);
  if (roomy.length > 0) states.push(unpaid(state, state.held, keptOpen(book, leg, roomy)));
  return states;
}

function extended({ fares }: FareBook, leg: OpenLeg, ride: FareRide): OpenLeg {
  const taken = fares.routeClasses[ride.routeClass].tickets;
  const isValid = (ticket: number): boolean =>
    taken.includes(ticket) && (ride.staysAboard || isWithin(fares.tickets[ticket].limit, leg, ride));
  const rides = leg.rides + (ride.staysAboard ? 0 : 1);
  const { from, firstRide, departAt, arriveAt } = leg;
  const through = unionOf(leg.through, ride.through);
  return { tickets: leg.tickets.filter(isValid), from, through, rides, firstRide, departAt, arriveAt };
}

/** Forgets what none of the tickets asks about, so that more legs compare equal. */
function keptOpen({ fares }: FareBook, leg: OpenLeg, tickets: number[]): OpenLeg {
  const isCounted = tickets.some((ticket) => fares.tickets[ticket].maxRides !== Infinity);
  const isTimed = tickets.some((ticket) => fares.tickets[ticket].limit || fares.tickets[ticket].group !== NONE);
  return {
    tickets,
    from: leg.from,
    through: leg.through,
    rides: isCounted ? leg.rides : 1,
    firstRide: leg.firstRide,
    departAt: isTimed ? leg.departAt : 0,
    arriveAt: isTimed ? leg.arriveAt : 0,
  };
}

function isWithin(limit: TimeLimit | null, earlier: Times, later: Times): boolean {
  return limit === null || later[limit.to] - earlier[limit.from] <= limit.seconds;
}

/** Where several rules have room for one more transfer, GTFS takes those with the least. */
function transfersAllowed(book: FareBook, held: Held, toGroup: number, times: Times): FareTransfer[] {
  const transfers = book.entitlement(held.group)?.transfers ?? [];
  const withRoom = transfers.filter((rule) => rule.toGroup === toGroup && held.transfers < rule.maxTransfers);
  const least = Math.min(...withRoom.map((rule) => rule.maxTransfers));
  const dayOf = ({ departAt }: Times): number => serviceDayAt(book.fares.timeZone, departAt - SMALL_HOURS_SEC);
  return withRoom.filter(
    (rule) =>
      rule.maxTransfers === least &&
      isWithin(rule.limit, held, times) &&
      (!rule.sameDay || dayOf(held) === dayOf(times)),
  );
}

function transferring(
  book: FareBook,
  state: FareState,
  lasting: Held[],
  { held, rule, offer, times, ride }: { held: Held; rule: FareTransfer; offer: Offer; times: Times; ride: number },
): FareState | null {
  const fee = book.price(rule.product);
  if (fee === null) return null;
  const ownPence = rule.pays === 'later' || rule.pays === 'both' ? offer.pence : 0;
  // Only a chain's first fare can be given back, and in mirrored order the first is the latest.
  const refundPence = book.isMirrored ? ownPence : 0;
  const nowHeld =
    held.group === offer.group
      ? holding(book, lasting, offer.group, held, held.transfers + 1, refundPence)
      : holding(book, lasting, offer.group, times, 0, refundPence);

  // A fee below zero is a discount, but never pays the rider.
  const pence = Math.max(0, fee.pence + ownPence);
  const isEstimate = fee.isEstimate || (ownPence > 0 && offer.isEstimate);
  const price = { name: ownPence > 0 ? offer.name : fee.name, pence, isEstimate };
  if ((rule.pays === 'later' || rule.pays === 'neither') && held.refundPence > 0) {
    const refunded = { ...state, pence: state.pence - held.refundPence, paid: state.paid?.before ?? null };
    return paying(refunded, nowHeld, state.paid?.ride ?? ride, price);
  }
  return pence === 0 ? unpaid(state, nowHeld, null) : paying(state, nowHeld, ride, price);
}

function holding(
  book: FareBook,
  lasting: Held[],
  group: number,
  from: Times,
  transfers: number,
  pence: number,
): Held[] {
  const entitlement = book.entitlement(group);
  if (!entitlement) return lasting;
  const { isTimed, isCounted, isRefundable } = entitlement;
  const held = {
    group,
    departAt: isTimed ? from.departAt : 0,
    arriveAt: isTimed ? from.arriveAt : 0,
    transfers: isCounted ? transfers : 0,
    refundPence: isRefundable ? pence : 0,
  };
  return [...lasting.filter((other) => other.group !== group), held].sort((a, b) => a.group - b.group);
}

function unpaid({ pence, paid, estimates }: FareState, held: Held[], open: OpenLeg | null): FareState {
  return { pence, held, open, paid, estimates };
}

function paying(state: FareState, held: Held[], ride: number, price: Price | null): FareState {
  return {
    pence: state.pence + (price?.pence ?? UNKNOWN_PENCE),
    held,
    open: null,
    paid: { ride, price, before: state.paid },
    estimates: state.estimates + (price?.isEstimate ? 1 : 0),
  };
}
