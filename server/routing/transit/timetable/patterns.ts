import { Allowed, NONE, type Schedule } from '../../../model/schedule';
import { throughTrips } from './staying-aboard';
import { PatternKind } from './timetable';
import { rulesAt, scheduledTiming, type Timing } from './timing';
import type { TransferNodeList } from './transfer-nodes';
import { type Part, wholeTrip } from './workings';

export interface Pattern {
  route: number;
  kind: number;
  nodes: number[];
  timings: Timing[];
  /** In order of starting. `timing` is an index into `timings`. */
  workings: { parts: Part[]; startSec: number; timing: number }[];
}

function kindOf({ trips, routes }: Schedule, trip: number): number {
  return (
    PatternKind[routes[trips.route[trip]].mode] |
    (trips.bikes[trip] === Allowed.yes ? 0 : PatternKind.refusesBikes) |
    (trips.wheelchair[trip] === Allowed.no ? PatternKind.refusesWheelchairs : 0)
  );
}

export function findPatterns(schedule: Schedule, nodeList: TransferNodeList): Pattern[] {
  const { trips } = schedule;
  const patterns = new Map<string, Pattern>();
  // Most trips repeat another's calls, and are placed without reading them.
  const placed = new Map<string, { pattern: Pattern; timing: number }>();

  const place = (parts: Part[]): { pattern: Pattern; timing: number } => {
    const timing = scheduledTiming(schedule, parts);
    const nodes = parts.flatMap((part) => nodeList.nodesOf(part));
    const kind = parts.reduce((bits, { trip }) => bits | kindOf(schedule, trip), 0);
    const rules = nodes.map((_, position) => rulesAt(timing, position)).join('');
    const key = `${parts.map(({ trip }) => trips.route[trip]).join()} ${kind} ${nodes.join()} ${rules}`;
    const route = parts.length === 1 ? trips.route[parts[0].trip] : NONE;
    const pattern = patterns.get(key) ?? { route, kind, nodes, timings: [], workings: [] };
    patterns.set(key, pattern);
    return { pattern, timing: pattern.timings.push(timing) - 1 };
  };

  const add = (parts: Part[]): void => {
    const startSec = trips.startSec[parts[0].trip];
    let key = '';
    for (const { trip, fromPosition, toPosition } of parts) {
      const calls = `${trips.firstCall[trip] + fromPosition} ${toPosition} ${trips.startSec[trip] - startSec}`;
      key += `${calls} ${trips.route[trip]} ${kindOf(schedule, trip)} ${nodeList.nameOf(trip)},`;
    }
    const found = placed.get(key) ?? place(parts);
    placed.set(key, found);
    found.pattern.workings.push({ parts, startSec, timing: found.timing });
  };

  for (let trip = 0; trip < trips.count; trip++) add([wholeTrip(trips, trip)]);
  throughTrips(schedule).forEach(add);
  for (const { workings } of patterns.values()) workings.sort((a, b) => a.startSec - b.startSec);
  return [...patterns.values()];
}
