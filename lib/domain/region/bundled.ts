import areas from '../../../assets/region/areas.json' with { type: 'json' };
import waters from '../../../assets/region/waters.json' with { type: 'json' };
import type { Boundaries } from './boundaries';

export const BUNDLED_BOUNDARIES = { ...areas, waters } as Boundaries;
