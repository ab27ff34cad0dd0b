import { expect, it } from 'vitest';

import { Replica } from './replica';

function listOf(...items: string[]) {
  const view = { shown: items };
  const replica = new Replica(items, (shown) => (view.shown = shown));
  function add(item: string) {
    let accept!: (value?: unknown) => void;
    let refuse!: (error: Error) => void;
    const reply = new Promise((...settle) => ([accept, refuse] = settle));
    const added = (list: string[]) => [...list, item];
    return { done: replica.sync((list) => reply.then(() => added(list)), added), accept, refuse };
  }
  return { view, replica, add };
}

it('rolls back a failed change, and keeps one made after it', async () => {
  const { view, add } = listOf('Home');
  const [work, gym] = [add('Work'), add('Gym')];
  expect(view.shown).toEqual(['Home', 'Work', 'Gym']);

  work.refuse(new Error('No room'));
  await expect(work.done).rejects.toThrow('No room');
  expect(view.shown).toEqual(['Home', 'Gym']);

  gym.accept();
  await gym.done;
  expect(view.shown).toEqual(['Home', 'Gym']);
});

it('keeps showing a change while an earlier read lands', async () => {
  const { view, replica, add } = listOf();
  const read = replica.sync(async () => ['Home']);
  add('Work');
  await read;
  expect(view.shown).toEqual(['Home', 'Work']);
});

it('drops what was under way when it is reset', async () => {
  const { view, replica, add } = listOf('Home');
  const work = add('Work');
  await Promise.resolve();
  replica.reset([]);
  work.accept();
  await expect(work.done).rejects.toMatchObject({ kind: 'cancelled' });
  expect(view.shown).toEqual([]);
});
