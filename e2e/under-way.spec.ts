import { expect, type Locator, type Page } from '@playwright/test';

import {
  bookElsewhere,
  button,
  expectAccessibleInBothThemes,
  passMinutes,
  register,
  SEONAID,
  shown,
  startSignedIn,
} from './booking-steps';
import { test } from './fixtures';

const RESULTS =
  '/results?from=Edinburgh&fromAt=55.952,-3.189&to=Tweedbank&toAt=55.6058,-2.7589&modes=rail,walk&depart=2027-06-01T08:30:00Z';

const step = (page: Page): Locator => page.getByRole('region', { name: 'Under way' });

test('an open trip shows the step in hand, and that the firm knows of a late train', async ({ page, server }) => {
  const { id, journeySnapshot } = await bookElsewhere(
    server,
    await register(server, SEONAID, '0131 496 0123'),
    'trainAndTaxi',
  );
  const train = journeySnapshot.legs.find(({ tripId }) => tripId)!;
  server.clock.advance(Date.parse(train.departAt) - server.clock.now().getTime());
  server.network.sampleLive!.delay(train.tripId!, 6);
  await server.network.live.poll();
  await server.storage.jobs.runDue();
  await startSignedIn(page, server);
  await page.goto(`/booking/${id}`);
  await expect(step(page)).toContainText(/Wait at Edinburgh Waverley.*Leaves at \d\d:\d\d, in 6 min.*Then Taxi/);
  await expect(shown(page, /has been told that your train is 6 min late/)).toBeVisible();
  await expectAccessibleInBothThemes(page);
  server.clock.advance(7 * 60_000);
  await server.network.live.poll();
  await passMinutes(page, server, 0);
  await expect(step(page)).toContainText(`${train.stops.length - 1} stops to go`);
});

test('a guest follows a journey that is not booked, through a reload with no server', async ({ page }) => {
  await page.clock.install();
  await page.goto(RESULTS);
  await page.getByRole('listitem').getByRole('button', { name: /Train/ }).first().click();
  await button(page, 'Follow this journey').click();
  await expect(step(page)).toContainText(/Leave at|Wait at/);

  await page.route('**/*', (route) => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()));
  await page.goto('/');
  await button(page, 'Open').click();
  await page.clock.fastForward('01:05:00');
  await expect(step(page)).toContainText(/stops to go.*Get off at Tweedbank.*By the timetable/);
  await button(page, 'Stop following').click();
  await expect(button(page, 'Open')).toHaveCount(0);
});
