import type { SiteTrip, SiteTrips } from '../../routing/streets/site-trips';
import type { Paths, Weights } from '../../routing/transit/request';
import type { StreetPath } from './street-path';

/** Closer than this, the traveller is already there. */
export const THERE_M = 15;

/** What a mode offers between a door and its targets. */
export type Offered = StreetPath | Fan;

/** No trip's path costs less than these come to. */
export interface LeastRates {
  pence: number;
  pencePerM: number;
  pencePerSec: number;
}

export function flatRate(pence: number): LeastRates {
  return { pence, pencePerM: 0, pencePerSec: 0 };
}

interface Terms {
  /** A path on these terms that goes nowhere. */
  idle: StreetPath;
  /** What each second of a trip adds to its time at least, and whether that is an effort. */
  pace: number;
  isEffort: boolean;
  rates: LeastRates;
  pathsBy(trip: SiteTrip): StreetPath[];
}

const NO_PATHS: readonly StreetPath[] = [];

/** The paths that differ only in one leg, between a place and each target. Few are of use, so each is made only when it is asked for. */
export class Fan implements Paths<StreetPath> {
  private readonly made = new Map<number, readonly StreetPath[]>();

  constructor(
    private readonly trips: SiteTrips,
    private readonly terms: Terms,
  ) {}

  get isEmpty(): boolean {
    return this.trips.site.length === 0;
  }

  all(): StreetPath[] {
    return this.trips.flatMap(({ site }) => this.at(site));
  }

  forEachStop(weights: Weights, maxCost: number, visit: (stop: number, leastCost: number) => void): void {
    const { idle, pace, isEffort, rates } = this.terms;
    const { site, seconds, distanceM } = this.trips;
    const { second, effort, vehicle, penny } = weights;
    const fixed = second * idle.seconds + effort * idle.effortSec + vehicle * idle.vehicles + penny * rates.pence;
    const perSecond = pace * (second + (isEffort ? effort : 0)) + penny * rates.pencePerSec;
    const perMetre = penny * rates.pencePerM;
    if (fixed >= maxCost) return;
    for (let row = 0; row < site.length; row++) {
      const cost = distanceM[row] < THERE_M ? fixed : fixed + perSecond * seconds[row] + perMetre * distanceM[row];
      if (cost < maxCost) visit(site[row], Math.max(0, cost));
    }
  }

  at(stop: number): readonly StreetPath[] {
    let paths = this.made.get(stop);
    if (paths) return paths;
    const trip = this.trips.to(stop);
    if (!trip) return NO_PATHS;
    this.made.set(stop, (paths = this.terms.pathsBy(trip)));
    return paths;
  }
}

export function everyPath(offered: readonly Offered[]): StreetPath[] {
  return offered.flatMap((each) => (each instanceof Fan ? each.all() : each));
}
