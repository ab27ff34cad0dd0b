import { knownDelay, runKey } from '../model/live';
import { Allowed, CallRule, NONE, runsOn, type Schedule } from '../model/schedule';
import { serviceDayAt, serviceDayStart } from '../model/service-day';
import type { TestPath, TestRequest } from './text-router';

type Request = Omit<TestRequest, 'weights'> & { maxVehicles: number };

export interface PricedRide {
  route: number;
  fromStop: number;
  toStop: number;
}

export interface SmallNetwork {
  schedule: Schedule;
  /** Undefined where there is no footpath. */
  walkSec(fromStop: number, toStop: number): number | undefined;
  fare(rides: readonly PricedRide[]): number;
}

export interface Found {
  departAt: number;
  arriveAt: number;
  vehicles: number;
  pence: number;
}

interface Run {
  trip: number;
  day: number;
  route: number;
  calls: { stop: number; arriveAt: number; departAt: number; picksUp: boolean; setsDown: boolean }[];
}

function runsOf({ timeZone, trips, calls, routes, services }: Schedule, request: Request): Run[] {
  const [first, last] = [request.time, request.limit].map((instant) => serviceDayAt(timeZone, instant)).sort();
  const runs: Run[] = [];
  for (let day = first - 2; day <= last + 1; day++) {
    for (let trip = 0; trip < trips.count; trip++) {
      const live = request.filter.live?.get(runKey(trip, day));
      const route = trips.route[trip];
      const isAllowed =
        request.filter.modes.includes(routes[route].mode) &&
        (!request.filter.withBike || trips.bikes[trip] === Allowed.yes);
      if (!isAllowed || live?.cancelled || !runsOn(services, trips.service[trip], day)) continue;

      const start = serviceDayStart(timeZone, day) + trips.startSec[trip];
      const own = Array.from({ length: trips.callCount[trip] }, (_, position) => {
        const call = trips.firstCall[trip] + position;
        const stops = !live?.skipped[position];
        return {
          stop: calls.stop[call],
          arriveAt: start + calls.arriveSec[call] + (knownDelay(live?.arriveDelaySec[position]) ?? 0),
          departAt: start + calls.departSec[call] + (knownDelay(live?.departDelaySec[position]) ?? 0),
          picksUp: stops && position < trips.callCount[trip] - 1 && !(calls.rules[call] & CallRule.noPickup),
          setsDown: stops && !(calls.rules[call] & CallRule.noDropOff),
        };
      });
      runs.push({ trip, day, route, calls: own });
    }
  }
  return runs;
}

function usualChangeSec({ routes }: Schedule, route: number): number {
  return routes[route].mode === 'rail' && routes[route].vehicle !== 'tram' ? 300 : 120;
}

function changeSec({ schedule, walkSec }: SmallNetwork, last: PricedRide, route: number, stop: number): number {
  const rules = schedule.transfers.filter(
    (rule) => rule.fromStop === last.toStop && rule.toStop === stop && rule.fromTrip === NONE,
  );
  const rule =
    rules.find(({ fromRoute, toRoute }) => fromRoute === last.route && toRoute === route) ??
    rules.find(({ fromRoute, toRoute }) => fromRoute === NONE && toRoute === NONE);
  if (rule) return rule.minSec ?? Infinity;
  return (stop === last.toStop ? 0 : (walkSec(last.toStop, stop) ?? Infinity)) + usualChangeSec(schedule, route);
}

function hoursOf({ hours }: TestPath): NonNullable<TestPath['hours']> {
  return hours ?? [{ from: -Infinity, until: Infinity }];
}

/** Every journey between a request's `time` and `limit`, found by trying every ride in every order. */
export function everyJourney(network: SmallNetwork, request: Request): Found[] {
  const { schedule } = network;
  const [earliest, latest] = [request.time, request.limit].sort((a, b) => a - b);
  const runs = runsOf(schedule, request).filter(({ calls }) =>
    calls.some(({ arriveAt }) => arriveAt >= earliest && arriveAt <= latest),
  );
  const found: Found[] = [];

  const ride = (
    access: TestPath,
    departAt: number,
    vehicles: number,
    before: PricedRide[],
    run: Run,
    from: number,
  ): void => {
    for (const [position, { stop, arriveAt, setsDown }] of run.calls.entries()) {
      if (position <= from || arriveAt > latest) continue;
      const rides = [...before, { route: run.route, fromStop: run.calls[from].stop, toStop: stop }];
      if (setsDown) alight(access, departAt, vehicles, rides, arriveAt);
      if (position < run.calls.length - 1) continue;
      for (const { kind, fromTrip, toTrip } of schedule.transfers) {
        const next = runs.find(
          ({ trip, day }) => kind === 'stay_aboard' && fromTrip === run.trip && trip === toTrip && day === run.day,
        );
        if (next && next.calls[0].departAt >= arriveAt) ride(access, departAt, vehicles, rides, next, 0);
      }
    }
  };

  const alight = (access: TestPath, departAt: number, vehicles: number, rides: PricedRide[], time: number): void => {
    const last = rides[rides.length - 1];
    for (const egress of request.egress) {
      if (egress.stop !== last.toStop) continue;
      const startAt = Math.min(
        ...hoursOf(egress).map(({ from, until }) => (time <= until ? Math.max(from, time) : Infinity)),
      );
      const arriveAt = startAt + egress.seconds;
      if (arriveAt > latest || vehicles + egress.vehicles > request.maxVehicles) continue;
      const pence = access.pence + network.fare(rides) + egress.pence;
      found.push({
        departAt,
        arriveAt,
        vehicles: vehicles + egress.vehicles,
        pence,
      });
    }
    if (vehicles >= request.maxVehicles) return;
    for (const run of runs) {
      for (const [position, call] of run.calls.entries()) {
        const isCaught =
          call.picksUp &&
          call.departAt >= time &&
          call.departAt >= time + changeSec(network, last, run.route, call.stop);
        if (isCaught) ride(access, departAt, vehicles + 1, rides, run, position);
      }
    }
  };

  for (const access of request.access) {
    for (const run of runs) {
      for (const [position, call] of run.calls.entries()) {
        if (!call.picksUp || call.stop !== access.stop) continue;
        const leaveBy =
          call.departAt - access.seconds - (access.vehicles > 0 ? usualChangeSec(schedule, run.route) : 0);
        const departAt = Math.max(
          ...hoursOf(access).map(({ from, until }) => (from <= leaveBy ? Math.min(until, leaveBy) : -Infinity)),
        );
        if (departAt >= earliest) ride(access, departAt, access.vehicles + 1, [], run, position);
      }
    }
  }
  return found;
}
