import type { Box, Grid } from '../grid';
import type { StreetMode } from '../street-route';

export const E7 = 1e7;

/** Costs are whole hundredths of a second, so that every search adds up a route to exactly the same time. */
export const COST_PER_SECOND = 100;
export const BARRED = -1;
export const NONE = -1;
/** Above any real cost, with room to add another without overflow. */
export const UNREACHED = 2 ** 30 - 1;

/** The shape of every way, one after another. */
export interface Geometry {
  latE7: Int32Array;
  lonE7: Int32Array;
}

/**
 * Stretches of street between junctions. A *step* is an edge in one direction: `2 * edge` along it, and `2 * edge + 1`
 * against it. So `step ^ 1` is the way back.
 */
export interface Edges {
  count: number;
  /** By step: the junction that it leaves. */
  tail: Int32Array;
  /** By step, or `BARRED`. */
  cost: Int32Array;
  /** By step: the point of the `Geometry` that it starts at. */
  point: Int32Array;
  lengthM: Float32Array;
  traits: Uint8Array;
}

/** A node's arcs are `first[node]` up to `first[node + 1]`. */
export interface Arcs {
  first: Int32Array;
  /** The node at the other end. */
  node: Int32Array;
  cost: Int32Array;
  lengthM: Float32Array;
  step: Int32Array;
}

/**
 * The streets that one mode can use. The first nodes are the junctions. A junction with turn restrictions has further
 * nodes, one for each restricted way of arriving, which lack the banned arcs. So searches need know nothing of turns.
 */
export interface ModeGraph {
  edges: Edges;
  /** By edge. Any two edges of one component can reach each other. */
  component: Int32Array;
  outgoing: Arcs;
  incoming: Arcs;
  /** By node: another node of the same junction, or `NONE` at the end of the chain. */
  nextCopy: Int32Array;
  /** At `node * LANDMARKS + landmark`: a lower bound on the cost between them, either way. */
  landmarkCosts: Int32Array;
  /** The edges that a journey can start on, in ten-millionths of a degree. */
  grid: Grid;
}

export interface StreetGraph {
  geometry: Geometry;
  /** In degrees: where the extract's streets are, leaving out the few ways that trail past its edge. */
  bounds: Box;
  modes: Record<StreetMode, ModeGraph>;
}
