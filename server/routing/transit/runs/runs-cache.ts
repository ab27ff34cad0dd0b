import { type LiveRuns, NO_DATA, NO_LIVE_RUNS } from '../../../model/live';
import { serviceDayAt } from '../../../model/service-day';
import type { Side, Timetable } from '../timetable/timetable';
import { liveSideOf } from './live-side';
import { type Runs, runsOver } from './runs';

const KEPT_SPANS = 16;

interface Span {
  sign: 1 | -1;
  firstDay: number;
  lastDay: number;
}

interface Reach {
  /** The service days of the reported runs. */
  days: Set<number>;
  /** None of them is earlier or later than this. */
  driftSec: number;
}

/** Runs made ahead of any search, less what the timetable holds already. It is plain data, for other threads. */
export interface LaidOut extends Reach {
  spans: (Span & {
    runs: Omit<Runs, 'timetable' | 'side'>;
    times: Pick<Side, 'arriveSec' | 'departSec' | 'leastHopSec'>;
  })[];
}

export interface RoutedLiveRuns extends LiveRuns {
  laidOut?: LaidOut;
}

interface Kept extends Reach {
  /** Least recently used first. */
  spans: (Span & { runs: Runs })[];
}

function reachOf(live: LiveRuns): Reach {
  const reach = { days: new Set<number>(), driftSec: 0 };
  for (const { day, arriveDelaySec, departDelaySec } of live.values()) {
    reach.days.add(day);
    for (const delays of [arriveDelaySec, departDelaySec]) {
      for (const sec of delays) if (sec !== NO_DATA) reach.driftSec = Math.max(reach.driftSec, Math.abs(sec));
    }
  }
  return reach;
}

/** The days of every run that may be on the road from one instant to another. */
function spanOf(
  { schedule, workings }: Timetable,
  { driftSec }: Reach,
  from: number,
  until: number,
  sign: 1 | -1,
): Span {
  const lastDay = serviceDayAt(schedule.timeZone, until + driftSec);
  const lastEnded = serviceDayAt(schedule.timeZone, from - workings.lastEndSec - driftSec - 1);
  return { sign, firstDay: Math.min(lastEnded + 1, lastDay), lastDay };
}

function isTouched(live: LiveRuns, { days }: Reach, { firstDay, lastDay }: Span): boolean {
  for (let day = firstDay; day <= lastDay; day++) if (days.has(day) || live.closableOn?.(day).length) return true;
  return false;
}

function runsIn(timetable: Timetable, live: LiveRuns, { sign, firstDay, lastDay }: Span): Runs {
  return runsOver(timetable, liveSideOf(timetable, sign < 0, live, firstDay, lastDay), sign, firstDay, lastDay);
}

/** Does now what searches from one instant to another would each have to do first. */
export function layOut(timetable: Timetable, live: LiveRuns, from: number, until: number): LaidOut {
  const reach = reachOf(live);
  const spans = ([1, -1] as const)
    .map((sign) => spanOf(timetable, reach, from, until, sign))
    .filter((span) => isTouched(live, reach, span))
    .map((span) => {
      const { timetable: _, side, ...runs } = runsIn(timetable, live, span);
      return {
        ...span,
        runs,
        times: { arriveSec: side.arriveSec, departSec: side.departSec, leastHopSec: side.leastHopSec },
      };
    });
  return { ...reach, spans };
}

/** Keeps the runs of the days last searched. Those of days that live data leaves alone outlast a poll. */
export class RunsCache {
  private readonly kept = new WeakMap<LiveRuns, Kept>();

  constructor(private readonly timetable: Timetable) {}

  /** Every run that is on the road at some moment from one instant to another. */
  between(from: number, until: number, sign: 1 | -1, given: RoutedLiveRuns = NO_LIVE_RUNS): Runs {
    const reach = this.keptFor(given);
    const wanted = spanOf(this.timetable, reach, from, until, sign);
    const live = isTouched(given, reach, wanted) ? given : NO_LIVE_RUNS;
    const { spans } = this.keptFor(live);

    const kept = spans.findLastIndex(
      (span) => span.sign === sign && span.firstDay <= wanted.firstDay && span.lastDay >= wanted.lastDay,
    );
    const [span] = kept >= 0 ? spans.splice(kept, 1) : [{ ...wanted, runs: runsIn(this.timetable, live, wanted) }];
    if (spans.push(span) > KEPT_SPANS) spans.shift();
    return span.runs;
  }

  private keptFor(live: RoutedLiveRuns): Kept {
    const { timetable } = this;
    let kept = this.kept.get(live);
    if (!kept) {
      const spans = (live.laidOut?.spans ?? []).map(({ runs, times, ...span }) => {
        const side = { ...(span.sign > 0 ? timetable.forward : timetable.mirrored), ...times };
        return { ...span, runs: { timetable, side, ...runs } };
      });
      this.kept.set(live, (kept = { ...(live.laidOut ?? reachOf(live)), spans }));
    }
    return kept;
  }
}
