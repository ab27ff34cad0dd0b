import { type Pricing, UNKNOWN_PENCE } from '../pricing';
import type { AccessEgress, TransitRequest, Weights } from '../request';
import type { Runs } from '../runs/runs';
import type { Changes } from '../timetable/timetable';

/**
 * A request as the search sees it. An arrive-by search runs on the mirrored timetable, so every search goes from
 * `entries` to `exits`, on a clock that runs forwards from `time`.
 */
export interface Problem<Path extends AccessEgress = AccessEgress> extends Pick<
  TransitRequest<Path>,
  'admits' | 'slack'
> {
  weights: Weights;
  isExactInPrice: boolean;
  maxLabels: number;
  maxVehicles: number;
  /** On top of the usual time to change. */
  extraChangeSec: number;
  runs: Runs;
  time: number;
  windowEnd: number;
  limit: number;
  entries: readonly Path[];
  exits: readonly Path[];
  /** As this traveller makes them, in the search's direction and against it. */
  changes: Changes;
  changesBack: Changes;
  maxCost: number;
  pricing: Pricing;
}

/** A path's time, with the change from its vehicle onto the first ride if it is the journey's access. */
export function secondsAt(
  { runs, extraChangeSec }: Problem,
  path: AccessEgress,
  node: number,
  isEntry: boolean,
): number {
  if (path.vehicles === 0 || isEntry !== runs.sign > 0) return path.seconds;
  return path.seconds + runs.timetable.nodes.changeSec[node] + extraChangeSec;
}

/** All of a path's cost but for its time. */
export function surchargeOf({ effort, vehicle, penny, unknownFarePence }: Weights, path: AccessEgress): number {
  const cost = effort * path.effortSec + vehicle * path.vehicles;
  if (penny === 0) return cost;
  return cost + penny * (path.isPriced ? path.pence : Math.max(path.pence, unknownFarePence));
}

/** False if the path alone costs too much. Its price is asked for last, as that takes work. */
export function isWithinReach({ weights, maxCost }: Problem, path: AccessEgress): boolean {
  const cost = weights.second * path.seconds + weights.vehicle;
  return cost < maxCost && cost + surchargeOf(weights, path) < maxCost;
}

export function costOfFare({ penny, unknownFarePence }: Weights, pence: number): number {
  return penny * (pence + Math.round(pence / UNKNOWN_PENCE) * (unknownFarePence - UNKNOWN_PENCE));
}

// Seen in the mirror, a path starts at the moment when it really ends.

export function firstStart({ sign, zero }: Runs, path: AccessEgress, seconds: number, time: number): number {
  return sign > 0 ? path.firstStart(zero + time) - zero : zero - seconds - path.lastStart(zero - time - seconds);
}

export function lastStart({ sign, zero }: Runs, path: AccessEgress, seconds: number, time: number): number {
  return sign > 0 ? path.lastStart(zero + time) - zero : zero - seconds - path.firstStart(zero - time - seconds);
}
