import type { BookingRule, DrtCall, DrtPlace, DrtTrip, FlexFeed } from '../../../model/flex';
import type { Column } from '../../csv/column';
import type { Table } from '../../csv/table';
import { note, tally } from '../../import-report';
import type { Archive } from '../../zip/archive';
import { NOT_AVAILABLE, type Reading } from '../feed';
import { readBookingRules } from './booking-rules';
import type { OnDemandTables } from './on-demand';
import { readFlexPlaces } from './places';

const MAX_CALLS_PER_TRIP = 500;

/** Where the feed gives no safe duration: a shared vehicle goes out of its way for others. */
const SHARED_RIDE: DrtTrip['duration'] = { factor: 1.25, offsetSec: 120 };

async function readDurations(archive: Archive, trips: ReadonlyMap<string, DrtTrip>): Promise<void> {
  await archive.read('trips.txt', (table) => {
    const id = table.column('trip_id');
    const factor = table.optionalColumn('safe_duration_factor');
    const offset = table.optionalColumn('safe_duration_offset');
    return () => {
      const trip = factor.isBlank() && offset.isBlank() ? undefined : trips.get(id.text());
      if (!trip) return;
      trip.duration = {
        factor: factor.isBlank() ? 1 : factor.number(),
        offsetSec: offset.isBlank() ? 0 : offset.number(),
      };
    };
  });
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

/** The demand responsive trips of a GTFS-Flex feed. A broken one throws a `FeedError`. */
export async function readFlex({ feedId, archive, report }: Reading, tables: OnDemandTables): Promise<FlexFeed> {
  const places = await readFlexPlaces(archive, tables);
  const rules = await readBookingRules(archive, tables);
  const trips = new Map<string, DrtTrip>();
  for (const { id, route, service } of tables.trips) {
    const operator = { id: route.agency.operatorId, name: route.agency.name, phone: route.agency.phone };
    const line = { id: route.id, name: route.name };
    trips.set(id, { id, feedId, route: line, operator, service, duration: SHARED_RIDE, calls: [] });
  }
  await readDurations(archive, trips);

  const sequences = new Map<DrtCall, number>();
  await archive.read('stop_times.txt', (table) => {
    const [tripId, sequence] = [table.column('trip_id'), table.column('stop_sequence')];
    const tripOfRow = tripId.cached(() => trips.get(tripId.text()));
    const callOfRow = callReader(table, places, rules);
    return () => {
      const trip = tripOfRow();
      const call = trip && callOfRow();
      if (!call) return;
      if (trip.calls.push(call) > MAX_CALLS_PER_TRIP)
        throw table.error(`its trip has over ${MAX_CALLS_PER_TRIP} calls`);
      sequences.set(call, sequence.integer());
    };
  });

  const file = archive.nameOf('trips.txt');
  const usable: DrtTrip[] = [];
  for (const trip of trips.values()) {
    trip.calls.sort((a, b) => (sequences.get(a) ?? 0) - (sequences.get(b) ?? 0));
    if (trip.calls.length >= 2) usable.push(trip);
    else note(report.skipped, file, 'on-demand trips without both a pickup and a drop-off row', trip.id);
  }
  tally(report.read, file, 'on-demand trips', usable.length);
  return { trips: usable };
}
