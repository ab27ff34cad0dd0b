import { z } from 'zod';

import type { DrtPlace, DrtStop } from '../../../model/flex';
import { note } from '../../import-report';
import { parseDocument, parseJson } from '../../json-document';
import type { Reading } from '../feed';
import { readExtraRows } from '../tables';
import type { OnDemandTables } from './on-demand';

const ZONES = 'locations.geojson';

const degrees = (limit: number): z.ZodNumber =>
  z.number().min(-limit, 'it must be in degrees (WGS 84)').max(limit, 'it must be in degrees (WGS 84)');
const polygonSchema = z.array(z.array(z.tuple([degrees(180), degrees(90)], z.number())).min(3)).min(1);

const zoneSchema = z.object({
  id: z.union([z.string().trim().min(1), z.number()], 'each feature needs an id, beside its properties'),
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
    ],
    'a zone must be a Polygon or a MultiPolygon',
  ),
});

/** Adds each sound zone to the places. */
async function readZones({ archive, report }: Reading, places: Map<string, DrtPlace>): Promise<void> {
  if (!archive.has(ZONES)) return;
  const file = archive.nameOf(ZONES);
  const json = parseJson(file, await archive.text(ZONES));
  const { features } = parseDocument(file, z.object({ features: z.array(z.unknown()) }), json);
  features.forEach((feature, index) => {
    const skip = (cause: string): void =>
      note(report.skipped, file, 'zones with a fault', `features[${index}]: ${cause}`);
    const { data, error } = zoneSchema.safeParse(feature);
    if (error) return skip(error.issues[0].message);
    const [id, { geometry }] = [String(data.id), data];
    if (places.has(id)) return skip(`another zone, group or stop has the id "${id}"`);
    places.set(id, {
      id,
      zone: geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      stops: [],
    });
  });
}

/** Every zone, location group and stop by its id. The format has them share one set of ids. */
export async function readFlexPlaces(reading: Reading, tables: OnDemandTables): Promise<Map<string, DrtPlace>> {
  const stops = new Map<string, DrtPlace>();
  for (const [id, { name, lat, lon, located }] of tables.stops) {
    const boardingPoints: DrtStop[] = located ? [{ id, name, lat, lon }] : [];
    stops.set(id, { id, zone: null, stops: boardingPoints });
  }

  const groups = new Map<string, DrtPlace>();
  await readExtraRows(reading, 'location_groups.txt', (table) => {
    const groupId = table.column('location_group_id');
    return () => {
      const id = groupId.newId(groups);
      groups.set(id, { id, zone: null, stops: [] });
    };
  });
  await readExtraRows(reading, 'location_group_stops.txt', (table) => {
    const [groupId, stopId] = [table.column('location_group_id'), table.column('stop_id')];
    return () => {
      groupId.reference(groups, 'location_groups.txt').stops.push(...stopId.reference(stops, 'stops.txt').stops);
    };
  });

  const places = new Map([...stops, ...groups]);
  await readZones(reading, places);
  return places;
}
