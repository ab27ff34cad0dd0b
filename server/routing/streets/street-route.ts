import type { Direction } from '../../model/streets/street-labels';
import { STREET_MODES, type StreetMode } from '../../model/streets/street-mode';

/** A step-free walk has streets of its own, and is otherwise a walk. */
export type RouteMode = StreetMode | 'step_free';

export function byRouteMode<Value>(valueFor: (mode: RouteMode) => Value): Record<RouteMode, Value> {
  const modes = [...STREET_MODES, 'step_free'] as const;
  return Object.fromEntries(modes.map((mode) => [mode, valueFor(mode)])) as Record<RouteMode, Value>;
}

export function streetModeOf(mode: RouteMode): StreetMode {
  return mode === 'step_free' ? 'walk' : mode;
}

export type PathPoint = [lat: number, lon: number];

export type StepFree = 'yes' | 'no' | 'unknown';

/** Both are whole numbers. */
export interface Travel {
  seconds: number;
  distanceM: number;
}

/**
 * A search makes thousands. A plain object would share its shape with others that hold fractions, and V8 would then
 * convert each one as it is read.
 */
export class RoundedTravel implements Travel {
  readonly seconds: number = 0;
  readonly distanceM: number = 0;

  constructor(seconds: number, distanceM: number) {
    this.seconds = Math.round(seconds) | 0;
    this.distanceM = Math.round(distanceM) | 0;
  }
}

export interface StreetRoute extends Travel {
  /** Some or all of the way is not on loaded streets. */
  estimated: boolean;
  stepFree: StepFree;
  path(): PathPoint[];
  /** An estimate has none. */
  directions?(): Direction[];
}

export interface TravelLimit {
  maxSeconds: number;
  maxDistanceM?: number;
  /** Whatever is this near, as the crow flies, is within the limit however long it takes. */
  orWithinM?: number;
}

export const NO_LIMIT: TravelLimit = { maxSeconds: Infinity };
