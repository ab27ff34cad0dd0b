import { z } from 'zod';

import { ticketSchema } from '@/lib/domain/booking/booking';
import { feederSchema } from '@/lib/domain/booking/feeder';
import { contactSchema } from '@/lib/domain/contact/contact';
import { latLonSchema } from '@/lib/domain/geo';
import { instantSchema, MINUTE_MS } from '@/lib/domain/instant';
import { priceLineSchema } from '@/lib/domain/journey/journey';
import { lineTicketSchema } from '@/lib/domain/journey/line-ticket';
import { partySchema } from '@/lib/domain/journey/party';
import { modeSchema } from '@/lib/domain/mode';

// The messages of the operator protocol, which docs/operator-protocol.md describes.

/** Bounded, so that the sum over a journey's legs fits the database's integers. */
const amountSchema = z.number().int().min(0).max(10_000_000);
const pageSchema = z.url({ protocol: /^https?$/ }).max(2000);
const textSchema = z
  .string()
  .max(2000)
  .regex(/^[^\0\p{Cs}]*$/u);

const orderPlaceSchema = latLonSchema.extend({ name: z.string(), stopId: z.string().nullable() });

const orderLegSchema = z.object({
  id: z.string(),
  mode: modeSchema,
  from: orderPlaceSchema,
  to: orderPlaceSchema,
  departAt: instantSchema,
  arriveAt: instantSchema,
  /** How late it was running when the traveller chose it. Null without live data. */
  delayMin: z.number().int().nullable(),
  distanceM: z.number().int().min(0),
  tripId: z.string().nullable(),
  serviceDate: z.iso.date().nullable(),
  vehicleRef: z.string().nullable(),
  stationId: z.string().nullable(),
  /** For the whole party. In a quote request, the published price if there is one. In a hold, the quoted one. */
  pricePence: amountSchema.nullable(),
  /** A ticket sold with an earlier leg of the journey covers this one. */
  included: z.boolean(),
  /** The earlier legs whose tickets cover this one, for any traveller. They may be in another operator's order. */
  coveredBy: z.array(z.string()).optional(),
  /** The tickets that make up a published fare. Someone with a pass or a ticket of their own needs none. */
  tickets: z
    .array(
      priceLineSchema
        .pick({ kind: true, name: true, quantity: true, unitPence: true })
        .extend(lineTicketSchema.pick({ railcard: true, between: true }).shape),
    )
    .optional(),
});
export type OrderLeg = z.infer<typeof orderLegSchema>;

/** A service that is running late can be bought until it really leaves. */
export function leavesAtMs({ departAt, delayMin }: Pick<OrderLeg, 'departAt' | 'delayMin'>): number {
  return Date.parse(departAt) + Math.max(0, delayMin ?? 0) * MINUTE_MS;
}

export const priceRequestSchema = z.object({
  operatorId: z.string(),
  party: partySchema,
  legs: z.array(orderLegSchema).min(1).max(40),
});
export type PriceRequest = z.infer<typeof priceRequestSchema>;

export const pricesSchema = z.object({ legs: z.array(z.object({ id: z.string(), pricePence: amountSchema })) });
export type Prices = z.infer<typeof pricesSchema>;

export const holdSchema = priceRequestSchema.extend({
  operatorName: z.string(),
  totalPence: amountSchema,
  /** Your order that this one is to take the place of. It stands until you are asked to cancel it. */
  replaces: z.uuid().optional(),
  expiresAt: instantSchema,
  callbackUrl: pageSchema,
  returnUrl: pageSchema,
});
export type Hold = z.infer<typeof holdSchema>;

export const travellerSchema = z.object({
  /** Rises with each change. An operator keeps the highest that it has seen. */
  version: z.number().int().min(1),
  name: contactSchema.shape.name,
  /** Only for an order with a taxi or DRT leg. */
  pickup: contactSchema
    .omit({ name: true })
    .extend({
      legs: z.array(orderLegSchema.pick({ id: true, from: true, to: true }).extend({ note: z.string().optional() })),
    })
    .nullable(),
});
export type Traveller = z.infer<typeof travellerSchema>;

/** It replaces all earlier news. A pickup that it leaves out is as booked. */
export const feederNewsSchema = z.object({
  /** Rises with each change. An operator keeps the highest that it has seen. */
  version: z.number().int().min(1),
  feeders: z.array(feederSchema).max(40),
});
export type FeederNews = z.infer<typeof feederNewsSchema>;

const orderStatusSchema = z.enum(['held', 'paid', 'committed', 'failed', 'released', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export function isClosed(status: string | null): boolean {
  return status === 'failed' || status === 'released' || status === 'cancelled';
}

/** An order's whole state. Every reply and callback carries it, so their order and number don't matter. */
export const orderSchema = z
  .object({
    id: z.uuid(),
    version: z.int32().min(1),
    status: orderStatusSchema,
    paidPence: amountSchema,
    refundedPence: amountSchema,
    checkoutUrl: pageSchema.nullable().default(null),
    orderUrl: pageSchema.nullable().default(null),
    reference: textSchema.nullable().default(null),
    tickets: z
      .array(ticketSchema.extend({ code: textSchema.min(1), legIds: z.array(textSchema).max(40) }))
      .max(240)
      .default([]),
    movedPickups: z
      .array(z.object({ legId: textSchema, at: instantSchema }))
      .max(40)
      .default([]),
    notice: textSchema.nullable().default(null),
  })
  .refine((order) => order.status !== 'held' || order.checkoutUrl, 'A held order needs a checkoutUrl.')
  .refine(
    (order) => order.status !== 'committed' || (order.reference && order.tickets.length > 0),
    'A committed order needs a reference and a ticket.',
  );
export type Order = z.infer<typeof orderSchema>;

export const orderEventSchema = z.object({ type: z.literal('order.changed'), data: orderSchema });

export const refundOfferSchema = z.object({ refundPence: amountSchema });
export type RefundOffer = z.infer<typeof refundOfferSchema>;

/** `disruption`: the journey broke, and the traveller did not merely change their mind. */
const causeSchema = z.literal('disruption').optional();

export const cancelOrderSchema = refundOfferSchema.extend({ requestedAt: instantSchema, cause: causeSchema });
export type CancelOrder = z.infer<typeof cancelOrderSchema>;

/** The legs of an order that a rescue keeps. In a trim quote they have Forthway's prices, and in a trim the quoted ones. */
export const trimSchema = z.object({
  legs: z
    .array(
      orderLegSchema
        .pick({ id: true, included: true, coveredBy: true, tickets: true })
        .extend({ pricePence: amountSchema }),
    )
    .max(40),
  totalPence: amountSchema,
});
export type Trim = z.infer<typeof trimSchema>;

/** The body of a 409, which only quoting and cancelling may give. */
export const operatorRefusalSchema = z.object({ message: textSchema.min(1) });
