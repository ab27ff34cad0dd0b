import type { JourneyOption, Leg } from '../journey/journey';
import { hasPickup, isTimetabled, needsNoOperator, type Mode } from '../mode';

type Legs = Pick<JourneyOption, 'legs'>;

function isPublic(mode: Mode): boolean {
  return isTimetabled(mode) || mode === 'drt';
}

export function hasTimetable({ legs }: Legs): boolean {
  return legs.some(({ mode }) => isTimetabled(mode));
}

/** With no bus, train or DRT in it. */
export function isDoorToDoor({ legs }: Legs): boolean {
  return !legs.some(({ mode }) => isPublic(mode));
}

/** By bus, train and DRT, and nothing else but walking. */
export function isPublicTransport(journey: Legs): boolean {
  return !isDoorToDoor(journey) && journey.legs.every(({ mode }) => mode === 'walk' || isPublic(mode));
}

/** By the traveller's own car, bike or feet, which can set off, and come back, at any time. */
export function isIndependent({ legs }: Legs): boolean {
  return legs.every(({ mode }) => needsNoOperator(mode));
}

/** It starts at its own time, whether or not the traveller is there. */
export function hasFixedTime({ mode }: Leg): boolean {
  return isTimetabled(mode) || hasPickup(mode) || mode === 'car_club';
}
