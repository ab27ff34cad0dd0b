import { beforeAll, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import { SEARCH_WINDOW_MS } from '@/lib/domain/journey/query';
import { MODES } from '@/lib/domain/mode';

import { Refusal } from '../refusal';
import { BUS_STOPS } from '../sample/places';
import { expectSoundOptions } from '../testing/option-rules';
import { Dice } from '../testing/random-network';
import { cardsOf, samplePlanner } from '../testing/sample-planner';

const RUNS = 25;
const PLACES = [...BUS_STOPS.values()];

let network;
beforeAll(async () => {
  network = await samplePlanner();
});

/** Random searches on the sample, at any hour of a week, between points up to 3 km from a stop. */
function forRandomSearches(firstSeed, check) {
  for (let seed = firstSeed; seed < firstSeed + RUNS; seed++) {
    const dice = new Dice(seed);
    const [from, to] = dice.some(2, 2, () => {
      const [{ lat, lon }, spread] = [dice.pick(PLACES), dice.pick([0, 20, 20, 60, 250])];
      return { lat: lat + dice.between(-spread, spread) / 10_000, lon: lon + dice.between(-spread, spread) / 6000 };
    });
    const hour = dice.chance(0.8) ? dice.between(6, 20) : dice.between(0, 23);
    const time = new Date(Date.UTC(2027, 5, dice.between(1, 7), hour, dice.between(0, 59))).toISOString();
    const party = { adults: dice.between(1, 3), children: dice.between(0, 2), busPass: dice.between(0, 1) };
    const modes = MODES.filter((mode) => dice.chance(mode === 'bus' ? 0.8 : 0.55));
    const query = { from, to, time, timeType: dice.pick(['depart', 'arrive']), modes, party };
    const context = network.context(
      Date.parse(time) - dice.pick(query.timeType === 'depart' ? [0, 20] : [3, 20]) * HOUR_MS,
    );
    if (modes.length === 0 || (from.lat === to.lat && from.lon === to.lon)) continue;
    try {
      check(query, (changes) => network.planner.search({ ...query, ...changes }, context), context, dice);
    } catch (error) {
      if (error instanceof Refusal && error.body.code === 'unreachable') continue;
      throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
    }
  }
}

test('every option joins up, uses the modes asked for, adds up, and is priced alike for booking', () => {
  const seen = new Set();
  forRandomSearches(1000, (query, search, context) => {
    const options = search();
    expectSoundOptions(options, query);
    expect(cardsOf(options).length).toBeLessThanOrEqual(12);
    for (const option of options) {
      expect(Date.parse(option.departAt)).toBeGreaterThanOrEqual(context.now);
      const legIds = option.legs.map(({ id }) => id);
      expect(network.planner.reprice(option, legIds, query.party, context)).toEqual(option.legs);
      for (const { mode } of option.legs) seen.add(mode);
    }
  });
  expect([...seen].sort()).toEqual([...MODES].sort());
});

test('turning a mode on never loses the cheapest or the soonest option', () => {
  forRandomSearches(20_000, ({ modes, time, timeType }, search, _, dice) => {
    const added = dice.pick(MODES.filter((mode) => !modes.includes(mode)));
    if (!added || modes.every((mode) => mode === 'walk' || mode === 'cycle')) return;
    const [near, far] = timeType === 'depart' ? ['departAt', 'arriveAt'] : ['arriveAt', 'departAt'];
    const offsetMs = (instant) => Math.abs(Date.parse(instant) - Date.parse(time));
    const before = search().filter((option) => offsetMs(option[near]) < SEARCH_WINDOW_MS);
    const after = search({ modes: [...modes, added] });

    for (const measure of [(option) => option.totalPricePence ?? Infinity, (option) => offsetMs(option[far])]) {
      expect(Math.min(...after.map(measure))).toBeLessThanOrEqual(Math.min(...before.map(measure)));
    }
  });
});

test('every "if you miss it" equals a fresh search from that stop', () => {
  const modes = ['bus', 'rail', 'walk'];
  let checked = 0;
  forRandomSearches(300_000, (_, search, context) => {
    const journeys = cardsOf(search({ modes }))
      .slice(0, 3)
      .map(([journey]) => journey);
    network.planner.outlook({ journeys, modes }, context).forEach(({ missedChanges }, i) => {
      expect(missedChanges).toHaveLength(journeys[i].changes);
      for (const { legId, arriveAt } of missedChanges) {
        const leg = journeys[i].legs.find(({ id }) => id === legId);
        const time = new Date(Date.parse(leg.departAt) + MINUTE_MS).toISOString();
        const fresh = search({ from: leg.from, time, timeType: 'depart', modes });
        const soonest = Math.min(...fresh.map((option) => Date.parse(option.arriveAt)));
        if (arriveAt === null) expect(soonest - Date.parse(time)).toBeGreaterThan(3 * HOUR_MS);
        else expect(soonest).toBe(Date.parse(arriveAt));
        checked++;
      }
    });
  });
  expect(checked).toBeGreaterThan(RUNS);
});
