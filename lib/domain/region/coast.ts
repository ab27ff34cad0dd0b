import { distanceM, type LatLon } from '../geo';
import type { Shape } from './boundaries';
import { type OnEdge, Outline } from './outline';

/** Land this near the mainland is a headland or a spit that the outline's rounding has cut off. */
const NARROWEST_SOUND_M = 250;
/** A bay or a harbour is soon walked round. A river or a firth is not. */
const WAY_ROUND_BAY = { timesAcross: 2, plusM: 1000 };

function pointsOf(ring: readonly number[][]): LatLon[] {
  return ring.map(([lon, lat]) => ({ lat, lon }));
}

/** Tells land from sea, and which places have water between them. */
export class Coast {
  private readonly outline: Outline;
  /** For each edge, its ring and how far round that it starts. */
  private readonly edges: { ring: { lengthM: number }; start: LatLon; roundM: number }[] = [];

  constructor({ coordinates }: Shape) {
    const [mainland, ...others] = coordinates.map(([outer]) => outer).sort((a, b) => b.length - a.length);
    const mainShore = new Outline([[[mainland]]]);
    const islands = others.filter((ring) => !pointsOf(ring).some((at) => mainShore.nearestEdge(at, NARROWEST_SOUND_M)));
    const rings = [mainland, ...islands];
    this.outline = new Outline([[[mainland]], [islands]]);
    for (const points of rings.map(pointsOf)) {
      const ring = { lengthM: 0 };
      points.forEach((start, i) => {
        this.edges.push({ ring, start, roundM: ring.lengthM });
        ring.lengthM += distanceM(start, points[i + 1] ?? start);
      });
    }
  }

  /** A point in the water counts as on the nearest land, if that is within `withinM`. */
  groundAt(point: LatLon, withinM = 0): 'mainland' | 'island' | 'water' {
    const held = this.outline.indexAt(point);
    const index = held < 0 ? (this.outline.nearestEdge(point, withinM)?.index ?? -1) : held;
    return (['water', 'mainland', 'island'] as const)[index + 1];
  }

  /** The point itself on land, or else the nearest shore, if there is one within `withinM`. */
  ashore(point: LatLon, withinM: number): LatLon | null {
    return this.outline.indexAt(point) < 0 ? (this.outline.nearestEdge(point, withinM)?.at ?? null) : point;
  }

  /** Whether a river, firth or sound lies between two nearby points. One in the water belongs to its nearest shore. */
  divides(from: LatLon, to: LatLon): boolean {
    const shoreOf = (point: LatLon): (OnEdge | null)[] =>
      this.outline.indexAt(point) < 0 ? [this.outline.nearestEdge(point, distanceM(from, to) + NARROWEST_SOUND_M)] : [];
    // They come in pairs: where the line takes to the water, and where it lands again.
    const shores = [...shoreOf(from), ...this.outline.crossings(from, to), ...shoreOf(to)];
    return shores.some((shore, i) => i % 2 === 0 && !this.areJoined(shore, shores[i + 1]));
  }

  private areJoined(a: OnEdge | null, b: OnEdge | null): boolean {
    if (!a || !b || this.edges[a.edge].ring !== this.edges[b.edge].ring) return false;
    const { ring } = this.edges[a.edge];
    const acrossM = distanceM(a.at, b.at);
    const apartM = Math.abs(this.roundM(a) - this.roundM(b));
    return Math.min(apartM, ring.lengthM - apartM) < WAY_ROUND_BAY.timesAcross * acrossM + WAY_ROUND_BAY.plusM;
  }

  private roundM({ edge, at }: OnEdge): number {
    return this.edges[edge].roundM + distanceM(this.edges[edge].start, at);
  }
}
