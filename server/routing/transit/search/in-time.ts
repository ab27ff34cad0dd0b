import { membersOf } from '../../../model/groups';
import { PathList } from '../paths';
import type { AccessEgress, Paths } from '../request';
import { instantOf, timeOf } from '../runs/runs';
import { NEVER } from '../timetable/timing';
import { BY_PRICE, type PriceBounds } from './price-bounds';
import { firstStart, type InTime, type Problem, secondsAt } from './problem';
import type { Raptor } from './raptor';

function pathsUnder(sets: readonly Paths[], maxPence: number, suits: (path: AccessEgress) => boolean): Paths[] {
  const kept: AccessEgress[] = [];
  for (const paths of sets) {
    paths.forEachStop(BY_PRICE, maxPence, (stop) => {
      kept.push(...paths.at(stop).filter((path) => path.isPriced && path.pence < maxPence && suits(path)));
    });
  }
  return [new PathList(kept)];
}

/**
 * Bounds on price know nothing of the last bus, so late in the day they promise fares that can't be had. A search from
 * each end finds the stops that can't be used in time. `back` is the same problem, from its limit backwards.
 */
export function inTime(problem: Problem, back: Problem, raptor: Raptor, prices: PriceBounds, maxPence: number): InTime {
  const { runs, limit } = problem;
  const { byStop } = runs.timetable.nodes;
  const entries = pathsUnder(problem.entries, maxPence, ({ stop, pence }) => pence + prices.leastFrom(stop) < maxPence);
  const outward = raptor.spread({ ...problem, entries });
  const [firstArrival, firstReady] = [outward.arrived.slice(), outward.ready.slice()];
  const exits = pathsUnder(problem.exits, maxPence, (exit) =>
    membersOf(byStop, exit.stop).some((node) => {
      const seconds = secondsAt(problem, exit, node, false);
      return firstArrival[node] < NEVER && firstStart(runs, exit, seconds, firstArrival[node]) + seconds <= limit;
    }),
  );

  // In the mirror, to be ready is to have been set down, and the other way about.
  const { arrived, ready } = raptor.spread({ ...back, entries: exits });
  const latest = (time: number): number => (time === NEVER ? -NEVER : timeOf(runs, instantOf(back.runs, time)));
  return {
    problem: { ...problem, entries, exits },
    lastArrival: ready.map((time, node) => (latest(time) >= firstArrival[node] ? latest(time) : -NEVER)),
    canBoard: Uint8Array.from(arrived, (time, node) => Number(latest(time) >= firstReady[node])),
  };
}
