import { CallRule } from '../../../model/schedule';
import { badRowsIn, refuseIfMisleading } from '../../csv/bad-rows';
import { emptyReport, note, tally } from '../../import-report';
import { Call, departureAt, type Feed, type FeedStop, type FeedTrip, type Reading, type Run, Unwanted } from '../feed';
import { readRequiredRows } from '../tables';
import { CallReader } from './call-columns';
import { settleTimes } from './call-times';
import { RunPool } from './run-pool';
import { SequencedRows } from './sequenced-rows';

export const NO_CALLS = 'trips with no calls';

const FILE = 'stop_times.txt';
const MAX_CALLS_PER_TRIP = 2000;

const Seen = { never: 0, inOrder: 1, scattered: 2 } as const;

type StopTimes = Pick<Feed, 'runs' | 'callDetails' | 'onDemandTrips'> & {
  /** Those that have calls, but no usable row in `trips.txt`. */
  unlistedTripCount: number;
};

/**
 * Gives each trip its run and departure, or a reason to skip it. Nearly every feed lists a trip's calls together and
 * in order, so each trip is finished as its rows go by and none are held. A second pass gathers any that were not.
 * A bad row costs one call, and the trip still serves its other stops.
 */
export async function readStopTimes(
  reading: Reading,
  trips: ReadonlyMap<string, FeedTrip>,
  stops: ReadonlyMap<string, FeedStop>,
): Promise<StopTimes> {
  const reader = new StopTimesReader(reading, trips, new CallReader(trips, stops));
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
    private readonly rows: CallReader,
  ) {
    this.seen = new Uint8Array(trips.size);
    this.touchesCoverage = new Uint8Array(trips.size);
  }

  async readInOrder(): Promise<void> {
    const { reading, calls, seen, touchesCoverage } = this;
    let inHand: FeedTrip | null = null;
    let count = 0;
    const finishInHand = (): void => {
      if (inHand && seen[inHand.ordinal] === Seen.inOrder) this.setRun(inHand, count);
    };

    const rows = await readRequiredRows(reading, FILE, (table) => {
      const columns = this.rows.columnsOf(table, reading);
      return () => {
        const trip = columns.trip.value();
        if (trip === undefined) return;
        if (columns.isOnDemand()) return void this.onDemandTrips.add(trip);
        if (trip !== inHand) {
          finishInHand();
          seen[trip.ordinal] = seen[trip.ordinal] === Seen.never ? Seen.inOrder : Seen.scattered;
          inHand = trip;
          count = 0;
        }
        const at = Math.min(count, MAX_CALLS_PER_TRIP) * Call.size;
        const stop = columns.readCall(calls, at);
        count++;
        if (stop.covered) touchesCoverage[trip.ordinal] = 1;
        if (at > 0 && calls[at + Call.sequence] <= calls[at - Call.size + Call.sequence]) {
          seen[trip.ordinal] = Seen.scattered;
        }
      };
    });
    finishInHand();
    const file = reading.archive.nameOf(FILE);
    refuseIfMisleading(file, 'calls', rows, badRowsIn(reading.report, file));
    tally(reading.report.read, file, 'stop times', rows.total - rows.lost);
  }

  async readScattered(): Promise<void> {
    const isWanted = (trip: FeedTrip): boolean => this.seen[trip.ordinal] === Seen.scattered && this.isKept(trip);
    const scattered = this.seen.includes(Seen.scattered) ? [...this.trips.values()].filter(isWanted) : [];
    if (scattered.length === 0) return;

    // The first pass has reported every fault.
    const reading = { ...this.reading, report: emptyReport() };
    const rows = new SequencedRows(reading.archive.nameOf(FILE), this.trips.size, Call.size);
    const call = new Int32Array(Call.size);
    await readRequiredRows(reading, FILE, (table) => {
      const columns = this.rows.columnsOf(table, reading);
      return () => {
        const trip = columns.trip.value();
        if (!trip || !isWanted(trip) || columns.isOnDemand()) return;
        columns.readCall(call, 0);
        rows.add(trip.ordinal, call[Call.sequence], call);
      };
    });
    for (const trip of scattered) {
      const { values, clashes } = rows.inSequence(trip.ordinal);
      this.calls.set(values.subarray(0, this.calls.length));
      if (clashes) this.fail(trip, 'trips with two different calls at one stop_sequence');
      else this.setRun(trip, values.length / Call.size);
    }
  }

  finish(): StopTimes {
    const { archive, report } = this.reading;
    const runs = new Set<Run>();
    for (const trip of this.trips.values()) {
      if (trip.run !== null) runs.add(trip.run);
      else trip.skipped = this.reasonToSkip(trip);
    }
    for (const trip of this.onDemandTrips) trip.onDemand = [departureAt(0, trip.service)];
    const { details, unlistedTripIds } = this.rows;
    for (const id of unlistedTripIds) note(report.skipped, archive.nameOf(FILE), 'trips that trips.txt lacks', id);
    return {
      runs: [...runs],
      callDetails: details,
      onDemandTrips: this.onDemandTrips,
      unlistedTripCount: unlistedTripIds.size,
    };
  }

  private reasonToSkip(trip: FeedTrip): string {
    if (trip.route.kind === null) return Unwanted.otherMode;
    if (this.seen[trip.ordinal] === Seen.never) return NO_CALLS;
    return (
      this.faults.get(trip) ?? (this.touchesCoverage[trip.ordinal] && trip.skipped ? trip.skipped : Unwanted.outside)
    );
  }

  private isKept(trip: FeedTrip): boolean {
    return trip.skipped === null && trip.route.kind !== null && this.touchesCoverage[trip.ordinal] === 1;
  }

  /** From the calls in hand. It replaces whatever part of a scattered trip came to before. */
  private setRun(trip: FeedTrip, count: number): void {
    if (count === 0) this.faults.set(trip, NO_CALLS);
    if (!this.isKept(trip)) return;
    if (count < 2 || count > MAX_CALLS_PER_TRIP)
      return this.fail(trip, `trips with one call, or over ${MAX_CALLS_PER_TRIP}`);
    const calls = this.calls.subarray(0, count * Call.size);
    const settled = settleTimes(calls);
    if ('fault' in settled) return this.fail(trip, settled.fault);
    if (trip.route.mustBeBooked) {
      for (let at = Call.rules; at < calls.length; at += Call.size) calls[at] |= CallRule.phoneToBoard;
    }
    trip.run = this.pool.intern(calls, trip.shapeId);
    trip.departures = [departureAt(settled.startSec, trip.service)];
    trip.mended = settled.mended;
  }

  private fail(trip: FeedTrip, fault: string): void {
    this.faults.set(trip, fault);
    Object.assign(trip, { run: null, departures: [], mended: [] });
  }
}
