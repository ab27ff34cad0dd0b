import { Allowed, NONE, type Schedule } from '../../../model/schedule';
import { throughTrips } from './staying-aboard';
import { PatternKind } from './timetable';
import { rulesAt, scheduledTiming, type Timing } from './timing';
import type { TransferNodeList } from './transfer-nodes';

export interface Pattern {
  route: number;
  kind: number;
  nodes: number[];
  timings: Timing[];
  /** In order of starting. `timing` is an index into `timings`. */
  workings: { trips: number[]; startSec: number; timing: number }[];
}

function kindOf({ trips, routes }: Schedule, trip: number): number {
  return (
    PatternKind[routes[trips.route[trip]].mode] | (trips.bikes[trip] === Allowed.yes ? 0 : PatternKind.refusesBikes)
  );
}

export function findPatterns(schedule: Schedule, nodeList: TransferNodeList): Pattern[] {
  const { trips } = schedule;
  const patterns = new Map<string, Pattern>();
  // Most trips repeat another's calls, and are placed without reading them.
  const placed = new Map<string, { pattern: Pattern; timing: number }>();

  const place = (parts: number[]): { pattern: Pattern; timing: number } => {
    const timing = scheduledTiming(schedule, parts);
    const nodes = parts.flatMap((trip) => nodeList.nodesOf(trip));
    const kind = parts.reduce((bits, trip) => bits | kindOf(schedule, trip), 0);
    const rules = nodes.map((_, position) => rulesAt(timing, position)).join('');
    const key = `${parts.map((trip) => trips.route[trip]).join()} ${kind} ${nodes.join()} ${rules}`;
    const route = parts.length === 1 ? trips.route[parts[0]] : NONE;
    const pattern = patterns.get(key) ?? { route, kind, nodes, timings: [], workings: [] };
    patterns.set(key, pattern);
    return { pattern, timing: pattern.timings.push(timing) - 1 };
  };

  const add = (parts: number[]): void => {
    const startSec = trips.startSec[parts[0]];
    let key = '';
    for (const trip of parts) {
      const own = nodeList.hasOwnNodes(trip) ? trip : NONE;
      key += `${trips.firstCall[trip]} ${trips.route[trip]} ${trips.bikes[trip]} ${own} ${trips.startSec[trip] - startSec},`;
    }
    const found = placed.get(key) ?? place(parts);
    placed.set(key, found);
    found.pattern.workings.push({ trips: parts, startSec, timing: found.timing });
  };

  for (let trip = 0; trip < trips.count; trip++) add([trip]);
  throughTrips(schedule).forEach(add);
  for (const { workings } of patterns.values()) workings.sort((a, b) => a.startSec - b.startSec);
  return [...patterns.values()];
}
