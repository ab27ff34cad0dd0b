import { directItinerary, type Itinerary, waitSec } from './itinerary';
import { STREET_LEG_MODES, STREET_MODES } from './modes/modes';
import type { PlanRequest } from './request';
import { everyPath } from './streets/fan';
import { StreetSearch } from './streets/street-search';
import { LOOK_AHEAD_SEC } from './time';
import { winnersOf } from './transit/winners';

/** Each way of going door to door, once, as near to the time asked for as it can be had. */
export function directItineraries(request: PlanRequest): Itinerary[] {
  const { timeType, time, now, modes } = request;
  const streets = new StreetSearch(request, 'access', 'door');
  const all = STREET_LEG_MODES.filter((mode) => modes.has(mode))
    .flatMap((mode) => everyPath(STREET_MODES[mode].paths(streets)))
    .map((path) =>
      directItinerary(
        request,
        path,
        timeType === 'depart' ? path.firstStart(time) : path.lastStart(time - path.seconds),
      ),
    )
    .filter((itinerary) => itinerary.departAt >= now && waitSec(request, itinerary) <= LOOK_AHEAD_SEC)
    .sort((a, b) => waitSec(request, a) - waitSec(request, b) || a.cost - b.cost);
  // An operator can have several paths: from other stations, or at another rate.
  const winners = winnersOf(request, all);
  return all.filter(
    (itinerary) => winners.has(itinerary) || all.find(({ lines }) => lines === itinerary.lines) === itinerary,
  );
}
