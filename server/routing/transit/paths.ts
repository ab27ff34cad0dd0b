import { append } from '../../model/groups';
import type { AccessEgress, Paths, Weights } from './request';

const NO_PATHS: readonly never[] = [];

/** All of a path's cost but for its time. */
export function surchargeOf({ effort, vehicle, penny, unknownFarePence }: Weights, path: AccessEgress): number {
  const cost = effort * path.effortSec + vehicle * path.vehicles;
  if (penny === 0) return cost;
  return cost + penny * (path.isPriced ? path.pence : Math.max(path.pence, unknownFarePence));
}

/** Paths that are already made. */
export class PathList<Path extends AccessEgress> implements Paths<Path> {
  private readonly byStop = new Map<number, Path[]>();

  constructor(paths: readonly Path[]) {
    for (const path of paths) append(this.byStop, path.stop, path);
  }

  forEachStop(weights: Weights, maxCost: number, visit: (stop: number, leastCost: number) => void): void {
    this.byStop.forEach((paths, stop) => {
      let leastCost = maxCost;
      for (const path of paths) {
        const cost = weights.second * path.seconds;
        if (cost < leastCost) leastCost = Math.min(leastCost, cost + surchargeOf(weights, path));
      }
      if (leastCost < maxCost) visit(stop, leastCost);
    });
  }

  at(stop: number): readonly Path[] {
    return this.byStop.get(stop) ?? NO_PATHS;
  }
}
