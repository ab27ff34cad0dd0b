import { BOOKING_EXPIRY_MS, type Pickup as PickupShown } from '@/lib/domain/booking/booking';
import { endsFor, isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import type { Leg } from '@/lib/domain/journey/journey';
import { hasPickup } from '@/lib/domain/mode';

import { isClosed } from '../../operators/protocol';
import type { bookingParts, bookings } from '../../storage/schema/bookings';
import type { Payment } from '../../storage/schema/payments';
import type { Rescue } from '../../storage/schema/rescues';

type Pickup = Omit<PickupShown, 'note' | 'driverNote'>;
export type Part = typeof bookingParts.$inferSelect;
export type BookingRecord = typeof bookings.$inferSelect & { parts: Part[] };
/** A booking whose account has not been deleted. */
export type OwnedBooking = BookingRecord & { uid: string; travel: NonNullable<BookingRecord['travel']> };

export function isOwned(booking: BookingRecord): booking is OwnedBooking {
  return booking.uid !== null;
}

export function partOf(booking: BookingRecord, partId: string): Part {
  const part = booking.parts.find(({ id }) => id === partId);
  if (!part) throw new Error(`Booking ${booking.id} has no part ${partId}.`);
  return part;
}

/** The rescue that brought a part or a payment, unless the booking was made with it. */
export function rescueOf({ rescues }: BookingRecord, { id }: Part | Payment): Rescue | undefined {
  return rescues.find(({ buys, paymentId }) => paymentId === id || buys.some(({ partId }) => partId === id));
}

export function rescueUnderWay({ rescues }: BookingRecord): Rescue | undefined {
  return rescues.find(({ status }) => status === 'pending');
}

export function expiresAt(booking: BookingRecord, rescue?: Rescue): Date {
  return new Date(new Date(rescue?.startedAt ?? booking.createdAt).getTime() + BOOKING_EXPIRY_MS);
}

/** Parts and payments that are confirmed together or not at all: a booking's first, or a rescue's. */
export interface Purchase {
  parts: Part[];
  payments: Payment[];
  expiresAt: Date;
}

export function purchaseUnderWay(booking: BookingRecord): Purchase | undefined {
  const rescue = rescueUnderWay(booking);
  if (!rescue && booking.status !== 'pending') return undefined;
  const isIn = (each: Part | Payment): boolean => rescueOf(booking, each) === rescue;
  return {
    parts: booking.parts.filter(isIn),
    payments: booking.payments.filter(isIn),
    expiresAt: expiresAt(booking, rescue),
  };
}

export function wasConfirmed(booking: BookingRecord, part: Part): boolean {
  const rescue = rescueOf(booking, part);
  return rescue ? rescue.status === 'made' : booking.confirmedAt !== null;
}

/** Its purchase ended without ever being confirmed, so every penny goes back. */
export function fellThrough(booking: BookingRecord, bought: Part | Payment): boolean {
  const rescue = rescueOf(booking, bought);
  return rescue ? rescue.status === 'failed' : booking.status !== 'pending' && booking.confirmedAt === null;
}

/** Those for the journey as it now is, whether they stand or not. */
export function currentParts(booking: BookingRecord): Part[] {
  const replaced = booking.rescues.flatMap(({ status, replaces }) => (status === 'made' ? replaces : []));
  const isBought = (part: Part): boolean => (rescueOf(booking, part)?.status ?? 'made') === 'made';
  return booking.parts.filter((part) => isBought(part) && !replaced.includes(part.id));
}

/** By an operator's own checkout. */
export function isPaid(part: Part): boolean {
  return part.status === 'paid' || part.status === 'committed';
}

/** A firm was asked by hand, and said no or nothing. */
export function wasDeclined({ status, answerBy }: Part): boolean {
  return status === 'failed' && answerBy !== null;
}

/** A rescue has taken some of its legs, and left it the price of the rest. */
export function wasTrimmed({ rescues }: BookingRecord, part: Part): boolean {
  const surrenders = rescues.flatMap((rescue) => (rescue.status === 'made' ? rescue.surrenders : []));
  return surrenders.some(({ partId, isWhole, refundPence }) => partId === part.id && !isWhole && refundPence !== null);
}

/** What an operator with its own checkout is bound to give back, and has not yet said that it has. */
export function refundDuePence(booking: BookingRecord, part: Part): number {
  const trimmedPence = wasTrimmed(booking, part) ? part.paidPence - part.pricePence : 0;
  const agreedPence = trimmedPence + (isClosed(part.status) ? (part.cancelRequest?.refundPence ?? 0) : 0);
  return Math.max(0, (fellThrough(booking, part) ? part.paidPence : agreedPence) - part.refundedPence);
}

export function isCancelling(booking: BookingRecord): boolean {
  return openParts(booking).some((part) => part.cancelRequest);
}

export function isOpen(booking: BookingRecord): boolean {
  return booking.status === 'pending' || booking.status === 'confirmed';
}

export function openParts(booking: BookingRecord): Part[] {
  return isOpen(booking) ? currentParts(booking).filter((part) => !isClosed(part.status)) : [];
}

/** Those whose operators may have news: the open ones, and any that a rescue is booking. */
export function awaitedParts(booking: BookingRecord): Part[] {
  return [...new Set([...openParts(booking), ...(purchaseUnderWay(booking)?.parts ?? [])])];
}

/** Those of a confirmed booking that are for the way back alone. */
export function partsBack(booking: BookingRecord): Part[] {
  if (booking.status !== 'confirmed') return [];
  return openParts(booking).filter(({ legs }) => legs.every(({ legId }) => isBackLeg(legId)));
}

export function legsOf({ travel }: BookingRecord, part: Part): Leg[] {
  const legs = travel ? [...legsBothWays(travel), ...travel.otherLegs] : [];
  return legs.filter((leg) => part.legs.some(({ legId }) => legId === leg.id));
}

function departureOf(part: Part, leg: Leg): string {
  return part.movedPickups.find(({ legId }) => legId === leg.id)?.at ?? leg.departAt;
}

/** When each leg of these parts leaves and arrives, allowing for pickups that an operator has moved. A hire lasts until its end. */
export function spansOf(booking: BookingRecord, parts: Part[]): { departMs: number; arriveMs: number }[] {
  return parts.flatMap((part) =>
    legsOf(booking, part).map((leg) => {
      const departMs = Date.parse(departureOf(part, leg));
      return { departMs, arriveMs: departMs + Date.parse(leg.hire?.until ?? leg.arriveAt) - Date.parse(leg.departAt) };
    }),
  );
}

/** The first departure that is still booked. */
export function cancelBy(booking: OwnedBooking, parts = openParts(booking)): Date {
  const spans = spansOf(booking, parts.length > 0 ? parts : booking.parts);
  return new Date(Math.min(...spans.map(({ departMs }) => departMs)));
}

/** The time for its first booked ride has come, whether or not that ran. */
export function hasDeparted(booking: OwnedBooking, now: Date): boolean {
  return now >= cancelBy(booking, currentParts(booking));
}

export function isUpcoming(booking: BookingRecord, now: Date): boolean {
  return (
    purchaseUnderWay(booking) !== undefined ||
    spansOf(booking, openParts(booking)).some(({ arriveMs }) => arriveMs > now.getTime())
  );
}

export function pickupsOf(booking: OwnedBooking, part: Part): Pickup[] {
  return legsOf(booking, part)
    .filter((leg) => hasPickup(leg.mode))
    .map((leg) => {
      const at = departureOf(part, leg);
      const { fromName, fromLabel } = endsFor(leg.id, booking.travel);
      const [placeName, placeLabel] = leg.fromName ? [leg.fromName, ''] : [fromName, fromLabel];
      return { legId: leg.id, mode: leg.mode, at, moved: at !== leg.departAt, placeName, placeLabel, place: leg.from };
    });
}

/** The part's last pickup, if that is still to come. */
export function upcomingPickup(booking: OwnedBooking, part: Part, now: Date): Pickup | undefined {
  return pickupsOf(booking, part).findLast(({ at }) => new Date(at) > now);
}
