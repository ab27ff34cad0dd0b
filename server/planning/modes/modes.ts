import type { StreetLegMode } from '../streets/street-path';
import { car } from './car';
import { drt } from './drt';
import { bikeHire, carClub } from './hire';
import type { StreetModeRules } from './mode';
import { cycle, walk } from './own-power';
import { taxi } from './taxi';

/** In order of tier. */
export const STREET_MODES: Record<StreetLegMode, StreetModeRules> = {
  walk,
  drt,
  taxi,
  bike_hire: bikeHire,
  car_club: carClub,
  cycle,
  car,
};

export const STREET_LEG_MODES = Object.keys(STREET_MODES) as StreetLegMode[];
