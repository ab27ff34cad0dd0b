import type { AreaCode } from './council-area';

/** GeoJSON's MultiPolygon coordinates: polygons of rings of `[lon, lat]`. */
export type Polygons = number[][][][];

export interface Shape {
  type: 'MultiPolygon';
  coordinates: Polygons;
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
}
