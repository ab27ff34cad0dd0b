import { z } from 'zod';

import { instantSchema } from '../instant';
import { modeSchema } from '../mode';
import { vehicleSchema } from '../vehicle';

/** How the bus or train stands that brings a passenger to their pickup. */
export const feederSchema = z.object({
  /** The pickup's leg. */
  legId: z.string(),
  mode: modeSchema,
  vehicle: vehicleSchema.nullable(),
  /** When the passenger was to board it. */
  departAt: instantSchema,
  /** `missed`: it runs, but an earlier part of the journey has failed, so they won't be on it. */
  status: z.enum(['running', 'cancelled', 'missed']),
  delayMin: z.number().int().min(0),
  /** When they should now reach the pickup. Null unless it is `running`. */
  readyAt: instantSchema.nullable(),
});
export type Feeder = z.infer<typeof feederSchema>;
