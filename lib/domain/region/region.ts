import { between, circleAround, distanceM, type LatLon } from '../geo';
import type { Boundaries } from './boundaries';
import { BRIDGES } from './bridges';
import type { CouncilArea } from './council-area';
import { Outline } from './outline';

/** A point on a line is inside, although rounding may put it a hair's breadth to either side. */
const ON_LINE_M = 0.05;
/** Takes in harbours, piers and beaches, which boundaries drawn at high water leave out. */
const OFFSHORE_M = 250;
const BRIDGE_HALF_WIDTH_M = 150;
const BRIDGE_HALF_LENGTH_M = 2000;
const PATH_STEP_M = 250;

/** Each deck's part in the region, as a ring with no area. */
const BRIDGE_DECKS = new Outline([
  BRIDGES.map(({ from, to, insideShare }) => {
    const end = between(from, to, insideShare);
    return [[from, end].map(({ lat, lon }) => [lon, lat])];
  }),
]);

/** The region rule. The app and the server both run it, on the same boundaries. */
export class Region {
  private readonly areas: Outline;
  private readonly waters: Outline;

  constructor(readonly boundaries: Boundaries) {
    this.areas = new Outline(boundaries.features.map((feature) => feature.geometry.coordinates));
    this.waters = new Outline([boundaries.waters.coordinates]);
  }

  /** The council area that a point is in, or null when it is outside the region. */
  locate(point: LatLon): CouncilArea | null {
    let index = this.areas.indexAt(point);
    if (index < 0) index = this.areas.nearestEdge(point, this.toleranceM(point))?.index ?? -1;
    return index < 0 ? null : this.boundaries.features[index].properties;
  }

  /** To the nearest part of the region, or 0 inside it. */
  distanceOutsideM(point: LatLon): number {
    if (this.locate(point)) return 0;
    const nearest = this.areas.nearestEdge(point, Infinity);
    return nearest ? distanceM(point, nearest.at) : Infinity;
  }

  /** The areas that a path crosses, each once, in the order that it enters them. */
  areasAlong(path: readonly LatLon[]): CouncilArea[] {
    const areas = new Set<CouncilArea | null>();
    path.forEach((point, i) => {
      const previous = path[i - 1] ?? point;
      const steps = Math.max(1, Math.ceil(distanceM(previous, point) / PATH_STEP_M));
      for (let step = 1; step <= steps; step++) areas.add(this.locate(between(previous, point, step / steps)));
    });
    return [...areas].filter((area) => area !== null);
  }

  /** The areas that a circle reaches, starting with its centre's. Null among them is land outside the region. */
  areasWithin(centre: LatLon, radiusM: number): (CouncilArea | null)[] {
    const round = [radiusM / 2, radiusM].flatMap((sampleM) => circleAround(centre, sampleM));
    const ashore = round.filter((point) => this.locate(point) || this.waters.indexAt(point) < 0);
    return [...new Set([centre, ...ashore].map((point) => this.locate(point)))];
  }

  private toleranceM(point: LatLon): number {
    if (this.waters.indexAt(point) < 0) return ON_LINE_M;
    return BRIDGE_DECKS.nearestEdge(point, BRIDGE_HALF_WIDTH_M) ? BRIDGE_HALF_LENGTH_M : OFFSHORE_M;
  }
}
