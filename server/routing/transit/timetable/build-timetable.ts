import { concatenated, groupIndexes, offsetsOf } from '../../../model/groups';
import { CallRule, NONE, type Schedule } from '../../../model/schedule';
import { indexChanges, listChanges } from './changes';
import { findPatterns, type Pattern } from './patterns';
import type { Changes, ChangeTimes, Footpaths, Patterns, Side, Timetable, Workings } from './timetable';
import { endToEnd, lastSec, lowerHops, mirroredTiming, NEVER, rulesAt, type Timing } from './timing';
import { TransferNodeList } from './transfer-nodes';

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
    firstCall: offsetsOf(found.map(({ nodes }) => nodes.length)),
    ofCall: concatenated(found.map(({ nodes }, pattern) => nodes.map(() => pattern))),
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
  const firstTiming = offsetsOf(found.map(({ nodes, timings }) => nodes.length * timings.length));
  const all = found.flatMap(({ workings }) => workings);
  const allParts = all.flatMap(({ parts }) => parts);
  const trip = Int32Array.from(allParts, (part) => part.trip);
  const workingOfPart = concatenated(all.map(({ parts }, working) => parts.map(() => working)));
  const partsByTrip = groupIndexes(trip, tripCount);
  const pattern = concatenated(found.map(({ workings }, index) => workings.map(() => index)));
  return {
    firstTrip: offsetsOf(all.map(({ parts }) => parts.length)),
    trip,
    fromPosition: Int32Array.from(allParts, (part) => part.fromPosition),
    toPosition: Int32Array.from(allParts, (part) => part.toPosition),
    byTrip: { first: partsByTrip.first, member: partsByTrip.member.map((part) => workingOfPart[part]) },
    pattern,
    startSec: Int32Array.from(all, ({ startSec }) => startSec),
    timing: pattern.map((index, working) => firstTiming[index] + all[working].timing * found[index].nodes.length),
    lastEndSec: all.reduce(
      (last, { startSec }, working) => Math.max(last, startSec + patterns.longestSec[pattern[working]]),
      0,
    ),
  };
}

function sideOf(found: readonly Pick<Pattern, 'nodes' | 'timings'>[], firstCall: Int32Array, changes: Changes): Side {
  const callNode = concatenated(found.map(({ nodes }) => nodes));
  const callRules = new Uint8Array(callNode.length);
  const leastHopSec = new Int32Array(callNode.length).fill(NEVER);
  found.forEach(({ nodes, timings }, pattern) => {
    callRules.set(
      nodes.map((_, position) => rulesAt(timings[0], position)),
      firstCall[pattern],
    );
    for (const timing of timings) lowerHops(leastHopSec, firstCall[pattern], timing);
  });

  const boardingNode = callNode.map((node, call) => (callRules[call] & CallRule.noPickup ? NONE : node));
  return {
    callNode,
    callRules,
    leastHopSec,
    boardings: groupIndexes(boardingNode, changes.first.length - 1),
    changes,
    ...endToEnd(found.flatMap(({ timings }) => timings)),
  };
}

export function buildTimetable(schedule: Schedule, footpaths?: Footpaths, changeTimes = USUAL_CHANGE_TIMES): Timetable {
  const nodeList = new TransferNodeList(schedule);
  const found = findPatterns(schedule, nodeList);
  const reversed = found.map(({ nodes, timings }) => ({
    nodes: nodes.toReversed(),
    timings: timings.map(mirroredTiming),
  }));
  const nodes = nodeList.columns(changeTimes);
  const patterns = patternColumns(found);
  const changes = listChanges(schedule, nodeList.all, nodes, footpaths);
  const changesBack = { ...changes, from: changes.to, to: changes.from };
  return {
    schedule,
    nodes,
    patterns,
    workings: workingColumns(found, patterns, schedule.trips.count),
    forward: sideOf(found, patterns.firstCall, indexChanges(changes, nodes.count)),
    mirrored: sideOf(reversed, patterns.firstCall, indexChanges(changesBack, nodes.count)),
  };
}
