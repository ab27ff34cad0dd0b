import { z } from 'zod';

import type { Booking, BookingPart, BookingStatus, QuotedLeg } from '../booking/booking';
import type { AssistanceNeed, Contact, ReachBy } from '../contact/contact';
import { travellersOf } from '../journey/travellers';
import type { Mode } from '../mode';
import { each, flag, number, point, text, word } from './format';
import {
  type StoredJourney,
  storedJourney,
  storedParty,
  storedPriceLine,
  upgradeJourney,
  upgradePriceLine,
} from './journey';

export const storedContact = z.object({
  ...each(text, 'name', 'note'),
  phone: text.nullable(),
  reachBy: word<ReachBy>(),
  assistance: z.array(word<AssistanceNeed>()),
});
export type StoredContact = z.infer<typeof storedContact>;

const storedQuotedLeg = z.object({
  legId: text,
  pricePence: number,
  included: flag,
  priceLines: z.array(storedPriceLine),
});

const storedPart = z.object({
  ...each(text, 'id', 'operatorId', 'operatorName'),
  ...each(text.nullable(), 'operatorPhone', 'reference', 'notice', 'orderUrl'),
  ...each(number, 'pricePence', 'paidPence', 'refundedPence'),
  ...each(flag, 'standIn', 'contactUndelivered'),
  status: word<BookingStatus>(),
  legs: z.array(storedQuotedLeg),
  tickets: z.array(z.object({ code: text, legIds: z.array(text) })),
  pickups: z.array(
    z.object({ ...each(text, 'legId', 'at', 'placeName'), mode: word<Mode>(), moved: flag, place: point }),
  ),
  driverContact: storedContact.nullable(),
});

export const storedBooking = z.object({
  ...each(text, 'id', 'uid', 'fromName', 'toName', 'cancelBy', 'expiresAt', 'createdAt', 'updatedAt'),
  ...each(text.nullable(), 'operatorRef', 'ticketCode', 'failureReason', 'contactEditableUntil', 'checkoutUrl'),
  ...each(number, 'passengers', 'totalPence', 'paidPence', 'refundedPence', 'refundDuePence'),
  ...each(flag, 'forSomeoneElse', 'cancellable', 'cancelling'),
  status: word<BookingStatus>(),
  currency: word<Booking['currency']>(),
  journeySnapshot: storedJourney,
  legIds: z.array(text),
  party: storedParty,
  parts: z.array(storedPart),
  contact: storedContact.nullable(),
});

/** What later releases store, which has an upgrade of its own. */
interface Later {
  back?: (Omit<NonNullable<Booking['back']>, 'journey'> & { journey: StoredJourney }) | null;
}

export function upgradeContact(contact: StoredContact): Contact {
  return contact;
}

export function upgradeQuotedLeg(leg: z.infer<typeof storedQuotedLeg>): QuotedLeg {
  return { ...leg, priceLines: leg.priceLines.map(upgradePriceLine) };
}

function upgradePart(part: z.infer<typeof storedPart>): BookingPart {
  const { legs, pickups, driverContact } = part;
  const note = driverContact?.note ?? '';
  return {
    paidTo: 'operator',
    toPayPence: part.status === 'pending' ? Math.max(0, part.pricePence - part.paidPence) : 0,
    answerBy: null,
    declined: false,
    ...part,
    legs: legs.map(upgradeQuotedLeg),
    pickups: pickups.map((pickup) => ({ placeLabel: '', note, driverNote: note, ...pickup })),
    driverContact: driverContact && upgradeContact(driverContact),
  };
}

export function upgradeBooking({ back, ...booking }: z.infer<typeof storedBooking> & Later): Booking {
  return {
    // As the server's migration made it.
    reference: booking.id.slice(0, 8).toUpperCase(),
    heldPence: 0,
    releasedPence: 0,
    givenUpLegIds: [],
    notRunLegIds: [],
    formerParts: [],
    rescue: null,
    fromLabel: '',
    toLabel: '',
    travellers: travellersOf(booking.party),
    ...booking,
    back: back ? { ...back, journey: upgradeJourney(back.journey) } : null,
    journeySnapshot: upgradeJourney(booking.journeySnapshot),
    parts: booking.parts.map(upgradePart),
    contact: booking.contact && upgradeContact(booking.contact),
  };
}
