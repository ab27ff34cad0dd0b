import type { BookingRule, DrtCall, DrtPlace, DrtTrip, FlexFeed } from '../../../model/flex';
import { causesIn, refuseIfMisleading } from '../../csv/bad-rows';
import type { Column } from '../../csv/column';
import type { Table } from '../../csv/table';
import { FeedError } from '../../feed-error';
import { emptyReport, note, tally } from '../../import-report';
import { NOT_AVAILABLE, type Reading } from '../feed';
import { optionalCell, readRows, skippedFrom } from '../tables';
import type { OnDemandTables } from './on-demand';
import { readFlexPlaces } from './places';

const MAX_CALLS_PER_TRIP = 500;

/** Where the feed gives no safe duration: a shared vehicle goes out of its way for others. */
const SHARED_RIDE: DrtTrip['duration'] = { factor: 1.25, offsetSec: 120 };

type Duration = DrtTrip['duration'];

async function readDurations(reading: Reading): Promise<Map<string, Duration>> {
  const durations = new Map<string, Duration>();
  // The table's bad rows have been reported.
  await readRows({ ...reading, report: emptyReport() }, 'trips.txt', (table) => {
    const id = table.column('trip_id');
    const [factorOfRow, offsetOfRow] = ['safe_duration_factor', 'safe_duration_offset'].map((name) =>
      optionalCell<number | null>(reading, table, name, (cell) => cell.number(), null),
    );
    return () => {
      const [factor, offsetSec] = [factorOfRow(), offsetOfRow()];
      if (factor !== null || offsetSec !== null)
        durations.set(id.text(), { factor: factor ?? 1, offsetSec: offsetSec ?? 0 });
    };
  });
  return durations;
}

/** Reads a row of `stop_times.txt`. A stop with no time of its own gives null. */
function callReader(
  table: Table,
  places: ReadonlyMap<string, DrtPlace>,
  rules: ReadonlyMap<string, BookingRule>,
): () => DrtCall | null {
  const columns = (...names: string[]): Column[] => names.map((name) => table.optionalColumn(name));
  const placeIds = columns('location_id', 'location_group_id', 'stop_id');
  const window = columns('start_pickup_drop_off_window', 'end_pickup_drop_off_window');
  const times = columns('arrival_time', 'departure_time');
  const [pickup, dropOff] = columns('pickup_type', 'drop_off_type');
  const [pickupRule, dropOffRule] = columns('pickup_booking_rule_id', 'drop_off_booking_rule_id');
  const filled = (some: Column[]): Column[] => some.filter((column) => !column.isBlank());
  const ruleIn = (column: Column): BookingRule | null =>
    column.isBlank() ? null : column.reference(rules, 'booking_rules.txt');

  return () => {
    const [placeId] = filled(placeIds);
    if (!placeId) throw table.error('it needs a location_id, location_group_id or stop_id');
    const isTimed = placeId.name === 'stop_id' && filled(window).length === 0;
    const seconds = (isTimed ? filled(times) : window).map((column) => column.time());
    if (seconds.length === 0) return null;
    const [fromSec, untilSec = fromSec] = seconds;
    if (untilSec < fromSec) throw table.error('its window ends before it starts: write 2 in the morning as 26:00:00');
    return {
      place: placeId.reference(places, 'locations.geojson, location_groups.txt or stops.txt'),
      fromSec,
      untilSec,
      isTimed,
      picksUp: pickup.code(3) !== NOT_AVAILABLE,
      dropsOff: dropOff.code(3) !== NOT_AVAILABLE,
      pickupRule: ruleIn(pickupRule),
      dropOffRule: ruleIn(dropOffRule),
    };
  };
}

/** Each on-demand trip's calls, in order. */
async function readCalls(
  reading: Reading,
  tables: OnDemandTables,
  rules: ReadonlyMap<string, BookingRule>,
): Promise<Map<string, DrtCall[]>> {
  const places = await readFlexPlaces(reading, tables);
  const callsOfTrip = new Map(tables.trips.map(({ id }) => [id, [] as DrtCall[]]));
  const sequences = new Map<DrtCall, number>();
  await readRows(reading, 'stop_times.txt', (table) => {
    const [tripId, sequence] = [table.column('trip_id'), table.column('stop_sequence')];
    const callsOfRow = tripId.cached(() => callsOfTrip.get(tripId.text()));
    const callOfRow = callReader(table, places, rules);
    return () => {
      const calls = callsOfRow();
      const call = calls && callOfRow();
      if (!call) return;
      if (calls.length === MAX_CALLS_PER_TRIP) throw table.error(`its trip has over ${MAX_CALLS_PER_TRIP} calls`);
      sequences.set(call, sequence.integer());
      calls.push(call);
    };
  });
  for (const calls of callsOfTrip.values()) calls.sort((a, b) => (sequences.get(a) ?? 0) - (sequences.get(b) ?? 0));
  return callsOfTrip;
}

/** The demand responsive trips of a GTFS-Flex feed. */
export async function readFlex(
  reading: Reading,
  tables: OnDemandTables,
  rules: ReadonlyMap<string, BookingRule>,
): Promise<FlexFeed> {
  const { feedId, archive, report } = reading;
  const file = archive.nameOf('trips.txt');
  const callsOfTrip = await readCalls(reading, tables, rules);
  const durations = await readDurations(reading);
  const trips: DrtTrip[] = [];
  let lost = 0;
  for (const { id, route, services } of tables.trips) {
    const calls = callsOfTrip.get(id) ?? [];
    if (calls.length < 2) {
      note(report.skipped, file, 'on-demand trips without both a pickup and a drop-off row', id);
      lost++;
      continue;
    }
    const { operatorId, name, phone } = route.agency;
    for (const { service, shiftSec } of services) {
      trips.push({
        id,
        feedId,
        route: { id: route.id, name: route.name },
        operator: { id: operatorId, name, phone },
        service,
        duration: durations.get(id) ?? SHARED_RIDE,
        calls: calls.map((call) => ({ ...call, fromSec: call.fromSec + shiftSec, untilSec: call.untilSec + shiftSec })),
      });
    }
  }
  const total = tables.trips.length + tables.timetabledTripCount;
  if (lost === total) throw new FeedError(file, null, `no trip can be used: ${causesIn(skippedFrom(reading))}`);
  refuseIfMisleading(file, 'trips', { lost, total }, skippedFrom(reading));
  tally(report.read, file, 'on-demand trips', tables.trips.length - lost);
  return { trips };
}
