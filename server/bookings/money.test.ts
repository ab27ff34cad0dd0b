import { beforeEach, describe, expect, it } from 'vitest';

import type { Booking } from '@/lib/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import type { RefundRequest } from '../support/requests';
import { SearchCounter } from '../support/search-counter';
import { FirmUser } from '../testing/bookings/firm';
import { isCallback, type Message } from '../testing/bookings/rig';
import { divert, sharedRig, timeOut } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';
import type { Card, Sale } from '../testing/stripe/account';

const JOURNEY = 'rail 1310 railway, taxi 1865 autocabs';

const rig = await sharedRig();
let traveller: Traveller;

beforeEach(async () => {
  rig.stripe.breaks = () => false;
  rig.stripe.blockedAccounts.clear();
  traveller = await Traveller.of(rig);
});

async function started(leavesInMs?: number): Promise<{ id: string; sale: Sale }> {
  const { id } = await traveller.start(JOURNEY, {}, leavesInMs);
  return { id, sale: rig.stripe.salesOf(id)[0] };
}

async function paid(card: Card = 'tok_visa', leavesInMs?: number): Promise<Booking & { sale: Sale }> {
  const { id, sale } = await started(leavesInMs);
  sale.pay(card);
  await rig.pass();
  return { ...(await traveller.read(id)), sale };
}

const refunds = (sale: Sale) => sale.refunds.map(({ amount, status }) => `${amount} ${status}`).sort();
const transfers = (sale: Sale) =>
  sale.transfers.map((one) => `${one.destination} ${one.amount - one.amount_reversed}`).sort();
const posts =
  (path: string) =>
  ({ method, url }: Message) =>
    method === 'POST' && url.endsWith(path);
const cancel = async (id: string) => (await traveller.call(`POST /bookings/${id}/cancel`)).body;
const story = (reference: string) => rig.desk.answer({ command: 'booking', reference });

function refundByStaff(reference: string, request: Partial<RefundRequest> = {}): Promise<string> {
  return rig.desk.answer({ command: 'refund', reference, by: 'morag', reason: 'late', ...request });
}

async function metric(name: string): Promise<number> {
  return Number((await rig.instance.metrics.metrics()).match(new RegExp(`^forthway_${name} (.*)`, 'm'))?.[1]);
}

async function mailTitles(): Promise<string[]> {
  await rig.pass();
  return rig.mails.filter(({ to }) => to.startsWith(traveller.uid)).map(({ subject }) => subject.split(':')[0]);
}

describe('paying', () => {
  it('waits through a declined card and 3-D Secure, and needs no webhook', async () => {
    divert(rig, isCallback);
    const { id, sale } = await started();
    expect(() => sale.pay('tok_chargeDeclined')).toThrow();
    sale.pay('tok_threeDSecure2Required');
    await rig.pass(MINUTE_MS);
    expect(await traveller.read(id)).toMatchObject({
      status: 'pending',
      heldPence: 0,
      parts: [{ toPayPence: 1310 }, { toPayPence: 1865 }],
    });
    sale.authorise();
    await rig.pass(MINUTE_MS);
    expect(await traveller.read(id)).toMatchObject({ status: 'confirmed', paidPence: 3175 });
  });

  it('believes a webhook only if it is signed and fresh, and then only as a prompt to look', async () => {
    const { id, sale } = await started();
    const event = (booking: string) =>
      JSON.stringify({
        object: 'event',
        type: 'checkout.session.completed',
        data: { object: { metadata: { booking } } },
      });
    const { stripe } = rig;
    const forged = [
      stripe.signed(event(id), 'whsec_other'),
      stripe.signed(event(id), undefined, Date.now() - 6 * MINUTE_MS),
      { ...stripe.signed(event('other')), body: event(id) },
      { ...stripe.signed(event(id)), headers: { 'content-type': 'application/json' } },
    ];
    for (const message of forged) expect((await rig.deliver(message)).status).toBe(400);
    for (const booking of [id, 'not ours']) expect((await rig.deliver(stripe.signed(event(booking)))).status).toBe(204);
    await rig.pass();
    expect((await traveller.read(id)).status).toBe('pending');

    const heard: Message[] = [];
    rig.wire = (message) => (isCallback(message) && heard.push(message), rig.deliver(message));
    sale.pay('tok_visa');
    await rig.pass();
    await cancel(id);
    await rig.pass();
    const before = await story(id);
    for (const message of [...heard, ...heard].reverse()) await rig.deliver(message);
    await rig.pass();
    expect([heard.length, await story(id)]).toEqual([3, before]);
  });

  it('closes the page at expiry, and lets go a card that gets in after it', async () => {
    const unpaid = await started();
    await rig.pass(20 * MINUTE_MS);
    expect(unpaid.sale.session.status).toBe('expired');
    expect(await mailTitles()).toEqual([]);

    const { id, sale } = await started(5 * HOUR_MS);
    rig.wire = (message) => (posts('/expire')(message) && sale.pay('tok_visa'), rig.deliver(message));
    await rig.pass(20 * MINUTE_MS);
    expect(sale.intent?.status).toBe('canceled');
    expect(await traveller.read(id)).toMatchObject({ status: 'expired', paidPence: 0, releasedPence: 3175 });
  });

  it('shows no ticket until the capture is known, and refunds one that is known too late', async () => {
    const { id, sale } = await started();
    sale.pay('tok_visa');
    rig.wire = async (message) => {
      const isCutOff = sale.intent?.status === 'succeeded' && !isCallback(message);
      const response = isCutOff ? undefined : await rig.deliver(message);
      return sale.intent?.status === 'succeeded' || !response ? Promise.reject(new Error('timed out')) : response;
    };
    await rig.pass();
    expect(await traveller.read(id)).toMatchObject({ status: 'pending', ticketCode: null });
    await rig.pass(20 * MINUTE_MS);
    rig.wire = rig.deliver;
    await rig.pass(5 * MINUTE_MS);
    expect(await traveller.read(id)).toMatchObject({ status: 'expired', paidPence: 3175, refundedPence: 3175 });
    expect(refunds(sale)).toEqual(['1310 succeeded', '1865 succeeded']);
  });
});

describe('a refund', () => {
  it('is made once, though its reply is lost for longer than Stripe remembers its key', async () => {
    const { id, sale } = await paid();
    timeOut(rig, 'reply', posts('/refunds'));
    const lossy = rig.wire;
    rig.wire = (message) => (sale.refunds.length === 2 ? Promise.reject(new Error('down')) : lossy(message));
    expect(await cancel(id)).toMatchObject({ status: 'cancelled', refundedPence: 0, refundDuePence: 3175 });
    await rig.pass(2 * DAY_MS);
    expect([await metric('refunds_owed_pence'), await metric('oldest_refund_owed_seconds')]).toEqual([
      3175,
      2 * 86_400,
    ]);
    rig.wire = rig.deliver;
    await rig.pass(5 * MINUTE_MS);
    expect(refunds(sale)).toEqual(['1310 succeeded', '1865 succeeded']);
    expect(await metric('refunds_owed_pence')).toBe(0);
  });

  it('outlasts a 500 that Stripe replays for a day', async () => {
    const { id, sale } = await paid();
    rig.stripe.breaks = () => 'before';
    await cancel(id);
    rig.stripe.breaks = () => false;
    await rig.pass(HOUR_MS);
    expect(refunds(sale)).toEqual([]);
    await rig.pass(DAY_MS);
    expect(refunds(sale)).toEqual(['1310 succeeded', '1865 succeeded']);
  });

  it('is on its way, and not called made, while it is pending', async () => {
    const { id, sale } = await paid('tok_pendingRefund');
    expect(await cancel(id)).toMatchObject({ refundedPence: 0, refundDuePence: 3175 });
    expect(await mailTitles()).not.toContain('Refunded');
    sale.settleRefunds();
    expect(await mailTitles()).toContain('Refunded');
    expect(refunds(sale)).toHaveLength(2);
  });

  it('that bounces is noticed without a webhook, and chased until it is paid another way', async () => {
    const { id, sale, reference } = await paid('tok_refundFail');
    divert(rig, isCallback);
    await cancel(id);
    sale.settleRefunds();
    await rig.pass(DAY_MS);
    expect(await traveller.read(id)).toMatchObject({ refundedPence: 0, refundDuePence: 3175 });
    expect(await mailTitles()).toContain('Refund delayed');
    expect(await rig.desk.answer({ command: 'owed' })).toMatch(new RegExp(`${reference} .* £31.75`));
    await rig.pass(DAY_MS);
    expect(sale.refunds).toHaveLength(4);

    sale.settleRefunds();
    await rig.pass(DAY_MS);
    await refundByStaff(reference, { paidAnotherWay: true });
    await rig.pass(10 * DAY_MS);
    expect(sale.refunds).toHaveLength(4);
    expect(await traveller.read(id)).toMatchObject({ refundedPence: 3175, refundDuePence: 0 });
  });

  it('made in Stripe’s Dashboard is not made again', async () => {
    const { id, sale, parts } = await paid();
    timeOut(rig, 'request', posts('/refunds'));
    await (await new FirmUser(rig, 'autocabs').signIn()).act(parts[1].id, 'cancel');
    sale.refund(1865);
    rig.wire = rig.deliver;
    await rig.pass(2 * DAY_MS);
    expect([refunds(sale), transfers(sale)]).toEqual([['1865 succeeded'], ['acct_railway 1310']]);
    expect((await traveller.read(id)).parts).toMatchObject([{ refundedPence: 0 }, { refundedPence: 1865 }]);
  });
});

describe('an operator', () => {
  it('is paid the day after travel, and again and again until its account will take it', async () => {
    const { sale } = await paid();
    rig.stripe.blockedAccounts.add('acct_autocabs');
    await rig.pass(DAY_MS);
    expect(transfers(sale)).toEqual([]);
    await rig.pass(3 * HOUR_MS);
    expect([transfers(sale), await metric('transfers_owed_pence')]).toEqual([['acct_railway 1310'], 1865]);
    rig.stripe.blockedAccounts.clear();
    await rig.pass(DAY_MS);
    expect(transfers(sale)).toEqual(['acct_autocabs 1865', 'acct_railway 1310']);
  });

  it('gives back a transfer that Stripe has made twice', async () => {
    const { id, sale } = await paid();
    rig.stripe.blockedAccounts.add('acct_autocabs');
    await rig.pass(2 * DAY_MS);
    const [{ amount, destination, metadata }] = sale.transfers;
    sale.transfer(amount, destination, metadata!);
    await rig.pass(DAY_MS);
    expect(transfers(sale)).toEqual(['acct_railway 0', 'acct_railway 1310']);
    expect(await story(id)).toContain('made twice');
    await refundByStaff(id);
  });

  it('has nothing to give back once a refund that bounced has been charged back', async () => {
    const { id, sale } = await paid('tok_refundFail');
    await cancel(id);
    sale.dispute();
    await rig.pass();
    sale.settleRefunds();
    sale.closeDispute('lost');
    await rig.pass();
    await rig.pass(2 * DAY_MS);
    expect(refunds(sale)).toEqual(['1310 failed', '1865 failed']);
    expect(await traveller.read(id)).toMatchObject({ refundDuePence: 0, refundedPence: 3175 });
  });

  it('is not paid during a dispute, nor is the traveller', async () => {
    const { id, sale, parts } = await paid('tok_createDispute');
    await (await new FirmUser(rig, 'autocabs').signIn()).act(parts[1].id, 'cancel');
    await rig.pass(3 * DAY_MS);
    expect([refunds(sale), transfers(sale), await metric('open_disputes')]).toEqual([[], [], 1]);
    await expect(refundByStaff(id)).rejects.toThrow('in dispute');
    sale.closeDispute('won');
    await rig.pass();
    expect([refunds(sale), transfers(sale)]).toEqual([['1865 succeeded'], ['acct_railway 1310']]);
  });

  it('gives back a fare that is charged back, and a ride still to come is cancelled', async () => {
    const [travelled, ahead] = [await paid(), await paid('tok_visa', 20 * DAY_MS)];
    await rig.pass(2 * DAY_MS);
    for (const { sale } of [travelled, ahead]) {
      sale.dispute();
      sale.closeDispute('lost');
    }
    await rig.pass();
    expect(transfers(travelled.sale)).toEqual(['acct_autocabs 0', 'acct_railway 0']);
    expect(await traveller.read(ahead.id)).toMatchObject({ status: 'cancelled', ticketCode: null, refundDuePence: 0 });
    expect(refunds(ahead.sale)).toEqual([]);
  });
});

describe('support', () => {
  it('refunds out of one operator’s share, and tells the whole story', async () => {
    const { id, sale, reference, ticketCode } = await paid();
    await rig.pass(2 * DAY_MS);
    await expect(refundByStaff(reference, { pence: 500 })).rejects.toThrow('--operator');
    await expect(refundByStaff(reference, { pence: 1866, operator: 'cabs' })).rejects.toThrow('£18.65');
    await expect(refundByStaff(reference, { paidAnotherWay: true })).rejects.toThrow('No refund');
    await refundByStaff(reference.toLowerCase(), { pence: 500, operator: 'AutoCabs' });
    await rig.desk.answer({ command: 'resend', reference, by: 'morag' });
    expect((await mailTitles()).sort()).toEqual(['Booked', 'Booked', 'Refunded']);
    expect([refunds(sale), transfers(sale)]).toEqual([['500 succeeded'], ['acct_autocabs 1365', 'acct_railway 1310']]);

    const told = await story(ticketCode!);
    expect(told).toBe(await story(id));
    expect(told).toMatch(/Total +£31.75 +£31.75 +£5.00 +£0.00 +£26.75/);
    expect(told).toMatch(
      /Booking made.*authorised.*order committed.*captured.*Booking confirmed.*Mail queued: confirmed.*Transfer of £18.65.*morag asked for a refund of £5.00 \(late\).*morag sent.*Reversal of £5.00.*: made/s,
    );
    expect(told).not.toMatch(/4960123|Ailsa/);
    await expect(story('NOSUCH99')).rejects.toThrow('No booking');
  });

  it('offers on cancelling only what has not been given back already', async () => {
    const { id, sale } = await paid();
    await refundByStaff(id, { pence: 310, operator: 'rail' });
    expect((await traveller.call(`GET /bookings/${id}/cancellation`)).body).toMatchObject({ refundPence: 2865 });
    await cancel(id);
    expect(refunds(sale)).toEqual(['1000 succeeded', '1865 succeeded', '310 succeeded']);
    await expect(refundByStaff(id)).rejects.toThrow('already');
    await expect(refundByStaff((await traveller.book('bike_hire 150')).operatorRef!)).rejects.toThrow(
      'only it can refund',
    );
  });

  it('reports searches, bookings and money, counting each once in a row', async () => {
    await rig.pass(DAY_MS - (rig.clock.now().getTime() % DAY_MS) + 8 * HOUR_MS);
    const day = rig.clock.now().toISOString().slice(0, 10);
    const counter = new SearchCounter(rig.instance.storage.db, rig.clock, console);
    const offered = ['railway', 'railway', '=rival'].map((operatorId) => ({ mode: 'rail', operatorId }));
    for (const legs of [offered, offered.slice(1), []]) {
      counter.count('S12000047', legs);
      await counter.save();
    }
    await cancel((await paid()).id);
    await paid();
    await cancel((await started(9 * HOUR_MS)).id);

    const report = async (...by: ('day' | 'mode' | 'operator' | 'area')[]) =>
      (await rig.desk.answer({ command: 'report', from: day, to: day, by, csv: true })).split('\r\n').slice(1);
    expect(await report('day')).toEqual([`${day},3,2,1,1,63.5,31.75,0,0`]);
    expect(await report('mode')).toEqual(['rail,2,2,1,1,26.2,13.1,0,0', 'taxi,0,2,1,1,37.3,18.65,0,0']);
    expect(await report('operator', 'area')).toContain(`"'=rival",Fife,2,0,0,0,0,0,0,0`);
    expect(await rig.desk.answer({ command: 'report', from: day, to: day })).toMatch(/Day.*Mode.*Operator.*Area/s);
  });
});
