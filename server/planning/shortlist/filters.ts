import { isPlain } from '../itineraries/itinerary';
import type { Search } from '../search';
import { MINUTE_SEC } from '../time';
import { needsNoMore, roughlyBeats } from './beats';
import { beyondTheRoom } from './room';
import { atUsualPrice, type DropReason, type Way } from './way';

/** Picks, from the ways still standing in order of effort, those to flag. A champion is never flagged. */
type Filter = (ways: Way[], search: Search) => Way[];

const EFFORT_RATIO = 1.5;
const EFFORT_MARGIN_SEC = 20 * MINUTE_SEC;

/** A service that is closed now is worth knowing of only when no bus or train runs either. */
const notSoon: Filter = (ways) =>
  ways.some((way) => way.inWindow && isPlain(way.model)) ? ways.filter((way) => !way.inWindow) : [];

const noRealGain: Filter = (ways) => {
  const kept = ways.filter((way) => way.champions.size > 0);
  return ways.filter((way) => {
    if (way.champions.size > 0) return false;
    const rivals = kept.flatMap((rival) => (needsNoMore(rival.model, way.model) ? atUsualPrice(rival) : []));
    const isBeaten = atUsualPrice(way).every((itinerary) => rivals.some((rival) => roughlyBeats(rival, itinerary)));
    if (!isBeaten) kept.push(way);
    return isBeaten;
  });
};

/** Going all the way by one mode is always a fair thing to ask the price of. */
const tooMuchEffort: Filter = (ways) =>
  ways.filter((way) => {
    const easiest = ways.find((rival) => needsNoMore(rival.model, way.model) && rival.inWindow === way.inWindow);
    return way.model.transit && easiest && way.effort > EFFORT_RATIO * easiest.effort + EFFORT_MARGIN_SEC;
  });

/** In the order that they run. */
export const FILTERS: [DropReason, Filter][] = [
  ['not_soon', notSoon],
  ['no_real_gain', noRealGain],
  ['too_much_effort', tooMuchEffort],
  ['list_full', beyondTheRoom],
];
