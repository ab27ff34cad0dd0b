import areas from '../../../assets/region/areas.json' with { type: 'json' };
import cuts from '../../../assets/region/cuts.json' with { type: 'json' };
import otherShores from '../../../assets/region/other-shores.json' with { type: 'json' };
import waters from '../../../assets/region/waters.json' with { type: 'json' };
import type { Boundaries } from './boundaries';

/** Rounded up from the worst that was measured: see docs/region.md. */
const knownError = { metres: 150, cuts, cutMetres: 1200 };

export const BUNDLED_BOUNDARIES = { ...areas, waters, otherShores, knownError } as Boundaries;
