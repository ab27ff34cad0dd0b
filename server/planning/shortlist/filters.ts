import type { Search } from '../search';
import { MINUTE_SEC } from '../time';
import { needsNoMore, roughlyBeats } from './beats';
import type { DropReason, Way } from './way';

/** Picks, from the ways still standing in order of effort, those to flag. A champion is never flagged. */
type Filter = (ways: Way[], search: Search) => Way[];

const EFFORT_RATIO = 1.5;
const EFFORT_MARGIN_SEC = 20 * MINUTE_SEC;
const USUAL_LENGTH = 8;
const MOST_WAYS = 10;
const PLAIN_WAYS = 3;
const MOST_ALIKE = 3;

function isPlain({ model }: Way): boolean {
  return model.needs === 0 && model.transit !== null;
}

function isFedLike({ model: a }: Way, { model: b }: Way): boolean {
  return a.transit !== null && b.transit !== null && (a.needs & b.needs) !== 0;
}

/** A service that is closed now is worth knowing of only when no bus or train runs either. */
const notSoon: Filter = (ways) =>
  ways.some((way) => way.inWindow && isPlain(way)) ? ways.filter((way) => !way.inWindow) : [];

const noRealGain: Filter = (ways) => {
  const kept = ways.filter((way) => way.champions.size > 0);
  return ways.filter((way) => {
    if (way.champions.size > 0) return false;
    const rivals = kept.flatMap((rival) => (needsNoMore(rival.model, way.model) ? rival.itineraries : []));
    const isBeaten = way.itineraries.every((itinerary) => rivals.some((rival) => roughlyBeats(rival, itinerary)));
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

function modesOf({ network: { schedule } }: Search, { model: { first, transit } }: Way): string[] {
  const rides = transit?.rides.map(({ trip }) => schedule.routes[schedule.trips.route[trip]].mode) ?? [];
  return transit ? [first.mode, ...new Set(rides), transit.egress.passage.mode] : [first.mode];
}

/** Room goes first to public transport, then to each mode not yet shown, then to new combinations, then to the rest. */
const listFull: Filter = (ways, search) => {
  const listed = ways.filter((way) => way.champions.size > 0);
  const modes = new Map(ways.map((way) => [way, modesOf(search, way)]));
  const alike = (way: Way): number =>
    listed.filter((other) => String(modes.get(other)) === String(modes.get(way))).length;
  const showsNewMode = (way: Way): boolean =>
    Boolean(modes.get(way)?.some((mode) => !listed.some((other) => modes.get(other)?.includes(mode))));
  const admit = (length: number, isWanted: (way: Way) => boolean): void => {
    for (const way of ways) if (listed.length < length && !listed.includes(way) && isWanted(way)) listed.push(way);
  };

  admit(MOST_WAYS, (way) => isPlain(way) && listed.filter(isPlain).length < PLAIN_WAYS - 1);
  admit(MOST_WAYS, (way) => showsNewMode(way) || (!way.model.transit && way.model.needs === 0));
  admit(MOST_WAYS, (way) => isPlain(way) && listed.filter(isPlain).length < PLAIN_WAYS);
  admit(USUAL_LENGTH, (way) => !way.model.transit);
  admit(USUAL_LENGTH, (way) => (isPlain(way) ? alike(way) === 0 : !listed.some((other) => isFedLike(other, way))));
  admit(USUAL_LENGTH, (way) => isPlain(way) && alike(way) < MOST_ALIKE);
  return ways.filter((way) => !listed.includes(way));
};

/** In the order that they run. */
export const FILTERS: [DropReason, Filter][] = [
  ['not_soon', notSoon],
  ['no_real_gain', noRealGain],
  ['too_much_effort', tooMuchEffort],
  ['list_full', listFull],
];
