import fc from 'fast-check';
import { expect, it } from 'vitest';

import { UNKNOWN_PENCE } from '../routing/transit/pricing';
import { faresOf, type PricedNetwork } from '../testing/priced-rides';
import { searchedPence } from '../testing/searched-fares';

// A journey of five rides, each on its own line, between random zones. Line i leaves at 10:00 + 20 i minutes.
const LINES = [0, 1, 2, 3, 4];
const ZONES = ['A', 'B', 'C'];
const STEP_SEC = 1200;
const RIDE_SEC = 600;
const clock = (minutes: number) => `${10 + Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

interface Ride {
  line: number;
  from: string;
  to: string;
}

const ends = fc.shuffledSubarray(ZONES, { minLength: 2, maxLength: 2 });
const journey = fc
  .tuple(...LINES.map(() => ends))
  .map((pairs) => pairs.map(([from, to], line): Ride => ({ line, from, to })));
const someLines = fc.subarray(LINES, { minLength: 1 });
const pence = fc.integer({ min: 0, max: 9 }).map((pounds) => pounds * 100);
const seconds = fc.option(fc.constantFrom(600, 1200, 2400, 3600), { freq: 2 });

const fareV1 = fc.record({
  pence,
  lines: someLines,
  transfers: fc.constantFrom(0, 1, 2, null),
  seconds,
  zones: fc.option(fc.tuple(fc.constantFrom(...ZONES), fc.constantFrom(...ZONES, '')), { freq: 2 }),
});
type FareV1 = typeof fareV1 extends fc.Arbitrary<infer T> ? T : never;

/** Two fares on the same terms for the same ride are a guess, not a choice, so there are none here. */
const tableV1 = fc.uniqueArray(fareV1, {
  minLength: 1,
  maxLength: 6,
  comparator: (a, b) =>
    a.transfers === b.transfers &&
    (a.transfers === 0 || a.seconds === b.seconds) &&
    a.zones?.[0] === b.zones?.[0] &&
    a.lines.some((line) => b.lines.includes(line)),
});

const group = fc.constantFrom('g', 'h');
const faresV2 = fc.record({
  legs: fc.array(fc.record({ group, lines: someLines, pence }), { minLength: 1, maxLength: 3 }),
  type: fc.constantFrom(0, 1, 2),
  rules: fc.uniqueArray(
    fc.record({ from: group, to: group, pence: pence.map((fee) => fee + 50), count: fc.constantFrom(-1, 1, 2) }),
    { selector: ({ from, to }) => from + to },
  ),
  seconds,
});
type FaresV2 = typeof faresV2 extends fc.Arbitrary<infer T> ? T : never;

function networkOf(rides: Ride[], files: Record<string, string[]>): Promise<PricedNetwork> {
  const timetable = rides.map(
    ({ line, from, to }) => `L${line}  ${from} ${clock(line * 20)}  ${to} ${clock(line * 20 + 10)}`,
  );
  return faresOf(timetable.join('\n'), {
    files: Object.fromEntries(Object.entries(files).map(([name, rows]) => [name, rows.join('\n')])),
  });
}

function filesV1(fares: FareV1[]): Record<string, string[]> {
  return {
    'fare_attributes.txt': [
      'fare_id,price,currency_type,transfers,transfer_duration',
      ...fares.map((fare, id) => `${id},${fare.pence / 100},GBP,${fare.transfers ?? ''},${fare.seconds ?? ''}`),
    ],
    'fare_rules.txt': [
      'fare_id,route_id,origin_id,destination_id',
      ...fares.flatMap((fare, id) => fare.lines.map((line) => `${id},L${line},${fare.zones ?? ','}`)),
    ],
  };
}

function filesV2({ legs, type, rules, seconds: limit }: FaresV2): Record<string, string[]> {
  return {
    'route_networks.txt': ['network_id,route_id', ...LINES.map((line) => `N${line},L${line}`)],
    'fare_products.txt': [
      'fare_product_id,amount,currency,fare_product_name',
      ...legs.map((leg, id) => `leg${id},${leg.pence / 100},GBP,Leg`),
      ...rules.map((rule, id) => `fee${id},${rule.pence / 100},GBP`),
    ],
    'fare_leg_rules.txt': [
      'leg_group_id,network_id,fare_product_id',
      ...legs.flatMap((leg, id) => leg.lines.map((line) => `${leg.group},N${line},leg${id}`)),
    ],
    'fare_transfer_rules.txt': [
      'from_leg_group_id,to_leg_group_id,fare_product_id,fare_transfer_type,transfer_count,duration_limit,duration_limit_type',
      ...rules.map(
        (rule, id) =>
          `${rule.from},${rule.to},fee${id},${type},${rule.count},${rule.from === rule.to ? (limit ?? '') : ''},0`,
      ),
    ],
  };
}

/** Tries every way of sharing the rides out among tickets. */
function cheapestV1(fares: FareV1[], rides: Ride[]): number {
  const covers = (fare: FareV1, some: Ride[]) => {
    const [first, last] = [some[0], some[some.length - 1]];
    const isInARow = last.line - first.line === some.length - 1;
    return (
      some.every((ride) => fare.lines.includes(ride.line)) &&
      some.length - 1 <= (fare.transfers ?? Infinity) &&
      (last.line - first.line) * STEP_SEC <= (fare.seconds ?? Infinity) &&
      (isInARow || (fare.zones === null && fare.transfers === null)) &&
      (fare.zones === null || (fare.zones[0] === first.from && ['', last.to].includes(fare.zones[1])))
    );
  };
  if (rides.length === 0) return 0;
  const [first, ...others] = rides;
  let least = UNKNOWN_PENCE + cheapestV1(fares, others);
  for (let chosen = 0; chosen < 2 ** others.length; chosen++) {
    const some = [first, ...others.filter((_, at) => chosen & (1 << at))];
    const price = Math.min(...fares.filter((fare) => covers(fare, some)).map((fare) => fare.pence));
    if (price === Infinity) continue;
    least = Math.min(
      least,
      price +
        cheapestV1(
          fares,
          rides.filter((ride) => !some.includes(ride)),
        ),
    );
  }
  return least;
}

/** Tries every leg rule on every ride, with and without each transfer, by the reference's table of transfer types. */
function cheapestV2(fares: FaresV2, line = 0, before?: { group: string; since: number; headPence: number }): number {
  if (line === LINES.length) return 0;
  const legs = fares.legs.filter((leg) => leg.lines.includes(line));
  if (legs.length === 0) return UNKNOWN_PENCE + cheapestV2(fares, line + 1);
  const totals = legs.flatMap((leg) => {
    const afresh = leg.pence + cheapestV2(fares, line + 1, { group: leg.group, since: line, headPence: leg.pence });
    const rule = fares.rules.find(({ from, to }) => from === before?.group && to === leg.group);
    if (!rule || !before) return [afresh];
    const since = rule.from === rule.to ? before.since : line;
    if (rule.count !== -1 && line - since > rule.count) return [afresh];
    if (since < line && (line - since) * STEP_SEC + RIDE_SEC > (fares.seconds ?? Infinity)) return [afresh];
    const added = rule.pence + [0, leg.pence, -before.headPence][fares.type];
    return [afresh, added + cheapestV2(fares, line + 1, { group: leg.group, since, headPence: 0 })];
  });
  return Math.min(...totals);
}

const written = (rides: Ride[]) => rides.map(({ line, from, to }) => `L${line} ${from} ${to}`);

function shownPence(network: PricedNetwork, rides: Ride[]): number {
  const legs = network.price(written(rides));
  for (const { pricePence, priceLines } of legs) {
    expect(priceLines.reduce((sum, line) => sum + line.pence, 0)).toBe(pricePence ?? 0);
  }
  return legs.reduce((sum, leg) => sum + (leg.pricePence ?? UNKNOWN_PENCE), 0);
}

function checkSearchPricing(network: PricedNetwork, rides: Ride[], expected: number): void {
  const found = searchedPence(network, [{ age: 'adult' }, { age: 'child' }], network.rides(written(rides)));
  expect(found).toEqual([2 * expected, 2 * expected]);
}

const RUNS = { seed: 4, numRuns: Number(process.env.FARE_RUNS ?? 120) };

it('finds the cheapest combination of Fares v1 tickets', async () => {
  const property = fc.asyncProperty(journey, tableV1, async (rides, fares) => {
    const network = await networkOf(rides, filesV1(fares));
    const expected = cheapestV1(fares, rides);
    expect(shownPence(network, rides)).toBe(expected);
    checkSearchPricing(network, rides, expected);
  });
  await fc.assert(property, RUNS);
});

it('finds the cheapest chain of Fares v2 transfers', async () => {
  const property = fc.asyncProperty(journey, faresV2, async (rides, fares) => {
    const network = await networkOf(rides, filesV2(fares));
    const expected = cheapestV2(fares);
    expect(shownPence(network, rides)).toBe(expected);
    checkSearchPricing(network, rides, expected);
  });
  await fc.assert(property, RUNS);
});
