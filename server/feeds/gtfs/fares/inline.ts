import { z } from 'zod';

import { MAX_FARE_PENCE } from './amounts';

const pence = z.number().int('Give the price in whole pence, such as 240 for £2.40.').min(0).max(MAX_FARE_PENCE);

/** Flat fares written in a network file. Each route takes the first entry that matches it. */
export const inlineFaresSchema = z
  .array(
    z.strictObject({
      /** An `agency_id` or an agency's name. Left out, every agency of the timetable. */
      agency: z.string().trim().min(1).optional(),
      /** Route ids or short names. Left out, every route of the agency. */
      routes: z.array(z.coerce.string().trim().min(1)).min(1).optional(),
      adultPence: pence,
      childPence: pence.optional(),
      /** Any number of rides on this entry's routes, until 04:00. */
      dayPence: pence.optional(),
      childDayPence: pence.optional(),
    }),
  )
  .max(10_000);
export type InlineFares = z.infer<typeof inlineFaresSchema>;
