import { forgetPersonal } from '../personal/store';
import { ownRecord } from './own-record';
import { signedInUid } from './signed-in';

const fetch = jest.fn();
const places = ownRecord<string[]>({ name: 'labels', blank: [], fetch });
const settled = () => new Promise((resolve) => setTimeout(resolve));

function reply<T>() {
  let accept!: (value?: T) => void;
  let refuse!: (error: Error) => void;
  const promise = new Promise((...settle) => ([accept, refuse] = settle));
  return { promise, accept, refuse };
}

function add(label: string) {
  const { promise, ...answers } = reply();
  const added = (list: string[]) => [...new Set([...list, label])];
  const call = jest.fn(() => promise.then(() => added));
  return { done: places.change(call, added), call, ...answers };
}

beforeEach(async () => {
  forgetPersonal();
  signedInUid.set('ann');
  fetch.mockResolvedValue(['Home']);
  await places.refresh();
});

it('rolls back a failed change, and keeps one made after it', async () => {
  const [work, gym] = [add('Work'), add('Gym')];
  expect(places.get()).toEqual(['Home', 'Work', 'Gym']);
  await settled();
  expect(gym.call).not.toHaveBeenCalled();

  work.refuse(new Error('No room'));
  await expect(work.done).rejects.toThrow('No room');
  expect(places.get()).toEqual(['Home', 'Gym']);

  gym.accept();
  await gym.done;
  expect(places.get()).toEqual(['Home', 'Gym']);
});

it('keeps showing a change while an earlier read lands', async () => {
  fetch.mockResolvedValue(['Flat']);
  const read = places.refresh();
  add('Work');
  await read;
  expect(places.get()).toEqual(['Flat', 'Work']);
});

it('is not undone by a read that began before a change and lands after it', async () => {
  const old = reply<string[]>();
  fetch.mockReturnValueOnce(old.promise).mockResolvedValue(['Flat', 'Work']);
  void places.refresh();
  const work = add('Work');
  work.accept();
  await work.done;
  old.accept(['Home']);
  await settled();
  expect(places.get()).toEqual(['Flat', 'Work']);
});

it('drops what was under way when its traveller leaves', async () => {
  const work = add('Work');
  await settled();
  forgetPersonal();
  signedInUid.set('bea');
  work.accept();
  await expect(work.done).rejects.toMatchObject({ kind: 'cancelled' });
  expect(places.get()).toEqual([]);
});
