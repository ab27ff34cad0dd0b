import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Tokens } from '@/lib/domain/contact/account';

import { callerOf } from '../server/testing/api-caller';
import {
  bookElsewhere,
  button,
  chooseJourney,
  expectAccessibleInBothThemes,
  field,
  fillSignIn,
  openTab,
  passMinutes,
  PASSWORD,
  register,
  SEONAID,
  shown,
  signIn,
  startSignedIn,
  status,
} from './booking-steps';
import { test } from './fixtures';

const FAULT = { status: 500, json: { code: 'internal', message: 'Something went wrong on our side.' } };

test('a guest creates an account, then adds, renames and deletes a place', async ({ page }) => {
  await page.goto('/saved');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Sign in').click();
  await button(page, 'Create account').click();
  await field(page, 'Name').fill('O’Example');
  await field(page, 'E-mail address').fill(' Example@Example.com ');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await expectAccessibleInBothThemes(page);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await button(page, 'Add a place').click();
  await field(page, 'Place, stop or postcode').fill('Peebles');
  await field(page, 'Place, stop or postcode').press('Enter');
  await button(page, 'Home').click();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Home Peebles · Scottish Borders/)).toBeVisible();

  let refuse = (): void => undefined;
  const refusing = new Promise<void>((resolve) => (refuse = resolve));
  await page.route('**/places/*', (route) => refusing.then(() => route.fulfill(FAULT)), { times: 1 });
  await button(page, 'Rename Home').click();
  await field(page, 'Label').fill('Flat');
  await field(page, 'Label').press('Enter');
  await expect(button(page, 'Rename Flat')).toBeVisible();
  refuse();
  await expect(page.getByRole('alert')).toContainText('Flat was not saved');
  await expect(button(page, 'Rename Home')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  const saved = page.waitForResponse('**/places/*');
  await button(page, 'Try again').click();
  await saved;

  await page.reload();
  await button(page, 'Delete Flat').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Save places for quicker planning.')).toBeVisible();
});

test('a failed save keeps what was typed, and another device’s edit survives', async ({ page, server }) => {
  const device = await register(server);
  const call = callerOf(server.api);
  await signIn(page);
  await field(page, 'Name').fill('Łucja');
  await page.getByRole('checkbox', { name: 'Hearing loss' }).press('Space');
  await page.route('**/me', (route) => route.fulfill(FAULT), { times: 1 });
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(shown(page, SEONAID.displayName)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Łucja');
  await expectAccessibleInBothThemes(page);

  await call('PATCH /me', { phone: '0131 496 0123' }, device);
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Your details are saved.')).toBeVisible();
  await expect(field(page, 'Phone')).toHaveValue('0131 496 0123');
  await page.getByRole('checkbox', { name: 'Car', exact: true }).click();
  await expect
    .poll(async () => (await call('GET /me', undefined, device)).body)
    .toMatchObject({
      displayName: 'Łucja',
      phone: '+441314960123',
      assistance: ['hearing_loss'],
      defaultModes: expect.not.arrayContaining(['car']),
    });

  const refreshes: string[] = [];
  page.on('request', (request) => request.url().endsWith('/auth/refresh') && refreshes.push(request.url()));
  await passMinutes(page, server, 16);
  await openTab(page, 'Trips');
  await expect(shown(page, 'No bookings yet.')).toBeVisible();
  await expect.poll(() => refreshes).toHaveLength(1);
  await openTab(page, 'Plan');
  await expect(page.getByRole('checkbox', { name: 'Car', exact: true })).not.toBeChecked();
  expect(refreshes).toHaveLength(1);
});

test('a new number reaches a taxi whose operator was down', async ({ page, server }) => {
  const standIns = server.standIns!;
  const { parts } = await bookElsewhere(server, await register(server, SEONAID, '0131 496 0123'), 'trainAndTaxi');
  const driverHas = async () => (await standIns.orders()).flatMap(({ traveller }) => traveller?.pickup ?? []);
  await signIn(page);

  await field(page, 'Phone').fill('');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('dialog')).toContainText('A driver needs it for this pickup');
  await button(page, 'Keep my number').click();

  standIns.faults.set('down');
  await field(page, 'Phone').fill('0044 131 496 0456');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('dialog')).toContainText('0131 496 0456');
  await expectAccessibleInBothThemes(page);
  await button(page, 'Update booking').click();
  await expect(shown(page, `have not reached ${parts[1].operatorName} yet`)).toBeVisible();
  await expect(shown(page, 'are saved')).toBeHidden();
  await openTab(page, 'Trips');
  await expect(shown(page, `has not reached ${parts[1].operatorName} yet`)).toBeVisible();
  await expect(shown(page, '0131 496 0123')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  standIns.faults.clear();
  await passMinutes(page, server, 5);
  await expect(shown(page, '0131 496 0456')).toBeVisible();
  await expect(shown(page, 'has not reached')).toBeHidden();
  expect(await driverHas()).toMatchObject([{ phone: '+441314960456' }]);

  await button(page, 'Change contact details').click();
  await field(page, 'Pickup note (optional)').fill('Red coat');
  await button(page, 'Close').click();
  await expect(shown(page, 'Your changes are not saved.')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Save').click();
  await expect.poll(driverHas).toMatchObject([{ phone: '+441314960456', note: 'Red coat' }]);
});

test('a link that scanners have opened resets the password in a new tab, with the journey in hand', async ({
  browser,
  context,
  page,
  server,
}) => {
  await register(server);
  await chooseJourney(page, 'train');
  await field(page, 'E-mail address').fill(SEONAID.email);
  await button(page, 'Forgotten your password?').click();
  await button(page, 'Send link').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  const link = await server.mailbox.link(SEONAID.email, /sign in/i);

  const scanner = await browser.newPage();
  for (let visit = 0; visit < 2; visit += 1) {
    await scanner.goto(link);
    await expect(button(scanner, 'Continue')).toBeVisible();
  }

  const tab = await context.newPage();
  await tab.goto(link);
  await field(tab, 'New password').fill('first train out');
  await expect(field(tab, 'Current password')).toBeHidden();
  await expectAccessibleInBothThemes(tab);
  await button(tab, 'Save password').click();
  await expect(shown(tab, /^Today .* to Tweedbank$/)).toBeVisible();
  await expect(button(tab, /^Pay £/)).toBeEnabled();
  await expect(status(page, 'Checkout')).toBeVisible();
  const leaves = /\d\d:\d\d/.exec(await shown(tab, /^Today .* to Tweedbank$/).innerText())![0];
  await button(tab, 'Back').click();
  await expect(tab.getByRole('heading', { level: 1 })).toContainText(leaves);
  await expect(button(tab, 'Book')).toBeEnabled();

  await button(scanner, 'Continue').click();
  await expect(shown(scanner, 'That link didn’t work')).toBeVisible();
  await scanner.close();
  const login = await callerOf(server.api)('POST /auth/login', { ...SEONAID, password: 'first train out' });
  expect(login.status).toBe(200);
});

test('the address changes by a link, and a sign-in that is ended elsewhere returns to Sign In', async ({
  page,
  server,
}) => {
  await register(server);
  const email = 'seonaid@example.org';
  await signIn(page);
  await button(page, /^E-mail address/).click();
  await field(page, 'New e-mail address').fill(email);
  await field(page, 'Current password').fill('not my password');
  await button(page, 'Send link to new address').click();
  await expect(page.getByRole('alert')).toHaveText('That is not your password.');
  await expectAccessibleInBothThemes(page);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Send link to new address').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  await page.goto(await server.mailbox.link(email));
  await expect(shown(page, `You are signed in as ${email}.`)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, `E-mail address ${email}`)).toBeVisible();

  const call = callerOf(server.api);
  const device = (await call('POST /auth/login', { ...SEONAID, email })).body as Tokens;
  await call('POST /me/password', { password: PASSWORD, newPassword: 'first train out' }, device);
  await openTab(page, 'Trips');
  await expect(shown(page, 'You have been signed out.')).toBeVisible();
  await fillSignIn(page, { ...SEONAID, email, password: 'first train out' });
  await expect(shown(page, 'No bookings yet.')).toBeVisible();
});

test('the data is downloaded, and the account deleted once its booking is dealt with', async ({ page, server }) => {
  await bookElsewhere(server, await register(server, SEONAID, '0131 496 0123'), 'train');
  await signIn(page);
  const downloading = page.waitForEvent('download');
  await button(page, /^Download my data/).click();
  const data = await readFile(await (await downloading).path(), 'utf8');
  expect(data).toContain('+441314960123');
  expect(data).toContain('Tweedbank');

  await button(page, /^Delete account/).click();
  await expect(shown(page, 'You have an upcoming booking')).toBeVisible();
  await expectAccessibleInBothThemes(page);
  await button(page, /Edinburgh to Tweedbank/).click();
  server.standIns!.faults.set('refuse_cancel');
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('alert')).toContainText('This ticket can’t be cancelled.');
  server.standIns!.faults.clear();
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, '£13.90 has been refunded.')).toBeVisible();
  await button(page, 'Back').click();

  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/seonaid|Tweedbank|4960123|Token/);
  expect((await callerOf(server.api)('POST /auth/login', SEONAID)).status).toBe(401);
});

test('a link that the app asked for is handed to it unspent, even by a browser that is signed in', async ({
  page,
  server,
}) => {
  const call = callerOf(server.api);
  const device = await register(server);
  await call('POST /auth/link/verify', { code: await server.mailbox.code(SEONAID.email) }, device);
  await startSignedIn(page, server);
  await call('POST /auth/link', { email: SEONAID.email });
  const code = await server.mailbox.code(SEONAID.email);

  await page.goto(await server.mailbox.link(SEONAID.email));
  const handedOver = page.waitForRequest((request) => !request.url().startsWith('http'));
  await button(page, 'Open in the app').click();
  expect((await handedOver).url()).toBe(`forthway://sign-in?code=${code}`);
  expect((await call('POST /auth/link/verify', { code })).status).toBe(200);
});
