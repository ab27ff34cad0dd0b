import { z } from 'zod';

import { contactSchema, pickupNotesSchema } from '../contact/contact';
import { latLonSchema } from '../geo';
import { instantSchema, MINUTE_MS } from '../instant';
import { journeyOptionSchema, penceSchema, priceLineSchema } from '../journey/journey';
import { MAX_PARTY_SIZE, PARTY_SIZE_RULE, partySchema } from '../journey/party';
import { travellersSchema } from '../journey/travellers';
import { modeSchema } from '../mode';
import { feederSchema } from './feeder';

/** A booking that is still pending this long after it was made has expired. */
export const BOOKING_EXPIRY_MS = 20 * MINUTE_MS;

const chosenSchema = z.object({ journey: journeyOptionSchema, legIds: z.array(z.string()).max(40) });

/** `POST /bookings/quote`. Without `travellers` or `party`, all passengers are adults. */
export const quoteRequestSchema = chosenSchema.extend({
  /** The way home. Its `legIds` are its journey's own. In all else that a booking says, each has `back-` before it. */
  back: chosenSchema.nullish(),
  passengers: z.number().int(PARTY_SIZE_RULE).min(1, PARTY_SIZE_RULE).max(MAX_PARTY_SIZE, PARTY_SIZE_RULE),
  party: partySchema.nullish(),
  travellers: travellersSchema.nullish(),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

/** A firm price, from the leg's operator. */
const quotedLegSchema = z.object({
  legId: z.string(),
  pricePence: penceSchema,
  /** A ticket priced on an earlier leg covers this one. */
  included: z.boolean(),
  /** The earlier legs whose tickets cover this one, for any traveller. */
  coveredBy: z.array(z.string()).optional(),
  /** Empty when the operator gave only a total. */
  priceLines: z.array(priceLineSchema),
});
export type QuotedLeg = z.infer<typeof quotedLegSchema>;

export const quoteSchema = z.object({
  totalPence: penceSchema,
  currency: z.literal('GBP'),
  party: partySchema,
  travellers: travellersSchema,
  legs: z.array(quotedLegSchema),
  /** A taxi or DRT leg is among them. */
  needsPhone: z.boolean(),
  /** How many payment pages the traveller will pass through. */
  payments: z.number().int(),
  /** This much of the total is paid to a driver, and not now. */
  inVehiclePence: penceSchema,
  /** A stand-in operator is among them, so no money moves and its ticket is not valid for travel. */
  standIn: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** The 409 of `POST /bookings`. */
export const priceChangedSchema = z.object({
  code: z.literal('price_changed'),
  message: z.string(),
  quote: quoteSchema,
});

/** The other 409 of `POST /bookings`. `bookAgain` overrides it. */
export const alreadyBookedSchema = z.object({
  code: z.literal('already_booked'),
  message: z.string(),
  bookingId: z.uuid(),
});

const placeNameSchema = z
  .string()
  .max(300)
  .overwrite((name) => name.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim());

/** `POST /bookings`, less the `contact`, which the server reads with `contactInputSchema`. */
export const newBookingSchema = quoteRequestSchema.extend({
  totalPence: penceSchema,
  /** The journey's two ends, which its legs leave blank, as a driver is told them. */
  fromName: placeNameSchema.default(''),
  toName: placeNameSchema.default(''),
  /** The traveller's own names for them, such as Home. No operator gets these. */
  fromLabel: placeNameSchema.optional(),
  toLabel: placeNameSchema.optional(),
  /** In place of the contact's one `note`, which is for the first pickup. */
  pickupNotes: pickupNotesSchema.optional(),
  /** The contact is not the account's holder, so a change to the profile leaves it alone. Another's name implies it. */
  forSomeoneElse: z.boolean().default(false),
  /** Books it although the same person already has one of its rides. */
  bookAgain: z.boolean().optional(),
  /** Where checkout ends: `/booking/:id` on the web, or `forthway://booking/:id`. */
  returnTo: z.enum(['web', 'app']).default('web'),
});
export type NewBooking = z.input<typeof newBookingSchema>;

const bookingStatusSchema = z.enum(['pending', 'confirmed', 'failed', 'cancelled', 'expired']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** The status is `pending` unless an operator has already refused, or there was nothing to pay. */
export const createdBookingSchema = z.object({ id: z.uuid(), checkoutUrl: z.string(), status: bookingStatusSchema });
export type CreatedBooking = z.infer<typeof createdBookingSchema>;

export const ticketSchema = z.object({ code: z.string(), legIds: z.array(z.string()) });
export type Ticket = z.infer<typeof ticketSchema>;

const pickupSchema = z.object({
  legId: z.string(),
  mode: modeSchema,
  at: instantSchema,
  /** The operator moved it from the time in the journey. */
  moved: z.boolean(),
  /** Empty when the traveller gave the place no name. */
  placeName: z.string(),
  /** The traveller's own name for it, or empty. */
  placeLabel: z.string(),
  place: latLonSchema,
  /** As the traveller last gave it. */
  note: z.string(),
  /** As the operator has acknowledged it. */
  driverNote: z.string(),
  /** What the operator has acknowledged of the bus or train that it meets, once that has been late or off. */
  feeder: feederSchema.optional(),
});
export type Pickup = z.infer<typeof pickupSchema>;

/** Forthway's one card payment, the operator's own checkout, or the driver in the vehicle. */
const paidToSchema = z.enum(['forthway', 'operator', 'driver']);
export type PaidTo = z.infer<typeof paidToSchema>;

/** One order at one operator. */
const bookingPartSchema = z.object({
  id: z.uuid(),
  operatorId: z.string(),
  operatorName: z.string(),
  operatorPhone: z.string().nullable(),
  /** Its tickets are not valid for travel, and must say so. */
  standIn: z.boolean(),
  /** The booking's own, except that one part of a confirmed booking can be `cancelled` alone. */
  status: bookingStatusSchema,
  legs: z.array(quotedLegSchema),
  pricePence: penceSchema,
  paidTo: paidToSchema,
  /** What checkout still wants for it. */
  toPayPence: penceSchema,
  /** While its firm is being asked. */
  answerBy: instantSchema.nullable(),
  /** Its firm said no, or nothing. Another may say yes. */
  declined: z.boolean(),
  paidPence: penceSchema,
  refundedPence: penceSchema,
  reference: z.string().nullable(),
  /** Empty unless the part is confirmed. */
  tickets: z.array(ticketSchema),
  /** The operator's words: why it cancelled, refused to cancel, or moved a pickup. */
  notice: z.string().nullable(),
  /** The operator's own page about this order. */
  orderUrl: z.string().nullable(),
  /** One for each taxi or DRT leg. */
  pickups: z.array(pickupSchema),
  /** What the driver has now. Null without a pickup, before confirmation, and once erased. */
  driverContact: contactSchema.nullable(),
  /** The booking's contact has changed, and the operator has yet to acknowledge it. */
  contactUndelivered: z.boolean(),
});
export type BookingPart = z.infer<typeof bookingPartSchema>;

export const bookingSchema = z.object({
  id: z.uuid(),
  /** For support. A booking has one in every state. */
  reference: z.string(),
  uid: z.string(),
  status: bookingStatusSchema,
  /** Exactly as it was signed, until a rescue changes it. The prices paid are on `parts`. */
  journeySnapshot: journeyOptionSchema,
  fromName: z.string(),
  toName: z.string(),
  fromLabel: z.string(),
  toLabel: z.string(),
  legIds: z.array(z.string()),
  /** Until `cancelBy`, the parts that are for the way back alone can be cancelled by themselves. Null if there are none. */
  back: chosenSchema.extend({ cancelBy: instantSchema.nullable() }).nullable(),
  passengers: z.number().int(),
  party: partySchema,
  travellers: travellersSchema,
  totalPence: penceSchema,
  currency: z.literal('GBP'),
  /** Authorised on the card, and neither taken nor let go yet. */
  heldPence: penceSchema,
  /** Was authorised, and has been let go. */
  releasedPence: penceSchema,
  paidPence: penceSchema,
  refundedPence: penceSchema,
  /** Owed for a booking that fell through or was cancelled, and not yet confirmed as refunded. */
  refundDuePence: penceSchema,
  /** The first confirmed part's. `parts` has them all. */
  operatorRef: z.string().nullable(),
  ticketCode: z.string().nullable(),
  /** Why it failed or expired, or why an operator cancelled it. */
  failureReason: z.string().nullable(),
  parts: z.array(bookingPartSchema),
  /** Those that a rescue replaced, or tried and failed to book. Their money is in the booking's totals. */
  formerParts: z.array(bookingPartSchema),
  /** Legs that the traveller no longer wants. */
  givenUpLegIds: z.array(z.string()),
  /** Services that were still cancelled when they should have left. */
  notRunLegIds: z.array(z.string()),
  /** The last try at mending the journey. While it is pending, its `parts` are what it is booking. */
  rescue: z
    .object({
      status: z.enum(['pending', 'made', 'failed']),
      parts: z.array(bookingPartSchema),
      /** Null unless something is still to be paid. */
      checkoutUrl: z.string().nullable(),
      expiresAt: instantSchema,
      /** Null if the traveller abandoned it. */
      failureReason: z.string().nullable(),
    })
    .nullable(),
  /** Null once erased. Without a pickup it holds only the name. */
  contact: contactSchema.nullable(),
  forSomeoneElse: z.boolean(),
  /** The last pickup's time, while one is still to come. */
  contactEditableUntil: instantSchema.nullable(),
  /** Carries on with payment. Null unless pending. */
  checkoutUrl: z.string().nullable(),
  /** Cancelling can be asked for until `cancelBy`. The operator may still refuse. */
  cancellable: z.boolean(),
  cancelBy: instantSchema,
  /** Cancelling was asked for, and an operator has yet to answer. The server keeps asking. */
  cancelling: z.boolean(),
  expiresAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const MAX_PAGE_SIZE = 100;

/** Without a `limit` a list comes whole. `after` is the id of the last booking on the page before. */
export const pageSchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
  after: z.guid().optional(),
});
export type Page = z.infer<typeof pageSchema>;

/** `GET /bookings`. Upcoming ones come soonest first, and past ones latest first. Together, the newest made lead. */
export const bookingsQuerySchema = pageSchema.extend({ when: z.enum(['upcoming', 'past']).optional() });
export type BookingsQuery = z.infer<typeof bookingsQuerySchema>;

/** `GET /bookings/:id/cancellation`: what cancelling now would give back. */
export const cancellationTermsSchema = z.object({
  paidPence: penceSchema,
  refundPence: penceSchema,
  parts: z.array(z.object({ operatorName: z.string(), paidPence: penceSchema, refundPence: penceSchema })),
});
export type CancellationTerms = z.infer<typeof cancellationTermsSchema>;

/** With neither, the whole booking is meant. */
export const cancelScopeSchema = z.object({ only: z.literal('back').optional(), partId: z.guid().optional() });
export type CancelScope = z.infer<typeof cancelScopeSchema>;

/** `POST /bookings/:id/cancel`. With the refund that was shown, a smaller one is a 409 `refund_changed`. */
export const cancelRequestSchema = cancelScopeSchema.extend({ refundPence: penceSchema.optional() });

export const DISCLOSED_FIELDS = ['name', 'phone', 'assistance', 'note', 'pickup_point'] as const;
export type DisclosedField = (typeof DISCLOSED_FIELDS)[number];

/** One line of `GET /bookings/disclosures`: "Who has my details". */
export const disclosureSchema = z.object({
  id: z.uuid(),
  bookingId: z.uuid(),
  operatorName: z.string(),
  /** `phone` comes with call or text, and `pickup_point` with the set-down. */
  fields: z.array(z.enum(DISCLOSED_FIELDS)),
  /** The values sent. Null once erased. */
  contact: contactSchema.nullable(),
  /** The rides whose exact ends were sent, each with its note. Empty once erased. */
  rides: z.array(z.object({ legId: z.string(), fromName: z.string(), toName: z.string(), note: z.string() })),
  sentAt: instantSchema,
  /** Null until the operator acknowledges it. */
  deliveredAt: instantSchema.nullable(),
  /** It is still being sent. One that is neither this nor delivered may have arrived all the same. */
  retrying: z.boolean(),
  /** The operator has since acknowledged a later one. */
  replaced: z.boolean(),
  /** When the values go, or went, from the booking, and the operator is told to erase them too. */
  eraseAt: instantSchema,
  /** The operator has said that it has. */
  erasedByOperator: z.boolean(),
});
export type Disclosure = z.infer<typeof disclosureSchema>;
