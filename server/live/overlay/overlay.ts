import type { Alert } from '../../model/alerts';
import { concatenated, offsetsOf } from '../../model/groups';
import {
  blankRun,
  isAltered,
  type LiveRuns,
  type ReportedRun,
  runKey,
  runOfKey,
  withoutDelays,
} from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { DAY_SEC, serviceDayStart } from '../../model/service-day';
import { DELAY_LIFE_SEC } from '../lives';
import { AlertIndex } from './alert-index';

const Flag = { cancelled: 1, hidden: 2 } as const;

/** All that changes how trips run, as a few flat arrays, so that handing it to another thread costs next to nothing. */
export interface OverlayData {
  /** A run's calls are `firstCall[r]` up to `firstCall[r + 1]`. */
  key: Float64Array;
  flags: Uint8Array;
  reportedAt: Float64Array;
  firstCall: Int32Array;
  arriveDelaySec: Int32Array;
  departDelaySec: Int32Array;
  assignedStop: Int32Array;
  skipped: Uint8Array;
  /** The alerts that close something, and the trips that they may. A line can be closed for weeks, so none is spelt out as runs. */
  closures: Alert[];
  closable: Int32Array;
}

export function overlayData(
  runs: readonly ReportedRun[],
  closures: Alert[] = [],
  closable: Int32Array = new Int32Array(),
): OverlayData {
  const calls = (name: 'arriveDelaySec' | 'departDelaySec' | 'assignedStop' | 'skipped'): Int32Array =>
    concatenated(runs.map((run) => run[name]));
  return {
    key: Float64Array.from(runs, ({ trip, day }) => runKey(trip, day)),
    flags: Uint8Array.from(runs, (run) => (run.cancelled ? Flag.cancelled : 0) | (run.hidden ? Flag.hidden : 0)),
    reportedAt: Float64Array.from(runs, ({ reportedAt }) => reportedAt),
    firstCall: offsetsOf(runs.map(({ skipped }) => skipped.length)),
    arriveDelaySec: calls('arriveDelaySec'),
    departDelaySec: calls('departDelaySec'),
    assignedStop: calls('assignedStop'),
    skipped: new Uint8Array(calls('skipped')),
    closures,
    closable,
  };
}

/** The live runs as they stand at one instant. Each is unpacked when it is first asked for. */
export class Overlay implements LiveRuns<ReportedRun> {
  private readonly rows = new Map<number, number>();
  private readonly unpacked = new Map<number, ReportedRun | undefined>();
  private closed?: { trips: Set<number>; index: AlertIndex };

  constructor(
    private readonly schedule: Schedule,
    private readonly timetabledCount: number,
    private readonly data: OverlayData,
    readonly asOf: number,
  ) {
    data.key.forEach((key, row) => this.rows.set(key, row));
  }

  get size(): number {
    return this.rows.size;
  }

  /** When the first of its delays lapses. */
  get staleAt(): number {
    const oldest = this.data.reportedAt.reduce(
      (least, at) => (this.hasLapsed(at) ? least : Math.min(least, at)),
      Infinity,
    );
    return oldest + DELAY_LIFE_SEC;
  }

  get(key: number): ReportedRun | undefined {
    if (this.data.closures.length === 0 && !this.rows.has(key)) return undefined;
    if (!this.unpacked.has(key)) this.unpacked.set(key, this.withClosures(key, this.reported(key)));
    return this.unpacked.get(key);
  }

  *values(): Iterable<ReportedRun> {
    for (const key of this.rows.keys()) {
      const run = this.get(key);
      if (run) yield run;
    }
  }

  closableOn(day: number): Int32Array {
    const from = serviceDayStart(this.schedule.timeZone, day);
    const isInForce = ({ closedIn, subjects }: Alert): boolean =>
      subjects.some((subject) => subject.day === day) ||
      closedIn.some((period) => period.from < from + 2 * DAY_SEC && period.until > from);
    return this.data.closures.some(isInForce) ? this.data.closable : new Int32Array();
  }

  private hasLapsed(reportedAt: number): boolean {
    return this.asOf > reportedAt + DELAY_LIFE_SEC;
  }

  private reported(key: number): ReportedRun | undefined {
    const { data } = this;
    const row = this.rows.get(key) ?? NONE;
    if (row === NONE) return undefined;
    const [from, to] = [data.firstCall[row], data.firstCall[row + 1]];
    const { trip, day } = runOfKey(key);
    const run: ReportedRun = {
      trip,
      day,
      cancelled: (data.flags[row] & Flag.cancelled) !== 0,
      hidden: (data.flags[row] & Flag.hidden) !== 0,
      arriveDelaySec: data.arriveDelaySec.subarray(from, to),
      departDelaySec: data.departDelaySec.subarray(from, to),
      skipped: data.skipped.subarray(from, to),
      assignedStop: data.assignedStop.subarray(from, to),
      reportedAt: data.reportedAt[row],
    };
    if (!this.hasLapsed(run.reportedAt)) return run;
    return isAltered(run) ? withoutDelays(run) : undefined;
  }

  private withClosures(key: number, reported: ReportedRun | undefined): ReportedRun | undefined {
    const { schedule, data } = this;
    if (data.closures.length === 0) return reported;
    this.closed ??= {
      trips: new Set(data.closable),
      index: new AlertIndex(schedule, this.timetabledCount, data.closures),
    };
    const name = runOfKey(key);
    const closure = this.closed.trips.has(name.trip) ? this.closed.index.closureOf(name) : null;
    if (!closure || reported?.cancelled) return reported;
    const run = closure.cancelled || !reported ? blankRun(schedule, name, closure.reportedAt) : reported;
    return {
      ...run,
      cancelled: closure.cancelled,
      skipped: closure.skipped.map((skips, at) => skips | run.skipped[at]),
    };
  }
}
