import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import { durationSec, isInWindow, isPlain, type Itinerary, reachSec } from '../itineraries/itinerary';
import { NEEDS } from '../links/stop-link';
import type { Search } from '../search';
import { roughlyBeats } from './beats';
import type { Way } from './way';

/** Ever more taxis and trains can shave off grams. Such a chain has to earn its place on the list some other way. */
const MOTORS = NEEDS.taxi | NEEDS.drt | NEEDS.car | NEEDS.car_club;

type Measure = (itinerary: Itinerary) => number;

const price: Measure = ({ pence, isPriced }) => pence + (isPriced ? 0 : UNKNOWN_PENCE);
const changes: Measure = (itinerary) => itinerary.changes;
const co2: Measure = (itinerary) => itinerary.co2Grams;

/** Ties go to the first, which is the way of least effort. */
function bestBy(measure: Measure, itineraries: readonly Itinerary[]): Itinerary[] {
  return itineraries.length > 0
    ? [itineraries.reduce((best, other) => (measure(other) < measure(best) ? other : best))]
    : [];
}

/**
 * Marks the best on each measure: of all, of those that need no car or bike of the traveller's own, and of those by
 * public transport and on foot. The next departure is marked too, however far off.
 */
export function markChampions(search: Search, ways: readonly Way[]): void {
  const soonest: Measure = (itinerary) => reachSec(search, itinerary);
  const everything = ways.flatMap((way) => way.itineraries);
  const all = everything.filter((itinerary) => isInWindow(search, itinerary));

  const walk = all.find(({ transit, needs }) => !transit && needs === 0);
  const beatsWalking = (itinerary: Itinerary): boolean => !walk || itinerary === walk || !roughlyBeats(walk, itinerary);
  const unowned = all.filter((itinerary) => !(itinerary.needs & (NEEDS.car | NEEDS.cycle)) && beatsWalking(itinerary));
  const isWorthyPlain = (itinerary: Itinerary): boolean => isPlain(itinerary) && beatsWalking(itinerary);
  const plain = all.filter(isWorthyPlain);

  const champions = new Set([
    ...[soonest, durationSec, price, changes].flatMap((measure) => bestBy(measure, all)),
    ...bestBy(
      co2,
      all.filter(({ transit, needs }) => !transit || !(needs & MOTORS)),
    ),
    ...[soonest, durationSec].flatMap((measure) => bestBy(measure, unowned)),
    ...[durationSec, price, changes].flatMap((measure) => bestBy(measure, plain)),
    ...bestBy(soonest, everything),
    ...bestBy(soonest, everything.filter(isWorthyPlain)),
  ]);
  for (const way of ways) way.champions = new Set(way.itineraries.filter((itinerary) => champions.has(itinerary)));
}
