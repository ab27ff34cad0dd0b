import { z } from 'zod';

import { latLonSchema } from '../geo';
import { journeyOptionSchema, penceSchema, refSchema } from '../journey/journey';
import { priceSchema } from '../journey/price';
import { journeyQuerySchema, openRequestSchema } from '../journey/query';

// An outing is a journey out and a journey back, priced as one.

export const DIRECTIONS = ['out', 'back'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const whenSchema = journeyQuerySchema.pick({ time: true, timeType: true });
export type When = z.infer<typeof whenSchema>;

/** `POST /journeys/there-and-back`. The way back is from `to` to `from`. */
export const outingQuerySchema = journeyQuerySchema.omit({ parked: true, replanOf: true }).extend({ back: whenSchema });
export type OutingQuery = z.infer<typeof outingQuerySchema>;

export const outingSchema = z.object({
  /** The same two journeys have the same id in every search. */
  id: z.string(),
  /** Each has its share of the whole price. A return or a day ticket is on the first leg that it covers. */
  out: journeyOptionSchema,
  back: journeyOptionSchema,
  /** Null when any leg's price is. */
  totalPricePence: penceSchema.nullable(),
  /** Few would choose it: it is only the cheapest or quickest of its kind, or its car or taxi gains nothing. */
  marginal: z.boolean(),
});
export type Outing = z.infer<typeof outingSchema>;

const refsSchema = z.object({ out: refSchema, back: refSchema });
export type OutingRefs = z.infer<typeof refsSchema>;

/** `POST /journeys/there-and-back/open`. `from` and `to` are those of the way out. */
export const openOutingSchema = openRequestSchema
  .omit({ ref: true, parked: true, time: true })
  .extend({ refs: refsSchema, from: latLonSchema, to: latLonSchema });
export type OpenOuting = z.infer<typeof openOutingSchema>;

/** `POST /journeys/there-and-back/choices`: what could stand in for one way of an outing, about a time. */
export const choicesRequestSchema = openOutingSchema.extend({
  direction: z.enum(DIRECTIONS),
  ...whenSchema.shape,
  modes: journeyQuerySchema.shape.modes,
});
export type ChoicesRequest = z.infer<typeof choicesRequestSchema>;

/** With the price of the whole outing, were it chosen. */
export const choiceSchema = z.object({ journey: journeyOptionSchema, price: priceSchema });
export type Choice = z.infer<typeof choiceSchema>;
