import type { LatLon } from '../geo';
import type { CouncilArea } from '../region/council-area';
import type { Region } from '../region/region';

export interface Fix extends LatLon {
  /** The radius within which the device probably is. */
  accuracyM: number;
}

/** `no_fix`: allowed, but the device can't tell where it is. `off`: location is off for the whole device. */
export type LocationOutcome = { status: 'found'; fix: Fix } | { status: 'denied' | 'off' | 'no_fix' };

export type LocationState = LocationOutcome | { status: 'locating' };

/** Past this, the nearest stop to the fix is unlikely to be the nearest to the traveller. */
const APPROXIMATE_M = 500;

/** The device's position, where it is good enough to keep as a place. */
export function exactFixOf(location: LocationState): Fix | null {
  return location.status === 'found' && location.fix.accuracyM <= APPROXIMATE_M ? location.fix : null;
}

export interface FixInRegion {
  /** `on_edge`: the accuracy circle lies across the region's boundary. `unsure`: outside, by a rough line. */
  kind: 'inside' | 'outside' | 'unsure' | 'on_edge' | 'approximate';
  /** The areas that the traveller may be in, likeliest first. */
  areas: CouncilArea[];
}

export function fixInRegion(fix: Fix, region: Region): FixInRegion {
  const approximate = fix.accuracyM > APPROXIMATE_M;
  const reached = region.areasWithin(fix, approximate ? 0 : fix.accuracyM);
  const areas = reached.filter((area) => area !== null);
  if (approximate) return { kind: 'approximate', areas };
  if (areas.length === 0) return { kind: region.doubtM(fix) > 0 ? 'unsure' : 'outside', areas };
  return { kind: areas.length < reached.length ? 'on_edge' : 'inside', areas };
}
