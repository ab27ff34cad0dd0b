import type { StreetMode } from '../../../model/streets/street-mode';
import type { StreetWays, TurnRestriction } from '../../../model/streets/street-ways';
import { BARRED, type ModeGraph } from './street-graph';

/** Steps that may not be taken one after another. */
export type Ban = number[];

export type OpenStreets = Pick<ModeGraph, 'edges' | 'exits' | 'cost'>;

/** Nobody dodges a banned turn by turning round in the mouth of the junction. */
const SHORTEST_TURN_ROUND_M = 100;
const MAX_VIA_STEPS = 20;

/** The open steps from where a step leads. */
export function stepsAfter({ edges, exits, cost }: OpenStreets, step: number): number[] {
  const junction = edges.tail[step ^ 1];
  const all = exits.steps.subarray(exits.first[junction], exits.first[junction + 1]);
  return [...all].filter((next) => cost[next] !== BARRED);
}

function openStepsByWay(
  wanted: number[],
  { firstPoint }: StreetWays,
  { edges, cost }: OpenStreets,
): Map<number, number[]> {
  const stepsByWay = new Map<number, number[]>(wanted.map((way) => [way, []]));
  const listOfPoint = new Map<number, number[]>();
  for (const [way, steps] of stepsByWay) {
    for (let point = firstPoint[way]; point < firstPoint[way + 1]; point++) listOfPoint.set(point, steps);
  }
  if (wanted.length > 0)
    edges.point.forEach((point, step) => cost[step] !== BARRED && listOfPoint.get(point)?.push(step));
  return stepsByWay;
}

/** The runs of steps from `start` that a restriction names. */
function namedTurns(restriction: TurnRestriction, start: number, ways: StreetWays, streets: OpenStreets): number[][] {
  const { point } = streets.edges;
  const isOn = (step: number, pieces: number[]): boolean =>
    pieces.some((way) => point[step] >= ways.firstPoint[way] && point[step] < ways.firstPoint[way + 1]);
  const via = restriction.ways.slice(1, -1).flat();
  const to = restriction.ways[restriction.ways.length - 1];

  if (restriction.viaNode !== null) {
    if (ways.nodes[point[start ^ 1]] !== restriction.viaNode) return [];
    const turns = stepsAfter(streets, start).filter((step) => isOn(step, to));
    // From a way into itself, it is the U-turn that is banned, and the way straight on that is prescribed.
    const isMeant = (step: number): boolean => !isOn(start, to) || (step === (start ^ 1)) !== restriction.only;
    return turns.filter(isMeant).map((step) => [start, step]);
  }
  const follow = (steps: number[]): number[][] => {
    const onward = stepsAfter(streets, steps[steps.length - 1]);
    const turns = steps.length > 1 ? onward.filter((step) => isOn(step, to)) : [];
    if (turns.length > 0 || steps.length > MAX_VIA_STEPS) return turns.map((step) => [...steps, step]);
    const along = onward.filter((step) => isOn(step, via) && !steps.some((taken) => taken >> 1 === step >> 1));
    return along.flatMap((step) => follow([...steps, step]));
  };
  return follow([start]);
}

/** Every way of straying from the prescribed turns. */
function strayings(prescribed: number[][], streets: OpenStreets): Ban[] {
  const allowed = new Set(prescribed.flat());
  return prescribed.flatMap((steps) =>
    steps.slice(0, -1).flatMap((step, at) =>
      stepsAfter(streets, step)
        .filter((next) => !allowed.has(next))
        .map((next) => [...steps.slice(0, at + 1), next]),
    ),
  );
}

function dodges(ban: Ban, streets: OpenStreets): Ban[] {
  const approach = ban.slice(0, -1);
  return stepsAfter(streets, approach[approach.length - 1])
    .filter((step) => streets.edges.lengthM[step >> 1] < SHORTEST_TURN_ROUND_M && streets.cost[step ^ 1] !== BARRED)
    .map((step) => [...approach, step, step ^ 1]);
}

/** A mode's turn restrictions as steps. One whose streets are missing or barred bans nothing. */
export function turnBans(ways: StreetWays, streets: OpenStreets, mode: StreetMode): Ban[] {
  const restrictions = ways.restrictions.filter((restriction) => restriction.mode === mode);
  const fromWays = restrictions.flatMap((restriction) => restriction.ways[0]);
  const stepsByWay = openStepsByWay(fromWays, ways, streets);
  const bans = restrictions.flatMap((restriction) =>
    restriction.ways[0]
      .flatMap((way) => stepsByWay.get(way) ?? [])
      .flatMap((start) => {
        const named = namedTurns(restriction, start, ways, streets);
        return restriction.only ? strayings(named, streets) : named;
      }),
  );
  return bans.flatMap((ban) => [ban, ...dodges(ban, streets)]);
}
