import type { RealtimeUpdate } from '@/lib/domain/journey/realtime';
import type { VehiclePosition, VehicleQuery } from '@/lib/domain/journey/vehicle-position';

import { append } from '../model/groups';
import { endOf, knownDelay, type ReportedRun, runKey, type RunName, startOf } from '../model/live';
import { dateOfDay, dayOfDate, NONE, runsOn, type Schedule } from '../model/schedule';
import { DAY_SEC, serviceDayAt } from '../model/service-day';
import type { LiveView } from './live-view';
import { DELAY_LIFE_SEC } from './lives';

/** A cancellation may be announced days ahead. */
const DAYS_AHEAD = 7;

/** The trips with an id, in any feed. A trip that repeats has one for each departure. */
export class TripIds {
  private readonly timetabled = new Map<string, number[]>();

  constructor(private readonly ids: readonly string[]) {
    ids.forEach((id, trip) => append(this.timetabled, id, trip));
  }

  find({ trips }: Schedule, id: string): number[] {
    const found = [...(this.timetabled.get(id) ?? [])];
    for (let added = this.ids.length; added > 0 && added < trips.count; added++)
      if (trips.id[added] === id) found.push(added);
    return found;
  }
}

function instant(seconds: number): string {
  return new Date(seconds * 1000).toISOString();
}

function lines(texts: readonly string[]): string {
  return [...new Set(texts)].join('\n');
}

function operatorOf({ trips, routes, agencies }: Schedule, trip: number): string {
  return agencies[routes[trips.route[trip]].agency].operatorId;
}

function updatesOfRun(
  { schedule, alerts }: LiveView,
  name: RunName,
  run: ReportedRun | undefined,
  leavingAt?: readonly number[],
): RealtimeUpdate[] {
  const { trips, calls, stops } = schedule;
  const updates: RealtimeUpdate[] = [];
  const start = startOf(schedule, name);

  for (let position = 0; position < trips.callCount[name.trip]; position++) {
    const call = trips.firstCall[name.trip] + position;
    if (leavingAt && !leavingAt.includes(start + calls.departSec[call])) continue;
    const notices = alerts.noticesAt(name, position);
    const assigned = run?.assignedStop[position] ?? NONE;
    const platform = assigned === NONE ? undefined : stops.platform[assigned] || undefined;
    const moved = assigned === NONE || platform ? [] : [`It calls at ${stops.name[assigned]} instead.`];
    const delaySec = knownDelay(run?.departDelaySec[position]);
    const [cancelled, skipped] = [run?.cancelled ?? false, run?.skipped[position] === 1];
    const alertText = lines([...moved, ...notices.map(({ alert }) => alert.text)]) || null;
    if (delaySec === null && !cancelled && !skipped && !alertText && !platform) continue;
    // One literal: spreading parts into it takes V8 ten times as long.
    updates.push({
      tripId: trips.id[name.trip],
      operatorId: operatorOf(schedule, name.trip),
      serviceDate: dateOfDay(name.day),
      stopId: stops.id[calls.stop[call]],
      departAt: instant(start + calls.departSec[call]),
      delaySec,
      arrivalDelaySec: knownDelay(run?.arriveDelaySec[position]),
      cancelled,
      skipped,
      platform,
      alertText,
      stopAlertText:
        lines([...moved, ...notices.filter((each) => each.isAboutStop).map(({ alert }) => alert.text)]) || undefined,
      receivedAt: instant((run ?? notices[0].alert).reportedAt),
    });
  }
  return updates;
}

/** A row for each call of which something is known. Unless days are named, alerts are given for the next 24 hours. */
export function updatesOfTrip(
  view: LiveView,
  trip: number,
  now: number,
  days?: readonly number[],
  leavingAt?: readonly number[],
): RealtimeUpdate[] {
  const { schedule } = view;
  const today = serviceDayAt(schedule.timeZone, now);
  return (days ?? Array.from({ length: DAYS_AHEAD + 3 }, (_, index) => today - 2 + index)).flatMap((day) => {
    const name = { trip, day };
    const run = runsOn(schedule.services, schedule.trips.service[trip], day) ? view.runs.get(runKey(trip, day)) : null;
    const isSoon = days !== undefined || (endOf(schedule, name) >= now && startOf(schedule, name) <= now + DAY_SEC);
    const isWanted = run ? !(run.hidden && run.cancelled) : run !== null && isSoon;
    return isWanted ? updatesOfRun(view, name, run ?? undefined, leavingAt) : [];
  });
}

/** Of the run that a leg rides, which its first stop and time tell from others with its id. */
export function vehicleOf(
  { schedule, state, runs }: LiveView,
  named: readonly number[],
  query: VehicleQuery,
  now: number,
): VehiclePosition | null {
  const { trips, calls, stops } = schedule;
  const day = dayOfDate(query.serviceDate);
  for (const trip of named) {
    const key = runKey(trip, day);
    const row = state?.sightings.key.indexOf(key) ?? NONE;
    if (!state || row === NONE || operatorOf(schedule, trip) !== query.operatorId || runs.get(key)?.cancelled) continue;
    const first = trips.firstCall[trip];
    const departSec = Date.parse(query.departAt) / 1000 - startOf(schedule, { trip, day });
    const isRidden = calls.stop
      .subarray(first, first + trips.callCount[trip])
      .some((stop, position) => stops.id[stop] === query.stopId && calls.departSec[first + position] === departSec);
    const { lat, lon, recordedAt, isFull } = state.sightings;
    if (isRidden && now <= recordedAt[row] + DELAY_LIFE_SEC) {
      return { lat: lat[row], lon: lon[row], recordedAt: instant(recordedAt[row]), isFull: isFull[row] === 1 };
    }
  }
  return null;
}
