import { haversineM } from '@/lib/domain/geo';

import { append, groupIndexes, membersOf } from '../../../model/groups';
import { NONE, type Schedule, type Stops, type Transfer } from '../../../model/schedule';
import type { TransferNodes, Changes, Footpaths } from './timetable';
import { type TransferNode, isChangeRule } from './transfer-nodes';

/** Measured along the straight line, so slower than anyone walks. */
const STRAIGHT_LINE_M_PER_SEC = 1;

interface ChangeList {
  from: number[];
  to: number[];
  seconds: number[];
  walkSec: number[];
}

function guessedWalkSec({ lat, lon, located }: Stops, from: number, to: number): number {
  if (!located[from] || !located[to]) return 0;
  return Math.ceil(haversineM(lat[from], lon[from], lat[to], lon[to]) / STRAIGHT_LINE_M_PER_SEC);
}

/** GTFS's order: both trips, a trip and a route, one trip, both routes, one route, neither. */
function specificity({ fromTrip, toTrip, fromRoute, toRoute }: Transfer): number {
  const weight = (trip: number, route: number): number => (trip !== NONE ? 3 : Number(route !== NONE));
  return weight(fromTrip, fromRoute) + weight(toTrip, toRoute);
}

function fits(node: TransferNode, trip: number, route: number): boolean {
  return trip === NONE ? route === NONE || route === node.route : trip === node.trip;
}

function ruleOnto(to: TransferNode, rules: readonly Transfer[]): Transfer | undefined {
  return rules.find((rule) => rule.toStop === to.stop && fits(to, rule.toTrip, rule.toRoute));
}

/** Null where the change is forbidden. */
function secondsToChange(rule: Transfer | undefined, walkSec: number, usualSec: number): number | null {
  if (rule?.kind === 'forbidden') return null;
  return rule?.minSec ?? walkSec + (rule?.kind === 'timed' ? 0 : usualSec);
}

/** The walk to each stop that anyone may change to: this one, the rest of its station, and those along a footpath. */
function walksFrom(stops: Stops, stop: number, station: Int32Array, footpaths?: Footpaths): Map<number, number> {
  const walks = new Map<number, number>();
  for (const platform of station) walks.set(platform, guessedWalkSec(stops, stop, platform));
  if (footpaths) {
    const { first, toStop, seconds } = footpaths;
    for (let path = first[stop]; path < first[stop + 1]; path++) walks.set(toStop[path], seconds[path]);
  }
  return walks.set(stop, 0);
}

export function listChanges(
  schedule: Schedule,
  all: readonly TransferNode[],
  nodes: TransferNodes,
  footpaths?: Footpaths,
): ChangeList {
  const { stops } = schedule;
  const stations = groupIndexes(stops.parent, stops.count);
  const rulesFrom = new Map<number, Transfer[]>();
  const ranked = schedule.transfers.filter(isChangeRule).sort((a, b) => specificity(b) - specificity(a));
  for (const rule of ranked) append(rulesFrom, rule.fromStop, rule);

  const list: ChangeList = { from: [], to: [], seconds: [], walkSec: [] };
  all.forEach((node, from) => {
    const { stop } = node;
    const rules = (rulesFrom.get(stop) ?? []).filter((rule) => fits(node, rule.fromTrip, rule.fromRoute));
    const station = stops.parent[stop] === NONE ? new Int32Array() : membersOf(stations, stops.parent[stop]);
    const walks = walksFrom(stops, stop, station, footpaths);

    for (const toStop of new Set([...walks.keys(), ...rules.map((rule) => rule.toStop)])) {
      const walkSec = walks.get(toStop) ?? guessedWalkSec(stops, stop, toStop);
      for (const to of membersOf(nodes.byStop, toStop)) {
        const rule = ruleOnto(all[to], rules);
        const seconds = rule || walks.has(toStop) ? secondsToChange(rule, walkSec, nodes.changeSec[to]) : null;
        if (seconds === null) continue;
        list.from.push(from);
        list.to.push(to);
        list.seconds.push(seconds);
        list.walkSec.push(Math.min(walkSec, seconds));
      }
    }
  });
  return list;
}

export function indexChanges({ from, to, seconds, walkSec }: ChangeList, nodeCount: number): Changes {
  const byNode = groupIndexes(from, nodeCount);
  for (let node = 0; node < nodeCount; node++) membersOf(byNode, node).sort((a, b) => seconds[a] - seconds[b]);
  return {
    first: byNode.first,
    toNode: byNode.member.map((change) => to[change]),
    seconds: byNode.member.map((change) => seconds[change]),
    walkSec: byNode.member.map((change) => walkSec[change]),
  };
}
