import { BUNDLED_PLACES } from './place-bundled';
import { Atlas } from './region-atlas';
import type { Boundaries } from './region-boundaries';
import { BUNDLED_BOUNDARIES } from './region-bundled';
import { LAND } from './region-land';

/** This module brings in all the bundled data, so the web app loads it after its first screen. */
export function atlasOf(boundaries: Boundaries = BUNDLED_BOUNDARIES): Atlas {
  return new Atlas(boundaries, LAND, BUNDLED_PLACES);
}
