import type { Timetable } from '@/lib/domain/timetables';

import { FeedError } from '../feeds/feed-error';
import { dateOfDay, type FeedSummary, runsOn, type Schedule } from '../model/schedule';
import { serviceDayAt } from '../model/service-day';
import type { NetworkFile } from './network-file';

/** Time enough to chase a supplier, and longer than any run of holidays. */
const DAYS_AHEAD = 14;
const OPERATORS_NAMED = 3;

export function dayAt({ timeZone }: Schedule, moment: Date): number {
  return serviceDayAt(timeZone, moment.getTime() / 1000);
}

/** The network file's own, without the stand-ins'. */
export function ownFeeds(schedule: Schedule, file: NetworkFile): (FeedSummary & { id: string })[] {
  const feeds = schedule.feeds.map((feed, index) => ({ ...feed, id: schedule.feedIds[index] }));
  return feeds.filter(({ id }) => file.sample || file.timetables.some((timetable) => timetable.id === id));
}

export function timetablesOf(schedule: Schedule, file: NetworkFile): Timetable[] {
  return ownFeeds(schedule, file).map(({ id, operators, modes, firstDay, lastDay }) => ({
    id,
    operators: operators.slice(0, OPERATORS_NAMED),
    operatorCount: operators.length,
    modes,
    firstDay: dateOfDay(firstDay),
    lastDay: dateOfDay(lastDay),
  }));
}

/** For whoever runs the server: each timetable that has ended, soon will, or has not begun. */
export function timetableWarnings(
  schedule: Schedule,
  file: NetworkFile,
  now: Date,
): { timetable: string; warning: string }[] {
  const today = dayAt(schedule, now);
  const factOf = ({ firstDay, lastDay }: FeedSummary): string | null => {
    if (lastDay < today) return `ended on ${dateOfDay(lastDay)}, so its services are missing`;
    if (firstDay > today) return `does not begin until ${dateOfDay(firstDay)}, so its services are missing`;
    return lastDay < today + DAYS_AHEAD ? `ends on ${dateOfDay(lastDay)}` : null;
  };
  return ownFeeds(schedule, file).flatMap((feed) => {
    const fact = factOf(feed);
    return fact ? { timetable: feed.id, warning: `The timetable "${feed.id}" ${fact}.` } : [];
  });
}

/** The number of trips on each of the coming days. */
function tripsAhead({ services }: Schedule, { tripsByService }: FeedSummary, today: number): number[] {
  return Array.from({ length: DAYS_AHEAD }, (_, days) =>
    [...tripsByService].reduce(
      (sum, [service, trips]) => sum + (runsOn(services, service, today + days) ? trips : 0),
      0,
    ),
  );
}

/** Throws where a new import would leave travellers without services that the one in use still has. */
export function refuseIfWorse(fresh: Schedule, current: Schedule, now: Date): void {
  const today = dayAt(current, now);
  fresh.feedIds.forEach((id, index) => {
    const [feed, old] = [fresh.feeds[index], current.feeds[current.feedIds.indexOf(id)]];
    if (!old || old.lastDay < today) return;
    const refuse = (cause: string): never => {
      throw new FeedError(id, null, `${cause}. To use it all the same, run "forthway import --force" and restart`);
    };
    if (feed.lastDay < today) refuse(`the new timetable ended on ${dateOfDay(feed.lastDay)}`);
    const [trips, oldTrips] = [tripsAhead(fresh, feed, today), tripsAhead(current, old, today)];
    if (oldTrips.some((count, days) => count > 0 && today + days < feed.firstDay)) {
      refuse(`the new timetable does not begin until ${dateOfDay(feed.firstDay)}`);
    }
    const [most, oldMost] = [Math.max(...trips), Math.max(...oldTrips)];
    if (most < oldMost / 2)
      refuse(`the new timetable has at most ${most} trips a day, and the one in use has ${oldMost}`);
  });
}
