import type { RealtimeUpdate } from '@/lib/domain/journey/realtime';

import { type Alert, alertsOnRun, appliesAt } from '../feeds/gtfs-realtime/alerts';
import type { ReportedRun } from '../feeds/gtfs-realtime/read-live-feed';
import type { RunName, TripFinder } from '../feeds/gtfs-realtime/trip-finder';
import { knownDelay, runKey } from '../model/live';
import { dateOfDay } from '../model/schedule';
import { DAY_SEC, serviceDayAt } from '../model/service-day';

/** A cancellation may be announced days ahead. */
const DAYS_AHEAD = 7;

export interface LiveState {
  runs: ReadonlyMap<number, ReportedRun>;
  alerts: readonly Alert[];
}

function instant(seconds: number): string {
  return new Date(seconds * 1000).toISOString();
}

function updatesOfRun(
  finder: TripFinder,
  state: LiveState,
  name: RunName,
  run: ReportedRun | undefined,
): RealtimeUpdate[] {
  const { schedule } = finder;
  const { trips, calls, stops, routes, agencies } = schedule;
  const alerts = alertsOnRun(schedule, state.alerts, name);
  const updates: RealtimeUpdate[] = [];

  for (let position = 0; position < trips.callCount[name.trip]; position++) {
    const call = trips.firstCall[name.trip] + position;
    const departAt = finder.startOf(name) + calls.departSec[call];
    const inForce = alerts.filter((alert) => appliesAt(schedule, alert, calls.stop[call], departAt));
    const news = {
      delaySec: knownDelay(run?.departDelaySec[position]),
      arrivalDelaySec: knownDelay(run?.arriveDelaySec[position]),
      cancelled: run?.cancelled ?? false,
      skipped: run?.skipped[position] === 1,
      alertText: [...new Set(inForce.map(({ text }) => text))].join('\n') || null,
    };
    if (news.delaySec === null && !news.cancelled && !news.skipped && !news.alertText) continue;
    updates.push({
      tripId: trips.id[name.trip],
      operatorId: agencies[routes[trips.route[name.trip]].agency].operatorId,
      serviceDate: dateOfDay(name.day),
      stopId: stops.id[calls.stop[call]],
      departAt: instant(departAt),
      ...news,
      receivedAt: instant((run ?? inForce[0]).reportedAt),
    });
  }
  return updates;
}

/** A row for each call of which something is known. Alerts are given for the runs of the next 24 hours. */
export function updatesOfTrip(finder: TripFinder, state: LiveState, tripId: string, now: number): RealtimeUpdate[] {
  const today = serviceDayAt(finder.schedule.timeZone, now);
  const updates: RealtimeUpdate[] = [];
  for (const trip of finder.withId(tripId)) {
    for (let day = today - 2; day <= today + DAYS_AHEAD; day++) {
      const name = { trip, day };
      const run = state.runs.get(runKey(trip, day));
      const isSoon = finder.endOf(name) >= now && finder.startOf(name) <= now + DAY_SEC;
      const isWanted = run ? !run.hidden : isSoon && finder.runningOn(trip, day) === trip;
      if (isWanted) updates.push(...updatesOfRun(finder, state, name, run));
    }
  }
  return updates;
}
