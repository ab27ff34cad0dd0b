import { FeedError } from '../feed-error';
import { note, tally } from '../import-report';
import { readAgencies } from './agencies';
import { readCalendar } from './calendar';
import { readShapes } from './calls/shapes';
import { readStopTimes } from './calls/stop-times';
import type { Feed, Reading } from './feed';
import { readRoutes } from './routes';
import { placeAlongRuns } from './stop-positions';
import { readStops } from './stops';
import { readFrequencies, readTrips } from './trips';

/** Reads one feed's timetable: everything that has to be known before feeds can be merged. */
export async function readFeed(reading: Reading, hasFares: boolean): Promise<Feed> {
  const agencies = await readAgencies(reading);
  const routes = await readRoutes(reading, agencies);
  const stopsById = await readStops(reading);
  const stops = [...stopsById.values()];
  const services = await readCalendar(reading);
  const trips = await readTrips(reading, routes, services);
  const { runs, onDemandTrips } = await readStopTimes(reading, trips, stopsById);
  await readFrequencies(reading, trips);
  placeAlongRuns(stops, runs, reading);
  const shapes = await readShapes(reading, runs);

  const id = reading.feedId;
  const feed = { id, agencies, routes, stops, stopsById, services, trips, runs, shapes, onDemandTrips, hasFares };
  reportTrips(reading, feed);
  return feed;
}

function reportTrips({ archive, report }: Reading, { trips, onDemandTrips }: Feed): void {
  const file = archive.nameOf('trips.txt');
  let count = 0;
  for (const trip of trips.values()) {
    count += trip.startsSec.length;
    for (const what of trip.mended) note(report.mended, archive.nameOf('stop_times.txt'), what, trip.id);
    if (trip.skipped !== null && !onDemandTrips.has(trip)) note(report.skipped, file, trip.skipped, trip.id);
  }
  tally(report.read, file, 'timetabled trips', count);
  if (count > 0 || onDemandTrips.size > 0) return;
  const reasons = report.skipped.filter((finding) => finding.file === file);
  const listed = reasons.map((finding) => `${finding.count} ${finding.what}`).join('; ');
  throw new FeedError(file, null, `no trip can be used: there are ${listed}`);
}
