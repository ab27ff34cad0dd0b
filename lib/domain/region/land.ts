import land from '../../../assets/region/land.json' with { type: 'json' };
import type { Shape } from './boundaries';

/** Britain at the high-water mark: detailed round the region, and coarse far from it. */
export const LAND = land as Shape;
