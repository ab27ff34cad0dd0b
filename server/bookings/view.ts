import type { Booking, BookingPart } from '@/lib/domain/booking/booking';
import { backLegId } from '@/lib/domain/booking/both-ways';
import { partySize } from '@/lib/domain/journey/party';

import { isClosed } from '../operators/protocol';
import { STAND_IN_ID } from '../operators/settings';
import type { BookingContext } from './context';
import { isSecured, refundOwedPence, sumOf, totalOf } from './money/ledger';
import { noteFor } from './record/disclosures';
import {
  cancelBy,
  expiresAt,
  isCancelling,
  isPaid,
  legsOf,
  openParts,
  type OwnedBooking,
  type Part,
  partsBack,
  pickupsOf,
  upcomingPickup,
  wasDeclined,
} from './record/record';

function toPayPence(booking: OwnedBooking, part: Part): number {
  if (booking.status !== 'pending') return 0;
  if (part.paidTo === 'operator') return isPaid(part) ? 0 : part.pricePence;
  const shares = booking.payments.flatMap((payment) => (isSecured(payment) ? [] : payment.shares));
  return sumOf(shares, ({ partId, pence }) => (partId === part.id ? pence : 0));
}

function partView(booking: OwnedBooking, part: Part): BookingPart {
  const { id, operatorId, operatorName, legs, pricePence, paidPence, refundedPence } = part;
  const status = booking.status === 'confirmed' && isClosed(part.status) ? 'cancelled' : booking.status;
  const isConfirmed = status === 'confirmed';
  const pickups = pickupsOf(booking, part);
  const hasDriver = isConfirmed && pickups.length > 0 && booking.contact !== null;
  const driverContact = (hasDriver && part.disclosures.findLast(({ deliveredAt }) => deliveredAt)?.contact) || null;
  return {
    id,
    operatorId,
    operatorName,
    operatorPhone: legsOf(booking, part)[0].operatorPhone,
    standIn: part.sellerId === STAND_IN_ID,
    status,
    legs,
    pricePence,
    paidTo: part.paidTo,
    toPayPence: toPayPence(booking, part),
    answerBy: (status === 'pending' && part.status === 'offered' && part.answerBy?.toISOString()) || null,
    declined: wasDeclined(part),
    paidPence,
    refundedPence,
    reference: booking.confirmedAt && part.reference,
    tickets: isConfirmed ? part.tickets : [],
    notice: (isConfirmed && part.cancelRefusal) || part.notice,
    orderUrl: part.orderUrl,
    pickups: pickups.map((pickup) => ({
      ...pickup,
      note: noteFor(booking.contact, pickup.legId),
      driverNote: noteFor(driverContact, pickup.legId),
      feeder: part.feederNews?.feeders.find(({ legId }) => legId === pickup.legId),
    })),
    driverContact,
    contactUndelivered: hasDriver && (booking.nextContact !== null || !part.disclosures.at(-1)?.deliveredAt),
  };
}

/** A booking as its traveller sees it. */
export function bookingView({ urls, clock }: BookingContext, booking: OwnedBooking): Booking {
  const { id, uid, status, totalPence, failureReason, contact, payments } = booking;
  const { journey, back, fromName, toName, fromLabel, toLabel, party, travellers, forSomeoneElse } = booking.travel;
  const now = clock.now();
  const parts = booking.parts.map((part) => partView(booking, part));
  const leading = parts.find((part) => part.status === 'confirmed') ?? parts[0];
  const booked = new Set(parts.flatMap((part) => part.legs.map(({ legId }) => legId)));
  const open = openParts(booking);
  const homeward = partsBack(booking);
  const cancelling = isCancelling(booking);
  const pickupTimesMs = open
    .flatMap((part) => upcomingPickup(booking, part, now) ?? [])
    .map(({ at }) => Date.parse(at));
  return {
    id,
    reference: booking.reference,
    uid,
    status,
    journeySnapshot: journey,
    fromName,
    toName,
    fromLabel,
    toLabel,
    legIds: journey.legs.map((leg) => leg.id).filter((legId) => booked.has(legId)),
    back: back && {
      journey: back.journey,
      legIds: back.journey.legs.map((leg) => leg.id).filter((legId) => booked.has(backLegId(legId))),
      cancelBy: homeward.length > 0 ? cancelBy(booking, homeward).toISOString() : null,
    },
    passengers: partySize(party),
    party,
    travellers,
    totalPence,
    currency: 'GBP',
    heldPence: sumOf(payments, (payment) => (payment.status === 'authorised' ? totalOf(payment) : 0)),
    releasedPence: sumOf(payments, (payment) =>
      payment.status === 'released' && payment.authorisedAt ? totalOf(payment) : 0,
    ),
    paidPence: sumOf(parts, (part) => part.paidPence),
    refundedPence: sumOf(parts, (part) => part.refundedPence),
    refundDuePence: sumOf(booking.parts, (part) => refundOwedPence(booking, part)),
    operatorRef: leading.reference,
    ticketCode: leading.tickets[0]?.code ?? null,
    failureReason,
    parts,
    contact,
    forSomeoneElse,
    contactEditableUntil: pickupTimesMs.length > 0 ? new Date(Math.max(...pickupTimesMs)).toISOString() : null,
    checkoutUrl: status === 'pending' ? urls.checkout(id) : null,
    cancellable: status === 'pending' || (status === 'confirmed' && !cancelling && now < cancelBy(booking)),
    cancelBy: cancelBy(booking).toISOString(),
    cancelling,
    expiresAt: expiresAt(booking).toISOString(),
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
  };
}
