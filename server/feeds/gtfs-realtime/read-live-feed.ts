import { LIVE_DATA_LIFE_MS } from '@/lib/domain/journey/realtime';

import { blankRun, isAltered, type ReportedRun, type RunName, startOf, withoutDelays } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { serviceDayStart } from '../../model/service-day';
import type { LiveMessage } from '../live/message';
import { type AddedTrips, isAdded } from './added-trips';
import { readAlert } from './alerts';
import { positionsOf } from './call-finder';
import { readRun } from './delays';
import { FeedHeader, FeedMessage, givenInstant, TripDescriptor, type TripUpdateMessage } from './message';
import { startNamed, type TripFinder } from './trip-finder';
import { readVehicle } from './vehicles';

const { ADDED, CANCELED, DELETED, REPLACEMENT } = TripDescriptor.ScheduleRelationship;

/** The runs that an update is about: a timetabled one, an added one, or both where the one stands for the other. */
interface Subject {
  usual: RunName | null;
  extra: RunName | null;
}

/** Whether a run's own calls, in their own order, are all that an update lists. */
function keepsToRoute(finder: TripFinder, run: RunName, update: TripUpdateMessage, now: number): boolean {
  const stops = (update.stopTimeUpdate ?? []).map(({ stopId }) => ({ stopId }));
  const positions = positionsOf(finder, finder.names.schedule, run, stops, now);
  return positions.every((position, at) => !stops[at].stopId || position > (positions[at - 1] ?? NONE));
}

function subjectOf(finder: TripFinder, added: AddedTrips, update: TripUpdateMessage, now: number): Subject {
  const { trip } = update;
  const { schedule } = finder.names;
  const usual = finder.find(trip, now);
  if (!isAdded(trip)) return { usual, extra: usual ? null : added.find(finder.feed, trip, now) };
  if (usual && trip.scheduleRelationship === REPLACEMENT) {
    return { usual, extra: keepsToRoute(finder, usual, update, now) ? null : added.add(finder, update, usual, now) };
  }
  // A timetable that is newer than its live system may already have the trip.
  const isTimetabled =
    usual &&
    trip.scheduleRelationship === ADDED &&
    startNamed(trip) === startOf(schedule, usual) - serviceDayStart(schedule.timeZone, usual.day) &&
    finder.names.tripsById.find(finder.feed, trip.tripId).length > 0;
  return isTimetabled ? { usual, extra: null } : { usual: null, extra: added.add(finder, update, null, now) };
}

/** A replacement lists every call that is made, but for those that are long past. */
function asReplaced(
  finder: TripFinder,
  schedule: Schedule,
  name: RunName,
  update: TripUpdateMessage,
  now: number,
): ReportedRun {
  const listed = (update.stopTimeUpdate ?? []).map((call) => (call.stopId ? { ...call, stopSequence: null } : call));
  const run = readRun(finder, schedule, name, { ...update, stopTimeUpdate: listed }, now);
  const made = positionsOf(finder, schedule, name, listed, now).filter((position) => position !== NONE);
  const { departSec } = schedule.calls;
  const first = schedule.trips.firstCall[name.trip];
  for (let position = 0; listed.length > 0 && position < run.skipped.length; position++) {
    const isPast = position < made[0] && startOf(schedule, name) + departSec[first + position] < now;
    if (!made.includes(position) && !isPast) run.skipped[position] = 1;
  }
  return run;
}

function runsOf(
  finder: TripFinder,
  schedule: Schedule,
  update: TripUpdateMessage,
  { usual, extra }: Subject,
  feedAt: number,
): ReportedRun[] {
  const relationship = update.trip.scheduleRelationship;
  const predictedAt = Math.min(givenInstant(update, 'timestamp') ?? feedAt, feedAt);
  const read = (name: RunName): ReportedRun => {
    if (relationship === CANCELED || relationship === DELETED) {
      return { ...blankRun(schedule, name, feedAt), cancelled: true, hidden: relationship === DELETED };
    }
    const run =
      relationship === REPLACEMENT && name === usual
        ? { ...asReplaced(finder, schedule, name, update, predictedAt), hidden: extra !== null }
        : readRun(finder, schedule, name, update, predictedAt);
    // A prediction ages, but the rest is as fresh as the message that repeats it.
    const isOld = feedAt - predictedAt > LIVE_DATA_LIFE_MS / 1000;
    return isOld && isAltered(run) ? { ...withoutDelays(run), reportedAt: feedAt } : run;
  };
  return [usual, extra].filter((name) => name !== null).map(read);
}

function decode(bytes: Uint8Array): ReturnType<typeof FeedMessage.decode> {
  try {
    return FeedMessage.decode(bytes);
  } catch {
    throw new Error('it is not a GTFS-Realtime message');
  }
}

/** Reads the trip updates, vehicle positions and alerts of one GTFS-Realtime message. Its extra trips go into `added`. */
export function readLiveFeed(bytes: Uint8Array, finder: TripFinder, added: AddedTrips, now: number): LiveMessage {
  const { header, entity } = decode(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('it holds only changes (DIFFERENTIAL), and a full dataset is needed');
  }
  const reportedAt = Math.min(givenInstant(header, 'timestamp') ?? now, now);
  const entities = entity.filter(({ isDeleted }) => !isDeleted);
  const updates = entities.flatMap(({ tripUpdate }) => tripUpdate ?? []);
  const subjects = updates.map((update) => subjectOf(finder, added, update, reportedAt));
  return {
    reportedAt,
    runs: updates.flatMap((update, at) => runsOf(finder, added.schedule, update, subjects[at], reportedAt)),
    vehicles: entities.flatMap(
      ({ id, vehicle }) => (vehicle && readVehicle(finder, added, id, vehicle, reportedAt)) ?? [],
    ),
    alerts: entities.flatMap(({ alert }) => (alert ? readAlert(finder, added, alert, reportedAt) : [])),
    unmatched: subjects.filter(({ usual, extra }) => !usual && !extra).length,
  };
}
