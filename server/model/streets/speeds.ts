import type { StreetMode } from './street-mode';

export const KMH_PER_METRE_A_SECOND = 3.6;

export const WALK_KMH = 4.8;

/** No street or estimate is quicker, so a time limit is also a radius. */
export const TOP_KMH: Record<StreetMode, number> = { walk: WALK_KMH, cycle: 18, drive: 105 };

export function secondsAt(kmh: number, distanceM: number): number {
  return (distanceM * KMH_PER_METRE_A_SECOND) / kmh;
}
