import { oncePer } from '../../fares/memo';
import type { SiteTrip } from '../../routing/streets/street-router';
import type { Paths, Weights } from '../../routing/transit/request';
import type { StreetPath } from './street-path';

/** What a mode offers between a door and its targets. */
export type Offered = StreetPath | Fan;

interface Terms {
  /** A path on these terms that goes nowhere. */
  idle: StreetPath;
  /** The least that a trip adds to its time, and whether that is an effort. */
  leastSec(trip: SiteTrip): number;
  isEffort: boolean;
  /** No trip's path costs less. */
  leastPence(trip: SiteTrip): number;
  pathsBy(trip: SiteTrip): StreetPath[];
}

const NO_PATHS: readonly StreetPath[] = [];
const FEW_TRIPS = 64;

/** By stop, one more than its trip's place in a list. Taxis and cars share their list, and so this. */
const placesIn = oncePer((trips: readonly SiteTrip[]) => {
  const places = new Int32Array(1 + trips.reduce((last, { site }) => Math.max(last, site), 0));
  trips.forEach(({ site }, at) => (places[site] = at + 1));
  return places;
});

function tripTo(trips: readonly SiteTrip[], stop: number): SiteTrip | undefined {
  if (trips.length <= FEW_TRIPS) return trips.find(({ site }) => site === stop);
  const place = placesIn(trips)[stop];
  return place ? trips[place - 1] : undefined;
}

/** The paths that differ only in one leg, between a place and each target. Few are of use, so each is made only when it is asked for. */
export class Fan implements Paths<StreetPath> {
  private readonly made = new Map<number, readonly StreetPath[]>();

  constructor(
    private readonly trips: readonly SiteTrip[],
    private readonly terms: Terms,
  ) {}

  get isEmpty(): boolean {
    return this.trips.length === 0;
  }

  all(): StreetPath[] {
    return this.trips.flatMap((trip) => this.at(trip.site));
  }

  forEachStop(weights: Weights, maxCost: number, visit: (stop: number, leastCost: number) => void): void {
    const { idle, leastSec, isEffort, leastPence } = this.terms;
    const { second, effort, vehicle, penny } = weights;
    const fixed = second * idle.seconds + effort * idle.effortSec + vehicle * idle.vehicles;
    const perSecond = second + (isEffort ? effort : 0);
    if (fixed >= maxCost) return;
    for (const trip of this.trips) {
      let cost = fixed + perSecond * leastSec(trip);
      if (penny > 0 && cost < maxCost) cost += penny * leastPence(trip);
      if (cost < maxCost) visit(trip.site, cost);
    }
  }

  at(stop: number): readonly StreetPath[] {
    let paths = this.made.get(stop);
    if (paths) return paths;
    const trip = tripTo(this.trips, stop);
    if (!trip) return NO_PATHS;
    this.made.set(stop, (paths = this.terms.pathsBy(trip)));
    return paths;
  }
}

export function everyPath(offered: readonly Offered[]): StreetPath[] {
  return offered.flatMap((each) => (each instanceof Fan ? each.all() : each));
}
