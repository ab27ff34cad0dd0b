import { basename } from 'node:path';
import { text } from 'node:stream/consumers';

import { z } from 'zod';

import { keyOf, wordsOf } from '@/lib/domain/places/name';
import type { AreaFeature, Boundaries, Polygons } from '@/lib/domain/region/boundaries';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { type AreaCode, COUNCIL_AREAS, type CouncilArea } from '@/lib/domain/region/council-area';

import { chunksOf } from '../csv/table';
import { FeedError, unreadable } from '../feed-error';
import { emptyReport, type ImportReport, note, tally } from '../import-report';
import { parseJson } from '../json-document';
import { fromNationalGrid } from '../national-grid';
import { atMost } from '../source';
import { largestOf, perhapsZipped } from '../zip/perhaps-zipped';
import { siftFeatures } from './sift-features';
import { SLIVER_WIDTH_M, sliversAmong } from './slivers';

/** Fife's code changed with a small change of boundary in 2018. */
const FORMER_CODES: Record<string, AreaCode> = { S12000015: 'S12000047' };
const FORMER_NAMES: Record<string, AreaCode> = { 'Edinburgh, City of': 'S12000036', Edinburgh: 'S12000036' };
const ONS_CODE = /^[ENSW]\d{8}$/i;
const ONS_CODES_IN_JSON = /"\s*([ENSW]\d{8})\s*"/gi;
/** Holds all eight areas with room to spare. */
const EXTENT = { west: -5, east: -1, south: 54.5, north: 57 };
/** About 10 cm. The ONS writes fifteen digits, which the app would have to download. */
const STEPS_PER_DEGREE = 1e6;
/** Near the longest text that Node can hold. */
const MAX_WANTED_BYTES = 500e6;
const MAX_FILE_BYTES = 2e9;

/** The ONS's service answers a bad request with a status of 200, and this. */
const serviceErrorSchema = z.object({ error: z.object({ message: z.string() }) });
const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({ properties: z.record(z.string(), z.unknown()).nullish(), geometry: z.unknown().optional() }),
  ),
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

function currentCode(code: string): string {
  return FORMER_CODES[code.toUpperCase()] ?? code.toUpperCase();
}

/** Publishers rename the properties every year (`LAD24CD`), so areas are known by value: by code, or failing any, by name. */
function codesIn(properties: Record<string, unknown>): (string | undefined)[] {
  const texts = Object.values(properties).flatMap((value) => (typeof value === 'string' ? value.trim() : []));
  const codes = texts.filter((text) => ONS_CODE.test(text));
  if (codes.length > 0) return codes.map(currentCode);
  return texts.map((text) => CODE_BY_NAME.get(nameKey(text)));
}

/** False for a feature that has codes, and none of ours. */
function mayBeWanted(feature: Buffer): boolean {
  const codes = [...feature.toString('latin1').matchAll(ONS_CODES_IN_JSON)].map(([, code]) => currentCode(code));
  return codes.length === 0 || COUNCIL_AREAS.some(({ code }) => codes.includes(code));
}

function inExtent(lon: number, lat: number): boolean {
  return lon > EXTENT.west && lon < EXTENT.east && lat > EXTENT.south && lat < EXTENT.north;
}

function faultOfPosition([x, y]: number[]): string {
  if (inExtent(y, x)) return 'has latitude first, and GeoJSON has longitude first';
  return 'is not in south-east Scotland, in WGS 84 (EPSG:4326) or on the British National Grid (EPSG:27700)';
}

function polygonsOf(geometry: unknown, area: CouncilArea, file: string): Polygons {
  const shape = geometrySchema.safeParse(geometry);
  if (!shape.success) throw new FeedError(file, null, `${area.name} is not a well-formed Polygon or MultiPolygon`);
  const position = ([x, y]: number[]): number[] => {
    const { lon, lat } = (!inExtent(x, y) && fromNationalGrid(x, y)) || { lon: x, lat: y };
    if (inExtent(lon, lat)) return [lon, lat].map((value) => Math.round(value * STEPS_PER_DEGREE) / STEPS_PER_DEGREE);
    throw new FeedError(file, null, `the point [${x}, ${y}] of ${area.name} ${faultOfPosition([x, y])}`);
  };
  return shape.data.coordinates.map((polygon) => polygon.map((ring) => ring.map(position)));
}

function withoutSlivers(features: AreaFeature[], file: string, report: ImportReport): AreaFeature[] {
  const slivers = sliversAmong(features.flatMap(({ geometry }) => geometry.coordinates));
  return features.map(({ geometry, ...feature }) => {
    for (const [[[lon, lat]]] of geometry.coordinates.filter((polygon) => slivers.has(polygon))) {
      const where = `${feature.properties.name} at ${lat.toFixed(4)} ${lon.toFixed(4)}`;
      note(report.skipped, file, `slivers under ${SLIVER_WIDTH_M} m wide that touch no land`, where);
    }
    const coordinates = geometry.coordinates.filter((polygon) => !slivers.has(polygon));
    return { ...feature, geometry: { ...geometry, coordinates } };
  });
}

/** The eight areas out of any GeoJSON of council areas. An area may come in several features. */
export function boundariesFrom(geoJson: unknown, file: string, report = emptyReport()): Boundaries {
  const fault = serviceErrorSchema.safeParse(geoJson).data?.error.message;
  if (fault !== undefined) {
    const advice = 'Old editions are withdrawn, so check the address of "region" in the network file';
    throw new FeedError(file, null, `the boundary service sent an error ("${fault}"). ${advice}`);
  }
  const collection = collectionSchema.safeParse(geoJson);
  if (!collection.success) throw new FeedError(file, null, 'it is not a GeoJSON FeatureCollection');
  const coded = collection.data.features.map(({ properties, geometry }) => ({
    codes: codesIn(properties ?? {}),
    geometry,
  }));

  const areas = COUNCIL_AREAS.map((area): AreaFeature => {
    const parts = coded.filter(({ codes }) => codes.includes(area.code));
    const polygons = parts.flatMap(({ geometry }) => polygonsOf(geometry, area, file));
    // A repeated polygon would cancel itself out in the count of crossings.
    const coordinates = [...new Map(polygons.map((polygon) => [JSON.stringify(polygon), polygon])).values()];
    return { type: 'Feature', properties: area, geometry: { type: 'MultiPolygon', coordinates } };
  });
  const features = withoutSlivers(areas, file, report);
  const lacking = features.filter(({ geometry }) => geometry.coordinates.length === 0);
  if (lacking.length > 0) {
    const names = lacking.map(({ properties }) => `${properties.name} (${properties.code})`);
    throw new FeedError(file, null, `it has no boundary for ${names.join(', ')}`);
  }
  tally(report.read, file, 'council areas', features.length);
  return { ...BUNDLED_BOUNDARIES, features, knownError: null };
}

/** Reads GeoJSON, zipped or not, of as much of Britain as it may hold. */
export async function readBoundaries(path: string, report = emptyReport()): Promise<Boundaries> {
  const name = basename(path);
  const file = perhapsZipped(path, (members) => {
    const geoJson = largestOf(members, /\.(geo)?json$/i);
    if (geoJson) return geoJson.open();
    throw new FeedError(name, null, 'the zip holds no GeoJSON. Download that, or convert with "ogr2ogr -f GeoJSON"');
  });
  const wanted = siftFeatures(atMost(MAX_FILE_BYTES, chunksOf(file)), mayBeWanted);
  const json = await text(atMost(MAX_WANTED_BYTES, wanted)).catch((error) => Promise.reject(unreadable(name, error)));
  return boundariesFrom(parseJson(name, json), name, report);
}
