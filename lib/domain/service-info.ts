import { z } from 'zod';

import { instantSchema } from './instant';
import { ownTilesSchema } from './map-base';
import { timetableSchema } from './timetables';

/** Whom to ask for help with the service itself. */
const supportSchema = z.object({ email: z.string().nullable(), phone: z.string().nullable() });
export type SupportContact = z.infer<typeof supportSchema>;

/** `GET /info`: what the app needs to know about the server that it talks to. */
export const serviceInfoSchema = z.object({
  now: instantSchema,
  /** The zone of every time on every screen. */
  timeZone: z.string(),
  /** The timetables are invented, and the app must say so. */
  sampleTimetables: z.boolean(),
  timetables: z.array(timetableSchema),
  /** Taxis, hire vehicles and checkouts include invented ones. */
  standIns: z.boolean(),
  support: supportSchema,
  mapStyleUrl: z.string().nullable(),
  tiles: ownTilesSchema.nullable(),
  credits: z.array(z.string()),
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;
