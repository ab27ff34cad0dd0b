import { sharedArray } from '../shared-array';
import { Dijkstra } from './dijkstra';
import { BARRED, type Landmarks, type ModeGraph, UNREACHED } from './street-graph';

export const LANDMARKS = 16;
const MAX_UNITS = 2 ** 16 - 1;

/**
 * The table for A* with landmarks (Goldberg and Harrelson's ALT), each as far as can be from those before it. Every
 * edge counts as two-way at its quicker speed, so one table bounds both directions. Only the largest component has
 * landmarks: the others get zeros.
 */
export function measureLandmarks({ edges, exits, cost, component }: Omit<ModeGraph, 'landmarks'>): Landmarks {
  const { junctionCount } = edges;
  const landmarks = { costs: sharedArray(Uint16Array, junctionCount * LANDMARKS), unit: 1 };
  const inLargest = component.findIndex((id, edge) => id === 1 && cost[2 * edge] + cost[2 * edge + 1] > 2 * BARRED);
  if (inLargest < 0) return landmarks;

  const eitherWay = cost.map((along, step) =>
    along === BARRED || cost[step ^ 1] === BARRED ? Math.max(along, cost[step ^ 1]) : Math.min(along, cost[step ^ 1]),
  );
  const dijkstra = new Dijkstra({ edges, exits, cost: eitherWay });
  const toNearestLandmark = new Int32Array(junctionCount).fill(UNREACHED);
  let from = edges.tail[2 * inLargest];
  // The first dijkstra only finds the edge of the map, and its size.
  for (let landmark = -1; landmark < LANDMARKS; landmark++) {
    dijkstra.start([{ junction: from, cost: 0, distanceM: 0 }], 'forward');
    let furthest = -1;
    for (let junction = 0; junction < junctionCount; junction++) {
      const measured = dijkstra.costOf(junction, UNREACHED);
      if (measured === UNREACHED) continue;
      if (landmark >= 0) landmarks.costs[junction * LANDMARKS + landmark] = measured / landmarks.unit;
      toNearestLandmark[junction] = landmark === 0 ? measured : Math.min(toNearestLandmark[junction], measured);
      if (toNearestLandmark[junction] <= furthest || (landmark >= 0 && exits.onward[junction] === 1)) continue;
      furthest = toNearestLandmark[junction];
      from = junction;
    }
    if (landmark < 0) landmarks.unit = Math.floor((2 * furthest) / MAX_UNITS) + 1;
  }
  return landmarks;
}
