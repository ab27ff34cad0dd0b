import { beforeEach, describe, expect, it } from 'vitest';

import { bookingSchema } from '@/lib/domain/booking/booking';
import { MINUTE_MS } from '@/lib/domain/instant';

import { isCallback, RIG_URL } from '../testing/bookings/rig';
import { divert, sharedRig, timeOut } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';

const rig = await sharedRig();
const standIns = () => rig.instance.standIns;
let ailsa: Traveller;
beforeEach(async () => void (ailsa = await Traveller.of(rig)));

describe('a quote', () => {
  it('prices the party, and makes an unknown price firm', async () => {
    const party = { adults: 1, children: 1, busPass: 1 };
    const order = await ailsa.order('bus 200, rail 1400, taxi ?', { passengers: 3, party });
    expect((await ailsa.call('POST /bookings/quote', order)).body).toMatchObject({
      legs: [{ pricePence: 300 }, { pricePence: 3500 }, { pricePence: 1880 }],
      totalPence: 5680,
      needsPhone: true,
      payments: 3,
      standIn: true,
    });
  });

  it.each([
    [{ passengers: 0 }, 'invalid_input'],
    [{ passengers: 7 }, 'invalid_input'],
    [{ passengers: 2, party: { adults: 1, children: 0, busPass: 0 } }, 'invalid_input'],
    [{ legIds: [] }, 'invalid_input'],
    [{ legIds: ['leg-9'] }, 'journey_invalid'],
    [{ legIds: ['leg-1', 'leg-1'] }, 'journey_invalid'],
    [{ legIds: ['leg-0', 'leg-1'] }, 'not_bookable'],
  ])('refuses %j', async (choices, code) => {
    const order = await ailsa.order('walk, rail 1410', choices);
    expect(await ailsa.call('POST /bookings/quote', order)).toMatchObject({ status: 422, body: { code } });
  });

  it.each([
    ['rail 1410', 0, 200],
    ['rail 1410', 1, 409],
    ['bike_hire 150', 15, 200],
    ['taxi 860', 16, 409],
  ])('for “%s”, %i minutes after its time, is a %i', async (line, minutes, status) => {
    const order = await ailsa.order(line, {}, -minutes * MINUTE_MS);
    expect((await ailsa.call('POST /bookings/quote', order)).status).toBe(status);
  });

  it('names an operator that is down', async () => {
    const order = await ailsa.order('rail 1410, taxi 860');
    standIns().faults.set('down', 'taxi');
    const { status, body } = await ailsa.place(order);
    expect([status, body.message]).toEqual([503, expect.stringContaining('The taxi company can’t be reached')]);
    expect((await ailsa.call('GET /bookings')).body).toEqual([]);
  });
});

describe('a booking', () => {
  it('is held, paid and committed with each operator in turn', async () => {
    const { id, checkoutUrl } = await ailsa.start('bus 200, rail 1410, bus 240, taxi 860');
    expect(await ailsa.ledgers(id)).toEqual(['held', 'held', 'held']);
    expect(await ailsa.read(id)).toMatchObject({ status: 'pending', ticketCode: null, checkoutUrl });

    expect(await ailsa.checkOut(checkoutUrl)).toBe(`${RIG_URL}/booking/${id}`);
    expect(await ailsa.ledgers(id)).toEqual(['committed +440', 'committed +1410', 'committed +860']);
    const booking = bookingSchema.parse(await ailsa.read(id));
    expect(booking).toMatchObject({ status: 'confirmed', totalPence: 2710, paidPence: 2710, checkoutUrl: null });
    expect(booking.operatorRef).toMatch(/^\w{8}$/);
    expect(booking.ticketCode).toContain('NOT-VALID-FOR-TRAVEL');
    expect(booking.parts[0].tickets).toMatchObject([{ legIds: ['leg-0', 'leg-2'] }]);
  });

  it('with nothing to pay is confirmed at once', async () => {
    const created = await ailsa.start('bus 200', { party: { adults: 0, children: 0, busPass: 1 } });
    expect(created.status).toBe('confirmed');
    expect(await ailsa.ledgers(created.id)).toEqual(['committed']);
  });

  it('refunds the first operator when the second payment fails, and can be tried again', async () => {
    const order = await ailsa.order('rail 1410, taxi 860');
    const { body: first } = await ailsa.place(order);
    await ailsa.checkOut(first.checkoutUrl, 'succeed', 'fail');
    expect(await ailsa.ledgers(first.id)).toEqual(['released +1410 -1410', 'failed']);
    expect(await ailsa.read(first.id)).toMatchObject({
      status: 'failed',
      failureReason: 'The taxi company: The payment was declined.',
      refundedPence: 1410,
      refundDuePence: 0,
    });

    const { body: second } = await ailsa.place(order);
    await ailsa.checkOut(second.checkoutUrl);
    const { body: list } = await ailsa.call('GET /bookings');
    expect(list).toMatchObject([{ status: 'confirmed' }, { status: 'failed' }]);
  });

  it('takes back a ticket that nobody saw when the next operator can’t commit', async () => {
    standIns().faults.set('refuse_commit', 'taxi');
    const booking = await ailsa.book('rail 1410, taxi 860');
    expect(booking).toMatchObject({ status: 'failed', operatorRef: null, ticketCode: null, refundedPence: 2270 });
    expect(await ailsa.ledgers(booking.id)).toEqual(['released +1410 -1410', 'failed +860 -860']);
  });

  it('fails if paid for after its train has left', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410', {}, 5 * MINUTE_MS);
    rig.clock.advance(6 * MINUTE_MS);
    await ailsa.checkOut(checkoutUrl);
    expect((await ailsa.read(id)).failureReason).toContain('already left');
    expect(await ailsa.ledgers(id)).toEqual(['failed']);
  });

  it('says so when a taxi that was paid for late is moved', async () => {
    const { id, checkoutUrl } = await ailsa.start('taxi 860', {}, 10 * MINUTE_MS);
    rig.clock.advance(12 * MINUTE_MS);
    await ailsa.checkOut(checkoutUrl);
    const { parts, cancellable } = await ailsa.read(id);
    expect(parts).toMatchObject([{ notice: expect.stringContaining('moved'), pickups: [{ moved: true }] }]);
    expect(Date.parse(parts[0].pickups[0].at)).toBeGreaterThan(rig.clock.now().getTime());
    expect(cancellable).toBe(true);
  });
});

describe('a double tap', () => {
  it('makes one booking, even after the price has risen', async () => {
    const order = await ailsa.order('rail 1410');
    const replies = await Promise.all([1, 2, 3].map(() => ailsa.place(order, 'key')));
    rig.risePence = 10;
    replies.push(await ailsa.place(order, 'key'));
    expect(replies.map(({ body }) => body)).toEqual(Array(4).fill(replies[0].body));
    expect((await ailsa.call('GET /bookings')).body).toHaveLength(1);
  });

  it('is told from a key used again for something else, or by someone else', async () => {
    const { body: first } = await ailsa.place(await ailsa.order('rail 1410'), 'key');
    expect((await ailsa.place(await ailsa.order('bus 200'), 'key')).body.code).toBe('idempotency_key_reused');
    const other = await Traveller.of(rig);
    expect((await other.place(await other.order('rail 1410'), 'key')).body.id).not.toBe(first.id);
  });

  it('on Pay charges once', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410');
    const page = await ailsa.follow(checkoutUrl);
    await Promise.all([ailsa.follow(page, 'succeed'), ailsa.follow(page, 'succeed')]);
    await rig.pass();
    expect(await ailsa.ledgers(id)).toEqual(['committed +1410']);
  });
});

describe('callbacks', () => {
  it('confirm a booking whose browser came back 5 s earlier', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410');
    expect(await ailsa.checkOut(checkoutUrl, 'silent')).toBe(`${RIG_URL}/booking/${id}`);
    const { status, parts } = await ailsa.read(id);
    expect(status).toBe('pending');
    await standIns().pay(parts[0].id);
    await rig.pass(5000);
    expect((await ailsa.read(id)).status).toBe('confirmed');
  });

  it('give one ticket when two come at once, and none takes it back by coming late', async () => {
    const { id } = await ailsa.start('rail 1410');
    const taken = divert(rig, isCallback);
    await standIns().pay((await ailsa.read(id)).parts[0].id);
    await rig.pass();
    await Promise.all([rig.deliver(taken[0]), rig.deliver(taken[0])]);
    await rig.pass();
    const booking = await ailsa.read(id);
    expect(booking.parts[0].tickets).toHaveLength(1);
    expect((await rig.deliver(taken[0])).status).toBe(204);
    expect(await ailsa.read(id)).toEqual(booking);
  });

  it('that are out of date undo nothing', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410, taxi 860');
    const taken = divert(rig, isCallback);
    await ailsa.checkOut(checkoutUrl, 'succeed', 'silent');
    await rig.pass();
    await rig.pass(20 * MINUTE_MS);
    expect(JSON.parse(taken[0].body!).data.status).toBe('paid');
    await rig.deliver(taken[0]);
    expect(await ailsa.read(id)).toMatchObject({ status: 'expired', refundedPence: 1410, refundDuePence: 0 });
  });

  it('are made up for when lost', async () => {
    const { id } = await ailsa.start('rail 1410');
    await standIns().pay((await ailsa.read(id)).parts[0].id, { callback: false });
    await rig.pass(10_000);
    expect((await ailsa.read(id)).status).toBe('confirmed');
  });
});

describe('a timeout', () => {
  it.each(['request', 'reply'] as const)('on a hold’s %s is not a failure', async (lost) => {
    timeOut(rig, lost, ({ method }) => method === 'PUT');
    const { id, checkoutUrl, status } = await ailsa.start('rail 1410');
    expect(status).toBe('pending');
    expect(await ailsa.checkOut(checkoutUrl)).toBe(`${RIG_URL}/booking/${id}`);
    rig.wire = rig.deliver;
    await ailsa.checkOut(checkoutUrl);
    expect(await ailsa.ledgers(id)).toEqual(['committed +1410']);
  });

  it.each(['request', 'reply'] as const)('on a commit’s %s is retried', async (lost) => {
    timeOut(rig, lost, ({ url }) => url.endsWith('/commit'));
    const { id, status } = await ailsa.book('rail 1410');
    expect(status).toBe('pending');
    rig.wire = rig.deliver;
    await rig.pass(1000);
    expect((await ailsa.read(id)).status).toBe('confirmed');
    expect(await ailsa.ledgers(id)).toEqual(['committed +1410']);
  });
});

describe('expiry', () => {
  it('comes at minute 20 on a read, with no job', async () => {
    const { id } = await ailsa.start('rail 1410');
    rig.clock.advance(20 * MINUTE_MS - 1);
    expect((await ailsa.read(id)).status).toBe('pending');
    rig.clock.advance(1);
    expect((await ailsa.call('GET /bookings')).body).toMatchObject([{ status: 'expired' }]);
  });

  it('comes at minute 20 with no read, after a restart at minute 10', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410, taxi 860');
    await ailsa.checkOut(checkoutUrl, 'succeed', 'silent');
    const [{ id: orderId }] = await ailsa.atOperators(id);
    await rig.pass(10 * MINUTE_MS);
    await rig.restart();
    await rig.pass(10 * MINUTE_MS);
    expect((await standIns().orders()).find((order) => order.id === orderId)?.status).toBe('released');
    expect(await ailsa.ledgers(id)).toEqual(['released +1410 -1410', 'released']);
    expect((await ailsa.read(id)).status).toBe('expired');
  });

  it.each(['before', 'after'])('is final: a success at minute 21, %s the release, is refunded', async (when) => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410');
    const page = await ailsa.follow(checkoutUrl);
    rig.clock.advance(21 * MINUTE_MS);
    if (when === 'after') await rig.pass();
    await ailsa.follow(page, 'succeed');
    await rig.pass();
    expect(await ailsa.read(id)).toMatchObject({ status: 'expired', ticketCode: null, refundedPence: 1410 });
    expect(await ailsa.ledgers(id)).toEqual(['released +1410 -1410']);
  });

  it('shows a refund as due until the operator is back to make it', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410, taxi 860');
    await ailsa.checkOut(checkoutUrl, 'succeed', 'silent');
    standIns().faults.set('down');
    await rig.pass(20 * MINUTE_MS);
    expect(await ailsa.read(id)).toMatchObject({ status: 'expired', refundDuePence: 1410 });
    standIns().faults.clear();
    await rig.pass(5 * MINUTE_MS);
    expect(await ailsa.read(id)).toMatchObject({ refundDuePence: 0, refundedPence: 1410 });
  });
});
