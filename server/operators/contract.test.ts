import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { env } from 'node:process';
import { text } from 'node:stream/consumers';

import { afterAll, describe, expect, it } from 'vitest';

import { HOUR_MS } from '@/lib/domain/instant';
import { ONE_ADULT } from '@/lib/domain/journey/party';

import { orderLeg } from '../bookings/orders/messages';
import { journeyOf } from '../testing/bookings/journeys';
import { startStandaloneOperator } from '../testing/bookings/standalone-stand-ins';
import { type OperatorAddress, OperatorClient } from './client';
import { OperatorRefusal } from './seller';
import {
  type Hold,
  type Order,
  orderEventSchema,
  priceRequestSchema,
  type Prices,
  type Traveller,
  type Trim,
} from './protocol';

// The contract that docs/operator-protocol.md describes. It runs against OPERATOR_URL, or else a stand-in on its own server.
const { OPERATOR_URL, OPERATOR_SECRET = '', OPERATOR_QUOTE, CALLBACK_PORT, CALLBACK_URL } = env;
const PATIENCE = { timeout: 30_000, interval: 100 };

async function startStandIn(): Promise<OperatorAddress> {
  const { address, close } = await startStandaloneOperator();
  afterAll(close);
  return address;
}

const address = OPERATOR_URL ? { id: 'it', url: () => OPERATOR_URL, secret: OPERATOR_SECRET } : await startStandIn();
const operator = new OperatorClient(address);

const taxis = journeyOf('taxi ?, taxi ?', new Date(Date.now() + 24 * HOUR_MS)).legs;
const request = priceRequestSchema.parse(
  OPERATOR_QUOTE
    ? JSON.parse(readFileSync(OPERATOR_QUOTE, 'utf8'))
    : {
        operatorId: 'taxi',
        party: ONE_ADULT,
        legs: taxis.map((taxi) => orderLeg(taxi, { pricePence: null, included: false, priceLines: [] })),
      },
);

const callbacks: { order: Order; isSigned: boolean }[] = [];
const refusedOnce = new Set<string>();
const receiver = createServer(async (incoming, response) => {
  const body = await text(incoming);
  const order = orderEventSchema.parse(JSON.parse(body)).data;
  const refuses = refusedOnce.delete(order.id);
  if (!refuses) callbacks.push({ order, isSigned: operator.signed(body, incoming.headers as Record<string, string>) });
  response.writeHead(refuses ? 503 : 204).end();
});
await new Promise<void>((ready) => receiver.listen(Number(CALLBACK_PORT ?? 0), '127.0.0.1', ready));
afterAll(() => receiver.close().closeAllConnections());
const callbackUrl = CALLBACK_URL ?? `http://127.0.0.1:${(receiver.address() as AddressInfo).port}/`;

const prices = await operator.quote(request);
const legs = request.legs.map((leg) => ({ ...leg, ...prices.legs.find(({ id }) => id === leg.id) }));
const totalPence = prices.legs.reduce((sum, leg) => sum + leg.pricePence, 0);
const hold: Hold = {
  ...request,
  legs,
  totalPence,
  operatorName: 'Contract test',
  expiresAt: new Date(Date.now() + HOUR_MS / 3).toISOString(),
  callbackUrl,
  returnUrl: 'https://forthway.invalid/return?token=a&after=b',
};

function traveller(version = 1): Traveller {
  const pickups = legs.filter(({ mode }) => mode === 'taxi' || mode === 'drt');
  const pickup = { phone: '+441314960123', reachBy: 'call' as const, assistance: [], note: '', legs: pickups };
  return { version, name: 'Seònaid O’Example 李', pickup: pickups.length > 0 ? pickup : null };
}

async function checkOut(order: Order, outcome: 'succeed' | 'fail'): Promise<string | null> {
  const body = new URLSearchParams({ outcome });
  return (await fetch(order.checkoutUrl!, { method: 'POST', body, redirect: 'manual' })).headers.get('location');
}

const held = () => operator.hold(randomUUID(), hold);

async function paid(): Promise<Order> {
  const order = await held();
  await checkOut(order, 'succeed');
  await expect.poll(async () => (await operator.order(order.id)).status, PATIENCE).toBe('paid');
  return operator.order(order.id);
}

const committed = async () => operator.commit((await paid()).id, traveller());
const refundedInFull = { paidPence: totalPence, refundedPence: totalPence };

it('refuses a caller without the secret', async () => {
  const stranger = new OperatorClient({ ...address, secret: 'd3Jvbmc=' });
  await expect(stranger.quote(request)).rejects.toThrow('with 401');
  await expect(stranger.release((await held()).id)).rejects.toThrow('with 401');
});

it('gives a firm price for every leg', () => {
  expect(prices.legs.map(({ id }) => id).sort()).toEqual(request.legs.map(({ id }) => id).sort());
  expect(totalPence, 'the legs under test must cost something').toBeGreaterThan(0);
});

describe('holding', () => {
  it('makes one order however often it is asked', async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all([operator.hold(id, hold), operator.hold(id, hold)]);
    expect(first).toMatchObject({ status: 'held', paidPence: 0, tickets: [] });
    expect([second, await operator.order(id)]).toEqual([first, first]);
  });

  it('fails the order, with a reason, if the total is wrong', async () => {
    const order = await operator.hold(randomUUID(), { ...hold, totalPence: 1 });
    expect(order).toMatchObject({ status: 'failed', notice: expect.any(String) });
  });

  it('does nothing for an order that was released first', async () => {
    const { id } = await operator.release(randomUUID());
    expect((await operator.hold(id, hold)).status).toBe('released');
  });
});

describe('checkout', () => {
  it('is a page, which charges once and sends the browser back', async () => {
    const order = await held();
    expect((await fetch(order.checkoutUrl!)).headers.get('content-type')).toContain('text/html');
    const returns = await Promise.all([checkOut(order, 'succeed'), checkOut(order, 'succeed')]);
    expect(returns).toEqual([hold.returnUrl, hold.returnUrl]);
    await expect.poll(() => operator.order(order.id), PATIENCE).toMatchObject({ paidPence: totalPence, tickets: [] });
  });

  it.each([
    ['succeed', 'paid'],
    ['fail', 'failed'],
  ] as const)('announces “%s” in a signed callback, and tries again if that is refused', async (outcome, status) => {
    const order = await held();
    refusedOnce.add(order.id);
    await checkOut(order, outcome);
    const callback = () => callbacks.find((received) => received.order.id === order.id);
    await expect.poll(callback, PATIENCE).toMatchObject({ isSigned: true, order: { status } });
    expect(callback()!.order.version).toBeGreaterThan(order.version);
  });

  it('keeps no money for an order that was released', async () => {
    const order = await held();
    await operator.release(order.id);
    await checkOut(order, 'succeed');
    const { paidPence, refundedPence, tickets } = await operator.release(order.id);
    expect([paidPence - refundedPence, tickets]).toEqual([0, []]);
  });
});

describe('committing', () => {
  it('gives no ticket before payment, or after release', async () => {
    expect((await operator.commit((await held()).id, traveller())).status).toBe('held');
    const { id } = await operator.release((await paid()).id);
    expect(await operator.commit(id, traveller())).toMatchObject({
      status: 'released',
      tickets: [],
      ...refundedInFull,
    });
  });

  it('gives tickets for every leg, and the same ones each time', async () => {
    const { id } = await paid();
    const [first, second] = await Promise.all([operator.commit(id, traveller()), operator.commit(id, traveller())]);
    expect(new Set(first.tickets.flatMap(({ legIds }) => legIds))).toEqual(new Set(legs.map((leg) => leg.id)));
    expect(second).toMatchObject({ status: 'committed', reference: first.reference, tickets: first.tickets });
  });

  it('can still be undone by a release, with one full refund', async () => {
    const { id } = await committed();
    await operator.release(id);
    await expect.poll(() => operator.release(id), PATIENCE).toMatchObject({ status: 'released', ...refundedInFull });
  });
});

it('cancels once for the refund that it offered, or says why not', async () => {
  const { id } = await committed();
  const cancel = (refundPence: number) => operator.cancel(id, { refundPence, requestedAt: new Date().toISOString() });
  await expect(cancel(totalPence + 1)).rejects.toBeInstanceOf(OperatorRefusal);
  const offer = await operator.refundOffer(id).catch((error: Error) => error);
  if (offer instanceof Error) return expect(offer).toBeInstanceOf(OperatorRefusal);

  await cancel(offer.refundPence);
  const outcome = { status: 'cancelled', refundedPence: offer.refundPence };
  await expect.poll(() => cancel(offer.refundPence), PATIENCE).toMatchObject(outcome);
});

describe.skipIf(legs.length < 2)('trimming, where it is provided', () => {
  function firstLegAt(quoted: Prices): Trim {
    const [{ id, included, tickets }] = legs;
    const pricePence = quoted.legs.find((leg) => leg.id === id)?.pricePence ?? NaN;
    return { legs: [{ id, included, tickets, pricePence }], totalPence: pricePence };
  }

  async function quotedTrim(id: string, skip: (why: string) => never): Promise<Trim> {
    const quoted = await operator.quoteTrim(id, firstLegAt(prices)).catch((error: Error) => error);
    if (quoted instanceof Error) expect(quoted).toBeInstanceOf(OperatorRefusal);
    if (quoted && !(quoted instanceof Error)) return firstLegAt(quoted);
    expect(OPERATOR_URL, 'the stand-in trims').toBeDefined();
    return skip('The operator does not trim this order.');
  }

  it('changes nothing by quoting, then withdraws the other legs and refunds down to its price, once', async ({
    skip,
  }) => {
    const order = await committed();
    const trim = await quotedTrim(order.id, skip);
    expect(trim.totalPence).toBeLessThanOrEqual(totalPence);
    expect(await operator.order(order.id)).toEqual(order);

    for (const { status, tickets } of await Promise.all([trim, trim].map((each) => operator.trim(order.id, each)))) {
      expect([status, new Set(tickets.flatMap(({ legIds }) => legIds))]).toEqual(['committed', new Set([legs[0].id])]);
    }
    const outcome = { paidPence: totalPence, refundedPence: totalPence - trim.totalPence };
    await expect.poll(() => operator.trim(order.id, trim), PATIENCE).toMatchObject(outcome);
  });

  it('neither reopens an order that has closed since the quote, nor refunds it twice', async ({ skip }) => {
    const { id } = await committed();
    const trim = await quotedTrim(id, skip);
    await operator.release(id);
    await expect.poll(() => operator.trim(id, trim), PATIENCE).toMatchObject({ status: 'released', ...refundedInFull });
  });
});

it('takes news of a late train in any order, or says that it takes none', async () => {
  const { id, reference } = await committed();
  const [{ id: legId, departAt }] = legs;
  const feeders = [{ legId, mode: 'rail', vehicle: null, departAt, status: 'running', delayMin: 9, readyAt: departAt }];
  const answers = new Set<boolean>();
  for (const version of [2, 1, 2]) answers.add(await operator.tellFeeders(id, { version, feeders }));
  expect(answers.size).toBe(1);
  expect(await operator.order(id)).toMatchObject({ status: 'committed', reference });
});

it('takes the traveller’s details in any order, and erases them as often as asked', async () => {
  const { id, reference } = await committed();
  for (const version of [3, 2, 3]) await operator.updateTraveller(id, traveller(version));
  for (const orderId of [id, id, randomUUID()]) await operator.eraseTraveller(orderId);
  expect(await operator.order(id)).toMatchObject({ status: 'committed', reference });
});
