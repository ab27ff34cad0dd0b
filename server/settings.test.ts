import { expect, test } from 'vitest';

import { checkFitForRealOperators, readSettings } from './settings';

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
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
])('%j is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('real operators need a real database, real mail and no stand-ins', () => {
  expect(() => checkFitForRealOperators(readSettings({}), true)).toThrow(/standIns.*DATABASE_URL.*SMTP_URL/s);

  const settings = readSettings({
    DATABASE_URL: 'postgres://db/forthway',
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'mail@forthway.example',
    PUBLIC_URL: 'https://forthway.example/',
  });
  expect(() => checkFitForRealOperators(settings, false)).not.toThrow();
});
