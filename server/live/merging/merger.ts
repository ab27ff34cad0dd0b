import { AddedTrips } from '../../feeds/gtfs-realtime/added-trips';
import { readLiveFeed } from '../../feeds/gtfs-realtime/read-live-feed';
import { TripFinder } from '../../feeds/gtfs-realtime/trip-finder';
import type { LiveMessage } from '../../feeds/live/message';
import { ScheduleNames } from '../../feeds/live/schedule-names';
import { unpacked } from '../../feeds/live/unpacked';
import { JourneyFinder } from '../../feeds/siri/journey-finder';
import { readSiri } from '../../feeds/siri/read-siri';
import type { Alert, Subject } from '../../model/alerts';
import {
  blankRun,
  endOf,
  hasDelays,
  isAltered,
  type ReportedRun,
  runKey,
  startOf,
  withoutDelays,
} from '../../model/live';
import type { Schedule } from '../../model/schedule';
import { buildTimetable } from '../../routing/transit/timetable/build-timetable';
import type { Footpaths, Timetable } from '../../routing/transit/timetable/timetable';
import { type SharedValue, SharedValueWriter } from '../../shared-value';
import type { LiveFormat } from '../live-source';
import { ALERT_LIFE_SEC, DELAY_LIFE_SEC } from '../lives';
import { AlertIndex } from '../overlay/alert-index';
import { type Extension, extensionOf } from '../overlay/extension';
import { type OverlayData, overlayData } from '../overlay/overlay';
import { Fleet } from '../vehicles/fleet';
import { Changes } from './changes';

export interface Delivery {
  /** Numbers the source. */
  source: number;
  format: LiveFormat;
  feed: number;
  bytes: Uint8Array;
  now: number;
}

/** Where each run's vehicle was last seen, by `runKey`. */
type Sightings = Record<'key' | 'lat' | 'lon' | 'recordedAt' | 'isFull', Float64Array>;

/** All that is known at one instant, as plain data. */
export interface LiveState {
  at: number;
  overlay: OverlayData;
  alerts: Alert[];
  sightings: Sightings;
  /** The trips that have really changed since the state before. */
  changed: Int32Array;
  extension: SharedValue | null;
  /** By source: the time that its newest usable message gave itself. */
  heardAt: ReadonlyMap<number, number>;
}

function problemOf({ reportedAt, runs, unmatched, vehicles, alerts }: LiveMessage, now: number): string | undefined {
  const isOnlyAlerts = runs.length + vehicles.length + unmatched === 0 && alerts.length > 0;
  if (now > reportedAt + (isOnlyAlerts ? ALERT_LIFE_SEC : DELAY_LIFE_SEC)) return 'its data is out of date';
  if (runs.length === 0 && unmatched > 0) return 'none of its trips is in the timetable';
  if (vehicles.length > 0 && vehicles.every((vehicle) => vehicle.runs.length === 0)) {
    return 'none of its vehicles is on a trip of the timetable';
  }
  return undefined;
}

function isInTimetable({ trips, stops, routes }: Subject): boolean {
  const parts = [trips, stops, routes].filter((part) => part !== undefined);
  return parts.length > 0 && parts.every((part) => part.length > 0);
}

/** Delays come from the newer that has any. All else that either says stands, so no source undoes another's cancellation. */
function combined(older: ReportedRun, newer: ReportedRun): ReportedRun {
  const run = {
    ...(hasDelays(newer) || !hasDelays(older) ? newer : older),
    cancelled: older.cancelled || newer.cancelled,
    hidden: older.hidden || newer.hidden,
    skipped: newer.skipped.map((skips, at) => skips | older.skipped[at]),
    assignedStop: newer.assignedStop.map((stop, at) => (stop < 0 ? older.assignedStop[at] : stop)),
  };
  return run.cancelled ? withoutDelays(run) : run;
}

/** Keeps the latest message of each source, and makes one state of them all. It does all of a poll's work but the fetching. */
export class Merger {
  /** With the added trips, once there are any. */
  extended?: Timetable;
  private readonly latest = new Map<number, Omit<LiveMessage, 'vehicles'>>();
  private readonly heardAt = new Map<number, number>();
  private readonly names: ScheduleNames;
  private readonly added: AddedTrips;
  /** When each added trip was last in a message. */
  private readonly listedAt = new Map<number, number>();
  private readonly fleet = new Fleet();
  private readonly changes = new Changes();
  private readonly extensionWriter = new SharedValueWriter<Extension>();
  private closedSince = new Map<string, number>();
  private extension: SharedValue | null = null;

  constructor(
    private readonly timetabled: Schedule,
    private readonly footpaths?: Footpaths,
  ) {
    this.names = new ScheduleNames(timetabled);
    this.added = new AddedTrips(timetabled);
  }

  /** Gives what is wrong with a message that could be read, and rejects one that could not. */
  async read({ source, format, feed, now, ...delivery }: Delivery): Promise<string | undefined> {
    const bytes = await unpacked(delivery.bytes);
    const { vehicles, ...message } =
      format === 'siri'
        ? readSiri(bytes, new JourneyFinder(this.names, feed), now)
        : readLiveFeed(bytes, new TripFinder(this.names, feed), this.added, now);
    // Behind one address there can be several servers, one of them behind the rest.
    const heldAt = this.latest.get(source)?.reportedAt ?? -Infinity;
    const isLatest = message.reportedAt >= heldAt || heldAt > now;
    if (isLatest) this.latest.set(source, message);
    this.fleet.see(this.added.schedule, source, vehicles, now);
    const problem = problemOf({ ...message, vehicles }, now);
    if (isLatest && problem === undefined) this.heardAt.set(source, message.reportedAt);
    return problem;
  }

  state(now: number): LiveState {
    const { timetabled } = this;
    const { schedule } = this.added;
    if (schedule !== (this.extended?.schedule ?? timetabled)) {
      this.extended = buildTimetable(schedule, this.footpaths);
      this.extension = this.extensionWriter.write(extensionOf(timetabled, this.extended));
    }

    const seen = this.fleet.known(schedule, now);
    const runs = this.runsAt(now, seen.runs);
    const alerts = [...this.latest.values()]
      .flatMap((message) => message.alerts)
      .map((alert) => ({ ...alert, subjects: alert.subjects.filter(isInTimetable) }))
      .filter(({ subjects }) => subjects.length > 0);
    const closures = this.closuresOf(alerts);
    const tripsOf = (some: Alert[]): Int32Array => new AlertIndex(schedule, timetabled.trips.count, some).trips();
    const sightings = [...seen.sightings.values()];
    return {
      at: now,
      overlay: overlayData([...runs.values()], closures, tripsOf(closures)),
      alerts: alerts.filter(({ text, reportedAt }) => text && now <= reportedAt + ALERT_LIFE_SEC),
      sightings: {
        key: Float64Array.from(seen.sightings.keys()),
        lat: Float64Array.from(sightings, ({ lat }) => lat),
        lon: Float64Array.from(sightings, ({ lon }) => lon),
        recordedAt: Float64Array.from(sightings, ({ recordedAt }) => recordedAt),
        isFull: Float64Array.from(sightings, ({ isFull }) => Number(isFull)),
      },
      changed: Int32Array.from([...this.changes.tripsOf(runs), ...tripsOf(this.changes.closuresOf(closures))]),
      extension: this.extension,
      heardAt: new Map(this.heardAt),
    };
  }

  /** A closure with no start began when it was first heard of, so it cancels nothing that has already run. */
  private closuresOf(alerts: readonly Alert[]): Alert[] {
    const before = this.closedSince;
    this.closedSince = new Map();
    return alerts.flatMap((alert) => {
      if (alert.closedIn.length === 0) return [];
      const key = JSON.stringify(alert.subjects);
      const since = before.get(key) ?? alert.reportedAt;
      this.closedSince.set(key, since);
      return {
        ...alert,
        text: '',
        closedIn: alert.closedIn.map(({ from, until }) => ({ from: from > -Infinity ? from : since, until })),
      };
    });
  }

  /** An operator's own predictions come before those worked out from positions. */
  private runsAt(now: number, fromPositions: ReadonlyMap<number, ReportedRun>): Map<number, ReportedRun> {
    const { schedule } = this.added;
    const runs = new Map(fromPositions);
    const reported = [...this.latest.values()]
      .flatMap((message) => message.runs)
      .sort((a, b) => a.reportedAt - b.reportedAt);
    const listed = new Set<number>();
    for (const each of reported) {
      // An added trip's calls may have been changed since by another source.
      if (each.skipped.length !== schedule.trips.callCount[each.trip]) continue;
      const key = runKey(each.trip, each.day);
      listed.add(key);
      const hasLapsed = now > each.reportedAt + DELAY_LIFE_SEC;
      if (hasLapsed && !isAltered(each)) continue;
      const [older, run] = [runs.get(key), hasLapsed ? withoutDelays(each) : each];
      runs.set(key, older ? combined(older, run) : run);
    }
    for (const name of this.added.runs()) {
      const key = runKey(name.trip, name.day);
      if (listed.has(key)) this.listedAt.set(name.trip, now);
      // A feed drops a trip that is over, but one that it drops before it is halfway has been withdrawn.
      else if ((this.listedAt.get(name.trip) ?? -Infinity) < (startOf(schedule, name) + endOf(schedule, name)) / 2) {
        runs.set(key, { ...blankRun(schedule, name, now), cancelled: true, hidden: true });
      }
    }
    return runs;
  }
}
