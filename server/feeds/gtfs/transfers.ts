import { NONE, type Transfer } from '../../routing/transit/schedule';
import type { Column } from '../column';
import { addTo } from '../multimap';
import { note, tally } from '../import-report';
import type { Feed, FeedStop, Reading } from './feed';

const KINDS = ['recommended', 'timed', 'minimum_time', 'forbidden', 'stay_aboard', 'must_alight'] as const;
const MAX_TRANSFERS = 5_000_000;
const MAX_TRANSFER_SEC = 86_400;
const ANY = [NONE];

/** Reads `transfers.txt`, once the feed's records have their places in the schedule. */
export async function readTransfers({ archive, report }: Reading, feed: Feed): Promise<Transfer[]> {
  const file = archive.nameOf('transfers.txt');
  const stopsWithin = groupStops(feed.stops);
  const ofStops: Transfer[] = [];
  const ofStations: Transfer[] = [];
  const count = await archive.read('transfers.txt', (table) => {
    const type = table.column('transfer_type');
    const minTime = table.optionalColumn('min_transfer_time');
    /** What a column names: nothing for what was left out of the schedule, and null for what the feed lacks. */
    const named = <T>(name: string, known: ReadonlyMap<string, T>, indexes: (record: T) => number[]) => {
      const column: Column = table.optionalColumn(name);
      return column.cached((): number[] | null => {
        if (column.isBlank()) return ANY;
        const record = known.get(column.text());
        return record === undefined ? null : indexes(record).filter((index) => index !== NONE);
      });
    };
    const stopsIn = (stop: FeedStop): number[] => [stop.index, ...(stopsWithin.get(stop) ?? [])];
    const own = ({ index }: { index: number }): number[] => [index];
    const columns = [
      named('from_stop_id', feed.stopsById, stopsIn),
      named('to_stop_id', feed.stopsById, stopsIn),
      named('from_route_id', feed.routes, own),
      named('to_route_id', feed.routes, own),
      named('from_trip_id', feed.trips, own),
      named('to_trip_id', feed.trips, own),
    ];
    return () => {
      const kind = KINDS[type.code(KINDS.length - 1)];
      const minSec = minTime.isBlank() ? null : minTime.integer(MAX_TRANSFER_SEC);
      const cells = columns.map((column) => column());
      if (!cells.every((indexes) => indexes !== null)) {
        return note(report.skipped, file, 'transfers that name something the feed lacks', `line ${table.line}`);
      }
      if (cells.some((indexes) => indexes.length === 0)) return;
      const [fromStops, toStops, fromRoutes, toRoutes, fromTrips, toTrips] = cells;
      const joinsTrips = kind === 'stay_aboard' || kind === 'must_alight';
      if (joinsTrips ? fromTrips === ANY || toTrips === ANY : fromStops === ANY || toStops === ANY) {
        const ends = joinsTrips ? 'from_trip_id and to_trip_id' : 'from_stop_id and to_stop_id';
        throw table.error(`a transfer of this type needs both ${ends}`);
      }
      const pairCount = fromStops.length * toStops.length;
      if (ofStops.length + ofStations.length + pairCount > MAX_TRANSFERS) {
        throw table.error(`there are more than ${MAX_TRANSFERS} transfers`);
      }
      for (const fromStop of fromStops) {
        for (const toStop of toStops) {
          (pairCount > 1 ? ofStations : ofStops).push({
            kind,
            fromStop,
            toStop,
            minSec,
            fromRoute: fromRoutes[0],
            toRoute: toRoutes[0],
            fromTrip: fromTrips[0],
            toTrip: toTrips[0],
          });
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

function groupStops(stops: readonly FeedStop[]): Map<FeedStop, number[]> {
  const byStation = new Map<FeedStop, number[]>();
  for (const { parent, index } of stops) if (parent) addTo(byStation, parent, index);
  return byStation;
}
