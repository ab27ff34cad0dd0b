import { expect, test } from 'vitest';

import { co2Grams } from './totals';

test('a 10 km drive and 20 km by rail make 2,400 g of CO₂', () => {
  expect(
    co2Grams([
      { mode: 'car', distanceM: 10_000 },
      { mode: 'rail', distanceM: 20_000 },
    ]),
  ).toBe(2400);
});

test('CO₂ is rounded once, at the end', () => {
  expect(
    co2Grams([
      { mode: 'bus', distanceM: 1004 },
      { mode: 'bus', distanceM: 1004 },
    ]),
  ).toBe(201);
});
