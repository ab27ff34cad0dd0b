import { Allowed, NONE } from '../../model/schedule';
import { type FeedRoute, type FeedService, type FeedTrip, type Reading } from './feed';
import { optionalCell, readRequiredRows } from './tables';

export const MAX_TRIPS = 5_000_000;
const NEVER: FeedService = { weeks: [], exceptions: new Map() };
const NOTHING = [] as const;

export async function readTrips(
  reading: Reading,
  routes: ReadonlyMap<string, FeedRoute>,
  services: ReadonlyMap<string, FeedService>,
): Promise<Map<string, FeedTrip>> {
  const trips = new Map<string, FeedTrip>();
  await readRequiredRows(reading, 'trips.txt', (table) => {
    const idColumn = table.column('trip_id');
    const routeId = table.column('route_id');
    const serviceId = table.column('service_id');
    const headsign = table.optionalColumn('trip_headsign');
    const shortName = table.optionalColumn('trip_short_name');
    const blockId = table.optionalColumn('block_id');
    const shapeId = table.optionalColumn('shape_id');
    const direction = optionalCell(reading, table, 'direction_id', (cell) => cell.code(1), NONE);
    const [wheelchair, bikes] = ['wheelchair_accessible', 'bikes_allowed'].map((name) =>
      optionalCell(reading, table, name, (cell) => cell.code(Allowed.no), 0),
    );
    const routeOfRow = routeId.cached(() => routeId.reference(routes, 'routes.txt'));
    const serviceOfRow = serviceId.cached(() => services.get(serviceId.required()) ?? NEVER);
    const headsignOfRow = headsign.cached(() => headsign.label());
    const shapeIdOfRow = shapeId.cached(() => shapeId.text());
    return () => {
      if (trips.size === MAX_TRIPS) throw table.refusal(`there are more than ${MAX_TRIPS} trips`);
      const id = idColumn.newId(trips);
      const route = routeOfRow();
      const service = serviceOfRow();
      trips.set(id, {
        id,
        ordinal: trips.size,
        route,
        service,
        headsign: headsignOfRow(),
        shortName: shortName.label(),
        direction: direction(),
        blockId: blockId.text(),
        shapeId: shapeIdOfRow(),
        wheelchair: wheelchair(),
        bikes: bikes(),
        skipped: service === NEVER ? 'trips whose service is in neither calendar file' : null,
        mended: NOTHING,
        run: null,
        departures: NOTHING,
        onDemand: NOTHING,
        index: NONE,
      });
    };
  });
  return trips;
}
