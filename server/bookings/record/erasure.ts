import { CONTACT_KEPT_DAYS } from '@/lib/domain/contact/contact';
import { DAY_MS } from '@/lib/domain/instant';

import type { BookingRecord, Part } from './record';

export function eraseAtAfter(arriveMs: number): Date {
  return new Date(arriveMs + CONTACT_KEPT_DAYS * DAY_MS);
}

/** The hash goes too, as it was made from the contact. */
const NO_CONTACT = { contact: null, nextContact: null, requestHash: null, idempotencyKey: null };

/** With `NO_TRAVEL_DETAILS`, it leaves what accounting needs: amounts, dates, operators, status and references. */
export const NO_OWNER = {
  ...NO_CONTACT,
  uid: null,
  travel: null,
  failureReason: null,
} satisfies Partial<BookingRecord>;

export const NO_TRAVEL_DETAILS = {
  legs: [],
  tickets: [],
  movedPickups: [],
  disclosures: [],
  feederNews: null,
  notice: null,
  cancelRefusal: null,
  checkoutUrl: null,
  orderUrl: null,
} satisfies Partial<Part>;

/** Operators are told to erase theirs once the booking has no contact. */
export function eraseContact(booking: BookingRecord): void {
  Object.assign(booking, NO_CONTACT);
  for (const part of booking.parts) {
    part.disclosures = part.disclosures
      .filter(({ sentAt }) => sentAt)
      .map((disclosure) => ({ ...disclosure, contact: null }));
  }
}

export function dropTravelDetails(part: Part): void {
  Object.assign(part, NO_TRAVEL_DETAILS);
}
