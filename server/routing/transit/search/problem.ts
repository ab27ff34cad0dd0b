import { type Pricing, UNKNOWN_PENCE } from '../pricing';
import type { AccessEgress, Paths, TransitRequest, Weights } from '../request';
import type { Runs } from '../runs/runs';
import type { Stretch } from '../stretches';
import type { Changes } from '../timetable/timetable';

/**
 * A request as a search sees it. An arrive-by search runs on the mirrored timetable, so every search goes from
 * `entries` to `exits`, on a clock that runs forwards from `time`.
 */
export interface Problem extends Pick<TransitRequest, 'admits'> {
  maxVehicles: number;
  /** On top of the usual time to change. */
  extraChangeSec: number;
  runs: Runs;
  /** Those that may be ridden. */
  patterns: Int32Array;
  time: number;
  windowEnd: number;
  limit: number;
  entries: readonly Paths[];
  exits: readonly Paths[];
  /** As this traveller makes them, in the search's direction and against it. */
  changes: Changes;
  changesBack: Changes;
  pricing: Pricing;
}

/** What is left of a problem for someone who must keep under a price and finish by its limit. */
export interface InTime {
  problem: Problem;
  /** By transfer node: whoever is set down later can't finish. */
  lastArrival: Int32Array;
  /** By transfer node: 1 where some journey can board. */
  canBoard: Uint8Array;
}

/** A whole journey, on the search's clock. `stretches` are in the order in which the search met them. */
export interface Solution {
  entry: AccessEgress;
  exit: AccessEgress;
  departure: number;
  arrival: number;
  cost: number;
  stretches: Stretch[];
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

export function costOfFare({ penny, unknownFarePence }: Weights, pence: number): number {
  return penny * (pence + Math.round(pence / UNKNOWN_PENCE) * (unknownFarePence - UNKNOWN_PENCE));
}

// Seen in the mirror, a path starts at the moment when it really ends.

export function firstStart({ sign, zero }: Runs, path: AccessEgress, seconds: number, time: number): number {
  return sign > 0 ? path.firstStart(zero + time) - zero : zero - seconds - path.lastStart(zero - time - seconds);
}

/** The last moment to start along an entry, for a run that leaves its node at a time. */
export function settingOff(problem: Problem, entry: AccessEgress, node: number, leaves: number): number {
  const { sign, zero } = problem.runs;
  const seconds = secondsAt(problem, entry, node, true);
  return sign > 0 ? entry.lastStart(zero + leaves - seconds) - zero : zero - seconds - entry.firstStart(zero - leaves);
}
