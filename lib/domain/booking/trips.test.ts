import { expect, it } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import type { Booking } from './booking';
import { canCancel, currentTrip, isCalledOff, ownPickups, papersToHand, pollEveryMs, sortTrips } from './trips';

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

it('hands over each ride’s papers in the order of travel, and those that are over last', () => {
  const { journeySnapshot } = bookingOf('', 'taxi 09:00-09:20 | bus X62 09:30-10:00 | taxi 10:05-10:20');
  const [first, bus, last] = ids(journeySnapshot.legs);
  const handed = (taxiTickets: string[][], clock: string) => {
    const tickets = taxiTickets.map((legIds, index) => ({ code: `taxi${index}`, legIds }));
    const taxis = { status: 'confirmed', pickups: [{ legId: first }, { legId: last }], tickets };
    const buses = { status: 'confirmed', pickups: [], tickets: [{ code: 'bus', legIds: [bus] }] };
    const papers = papersToHand({ journeySnapshot, parts: [taxis, buses] } as Booking, ms(clock));
    return papers.map((paper) => ('ticket' in paper ? paper.ticket.code : 'pickup')).join(' ');
  };
  expect(handed([[first], [last]], '08:00')).toBe('pickup taxi0 bus pickup taxi1');
  expect(handed([[first], [last]], '09:40')).toBe('bus pickup taxi1 pickup taxi0');
  expect(handed([[first, last]], '08:00')).toBe('pickup taxi0 bus pickup');
  expect(handed([[first, last]], '09:40')).toBe('bus pickup taxi0 pickup');
});

it('calls a booking that fell through past only once its journey would have ended', () => {
  expect(['19:59', '20:00'].map((clock) => isCalledOff(expired, ms(clock)))).toEqual([true, false]);
  expect(isCalledOff(out, ms('08:00'))).toBe(false);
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
