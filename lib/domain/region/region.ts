import { between, circleAround, distanceM, type LatLon } from '../geo';
import type { Boundaries } from './boundaries';
import { BRIDGES } from './bridges';
import type { CouncilArea } from './council-area';
import { Outline } from './outline';

/** A point on a line is inside, although rounding may put it a hair's breadth to either side. */
const ON_LINE_M = 0.05;
/** Takes in tidal sands, harbours and piers, which boundaries drawn at high water leave out. */
export const OFFSHORE_M = 1500;
const BRIDGE_HALF_WIDTH_M = 150;
const BRIDGE_HALF_LENGTH_M = 2000;
/** In degrees: some 250 m. */
const PATH_STEP = { lat: 0.00225, lon: 0.004 };

/** Each deck's part in the region. */
const BRIDGE_DECKS = Outline.ofLines(
  BRIDGES.map(({ from, to, insideShare }) => [from, between(from, to, insideShare)].map(({ lat, lon }) => [lon, lat])),
);

/** The region rule. The app and the server both run it, on the same boundaries. */
export class Region {
  private readonly areas: Outline;
  private readonly waters: Outline;
  private readonly otherShores: Outline;
  private readonly cuts: Outline;

  constructor(readonly boundaries: Boundaries) {
    this.areas = new Outline(boundaries.features.map((feature) => feature.geometry.coordinates));
    this.waters = new Outline([boundaries.waters.coordinates]);
    this.otherShores = Outline.ofLines(boundaries.otherShores.coordinates);
    this.cuts = Outline.ofLines(boundaries.knownError?.cuts.coordinates ?? []);
  }

  /** The council area that a point is in, or null when it is outside the region. */
  locate(point: LatLon): CouncilArea | null {
    const index = this.areas.indexAt(point);
    return this.areaAt(index < 0 ? this.indexBeside(point) : index);
  }

  /** How far out the boundary may be, where that is enough for `locate` to be wrong about the point. Otherwise 0. */
  doubtM(point: LatLon): number {
    const { knownError } = this.boundaries;
    if (!knownError) return 0;
    const errorM = this.cuts.nearestEdge(point, knownError.cutMetres) ? knownError.cutMetres : knownError.metres;
    const inDoubt = this.locate(point)
      ? this.areasWithin(point, errorM).length > 1
      : this.areas.nearestEdge(point, errorM);
    return inDoubt ? errorM : 0;
  }

  /** The point itself inside the region, or else the nearest on its edge. */
  nearestTo(point: LatLon): LatLon {
    return this.locate(point) ? point : (this.areas.nearestEdge(point, Infinity)?.at ?? point);
  }

  /** For a point inside, itself on land, or else the nearest shore. */
  shoreNear(point: LatLon): LatLon | null {
    if (this.areas.indexAt(point) >= 0) return point;
    return this.locate(point) && (this.areas.nearestEdge(point, BRIDGE_HALF_LENGTH_M)?.at ?? null);
  }

  distanceOutsideM(point: LatLon): number {
    return distanceM(point, this.nearestTo(point));
  }

  /** The areas whose land a path crosses, or in which it starts or ends, each once, in the order that it enters them. */
  areasAlong(path: readonly LatLon[]): CouncilArea[] {
    if (path.length === 0) return [];
    const areas = new Set([this.locate(path[0])]);
    let lastIndex = -1;
    for (let i = 1; i < path.length; i++) {
      const [from, to] = [path[i - 1], path[i]];
      const steps = Math.ceil(
        Math.abs(to.lat - from.lat) / PATH_STEP.lat + Math.abs(to.lon - from.lon) / PATH_STEP.lon,
      );
      for (let step = 1; step <= steps; step++) {
        const index = this.areas.indexAt(step === steps ? to : between(from, to, step / steps));
        if (index !== lastIndex) areas.add(this.areaAt((lastIndex = index)));
      }
    }
    return [...areas.add(this.locate(path[path.length - 1]))].filter((area) => area !== null);
  }

  /** The areas that a circle reaches, starting with its centre's. Null among them is land outside the region. */
  areasWithin(centre: LatLon, radiusM: number): (CouncilArea | null)[] {
    const round = [radiusM / 2, radiusM].flatMap((sampleM) => circleAround(centre, sampleM));
    const ashore = round.filter((point) => this.locate(point) || this.waters.indexAt(point) < 0);
    return [...new Set([centre, ...ashore].map((point) => this.locate(point)))];
  }

  private areaAt(index: number): CouncilArea | null {
    return index < 0 ? null : this.boundaries.features[index].properties;
  }

  /** The area that takes in a point which none of them holds, or -1. */
  private indexBeside(point: LatLon): number {
    if (this.waters.indexAt(point) < 0) return this.areas.nearestEdge(point, ON_LINE_M)?.index ?? -1;
    const onBridge = BRIDGE_DECKS.nearestEdge(point, BRIDGE_HALF_WIDTH_M);
    const shore = this.areas.nearestEdge(point, onBridge ? BRIDGE_HALF_LENGTH_M : OFFSHORE_M);
    if (!shore) return -1;
    return onBridge || !this.otherShores.nearestEdge(point, shore.awayM - ON_LINE_M) ? shore.index : -1;
  }
}
