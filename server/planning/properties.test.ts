import { beforeAll, expect, test } from 'vitest';

import { distanceM } from '@/lib/domain/geo';
import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import { SEARCH_WINDOW_MS } from '@/lib/domain/journey/query';
import { MODES } from '@/lib/domain/mode';

import { expectSoundOptions } from '../testing/option-rules';
import { forRandomSearches } from '../testing/random-searches';
import { cardsOf, samplePlanner, told } from '../testing/sample-planner';

const RUNS = Number(process.env.PLANNER_SEARCHES ?? 40);

let network;
beforeAll(async () => {
  network = await samplePlanner();
});

const needsOf = ({ legs }) => legs.map(({ mode }) => mode).filter((mode) => !['walk', 'bus', 'rail'].includes(mode));
const ridesOf = ({ legs }) =>
  legs.filter(({ tripId }) => tripId).map((leg) => [leg.tripId, leg.departAt, leg.fromName, leg.toName]);

test('every option joins up, uses the modes asked for, adds up, and is priced alike for booking', () => {
  const seen = new Set();
  forRandomSearches(network, 1000, RUNS, ({ query, search, context }) => {
    const options = search();
    expectSoundOptions(options, query);
    expect(cardsOf(options).length).toBeLessThanOrEqual(16);
    for (const option of options) {
      expect(Date.parse(option.departAt)).toBeGreaterThanOrEqual(context.now);
      const legIds = option.legs.map(({ id }) => id);
      expect(network.planner.reprice(option, legIds, option.travellers, context)).toEqual(option.legs);
      for (const { mode } of option.legs) seen.add(mode);
    }
  });
  expect([...seen].sort()).toEqual([...MODES].sort());
});

test('turning a mode on never loses the cheapest, soonest or most direct option of any kind', () => {
  forRandomSearches(network, 20_000, RUNS, ({ query: { time, timeType }, search, dice }) => {
    const added = dice.pick(MODES);
    const modes = MODES.filter((mode) => mode !== added && dice.chance(0.8));
    if (modes.every((mode) => mode === 'walk' || mode === 'cycle')) return;
    const [near, far] = timeType === 'depart' ? ['departAt', 'arriveAt'] : ['arriveAt', 'departAt'];
    const offsetMs = (instant) => Math.abs(Date.parse(instant) - Date.parse(time));
    const before = search({ modes }).filter((option) => offsetMs(option[near]) < SEARCH_WINDOW_MS);
    const after = search({ modes: [...modes, added] });

    for (const lacked of [[], ['car', 'cycle'], ['car', 'cycle', 'taxi', 'bike_hire', 'car_club']]) {
      for (const measure of [
        (option) => option.totalPricePence ?? Infinity,
        (option) => offsetMs(option[far]),
        (option) => option.changes,
      ]) {
        const best = (options) =>
          Math.min(...options.filter((option) => !needsOf(option).some((mode) => lacked.includes(mode))).map(measure));
        expect(best(after), `${added} added, ${measure}`).toBeLessThanOrEqual(best(before));
      }
    }
  });
});

test('no option is beaten by another that needs no more', () => {
  const walkM = ({ legs }) =>
    legs.reduce(
      (sum, leg) => sum + (['walk', 'cycle', 'bike_hire', 'car', 'car_club'].includes(leg.mode) ? leg.distanceM : 0),
      0,
    );
  const figures = (option) => [
    -Date.parse(option.departAt),
    Date.parse(option.arriveAt),
    option.totalPricePence ?? Infinity,
    option.changes,
    walkM(option),
  ];
  forRandomSearches(network, 40_000, RUNS, ({ search }) => {
    const options = search();
    const beats = (a, b) =>
      a !== b &&
      // An unknown price may be the lower.
      (a.totalPricePence === null) === (b.totalPricePence === null) &&
      needsOf(a).every((mode) => needsOf(b).includes(mode) || (mode === 'drt' && needsOf(b).length > 0)) &&
      figures(a).every((figure, at) => figure <= figures(b)[at]);
    expect(options.filter((option) => options.some((other) => beats(other, option))).map(told)).toEqual([]);
  });
});

test('every option opens again from its ref, with the same rides and price, and without its ends starts at its stop', () => {
  let opened = 0;
  forRandomSearches(network, 60_000, RUNS, ({ query: { from, to, party }, search, context }) => {
    for (const option of search()) {
      const again = network.planner.open({ ref: option.ref, from, to, party }, context);
      const ofTheSearch = { wayId: '', askedFor: '', marginal: false };
      expect({ ...again, ...ofTheSearch }).toEqual({ ...option, ...ofTheSearch });
      if (ridesOf(option).length === 0) continue;
      const shared = network.planner.open({ ref: option.ref, party }, context);
      expect(ridesOf(shared)).toEqual(ridesOf(option));
      expect(distanceM(shared.legs[0].from, option.legs.find(({ tripId }) => tripId).from)).toBe(0);
      expect(shared.legs.at(-1).tripId).not.toBeNull();
      opened++;
    }
  });
  expect(opened).toBeGreaterThan(3 * RUNS);
});

test('every "if you miss it" equals a fresh search from that stop', () => {
  const modes = ['bus', 'rail', 'walk'];
  let checked = 0;
  forRandomSearches(network, 300_000, RUNS, ({ search, context }) => {
    const journeys = cardsOf(search({ modes }))
      .slice(0, 3)
      .map(([journey]) => journey);
    network.planner.outlook({ journeys, refs: [], modes }, context).forEach(({ missedChanges }, i) => {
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
  expect(checked).toBeGreaterThan(RUNS / 2);
});
