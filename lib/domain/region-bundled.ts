import areas from '../../assets/region/areas.json';
import waters from '../../assets/region/waters.json';
import type { Boundaries } from './region-boundaries';

export const BUNDLED_BOUNDARIES = { ...areas, waters } as Boundaries;
