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
const EDGES_PER_BAND = 8;
const MAX_BANDS = 4096;

/**
 * Up to 31 shapes, indexed for point queries. Edges are filed in bands of latitude, so a ray cast
 * meets a few dozen of them however detailed the shapes are.
 */
export class Outline {
  private readonly edges: Float64Array;
  private readonly shapeOfEdge: Uint8Array;
  private readonly bands: number[][];
  private readonly south: number;
  private readonly bandsPerDegree: number;

  constructor(shapes: readonly Polygons[]) {
    const edges: number[] = [];
    const shapeOfEdge: number[] = [];
    let [south, north] = [90, -90];
    shapes.forEach((polygons, shape) => {
      for (const ring of polygons.flat()) {
        ring.forEach((start, i) => {
          const end = ring[(i + 1) % ring.length];
          // Neighbours run along a shared edge in opposite directions. One order gives both the same arithmetic.
          const [low, high] = start[1] <= end[1] ? [start, end] : [end, start];
          edges.push(low[0], low[1], high[0], high[1]);
          shapeOfEdge.push(shape);
          south = Math.min(south, low[1]);
          north = Math.max(north, high[1]);
        });
      }
    });
    this.edges = Float64Array.from(edges);
    this.shapeOfEdge = Uint8Array.from(shapeOfEdge);
    this.bands = Array.from({ length: Math.min(MAX_BANDS, 1 + shapeOfEdge.length / EDGES_PER_BAND) }, () => []);
    this.south = south;
    this.bandsPerDegree = north > south ? this.bands.length / (north - south) : 0;
    for (let edge = 0; edge < shapeOfEdge.length; edge++) {
      const last = this.bandAt(edges[edge * STRIDE + NORTH_LAT]);
      for (let band = this.bandAt(edges[edge * STRIDE + SOUTH_LAT]); band <= last; band++) this.bands[band].push(edge);
    }
  }

  /** The first shape that holds the point, or -1. A point on an edge between two shapes is in one of them. */
  indexAt({ lat, lon }: LatLon): number {
    const { edges } = this;
    let oddCrossings = 0;
    for (const edge of this.bands[this.bandAt(lat)]) {
      const at = edge * STRIDE;
      if (lat < edges[at + SOUTH_LAT] || lat >= edges[at + NORTH_LAT]) continue;
      const share = (lat - edges[at + SOUTH_LAT]) / (edges[at + NORTH_LAT] - edges[at + SOUTH_LAT]);
      if (lon < edges[at + SOUTH_LON] + share * (edges[at + NORTH_LON] - edges[at + SOUTH_LON])) {
        oddCrossings ^= 1 << this.shapeOfEdge[edge];
      }
    }
    return 31 - Math.clz32(oddCrossings & -oddCrossings);
  }

  /** The nearest point on any edge, and its shape, if one is within `limitM` on a flat plan centred on the point. */
  nearestEdge({ lat, lon }: LatLon, limitM: number): { index: number; at: LatLon } | null {
    const { edges } = this;
    const metresPerLon = metresPerDegreeOfLongitude(lat);
    const lastBand = this.bandAt(lat + limitM / METRES_PER_DEGREE);
    let nearest = null;
    let nearestM = limitM;
    for (let band = this.bandAt(lat - limitM / METRES_PER_DEGREE); band <= lastBand; band++) {
      for (const edge of this.bands[band]) {
        const at = edge * STRIDE;
        const southX = (edges[at + SOUTH_LON] - lon) * metresPerLon;
        const northX = (edges[at + NORTH_LON] - lon) * metresPerLon;
        if (Math.min(southX, northX) > nearestM || Math.max(southX, northX) < -nearestM) continue;
        const southY = (edges[at + SOUTH_LAT] - lat) * METRES_PER_DEGREE;
        const northY = (edges[at + NORTH_LAT] - lat) * METRES_PER_DEGREE;
        const distanceM = segmentDistanceM(southX, southY, northX, northY);
        if (distanceM >= nearestM) continue;
        const south = { lat: edges[at + SOUTH_LAT], lon: edges[at + SOUTH_LON] };
        const north = { lat: edges[at + NORTH_LAT], lon: edges[at + NORTH_LON] };
        const share = nearestShare(southX, southY, northX, northY);
        nearest = { index: this.shapeOfEdge[edge], at: between(south, north, share) };
        nearestM = distanceM;
      }
    }
    return nearest;
  }

  private bandAt(lat: number): number {
    return Math.max(0, Math.min(this.bands.length - 1, Math.floor((lat - this.south) * this.bandsPerDegree) || 0));
  }
}
