import { z } from 'zod';

import type { Mode } from '../mode';

/** One line of the directions for a walk or a ride by bike: make the turn, then go so far. */
export const stepSchema = z.object({
  /** Null where it has no name. A pavement goes by its road's. */
  street: z.string().nullable(),
  turn: z.enum(['start', 'straight', 'slight_left', 'left', 'sharp_left', 'slight_right', 'right', 'sharp_right']),
  /** A leg's steps add up to its own distance. */
  distanceM: z.number().int().min(0),
  /** Of the first step, which has no turn. */
  heading: z
    .enum(['north', 'north_east', 'east', 'south_east', 'south', 'south_west', 'west', 'north_west'])
    .optional(),
  /** The nameless way is a path, and not a road. */
  path: z.literal(true).optional(),
  /** There is a flight of steps on the way. */
  stairs: z.literal(true).optional(),
});
export type Step = z.infer<typeof stepSchema>;

/** Whether the traveller must find their own way, on foot or by bike. */
export function hasSteps(mode: Mode): boolean {
  return mode === 'walk' || mode === 'cycle' || mode === 'bike_hire';
}
