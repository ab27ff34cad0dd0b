import { type Box, buildGrid, stretchBox } from '../grid';
import { type StreetMode, byMode } from '../street-route';
import { buildArcs, reversed } from './arcs';
import { connectedNetworks } from './components';
import { cutEdges, selectEdges } from './edges';
import { measureLandmarks } from './landmarks';
import { E7, type Edges, type Geometry, type ModeGraph, NONE, type StreetGraph } from './street-graph';
import type { StreetWays } from './street-ways';
import { applyTurnRestrictions } from './turns';

const GRID_CELL_E7 = 0.001 * E7;
const NEIGHBOURHOOD_E7 = 0.01 * E7;

/** The share of points, on each side, that are taken to trail past the extract's edge. */
const TRAILING_SHARE = 0.002;
const BOUNDS_SAMPLE = 20_000;

/** Neighbours on the ground become neighbours in memory, which is most of a large search's speed. */
function inMapOrder(edges: Edges, kept: Int32Array, { latE7, lonE7 }: Geometry): Int32Array {
  const { items } = buildGrid(kept.length, NEIGHBOURHOOD_E7, (box, at) => {
    const point = edges.point[2 * kept[at]];
    stretchBox(box, lonE7[point], latE7[point]);
  });
  return items.map((at) => kept[at]);
}

function buildModeGraph(ways: StreetWays, geometry: Geometry, mode: StreetMode): ModeGraph {
  const all = cutEdges(ways, geometry, mode);
  const networks = connectedNetworks(all.edges, all.junctions);
  const connected = networks.component.map((_, edge) => edge).filter((edge) => networks.component[edge] !== NONE);
  const kept = inMapOrder(all.edges, connected, geometry);
  const { edges, junctions } = selectEdges(all.edges, all.junctions, kept);
  const component = kept.map((edge) => networks.component[edge]);

  const { junctionOf, nextCopy, forEachArc } = applyTurnRestrictions(ways, edges, junctions, mode);
  const inLargest = edges.tail[2 * component.indexOf(networks.largest)];
  return {
    edges,
    component,
    outgoing: buildArcs(junctionOf.length, edges, forEachArc),
    incoming: buildArcs(junctionOf.length, edges, reversed(forEachArc)),
    nextCopy,
    landmarkCosts: measureLandmarks(edges, junctions, junctionOf, inLargest),
    grid: buildGrid(edges.count, GRID_CELL_E7, (box, edge) => {
      for (let point = edges.point[2 * edge]; point <= edges.point[2 * edge + 1]; point++) {
        stretchBox(box, geometry.lonE7[point], geometry.latE7[point]);
      }
    }),
  };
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
  return { geometry, bounds: boundsOf(geometry), modes: byMode((mode) => buildModeGraph(ways, geometry, mode)) };
}
