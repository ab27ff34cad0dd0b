import type { Search } from '../search';
import { byDrt } from './drt';
import { byClubCar, byHireBike } from './hire';
import { byCar, byCycle, onFoot } from './own-means';
import type { Passage, PassageMode, Stretch } from './passage';
import { byTaxi } from './taxi';

/** Each mode's ways over a stretch: none where it can't be used, and one for each scheme or service that can. */
export const PASSAGES: Record<PassageMode, (search: Search, stretch: Stretch) => Passage[]> = {
  walk: onFoot,
  cycle: byCycle,
  car: byCar,
  taxi: byTaxi,
  drt: byDrt,
  bike_hire: byHireBike,
  car_club: byClubCar,
};

const PASSAGE_MODES = Object.keys(PASSAGES) as PassageMode[];

/** The ways of going the whole distance with no bus or train. */
export function directPassages(search: Search): Passage[] {
  return PASSAGE_MODES.filter((mode) => search.modes.has(mode)).flatMap((mode) => PASSAGES[mode](search, search));
}
