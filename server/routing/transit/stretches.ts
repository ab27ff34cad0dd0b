import { membersOf } from '../../model/groups';
import { knownDelay, type LiveRuns, runKey } from '../../model/live';
import { CallRule, NONE, type Schedule } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import type { Span } from '../../model/span';
import { type FareChoice, type FareStep, Joins, type Pricing } from './pricing';
import type { Ride } from './request';
import { departureAt, firstLeaving, type Runs, timeOf } from './runs/runs';
import type { Timetable } from './timetable/timetable';
import { partsBetween } from './timetable/workings';

/** One vehicle's part in a journey, with time running forwards. Positions count from 0 along the whole working. */
export interface Stretch {
  working: number;
  day: number;
  from: number;
  to: number;
}

export function stretchOf(runs: Runs, run: number, fromCall: number, toCall: number): Stretch {
  const { firstCall, ofCall } = runs.timetable.patterns;
  const first = firstCall[ofCall[fromCall]];
  const last = firstCall[ofCall[fromCall] + 1] - 1;
  const from = runs.sign > 0 ? fromCall - first : last - toCall;
  return { working: runs.working[run], day: runs.day[run], from, to: from + toCall - fromCall };
}

function rideOn(
  schedule: Schedule,
  trip: number,
  day: number,
  fromPosition: number,
  toPosition: number,
  live?: LiveRuns,
): Ride {
  const { trips, calls } = schedule;
  const start = serviceDayStart(schedule.timeZone, day) + trips.startSec[trip];
  const first = trips.firstCall[trip];
  const run = live?.get(runKey(trip, day));
  return {
    trip,
    day,
    fromPosition,
    toPosition,
    fromStop: calls.stop[first + fromPosition],
    toStop: calls.stop[first + toPosition],
    departAt: start + calls.departSec[first + fromPosition],
    arriveAt: start + calls.arriveSec[first + toPosition],
    departDelaySec: knownDelay(run?.departDelaySec[fromPosition]),
    arriveDelaySec: knownDelay(run?.arriveDelaySec[toPosition]),
  };
}

/** A ride for each trip of the stretch. */
export function ridesOf(
  { schedule, workings }: Timetable,
  { working, day, from, to }: Stretch,
  live?: LiveRuns,
): Ride[] {
  return partsBetween(workings, working, from, to).map(({ trip, fromPosition, toPosition }) =>
    rideOn(schedule, trip, day, fromPosition, toPosition, live),
  );
}

/** What a stretch adds to the fare. Its rides are priced in the order in which the search meets them. */
export function fareAfter({ timetable, sign }: Runs, pricing: Pricing, state: number, stretch: Stretch): FareStep {
  const rides = ridesOf(timetable, stretch);
  if (sign < 0) rides.reverse();
  const stepOf = (before: number, at: number): FareStep => {
    const { trip, fromPosition, toPosition, departAt, arriveAt } = rides[at];
    const joins = (at > 0 ? Joins.before : 0) | (at < rides.length - 1 ? Joins.after : 0);
    return pricing.ride(before, trip, fromPosition, toPosition, departAt, arriveAt, joins);
  };
  return rides.length === 1 ? stepOf(state, 0) : inTurn(state, rides.length, stepOf);
}

/** Some steps as one, by every run of choices. */
export function inTurn(state: number, count: number, stepOf: (state: number, at: number) => FareStep): FareStep {
  let choices: FareChoice[] = [{ state, pence: 0, isOpen: false }];
  let mayFall = false;
  for (let at = 0; at < count; at++) {
    const best = new Map<number, FareChoice>();
    for (const before of choices) {
      const step = stepOf(before.state, at);
      mayFall ||= step.mayFall;
      for (const choice of step.choices) {
        const pence = before.pence + choice.pence;
        if (pence < (best.get(choice.state)?.pence ?? Infinity)) best.set(choice.state, { ...choice, pence });
      }
    }
    choices = [...best.values()];
  }
  return { pence: Math.min(...choices.map(({ pence, isOpen }) => (isOpen ? Infinity : pence))), mayFall, choices };
}

/** The span is when the vehicle is timetabled to leave. */
export interface StretchesRequest extends Span {
  fromStop: number;
  toStop: number;
}

export function stretchesBetween(runs: Runs, { fromStop, toStop, from, until }: StretchesRequest): Stretch[] {
  const { timetable, side, firstLane, firstRun } = runs;
  const { patterns, nodes } = timetable;
  const stretches: Stretch[] = [];
  for (const node of membersOf(nodes.byStop, fromStop)) {
    for (const call of membersOf(side.boardings, node)) {
      const pattern = patterns.ofCall[call];
      let toCall = NONE;
      for (let next = patterns.firstCall[pattern + 1] - 1; next > call; next--) {
        if (nodes.stop[side.callNode[next]] === toStop && !(side.callRules[next] & CallRule.noDropOff)) toCall = next;
      }
      for (let lane = firstLane[pattern]; toCall !== NONE && lane < firstLane[pattern + 1]; lane++) {
        const endRun = firstRun[lane + 1];
        let run = firstLeaving(runs, firstRun[lane], endRun, call, timeOf(runs, from));
        for (; run < endRun && departureAt(runs, run, call) <= timeOf(runs, until); run++) {
          stretches.push(stretchOf(runs, run, call, toCall));
        }
      }
    }
  }
  return stretches;
}
