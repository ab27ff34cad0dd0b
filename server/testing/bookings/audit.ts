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

async function auditOwnCheckout(rig: Rig, booking: Booking, part: BookingPart, wasShown: boolean): Promise<void> {
  const [theirs] = await rig.instance.standIns.orders([part.id]);
  const charges = theirs.ledger.filter(({ kind }) => kind === 'charge').map(({ pence }) => pence);
  // Nobody is charged twice, and no ticket was ever shown unpaid.
  if (charges.length > 0 || (wasShown && part.pricePence > 0)) expect(charges).toEqual([part.pricePence]);
  // Every payment ends in a ticket or a refund, and both sides agree which.
  expect(theirs.status === 'committed').toBe(part.status === 'confirmed');
  expect(theirs.status).not.toMatch(/held|paid/);
  expect(part.tickets).toEqual(ticketsOf(theirs));
  expect(refundablePence(theirs)).toBe(part.tickets.length > 0 ? part.pricePence : 0);
  expect(part.paidPence - part.refundedPence).toBe(refundablePence(theirs));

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
  const parts = booking.parts.filter(({ paidTo }) => paidTo === 'forthway');
  const pricePence = sum(parts.map((part) => part.pricePence));
  const [sale, ...others] = rig.stripe.salesOf(booking.id).filter(({ wasAuthorised }) => wasAuthorised);
  const wasTicketed = [...attempt.seen, booking].some(({ status }) => status === 'confirmed');
  expect(others).toEqual([]);
  expect(booking.heldPence).toBe(0);
  if (sale)
    expect(sale.intent).toMatchObject({ amount: pricePence, status: expect.stringMatching(/succeeded|canceled/) });
  const isCaptured = sale?.intent?.status === 'succeeded';
  if (wasTicketed) expect(isCaptured).toBe(pricePence > 0);
  if (booking.parts.some(({ declined }) => declined) && !attempt.cancelledByFirm) expect(isCaptured).toBe(false);
  expect(sum(parts.map((part) => part.paidPence))).toBe(isCaptured ? pricePence : 0);
  if (!sale) return;
  count('pence authorised', pricePence);
  expect(booking.releasedPence).toBe(isCaptured ? 0 : pricePence);
  if (!isCaptured) return count('pence released', pricePence);
  if (!booking.operatorRef) count('captured as the booking ended, and refunded');

  expect(sale.refunds.map(({ status }) => status)).not.toContain('pending');
  const refundedPence = total(sale.refunds.filter(({ status }) => status === 'succeeded'));
  const sentTo = ({ operatorId }: BookingPart): number =>
    sum(sale.transfers.map((one) => (one.destination === `acct_${operatorId}` ? one.amount - one.amount_reversed : 0)));
  const transferredPence = sum(sale.transfers.map(({ amount, amount_reversed }) => amount - amount_reversed));
  const isLost = sale.disputes.some(({ status }) => status === 'lost');
  count('pence refunded', refundedPence);
  count('pence transferred', transferredPence);
  count('pence charged back', isLost ? pricePence - refundedPence : 0);
  if (isLost) return expect(transferredPence).toBe(0);

  expect(refundedPence + transferredPence).toBe(pricePence);
  expect(sum(parts.map((part) => part.refundedPence))).toBe(refundedPence);
  const earned = parts.map((part) =>
    part.status === 'confirmed' ? part.pricePence - (attempt.goodwill.get(part.id) ?? 0) : 0,
  );
  // A refund in Stripe's Dashboard names no part, so it may come off any.
  for (const [index, part] of parts.entries()) expect(sentTo(part)).toBeLessThanOrEqual(earned[index]);
  expect(transferredPence).toBeGreaterThanOrEqual(sum(earned) - attempt.byHandPence);
}

export async function audit(rig: Rig, attempt: Attempt, count: (what: string, by?: number) => void): Promise<Booking> {
  const { traveller, order, acknowledgedIds, seen } = attempt;
  const { body: bookings } = await traveller.call<Booking[]>('GET /bookings');
  expect(bookings).toHaveLength(1);
  const [booking] = bookings;
  expect(new Set(acknowledgedIds)).toEqual(new Set([booking.id]));
  expect([...seen, booking].map(({ status }) => `${status} `).join('')).toMatch(LAWFUL_HISTORY);
  expect(booking).toMatchObject({ totalPence: order.totalPence, refundDuePence: 0, cancelling: false });
  expect(booking.status).not.toBe('pending');

  for (const [index, part] of booking.parts.entries()) {
    const shown = [...seen, booking]
      .map(({ parts }) => parts[index].tickets.map(({ code }) => code).join())
      .filter(Boolean);
    expect(new Set(shown).size).toBeLessThanOrEqual(1);
    await (part.paidTo === 'operator'
      ? auditOwnCheckout(rig, booking, part, shown.length > 0)
      : auditHosted(rig, attempt, booking, part));
  }
  auditCard(rig, attempt, booking, count);
  return booking;
}
