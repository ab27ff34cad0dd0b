import { PathList } from '../../routing/transit/paths';
import type { Paths } from '../../routing/transit/request';
import { COST } from '../cost';
import { isInWindow, type Itinerary, waitSec } from '../itinerary';
import type { End } from '../request';
import type { StreetPath } from '../streets/street-path';
import { WINDOW_SEC } from '../time';
import { isLike } from './lines';
import type { TransitSearch } from './transit-search';

/** The same mode's paths to the same stop or station. They differ in platform, or in their hours. */
function pathsLike(search: TransitSearch, end: End, model: StreetPath): Paths<StreetPath>[] {
  const stops = search.request.network.stops.platformsOf(model.stop);
  return [new PathList(search.pathsBy(end, model.mode).flatMap((paths) => stops.flatMap((stop) => paths.at(stop))))];
}

/** Every departure of a way, in the window or else in the two hours from its first. */
export function departuresOf(search: TransitSearch, model: Itinerary): Itinerary[] {
  const { request } = search;
  const { network, timeType, time, window, weights } = request;
  const { access, egress, rides } = model;
  if (!egress) return [];

  const sign = timeType === 'depart' ? 1 : -1;
  const [firstSec, lastSec] = isInWindow(request, model)
    ? [0, window.until - window.from]
    : [waitSec(request, model), waitSec(request, model) + WINDOW_SEC - 1];
  const end = time + sign * lastSec;
  const boarded = rides.filter(({ staysAboard }) => !staysAboard);
  const withBike = access.mode === 'cycle' && egress.mode === 'cycle';
  const patterns = boarded.flatMap((ride) => network.stops.patternsLike(ride));
  const journeys = search.route('best', pathsLike(search, 'access', access), pathsLike(search, 'egress', egress), {
    time: time + sign * firstSec,
    // A departure just past the end displaces any earlier one that would only wait for the same connection.
    windowSec: lastSec - firstSec + model.arriveAt - model.departAt,
    limit: search.limitFor({ from: end, until: end }),
    filter: { ...request.filter, withBike, patterns },
    weights: { ...weights, secondAtDoor: 0 },
    maxCost: COST.slack(model.cost),
    slack: () => Infinity,
    maxVehicles: model.vehicles,
  });
  return journeys
    .filter(
      (journey) =>
        journey.patterns.length === boarded.length &&
        sign * ((sign > 0 ? journey.departAt : journey.arriveAt) - end) <= 0,
    )
    .map((journey) => search.itineraryOf(journey))
    .filter((other) =>
      other.rides
        .filter(({ staysAboard }) => !staysAboard)
        .every((ride, at) => isLike(network.schedule, ride, boarded[at])),
    );
}
