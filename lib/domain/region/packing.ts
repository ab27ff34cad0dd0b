import polyline from '@mapbox/polyline';
import { z } from 'zod';

import type { Boundaries, Shape } from './boundaries';
import { councilAreaSchema } from './council-area';

/** The server rounds to this many decimals, so nothing is lost. */
const DECIMALS = 6;

const packedShapeSchema = z.array(z.array(z.string()));

/** Boundaries at a fifth of their size as GeoJSON, since a browser's store is small and tickets need it more. */
export const packedBoundariesSchema = z.object({
  areas: z.array(z.object({ area: councilAreaSchema, shape: packedShapeSchema })),
  waters: packedShapeSchema,
});
type PackedBoundaries = z.infer<typeof packedBoundariesSchema>;

function packShape({ coordinates }: Shape): string[][] {
  return coordinates.map((rings) => rings.map((ring) => polyline.encode(ring as [number, number][], DECIMALS)));
}

function unpackShape(packed: string[][]): Shape {
  return {
    type: 'MultiPolygon',
    coordinates: packed.map((rings) => rings.map((ring) => polyline.decode(ring, DECIMALS))),
  };
}

export function packBoundaries({ features, waters }: Boundaries): PackedBoundaries {
  return {
    areas: features.map(({ properties, geometry }) => ({ area: properties, shape: packShape(geometry) })),
    waters: packShape(waters),
  };
}

export function unpackBoundaries({ areas, waters }: PackedBoundaries): Boundaries {
  return {
    type: 'FeatureCollection',
    features: areas.map(({ area, shape }) => ({ type: 'Feature', properties: area, geometry: unpackShape(shape) })),
    waters: unpackShape(waters),
  };
}
