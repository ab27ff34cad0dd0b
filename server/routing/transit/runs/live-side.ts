import { membersOf } from '../../../model/groups';
import { type LiveRuns, runKey, type RunName } from '../../../model/live';
import { NONE } from '../../../model/schedule';
import type { Side, Timetable } from '../timetable/timetable';
import { endToEnd, firstSec, lastSec, liveTiming, lowerHops, mirroredTiming, type Timing } from '../timetable/timing';
import { partsOf } from '../timetable/workings';

/** One side of the timetable, with a timing added for each run of some days that live data speaks of. */
export interface LiveSide {
  side: Side;
  /** By `runKey(working, day)`: where the run's own timing begins, or `NONE` if it can't be ridden. */
  timings: Map<number, number>;
  days: Set<number>;
  /** No run starts earlier, or ends later, than its timetable by more than this. */
  driftSec: number;
}

function* runsFrom(firstDay: number, lastDay: number, live: LiveRuns): Iterable<RunName> {
  for (const run of live.values()) if (run.day >= firstDay && run.day <= lastDay) yield run;
  for (let day = firstDay; day <= lastDay; day++) {
    for (const trip of live.closableOn?.(day) ?? []) if (live.get(runKey(trip, day))) yield { trip, day };
  }
}

export function liveSideOf(
  timetable: Timetable,
  isMirrored: boolean,
  live: LiveRuns,
  firstDay: number,
  lastDay: number,
): LiveSide {
  const { schedule, patterns, workings } = timetable;
  const scheduled = isMirrored ? timetable.mirrored : timetable.forward;
  const result: LiveSide = { side: scheduled, timings: new Map(), days: new Set(), driftSec: 0 };
  const leastHopSec = scheduled.leastHopSec.slice();
  const all: Timing[] = [scheduled];
  let nextOffset = scheduled.arriveSec.length;
  for (const { trip, day } of runsFrom(firstDay, lastDay, live)) {
    result.days.add(day);
    for (const working of membersOf(workings.byTrip, trip)) {
      if (result.timings.has(runKey(working, day))) continue;
      const forward = liveTiming(schedule, partsOf(workings, working), day, live);
      result.timings.set(runKey(working, day), forward ? nextOffset : NONE);
      if (!forward) continue;

      const pattern = workings.pattern[working];
      const timing = isMirrored ? mirroredTiming(forward) : forward;
      result.driftSec = Math.max(result.driftSec, -firstSec(forward), lastSec(forward) - patterns.longestSec[pattern]);
      lowerHops(leastHopSec, patterns.firstCall[pattern], timing);
      all.push(timing);
      nextOffset += timing.arriveSec.length;
    }
  }
  return result.days.size === 0 ? result : { ...result, side: { ...scheduled, leastHopSec, ...endToEnd(all) } };
}
