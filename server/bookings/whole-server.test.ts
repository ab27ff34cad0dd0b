import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { MINUTE_MS } from '@/lib/domain/instant';
import { MODES } from '@/lib/domain/mode';

import { Desk } from '../support/desk';
import { Customer, GALASHIELS, LEITH, MELROSE, PASSWORD, WAVERLEY } from '../testing/bookings/customer';
import { serveOnLoopback } from '../testing/loopback-server';
import { StripeApi } from '../testing/stripe/api';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
afterAll(() => server.close());

async function dumpOf(schemas: string[]): Promise<string> {
  const { rows } = await server.storage.db.execute(sql`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '')::text as content
    from pg_tables where schemaname in ${schemas}`);
  return rows.map(({ content }) => content).join('\n');
}

it('gives the phone to the taxi operator alone, and keeps nothing of a deleted account', async () => {
  const { checkoutModes } = server.standIns!;
  server.standIns!.checkoutModes = MODES;
  const home = { lat: 55.593531, lon: -2.713753 };
  const phones = /496.{0,3}0(777|888)/;
  const personal =
    /Quillfeather|quill@|496.{0,3}0(777|888)|Zebra|Marmalade|(?<![:\d])55\.59[34]|-2\.71[34]|wheelchair/i;
  const sent = vi.spyOn(globalThis, 'fetch');
  const urls: string[] = [];
  server.api.server.on('request', ({ url }) => urls.push(url!));

  const customer = await new Customer(server, 'quill@example.com').register('Quillfeather', '0131 496 0777');
  await customer.call('POST /places', { label: 'Marmalade', name: 'Marmalade Cottage', ...home });
  const contact = { name: 'Quillfeather', phone: '0131 496 0777', note: 'Zebra door', assistance: ['wheelchair'] };
  const order = { ...(await customer.order(WAVERLEY, home, ['rail', 'taxi'])), contact, toName: 'Marmalade Cottage' };
  const booking = await customer.book(order);
  const taxi = booking.parts.find(({ pickups }) => pickups.length > 0);

  // The same again with hosted firms, which are mailed, and keep records of their own.
  server.standIns!.checkoutModes = checkoutModes;
  const hosted = await customer.book({ ...order, bookAgain: true });
  expect(hosted).toMatchObject({ status: 'confirmed', parts: [{ paidTo: 'forthway' }, { paidTo: 'forthway' }] });
  expect(await (await fetch(hosted.parts[0].orderUrl)).text()).not.toMatch(phones);
  expect(await (await fetch(hosted.parts[1].orderUrl)).text()).toMatch(phones);
  expect((await fetch(hosted.parts[1].orderUrl.replace(/=.*/, hosted.parts[0].orderUrl.match(/=.*/)[0]))).status).toBe(
    401,
  );
  await customer.call(`POST /bookings/${hosted.id}/cancel`);

  // A change that can't be delivered leaves a job in the queue and a warning in the log.
  server.standIns!.faults.set('down');
  const edit = (phone: string) =>
    customer.call(`PUT /bookings/${booking.id}/contact`, { contact: { ...contact, phone } });
  await edit('0131 496 0888');
  const errors = [
    await edit('0131 496 0888 8'),
    await customer.call('POST /bookings', order),
    await customer.call(`POST /bookings/${booking.id}/cancel`),
    await customer.call('DELETE /account', { password: PASSWORD }),
  ];
  expect(errors.map(({ status }) => status)).toEqual([422, 409, 503, 409]);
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
  const { body: profile } = await customer.call('GET /me');
  await customer.call(`POST /bookings/${booking.id}/cancel`);
  expect((await customer.call('DELETE /account', { password: PASSWORD })).status).toBe(204);
  server.clock.advance(MINUTE_MS);
  await server.storage.jobs.runDue();
  const dump = await dumpOf(['public', 'pgboss']);
  expect(dump).not.toMatch(personal);
  for (const trace of [profile.uid, booking.ticketCode, hosted.ticketCode, order.journey.signature])
    expect(dump).not.toContain(trace);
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
  const customer = await new Customer(server).register();
  const order = await customer.order(from, to, [mode]);
  const { totalPricePence } = order.journey;
  expect(totalPricePence).toBeGreaterThan(0);
  expect(await customer.book(order)).toMatchObject({
    status: 'confirmed',
    totalPence: totalPricePence,
    paidPence: totalPricePence,
    parts: [{ paidTo: /hire|club/.test(mode) ? 'operator' : 'forthway' }],
    ticketCode: expect.stringContaining('NOT-VALID-FOR-TRAVEL'),
    journeySnapshot: order.journey,
  });
});

it('charges each fare type for a party that differs from the search’s', async () => {
  const customer = await new Customer(server).register();
  const order = await customer.order(WAVERLEY, LEITH, ['bus'], { adults: 3, children: 2, busPass: 1 });
  const { passengers, totalPence, parts } = await customer.book(order);
  expect([passengers, totalPence]).toEqual([6, 3 * 240 + 2 * 120]);
  expect(parts[0].legs[0].priceLines.map(({ kind }) => kind)).toEqual(['adult', 'child', 'bus_pass']);
});

it('fails on the stand-in payment page’s say, and asks Fife’s taxi firm by hand', async () => {
  const customer = await new Customer(server).register();
  const order = await customer.order({ lat: 56.375, lon: -2.8935 }, { lat: 56.3398, lon: -2.7967 }, ['taxi']);
  expect(await customer.book(order, 'fail')).toMatchObject({
    status: 'failed',
    failureReason: 'The payment was declined.',
  });
  expect(await customer.book(order)).toMatchObject({ status: 'pending', heldPence: order.totalPence });
  expect(await server.mailbox.to('lomond-taxis@sample.invalid')).toMatchObject([
    { subject: expect.stringMatching(/^New job/) },
  ]);
});

it('pays at Stripe, over HTTP, when it has keys, and then has no stand-in page to pay on', async () => {
  let url = '';
  const stripe = new StripeApi(server.clock, () => url);
  url = await serveOnLoopback(stripe.listener);
  const { secretKey, webhookSecret } = stripe.keys;
  const keyed = await startTestServer({
    settings: { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret, STRIPE_API_URL: url },
  });
  onTestFinished(keyed.close);
  stripe.webhookUrl = `${keyed.url}/payments/stripe`;
  const customer = await new Customer(keyed).register();
  const { id, checkoutUrl } = (
    await customer.call('POST /bookings', await customer.order(WAVERLEY, GALASHIELS, ['rail']))
  ).body;
  expect((await fetch(checkoutUrl)).url).toContain(url);
  expect(keyed.api.hasRoute({ method: 'POST', url: '/stand-in/pay/:id' })).toBe(false);
  expect(server.api.hasRoute({ method: 'POST', url: '/stand-in/pay/:id' })).toBe(true);

  stripe.salesOf(id)[0].pay('tok_visa');
  await stripe.sendWebhooks((message) => fetch(message.url, message));
  await keyed.storage.jobs.runDue();
  expect((await customer.call(`GET /bookings/${id}`)).body.status).toBe('confirmed');

  await keyed.api.close();
  const day = { from: '2027-06-01', to: '2027-06-01', by: ['area', 'mode'], csv: true };
  const report = await new Desk(keyed.storage, keyed.clock).answer({ command: 'report', ...day });
  expect(report).toMatch(/^City of Edinburgh,rail,1,1,0,0,[1-9]/m);
});
