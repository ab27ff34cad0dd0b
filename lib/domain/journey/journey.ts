import { z } from 'zod';

import { latLonSchema } from '../geo';
import { instantSchema } from '../instant';
import { modeSchema } from '../mode';
import { councilAreaSchema } from '../region/council-area';
import { vehicleSchema } from '../vehicle';
import { lineTicketSchema } from './line-ticket';
import { partySchema } from './party';
import { stepSchema } from './step';
import { travellersSchema } from './travellers';

export const penceSchema = z.number().int().min(0);

/** One call of a timetabled leg, from boarding to alighting. Times are scheduled. */
const legStopSchema = z.object({
  stopId: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  arriveAt: instantSchema,
  departAt: instantSchema,
});
export type LegStop = z.infer<typeof legStopSchema>;

/** One line of the working behind a price: `quantity` × `unitPence` ≈ `pence`. A leg's lines add up to its price. */
export const priceLineSchema = z.object({
  kind: z.enum([
    'adult',
    'child',
    'bus_pass',
    'base',
    'per_km',
    'per_minute',
    'per_hour',
    'night_rate',
    'minimum',
    'parking',
  ]),
  /** The ticket's or tariff's own name, where it has one. */
  name: z.string().nullable(),
  quantity: z.number(),
  unitPence: z.number(),
  pence: z.number().int(),
  /** On the lines of a fare. */
  ticket: lineTicketSchema.optional(),
});
export type PriceLine = z.infer<typeof priceLineSchema>;

export const legPriceSchema = z.object({
  /** For the whole party. Null when unknown, which is never zero. */
  pricePence: penceSchema.nullable(),
  /** Where only a part of the price is unknown, such as parking: the rest, which its lines add up to. */
  fromPence: penceSchema.nullable(),
  /** `included`: a ticket priced on an earlier leg covers this one, so it costs 0. */
  priceKind: z.enum(['exact', 'estimate', 'included', 'unknown']),
  priceLines: z.array(priceLineSchema),
});
export type LegPrice = z.infer<typeof legPriceSchema>;

/** `phone`: it must be arranged with the operator. `ask`: a request stop. */
const arrangementSchema = z.enum(['phone', 'ask']);

/** What a timetable says of a ride, beyond its times. Most rides have none of it, so each is left out unless it holds. */
export const rideFactsSchema = z
  .object({
    platform: z.string(),
    arrivalPlatform: z.string(),
    /** Such as a train's number. */
    tripName: z.string(),
    boarding: arrangementSchema,
    alighting: arrangementSchema,
    /** The boarding stop is no timing point, so the vehicle may come before `departAt`. */
    approximate: z.literal(true),
    /** Only a vehicle about this often is promised, and not these very times. */
    headwayMin: z.number().int(),
    /** The route's page, or else the operator's. */
    infoUrl: z.string().regex(/^https?:/i),
  })
  .partial();
export type RideFacts = z.infer<typeof rideFactsSchema>;

const legSchema = legPriceSchema.extend({
  /** Unique within its journey. */
  id: z.string(),
  mode: modeSchema,
  vehicle: vehicleSchema.nullable(),
  operatorId: z.string().nullable(),
  operatorName: z.string().nullable(),
  operatorPhone: z.string().nullable(),
  from: latLonSchema,
  to: latLonSchema,
  /** Empty at the journey's own two ends, which only the traveller can name. */
  fromName: z.string(),
  toName: z.string(),
  /** Scheduled, with `delayMin` beside it. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  /** At boarding. Null when there is no live data, which is not "on time". */
  delayMin: z.number().int().nullable(),
  /** At alighting. */
  arrivalDelayMin: z.number().int().nullable(),
  cancelled: z.boolean(),
  distanceM: z.number().int().min(0),
  /** Google's encoding, at five decimals. */
  polyline: z.string(),
  /** No streets were loaded here, so the path, distance and time are estimates. */
  estimated: z.boolean(),
  /** Directions, for a walk or a ride by bike that is no estimate. */
  steps: z.array(stepSchema),
  stepFree: z.enum(['yes', 'no', 'unknown']),
  bookable: z.boolean(),
  /** Where its operator sells only on its own site: that site, filled in with this leg. */
  bookingUrl: z.string().startsWith('https://').optional(),
  /** The last moment at which a leg that needs notice can be booked. */
  bookBy: instantSchema.nullable(),
  /** A hire so far ahead that nobody knows yet what will be at its stations. */
  availabilityUnknown: z.boolean(),
  /** On both legs of a club car that is kept for the way back: the whole hire, which is booked with the first. */
  hire: z.object({ from: instantSchema, until: instantSchema, distanceM: z.number().int().min(0) }).optional(),
  vehicleRef: z.string().nullable(),
  stationId: z.string().nullable(),
  tripId: z.string().nullable(),
  /** The trip's service day, as YYYY-MM-DD. With `tripId`, it names one run. */
  serviceDate: z.iso.date().nullable(),
  routeId: z.string().nullable(),
  /** What is on the front of the vehicle, such as "X62". */
  line: z.string().nullable(),
  headsign: z.string().nullable(),
  /** The vehicle of the leg before goes on as this one, so there is no change. */
  staysAboard: z.boolean(),
  /** The time needed between reaching the boarding point and departure, after another vehicle. */
  changeSec: z.number().int().min(0),
  stops: z.array(legStopSchema),
  ...rideFactsSchema.shape,
});
export type Leg = z.infer<typeof legSchema>;

/** The drive that takes a kept club car back to its bay. */
export function isEndOfHire({ hire, departAt }: Pick<Leg, 'hire' | 'departAt'>): boolean {
  return hire !== undefined && hire.from !== departAt;
}

export const refSchema = z.string().max(600);

export const journeyOptionSchema = z.object({
  /** The same journey has the same id in every search. */
  id: z.string(),
  /** Names its rides, and holds no private point. `POST /journeys/open` rebuilds the journey from it. */
  ref: refSchema,
  /** Shared by the departures of one way of going, which fold into one card. */
  wayId: z.string(),
  /** It is listed only for being the soonest, cheapest or most direct of its kind, and few would choose it. */
  marginal: z.boolean(),
  legs: z.array(legSchema).min(1).max(40),
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.number().int().min(0),
  /** Null when any leg's price is. */
  totalPricePence: penceSchema.nullable(),
  changes: z.number().int().min(0),
  co2Grams: z.number().int().min(0),
  party: partySchema,
  /** Those it is priced for, of whom `party` is the count. */
  travellers: travellersSchema,
  /** `parked_car`: it ends in the car, from where the search said that it was parked. */
  needs: z.enum(['own_car', 'own_bike', 'parked_car']).nullable(),
  /** The council areas crossed, in order. */
  areas: z.array(councilAreaSchema),
  /** The time that the search asked about, which may be on another day. */
  askedFor: instantSchema,
  fetchedAt: instantSchema,
  /** The server's signature over every other field. Send the option back exactly as it came. */
  signature: z.string(),
});
export type JourneyOption = z.infer<typeof journeyOptionSchema>;

export type UnsignedOption = Omit<JourneyOption, 'signature'>;
