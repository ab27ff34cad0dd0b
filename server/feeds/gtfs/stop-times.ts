import { CallRule } from '../../routing/transit/schedule';
import { note, tally } from '../import-report';
import type { Table } from '../table';
import { BLANK, settleTimes } from './call-times';
import { Call, type Feed, type FeedStop, type FeedTrip, type Reading, type Run } from './feed';
import { RunPool } from './run-pool';
import { SequencedRows } from './sequenced-rows';

const FILE = 'stop_times.txt';
const ON_DEMAND_COLUMNS = ['location_id', 'location_group_id', 'start_pickup_drop_off_window'];
/** Of `pickup_type` and `drop_off_type`. Where the traveller has to phone or hail, the stop is still served. */
const NOT_AVAILABLE = 1;
const MAX_CALLS_PER_TRIP = 2000;

const Value = { stop: 0, arriveSec: 1, departSec: 2, rules: 3 } as const;

/** The columns that say which trip a row belongs to, and where it calls. */
function keyColumns(
  table: Table,
  trips: ReadonlyMap<string, FeedTrip>,
  stops: ReadonlyMap<string, FeedStop>,
): { trip: () => FeedTrip; stop: () => FeedStop; isOnDemand: (() => boolean) | null } {
  const onDemand = ON_DEMAND_COLUMNS.filter((name) => table.has(name)).map((name) => table.column(name));
  const tripId = table.column('trip_id');
  const stopId = onDemand.length > 0 ? table.optionalColumn('stop_id') : table.column('stop_id');
  return {
    trip: tripId.cached(() => tripId.reference(trips, 'trips.txt')),
    stop: stopId.cached(() => {
      const stop = stopId.reference(stops, 'stops.txt');
      if (!stop.isStopOrStation) throw stopId.invalid('a stop, by its location_type');
      return stop;
    }),
    isOnDemand: onDemand.length > 0 ? () => onDemand.some((column) => !column.isBlank()) : null,
  };
}

/** A pass of its own, so that the rows of trips far away are never held, in whatever order they come. */
export async function skipTripsOutsideCoverage(
  { archive }: Reading,
  trips: ReadonlyMap<string, FeedTrip>,
  stops: ReadonlyMap<string, FeedStop>,
): Promise<void> {
  if ([...stops.values()].every((stop) => stop.covered)) return;
  const touches = new Uint8Array(trips.size);
  await archive.readRequired(FILE, (table) => {
    const { trip, stop, isOnDemand } = keyColumns(table, trips, stops);
    return () => {
      if (!isOnDemand?.() && stop().covered && stop().located) touches[trip().ordinal] = 1;
    };
  });
  for (const trip of trips.values()) if (!touches[trip.ordinal]) trip.skipped ??= 'trips outside the coverage area';
}

/** Gives each trip its run and departure, or a reason to skip it. */
export async function readStopTimes(
  reading: Reading,
  trips: ReadonlyMap<string, FeedTrip>,
  stops: ReadonlyMap<string, FeedStop>,
): Promise<Pick<Feed, 'runs' | 'onDemandTrips'>> {
  const { archive, report } = reading;
  const rows = new SequencedRows(archive.nameOf(FILE), 'stop_sequence', trips.size, Object.keys(Value).length);
  const onDemandTrips = new Set<FeedTrip>();

  const count = await archive.readRequired(FILE, (table) => {
    const { trip: tripOfRow, stop: stopOfRow, isOnDemand } = keyColumns(table, trips, stops);
    const sequence = table.column('stop_sequence');
    const timeColumn = isOnDemand ? 'optionalColumn' : 'column';
    const arrival = table[timeColumn]('arrival_time');
    const departure = table[timeColumn]('departure_time');
    const pickup = table.optionalColumn('pickup_type');
    const dropOff = table.optionalColumn('drop_off_type');
    return () => {
      const trip = tripOfRow();
      if (isOnDemand?.()) {
        onDemandTrips.add(trip);
      } else if (trip.skipped === null) {
        const row = rows.add(trip.ordinal, sequence.integer(), table.line);
        const noPickup = pickup.code(3) === NOT_AVAILABLE ? CallRule.noPickup : 0;
        const noDropOff = dropOff.code(3) === NOT_AVAILABLE ? CallRule.noDropOff : 0;
        rows.set(row, Value.stop, stopOfRow().ordinal);
        rows.set(row, Value.arriveSec, arrival.isBlank() ? BLANK : arrival.time());
        rows.set(row, Value.departSec, departure.isBlank() ? BLANK : departure.time());
        rows.set(row, Value.rules, noPickup | noDropOff);
      }
    };
  });
  tally(report.read, archive.nameOf(FILE), 'stop times', count);
  return { runs: makeRuns(reading, trips, rows), onDemandTrips };
}

function makeRuns({ archive, report }: Reading, trips: ReadonlyMap<string, FeedTrip>, rows: SequencedRows): Run[] {
  const pool = new RunPool();
  const scratch = new Int32Array(MAX_CALLS_PER_TRIP * Call.size);
  for (const trip of trips.values()) {
    if (trip.skipped !== null) continue;
    const tripRows = rows.rowsOf(trip.ordinal);
    if (tripRows.length < 2 || tripRows.length > MAX_CALLS_PER_TRIP) {
      trip.skipped = `trips with ${tripRows.length < 2 ? 'fewer than two' : `over ${MAX_CALLS_PER_TRIP}`} calls`;
      continue;
    }
    const calls = scratch.subarray(0, tripRows.length * Call.size);
    for (let position = 0, at = 0; position < tripRows.length; position++, at += Call.size) {
      const row = tripRows[position];
      calls[at + Call.stop] = rows.get(row, Value.stop);
      calls[at + Call.arriveSec] = rows.get(row, Value.arriveSec);
      calls[at + Call.departSec] = rows.get(row, Value.departSec);
      calls[at + Call.rules] = rows.get(row, Value.rules);
      calls[at + Call.sequence] = rows.sequence(row);
    }
    const settled = settleTimes(calls);
    if ('skipped' in settled) {
      trip.skipped = settled.skipped;
      continue;
    }
    for (const what of settled.mended) note(report.mended, archive.nameOf(FILE), what, trip.id);
    trip.startsSec = [settled.startSec];
    trip.run = pool.intern(calls, trip.shapeId);
  }
  return pool.runs();
}
