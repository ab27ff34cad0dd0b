import { z } from 'zod';

import { latLonSchema } from './geo';
import { HOUR_MS, instantSchema } from './instant';
import { journeyOptionSchema } from './journey';
import { modeSchema } from './mode';
import { ONE_ADULT, partySchema } from './party';

/** Options leave in `[time, time + window)`, or arrive in `(time - window, time]`. Pages step by it. */
export const SEARCH_WINDOW_MS = 2 * HOUR_MS;

export const journeyQuerySchema = z.object({
  from: latLonSchema,
  to: latLonSchema,
  time: instantSchema,
  timeType: z.enum(['depart', 'arrive']),
  modes: z.array(modeSchema).max(50),
  party: partySchema.default(ONE_ADULT),
  /** The signed journey that "Re-plan from here" continues. It stands in for the region rule. */
  replanOf: journeyOptionSchema.optional(),
});
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

const endSchema = z.enum(['from', 'to']);

/** The refusals that only the planner can make, with the fields that let the app offer a way forward. */
export const planningRefusalSchema = z.discriminatedUnion('code', [
  /** That end lies beyond the loaded timetables. `nearest` is the covered station closest to it. */
  z.object({
    code: z.literal('outside_coverage'),
    message: z.string(),
    field: endSchema,
    nearest: latLonSchema.extend({ name: z.string(), distanceM: z.number().int() }),
  }),
  /** No road or path reaches that end. */
  z.object({ code: z.literal('unreachable'), message: z.string(), field: endSchema }),
  /** The time is past the timetables' last day, given as YYYY-MM-DD. */
  z.object({
    code: z.literal('timetable_ended'),
    message: z.string(),
    field: z.literal('time'),
    lastDay: z.iso.date(),
  }),
]);
export type PlanningRefusal = z.infer<typeof planningRefusalSchema>;
