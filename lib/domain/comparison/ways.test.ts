import { expect, test } from 'vitest';

import { formatClock } from '@/lib/format/time';
import { at, journeyOf } from '@/testing/journeys';

import { assess } from './assessment';
import { gapInWindow, listWays } from './listing';
import { countWaysByMode, foldWays, withoutModes, type Way } from './ways';

const FROM_NINE = { time: at('09:00'), timeType: 'depart' } as const;
const BY_TEN = { time: at('10:00'), timeType: 'arrive' } as const;

const assessed = (...texts: string[]) => texts.map((text) => assess(journeyOf(text)));
const cards = (ways: Way[]) =>
  ways.map(({ shown, departures }) => {
    const times = [shown, ...departures.filter((each) => each !== shown)].map(({ departMs }) => formatClock(departMs));
    return [shown.journey.wayId, ...times].join(' ');
  });

const BUSES = ['bus 26 09:20-09:55 £2.20', 'bus 26 09:00-09:35 £2.20', 'bus 26 09:10-09:45 £2.20'];

test('a frequent bus is one card beside the train', () => {
  expect(cards(foldWays(assessed(...BUSES, 'rail 09:15-09:45 £7'), FROM_NINE))).toEqual([
    '26 09:00 09:10 09:20',
    'rail 09:15',
  ]);
});

test('arriving by a time, the card shows the last departure', () => {
  expect(cards(foldWays(assessed(...BUSES), BY_TEN))).toEqual(['26 09:20 09:00 09:10']);
});

test('a cheaper departure of the same way has a card of its own', () => {
  expect(cards(foldWays(assessed('rail 09:00-09:30 £12', 'rail 09:30-10:00 £7'), FROM_NINE))).toHaveLength(2);
});

test('a card keeps its departure when that is cancelled or late, unless the traveller chooses another', () => {
  const options = assessed('bus 26 09:00-09:35 cancelled', 'bus 26 09:10-09:45 +30', 'bus 26 09:20-09:55');
  const ids = options.map(({ journey }) => journey.id);
  expect(cards(foldWays(options, FROM_NINE))).toEqual(['26 09:00 09:10 09:20']);
  expect(cards(foldWays(options, FROM_NINE, 'best', [ids[2], ids[1], 'other']))).toEqual(['26 09:10 09:00 09:20']);
});

test('the clock moves a card on, until its last departure has gone', () => {
  const shownAt = (clock: string) => {
    const options = BUSES.map((text) => assess(journeyOf(text), { nowMs: Date.parse(at(clock)) }));
    const [{ shown }] = foldWays(options, FROM_NINE);
    return `${formatClock(shown.departMs)} ${shown.lapse}`;
  };
  expect(['09:00', '09:01', '09:21'].map(shownAt)).toEqual(['09:00 null', '09:10 null', '09:20 gone']);
});

test('under Fastest, a card shows its quickest departure', () => {
  const options = assessed('rail 09:00-09:50 £7', 'rail 09:30-10:05 £7');
  expect(cards(foldWays(options, FROM_NINE, 'fastest'))).toEqual(['rail 09:30 09:00']);
});

test('Best keeps the server’s order, folds what is marginal, and sets another day apart', () => {
  const options = [
    ...assessed('taxi 09:10-09:20 ~£9 | rail 09:30-10:00 £7', 'bus 60 30:10-31:00 £3'),
    assess(journeyOf('car 09:00-09:20 ~£2 | bus 1 09:30-10:40 £2', { marginal: true })),
    ...assessed('taxi 09:10-09:50 ~£40', 'car 09:00-09:40 ~£8'),
  ];
  const ways = foldWays(options, FROM_NINE);
  const told = (sort) =>
    listWays(ways, FROM_NINE, sort).map(({ key, ways: open, marginal }) =>
      [key, ...cards(open), ...cards(marginal).map((card) => `(${card})`)].join(', '),
    );
  expect(told('best')).toEqual([
    'public, taxi-rail 09:10, (car-1 09:00)',
    'doorToDoor, taxi 09:10, car 09:00',
    '2027-06-02, 60 06:10',
  ]);
  expect(told('cheapest')).toEqual(['sorted, 60 06:10, car-1 09:00, car 09:00, taxi-rail 09:10, taxi 09:10']);
  expect([ways, ways.slice(1, 2), foldWays(assessed(...BUSES), FROM_NINE)].map(gapInWindow)).toEqual([
    'nothingAlone',
    'nothing',
    null,
  ]);
});

test('hiding Walk hides only the way that is all walking', () => {
  const ways = foldWays(
    assessed('walk 09:00-09:40', 'walk 09:00-09:05 | bus 26 09:05-09:20', 'bus 1 09:00-09:10 | rail 09:15-09:25'),
    FROM_NINE,
  );
  expect(countWaysByMode(ways)).toEqual([
    { mode: 'bus', count: 2 },
    { mode: 'rail', count: 1 },
    { mode: 'walk', count: 1 },
  ]);
  expect(cards(withoutModes(ways, ['walk', 'rail']))).toEqual(['walk-26 09:00']);
});
