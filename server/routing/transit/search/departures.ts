import { NONE } from '../../../model/schedule';
import { surchargeOf } from '../paths';
import type { AccessEgress, Hop, Weights } from '../request';
import { departureAt, firstLeaving, type Runs } from '../runs/runs';
import { type Stretch, stretchOf } from '../stretches';
import { firstStart, type Problem, secondsAt, settingOff, type Solution } from './problem';

/** A hop on one lane, in the search's direction. */
interface LaneHop {
  firstRun: number;
  endRun: number;
  from: number;
  to: number;
}

interface Ridden {
  hop: LaneHop;
  run: number;
  arrival: number;
}

function laneHops({ runs, patterns: usable }: Problem, hops: readonly Hop[]): LaneHop[] {
  const { firstLane, firstRun, sign } = runs;
  const { firstCall } = runs.timetable.patterns;
  return hops.flatMap(({ pattern, from, to }) => {
    const [first, last] = [firstCall[pattern], firstCall[pattern + 1] - 1];
    const calls = sign > 0 ? { from: first + from, to: first + to } : { from: last - to, to: last - from };
    const lanes: LaneHop[] = [];
    for (let lane = firstLane[pattern]; usable.includes(pattern) && lane < firstLane[pattern + 1]; lane++) {
      lanes.push({ firstRun: firstRun[lane], endRun: firstRun[lane + 1], from: calls.from, to: calls.to });
    }
    return lanes;
  });
}

function ridden(runs: Runs, hop: LaneHop, run: number): Ridden {
  return { hop, run, arrival: runs.start[run] + runs.side.arriveSec[runs.timingShift[run] + hop.to] };
}

/** The first to arrive, of the runs that can be caught after a ride. */
function connection({ runs, changes }: Problem, before: Ridden, hops: readonly LaneHop[]): Ridden | null {
  const { callNode } = runs.side;
  const node = callNode[before.hop.to];
  let best: Ridden | null = null;
  for (const hop of hops) {
    const change = changes.toNode.subarray(changes.first[node], changes.first[node + 1]).indexOf(callNode[hop.from]);
    if (change === NONE) continue;
    const ready = before.arrival + changes.seconds[changes.first[node] + change];
    const run = firstLeaving(runs, hop.firstRun, hop.endRun, hop.from, ready);
    const next = run < hop.endRun ? ridden(runs, hop, run) : null;
    if (next && next.arrival < (best?.arrival ?? Infinity)) best = next;
  }
  return best;
}

/** The least costly of the paths at a call, with its time at the door, of those that can be had. */
function bestPath(
  problem: Problem,
  weights: Weights,
  call: number,
  isEntry: boolean,
  timeBy: (path: AccessEgress, node: number) => number,
): { path: AccessEgress; time: number; cost: number } | undefined {
  const { runs, entries, exits } = problem;
  const node = runs.side.callNode[call];
  return (isEntry ? entries : exits)
    .flatMap((paths) => paths.at(runs.timetable.nodes.stop[node]))
    .map((path) => {
      const time = timeBy(path, node);
      return { path, time, cost: surchargeOf(weights, path) + weights.second * (isEntry ? -time : time) };
    })
    .filter(({ time }) => time >= problem.time && time <= problem.limit)
    .sort((a, b) => a.cost - b.cost)[0];
}

function journeyFrom(problem: Problem, weights: Weights, first: Ridden, later: LaneHop[][]): Solution | null {
  const { runs } = problem;
  const rides = [first];
  for (const hops of later) {
    const next = connection(problem, rides[rides.length - 1], hops);
    if (!next) return null;
    rides.push(next);
  }
  const last = rides[rides.length - 1];
  const leaves = departureAt(runs, first.run, first.hop.from);
  const entry = bestPath(problem, weights, first.hop.from, true, (path, node) =>
    settingOff(problem, path, node, leaves),
  );
  const exit = bestPath(problem, weights, last.hop.to, false, (path, node) => {
    const seconds = secondsAt(problem, path, node, false);
    return firstStart(runs, path, seconds, last.arrival) + seconds;
  });
  if (!entry || !exit) return null;
  const stretches = rides.map(({ run, hop }): Stretch => stretchOf(runs, run, hop.from, hop.to));
  return {
    entry: entry.path,
    exit: exit.path,
    departure: entry.time,
    arrival: exit.time,
    cost: entry.cost + exit.cost,
    stretches,
  };
}

/**
 * The journeys that take one of each of some hops in turn, and set off in the window. One is left out if another sets
 * off later and arrives as soon, even just after the window. Their costs leave out the rides' fares and the changes.
 */
export function departuresAlong(problem: Problem, weights: Weights, hops: readonly (readonly Hop[])[]): Solution[] {
  const { runs, time, windowEnd } = problem;
  const [firstHops, ...later] = hops.map((own) => laneHops(problem, own));
  const all: Solution[] = [];
  for (const hop of firstHops) {
    let lastArrival = -Infinity;
    for (let run = firstLeaving(runs, hop.firstRun, hop.endRun, hop.from, time); run < hop.endRun; run++) {
      if (departureAt(runs, run, hop.from) > problem.limit) break;
      const journey = journeyFrom(problem, weights, ridden(runs, hop, run), later);
      if (!journey) continue;
      all.push(journey);
      if (journey.departure >= windowEnd && journey.arrival > lastArrival) break;
      lastArrival = journey.arrival;
    }
  }
  const kept: Solution[] = [];
  for (const journey of all.sort((a, b) => b.departure - a.departure || a.arrival - b.arrival)) {
    if (journey.arrival < (kept.at(-1)?.arrival ?? Infinity)) kept.push(journey);
  }
  return kept.filter(({ departure }) => departure < windowEnd).reverse();
}
