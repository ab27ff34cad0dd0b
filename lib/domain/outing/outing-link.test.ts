import { expect, test } from 'vitest';

import { at } from '@/testing/journeys';

import { searchFromLink, searchQueryString } from '../journey/search-link';
import { refsFromLink, refsText, searchBack, type ReturnSearch } from './outing-link';

const SEARCH: ReturnSearch = {
  from: { name: 'Leith', lat: 55.98, lon: -3.17 },
  to: { name: 'Melrose', lat: 55.59907, lon: -2.72768 },
  time: null,
  timeType: 'depart',
  back: { time: '2027-06-01T16:30:00Z', timeType: 'arrive' },
  modes: ['rail'],
  travellers: [{ age: 'adult' }],
};
const paramsOf = (text: string) => Object.fromEntries(new URLSearchParams(text));

test.each(['depart', 'arrive'] as const)('a link keeps a time to come back, to %s, and its outings', (timeType) => {
  const back = { ...SEARCH.back, timeType };
  const refs = [
    { out: 'a', back: 'b' },
    { out: 'a', back: 'c' },
  ];
  const params = paramsOf(searchQueryString({ ...SEARCH, back }, { ref: refsText(refs) }));
  expect([searchFromLink(params)?.back, refsFromLink(params)]).toEqual([back, refs]);
});

test.each(['a', 'a,', 'a,b,c', 'a,b,c,d,e,f,g,h'])('the refs %s are damaged', (ref) => {
  expect(refsFromLink({ ref })).toBeNull();
});

test('the way back is a search of its own, with no return', () => {
  const { back: _, ...rest } = SEARCH;
  const back = { time: at('17:30'), timeType: 'arrive' } as const;
  expect(searchBack({ ...SEARCH, back })).toEqual({ ...rest, ...back, from: SEARCH.to, to: SEARCH.from });
});
