import { expect, type Page } from '@playwright/test';

import { button, field, fillSignIn, register, shown } from './booking-steps';
import { test } from './fixtures';

const RESULTS = '/results?from=Edinburgh&fromAt=55.952,-3.189&to=Tweedbank&toAt=55.6058,-2.7589&modes=rail,walk';

/** Bars, and no data: calls to the API get no answer, ever. Gives the way to bring the signal back. */
async function hang(page: Page): Promise<() => void> {
  let isHanging = true;
  await page.route('**/*', (route) =>
    isHanging && route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
  return () => (isHanging = false);
}

test('"No connection" comes while requests hang, and goes with the signal’s return', async ({ page }) => {
  const restore = await hang(page);
  await page.goto(RESULTS);
  await expect(shown(page, 'No connection')).toBeVisible();
  restore();
  await expect(shown(page, 'No connection')).toHaveCount(0);
  await expect(page.getByRole('listitem').getByRole('button', { name: /Train/ }).first()).toBeVisible();
});

test('a form that failed for want of a signal stops blaming it once it is back', async ({ page, server }) => {
  await register(server);
  await page.goto('/sign-in');
  await field(page, 'Password').waitFor();
  await page.route('**/auth/login', (route) => route.abort());
  await fillSignIn(page);
  await expect(shown(page, 'That didn’t get through. Try again.')).toBeVisible();
  await expect(shown(page, 'No connection')).toHaveCount(0);
  await page.unrouteAll();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Name')).toBeVisible();
});
