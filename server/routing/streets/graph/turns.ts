import type { StreetMode } from '../street-route';
import { type ArcSource, buildArcs, openSteps } from './arcs';
import { type Arcs, BARRED, type Edges, NONE } from './street-graph';
import type { StreetWays, TurnRestriction } from './street-ways';

/** Nobody dodges a banned turn by turning round in the mouth of the junction. */
const SHORTEST_TURN_ROUND_M = 100;
const MAX_VIA_STEPS = 20;

/** Steps that may not be taken one after another. */
type Ban = number[];

function stepsFrom({ first, step }: Arcs, junction: number): number[] {
  return [...step.subarray(first[junction], first[junction + 1])];
}

function bansOf(restrictions: TurnRestriction[], ways: StreetWays, edges: Edges, arcs: Arcs): Ban[] {
  const fromPoints = new Uint8Array(ways.nodes.length);
  for (const way of restrictions.flatMap((restriction) => restriction.ways[0])) {
    fromPoints.fill(1, ways.firstPoint[way], ways.firstPoint[way + 1]);
  }
  const stepsByPoint = new Map<number, number[]>();
  edges.point.forEach((point, step) => {
    if (fromPoints[point] && edges.cost[step] !== BARRED) {
      stepsByPoint.set(point, [...(stepsByPoint.get(point) ?? []), step]);
    }
  });
  const stepsOf = (way: number): number[] =>
    Array.from(
      { length: ways.firstPoint[way + 1] - ways.firstPoint[way] },
      (_, at) => stepsByPoint.get(ways.firstPoint[way] + at) ?? [],
    ).flat();
  const isOn = (step: number, pieces: number[]): boolean =>
    pieces.some((way) => edges.point[step] >= ways.firstPoint[way] && edges.point[step] < ways.firstPoint[way + 1]);
  const exits = (steps: number[]): number[] => stepsFrom(arcs, edges.tail[steps[steps.length - 1] ^ 1]);

  return restrictions.flatMap(({ only, ways: members, viaNode }) => {
    const via = members.slice(1, -1).flat();
    const to = members[members.length - 1];
    const follow = (steps: number[]): number[][] => {
      const back = steps[steps.length - 1] ^ 1;
      const onward = exits(steps);
      const turns = onward.filter((step) => isOn(step, to));
      if (viaNode !== null) {
        // From a way into itself is a U-turn, not the way straight on.
        const named = isOn(steps[0], to) && !only ? turns.filter((step) => step === back) : turns;
        return ways.nodes[edges.point[back]] === viaNode ? named.map((step) => [...steps, step]) : [];
      }
      if (steps.length > 1 && turns.length > 0) return turns.map((step) => [...steps, step]);
      if (steps.length > MAX_VIA_STEPS) return [];
      const next = onward.filter((step) => isOn(step, via) && !steps.includes(step) && step !== back);
      return next.flatMap((step) => follow([...steps, step]));
    };
    return members[0].flatMap(stepsOf).flatMap((start) => {
      const named = follow([start]);
      if (!only) return named;
      const allowed = new Set(named.flat());
      return named.flatMap((steps) =>
        steps.slice(1).flatMap((_, at) => {
          const soFar = steps.slice(0, at + 1);
          return exits(soFar).flatMap((step) => (allowed.has(step) ? [] : [[...soFar, step]]));
        }),
      );
    });
  });
}

function dodgesOf(bans: Ban[], edges: Edges, arcs: Arcs): Ban[] {
  return bans.flatMap((ban) => {
    const approach = ban.slice(0, -1);
    return stepsFrom(arcs, edges.tail[ban[ban.length - 1]])
      .filter((step) => edges.lengthM[step >> 1] < SHORTEST_TURN_ROUND_M && edges.cost[step ^ 1] !== BARRED)
      .map((step) => [...approach, step, step ^ 1]);
  });
}

export interface TurnGraph {
  /** By node: its junction. */
  junctionOf: number[];
  nextCopy: Int32Array;
  forEachArc: ArcSource;
}

/**
 * Copies a junction for each way of arriving that is the start of a ban, as the Aho-Corasick automaton does for the
 * prefixes of its words. Bans that would leave no way out of a junction are mapping slips, and are ignored there.
 */
export function applyTurnRestrictions(ways: StreetWays, edges: Edges, junctions: number, mode: StreetMode): TurnGraph {
  const arcs = buildArcs(junctions, edges, openSteps(edges));
  const restrictions = ways.restrictions.filter((restriction) => restriction.mode === mode);
  const mapped = bansOf(restrictions, ways, edges, arcs);
  const bans = [...mapped, ...dodgesOf(mapped, edges, arcs)];
  const banned = new Set(bans.map(String));

  const junctionOf = Array.from({ length: junctions }, (_, junction) => junction);
  const copies = new Map<string, { node: number; steps: number[] }>();
  const headOfStep = new Int32Array(edges.tail.length).map((_, step) => edges.tail[step ^ 1]);
  for (const ban of bans) {
    for (let length = 1; length < ban.length; length++) {
      const steps = ban.slice(0, length);
      if (copies.has(String(steps))) continue;
      const node = junctionOf.push(edges.tail[steps[length - 1] ^ 1]) - 1;
      copies.set(String(steps), { node, steps });
      if (length === 1) headOfStep[steps[0]] = node;
    }
  }

  const nextCopy = new Int32Array(junctionOf.length).fill(NONE);
  const copyArcs = [...copies.values()].flatMap(({ node, steps }) => {
    const junction = junctionOf[node];
    nextCopy[node] = nextCopy[junction];
    nextCopy[junction] = node;
    const endings = (step: number): string[] => steps.map((_, at) => String([...steps.slice(at), step]));
    const exits = stepsFrom(arcs, junction);
    const allowed = exits.filter((step) => !endings(step).some((ending) => banned.has(ending)));
    return (allowed.length > 0 ? allowed : exits).map((step) => {
      const longest = endings(step).find((ending) => copies.has(ending));
      return { node, step, head: copies.get(longest ?? '')?.node ?? headOfStep[step] };
    });
  });

  const forEachArc: ArcSource = (visit) => {
    openSteps(edges)((tail, _, step, cost) => visit(tail, headOfStep[step], step, cost));
    for (const { node, head, step } of copyArcs) visit(node, head, step, edges.cost[step]);
  };
  return { junctionOf, nextCopy, forEachArc };
}
