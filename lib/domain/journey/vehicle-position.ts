import { z } from 'zod';

import { latLonSchema } from '../geo';
import { instantSchema } from '../instant';

/** A timetabled leg's run, by its trip and the call where the leg boards. `departAt` is scheduled. */
export const vehicleQuerySchema = z.object({
  tripId: z.string(),
  operatorId: z.string(),
  serviceDate: z.iso.date(),
  stopId: z.string(),
  departAt: instantSchema,
});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

/** Where a run's vehicle last was. */
const vehiclePositionSchema = latLonSchema.extend({
  recordedAt: instantSchema,
  /** The operator says that it has no room. */
  isFull: z.boolean(),
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;

/** `GET /vehicle`. Null unless a vehicle is surely working the run, and was seen lately. */
export const vehicleReplySchema = z.object({ vehicle: vehiclePositionSchema.nullable() });
