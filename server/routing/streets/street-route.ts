export const STREET_MODES = ['walk', 'cycle', 'drive'] as const;
export type StreetMode = (typeof STREET_MODES)[number];

export function byMode<Value>(valueFor: (mode: StreetMode) => Value): Record<StreetMode, Value> {
  return { walk: valueFor('walk'), cycle: valueFor('cycle'), drive: valueFor('drive') };
}

export type PathPoint = [lat: number, lon: number];

export type StepFree = 'yes' | 'no' | 'unknown';

/** Both are whole numbers. */
export interface Travel {
  seconds: number;
  distanceM: number;
}

export interface StreetRoute extends Travel {
  /** Some or all of the way is not on loaded streets. */
  estimated: boolean;
  stepFree: StepFree;
  path(): PathPoint[];
}

export interface TravelLimit {
  maxSeconds: number;
  maxDistanceM?: number;
}
