import Flatbush from 'flatbush';

import { FULL_ZOOM } from '@/lib/domain/map-base';

import { groupIndexes, membersOf } from '../model/groups';
import { mercatorX, mercatorY } from '../model/mercator';
import { NONE, type Route, type Schedule } from '../model/schedule';
import { kindOf, STREET_KINDS, type StreetKind } from '../model/streets/street-labels';
import { E7 } from '../model/streets/street-ways';
import type { StreetGraph } from '../routing/streets/graph/street-graph';
import { boxHolds } from '../routing/streets/grid';
import { type Drawn, type Hops, type Layer, type Shape, shapeOf } from './shapes';

/** Things of one kind that come onto the map together: ways, hops or stops, by `layer`. */
interface Tier {
  layer: Layer;
  kind: StreetKind | Route['mode'];
  minZoom: number;
  items: Int32Array;
  /** A Flatbush of their boxes, in ten-millionths of a degree. */
  index: Uint8Array;
}

/** Plain data. The shapes themselves stay with the routers. */
export interface TileIndex {
  tiers: Tier[];
  hops: Hops;
}

/** In the order of their worth to a traveller, each with the zoom from which it would be of use. */
const WANTED: [Layer, Tier['kind'], number][] = [
  ['streets', 'motorway', 7],
  ['streets', 'trunk', 7],
  ['lines', 'rail', 7],
  ['stops', 'rail', 9],
  ['streets', 'primary', 9],
  ['streets', 'secondary', 10],
  ['streets', 'tertiary', 10],
  ['lines', 'bus', 8],
  ['streets', 'street', 11],
  ['stops', 'bus', 11],
  ['streets', 'service', 13],
  ['streets', 'path', 13],
  ['streets', 'steps', 13],
];

/** A tier waits for the zoom at which no tile would have more points than this, so that any tile is quick to cut. */
const MOST_POINTS = 20_000;
/** A feature costs about as much as this many of its points. */
const FEATURE_POINTS = 4;

/** The network's hops and stops by mode, where there are no streets to show. */
function networkOf(
  { trips, calls, routes, stops }: Schedule,
  graph: StreetGraph | null,
): Pick<TileIndex, 'hops'> & Record<'lines' | 'stops', Record<Route['mode'], Set<number>>> {
  const isBare = (stop: number): boolean => !graph || !boxHolds(graph.bounds, stops.lon[stop], stops.lat[stop]);
  const byMode = (): Record<Route['mode'], Set<number>> => ({ bus: new Set(), rail: new Set() });
  const found = { lines: byMode(), stops: byMode() };
  const pairs = byMode();
  const hops = { trip: [] as number[], position: [] as number[] };
  const seenCalls = new Set<number>();
  trips.firstCall.forEach((first, trip) => {
    if (seenCalls.has(first)) return;
    seenCalls.add(first);
    const { mode } = routes[trips.route[trip]];
    for (let position = 0; position < trips.callCount[trip] - 1; position++) {
      const [from, to] = [calls.stop[first + position], calls.stop[first + position + 1]];
      const pair = Math.min(from, to) * stops.count + Math.max(from, to);
      if (pairs[mode].has(pair) || !isBare(from) || !isBare(to)) continue;
      pairs[mode].add(pair);
      found.lines[mode].add(hops.trip.push(trip) - 1);
      hops.position.push(position);
      for (const stop of [from, to].filter((each) => stops.located[each])) {
        found.stops[mode].add(stops.parent[stop] === NONE ? stop : stops.parent[stop]);
      }
    }
  });
  return { ...found, hops: { trip: Int32Array.from(hops.trip), position: Int32Array.from(hops.position) } };
}

/** Counts the points in each tile, as tiers are added. */
class Load {
  private readonly byZoom = Array.from({ length: FULL_ZOOM }, () => new Map<number, number>());

  /** Adds points, given by tile of the full zoom, from the first zoom that has room for them. Returns that zoom. */
  add(points: ReadonlyMap<number, number>, wantedZoom: number): number {
    let minZoom = FULL_ZOOM;
    for (; minZoom > wantedZoom; minZoom--) {
      const zoom = minZoom - 1;
      const fuller = new Map(this.byZoom[zoom]);
      for (const [tile, count] of points) {
        const shift = FULL_ZOOM - zoom;
        const wider = Load.key((tile >> FULL_ZOOM) >> shift, (tile % 2 ** FULL_ZOOM) >> shift);
        fuller.set(wider, (fuller.get(wider) ?? 0) + count);
      }
      if ([...fuller.values()].some((count) => count > MOST_POINTS)) break;
      this.byZoom[zoom] = fuller;
    }
    return minZoom;
  }

  static key(x: number, y: number): number {
    return (x << FULL_ZOOM) | y;
  }
}

function indexOf(
  items: Int32Array,
  shapeAt: (item: number) => Shape,
): { index: Uint8Array; points: Map<number, number> } {
  const index = new Flatbush(items.length, undefined, Int32Array);
  const points = new Map<number, number>();
  for (const item of items) {
    const shape = shapeAt(item);
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lon, lat] of shape) {
      [west, east] = [Math.min(west, lon), Math.max(east, lon)];
      [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    }
    index.add(west * E7, south * E7, east * E7, north * E7);
    const tile = Load.key(mercatorX(west) * 2 ** FULL_ZOOM, mercatorY(north) * 2 ** FULL_ZOOM);
    points.set(tile, (points.get(tile) ?? 0) + shape.length + FEATURE_POINTS);
  }
  index.finish();
  return { index: new Uint8Array(index.data), points };
}

export function buildTileIndex(schedule: Schedule, graph: StreetGraph | null): TileIndex {
  const network = networkOf(schedule, graph);
  const { ofPoint, firstPoint } = graph?.labels ?? { ofPoint: [], firstPoint: new Int32Array(1) };
  const kinds = firstPoint.slice(0, -1).map((point) => STREET_KINDS.indexOf(kindOf(ofPoint[point])));
  const ways = groupIndexes(kinds, STREET_KINDS.length);

  const drawn: Drawn = { schedule, graph, hops: network.hops };
  const load = new Load();
  const tiers = WANTED.flatMap(([layer, kind, wantedZoom]): Tier[] => {
    const items =
      layer === 'streets'
        ? membersOf(ways, STREET_KINDS.indexOf(kind as StreetKind)).slice()
        : Int32Array.from(network[layer][kind as Route['mode']]);
    if (items.length === 0) return [];
    const { index, points } = indexOf(items, (item) => shapeOf(drawn, layer, item));
    return [{ layer, kind, items, index, minZoom: load.add(points, wantedZoom) }];
  });
  return { tiers, hops: network.hops };
}
