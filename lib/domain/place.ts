import { z } from 'zod';

import { councilAreaSchema } from './council-area';
import { latLonSchema } from './geo';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export const PLACE_KINDS = ['town', 'suburb', 'station', 'landmark', 'postcode', 'stop', 'street'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const namedPointSchema = latLonSchema.extend({ name: z.string() });
export type NamedPoint = z.infer<typeof namedPointSchema>;

export const placeMatchSchema = namedPointSchema.extend({
  kind: z.enum(PLACE_KINDS),
  /** Null outside the region. */
  area: councilAreaSchema.nullable(),
  /** The town or suburb that tells this place from others of its name. */
  locality: z.string().nullable(),
});
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

/** `GET /places/nearby`: how to name a bare point, and where the region can be joined from it. */
export const surroundingsSchema = z.object({
  /** The town or suburb that the point is in or near. */
  near: z.string().nullable(),
  /** The nearest station or town inside the region. */
  nearestInside: placeMatchSchema.nullable(),
});
export type Surroundings = z.infer<typeof surroundingsSchema>;
