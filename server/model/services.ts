import { z } from 'zod';

import { latLonSchema } from '@/lib/domain/geo';
import { COUNCIL_AREAS, areaCodeSchema } from '@/lib/domain/region/council-area';

function lineOfText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Leave out line breaks and control characters.');
}

const idSchema = lineOfText(100);
const nameSchema = lineOfText(200);
const phoneSchema = lineOfText(40).nullable().default(null);
const seatsSchema = z.number().int().min(1).max(99);

// A sum typed in pounds must be refused, and not read as a hundredth of itself.
const chargeSchema = z.number().int('Give this in whole pence, such as 360 for £3.60.').min(0).max(100_000).default(0);

function rateSchema(leastPence: number): z.ZodNumber {
  const isInPence = (pence: number): boolean => pence === 0 || pence >= leastPence;
  return z.number().max(100_000).refine(isInPence, `Give this in pence, not pounds: 0, or ${leastPence} or more.`);
}

const clockTimeSchema = z.string().regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Give a time of day such as 18:00.');

const CODES_BY_NAME = new Map(COUNCIL_AREAS.map(({ code, name }) => [name.toLowerCase(), code]));

const areaSchema = z
  .string()
  .transform((text) => CODES_BY_NAME.get(text.trim().toLowerCase()) ?? text.trim().toUpperCase())
  .pipe(
    z.enum(areaCodeSchema.options, {
      error: `Give an ONS code or one of: ${COUNCIL_AREAS.map((area) => area.name).join(', ')}.`,
    }),
  );

const chargesSomething = [
  (tariff: object): boolean => Object.entries(tariff).some(([key, value]) => key.endsWith('Pence') && value > 0),
  'This tariff charges nothing. Leave it out if none is published.',
] as const;

const taxiTariffSchema = z
  .strictObject({
    basePence: chargeSchema,
    perKmPence: rateSchema(10).default(0),
    perMinutePence: rateSchema(1).default(0),
    minimumPence: chargeSchema,
    /** Added to the metered fare for pickups from `from` up to `to`, by the network's clock. */
    night: z
      .strictObject({ from: clockTimeSchema, to: clockTimeSchema, extraPercent: z.number().min(1).max(500) })
      .nullable()
      .default(null),
  })
  .refine(...chargesSomething);
export type TaxiTariff = z.output<typeof taxiTariffSchema>;

const taxiOperatorSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  phone: phoneSchema,
  areas: z.array(areaSchema).min(1),
  /** Passenger seats in its largest vehicle. */
  seats: seatsSchema.default(4),
  /** Whether it can take someone in a wheelchair. Null when that is not known. */
  wheelchair: z.boolean().nullable().default(null),
  /** Null when the operator publishes none. */
  tariff: taxiTariffSchema.nullable().default(null),
});
export type TaxiOperator = z.output<typeof taxiOperatorSchema>;

const hireTariffSchema = z
  .strictObject({
    basePence: chargeSchema,
    perMinutePence: rateSchema(1).default(0),
    /** Charged for each quarter of an hour begun. */
    perHourPence: rateSchema(30).default(0),
    perKmPence: rateSchema(1).default(0),
  })
  .refine(...chargesSomething);

const hireSchemeSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  phone: phoneSchema,
  mode: z.enum(['bike_hire', 'car_club']),
  /** The URL or path of the feed's `gbfs.json`. */
  gbfs: z.string().trim().min(1),
  /** Often a key. They are sent to the origin of `gbfs` alone. */
  headers: z.record(z.string(), z.string()).default({}),
  /** Replaces the feed's own pricing plans. */
  tariff: hireTariffSchema.nullable().default(null),
  /** The feed's plan for vehicles that name none. */
  pricingPlanId: idSchema.nullable().default(null),
  /** The shortest hire that is charged for. Without it, an hour for a car and nothing for a bike. */
  minimumMinutes: z.number().int().min(0).max(1440).nullable().default(null),
  /** Seats in a club car, the driver's included, where the feed does not say. */
  seats: seatsSchema.default(5),
});
export type HireScheme = z.output<typeof hireSchemeSchema>;

const parkingTariffSchema = z
  .strictObject({
    /** For each hour begun. Without it, any stay costs `dayPence`. */
    perHourPence: rateSchema(10).optional(),
    /** The most that one day costs. */
    dayPence: chargeSchema.unwrap().optional(),
    /** When it charges, each day. Without it, at all hours. */
    hours: z.strictObject({ from: clockTimeSchema, to: clockTimeSchema }).optional(),
  })
  .refine(
    ({ perHourPence, dayPence }) => (perHourPence ?? dayPence) !== undefined,
    'Give perHourPence or dayPence. Free parking is "dayPence": 0.',
  );

/** `tariff` is null when it is not known. */
const carParkSchema = z.strictObject({ name: nameSchema, tariff: parkingTariffSchema.nullable().default(null) });
export type CarPark = z.output<typeof carParkSchema>;

const parkAndRideSiteSchema = carParkSchema.extend(latLonSchema.shape);

const parkingZoneSchema = carParkSchema.extend({
  /** Its corners, in order. */
  outline: z.array(z.strictObject(latLonSchema.shape)).min(3).max(10_000),
});

const ownCarSchema = z.strictObject({
  /** Fuel, tyres and servicing. Parking is added to it. */
  runningCostPerKmPence: rateSchema(1).positive().default(16),
  seats: seatsSchema.default(5),
});

function withUniqueIds<Item extends z.ZodType<{ id: string }>>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z
    .array(item)
    .max(1000)
    .superRefine((items, context) => {
      items.forEach(({ id }, index) => {
        if (items.findIndex((other) => other.id === id) === index) return;
        context.addIssue({ code: 'custom', path: [index, 'id'], message: `The id "${id}" is used twice.` });
      });
    })
    .default([]);
}

/** The keys of a network file that describe services without a timetable. */
export const serviceSettingsSchema = z.object({
  taxis: withUniqueIds(taxiOperatorSchema),
  hire: withUniqueIds(hireSchemeSchema),
  parkAndRide: z.array(parkAndRideSiteSchema).max(10_000).default([]),
  /** Where two overlap, the first counts. */
  parkingZones: z.array(parkingZoneSchema).max(1000).default([]),
  car: ownCarSchema.prefault({}),
});
export type ServiceSettings = z.output<typeof serviceSettingsSchema>;
