import { z } from 'zod';

import { instantSchema } from '../instant';
import { journeyOptionSchema, type Leg, penceSchema } from '../journey/journey';
import { preferencesSchema } from '../journey/preferences';
import { needsNoOperator } from '../mode';

const legsSchema = journeyOptionSchema.shape.legs;

/** `POST /bookings/:id/ways-on`. */
export const waysOnRequestSchema = z.object({ preferences: preferencesSchema.nullish() });

const choiceSchema = z.object({
  /** The last leg that is travelled as it was planned. Null: none is. */
  afterLegId: z.string().nullable(),
  /** From there to the destination, as it was signed. Null gives up the rest. */
  onward: journeyOptionSchema.nullable(),
});
export type Choice = z.infer<typeof choiceSchema>;

/** An operator's ticket or job, by its first ride. */
const ticketSchema = legsSchema.element.pick({
  mode: true,
  vehicle: true,
  line: true,
  operatorId: true,
  operatorName: true,
  departAt: true,
});

const termsSchema = z.object({
  /** What the new tickets cost, less what the old ones give back. Below zero, it is money back. */
  extraPence: z.number().int(),
  /** A card is needed for this much, which is more than `extraPence` when a refund comes by another road. */
  toPayPence: penceSchema,
  keeps: z.array(ticketSchema),
  /** `pence` is null where it stands unrefunded. If its operator gave no answer, more than `pence` may come. */
  givesUp: z.array(ticketSchema.extend({ pence: penceSchema.nullable(), isUnasked: z.boolean() })),
  buys: z.array(ticketSchema.extend({ pence: penceSchema })),
  /** A driver is to be booked, and there is no number to give them. */
  needsPhone: z.boolean(),
});
export type Terms = z.infer<typeof termsSchema>;

const wayOnSchema = termsSchema.extend({
  choice: choiceSchema,
  /** From where it leaves the old journey. One that is not `bookable` is paid for on the day. */
  legs: legsSchema,
  /** By live delays. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  /** Against the arrival that was booked. */
  lateMin: z.number().int(),
});
export type WayOn = z.infer<typeof wayOnSchema>;

const stopSchema = termsSchema.extend({
  choice: choiceSchema,
  /** Where the traveller is left. Null if they never set out, or the journey is over. */
  atName: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

/** The best of `ways` is first. Both lists are empty when nothing is wrong. */
export const waysOnSchema = z.object({ ways: z.array(wayOnSchema), stops: z.array(stopSchema) });
export type WaysOn = z.infer<typeof waysOnSchema>;

/** `POST /bookings/:id/rescue`, less the `contact` for a way that `needsPhone`. Another `extraPence` is a 409. */
export const rescueRequestSchema = z.object({
  choice: choiceSchema,
  extraPence: z.number().int(),
  returnTo: z.enum(['web', 'app']).default('web'),
});
export type RescueRequest = z.input<typeof rescueRequestSchema>;

/** The rides of a way that can't be booked here, and are not known to be free. */
export function paidOnTheDay(legs: readonly Leg[]): Leg[] {
  return legs.filter(({ bookable, mode, pricePence }) => !bookable && !needsNoOperator(mode) && pricePence !== 0);
}
