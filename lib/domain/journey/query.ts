import { z } from 'zod';

import { latLonSchema } from '../geo';
import { HOUR_MS, typedInstantSchema } from '../instant';
import { modeSchema } from '../mode';
import { journeyOptionSchema, refSchema } from './journey';
import { ONE_ADULT, partySchema } from './party';
import { preferencesSchema } from './preferences';
import { travellersSchema } from './travellers';

/** Options leave in `[time, time + window)`, or arrive in `(time - window, time]`. Pages step by it. */
export const SEARCH_WINDOW_MS = 2 * HOUR_MS;

/** Where the traveller's own car or bike is, when it is not with them. It can then end a journey, and not start one. */
const parkedSchema = latLonSchema.extend({ mode: z.enum(['car', 'cycle']) });
export type Parked = z.infer<typeof parkedSchema>;

export const journeyQuerySchema = z.object({
  from: latLonSchema,
  to: latLonSchema,
  time: typedInstantSchema,
  timeType: z.enum(['depart', 'arrive']),
  modes: z.array(modeSchema).max(50),
  party: partySchema.nullish().transform((party) => party ?? ONE_ADULT),
  /** In place of `party`, which is shorthand for such a list. */
  travellers: travellersSchema.nullish(),
  preferences: preferencesSchema.nullish(),
  parked: parkedSchema.nullish(),
  /** Taxi firms not to offer, such as one that has just declined. */
  avoidOperators: z.array(z.string().max(100)).max(50).optional(),
  /** The signed journey that "Re-plan from here" continues. It stands in for the region rule. */
  replanOf: journeyOptionSchema.optional(),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

/** `POST /journeys/open`. Without an end, the journey starts at its first stop, or finishes at its last. */
export const openRequestSchema = journeyQuerySchema
  .pick({ party: true, travellers: true, preferences: true, parked: true, avoidOperators: true })
  .extend({
    ref: refSchema,
    /** The one that its search asked about. */
    time: typedInstantSchema.optional(),
    from: latLonSchema.nullish(),
    to: latLonSchema.nullish(),
  });
export type OpenRequest = z.infer<typeof openRequestSchema>;

/** All of a query that bears on a journey once it is found. With a ref, it opens one of its journeys. */
export function openingOf(query: JourneyQuery): Omit<OpenRequest, 'ref'> {
  const { timeType: _timeType, modes: _modes, replanOf: _replanOf, ...opening } = query;
  return opening;
}
