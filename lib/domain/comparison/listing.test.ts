// Reads the words of Results as a traveller would, and holds them to the planner's raw reply. It shares no rule with the app.
import { beforeAll, expect, test } from 'vitest';

import { badgeLabels, tradeOffText } from '@/lib/format/card';
import { forRandomSearches } from '@/server/testing/random-searches';
import { samplePlanner } from '@/server/testing/sample-planner';

import { assess } from './assessment';
import { listWays } from './listing';
import { SORTS } from './order';
import { foldWays } from './ways';

const RUNS = Number(process.env.PLANNER_SEARCHES ?? 50);

const minute = (instant) => Math.floor(Date.parse(instant) / 60_000);
const clock = (instant) => instant.slice(11, 16);
const minutesOf = (option) => minute(option.arriveAt) - minute(option.departAt);
const knownPence = ({ legs }) => legs.reduce((sum, leg) => sum + (leg.pricePence ?? leg.fromPence ?? 0), 0);
const uses = ({ legs }, ...modes) => legs.some(({ mode }) => modes.includes(mode));
const goesOnlyBy = (option, ...modes) =>
  uses(option, ...modes) && option.legs.every(({ mode }) => [...modes, 'walk'].includes(mode));

function gramsOf({ legs, party: { adults, children, busPass } }) {
  const heads = adults + children + busPass;
  const perKm = { bus: 100 * heads, rail: 35 * heads, drt: 120 * heads, taxi: 150, car: 170, car_club: 120 };
  return Math.round(legs.reduce((sum, leg) => sum + leg.distanceM * (perKm[leg.mode] ?? 0), 0) / 1000);
}

/** Less is better. What might be lower than a price counts against "cheapest". */
const FIGURES = {
  fastest: minutesOf,
  cheapest: knownPence,
  'lowest known price': ({ totalPricePence }) => totalPricePence ?? Infinity,
  'fewest changes': ({ changes }) => changes,
  greenest: gramsOf,
  'arrives first': ({ arriveAt }) => minute(arriveAt),
  'leaves last': ({ departAt }) => -minute(departAt),
};

const FIELDS = {
  '': () => true,
  ' without your car': (option) => !uses(option, 'car'),
  ' without your bike': (option) => !uses(option, 'cycle'),
  ' without your car or bike': (option) => !uses(option, 'car', 'cycle'),
  ' by bus': (option) => goesOnlyBy(option, 'bus'),
  ' by train': (option) => goesOnlyBy(option, 'rail'),
  ' by public transport': (option) => goesOnlyBy(option, 'bus', 'rail', 'drt'),
};

const SORT_FIGURES = {
  fastest: (option) => [minutesOf(option)],
  cheapest: (option) => [option.totalPricePence !== null ? 0 : knownPence(option) > 0 ? 1 : 2, knownPence(option)],
  fewestChanges: ({ changes }) => [changes],
  greenest: (option) => [gramsOf(option)],
};

function expectTrueBadge(label, way, options) {
  const [, claims, field = '', leaving] = /^(.+?)( (?:without|by) [a-z ]+)?(?:, leaving (\d\d:\d\d).*)?$/.exec(
    label.toLowerCase(),
  );
  const departures = leaving
    ? way.departures.filter(({ journey }) => clock(journey.departAt) === leaving)
    : [way.shown];
  const [winner] = departures.map(({ journey }) => journey);
  expect(FIELDS[field](winner), label).toBe(true);
  for (const claim of claims.split(' and ')) {
    expect(FIGURES[claim](winner), label).toBe(Math.min(...options.filter(FIELDS[field]).map(FIGURES[claim])));
    if (/cheapest|price/.test(claim)) expect(winner.totalPricePence, label).not.toBeNull();
  }
}

function expectTrueTradeOff(text, { journey }, cards) {
  const others = cards.filter((card) => card !== journey && uses(card, 'bus', 'rail', 'drt'));
  const named = others.filter((card) => text.endsWith(clock(card.departAt)));
  if (text.includes('than the')) expect(named, text).toHaveLength(1);
  const [, pounds = 0, less] = /£([\d.]+) (?:more|(less))/.exec(text) ?? [];
  const [, hours = 0, minutes = 0, quicker] =
    /(?:^|, )(?:(\d+) h ?)?(\d+)?(?: min)? ?(?:longer|(quicker))/.exec(text) ?? [];
  const holds = (other) =>
    minutesOf(journey) - minutesOf(other) === (quicker ? -1 : 1) * (60 * hours + Number(minutes)) &&
    (!pounds || knownPence(journey) - knownPence(other) === (less ? -1 : 1) * Math.round(100 * pounds)) &&
    (!pounds || (less ? journey : other).totalPricePence !== null);
  expect(named.some(holds), text).toBe(true);
}

function expectStrictOrder(sort, cards, options, timeType) {
  const compare = (a, b) => a.reduce((order, figure, index) => order || figure - b[index], 0);
  const keyOf = (option) => [
    ...SORT_FIGURES[sort](option),
    (timeType === 'depart' ? 1 : -1) * Date.parse(option.arriveAt),
    -Date.parse(option.departAt),
  ];
  expect(cards.map(keyOf), sort).toEqual(cards.map(keyOf).sort(compare));
  expect(SORT_FIGURES[sort](cards[0]), sort).toEqual(options.map(SORT_FIGURES[sort]).sort(compare)[0]);
}

let network;
beforeAll(async () => {
  network = await samplePlanner();
});

test('every badge and trade-off is true of every departure, and every sort is strict, on real replies', () => {
  const seen = new Set();
  forRandomSearches(network, 80_000, RUNS, ({ query, search, context, dice }) => {
    const options = search();
    if (options.length === 0) return;
    const assessed = options.map((option) => assess(option, { nowMs: context.now }));
    for (const sort of SORTS) {
      const chosenIds = sort === 'best' ? [dice.pick(options).id] : [];
      const sections = listWays(foldWays(assessed, query, sort, chosenIds), query, sort);
      const ways = sections.flatMap(({ ways: open, marginal }) => [...open, ...marginal]);
      const cards = ways.map(({ shown }) => shown.journey);
      expect(ways.flatMap(({ departures }) => departures)).toHaveLength(options.length);
      if (sort !== 'best') expectStrictOrder(sort, cards, options, query.timeType);
      for (const way of ways) {
        for (const label of badgeLabels(way, Infinity)) {
          expectTrueBadge(label.replace(/, (?!leaving)/g, ' and '), way, options);
          seen.add(label);
        }
        const tradeOff = way.tradeOff && tradeOffText(way.tradeOff);
        if (tradeOff) expectTrueTradeOff(tradeOff, way.shown, cards);
      }
    }
  });
  for (const words of [
    'Cheapest',
    'Fastest',
    'Greenest',
    'Leaves last',
    'without your car',
    'by public transport',
    'leaving',
  ]) {
    expect([...seen].join()).toContain(words);
  }
});
