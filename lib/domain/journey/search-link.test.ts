import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at } from '@/testing/journeys';

import { MODES } from '../mode';
import { ONE_ADULT } from './party';
import { queryFor, searchFromLink, searchQueryString, type Search } from './search-link';

const SEARCH: Search = {
  from: { name: 'Bo’ness', lat: 56.01667, lon: -3.61667 },
  to: { name: 'Melrose', lat: 55.59907, lon: -2.72768 },
  time: null,
  timeType: 'depart',
  modes: [...MODES],
  party: ONE_ADULT,
};
const paramsOf = (text: string) => Object.fromEntries(new URLSearchParams(text));

test('a link leaves out the defaults', () => {
  expect(searchQueryString(SEARCH)).toBe(
    'from=Bo%E2%80%99ness&fromAt=56.01667,-3.61667&to=Melrose&toAt=55.59907,-2.72768',
  );
});

test('a link reopens the search that made it', () => {
  const change = fc.record({
    from: fc.string({ unit: 'grapheme', maxLength: 20 }).map((name) => ({ ...SEARCH.from, name })),
    time: fc.constant('2027-06-01T08:30:00Z'),
    timeType: fc.constantFrom('depart', 'arrive'),
    modes: fc.subarray([...MODES], { minLength: 1 }),
    party: fc.record({ adults: fc.nat(2), children: fc.nat(2), busPass: fc.integer({ min: 1, max: 2 }) }),
  });
  fc.assert(
    fc.property(change, (changed) => {
      const search = { ...SEARCH, ...changed };
      expect(searchFromLink(paramsOf(searchQueryString(search)))).toEqual(search);
    }),
    { seed: 2027 },
  );
});

test('a link holds neither the sender’s position nor their own name for it', () => {
  const home = { name: 'Mum’s flat', lat: 55.971234, lon: -3.171234, personal: true };
  expect(searchQueryString({ ...SEARCH, preferences: { stepFree: true } })).toBe(searchQueryString(SEARCH));
  const near = { name: 'Leith', lat: 55.98, lon: -3.17 };
  expect(paramsOf(searchQueryString({ ...SEARCH, from: { ...home, near } }))).toMatchObject({
    from: 'Leith',
    fromAt: '55.98,-3.17',
  });
  expect(searchQueryString({ ...SEARCH, to: home })).toMatch(/&fromAt=[^&]+&toAt=55\.97,-3\.17$/);
});

test.each([
  { fromAt: '56.0' },
  { toAt: undefined },
  { toAt: '95,0' },
  { modes: 'bus,ufo' },
  { party: '7' },
  { depart: 'soon' },
])('a damaged link is refused: %o', (damage) => {
  expect(searchFromLink({ ...paramsOf(searchQueryString(SEARCH)), ...damage })).toBeNull();
});

test('a time that has passed is searched from now', () => {
  const nowMs = Date.parse(at('12:00'));
  expect(queryFor({ ...SEARCH, time: at('09:00'), timeType: 'arrive' }, nowMs)).toMatchObject({
    time: at('12:00'),
    timeType: 'depart',
  });
  expect(queryFor({ ...SEARCH, time: at('15:00'), timeType: 'arrive' }, nowMs)).toMatchObject({
    time: at('15:00'),
    timeType: 'arrive',
  });
});
