import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Traveller } from '@/lib/domain/journey/travellers';

import { UNKNOWN_PENCE } from '../routing/transit/pricing';
import { faresOf } from '../testing/priced-rides';
import { searchedPence } from '../testing/searched-fares';
import { railFeedOf, restriction } from '../testing/rail-feed';

// A day out along one line: a bus to A, up to three trains, and a bus on; then the same in reverse.
// The oracle below knows only the rules as a ticket office would state them, and tries every set of tickets.
const STATIONS = ['AAA', 'BBB', 'CCC', 'DDD'];
const PAIRS = [0, 1, 2].flatMap((from) => [1, 2, 3].filter((to) => to > from).map((to) => [from, to]));
const DATES = ['2027-06-01', '2027-06-02'];

interface Ride {
  line: string;
  /** Null for a bus. */
  stations: [number, number] | null;
  isBack: boolean;
  minutes: number;
  day: number;
}

/** Some rides in a row, or for a return or a day ticket several such, and what one ticket for them costs. */
interface Ticket {
  rides: number;
  pence: number;
}

const price = (min: number, max: number) =>
  fc.option(
    fc.integer({ min, max }).map((tens) => tens * 10),
    { freq: 5 },
  );
const railFares = fc.record({
  SDS: price(10, 250),
  CDS: price(10, 250),
  SDR: price(30, 400),
  CDR: price(10, 300),
  SVR: price(30, 450),
});
const traveller: fc.Arbitrary<Traveller> = fc.record({
  age: fc.constantFrom('adult', 'adult', 'child'),
  busPass: fc.constantFrom(false, false, true),
  railcard: fc.constantFrom(null, null, null, 'YNG', 'SRN', '2TR', '2TR', 'FAM', 'DIS'),
  tickets: fc.constantFrom<Traveller['tickets'][]>(
    ...[[], [], [], [], []],
    [{ kind: 'rail_season', fromStationId: 'AAA', toStationId: 'BBB' }],
    [{ kind: 'operator', operatorId: 'test:buses', until: DATES[0] }],
  ),
});
const dayOut = fc.record({
  fares: fc.tuple(...PAIRS.map(() => railFares)),
  bus: fc.record({
    adultPence: fc.constant(200),
    childPence: fc.constant(100),
    dayPence: fc.integer({ min: 300, max: 900 }),
    childDayPence: fc.integer({ min: 150, max: 450 }),
  }),
  changes: fc.tuple(fc.subarray([1, 2]), fc.subarray([1, 2])),
  outHour: fc.constantFrom(8, 9, 11),
  backHour: fc.constantFrom(8, 15, 16, 19),
  parties: fc.array(fc.array(traveller, { minLength: 1, maxLength: 5 }), { minLength: 6, maxLength: 6 }),
});
type DayOut = typeof dayOut extends fc.Arbitrary<infer T> ? T : never;

function ridesOf({ changes, outHour, backHour }: DayOut): Ride[] {
  return [false, true].flatMap((isBack) => {
    const calls = [0, ...changes[Number(isBack)], 3];
    if (isBack) calls.reverse();
    const trains = calls.slice(1).map((to, at): Ride['stations'] => [calls[at], to]);
    return [null, ...trains, null].map((stations, at) => ({
      line: `${isBack ? 'Back' : 'Out'}${at}`,
      stations,
      isBack,
      minutes: (isBack ? backHour : outHour) * 60 + at * 25,
      day: Number(isBack && backHour === 8),
    }));
  });
}

const clock = (minutes: number) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
const endsOf = ({ stations }: Ride) => stations?.map((station) => STATIONS[station]) ?? ['Home', 'Town'];

function networkOf({ fares, bus }: DayOut, rides: Ride[]) {
  const timetable = rides.map((ride) => {
    const [from, to] = endsOf(ride);
    return `${ride.line}${ride.stations ? ' [rail]' : ''}  ${from} ${clock(ride.minutes)}  ${to} ${clock(ride.minutes + 20)}`;
  });
  const flows = PAIRS.flatMap(([from, to], at) => {
    const sold = Object.entries(fares[at]).flatMap(([code, pence]) =>
      pence ? `${code} ${pence} ${code[0] === 'C' ? 'H1' : ''}`.trim() : [],
    );
    return sold.length > 0 ? `${STATIONS[from]}=${STATIONS[to]} ${sold.join(', ')}` : [];
  });
  const routes = rides.map(({ line, stations }) => `${line},${stations ? 'trains,2' : 'buses,3'}`);
  const agency = (id: string) => `${id},${id},https://example.org,Europe/London`;
  return faresOf([...timetable, 'Spare [rail]  XXX 5:00  YYY 5:10  AAA 5:20  BBB 5:30'].join('\n'), {
    files: {
      'agency.txt': ['agency_id,agency_name,agency_url,agency_timezone', agency('trains'), agency('buses')].join('\n'),
      'routes.txt': ['route_id,agency_id,route_type', ...routes, 'Spare,trains,2'].join('\n'),
    },
    fares: [{ agency: 'buses', ...bus }],
    railFares: railFeedOf({
      stations: [...STATIONS, 'XXX', 'YYY'],
      flows: [...flows, 'XXX=YYY SDS 100'],
      more: { RST: restriction('H1', 'O04300914D', 'R04300914D', 'O16431758DCCC', 'R16431758DCCC') },
    }),
  });
}

/** What some people pay together for a train ticket, whose ways start with these rides. */
function railPence(fare: number, group: Traveller[], starts: Ride[]): number {
  const off = (percent: number) => Math.floor((fare * (1000 - percent * 10)) / 5000) * 5;
  const startsBefore = (minutes: number) => starts.some((ride) => ride.minutes < minutes);
  const plain = group.reduce((sum, { age }) => sum + (age === 'child' ? off(50) : fare), 0);
  const card = group[0].railcard;
  const adults = group.filter(({ age }) => age === 'adult').length;
  const children = group.length - adults;
  const third = Math.floor((fare * 666) / 5000) * 5;
  let carded = plain;
  if (card === 'SRN' || card === 'DIS') carded = adults * third + children * off(50);
  if (card === 'YNG' && adults === 1) carded = startsBefore(600) ? Math.max(third, 1200) : third;
  if (card === '2TR' && adults === 2 && !startsBefore(570)) carded = 2 * third;
  if (card === 'FAM' && adults > 0 && children > 0)
    carded = adults * third + children * Math.min(fare, Math.max(100, off(80)));
  return Math.min(plain, carded);
}

function trainTickets({ fares }: DayOut, rides: Ride[], group: Traveller[]): Ticket[] {
  const between = (a: number, b: number) =>
    fares[PAIRS.findIndex(([from, to]) => from === Math.min(a, b) && to === Math.max(a, b))];
  const worth = (a: number, b: number) => Math.max(between(a, b).SDS ?? -1, between(a, b).CDS ?? -1);
  const runs = rides.flatMap((first, start) =>
    rides.slice(start).flatMap((last, length) => {
      const run = rides.slice(start, start + length + 1);
      if (!first.stations || !last.stations || run.some((ride) => !ride.stations)) return [];
      const [from, to] = [first.stations[0], last.stations[1]];
      const parts = run.slice(1).flatMap(({ stations }) => [worth(from, stations![0]), worth(stations![0], to)]);
      if (parts.some((part) => part === -1 || part > worth(from, to))) return [];
      const leavesCInPeak = run.some(
        ({ stations, minutes }) => stations![0] === 2 && minutes >= 1003 && minutes <= 1078,
      );
      return {
        first,
        from,
        to,
        isOffPeak: first.minutes > 554 && !leavesCInPeak,
        bits: (2 ** run.length - 1) << start,
      };
    }),
  );
  return runs.flatMap((out) =>
    Object.entries(between(out.from, out.to)).flatMap(([code, fare]) => {
      if (fare === null || (code[0] === 'C' && !out.isOffPeak)) return [];
      const backs = runs.filter(
        (back) =>
          code[2] === 'R' &&
          !out.first.isBack &&
          back.first.isBack &&
          back.from === out.to &&
          back.to === out.from &&
          (code[0] !== 'C' || back.isOffPeak) &&
          (code === 'SVR' || back.first.day === 0),
      );
      return [
        { rides: out.bits, pence: railPence(fare, group, [out.first]) },
        ...backs.map((back) => ({
          rides: out.bits | back.bits,
          pence: railPence(fare, group, [out.first, back.first]),
        })),
      ];
    }),
  );
}

/** The least that some tickets cost which cover each of a set of rides exactly once. */
function cheapest(tickets: Ticket[], rides: number): number {
  if (rides === 0) return 0;
  const first = rides & -rides;
  const usable = tickets.filter((ticket) => ticket.rides & first && (ticket.rides & ~rides) === 0);
  return Math.min(
    UNKNOWN_PENCE + cheapest(tickets, rides ^ first),
    ...usable.map((each) => each.pence + cheapest(tickets, rides ^ each.rides)),
  );
}

const bitsOf = (rides: Ride[], isWanted: (ride: Ride) => boolean) =>
  rides.reduce((bits, ride, at) => bits | (Number(isWanted(ride)) << at), 0);

function busPence({ bus }: DayOut, rides: Ride[], { age, busPass, tickets }: Traveller): number {
  if (busPass) return 0;
  const [single, day] = age === 'adult' ? [bus.adultPence, bus.dayPence] : [bus.childPence, bus.childDayPence];
  const onDay = (number: number) =>
    Math.min(day, single * rides.filter((ride) => !ride.stations && ride.day === number).length);
  return (tickets?.[0]?.kind === 'operator' ? 0 : onDay(0)) + onDay(1);
}

/** Those who share a card, with its holder first, and everyone else alone. */
function groupsOf(party: Traveller[], canShare: (one: Traveller) => boolean): Traveller[][] {
  const left = [...party];
  const groups: Traveller[][] = [];
  for (const card of ['FAM', '2TR', 'DIS']) {
    for (const holder of party.filter((one) => one.railcard === card && (one.age === 'adult' || card === 'DIS'))) {
      if (!left.includes(holder) || !canShare(holder)) continue;
      const joins = (one: Traveller) =>
        one !== holder &&
        canShare(one) &&
        (card === '2TR' ? one.railcard === card : !one.railcard || (card === 'FAM' && one.railcard === card));
      const adults = left.filter((one) => joins(one) && one.age === 'adult').slice(0, card === 'FAM' ? 3 : 1);
      const children = card === 'FAM' ? left.filter((one) => joins(one) && one.age === 'child') : [];
      if ((card === 'FAM' ? children : card === '2TR' ? adults : [holder]).length === 0) continue;
      groups.push([holder, ...adults, ...children]);
      for (const one of groups.at(-1)!) left.splice(left.indexOf(one), 1);
    }
  }
  return [...groups, ...left.map((one) => [one])];
}

function expectedPence(day: DayOut, rides: Ride[], party: Traveller[]): number {
  const isSeasonRide = ({ stations }: Ride) => stations !== null && Math.max(...stations) === 1;
  const hasSeason = ({ tickets }: Traveller) => tickets?.[0]?.kind === 'rail_season' && rides.some(isSeasonRide);
  const byTrain = groupsOf(party, (one) => !hasSeason(one)).map((group) => {
    const season = hasSeason(group[0])
      ? rides.flatMap((ride, at) => (isSeasonRide(ride) ? { rides: 1 << at, pence: 0 } : []))
      : [];
    return cheapest(
      [...trainTickets(day, rides, group), ...season],
      bitsOf(rides, (ride) => ride.stations !== null),
    );
  });
  return [...byTrain, ...party.map((one) => busPence(day, rides, one))].reduce((sum, pence) => sum + pence);
}

it('prices there and back, for mixed parties, as an exhaustive search of tickets does', async () => {
  const seen = new Set<string>();
  const property = fc.asyncProperty(dayOut, async (day) => {
    const rides = ridesOf(day);
    const network = await networkOf(day, rides);
    const written = rides.map((ride) => `${ride.line} ${endsOf(ride).join(' ')} ${DATES[ride.day]}`);
    written.splice(
      rides.findIndex(({ isBack }) => isBack),
      0,
      '|',
    );
    for (const party of day.parties.map((some) => some.map((one) => ({ ...one })))) {
      const legs = network.price(written, party);
      const expected = expectedPence(day, rides, party);
      if (expected >= UNKNOWN_PENCE) expect(legs.map((leg) => leg.priceKind)).toContain('unknown');
      else expect(legs.reduce((sum, leg) => sum + (leg.pricePence ?? UNKNOWN_PENCE), 0)).toBe(expected);
      for (const { priceLines, pricePence } of legs.filter((leg) => leg.pricePence !== null)) {
        expect(priceLines.reduce((sum, line) => sum + line.pence, 0)).toBe(pricePence);
        expect(priceLines.flatMap((line) => line.ticket?.travellers).sort()).toEqual([...party.keys()]);
        for (const { name, ticket } of priceLines) seen.add(`${name}`).add(`${ticket?.railcard}`);
      }
    }
  });
  await fc.assert(property, { seed: 15, numRuns: Number(process.env.FARE_RUNS ?? 100) });
  const kinds = [
    'Off-Peak Day Return',
    'Off-Peak Return',
    'Day ticket',
    'Season ticket, AAA to BBB',
    'FAM',
    '2TR',
    'DIS',
    'YNG',
  ];
  expect([...seen]).toEqual(expect.arrayContaining(kinds));
});

it('lets the search see the same price for one way, departing and arriving', async () => {
  const property = fc.asyncProperty(dayOut, async (day) => {
    const all = ridesOf(day);
    const network = await networkOf(day, all);
    for (const rides of [false, true].map((isBack) => all.filter((ride) => ride.isBack === isBack))) {
      const tripRides = network.rides(rides.map((ride) => `${ride.line} ${endsOf(ride).join(' ')} ${DATES[ride.day]}`));
      for (const [one, other = one] of day.parties) {
        const party =
          other.railcard === '2TR'
            ? [
                { ...other, tickets: [] },
                { ...other, tickets: [] },
              ]
            : [one];
        const expected = expectedPence(day, rides, party);
        expect(searchedPence(network, party, tripRides)).toEqual([expected, expected]);
      }
    }
  });
  await fc.assert(property, { seed: 15, numRuns: Number(process.env.FARE_RUNS ?? 40) });
});
