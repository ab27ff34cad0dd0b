import { expect, it } from 'vitest';

import { journeyOf } from '@/testing/journeys';

import type { Leg } from '../journey/journey';
import { isSameRide } from './same-ride';

const legOf = (text: string, changes: Partial<Leg> = {}): Leg => ({ ...journeyOf(text).legs[0], ...changes });

it('takes two stretches of one train for one ride only if they overlap', () => {
  const train = (times: string, tripId = 'a') => legOf(`rail ${times}`, { tripId });
  const others = [train('09:30-10:30'), train('10:00-10:30'), train('09:00-10:00', 'b')];
  expect(others.map((other) => isSameRide(train('09:00-10:00'), other))).toEqual([true, false, false]);
});

it('takes a taxi for the same one a little later or with another firm, but not to elsewhere', () => {
  const taxi = legOf('taxi 09:00-09:20');
  const others = [
    legOf('taxi 09:15-09:35', { operatorId: 'other' }),
    legOf('taxi 09:16-09:36'),
    legOf('taxi 09:00-09:20', { to: { ...taxi.to, lat: taxi.to.lat + 0.01 } }),
  ];
  expect(others.map((other) => isSameRide(taxi, other))).toEqual([true, false, false]);
});
