import { expect, type Page } from '@playwright/test';

import type { Departure } from '@/lib/domain/stops/board';
import { register, startSignedIn } from './booking-steps';
import { expectAccessible, test, WITH_MAP } from './fixtures';
import { endField } from './plan-steps';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 55.6172, longitude: -2.8085, accuracy: 15 } });

const nearest = (page: Page) => page.getByRole('button', { name: /^Departures from Galashiels/ }).first();
const rows = (page: Page) => page.getByRole('button', { name: /^(Bus|Train).* to / });

test('a board is live until the signal goes, opens to its calls, and is saved until sign-out', async ({
  page,
  server,
}) => {
  await register(server);
  await startSignedIn(page, server);
  const [stop] = await (await page.request.get('/stops/nearby?lat=55.6172&lon=-2.8085')).json();
  const [first, second]: Departure[] = await (
    await page.request.get(`/stops/${encodeURIComponent(stop.id)}/departures`)
  ).json();
  server.network.sampleLive?.delay(first.tripId, 7);
  server.network.sampleLive?.cancel(second.tripId);
  await server.network.live.poll();

  await page.goto('/');
  await nearest(page).click();
  const late = rows(page).filter({ hasText: '7 min late' });
  await expect(late).toHaveAccessibleName(/, \d+ min, 7 min late/);
  await expect(rows(page).filter({ hasText: 'Cancelled' })).toContainText(second.headsign);
  await page.getByRole('button', { name: 'Save this stop' }).click();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(page.getByText('Not live. Last updated at 09:00.')).toBeVisible();
  await expect(late).toHaveAccessibleName(/:\d\d, 7 min late at 09:00/);
  await expect(page.getByText('Live', { exact: true })).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(page.getByText(/^Not live/)).toBeHidden();

  await late.click();
  await expect(page.getByRole('list', { name: 'Calls' }).getByRole('listitem').first()).toContainText('Galashiels');
  await expect(page.getByText(/^7 min late · Leaves in/)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/saved');
  await page.getByRole('button', { name: new RegExp(`^${stop.name}`) }).click();
  await page.getByRole('button', { name: 'Go to here' }).click();
  await expect(endField(page, 'To')).toContainText(stop.name);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText('Stops saved on this device')).toBeHidden();
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(stop.name);
});

test(
  "the map draws the server's own tiles, and a tap on a stop opens its board",
  WITH_MAP,
  async ({ page, server }) => {
    const hosts = new Set<string>();
    page.on('request', (request) => hosts.add(new URL(request.url()).origin));
    const [stop] = await (await page.request.get('/stops/nearby?lat=55.6172&lon=-2.8085')).json();
    // With the one stop and the traveller in the same place, the stop is in the middle of what the sheet leaves in view.
    await page.route('**/stops/nearby*', (route) => route.fulfill({ json: [stop] }));
    await page.context().setGeolocation({ latitude: stop.lat, longitude: stop.lon });
    await page.goto('/');
    const map = page.getByRole('region', { name: /^Map of the eight/ });
    await expect(map).toBeVisible();
    const drawn = page.waitForResponse((reply) => reply.url().includes('/tiles/14/') && reply.ok());
    await page.getByRole('button', { name: 'Show nearby stops on the map' }).click();
    await drawn;
    await map.click({ delay: 500 });
    await expect(page.getByRole('heading', { level: 1, name: stop.name })).toBeVisible();
    expect([...hosts]).toEqual([server.url]);
  },
);
