import type { Socket } from 'node:net';

import { expect } from '@playwright/test';

import {
  bookElsewhere,
  bookingsOf,
  button,
  chooseJourney,
  expectAccessibleInBothThemes,
  field,
  fillSignIn,
  keepOwnCheckouts,
  openTab,
  passMinutes,
  payEveryone,
  register,
  SEONAID,
  shown,
  signIn,
  startSignedIn,
  status,
  tickets,
} from './booking-steps';
import { test, WITH_MAP } from './fixtures';

test.beforeEach(({ server }) => keepOwnCheckouts(server));

test('a guest signs in, keeps the journey, pays for a train with no phone, and cancels', async ({ page, server }) => {
  await register(server);
  await chooseJourney(page, 'train');
  await expect(shown(page, 'To book your journey to Tweedbank')).toBeVisible();
  await fillSignIn(page, { ...SEONAID, password: 'not my password' });
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await expectAccessibleInBothThemes(page);
  await fillSignIn(page);

  await expect(status(page, 'Checkout')).toBeVisible();
  const leaves = /\d\d:\d\d/.exec(await shown(page, /^Today .* to Tweedbank$/).innerText())![0];
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 1 })).toContainText(leaves);
  await button(page, 'Book').click();

  await expect(field(page, 'Name')).toHaveValue(SEONAID.displayName);
  await expect(field(page, 'Phone')).toBeHidden();
  await expect(button(page, 'Pay £13.90')).toBeEnabled();
  await button(page, 'Add adult').click();
  await expect(button(page, 'Pay £27.80')).toBeEnabled();
  await payEveryone(page, 1);

  const [order] = await server.standIns!.orders();
  await expect(shown(page, `Your reference is ${order.reference}`)).toBeVisible();
  await expect(tickets(page)).toHaveCount(1);
  await expect(shown(page, /^Not valid for travel$/)).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'See all trips').click();
  await button(page, /Edinburgh to Tweedbank.*Confirmed/).click();

  server.standIns!.faults.set('cancellation_fee');
  await button(page, 'Cancel booking').click();
  await expect(shown(page, 'You get back £13.90 of the £27.80 that you paid.')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Yes, cancel it').click();
  await expect(status(page, 'Cancelled')).toBeVisible();
  await expect(tickets(page)).toHaveCount(0);
  expect(await page.evaluate('localStorage["forthway.tickets"]')).toContain('"tickets":[]');
});

test('a missing phone is asked for in place, and reaches the taxi alone', async ({ page, server }) => {
  await register(server);
  await startSignedIn(page, server);
  await chooseJourney(page, 'trainAndTaxi');
  const phone = field(page, 'Phone');

  await button(page, /^Pay £/).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a phone number.');
  await expect(phone).toBeFocused();
  for (const [typed, cause] of [
    ['a01314960123', /can’t contain letters/],
    ['496 0123', /Add the area code/],
    ['09098 790123', /premium-rate/],
    ['0131 496 012', /too short/],
  ] as const) {
    await phone.fill(typed);
    await phone.blur();
    await expect(page.getByRole('alert')).toHaveText(cause);
  }
  await expectAccessibleInBothThemes(page);

  await phone.fill('\u202D+44 (0)131\u202F496 0123');
  await page.getByRole('radio', { name: 'Text only' }).click();
  await expect(phone).toHaveValue('0131 496 0123');
  await expect(page.getByRole('alert')).toContainText('Texts need a mobile');
  await page.getByRole('radio', { name: 'Call me' }).click();
  await field(page, 'Pickup note (optional)').fill('By the <b>ticket</b> machine');
  await button(page, 'Assistance needs').click();
  await page.getByRole('checkbox', { name: 'Assistance dog' }).click();
  await payEveryone(page, 2);

  const received = (await server.standIns!.orders()).map(({ traveller }) => traveller);
  expect(received.filter((traveller) => traveller?.pickup)).toMatchObject([
    {
      name: SEONAID.displayName,
      pickup: { phone: '+441314960123', note: 'By the <b>ticket</b> machine', assistance: ['assistance_dog'] },
    },
  ]);
  await page.goto('/account');
  await expect(field(page, 'Phone')).toHaveValue('0131 496 0123');
  await button(page, /^Who has my details/).click();
  await expect(shown(page, '0131 496 0123')).toHaveCount(1);
  await expectAccessibleInBothThemes(page);
});

test('a booking for someone else fails, is tried again as it was typed, and outgrows its taxi', async ({
  page,
  server,
}) => {
  const device = await register(server, SEONAID, '0131 496 0123');
  await startSignedIn(page, server);
  await chooseJourney(page, 'trainAndTaxi');
  await button(page, 'Someone else').click();
  await expect(field(page, 'Phone')).toHaveValue('');
  await field(page, 'Name').fill('李');
  await field(page, 'Phone').fill('+1 202 555 0123');
  await button(page, 'Back').click();
  await button(page, 'Book').click();
  await expect(field(page, 'Name')).toHaveValue('李');
  await page.getByRole('checkbox', { name: 'Save this person for next time' }).click();
  await button(page, /^Pay £/).click();
  await button(page, 'Decline the payment').click();
  await expect(status(page, 'Failed')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await button(page, 'Try again').click();
  await expect(field(page, 'Phone')).toHaveValue('+1 202 555 0123');
  await button(page, 'It’s for me').click();
  await expect(field(page, 'Phone')).toHaveValue('0131 496 0123');
  await button(page, 'Someone else').click();
  await field(page, 'Name').fill('');
  await button(page, 'Book for 李').click();

  for (let count = 0; count < 4; count += 1) await button(page, 'Add child').click();
  await expect(page.getByRole('alert')).toContainText('can seat only 4');
  await button(page, 'Search again').click();
  await expect(shown(page, /Taxi · Reiver Minibuses/)).toBeVisible();
  await button(page, 'Accept the change').click();
  await payEveryone(page, 2);

  const confirmed = (await bookingsOf(server, device)).find((booking) => booking.status === 'confirmed');
  expect(confirmed?.forSomeoneElse).toBe(true);
  expect(confirmed?.parts.flatMap((part) => part.driverContact ?? [])).toMatchObject([
    { name: '李', phone: '+12025550123' },
  ]);
  await page.goto('/account/passengers');
  await expect(shown(page, '+1 202 555 0123')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Remove 李').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Nobody saved yet')).toBeVisible();
});

test('a lost reply books once, and a late callback turns Pending into Confirmed', async ({ page, server }) => {
  const device = await register(server);
  await startSignedIn(page, server);
  await chooseJourney(page, 'train');
  await page.route('**/bookings', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unrouteAll();
  });
  await button(page, /^Pay £/).click();
  await expect(shown(page, 'You have not been charged')).toBeVisible();
  await button(page, /^Pay £/).click();

  await expect(button(page, 'Decline the payment')).toBeVisible();
  await page.goBack();
  await expect(status(page, 'Pending')).toBeVisible();
  await button(page, 'Refresh status').click();
  await expect(button(page, 'Try again')).toBeHidden();
  await expectAccessibleInBothThemes(page);

  const bookings = await bookingsOf(server, device);
  expect(bookings).toHaveLength(1);
  await server.standIns!.pay(bookings[0].parts[0].id);
  await expect(status(page, 'Confirmed')).toBeVisible();
});

test('a booking that is left half paid says so, and after 20 minutes shows in Trips as expired', async ({
  page,
  server,
}) => {
  await register(server, SEONAID, '0131 496 0123');
  await startSignedIn(page, server);
  await chooseJourney(page, 'trainAndTaxi');
  await button(page, /^Pay £/).click();
  await expect(status(page, 'Pay Saltire Rail')).toBeVisible();
  await button(page, /^Pay £/).click();
  await expect(status(page, 'Pay Reiver Taxis')).toBeVisible();
  await button(page, 'Leave without an answer').click();
  await expect(status(page, 'Pending')).toBeVisible();
  await expect(shown(page, /^£[\d.]+ still to pay to Reiver Taxis\.$/)).toBeVisible();

  await passMinutes(page, server, 20);
  await expect(status(page, 'Expired')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Back').click();
  await expect(button(page, /refunded.*Edinburgh to Selkirk.*Expired/)).toBeVisible();
});

test('old results are fetched again, and a change is agreed to before paying', async ({ page, server }) => {
  await register(server);
  await startSignedIn(page, server);
  await chooseJourney(page, 'train');
  await expect(button(page, /^Pay £/)).toBeEnabled();
  const before = await shown(page, /^Today .* to Tweedbank$/).innerText();

  await passMinutes(page, server, 65);
  await button(page, /^Pay £/).click();
  await expect(shown(page, 'This journey has changed')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  expect(await server.standIns!.orders()).toEqual([]);

  // The traveller is shown £1 less than the operator will ask.
  await page.route('**/bookings/quote', async (route) => {
    const quote = await (await route.fetch()).json();
    await route.fulfill({ json: { ...quote, totalPence: quote.totalPence - 100 } });
  });
  await button(page, 'Accept the change').click();
  await expect(shown(page, /^Today .* to Tweedbank$/)).not.toHaveText(before);
  await button(page, 'Pay £12.90').click();
  await expect(shown(page, 'It was £12.90, and is now £13.90.')).toBeVisible();
  await payEveryone(page, 1);
});

test('a booked trip follows its train, and a ticket that the operator cancels goes', async ({ page, server }) => {
  const { parts, journeySnapshot } = await bookElsewhere(
    server,
    await register(server, SEONAID, '0131 496 0123'),
    'trainAndTaxi',
  );
  const tripId = journeySnapshot.legs.flatMap((leg) => leg.tripId ?? [])[0];
  const { sampleLive, live } = server.network;
  sampleLive!.delay(tripId, 4);
  await live.poll();
  await signIn(page);
  await openTab(page, 'Trips');
  await button(page, /Edinburgh to Selkirk.*4 min late/).click();

  sampleLive!.cancel(tripId);
  await live.poll();
  await server.standIns!.cancel(parts[0].id, 'The line is flooded.');
  await passMinutes(page, server, 1);
  await expect(status(page, 'Partly cancelled')).toBeVisible();
  await expect(shown(page, 'The line is flooded.')).toBeVisible();
  await expect(page.getByRole('img', { name: parts[0].tickets[0].code })).toHaveCount(0);
  await expectAccessibleInBothThemes(page);
  await button(page, 'Re-plan from here').click();
  await expect(status(page, 'Edinburgh to Selkirk')).toBeVisible();
  await expect(page).toHaveURL(/\/results/);
});

test.describe('with no network', () => {
  test.use({ serviceWorkers: 'allow' });

  test(
    'tickets and the pickup card open from a cold start, for their owner alone',
    WITH_MAP,
    async ({ context, page, server }) => {
      const device = await register(server, SEONAID, '0131 496 0123');
      const { parts } = await bookElsewhere(server, device, 'trainAndTaxi');
      await signIn(page);
      await expect
        .poll(() => page.evaluate('!!(navigator.serviceWorker.controller && localStorage["forthway.tickets"])'))
        .toBe(true);

      await context.setOffline(true);
      // Going offline does not bind a service worker, so the server goes too.
      const hangUp = (socket: Socket): void => void socket.destroy();
      server.api.server.on('connection', hangUp).closeAllConnections();
      await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
      await page.goto('/trips');
      await expect(tickets(page)).toHaveCount(2);
      await expect(shown(page, /^Pickup at \d\d:\d\d$/)).toBeVisible();
      await expect(shown(page, '0131 496 0123')).toBeVisible();
      await expect(button(page, `Call ${parts[1].operatorName}`)).toBeEnabled();
      await expect(button(page, 'Change contact details')).toBeHidden();
      expect(await page.evaluate('[...document.fonts].filter((font) => font.status === "loaded").length')).toBe(2);
      await expectAccessibleInBothThemes(page);
      await button(page, /Edinburgh to Selkirk.*Confirmed/).click();
      await expect(status(page, 'Confirmed')).toBeVisible();
      await expect(button(page, 'Cancel booking')).toBeHidden();
      await button(page, 'Back').click();
      await openTab(page, 'Plan');
      await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toContainText('Searching needs');

      server.api.server.off('connection', hangUp);
      await context.setOffline(false);
      await expect(shown(page, 'No connection')).toHaveCount(0);

      const other = { ...SEONAID, displayName: 'Łucja', email: 'lucja@example.com' };
      await register(server, other);
      await openTab(page, 'Account');
      await button(page, 'Sign out').click();
      await button(page.getByRole('dialog'), 'Sign out').click();
      expect(
        await page.evaluate('Object.keys(localStorage).filter((key) => /tickets|profile|tokens|places/.test(key))'),
      ).toEqual([]);
      await button(page, 'Sign in').click();
      await fillSignIn(page, other);
      await openTab(page, 'Trips');
      await expect(shown(page, 'No bookings yet.')).toBeVisible();
    },
  );
});
