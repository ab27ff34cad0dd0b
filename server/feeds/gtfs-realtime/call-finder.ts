import { type RunName, startOf } from '../../model/live';
import { NONE, type Schedule } from '../../model/schedule';
import { narrowed } from '../live/schedule-names';
import { given, givenInstant, type StopUpdateMessage } from './message';
import type { TripFinder } from './trip-finder';

/** Feeds keep a call for a little while after the vehicle has left it. */
const JUST_PASSED_SEC = 5 * 60;

/** When an update says that its call is timetabled, if it does. */
export function scheduledAt(event: StopUpdateMessage['arrival']): number | null {
  const [time, delay] = [givenInstant(event, 'time'), given(event, 'delay')];
  return givenInstant(event, 'scheduledTime') ?? (time !== null && delay !== null ? time - delay : null);
}

/**
 * For each update, the position of the call that it names, or `NONE`. It may name a stop by its id, its code, its
 * station or another of the station's platforms. A sequence number is exact on a loop, but some feeds number their
 * updates differently from their timetables, so it gives way to a stop that the trip has elsewhere.
 */
export function positionsOf(
  { names, feed }: TripFinder,
  schedule: Schedule,
  run: RunName,
  updates: readonly StopUpdateMessage[],
  now: number,
): number[] {
  const { trips, calls, stops } = schedule;
  const first = trips.firstCall[run.trip];
  const all = Array.from({ length: trips.callCount[run.trip] }, (_, position) => position);
  const startAt = startOf(schedule, run);
  const dueAt = (position: number): number => startAt + calls.departSec[first + position];

  const callsAt = (stopId: string | null | undefined): number[] => {
    const exact = stopId ? all.filter((position) => stops.id[calls.stop[first + position]] === stopId) : [];
    const stop = exact.length > 0 ? NONE : names.stop(feed, stopId);
    if (stop === NONE) return exact;
    return all.filter((position) => names.stationOf(calls.stop[first + position]) === names.stationOf(stop));
  };
  const candidates = updates.map((update) => {
    const sequence = given(update, 'stopSequence');
    const isNumbered = (position: number): boolean => calls.sequence[first + position] === sequence;
    const atStop = callsAt(update.stopId);
    if (atStop.length > 0) return narrowed(atStop, isNumbered);
    const numbered = all.filter(isNumbered);
    if (numbered.length > 0 || update.stopId) return numbered;
    const [arriveAt, departAt] = [scheduledAt(update.arrival), scheduledAt(update.departure)];
    const timed = all.filter((at) => dueAt(at) === departAt || startAt + calls.arriveSec[first + at] === arriveAt);
    return timed.length === 1 ? timed : [];
  });

  // A stop that is visited twice is placed by the updates around it, and then by the clock.
  let last = NONE;
  return candidates.map((own, index) => {
    if (own.length < 2) return own.length === 0 ? NONE : (last = own[0]);
    const before = candidates
      .slice(index + 1)
      .reduceRight((limit, later) => later.findLast((position) => position < limit) ?? limit, Infinity);
    const possible = narrowed(own, (position) => position > last && position < before);
    const event = updates[index].departure ?? updates[index].arrival;
    const time = scheduledAt(event) ?? givenInstant(event, 'time');
    if (time !== null) possible.sort((a, b) => Math.abs(dueAt(a) - time) - Math.abs(dueAt(b) - time));
    const isToCome = (position: number): boolean =>
      dueAt(position) + (given(event, 'delay') ?? 0) >= now - JUST_PASSED_SEC;
    return (last = (time === null ? narrowed(possible, isToCome) : possible)[0]);
  });
}
