import { PathList } from '../../routing/transit/paths';
import type { Hop, JourneyRide, Paths } from '../../routing/transit/request';
import { ridesOf } from '../../routing/transit/stretches';
import { COST } from '../cost';
import { isInWindow, type Itinerary, waitSec } from '../itinerary';
import type { OpenNetwork } from '../network';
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

/** For each vehicle of a journey, the hops of the lines that could stand in for it. */
function hopsLike({ data, schedule, stops }: OpenNetwork, rides: readonly JourneyRide[]): Hop[][] {
  const { timetable } = data;
  return rides.flatMap((ride, at) => {
    if (ride.staysAboard) return [];
    let last = at;
    while (rides[last + 1]?.staysAboard) last++;
    const isAlike = ({ pattern, from, to }: Hop): boolean => {
      const working = timetable.patterns.firstWorking[pattern];
      return isLike(schedule, ridesOf(timetable, { working, day: ride.day, from, to })[0], ride);
    };
    return [stops.hopsBetween(ride.fromStop, rides[last].toStop).filter(isAlike)];
  });
}

/** Every departure of a way, in the window or else in the two hours from its first. */
export function departuresOf(search: TransitSearch, model: Itinerary): Itinerary[] {
  const { request } = search;
  const { network, timeType, time, window } = request;
  const { access, egress, rides } = model;
  if (!egress) return [];

  const sign = timeType === 'depart' ? 1 : -1;
  const [firstSec, windowSec] = isInWindow(request, model)
    ? [0, window.until - window.from + 1]
    : [waitSec(request, model), WINDOW_SEC];
  const end = time + sign * (firstSec + windowSec - 1);
  const asked = search.requestFor(pathsLike(search, 'access', access), pathsLike(search, 'egress', egress), {
    time: time + sign * firstSec,
    windowSec,
    limit: search.limitFor({ from: end, until: end }),
    filter: access.mode === 'cycle' && egress.mode === 'cycle' ? search.withBike : request.filter,
  });
  return network.transit
    .departures(asked, hopsLike(network, rides))
    .map((journey) => search.itineraryOf(journey))
    .filter(({ cost }) => cost < COST.slack(model.cost));
}
