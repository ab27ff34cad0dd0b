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

export interface FixInRegion {
  /** `on_edge`: the accuracy circle lies across the region's boundary. */
  kind: 'inside' | 'outside' | 'on_edge' | 'approximate';
  /** The areas that the traveller may be in, likeliest first. */
  areas: CouncilArea[];
}

export function fixInRegion(fix: Fix, region: Region): FixInRegion {
  const approximate = fix.accuracyM > APPROXIMATE_M;
  const reached = region.areasWithin(fix, approximate ? 0 : fix.accuracyM);
  const areas = reached.filter((area) => area !== null);
  if (approximate) return { kind: 'approximate', areas };
  if (areas.length === 0) return { kind: 'outside', areas };
  return { kind: areas.length < reached.length ? 'on_edge' : 'inside', areas };
}
