import { expect, test } from 'vitest';

import { formatClock } from '@/lib/format/time';
import { journeyOf } from '@/testing/journeys';

import { assess } from './assessment';
import { countWaysByMode, foldWays, wayKey, withoutModes, type Way } from './ways';

const assessed = (...texts: string[]) => texts.map((text) => assess(journeyOf(text)));
const cards = (ways: Way[]) =>
  ways.map(({ shown, others }) =>
    [shown.journey.wayId, ...[shown, ...others].map(({ departMs }) => formatClock(departMs))].join(' '),
  );

const BUSES = ['bus 26 09:20-09:55 £2.20', 'bus 26 09:00-09:35 £2.20', 'bus 26 09:10-09:45 £2.20'];

test('a frequent bus is one card beside the train', () => {
  expect(cards(foldWays(assessed(...BUSES, 'rail 09:15-09:45 £7'), 'depart'))).toEqual([
    '26 09:00 09:10 09:20',
    'rail 09:15',
  ]);
});

test('arriving by a time, the card shows the last departure', () => {
  expect(cards(foldWays(assessed(...BUSES), 'arrive'))).toEqual(['26 09:20 09:00 09:10']);
});

test('a cheaper departure of the same way has a card of its own', () => {
  expect(cards(foldWays(assessed('rail 09:00-09:30 £12', 'rail 09:30-10:00 £7'), 'depart'))).toHaveLength(2);
});

test('a cancelled departure gives way to the next, unless the traveller chose it', () => {
  const options = assessed('bus 26 09:00-09:35 cancelled', 'bus 26 09:10-09:45');
  const [{ journey }] = options;
  expect(cards(foldWays(options, 'depart'))).toEqual(['26 09:10']);
  expect(cards(foldWays(options, 'depart', { [wayKey(journey)]: journey.id }))).toEqual(['26 09:00 09:10']);
});

test('hiding Walk hides only the way that is all walking', () => {
  const ways = foldWays(
    assessed('walk 09:00-09:40', 'walk 09:00-09:05 | bus 26 09:05-09:20', 'bus 1 09:00-09:10 | rail 09:15-09:25'),
    'depart',
  );
  expect(countWaysByMode(ways)).toEqual([
    { mode: 'bus', count: 2 },
    { mode: 'rail', count: 1 },
    { mode: 'walk', count: 1 },
  ]);
  expect(cards(withoutModes(ways, ['walk', 'rail']))).toEqual(['walk-26 09:00']);
});
