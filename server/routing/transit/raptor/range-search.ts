import { append } from '../../../model/groups';
import { NONE } from '../../../model/schedule';
import { type Hop, hopOf } from '../hops';
import type { Timetable } from '../timetable/timetable';
import { DepartureBoards } from './departure-boards';
import { departuresOf } from './departures';
import { Front, type Outcome } from './front';
import { Labels } from './labels';
import { LowerBounds } from './lower-bounds';
import { choosePatterns } from './pattern-choice';
import type { End, Problem, RangeProblem } from './problem';
import { Standings } from './standings';
import { Sweep } from './sweep';

/** `hops` are in the order in which they are travelled. */
export interface Solution extends Outcome {
  hops: Hop[];
}

function byNeeds(exits: readonly End[]): End[][] {
  const kinds = new Map<number, End[]>();
  for (const exit of exits) append(kinds, exit.needs, exit);
  return [...kinds.values()];
}

/** Anything that beats a journey sorts ahead of it. */
function bestFirst(a: Outcome, b: Outcome): number {
  return (
    b.departure - a.departure ||
    a.arrival - b.arrival ||
    a.vehicles - b.vehicles ||
    a.pence - b.pence ||
    a.needs - b.needs ||
    a.walkSec - b.walkSec
  );
}

/** Finds every journey in a window that no other beats on departure, arrival, vehicles, price and needs at once. */
export class RangeSearch {
  private readonly labels = new Labels();
  private readonly boards: DepartureBoards;
  private readonly bounds: LowerBounds;
  private readonly arrivalBags: Int32Array;
  private readonly readyBags: Int32Array;

  constructor(timetable: Timetable) {
    this.bounds = new LowerBounds(timetable);
    this.boards = new DepartureBoards(timetable.nodes.count);
    this.arrivalBags = new Int32Array(timetable.nodes.count);
    this.readyBags = new Int32Array(timetable.nodes.count);
  }

  solve(problem: RangeProblem): Solution[] {
    const { labels, boards, bounds, arrivalBags, readyBags } = this;
    const choice = choosePatterns(problem);
    const departures = departuresOf(problem, choice.usable);
    if (departures.length === 0) return [];

    const standings = new Standings(problem.pricing, problem.keepBeside, choice.countsFlatRides);
    const front = new Front(problem, standings);
    const tools = {
      problem,
      departures,
      standings,
      front,
      labels,
      boards,
      bounds,
      isFlat: choice.isFlat,
      arrivalBags,
      readyBags,
    };
    const standingAt = problem.entries.map((entry) => standings.atEntry(entry));
    let outcomes: Outcome[] = [];
    labels.count = 0;

    for (const exits of byNeeds(problem.exits)) {
      front.aimAt(exits);
      const mostRides = standingAt.reduce((most, standing) => Math.max(most, front.ridesLeft(standing)), 0);
      if (mostRides === 0) continue;
      bounds.measure(problem.runs, exits, choice, mostRides);
      boards.clear(problem.runs);
      arrivalBags.fill(NONE);
      readyBags.fill(NONE);
      const sweep = new Sweep(tools, exits);
      sweep.run(standingAt, outcomes);
      outcomes = outcomes.concat(sweep.outcomes).sort(bestFirst);
    }

    front.clear();
    return outcomes
      .filter((outcome) => front.add(outcome) && outcome.departure < problem.windowEnd)
      .map((outcome) => this.trace(problem, outcome));
  }

  private trace({ runs }: Problem, outcome: Outcome): Solution {
    const { parent, place, time } = this.labels;
    const hops: Hop[] = [];
    for (let arrival = outcome.label; arrival >= 0; arrival = parent[parent[arrival]]) {
      hops.push(hopOf(runs, time[parent[arrival]], place[parent[arrival]], place[arrival]));
    }
    return { ...outcome, hops: runs.sign > 0 ? hops.reverse() : hops };
  }
}
