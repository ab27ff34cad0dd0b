import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { DISCLOSED_FIELDS, type DisclosedField } from '@/lib/domain/booking/booking';
import { type Contact, namesSamePerson, type PickupNotes } from '@/lib/domain/contact/contact';

import { Refusal } from '../../refusal';
import type { BookedContact } from '../../storage/schema/formats';
import type { Part } from './record';

/** All that an operator without a pickup may have. */
function nameOnly({ name }: Contact): Contact {
  return { name, phone: null, reachBy: 'call', assistance: [], note: '' };
}

export function requirePhone(contact: Pick<Contact, 'phone'>): void {
  if (contact.phone) return;
  const message = 'Add a phone number, so that the driver can reach you.';
  throw new Refusal(422, { code: 'phone_required', message, field: 'contact.phone' });
}

/** A booking follows the profile only while it is under a name by which the account's holder goes. */
export function isSomeoneElse({ name }: Contact, holderNames: string[]): boolean {
  return !holderNames.some((own) => namesSamePerson(name, own));
}

export function noteFor(contact: BookedContact | null | undefined, legId: string): string {
  const note = contact?.pickupNotes ? contact.pickupNotes.find((each) => each.legId === legId)?.note : contact?.note;
  return note ?? '';
}

/** Keeps the notes of these legs, and of no other. */
function withNotesOf(contact: BookedContact, legIds: string[]): BookedContact {
  const pickupNotes = legIds.map((legId) => ({ legId, note: noteFor(contact, legId) })).filter(({ note }) => note);
  return { ...contact, note: noteFor(contact, legIds[0]), pickupNotes };
}

/** `pickupIds` are the booking's taxi and DRT legs, in the order of travel. */
export function withNotes(contact: Contact, pickupNotes: PickupNotes, pickupIds: string[]): BookedContact {
  if (pickupNotes.some(({ legId }) => !pickupIds.includes(legId))) {
    const message = 'A pickup note must name a taxi or on-demand ride that is being booked.';
    throw new Refusal(422, { code: 'invalid_input', message, field: 'pickupNotes' });
  }
  return pickupIds.length > 0 ? withNotesOf({ ...contact, pickupNotes }, pickupIds) : nameOnly(contact);
}

function shareOf(contact: BookedContact, { legs }: Pick<Part, 'legs'>, hasPickup: boolean): BookedContact {
  return hasPickup
    ? withNotesOf(
        contact,
        legs.map(({ legId }) => legId),
      )
    : nameOnly(contact);
}

export function newDisclosure(
  given: BookedContact,
  part: Pick<Part, 'legs'>,
  hasPickup: boolean,
  version = 1,
): Part['disclosures'][number] {
  const contact = shareOf(given, part, hasPickup);
  const isSent: Record<DisclosedField, boolean> = {
    name: true,
    phone: contact.phone !== null,
    assistance: contact.assistance.length > 0,
    note: Boolean(contact.pickupNotes?.length),
    pickup_point: hasPickup,
  };
  const fields = DISCLOSED_FIELDS.filter((field) => isSent[field]);
  return { id: randomUUID(), version, fields, contact, sentAt: null, deliveredAt: null };
}

export function wantsPickupDetails(part: Part): boolean {
  return part.disclosures.some(({ fields }) => fields.includes('pickup_point'));
}

/** Makes `contact` the next thing that the part's operator is sent, in place of anything not yet sent. */
export function queueContact(part: Part, contact: BookedContact): void {
  const last = part.disclosures[part.disclosures.length - 1];
  const hasPickup = wantsPickupDetails(part);
  const disclosure = newDisclosure(contact, part, hasPickup, last.version + 1);
  if (isDeepStrictEqual(disclosure.contact, last.contact && shareOf(last.contact, part, hasPickup))) return;
  part.disclosures = [...part.disclosures.filter(({ sentAt }) => sentAt), disclosure];
}
