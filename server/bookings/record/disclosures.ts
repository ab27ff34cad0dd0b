import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { DISCLOSED_FIELDS, type DisclosedField } from '@/lib/domain/booking/booking';
import type { Contact } from '@/lib/domain/contact/contact';

import { Refusal } from '../../refusal';
import type { Part } from './record';

const MAX_VERSIONS = 50;

/** All that an operator without a pickup may have. */
export function nameOnly({ name }: Contact): Contact {
  return { name, phone: null, reachBy: 'call', assistance: [], note: '' };
}

export function requirePhone(contact: Contact): void {
  if (contact.phone) return;
  const message = 'Add a phone number, so that the driver can reach you.';
  throw new Refusal(422, { code: 'phone_required', message, field: 'contact.phone' });
}

export function newDisclosure(given: Contact, hasPickup: boolean, version = 1): Part['disclosures'][number] {
  const contact = hasPickup ? given : nameOnly(given);
  const isSent: Record<DisclosedField, boolean> = {
    name: true,
    phone: contact.phone !== null,
    assistance: contact.assistance.length > 0,
    note: contact.note !== '',
    pickup_point: hasPickup,
  };
  const fields = DISCLOSED_FIELDS.filter((field) => isSent[field]);
  return { id: randomUUID(), version, fields, contact, sentAt: null, deliveredAt: null };
}

export function wantsPickupDetails(part: Part): boolean {
  return part.disclosures.some(({ fields }) => fields.includes('pickup_point'));
}

/** Makes `contact` the next thing that the part's operator is sent, in place of anything not yet sent. */
export function queueContact(part: Part, contact: Contact): void {
  const last = part.disclosures[part.disclosures.length - 1];
  const disclosure = newDisclosure(contact, wantsPickupDetails(part), last.version + 1);
  if (isDeepStrictEqual(disclosure.contact, last.contact)) return;
  if (disclosure.version > MAX_VERSIONS) {
    const message = 'This booking’s contact has been changed too often. Phone the operator instead.';
    throw new Refusal(409, { code: 'too_many_changes', message });
  }
  part.disclosures = [...part.disclosures.filter(({ sentAt }) => sentAt), disclosure];
}
