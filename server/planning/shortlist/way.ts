import { partySize } from '@/lib/domain/journey/party';

import { durationSec, isInWindow, type Itinerary, reachSec } from '../itineraries/itinerary';
import { NEEDS } from '../links/stop-link';
import type { Search } from '../search';
import { MINUTE_SEC } from '../time';

export type DropReason = 'not_soon' | 'no_real_gain' | 'too_much_effort' | 'list_full';

export type Rank = 'overall' | 'of_its_kind';

/** One card: the departures that go the same way. */
export interface Way {
  itineraries: Itinerary[];
  /** The departure of least effort, and that effort. */
  model: Itinerary;
  effort: number;
  /** False where it is offered as the next departure. */
  inWindow: boolean;
  /** Its departures that are the best on some measure. No filter flags a way that has one. */
  champions: Map<Itinerary, Rank>;
  dropped: DropReason | null;
}

const WALK_RELUCTANCE = 0.8;
const CHANGE_SEC = 6 * MINUTE_SEC;
/** Values a traveller's time at £12 an hour. */
const SECONDS_PER_PENNY = 3;
const UNKNOWN_PRICE_SEC = 30 * MINUTE_SEC;
/** A club car left at a station has to be fetched, and few travellers have a car waiting at one. */
const STRANDED_CAR_SEC = 60 * MINUTE_SEC;

/** Time, walking, changes and money as one number of seconds. It orders the filters' work, and is never shown. */
function effortOf({ party }: Search, itinerary: Itinerary): number {
  const moneySec =
    (SECONDS_PER_PENNY * itinerary.pence) / partySize(party) + (itinerary.isPriced ? 0 : UNKNOWN_PRICE_SEC);
  const { transit } = itinerary;
  const hasStrandedCar = transit?.access.needs === NEEDS.car_club || transit?.egress.needs === NEEDS.car;
  const botherSec = CHANGE_SEC * itinerary.changes + (hasStrandedCar ? STRANDED_CAR_SEC : 0);
  return durationSec(itinerary) + WALK_RELUCTANCE * itinerary.walkSec + botherSec + moneySec;
}

/** A way's departures at another price are left off its card, unless they are champions. */
export function atUsualPrice({ itineraries, model }: Way): Itinerary[] {
  return itineraries.filter(({ pence }) => pence === model.pence);
}

/** Least effort first, and within each way too. */
export function waysOf(search: Search, itineraries: readonly Itinerary[]): Way[] {
  const ranked = itineraries
    .map((itinerary) => ({ itinerary, effort: effortOf(search, itinerary) }))
    .sort((a, b) => a.effort - b.effort || reachSec(search, a.itinerary) - reachSec(search, b.itinerary));
  const ways = new Map<string, Way>();
  for (const { itinerary, effort } of ranked) {
    let way = ways.get(itinerary.lines) ?? ways.get(itinerary.course);
    way ??= { itineraries: [], model: itinerary, effort, inWindow: false, champions: new Map(), dropped: null };
    for (const key of [itinerary.lines, itinerary.course]) if (!ways.has(key)) ways.set(key, way);
    way.itineraries.push(itinerary);
    way.inWindow ||= isInWindow(search, itinerary);
  }
  return [...new Set(ways.values())];
}
