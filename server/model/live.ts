import { NONE, type Schedule } from './schedule';
import { serviceDayStart } from './service-day';

/** Stands for a delay that nobody has reported, which is not "on time". */
export const NO_DATA = -0x8000_0000;

/** One trip on one service day. */
export interface RunName {
  trip: number;
  day: number;
}

/** What is known of a run. The arrays hold an entry for each of its calls. */
export interface LiveRun extends RunName {
  cancelled: boolean;
  arriveDelaySec: Int32Array;
  departDelaySec: Int32Array;
  skipped: Uint8Array;
  /** `CallRule` bits that hold for this run alone, as when it is too late to book it. */
  barred?: Uint8Array;
}

export interface ReportedRun extends LiveRun {
  /** Left off boards: the operator asks that its cancellation not be announced, or an added trip stands for it. */
  hidden: boolean;
  /** The stop used in place of the timetable's, such as another platform, or `NONE`. */
  assignedStop: Int32Array;
  /** In seconds since the epoch, as are all instants in live data. */
  reportedAt: number;
}

/** Keyed by `runKey`. It is replaced and never changed, so work done on it is kept by its identity. */
export interface LiveRuns<Run extends LiveRun = LiveRun> {
  get(key: number): Run | undefined;
  /** The runs that were reported one by one. */
  values(): Iterable<Run>;
  readonly size: number;
  /** The other trips of which `get` may know something on a day, because a line or a stop is closed. */
  closableOn?(day: number): Iterable<number> & { length: number };
}

export const NO_LIVE_RUNS: LiveRuns = new Map();

const DAY_STEP = 2 ** 31;

export function runKey(trip: number, day: number): number {
  return day * DAY_STEP + trip;
}

export function runOfKey(key: number): RunName {
  const day = Math.floor(key / DAY_STEP);
  return { trip: key - day * DAY_STEP, day };
}

export function knownDelay(delaySec: number | undefined): number | null {
  return delaySec === undefined || delaySec === NO_DATA ? null : delaySec;
}

export function startOf({ timeZone, trips }: Schedule, { trip, day }: RunName): number {
  return serviceDayStart(timeZone, day) + trips.startSec[trip];
}

export function endOf(schedule: Schedule, run: RunName): number {
  const { trips, calls } = schedule;
  return startOf(schedule, run) + calls.arriveSec[trips.firstCall[run.trip] + trips.callCount[run.trip] - 1];
}

/** The national bus feed lists some journeys twice, call for call. One vehicle works both. */
export function areTwins(schedule: Schedule, a: RunName, b: RunName): boolean {
  const { trips, calls } = schedule;
  const [firstA, firstB, count] = [trips.firstCall[a.trip], trips.firstCall[b.trip], trips.callCount[a.trip]];
  if (a.day !== b.day || trips.startSec[a.trip] !== trips.startSec[b.trip] || count !== trips.callCount[b.trip])
    return false;
  const isAlike = (column: Int32Array): boolean =>
    column.subarray(firstA, firstA + count).every((value, position) => value === column[firstB + position]);
  return firstA === firstB || (isAlike(calls.stop) && isAlike(calls.departSec));
}

/** With no news at any call. */
export function blankRun({ trips }: Schedule, { trip, day }: RunName, reportedAt: number): ReportedRun {
  const count = trips.callCount[trip];
  return {
    trip,
    day,
    cancelled: false,
    hidden: false,
    arriveDelaySec: new Int32Array(count).fill(NO_DATA),
    departDelaySec: new Int32Array(count).fill(NO_DATA),
    skipped: new Uint8Array(count),
    assignedStop: new Int32Array(count).fill(NONE),
    reportedAt,
  };
}

export function withoutDelays(run: ReportedRun): ReportedRun {
  const none = new Int32Array(run.skipped.length).fill(NO_DATA);
  return { ...run, arriveDelaySec: none, departDelaySec: none };
}

export function hasDelays({ arriveDelaySec }: LiveRun): boolean {
  return arriveDelaySec.some((delaySec) => delaySec !== NO_DATA);
}

/** Whether it says more than a delay. That stands until newer data withdraws it, while a delay ages. */
export function isAltered({ cancelled, hidden, skipped, assignedStop }: ReportedRun): boolean {
  return cancelled || hidden || skipped.includes(1) || assignedStop.some((stop) => stop !== NONE);
}
