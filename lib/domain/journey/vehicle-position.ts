import { z } from 'zod';

import { latLonSchema } from '../geo';
import { HOUR_MS, instantSchema, MINUTE_MS } from '../instant';
import type { Leg } from './journey';
import { LIVE_DATA_LIFE_MS } from './realtime';

/** A long-distance coach is on the road hours before it reaches a traveller's stop, when nobody yet cares where. */
const WATCHED_BEFORE_MS = 2 * HOUR_MS;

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

/** A leg's vehicle, as it was last seen. */
export interface SeenVehicle extends VehiclePosition {
  leg: Leg;
}

/** Null unless the leg is a timetabled ride that is soon, or under way. */
export function vehicleQueryOf(leg: Leg, nowMs: number): VehicleQuery | null {
  const { tripId, operatorId, serviceDate, stops, cancelled } = leg;
  const overMs = Date.parse(leg.arriveAt) + MINUTE_MS * Math.max(0, leg.arrivalDelayMin ?? 0) + LIVE_DATA_LIFE_MS;
  const isCurrent = nowMs >= Date.parse(leg.departAt) - WATCHED_BEFORE_MS && nowMs <= overMs;
  if (!isCurrent || cancelled || tripId === null || operatorId === null || serviceDate === null || stops.length === 0)
    return null;
  return { tripId, operatorId, serviceDate, stopId: stops[0].stopId, departAt: stops[0].departAt };
}

export function isStale({ recordedAt }: VehiclePosition, nowMs: number): boolean {
  return nowMs - Date.parse(recordedAt) > LIVE_DATA_LIFE_MS;
}
