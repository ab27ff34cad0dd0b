import type { Pricing } from '../pricing';
import type { Link, RideFilter, TransitRequest } from '../request';
import { type Runs, timeOf } from '../runs/runs';
import { PatternKind } from '../timetable/timetable';
import { NEVER } from '../timetable/timing';

/** A link at one node, on the search's clock. */
export interface End {
  /** An index into the request's links. */
  link: number;
  node: number;
  seconds: number;
  pence: number;
  vehicles: number;
  needs: number;
  walkSec: number;
  hours: { from: number; until: number }[] | null;
}

/** A request as the searches see it: always from `entries` to `exits`, leaving at `time` or later. */
export interface Problem {
  runs: Runs;
  time: number;
  limit: number;
  maxVehicles: number;
  /** `PatternKind` bits. */
  barredKinds: number;
  entries: End[];
  exits: End[];
}

export interface RangeProblem extends Problem {
  windowEnd: number;
  pricing: Pricing;
  keepBeside: number;
  labelBudget: number;
  mostVehicles: (entryNeeds: number, exitNeeds: number) => number;
}

function endsOf(runs: Runs, links: readonly Link[], isAccess: boolean): End[] {
  const { byStop, changeSec } = runs.timetable.nodes;
  const ends: End[] = [];
  links.forEach(({ stop, pence, vehicles, needs, walkSec, ...given }, link) => {
    for (let index = byStop.first[stop]; index < byStop.first[stop + 1]; index++) {
      const node = byStop.member[index];
      const seconds = Math.ceil(given.seconds) + (isAccess && vehicles > 0 ? changeSec[node] : 0);
      const hours = given.hours ? hoursOnClock(runs, given.hours, seconds) : null;
      ends.push({ link, node, seconds, pence: Math.round(pence), vehicles, needs, walkSec, hours });
    }
  });
  // Walks come first, as what they find prunes the rest.
  return ends.sort((a, b) => a.needs - b.needs);
}

/** Seen in the mirror, a link starts at the moment when it really ends. */
function hoursOnClock(runs: Runs, hours: NonNullable<Link['hours']>, seconds: number): End['hours'] {
  const clamped = (instant: number): number =>
    timeOf(runs, Math.max(runs.zero - NEVER, Math.min(runs.zero + NEVER, instant)));
  const spans = hours.map(({ from, until }) => ({ from: Math.ceil(from), until: Math.floor(until) }));
  return runs.sign > 0
    ? spans.map(({ from, until }) => ({ from: clamped(from), until: clamped(until) }))
    : spans.map(({ from, until }) => ({ from: clamped(until + seconds), until: clamped(from + seconds) })).reverse();
}

function barredKinds({ modes, withBike }: RideFilter): number {
  const allowed = modes.reduce((bits, mode) => bits | PatternKind[mode], withBike ? 0 : PatternKind.refusesBikes);
  return ~allowed;
}

export function problemOf(runs: Runs, request: TransitRequest): Problem {
  const access = endsOf(runs, request.access, true);
  const egress = endsOf(runs, request.egress, false);
  return {
    runs,
    time: timeOf(runs, request.time),
    limit: timeOf(runs, request.limit),
    maxVehicles: request.maxVehicles,
    barredKinds: barredKinds(request),
    entries: runs.sign > 0 ? access : egress,
    exits: runs.sign > 0 ? egress : access,
  };
}

/** When a link can first be started at or after a time, or `NEVER`. */
export function firstOpen({ hours }: End, time: number): number {
  if (!hours) return time;
  for (const { from, until } of hours) if (time <= until) return Math.max(from, time);
  return NEVER;
}

/** When a link can last be started at or before a time, or `-NEVER`. */
export function lastOpen({ hours }: End, time: number): number {
  if (!hours) return time;
  return hours.reduce((last, { from, until }) => (from <= time ? Math.min(until, time) : last), -NEVER);
}
