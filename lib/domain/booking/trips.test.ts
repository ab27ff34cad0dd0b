import { expect, it } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import type { Booking } from './booking';
import { canCancel, currentTrip, ownPickups, partsToHand, pollEveryMs, sortTrips } from './trips';

const ms = (clock: string) => Date.parse(at(clock));
const ids = (items: { id: string }[]) => items.map(({ id }) => id);

function bookingOf(id: string, legs: string, changes: Partial<Booking> = {}): Booking {
  const journeySnapshot = journeyOf(legs);
  const parts = journeySnapshot.legs.map((leg) => ({ id: leg.mode, status: 'confirmed', legs: [{ legId: leg.id }] }));
  const cancelBy = journeySnapshot.departAt;
  const unchanged = { status: 'confirmed', cancellable: true, contactEditableUntil: null, createdAt: at('08:00') };
  return { id, journeySnapshot, parts, cancelBy, ...unchanged, ...changes } as Booking;
}

const out = bookingOf('out', 'rail 09:13-10:02 | taxi 10:04-10:40', { contactEditableUntil: at('10:04') });
const back = bookingOf('back', 'bus X62 12:00-14:00');
const expired = bookingOf('expired', 'bus X62 18:00-20:00', { status: 'expired' });

it('keeps a trip upcoming for three hours after it is due in, and one that fell through never', () => {
  const listed = (clock: string) => Object.values(sortTrips([expired, back, out], ms(clock))).map(ids);
  expect(listed('13:39')).toEqual([['out', 'back'], ['expired']]);
  expect(listed('13:40')).toEqual([['back'], ['expired', 'out']]);
});

it('opens on the trip under way, then the next, then the one that has just ended', () => {
  const opened = ['08:00', '10:55', '10:56', '15:00'].map((clock) => currentTrip([out, back], ms(clock))?.id);
  expect(opened).toEqual(['out', 'out', 'back', 'back']);
});

it('puts the taxi first once the train has arrived', () => {
  expect(['10:10', '10:20'].map((clock) => ids(partsToHand(out, ms(clock))))).toEqual([
    ['rail', 'taxi'],
    ['taxi', 'rail'],
  ]);
});

it('stops offering to cancel at departure, whatever the kept copy says', () => {
  expect([ms('09:13') - 1, ms('09:13')].map((now) => canCancel(out, now))).toEqual([true, false]);
});

it('offers a new number only to the traveller’s own pickups that are still to come', () => {
  const theirs = { ...out, id: 'theirs', forSomeoneElse: true };
  expect(ids(ownPickups([out, theirs, back], ms('10:00')))).toEqual(['out']);
  expect(ownPickups([out], ms('10:04'))).toEqual([]);
});

it('polls quickly while pending, every 30 s while upcoming, and not for the past', () => {
  const lists = [[{ ...out, status: 'pending' as const }], [out], [expired]];
  expect(lists.map((bookings) => pollEveryMs(bookings, ms('09:00')))).toEqual([3000, 30_000, undefined]);
});
