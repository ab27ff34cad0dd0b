import { departureAt, firstLeaving } from '../runs/runs';
import { NEVER } from '../timetable/timing';
import { firstOpen, lastOpen, type RangeProblem } from './problem';

/** A moment to leave the origin, and the run that it just catches. */
export interface Departure {
  time: number;
  entry: number;
  lane: number;
  run: number;
  call: number;
}

/**
 * Every departure before `windowEnd`, latest first. Ahead of them, at `windowEnd` itself, comes the first of each lane
 * after it: without those, the last journeys of the window would ride the wrong way to meet a bus that passes the door.
 */
export function departuresOf({ runs, entries, time, limit, windowEnd }: RangeProblem, usable: Uint8Array): Departure[] {
  const { firstLane, firstRun } = runs;
  const { first, member } = runs.side.boardings;
  const departures: Departure[] = [];

  entries.forEach((end, entry) => {
    const ready = firstOpen(end, time) + end.seconds;
    for (let boarding = first[end.node]; boarding < first[end.node + 1]; boarding++) {
      const call = member[boarding];
      const pattern = runs.timetable.patterns.ofCall[call];
      if (!usable[pattern]) continue;
      for (let lane = firstLane[pattern]; lane < firstLane[pattern + 1]; lane++) {
        const endRun = firstRun[lane + 1];
        let last = -NEVER;
        for (
          let run = firstLeaving(runs, firstRun[lane], endRun, call, ready);
          run < endRun && last < windowEnd;
          run++
        ) {
          const leaves = departureAt(runs, run, call);
          if (leaves > limit) break;
          const leaveAt = Math.min(windowEnd, lastOpen(end, leaves - end.seconds));
          if (leaveAt > last) departures.push({ time: leaveAt, entry, lane, run, call });
          last = leaveAt;
        }
      }
    }
  });
  return latestFirst(departures, windowEnd);
}

/** Sorting bare numbers is several times quicker than sorting objects. */
function latestFirst(departures: Departure[], windowEnd: number): Departure[] {
  const count = departures.length;
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) keys[index] = (windowEnd - departures[index].time) * count + index;
  const sorted: Departure[] = [];
  for (const key of keys.sort()) sorted.push(departures[key % count]);
  return sorted;
}
