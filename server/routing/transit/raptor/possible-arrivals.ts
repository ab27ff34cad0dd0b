import { type End, firstOpen, type Problem } from './problem';

/** A 1 for each second from the problem's `time` at which some run, and then an exit, reaches the destination. */
export function possibleArrivals({ runs, time, limit, barredKinds }: Problem, exits: readonly End[]): Uint8Array {
  const { timetable, firstLane, firstRun, start, timingShift } = runs;
  const { firstCall, ofCall, kind } = timetable.patterns;
  const { arriveSec } = runs.side;
  // Where one may board in the mirror, one may alight here.
  const { first, member } = (runs.sign > 0 ? timetable.mirrored : timetable.forward).boardings;
  const possible = new Uint8Array(Math.max(0, limit - time + 1));

  for (const exit of exits) {
    for (let index = first[exit.node]; index < first[exit.node + 1]; index++) {
      const pattern = ofCall[member[index]];
      if (kind[pattern] & barredKinds) continue;
      const call = firstCall[pattern] + firstCall[pattern + 1] - 1 - member[index];
      for (let run = firstRun[firstLane[pattern]], end = firstRun[firstLane[pattern + 1]]; run < end; run++) {
        const setDown = start[run] + arriveSec[timingShift[run] + call];
        const arrival = setDown < time ? limit + 1 : firstOpen(exit, setDown) + exit.seconds;
        if (arrival <= limit) possible[arrival - time] = 1;
      }
    }
  }
  return possible;
}
