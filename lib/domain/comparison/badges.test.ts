import { expect, test } from 'vitest';

import { badgeLabels } from '@/lib/format/card';
import { at, journeyOf } from '@/testing/journeys';

import { assess } from './assessment';
import { listWays } from './listing';
import { foldWays } from './ways';

/** Each card's labels, in the order of the options. */
function labels(texts: string[], timeType: 'depart' | 'arrive' = 'depart', now = '08:00') {
  const asked = { time: at(timeType === 'depart' ? '09:00' : '10:00'), timeType };
  const options = texts.map((text) => assess(journeyOf(text), { nowMs: Date.parse(at(now)) }));
  const ways = foldWays(options, asked);
  const listed = listWays(ways, asked, 'best').flatMap((section) => section.ways);
  return ways.map(({ key }) => badgeLabels(listed.find((way) => way.key === key)!));
}

test('only a whole price can be the cheapest, and only the lowest known beside one that might be lower', () => {
  expect(labels(['rail 09:00-10:00 £6.40', 'bus 09:00-09:30 £2.00 | taxi 09:30-09:40 £?'])[0]).toContain(
    'Lowest known price',
  );
  expect(labels(['rail 09:00-10:00 £6.40', 'bus 09:00-09:30 £7.00 | taxi 09:30-09:40 £?'])[0]).toContain('Cheapest');
  expect(labels(['bus 09:00-09:20 £?', 'rail 09:00-09:15 £?']).join()).not.toMatch(/Cheapest|Lowest/);
});

test('when a car, bike or taxi wins, the best without it is marked too', () => {
  expect(
    labels([
      'car 09:00-10:08 ~£9.50 60km',
      'cycle 09:00-13:00 60km',
      'taxi 09:10-10:20 ~£90 60km',
      'rail 09:11-10:08 £14.10 56km | bus 67 10:14-10:27 £2.10 3km',
      'bus X62 09:10-11:34 £5.80 69km',
    ]),
  ).toEqual([
    ['Fastest'],
    ['Cheapest', 'Greenest'],
    ['Fastest without your car'],
    ['Fastest by public transport'],
    ['Cheapest and fewest changes by public transport'],
  ]);
});

test('a folded departure that wins is named', () => {
  expect(labels(['rail 09:00-09:50 £7', 'rail 09:30-10:00 £7', 'bus 09:05-09:45 £2.20'])[0]).toContain(
    'Fastest, leaving 09:30',
  );
});

test('the timeliest is marked when it wins nothing else', () => {
  expect(labels(['rail 09:40-10:10 £2', 'bus 09:05-09:50 £2.20'])[1]).toEqual(['Arrives first']);
  expect(labels(['rail 09:00-09:30', 'bus 09:10-09:55 £2'], 'arrive')[1]).toEqual(['Leaves last']);
});

test('a lone way wears nothing, and nor does one that is cancelled or has gone', () => {
  expect(labels(['bus 09:00-09:20 £2', 'bus 09:30-09:55 £2'])).toEqual([[]]);
  const others = ['bus 1 09:20-10:00 £5', 'bus 2 09:20-10:10 £6'];
  expect(labels(['rail 09:05-09:15 £1 cancelled', ...others]).slice(0, 2)).toEqual([[], ['Cheapest', 'Fastest']]);
  expect(labels(['rail 09:05-09:15 £1', ...others], 'depart', '09:06').slice(0, 2)).toEqual([
    [],
    ['Cheapest', 'Fastest'],
  ]);
});
