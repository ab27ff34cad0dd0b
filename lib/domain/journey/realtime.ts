import { z } from 'zod';

import { instantSchema, MINUTE_MS } from '../instant';
import type { JourneyOption, Leg, LegStop } from './journey';

/** Older live data is dropped. */
export const LIVE_DATA_LIFE_MS = 5 * MINUTE_MS;

export const MAX_REALTIME_TRIPS = 100;

/** What is known of one call of one run. `GET /realtime?tripIds=a,b` gives a list of them, and none for "no data". */
export const realtimeUpdateSchema = z.object({
  tripId: z.string(),
  /** Two feeds may use the same trip id. */
  operatorId: z.string(),
  serviceDate: z.iso.date(),
  stopId: z.string(),
  /** Scheduled. It tells apart the two calls of a loop, and the runs of a trip that repeats. */
  departAt: instantSchema,
  /** On leaving the stop. Null when there is no figure, which is not "on time". */
  delaySec: z.number().int().nullable(),
  arrivalDelaySec: z.number().int().nullable(),
  /** The whole run is off. */
  cancelled: z.boolean(),
  /** The vehicle runs, but does not call here. */
  skipped: z.boolean(),
  /** One notice to a line. */
  alertText: z.string().nullable(),
  /** Those of them that are about this stop in particular. */
  stopAlertText: z.string().optional(),
  /** Only where it is not the timetable's. */
  platform: z.string().optional(),
  receivedAt: instantSchema,
});
export type RealtimeUpdate = z.infer<typeof realtimeUpdateSchema>;

/** Whole minutes, rounded down. A vehicle that is seconds early is not a minute early. */
export function delayMinutes(delaySec: number | null): number | null {
  return delaySec === null ? null : Math.trunc(delaySec / 60) || 0;
}

function updateAt(leg: Leg, stop: LegStop, updates: readonly RealtimeUpdate[]): RealtimeUpdate | undefined {
  return updates.find(
    (update) =>
      update.tripId === leg.tripId &&
      update.operatorId === leg.operatorId &&
      update.stopId === stop.stopId &&
      Date.parse(update.departAt) === Date.parse(stop.departAt),
  );
}

export function updatesAtEnds(leg: Leg, updates: readonly RealtimeUpdate[]): (RealtimeUpdate | undefined)[] {
  return [leg.stops[0], leg.stops[leg.stops.length - 1]].map((stop) => stop && updateAt(leg, stop, updates));
}

/**
 * The leg as the latest reply about its trip has it. A leg whose vehicle will not call at one of its ends is as good
 * as cancelled. The result is for showing: it no longer matches its journey's signature.
 */
export function withRealtime(leg: Leg, updates: readonly RealtimeUpdate[]): Leg {
  if (leg.tripId === null) return leg;
  const [boarding, alighting] = updatesAtEnds(leg, updates);
  return {
    ...leg,
    delayMin: delayMinutes(boarding?.delaySec ?? null),
    arrivalDelayMin: delayMinutes(alighting?.arrivalDelaySec ?? null),
    cancelled: [boarding, alighting].some((update) => update?.cancelled || update?.skipped),
  };
}

/** The notices for the leg's trip, line and operator, and, by name, for the stops where it starts and ends. */
export function alertsFor(leg: Leg, updates: readonly RealtimeUpdate[]): string[] {
  const notices = updatesAtEnds(leg, updates).flatMap((update, end) => {
    const aboutStop = update?.stopAlertText?.split('\n') ?? [];
    const stop = leg.stops.at(end === 0 ? 0 : -1)?.name;
    return update?.alertText?.split('\n').map((text) => (aboutStop.includes(text) ? `${stop}: ${text}` : text)) ?? [];
  });
  return [...new Set(notices)];
}

/** A leg with what only a reply about its trip can add. */
export interface LiveLeg extends Leg {
  alerts?: string[];
  /** Its `platform` is not the timetable's. */
  isPlatformChanged?: boolean;
  /** On arriving at each of its stops. */
  stopDelaysMin?: (number | null)[];
}

export interface LiveJourney extends JourneyOption {
  legs: LiveLeg[];
}

export function liveLeg(leg: Leg, updates: readonly RealtimeUpdate[]): LiveLeg {
  const [boarding, alighting] = updatesAtEnds(leg, updates);
  return {
    ...withRealtime(leg, updates),
    platform: boarding?.platform ?? leg.platform,
    arrivalPlatform: alighting?.platform ?? leg.arrivalPlatform,
    isPlatformChanged: boarding?.platform !== undefined,
    alerts: alertsFor(leg, updates),
    stopDelaysMin: leg.stops.map((stop) => delayMinutes(updateAt(leg, stop, updates)?.arrivalDelaySec ?? null)),
  };
}

const ALERT_LIFE_MS = 10 * MINUTE_MS;

/** What still stands of an update when there has been no news since. A cancellation never lapses. */
export function withoutLapsed(update: RealtimeUpdate, nowMs: number): RealtimeUpdate {
  const ageMs = nowMs - Date.parse(update.receivedAt);
  if (ageMs <= LIVE_DATA_LIFE_MS) return update;
  return {
    ...update,
    delaySec: null,
    arrivalDelaySec: null,
    alertText: ageMs > ALERT_LIFE_MS ? null : update.alertText,
  };
}
