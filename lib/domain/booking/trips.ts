import type { UserProfile } from '../contact/profile';
import { HOUR_MS, MINUTE_MS } from '../instant';
import type { JourneyOption, Leg } from '../journey/journey';
import { queryFinding } from '../journey/recheck';
import type { Search } from '../journey/search-link';
import { MODES } from '../mode';
import type { Booking, BookingPart, Pickup, Ticket } from './booking';
import { lastArrivalMs, legsBothWays } from './both-ways';

/** A late bus must not move its ticket out of reach. */
export const UPCOMING_AFTER_ARRIVAL_MS = 3 * HOUR_MS;
/** A ticket is still wanted first for this long after its ride. */
const TO_THE_BARRIER_MS = 15 * MINUTE_MS;
const NEAREST_TRIPS = 5;

export function isUpcoming(booking: Booking, nowMs: number): boolean {
  const live = booking.status === 'confirmed' || booking.status === 'pending';
  return live && nowMs < lastArrivalMs(booking) + UPCOMING_AFTER_ARRIVAL_MS;
}

function isBehind({ arriveAt, hire }: Pick<Leg, 'arriveAt' | 'hire'>, nowMs: number): boolean {
  return nowMs > Date.parse(hire?.until ?? arriveAt) + TO_THE_BARRIER_MS;
}

/** The way out until that is over, and then any way back. */
export function journeyToHand({ journeySnapshot, back }: Booking, nowMs: number): JourneyOption {
  return back && isBehind(journeySnapshot, nowMs) ? back.journey : journeySnapshot;
}

function departMs(booking: Booking): number {
  return Date.parse(booking.journeySnapshot.departAt);
}

/** Upcoming trips soonest first, and past ones latest first. */
export function sortTrips(bookings: readonly Booking[], nowMs: number): { upcoming: Booking[]; past: Booking[] } {
  const sorted = [...bookings].sort((a, b) => departMs(a) - departMs(b) || a.createdAt.localeCompare(b.createdAt));
  return {
    upcoming: sorted.filter((booking) => isUpcoming(booking, nowMs)),
    past: sorted.filter((booking) => !isUpcoming(booking, nowMs)).reverse(),
  };
}

function isGivenUp({ parts }: Booking): boolean {
  return parts.length > 0 && parts.every(({ status }) => status === 'cancelled');
}

/** The trip whose tickets are wanted: the one under way or next to leave, or else the one that has just ended. */
export function currentTrip(upcoming: readonly Booking[], nowMs: number): Booking | undefined {
  const confirmed = upcoming.filter((booking) => booking.status === 'confirmed' && !isGivenUp(booking));
  const leavesMs = (booking: Booking): number => Date.parse(journeyToHand(booking, nowMs).departAt);
  const ahead = confirmed.filter((booking) => !isBehind(journeyToHand(booking, nowMs), nowMs));
  return ahead.sort((a, b) => leavesMs(a) - leavesMs(b)).at(0) ?? confirmed.at(-1);
}

/** A pickup card or a ticket, and the legs that it is for. */
export type Paper = { part: BookingPart; legs: Leg[] } & ({ pickup: Pickup } | { ticket: Ticket });

/** In the order of travel, whoever's they are, with those for rides that are over at the end. */
export function papersToHand(booking: Booking, nowMs: number): Paper[] {
  const all = legsBothWays(booking);
  const legsWith = (ids: string[]): Leg[] => all.filter(({ id }) => ids.includes(id));
  const papers = booking.parts
    .filter(({ status }) => status === 'confirmed')
    .flatMap((part): Paper[] => [
      ...part.pickups.map((pickup) => ({ part, pickup, legs: legsWith([pickup.legId]) })),
      ...part.tickets.map((ticket) => ({ part, ticket, legs: legsWith(ticket.legIds) })),
    ]);
  // A ticket for several rides takes the place of the next of them.
  const rank = ({ legs }: Paper): number => {
    const next = legs.find((leg) => !isBehind(leg, nowMs));
    return all.indexOf(next ?? legs[0]) + (next ? 0 : all.length);
  };
  return papers.sort((a, b) => rank(a) - rank(b));
}

/** It failed or was cancelled, and its time has not yet gone by. */
export function isCalledOff(booking: Booking, nowMs: number): boolean {
  return !isUpcoming(booking, nowMs) && nowMs < lastArrivalMs(booking);
}

/** Those that a traveller who needs help is likeliest to mean. */
export function nearestTrips(bookings: readonly Booking[], nowMs: number): Booking[] {
  const gapMs = (booking: Booking): number => Math.abs(departMs(booking) - nowMs);
  const concernsAnyone = ({ status, paidPence, heldPence, releasedPence }: Booking): boolean =>
    status === 'confirmed' || status === 'pending' || paidPence + heldPence + releasedPence > 0;
  return bookings
    .filter(concernsAnyone)
    .sort((a, b) => gapMs(a) - gapMs(b))
    .slice(0, NEAREST_TRIPS);
}

/** How often to ask after these bookings. An operator can cancel or move a trip until it is over. */
export function pollEveryMs(bookings: readonly Booking[], nowMs: number): number | undefined {
  if (bookings.some(({ status, cancelling, rescue }) => [status, rescue?.status].includes('pending') || cancelling))
    return 3000;
  const undelivered = bookings.flatMap(({ parts }) => parts).some((part) => part.contactUndelivered);
  if (undelivered || bookings.some(({ refundDuePence, heldPence }) => refundDuePence > 0 || heldPence > 0))
    return 10_000;
  return bookings.some((booking) => isUpcoming(booking, nowMs)) ? 30_000 : undefined;
}

export function canCancel(booking: Booking, nowMs: number): boolean {
  return booking.cancellable && !booking.cancelling && nowMs < Date.parse(booking.cancelBy);
}

export function canCancelBack({ back, cancelling }: Booking, nowMs: number): boolean {
  return !!back?.cancelBy && !cancelling && nowMs < Date.parse(back.cancelBy);
}

/** Each part that has yet to leave, with its first ride, unless cancelling it would be cancelling the whole booking. */
export function cancellableParts(booking: Booking, nowMs: number): { part: BookingPart; first: Leg }[] {
  const standing = booking.parts.filter(({ status }) => status === 'confirmed');
  if (standing.length < 2 || booking.cancelling) return [];
  return standing.flatMap((part) => {
    const leg = legsBothWays(booking).find(({ id }) => id === part.legs[0].legId);
    const first = leg && { ...leg, departAt: part.pickups.find(({ legId }) => legId === leg.id)?.at ?? leg.departAt };
    return first && nowMs < Date.parse(first.departAt) ? { part, first } : [];
  });
}

export function canEditContact({ contactEditableUntil }: Booking, nowMs: number): boolean {
  return contactEditableUntil !== null && nowMs < Date.parse(contactEditableUntil);
}

/** In the order of travel. */
export function pickupsAhead({ parts }: Booking, nowMs: number): (Pickup & { operatorName: string })[] {
  return parts
    .filter(({ status }) => status !== 'cancelled')
    .flatMap(({ pickups, operatorName }) => pickups.map((pickup) => ({ ...pickup, operatorName })))
    .filter(({ at }) => Date.parse(at) > nowMs)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** Those that have yet to acknowledge a change to the holder's own contact. */
export function operatorsUntold(bookings: readonly Booking[], nowMs: number): string[] {
  const parts = ownPickups(bookings, nowMs).flatMap((booking) => booking.parts);
  return [...new Set(parts.filter((part) => part.contactUndelivered).map((part) => part.operatorName))];
}

/** Bookings whose driver is still to fetch the account's holder. */
export function ownPickups(bookings: readonly Booking[], nowMs: number): Booking[] {
  return sortTrips(bookings, nowMs).upcoming.filter(
    (booking) => !booking.forSomeoneElse && canEditContact(booking, nowMs),
  );
}

export function differsFromProfile({ contact }: Booking, { displayName, phone, reachBy }: UserProfile): boolean {
  return contact?.name !== displayName || contact.phone !== phone || contact.reachBy !== reachBy;
}

/** The search that a booking answers, by any mode. Its ends may be someone's door, so they stay out of links. */
export function searchBehind({ journeySnapshot, fromName, toName, fromLabel, toLabel }: Booking): Search {
  const { from, to, ...query } = queryFinding(journeySnapshot);
  return {
    ...query,
    from: { ...from, name: fromLabel || fromName, personal: true, describedAs: fromName },
    to: { ...to, name: toLabel || toName, personal: true, describedAs: toName },
    modes: [...MODES],
  };
}
