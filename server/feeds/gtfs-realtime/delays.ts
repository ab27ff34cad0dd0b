import { type LiveRun, NO_DATA } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { given, givenInstant, type StopUpdateMessage, TripUpdate, type TripUpdateMessage } from './message';

const { SKIPPED, NO_DATA: UNREPORTED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Anything more is a wrong date or unit in the feed, and not a late bus. */
const MAX_DELAY_SEC = 12 * 3600;

export type CallReports = Pick<LiveRun, 'arriveDelaySec' | 'departDelaySec' | 'skipped'>;

/**
 * A sequence number is exact on a loop, but some feeds number their updates differently from their timetables.
 * So it gives way to a stop id that the trip has elsewhere.
 */
function positionOf({ trips, calls, stops }: Schedule, trip: number, update: StopUpdateMessage, from: number): number {
  const first = trips.firstCall[trip];
  const sequence = given(update, 'stopSequence');
  let bySequence = NONE;
  let byStop = NONE;
  for (let position = from; position < trips.callCount[trip]; position++) {
    const isStop = stops.id[calls.stop[first + position]] === update.stopId;
    if (calls.sequence[first + position] === sequence) {
      if (isStop || !update.stopId) return position;
      bySequence = position;
    }
    if (isStop && byStop === NONE) byStop = position;
  }
  return byStop === NONE ? bySequence : byStop;
}

function updatesByPosition(
  schedule: Schedule,
  trip: number,
  updates: readonly StopUpdateMessage[],
): Map<number, StopUpdateMessage> {
  const found = new Map<number, StopUpdateMessage>();
  let from = 0;
  for (const update of updates.toSorted((a, b) =>
    a.stopSequence && b.stopSequence ? a.stopSequence - b.stopSequence : 0,
  )) {
    const position = positionOf(schedule, trip, update, from);
    if (position === NONE) continue;
    found.set(position, update);
    from = position + 1;
  }
  return found;
}

function believable(delaySec: number | null): number | null {
  return delaySec !== null && Math.abs(delaySec) <= MAX_DELAY_SEC ? delaySec : null;
}

function delayOf(event: StopUpdateMessage['arrival'], scheduledAt: number): number | null {
  const time = givenInstant(event, 'time');
  return believable(time === null ? given(event, 'delay') : time - scheduledAt);
}

/** A delay carries forward, past skipped stops, until another is given or the feed says that it has no data. */
export function callReports(
  schedule: Schedule,
  trip: number,
  startAt: number,
  message: TripUpdateMessage,
): CallReports {
  const { trips, calls } = schedule;
  const count = trips.callCount[trip];
  const updates = updatesByPosition(schedule, trip, message.stopTimeUpdate ?? []);
  const reports = {
    arriveDelaySec: new Int32Array(count).fill(NO_DATA),
    departDelaySec: new Int32Array(count).fill(NO_DATA),
    skipped: new Uint8Array(count),
  };

  let carried = believable(given(message, 'delay'));
  let leftAt = -Infinity;
  for (let position = 0; position < count; position++) {
    const arriveAt = startAt + calls.arriveSec[trips.firstCall[trip] + position];
    const departAt = startAt + calls.departSec[trips.firstCall[trip] + position];
    const update = updates.get(position);
    let arrival = carried;
    if (update?.scheduleRelationship === SKIPPED) reports.skipped[position] = 1;
    else if (update?.scheduleRelationship === UNREPORTED) arrival = carried = null;
    else if (update) {
      const departure = delayOf(update.departure, departAt);
      arrival = delayOf(update.arrival, arriveAt) ?? carried ?? departure;
      carried = departure ?? arrival;
    }
    if (arrival === null || carried === null) continue;

    // Predictions are made stop by stop, and can contradict each other. No vehicle goes back in time.
    const reachedAt = Math.max(leftAt, Math.min(arriveAt + arrival, departAt + carried));
    const leavesAt = Math.max(reachedAt, departAt + carried);
    reports.arriveDelaySec[position] = reachedAt - arriveAt;
    reports.departDelaySec[position] = leavesAt - departAt;
    leftAt = leavesAt;
  }
  return reports;
}
