import type { Contact, PickupNotes } from '@/lib/domain/contact/contact';

import { Refusal } from '../../refusal';
import type { BookedContact } from '../../storage/schema/formats';
import { isSomeoneElse, noteFor, queueContact, requirePhone, wantsPickupDetails, withNotes } from './disclosures';
import {
  type BookingRecord,
  isOwned,
  openParts,
  type OwnedBooking,
  type Part,
  pickupsOf,
  upcomingPickup,
} from './record';

const MAX_VERSIONS = 50;

interface ContactChange {
  contact: Contact;
  pickupNotes?: PickupNotes;
  forSomeoneElse?: boolean;
}

function partsAwaitingPickup(booking: OwnedBooking, now: Date): Part[] {
  return openParts(booking).filter((part) => upcomingPickup(booking, part, now));
}

/** A driver whose pickup has passed is told nothing new. An operator without one hears only of a new name. */
function setContact(booking: OwnedBooking, contact: BookedContact, now: Date): void {
  booking.contact = contact;
  const awaiting = partsAwaitingPickup(booking, now);
  for (const part of openParts(booking)) {
    if (awaiting.includes(part) || !wantsPickupDetails(part)) queueContact(part, contact);
  }
}

/** The contact's one `note`, if it is new, is for the next pickup. The other notes stay where they were put. */
function notesAfter(booking: OwnedBooking, { contact, pickupNotes }: ContactChange, now: Date): BookedContact {
  const pickups = booking.parts
    .flatMap((part) => pickupsOf(booking, part))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const next = contact.note === booking.contact?.note ? undefined : pickups.find(({ at }) => new Date(at) > now);
  const legIds = pickups.map(({ legId }) => legId);
  const kept = legIds.map((legId) => ({
    legId,
    note: legId === next?.legId ? contact.note : noteFor(booking.contact, legId),
  }));
  return withNotes(contact, pickupNotes ?? kept, legIds);
}

export function changeContact(booking: OwnedBooking, change: ContactChange, holderName: string, now: Date): void {
  const was = booking.contact;
  if (!was || partsAwaitingPickup(booking, now).length === 0) {
    const message = 'This booking has no pickup still to come, so its contact can’t be changed.';
    throw new Refusal(409, { code: 'pickup_passed', message });
  }
  if (booking.parts.some(({ disclosures }) => disclosures.some(({ version }) => version >= MAX_VERSIONS))) {
    const message = 'This booking’s contact has been changed too often. Phone the operator instead.';
    throw new Refusal(409, { code: 'too_many_changes', message });
  }
  requirePhone(change.contact);
  const wasOthers = booking.travel.forSomeoneElse;
  const saidOthers = change.forSomeoneElse ?? (wasOthers && change.contact.name === was.name);
  // The holder may have been renamed since the booking was made.
  const forSomeoneElse = saidOthers || isSomeoneElse(change.contact, wasOthers ? [holderName] : [holderName, was.name]);
  booking.travel = { ...booking.travel, forSomeoneElse };
  booking.nextContact = null;
  setContact(booking, notesAfter(booking, change, now), now);
}

export function followsProfile(booking: OwnedBooking, now: Date): boolean {
  return !booking.travel.forSomeoneElse && partsAwaitingPickup(booking, now).length > 0;
}

export function takeNextContact(booking: BookingRecord, now: Date): void {
  const { contact, nextContact } = booking;
  booking.nextContact = null;
  if (!contact || !nextContact || !isOwned(booking) || !followsProfile(booking, now)) return;
  setContact(booking, { ...contact, ...nextContact }, now);
}
