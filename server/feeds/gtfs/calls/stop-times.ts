import { CallRule } from '../../../model/schedule';
import type { Table } from '../../csv/table';
import { FeedError } from '../../feed-error';
import { tally } from '../../import-report';
import { Call, type Feed, type FeedStop, type FeedTrip, NOT_AVAILABLE, type Reading } from '../feed';
import { BLANK, settleTimes } from './call-times';
import { RunPool } from './run-pool';
import { SequencedRows } from './sequenced-rows';

const FILE = 'stop_times.txt';
const ON_DEMAND_COLUMNS = ['location_id', 'location_group_id', 'start_pickup_drop_off_window'];
const MAX_CALLS_PER_TRIP = 2000;

const Seen = { never: 0, inOrder: 1, scattered: 2 } as const;

interface StopTimeColumns {
  trip(): FeedTrip;
  isOnDemand(): boolean;
  /** Writes the row's `Call` fields, and returns its stop. */
  readCall(into: Int32Array, at: number): FeedStop;
}

/**
 * Gives each trip its run and departure, or a reason to skip it. Nearly every feed lists a trip's calls together and
 * in order, so each trip is finished as its rows go by and none are held. A second pass gathers any that were not.
 */
export async function readStopTimes(
  reading: Reading,
  trips: ReadonlyMap<string, FeedTrip>,
  stops: ReadonlyMap<string, FeedStop>,
): Promise<Pick<Feed, 'runs' | 'onDemandTrips'>> {
  const reader = new StopTimesReader(reading, trips, stops);
  await reader.readInOrder();
  await reader.readScattered();
  return reader.finish();
}

class StopTimesReader {
  private readonly onDemandTrips = new Set<FeedTrip>();
  private readonly pool = new RunPool();
  /** The calls of the trip in hand. One more than fit stands for any number too many. */
  private readonly calls = new Int32Array((MAX_CALLS_PER_TRIP + 1) * Call.size);
  /** By trip. */
  private readonly seen: Uint8Array;
  private readonly touchesCoverage: Uint8Array;
  private readonly faults = new Map<FeedTrip, string>();

  constructor(
    private readonly reading: Reading,
    private readonly trips: ReadonlyMap<string, FeedTrip>,
    private readonly stops: ReadonlyMap<string, FeedStop>,
  ) {
    this.seen = new Uint8Array(trips.size);
    this.touchesCoverage = new Uint8Array(trips.size);
  }

  async readInOrder(): Promise<void> {
    const { archive, report } = this.reading;
    const { calls, seen, touchesCoverage } = this;
    let inHand: FeedTrip | null = null;
    let count = 0;
    const finishInHand = (): void => {
      if (inHand && seen[inHand.ordinal] === Seen.inOrder) this.setRun(inHand, count);
    };

    const rowCount = await archive.readRequired(FILE, (table) => {
      const columns = stopTimeColumns(table, this.trips, this.stops);
      return () => {
        const trip = columns.trip();
        if (columns.isOnDemand()) return void this.onDemandTrips.add(trip);
        if (trip !== inHand) {
          finishInHand();
          seen[trip.ordinal] = seen[trip.ordinal] === Seen.never ? Seen.inOrder : Seen.scattered;
          inHand = trip;
          count = 0;
        }
        const at = Math.min(count++, MAX_CALLS_PER_TRIP) * Call.size;
        const stop = columns.readCall(calls, at);
        if (stop.covered) touchesCoverage[trip.ordinal] = 1;
        if (at > 0 && calls[at + Call.sequence] <= calls[at - Call.size + Call.sequence]) {
          seen[trip.ordinal] = Seen.scattered;
        }
      };
    });
    finishInHand();
    tally(report.read, archive.nameOf(FILE), 'stop times', rowCount);
  }

  async readScattered(): Promise<void> {
    const { archive } = this.reading;
    const isWanted = (trip: FeedTrip): boolean => this.seen[trip.ordinal] === Seen.scattered && this.isKept(trip);
    const scattered = [...this.trips.values()].filter(isWanted);
    if (scattered.length === 0) return;

    const rows = new SequencedRows(archive.nameOf(FILE), this.trips.size, Call.size);
    const call = new Int32Array(Call.size);
    await archive.readRequired(FILE, (table) => {
      const columns = stopTimeColumns(table, this.trips, this.stops);
      return () => {
        const trip = columns.trip();
        if (!isWanted(trip) || columns.isOnDemand()) return;
        columns.readCall(call, 0);
        rows.add(trip.ordinal, call[Call.sequence], table.line, call);
      };
    });
    for (const trip of scattered) {
      const values = rows.valuesOf(trip.ordinal, (sequence, firstLine, line) => {
        throw new FeedError(archive.nameOf(FILE), line, `stop_sequence ${sequence} repeats line ${firstLine}`);
      });
      this.calls.set(values.subarray(0, this.calls.length));
      this.setRun(trip, values.length / Call.size);
    }
  }

  finish(): Pick<Feed, 'runs' | 'onDemandTrips'> {
    for (const trip of this.trips.values()) {
      if (trip.run !== null || trip.skipped !== null) continue;
      if (this.seen[trip.ordinal] === Seen.never) trip.skipped = 'trips with no calls';
      else trip.skipped = this.faults.get(trip) ?? 'trips outside the coverage area';
    }
    const runs = new Set([...this.trips.values()].map((trip) => trip.run).filter((run) => run !== null));
    return { runs: [...runs], onDemandTrips: this.onDemandTrips };
  }

  private isKept(trip: FeedTrip): boolean {
    return trip.skipped === null && this.touchesCoverage[trip.ordinal] === 1;
  }

  /** From the calls in hand. It replaces whatever part of a scattered trip came to before. */
  private setRun(trip: FeedTrip, count: number): void {
    if (!this.isKept(trip)) return;
    const calls = this.calls.subarray(0, count * Call.size);
    const fits = count >= 2 && count <= MAX_CALLS_PER_TRIP;
    const settled = fits ? settleTimes(calls) : { fault: `trips with one call, or over ${MAX_CALLS_PER_TRIP}` };
    if ('fault' in settled) {
      this.faults.set(trip, settled.fault);
      Object.assign(trip, { run: null, startsSec: [], mended: [] });
    } else {
      trip.run = this.pool.intern(calls, trip.shapeId);
      trip.startsSec = [settled.startSec];
      trip.mended = settled.mended;
    }
  }
}

function stopTimeColumns(
  table: Table,
  trips: ReadonlyMap<string, FeedTrip>,
  stops: ReadonlyMap<string, FeedStop>,
): StopTimeColumns {
  const onDemand = ON_DEMAND_COLUMNS.filter((name) => table.has(name)).map((name) => table.column(name));
  const unlessOnDemand = onDemand.length > 0 ? 'optionalColumn' : 'column';
  const tripId = table.column('trip_id');
  const sequence = table.column('stop_sequence');
  const stopId = table[unlessOnDemand]('stop_id');
  const arrival = table[unlessOnDemand]('arrival_time');
  const departure = table[unlessOnDemand]('departure_time');
  const pickup = table.optionalColumn('pickup_type');
  const dropOff = table.optionalColumn('drop_off_type');
  const stopOfRow = stopId.cached(() => {
    const stop = stopId.reference(stops, 'stops.txt');
    if (!stop.isStopOrStation) throw stopId.invalid('a stop, by its location_type');
    return stop;
  });
  return {
    trip: tripId.cached(() => tripId.reference(trips, 'trips.txt')),
    isOnDemand: () => onDemand.length > 0 && onDemand.some((column) => !column.isBlank()),
    readCall(into, at) {
      const stop = stopOfRow();
      const noPickup = pickup.code(3) === NOT_AVAILABLE ? CallRule.noPickup : 0;
      const noDropOff = dropOff.code(3) === NOT_AVAILABLE ? CallRule.noDropOff : 0;
      into[at + Call.stop] = stop.ordinal;
      into[at + Call.arriveSec] = arrival.isBlank() ? BLANK : arrival.time();
      into[at + Call.departSec] = departure.isBlank() ? BLANK : departure.time();
      into[at + Call.rules] = noPickup | noDropOff;
      into[at + Call.sequence] = sequence.integer();
      return stop;
    },
  };
}
