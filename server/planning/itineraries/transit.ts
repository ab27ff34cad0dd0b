import type { RideFilter, TransitRequest } from '../../routing/transit/request';
import { pricingFor } from '../fares/search-pricing';
import { isShortWalk, NEEDS, type StopLink } from '../links/stop-link';
import { vehicleLinks } from '../links/vehicle-links';
import { walkLinks } from '../links/walk-links';
import type { Search } from '../search';
import { HOUR_SEC, LOOK_AHEAD_SEC, WINDOW_SEC } from '../time';
import { MOST_VEHICLES, vehicleLimits } from './combinations';
import { isPlain, type Itinerary, transitItinerary } from './itinerary';
import { LONGEST_WAIT_SEC, sensible } from './sense';

const SLOWEST_METRES_PER_SEC = 8;
const MOST_LOOKS_AHEAD = 4;

interface Ends extends RideFilter {
  access: StopLink[];
  egress: StopLink[];
}

/** Looks from `time` for `reachSec`, onwards or backwards, and then for as long as a journey could take. */
function requestOf(search: Search, ends: Ends, time: number, reachSec: number): TransitRequest {
  const { timeType, now, crowM, context } = search;
  const spanSec = reachSec + LONGEST_WAIT_SEC + HOUR_SEC + crowM / SLOWEST_METRES_PER_SEC;
  const limit = timeType === 'depart' ? time + spanSec : Math.max(now, time - spanSec);
  return { ...ends, timeType, time, limit, live: context.live, maxVehicles: MOST_VEHICLES };
}

function journeysFrom(search: Search, ends: Ends, time: number, windowSec: number): Itinerary[] {
  if (ends.access.length === 0 || ends.egress.length === 0) return [];
  return search.network.transit
    .journeys({
      ...requestOf(search, ends, time, windowSec),
      windowSec,
      pricing: pricingFor(search.network.data.fares, search.network.schedule, search.party),
      mostVehicles: vehicleLimits(search),
      keepBeside: NEEDS.drt,
    })
    .map((journey) =>
      transitItinerary(search, ends.access[journey.access], journey.rides(), ends.egress[journey.egress]),
    );
}

function timeAsked({ timeType, window }: Search): number {
  return timeType === 'depart' ? window.from : window.until;
}

function inWindow(search: Search, ends: Ends): Itinerary[] {
  const { window } = search;
  return sensible(search, journeysFrom(search, ends, timeAsked(search), window.until - window.from + 1), ends);
}

/** What leaves next, within a day, and whatever follows it for `windowSec`. For arrive-by, what arrives before. */
function beyondWindow(search: Search, ends: Ends, windowSec: number): Itinerary[] {
  const sign = search.timeType === 'depart' ? 1 : -1;
  let time = timeAsked(search);
  let lastResort: Itinerary[] = [];
  for (let look = 0; look < MOST_LOOKS_AHEAD; look++) {
    const next = search.network.transit.nextDeparture(requestOf(search, ends, time, LOOK_AHEAD_SEC));
    if (next === null || Math.abs(next - timeAsked(search)) > LOOK_AHEAD_SEC) break;
    const found = journeysFrom(search, ends, next, windowSec);
    const fit = sensible(search, found, ends);
    if (fit.length > 0) return fit;
    if (lastResort.length === 0) lastResort = found.slice(0, 1);
    time = next + sign * windowSec;
  }
  return lastResort;
}

/** The window's last departures may be overtaken by one just after it, which is then the one to catch. */
function overtakers(search: Search, ends: Ends, found: readonly Itinerary[]): Itinerary[] {
  const best = search.network.transit.bestTime(requestOf(search, ends, timeAsked(search), WINDOW_SEC));
  const matches = (itinerary: Itinerary): boolean =>
    best === null || (search.timeType === 'depart' ? itinerary.arriveAt <= best : itinerary.departAt >= best);
  return found.some(matches) ? [] : sensible(search, beyondWindow(search, ends, 1), ends);
}

/** Every journey with a bus or train in it that is worth a second look. */
export function transitItineraries(search: Search): Itinerary[] {
  const modes = search.transitModes;
  if (modes.length === 0) return [];
  const onFoot: Ends = { modes, access: walkLinks(search, 'access'), egress: walkLinks(search, 'egress') };
  const [first, last] = [vehicleLinks(search, 'access'), vehicleLinks(search, 'egress')];
  const isCycle = (link: StopLink): boolean => link.needs === NEEDS.cycle;
  const anyhow: Ends = {
    modes,
    access: [...onFoot.access, ...first],
    egress: [...onFoot.egress, ...last.filter((link) => !isCycle(link))],
  };
  const withBike: Ends = {
    modes,
    withBike: true,
    access: [...onFoot.access.filter(isShortWalk), ...first.filter(isCycle)],
    egress: last.filter(isCycle),
  };

  const found = [...inWindow(search, anyhow), ...inWindow(search, withBike)];
  // The router knows nothing of CO₂, so a bus that is as quick and as cheap would hide the greener train.
  if (modes.length > 1) found.push(...inWindow(search, { ...onFoot, modes: ['rail'] }));

  const plain = found.filter(isPlain);
  found.push(...(plain.length > 0 ? overtakers(search, onFoot, plain) : beyondWindow(search, onFoot, WINDOW_SEC)));
  return found.length > 0 ? found : [anyhow, withBike].flatMap((ends) => beyondWindow(search, ends, WINDOW_SEC));
}
