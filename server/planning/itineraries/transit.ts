import { isShortWalk, NEEDS, type StopLink } from '../links/stop-link';
import { vehicleLinks } from '../links/vehicle-links';
import { walkLinks } from '../links/walk-links';
import type { Search } from '../search';
import { MOST_VEHICLES } from './combinations';
import { isInWindow, isPlain, type Itinerary } from './itinerary';
import { type Ends, TransitSearch } from './transit-search';

function isCycle(link: StopLink): boolean {
  return link.needs === NEEDS.cycle;
}

/** A later departure may take one more vehicle than the most direct way does, or make two changes. */
function worthwhileVehicles(known: readonly Itinerary[]): number {
  const fewestChanges = Math.min(...known.filter(isPlain).map(({ changes }) => changes));
  return Math.min(MOST_VEHICLES, Math.max(3, fewestChanges + 2));
}

/** Every journey with a bus or train in it that is worth a second look. The same one may be there more than once. */
export function transitItineraries(search: Search): Itinerary[] {
  const modes = search.transitModes;
  if (modes.length === 0) return [];
  const onFoot: Ends = { modes, access: walkLinks(search, 'access'), egress: walkLinks(search, 'egress') };
  const [first, last] = [vehicleLinks(search, 'access'), vehicleLinks(search, 'egress')];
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

  const router = new TransitSearch(search);
  const best = router.fromTheStart(anyhow);
  const found = [
    ...best,
    // Fares multiply the work of a search across the window, and the cheap ways are known by now.
    ...router.throughWindow(onFoot, { pricing: undefined, maxVehicles: worthwhileVehicles(best) }),
    ...router.throughWindow(withBike),
    // Trains are few, and worth waiting for. This also keeps a bus that is as quick from hiding the greener way.
    ...(modes.includes('rail') ? router.throughWindow({ ...anyhow, modes: ['rail'] }) : []),
  ];
  if (!found.some((itinerary) => isPlain(itinerary) && isInWindow(search, itinerary)))
    found.push(...router.beyondWindow(onFoot));
  return found.length > 0 ? found : [anyhow, withBike].flatMap((ends) => router.beyondWindow(ends));
}
