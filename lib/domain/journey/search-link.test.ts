import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at } from '@/testing/journeys';

import { MODES } from '../mode';
import { queryFor, searchFromLink, searchQueryString, type Search } from './search-link';
import { travellersOf } from './travellers';

const SEARCH: Search = {
  from: { name: 'Bo’ness', lat: 56.01667, lon: -3.61667 },
  to: { name: 'Melrose', lat: 55.59907, lon: -2.72768 },
  time: null,
  timeType: 'depart',
  modes: [...MODES],
  travellers: [{ age: 'adult' }],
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
    travellers: fc
      .record({ adults: fc.nat(2), children: fc.nat(2), busPass: fc.integer({ min: 1, max: 2 }) })
      .map(travellersOf),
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

test('a link only counts the travellers, and the server is not told who they are', () => {
  const tickets = [{ kind: 'rail_season' as const, fromStationId: 'GAL', toStationId: 'EDB' }];
  const travellers: Search['travellers'] = [
    { id: 'me', age: 'adult', railcard: 'DIS', busPass: false, tickets },
    { id: 'p1', name: 'Dad', age: 'adult', busPass: true, tickets: [] },
    { age: 'child', busPass: true },
  ];
  const search = { ...SEARCH, travellers, partyKey: 'k1' };
  expect(searchQueryString(search)).toBe(`${searchQueryString(SEARCH)}&party=1,1,1&partyKey=k1`);
  expect(queryFor(search, 0).travellers).toStrictEqual([
    { age: 'adult', railcard: 'DIS', tickets },
    { age: 'adult', busPass: true },
    { age: 'child', busPass: true },
  ]);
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
