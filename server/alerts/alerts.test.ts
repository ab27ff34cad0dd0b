import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import type { Booking } from '@/lib/domain/booking/booking';
import { MINUTE_MS } from '@/lib/domain/instant';
import { MODES } from '@/lib/domain/mode';

import { clockTime } from '../pages/words';
import { bookingWatches, pushes } from '../storage/schema/alerts';
import { Customer, GALASHIELS, PASSWORD, WAVERLEY } from '../testing/bookings/customer';
import { PushServiceStandIn } from '../testing/push-service';
import { startTestServer } from '../testing/test-server';

const HOME = { lat: 55.547, lon: -2.839 };
const newToken = (): string => `ExponentPushToken[${randomUUID()}]`;

async function start() {
  const expo = new PushServiceStandIn();
  expo.accessToken = 'sesame';
  const server = await startTestServer({
    settings: { EXPO_PUSH_URL: await expo.listen(), EXPO_ACCESS_TOKEN: 'sesame' },
  });
  onTestFinished(server.close);
  expo.clock = server.clock;
  const customer = await new Customer(server).register();
  const token = newToken();
  await customer.call('PUT /me/push-token', { token });

  /** A poll, and then whatever falls due. */
  async function pass(minutes = 0.5): Promise<void> {
    server.clock.advance(minutes * MINUTE_MS);
    await server.network.live.poll();
    await server.storage.jobs.runDue();
  }

  /** The train to the Borders, and a taxi home. */
  async function book(): Promise<{ booking: Booking; tripId: string }> {
    const order = await customer.order(WAVERLEY, HOME, ['rail', 'taxi']);
    let booking = await customer.book({ ...order, toName: 'Marmalade Cottage', toLabel: 'Granny’s' });
    for (const { orderUrl } of booking.parts.filter(({ answerBy }) => answerBy)) {
      await fetch(orderUrl!, { method: 'POST', body: new URLSearchParams({ action: 'accept' }) });
    }
    await pass(0);
    booking = await read(booking);
    expect(booking.status).toBe('confirmed');
    return { booking, tripId: booking.journeySnapshot.legs.find(({ tripId }) => tripId)!.tripId! };
  }

  const read = async ({ id }: Booking): Promise<Booking> => (await customer.call(`GET /bookings/${id}`)).body;
  const subjects = async (address = customer.email): Promise<string[]> =>
    (await server.mailbox.to(address))
      .map(({ subject }) => subject)
      .filter((text) => !/^(Booked|Confirm|Job b|New j)/.test(text));
  const titles = (): string[] => expo.delivered.map(({ title }) => title);
  return { server, expo, customer, token, pass, book, read, subjects, titles, live: server.network.sampleLive! };
}

it('tells the traveller and the taxi firm once for each real change, and names no private place', async () => {
  const { server, expo, pass, book, read, subjects, titles, live } = await start();
  const { booking, tripId } = await book();
  const train = booking.journeySnapshot.legs.find((leg) => leg.tripId)!;
  const name = `The ${clockTime(train.departAt)} train from Edinburgh Waverley`;
  for (const minutes of [2, 4, 6, 7, 6, 9, 40, 41]) {
    live.delay(tripId, minutes);
    await pass();
  }
  expect((await read(booking)).parts.flatMap(({ pickups }) => pickups)).toMatchObject([{ feeder: { delayMin: 40 } }]);
  live.cancel(tripId);
  await pass();
  await pass();
  const taxi = booking.parts.find(({ pickups }) => pickups.length > 0)!;
  expect(await (await fetch(taxi.orderUrl!)).text()).toContain('Their train is cancelled');
  live.delay(tripId, 0);
  await pass();

  const told = [
    `${name} is 6 min late`,
    'You are likely to miss your taxi',
    `${name} is cancelled`,
    'Your journey works as booked again',
  ];
  expect(titles()).toEqual(told);
  expect(await subjects()).toEqual(told.map((title) => `${title} (${booking.reference})`));
  expect(expo.delivered[1]).toMatchObject({
    body: expect.stringContaining(`${name} is 40 min late`),
    data: { path: `/booking/${booking.id}` },
  });
  expect(JSON.stringify(expo.delivered)).not.toMatch(/Marmalade|Granny|Selkirk|55\.5|Sample Traveller/);
  expect((await server.mailbox.all()).flatMap(({ subject }) => subject.match(/^Their [^:]+/) ?? [])).toEqual([
    'Their train is 6 min late',
    'Their train is 40 min late',
    'Their train is cancelled',
    'Their train is running as timetabled again',
  ]);
});

it('tells an operator with its own system, through an outage, and notifies what that operator does', async () => {
  const { server, pass, book, read, subjects, titles, live } = await start();
  const { standIns } = server;
  standIns!.checkoutModes = MODES;
  const { booking, tripId } = await book();
  const taxi = booking.parts.find(({ pickups }) => pickups.length > 0)!;
  standIns!.faults.set('down', taxi.operatorId);
  live.delay(tripId, 8);
  await pass();
  expect((await read(booking)).parts.flatMap(({ pickups }) => pickups)[0].feeder).toBeUndefined();
  standIns!.faults.clear();
  await pass(2);
  const [{ feederNews }] = await standIns!.orders([taxi.id]);
  expect(feederNews).toMatchObject({ version: 1, feeders: [{ mode: 'rail', status: 'running', delayMin: 8 }] });

  await standIns!.cancel(taxi.id, 'No driver for Marmalade Cottage.');
  await pass();
  expect(titles()).toEqual([expect.stringMatching(/8 min late$/), `${taxi.operatorName} has cancelled your taxi`]);
  expect((await subjects()).filter((subject) => !subject.startsWith('Refunded'))).toEqual([
    expect.stringContaining('8 min late'),
    expect.stringContaining('Booking changed'),
  ]);
});

it('warns in the booking’s own mail when a firm moves a pickup too late for the train', async () => {
  const { server, customer, pass, titles } = await start();
  const booking = await customer.book(await customer.order(HOME, WAVERLEY, ['taxi', 'rail']));
  const [train, taxi] = [
    booking.journeySnapshot.legs.find(({ tripId }) => tripId)!,
    booking.parts.find(({ pickups }) => pickups.length > 0)!,
  ];
  const page = await (await fetch(taxi.orderUrl!)).text();
  const token = /name="token" value="([^"]+)"/.exec(page)?.[1] ?? '';
  const move = {
    token,
    action: 'move',
    legId: taxi.pickups[0].legId,
    time: clockTime(Date.parse(train.departAt) - 2 * MINUTE_MS),
  };
  await fetch(taxi.orderUrl!, { method: 'POST', body: new URLSearchParams(move) });
  await pass();
  const warning = `likely to miss the ${clockTime(train.departAt)} train`;
  expect(titles()).toEqual([expect.stringContaining(warning)]);
  expect((await server.mailbox.to(customer.email)).filter(({ text }) => text.includes(warning))).toHaveLength(1);
});

it('follows a rescue to the new train, and says nothing of the rescue itself', async () => {
  const { server, customer, pass, book, read, titles, live } = await start();
  const { booking, tripId } = await book();
  live.cancel(tripId);
  await pass();
  const { ways } = (await customer.call(`POST /bookings/${booking.id}/ways-on`, {})).body;
  const way = ways.find(({ legs, toPayPence }) => toPayPence === 0 && legs.some(({ mode }) => mode === 'taxi'));
  await customer.call(`POST /bookings/${booking.id}/rescue`, { choice: way.choice, extraPence: way.extraPence });
  await pass();
  const { rescue, journeySnapshot, parts } = await read(booking);
  expect(rescue?.status).toBe('made');
  expect(parts.flatMap(({ pickups }) => pickups.map(({ feeder }) => feeder))).toEqual([undefined]);

  const train = journeySnapshot.legs.find((leg) => leg.tripId)!;
  live.delay(tripId, 0);
  live.delay(train.tripId!, 7);
  await pass();
  expect(titles().slice(1)).toEqual([expect.stringMatching(`^The ${clockTime(train.departAt)} .* is 7 min late$`)]);
  expect((await server.mailbox.all()).flatMap(({ subject }) => subject.match(/^Their [^:]+/) ?? [])).toEqual([
    'Their train is cancelled',
    'Their train is 7 min late',
  ]);
});

it('says nothing of a booking that its traveller has cancelled', async () => {
  const { customer, pass, book, titles, live } = await start();
  const { booking, tripId } = await book();
  live.cancel(tripId);
  await pass();
  await customer.call(`POST /bookings/${booking.id}/cancel`);
  live.delay(tripId, 20);
  for (const minutes of [1, 80, 5, 5, 5]) await pass(minutes);
  expect(titles()).toEqual([expect.stringMatching(/is cancelled$/)]);
});

it('watches both ways, and reminds of each: by notification, or else by mail', async () => {
  const { server, customer, token, pass, titles, subjects, live } = await start();
  const out = await customer.order(GALASHIELS, WAVERLEY, ['rail']);
  const query = {
    from: WAVERLEY,
    to: GALASHIELS,
    time: '2027-06-01T13:00:00Z',
    timeType: 'depart',
    modes: ['rail', 'walk'],
  };
  const [journey] = (await customer.call('POST /journeys/search', query)).body;
  const home = { journey, legIds: journey.legs.flatMap(({ id, bookable }) => (bookable ? id : [])) };
  const request = { ...out, back: home };
  const { totalPence } = (await customer.call('POST /bookings/quote', request)).body;
  await customer.book({ ...request, totalPence });
  // As for a booking made before the upgrade.
  await pass(0);
  await server.storage.db.delete(bookingWatches);
  await pass(61);

  const passUntil = (at: string, minutesBefore: number) =>
    pass((Date.parse(at) - server.clock.now().getTime()) / MINUTE_MS - minutesBefore);
  await passUntil(out.journey.departAt, 16);
  expect(titles()).toEqual([]);
  await pass(1);
  await pass(1);
  live.delay(home.journey.legs.find(({ tripId }) => tripId)!.tripId!, 11);
  await pass();
  expect(titles()).toEqual([
    expect.stringMatching(/^(Leave at|Be ready for the) \d/),
    expect.stringMatching(/Waverley is 11 min late$/),
  ]);

  await (await customer.signIn()).call('PUT /me/push-token', { token });
  await customer.call('PUT /me/push-token', { token: null });
  await passUntil(home.journey.departAt, 14);
  expect(await subjects()).toEqual([
    expect.stringContaining('11 min late'),
    expect.stringContaining(clockTime(home.journey.departAt)),
  ]);
  expect(titles()).toHaveLength(2);
});

describe('the push service', () => {
  it('is retried through an outage with the latest news alone, and its refusals are heeded', async () => {
    const { server, expo, customer, token, pass, book, titles, live } = await start();
    const { tripId } = await book();
    const delay = (minutes: number) => (live.delay(tripId, minutes), pass());
    expo.outage = [429, 'TOO_MANY_REQUESTS'];
    await delay(5);
    expo.outage = [503, 'INTERNAL_SERVER_ERROR'];
    await delay(10);
    expo.outage = null;
    await pass(2);
    expect(titles()).toEqual([expect.stringMatching(/10 min late$/)]);

    expo.receiptErrors.set(token, 'MessageRateExceeded');
    await delay(0);
    expo.receiptErrors.clear();
    for (const minutes of [15, 15]) await pass(minutes);
    expect(titles().slice(1)).toEqual([expect.stringMatching(/back on time$/)]);

    // One dead token shows in its ticket, and the other only in its receipt.
    const [tablet, gone] = [await new Customer(server, customer.email).signIn(), newToken()];
    await tablet.call('PUT /me/push-token', { token: gone });
    expo.unregistered.add(gone);
    expo.receiptErrors.set(token, 'DeviceNotRegistered');
    expo.tried.length = 0;
    await delay(6);
    for (const minutes of [15, 15]) await pass(minutes);
    await delay(0);
    expect(expo.tried.toSorted()).toEqual([token, gone].toSorted());
    expect(await server.storage.db.select().from(pushes)).toEqual([]);
    expect(server.logLines.join()).not.toContain('PushToken');
  });

  it('gets a token only while it is its owner’s', async () => {
    const { server, expo, customer, token, pass, book, live } = await start();
    const { booking, tripId } = await book();
    const held = async (who: Customer) => JSON.stringify((await who.call('GET /me/export')).body);
    expect(await held(customer)).toContain(token);
    expect((await customer.call('PUT /me/push-token', { token: 'https://example.com' })).status).toBe(422);

    // The phone is signed out with no signal, and someone else signs in while news is waiting for it.
    expo.outage = [503, 'INTERNAL_SERVER_ERROR'];
    live.delay(tripId, 6);
    await pass();
    const next = await new Customer(server).register();
    await next.call('PUT /me/push-token', { token });
    expo.outage = null;
    await pass(2);
    expect(await held(customer)).not.toContain(token);

    const { body: tokens } = await customer.call('POST /auth/login', { email: customer.email, password: PASSWORD });
    await server.api.inject({
      method: 'PUT',
      url: '/me/push-token',
      payload: { token: newToken() },
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    });
    await customer.call('POST /auth/logout', { refreshToken: tokens.refreshToken });
    live.delay(tripId, 0);
    await pass();
    expect(expo.tried).toEqual([]);

    await customer.call(`POST /bookings/${booking.id}/cancel`);
    expect((await customer.call('DELETE /account', { password: PASSWORD })).status).toBe(204);
    expect(await server.storage.db.select().from(bookingWatches)).toEqual([]);
  });
});
