import { expect, test } from 'vitest';

import { distanceM } from '@/lib/domain/geo';
import { SEARCH_WINDOW_MS } from '@/lib/domain/journey/query';

import { KINDS, Oracle } from '../testing/oracle/oracle';
import { forRandomSearches } from '../testing/random-searches';
import { withoutRealData } from '../testing/real-data';
import { lothianPlanner, samplePlanner } from '../testing/sample-planner';

const [SAMPLE_SEARCHES, LOTHIAN_SEARCHES] = (process.env.ORACLE_SEARCHES ?? '8,1').split(',').map(Number);
const FIRST_SEED = Number(process.env.ORACLE_SEED ?? 1);

/** A journey to a point offshore ends at the shore. */
function ashore({ from, to }, [option]) {
  const moved = (asked, end) => (end && distanceM(asked, end) > 20 ? end : asked);
  return { from: moved(from, option?.legs[0].from), to: moved(to, option?.legs.at(-1).to) };
}

function expectTheOraclesWinners(network, count) {
  let compared = 0;
  forRandomSearches(network, FIRST_SEED, count, ({ query, context, search }) => {
    const options = search();
    const oracle = new Oracle(network.data, { ...query, ...ashore(query, options) }, context);
    const [near, far] = query.timeType === 'depart' ? ['departAt', 'arriveAt'] : ['arriveAt', 'departAt'];
    const offsetMs = (instant) => Math.abs(Date.parse(instant) - Date.parse(query.time));

    for (const [kind, modes] of Object.entries(KINDS)) {
      const own = options.filter(({ legs }) => legs.every(({ mode }) => modes.includes(mode)));
      const soonestSec = Math.min(...own.map((option) => offsetMs(option[far]) / 1000));
      const inWindow = own.filter((option) => offsetMs(option[near]) < SEARCH_WINDOW_MS);
      const cheapestPence = Math.min(...inWindow.map((option) => option.totalPricePence ?? Infinity));
      const expectedSec = oracle.soonestSec(modes);
      expect({ kind, soonestSec, cheapestPence }).toEqual({
        kind,
        soonestSec: expectedSec < Infinity ? expectedSec : soonestSec,
        cheapestPence: oracle.cheapestPence(modes, cheapestPence),
      });
      compared += Number(expectedSec < Infinity && cheapestPence < Infinity);
    }
  });
  expect(compared).toBeGreaterThan(count);
}

test('on the sample, the soonest and the cheapest of each kind are those of a search that tries everything', async () => {
  expectTheOraclesWinners(await samplePlanner(), SAMPLE_SEARCHES);
});

test.skipIf(withoutRealData)('and so they are on Lothian, with its streets', async () => {
  expectTheOraclesWinners(await lothianPlanner(), LOTHIAN_SEARCHES);
});

test('a party with too many sets of day tickets to follow still gets the cheapest by singles', async () => {
  forRandomSearches(await samplePlanner(), 1015, 1, ({ query, search }) => {
    expect(query.party).toEqual({ adults: 3, children: 2, busPass: 1 });
    expect(search().map(({ totalPricePence }) => totalPricePence)).toEqual(expect.arrayContaining([8125, 7241]));
  });
});
