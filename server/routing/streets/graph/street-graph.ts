import type { Box } from '../../../model/streets/geography';
import type { StreetLabels } from '../../../model/streets/street-labels';
import type { Grid } from '../grid';
import type { RouteMode } from '../street-route';

/** Costs are whole hundredths of a second, so that every search adds up a route to exactly the same time. */
export const COST_PER_SECOND = 100;
export const BARRED = -1;
/** Above any real cost, with room to add another without overflow. */
export const UNREACHED = 2 ** 30 - 1;

/** The shape of every way, one after another. */
export interface Geometry {
  latE7: Int32Array;
  lonE7: Int32Array;
}

/**
 * Stretches of street between junctions. A *step* is an edge in one direction: `2 * edge` along it, and `2 * edge + 1`
 * against it. So `step ^ 1` is the way back, and `tail[step ^ 1]` is where a step leads.
 */
export interface Edges {
  junctionCount: number;
  /** By step: the junction that it leaves. */
  tail: Int32Array;
  /** By step: the point of the `Geometry` that it starts at. */
  point: Int32Array;
  lengthM: Float32Array;
  /** `Trait` bits. */
  traits: Uint8Array;
}

/** The steps that leave a junction are `steps[first[junction]]` up to `steps[first[junction + 1]]`, barred or not. */
export interface Exits {
  first: Int32Array;
  steps: Int32Array;
  /**
   * By junction: how many of its steps, which come first, lead on to the rest of the streets. The others lead only to
   * dead ends. In a dead end's branches it is 1: the way out.
   */
  onward: Uint16Array;
}

export interface Landmarks {
  /** At `junction * LANDMARKS + landmark`: the cost between them in `unit`s, rounded down. */
  costs: Uint16Array;
  unit: number;
}

/** All that Dijkstra's search reads. */
export interface Streets {
  edges: Pick<Edges, 'junctionCount' | 'tail' | 'lengthM'>;
  exits: Pick<Exits, 'first' | 'steps'>;
  cost: Int32Array;
}

/**
 * The same junctions, with steps that lead only to more important ones, or within a core of the most important. The
 * quickest way between two points is found where the searches from its two ends meet.
 */
export interface Hierarchy extends Streets {
  isCore: Uint8Array;
}

/** The streets as one mode sees them. Modes that use much the same streets share `edges`, `exits` and `grid`. */
export interface ModeGraph {
  edges: Edges;
  exits: Exits;
  /** The edges by position, in ten-millionths of a degree. */
  grid: Grid;
  /** By step, or `BARRED`. */
  cost: Int32Array;
  /** By edge, or 0 where the mode can't go. Any two edges of one component can reach each other. */
  component: Uint16Array;
  /**
   * A junction with turn restrictions has a copy for each restricted way of arriving, which lacks the banned exits, so
   * searches need know nothing of turns.
   */
  copies: Map<number, number[]>;
  /** The further steps, to and from such copies, that stand for a step. */
  variants: Map<number, number[]>;
  landmarks: Landmarks;
  /** For a mode that goes far enough to need one. */
  hierarchy?: Hierarchy;
}

export interface StreetGraph {
  geometry: Geometry;
  labels: StreetLabels;
  /** In degrees: where the extract's streets are, leaving out the few ways that trail past its edge. */
  bounds: Box;
  modes: Record<RouteMode, ModeGraph>;
}
