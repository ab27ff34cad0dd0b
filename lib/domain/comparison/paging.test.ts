import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import { ONE_ADULT } from '../journey/party';
import { SEARCH_WINDOW_MS, type JourneyQuery } from '../journey/query';
import { adjoiningPage, adjoiningQuery, type Direction, type Page } from './paging';

const NOW = Date.parse(at('06:00'));
const point = { lat: 55.9, lon: -3.2 };
const queryAt = (clock: string, timeType: JourneyQuery['timeType'] = 'depart'): JourneyQuery => ({
  from: point,
  to: point,
  time: at(clock),
  timeType,
  modes: ['bus'],
  party: ONE_ADULT,
});
const clock = (minutes: number) => `${Math.floor(minutes / 60)}:${minutes % 60}`;

/** A server over a list of half-hour buses. When a window is empty, it answers with the next that is not. */
function serverOf(departuresMin: number[]) {
  const buses = departuresMin.map((minutes) => journeyOf(`bus 1 ${clock(minutes)}-${clock(minutes + 30)}`));
  return async (query: JourneyQuery) => {
    const sinceMs = (bus: (typeof buses)[number]) =>
      query.timeType === 'depart'
        ? Date.parse(bus.departAt) - Date.parse(query.time)
        : Date.parse(query.time) - Date.parse(bus.arriveAt);
    const ahead = buses.filter((bus) => sinceMs(bus) >= 0);
    const firstMs = Math.min(...ahead.map(sinceMs));
    return ahead.filter((bus) => sinceMs(bus) < (firstMs < SEARCH_WINDOW_MS ? 0 : firstMs) + SEARCH_WINDOW_MS);
  };
}

test('paging both ways shows every departure once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(
        fc.integer({ min: 37, max: 130 }).map((tens) => tens * 10),
        { maxLength: 12 },
      ),
      fc.constantFrom('depart', 'arrive'),
      async (departuresMin, timeType) => {
        const search = serverOf(departuresMin);
        const query = queryAt('13:00', timeType);
        const first: Page = { query, options: await search(query) };
        const shown = [first];
        for (const direction of ['earlier', 'later'] as Direction[]) {
          let page = first;
          for (let step = 0; step < 8; step++) {
            const next = await adjoiningPage({ from: page, direction, shown, search, nowMs: NOW });
            if (!next) break;
            shown.push((page = next));
          }
        }
        expect(
          shown
            .flatMap(({ options }) => options)
            .map(({ departAt }) => departAt)
            .sort(),
        ).toEqual(departuresMin.map((minutes) => at(clock(minutes))).sort());
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
});

test('Later goes on past the morning buses that tonight’s page has already offered', async () => {
  const search = serverOf([1840, 1900, 1960, 2020]);
  const taxiAndBus = journeyOf('taxi 22:48-23:30 | bus X7 23:32-24:40');
  const tonight = { query: queryAt('22:30'), options: [taxiAndBus, ...(await search(queryAt('22:30')))] };
  const later = await adjoiningPage({ from: tonight, direction: 'later', shown: [tonight], search, nowMs: NOW });
  expect(later?.options.map(({ departAt }) => departAt)).toEqual([at('32:40'), at('33:40')]);
});

test('Earlier stops at the present', () => {
  const page = { query: queryAt('07:00'), options: [] };
  expect(adjoiningQuery(page, 'earlier', NOW)?.time).toBe(at('06:00'));
  expect(adjoiningQuery({ ...page, query: queryAt('06:00') }, 'earlier', NOW)).toBeNull();
});
