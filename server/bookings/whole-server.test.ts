import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '@/lib/domain/instant';

import { callerOf } from '../testing/api-caller';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
afterAll(() => server.close());
const call = callerOf(server.api);

const WAVERLEY = { lat: 55.952, lon: -3.189 };
const LEITH = { lat: 55.9755, lon: -3.1665 };
const MELROSE = { lat: 55.5986, lon: -2.7209 };
const GALASHIELS = { lat: 55.6178, lon: -2.8054 };
const PASSWORD = 'the last bus home';

async function register(
  displayName = 'Sample Traveller',
  email = `${randomUUID()}@example.com`,
  phone = '0131 496 0123',
) {
  const { body: device } = await call('POST /auth/register', { email, password: PASSWORD, displayName });
  await call('PATCH /me', { phone }, device);
  return device;
}

/** An order for the first journey that uses all these modes, three hours from now. */
async function orderFor(from, to, modes: string[], party = { adults: 1, children: 0, busPass: 0 }) {
  const time = new Date(server.clock.now().getTime() + (modes[0].includes('_') ? 15 : 180) * MINUTE_MS);
  const query = { from, to, time, timeType: 'depart', modes: [...modes, 'walk'] };
  const { body: options } = await call('POST /journeys/search', query);
  const journey = options.find(({ legs }) => modes.every((mode) => legs.some((leg) => leg.mode === mode)));
  const legIds = journey.legs.filter((leg) => leg.bookable).map((leg) => leg.id);
  const order = { journey, legIds, party, passengers: party.adults + party.children + party.busPass };
  return { ...order, totalPence: (await call('POST /bookings/quote', order)).body.totalPence };
}

/** Presses Pay on each page, over HTTP as a browser would. */
async function book(order, device) {
  const { body: created } = await call('POST /bookings', order, device, { 'idempotency-key': randomUUID() });
  let page = await fetch(created.checkoutUrl);
  while (page.url.includes('/stand-in/')) {
    page = await fetch(page.url, { method: 'POST', body: new URLSearchParams({ outcome: 'succeed' }) });
  }
  expect(page.url).toBe(`${server.url}/booking/${created.id}`);
  return (await call(`GET /bookings/${created.id}`, undefined, device)).body;
}

async function dumpOf(schemas: string[]): Promise<string> {
  const { rows } = await server.storage.db.execute(sql`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '')::text as content
    from pg_tables where schemaname in ${schemas}`);
  return rows.map(({ content }) => content).join('\n');
}

it('gives the phone to the taxi operator alone, and keeps nothing of a deleted account', async () => {
  const home = { lat: 55.593531, lon: -2.713753 };
  const phones = /496.{0,3}0(777|888)/;
  const personal =
    /Quillfeather|quill@|496.{0,3}0(777|888)|Zebra|Marmalade|(?<![:\d])55\.59[34]|-2\.71[34]|wheelchair/i;
  const sent = vi.spyOn(globalThis, 'fetch');
  const urls: string[] = [];
  server.api.server.on('request', ({ url }) => urls.push(url!));

  const device = await register('Quillfeather', 'quill@example.com', '0131 496 0777');
  await call('POST /places', { label: 'Marmalade', name: 'Marmalade Cottage', ...home }, device);
  const contact = { name: 'Quillfeather', phone: '0131 496 0777', note: 'Zebra door', assistance: ['wheelchair'] };
  const order = { ...(await orderFor(WAVERLEY, home, ['rail', 'taxi'])), contact, toName: 'Marmalade Cottage' };
  const booking = await book(order, device);
  const taxi = booking.parts.find(({ pickups }) => pickups.length > 0);

  // A change that can't be delivered leaves a job in the queue and a warning in the log.
  server.standIns!.faults.set('down');
  const edit = (phone: string) =>
    call(`PUT /bookings/${booking.id}/contact`, { contact: { ...contact, phone } }, device);
  await edit('0131 496 0888');
  const errors = [
    await edit('0131 496 0888 8'),
    await call('POST /bookings', order, device, { 'idempotency-key': 'again' }),
    await call(`POST /bookings/${booking.id}/cancel`, undefined, device),
    await call('DELETE /account', { password: PASSWORD }, device),
  ];
  expect(errors.map(({ status }) => status)).toEqual([422, 503, 503, 409]);
  await server.storage.jobs.runDue();
  const queue = await dumpOf(['pgboss']);
  expect(queue).toContain(booking.id);
  expect(server.logLines.join()).toContain('a job will be retried');
  expect([queue, server.logLines, urls, JSON.stringify(errors)].join()).not.toMatch(personal);

  server.standIns!.faults.clear();
  server.clock.advance(MINUTE_MS);
  await server.storage.jobs.runDue();
  const inboxes = (await server.standIns!.orders()).filter((inbox) => phones.test(JSON.stringify(inbox)));
  expect(inboxes).toMatchObject([{ id: taxi.id, traveller: { pickup: { phone: '+441314960888' } } }]);
  const callsWithPhone = sent.mock.calls.filter(([, init]) => phones.test(String(init?.body)));
  expect(new Set(callsWithPhone.map(([url]) => String(url).match(/orders\/([\w-]+)/)?.[1]))).toEqual(
    new Set([taxi.id]),
  );

  expect(await dumpOf(['public'])).toMatch(personal);
  const { body: profile } = await call('GET /me', undefined, device);
  await call(`POST /bookings/${booking.id}/cancel`, undefined, device);
  expect((await call('DELETE /account', { password: PASSWORD }, device)).status).toBe(204);
  await server.storage.jobs.runDue();
  const dump = await dumpOf(['public', 'pgboss']);
  expect(dump).not.toMatch(personal);
  for (const trace of [profile.uid, booking.ticketCode, order.journey.signature]) expect(dump).not.toContain(trace);
  expect(dump).toContain(booking.operatorRef);
});

it.each([
  ['bus', WAVERLEY, LEITH],
  ['rail', WAVERLEY, GALASHIELS],
  ['taxi', GALASHIELS, MELROSE],
  ['drt', GALASHIELS, MELROSE],
  ['bike_hire', WAVERLEY, LEITH],
  ['car_club', WAVERLEY, MELROSE],
])('books a journey by %s at the price that the search showed', async (mode, from, to) => {
  const order = await orderFor(from, to, [mode]);
  const { totalPricePence } = order.journey;
  expect(totalPricePence).toBeGreaterThan(0);
  expect(await book(order, await register())).toMatchObject({
    status: 'confirmed',
    totalPence: totalPricePence,
    paidPence: totalPricePence,
    ticketCode: expect.stringContaining('NOT-VALID-FOR-TRAVEL'),
    journeySnapshot: order.journey,
  });
});

it('charges each fare type for a party that differs from the search’s', async () => {
  const order = await orderFor(WAVERLEY, LEITH, ['bus'], { adults: 3, children: 2, busPass: 1 });
  const { passengers, totalPence, parts } = await book(order, await register());
  expect([passengers, totalPence]).toEqual([6, 3 * 240 + 2 * 120]);
  expect(parts[0].legs[0].priceLines.map(({ kind }) => kind)).toEqual(['adult', 'child', 'bus_pass']);
});
