import { BerthList } from './berths';
import { indexChanges, listChanges } from './changes';
import { concatenated, groupIndexes, offsetsOf } from './groups';
import { findPatterns, type Pattern } from './patterns';
import { CallRule, NONE, type Schedule } from './schedule';
import type { Changes, ChangeTimes, Footpaths, Patterns, Side, Timetable, Workings } from './timetable';
import { endToEnd, lastSec, lowerHops, mirroredTiming, NEVER, rulesAt, type Timing } from './timing';

const USUAL_CHANGE_TIMES: ChangeTimes = { changeSec: 2 * 60, ontoTrainSec: 5 * 60 };

function spreadSec(timings: readonly Timing[]): number {
  let spread = 0;
  for (const column of ['arriveSec', 'departSec'] as const) {
    const least = timings[0][column].slice();
    const most = least.slice();
    for (const { [column]: times } of timings) {
      for (let position = 0; position < times.length; position++) {
        least[position] = Math.min(least[position], times[position]);
        most[position] = Math.max(most[position], times[position]);
        spread = Math.max(spread, most[position] - least[position]);
      }
    }
  }
  return spread;
}

function patternColumns(found: readonly Pattern[]): Patterns {
  return {
    count: found.length,
    firstCall: offsetsOf(found.map(({ berths }) => berths.length)),
    ofCall: concatenated(found.map(({ berths }, pattern) => berths.map(() => pattern))),
    firstWorking: offsetsOf(found.map(({ workings }) => workings.length)),
    route: Int32Array.from(found, ({ route }) => route),
    kind: Uint8Array.from(found, ({ kind }) => kind),
    spreadSec: Int32Array.from(found, ({ timings }) => spreadSec(timings)),
    longestSec: Int32Array.from(found, ({ timings }) =>
      timings.reduce((most, timing) => Math.max(most, lastSec(timing)), 0),
    ),
  };
}

function workingColumns(found: readonly Pattern[], patterns: Patterns, tripCount: number): Workings {
  const firstTiming = offsetsOf(found.map(({ berths, timings }) => berths.length * timings.length));
  const all = found.flatMap(({ workings }) => workings);
  const trip = concatenated(all.map(({ trips }) => trips));
  const workingOfPart = concatenated(all.map(({ trips }, working) => trips.map(() => working)));
  const parts = groupIndexes(trip, tripCount);
  const pattern = concatenated(found.map(({ workings }, index) => workings.map(() => index)));
  return {
    firstTrip: offsetsOf(all.map(({ trips }) => trips.length)),
    trip,
    byTrip: { first: parts.first, member: parts.member.map((part) => workingOfPart[part]) },
    pattern,
    startSec: Int32Array.from(all, ({ startSec }) => startSec),
    timing: pattern.map((index, working) => firstTiming[index] + all[working].timing * found[index].berths.length),
    lastEndSec: all.reduce(
      (last, { startSec }, working) => Math.max(last, startSec + patterns.longestSec[pattern[working]]),
      0,
    ),
  };
}

function sideOf(found: readonly Pick<Pattern, 'berths' | 'timings'>[], firstCall: Int32Array, changes: Changes): Side {
  const callBerth = concatenated(found.map(({ berths }) => berths));
  const callRules = new Uint8Array(callBerth.length);
  const leastHopSec = new Int32Array(callBerth.length).fill(NEVER);
  found.forEach(({ berths, timings }, pattern) => {
    callRules.set(
      berths.map((_, position) => rulesAt(timings[0], position)),
      firstCall[pattern],
    );
    for (const timing of timings) lowerHops(leastHopSec, firstCall[pattern], timing);
  });

  const boardingBerth = callBerth.map((berth, call) => (callRules[call] & CallRule.noPickup ? NONE : berth));
  return {
    callBerth,
    callRules,
    leastHopSec,
    boardings: groupIndexes(boardingBerth, changes.first.length - 1),
    changes,
    ...endToEnd(found.flatMap(({ timings }) => timings)),
  };
}

export function buildTimetable(schedule: Schedule, footpaths?: Footpaths, changeTimes = USUAL_CHANGE_TIMES): Timetable {
  const berthList = new BerthList(schedule);
  const found = findPatterns(schedule, berthList);
  const reversed = found.map(({ berths, timings }) => ({
    berths: berths.toReversed(),
    timings: timings.map(mirroredTiming),
  }));
  const berths = berthList.columns(changeTimes);
  const patterns = patternColumns(found);
  const changes = listChanges(schedule, berthList.all, berths, footpaths);
  const changesBack = { ...changes, from: changes.to, to: changes.from };
  return {
    schedule,
    berths,
    patterns,
    workings: workingColumns(found, patterns, schedule.trips.count),
    forward: sideOf(found, patterns.firstCall, indexChanges(changes, berths.count)),
    mirrored: sideOf(reversed, patterns.firstCall, indexChanges(changesBack, berths.count)),
  };
}
