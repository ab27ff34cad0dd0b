import { expect, type Page } from '@playwright/test';

import type { Booking } from '@/lib/domain/booking/booking';
import type { LatLon } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Mode } from '@/lib/domain/mode';

import { clockTime } from '../server/pages/words';
import { Desk } from '../server/support/desk';
import { Customer, GALASHIELS, PASSWORD, WAVERLEY } from '../server/testing/bookings/customer';
import type { TestServer } from '../server/testing/test-server';
import {
  button,
  expectAccessibleInBothThemes,
  openTab,
  passMinutes,
  shown,
  startSignedIn,
  status,
  tickets,
} from './booking-steps';
import { test } from './fixtures';

const PLACES = { Edinburgh: WAVERLEY, Galashiels: GALASHIELS, Selkirk: { lat: 55.547, lon: -2.839 } };
type Place = keyof typeof PLACES;

interface Trip {
  booking: Booking;
  customer: Customer;
}

/** Booked on another device, with hosted operators and one card payment. */
async function bookTrip(page: Page, server: TestServer, fromName: Place, toName: Place, modes: Mode[]): Promise<Trip> {
  const customer = await new Customer(server).register();
  const [from, to]: LatLon[] = [PLACES[fromName], PLACES[toName]];
  const booking = await customer.book({ ...(await customer.order(from, to, modes)), fromName, toName });
  await startSignedIn(page, server, { displayName: '', email: customer.email, password: PASSWORD });
  return { booking, customer };
}

async function tellLive(server: TestServer, { booking }: Trip, news: 'cancelled' | number): Promise<void> {
  const [tripId] = booking.journeySnapshot.legs.flatMap((leg) => leg.tripId ?? []);
  const { sampleLive, live } = server.network;
  if (news === 'cancelled') sampleLive!.cancel(tripId);
  else sampleLive!.delay(tripId, news);
  await live.poll();
}

/** On the taxi firm's own page for the job. */
async function actAsFirm(page: Page, { booking }: Trip, form: Record<string, string>): Promise<void> {
  const { orderUrl, pickups } = booking.parts.find((part) => part.pickups.length > 0)!;
  const token = /name="token" value="([^"]*)"/.exec(await (await page.request.get(orderUrl!)).text())?.[1] ?? '';
  expect((await page.request.post(orderUrl!, { form: { token, legId: pickups[0].legId, ...form } })).ok()).toBe(true);
}

/** What the traveller has paid in all is the price of the tickets that they hold, and nobody is owed anything. */
async function expectLedger(server: TestServer, { customer }: Trip, modes: string[], pence: number): Promise<void> {
  await server.storage.jobs.runDue();
  const { body: bookings } = await (await customer.signIn()).call<Booking[]>('GET /bookings');
  const standing = bookings.flatMap(({ parts }) => parts.filter((part) => part.status === 'confirmed'));
  const netPence = bookings.reduce((sum, { paidPence, refundedPence }) => sum + paidPence - refundedPence, 0);
  expect(standing.map(({ pickups }) => pickups.at(0)?.mode ?? 'ticket').sort()).toEqual(modes);
  expect([netPence, standing.reduce((sum, { pricePence }) => sum + pricePence, 0)]).toEqual([pence, pence]);
  expect(await new Desk(server.storage, server.clock).answer({ command: 'owed' })).toBe('Nothing is owed.');
}

test('a cancelled train is switched for the next in one tap, with one taxi and nothing more to pay', async ({
  page,
  server,
}) => {
  const trip = await bookTrip(page, server, 'Edinburgh', 'Selkirk', ['rail', 'taxi']);
  await tellLive(server, trip, 'cancelled');
  await page.goto('/trips');
  await expect(shown(page, 'The 10:43 is cancelled')).toBeVisible();
  await expect(shown(page, 'Confirmed')).toHaveCount(0);
  await expect(tickets(page)).toHaveCount(0);
  await button(page, 'See other ways').click();
  await expect(shown(page, 'You can still be in Selkirk at 12:15, 30 min late, and pay nothing more.')).toBeVisible();
  await expect(shown(page, 'Your taxi moves from 11:30 to 12:00.')).toBeVisible();
  await expect(button(page, /Don’t travel.*£31.75 back/)).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await button(page, 'Switch to this').dblclick();
  await expect(status(page, 'Confirmed')).toBeVisible();
  await expect(shown(page, 'Pickup at 12:00')).toBeVisible();
  await expect(tickets(page)).toHaveCount(2);
  await expectLedger(server, trip, ['taxi', 'ticket'], 3175);

  await button(page, 'Cancel only the 12:00 taxi').click();
  await button(page, 'Yes, cancel it').click();
  await expect(tickets(page)).toHaveCount(1);
  await expectLedger(server, trip, ['ticket'], 1310);
});

test('a train that is 40 minutes late has its taxi moved, from on board', async ({ page, server }) => {
  const trip = await bookTrip(page, server, 'Edinburgh', 'Selkirk', ['rail', 'taxi']);
  await page.goto(`/booking/${trip.booking.id}`);
  await expect(status(page, 'Confirmed')).toBeVisible();
  server.clock.advance(145 * MINUTE_MS);
  await tellLive(server, trip, 40);
  await passMinutes(page, server, 1);
  await expect(status(page, 'You will miss your 11:30 pickup')).toBeVisible();
  await expect(shown(page, 'Your taxi moves from 11:30 to 12:10.')).toBeVisible();
  await button(page, 'Switch to this').click();
  await expect(shown(page, 'Pickup at 12:10')).toBeVisible();
  await expect(page.getByRole('img', { name: trip.booking.parts[0].tickets[0].code })).toBeVisible();
  await expectLedger(server, trip, ['taxi', 'ticket'], 3175);
});

test('a pickup that is moved too late for its train keeps the taxi, and takes a later train', async ({
  page,
  server,
}) => {
  const trip = await bookTrip(page, server, 'Selkirk', 'Edinburgh', ['taxi', 'rail']);
  const train = trip.booking.journeySnapshot.legs.find(({ mode }) => mode === 'rail')!;
  const time = clockTime(Date.parse(train.departAt) - 8 * MINUTE_MS);
  await actAsFirm(page, trip, { action: 'move', time });
  await page.goto(`/booking/${trip.booking.id}`);
  await expect(status(page, `You will miss the ${clockTime(train.departAt)}`)).toBeVisible();
  await expect(shown(page, /30 min late, and pay nothing more/)).toBeVisible();
  await button(page, /^Taxi.*£6.75 more/).click();
  await button(page, /^Train.*£0.00 more/).click();
  await expect(shown(page, `You keep your ${time} taxi.`)).toBeVisible();
  await button(page, 'Switch to this').click();
  await expect(status(page, 'Confirmed')).toBeVisible();
  await expect(shown(page, `Pickup at ${time}`)).toBeVisible();
  await expectLedger(server, trip, ['taxi', 'ticket'], trip.booking.totalPence);
});

test('a taxi that its firm cancels is refunded, and the way on is paid for once', async ({ page, server }) => {
  const trip = await bookTrip(page, server, 'Edinburgh', 'Selkirk', ['rail', 'taxi']);
  await actAsFirm(page, trip, { action: 'cancel' });
  await page.goto(`/booking/${trip.booking.id}`);
  await expect(status(page, 'Reiver Taxis has cancelled')).toBeVisible();
  await expect(shown(page, /£18.65 has been refunded/)).toBeVisible();
  await expect(shown(page, 'You keep your 10:43 train.')).toBeVisible();
  await button(page, 'Switch to this').click();
  await expect(status(page, 'Pay Forthway')).toBeVisible();
  await button(page, /^Pay £/).click();
  await expect(status(page, 'Confirmed')).toBeVisible();
  await expect(tickets(page)).toHaveCount(2);
  await expectLedger(server, trip, ['ticket', 'ticket'], 1310 + 230);
});

test('a booking whose only part is cancelled stays at the top of Trips until one tap books another way', async ({
  page,
  server,
}) => {
  const trip = await bookTrip(page, server, 'Galashiels', 'Selkirk', ['taxi']);
  await actAsFirm(page, trip, { action: 'cancel' });
  await page.goto('/trips');
  await expect(status(page, 'Needs a new way')).toBeVisible();
  await button(page, 'See other ways').click();
  await expect(shown(page, 'You can still be in Selkirk at 10:50, 5 min late, for £2.30.')).toBeVisible();
  await button(page, 'Book this').dblclick();
  await expect(status(page, 'Pay Forthway')).toBeVisible();

  await page.goto(`/booking/${trip.booking.id}`);
  await expect(shown(page, 'You have started booking another way')).toBeVisible();
  await expect(button(page, 'Book this')).toHaveCount(0);
  await button(page, 'Finish it').click();
  await button(page, 'Open the payment page').click();
  await button(page, /^Pay £2.30/).click();
  await expect(status(page, 'Confirmed')).toBeVisible();
  await button(page, 'See all trips').click();
  await openTab(page, 'Trips');
  await expect(status(page, 'Needs a new way')).toHaveCount(0);
  await expectLedger(server, trip, ['ticket'], 230);
  expect((await trip.customer.call<Booking[]>('GET /bookings')).body).toHaveLength(2);
});
