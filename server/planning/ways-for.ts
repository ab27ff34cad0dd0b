import { checkCoverage, checkReachable, checkTimetableDates } from './coverage';
import { directItineraries } from './direct';
import type { Itinerary } from './itinerary';
import { departuresOf } from './transit/departures';
import { withTransitItineraries } from './transit/itineraries';
import type { TransitSearch } from './transit/transit-search';
import { type Way, waysOf } from './ways';

/** The ways that really differ, in Best order, each with all its departures in the window, and every way from door to door. */
export function waysFor(transit: TransitSearch): { ways: Way[]; direct: Itinerary[] } {
  const { request } = transit;
  checkReachable(request);

  const direct = directItineraries(request);
  const wantsTransit = request.filter.modes.length > 0;
  const found = wantsTransit ? withTransitItineraries(transit, direct) : direct;
  if (wantsTransit && found.length === direct.length) {
    checkTimetableDates(request);
    if (direct.length === 0) checkCoverage(request);
  }
  return { ways: waysOf(request, found, (model) => departuresOf(transit, model)), direct };
}
