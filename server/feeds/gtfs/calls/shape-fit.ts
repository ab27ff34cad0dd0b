import { distanceM, type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/lib/domain/geo';

import { NONE } from '../../../model/schedule';
import type { Shape } from '../feed';

/** A stop further than this from its shape is not on it. A big station's centre can be well away from the track. */
const MAX_OFF_SHAPE_M = 400;
/** Past this many stops × points, the shape is not worth its cost. */
const MAX_CELLS = 20_000_000;
const METRES_PER_E6 = METRES_PER_DEGREE / 1e6;
/** A shape that goes this much further round than the stops suggest has a stray point in it. */
const MAX_DETOUR = { times: 10, plusM: 20_000 };

export interface ShapeFit {
  /** For each stop, the first point after it, or `NONE`. */
  nextPoints: number[];
  /** For each stop, from the first. */
  distancesM: number[];
}

interface Foot {
  segment: number;
  alongM: number;
}

/** Finds where each stop lies along a shape, or null if it is unusable. A hop with an end off it is a straight line. */
export function fitToShape(stops: readonly LatLon[], shape: Shape): ShapeFit | null {
  if ((shape.length / 2) * stops.length > MAX_CELLS) return null;
  const feet = feetOnShape(stops, shape);
  const distancesM = [0];
  for (let position = 1; position < stops.length; position++) {
    const [from, to] = [feet[position - 1], feet[position]];
    const straightM = distanceM(stops[position - 1], stops[position]);
    const alongM = from && to ? Math.max(0, to.alongM - from.alongM) : straightM;
    if (alongM > straightM * MAX_DETOUR.times + MAX_DETOUR.plusM) return null;
    distancesM.push(distancesM[position - 1] + alongM);
  }
  return { nextPoints: feet.map((foot) => (foot ? foot.segment + 1 : NONE)), distancesM };
}

/**
 * Gives each stop a segment, in order, so that their distances add up to the least. Taking each stop's nearest segment
 * instead goes wrong on loops, and on roads that are driven both ways.
 */
function feetOnShape(stops: readonly LatLon[], shape: Shape): (Foot | null)[] {
  const segmentCount = shape.length / 2 - 1;
  const totalsM = new Float64Array(segmentCount);
  /** 1 where a stop on this segment is the best yet for it and those before it. */
  const improves = new Uint8Array(stops.length * segmentCount);
  const views = stops.map((stop) => new ViewFromStop(stop, shape));
  views.forEach((view, position) => {
    let bestM = Infinity;
    for (let segment = 0; segment < segmentCount; segment++) {
      const totalM = totalsM[segment] + view.offsetM(segment);
      if (totalM < bestM) {
        bestM = totalM;
        improves[position * segmentCount + segment] = 1;
      }
      totalsM[segment] = bestM;
    }
  });

  const pointsM = distancesAlong(shape);
  const feet: (Foot | null)[] = [];
  for (let position = stops.length - 1, segment = segmentCount - 1; position >= 0; position--) {
    while (!improves[position * segmentCount + segment]) segment--;
    const view = views[position];
    const isOn = view.offsetM(segment) < MAX_OFF_SHAPE_M;
    const alongM = pointsM[segment] + view.share * (pointsM[segment + 1] - pointsM[segment]);
    feet.push(isOn ? { segment, alongM } : null);
  }
  return feet.reverse();
}

function distancesAlong(shape: Shape): Float64Array {
  const distancesM = new Float64Array(shape.length / 2);
  for (let at = 2; at < shape.length; at += 2) {
    const north = shape[at] - shape[at - 2];
    const east = (shape[at + 1] - shape[at - 1]) * Math.cos((shape[at] / 1e6) * RADIANS_PER_DEGREE);
    distancesM[at / 2] = distancesM[at / 2 - 1] + Math.sqrt(north * north + east * east) * METRES_PER_E6;
  }
  return distancesM;
}

/** A shape on a flat map with one stop at its origin. */
class ViewFromStop {
  /** How far along the segment last measured its nearest point lies, from 0 to 1. */
  share = 0.5;
  private readonly latE6: number;
  private readonly lonE6: number;
  private readonly eastScale: number;

  constructor(
    stop: LatLon,
    private readonly shape: Shape,
  ) {
    this.latE6 = stop.lat * 1e6;
    this.lonE6 = stop.lon * 1e6;
    this.eastScale = Math.cos(stop.lat * RADIANS_PER_DEGREE) * METRES_PER_E6;
  }

  /** Capped, so that a stop off the shape does not drag its neighbours out of place. */
  offsetM(segment: number): number {
    const { shape } = this;
    const y = (shape[segment * 2] - this.latE6) * METRES_PER_E6;
    const dy = (shape[segment * 2 + 2] - shape[segment * 2]) * METRES_PER_E6;
    if (Math.abs(y) > MAX_OFF_SHAPE_M + Math.abs(dy)) return MAX_OFF_SHAPE_M;
    const x = (shape[segment * 2 + 1] - this.lonE6) * this.eastScale;
    const dx = (shape[segment * 2 + 3] - shape[segment * 2 + 1]) * this.eastScale;
    if (Math.abs(x) > MAX_OFF_SHAPE_M + Math.abs(dx)) return MAX_OFF_SHAPE_M;
    this.share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    return Math.min(MAX_OFF_SHAPE_M, Math.sqrt((x + this.share * dx) ** 2 + (y + this.share * dy) ** 2));
  }
}
