import { z } from 'zod';

import { instantSchema } from '../instant';
import { modeSchema } from '../mode';
import { journeyOptionSchema } from './journey';

/** `POST /journeys/outlook`: what takes further searches to know, so it is loaded after the list. */
export const outlookRequestSchema = z.object({
  journeys: z.array(journeyOptionSchema).min(1).max(20),
  modes: z.array(modeSchema).max(50),
});
export type OutlookRequest = z.infer<typeof outlookRequestSchema>;

const missedChangeSchema = z.object({
  /** The timetabled leg that would be missed. */
  legId: z.string(),
  /** When the traveller would then reach the destination. Null: it is the last connection today. */
  arriveAt: instantSchema.nullable(),
});

export const outlookSchema = z.object({
  journeyId: z.string(),
  missedChanges: z.array(missedChangeSchema),
  /** The usual gap between departures of this way. Null when it has no timetable, or runs once. */
  everyMin: z.number().int().nullable(),
  /** When the last return by public transport leaves the destination that day. Null: none after arrival. */
  lastBackAt: instantSchema.nullable(),
});
export type Outlook = z.infer<typeof outlookSchema>;
