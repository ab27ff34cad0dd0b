import { z } from 'zod';

import { instantSchema } from '../instant';
import { rideFactsSchema } from '../journey/journey';
import { lineSchema, stopSchema } from './stop';

export const BOARD_LENGTH = 20;

/** What live data says of one call. */
const newsSchema = z.object({
  /** Null without data, which is not "on time". */
  delayMin: z.number().int().nullable(),
  /** The run is off, or will not call here. */
  cancelled: z.boolean(),
  /** As it now stands, where live data has changed it. */
  platform: z.string().nullable(),
});

export const departureSchema = z.object({
  tripId: z.string(),
  serviceDate: z.iso.date(),
  operatorId: z.string(),
  operatorName: z.string(),
  operatorPhone: z.string().nullable(),
  ...lineSchema.shape,
  /** What the vehicle shows here, or else its last stop. */
  headsign: z.string(),
  /** Scheduled, with `delayMin` beside it. */
  departAt: instantSchema,
  ...newsSchema.shape,
  /** When the operator last reported on this run. */
  reportedAt: instantSchema.nullable(),
  alerts: z.array(z.string()),
  /** The last moment at which to phone, where that needs notice. */
  bookBy: instantSchema.nullable(),
  /** The trains that this one, or a part of it, goes on as. */
  onward: z.array(z.object({ at: z.string(), headsign: z.string(), divides: z.boolean() })),
  ...rideFactsSchema.pick({ boarding: true, approximate: true, headwayMin: true }).shape,
});
export type Departure = z.infer<typeof departureSchema>;

export const boardSchema = z.object({
  stop: stopSchema,
  /** Those about the stop itself. */
  alerts: z.array(z.string()),
  departures: z.array(departureSchema),
  fetchedAt: instantSchema,
});
export type Board = z.infer<typeof boardSchema>;

const callSchema = z.object({
  stopId: z.string(),
  name: z.string(),
  /** Scheduled: the departure up to the stop asked about, and the arrival after it. */
  at: instantSchema,
  ...newsSchema.shape,
  /** What it takes to get off here. */
  alighting: z.enum(['no', ...rideFactsSchema.shape.alighting.unwrap().options]).nullable(),
});
export type Call = z.infer<typeof callSchema>;

/** One departure, with every call of its trip. */
export const departureCallsSchema = z.object({
  stop: stopSchema,
  departure: departureSchema,
  calls: z.array(callSchema),
  /** The index in `calls` of the departure itself. */
  position: z.number().int(),
  /** From the stop to the end of the trip. */
  polyline: z.string(),
  fetchedAt: instantSchema,
});
export type DepartureCalls = z.infer<typeof departureCallsSchema>;
