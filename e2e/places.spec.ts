import { expect } from '@playwright/test';

import { button, field } from './booking-steps';
import { test, WITH_MAP } from './fixtures';
import { chooseEnd, endField, mapPoint, search } from './plan-steps';

test('keeps every key that is typed on Plan, on a busy device', async ({ page }) => {
  await page.goto('/');
  await expect(endField(page, 'From')).toHaveAccessibleName('From: Choose a start');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  await endField(page, 'From').press('p');
  await page.waitForFunction(() => document.activeElement?.tagName === 'INPUT');
  await page.keyboard.type('eebles');
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(field(page, 'Place, stop or postcode')).toHaveValue('peebles');
  await page.keyboard.press('Enter');

  // All of it, the return key too, comes before the screen does.
  await endField(page, 'To').focus();
  await page.keyboard.type('st andrews\n');
  await expect(endField(page, 'To')).toHaveAccessibleName('To: St Andrews, Fife');
});

test('only a single tap on the map sets a pin, and it can be undone', WITH_MAP, async ({ page }) => {
  await page.goto('/');
  await chooseEnd(page, 'From', 'peebles');
  const point = await mapPoint(page, 0.6, 0.62);

  await endField(page, 'To').click();
  await field(page, 'Place, stop or postcode').fill('melrose');
  await button(page, 'Melrose Scottish Borders').dblclick();
  await expect(endField(page, 'To')).toBeVisible();
  await page.getByRole('region', { name: /^Map/ }).dblclick({ position: point });
  // A press elsewhere sets any pin that is still waiting.
  await page.getByRole('checkbox', { name: 'Car', exact: true }).click();
  await expect(endField(page, 'To')).toHaveAccessibleName('To: Melrose, Scottish Borders');

  const undo = button(page, 'Undo: keep “Melrose”');
  await expect(async () => {
    // A tap that stops the zoom sets nothing.
    await page.getByRole('region', { name: /^Map/ }).click({ position: point });
    await expect(undo).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(endField(page, 'To')).not.toHaveAccessibleName(/^To: Melrose/);
  await undo.click();
  await expect(endField(page, 'To')).toHaveAccessibleName('To: Melrose, Scottish Borders');
});

test('takes back what it said about location, once that is allowed', async ({ page, context }) => {
  await page.goto('/');
  await chooseEnd(page, 'To', 'melrose');
  await search(page);
  await expect(page.getByRole('alert')).toHaveText('Choose where to start.');

  await context.setGeolocation({ latitude: 56.355, longitude: -2.805, accuracy: 10 });
  await context.grantPermissions(['geolocation']);
  await expect(endField(page, 'From')).toHaveAccessibleName(/^From: Current location, Fife, \d+ m from the shore$/);
  await expect(page.getByText(/Choose where to start|Location is off/)).toBeHidden();
});
