import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { HashingTurns } from './passwords';

test('a flood from three addresses costs a fourth one turn, is bounded, and leaves nothing behind', async () => {
  const turns = new HashingTurns(true);
  const begun: string[] = [];
  const load = { now: 0, most: 0 };
  const signIn = (ip: string) =>
    turns.take(ip, async () => {
      begun.push(ip);
      load.most = Math.max(load.most, ++load.now);
      await setImmediate();
      load.now -= 1;
      if (ip === 'b') throw new Error('A wrong password gives its turn back too.');
    });

  const flood = ['a', 'b', 'c'].flatMap((ip) => Array.from({ length: 400 }, () => signIn(ip)));
  const ended = await Promise.allSettled([...flood, signIn('other')]);

  expect(begun.indexOf('other')).toBe(3);
  expect(load.most).toBe(2);
  expect(ended.slice(0, 400).filter(({ status }) => status === 'fulfilled')).toHaveLength(201);
  expect(ended[399]).toMatchObject({ reason: { status: 429 } });
  await expect(signIn('a')).resolves.toBeUndefined();
});
