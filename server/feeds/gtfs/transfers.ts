import { distanceM } from '@/lib/domain/geo';

import { append } from '../../model/groups';
import { NONE, type Transfer } from '../../model/schedule';
import type { Column } from '../csv/column';
import { note, tally } from '../import-report';
import type { Feed, FeedStop, Reading } from './feed';
import { readExtraRows } from './tables';

const KINDS = ['recommended', 'timed', 'minimum_time', 'forbidden', 'stay_aboard', 'must_alight'] as const;
const ANY_TRIPS = { fromRoute: NONE, toRoute: NONE, fromTrip: NONE, toTrip: NONE };
const MAX_TRANSFERS = 5_000_000;
const MAX_TRANSFER_SEC = 86_400;

/** About as far as anyone is asked to walk on a journey. */
const LONGEST_WALK_M = 3000;
/** A station's stops can be this far from where the feed puts them, and nobody with luggage beats this pace. */
const BRISK_WALK = { leewayM: 500, mPerSec: 2 };
/** Britain's rail feed lists the ways to make a link, as in "BUS|WALK". */
const ON_FOOT = /walk|transfer/i;

/** Rail feeds write links by bus, ferry and tube as transfers. With no departures they can't be planned, or priced. */
function needsAVehicle(from: FeedStop, to: FeedStop, minSec: number | null, modes: string): boolean {
  if (modes !== '' && !ON_FOOT.test(modes)) return true;
  if (!from.located || !to.located) return false;
  return distanceM(from, to) > Math.min(LONGEST_WALK_M, BRISK_WALK.leewayM + (minSec ?? Infinity) * BRISK_WALK.mPerSec);
}

/** Reads `transfers.txt`, once the feed's records have their places in the schedule. */
export async function readTransfers(reading: Reading, feed: Feed): Promise<Transfer[]> {
  const { archive, options, report } = reading;
  const file = archive.nameOf('transfers.txt');
  const stopsWithin = new Map<number, number[]>();
  for (const { parent, index } of feed.stops) if (parent && index !== NONE) append(stopsWithin, parent.index, index);
  const ofStops: Transfer[] = [];
  const ofStations: Transfer[] = [];
  const rows = await readExtraRows(reading, 'transfers.txt', (table) => {
    const type = table.column('transfer_type');
    const [minTime, modes] = ['min_transfer_time', 'mode'].map((name) => table.optionalColumn(name));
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
    const [fromOfRow, toOfRow] = [fromStopId, toStopId].map((column) =>
      column.cache(() => {
        const index = indexIn(column, feed.stopsById);
        if (index === null) return null;
        return {
          index,
          stop: feed.stopsById.get(column.text()),
          indexes: [index].concat(stopsWithin.get(index) ?? []),
        };
      }),
    );
    const namesSubjects = [fromRouteId, toRouteId, fromTripId, toTripId].some(({ name }) => table.has(name));
    const subjectsOfRow = (): typeof ANY_TRIPS | null => {
      const fromRoute = indexIn(fromRouteId, feed.routes);
      const toRoute = indexIn(toRouteId, feed.routes);
      const fromTrip = indexIn(fromTripId, feed.trips);
      const toTrip = indexIn(toTripId, feed.trips);
      if (fromRoute === null || toRoute === null || fromTrip === null || toTrip === null) return null;
      return { fromRoute, toRoute, fromTrip, toTrip };
    };

    return () => {
      const kind = KINDS[type.code(KINDS.length - 1)];
      const minSec = minTime.isBlank() ? null : minTime.integer(MAX_TRANSFER_SEC);
      const joinsTrips = kind === 'stay_aboard' || kind === 'must_alight';
      const fromId = joinsTrips ? fromTripId : fromStopId;
      const toId = joinsTrips ? toTripId : toStopId;
      if (fromId.isBlank() || toId.isBlank())
        throw table.error(`a transfer of this type needs ${fromId.name} and ${toId.name}`);

      const subjects = namesSubjects ? subjectsOfRow() : ANY_TRIPS;
      if (subjects === null) return;
      const from = fromOfRow.value();
      const to = toOfRow.value();
      if (from === null || to === null) return;
      const isWalk = !joinsTrips && kind !== 'forbidden' && from.stop !== to.stop && !options.allRouteTypes;
      if (isWalk && from.stop && to.stop && needsAVehicle(from.stop, to.stop, minSec, modes.text())) {
        return note(report.skipped, file, 'links that are not on foot', `${from.stop.name} to ${to.stop.name}`);
      }

      const fromStops = joinsTrips ? [from.index] : from.indexes;
      const toStops = joinsTrips ? [to.index] : to.indexes;
      const pairCount = fromStops.length * toStops.length;
      if (ofStops.length + ofStations.length + pairCount > MAX_TRANSFERS) {
        throw table.refusal(`there are more than ${MAX_TRANSFERS} transfers`);
      }
      const { fromRoute, toRoute, fromTrip, toTrip } = subjects;
      const transfers = pairCount > 1 ? ofStations : ofStops;
      for (let pair = 0; pair < pairCount; pair++) {
        const fromStop = fromStops[Math.floor(pair / toStops.length)];
        const toStop = toStops[pair % toStops.length];
        transfers.push({ kind, fromStop, toStop, minSec, fromRoute, toRoute, fromTrip, toTrip });
      }
    };
  });
  tally(report.read, file, 'transfers', rows.total - rows.lost);
  if (ofStations.length === 0) return ofStops;

  // What a row says of two stops overrules what another says of their stations.
  const keyOf = (t: Transfer): string => [t.fromStop, t.toStop, t.fromRoute, t.toRoute, t.fromTrip, t.toTrip].join();
  const stated = new Set(ofStops.map(keyOf));
  return [...ofStations.filter((transfer) => !stated.has(keyOf(transfer))), ...ofStops];
}
