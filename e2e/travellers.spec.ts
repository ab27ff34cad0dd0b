import { expect, type Page } from '@playwright/test';

import { callerOf } from '../server/testing/api-caller';
import {
  bookElsewhere,
  bookingsOf,
  button,
  expectAccessibleInBothThemes,
  field,
  fillSignIn,
  openTab,
  passMinutes,
  payEveryone,
  register,
  shown,
  startSignedIn,
} from './booking-steps';
import { test } from './fixtures';
import { chooseEnd, endField, search } from './plan-steps';

const kept = (page: Page) => page.evaluate('JSON.stringify(localStorage)');
const openFirst = (page: Page, name: RegExp) =>
  page.getByRole('listitem').getByRole('button', { name }).first().click();

test('a guest’s railcard is remembered, stays out of links, and is bought with a saved passenger', async ({
  page,
  server,
}) => {
  const device = await register(server);
  const call = callerOf(server.api);
  await call('POST /me/passengers', { name: 'Dad', phone: '07400 123456' }, device);
  await page.goto('/');
  await button(page, /^Travellers/).click();
  await button(page, /^You: Adult/).click();
  await page.getByRole('radio', { name: 'Disabled Persons' }).click();
  await page.getByRole('radio', { name: 'Senior' }).click();
  await page.reload();
  await expect(button(page, 'Travellers: 1 adult with a railcard')).toBeVisible();
  await chooseEnd(page, 'From', 'Galashiels');
  await chooseEnd(page, 'To', 'Edinburgh Waverley');
  await search(page);
  await openFirst(page, /Train .*; leaves /);
  await page.waitForURL(/journey.*partyKey=/);
  expect(page.url()).not.toMatch(/SRN|railcard/i);
  await page.reload();
  await button(page, /working/)
    .last()
    .click();
  await expect(shown(page, /^Adult with Senior Railcard/)).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Book').click();
  await fillSignIn(page);
  await expect(button(page, 'Pay £8.70')).toBeEnabled();
  await page.getByRole('checkbox', { name: 'Dad is travelling' }).click();
  await button(page, /^Dad: Adult/).click();
  await page.getByRole('checkbox', { name: 'Free bus pass' }).click();
  await expect(button(page, 'Pay £21.80')).toBeEnabled();
  await expectAccessibleInBothThemes(page);
  await payEveryone(page, 1);

  const [me, dad] = [
    { age: 'adult', railcard: 'SRN' },
    { age: 'adult', busPass: true },
  ];
  expect((await bookingsOf(server, device))[0].travellers).toEqual([me, dad]);
  expect((await call('GET /me', undefined, device)).body).toMatchObject({ traveller: me });
  expect((await call('GET /me/passengers', undefined, device)).body).toMatchObject([{ traveller: dad }]);

  await page.goto('/account');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => kept(page)).not.toMatch(/SRN|Galashiels|Dad/);
});

test('a season ticket is shown, and not bought again', async ({ page }) => {
  await page.goto('/');
  await button(page, /^Travellers/).click();
  await button(page, /^You: Adult/).click();
  await button(page, 'Add a day or season ticket').click();
  await page.getByRole('radio', { name: 'Rail season' }).click();
  await field(page, 'From station').fill('tweed');
  await button(page, /^Tweedbank/).click();
  await button(page, 'Add ticket').click();
  await expect(page.getByRole('alert')).toContainText('two different stations');
  await field(page, 'To station').fill('waverley');
  await button(page, /Waverley$/).click();
  await page.getByLabel('Last day').fill('2027-06-30');
  await button(page, 'Add ticket').click();
  await expect(shown(page, 'Until Wed 30 Jun 2027')).toBeVisible();
  await button(page, 'Done').click();
  await chooseEnd(page, 'From', 'Galashiels');
  await chooseEnd(page, 'To', 'Edinburgh Waverley');
  await search(page);
  await openFirst(page, /Train .*; leaves /);
  await expect(shown(page, 'Show your ticket')).toBeVisible();
  await expect(button(page, 'Book')).toBeHidden();

  await page.goto('/');
  await button(page, /^Galashiels.* to .*Waverley/).click();
  await expect(shown(page, /1 adult with a ticket/)).toBeVisible();
  await expect(page).toHaveURL(/results/);
});

test('a trip leads to its way back, and once it is over to the same again', async ({ page, server }) => {
  await bookElsewhere(server, await register(server), 'train');
  await startSignedIn(page, server);
  await page.goto('/trips');
  await button(page, /^Plan the way back/).click();
  await expect(endField(page, 'From')).toContainText('Tweedbank');
  await expect(endField(page, 'To')).toContainText('Edinburgh');

  await openTab(page, 'Trips');
  await expect(button(page, /^Book again/)).toBeHidden();
  await passMinutes(page, server, 8 * 60);
  await button(page, /^Book again/).click();
  await expect(endField(page, 'To')).toContainText('Tweedbank');
  await search(page);
  await expect(shown(page, /^Tomorrow from 09:/)).toBeVisible();
});
