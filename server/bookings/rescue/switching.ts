import { lastArrivalMs, legsBothWays } from '@/lib/domain/booking/both-ways';
import { knownPricePence } from '@/lib/domain/journey/totals';

import { isClosed } from '../../operators/protocol';
import type { Rescue } from '../../storage/schema/rescues';
import { queueContact } from '../record/disclosures';
import { eraseAtAfter } from '../record/erasure';
import { currentParts, hasDeparted, openParts, type OwnedBooking, partOf } from '../record/record';
import { carryOver } from './carrying';

export function failRescue(booking: OwnedBooking, rescue: Rescue, failure: string | null): void {
  rescue.status = 'failed';
  booking.travel = { ...booking.travel, proposal: null, rescueFailure: failure };
}

/** A driver who is new to the booking may be the first to need its phone number, or a note. */
function takeContacts(booking: OwnedBooking, { buys }: Rescue): void {
  const parts = buys.map(({ partId }) => partOf(booking, partId));
  for (const part of parts) {
    const [held, sent] = [booking.contact, part.disclosures.at(-1)?.contact];
    if (!held || !sent?.phone) continue;
    const pickupNotes = [...(held.pickupNotes ?? []), ...(sent.pickupNotes ?? [])];
    booking.contact = held.phone ? { ...held, pickupNotes } : { ...sent, name: held.name };
  }
  // It may have changed while the rescue was under way.
  if (booking.contact) for (const part of parts) queueContact(part, booking.contact);
}

/** The one moment at which the old journey becomes the new. By now every new part is committed and paid for. */
export function makeRescue(booking: OwnedBooking, rescue: Rescue, now: Date): void {
  const { proposal, otherLegs, givenUpLegIds } = booking.travel;
  if (!proposal) throw new Error(`Booking ${booking.id} has a rescue with no proposal.`);
  const keepsBooking = hasDeparted(booking, now);
  const open = openParts(booking);
  carryOver(booking, rescue, now);
  for (const { partId, isWhole, refundPence } of rescue.surrenders) {
    const part = partOf(booking, partId);
    if (!isWhole || refundPence === null || isClosed(part.status)) continue;
    part.cancelRequest = { refundPence, requestedAt: now.toISOString(), cause: 'disruption', keepsBooking };
    part.cancelRefusal = null;
  }
  for (const part of open.filter(({ id }) => id in proposal.keptLegs)) {
    part.legs = proposal.keptLegs[part.id];
    part.pricePence = knownPricePence(part.legs);
  }
  rescue.status = 'made';

  const travelled = new Set(legsBothWays(proposal).map(({ id }) => id));
  booking.travel = {
    ...booking.travel,
    journey: proposal.journey,
    back: proposal.back,
    otherLegs: [...legsBothWays(booking.travel), ...otherLegs].filter(({ id }) => !travelled.has(id)),
    givenUpLegIds: [...givenUpLegIds, ...proposal.givenUpLegIds],
    proposal: null,
  };
  if (proposal.givenUpLegIds.length === 0) booking.totalPence = knownPricePence(currentParts(booking));
  booking.eraseAt = eraseAtAfter(lastArrivalMs(proposal));
  takeContacts(booking, rescue);
}
