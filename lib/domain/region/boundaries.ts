import type { AreaCode } from './council-area';

/** GeoJSON's MultiPolygon coordinates: polygons of rings of `[lon, lat]`. */
export type Polygons = number[][][][];

export interface Shape {
  type: 'MultiPolygon';
  coordinates: Polygons;
}

export interface Lines {
  type: 'MultiLineString';
  coordinates: number[][][];
}

/** How far from the official lines a file's own may be. */
interface KnownError {
  metres: number;
  /** Stretches that were drawn without a survey, and may be out by `cutMetres`. */
  cuts: Lines;
  cutMetres: number;
}

export interface AreaFeature {
  type: 'Feature';
  properties: { code: AreaCode; name: string };
  geometry: Shape;
}

/** GeoJSON that holds all the geometry of the region rule, so that whoever has it judges alike. */
export interface Boundaries {
  type: 'FeatureCollection';
  features: AreaFeature[];
  /** Where a point just off the areas can only be on water: the sea, and tidal rivers far from a land border. */
  waters: Shape;
  /** The shores of other land, where they face the region's. */
  otherShores: Lines;
  /** Null for a network's own file, which is taken as exact. */
  knownError: KnownError | null;
}
