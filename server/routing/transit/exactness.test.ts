import { describe, expect, it } from 'vitest';

import { dayOfDate, type Schedule } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import { everyJourney, type Found, type PricedRide } from '../../testing/exhaustive-search';
import { Dice, randomFootpaths, randomLiveRuns, randomSchedule } from '../../testing/random-network';
import { type TestPath, testPath } from '../../testing/text-router';
import { type Pricing, UNKNOWN_PENCE } from './pricing';
import type { TransitJourney, TransitRequest } from './request';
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

/** A flat fare on each route, or an unknown one, up to the price of a day ticket. The state is what has been paid. */
function flatTariff(dice: Dice, { routes, trips }: Schedule): Tariff {
  const fares = routes.map(() => dice.pick([0, 150, 220, 220, 700, UNKNOWN_PENCE]));
  const cap = dice.pick([550, 9000]);
  const add = (paid: number, fare: number) => (fare === UNKNOWN_PENCE ? paid : Math.min(cap, paid + fare));
  const unknown = (route: number) => (fares[route] === UNKNOWN_PENCE ? UNKNOWN_PENCE : 0);
  const pricing: Pricing = {
    ride(paid, trip) {
      const state = add(paid, fares[trips.route[trip]]);
      return { state, pence: state - paid + unknown(trips.route[trip]) };
    },
    dependsOn: () => 'route',
    leastPence: (route) => (cap > 5000 ? fares[route] : unknown(route)),
    refundPence: () => 0,
    handicapPence: (a, b) => (cap > 5000 ? 0 : Math.max(0, b - a)),
  };
  const fare = (rides) =>
    rides.reduce((paid, { route }) => add(paid, fares[route]), 0) +
    rides.reduce((sum, { route }) => sum + unknown(route), 0);
  return { fare, pricing: () => pricing };
}

/** Fares from stop to stop, with through tickets on rail, and a second bus free after a first. */
function zoneTariff(dice: Dice, { routes, trips, calls, stops }: Schedule): Tariff {
  const table = stops.id.map(() => stops.id.map(() => 50 * dice.between(1, 20)));
  const fare = (rides: readonly PricedRide[]): number => {
    if (rides.length === 0) return 0;
    const [first, second] = rides;
    const isBus = ({ route }: PricedRide) => routes[route].mode === 'bus';
    if (isBus(first)) return 200 + fare(rides.slice(second && isBus(second) ? 2 : 1));
    const trains = rides.slice(0, rides.some(isBus) ? rides.findIndex(isBus) : rides.length);
    return Math.min(...trains.map(({ toStop }, index) => table[first.fromStop][toStop] + fare(rides.slice(index + 1))));
  };
  const pricing: Tariff['pricing'] = (order) => {
    const states: PricedRide[][] = [[]];
    const numbers = new Map<string, number>();
    return {
      ride(state, trip, from, to) {
        const route = trips.route[trip];
        const [fromStop, toStop] = [from, to].map((position) =>
          routes[route].mode === 'bus' ? 0 : calls.stop[trips.firstCall[trip] + position],
        );
        const ride = { route, fromStop, toStop };
        const rides = order === 'first_to_last' ? [...states[state], ride] : [ride, ...states[state]];
        const key = JSON.stringify(rides);
        if (!numbers.has(key)) numbers.set(key, states.push(rides) - 1);
        return { state: numbers.get(key)!, pence: fare(rides) - fare(states[state]) };
      },
      dependsOn: (route) => (routes[route].mode === 'bus' ? 'route' : 'stops'),
      leastPence: () => 0,
      refundPence: (state) => Math.max(0, fare(states[state]) - 50),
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
    isExactInPrice: true,
    filter: {
      modes: dice.pick([['bus', 'rail'], ['bus', 'rail'], ['bus', 'rail'], ['bus'], ['rail']] as const),
      withBike: dice.chance(0.1),
      live: dice.chance(0.4) ? randomLiveRuns(dice, schedule, [saturday, saturday + 1]) : undefined,
    },
  };
}

const NOTHING = { second: 0, secondAtDoor: 0, effort: 0, vehicle: 0, penny: 0, unknownFarePence: UNKNOWN_PENCE };
const WEIGHTS = [
  { ...NOTHING, second: 1, secondAtDoor: 1 },
  { ...NOTHING, penny: 1 },
  { ...NOTHING, vehicle: 1 },
  { ...NOTHING, second: 2, secondAtDoor: 2, vehicle: 300, penny: 1 },
];

function costOf({ departAt, arriveAt, vehicles, pence }: Found, { timeType, time, weights }: TransitRequest): number {
  const waitSec = timeType === 'depart' ? departAt - time : time - arriveAt;
  return (
    weights.second * (arriveAt - departAt) +
    weights.secondAtDoor * waitSec +
    weights.vehicle * vehicles +
    weights.penny * pence
  );
}

function expectToJoinUp(journey: TransitJourney, request: TransitRequest, schedule: Schedule, tariff: Tariff): void {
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
        for (const weights of WEIGHTS) {
          const weighed = { ...request, weights };
          const least = all.reduce((cost, found) => Math.min(cost, costOf(found, weighed)), Infinity);
          const [best] = router.journeys(weighed);
          expect(best?.cost ?? Infinity, `seed ${seed}, query ${query}, ${JSON.stringify(weights)}`).toBe(least);
          if (best) expectToJoinUp(best, weighed, schedule, tariff);
          journeyCount += Number(best !== undefined);
        }
      }
    }
    expect(journeyCount).toBeGreaterThan(NETWORKS * 6);
  });
});
