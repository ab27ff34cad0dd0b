import { setTimeout as sleep } from 'node:timers/promises';

import type { BaseLogger } from 'pino';

import type { RealtimeUpdate } from '@/lib/domain/journey/realtime';
import type { VehiclePosition, VehicleQuery } from '@/lib/domain/journey/vehicle-position';

import type { Clock } from '../clock';
import { describeSource } from '../feeds/source';
import type { LiveRuns, ReportedRun, RunName } from '../model/live';
import type { Schedule } from '../model/schedule';
import type { Footpaths, Timetable } from '../routing/transit/timetable/timetable';
import type { LiveSource } from './live-source';
import { LiveView } from './live-view';
import { Merger } from './merging/merger';
import { MergerThread, type Published, type ThreadData } from './merging/merger-thread';
import { ExtensionReader, type PostedLive } from './overlay/search-live';
import { TripIds, updatesOfTrip, vehicleOf } from './replies';

const POLL_EVERY_SEC = 30;
/** What the other sources have said waits this long for a slow one. */
const PATIENCE_MS = 2000;

export interface LiveFeedsOptions {
  schedule: Schedule;
  sources: readonly LiveSource[];
  clock: Clock;
  log: Pick<BaseLogger, 'warn' | 'info'>;
  /** For changing to and from added trips. */
  footpaths?: Footpaths;
  /** With it, messages are read in a thread of their own. */
  snapshot?: ThreadData;
}

/** Polls the live feeds of one network, and answers for what they say. */
export class LiveFeeds {
  private readonly merger: Merger | MergerThread | undefined;
  private readonly extension: ExtensionReader;
  private readonly tripIds: TripIds;
  private readonly problems = new Map<LiveSource | undefined, string>();
  private readonly reading = new Map<LiveSource, Promise<void>>();
  private changed = new Set<string>();
  private view: LiveView;
  private timer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly options: LiveFeedsOptions) {
    const { schedule, sources, snapshot, footpaths } = options;
    const stray = sources.find(({ feedId }) => !schedule.feedIds.includes(feedId));
    if (stray) throw new Error(`Live data is given for "${stray.feedId}", but no timetable has that id.`);
    if (sources.length > 0) {
      this.merger = snapshot
        ? new MergerThread(snapshot, (error) => this.report(undefined, error.message))
        : new Merger(schedule, footpaths);
    }
    this.extension = new ExtensionReader(schedule);
    this.tripIds = new TripIds(sources.length > 0 ? schedule.trips.id : []);
    this.view = new LiveView(schedule, undefined, undefined, this.now());
  }

  start(): void {
    void this.poll();
    this.timer ??= setInterval(() => void this.poll(), 1000 * POLL_EVERY_SEC).unref();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.isStopped = true;
    if (this.merger instanceof MergerThread) await this.merger.close();
  }

  /** Reads every source once. It never rejects, and a slow source holds up no other. */
  async poll(): Promise<void> {
    const { merger, reading } = this;
    if (!merger) return;
    for (const source of this.options.sources) {
      if (!reading.has(source))
        reading.set(
          source,
          this.read(source, merger).finally(() => reading.delete(source)),
        );
    }
    const all = Promise.all(reading.values());
    if (await Promise.race([all.then(() => false), sleep(PATIENCE_MS, true, { ref: false })]))
      await this.publish(merger);
    await all;
    await this.publish(merger);
  }

  /** The same object until the next poll. */
  runs(): LiveRuns<ReportedRun> {
    return this.current().runs;
  }

  /** The network's timetable with the trips that live data has added, or nothing while there are none. */
  timetable(): Timetable | undefined {
    return this.view.timetable;
  }

  /** What the trips of `runs` are indexes into: the network's schedule, with any added trips after its own. */
  schedule(): Schedule {
    return this.view.schedule;
  }

  /** The same for a search thread. Null unless a thread reads the messages. */
  posted(): PostedLive | null {
    const { state, runs } = this.current();
    return state?.forSearches ? { data: state.forSearches, extension: state.extension, asOf: runs.asOf } : null;
  }

  /** The alerts in force at one of a run's calls, counted from 0. */
  noticesAt(run: RunName, position: number): string[] {
    return [
      ...new Set(
        this.current()
          .alerts.noticesAt(run, position)
          .map(({ alert }) => alert.text),
      ),
    ];
  }

  /** Those about a stop or its station, whatever calls there. */
  noticesOfStop(stop: number, instant: number): string[] {
    return [
      ...new Set(
        this.current()
          .alerts.ofStop(stop, instant)
          .map(({ text }) => text),
      ),
    ];
  }

  /**
   * The ids of the trips that have really changed since this was last called, on any day: cancelled or put back, a call
   * lost or moved, a delay a minute greater or less, or live data begun or lapsed. A new network starts with all its news.
   */
  takeChanged(): Set<string> {
    const { changed } = this;
    this.changed = new Set();
    return changed;
  }

  /**
   * When every source of a trip's timetable last spoke. Their silence about the trip is no newer than that. It goes by
   * the messages' own times, since one that was read later, through a cache or by another instance, may be the older.
   */
  heardAtMs(tripId: string): number {
    const { schedule, state } = this.view;
    const feedIds = this.tripIds
      .find(schedule, tripId)
      .map((trip) => schedule.feedIds[schedule.routes[schedule.trips.route[trip]].feed]);
    const times = this.options.sources.flatMap(({ feedId }, source) =>
      feedIds.includes(feedId) ? (state?.heardAt.get(source) ?? 0) : [],
    );
    return times.length > 0 ? 1000 * Math.min(...times) : 0;
  }

  /** Of some service days, or else of the runs about now. `leavingAt` keeps only the calls timetabled for those seconds. */
  updates(tripIds: readonly string[], days?: readonly number[], leavingAt?: readonly number[]): RealtimeUpdate[] {
    const view = this.current();
    return tripIds
      .flatMap((id) => this.tripIds.find(view.schedule, id))
      .flatMap((trip) => updatesOfTrip(view, trip, this.now(), days, leavingAt));
  }

  vehicle(query: VehicleQuery): VehiclePosition | null {
    const view = this.current();
    return vehicleOf(view, this.tripIds.find(view.schedule, query.tripId), query, this.now());
  }

  private now(): number {
    return Math.floor(this.options.clock.now().getTime() / 1000);
  }

  /** Each poll lets old data lapse. Only if polls stop is it done here. */
  private current(): LiveView {
    const { state, timetable, runs } = this.view;
    const now = this.now();
    if (state && now > state.at + 2 * POLL_EVERY_SEC && now > runs.asOf && now > this.view.staleAt) {
      this.view = new LiveView(this.options.schedule, timetable, state, now);
    }
    return this.view;
  }

  private async read(source: LiveSource, merger: Merger | MergerThread): Promise<void> {
    const { sources, schedule } = this.options;
    const { feedId, format = 'gtfs-realtime', location } = source;
    const from = { source: sources.indexOf(source), format, feed: schedule.feedIds.indexOf(feedId) };
    try {
      const problem =
        location && merger instanceof MergerThread
          ? await merger.fetch({ ...from, location, now: this.now() })
          : await merger.read({ ...from, bytes: await source.read(), now: this.now() });
      this.report(source, problem);
    } catch (error) {
      this.report(source, error instanceof Error ? error.message : String(error));
    }
  }

  private async publish(merger: Merger | MergerThread): Promise<void> {
    try {
      const state: Published = await merger.state(this.now());
      this.view = new LiveView(this.options.schedule, this.extension.read(state.extension), state, state.at);
      for (const trip of state.changed) this.changed.add(this.view.schedule.trips.id[trip]);
      this.report(undefined, undefined);
    } catch (error) {
      this.report(undefined, String(error));
    }
  }

  /** Logs a problem once, and its end. One with no source is the merger's own. */
  private report(source: LiveSource | undefined, problem: string | undefined): void {
    const { log } = this.options;
    if (this.isStopped || problem === this.problems.get(source)) return;
    const about = { feedId: source?.feedId, source: source?.location && describeSource(source.location) };
    if (problem === undefined) {
      this.problems.delete(source);
      log.info(about, 'live feed is back');
    } else {
      this.problems.set(source, problem);
      log.warn({ ...about, problem }, 'live feed is not usable');
    }
  }
}
