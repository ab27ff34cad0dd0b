import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import { legsBothWays } from '@/lib/domain/booking/both-ways';
import type { Contact, PickupNotes } from '@/lib/domain/contact/contact';
import { contactInputSchema } from '@/lib/domain/contact/phone';
import { distanceM } from '@/lib/domain/geo';
import type { Leg } from '@/lib/domain/journey/journey';
import { hasPickup } from '@/lib/domain/mode';
import { rescueRequestSchema } from '@/lib/domain/rescue/ways-on';

import { readUser } from '../../accounts/users';
import { Refusal } from '../../refusal';
import type { BookedContact } from '../../storage/schema/formats';
import type { BookingContext } from '../context';
import { paymentFor } from '../money/ledger';
import { FIRST_LOOK_MS } from '../orders/watch';
import { newDisclosure, noteFor, requirePhone } from '../record/disclosures';
import { currentParts, isCancelling, type OwnedBooking, type Part, rescueUnderWay } from '../record/record';
import type { Exchange } from './exchange';
import { waysOf } from './mending';
import { Remedies } from './ways-on';

export const rescueBodySchema = rescueRequestSchema.extend({ contact: contactInputSchema.nullish() });
export type RescueBody = z.infer<typeof rescueBodySchema>;

const MOST_RESCUES = 20;
const SAME_KERB_M = 300;

const NOT_YET_HELD = {
  version: 0,
  status: null,
  answerBy: null,
  paidPence: 0,
  refundedPence: 0,
  reference: null,
  checkoutUrl: null,
  orderUrl: null,
  tickets: [],
  movedPickups: [],
  notice: null,
  cancelRequest: null,
  cancelRefusal: null,
  feederNews: null,
  erasedByOperator: false,
} satisfies Partial<Part>;

export interface Caller {
  uid: string;
  key: string;
  origin: string | undefined;
}

function conflict(code: string, message: string): Refusal {
  return new Refusal(409, { code, message });
}

const GONE = 'That way is no longer open. Choose again.';

/** A booking with no driver holds no number, so the holder's own stands in. */
export async function contactOf(
  { storage }: BookingContext,
  { uid, contact, travel }: OwnedBooking,
): Promise<Contact | null> {
  if (!contact || contact.phone || travel.forSomeoneElse) return contact;
  const { phone, reachBy } = await readUser(storage.db, uid);
  return { ...contact, phone, reachBy };
}

/** A note is about a place, so it goes to whichever driver now comes there. */
export function notesMovedTo(legs: Leg[], booking: OwnedBooking): PickupNotes {
  const old = legsBothWays(booking.travel).filter(({ mode }) => hasPickup(mode));
  return legs.flatMap(({ id, mode, from }) => {
    const here = hasPickup(mode) && old.find((leg) => distanceM(leg.from, from) <= SAME_KERB_M);
    return here ? { legId: id, note: noteFor(booking.contact, here.id) } : [];
  });
}

/** All that an exchange is worked out from. */
function standingOf(booking: OwnedBooking): string {
  const parts = currentParts(booking).map((part) => [part.id, part.status, part.movedPickups, part.cancelRequest]);
  return JSON.stringify([booking.rescues.length, parts]);
}

function checkFree(booking: OwnedBooking): void {
  if (booking.status !== 'confirmed') throw conflict('not_rescuable', 'This booking has ended. Book a new journey.');
  if (rescueUnderWay(booking)) throw conflict('rescue_pending', 'Another way is being booked already.');
  if (isCancelling(booking))
    throw conflict('not_rescuable', 'An operator has yet to answer a cancellation. Try again shortly.');
  if (booking.rescues.length >= MOST_RESCUES) {
    throw conflict('too_many_changes', 'This booking has been changed too often. Contact us for help.');
  }
}

function addRescue(
  { gateways }: BookingContext,
  booking: OwnedBooking,
  { legs, givenUpLegIds, keptLegs, buys, surrenders }: Exchange,
  { key, contact, now }: { key: string; contact: BookedContact; now: Date },
): void {
  const parts = buys.map(({ hasPickup: isJob, carriedPence: _, ...buy }, index) => ({
    ...NOT_YET_HELD,
    ...buy,
    id: randomUUID(),
    bookingId: booking.id,
    position: booking.parts.length + index,
    disclosures: [newDisclosure(contact, buy, isJob)],
  }));
  const toPay = parts.map((part, index) => ({ ...part, pricePence: part.pricePence - buys[index].carriedPence }));
  const payments = paymentFor(toPay, gateways.current);
  const isTravelled = ({ legId }: { legId: string }): boolean => legs.some(({ id }) => id === legId);
  booking.rescues.push({
    key,
    status: 'pending',
    startedAt: now.toISOString(),
    buys: parts.map(({ id: partId }, index) => ({ partId, carriedPence: buys[index].carriedPence })),
    paymentId: payments.at(0)?.id ?? null,
    surrenders: surrenders.map(({ partId, isWhole, refundPence }) => ({ partId, isWhole, refundPence })),
    replaces: currentParts(booking).flatMap((part) => (part.legs.some(isTravelled) ? [] : part.id)),
  });
  booking.parts.push(...parts);
  booking.payments.push(...payments);
  const bought = legs.filter(({ id }) => buys.some((buy) => buy.legs.some(({ legId }) => legId === id)));
  booking.travel = {
    ...booking.travel,
    otherLegs: [...booking.travel.otherLegs, ...bought],
    proposal: { ...waysOf(booking.travel, legs), givenUpLegIds, keptLegs },
    rescueFailure: null,
  };
}

/** What a request comes to and whom it is for, if its choice is still open at the price that was shown. */
export async function agreedTo(
  context: BookingContext,
  remedies: Remedies,
  seen: OwnedBooking,
  request: RescueBody,
): Promise<{ exchange: Exchange; contact: Contact }> {
  const { choice } = request;
  if (choice.onward && !context.verifyJourney(choice.onward)) {
    throw new Refusal(422, { code: 'journey_invalid', field: 'choice.onward', message: GONE });
  }
  const exchange = await remedies.exchangeFor(choice);
  const held = await contactOf(context, seen);
  if (!exchange || !held) throw conflict('journey_unavailable', GONE);
  if (exchange.extraPence !== request.extraPence) {
    throw conflict('price_changed', 'The price has changed. Check the new one before you go on.');
  }
  const contact = held.phone ? held : { ...(request.contact ?? held), name: held.name };
  if (exchange.buys.some((buy) => buy.hasPickup)) requirePhone(contact);
  return { exchange, contact };
}

/** Puts a rescue on record, so that it is carried through or undone whatever happens to this request. */
export async function startRescue(
  context: BookingContext,
  seen: OwnedBooking,
  { uid, key, origin }: Caller,
  request: RescueBody,
): Promise<void> {
  checkFree(seen);
  const { exchange, contact: given } = await agreedTo(context, new Remedies(context, seen), seen, request);
  const contact = { ...given, pickupNotes: notesMovedTo(exchange.legs, seen) };

  await context.storage.db.transaction(async (tx) => {
    await context.store.within(tx).changeOwned(uid, seen.id, (booking, now) => {
      checkFree(booking);
      if (standingOf(booking) !== standingOf(seen)) throw conflict('journey_unavailable', GONE);
      addRescue(context, booking, exchange, { key, contact, now });
      booking.travel = { ...booking.travel, returnBase: context.urls.returnBase(request.returnTo, origin) };
    });
    await context.watchFrom(tx, seen.id, new Date(context.clock.now().getTime() + FIRST_LOOK_MS));
  });
}
