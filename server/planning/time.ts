import { SEARCH_WINDOW_MS } from '@/lib/domain/journey/query';

// Inside the planner, as in the routers, every instant is in seconds since the epoch.

export const MINUTE_SEC = 60;
export const HOUR_SEC = 3600;
export const WINDOW_SEC = SEARCH_WINDOW_MS / 1000;

/** A walk that is less trouble than any vehicle. */
export const FEW_STEPS_SEC = 6 * MINUTE_SEC;

/** With nothing in the window, the nearest departure within this time is offered. */
export const LOOK_AHEAD_SEC = 24 * HOUR_SEC;

export function upToMinute(seconds: number): number {
  return Math.ceil(seconds / MINUTE_SEC) * MINUTE_SEC;
}

export function downToMinute(seconds: number): number {
  return Math.floor(seconds / MINUTE_SEC) * MINUTE_SEC;
}

export function secondsOf(instant: string): number {
  return Date.parse(instant) / 1000;
}

/** Both ends are included. */
export interface Span {
  from: number;
  until: number;
}

/** The first moment of `hours` at or after a time, or Infinity. Without hours, any moment will do. */
export function firstOpen(hours: readonly Span[] | undefined, time: number): number {
  return hours ? Math.max(time, hours.find(({ until }) => until >= time)?.from ?? Infinity) : time;
}

/** The last moment of `hours` at or before a time, or -Infinity. */
export function lastOpen(hours: readonly Span[] | undefined, time: number): number {
  return hours ? Math.min(time, hours.findLast(({ from }) => from <= time)?.until ?? -Infinity) : time;
}
