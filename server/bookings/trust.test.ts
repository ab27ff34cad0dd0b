import { randomBytes, randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';
import { beforeEach, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '@/lib/domain/instant';

import { RIG_URL } from '../testing/bookings/rig';
import { sharedRig } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';
import { BookingUrls } from './urls';

const rival = { id: 'rival', url: `${RIG_URL}/rival`, secret: randomBytes(32).toString('base64'), serves: ['rival'] };
const rig = await sharedRig([rival]);
const { secret } = rig.instance.standIns.address;
let ailsa: Traveller;
beforeEach(async () => void (ailsa = await Traveller.of(rig)));

function callback(
  data: object,
  { key = secret, seller = 'stand-in', sentAt = new Date(), edit = (text: string) => text } = {},
) {
  const body = JSON.stringify({ type: 'order.changed', data });
  const headers = {
    'content-type': 'application/json',
    'webhook-id': 'message',
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(key).sign('message', sentAt, body),
  };
  return rig.deliver({ method: 'POST', url: `/operators/${seller}/callbacks`, headers, body: edit(body) });
}

async function pending() {
  const booking = await ailsa.read((await ailsa.start('rail 1410')).id);
  const tickets = [{ code: 'FREE', legIds: ['leg-0'] }];
  const money = { paidPence: 1410, refundedPence: 0 };
  return {
    booking,
    success: { id: booking.parts[0].id, version: 9, status: 'committed', ...money, reference: 'X', tickets },
  };
}

describe('a callback gets nowhere', () => {
  it.each([
    ['with the wrong key', { key: rival.secret }, 401],
    ['edited after signing', { edit: (text: string) => text.replace('FREE', 'MINE') }, 401],
    ['replayed after five minutes', { sentAt: new Date(Date.now() - 6 * MINUTE_MS) }, 401],
    ['from nobody known', { seller: 'stranger' }, 401],
    ['from another operator', { seller: 'rival', key: rival.secret }, 404],
  ])('%s', async (_, options, status) => {
    const { booking, success } = await pending();
    expect((await callback(success, options)).status).toBe(status);
    expect(await ailsa.read(booking.id)).toEqual(booking);
  });

  it('with a ticket for less than the price', async () => {
    const { booking, success } = await pending();
    await callback({ ...success, paidPence: 1 });
    expect(await ailsa.read(booking.id)).toMatchObject({ status: 'failed', ticketCode: null });
  });

  it('that would bring a cancelled ticket back', async () => {
    const { booking, success } = await pending();
    await ailsa.checkOut(booking.checkoutUrl!);
    const { body: cancelled } = await ailsa.call(`POST /bookings/${booking.id}/cancel`);
    expect((await callback(success)).status).toBe(204);
    expect(await ailsa.read(booking.id)).toEqual(cancelled);
  });

  it('whose checkout is a script', async () => {
    const { success } = await pending();
    expect((await callback({ ...success, status: 'held', checkoutUrl: 'javascript:alert(1)' })).status).toBe(422);
  });

  it('unless it is the real thing', async () => {
    const { booking, success } = await pending();
    await callback(success);
    expect((await ailsa.read(booking.id)).ticketCode).toBe('FREE');
  });
});

describe('a price', () => {
  it('edited in the journey is refused', async () => {
    const order = await ailsa.order('rail 1410');
    order.journey.legs[0].pricePence = order.totalPence = 1;
    expect(await ailsa.place(order)).toMatchObject({ status: 422, body: { code: 'journey_invalid' } });
  });

  it.each([1, 9999])('edited to %i is answered with the real one', async (totalPence) => {
    const { status, body } = await ailsa.place(await ailsa.order('rail 1410', { totalPence }));
    expect([status, body]).toMatchObject([409, { code: 'price_changed', quote: { totalPence: 1410 } }]);
  });

  it('that has risen must be agreed to', async () => {
    const order = await ailsa.order('rail 1410');
    rig.risePence = 90;
    expect((await ailsa.place(order)).body).toMatchObject({ quote: { totalPence: 1500 } });
    expect((await ailsa.call('GET /bookings')).body).toEqual([]);
    expect((await ailsa.place({ ...order, totalPence: 1500 })).status).toBe(200);
  });
});

it('another user’s booking is like one that does not exist', async () => {
  const booking = await ailsa.book('taxi 860');
  const other = await Traveller.of(rig);
  const contact = { name: 'B', phone: '0131 496 0456' };
  for (const route of [
    'GET /bookings/:id',
    'GET /bookings/:id/cancellation',
    'POST /bookings/:id/cancel',
    'PUT /bookings/:id/contact',
  ]) {
    const call = (id: string) =>
      other.call(route.replace(':id', id), route.startsWith('GET') ? undefined : { contact });
    expect(await call(booking.id)).toEqual({ ...(await call(randomUUID())), status: 404 });
  }
  for (const route of ['GET /bookings', 'GET /bookings/disclosures', 'POST /bookings/contact']) {
    expect((await other.call(route)).body).toEqual([]);
  }
  expect(await ailsa.read(booking.id)).toEqual(booking);
});

describe('checkout', () => {
  it('opens only with its own booking’s token', async () => {
    const [one, other] = [await ailsa.start('rail 1410'), await ailsa.start('bus 200')];
    expect(await ailsa.follow(one.checkoutUrl.replace(one.id, other.id))).toBe('status 404');
  });

  it('ends in the phone app when asked to', async () => {
    const { id, checkoutUrl } = await ailsa.start('rail 1410', { returnTo: 'app' });
    expect(await ailsa.checkOut(checkoutUrl)).toBe(`forthway://booking/${id}`);
  });

  it.each([
    ['https://forthway.example', 'https://elsewhere.example', 'https://forthway.example/'],
    ['https://forthway.example', 'http://localhost:8081', 'https://forthway.example/'],
    ['http://127.0.0.1:8080', 'http://localhost.elsewhere.example', 'http://127.0.0.1:8080/'],
    ['http://127.0.0.1:8080', 'null', 'http://127.0.0.1:8080/'],
    ['http://127.0.0.1:8080', 'http://localhost:8080', 'http://localhost:8080/'],
  ])('on %s, started from %s, ends at %s', (publicUrl, origin, base) => {
    expect(new BookingUrls(() => publicUrl, 'key').returnBase('web', origin)).toBe(base);
  });
});

describe('the stand-in’s page of what it received', () => {
  const open = (url: string) => rig.deliver({ method: 'GET', url, headers: {} });

  it('shows the traveller’s text as text', async () => {
    const contact = { name: '<b>A</b>', phone: '0131 496 0456', note: '"><script>alert(1)</script>' };
    const { parts } = await ailsa.book('taxi 860', { contact, fromName: '<i>Home' });
    const page = await (await open(parts[0].orderUrl!)).text();
    expect(page).toMatch(/&lt;b&gt;A.*0131 496 0456.*&lt;script&gt;.*&lt;i&gt;Home/s);
    expect(page).not.toMatch(/<(script|b|i)>/);
  });

  it('does not open with the checkout’s token, which other operators can learn', async () => {
    const { checkoutUrl } = await ailsa.start('taxi 860');
    const page = await ailsa.follow(checkoutUrl);
    await ailsa.checkOut(checkoutUrl);
    expect((await open(page.replace('/checkout/', '/received/'))).status).toBe(404);
    expect(await (await open(page)).text()).not.toMatch(/Ailsa|496 0123/);
  });
});
