import type { Disclosure } from '@/lib/domain/booking/booking';

import { travellerMessage } from './orders/messages';
import type { OwnedBooking, Part } from './record/record';
import { stepsOwed } from './record/steps';

/** Each is read from the very message that the operator gets, so the two can't differ. */
function sentTo(booking: OwnedBooking, part: Part): Disclosure[] {
  const { operatorName, erasedByOperator, disclosures } = part;
  const isOwed = stepsOwed(booking).some(
    (step) => step.part === part && (step.kind === 'commit' || step.kind === 'update_traveller'),
  );
  return disclosures.flatMap(({ id, version, fields, contact, sentAt, deliveredAt }, index) => {
    if (!sentAt) return [];
    const hasPlaces = contact && fields.includes('pickup_point');
    const legs = (hasPlaces && travellerMessage(booking, part, contact, version).pickup?.legs) || [];
    const later = disclosures.slice(index + 1);
    return {
      id,
      bookingId: booking.id,
      operatorName,
      fields,
      contact,
      rides: legs.map(({ id: legId, from, to, note = '' }) => ({ legId, fromName: from.name, toName: to.name, note })),
      sentAt,
      deliveredAt,
      retrying: isOwed && !deliveredAt && later.length === 0,
      replaced: later.some((disclosure) => disclosure.deliveredAt),
      eraseAt: booking.eraseAt.toISOString(),
      erasedByOperator,
    };
  });
}

/** Booking by booking, and the newest first within each. */
export function disclosuresOf(bookings: OwnedBooking[]): Disclosure[] {
  return bookings.flatMap((booking) =>
    booking.parts
      .flatMap((part) => sentTo(booking, part).toReversed())
      .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt)),
  );
}
