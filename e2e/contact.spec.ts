import { expect, type Page } from '@playwright/test';

import type { Tokens } from '@/lib/domain/contact/account';

import { callerOf } from '../server/testing/api-caller';
import type { TestServer } from '../server/testing/test-server';
import {
  bookElsewhere,
  button,
  field,
  passMinutes,
  PASSWORD,
  keepOwnCheckouts,
  payEveryone,
  register,
  SEONAID,
  shown,
  startSignedIn,
} from './booking-steps';
import { expectAccessible, test } from './fixtures';
import { chooseEnd, search } from './plan-steps';

const HOME = { label: 'Home', name: 'The cottage', lat: 55.5605, lon: -2.938 };
const GRAN = { name: 'Morag', phone: '07400 123456', reachBy: 'text', assistance: ['wheelchair'], note: 'Ramp' };

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name });

/** Lives at Home, has saved two passengers, and goes by taxi and train. */
async function settleIn(page: Page, server: TestServer): Promise<Tokens> {
  const call = callerOf(server.api);
  const device = await register(server);
  await call('PATCH /me', { defaultModes: ['taxi', 'rail', 'walk'], assistance: ['hearing_loss'] }, device);
  await call('POST /places', HOME, device);
  for (const person of [GRAN, { name: 'Euan', phone: '0131 496 0789' }])
    await call('POST /me/passengers', person, device);
  await startSignedIn(page, server);
  return device;
}

async function reachCheckout(page: Page): Promise<void> {
  await page.goto('/');
  await expect(tick(page, 'Bus')).not.toBeChecked();
  await chooseEnd(page, 'To', 'Gifford');
  await chooseEnd(page, 'From', 'Home');
  await search(page);
  await page
    .getByRole('button', { name: /Taxi.*Train.*Taxi.*; leaves / })
    .first()
    .click();
  await button(page, 'Book').click();
}

/** Every store that a browser has: its name, and what it holds as text. */
async function storageOf(page: Page): Promise<Record<string, string>> {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const inPage: Record<string, string> = await page.evaluate(`(async () => {
    const cached = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    const files = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
    const others = { sessionStorage, name, history: history.state, cached: cached.flat().map(({ url }) => url), files };
    return { ...localStorage, others: JSON.stringify(others) };
  })()`);
  return { ...inPage, outside: JSON.stringify({ cookies, origins }) };
}

async function expectNothingPersonal(page: Page, ...kept: string[]): Promise<void> {
  const storage = await storageOf(page);
  const own = Object.keys(storage).filter((name) => name.startsWith('forthway.'));
  expect(own.filter((name) => !['forthway.service', 'forthway.boundaries'].includes(name))).toEqual(kept);
  expect(JSON.stringify(storage)).not.toMatch(
    /se[oò]naid|Morag|131 ?496 ?0(?!199)|Ramp|Gifford|cottage|55\.5605|hearing|Token/i,
  );
}

test.beforeEach(({ server }) => keepOwnCheckouts(server));

test('from a cold start, signing out or deleting the account, here or elsewhere, leaves nothing', async ({
  context,
  page,
  server,
}) => {
  const device = await settleIn(page, server);
  const call = callerOf(server.api);
  await call(`POST /bookings/${(await bookElsewhere(server, device, 'train')).id}/cancel`, {}, device);
  await reachCheckout(page);
  await button(page, 'Someone else').click();
  await button(page, 'Book for Morag').click();
  await expect
    .poll(() => storageOf(page))
    .toMatchObject({
      'forthway.checkout': expect.stringContaining('Ramp'),
      'forthway.recent-places': expect.stringContaining('Gifford'),
      'forthway.tickets': expect.stringContaining('Seònaid'),
    });

  const used = JSON.stringify(await context.storageState());
  const held: Tokens = JSON.parse((await storageOf(page))['forthway.tokens']);
  async function startCold(path: string, { accessToken, refreshToken } = held): Promise<void> {
    await page.goto('about:blank');
    await context.setStorageState(
      JSON.parse(used.replace(held.accessToken, accessToken).replace(held.refreshToken, refreshToken)),
    );
    await page.goto(path);
  }

  await startCold('/account', device);
  await page.route('**/auth/logout', (route) => route.abort());
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectNothingPersonal(page, 'forthway.sign-outs');
  expect(JSON.stringify(await storageOf(page))).not.toContain(device.refreshToken);
  expect((await call('GET /me', undefined, device)).status).toBe(200);

  await page.unrouteAll();
  await page.reload();
  await page.waitForFunction(() => !localStorage.getItem('forthway.sign-outs'));
  expect((await call('GET /me', undefined, device)).status).toBe(401);
  await expectNothingPersonal(page);

  await startCold('/account/delete');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  await expectNothingPersonal(page);

  await startCold('/');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expectNothingPersonal(page);
});

test('each driver gets the right person, their needs, and that pickup’s note alone', async ({ page, server }) => {
  const device = await settleIn(page, server);
  const drivers = async () =>
    (await server.standIns!.orders())
      .flatMap(({ traveller }) => (traveller?.pickup ? { name: traveller.name, ...traveller.pickup } : []))
      .sort((a, b) => a.legs[0].id.localeCompare(b.legs[0].id));
  const [atHome, atStation] = [
    field(page, 'Note for the pickup at Home (optional)'),
    page.getByRole('textbox', { name: /^Note for the pickup at (?!Home)/ }),
  ];
  await reachCheckout(page);
  await field(page, 'Phone').fill('0131 496 0123');
  await atHome.fill('Green door');
  await atStation.fill('By the rank');
  await tick(page, 'Save this number').click();
  await button(page, 'Add adult').click();
  await button(page, 'Back').click();
  await button(page, 'Book').click();
  await expect(tick(page, 'Save this number')).not.toBeChecked();

  await button(page, 'Someone else').click();
  await button(page, 'Book for Morag').click();
  await expect(tick(page, 'Wheelchair')).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Text only' })).toBeChecked();
  await expect(atHome).toHaveValue('Ramp');
  await button(page, 'Book for Euan').click();
  await expect(tick(page, 'Wheelchair')).toBeHidden();
  await expect(atHome).toHaveValue('');
  await button(page, 'It’s for me').click();
  await button(page, /^Pay £/).click();
  await button(page, 'Decline the payment').click();
  await button(page, 'Try again').click();
  await expect(tick(page, 'Save this number')).not.toBeChecked();
  await payEveryone(page, 3);

  await expect(shown(page, /, from Home$/)).toBeVisible();
  expect(await drivers()).toMatchObject([
    { note: 'Green door', legs: [{ from: { name: expect.stringMatching(/^\d km [a-z-]+ of /) } }] },
    { note: 'By the rank' },
  ]);
  expect((await server.standIns!.orders()).map(({ hold }) => hold?.party.adults)).not.toContain(1);
  expect((await callerOf(server.api)('GET /me', undefined, device)).body).toMatchObject({ phone: null });

  await button(page, 'Change contact details').first().click();
  await button(page, 'Someone else').click();
  await button(page, 'Book for Morag').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/account');
  await field(page, 'Phone').fill('0131 496 0456');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Your details are saved.')).toBeVisible();
  const morag = { name: 'Morag', phone: '+447400123456', reachBy: 'text', assistance: ['wheelchair'] };
  expect(await drivers()).toMatchObject([
    { ...morag, note: 'Ramp' },
    { ...morag, note: '' },
  ]);

  await button(page, /^Saved passengers/).click();
  await button(page, 'Edit Morag').click();
  await tick(page, 'Sight loss').last().click();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(shown(page, 'Text only · Wheelchair · Sight loss · Ramp')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Who has my details/).click();
  await expect(shown(page, 'Gifford, with its exact position').first()).toBeVisible();
  await expect(shown(page, 'Text only')).toHaveCount(2);
  server.standIns!.faults.set('down');
  await passMinutes(page, server, 31 * 24 * 60);
  await expect(shown(page, 'has not yet confirmed that it has erased').first()).toBeVisible();
  await expect(shown(page, /^Erased$/)).toHaveCount(0);
});

test('links opened in a browser that did not ask for them', async ({ page, server }) => {
  const call = callerOf(server.api);
  const euan = { ...SEONAID, displayName: 'Euan', email: 'euan@example.com' };
  await Promise.all([register(server), register(server, euan)]);

  await page.goto(await server.mailbox.link(SEONAID.email));
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Continue').click();
  await expect(shown(page, 'Your e-mail address is confirmed')).toBeVisible();
  expect((await call('POST /auth/login', SEONAID)).status).toBe(200);

  await page.goto(await server.mailbox.link(euan.email));
  await expect(shown(page, `You would be signed out of ${SEONAID.email}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Stay as I am').click();
  await expect(field(page, 'Name')).toHaveValue(SEONAID.displayName);

  await call('POST /auth/link', { email: SEONAID.email, reset: true });
  const lapsed = await server.mailbox.link(SEONAID.email);
  server.clock.advance(11 * 60_000);
  await page.goto(lapsed);
  await button(page, 'Get a new link').click();
  await button(page, 'Send link').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  await page.goto(await server.mailbox.link(SEONAID.email));
  await expect(field(page, 'New password')).toBeVisible();
  await page.reload();
  await field(page, 'New password').fill('first train out');
  await button(page, 'Save password').click();
  await expect(shown(page, 'Your password is saved')).toBeVisible();
});
