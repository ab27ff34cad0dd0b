import { Allowed, NONE } from '../../model/schedule';
import type { FeedRoute, FeedService, FeedTrip, Reading } from './feed';

const MAX_TRIPS = 5_000_000;
const NEVER: FeedService = { weeks: [], exceptions: new Map() };

export async function readTrips(
  { archive }: Reading,
  routes: ReadonlyMap<string, FeedRoute>,
  services: ReadonlyMap<string, FeedService>,
): Promise<Map<string, FeedTrip>> {
  const trips = new Map<string, FeedTrip>();
  await archive.readRequired('trips.txt', (table) => {
    const idColumn = table.column('trip_id');
    const routeId = table.column('route_id');
    const serviceId = table.column('service_id');
    const headsign = table.optionalColumn('trip_headsign');
    const blockId = table.optionalColumn('block_id');
    const shapeId = table.optionalColumn('shape_id');
    const wheelchair = table.optionalColumn('wheelchair_accessible');
    const bikes = table.optionalColumn('bikes_allowed');
    const routeOfRow = routeId.cached(() => routeId.reference(routes, 'routes.txt'));
    const serviceOfRow = serviceId.cached(() => services.get(serviceId.required()) ?? NEVER);
    const headsignOfRow = headsign.cached(() => headsign.text());
    const shapeIdOfRow = shapeId.cached(() => shapeId.text());
    return () => {
      if (trips.size === MAX_TRIPS) throw table.error(`there are more than ${MAX_TRIPS} trips`);
      const id = idColumn.newId(trips);
      const route = routeOfRow();
      const service = serviceOfRow();
      trips.set(id, {
        id,
        ordinal: trips.size,
        route,
        service,
        headsign: headsignOfRow(),
        blockId: blockId.text(),
        shapeId: shapeIdOfRow(),
        wheelchair: wheelchair.code(Allowed.no),
        bikes: bikes.code(Allowed.no),
        skipped: reasonToSkip(route, service),
        mended: [],
        run: null,
        startsSec: [],
        index: NONE,
      });
    };
  });
  return trips;
}

function reasonToSkip(route: FeedRoute, service: FeedService): string | null {
  if (route.kind === null) return 'trips by other than bus, coach, train or tram';
  return service === NEVER ? 'trips whose service is in neither calendar file' : null;
}

/** Gives each trip in `frequencies.txt` a departure at every headway, in place of its own. */
export async function readFrequencies({ archive }: Reading, trips: ReadonlyMap<string, FeedTrip>): Promise<void> {
  const departures = new Map<FeedTrip, Set<number>>();
  let count = 0;
  await archive.read('frequencies.txt', (table) => {
    const tripId = table.column('trip_id');
    const start = table.column('start_time');
    const end = table.column('end_time');
    const headway = table.column('headway_secs');
    return () => {
      const trip = tripId.reference(trips, 'trips.txt');
      const [startSec, endSec, headwaySec] = [start.time(), end.time(), headway.integer()];
      if (headwaySec === 0) throw headway.invalid('1 or more');
      if (endSec < startSec) throw end.invalid(`after start_time ${start.text()}: write 01:00 at night as 25:00:00`);
      if (trip.run === null) return;
      count += (endSec - startSec) / headwaySec;
      if (count > MAX_TRIPS) throw table.error(`the frequencies come to more than ${MAX_TRIPS} trips`);
      const starts = (departures.get(trip) ?? new Set<number>()).add(startSec);
      for (let time = startSec; time < endSec; time += headwaySec) starts.add(time);
      departures.set(trip, starts);
    };
  });
  for (const [trip, starts] of departures) trip.startsSec = [...starts].sort((a, b) => a - b);
}
