import { CallRule } from '../../../model/schedule';
import type { CellCache } from '../../csv/cell-cache';
import type { Table } from '../../csv/table';
import { Call, type FeedCallDetail, type FeedStop, type FeedTrip, type Reading, RULE_BITS } from '../feed';
import { optionalCell } from '../tables';
import { BLANK } from './call-times';

const ON_DEMAND_COLUMNS = ['location_id', 'location_group_id', 'start_pickup_drop_off_window'];
const DETAIL_COLUMNS = ['stop_headsign', 'pickup_booking_rule_id', 'drop_off_booking_rule_id'];
const MAX_DETAILS = 2 ** (31 - RULE_BITS);

/** By `pickup_type` and `drop_off_type`. */
export const PICKUP_RULES = [0, CallRule.noPickup, CallRule.phoneToBoard, CallRule.askToBoard];
export const DROP_OFF_RULES = [0, CallRule.noDropOff, CallRule.phoneToAlight, CallRule.askToAlight];

export interface CallColumns {
  /** Undefined for one that `trips.txt` lacks. */
  trip: CellCache<FeedTrip | undefined>;
  isOnDemand(): boolean;
  /** Writes the row's `Call` fields, and returns its stop. */
  readCall(into: Int32Array, at: number): FeedStop;
}

/** Reads the rows of `stop_times.txt`, in any number of passes. */
export class CallReader {
  readonly details: FeedCallDetail[] = [{ headsign: '', pickupRuleId: '', dropOffRuleId: '' }];
  readonly unlistedTripIds = new Set<string>();
  private readonly detailIndexes = new Map<string, number>();

  constructor(
    private readonly trips: ReadonlyMap<string, FeedTrip>,
    private readonly stops: ReadonlyMap<string, FeedStop>,
  ) {}

  columnsOf(table: Table, reading: Reading): CallColumns {
    const onDemand = ON_DEMAND_COLUMNS.filter((name) => table.has(name)).map((name) => table.column(name));
    const unlessOnDemand = onDemand.length > 0 ? 'optionalColumn' : 'column';
    const tripId = table.column('trip_id');
    const sequence = table.column('stop_sequence');
    const stopId = table[unlessOnDemand]('stop_id');
    const arrival = table[unlessOnDemand]('arrival_time');
    const departure = table[unlessOnDemand]('departure_time');
    const pickup = table.optionalColumn('pickup_type');
    const dropOff = table.optionalColumn('drop_off_type');
    const isTimingPoint = optionalCell(reading, table, 'timepoint', (cell) => cell.code(1) === 1, true);
    const detail = this.detailReader(table);
    const hasExtras = ['timepoint', ...DETAIL_COLUMNS].some((name) => table.has(name));
    const stopOfRow = stopId.cache(() => {
      const stop = stopId.reference(this.stops, 'stops.txt');
      if (!stop.isStopOrStation) throw stopId.invalid('a stop, by its location_type');
      return stop;
    });
    return {
      trip: tripId.cache(() => {
        const trip = this.trips.get(tripId.required());
        if (!trip) this.unlistedTripIds.add(tripId.text());
        return trip;
      }),
      isOnDemand: () => onDemand.length > 0 && onDemand.some((column) => !column.isBlank()),
      readCall(into, at) {
        const stop = stopOfRow.value();
        into[at + Call.stop] = stop.ordinal;
        into[at + Call.arriveSec] = arrival.time(BLANK);
        into[at + Call.departSec] = departure.time(BLANK);
        into[at + Call.rules] = PICKUP_RULES[pickup.code(3)] | DROP_OFF_RULES[dropOff.code(3)];
        if (hasExtras) into[at + Call.rules] |= (isTimingPoint() ? 0 : CallRule.approximate) | (detail() << RULE_BITS);
        into[at + Call.sequence] = sequence.integer();
        return stop;
      },
    };
  }

  private detailReader(table: Table): () => number {
    const [headsign, pickupRule, dropOffRule] = DETAIL_COLUMNS.map((name) => table.optionalColumn(name));
    const indexOfRow = (): number => {
      const detail = { headsign: headsign.label(), pickupRuleId: pickupRule.text(), dropOffRuleId: dropOffRule.text() };
      const key = Object.values(detail).join('\n');
      if (this.details.length === MAX_DETAILS) throw table.refusal(`there are over ${MAX_DETAILS} stop headsigns`);
      if (!this.detailIndexes.has(key)) this.detailIndexes.set(key, this.details.push(detail) - 1);
      return this.detailIndexes.get(key) ?? 0;
    };
    const indexOfHeadsign = headsign.cached(indexOfRow);
    return () => {
      if (!pickupRule.isBlank() || !dropOffRule.isBlank()) return indexOfRow();
      return headsign.isBlank() ? 0 : indexOfHeadsign();
    };
  }
}
