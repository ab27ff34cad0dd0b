import { expect, type Locator, type Page } from '@playwright/test';

import { button } from './booking-steps';
import { test } from './fixtures';

const RESULTS =
  '/results?from=Edinburgh&fromAt=55.952,-3.189&to=Tweedbank&toAt=55.6058,-2.7589&modes=rail,walk&depart=2027-06-01T08:30:00Z';

const step = (page: Page): Locator => page.getByRole('region', { name: 'Under way' });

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
