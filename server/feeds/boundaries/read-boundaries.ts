import { basename } from 'node:path';

import { z } from 'zod';

import { keyOf, wordsOf } from '@/lib/domain/places/name';
import type { AreaFeature, Boundaries, Polygons } from '@/lib/domain/region/boundaries';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { type AreaCode, COUNCIL_AREAS, type CouncilArea } from '@/lib/domain/region/council-area';

import { FeedError } from '../feed-error';
import { readJson } from '../json-document';

/** Fife's code changed with a small change of boundary in 2018. */
const FORMER_CODES: Record<string, AreaCode> = { S12000015: 'S12000047' };
const FORMER_NAMES: Record<string, AreaCode> = { 'Edinburgh, City of': 'S12000036', Edinburgh: 'S12000036' };
const ONS_CODE = /^[ENSW]\d{8}$/i;
/** Holds all eight areas with room to spare. */
const EXTENT = { west: -5, east: -1, south: 54.5, north: 57 };
/** About 10 cm. The ONS writes fifteen digits, which the app would have to download. */
const STEPS_PER_DEGREE = 1e6;
/** Near the longest text that Node can hold. */
const MAX_FILE_BYTES = 500e6;

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.object({ properties: z.record(z.string(), z.unknown()).nullish(), geometry: z.unknown() })),
});
const polygonSchema = z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1);
const geometrySchema = z.union([
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema.transform((polygon) => [polygon]) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

const nameKey = (name: string): string => keyOf(wordsOf(name));
const CODE_BY_NAME = new Map([
  ...COUNCIL_AREAS.map(({ name, code }) => [nameKey(name), code] as const),
  ...Object.entries(FORMER_NAMES).map(([name, code]) => [nameKey(name), code] as const),
]);

/** Publishers rename the properties every year (`LAD24CD`), so areas are known by value: by code, or failing any, by name. */
function codesIn(properties: Record<string, unknown>): (string | undefined)[] {
  const texts = Object.values(properties).flatMap((value) => (typeof value === 'string' ? value.trim() : []));
  const codes = texts.filter((text) => ONS_CODE.test(text)).map((code) => code.toUpperCase());
  if (codes.length > 0) return codes.map((code) => FORMER_CODES[code] ?? code);
  return texts.map((text) => CODE_BY_NAME.get(nameKey(text)));
}

function inExtent(lon: number, lat: number): boolean {
  return lon > EXTENT.west && lon < EXTENT.east && lat > EXTENT.south && lat < EXTENT.north;
}

function faultOfPosition([x, y]: number[]): string {
  if (inExtent(y, x)) return 'has latitude first, and GeoJSON has longitude first';
  if (Math.abs(x) <= 180 && Math.abs(y) <= 90) return 'is not in south-east Scotland';
  return (
    'is in another projection, such as the British National Grid. ' +
    'Download the file in WGS 84 (EPSG:4326), or convert it with "ogr2ogr -t_srs EPSG:4326"'
  );
}

function polygonsOf(geometry: unknown, area: CouncilArea, file: string): Polygons {
  const shape = geometrySchema.safeParse(geometry);
  if (!shape.success) throw new FeedError(file, null, `${area.name} is not a well-formed Polygon or MultiPolygon`);
  const position = ([lon, lat]: number[]): number[] => {
    if (inExtent(lon, lat)) return [lon, lat].map((value) => Math.round(value * STEPS_PER_DEGREE) / STEPS_PER_DEGREE);
    throw new FeedError(file, null, `the point [${lon}, ${lat}] of ${area.name} ${faultOfPosition([lon, lat])}`);
  };
  return shape.data.coordinates.map((polygon) => polygon.map((ring) => ring.map(position)));
}

/** The eight areas out of any GeoJSON of council areas. An area may come in several features. */
export function boundariesFrom(geoJson: unknown, file: string): Boundaries {
  const collection = collectionSchema.safeParse(geoJson);
  if (!collection.success) throw new FeedError(file, null, 'it is not a GeoJSON FeatureCollection');
  const coded = collection.data.features.map(({ properties, geometry }) => ({
    codes: codesIn(properties ?? {}),
    geometry,
  }));

  const features = COUNCIL_AREAS.map((area): AreaFeature => {
    const parts = coded.filter(({ codes }) => codes.includes(area.code));
    const polygons = parts.flatMap(({ geometry }) => polygonsOf(geometry, area, file));
    // A repeated polygon would cancel itself out in the count of crossings.
    const coordinates = [...new Map(polygons.map((polygon) => [JSON.stringify(polygon), polygon])).values()];
    return { type: 'Feature', properties: area, geometry: { type: 'MultiPolygon', coordinates } };
  });
  const lacking = features.filter(({ geometry }) => geometry.coordinates.length === 0);
  if (lacking.length > 0) {
    const names = lacking.map(({ properties }) => `${properties.name} (${properties.code})`);
    throw new FeedError(file, null, `it has no boundary for ${names.join(', ')}`);
  }
  return { ...BUNDLED_BOUNDARIES, features, knownError: null };
}

export async function readBoundaries(path: string): Promise<Boundaries> {
  const file = basename(path);
  return boundariesFrom(await readJson({ path }, MAX_FILE_BYTES, file), file);
}
