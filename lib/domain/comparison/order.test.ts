import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { arbitraryOptions, SEEDED } from '@/testing/arbitrary-options';
import { journeyOf } from '@/testing/journeys';

import { assess } from './assessment';
import { orderBy, SORTS, type Measure } from './order';

function sorted(sort: Measure, options: Record<string, string>, timeType: 'depart' | 'arrive' = 'depart') {
  return Object.entries(options)
    .map(([id, text]) => assess(journeyOf(text, { id })))
    .sort(orderBy(sort, timeType))
    .map(({ journey }) => journey.id)
    .join(' ');
}

test('Cheapest puts whole prices first, then partial ones, then unknown ones', () => {
  expect(
    sorted('cheapest', {
      C: 'bus 09:00-09:20 £?',
      B: 'bus 09:00-09:30 £2.00 | taxi 09:30-09:40 £?',
      A: 'rail 09:00-10:00 £6.40',
    }),
  ).toBe('A B C');
});

test('ties go to the first to arrive, then to the later departure, then by id', () => {
  expect(
    sorted('fewestChanges', {
      D: 'bus 09:00-10:00',
      C: 'bus 09:00-10:00',
      B: 'bus 09:30-10:00',
      A: 'bus 09:00-09:50',
    }),
  ).toBe('A B C D');
});

test('for arrive-by, a tie goes to the arrival nearest the deadline', () => {
  expect(sorted('fastest', { early: 'bus 07:10-07:50', late: 'bus 08:10-08:50' }, 'arrive')).toBe('late early');
});

test('a family gives off less by one car than by bus, and one traveller more', () => {
  const greenest = (party) =>
    ['bus 09:00-10:00 35km', 'car 09:00-09:40 40km']
      .map((text) => assess(journeyOf(text, { party })))
      .sort(orderBy('greenest', 'depart'))
      .map(({ journey, co2Grams }) => `${journey.wayId} ${co2Grams}`);
  expect(greenest({ adults: 2, children: 2, busPass: 0 })).toEqual(['car 6800', 'bus 14000']);
  expect(greenest({ adults: 1, children: 0, busPass: 0 })).toEqual(['bus 3500', 'car 6800']);
});

test('a delay counts towards the duration, and a cancelled option comes last', () => {
  expect(
    sorted('fastest', { gone: 'rail 09:00-09:10 cancelled', late: 'rail 09:00-09:30 +12', bus: 'bus 09:00-09:35' }),
  ).toBe('bus late gone');
});

describe.each(SORTS.filter((sort) => sort !== 'best'))('%s', (sort) => {
  const order = orderBy(sort, 'depart');

  test('is a total order', () => {
    fc.assert(
      fc.property(arbitraryOptions(3, 3), ([a, b, c]) => {
        expect(order(a, a)).toBe(0);
        expect(order(a, b)).not.toBe(0);
        expect(Math.sign(order(a, b))).toBe(-Math.sign(order(b, a)));
        if (order(a, b) < 0 && order(b, c) < 0) expect(order(a, c)).toBeLessThan(0);
      }),
      SEEDED,
    );
  });

  test('gives one list whatever order the options came in', () => {
    fc.assert(
      fc.property(arbitraryOptions(2, 8), (options) => {
        expect([...options].reverse().sort(order)).toEqual([...options].sort(order));
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });
});
