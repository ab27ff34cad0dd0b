import { z } from 'zod';

import { instantSchema } from '../instant';
import { modeSchema } from '../mode';
import { journeyOptionSchema, penceSchema, refSchema } from './journey';
import { openRequestSchema } from './query';

export const MAX_OUTLOOKS = 20;

/**
 * `POST /journeys/outlook`: what takes further searches to know, so it is loaded after the list. It takes whole
 * `journeys`, or `refs` with the rest of what opens them.
 */
export const outlookRequestSchema = openRequestSchema
  .omit({ ref: true })
  .extend({
    journeys: z.array(journeyOptionSchema).max(MAX_OUTLOOKS).default([]),
    refs: z.array(refSchema).max(MAX_OUTLOOKS).default([]),
    modes: z.array(modeSchema).max(50),
  })
  .refine(({ journeys, refs }) => journeys.length + refs.length > 0, {
    path: ['journeys'],
    message: 'Give at least one journey.',
  });
export type OutlookRequest = z.infer<typeof outlookRequestSchema>;
export type OutlookRequestBody = z.input<typeof outlookRequestSchema>;

const missedChangeSchema = z.object({
  /** The timetabled leg that would be missed. */
  legId: z.string(),
  /** When the traveller would then reach the destination. Null: it is the last connection today. */
  arriveAt: instantSchema.nullable(),
  /** What the whole journey would then cost, over its price. Null where that is not known. */
  extraPence: penceSchema.nullable(),
  /** The longest walk on that way. */
  walkMin: z.number().int(),
});

export const outlookSchema = z.object({
  journeyId: z.string(),
  missedChanges: z.array(missedChangeSchema),
  /** The usual gap between departures of this way. Null when it has no timetable, or runs once. */
  everyMin: z.number().int().nullable(),
  /** When the last way back leaves the destination, on the day asked about. Null: none after arrival. */
  lastBackAt: instantSchema.nullable(),
  /** The stop that it goes back to, where the journey leaves a car or bike there. */
  lastBackTo: z.string().nullable(),
  /** Its vehicles, in order. */
  lastBackBy: z.array(modeSchema),
  lastBackWalkMin: z.number().int(),
  /** The trips that all this relies on. When one is late or cancelled, ask again. */
  tripIds: z.array(z.string()),
});
export type Outlook = z.infer<typeof outlookSchema>;
