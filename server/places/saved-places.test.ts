import { afterAll, expect, it } from 'vitest';

import { savedPlaces, users } from '../storage/schema/accounts';
import { SettableClock } from '../testing/settable-clock';
import { testStorage } from '../testing/test-storage';
import { SavedPlaces } from './saved-places';

const clock = new SettableClock('2027-06-01T08:00:00Z');
const storage = await testStorage(clock);
afterAll(() => storage.close());
const places = new SavedPlaces(storage.db, clock, () => null);
const place = (label: string) => ({ label, name: 'Melrose', lat: 55.6, lon: -2.72 });
const TAKEN = { status: 409, body: { code: 'label_taken', field: 'label' } };

async function newUser(email: string): Promise<string> {
  const user = { email, displayName: 'Sample', defaultModes: [], createdAt: clock.now() };
  return (await storage.db.insert(users).values(user).returning())[0].id;
}

it('takes each label once for a traveller, however it is typed, and however many ask at once', async () => {
  const [uid, other] = [await newUser('a@example.com'), await newUser('b@example.com')];
  await Promise.allSettled(['Home', 'Home', 'HOME', 'ｈｏｍｅ'].map((label) => places.add(uid, place(label))));
  expect(await places.list(uid)).toHaveLength(1);

  const work = await places.add(uid, place('Work'));
  await expect(places.change(uid, work.id, { label: 'home' })).rejects.toMatchObject(TAKEN);
  expect(await places.change(uid, work.id, { label: 'WORK' })).toMatchObject({ label: 'WORK' });
  expect(await places.add(other, place('Home'))).toMatchObject({ label: 'Home' });
});

it('lets two places that already share a label be moved and renamed', async () => {
  const uid = await newUser('c@example.com');
  const row = { ...place('Home'), uid, createdAt: clock.now() };
  const [{ id }] = await storage.db.insert(savedPlaces).values([row, row]).returning();
  expect(await places.change(uid, id, { ...place('Home'), lat: 55.5 })).toMatchObject({ lat: 55.5 });
  expect(await places.change(uid, id, { label: 'Flat' })).toMatchObject({ label: 'Flat' });
});
