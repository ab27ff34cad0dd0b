import { describe, expect, it } from 'vitest';

import { dayOfDate, type Schedule } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import { everyJourney, type Found, type PricedRide } from '../../testing/exhaustive-search';
import { Dice, randomFootpaths, randomLiveRuns, randomSchedule } from '../../testing/random-network';
import { type TestPath, testPath, type TestRequest, withPathLists } from '../../testing/text-router';
import { type FareChoice, type FareStep, type Pricing, UNKNOWN_PENCE } from './pricing';
import { NO_WEIGHTS, type TransitJourney, type TransitRequest } from './request';
import { buildTimetable } from './timetable/build-timetable';
import { TransitRouter } from './transit-router';

const NETWORKS = Number(process.env.ROUTER_NETWORKS ?? 60);
const MINUTE = 60;
// An ordinary Saturday, and the two on whose nights the clocks change.
const SATURDAYS = ['2027-06-05', '2027-03-27', '2027-10-30'].map(dayOfDate);

interface Tariff {
  fare(rides: readonly PricedRide[]): number;
  pricing?: TransitRequest['pricing'];
}

/** Numbers fare states as they are met. */
function numbered<State>(first: State) {
  const states = [first];
  const keys = [JSON.stringify(first)];
  const numberOf = (state: State) => {
    if (!keys.includes(JSON.stringify(state))) keys[states.push(state) - 1] = JSON.stringify(state);
    return keys.indexOf(JSON.stringify(state));
  };
  return { states, numberOf };
}

function stepOf(choices: FareChoice[]): FareStep {
  return {
    pence: Math.min(...choices.map(({ pence, isOpen }) => (isOpen ? Infinity : pence))),
    mayFall: false,
    choices,
  };
}

const flatRange = (routes: number[]) => ({ routes, isThrough: false, zoneCount: 1, zoneOf: () => 0 });

/** A flat fare on each route, or an unknown one, and a day ticket for some of them. */
function flatTariff(dice: Dice, { routes, trips }: Schedule): Tariff {
  const fares = routes.map(() => dice.pick([0, 150, 220, 220, 700, UNKNOWN_PENCE]));
  const covered = [...routes.keys()].filter((route) => fares[route] < UNKNOWN_PENCE && dice.chance(0.7));
  const dayPence = dice.pick([300, 550, 9000]);
  const pricing: Pricing = {
    ride(state, trip) {
      const route = trips.route[trip];
      const single = { state, pence: fares[route], isOpen: false };
      return stepOf(
        covered.includes(route) ? [single, { state: 1, pence: state ? 0 : dayPence, isOpen: false }] : [single],
      );
    },
    isFlat: () => true,
    ranges: [...routes.map((_, route) => flatRange([route])), flatRange(covered)],
    payers: [
      {
        share: 1,
        leastPenceTo: (range) => [fares[range] ?? dayPence],
        leastWithTickets: (_, onward) => ({ pence: onward(routes.length)[0], isOpen: false }),
      },
    ],
    handicapPence: (a, b) => (b > a ? dayPence : 0),
  };
  const sum = (rides: readonly PricedRide[]) => rides.reduce((pence, { route }) => pence + fares[route], 0);
  const fare = (rides) => Math.min(sum(rides), dayPence + sum(rides.filter(({ route }) => !covered.includes(route))));
  return { fare, pricing: () => pricing };
}

/** A flat fare by bus. By rail, fares from stop to stop, with through tickets that may be split at any change. */
function zoneTariff(dice: Dice, { routes, trips, calls, stops }: Schedule): Tariff {
  const table = stops.id.map(() => stops.id.map(() => 50 * dice.between(1, 20)));
  const isBus = ({ route }: Pick<PricedRide, 'route'>) => routes[route].mode === 'bus';
  const fare = (rides: readonly PricedRide[]): number => {
    if (rides.length === 0) return 0;
    if (isBus(rides[0])) return 200 + fare(rides.slice(1));
    const trains = rides.slice(0, rides.some(isBus) ? rides.findIndex(isBus) : rides.length);
    return Math.min(
      ...trains.map(({ toStop }, index) => table[rides[0].fromStop][toStop] + fare(rides.slice(index + 1))),
    );
  };
  const [buses, trains] = [true, false].map((is) => [...routes.keys()].filter((route) => isBus({ route }) === is));
  const ranges = [
    { routes: trains, isThrough: true, zoneCount: stops.count, zoneOf: (stop: number) => stop },
    ...buses.map((route) => flatRange([route])),
  ];
  const pricing: Tariff['pricing'] = (order) => {
    const between = (met: number, next: number) => (order === 'first_to_last' ? table[met][next] : table[next][met]);
    // A state is the stop where its through ticket began.
    const { states, numberOf } = numbered<number | null>(null);
    return {
      ride(state, trip, ...positions) {
        if (isBus({ route: trips.route[trip] })) return stepOf(state ? [] : [{ state, pence: 200, isOpen: false }]);
        const ends = positions.slice(0, 2).map((position) => calls.stop[trips.firstCall[trip] + position]);
        const [met, next] = order === 'first_to_last' ? ends : ends.reverse();
        const origin = states[state] ?? met;
        return stepOf([
          { state: 0, pence: between(origin, next), isOpen: false },
          { state: numberOf(origin), pence: 0, isOpen: true },
        ]);
      },
      isFlat: (route) => isBus({ route }),
      ranges,
      payers: [
        {
          share: 1,
          leastPenceTo: (range, zone) => (range > 0 ? [200] : table.map((_, stop) => between(stop, zone))),
          leastWithTickets: (state, onward) => ({
            pence: Math.min(...table.map((_, stop) => between(states[state]!, stop) + onward(0)[stop])),
            isOpen: true,
          }),
        },
      ],
      handicapPence: () => Infinity,
    };
  };
  return { fare, pricing };
}

function randomPaths(dice: Dice, { stops }: Schedule, midnight: number): TestPath[] {
  return dice.some(1, 4, () => {
    const vehicles = Number(dice.chance(0.5));
    const opensAt = midnight + MINUTE * dice.between(-60, 60);
    const hours = [0, 70].map((later) => ({ from: opensAt + MINUTE * later, until: opensAt + MINUTE * (later + 30) }));
    return testPath(dice.between(0, stops.count - 1), dice.between(0, 15), {
      vehicles,
      pence: vehicles * dice.pick([0, 100, 500, UNKNOWN_PENCE]),
      hours: vehicles && dice.chance(0.3) ? hours : undefined,
    });
  });
}

function randomRequest(dice: Dice, schedule: Schedule, timeType: TransitRequest['timeType']) {
  const saturday = dice.pick(SATURDAYS);
  const midnight = serviceDayStart(schedule.timeZone, saturday) + 24 * 60 * MINUTE;
  const time = midnight + MINUTE * (timeType === 'depart' ? dice.between(-90, 30) : dice.between(60, 200));
  return {
    timeType,
    time,
    limit: time + (timeType === 'depart' ? 1 : -1) * MINUTE * dice.between(90, 300),
    access: randomPaths(dice, schedule, midnight),
    egress: randomPaths(dice, schedule, midnight),
    maxVehicles: 6,
    filter: {
      modes: dice.pick([['bus', 'rail'], ['bus', 'rail'], ['bus', 'rail'], ['bus'], ['rail']] as const),
      withBike: dice.chance(0.1),
      live: dice.chance(0.4) ? randomLiveRuns(dice, schedule, [saturday, saturday + 1]) : undefined,
    },
  };
}

const NOTHING = { ...NO_WEIGHTS, unknownFarePence: UNKNOWN_PENCE };
const [BY_TIME, BY_PRICE] = [
  { ...NOTHING, second: 1, secondAtDoor: 1 },
  { ...NOTHING, penny: 1 },
];
const TIE_BREAK = { second: 1, secondAtDoor: 0.4, effort: 1, vehicle: 300, penny: 3, unknownFarePence: 400 };

function costOf({ departAt, arriveAt, vehicles, pence }: Found, { timeType, time, weights }: TestRequest): number {
  const waitSec = timeType === 'depart' ? departAt - time : time - arriveAt;
  return (
    weights.second * (arriveAt - departAt) +
    weights.secondAtDoor * waitSec +
    weights.vehicle * vehicles +
    weights.penny * pence
  );
}

function expectToJoinUp(journey: TransitJourney, request: TestRequest, schedule: Schedule, tariff: Tariff): void {
  const rides = journey.rides();
  const { access, egress } = journey;
  let time = journey.departAt + access.seconds;
  for (const ride of rides) {
    expect(ride.departAt + (ride.departDelaySec ?? 0)).toBeGreaterThanOrEqual(time + ride.walkSec + ride.changeSec);
    expect(ride.toPosition).toBeGreaterThan(ride.fromPosition);
    time = ride.arriveAt + (ride.arriveDelaySec ?? 0);
  }
  expect(journey.arriveAt).toBeGreaterThanOrEqual(time + egress.seconds);
  const fare = tariff.fare(rides.map((ride) => ({ ...ride, route: schedule.trips.route[ride.trip] })));
  const vehicles = access.vehicles + rides.filter(({ staysAboard }) => !staysAboard).length + egress.vehicles;
  const cost = costOf({ ...journey, vehicles, pence: access.pence + fare + egress.pence }, request);
  expect([rides[0].fromStop, rides.at(-1)?.toStop, journey.cost]).toEqual([access.stop, egress.stop, cost]);
}

describe.each(['depart', 'arrive'] as const)('on small random networks, %s', (timeType) => {
  it.each([
    ['free rides', (): Tariff => ({ fare: () => 0 })],
    ['flat, capped and unknown fares', flatTariff],
    ['stop-to-stop fares and through tickets', zoneTariff],
  ])('finds the least cost that an exhaustive search does, with %s', async (_, makeTariff) => {
    let journeyCount = 0;
    for (let seed = 1; seed <= NETWORKS; seed++) {
      const dice = new Dice(seed);
      const schedule = await randomSchedule(dice);
      const footpaths = randomFootpaths(dice, schedule);
      const tariff = makeTariff(dice, schedule);
      const router = new TransitRouter(buildTimetable(schedule, footpaths));
      const walkSec = (from: number, to: number) =>
        footpaths.seconds.find(
          (_, path) =>
            path >= footpaths.first[from] && path < footpaths.first[from + 1] && footpaths.toStop[path] === to,
        );

      for (let query = 0; query < 4; query++) {
        const request = { ...randomRequest(dice, schedule, timeType), pricing: tariff.pricing };
        const all = everyJourney({ schedule, walkSec, fare: tariff.fare }, request);
        const where = `seed ${seed}, query ${query}`;
        const check = (found: TransitJourney | undefined, weights: TestRequest['weights'], among = all) => {
          const weighed = { ...request, weights };
          const least = among.reduce((cost, each) => Math.min(cost, costOf(each, weighed)), Infinity);
          expect(found?.cost ?? Infinity, `${where}, ${JSON.stringify(weights)}`).toBe(least);
          if (found) expectToJoinUp(found, weighed, schedule, tariff);
          journeyCount += Number(found !== undefined);
        };
        const asked = (weights: TestRequest['weights']) => withPathLists({ ...request, weights });
        for (const weights of [BY_TIME, { ...NOTHING, second: 2, secondAtDoor: 2, vehicle: 300 }]) {
          check(router.best(asked(weights))[0], weights);
        }
        for (const maxVehicles of [1, 2, 3, 6]) {
          const among = all.filter(({ vehicles }) => vehicles <= maxVehicles);
          check(router.soonest({ ...asked(BY_TIME), maxVehicles }).at(-1), BY_TIME, among);
        }
        const priced = all.filter(({ pence }) => pence < UNKNOWN_PENCE);
        if (tariff.pricing) check(router.cheapest(asked(TIE_BREAK))[0], BY_PRICE, priced);
      }
    }
    expect(journeyCount).toBeGreaterThan(NETWORKS * 6);
  });
});
