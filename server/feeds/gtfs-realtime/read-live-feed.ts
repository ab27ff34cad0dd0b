import { LIVE_DATA_LIFE_MS } from '@/lib/domain/journey/realtime';

import { type LiveRun, NO_DATA } from '../../model/live';
import { type Alert, readAlert } from './alerts';
import { callReports } from './delays';
import { FeedHeader, FeedMessage, givenInstant, TripDescriptor, type TripUpdateMessage } from './message';
import type { TripFinder } from './trip-finder';

const { SCHEDULED, CANCELED, DELETED } = TripDescriptor.ScheduleRelationship;

export interface ReportedRun extends LiveRun {
  /** Gone from searches like a cancelled run, but the operator asks that it not be announced. */
  hidden: boolean;
  /** In seconds since the epoch, as are the other times here. */
  reportedAt: number;
}

export interface LiveFeed {
  reportedAt: number;
  runs: ReportedRun[];
  alerts: Alert[];
  /** Trip updates for runs that the timetable lacks, extra services among them. */
  unmatched: number;
}

export function staleAt({ reportedAt }: { reportedAt: number }): number {
  return reportedAt + LIVE_DATA_LIFE_MS / 1000;
}

function readRun(
  finder: TripFinder,
  feed: number,
  update: TripUpdateMessage,
  feedAt: number,
  now: number,
): ReportedRun | null {
  const relationship = update.trip.scheduleRelationship ?? SCHEDULED;
  const name = [SCHEDULED, CANCELED, DELETED].includes(relationship) ? finder.find(feed, update.trip, feedAt) : null;
  if (!name) return null;

  const run: ReportedRun = {
    ...name,
    ...callReports(finder.schedule, name.trip, finder.startOf(name), update),
    cancelled: relationship !== SCHEDULED,
    hidden: relationship === DELETED,
    reportedAt: Math.min(givenInstant(update, 'timestamp') ?? feedAt, feedAt),
  };
  if (!run.cancelled && !run.skipped.includes(1)) return run;

  // A prediction ages, but a cancellation stands for as long as the feed repeats it.
  if (run.cancelled || now > staleAt(run))
    for (const delays of [run.arriveDelaySec, run.departDelaySec]) delays.fill(NO_DATA);
  return { ...run, reportedAt: feedAt };
}

function decode(bytes: Uint8Array): ReturnType<typeof FeedMessage.decode> {
  try {
    return FeedMessage.decode(bytes);
  } catch {
    throw new Error('it is not a GTFS-Realtime message');
  }
}

/** Reads the trip updates and alerts of one GTFS-Realtime message, about the timetable's feed number `feed`. */
export function readLiveFeed(bytes: Uint8Array, finder: TripFinder, feed: number, now: number): LiveFeed {
  const { header, entity: entities } = decode(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('it holds only changes (DIFFERENTIAL), and a full dataset is needed');
  }
  const reportedAt = Math.min(givenInstant(header, 'timestamp') ?? now, now);
  const result: LiveFeed = { reportedAt, runs: [], alerts: [], unmatched: 0 };

  for (const { isDeleted, tripUpdate, alert: alertMessage } of entities) {
    if (isDeleted) continue;
    const run = tripUpdate && readRun(finder, feed, tripUpdate, reportedAt, now);
    const alert = alertMessage && readAlert(finder, feed, alertMessage, reportedAt);
    if (run) result.runs.push(run);
    else if (tripUpdate) result.unmatched++;
    if (alert) result.alerts.push(alert);
  }
  return result;
}
