import type { BookingRecord, Part } from './record';

/** Operators are told to erase theirs once the booking has no contact. The hash goes as it was made from one. */
export function eraseContact(booking: BookingRecord): void {
  Object.assign(booking, { contact: null, requestHash: null, idempotencyKey: null });
  for (const part of booking.parts) {
    part.disclosures = part.disclosures
      .filter(({ sentAt }) => sentAt)
      .map((disclosure) => ({ ...disclosure, contact: null }));
  }
}

export function dropTravelDetails(part: Part): void {
  Object.assign(part, {
    legs: [],
    tickets: [],
    movedPickups: [],
    disclosures: [],
    notice: null,
    cancelRefusal: null,
    checkoutUrl: null,
    orderUrl: null,
  } satisfies Partial<Part>);
}

/** Leaves what accounting needs: amounts, dates, operators, status and references. */
export function anonymise(booking: BookingRecord, now: Date): void {
  eraseContact(booking);
  Object.assign(booking, { uid: null, travel: null, failureReason: null, eraseAt: now });
  booking.parts.forEach(dropTravelDetails);
}
