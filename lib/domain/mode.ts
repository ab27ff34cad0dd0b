import { z } from 'zod';

export const MODES = ['bus', 'rail', 'taxi', 'drt', 'car', 'bike_hire', 'car_club', 'cycle', 'walk'] as const;

export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

/** A driver comes to the passenger, so the operator needs a way to reach them. */
export function hasPickup(mode: Mode): boolean {
  return mode === 'taxi' || mode === 'drt';
}

export function isTimetabled(mode: Mode): boolean {
  return mode === 'bus' || mode === 'rail';
}

/** By the traveller's own car, bike or feet: no operator, and no timetable. */
export function needsNoOperator(mode: Mode): boolean {
  return mode === 'car' || mode === 'cycle' || mode === 'walk';
}
