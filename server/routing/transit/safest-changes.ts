import { type LiveRuns, NO_LIVE_RUNS } from '../../model/live';
import { NONE } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import { NO_TICKETS, type Pricing } from './pricing';
import type { AccessEgress, JourneyRide, RideFilter } from './request';
import type { Runs } from './runs/runs';
import { fareAfter, inTurn, ridesOf, type Stretch } from './stretches';
import type { Changes, Timetable } from './timetable/timetable';
import { liveTiming, type Timing } from './timetable/timing';
import { partsOf } from './timetable/workings';

/** Time in hand beyond this makes a change no safer. */
const AMPLE_SPARE_SEC = 10 * 60;
/** A second's more walking must buy more than this many in hand. */
const SPARE_PER_WALK = 2;

/** A stretch's whole working, with live times. */
interface Course extends Timing {
  firstCall: number;
  start: number;
}

interface Change {
  /** Positions along the two workings. */
  leaveAt: number;
  boardAt: number;
  merit: number;
}

function courseOf({ schedule, workings, patterns }: Timetable, { working, day }: Stretch, live: LiveRuns): Course {
  const timing = liveTiming(schedule, partsOf(workings, working), day, live);
  if (!timing) throw new RangeError('A journey was found on a run that is cancelled');
  return {
    arriveSec: timing.arriveSec,
    departSec: timing.departSec,
    firstCall: patterns.firstCall[workings.pattern[working]],
    start: serviceDayStart(schedule.timeZone, day) + workings.startSec[working],
  };
}

/** Every way to get from one vehicle, boarded at `from`, onto the next, to be left at `to`. The best is first. */
function changesBetween(
  { forward }: Timetable,
  changes: Changes,
  first: Course,
  from: number,
  second: Course,
  to: number,
): Change[] {
  const { boardings, callNode } = forward;
  const boardable = new Set(callNode.subarray(second.firstCall, second.firstCall + to));
  const found: Change[] = [];
  for (let leaveAt = from + 1; leaveAt < first.arriveSec.length; leaveAt++) {
    const node = callNode[first.firstCall + leaveAt];
    const arrival = first.start + first.arriveSec[leaveAt];
    for (let change = changes.first[node]; change < changes.first[node + 1]; change++) {
      const toNode = changes.toNode[change];
      if (!boardable.has(toNode)) continue;
      for (let boarding = boardings.first[toNode]; boarding < boardings.first[toNode + 1]; boarding++) {
        const boardAt = boardings.member[boarding] - second.firstCall;
        if (boardAt < 0 || boardAt >= to) continue;
        const spareSec = second.start + second.departSec[boardAt] - arrival - changes.seconds[change];
        const merit = Math.min(spareSec, AMPLE_SPARE_SEC) - SPARE_PER_WALK * changes.walkSec[change];
        if (spareSec >= 0) found.push({ leaveAt, boardAt, merit });
      }
    }
  }
  return found.sort((a, b) => b.merit - a.merit);
}

function fareOf(runs: Runs, pricing: Pricing, stretches: readonly Stretch[]): number {
  const met = runs.sign > 0 ? stretches : stretches.toReversed();
  return inTurn(NO_TICKETS, met.length, (state, at) => fareAfter(runs, pricing, state, met[at])).pence;
}

/**
 * The search settles which vehicles to take. This moves each change between them to where it has most time in hand
 * and least walking, among the places that leave the fare as it is.
 */
export function withSafestChanges(
  runs: Runs,
  found: readonly Stretch[],
  changes: Changes,
  pricing: Pricing,
  live = NO_LIVE_RUNS,
): readonly Stretch[] {
  if (found.length === 1) return found;
  const courses = found.map((stretch) => courseOf(runs.timetable, stretch, live));
  const fare = fareOf(runs, pricing, found);
  let stretches = found;
  for (let next = 1; next < found.length; next++) {
    const [before, after] = [stretches[next - 1], stretches[next]];
    for (const { leaveAt, boardAt } of changesBetween(
      runs.timetable,
      changes,
      courses[next - 1],
      before.from,
      courses[next],
      after.to,
    )) {
      if (leaveAt === before.to && boardAt === after.from) break;
      const moved = stretches.toSpliced(next - 1, 2, { ...before, to: leaveAt }, { ...after, from: boardAt });
      if (fareOf(runs, pricing, moved) !== fare) continue;
      stretches = moved;
      break;
    }
  }
  return stretches;
}

/** Each ride, with the change that leads to it. Null where two stretches have no change between them. */
export function journeyRides(
  timetable: Timetable,
  stretches: readonly Stretch[],
  changes: Changes,
  access: AccessEgress,
  { live, changeRule }: RideFilter,
): JourneyRide[] | null {
  const { forward, patterns, workings, nodes } = timetable;
  const nodeAt = ({ working }: Stretch, position: number): number =>
    forward.callNode[patterns.firstCall[workings.pattern[working]] + position];
  const rides: JourneyRide[] = [];
  for (const [index, stretch] of stretches.entries()) {
    const node = nodeAt(stretch, stretch.from);
    let walkSec = 0;
    let changeSec = access.vehicles > 0 ? nodes.changeSec[node] + (changeRule?.extraSec ?? 0) : 0;
    if (index > 0) {
      const from = nodeAt(stretches[index - 1], stretches[index - 1].to);
      const change = changes.toNode.indexOf(node, changes.first[from]);
      if (change === NONE || change >= changes.first[from + 1]) return null;
      walkSec = changes.walkSec[change];
      changeSec = changes.seconds[change] - walkSec;
    }
    for (const [part, ride] of ridesOf(timetable, stretch, live).entries()) {
      const staysAboard = part > 0;
      rides.push(
        Object.assign(ride, {
          staysAboard,
          walkSec: staysAboard ? 0 : walkSec,
          changeSec: staysAboard ? 0 : changeSec,
        }),
      );
    }
  }
  return rides;
}
