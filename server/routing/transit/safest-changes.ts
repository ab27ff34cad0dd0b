import { type LiveRuns, NO_LIVE_RUNS } from '../../model/live';
import { serviceDayStart } from '../../model/service-day';
import { basketAfter, type Hop, ridesOf } from './hops';
import { EMPTY_BASKET, type Pricing } from './pricing';
import type { JourneyRide } from './request';
import type { Runs } from './runs/runs';
import type { Timetable } from './timetable/timetable';
import { liveTiming, type Timing } from './timetable/timing';
import { partsOf } from './timetable/workings';

/** Time in hand beyond this makes a change no safer, so the shorter walk wins. */
const AMPLE_SPARE_SEC = 10 * 60;

/** A hop's whole working, with live times. */
interface Course extends Timing {
  firstCall: number;
  start: number;
}

interface Change {
  /** Positions along the two workings. */
  leaveAt: number;
  boardAt: number;
  walkSec: number;
  changeSec: number;
  spareSec: number;
}

function courseOf(timetable: Timetable, { working, day }: Hop, live: LiveRuns): Course {
  const { schedule, workings, patterns } = timetable;
  const timing = liveTiming(schedule, partsOf(workings, working), day, live);
  if (!timing) throw new RangeError('A journey was found on a run that is cancelled');
  return {
    arriveSec: timing.arriveSec,
    departSec: timing.departSec,
    firstCall: patterns.firstCall[workings.pattern[working]],
    start: serviceDayStart(schedule.timeZone, day) + workings.startSec[working],
  };
}

function merit({ spareSec, walkSec }: Change): number {
  return Math.min(spareSec, AMPLE_SPARE_SEC) - walkSec;
}

/** Every way to get from one vehicle, boarded at `from`, onto the next, to be left at `to`. The best is first. */
function changesBetween({ forward }: Timetable, first: Course, from: number, second: Course, to: number): Change[] {
  const { changes, boardings, callNode } = forward;
  const found: Change[] = [];
  for (let leaveAt = from + 1; leaveAt < first.arriveSec.length; leaveAt++) {
    const node = callNode[first.firstCall + leaveAt];
    const arrival = first.start + first.arriveSec[leaveAt];
    for (let change = changes.first[node]; change < changes.first[node + 1]; change++) {
      const toNode = changes.toNode[change];
      for (let boarding = boardings.first[toNode]; boarding < boardings.first[toNode + 1]; boarding++) {
        const boardAt = boardings.member[boarding] - second.firstCall;
        if (boardAt < 0 || boardAt >= to) continue;
        const spareSec = second.start + second.departSec[boardAt] - arrival - changes.seconds[change];
        const walkSec = changes.walkSec[change];
        if (spareSec >= 0)
          found.push({ leaveAt, boardAt, walkSec, changeSec: changes.seconds[change] - walkSec, spareSec });
      }
    }
  }
  return found.sort((a, b) => merit(b) - merit(a) || b.spareSec - a.spareSec);
}

function fareOf(runs: Runs, pricing: Pricing, hops: readonly Hop[]): number {
  const met = runs.sign > 0 ? hops : hops.toReversed();
  return pricing.pence(met.reduce((basket, hop) => basketAfter(runs, pricing, basket, hop), EMPTY_BASKET));
}

/**
 * The search settles which vehicles to take. This moves each change between them to where it has most time in hand
 * and least walking, among the places that leave the fare as it is.
 */
export function safestRides(
  runs: Runs,
  found: readonly Hop[],
  pricing: Pricing,
  firstChangeSec: number,
  live = NO_LIVE_RUNS,
): JourneyRide[] {
  const { timetable } = runs;
  const ways = [{ walkSec: 0, changeSec: firstChangeSec }];
  let hops = found;

  if (hops.length > 1) {
    const courses = hops.map((hop) => courseOf(timetable, hop, live));
    const fare = fareOf(runs, pricing, hops);
    for (let next = 1; next < hops.length; next++) {
      const [before, after] = [hops[next - 1], hops[next]];
      for (const change of changesBetween(timetable, courses[next - 1], before.from, courses[next], after.to)) {
        const moved = hops.toSpliced(
          next - 1,
          2,
          { ...before, to: change.leaveAt },
          { ...after, from: change.boardAt },
        );
        const isAsFound = change.leaveAt === before.to && change.boardAt === after.from;
        if (!isAsFound && fareOf(runs, pricing, moved) !== fare) continue;
        hops = moved;
        ways.push(change);
        break;
      }
    }
  }

  return hops.flatMap((hop, index) =>
    ridesOf(timetable, hop, live).map((ride, part) => {
      const { walkSec, changeSec } = part === 0 ? ways[index] : { walkSec: 0, changeSec: 0 };
      return Object.assign(ride, { staysAboard: part > 0, walkSec, changeSec });
    }),
  );
}
