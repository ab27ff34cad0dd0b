import { z } from 'zod';

import { parseDocument } from '../json-document';

// GBFS 1.x to 3.x. Feeds in service mix the versions' forms, so each field takes any of them and no version is read.

const id = z.union([z.string().trim().min(1), z.number()]).transform(String);
const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())]);
const count = numeric.pipe(z.number().int().min(0).max(1e6));
const flag = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean), z.stringbool()]);

/** Plain until 3.0, and then a list of translations. */
const text = z.union([
  z.string().trim(),
  z
    .array(z.object({ text: z.string().trim(), language: z.string().optional() }))
    .min(1)
    .transform((texts) => (texts.find(({ language }) => language?.startsWith('en')) ?? texts[0]).text),
]);

/** Later than this, a POSIX time is in milliseconds: as seconds it would be past the year 5000. */
const MILLISECONDS_FROM = 1e11;
const instant = z.union([
  numeric.transform((time) => (time > MILLISECONDS_FROM ? time : time * 1000)),
  z.iso.datetime({ offset: true }).transform(Date.parse),
]);

const feedList = z.object({ feeds: z.array(z.object({ name: z.string(), url: z.string().trim() })) });

/** Before 3.0 there is a list for each language. */
export const discoverySchema = z
  .object({ data: z.union([feedList, z.record(z.string(), feedList)], 'it does not list feeds, as gbfs.json does') })
  .transform(({ data }) => {
    if (Array.isArray(data.feeds)) return data.feeds;
    const lists = Object.entries(data as Record<string, z.output<typeof feedList>>);
    return (lists.find(([language]) => language.startsWith('en')) ?? lists.at(0))?.[1].feeds ?? [];
  });

export const headerSchema = z.object({ last_updated: instant, ttl: numeric.pipe(z.number().min(0)).catch(0) });

export const stationSchema = z.object({
  station_id: id,
  name: text.pipe(z.string().min(1).max(200)),
  lat: numeric.pipe(z.number().min(-90).max(90)),
  lon: numeric.pipe(z.number().min(-180).max(180)),
  capacity: count.nullish().catch(null),
  is_virtual_station: flag.nullish(),
  is_valet_station: flag.nullish(),
});
export type Station = z.output<typeof stationSchema>;

export const statusSchema = z.object({
  station_id: id,
  is_installed: flag,
  is_renting: flag,
  is_returning: flag,
  num_bikes_available: count.nullish(),
  num_vehicles_available: count.nullish(),
  vehicle_types_available: z.array(z.object({ vehicle_type_id: id, count })).nullish(),
  num_docks_available: count.nullish(),
  vehicle_docks_available: z.array(z.object({ vehicle_type_ids: z.array(id), count })).nullish(),
});
export type Status = z.output<typeof statusSchema>;

export const vehicleTypeSchema = z.object({
  vehicle_type_id: id,
  form_factor: z.string(),
  rider_capacity: count.nullish().catch(null),
  default_pricing_plan_id: id.nullish().catch(null),
});
export type VehicleType = z.output<typeof vehicleTypeSchema>;

const money = numeric.pipe(z.number().min(-1e4).max(1e4));
const segments = z.array(z.object({ start: count, rate: money, interval: count, end: count.nullish() })).nullish();

const planSchema = z.object({
  plan_id: id,
  name: text.nullish().catch(null),
  currency: z.string().trim().toUpperCase(),
  price: money.pipe(z.number().min(0)),
  per_min_pricing: segments,
  per_km_pricing: segments,
});
export type Plan = z.output<typeof planSchema>;

/** Never fails, since a plan that can't be read should cost its price and not the vehicles. Such a plan is null. */
export const plansSchema = z
  .object({ data: z.object({ plans: z.array(planSchema.nullable().catch(null)) }) })
  .transform(({ data }) => data.plans)
  .catch([]);

/** The records under `data[key]`. A broken one is left out, and only a file with no sound one is refused. */
export function parseRecords<Value>(file: string, key: string, schema: z.ZodType<Value>, json: unknown): Value[] {
  const listOf = <Item>(item: z.ZodType<Item>): Item[] =>
    parseDocument(file, z.object({ data: z.object({ [key]: z.array(item) }) }), json).data[key];
  const sound = listOf(z.unknown()).flatMap((record) => schema.safeParse(record).data ?? []);
  return sound.length > 0 ? sound : listOf(schema);
}
