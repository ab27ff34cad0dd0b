import { expect, it } from 'vitest';

import { MINUTE_MS } from '@/lib/domain/instant';
import type { WayOn } from '@/lib/domain/rescue/ways-on';

import { journeyOf } from '../../testing/bookings/journeys';
import { costOf, lostSecOf } from './ranking';

/** Its rides are of 10 km, and are paid for on the day. */
function way(extraPence: number, onTheDay?: string): Pick<WayOn, 'extraPence' | 'legs'> {
  const legs = onTheDay ? journeyOf(onTheDay, new Date(0), (leg) => ({ ...leg, bookable: false })).legs : [];
  return { extraPence, legs };
}

const minutesFor = (priced: ReturnType<typeof way>, partySize = 1): number => costOf(priced, 0, partySize) / 60;

it('values money as the planner does, at £12 an hour for each traveller, and money back at nothing', () => {
  expect([minutesFor(way(1200)), minutesFor(way(1200), 4), minutesFor(way(-1200))]).toEqual([60, 15, 0]);
  expect(minutesFor(way(-100, 'bus 300'))).toBe(10);
});

it('guesses an unknown price as the planner does: a fare a head for each ride, and a taxi by its distance', () => {
  expect([minutesFor(way(0, 'bus ?')), minutesFor(way(0, 'bus ?'), 4)]).toEqual([20, 20]);
  expect([minutesFor(way(0, 'bus ?, rail ?')), minutesFor(way(0, 'taxi ?'))]).toEqual([40, 100]);
});

it('minds leaving early more than arriving late, and other means more than a short wait', () => {
  const at = (minutes: number) => ({ departMs: minutes * MINUTE_MS, arriveMs: (minutes + 60) * MINUTE_MS });
  const lostMin = (minutes: number, isAsChosen = true): number => lostSecOf(at(0), at(minutes), isAsChosen) / 60;
  expect([lostMin(20), lostMin(-20), lostMin(0, false)]).toEqual([20, 40, 30]);
});
