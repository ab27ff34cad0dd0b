import type { LatLon } from '@/lib/domain/geo';

import type { StreetMode } from './street-mode';

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Crossing {
  from: LatLon;
  to: LatLon;
  modes: readonly StreetMode[];
}

/** A built-up area, where driving is slow. */
export interface Town extends LatLon {
  radiusM: number;
}

/** What an estimate knows of the ground. */
export interface Geography {
  /** In degrees: where the coast and its crossings are known. Everywhere else counts as land. */
  bounds: Box;
  /** The outline of each land mass, as GeoJSON rings of [lon, lat], wound either way. */
  coasts: readonly (readonly (readonly number[])[])[];
  /** Straight stretches of water that the outlines leave out. */
  rivers: readonly { from: LatLon; to: LatLon }[];
  crossings: readonly Crossing[];
  towns: readonly Town[];
}

export const ALL_LAND: Geography = {
  bounds: { west: 0, south: 0, east: 0, north: 0 },
  coasts: [],
  rivers: [],
  crossings: [],
  towns: [],
};
