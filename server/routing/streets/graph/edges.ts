import { haversineM } from '@/lib/domain/geo';

import { secondsAt } from '../speeds';
import type { StreetMode } from '../street-route';
import { BARRED, COST_PER_SECOND, E7, type Edges, type Geometry, NONE } from './street-graph';
import { Obstacle, type StreetWays, Trait } from './street-ways';

/** The mean wait at traffic lights, counting the times that they are green. */
const SIGNAL_WAIT_SEC: Record<StreetMode, number> = { walk: 0, cycle: 8, drive: 10 };

export function segmentM({ latE7, lonE7 }: Geometry, point: number): number {
  return haversineM(latE7[point] / E7, lonE7[point] / E7, latE7[point + 1] / E7, lonE7[point + 1] / E7);
}

function emptyEdges(count: number): Edges {
  const [tail, cost, point] = [0, 1, 2].map(() => new Int32Array(2 * count));
  return { count, tail, cost, point, lengthM: new Float32Array(count), traits: new Uint8Array(count) };
}

/** Cuts the ways that a mode can use at its junctions. A barrier that stops the mode is a dead end on each side. */
export function cutEdges(ways: StreetWays, geometry: Geometry, mode: StreetMode): { edges: Edges; junctions: number } {
  const { firstPoint, nodes, obstacles, rules, rulesOfWay } = ways;
  const open = rules.map(({ kmh }) => kmh[mode][0] > 0 || kmh[mode][1] > 0);
  const forEachOpenWay = (visit: (way: number, first: number, last: number) => void): void => {
    for (let way = 0; way < rulesOfWay.length; way++) {
      if (open[rulesOfWay[way]]) visit(way, firstPoint[way], firstPoint[way + 1] - 1);
    }
  };

  const uses = new Uint8Array(obstacles.length);
  forEachOpenWay((_, first, last) => {
    for (let point = first; point <= last; point++) {
      const node = nodes[point];
      uses[node] = point === first || point === last || uses[node] > 0 || obstacles[node] & Obstacle[mode] ? 2 : 1;
    }
  });
  let count = 0;
  forEachOpenWay((_, first, last) => {
    for (let point = first + 1; point <= last; point++) if (uses[nodes[point]] === 2) count++;
  });

  const junctionOfNode = new Int32Array(obstacles.length).fill(NONE);
  let junctions = 0;
  const junctionAt = (node: number): number => {
    if (junctionOfNode[node] === NONE || obstacles[node] & Obstacle[mode]) junctionOfNode[node] = junctions++;
    return junctionOfNode[node];
  };

  const edges = emptyEdges(count);
  let edge = 0;
  const addEdge = (way: number, start: number, end: number): void => {
    const { kmh, traits } = rules[rulesOfWay[way]];
    let lengthM = 0;
    let waitSec = 0;
    edges.traits[edge] = traits;
    for (let point = start; point <= end; point++) {
      if (point < end) lengthM += segmentM(geometry, point);
      const obstacle = obstacles[nodes[point]];
      if (obstacle & Obstacle.steps) edges.traits[edge] |= Trait.steps;
      if (obstacle & Obstacle.signals) waitSec += SIGNAL_WAIT_SEC[mode] / (point === start || point === end ? 2 : 1);
    }
    edges.lengthM[edge] = lengthM;
    for (let against = 0; against <= 1; against++) {
      const step = 2 * edge + against;
      const speed = kmh[mode][against];
      edges.point[step] = against ? end : start;
      edges.tail[step] = junctionAt(nodes[edges.point[step]]);
      edges.cost[step] = speed > 0 ? Math.ceil((secondsAt(speed, lengthM) + waitSec) * COST_PER_SECOND) || 1 : BARRED;
    }
    edge++;
  };
  forEachOpenWay((way, first, last) => {
    for (let start = first, point = first + 1; point <= last; point++) {
      if (uses[nodes[point]] < 2) continue;
      addEdge(way, start, point);
      start = point;
    }
  });
  return { edges, junctions };
}

/** The edges listed in `kept`, in that order, with their junctions numbered afresh as they are met. */
export function selectEdges(all: Edges, allJunctions: number, kept: Int32Array): { edges: Edges; junctions: number } {
  const edges = emptyEdges(kept.length);
  const renumbered = new Int32Array(allJunctions).fill(NONE);
  let junctions = 0;
  kept.forEach((source, edge) => {
    edges.lengthM[edge] = all.lengthM[source];
    edges.traits[edge] = all.traits[source];
    for (let against = 0; against <= 1; against++) {
      const tail = all.tail[2 * source + against];
      if (renumbered[tail] === NONE) renumbered[tail] = junctions++;
      edges.tail[2 * edge + against] = renumbered[tail];
      edges.cost[2 * edge + against] = all.cost[2 * source + against];
      edges.point[2 * edge + against] = all.point[2 * source + against];
    }
  });
  return { edges, junctions };
}
