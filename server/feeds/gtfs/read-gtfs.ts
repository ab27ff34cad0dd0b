import type { Fares } from '../../model/fares';
import type { FlexFeed } from '../../model/flex';
import type { Schedule, Transfer } from '../../model/schedule';
import { FaresBuilder } from '../fares/builder';
import { FeedError } from '../feed-error';
import { emptyReport, type ImportReport } from '../import-report';
import { type ArchiveSource, withArchive } from '../zip/archive';
import { commonTimeZone, CommonClock } from './days/common-clock';
import { summaryOf } from './days/summary';
import { type FaresSources, hasFareFiles, readFares, readPublishedFares } from './fares/read-fares';
import type { Feed, GtfsOptions, Reading } from './feed';
import { callDetailOf, readBookingRules } from './flex/booking-rules';
import { onDemandTables } from './flex/on-demand';
import { readFlex } from './flex/read-flex';
import { mergeFeeds } from './merge/merge-feeds';
import { foldSameTrips } from './merge/same-trips';
import { readFeed } from './read-feed';
import { ServiceDays } from './service-days';
import { readTransfers } from './transfers';

export type GtfsSource = ArchiveSource &
  FaresSources & {
    id: string;
    /** Its times are local to whichever network it joins, as an invented feed's are. */
    takesNetworkTimeZone?: boolean;
  };

export interface Gtfs {
  schedule: Schedule;
  fares: Fares;
  flex: FlexFeed[];
  report: ImportReport;
}

/** Reads one or more feeds into one schedule. One that is unreadable, or would mislead, throws a `FeedError`. */
export async function readGtfs(sources: readonly GtfsSource[], options: GtfsOptions = {}): Promise<Gtfs> {
  const repeated = sources.find((source, index) => sources.findIndex(({ id }) => id === source.id) < index);
  if (repeated) throw new FeedError(repeated.id, null, 'two timetables have this id');
  const report = emptyReport();
  const open = <T>(source: GtfsSource, read: (reading: Reading) => Promise<T>): Promise<T> =>
    withArchive(source, { label: source.id, onProgress: options.onProgress }, (archive) =>
      read({ feedId: source.id, archive, options, report }),
    );

  const feeds: Feed[] = [];
  for (const source of sources) {
    const isPriced = (reading: Reading): boolean =>
      Boolean(source.fares ?? source.railFares ?? source.netexFares) || hasFareFiles(reading.archive);
    feeds.push(await open(source, (reading) => readFeed(reading, isPriced(reading))));
  }
  const zoned = feeds.filter((_, index) => !sources[index].takesNetworkTimeZone);
  const clock = new CommonClock(commonTimeZone(zoned.length > 0 ? zoned : feeds), report);
  for (const feed of zoned) clock.adopt(feed);
  const serviceDays = new ServiceDays([...feeds.flatMap((feed) => [...feed.services.values()]), ...clock.services]);
  const summaries = feeds.map((feed) => summaryOf(feed, serviceDays));
  const merged = mergeFeeds(feeds, clock.timeZone, serviceDays);
  foldSameTrips(merged, feeds, serviceDays, report);

  // These tables point at stops, routes and trips, so they wait until those have their places.
  let transfers: Transfer[] = [];
  const flex: FlexFeed[] = [];
  const builder = new FaresBuilder();
  for (const [index, feed] of feeds.entries()) {
    await open(sources[index], async (reading) => {
      transfers = transfers.concat(await readTransfers(reading, feed));
      await readFares(reading, feed, sources[index].fares, { builder, serviceDays });
      const tables = onDemandTables(feed, serviceDays);
      const rules = await readBookingRules(reading, tables);
      for (const detail of feed.callDetails) merged.calls.details.push(callDetailOf(detail, rules));
      if (feed.onDemandTrips.size > 0) flex.push(await readFlex(reading, tables, rules));
    });
  }
  const services = serviceDays.build(merged.trips.service);
  const schedule = { ...merged, feeds: summaries, services, transfers };
  for (const [feed, source] of sources.entries()) await readPublishedFares(source, { schedule, feed, builder, report });
  return { schedule, fares: builder.build(schedule, options.isSoldAhead ?? (() => false)), flex, report };
}
