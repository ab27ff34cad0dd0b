import { TOWN_JOURNEY_M } from '../links/hubs';
import { NEEDS } from '../links/stop-link';
import { isWellServed } from '../links/walk-links';
import type { Search } from '../search';

export const MOST_VEHICLES = 5;
/** With a taxi, car or bike among them, where there are buses enough to do without it. */
const MOST_IN_TOWN = 3;
const INTERCITY_M = 60_000;

const PAIRS_FIRST = NEEDS.cycle | NEEDS.bike_hire | NEEDS.taxi | NEEDS.drt | NEEDS.car;
const PAIRS_LAST = NEEDS.bike_hire | NEEDS.taxi | NEEDS.drt;

/** How many vehicles a journey may have, by what its two links need: none if they don't go together. */
export function vehicleLimits(search: Search): (access: number, egress: number) => number {
  const isLong = search.crowM >= TOWN_JOURNEY_M;
  const townEnds = Number(isWellServed(search, 'access')) + Number(isWellServed(search, 'egress'));
  const hasBuses = townEnds > 0 && Math.min(search.stopsAtHand('access'), search.stopsAtHand('egress')) > 0;
  const most = hasBuses && search.crowM < INTERCITY_M ? MOST_IN_TOWN : MOST_VEHICLES - townEnds;
  return (access, egress) => {
    if (access === 0 && egress === 0) return MOST_VEHICLES;
    // A bike that goes aboard is ridden at both ends, and so counts twice.
    if (egress === NEEDS.cycle) return most + 1;
    if (access === 0 || egress === 0) return most;
    const isPair = (access & PAIRS_FIRST) !== 0 && (egress & PAIRS_LAST) !== 0;
    return isPair && (isLong || townEnds === 0) ? most : 0;
  };
}
