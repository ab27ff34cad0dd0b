import { expect, it } from 'vitest';

import { checkServed } from './hosted/firms';
import { operatorsSchema } from './settings';

const secret = Buffer.alloc(32, 1).toString('base64');
const tweed = { id: 'tweed', url: 'https://tweed.example/api/', secret, serves: ['feed:1'] };
const other = { ...tweed, id: 'other', secret: Buffer.alloc(32, 2).toString('base64'), serves: ['feed:2'] };

it('reads operators, or none', () => {
  expect(operatorsSchema.parse([tweed, other])[0].url).toBe('https://tweed.example/api');
  expect(operatorsSchema.parse(undefined)).toEqual([]);
});

it.each([
  [{ url: 'http://tweed.example' }, 'Use https'],
  [{ secret: 'password' }, '24 random bytes'],
  [{ id: 'stand-in' }, 'is taken'],
  [{ id: 'tweed' }, 'same id'],
  [{ secret }, 'same secret'],
  [{ serves: ['feed:1'] }, 'served twice'],
])('refuses an operator with %j', (change, cause) => {
  expect(operatorsSchema.safeParse([tweed, { ...other, ...change }]).error?.issues[0].message).toContain(cause);
});

it('reads a hosted firm, which by default sells for the service with its id', () => {
  const [firm] = operatorsSchema.parse([{ id: 'eildon', email: ' Jobs@Eildon.example', stripeAccount: 'acct_1 ' }]);
  expect(firm).toMatchObject({ serves: ['eildon'], email: 'jobs@eildon.example', stripeAccount: 'acct_1' });
  const known = new Map([['eildon-cabs', { name: 'Eildon Cabs', hasPickups: true }]]);
  expect(() => checkServed({ operators: [firm], taxis: [] }, known)).toThrow('no taxi or hire service has that id');
  const operators = [{ ...firm, serves: ['eildon-cabs'] }];
  expect(() => checkServed({ operators, taxis: [] }, known)).not.toThrow();
  expect(() => checkServed({ operators, taxis: [{ id: 'eildon-cabs', tariff: null }] }, known)).toThrow('tariff');
});

it.each([
  [{}, 'Give an "email"'],
  [{ email: 'jobs@eildon.example' }, 'Say how it is paid'],
  [{ email: 'jobs', paidInVehicle: true }, 'e-mail address like'],
  [{ email: 'jobs@eildon.example', stripeAccount: 'sk_live_1' }, 'connected account'],
  [{ email: 'jobs@eildon.example', paidInVehical: true }, 'paidInVehical'],
  [{ bookingLink: 'javascript:alert(1)' }, 'starts https://'],
  [{ bookingLink: 'https://{from}/book' }, 'no blank in its host'],
  [{ bookingLink: 'https://eildon.example/?on={day}' }, '{date}'],
])('refuses a firm with %j', (keys, cause) => {
  expect(operatorsSchema.safeParse([{ id: 'eildon', ...keys }]).error?.issues[0].message).toContain(cause);
});
