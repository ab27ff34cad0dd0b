import type { Booking, BookingPart, BookingStatus } from '@/lib/domain/booking/booking';
import { backLegId } from '@/lib/domain/booking/both-ways';
import { partySize } from '@/lib/domain/journey/party';

import { isClosed } from '../operators/protocol';
import { STAND_IN_ID } from '../operators/settings';
import type { BookingContext } from './context';
import { isSecured, refundOwedPence, sumOf, totalOf } from './money/ledger';
import { noteFor } from './record/disclosures';
import {
  cancelBy,
  currentParts,
  expiresAt,
  isCancelling,
  isPaid,
  legsOf,
  openParts,
  type OwnedBooking,
  type Part,
  partsBack,
  pickupsOf,
  purchaseUnderWay,
  rescueOf,
  upcomingPickup,
  wasConfirmed,
  wasDeclined,
  wasTrimmed,
} from './record/record';

function toPayPence(booking: OwnedBooking, part: Part): number {
  if (!purchaseUnderWay(booking)?.parts.includes(part)) return 0;
  if (part.paidTo === 'operator') return isPaid(part) ? 0 : part.pricePence;
  const shares = booking.payments.flatMap((payment) => (isSecured(payment) ? [] : payment.shares));
  return sumOf(shares, ({ partId, pence }) => (partId === part.id ? pence : 0));
}

/** Less any for legs that a rescue has given up, of which the operator has yet to hear. */
function ticketsOf(booking: OwnedBooking, part: Part): Part['tickets'] {
  if (!wasTrimmed(booking, part)) return part.tickets;
  return part.tickets.filter(({ legIds }) => part.legs.some(({ legId }) => legIds.includes(legId)));
}

function statusOf(booking: OwnedBooking, part: Part): BookingStatus {
  const rescue = rescueOf(booking, part);
  if (rescue && rescue.status !== 'made') return rescue.status;
  // Once a rescue has given a part up, its money may be another's.
  const isOff =
    isClosed(part.status) || part.cancelRequest?.cause === 'disruption' || !currentParts(booking).includes(part);
  return booking.status === 'confirmed' && isOff ? 'cancelled' : booking.status;
}

function partView(booking: OwnedBooking, part: Part): BookingPart {
  const { id, operatorId, operatorName, legs, pricePence, paidPence, refundedPence } = part;
  const status = statusOf(booking, part);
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
    reference: wasConfirmed(booking, part) ? part.reference : null,
    tickets: isConfirmed ? ticketsOf(booking, part) : [],
    notice: (!isClosed(part.status) && part.cancelRefusal) || part.notice,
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

function givenUpLegIds(booking: OwnedBooking): string[] {
  const asked = currentParts(booking).filter(({ cancelRequest }) => cancelRequest && cancelRequest.cause !== 'unpaid');
  return [
    ...new Set([...booking.travel.givenUpLegIds, ...asked.flatMap(({ legs }) => legs.map(({ legId }) => legId))]),
  ];
}

function rescueView(booking: OwnedBooking, parts: BookingPart[], checkoutUrl: string): Booking['rescue'] {
  const rescue = booking.rescues.at(-1);
  if (!rescue) return null;
  return {
    status: rescue.status,
    parts,
    checkoutUrl: parts.some((part) => part.toPayPence > 0) ? checkoutUrl : null,
    expiresAt: expiresAt(booking, rescue).toISOString(),
    failureReason: booking.travel.rescueFailure,
  };
}

/** A booking as its traveller sees it. */
export function bookingView({ urls, clock }: BookingContext, booking: OwnedBooking): Booking {
  const { id, uid, status, totalPence, failureReason, contact, payments } = booking;
  const { journey, back, fromName, toName, fromLabel, toLabel, party, travellers, forSomeoneElse } = booking.travel;
  const now = clock.now();
  const parts = currentParts(booking).map((part) => partView(booking, part));
  const others = booking.parts
    .filter((part) => !parts.some((each) => each.id === part.id))
    .map((part) => partView(booking, part));
  const leading = parts.find((part) => part.status === 'confirmed') ?? parts.at(0);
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
    paidPence: sumOf(booking.parts, (part) => part.paidPence),
    refundedPence: sumOf(booking.parts, (part) => part.refundedPence),
    refundDuePence: sumOf(booking.parts, (part) => refundOwedPence(booking, part)),
    operatorRef: leading?.reference ?? null,
    ticketCode: leading?.tickets[0]?.code ?? null,
    failureReason,
    parts,
    formerParts: others.filter((part) => part.status !== 'pending'),
    givenUpLegIds: givenUpLegIds(booking),
    notRunLegIds: booking.travel.notRunLegIds,
    rescue: rescueView(
      booking,
      others.filter((part) => part.status === 'pending'),
      urls.checkout(id),
    ),
    contact,
    forSomeoneElse,
    contactEditableUntil: pickupTimesMs.length > 0 ? new Date(Math.max(...pickupTimesMs)).toISOString() : null,
    checkoutUrl: status === 'pending' ? urls.checkout(id) : null,
    cancellable: status === 'pending' || (open.length > 0 && !cancelling && now < cancelBy(booking)),
    cancelBy: cancelBy(booking).toISOString(),
    cancelling,
    expiresAt: expiresAt(booking).toISOString(),
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
  };
}
