import { beforeEach, expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';

import { sharedRig } from '../testing/bookings/shared-rig';
import { Traveller } from '../testing/bookings/traveller';

const rig = await sharedRig();
let ailsa: Traveller;
beforeEach(async () => void (ailsa = await Traveller.of(rig)));

/** The booking's events since the last look, like `refunded taxi 860`. Jobs run in any order, so they are sorted. */
async function news(id: string, afterMs = 0): Promise<string[]> {
  await rig.pass(afterMs);
  const { parts } = await ailsa.read(id);
  const own = rig.events.splice(0).filter(({ bookingId }) => bookingId === id);
  const words = own.map(({ type, partId, pence }) => [type, parts.find((p) => p.id === partId)?.operatorId, pence]);
  return words.map((event) => event.join(' ').trim()).sort();
}

it('tell each change to a confirmed booking once', async () => {
  const { id, parts } = await ailsa.book('rail 1410, taxi 860');
  expect(await news(id)).toEqual(['confirmed']);

  const contact = { name: 'Ailsa Example', phone: '0131 496 0456' };
  await Promise.all([1, 2].map(() => ailsa.call(`PUT /bookings/${id}/contact`, { contact })));
  expect(await news(id)).toEqual(['changed taxi']);

  await rig.instance.standIns.cancel(parts[1].id, 'No driver is free.');
  expect(await news(id)).toEqual(['part_cancelled taxi', 'refunded taxi 860']);

  await Promise.all([1, 2].map(() => ailsa.call(`POST /bookings/${id}/cancel`)));
  expect(await news(id)).toEqual(['cancelled', 'part_cancelled rail', 'refunded rail 1410']);
});

it.each([
  ['fail', 'failed'],
  ['silent', 'expired'],
] as const)('tell of a booking that falls through (%s), and of its refund', async (outcome, ending) => {
  const { id, checkoutUrl } = await ailsa.start('rail 1410, taxi 860');
  await ailsa.checkOut(checkoutUrl, 'succeed', outcome);
  await rig.pass();
  expect(await news(id, 20 * MINUTE_MS)).toEqual([ending, 'refunded rail 1410']);
});

it('say nothing of polls or of erasure', async () => {
  const { id } = await ailsa.book('taxi 860');
  expect(await news(id, MINUTE_MS)).toEqual(['confirmed']);
  expect(await news(id, 40 * DAY_MS)).toEqual([]);
  expect((await ailsa.read(id)).contact).toBeNull();
});

it('are undone with a change that is rolled back', async () => {
  const { id } = await ailsa.start('rail 1410');
  const { storage, privacy } = rig.instance;
  rig.clock.advance(20 * MINUTE_MS);
  const expireAndUndo = storage.db.transaction(async (tx) => {
    expect(await privacy.blockingDeletion(tx, ailsa.uid)).toEqual([]);
    tx.rollback();
  });
  await expect(expireAndUndo).rejects.toThrow('Rollback');
  expect(await news(id)).toEqual(['expired']);
});
