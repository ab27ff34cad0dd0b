import { distanceM } from '../geo';
import { MINUTE_MS } from '../instant';
import type { Leg } from '../journey/journey';
import type { Booking, BookingPart } from './booking';
import { legsBothWays } from './both-ways';

/** A second search puts the same taxi a little later, or at the station's other door. */
const SAME_TIME_MS = 15 * MINUTE_MS;
const SAME_PLACE_M = 300;

function isSameWay(a: Leg, b: Leg): boolean {
  return a.mode === b.mode && distanceM(a.from, b.from) <= SAME_PLACE_M && distanceM(a.to, b.to) <= SAME_PLACE_M;
}

/** Nobody needs both, whichever operator each is with. */
export function isSameRide(a: Leg, b: Leg): boolean {
  const [aLeavesMs, bLeavesMs] = [Date.parse(a.departAt), Date.parse(b.departAt)];
  if (!a.tripId && !b.tripId) return isSameWay(a, b) && Math.abs(aLeavesMs - bLeavesMs) <= SAME_TIME_MS;
  return a.tripId === b.tripId && aLeavesMs < Date.parse(b.arriveAt) && bLeavesMs < Date.parse(a.arriveAt);
}

function legsOfPart(booking: Booking, { legs }: BookingPart): Leg[] {
  return legsBothWays(booking).filter(({ id }) => legs.some(({ legId }) => legId === id));
}

function partsSharing(booking: Booking, legs: readonly Leg[]): BookingPart[] {
  return booking.parts.filter((part) =>
    legsOfPart(booking, part).some((own) => legs.some((leg) => isSameRide(own, leg))),
  );
}

/** The holder's own booking that already has one of these rides. */
export function alreadyHeld(bookings: readonly Booking[], legs: readonly Leg[]): Booking | undefined {
  return bookings.find(
    (booking) =>
      !booking.forSomeoneElse &&
      partsSharing(booking, legs).some(({ status }) => status === 'confirmed' || status === 'pending'),
  );
}

/** The firms that have turned down this booking, or an earlier try at any of its rides. */
export function firmsThatDeclined(booking: Booking, all: readonly Booking[]): string[] {
  const parts = [booking, ...all].flatMap((each) => partsSharing(each, legsBothWays(booking)));
  return [...new Set(parts.filter(({ declined }) => declined).map(({ operatorId }) => operatorId))];
}
