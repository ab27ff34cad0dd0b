import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { Turns } from './turns';

function watched(turns: Turns) {
  const begun: string[] = [];
  const load = { now: 0, most: 0 };
  const take = (ip: string, name = ip) =>
    turns.take(ip, async () => {
      begun.push(name);
      load.most = Math.max(load.most, ++load.now);
      await setImmediate();
      load.now -= 1;
      if (ip === 'b') throw new Error('Work that fails gives its turn back too.');
    });
  return { begun, load, take };
}

test('a flood from three addresses costs a fourth one turn, is bounded, and leaves nothing behind', async () => {
  const { begun, load, take } = watched(new Turns({ atOnce: 2, eachAtOnce: 1, limitsRate: true }));
  const flood = ['a', 'b', 'c'].flatMap((ip) => Array.from({ length: 400 }, () => take(ip)));
  const ended = await Promise.allSettled([...flood, take('other')]);

  expect(begun.indexOf('other')).toBe(3);
  expect(load.most).toBe(2);
  expect(ended.slice(0, 400).filter(({ status }) => status === 'fulfilled')).toHaveLength(201);
  expect(ended[399]).toMatchObject({ reason: { status: 429 } });
  await expect(take('a')).resolves.toBeUndefined();
});

test('one address may use every place, in the order that it asked, and a newcomer gets the next', async () => {
  const { begun, load, take } = watched(new Turns({ atOnce: 3, eachAtOnce: 3, limitsRate: true }));
  const names = Array.from({ length: 99 }, (_, at) => `${at}`);
  // These are all one IPv6 network.
  await Promise.all([...names.map((name) => take(`2001:db8::${name}`, name)), take('192.0.2.1', 'other')]);

  expect(load.most).toBe(3);
  expect(begun).toEqual(names.toSpliced(3, 0, 'other'));
});

test('a crowd past all hope is refused at once, and nobody waits longer than the app would', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const turns = new Turns({ atOnce: 1, eachAtOnce: 1, limitsRate: false });
  const { begun, take } = watched(turns);
  let finish = () => {};
  const stuck = turns.take('stuck', () => new Promise<void>((resolve) => (finish = resolve)));
  const crowd = Promise.allSettled(Array.from({ length: 199 }, (_, at) => take(`192.0.2.${at}`)));

  await expect(take('late')).rejects.toMatchObject({ status: 503, body: { code: 'busy' } });
  vi.advanceTimersByTime(10_000);
  expect(await crowd).toMatchObject(Array(199).fill({ reason: { status: 503 } }));
  finish();
  await Promise.all([stuck, take('late')]);
  expect(begun).toEqual(['late']);
});
