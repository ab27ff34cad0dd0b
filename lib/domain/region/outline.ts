import {
  between,
  type LatLon,
  METRES_PER_DEGREE,
  nearestShare,
  segmentDistanceM,
  metresPerDegreeOfLongitude,
} from '../geo';
import type { Polygons } from './boundaries';

/** Edges are stored as four numbers, with the southern end first. */
const [SOUTH_LON, SOUTH_LAT, NORTH_LON, NORTH_LAT, STRIDE] = [0, 1, 2, 3, 4];
/** An outline is a line, so most cells hold none of it. */
const CELLS_PER_EDGE = 4;

/** A point on an edge. Edges are numbered in the order of the shapes, their rings and the rings' corners. */
export interface OnEdge {
  edge: number;
  at: LatLon;
}

/** Equal steps of latitude or longitude. The first and last take in everything beyond them. */
class Axis {
  private readonly perDegree: number;

  constructor(
    private readonly least: number,
    most: number,
    readonly steps: number,
  ) {
    this.perDegree = most > least ? steps / (most - least) : 0;
  }

  stepAt(degrees: number): number {
    return Math.max(0, Math.min(this.steps - 1, Math.floor((degrees - this.least) * this.perDegree) || 0));
  }

  middleOf(step: number): number {
    return this.least + (step + 0.5) / this.perDegree;
  }
}

/**
 * Up to 31 shapes, indexed for point queries. Edges are filed in a grid, and a cell without any knows which shapes it
 * is in, so a ray cast ends at the first such cell however detailed the shapes are.
 */
export class Outline {
  private readonly edges: Float64Array;
  private readonly shapeOfEdge: Uint8Array;
  private readonly rows: Axis;
  private readonly columns: Axis;
  /** The edges of a cell are `filed[first[cell]]` up to `filed[first[cell + 1]]`. */
  private readonly first: Int32Array;
  private readonly filed: Int32Array;
  /** For each cell without edges, a bit for each shape that it is in. */
  private readonly shapesOfCell: Int32Array;

  constructor(shapes: readonly Polygons[]) {
    const count = shapes.flat(2).reduce((sum, ring) => sum + ring.length, 0);
    this.edges = new Float64Array(count * STRIDE);
    this.shapeOfEdge = new Uint8Array(count);
    let [edge, south, west, north, east] = [0, 90, 180, -90, -180];
    shapes.forEach((polygons, shape) => {
      for (const ring of polygons.flat()) {
        ring.forEach((start, i) => {
          const end = ring[(i + 1) % ring.length];
          // Neighbours run along a shared edge in opposite directions. One order gives both the same arithmetic.
          const [low, high] = start[1] <= end[1] ? [start, end] : [end, start];
          this.edges.set([low[0], low[1], high[0], high[1]], edge * STRIDE);
          this.shapeOfEdge[edge++] = shape;
          [west, east] = [Math.min(west, start[0]), Math.max(east, start[0])];
          [south, north] = [Math.min(south, start[1]), Math.max(north, start[1])];
        });
      }
    });
    const side = Math.ceil(Math.sqrt(CELLS_PER_EDGE * count)) || 1;
    this.rows = new Axis(south, north, side);
    this.columns = new Axis(west, east, side);

    const first = (this.first = new Int32Array(side * side + 1));
    this.forEachCellOfEdges((cell) => first[cell]++);
    for (let cell = 1; cell < first.length; cell++) first[cell] += first[cell - 1];
    this.filed = new Int32Array(first[side * side]);
    this.forEachCellOfEdges((cell, filed) => (this.filed[--first[cell]] = filed));

    // From the east, so that each ray ends at a cell that is already known.
    this.shapesOfCell = new Int32Array(side * side);
    for (let row = 0; row < side; row++) {
      for (let column = side - 2; column >= 0; column--) {
        const cell = row * side + column;
        if (first[cell] < first[cell + 1]) continue;
        this.shapesOfCell[cell] = this.castEast(this.rows.middleOf(row), -Infinity, row, column + 1);
      }
    }
  }

  /** Lines, as rings that go there and back and so hold no point. */
  static ofLines(lines: readonly number[][][]): Outline {
    return new Outline([[lines.map((line) => [...line, ...line.slice(1, -1).reverse()])]]);
  }

  /** The first shape that holds the point, or -1. A point on an edge between two shapes is in one of them. */
  indexAt({ lat, lon }: LatLon): number {
    const shapes = this.castEast(lat, lon, this.rows.stepAt(lat), this.columns.stepAt(lon));
    return 31 - Math.clz32(shapes & -shapes);
  }

  /** The nearest point on any edge, and its shape, if one is within `limitM` on a flat plan centred on the point. */
  nearestEdge({ lat, lon }: LatLon, limitM: number): (OnEdge & { index: number; awayM: number }) | null {
    const { edges } = this;
    const metresPerLon = metresPerDegreeOfLongitude(lat);
    const [up, across] = [limitM / METRES_PER_DEGREE, limitM / metresPerLon];
    let [nearest, awayM, share] = [-1, limitM, 0];
    this.forEachEdgeIn({ lat: lat - up, lon: lon - across }, { lat: lat + up, lon: lon + across }, (edge) => {
      const at = edge * STRIDE;
      const southX = (edges[at + SOUTH_LON] - lon) * metresPerLon;
      const northX = (edges[at + NORTH_LON] - lon) * metresPerLon;
      const southY = (edges[at + SOUTH_LAT] - lat) * METRES_PER_DEGREE;
      const northY = (edges[at + NORTH_LAT] - lat) * METRES_PER_DEGREE;
      const edgeM = segmentDistanceM(southX, southY, northX, northY);
      if (edgeM < awayM) [nearest, awayM, share] = [edge, edgeM, nearestShare(southX, southY, northX, northY)];
    });
    if (nearest < 0) return null;
    return { edge: nearest, index: this.shapeOfEdge[nearest], at: between(...this.endsOf(nearest), share), awayM };
  }

  /** Where a short straight line meets the edges, in order. */
  crossings(from: LatLon, to: LatLon): OnEdge[] {
    const leftOf = (a: LatLon, b: LatLon, point: LatLon): number =>
      (b.lon - a.lon) * (point.lat - a.lat) - (b.lat - a.lat) * (point.lon - a.lon);
    const shares = new Map<number, number>();
    this.forEachEdgeIn(from, to, (edge) => {
      const [south, north] = this.endsOf(edge);
      if (leftOf(from, to, south) > 0 === leftOf(from, to, north) > 0) return;
      const [before, after] = [leftOf(south, north, from), leftOf(south, north, to)];
      if (before > 0 !== after > 0) shares.set(edge, before / (before - after));
    });
    return [...shares].sort((a, b) => a[1] - b[1]).map(([edge, share]) => ({ edge, at: between(from, to, share) }));
  }

  /** A bit for each shape whose edges a ray meets an odd number of times. An edge counts in the cell where it is met. */
  private castEast(lat: number, lon: number, row: number, firstColumn: number): number {
    const { edges, first, filed, columns } = this;
    let shapes = 0;
    for (let column = firstColumn; column < columns.steps; column++) {
      const cell = row * columns.steps + column;
      if (first[cell] === first[cell + 1]) return shapes ^ this.shapesOfCell[cell];
      for (let i = first[cell]; i < first[cell + 1]; i++) {
        const at = filed[i] * STRIDE;
        if (lat < edges[at + SOUTH_LAT] || lat >= edges[at + NORTH_LAT]) continue;
        const share = (lat - edges[at + SOUTH_LAT]) / (edges[at + NORTH_LAT] - edges[at + SOUTH_LAT]);
        const metAt = edges[at + SOUTH_LON] + share * (edges[at + NORTH_LON] - edges[at + SOUTH_LON]);
        if (lon < metAt && columns.stepAt(metAt) === column) shapes ^= 1 << this.shapeOfEdge[filed[i]];
      }
    }
    return shapes;
  }

  private endsOf(edge: number): [LatLon, LatLon] {
    const [southLon, southLat, northLon, northLat] = this.edges.subarray(edge * STRIDE, (edge + 1) * STRIDE);
    return [
      { lat: southLat, lon: southLon },
      { lat: northLat, lon: northLon },
    ];
  }

  /** The edges near the box that has these opposite corners, some more than once. */
  private forEachEdgeIn(a: LatLon, b: LatLon, visit: (edge: number) => void): void {
    const { rows, columns, first, filed } = this;
    const [west, east] = [columns.stepAt(Math.min(a.lon, b.lon)), columns.stepAt(Math.max(a.lon, b.lon))];
    const lastRow = rows.stepAt(Math.max(a.lat, b.lat));
    for (let row = rows.stepAt(Math.min(a.lat, b.lat)); row <= lastRow; row++) {
      const end = first[row * columns.steps + east + 1];
      for (let i = first[row * columns.steps + west]; i < end; i++) visit(filed[i]);
    }
  }

  private forEachCellOfEdges(visit: (cell: number, edge: number) => void): void {
    const { edges, rows, columns } = this;
    for (let at = 0; at < edges.length; at += STRIDE) {
      const [a, b] = [columns.stepAt(edges[at + SOUTH_LON]), columns.stepAt(edges[at + NORTH_LON])];
      const lastRow = rows.stepAt(edges[at + NORTH_LAT]);
      for (let row = rows.stepAt(edges[at + SOUTH_LAT]); row <= lastRow; row++) {
        for (let column = Math.min(a, b); column <= Math.max(a, b); column++) {
          visit(row * columns.steps + column, at / STRIDE);
        }
      }
    }
  }
}
