import { blankRun, NO_DATA, type ReportedRun, type RunName, startOf } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { positionsOf } from './call-finder';
import { given, givenInstant, type StopUpdateMessage, TripUpdate, type TripUpdateMessage } from './message';
import type { TripFinder } from './trip-finder';

const { SKIPPED, NO_DATA: UNREPORTED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Anything more is a wrong date or unit in the feed, and not a late bus. */
const MAX_DELAY_SEC = 12 * 3600;

/** An arrival or a departure. */
interface Event {
  dueAt: number;
  /** What the feed itself says. */
  stated: number | null;
  delaySec: number | null;
}

function believable(delaySec: number | null): number | null {
  return delaySec !== null && Math.abs(delaySec) <= MAX_DELAY_SEC ? delaySec : null;
}

function delayOf(event: StopUpdateMessage['arrival'], dueAt: number): number | null {
  const time = givenInstant(event, 'time');
  return believable(time === null ? given(event, 'delay') : time - dueAt);
}

/** No vehicle goes back in time. Delays that were only carried forward give way, and those of the feed never do. */
function putInOrder(events: readonly Event[]): void {
  const known = events.filter((event): event is Event & { delaySec: number } => event.delaySec !== null);
  const timeOf = ({ dueAt, delaySec }: (typeof known)[number]): number => dueAt + delaySec;
  for (let at = known.length - 2; at >= 0; at--) {
    const [event, next] = [known[at], known[at + 1]];
    if (event.stated === null && timeOf(event) > timeOf(next)) event.delaySec = next.delaySec;
  }
  for (let at = 1; at < known.length; at++) {
    const [before, event] = [known[at - 1], known[at]];
    if (event.stated === null) event.delaySec = Math.max(event.delaySec, timeOf(before) - event.dueAt);
  }
}

/** A timetabled wait holds an early vehicle, and is cut short by a late one if the next report shows time made up. */
function afterWait(arrivalDelaySec: number, waitSec: number, later: readonly Event[]): number {
  const nextSec = later.find(({ stated }) => stated !== null)?.stated ?? Infinity;
  return Math.max(0, arrivalDelaySec - waitSec, Math.min(arrivalDelaySec, nextSec));
}

/** A delay carries forward, past skipped stops, until another is given or the feed says that it has no data. */
export function readRun(
  finder: TripFinder,
  schedule: Schedule,
  name: RunName,
  message: TripUpdateMessage,
  reportedAt: number,
): ReportedRun {
  const { trips, calls, stops } = schedule;
  const { names, feed } = finder;
  const run = blankRun(schedule, name, reportedAt);
  const first = trips.firstCall[name.trip];
  const startAt = startOf(schedule, name);
  const events = Array.from({ length: 2 * run.skipped.length }, (_, at): Event => {
    const dueAt = startAt + (at % 2 === 0 ? calls.arriveSec : calls.departSec)[first + (at >> 1)];
    return { dueAt, stated: null, delaySec: null };
  });
  const unreported = new Set<number>();

  const updates = message.stopTimeUpdate ?? [];
  positionsOf(finder, schedule, name, updates, reportedAt).forEach((position, index) => {
    if (position === NONE) return;
    const { scheduleRelationship, stopTimeProperties, stopId, ...update } = updates[index];
    if (scheduleRelationship === SKIPPED) run.skipped[position] = 1;
    else if (scheduleRelationship === UNREPORTED) unreported.add(position);
    else {
      const [arrival, departure] = [events[2 * position], events[2 * position + 1]];
      arrival.stated = delayOf(update.arrival, arrival.dueAt) ?? arrival.stated;
      departure.stated = delayOf(update.departure, departure.dueAt) ?? departure.stated;
    }
    const usual = calls.stop[first + position];
    const assignedId = stopTimeProperties?.assignedStopId || stopId;
    const assigned = assignedId === stops.id[usual] ? NONE : names.stop(feed, assignedId);
    if (assigned === NONE || stops.id[assigned] === stops.id[usual] || assigned === stops.parent[usual]) return;
    if (assignedId !== stopId || names.stationOf(assigned) === names.stationOf(usual))
      run.assignedStop[position] = assigned;
  });

  let carried = believable(given(message, 'delay'));
  for (let position = 0; position < run.skipped.length; position++) {
    const [arrival, departure] = [events[2 * position], events[2 * position + 1]];
    if (unreported.has(position)) carried = null;
    const waitSec = departure.dueAt - arrival.dueAt;
    arrival.delaySec = arrival.stated ?? (waitSec > 0 ? (carried ?? departure.stated) : (departure.stated ?? carried));
    carried = departure.stated ?? arrival.delaySec;
    if (departure.stated === null && arrival.stated !== null && waitSec > 0) {
      carried = afterWait(arrival.stated, waitSec, events.slice(2 * position + 2));
    }
    departure.delaySec = carried;
  }
  putInOrder(events);
  events.forEach(({ delaySec }, at) => {
    (at % 2 === 0 ? run.arriveDelaySec : run.departDelaySec)[at >> 1] = delaySec ?? NO_DATA;
  });
  return run;
}
