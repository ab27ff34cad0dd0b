import type { Mode } from '@/lib/domain/mode';

import { isPlain } from '../itineraries/itinerary';
import { lineOf } from '../itineraries/likeness';
import { NEEDS } from '../links/stop-link';
import type { Search } from '../search';
import type { Way } from './way';

const USUAL_WAYS = 8;
const MOST_WAYS = 10;
const PLAIN_WAYS = 3;
/** Of ways with the same modes, and of ways that differ only in how they start or end one long ride. */
const MOST_ALIKE = 3;

interface Card {
  way: Way;
  modes: Mode[];
  /** The line of its longest ride. */
  trunk: string | null;
}

function cardOf({ network: { schedule } }: Search, way: Way): Card {
  const { first, transit } = way.model;
  if (!transit) return { way, modes: [first.mode], trunk: null };
  const rides = transit.rides.map(({ trip }) => schedule.routes[schedule.trips.route[trip]].mode);
  const longest = transit.rides.reduce((a, b) => (b.arriveAt - b.departAt > a.arriveAt - a.departAt ? b : a));
  const modes = [first.mode, ...new Set(rides), transit.egress.passage.mode].filter((mode) => mode !== 'walk');
  return { way, modes, trunk: lineOf(schedule, longest) };
}

/**
 * The ways that there is no room for, in a list short enough to read. After the champions, room goes to public
 * transport, to each mode that is not yet shown, and then to whatever is least like the rest.
 */
export function beyondTheRoom(ways: Way[], search: Search): Way[] {
  const cards = ways.map((way) => cardOf(search, way));
  const listed = new Set(cards.filter(({ way }) => way.champions.size > 0));
  const count = (matches: (card: Card) => boolean): number => [...listed].filter(matches).length;
  const admit = (room: number, isWanted: (card: Card) => boolean): void => {
    for (const card of cards) if (listed.size < room && !listed.has(card) && isWanted(card)) listed.add(card);
  };

  const plain = ({ way }: Card): boolean => isPlain(way.model);
  const alike = ({ modes }: Card): number => count((other) => String(other.modes) === String(modes));
  const showsNewMode = ({ modes }: Card): boolean =>
    modes.some((mode) => count((other) => other.modes.includes(mode)) === 0);
  const crowdsTrunk = ({ way, trunk }: Card): boolean =>
    trunk !== null && !(way.model.needs & NEEDS.drt) && count((other) => other.trunk === trunk) >= MOST_ALIKE;
  const isFedAnew = ({ way }: Card): boolean =>
    way.model.needs !== 0 &&
    count((other) => other.trunk !== null && (other.way.model.needs & way.model.needs) !== 0) === 0;

  admit(MOST_WAYS, (card) => plain(card) && count(plain) < PLAIN_WAYS - 1);
  admit(MOST_WAYS, (card) => showsNewMode(card) && !crowdsTrunk(card));
  admit(MOST_WAYS, (card) => plain(card) && count(plain) < PLAIN_WAYS);
  admit(USUAL_WAYS, (card) => card.trunk === null);
  admit(USUAL_WAYS, (card) => (plain(card) ? alike(card) === 0 : isFedAnew(card) && !crowdsTrunk(card)));
  admit(USUAL_WAYS, (card) => plain(card) && alike(card) < MOST_ALIKE);
  return cards.filter((card) => !listed.has(card)).map(({ way }) => way);
}
