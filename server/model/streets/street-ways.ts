import type { StreetMode } from './street-mode';

export const E7 = 1e7;

/** What a way's tags mean. Many ways share one. */
export interface WayRules {
  /** Along the way and against it. 0 where the mode may not go. */
  kmh: Record<StreetMode, [forward: number, backward: number]>;
  /** `Trait` bits. */
  traits: number;
}

export const Trait = {
  /** Steps, a stile or the like. */
  steps: 1,
  /** Nothing says whether wheels can manage it. */
  rough: 2,
  /** A motorway or tunnel: a journey can pass along it, but can't start or end there. */
  noJoining: 4,
} as const;

/** What stands at a node. */
export const Obstacle = { walk: 1, cycle: 2, drive: 4, steps: 8, signals: 16 } as const;

export interface TurnRestriction {
  mode: StreetMode;
  /** True if this is the only turn allowed, and false if it is banned. */
  only: boolean;
  /** The way turned from, any passed along, and the one turned into. A way cut by clipping has several pieces. */
  ways: number[][];
  /** The junction, when there are only two ways. */
  viaNode: number | null;
}

/** Streets as they are mapped: lines that meet where they share a node. */
export interface StreetWays {
  /** By node, in ten-millionths of a degree. */
  latE7: Int32Array;
  lonE7: Int32Array;
  /** `Obstacle` bits, by node. */
  obstacles: Uint8Array;
  /** A way's nodes are `nodes[firstPoint[way]]` up to `nodes[firstPoint[way + 1]]`. */
  firstPoint: Int32Array;
  nodes: Int32Array;
  /** By way, an index into `rules`. */
  rulesOfWay: Int32Array;
  rules: WayRules[];
  /** By way, as `StreetLabels` has them. */
  labelOfWay: Int32Array;
  /** By number. The first is empty. */
  names: string[];
  restrictions: TurnRestriction[];
}
