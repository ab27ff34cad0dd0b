import { z } from 'zod';

import { latLonSchema } from '../geo';
import { vehicleSchema } from '../vehicle';

export const lineSchema = z.object({
  mode: z.enum(['bus', 'rail']),
  vehicle: vehicleSchema.nullable(),
  /** What is on the front of the vehicle, such as "X62". */
  line: z.string(),
});

/** A stop, or a station with all its platforms. */
export const stopSchema = latLonSchema.extend({
  /** The timetable's own `stop_id`, or `feedId:stop_id` where an earlier timetable uses that for somewhere else. */
  id: z.string(),
  name: z.string(),
  /** Of its busiest line. */
  ...lineSchema.omit({ line: true }).shape,
  /** Those that can be boarded here, the busiest first. */
  lines: z.array(z.string()),
  /** Where most of its vehicles go, which tells apart the two sides of a street. Null where they leave both ways. */
  towards: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const nearbyStopSchema = stopSchema.extend({
  /** In a straight line. */
  distanceM: z.number().int(),
});
export type NearbyStop = z.infer<typeof nearbyStopSchema>;

export const MOST_NEARBY_STOPS = 60;

export type SavedStop = Pick<Stop, 'id' | 'name' | 'towards' | 'mode' | 'vehicle'>;
