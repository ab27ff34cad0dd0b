import { membersOf } from '../../model/groups';
import type { LiveRuns } from '../../model/live';
import { CallRule, NONE } from '../../model/schedule';
import { hopOf, ridesOf } from './hops';
import type { Ride } from './request';
import { departureAt, firstLeaving, type Runs, timeOf } from './runs/runs';
import { NEVER } from './timetable/timing';

export interface RidesRequest {
  route: number;
  fromStop: number;
  toStop: number;
  /** When it leaves, with any live delay. Both ends are included. */
  from: number;
  until: number;
  live?: LiveRuns;
}

/** The next call at `toStop`, or `NONE` if there is none before the pattern ends or can be boarded at `fromStop` again. */
function alightingCall({ timetable, side }: Runs, boardingCall: number, { fromStop, toStop }: RidesRequest): number {
  const { firstCall, ofCall } = timetable.patterns;
  for (let call = boardingCall + 1; call < firstCall[ofCall[boardingCall] + 1]; call++) {
    const stop = timetable.nodes.stop[side.callNode[call]];
    if (stop === toStop && !(side.callRules[call] & CallRule.noDropOff)) return call;
    if (stop === fromStop && !(side.callRules[call] & CallRule.noPickup)) break;
  }
  return NONE;
}

export function ridesBetween(runs: Runs, request: RidesRequest): Ride[] {
  const { timetable, side, firstLane, firstRun } = runs;
  const { patterns, nodes } = timetable;
  const boardingCalls = [...membersOf(nodes.byStop, request.fromStop)].flatMap((node) => [
    ...membersOf(side.boardings, node),
  ]);
  const rides: Ride[] = [];

  for (const call of boardingCalls) {
    const pattern = patterns.ofCall[call];
    const toCall = patterns.route[pattern] === request.route ? alightingCall(runs, call, request) : NONE;
    if (toCall === NONE) continue;
    for (let lane = firstLane[pattern]; lane < firstLane[pattern + 1]; lane++) {
      const endRun = firstRun[lane + 1];
      let run = firstLeaving(runs, firstRun[lane], endRun, call, timeOf(runs, request.from));
      for (; run < endRun && departureAt(runs, run, call) <= timeOf(runs, request.until); run++) {
        const isSkipped = side.arriveSec[runs.timingShift[run] + toCall] > NEVER / 2;
        if (!isSkipped) rides.push(...ridesOf(timetable, hopOf(runs, run, call, toCall), request.live));
      }
    }
  }
  return rides.sort((a, b) => a.departAt - b.departAt);
}
