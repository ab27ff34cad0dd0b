import { z } from 'zod';

import { latLonSchema } from '../geo';
import { HOUR_MS, typedInstantSchema } from '../instant';
import { modeSchema } from '../mode';
import { journeyOptionSchema } from './journey';
import { ONE_ADULT, partySchema } from './party';

/** Options leave in `[time, time + window)`, or arrive in `(time - window, time]`. Pages step by it. */
export const SEARCH_WINDOW_MS = 2 * HOUR_MS;

export const journeyQuerySchema = z.object({
  from: latLonSchema,
  to: latLonSchema,
  time: typedInstantSchema,
  timeType: z.enum(['depart', 'arrive']),
  modes: z.array(modeSchema).max(50),
  party: partySchema.nullish().transform((party) => party ?? ONE_ADULT),
  /** The signed journey that "Re-plan from here" continues. It stands in for the region rule. */
  replanOf: journeyOptionSchema.optional(),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;
