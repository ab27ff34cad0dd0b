import { haversineM } from '@/lib/domain/geo';

import { NONE } from '../../../model/schedule';
import { secondsAt } from '../../../model/streets/speeds';
import type { StreetMode } from '../../../model/streets/street-mode';
import { E7, Obstacle, type StreetWays, Trait } from '../../../model/streets/street-ways';
import { buildGrid, stretchBox } from '../grid';
import { sharedArray } from '../shared-array';
import { BARRED, COST_PER_SECOND, type Edges, type Geometry } from './street-graph';

/** The mean wait at traffic lights, counting the times that they are green. */
const SIGNAL_WAIT_SEC: Record<StreetMode, number> = { walk: 0, cycle: 8, drive: 10 };
const NEIGHBOURHOOD_E7 = 0.01 * E7;
const JUNCTION = 2;

export function segmentM({ latE7, lonE7 }: Geometry, point: number): number {
  return haversineM(latE7[point] / E7, lonE7[point] / E7, latE7[point + 1] / E7, lonE7[point + 1] / E7);
}

/** Neighbours on the ground become neighbours in memory, which is much of a large search's speed. */
function openWaysInMapOrder(ways: StreetWays, geometry: Geometry, modes: readonly StreetMode[]): Int32Array {
  const isOpen = ways.rules.map(({ kmh }) => modes.some((mode) => kmh[mode][0] + kmh[mode][1] > 0));
  const { items } = buildGrid(ways.rulesOfWay.length, NEIGHBOURHOOD_E7, (box, way) =>
    stretchBox(box, geometry.lonE7[ways.firstPoint[way]], geometry.latE7[ways.firstPoint[way]]),
  );
  let count = 0;
  for (const way of items) if (isOpen[ways.rulesOfWay[way]]) items[count++] = way;
  return items.subarray(0, count);
}

/**
 * Cuts the ways that any of `modes` can use at their junctions, and gives each mode's costs. Streets meet a barrier
 * through edges of no length, barred to the modes that it stops, so that each side can still be reached.
 */
export function cutEdges(
  ways: StreetWays,
  geometry: Geometry,
  modes: readonly StreetMode[],
): { edges: Edges; costs: Int32Array[] } {
  const { firstPoint, nodes, obstacles, rules, rulesOfWay } = ways;
  const openWays = openWaysInMapOrder(ways, geometry, modes);
  const barriers = modes.reduce((bits, mode) => bits | Obstacle[mode], 0);
  const isBarrier = (point: number): boolean => (obstacles[nodes[point]] & barriers) !== 0;

  const uses = new Uint8Array(obstacles.length);
  for (const way of openWays) {
    const [first, last] = [firstPoint[way], firstPoint[way + 1] - 1];
    for (let point = first; point <= last; point++) {
      const isCut = point === first || point === last || uses[nodes[point]] > 0 || isBarrier(point);
      uses[nodes[point]] = isCut ? JUNCTION : 1;
    }
  }
  const forEachStretch = (visit: (way: number, start: number, end: number) => void): void => {
    for (const way of openWays) {
      for (let start = firstPoint[way], point = start + 1; point < firstPoint[way + 1]; point++) {
        if (uses[nodes[point]] !== JUNCTION) continue;
        visit(way, start, point);
        start = point;
      }
    }
  };
  let count = 0;
  forEachStretch((_, start, end) => (count += 1 + Number(isBarrier(start)) + Number(isBarrier(end))));

  const edges: Edges = {
    junctionCount: 0,
    tail: sharedArray(Int32Array, 2 * count),
    point: sharedArray(Int32Array, 2 * count),
    lengthM: sharedArray(Float32Array, count),
    traits: new Uint8Array(count),
  };
  const costs = modes.map(() => sharedArray(Int32Array, 2 * count));
  let edge = 0;
  const addEdge = (way: number, start: number, end: number, from: number, to: number): void => {
    const { kmh, traits } = rules[rulesOfWay[way]];
    let lengthM = 0;
    let signals = 0;
    edges.traits[edge] = traits | (start === end ? Trait.noJoining : 0);
    for (let point = start; point <= end; point++) {
      if (point < end) lengthM += segmentM(geometry, point);
      const obstacle = obstacles[nodes[point]];
      if (obstacle & Obstacle.steps) edges.traits[edge] |= Trait.steps;
      if (obstacle & Obstacle.signals) signals += point === start || point === end ? 0.5 : 1;
    }
    edges.lengthM[edge] = lengthM;
    for (let against = 0; against <= 1; against++) {
      const step = 2 * edge + against;
      edges.point[step] = against ? end : start;
      edges.tail[step] = against ? to : from;
      for (let at = 0; at < modes.length; at++) {
        const mode = modes[at];
        const speed = start === end && obstacles[nodes[start]] & Obstacle[mode] ? 0 : kmh[mode][against];
        const seconds = secondsAt(speed, lengthM) + signals * SIGNAL_WAIT_SEC[mode];
        costs[at][step] = speed > 0 ? Math.max(1, Math.ceil(seconds * COST_PER_SECOND)) : BARRED;
      }
    }
    edge++;
  };

  const junctionOfNode = new Int32Array(obstacles.length).fill(NONE);
  const junctionAt = (point: number): number => {
    if (junctionOfNode[nodes[point]] === NONE) junctionOfNode[nodes[point]] = edges.junctionCount++;
    return junctionOfNode[nodes[point]];
  };
  forEachStretch((way, start, end) => {
    const from = isBarrier(start) ? edges.junctionCount++ : junctionAt(start);
    const to = isBarrier(end) ? edges.junctionCount++ : junctionAt(end);
    if (isBarrier(start)) addEdge(way, start, start, junctionAt(start), from);
    addEdge(way, start, end, from, to);
    if (isBarrier(end)) addEdge(way, end, end, to, junctionAt(end));
  });
  return { edges, costs };
}
