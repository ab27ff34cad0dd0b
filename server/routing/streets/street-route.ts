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
