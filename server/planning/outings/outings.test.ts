import { expect, it } from 'vitest';

import type { LatLon } from '@/lib/domain/geo';
import type { Leg } from '@/lib/domain/journey/journey';
import { ONE_ADULT } from '@/lib/domain/journey/party';
import { SEARCH_WINDOW_MS } from '@/lib/domain/journey/query';
import { type Mode, MODES } from '@/lib/domain/mode';
import type { OpenOuting, OutingQuery } from '@/lib/domain/outing/outing';

import { modesOf, samplePlanner, told } from '../../testing/sample-planner';
import type { UnsignedOuting } from './outings';

const GALASHIELS = { lat: 55.6178, lon: -2.8054 };
const WAVERLEY = { lat: 55.952, lon: -3.189 };
const MELROSE = { lat: 55.5986, lon: -2.7209 };
const SELKIRK = { lat: 55.547, lon: -2.839 };
const PEEBLES = { lat: 55.652, lon: -3.19 };
const ST_ANDREWS = { lat: 56.3398, lon: -2.7967 };

const sample = await samplePlanner();
const context = sample.context('2027-06-01T08:00:00Z');
const planning = () => sample.planner.outings(context);

const at = (time: string): string => `2027-06-02T${time}:00+01:00`;

function queryOf(from: LatLon, to: LatLon, times: string, modes: readonly Mode[] = MODES): OutingQuery {
  const [time, back] = times.split(' ').map(at);
  const when = { time, timeType: 'depart', back: { time: back, timeType: 'depart' } } as const;
  return { from, to, ...when, modes: [...modes, 'walk'], party: ONE_ADULT };
}

function by(modes: string, query: OutingQuery): UnsignedOuting {
  const outing = planning()
    .search(query)
    .find(({ out }) => modesOf(out) === modes);
  if (!outing) throw new Error(`No outing goes by ${modes}.`);
  return outing;
}

function legsOf({ out, back }: UnsignedOuting): Leg[] {
  return [...out.legs, ...back.legs];
}

function bought(outing: UnsignedOuting): string[] {
  return legsOf(outing).flatMap(({ priceLines }) =>
    priceLines.flatMap(({ name, pence, ticket }) => (ticket?.use === 'bought' ? `${name} ${pence}` : [])),
  );
}

function opening({ from, to, party, travellers }: OutingQuery, { out, back }: UnsignedOuting): OpenOuting {
  return { from, to, party, travellers, refs: { out: out.ref, back: back.ref } };
}

it('buys the return that is good at both times, and not two singles', () => {
  expect(bought(by('rail', queryOf(GALASHIELS, WAVERLEY, '10:00 17:30')))).toEqual(['Off-Peak Day Return 1440']);
  expect(bought(by('rail', queryOf(GALASHIELS, WAVERLEY, '07:00 17:30')))).toEqual(['Anytime Day Return 2100']);
});

it('prices each traveller’s day, by train and by bus', () => {
  const query = queryOf(GALASHIELS, WAVERLEY, '07:00 17:30');
  query.travellers = [
    { age: 'adult', railcard: 'TST' },
    { age: 'adult', busPass: true },
  ];
  expect(bought(by('rail', query))).toEqual(['Anytime Day Return 1395', 'Anytime Day Return 2100']);
  expect(bought(by('bus', query))).toEqual(['Day ticket 1050']);
});

it('charges parking and a club car for the stay', () => {
  const charge = (mode: Mode, times: string, kind: string): number[] =>
    legsOf(by(mode, queryOf(GALASHIELS, WAVERLEY, times, [mode]))).flatMap(({ priceLines }) =>
      priceLines.flatMap((line) => (line.kind === kind ? line.pence : [])),
    );
  const [[brief], [allDay]] = [charge('car', '10:00 12:00', 'parking'), charge('car', '10:00 17:30', 'parking')];
  expect(brief).toBeGreaterThan(0);
  expect(allDay).toBeGreaterThan(brief);
  // From 10:00 until it is back in its bay at 18:38, by the quarter of an hour.
  expect(charge('car_club', '10:00 17:30', 'per_hour')).toEqual([8.75 * 760]);
});

it('takes demand-responsive transport both ways, each to be booked', () => {
  const outing = by('drt', queryOf(GALASHIELS, MELROSE, '10:00 14:00', ['drt']));
  expect(legsOf(outing).map(({ mode, bookable, pricePence }) => [mode, bookable, pricePence])).toEqual([
    ['drt', true, 350],
    ['drt', true, 350],
  ]);
});

it('gives the morning’s bus when the last has gone, after any way back that night', () => {
  const byBus = planning().search(queryOf(SELKIRK, WAVERLEY, '10:00 23:50', ['bus']));
  expect(byBus.map(({ back }) => back.departAt)).toEqual(['2027-06-03T06:18:00+01:00']);
  const [first] = planning().search(queryOf(SELKIRK, WAVERLEY, '10:00 23:50', ['bus', 'taxi']));
  expect(told(first.back)).toBe('00:23 N44 Mayfield centre taxi 01:44');
});

it('offers no way out that has no way back', () => {
  const query = queryOf(GALASHIELS, WAVERLEY, '10:00 17:30', ['rail']);
  // Nothing that arrives by then can leave after the way out has arrived.
  expect(planning().search({ ...query, back: { time: at('10:30'), timeType: 'arrive' } })).toEqual([]);
});

it('waits for the way out to arrive, where the time asked for the way back is sooner', () => {
  const { out, back } = by('car', queryOf(GALASHIELS, WAVERLEY, '10:00 10:30', ['car']));
  expect(Date.parse(back.departAt)).toBeGreaterThan(Date.parse(out.arriveAt));
});

it.each([
  ['Galashiels and Edinburgh', queryOf(GALASHIELS, WAVERLEY, '10:00 17:30'), 'car rail'],
  ['Peebles and St Andrews', queryOf(PEEBLES, ST_ANDREWS, '08:00 16:00'), 'cycle bus bus'],
  ['Edinburgh and Melrose', queryOf(WAVERLEY, MELROSE, '10:00 16:00'), 'car_club'],
])('brings every vehicle home, and opens each outing again as it was: %s', (_, query, expected) => {
  const outings = planning().search(query);
  expect(outings.map(({ out }) => modesOf(out))).toContain(expected);
  for (const outing of outings) {
    const kept = (legs: Leg[]): Leg[] => legs.filter(({ mode }) => ['car', 'cycle', 'car_club'].includes(mode));
    const left = kept(outing.out.legs).map(({ mode, from, to }) => ({ mode, from: to, to: from }));
    expect(kept(outing.back.legs).reverse()).toMatchObject(left);
    expect(Date.parse(outing.back.departAt)).toBeGreaterThan(Date.parse(outing.out.arriveAt));
    const { id, totalPricePence } = outing;
    expect(planning().open(opening(query, outing))).toMatchObject({ id, totalPricePence });
  }
});

it('sets aside a drive to the station that saves nothing, and never the drive all the way', () => {
  const query = queryOf(GALASHIELS, WAVERLEY, '10:00 17:30');
  expect([by('car rail', query).marginal, by('car', query).marginal]).toEqual([true, false]);
});

it.each([
  [GALASHIELS, WAVERLEY, '08:30 16:00'],
  [WAVERLEY, MELROSE, '09:00 15:00'],
  [PEEBLES, ST_ANDREWS, '08:00 15:00'],
])('lists an outing as cheap as any two journeys that one-way searches list make together: %#', (from, to, times) => {
  const query = { ...queryOf(from, to, times, ['bus', 'rail']), party: { adults: 1, children: 1, busPass: 1 } };
  const soon = (time: string, ends: Partial<OutingQuery> = {}): string[] =>
    sample.planner
      .search({ ...query, ...ends, time }, context)
      .flatMap(({ ref, departAt }) => (Date.parse(departAt) < Date.parse(time) + SEARCH_WINDOW_MS ? ref : []));
  const backs = soon(query.back.time, { from: to, to: from });
  const everyPair = soon(query.time).flatMap((out) =>
    backs.map((back) => planning().open({ ...query, refs: { out, back } })),
  );
  const least = (outings: UnsignedOuting[]): number =>
    Math.min(...outings.map((each) => each.totalPricePence ?? Infinity));
  expect(everyPair.length).toBeGreaterThan(3);
  expect(least(planning().search(query))).toBeLessThanOrEqual(least(everyPair));
});

it('will not open a way back that leaves the car behind', () => {
  const query = queryOf(GALASHIELS, WAVERLEY, '10:00 17:30');
  const mixed = { ...by('car', query), back: by('rail', query).back };
  expect(() => planning().open(opening(query, mixed))).toThrow('no longer on offer');
});

it('prices the whole day again for each other way back', () => {
  const query = queryOf(GALASHIELS, WAVERLEY, '10:00 17:30', ['rail', 'bus']);
  const asked = { ...opening(query, by('rail', query)), ...query.back, modes: query.modes };
  const choices = planning().choices({ ...asked, direction: 'back' });
  const pricesBy = (modes: string): Set<number> =>
    new Set(choices.filter(({ journey }) => modesOf(journey) === modes).map(({ price }) => price.pence));
  expect(pricesBy('rail')).toEqual(new Set([1440]));
  expect(pricesBy('bus')).toContain(1310 + 540);
});
