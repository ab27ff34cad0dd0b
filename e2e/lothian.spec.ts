import { expect } from '@playwright/test';

import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { startLothian, type Lothian } from '../server/testing/live-lothian';
import { withoutRealData } from '../server/testing/real-data';
import type { TestServer } from '../server/testing/test-server';
import { button, shown } from './booking-steps';
import { card, cards, lookAgain, resultsOf } from './compare-steps';
import { expectAccessible, test as onSample } from './fixtures';
import { chooseEnd, endField, search } from './plan-steps';

const test = onSample.extend<{ lothian: Lothian; server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern
  lothian: async ({}, use) => {
    const lothian = await startLothian();
    await use(lothian);
    await lothian.close();
  },
  server: async ({ lothian }, use) => {
    const { startTestServer } = await import('../server/testing/test-server');
    const webFolder = process.env.WEB_DIR ?? 'dist/web';
    const server = await startTestServer({ webFolder, settings: { NETWORK: lothian.networkFile } });
    await use(server);
    await server.close();
  },
});

const STOCKBRIDGE = { latitude: 55.95871, longitude: -3.21132 };
test.use({ geolocation: STOCKBRIDGE, permissions: ['geolocation'] });
test.skip(withoutRealData, 'The real data is not here. See docs/testing.md.');

const rideOf = ({ legs }: JourneyOption): Leg => legs.find(({ tripId }) => tripId !== null)!;
const clock = (instant: string, lateMin = 0): string =>
  new Date(Date.parse(instant) + lateMin * 60_000).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/London',
    timeStyle: 'short',
  });

test('on Lothian, a bus to a postcode is late, is shared, and is then cancelled', async ({ page, server, lothian }) => {
  await page.goto('/');
  await chooseEnd(page, 'To', 'EH9 3JG');
  await expect(endField(page, 'To')).toHaveAccessibleName(/^To: EH9 3JG, .*City of Edinburgh/);
  const options = await resultsOf(page, () => search(page));
  const [best] = options;
  const ride = rideOf(best);
  expect(best.legs[0]).toMatchObject({ mode: 'walk', estimated: false });
  await expect(cards(page).first()).toHaveAccessibleName(
    new RegExp(`Bus ${ride.line} .*£2\\.40, Direct.* from ${ride.fromName}`),
  );
  await expect(shown(page, /^Last one back \d/)).toBeVisible();
  await expectAccessible(page);

  await lothian.announce(server, ride, 6);
  await lookAgain(page);
  await card(page, /6 min late/).click();
  const times = `${clock(best.departAt)}–${clock(best.arriveAt, 6)}`;
  await expect(page.getByRole('heading', { name: times })).toBeVisible();
  await button(page, /^\d+ stops$/).click();
  await expect(shown(page, ride.stops[1].name).first().locator('..')).toContainText(clock(ride.stops[1].arriveAt, 6));

  const link = page.url();
  expect(link).not.toMatch(/55\.9587|3\.211|Current/);
  await page.reload();
  await expect(page.getByRole('heading', { name: times })).toBeVisible();
  await expect(shown(page, 'Current location')).toBeVisible();

  // With nothing kept, it is as on anyone else's device.
  const kept = await page.evaluate(() => {
    const entries = Object.entries(localStorage);
    localStorage.clear();
    return entries;
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: `${clock(ride.departAt)}–${clock(best.arriveAt, 6)}` })).toBeVisible();
  await expect(shown(page, `so this goes from ${ride.fromName} to EH9 3JG`)).toBeVisible();
  await page.evaluate((entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)), kept);
  await page.reload();
  await expect(page.getByRole('heading', { name: times })).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Current location to EH9 3JG' })).toBeVisible();
  const own = new RegExp(`Bus ${ride.line} .*; leaves ${clock(best.departAt)}`);
  await expect(card(page, own)).toBeVisible();
  await lothian.announce(server, ride, 'cancelled');
  await lookAgain(page);
  await expect(card(page, own)).toHaveAccessibleName(/^\d\d:\d\d, cancelled; .*Cancelled \d/);

  await card(page, own).click();
  await expect(button(page, 'Book')).toHaveCount(0);
  const instead = await resultsOf(page, () => button(page, 'Re-plan from here').click());
  expect(instead[0].legs[0].from).toEqual(best.legs[0].from);
  expect(instead.flatMap(({ legs }) => legs.map(({ tripId }) => tripId))).not.toContain(ride.tripId);
});
