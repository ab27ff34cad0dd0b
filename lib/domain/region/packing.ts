import polyline from '@mapbox/polyline';
import { z } from 'zod';

import type { Boundaries, Lines, Shape } from './boundaries';
import { councilAreaSchema } from './council-area';

/** The server rounds to this many decimals, so nothing is lost. */
const DECIMALS = 6;

const packedLinesSchema = z.array(z.string());
const packedShapeSchema = z.array(packedLinesSchema);

/** Boundaries at a fifth of their size as GeoJSON, since a browser's store is small and tickets need it more. */
export const packedBoundariesSchema = z.object({
  areas: z.array(z.object({ area: councilAreaSchema, shape: packedShapeSchema })),
  waters: packedShapeSchema,
  otherShores: packedLinesSchema,
  knownError: z.object({ metres: z.number(), cuts: packedLinesSchema, cutMetres: z.number() }).nullable(),
});
type PackedBoundaries = z.infer<typeof packedBoundariesSchema>;

const pack = (lines: number[][][]): string[] =>
  lines.map((line) => polyline.encode(line as [number, number][], DECIMALS));
const unpack = (lines: string[]): number[][][] => lines.map((line) => polyline.decode(line, DECIMALS));
const unpackLines = (packed: string[]): Lines => ({ type: 'MultiLineString', coordinates: unpack(packed) });
const unpackShape = (packed: string[][]): Shape => ({ type: 'MultiPolygon', coordinates: packed.map(unpack) });

export function packBoundaries({ features, waters, otherShores, knownError }: Boundaries): PackedBoundaries {
  return {
    areas: features.map(({ properties, geometry }) => ({ area: properties, shape: geometry.coordinates.map(pack) })),
    waters: waters.coordinates.map(pack),
    otherShores: pack(otherShores.coordinates),
    knownError: knownError && { ...knownError, cuts: pack(knownError.cuts.coordinates) },
  };
}

export function unpackBoundaries({ areas, waters, otherShores, knownError }: PackedBoundaries): Boundaries {
  return {
    type: 'FeatureCollection',
    features: areas.map(({ area, shape }) => ({ type: 'Feature', properties: area, geometry: unpackShape(shape) })),
    waters: unpackShape(waters),
    otherShores: unpackLines(otherShores),
    knownError: knownError && { ...knownError, cuts: unpackLines(knownError.cuts) },
  };
}
