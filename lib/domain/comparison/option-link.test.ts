import { beforeAll, expect, test } from 'vitest';

import { formatPrice } from '@/lib/format/amounts';
import { optionLine, sharedOption } from '@/lib/format/share-text';
import { forRandomSearches } from '@/server/testing/random-searches';
import { samplePlanner } from '@/server/testing/sample-planner';
import { at, journeyOf } from '@/testing/journeys';

import { openingOf } from '../journey/query';
import { queryFor, type Search } from '../journey/search-link';
import { travellersIn } from '../journey/travellers';
import { MODES } from '../mode';
import { assess } from './assessment';
import { hasTimetable } from './kinds';
import { findPick, optionsFromLink, optionsQueryString, searchOf } from './option-link';

const HOME = { name: 'Home', lat: 55.971234, lon: -3.171234, personal: true, key: 'k1' };
const SEARCH: Search = {
  from: HOME,
  to: { name: 'Melrose', lat: 55.6, lon: -2.72 },
  ...{ time: null, timeType: 'depart', modes: [...MODES], travellers: [{ age: 'adult' }] },
};

test('a link names its options by their refs', () => {
  const params = Object.fromEntries(
    new URLSearchParams(optionsQueryString(SEARCH, [{ ref: '1.w.a' }, { ref: '1.c.b' }])),
  );
  expect(optionsFromLink(params)).toEqual(['1.w.a', '1.c.b']);
  expect([{ ref: 'a,' }, { ref: 'a,b,c,d' }, { pick: 'X62~1811837400,rai' }, {}].flatMap(optionsFromLink)).toEqual([]);
});

test('a link of 0.1.0 finds its option, and is sure only when one alone answers to it', () => {
  const [first, second, train] = ['bus X62 09:10-11:34', 'bus X62 09:40-12:04', 'rail 09:10-10:08'].map((text) =>
    journeyOf(text),
  );
  const [pick] = optionsFromLink({ pick: `X62~${Date.parse(at('09:10')) / 1000}` });
  expect(findPick(pick, [train, second, first])).toEqual({ journey: first, sure: true });
  expect(findPick(pick, [first, { ...first, id: 'dearer' }])).toEqual({ journey: first, sure: false });
  expect(findPick(pick, [train, second])).toEqual({ journey: second, sure: false });
  expect(findPick(pick, [train])).toBeNull();
});

test('shared text starts at the first stop, and tells what has gone wrong', () => {
  const line = (live: string) => {
    const journey = journeyOf(`taxi 08:50-09:05 ~£9 | rail 09:11-10:06 £14.10${live} | bus 67 10:14-10:25 £2.10`);
    return optionLine(sharedOption(assess(journey), SEARCH, Date.parse(at('08:00'))), SEARCH);
  };
  expect(['', ' +12', ' cancelled'].map(line)).toEqual([
    '09:11–10:25, Train + Bus 67 from Waverley, 1 h 14, £16.20',
    '09:11, change missed, Train + Bus 67 from Waverley, £16.20. Train is 12 min late. The change at Galashiels can no longer be made',
    '09:11, cancelled, Train + Bus 67 from Waverley, £16.20. Train from Waverley is cancelled',
  ]);
});

let network;
beforeAll(async () => {
  network = await samplePlanner();
});

test('between two personal ends, a link opens what its text says, and that opens again from its own stops', () => {
  let checked = 0;
  forRandomSearches(network, 500, 15, ({ query, search, context }) => {
    const withEnds = (personal: boolean) => ({
      ...SEARCH,
      ...query,
      travellers: travellersIn(query),
      from: { ...HOME, personal },
      to: { ...HOME, personal },
    });
    for (const journey of search().filter(hasTimetable)) {
      const opened = network.planner.open({ ref: journey.ref, party: query.party }, context);
      const figures = ({ departMs, arriveMs, price }) => [departMs, arriveMs, formatPrice(price)];
      expect(figures(sharedOption(assess(journey), withEnds(true), context.now))).toEqual(figures(assess(opened)));

      const opening = openingOf(queryFor(searchOf(withEnds(false), opened), context.now));
      const again = network.planner.open({ ...opening, ref: opened.ref }, context);
      expect([again.id, again.legs]).toEqual([opened.id, opened.legs]);
      checked++;
    }
  });
  expect(checked).toBeGreaterThan(50);
});
