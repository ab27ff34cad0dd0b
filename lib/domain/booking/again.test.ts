import { expect, test } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import { furtherTrips, searchAgain, searchBack } from './again';
import type { Booking } from './booking';

const bookingOf = (legs: string, rest = {}) =>
  ({
    journeySnapshot: journeyOf(legs),
    ...{ fromName: 'Stow', toName: 'Leith', status: 'confirmed', back: null },
    travellers: [{ age: 'adult', railcard: 'SRN' }],
    ...rest,
  }) as Booking;
const back = { journey: journeyOf('rail 17:00-18:00') };

test('a trip is booked again at the same times by the clock, for those who were booked', () => {
  const booking = bookingOf('rail 09:00-10:00', { back });
  const again = (now: string) => searchAgain(booking, Date.parse(now), 'Europe/London');
  expect(again('2027-11-05T08:30:00Z')).toMatchObject({
    time: '2027-11-05T09:00:00.000Z',
    back: { time: '2027-11-05T17:00:00.000Z' },
    travellers: booking.travellers,
  });
  expect(again('2027-11-05T09:01:00Z').time).toBe('2027-11-06T09:00:00.000Z');
  expect(again('2027-05-01T12:00:00Z').time).toBe(at('09:00'));
});

test('the way back starts on arrival, without a car that was left behind', () => {
  const search = searchBack(bookingOf('car 08:40-08:55 | rail 09:00-10:00'), Date.parse(at('08:00')));
  expect(search).toMatchObject({ from: { name: 'Leith' }, to: { name: 'Stow' }, time: at('10:00') });
  expect(search.modes).not.toContain('car');
});

test.each([
  [{}, '08:00', ['back']],
  [{}, '11:00', ['back', 'again']],
  [{ back }, '11:00', []],
  [{ back }, '19:00', ['again']],
  [{ status: 'pending' }, '08:00', []],
  [{ status: 'cancelled' }, '08:00', ['again']],
])('offers what can follow a booking (%#)', (rest, now, offered) => {
  expect(furtherTrips(bookingOf('rail 09:00-10:00', rest), Date.parse(at(now)))).toEqual(offered);
});
