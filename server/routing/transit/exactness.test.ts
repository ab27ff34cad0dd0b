import { describe, expect, it } from 'vitest';

import { dayOfDate, type Schedule } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import { everyJourney, type Found, type PricedRide } from '../../testing/exhaustive-search';
import { Dice, randomFootpaths, randomLiveRuns, randomSchedule } from '../../testing/random-network';
import { type Pricing, UNKNOWN_PENCE } from './pricing';
import type { Link, RangeRequest, TransitJourney } from './request';
import { buildTimetable } from './timetable/build-timetable';
import { TransitRouter } from './transit-router';

const NETWORKS = Number(process.env.ROUTER_NETWORKS ?? 100);
const MINUTE = 60;
// An ordinary Saturday, and the two on whose nights the clocks change.
const SATURDAYS = ['2027-06-05', '2027-03-27', '2027-10-30'].map(dayOfDate);

interface Tariff {
  fare(rides: readonly PricedRide[]): number;
  pricing?: RangeRequest['pricing'];
}

/** A flat fare on each route, or an unknown one, up to the price of a day ticket. Its bounds are tight. */
function flatTariff(dice: Dice, { routes, trips }: Schedule): Tariff {
  const fares = routes.map(() => dice.pick([0, 150, 220, 220, 700, UNKNOWN_PENCE]));
  const cap = dice.pick([550, 9000]);
  const add = (basket: number, fare: number) =>
    Math.max(basket, fare) === UNKNOWN_PENCE ? UNKNOWN_PENCE : Math.min(cap, basket + fare);
  const baskets = [0];
  const numberOf = (pence: number) => (baskets.includes(pence) ? baskets.indexOf(pence) : baskets.push(pence) - 1);
  const pricing: Pricing = {
    add: (basket, trip) => numberOf(add(baskets[basket], fares[trips.route[trip]])),
    isFlat: () => true,
    pence: (basket) => baskets[basket],
    worstGap: (a, b) => Math.max(0, baskets[a] - baskets[b]),
    floor: (basket, rides) => add(baskets[basket], rides * Math.min(1000, ...fares)),
  };
  return { fare: (rides) => rides.reduce((pence, { route }) => add(pence, fares[route]), 0), pricing: () => pricing };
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
    const baskets: PricedRide[][] = [[]];
    const numbers = new Map<string, number>();
    return {
      add(basket, trip, from, to) {
        const route = trips.route[trip];
        const [fromStop, toStop] = [from, to].map((position) =>
          routes[route].mode === 'bus' ? 0 : calls.stop[trips.firstCall[trip] + position],
        );
        const ride = { route, fromStop, toStop };
        const rides = order === 'first_to_last' ? [...baskets[basket], ride] : [ride, ...baskets[basket]];
        const key = JSON.stringify(rides);
        if (!numbers.has(key)) numbers.set(key, baskets.push(rides) - 1);
        return numbers.get(key)!;
      },
      isFlat: (route) => routes[route].mode === 'bus',
      pence: (basket) => fare(baskets[basket]),
      worstGap: (a, b) => (a === b ? 0 : Infinity),
      floor: (basket, buses) => 200 * Math.floor(buses / 2) + (basket === 0 ? 0 : 50),
    };
  };
  return { fare, pricing };
}

function randomLinks(dice: Dice, { stops }: Schedule, midnight: number): Link[] {
  return dice.some(1, 4, () => {
    const needs = dice.pick([0, 0, 0, 1, 2, 4]);
    const seconds = MINUTE * dice.between(0, 15);
    const opensAt = midnight + MINUTE * dice.between(-60, 60);
    const hours = [0, 70].map((later) => ({ from: opensAt + MINUTE * later, until: opensAt + MINUTE * (later + 30) }));
    return {
      stop: dice.between(0, stops.count - 1),
      seconds,
      walkSec: needs ? 0 : seconds,
      pence: needs ? dice.pick([0, 100, 500, UNKNOWN_PENCE]) : 0,
      vehicles: Number(needs > 0),
      needs,
      hours: needs === 2 ? hours : undefined,
    };
  });
}

function randomRequest(dice: Dice, schedule: Schedule, timeType: RangeRequest['timeType']): RangeRequest {
  const saturday = dice.pick(SATURDAYS);
  const midnight = serviceDayStart(schedule.timeZone, saturday) + 24 * 60 * MINUTE;
  const time = midnight + MINUTE * (timeType === 'depart' ? dice.between(-90, 30) : dice.between(60, 200));
  return {
    timeType,
    time,
    limit: time + (timeType === 'depart' ? 1 : -1) * MINUTE * dice.between(90, 300),
    windowSec: MINUTE * dice.pick([30, 120, 120]),
    access: randomLinks(dice, schedule, midnight),
    egress: randomLinks(dice, schedule, midnight),
    maxVehicles: dice.between(2, 5),
    modes: dice.pick([['bus', 'rail'], ['bus', 'rail'], ['bus', 'rail'], ['bus'], ['rail']] as const),
    withBike: dice.chance(0.1),
    live: dice.chance(0.4) ? randomLiveRuns(dice, schedule, [saturday, saturday + 1]) : undefined,
    mostVehicles: (access, egress) => (access & egress & 4 ? 0 : (access | egress) & 1 ? 3 : 5),
    keepBeside: dice.pick([0, 2]),
  };
}

function unbeaten(all: Found[], { timeType, time, windowSec, keepBeside = 0 }: RangeRequest): string[] {
  const distinct = [...new Map(all.map((found) => [summary(found), found])).values()];
  const beats = (a: Found, b: Found) =>
    a.departAt >= b.departAt &&
    a.arriveAt <= b.arriveAt &&
    a.vehicles <= b.vehicles &&
    a.pence <= b.pence &&
    (a.needs | b.needs) === b.needs &&
    (a.needs & keepBeside) === (b.needs & keepBeside);
  return distinct
    .filter(({ departAt, arriveAt }) =>
      timeType === 'depart' ? departAt < time + windowSec : arriveAt > time - windowSec,
    )
    .filter((found) => !distinct.some((other) => other !== found && beats(other, found)))
    .map(summary)
    .sort();
}

function summary({ departAt, arriveAt, vehicles, pence, needs }: Found): string {
  return `${departAt} to ${arriveAt}, ${vehicles} vehicles, ${pence}p, needs ${needs}`;
}

function champions(journeys: TransitJourney[], timeType: RangeRequest['timeType']): number[] {
  const measures = journeys.map((each) => [
    timeType === 'depart' ? each.arriveAt : -each.departAt,
    each.pence,
    each.vehicles,
  ]);
  return [0, 1, 2].map((measure) => Math.min(...measures.map((all) => all[measure])));
}

function expectToJoinUp(journey: TransitJourney, request: RangeRequest, schedule: Schedule, tariff: Tariff): void {
  const rides = journey.rides();
  const [access, egress] = [request.access[journey.access], request.egress[journey.egress]];
  let time = journey.departAt + access.seconds;
  for (const ride of rides) {
    expect(ride.departAt + (ride.departDelaySec ?? 0)).toBeGreaterThanOrEqual(time + ride.walkSec + ride.changeSec);
    expect(ride.toPosition).toBeGreaterThan(ride.fromPosition);
    time = ride.arriveAt + (ride.arriveDelaySec ?? 0);
  }
  expect(journey.arriveAt).toBeGreaterThanOrEqual(time + egress.seconds);
  const fare = tariff.fare(rides.map((ride) => ({ ...ride, route: schedule.trips.route[ride.trip] })));
  expect([rides[0].fromStop, rides.at(-1)?.toStop, journey.vehicles, journey.pence]).toEqual([
    access.stop,
    egress.stop,
    access.vehicles + rides.filter(({ staysAboard }) => !staysAboard).length + egress.vehicles,
    access.pence + fare + egress.pence,
  ]);
}

describe.each(['depart', 'arrive'] as const)('on small random networks, %s', (timeType) => {
  it.each([
    ['free rides', (): Tariff => ({ fare: () => 0 })],
    ['flat, capped and unknown fares', flatTariff],
    ['stop-to-stop fares and through tickets', zoneTariff],
  ])('finds just what an exhaustive search does, with %s', async (_, makeTariff) => {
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
        const all = everyJourney({ schedule, walkSec, fare: tariff.fare }, { ...request, mostVehicles: undefined });
        const times = all.map((found) => (timeType === 'depart' ? found.arriveAt : -found.departAt));
        const best = times.length > 0 ? Math.abs(times.reduce((a, b) => Math.min(a, b))) : null;
        expect(router.bestTime(request), `seed ${seed}, query ${query}`).toBe(best);

        const journeys = router.journeys(request);
        const found = journeys.map((journey) => ({
          ...journey,
          needs: request.access[journey.access].needs | request.egress[journey.egress].needs,
        }));
        const expected = unbeaten(everyJourney({ schedule, walkSec, fare: tariff.fare }, request), request);
        expect(found.map(summary).sort(), `seed ${seed}, query ${query}`).toEqual(expected);
        for (const journey of journeys) expectToJoinUp(journey, request, schedule, tariff);
        journeyCount += journeys.length;

        const hurried = router.journeys({ ...request, labelBudget: 0 });
        expect(champions(hurried, timeType), `seed ${seed}, query ${query}`).toEqual(champions(journeys, timeType));
        for (const journey of hurried) expectToJoinUp(journey, request, schedule, tariff);
      }
    }
    expect(journeyCount).toBeGreaterThan(NETWORKS * 4);
  });
});
