import { expect, type Locator, type Page } from '@playwright/test';

import type { Booking, CreatedBooking, Quote } from '@/lib/domain/booking/booking';
import type { Tokens } from '@/lib/domain/contact/account';
import type { ContactInput } from '@/lib/domain/contact/phone';
import type { UserProfile } from '@/lib/domain/contact/profile';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { type Mode, MODES } from '@/lib/domain/mode';

import { callerOf } from '../server/testing/api-caller';
import type { TestServer } from '../server/testing/test-server';
import { expectAccessible } from './fixtures';

export const PASSWORD = 'last bus home';
export const SEONAID = { displayName: 'Seònaid Nic an Tòisich', email: 'seonaid@example.com', password: PASSWORD };

const WAVERLEY = { lat: 55.952, lon: -3.189 };
const TWEEDBANK = { lat: 55.6058, lon: -2.7589 };
const SELKIRK = { lat: 55.547, lon: -2.839 };
const ST_ANDREWS = { lat: 56.3398, lon: -2.7967 };

const JOURNEYS = {
  train: { toName: 'Tweedbank', to: TWEEDBANK, modes: ['rail', 'walk'] as Mode[], card: /Train/ },
  trainAndTaxi: { toName: 'Selkirk', to: SELKIRK, modes: ['rail', 'taxi', 'walk'] as Mode[], card: /Train.*Taxi/ },
  toFife: { toName: 'St Andrews', to: ST_ANDREWS, modes: ['rail', 'taxi', 'walk'] as Mode[], card: /Train.*Taxi/ },
};
type JourneyName = keyof typeof JOURNEYS;

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

/** Screens beneath the one on show stay in the page. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function status(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function tickets(page: Page): Locator {
  return page.getByRole('img', { name: /^QR code/ }).locator('svg');
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function expectAccessibleInBothThemes(page: Page): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  // Only the colours differ.
  await expectAccessible(page, ['color-contrast']);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectAccessible(page);
}

/** An account, and the tokens of another device that is signed in to it. */
export async function register(server: TestServer, person = SEONAID, phone?: string): Promise<Tokens> {
  const call = callerOf(server.api);
  const device = (await call('POST /auth/register', person)).body as Tokens;
  if (phone) await call('PATCH /me', { phone }, device);
  return device;
}

export async function fillSignIn(page: Page, { email, password } = SEONAID): Promise<void> {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

/** Before the first page loads: gives the browser what a sign-in would leave there, at a fraction of the cost. */
export async function startSignedIn(page: Page, server: TestServer, person = SEONAID): Promise<void> {
  const call = callerOf(server.api);
  const tokens = (await call('POST /auth/login', person)).body as Tokens;
  const profile = (await call('GET /me', undefined, tokens)).body as UserProfile;
  const localStorage = Object.entries({ tokens: { ...tokens, uid: profile.uid }, profile }).map(([name, value]) => ({
    name: `forthway.${name}`,
    value: JSON.stringify(value),
  }));
  await page.context().setStorageState({ cookies: [], origins: [{ origin: server.url, localStorage }] });
}

/** Through the form. Ends on Account. */
export async function signIn(page: Page, person = SEONAID): Promise<void> {
  await page.goto('/sign-in');
  await fillSignIn(page, person);
  await expect(field(page, 'Name')).toHaveValue(person.displayName);
}

/** From a link to Results, through Journey Detail, to a tap on Book. */
export async function chooseJourney(page: Page, name: JourneyName, depart = '2027-06-01T08:30:00Z'): Promise<void> {
  const { to, toName, modes, card } = JOURNEYS[name];
  const ends = `from=Edinburgh&fromAt=${WAVERLEY.lat},${WAVERLEY.lon}&to=${toName}&toAt=${to.lat},${to.lon}`;
  await page.goto(`/results?${ends}&modes=${modes.join()}&depart=${depart}`);
  await page.getByRole('listitem').getByRole('button', { name: card }).first().click();
  await button(page, 'Book').click();
}

/** Taps Pay in the app, and then on each operator's page. */
export async function payEveryone(page: Page, operators: number): Promise<void> {
  await button(page, /^Pay £/).click();
  let paid = '';
  for (let count = 0; count < operators; count += 1) {
    await page.waitForURL(({ pathname }) => pathname.includes('stand-in') && pathname !== paid);
    paid = new URL(page.url()).pathname;
    await button(page, /^Pay £/).click();
  }
  await expect(status(page, 'Confirmed')).toBeVisible();
}

export async function bookingsOf(server: TestServer, device: Tokens): Promise<Booking[]> {
  return (await callerOf(server.api)('GET /bookings', undefined, device)).body as Booking[];
}

/** Has every stand-in sell on a checkout of its own, where a test can read its orders and break it. */
export function keepOwnCheckouts(server: TestServer): void {
  server.standIns!.checkoutModes = MODES;
}

/** A confirmed booking with operators that have their own checkouts, made from another device. */
export async function bookElsewhere(
  server: TestServer,
  device: Tokens,
  name: JourneyName,
  contact?: ContactInput,
): Promise<Booking> {
  const call = callerOf(server.api);
  keepOwnCheckouts(server);
  const { to, toName, modes } = JOURNEYS[name];
  const query = { from: WAVERLEY, to, modes, time: '2027-06-01T08:30:00Z', timeType: 'depart' };
  const options = (await call('POST /journeys/search', query)).body as JourneyOption[];
  const wanted = modes.filter((mode) => mode !== 'walk').join();
  const journey = options.find(({ legs }) => legs.flatMap((leg) => (leg.bookable ? leg.mode : [])).join() === wanted);
  const order = { journey, legIds: journey?.legs.flatMap((leg) => (leg.bookable ? leg.id : [])), passengers: 1 };
  const { totalPence } = (await call('POST /bookings/quote', order, device)).body as Quote;
  const body = { ...order, totalPence, contact, fromName: 'Edinburgh', toName };
  const { id } = (await call('POST /bookings', body, device, { 'idempotency-key': crypto.randomUUID() }))
    .body as CreatedBooking;

  const read = async (): Promise<Booking> => (await call(`GET /bookings/${id}`, undefined, device)).body as Booking;
  for (const part of (await read()).parts) await server.standIns?.pay(part.id);
  await expect.poll(async () => (await server.storage.jobs.runDue().then(read)).status).toBe('confirmed');
  return read();
}

/** Moves the server's clock, and tells the app as a return to its tab would. */
export async function passMinutes(page: Page, server: TestServer, minutes: number): Promise<void> {
  server.clock.advance(minutes * 60_000);
  await server.storage.jobs.runDue();
  const told = page.waitForResponse('**/info');
  await page.evaluate('document.dispatchEvent(new Event("visibilitychange"))');
  await (await told).finished();
}
