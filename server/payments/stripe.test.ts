import { randomUUID } from 'node:crypto';

import type Stripe from 'stripe';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { runningClock } from '../clock';
import { serveOnLoopback } from '../testing/loopback-server';
import type { Card } from '../testing/stripe/account';
import { StripeApi } from '../testing/stripe/api';
import { GatewayRefusal, GatewaySilence, type NewPayment } from './gateway';
import { stripeClient, StripeGateway } from './stripe';

// With STRIPE_TEST_KEY and STRIPE_TEST_ACCOUNT this runs against Stripe's test mode, and else against the stand-in.
const realKey = process.env.STRIPE_TEST_KEY;
const account = process.env.STRIPE_TEST_ACCOUNT ?? 'acct_firm';
if (realKey && !realKey.includes('_test_')) throw new Error('STRIPE_TEST_KEY must be a test key.');
const PATIENCE = { timeout: realKey ? 600_000 : 60_000, interval: realKey ? 5000 : 10 };

let standIn: StripeApi | undefined;
let stripe: Stripe;
let gateway: StripeGateway;

beforeEach(async () => {
  standIn = realKey ? undefined : new StripeApi(runningClock(), (): string => apiUrl ?? '');
  const apiUrl: string | undefined = standIn && (await serveOnLoopback(standIn.listener));
  stripe = stripeClient({ secretKey: realKey ?? standIn?.keys.secretKey ?? '', webhookSecret: '', apiUrl });
  gateway = new StripeGateway(stripe);
});

function newPayment(pence = [1310, 1865]): NewPayment {
  const lines = pence.map((each, index) => ({ name: `Ride ${index}`, pence: each }));
  return { id: randomUUID(), bookingId: randomUUID(), reference: 'TEST', lines, returnUrl: 'https://example.org/back' };
}

/** With no browser, by the calls that `stripe trigger checkout.session.completed` makes. */
async function pay(ref: string, token: Card): Promise<void> {
  await stripe.rawRequest('GET', `/v1/payment_pages/${ref}`);
  const billing_details = { email: 'traveller@example.org', name: 'Ailsa Example' };
  const { id } = await stripe.paymentMethods.create({ type: 'card', card: { token }, billing_details });
  await stripe.rawRequest('POST', `/v1/payment_pages/${ref}/confirm`, { payment_method: id, expected_amount: 3175 });
}

async function authorised(card: Card = 'tok_visa'): Promise<{ ref: string; bookingId: string }> {
  const payment = newPayment();
  const { ref } = await gateway.open(payment);
  await pay(ref, card);
  await vi.waitFor(async () => expect((await gateway.read(ref)).status).toBe('authorised'), PATIENCE);
  return { ref, bookingId: payment.bookingId };
}

async function captured(card?: Card): ReturnType<typeof authorised> {
  const payment = await authorised(card);
  expect((await gateway.capture(payment.ref)).status).toBe('captured');
  return payment;
}

function comesTo(ref: string, ...expected: string[]): Promise<void> {
  return vi.waitFor(async () => {
    const { movements } = await gateway.read(ref);
    expect(movements.map(({ kind, pence, status }) => `${kind} ${pence} ${status}`).sort()).toEqual(expected);
  }, PATIENCE);
}

const refund = (pence: number) => ({ kind: 'refund', pence, entryId: randomUUID() }) as const;

describe('Stripe, through its own client', { timeout: 2 * PATIENCE.timeout + 5000 }, () => {
  it('opens one page however often it is asked, and closes it to any later card', async () => {
    const payment = newPayment();
    const opened = await gateway.open(payment);
    expect(opened).toMatchObject({ status: 'open', pageUrl: expect.stringMatching(/^http/) });
    expect(await gateway.open(payment)).toEqual(opened);
    expect((await gateway.capture(opened.ref)).status).toBe('open');

    expect((await gateway.release(opened.ref)).status).toBe('released');
    expect(await gateway.release(opened.ref)).toMatchObject({ status: 'released', wasAuthorised: false });
    await expect(pay(opened.ref, 'tok_visa')).rejects.toThrow();
    expect((await gateway.read(opened.ref)).status).toBe('released');
  });

  it('is refused below the least charge', async () => {
    await expect(gateway.open(newPayment([29]))).rejects.toThrow(GatewaySilence);
    expect((await gateway.open(newPayment([30]))).status).toBe('open');
  });

  it.each(['tok_chargeDeclined', 'tok_threeDSecure2Required'] as const)('stays open after %s', async (card) => {
    const { ref } = await gateway.open(newPayment());
    await pay(ref, card).catch((error: Stripe.errors.StripeError) => expect(error.code).toBe('card_declined'));
    expect((await gateway.read(ref)).status).toBe('open');
    expect((await gateway.release(ref)).status).toBe('released');
  });

  it('lets a hold go, and then can’t capture it', async () => {
    const { ref } = await authorised();
    expect((await gateway.release(ref)).status).toBe('released');
    expect(await gateway.capture(ref)).toMatchObject({ status: 'released', wasAuthorised: true });
  });

  it('captures once, and refunds by part, once each and never more than was paid', async () => {
    const { ref } = await captured();
    expect((await gateway.capture(ref)).status).toBe('captured');
    expect((await gateway.release(ref)).status).toBe('captured');

    const taxi = refund(1865);
    const made = await gateway.move(ref, taxi);
    expect(made).toMatchObject({ kind: 'refund', entryId: taxi.entryId, pence: 1865 });
    expect((await gateway.move(ref, taxi)).ref).toBe(made.ref);
    await expect(gateway.move(ref, refund(1311))).rejects.toThrow(GatewayRefusal);
    await gateway.move(ref, refund(1310));
    await comesTo(ref, 'refund 1310 made', 'refund 1865 made');
  });

  it('transfers from the charge, and finds the transfer and its reversal again', async () => {
    const { ref } = await captured();
    const transfer = { kind: 'transfer', account, pence: 1865, entryId: randomUUID() } as const;
    const { ref: transferRef } = await gateway.move(ref, transfer);
    await expect(gateway.move(ref, { ...transfer, entryId: randomUUID() })).rejects.toThrow(GatewayRefusal);
    await gateway.move(ref, { kind: 'reversal', transferRef, pence: 500, entryId: randomUUID() });
    await comesTo(ref, 'reversal 500 made', 'transfer 1865 made');
    expect((await gateway.read(ref)).movements).toContainEqual(expect.objectContaining({ entryId: transfer.entryId }));
  });

  it.each([
    ['tok_pendingRefund', 'pending', 'made'],
    ['tok_refundFail', 'made', 'failed'],
  ] as const)('follows a refund to %s from %s to %s', async (card, first, last) => {
    const { ref, bookingId } = await captured(card);
    expect((await gateway.move(ref, refund(1000))).status).toBe(first);
    standIn?.salesOf(bookingId)[0].settleRefunds();
    await comesTo(ref, `refund 1000 ${last}`);
  });

  it('follows a dispute, during which nothing can be refunded', async () => {
    const { ref } = await captured('tok_createDispute');
    await comesTo(ref, 'chargeback 3175 pending');
    await expect(gateway.move(ref, refund(100))).rejects.toThrow(GatewayRefusal);
    await stripe.disputes.close((await gateway.read(ref)).movements[0].ref);
    await comesTo(ref, 'chargeback 3175 made');
  });
});
