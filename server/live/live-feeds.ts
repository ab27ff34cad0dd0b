import type { BaseLogger } from 'pino';

import type { RealtimeUpdate } from '@/lib/domain/journey/realtime';

import type { Clock } from '../clock';
import { type LiveFeed, readLiveFeed, type ReportedRun, staleAt } from '../feeds/gtfs-realtime/read-live-feed';
import { TripFinder } from '../feeds/gtfs-realtime/trip-finder';
import { type LiveRuns, runKey } from '../model/live';
import type { Schedule } from '../model/schedule';
import type { LiveSource } from './live-source';
import { type LiveState, updatesOfTrip } from './trip-updates';

const POLL_EVERY_MS = 30_000;

export interface LiveFeedsOptions {
  schedule: Schedule;
  sources: readonly LiveSource[];
  clock: Clock;
  log: Pick<BaseLogger, 'warn' | 'info'>;
}

function freshState(feeds: readonly LiveFeed[], now: number): LiveState & { staleAt: number } {
  const fresh = feeds.filter((feed) => now <= staleAt(feed));
  const runs = new Map<number, ReportedRun>();
  let firstStaleAt = Math.min(...fresh.map(staleAt));
  for (const run of fresh.flatMap((feed) => feed.runs)) {
    const key = runKey(run.trip, run.day);
    if (now > staleAt(run) || run.reportedAt < (runs.get(key)?.reportedAt ?? 0)) continue;
    runs.set(key, run);
    firstStaleAt = Math.min(firstStaleAt, staleAt(run));
  }
  const alerts = fresh.flatMap((feed) => feed.alerts);
  return { runs, alerts, staleAt: firstStaleAt };
}

/** Polls the live feeds of one timetable. A feed that fails keeps its last message until that is too old. */
export class LiveFeeds {
  private readonly latest = new Map<LiveSource, LiveFeed>();
  private readonly problems = new Map<LiveSource, string>();
  private readonly reading = new Map<LiveSource, Promise<void>>();
  private readonly finder: TripFinder | null;
  private state: ReturnType<typeof freshState> | null = null;
  private timer?: NodeJS.Timeout;

  constructor(private readonly options: LiveFeedsOptions) {
    const { schedule, sources } = options;
    const stray = sources.find(({ feedId }) => !schedule.feedIds.includes(feedId));
    if (stray) throw new Error(`Live data is given for "${stray.feedId}", but no timetable has that id.`);
    this.finder = sources.length > 0 ? new TripFinder(schedule) : null;
  }

  start(): void {
    void this.poll();
    this.timer ??= setInterval(() => void this.poll(), POLL_EVERY_MS).unref();
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  /** Reads every source once. It never rejects, and a slow source holds up no other. */
  async poll(): Promise<void> {
    const { finder, reading } = this;
    if (!finder) return;
    for (const source of this.options.sources) {
      if (!reading.has(source))
        reading.set(
          source,
          this.read(source, finder).finally(() => reading.delete(source)),
        );
    }
    await Promise.all(reading.values());
  }

  /** The same object until a feed is read again or something in it grows too old. */
  runs(): LiveRuns {
    return this.current().runs;
  }

  updates(tripIds: readonly string[]): RealtimeUpdate[] {
    const { finder } = this;
    if (!finder) return [];
    return tripIds.flatMap((tripId) => updatesOfTrip(finder, this.current(), tripId, this.now()));
  }

  private now(): number {
    return Math.floor(this.options.clock.now().getTime() / 1000);
  }

  private current(): LiveState {
    if (!this.state || this.now() > this.state.staleAt) this.state = freshState([...this.latest.values()], this.now());
    return this.state;
  }

  private async read(source: LiveSource, finder: TripFinder): Promise<void> {
    try {
      const feed = readLiveFeed(
        await source.read(),
        finder,
        finder.schedule.feedIds.indexOf(source.feedId),
        this.now(),
      );
      this.latest.set(source, feed);
      this.state = null;
      if (this.now() > staleAt(feed)) this.report(source, 'its data is more than five minutes old');
      else if (feed.runs.length === 0 && feed.unmatched > 0)
        this.report(source, 'none of its trips is in the timetable');
      else this.report(source, undefined);
    } catch (error) {
      this.report(source, error instanceof Error ? error.message : String(error));
    }
  }

  /** Logs a problem once, and its end. */
  private report(source: LiveSource, problem: string | undefined): void {
    const { log } = this.options;
    if (problem === this.problems.get(source)) return;
    if (problem === undefined) {
      this.problems.delete(source);
      log.info({ feedId: source.feedId }, 'live feed is back');
    } else {
      this.problems.set(source, problem);
      log.warn({ feedId: source.feedId, problem }, 'live feed is not usable');
    }
  }
}
