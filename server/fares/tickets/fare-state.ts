import type { FareTransfer } from '../../model/fares';
import { NONE } from '../../model/schedule';
import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import { type FareRide, type RideEnd, travelDay } from '../rides/fare-ride';
import type { FareBook, Offer, Price } from './fare-book';
import { type FareLeg, isWithin, keptOpen, legFrom, legOnTo, type Times } from './leg';
import { hasRide, type WaysBack } from './ways-back';

/** A ticket that may still earn a transfer. Fields that its rules do not ask about are 0. */
export interface Held extends Times {
  group: number;
  transfers: number;
  refundPence: number;
}

/** How some rides in a row are paid for. */
export type Payment = { firstRide: number; lastRide: number; before: Payment | null } & (
  | { by: 'ticket'; offer: Offer; from: RideEnd; to: RideEnd; ridesBack: number }
  /** `price` is null where the transfer is free. */
  | { by: 'transfer'; fromGroup: number; price: Price | null }
  | { by: 'bus_pass' | 'held_ticket' | 'no_known_fare' }
);

/** One way for one rider to pay for the rides so far. */
export interface FareState {
  /** With `UNKNOWN_PENCE` for each ride that has no fare. */
  pence: number;
  held: readonly Held[];
  /** Rides that a through ticket is to cover. They have no price until a later ride ends the leg. */
  open: FareLeg | null;
  /** The rides still to come that a return covers, as bits by index. */
  ridesBack: number;
  /** The latest. */
  paid: Payment | null;
  estimates: number;
}

export const NOTHING_PAID: FareState = { pence: 0, held: [], open: null, ridesBack: 0, paid: null, estimates: 0 };

/** One ride as it comes to be paid for. */
export interface Step {
  book: FareBook;
  ride: FareRide;
  index: number;
  waysBack: WaysBack | null;
}

/** Adds to `states` every way to go on from a fare state with one more ride. */
export function addStatesAfter(step: Step, state: FareState, states: FareState[]): void {
  const { book, ride, index } = step;
  const routeClass = ride.routeClass === NONE ? null : book.fares.routeClasses[ride.routeClass];
  const lasting =
    state.held.length === 0 ? state.held : state.held.filter(({ group }) => book.entitlement(group)?.lasts);
  const free = (by: 'bus_pass' | 'held_ticket' | 'no_known_fare'): FareState =>
    closed(state, lasting, by === 'no_known_fare' ? UNKNOWN_PENCE : 0, false, {
      by,
      firstRide: index,
      lastRide: index,
      before: state.paid,
    });

  const isPaidByReturn = hasRide(state.ridesBack, index);
  if (isPaidByReturn || (routeClass?.takesRailcards && book.rider.buysFor.length === 0)) {
    const ridesBack = isPaidByReturn ? state.ridesBack ^ (1 << index) : state.ridesBack;
    if (!state.open) states.push({ ...state, held: lasting, ridesBack });
    return;
  }

  const isShown = ride.cover?.rest === null || (book.rider.busPass && routeClass?.takesBusPass);
  if (!state.open && isShown) states.push(free(ride.cover?.rest === null ? 'held_ticket' : 'bus_pass'));
  const onRest = ride.cover?.rest ? addPurchases(step, ride.cover.rest, state, lasting, states) : 0;
  const onWhole = addPurchases(step, ride, state, lasting, states);
  if (!state.open && !isShown && onRest + onWhole === 0) states.push(free('no_known_fare'));
}

/** Returns how many tickets were on offer. */
function addPurchases(
  { book, index, waysBack }: Step,
  ride: FareRide,
  state: FareState,
  lasting: readonly Held[],
  states: FareState[],
): number {
  const { fares } = book;
  const leg = state.open ? legOnTo(fares, state.open, ride) : legFrom(fares, ride, index);
  const offers = book.offers(leg, ride);
  const times = { departAt: leg.departAt, arriveAt: ride.arriveAt };
  const buying = (offer: Offer, ridesBack: number): FareState => {
    const held = holding(book, lasting, fares.tariffs[offer.tariff].group, times, 0, offer.pence);
    const { firstRide, from } = leg;
    const paid = {
      by: 'ticket',
      offer,
      from,
      to: ride.to,
      ridesBack,
      firstRide,
      lastRide: index,
      before: state.paid,
    } as const;
    return closed(state, held, offer.pence, offer.isEstimate, paid);
  };

  for (const offer of offers) {
    for (const held of state.held) {
      for (const rule of transfersAllowed(book, held, fares.tariffs[offer.tariff].group, times)) {
        const after = transferring(book, state, lasting, { held, rule, offer, times, firstRide: leg.firstRide, index });
        if (after) states.push(after);
      }
    }
    states.push(buying(offer, 0));
    for (const both of waysBack?.for(offer, leg, ride) ?? []) {
      if ((both.rides & state.ridesBack) === 0) states.push(buying(both.offer, both.rides));
    }
  }

  const open = keptOpen(fares, leg, ride);
  if (open) states.push({ ...state, open });
  return offers.length;
}

/** Where several rules have room for one more transfer, GTFS takes those with the least. */
function transfersAllowed(book: FareBook, held: Held, toGroup: number, times: Times): FareTransfer[] {
  const transfers = book.entitlement(held.group)?.transfers ?? [];
  const withRoom = transfers.filter((rule) => rule.toGroup === toGroup && held.transfers < rule.maxTransfers);
  const least = Math.min(...withRoom.map((rule) => rule.maxTransfers));
  return withRoom.filter(
    (rule) =>
      rule.maxTransfers === least &&
      isWithin(rule.limit, held, times) &&
      (!rule.sameDay || travelDay(book.fares, held.departAt) === travelDay(book.fares, times.departAt)),
  );
}

interface Transfer {
  held: Held;
  rule: FareTransfer;
  offer: Offer;
  times: Times;
  firstRide: number;
  index: number;
}

function transferring(
  book: FareBook,
  state: FareState,
  lasting: readonly Held[],
  { held, rule, offer, times, firstRide, index }: Transfer,
): FareState | null {
  const fee = rule.fee && book.fee(rule.fee);
  if (rule.fee && !fee) return null;
  const ownPence = rule.pays === 'later' || rule.pays === 'both' ? offer.pence : 0;
  // Only a chain's first fare can be given back, and in mirrored order the first is the latest.
  const refundPence = book.isMirrored ? ownPence : 0;
  const nowHeld =
    held.group === rule.toGroup
      ? holding(book, lasting, rule.toGroup, held, held.transfers + 1, refundPence)
      : holding(book, lasting, rule.toGroup, times, 0, refundPence);

  // A fee below zero is a discount, but never pays the rider.
  const pence = Math.max(0, (fee?.pence ?? 0) + ownPence);
  const isEstimate = (fee?.isEstimate ?? false) || (ownPence > 0 && offer.isEstimate);
  const name = ownPence > 0 ? offer.name : (fee?.name ?? null);
  const price = { name, pence, shares: [{ pence, card: null, isEstimate }], isEstimate };
  const paid = {
    by: 'transfer',
    fromGroup: held.group,
    price,
    firstRide,
    lastRide: index,
    before: state.paid,
  } as const;
  if ((rule.pays === 'later' || rule.pays === 'neither') && held.refundPence > 0) {
    const instead = { ...paid, firstRide: state.paid?.firstRide ?? firstRide, before: state.paid?.before ?? null };
    return closed(state, nowHeld, pence - held.refundPence, isEstimate, instead);
  }
  return closed(state, nowHeld, pence, pence > 0 && isEstimate, pence > 0 ? paid : { ...paid, price: null });
}

function holding(
  book: FareBook,
  lasting: readonly Held[],
  group: number,
  from: Times,
  transfers: number,
  pence: number,
): readonly Held[] {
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

function closed(state: FareState, held: readonly Held[], pence: number, isEstimate: boolean, paid: Payment): FareState {
  return {
    pence: state.pence + pence,
    held,
    open: null,
    ridesBack: state.ridesBack | (paid.by === 'ticket' ? paid.ridesBack : 0),
    paid,
    estimates: state.estimates + (isEstimate ? 1 : 0),
  };
}

/** A transfer is part of one journey. Only a pass that states how long it lasts is still good on the next. */
export function betweenJourneys(book: FareBook, state: FareState): FareState {
  const isKept = ({ group }: Held): boolean => {
    const entitlement = book.entitlement(group);
    return entitlement !== undefined && entitlement.isPass && entitlement.isTimed;
  };
  return state.held.every(isKept) ? state : { ...state, held: state.held.filter(isKept) };
}
