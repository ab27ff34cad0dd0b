import { createHash } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/lib/domain/instant';

import { createApi } from '../http/api';
import { Outbox } from '../mail/outbox';
import { registerSavedPlaces } from '../places/saved-place-routes';
import { SavedPlaces } from '../places/saved-places';
import { emailLinks, sessions, users } from '../storage/schema/accounts';
import { callerOf } from '../testing/api-caller';
import { Mailbox } from '../testing/mailbox';
import { SettableClock } from '../testing/settable-clock';
import { testStorage } from '../testing/test-storage';
import { registerAccounts } from './accounts';

const PASSWORD = 'the last bus home';
const clock = new SettableClock('2027-06-01T08:00:00Z');
const storage = await testStorage(clock);
const mailbox = new Mailbox(() => storage.jobs.runDue());
const api = createApi();
const publicUrl = () => 'http://forthway.test';
const outbox = new Outbox(storage, clock, mailbox.mailer);
const accounts = await registerAccounts(api, { storage, clock, outbox, publicUrl, limitsRate: true });
registerSavedPlaces(api, new SavedPlaces(storage.db, clock, () => null), accounts.authenticate);
afterAll(() => storage.close());

const call = callerOf(api);

let count = 0;
async function register() {
  const email = `traveller${++count}@example.com`;
  const { body } = await call('POST /auth/register', { email, password: PASSWORD, displayName: 'Sample Traveller' });
  await mailbox.to(email);
  return { email, ...body };
}

async function confirmed() {
  const user = await register();
  const { body } = await call('POST /auth/link/verify', { code: await mailbox.code(user.email) }, user);
  clock.advance(11 * MINUTE_MS);
  return { ...user, ...body };
}

async function signInByLink(email) {
  await call('POST /auth/link', { email });
  return (await call('POST /auth/link/verify', { code: await mailbox.code(email) })).body;
}

const login = (email, password = PASSWORD) => call('POST /auth/login', { email, password });
const refresh = ({ refreshToken }) => call('POST /auth/refresh', { refreshToken });
const verify = (code, device?, more = {}) => call('POST /auth/link/verify', { code, ...more }, device);
const preview = (code, device?) => call('POST /auth/link/preview', { code }, device);
const me = (device) => call('GET /me', undefined, device);

describe('signing in with a password', () => {
  test('takes the address however it is typed', async () => {
    const { email } = await register();
    const { body } = await login(` ${email.toUpperCase()} `);
    expect((await me(body)).body).toMatchObject({ email, displayName: 'Sample Traveller', phone: null });
  });

  test('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await register();
    const wrong = await login(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect(await login('nobody@example.com')).toEqual(wrong);
    expect(await call('POST /auth/link', { email: 'nobody@example.com' })).toEqual(
      await call('POST /auth/link', { email }),
    );
  });

  test('stops after ten wrong guesses, for fifteen minutes', async () => {
    const { email } = await register();
    const guesses = await Promise.all(Array.from({ length: 12 }, () => login(email, 'a guess')));
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect((await login(email)).status).toBe(429);
    clock.advance(15 * MINUTE_MS);
    expect((await login(email)).status).toBe(200);
  });

  test.each([
    [{ password: 'seven..' }, 422, 'password', 'Use at least 8 characters.'],
    [{ password: 'x'.repeat(129) }, 422, 'password', 'Use at most 128 characters.'],
    [{ email: 'traveller@example' }, 422, 'email', 'Enter an e-mail address like name@example.com.'],
    [{ email: 'TRAVELLER1@example.com' }, 409, 'email', expect.stringContaining('already has an account')],
  ])('registering refuses %j', async (change, status, field, message) => {
    await register();
    const form = { email: 'new@example.com', password: PASSWORD, displayName: 'Sample Traveller', ...change };
    expect(await call('POST /auth/register', form)).toMatchObject({ status, body: { field, message } });
  });

  test('stores no password, token or link code', async () => {
    const user = await register();
    const rows = JSON.stringify(
      await Promise.all([users, sessions, emailLinks].map((t) => storage.db.select().from(t))),
    );
    expect(rows).toContain('$argon2id$');
    for (const secret of [PASSWORD, user.accessToken, user.refreshToken, await mailbox.code(user.email)]) {
      expect(rows).not.toContain(secret);
    }
  });
});

describe('tokens', () => {
  test('access lasts fifteen minutes, and a refresh renews it', async () => {
    const user = await register();
    clock.advance(15 * MINUTE_MS - 1);
    expect((await me(user)).status).toBe(200);
    clock.advance(1);
    expect((await me(user)).status).toBe(401);
    expect((await me((await refresh(user)).body)).status).toBe(200);
  });

  test('a refresh token works until its successor is used, and no longer', async () => {
    const first = await register();
    const lost = (await refresh(first)).body;
    const second = (await refresh(first)).body;
    expect((await refresh(lost)).status).toBe(401);

    expect((await refresh(second)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  test('a device can learn that its account has gone', async () => {
    const { uid } = (await me(await register())).body;
    expect((await call('POST /auth/standing', { uid })).body).toEqual({ deleted: false });
    await storage.db.delete(users).where(eq(users.id, uid));
    expect((await call('POST /auth/standing', { uid })).body).toEqual({ deleted: true });
  });

  test('a refresh token’s hash can end its sign-in, and can’t continue it', async () => {
    const phone = await register();
    const refreshTokenHash = createHash('sha256').update(phone.refreshToken).digest('hex');
    expect((await refresh({ refreshToken: refreshTokenHash })).status).toBe(401);
    // The reply to this may never have reached the device.
    const renewed = (await refresh(phone)).body;
    expect((await call('POST /auth/logout', { refreshTokenHash })).status).toBe(204);
    expect([(await me(renewed)).status, (await refresh(renewed)).status]).toEqual([401, 401]);
  });

  test('signing out ends that device alone', async () => {
    const phone = await register();
    const laptop = (await login(phone.email)).body;
    await call('POST /auth/logout', { refreshToken: phone.refreshToken });
    expect([(await me(phone)).status, (await refresh(phone)).status, (await me(laptop)).status]).toEqual([
      401, 401, 200,
    ]);
  });
});

describe('an e-mail link', () => {
  test('signs in once, and not after ten minutes', async () => {
    const { email } = await confirmed();
    await call('POST /auth/link', { email });
    const code = await mailbox.code(email);
    const both = await Promise.all([1, 2].map(() => call('POST /auth/link/verify', { code })));
    expect(both.map(({ status }) => status).sort()).toEqual([200, 422]);

    await call('POST /auth/link', { email });
    const late = await mailbox.code(email);
    clock.advance(10 * MINUTE_MS);
    expect((await call('POST /auth/link/verify', { code: late })).body.code).toBe('link_invalid');
  });

  test('ends the others, sent or not, when it is used', async () => {
    const { email } = await confirmed();
    await call('POST /auth/link', { email });
    const earlier = await mailbox.code(email);
    await call('POST /auth/link', { email });
    const later = await mailbox.code(email);
    await call('POST /auth/link', { email });

    expect((await verify(later)).status).toBe(200);
    expect((await verify(earlier)).status).toBe(422);
    expect(await mailbox.code(email)).toBe(later);
  });

  test('asks another device for the password of an unconfirmed account, and then keeps it', async () => {
    const laptop = await register();
    const code = await mailbox.code(laptop.email);
    expect((await preview(code, laptop)).body.asksPassword).toBe(false);
    expect((await preview(code)).body).toMatchObject({ email: laptop.email, asksPassword: true });
    expect((await verify(code, undefined, { password: 'a guess' })).body.code).toBe('wrong_password');

    expect((await verify(code, undefined, { password: PASSWORD })).body.mustChoosePassword).toBe(false);
    expect((await me(laptop)).body).toMatchObject({ emailConfirmed: true, hasPassword: true });
    expect((await login(laptop.email)).status).toBe(200);
  });

  test('for a reset says so on any device, and the new password is not locked out', async () => {
    const { email } = await confirmed();
    for (let guess = 0; guess < 10; guess += 1) await login(email, 'a guess');
    await call('POST /auth/link', { email, reset: true });
    const phone = (await verify(await mailbox.code(email, /reset/))).body;
    expect(phone.mustChoosePassword).toBe(true);
    expect((await login(email)).status).toBe(429);

    await call('POST /me/password', { newPassword: 'a new password' }, phone);
    expect((await login(email, 'a new password')).status).toBe(200);
  });

  test('confirms the address on the device that registered, and changes nothing else', async () => {
    const user = await confirmed();
    expect((await me(user)).body).toMatchObject({ emailConfirmed: true, hasPassword: true });
    expect((await login(user.email)).status).toBe(200);
  });

  test('gives an unconfirmed address to whoever proves it, with nobody else inside', async () => {
    const squatter = await register();
    await call('POST /me/email', { email: 'squatter@example.com', password: PASSWORD }, squatter);
    const escape = await mailbox.code('squatter@example.com');

    const owner = await signInByLink(squatter.email);

    expect(owner.mustChoosePassword).toBe(true);
    expect((await me(squatter)).status).toBe(401);
    expect((await login(squatter.email)).status).toBe(401);
    expect((await call('POST /auth/link/verify', { code: escape })).status).toBe(422);
  });

  test('resets a forgotten password, which ends other sign-ins', async () => {
    const laptop = await confirmed();
    const phone = await signInByLink(laptop.email);
    expect((await call('POST /me/password', { newPassword: 'a new password' }, phone)).status).toBe(204);

    expect([(await refresh(laptop)).status, (await me(phone)).status]).toEqual([401, 200]);
    expect((await login(laptop.email, 'a new password')).status).toBe(200);
    expect((await mailbox.to(laptop.email)).at(-1).subject).toMatch(/password was changed/);
  });
});

describe('changing the address', () => {
  test('asks for proof, without signing the user out', async () => {
    const user = await confirmed();
    const ask = async (proof) => call('POST /me/email', { email: 'new@example.com', ...proof }, user);
    expect(await ask({})).toMatchObject({ status: 403, body: { code: 'proof_required' } });
    expect(await ask({ password: 'a guess' })).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  });

  test('waits for the link, and tells the old address', async () => {
    const user = await confirmed();
    await call('POST /me/email', { email: 'mistyped@example.com', password: PASSWORD }, user);
    const mistyped = await mailbox.code('mistyped@example.com');
    await call('POST /me/email', { email: 'moved@example.com', password: PASSWORD }, user);
    expect((await me(user)).body.email).toBe(user.email);
    expect((await mailbox.to(user.email)).at(-1).subject).toMatch(/address is being changed/);
    expect((await call('POST /auth/link/verify', { code: mistyped })).status).toBe(422);

    await call('POST /auth/link/verify', { code: await mailbox.code('moved@example.com') }, user);

    expect([(await login('moved@example.com')).status, (await login(user.email)).status]).toEqual([200, 401]);
  });

  test.each(['this', 'another'])('on %s device keeps the password, and ends other sign-ins', async (where) => {
    const user = await confirmed();
    const laptop = (await login(user.email)).body;
    const email = `${where}@example.com`;
    await call('POST /me/email', { email, password: PASSWORD }, user);
    const moved = (await verify(await mailbox.code(email), where === 'this' ? user : undefined)).body;
    const replies = [await me(moved), await login(email), await refresh(laptop), await refresh(user)];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 401, 401]);
  });

  test('does not tell that an address is taken', async () => {
    const [user, other] = [await register(), await register()];
    expect((await call('POST /me/email', { email: other.email, password: PASSWORD }, user)).status).toBe(204);
    expect(await mailbox.to(other.email)).toHaveLength(1);
  });
});

describe('the profile', () => {
  test.each([
    ['+44 (0)131 496 0123', '+441314960123'],
    ['0044 131 496 0123', '+441314960123'],
    ['131 496 0123', '+441314960123'],
    ['\u202D\u20680131\u202F496 0123\uFE0D', '+441314960123'],
    ['+1 202 555 0123', '+12025550123'],
    ['', null],
  ])('keeps %j as %j', async (phone, kept) => {
    expect((await call('PATCH /me', { phone }, await register())).body.phone).toBe(kept);
  });

  test('refuses each bad number with a cause of its own', async () => {
    const user = await register();
    const bad = ['a01314960123', '496 0123', '0131 496 012', '09098 790123'];
    const replies = await Promise.all(bad.map((phone) => call('PATCH /me', { phone }, user)));
    expect(replies.map(({ status, body }) => [status, body.field])).toEqual(bad.map(() => [422, 'phone']));
    expect(new Set(replies.map(({ body }) => body.message)).size).toBe(4);
  });

  test.each(['O’Example', 'Seònaid Nic an Tòisich', 'Łucja', '李'])('keeps the name %s', async (displayName) => {
    expect((await call('PATCH /me', { displayName }, await register())).body.displayName).toBe(displayName);
  });

  test('loses neither of two devices’ edits', async () => {
    const user = await register();
    const edits = [{ displayName: 'Łucja' }, { phone: '0131 496 0123' }, { defaultModes: ['walk', 'bus'] }];
    await Promise.all(edits.map((edit) => call('PATCH /me', edit, user)));
    expect((await me(user)).body).toMatchObject({
      displayName: 'Łucja',
      phone: '+441314960123',
      defaultModes: ['bus', 'walk'],
    });
  });

  test('remembers search preferences, and refuses impossible ones', async () => {
    const user = await register();
    const preferences = { stepFree: true, maxWalkMin: 10, walkSpeed: 'slow', extraChangeMin: 5 };
    await call('PATCH /me', { preferences }, user);
    await call('PATCH /me', { displayName: 'Łucja' }, user);
    expect((await me(user)).body.preferences).toEqual(preferences);
    expect((await call('PATCH /me', { preferences: { maxWalkMin: 0 } }, user)).status).toBe(422);
  });

  test('refuses texts to a landline, and no modes', async () => {
    const user = await register();
    await call('PATCH /me', { phone: '0131 496 0123' }, user);
    expect((await call('PATCH /me', { reachBy: 'text' }, user)).body.code).toBe('text_needs_mobile');
    expect((await call('PATCH /me', { defaultModes: [] }, user)).body.field).toBe('defaultModes');
  });
});

describe.each([
  ['/places', { label: 'Home', name: 'Melrose', lat: 55.5986, lon: -2.7209 }],
  ['/me/passengers', { name: 'Łucja', phone: '+441314960123' }],
])('%s', (path, record) => {
  test('belong to one user', async () => {
    const [owner, other] = [await register(), await register()];
    const { body } = await call(`POST ${path}`, record, owner);

    expect((await call(`GET ${path}`, undefined, other)).body).toEqual([]);
    expect((await call(`DELETE ${path}/${body.id}`, undefined, other)).status).toBe(404);
    expect((await call(`GET ${path}`, undefined, owner)).body).toMatchObject([record]);
    expect((await call(`DELETE ${path}/${body.id}`, undefined, owner)).status).toBe(204);
    expect((await call(`GET ${path}`, undefined, owner)).body).toEqual([]);
  });
});

test('a saved passenger keeps their needs, and is edited by their owner alone', async () => {
  const [owner, other] = [await register(), await register()];
  const gran = { name: 'Gran', phone: '+447400123456', reachBy: 'text', assistance: ['wheelchair'], note: 'Ramp' };
  const { id } = (await call('POST /me/passengers', gran, owner)).body;
  await call('POST /me/passengers', { name: 'Gran', phone: '07400 123456' }, owner);
  const edit = (change, user = owner) => call(`PATCH /me/passengers/${id}`, change, user);

  expect((await edit({ note: 'Side door' })).status).toBe(200);
  expect((await edit({ phone: '0131 496 0123' })).body).toMatchObject({ code: 'text_needs_mobile', field: 'phone' });
  expect((await edit({ name: 'Mine' }, other)).status).toBe(404);
  expect((await call('GET /me/passengers', undefined, owner)).body).toEqual([
    { ...gran, id, note: 'Side door', traveller: null },
  ]);
});

test('the profile and a saved passenger each remember a traveller, until it is cleared', async () => {
  const user = await register();
  const traveller = { age: 'adult', busPass: true, railcard: 'SRN', tickets: [{ kind: 'operator', operatorId: 'bb' }] };
  const { id } = (await call('POST /me/passengers', { name: 'Gran', phone: '0131 496 0123' }, user)).body;
  for (const route of ['PATCH /me', `PATCH /me/passengers/${id}`]) {
    await call(route, { traveller: { ...traveller, railcard: ' srn' } }, user);
    expect((await call(route, { reachBy: 'call' }, user)).body.traveller).toEqual(traveller);
    expect((await call(route, { traveller: { age: 'infant' } }, user)).body.field).toBe('traveller.age');
    await call(route, { traveller: null }, user);
    expect((await call(route, {}, user)).body.traveller).toBeNull();
  }
});

test('a place is renamed by its owner alone, to 1–40 characters', async () => {
  const [owner, other] = [await register(), await register()];
  const { body } = await call('POST /places', { label: 'Home', name: 'Melrose', lat: 55.6, lon: -2.72 }, owner);
  const rename = (label, user = owner) => call(`PATCH /places/${body.id}`, { label }, user);

  expect((await rename('Flat')).body).toMatchObject({ label: 'Flat', name: 'Melrose' });
  const refused = [await rename('Mine', other), await rename(' '), await rename('x'.repeat(41))];
  expect(refused.map(({ status }) => status)).toEqual([404, 422, 422]);
});
