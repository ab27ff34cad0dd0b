import { causesIn, refuseIfMisleading } from '../csv/bad-rows';
import { FeedError } from '../feed-error';
import { note, tally } from '../import-report';
import type { Archive } from '../zip/archive';
import { readAgencies } from './agencies';
import { readCalendar } from './calendar';
import { readShapes } from './calls/shapes';
import { NO_CALLS, readStopTimes } from './calls/stop-times';
import { readNextDayTrips } from './days/next-day-trips';
import { type Feed, type Reading, Unwanted } from './feed';
import { readFeedInfo } from './feed-info';
import { readFrequencies } from './frequencies';
import { readRoutes } from './routes';
import { placeAlongRuns } from './stop-positions';
import { readStops } from './stops';
import { skippedFrom } from './tables';
import { readTrips } from './trips';

/** What British timetables are first published in, by the files that give each away. */
const OTHER_FORMATS = [
  { file: /\.(mca|cfa|cif|msn)$/i, holds: 'a CIF timetable', converter: 'cif2gtfs' },
  { file: /\.xml$/i, holds: 'XML, such as TransXChange', converter: 'transxchange2gtfs' },
  { file: /\.zip$/i, holds: 'more zips, as a TransXChange download does', converter: 'transxchange2gtfs' },
];

function refuseOtherFormats(archive: Archive): void {
  if (archive.has('stop_times.txt')) return;
  const format = OTHER_FORMATS.find(({ file }) => archive.paths.some((path) => file.test(path)));
  if (!format) return;
  const advice = `Convert it first, with ${format.converter} for one: see docs/timetables.md`;
  throw new FeedError(archive.label, null, `it holds ${format.holds}, but GTFS is needed. ${advice}`);
}

/** Reads one feed's timetable: everything that has to be known before feeds can be merged. */
export async function readFeed(reading: Reading, hasFares: boolean): Promise<Feed> {
  refuseOtherFormats(reading.archive);
  const agencies = await readAgencies(reading);
  const routes = await readRoutes(reading, agencies);
  const stopsById = await readStops(reading, [...agencies.values()][0].timeZone);
  const stops = [...stopsById.values()];
  const services = await readCalendar(reading);
  const trips = await readTrips(reading, routes, services);
  const { unlistedTripCount, ...calls } = await readStopTimes(reading, trips, stopsById);
  await readFrequencies(reading, trips);
  placeAlongRuns(stops, calls.runs, reading);
  const shapes = await readShapes(reading, calls.runs);
  const nextDayTrips = await readNextDayTrips(reading, trips);
  const info = await readFeedInfo(reading);

  const id = reading.feedId;
  const feed = {
    id,
    agencies,
    routes,
    stops,
    stopsById,
    services,
    trips,
    shapes,
    nextDayTrips,
    hasFares,
    ...calls,
    ...info,
  };
  judgeTrips(reading, feed, unlistedTripCount);
  return feed;
}

/** Reports what became of the trips, and refuses the feed if too few are left. */
function judgeTrips(reading: Reading, { trips, onDemandTrips }: Feed, unlistedTripCount: number): void {
  const { archive, report } = reading;
  const file = archive.nameOf('trips.txt');
  const count = { departures: 0, kept: 0, lost: 0, outside: 0, withoutCalls: 0 };
  for (const trip of trips.values()) {
    for (const what of trip.mended) note(report.mended, archive.nameOf('stop_times.txt'), what, trip.id);
    if (trip.run !== null) count.departures += trip.departures.length;
    if (trip.departures.length > 0 || onDemandTrips.has(trip)) count.kept++;
    else if (trip.skipped !== null) {
      note(report.skipped, file, trip.skipped, trip.id);
      if (trip.skipped === Unwanted.outside) count.outside++;
      else if (trip.skipped === NO_CALLS) count.withoutCalls++;
      else if (trip.skipped !== Unwanted.otherMode) count.lost++;
    }
  }
  tally(report.read, file, 'timetabled trips', count.departures);

  const findings = skippedFrom(reading);
  if (count.kept === 0) throw new FeedError(file, null, `no trip can be used: ${causesIn(findings)}`);
  // A trip whose id is misspelt in one file is both of these. Nothing says where such trips run, so they are taken to
  // be in the coverage area as often as the rest are.
  const unplaced = Math.max(count.withoutCalls, unlistedTripCount);
  const inside = count.kept + count.lost;
  const lost = count.lost + (unplaced * inside) / (inside + count.outside);
  refuseIfMisleading(file, 'trips', { lost, total: count.kept + lost }, findings);
}
