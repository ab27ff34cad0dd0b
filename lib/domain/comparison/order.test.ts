import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { arbitraryOptions, SEEDED } from '@/testing/arbitrary-options';
import { journeyOf } from '@/testing/journeys';

import { assess } from './assessment';
import { orderBy, SORTS, type Sort } from './order';

function sorted(sort: Sort, options: Record<string, string>) {
  return Object.entries(options)
    .map(([id, text]) => assess(journeyOf(text, { id })))
    .sort(orderBy(sort))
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

test('a delay counts towards the duration, and a cancelled option comes last', () => {
  expect(
    sorted('fastest', { gone: 'rail 09:00-09:10 cancelled', late: 'rail 09:00-09:30 +12', bus: 'bus 09:00-09:35' }),
  ).toBe('bus late gone');
});

describe.each(SORTS)('%s', (sort) => {
  const order = orderBy(sort);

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
