import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import { durationSec, isInWindow, isPlain, type Itinerary, reachSec } from '../itineraries/itinerary';
import { NEEDS } from '../links/stop-link';
import type { Search } from '../search';
import { roughlyBeats } from './beats';
import type { Rank, Way } from './way';

/** Ever more taxis and trains can shave off grams. Such a chain has to earn its place on the list some other way. */
const MOTORS = NEEDS.taxi | NEEDS.drt | NEEDS.car | NEEDS.car_club;

const PENCE_PER_SECOND_WALKED = 5 / 60;

type Measure = (itinerary: Itinerary) => number;

const price: Measure = ({ pence, isPriced }) => pence + (isPriced ? 0 : UNKNOWN_PENCE);
/** Only the cheapest of all may be so by a few pence and a long walk. */
const priceWithLegwork: Measure = (itinerary) => price(itinerary) + PENCE_PER_SECOND_WALKED * itinerary.walkSec;
const changes: Measure = (itinerary) => itinerary.changes;
const co2: Measure = (itinerary) => itinerary.co2Grams;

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

  const champions = new Map<Itinerary, Rank>();
  /** A tie goes to one that is a champion already, and then to the least effort. */
  const crown = (rank: Rank, pool: readonly Itinerary[], ...measures: Measure[]): void => {
    for (const measure of measures) {
      const best = Math.min(...pool.map(measure));
      const tied = pool.filter((itinerary) => measure(itinerary) === best);
      const winner =
        tied.find((each) => champions.get(each) === 'overall') ?? tied.find((each) => champions.has(each)) ?? tied[0];
      if (winner && champions.get(winner) !== 'overall') champions.set(winner, rank);
    }
  };
  crown('of_its_kind', plain, priceWithLegwork, durationSec, changes);
  crown('of_its_kind', everything.filter(isWorthyPlain), soonest);
  crown('overall', all, price, durationSec, soonest, changes);
  crown('overall', everything, soonest);
  crown(
    'of_its_kind',
    all.filter(({ transit, needs }) => !transit || !(needs & MOTORS)),
    co2,
  );
  crown(
    'of_its_kind',
    all.filter(({ transit }) => transit?.egress.needs !== NEEDS.car),
    price,
    durationSec,
    soonest,
  );
  crown('of_its_kind', unowned, durationSec, soonest);
  for (const way of ways)
    way.champions = new Map([...champions].filter(([itinerary]) => way.itineraries.includes(itinerary)));
}
