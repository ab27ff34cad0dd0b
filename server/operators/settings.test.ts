import { expect, it } from 'vitest';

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
