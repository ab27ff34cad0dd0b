import { type LiveRuns, NO_LIVE_RUNS } from '../../../model/live';
import { serviceDayAt } from '../../../model/service-day';
import type { Timetable } from '../timetable/timetable';
import { type LiveSide, liveSideOf } from './live-side';
import { type Runs, runsOver } from './runs';

const KEPT_PER_SIDE = 8;

interface SideCache {
  live: LiveSide;
  /** Least recently used first. */
  spans: { firstDay: number; lastDay: number; runs: Runs }[];
}

/** Keeps the runs of the days last searched, for as long as the live data that they were made with is in use. */
export class RunsCache {
  private readonly sides = {
    forward: new WeakMap<LiveRuns, SideCache>(),
    mirrored: new WeakMap<LiveRuns, SideCache>(),
  };

  constructor(private readonly timetable: Timetable) {}

  /** Every run that is on the road at some moment from one instant to another. */
  between(from: number, until: number, sign: 1 | -1, liveRuns: LiveRuns = NO_LIVE_RUNS): Runs {
    const { live, spans } = this.sideCache(sign, liveRuns.size > 0 ? liveRuns : NO_LIVE_RUNS);
    const { schedule, workings } = this.timetable;
    const lastDay = serviceDayAt(schedule.timeZone, until + live.driftSec);
    const lastEnded = serviceDayAt(schedule.timeZone, from - workings.lastEndSec - live.driftSec - 1);
    const firstDay = Math.min(lastEnded + 1, lastDay);

    const kept = spans.findLastIndex((span) => span.firstDay <= firstDay && span.lastDay >= lastDay);
    const [span] =
      kept >= 0
        ? spans.splice(kept, 1)
        : [{ firstDay, lastDay, runs: runsOver(this.timetable, live, sign, firstDay, lastDay) }];
    if (spans.push(span) > KEPT_PER_SIDE) spans.shift();
    return span.runs;
  }

  private sideCache(sign: 1 | -1, liveRuns: LiveRuns): SideCache {
    const caches = sign > 0 ? this.sides.forward : this.sides.mirrored;
    const cache = caches.get(liveRuns) ?? { live: liveSideOf(this.timetable, sign < 0, liveRuns), spans: [] };
    caches.set(liveRuns, cache);
    return cache;
  }
}
