import { z } from 'zod';

import { namedPointSchema } from './place';

/** The refusals of a search that another start or destination would cure. */
export const placeRefusalSchema = z.object({
  code: z.enum(['outside_region', 'outside_coverage', 'unreachable']),
  message: z.string(),
  field: z.enum(['from', 'to']).optional(),
  /** With `outside_coverage`: the nearest station that the timetables reach. */
  nearest: namedPointSchema.nullish(),
});
export type PlaceRefusal = z.infer<typeof placeRefusalSchema>;
