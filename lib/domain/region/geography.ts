import { BUNDLED_PLACES } from '../places/bundled';
import { Atlas } from './atlas';
import type { Boundaries } from './boundaries';
import { BUNDLED_BOUNDARIES } from './bundled';
import { LAND } from './land';

/** This module brings in all the bundled data, so the web app loads it after its first screen. */
export function atlasOf(boundaries: Boundaries = BUNDLED_BOUNDARIES): Atlas {
  return new Atlas(boundaries, LAND, BUNDLED_PLACES);
}
