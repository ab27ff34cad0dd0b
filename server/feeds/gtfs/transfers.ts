import { append } from '../../model/groups';
import { NONE, type Transfer } from '../../model/schedule';
import type { Column } from '../csv/column';
import { note, tally } from '../import-report';
import type { Feed, Reading } from './feed';

const KINDS = ['recommended', 'timed', 'minimum_time', 'forbidden', 'stay_aboard', 'must_alight'] as const;
const MAX_TRANSFERS = 5_000_000;
const MAX_TRANSFER_SEC = 86_400;

/** Reads `transfers.txt`, once the feed's records have their places in the schedule. */
export async function readTransfers({ archive, report }: Reading, feed: Feed): Promise<Transfer[]> {
  const file = archive.nameOf('transfers.txt');
  const stopsWithin = new Map<number, number[]>();
  for (const { parent, index } of feed.stops) if (parent && index !== NONE) append(stopsWithin, parent.index, index);
  const ofStops: Transfer[] = [];
  const ofStations: Transfer[] = [];
  const count = await archive.read('transfers.txt', (table) => {
    const type = table.column('transfer_type');
    const minTime = table.optionalColumn('min_transfer_time');
    const [fromStopId, toStopId] = ['from_stop_id', 'to_stop_id'].map((name) => table.optionalColumn(name));
    const [fromRouteId, toRouteId] = ['from_route_id', 'to_route_id'].map((name) => table.optionalColumn(name));
    const [fromTripId, toTripId] = ['from_trip_id', 'to_trip_id'].map((name) => table.optionalColumn(name));

    /** `NONE` for a blank, and null for a record that is not in the schedule. */
    const indexIn = (column: Column, known: ReadonlyMap<string, { index: number }>): number | null => {
      if (column.isBlank()) return NONE;
      const record = known.get(column.text());
      if (!record) note(report.skipped, file, `uses of a ${column.name} that the feed lacks`, column.text());
      return record && record.index !== NONE ? record.index : null;
    };
    const [fromStopsOfRow, toStopsOfRow] = [fromStopId, toStopId].map((column) =>
      column.cached(() => {
        const stop = indexIn(column, feed.stopsById);
        return stop === null ? [] : [stop].concat(stopsWithin.get(stop) ?? []);
      }),
    );

    return () => {
      const kind = KINDS[type.code(KINDS.length - 1)];
      const minSec = minTime.isBlank() ? null : minTime.integer(MAX_TRANSFER_SEC);
      const joinsTrips = kind === 'stay_aboard' || kind === 'must_alight';
      const from = joinsTrips ? fromTripId : fromStopId;
      const to = joinsTrips ? toTripId : toStopId;
      if (from.isBlank() || to.isBlank())
        throw table.error(`a transfer of this type needs ${from.name} and ${to.name}`);

      const fromRoute = indexIn(fromRouteId, feed.routes);
      const toRoute = indexIn(toRouteId, feed.routes);
      const fromTrip = indexIn(fromTripId, feed.trips);
      const toTrip = indexIn(toTripId, feed.trips);
      if (fromRoute === null || toRoute === null || fromTrip === null || toTrip === null) return;
      const fromStops = fromStopsOfRow();
      const toStops = toStopsOfRow();
      const pairCount = fromStops.length * toStops.length;
      if (ofStops.length + ofStations.length + pairCount > MAX_TRANSFERS) {
        throw table.error(`there are more than ${MAX_TRANSFERS} transfers`);
      }
      const transfers = pairCount > 1 ? ofStations : ofStops;
      for (const fromStop of fromStops) {
        for (const toStop of toStops) {
          transfers.push({ kind, fromStop, toStop, minSec, fromRoute, toRoute, fromTrip, toTrip });
        }
      }
    };
  });
  tally(report.read, file, 'transfers', count);
  if (ofStations.length === 0) return ofStops;

  // What a row says of two stops overrules what another says of their stations.
  const keyOf = (t: Transfer): string => [t.fromStop, t.toStop, t.fromRoute, t.toRoute, t.fromTrip, t.toTrip].join();
  const stated = new Set(ofStops.map(keyOf));
  return [...ofStations.filter((transfer) => !stated.has(keyOf(transfer))), ...ofStops];
}
