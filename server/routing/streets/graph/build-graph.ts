import type { Box } from '../../../model/streets/geography';
import type { StreetMode } from '../../../model/streets/street-mode';
import { E7, type StreetWays, Trait } from '../../../model/streets/street-ways';
import { buildGrid, stretchBox } from '../grid';
import { type ArrayType, sharedArray } from '../shared-array';
import { barIslands } from './components';
import { cutEdges } from './edges';
import { buildExits } from './exits';
import { buildHierarchy } from './hierarchy';
import { type Variant, copyJunctions } from './junction-copies';
import { buildLabels } from './labels';
import { measureLandmarks } from './landmarks';
import { BARRED, type Edges, type Geometry, type ModeGraph, type StreetGraph } from './street-graph';
import { turnBans } from './turn-bans';

const GRID_CELL_E7 = 0.0015 * E7;

/** The share of points, on each side, that are taken to trail past the extract's edge. */
const TRAILING_SHARE = 0.002;
const BOUNDS_SAMPLE = 20_000;

function lengthened<Column extends Int32Array | Float32Array | Uint8Array>(column: Column, extra: number): Column {
  if (extra === 0) return column;
  const longer = sharedArray(column.constructor as ArrayType<Column>, column.length + extra);
  longer.set(column);
  return longer;
}

/** Appends an edge for each variant, in order, with the shape of the edge that it stands for. */
function appendVariants(edges: Edges, variants: Variant[]): void {
  const count = edges.lengthM.length;
  edges.tail = lengthened(edges.tail, 2 * variants.length);
  edges.point = lengthened(edges.point, 2 * variants.length);
  edges.lengthM = lengthened(edges.lengthM, variants.length);
  edges.traits = lengthened(edges.traits, variants.length);
  variants.forEach(({ step, from, to }, at) => {
    const [edge, source] = [count + at, step >> 1];
    edges.tail.set(step & 1 ? [to, from] : [from, to], 2 * edge);
    edges.point.copyWithin(2 * edge, 2 * source, 2 * source + 2);
    edges.lengthM[edge] = edges.lengthM[source];
    edges.traits[edge] = edges.traits[source];
  });
}

/** Opens one mode's variants, which are the edges from `firstEdge` on, and bars the steps that they replace. */
function openVariants(
  { tail }: Edges,
  plainCost: Int32Array,
  variants: Variant[],
  firstEdge: number,
): Pick<ModeGraph, 'cost' | 'copies' | 'variants'> {
  const cost = lengthened(plainCost, tail.length - plainCost.length).fill(BARRED, plainCost.length);
  const byStep = new Map<number, number[]>();
  const copies = new Map<number, number[]>();
  variants.forEach(({ step, from, to }, at) => {
    const variant = 2 * (firstEdge + at) + (step & 1);
    cost[variant] = plainCost[step];
    if (from === tail[step]) cost[step] = BARRED;
    byStep.set(step, [...(byStep.get(step) ?? []), variant]);
    const head = tail[step ^ 1];
    if (to !== head) copies.set(head, [...new Set(copies.get(head)).add(to)]);
  });
  return { cost, copies, variants: byStep };
}

/** A graph for each of `modes`, over one set of edges. */
function buildModeGraphs(ways: StreetWays, geometry: Geometry, modes: readonly StreetMode[]): ModeGraph[] {
  const { edges, costs } = cutEdges(ways, geometry, modes);
  const grid = buildGrid(edges.lengthM.length, GRID_CELL_E7, (box, edge) => {
    for (let point = edges.point[2 * edge]; point <= edges.point[2 * edge + 1]; point++) {
      stretchBox(box, geometry.lonE7[point], geometry.latE7[point]);
    }
  });

  const plainExits = buildExits(edges, costs);
  const components = costs.map((cost) => barIslands(edges, plainExits, cost));
  const variants = modes.map((mode, at) => {
    const streets = { edges, exits: plainExits, cost: costs[at] };
    return copyJunctions(turnBans(ways, streets, mode), streets, () => edges.junctionCount++);
  });
  const plainEdges = edges.lengthM.length;
  appendVariants(edges, variants.flat());
  const opened = costs.map((cost, at) =>
    openVariants(edges, cost, variants[at], plainEdges + variants.slice(0, at).flat().length),
  );
  const exits = buildExits(
    edges,
    opened.map(({ cost }) => cost),
  );

  return components.map((component, at) => {
    const graph = { edges, exits, grid, component, ...opened[at] };
    return { ...graph, landmarks: measureLandmarks(graph) };
  });
}

/** The walking streets without their steps. No route on them is quicker, so the same landmarks bound it. */
function withoutSteps(walk: ModeGraph): ModeGraph {
  const cost = sharedArray(Int32Array, walk.cost.length);
  walk.cost.forEach((each, step) => (cost[step] = walk.edges.traits[step >> 1] & Trait.steps ? BARRED : each));
  return { ...walk, cost, component: barIslands(walk.edges, walk.exits, cost) };
}

function boundsOf({ latE7, lonE7 }: Geometry): Box {
  const stride = Math.ceil(latE7.length / BOUNDS_SAMPLE);
  const range = (values: Int32Array): [number, number] => {
    const sample = new Int32Array(Math.ceil(values.length / stride) || 0).map((_, at) => values[at * stride]).sort();
    const trailing = Math.floor(sample.length * TRAILING_SHARE);
    return [sample[trailing] / E7, sample[sample.length - 1 - trailing] / E7];
  };
  const [[west, east], [south, north]] = [range(lonE7), range(latE7)];
  return { west, south, east, north };
}

export function buildStreetGraph(ways: StreetWays): StreetGraph {
  const geometry = {
    latE7: ways.nodes.map((node) => ways.latE7[node]),
    lonE7: ways.nodes.map((node) => ways.lonE7[node]),
  };
  // A bike can be wheeled wherever one can walk. Cars have far fewer junctions, and are quicker with their own.
  const [walk, cycle] = buildModeGraphs(ways, geometry, ['walk', 'cycle']);
  const [drive] = buildModeGraphs(ways, geometry, ['drive']);
  const modes = { walk, step_free: withoutSteps(walk), cycle, drive: { ...drive, hierarchy: buildHierarchy(drive) } };
  return { geometry, labels: buildLabels(ways, geometry, drive), bounds: boundsOf(geometry), modes };
}
