import type { FeedSummary } from '../../../model/schedule';
import { FeedError } from '../../feed-error';
import type { Departure, Feed, FeedTrip } from '../feed';
import type { ServiceDays } from '../service-days';

/** With fewer trips still to run than this share of its busiest day's, a timetable is as good as over. */
const STRAGGLERS = 0.1;

/** A few trips with no real end date must not pass for a timetable. A last quiet weekend does count. */
function lastFullDay(tripsByService: ReadonlyMap<number, number>, serviceDays: ServiceDays): number {
  const ends = [...tripsByService]
    .map(([service, trips]) => ({ trips, day: serviceDays.rangeOf([service]).lastDay }))
    .sort((a, b) => b.day - a.day);
  let toSpare = serviceDays.busiestDay(tripsByService) * STRAGGLERS;
  const { day } = ends.find(({ trips }) => (toSpare -= trips) <= 0) ?? ends[0];
  return ends.find((end) => end.day < day + 7)?.day ?? day;
}

export function summaryOf(feed: Feed, serviceDays: ServiceDays): FeedSummary {
  const tripsByService = new Map<number, number>();
  const tripsByOperator = new Map<string, number>();
  const modes = new Set<FeedSummary['modes'][number]>();
  const count = ({ route }: FeedTrip, departures: readonly Departure[], mode: FeedSummary['modes'][number]): void => {
    modes.add(mode);
    tripsByOperator.set(route.agency.name, (tripsByOperator.get(route.agency.name) ?? 0) + departures.length);
    for (let at = 0; at < departures.length; at++) {
      const service = serviceDays.indexOf(departures[at].service);
      tripsByService.set(service, (tripsByService.get(service) ?? 0) + 1);
    }
  };
  feed.trips.forEach((trip) => trip.run && trip.route.kind && count(trip, trip.departures, trip.route.kind.mode));
  feed.onDemandTrips.forEach((trip) => count(trip, trip.onDemand, 'drt'));

  const { firstDay, lastDay } = serviceDays.rangeOf(tripsByService.keys());
  if (lastDay < firstDay) throw new FeedError(`${feed.id}/calendar.txt`, null, 'no trip runs on any day');
  // An end before the first trip is left over from some earlier version of the feed.
  const statedDay = feed.completeUntilDay < firstDay ? Infinity : feed.completeUntilDay;
  return {
    operators: [...tripsByOperator].sort((a, b) => b[1] - a[1]).map(([name]) => name),
    modes: [...modes],
    firstDay,
    lastDay: Math.min(lastFullDay(tripsByService, serviceDays), statedDay),
    tripsByService,
    credits: feed.credits,
  };
}
