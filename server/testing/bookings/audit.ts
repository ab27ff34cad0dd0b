import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import type { Booking, BookingPart } from '@/lib/domain/booking/booking';

import { refundablePence, ticketsOf } from '../../operators/stand-in/order-rules';
import { hostedOrders } from '../../storage/schema/hosted';
import { total } from '../stripe/account';
import type { Rig } from './rig';
import type { Attempt } from './simulation';

// Holds what a traveller saw against each operator's records and against Stripe's. It never reads Forthway's ledger.

const LAWFUL_HISTORY = /^(pending )*((confirmed )*(cancelled )*|(failed )*|(expired )*)$/;

const sum = (all: number[]): number => all.reduce((a, b) => a + b, 0);

async function auditOwnCheckout(
  rig: Rig,
  booking: Booking,
  part: BookingPart,
  { agreedPence, wasShown }: { agreedPence: number; wasShown: boolean },
): Promise<void> {
  const [theirs] = await rig.instance.standIns.orders([part.id]);
  const charges = theirs.ledger.filter(({ kind }) => kind === 'charge').map(({ pence }) => pence);
  // Nobody is charged twice, and no ticket was ever shown unpaid.
  if (charges.length > 0 || (wasShown && agreedPence > 0)) expect(charges).toEqual([agreedPence]);
  // Every payment ends in a ticket or a refund, and both sides agree which.
  expect(theirs.status === 'committed').toBe(part.status === 'confirmed');
  expect(theirs.status).not.toMatch(/held|paid/);
  expect(part.tickets).toEqual(ticketsOf(theirs));
  expect(refundablePence(theirs)).toBe(part.tickets.length > 0 ? part.pricePence : 0);
  expect(part.paidPence - part.refundedPence).toBe(refundablePence(theirs));
  // It keeps the price of the rides that the traveller still has, and is coming for no others.
  if (part.status === 'confirmed') {
    const fares = theirs.hold?.legs.map(({ id, pricePence }) => [id, pricePence]);
    expect(fares).toEqual(part.legs.map(({ legId, pricePence }) => [legId, pricePence]));
  }

  if (part.pickups.length === 0) expect(theirs.traveller?.pickup ?? null).toBeNull();
  else if (part.status === 'confirmed') expect(theirs.traveller?.pickup?.phone).toBe(booking.contact?.phone);
}

async function auditHosted(rig: Rig, attempt: Attempt, booking: Booking, part: BookingPart): Promise<void> {
  const [theirs] = await rig.instance.storage.db.select().from(hostedOrders).where(eq(hostedOrders.id, part.id));
  expect(theirs.status === 'committed').toBe(part.status === 'confirmed');
  expect(theirs.status).not.toMatch(/held|offered|accepted/);
  expect(part.tickets.length > 0).toBe(part.status === 'confirmed');
  // No driver is sent who didn't say yes, and only one who is coming has the number.
  if (theirs.committedAt && /handcabs|cashcabs/.test(part.operatorId)) expect(attempt.accepted).toContain(part.id);
  const isComing = part.status === 'confirmed' && part.pickups.length > 0;
  expect(theirs.traveller?.pickup?.phone).toBe(isComing ? booking.contact?.phone : undefined);
}

/** Every penny authorised is kept for a ticket, released or given back, once. What is kept reaches its operator. */
function auditCard(rig: Rig, attempt: Attempt, booking: Booking, count: (what: string, by?: number) => void): void {
  const parts = allParts(booking).filter(({ paidTo }) => paidTo === 'forthway');
  const sales = rig.stripe.salesOf(booking.id).filter(({ wasAuthorised }) => wasAuthorised);
  const penceIn = (status: string): number =>
    sum(sales.map(({ intent }) => (intent?.status === status ? intent.amount : 0)));
  const [capturedPence, releasedPence] = [penceIn('succeeded'), penceIn('canceled')];
  for (const { intent } of sales) expect(intent?.status).toMatch(/succeeded|canceled/);
  expect(booking).toMatchObject({ heldPence: 0, releasedPence });
  expect(sum(parts.map((part) => part.paidPence))).toBe(capturedPence);
  if (!booking.rescue) {
    const pricePence = sum(parts.map((part) => part.pricePence));
    expect(sales.map(({ intent }) => intent?.amount)).toEqual(sales.slice(0, 1).map(() => pricePence));
    if ([...attempt.seen, booking].some(({ status }) => status === 'confirmed')) expect(capturedPence).toBe(pricePence);
    if (booking.parts.some(({ declined }) => declined) && !attempt.cancelledByFirm) expect(capturedPence).toBe(0);
    if (capturedPence > 0 && !booking.operatorRef) count('captured as the booking ended, and refunded');
  }
  count('pence authorised', capturedPence + releasedPence);
  count('pence released', releasedPence);

  const [refunds, transfers] = [sales.flatMap((sale) => sale.refunds), sales.flatMap((sale) => sale.transfers)];
  expect(refunds.map(({ status }) => status)).not.toContain('pending');
  const refundedPence = total(refunds.filter(({ status }) => status === 'succeeded'));
  const sent = (some: typeof transfers): number =>
    sum(some.map(({ amount, amount_reversed }) => amount - amount_reversed));
  const lost = sales.filter(({ disputes }) => disputes.some(({ status }) => status === 'lost'));
  count('pence refunded', refundedPence);
  count('pence transferred', sent(transfers));
  count('pence charged back', capturedPence - refundedPence - sent(transfers));
  if (lost.length > 0) return expect(sent(lost.flatMap((sale) => sale.transfers))).toBe(0);

  expect(refundedPence + sent(transfers)).toBe(capturedPence);
  expect(sum(parts.map((part) => part.refundedPence))).toBe(refundedPence);
  const standing = parts.filter(({ status }) => status === 'confirmed');
  // A refund in Stripe's Dashboard names no part, so it may come off any. Goodwill may have gone with a replaced one.
  for (const { operatorId } of parts) {
    const own = standing.filter((part) => part.operatorId === operatorId);
    const earned = own.map(({ id, pricePence }) => pricePence - (booking.rescue ? 0 : (attempt.goodwill.get(id) ?? 0)));
    expect(sent(transfers.filter(({ destination }) => destination === `acct_${operatorId}`))).toBeLessThanOrEqual(
      sum(earned),
    );
  }
  const givenPence =
    attempt.byHandPence + sum((booking.rescue ? parts : standing).map(({ id }) => attempt.goodwill.get(id) ?? 0));
  expect(sent(transfers)).toBeGreaterThanOrEqual(sum(standing.map((part) => part.pricePence)) - givenPence);
}

/** At no moment did the traveller hold two tickets for a ride, or, unless someone cancelled it, none. */
function auditCover(attempt: Attempt, { status, journeySnapshot, parts }: Booking): void {
  if (status !== 'confirmed') return;
  const ticketed = parts.flatMap(({ tickets }) => tickets.flatMap(({ legIds }) => legIds));
  for (const { id } of journeySnapshot.legs.filter(({ bookable }) => bookable)) {
    const held = ticketed.filter((legId) => legId === id).length;
    expect(attempt.mayLoseTickets ? [0, 1] : [1], `tickets for ${id}`).toContain(held);
  }
}

export function allParts({ parts, formerParts }: Booking): BookingPart[] {
  return [...parts, ...formerParts];
}

export async function audit(
  rig: Rig,
  attempt: Attempt,
  wave: Attempt[],
  count: (what: string, by?: number) => void,
): Promise<Booking> {
  const { traveller, order, acknowledgedIds, seen } = attempt;
  const { body: bookings } = await traveller.call<Booking[]>('GET /bookings');
  // The first is the only one, unless it was cancelled whole. Even then, no two go ahead.
  const own = wave.filter((each) => each.traveller === traveller);
  expect(bookings).toHaveLength(own.length);
  if (own.length > 1) expect(bookings.at(-1)?.status).toBe('cancelled');
  expect(bookings.filter(({ status }) => status === 'confirmed').length).toBeLessThanOrEqual(1);
  const booking = bookings.find(({ id }) => id === acknowledgedIds[0])!;
  const views = [...seen, booking];
  expect(new Set(acknowledgedIds)).toEqual(new Set([booking.id]));
  expect(views.map(({ status }) => `${status} `).join('')).toMatch(LAWFUL_HISTORY);
  expect(booking).toMatchObject({ refundDuePence: 0, cancelling: false });
  if (order && !booking.rescue) expect(booking.totalPence).toBe(order.totalPence);
  expect([booking.status, booking.rescue?.status]).not.toContain('pending');
  for (const view of views) auditCover(attempt, view);

  for (const part of allParts(booking)) {
    const shown = views
      .flatMap(({ parts }) => parts.filter(({ id }) => id === part.id))
      .map(({ tickets }) => tickets.map(({ code }) => code).join())
      .filter(Boolean);
    if (!booking.rescue) expect(new Set(shown).size).toBeLessThanOrEqual(1);
    const [{ pricePence: agreedPence }] = views.flatMap(allParts).filter(({ id }) => id === part.id);
    if (part.paidTo === 'operator' && part.pricePence < agreedPence) count('own-checkout order trimmed');
    await (part.paidTo === 'operator'
      ? auditOwnCheckout(rig, booking, part, { agreedPence, wasShown: shown.length > 0 })
      : auditHosted(rig, attempt, booking, part));
  }
  auditCard(rig, attempt, booking, count);
  return booking;
}
