import { concatenated, groupIndexes, offsetsOf } from './groups';
import type { Pattern } from './patterns';
import { CallRule, NONE } from './schedule';
import type { Footpaths } from './timetable';
import { NEVER, rulesAt } from './timing';

/** A stop keeps this many of its nearest footpaths whatever they lead to. */
const ALWAYS_KEPT = 4;

/** For each path: whether its far end is a place where some pattern comes closer than just before or after. */
function closestApproaches(patterns: readonly number[][], { first, toStop, seconds }: Footpaths): Uint8Array {
  const stopCount = first.length - 1;
  const callStop = concatenated(patterns.map((stops) => [NONE, ...stops, NONE]));
  const calls = groupIndexes(callStop, stopCount);
  const walkSec = new Int32Array(stopCount).fill(NEVER);
  const secondsTo = (call: number): number => (callStop[call] === NONE ? NEVER : walkSec[callStop[call]]);
  const isClosest = new Uint8Array(toStop.length);

  for (let stop = 0; stop < stopCount; stop++) {
    walkSec[stop] = 0;
    for (let path = first[stop]; path < first[stop + 1]; path++) walkSec[toStop[path]] = seconds[path];
    for (let path = first[stop]; path < first[stop + 1]; path++) {
      for (let index = calls.first[toStop[path]]; index < calls.first[toStop[path] + 1] && !isClosest[path]; index++) {
        const call = calls.member[index];
        isClosest[path] = Number(seconds[path] <= Math.min(secondsTo(call - 1), secondsTo(call + 1)));
      }
    }
    for (let path = first[stop]; path < first[stop + 1]; path++) walkSec[toStop[path]] = NEVER;
    walkSec[stop] = NEVER;
  }
  return isClosest;
}

function stopsOf(patterns: readonly Pattern[], berthStop: Int32Array, barredRule: number): number[][] {
  return patterns.map(({ berths, timings }) =>
    berths.filter((_, position) => !(rulesAt(timings[0], position) & barredRule)).map((berth) => berthStop[berth]),
  );
}

/**
 * In a town, most footpaths join two lines a little before or after the place where they come closest. Nobody would
 * choose those, and searches would spend most of their time on them.
 */
export function usefulFootpaths(footpaths: Footpaths, patterns: readonly Pattern[], berthStop: Int32Array): Footpaths {
  const { first, toStop, seconds } = footpaths;
  const toBoard = closestApproaches(stopsOf(patterns, berthStop, CallRule.noPickup), footpaths);
  const toAlight = closestApproaches(stopsOf(patterns, berthStop, CallRule.noDropOff), footpaths);

  const kept = Array.from({ length: first.length - 1 }, (_, stop) => {
    const paths = Array.from({ length: first[stop + 1] - first[stop] }, (_unused, index) => first[stop] + index);
    return paths
      .sort((a, b) => seconds[a] - seconds[b])
      .filter((path, rank) => {
        const far = toStop[path];
        const back = toStop.subarray(first[far], first[far + 1]).indexOf(stop);
        return rank < ALWAYS_KEPT || (toBoard[path] && (back < 0 || toAlight[first[far] + back]));
      });
  });
  const all = concatenated(kept);
  return {
    first: offsetsOf(kept.map(({ length }) => length)),
    toStop: all.map((path) => toStop[path]),
    seconds: all.map((path) => seconds[path]),
  };
}
