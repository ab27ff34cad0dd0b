import { beforeEach, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import type { Message } from '../testing/bookings/rig';
import { sharedRig, timeOut } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';

const rig = await sharedRig();
const { standIns } = rig.instance;
let ailsa: Traveller;
beforeEach(async () => void (ailsa = await Traveller.of(rig)));

const cancel = (id: string, body?: object) => ailsa.call(`POST /bookings/${id}/cancel`, body);

it('shows the refund first, then gives it once and takes the tickets away', async () => {
  const { id } = await ailsa.book('rail 1410, taxi 860');
  standIns.faults.set('cancellation_fee', 'taxi');
  expect((await ailsa.call(`GET /bookings/${id}/cancellation`)).body).toMatchObject({
    paidPence: 2270,
    refundPence: 1840,
    parts: [{ refundPence: 1410 }, { operatorName: 'The taxi company', refundPence: 430 }],
  });
  expect(await ailsa.ledgers(id)).toEqual(['committed +1410', 'committed +860']);

  const replies = await Promise.all([cancel(id, { refundPence: 1840 }), cancel(id, { refundPence: 1840 })]);
  for (const { body } of [...replies, await cancel(id)]) {
    expect(body).toMatchObject({ status: 'cancelled', ticketCode: null, failureReason: null, refundedPence: 1840 });
    expect(body.parts.flatMap((part) => part.tickets)).toEqual([]);
  }
  expect(await ailsa.ledgers(id)).toEqual(['cancelled +1410 -1410', 'cancelled +860 -430']);
});

it('asks again when the refund has fallen', async () => {
  const { id } = await ailsa.book('rail 1410');
  standIns.faults.set('cancellation_fee');
  expect(await cancel(id, { refundPence: 1410 })).toMatchObject({
    status: 409,
    body: { code: 'refund_changed', terms: { refundPence: 705 } },
  });
  expect(await ailsa.ledgers(id)).toEqual(['committed +1410']);
});

it('gives an operator’s reason for refusing, and cancels nothing', async () => {
  const { id } = await ailsa.book('rail 1410, taxi 860');
  standIns.faults.set('refuse_cancel', 'rail');
  const message = 'The rail company: This ticket can’t be cancelled.';
  expect(await cancel(id)).toEqual({ status: 409, body: { code: 'cancel_refused', message } });
  expect(await ailsa.ledgers(id)).toEqual(['committed +1410', 'committed +860']);
});

it('keeps the ticket of an operator that refuses at the last moment, and says so', async () => {
  const { id } = await ailsa.book('rail 1410, taxi 860');
  rig.wire = (message) => {
    if (message.url.endsWith('/cancel')) standIns.faults.set('refuse_cancel', 'rail');
    return rig.deliver(message);
  };
  expect((await cancel(id)).body.message).toMatch(/can’t be cancelled\. The rest/);
  expect(await ailsa.read(id)).toMatchObject({
    status: 'confirmed',
    cancelling: false,
    parts: [
      { status: 'confirmed', tickets: [{}] },
      { status: 'cancelled', tickets: [] },
    ],
  });
});

it('is impossible from the moment of departure', async () => {
  const { id } = await ailsa.book('rail 1410, taxi 860', {}, HOUR_MS);
  rig.clock.advance(HOUR_MS - 1);
  expect((await ailsa.read(id)).cancellable).toBe(true);
  rig.clock.advance(1);
  expect((await ailsa.read(id)).cancellable).toBe(false);
  expect(await cancel(id)).toMatchObject({ status: 409, body: { code: 'departed' } });
});

it.each(['request', 'reply'] as const)('is carried through when its %s is lost', async (lost) => {
  const { id } = await ailsa.book('rail 1410');
  timeOut(rig, lost, ({ url }) => url.endsWith('/cancel'));
  expect((await cancel(id)).body).toMatchObject({ status: 'confirmed', cancelling: true, cancellable: false });
  rig.wire = rig.deliver;
  await rig.pass(MINUTE_MS);
  expect(await ailsa.read(id)).toMatchObject({ status: 'cancelled', cancelling: false });
  expect(await ailsa.ledgers(id)).toEqual(['cancelled +1410 -1410']);
});

it('answers a second tap that the first has overtaken with the same outcome', async () => {
  const { id } = await ailsa.book('rail 1410');
  rig.wire = async (message) => {
    rig.wire = rig.deliver;
    await cancel(id, { refundPence: 1410 });
    return rig.deliver(message);
  };
  expect((await cancel(id, { refundPence: 1410 })).body).toMatchObject({ status: 'cancelled', refundedPence: 1410 });
});

it('keeps asking for a refund that was agreed and is slow to come', async () => {
  const { id, parts } = await ailsa.book('rail 1410');
  const unrefunded = { id: parts[0].id, version: 4, status: 'cancelled', paidPence: 1410, refundedPence: 0 };
  const answer = (order: object) => (message: Message) =>
    message.url.endsWith('/cancel') ? Promise.resolve(Response.json(order)) : rig.deliver(message);
  rig.wire = answer(unrefunded);
  expect((await cancel(id)).body).toMatchObject({ status: 'cancelled', ticketCode: null, refundDuePence: 1410 });
  rig.wire = answer({ ...unrefunded, version: 5, refundedPence: 1410 });
  await rig.pass(MINUTE_MS);
  expect(await ailsa.read(id)).toMatchObject({ refundDuePence: 0, refundedPence: 1410 });
});

it('refunds a pending booking in full, though its commit is on the way', async () => {
  const { id, checkoutUrl } = await ailsa.start('rail 1410');
  standIns.faults.set('refuse_cancel');
  rig.wire = async (message) => {
    const response = await rig.deliver(message);
    if (message.url.endsWith('/commit')) await cancel(id);
    return response;
  };
  await ailsa.checkOut(checkoutUrl);
  expect(await ailsa.read(id)).toMatchObject({ status: 'cancelled', ticketCode: null });
  expect(await ailsa.ledgers(id)).toEqual(['released +1410 -1410']);
});

it('has nothing to do for a booking that failed', async () => {
  const { id, checkoutUrl } = await ailsa.start('rail 1410');
  await ailsa.checkOut(checkoutUrl, 'fail');
  expect((await cancel(id)).body.code).toBe('not_cancellable');
});

it('by an operator ends its own part, and leaves the traveller the rest', async () => {
  const { id, parts } = await ailsa.book('taxi 860, rail 1410');
  await standIns.cancel(parts[0].id, 'No driver is free.');
  await rig.pass();
  expect(await ailsa.read(id)).toMatchObject({
    status: 'confirmed',
    ticketCode: parts[1].tickets[0].code,
    refundedPence: 860,
    contactEditableUntil: null,
    parts: [{ status: 'cancelled', notice: 'No driver is free.', tickets: [] }, { status: 'confirmed' }],
  });
  expect((await cancel(id)).body).toMatchObject({ status: 'cancelled', refundedPence: 2270 });
});

it('by an operator is noticed before departure, even with no callback', async () => {
  const { id, parts } = await ailsa.book('rail 1410');
  await rig.pass(MINUTE_MS);
  await standIns.cancel(parts[0].id, 'The line is flooded.', { callback: false });
  await rig.pass(HOUR_MS);
  const failureReason = 'The rail company: The line is flooded.';
  expect(await ailsa.read(id)).toMatchObject({ status: 'cancelled', failureReason, ticketCode: null });
});

it('learns of one after travel too, though the operator is down when first asked', async () => {
  const { id, parts } = await ailsa.book('rail 1410');
  await rig.pass(3 * HOUR_MS);
  await standIns.cancel(parts[0].id, 'It did not run.', { callback: false });
  standIns.faults.set('down');
  await rig.pass(DAY_MS);
  standIns.faults.clear();
  await rig.pass(DAY_MS);
  expect(await ailsa.read(id)).toMatchObject({ status: 'cancelled', refundedPence: 1410 });
});
