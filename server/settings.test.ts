import { expect, test } from 'vitest';

import { operatorsSchema } from './operators/settings';
import { checkFitForRealOperators, checkMail, readSettings } from './settings';

test('the defaults are local and limited, and a blank variable is unset', () => {
  expect(readSettings({ PORT: '', NETWORK: ' ' })).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    DATA_DIR: '.data',
    RATE_LIMIT: true,
  });
});

test.each(['2026-06-02T09:00:00+01:00', '2026-06-02T08:00Z'])('the clock starts at %s', (CLOCK_START) => {
  expect(readSettings({ CLOCK_START }).CLOCK_START).toEqual(new Date('2026-06-02T08:00:00Z'));
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ CLOCK_START: '2026-06-02 09:00' }, 'CLOCK_START must be an instant with its offset'],
  [{ RATE_LIMIT: 'maybe' }, 'RATE_LIMIT must be "on" or "off".'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be an address like postgres://'],
  [{ SMTP_URL: 'smtp://mail.example' }, 'MAIL_FROM must be set with SMTP_URL'],
  [{ STRIPE_SECRET_KEY: 'pk_test_1' }, 'STRIPE_SECRET_KEY must be a secret key'],
  [{ STRIPE_SECRET_KEY: 'sk_test_1' }, 'STRIPE_WEBHOOK_SECRET must be set together'],
  [{ STRIPE_API_URL: 'https://elsewhere.example' }, 'STRIPE_API_URL must be the loopback'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
])('%j is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test.each([{ PUBLIC_URL: 'https://forthway.example' }, { HOST: '0.0.0.0' }, { HOST: '::' }, { HOST: '192.0.2.1' }])(
  'with %j others can sign up, so their mail is not printed unless that is asked for',
  (environment) => {
    const checkWith = (more: object) => () => checkMail(readSettings({ ...environment, ...more }));
    expect(checkWith({})).toThrow('Set SMTP_URL');
    expect(checkWith({ MAIL_TO_CONSOLE: 'on' })).not.toThrow();
    expect(checkWith({ SMTP_URL: 'smtps://mail.example', MAIL_FROM: 'mail@forthway.example' })).not.toThrow();
  },
);

test.each([{}, { HOST: '::1' }, { HOST: 'localhost', PUBLIC_URL: 'http://localhost:3000' }])(
  '%j is a trial, which needs no mail server',
  (environment) => expect(() => checkMail(readSettings(environment))).not.toThrow(),
);

const networkOf = (operator: object, standIns = false) => ({
  operators: operatorsSchema.parse([{ id: 'eildon', ...operator }]),
  standIns,
});
const LIVE = {
  DATABASE_URL: 'postgres://db/forthway',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'mail@forthway.example',
  PUBLIC_URL: 'https://forthway.example/',
};
const check = (environment: Record<string, string>, network: ReturnType<typeof networkOf>) => () =>
  checkFitForRealOperators(readSettings(environment), network);

test('real operators need a real database, real mail and no stand-ins', () => {
  const own = { url: 'https://eildon.example', secret: 'A'.repeat(32) };
  expect(check({}, networkOf(own, true))).toThrow(/standIns.*DATABASE_URL.*SMTP_URL/s);
  expect(check(LIVE, networkOf(own))).not.toThrow();
  expect(check({}, networkOf({ bookingLink: 'https://eildon.example' }, true))).not.toThrow();
});

test('a hosted operator needs Stripe unless it is paid in the vehicle, and stand-ins never get a live key', () => {
  const [email, SUPPORT_EMAIL] = ['jobs@eildon.example', 'help@forthway.example'];
  const keys = { STRIPE_SECRET_KEY: 'sk_live_1', STRIPE_WEBHOOK_SECRET: 'whsec_1' };
  const byCard = networkOf({ email, stripeAccount: 'acct_1' });
  expect(check(LIVE, byCard)).toThrow(/STRIPE_SECRET_KEY.*eildon is paid by card.*SUPPORT_EMAIL/s);
  expect(check({ ...LIVE, SUPPORT_EMAIL, ...keys }, byCard)).not.toThrow();
  expect(check({ ...LIVE, SUPPORT_EMAIL }, networkOf({ email, paidInVehicle: true }))).not.toThrow();
  expect(check(keys, { operators: [], standIns: true })).toThrow('live key');
});
