import { TZDate } from '@date-fns/tz';

import { SEARCH_WINDOW_MS } from '@/lib/domain/journey/query';

import { DAY_SEC, serviceDayAt, serviceDayStart, SMALL_HOURS_SEC } from '../model/service-day';
import type { Span } from '../model/span';

// Inside the planner, as in the routers, every instant is in seconds since the epoch.

export const MINUTE_SEC = 60;
export const HOUR_SEC = 3600;
export const WINDOW_SEC = SEARCH_WINDOW_MS / 1000;

/** With nothing in the window, the nearest departure within this time is offered. */
export const LOOK_AHEAD_SEC = DAY_SEC;
/** No part of a journey is further than this from the time asked for. */
export const HORIZON_SEC = LOOK_AHEAD_SEC + 12 * HOUR_SEC;
/** A taxi, DRT or club car is never offered sooner than this, so that there is time to book it. */
export const NOTICE_SEC = 10 * MINUTE_SEC;

export function upToMinute(seconds: number): number {
  return Math.ceil(seconds / MINUTE_SEC) * MINUTE_SEC;
}

export function downToMinute(seconds: number): number {
  return Math.floor(seconds / MINUTE_SEC) * MINUTE_SEC;
}

export function secondsOf(instant: string): number {
  return Date.parse(instant) / 1000;
}

/** The day as a traveller counts it, which runs on through the small hours. */
export function travelDayAt(timeZone: string, instant: number): Span {
  const day = serviceDayAt(timeZone, instant - SMALL_HOURS_SEC);
  const [from, until] = [day, day + 1].map((each) => serviceDayStart(timeZone, each) + SMALL_HOURS_SEC);
  return { from, until };
}

const clockInstants = new Map<string, number>();

/** When the clock shows a time such as "18:00" on a day. Time zones are slow beside a search, so answers are kept. */
function whenClockShows(timeZone: string, day: number, clockTime: string): number {
  const key = `${timeZone} ${day} ${clockTime}`;
  let instant = clockInstants.get(key);
  if (instant === undefined) {
    const [hours, minutes] = clockTime.split(':').map(Number);
    clockInstants.set(key, (instant = new TZDate(1970, 0, 1 + day, hours, minutes, timeZone).getTime() / 1000));
  }
  return instant;
}

/** The parts of a span that fall, each day, from one time on the clock until just before another. */
export function dailyWithin(timeZone: string, { from, to }: { from: string; to: string }, within: Span): Span[] {
  const spans: Span[] = [];
  for (let day = serviceDayAt(timeZone, within.from) - 1; day <= serviceDayAt(timeZone, within.until) + 1; day++) {
    const start = whenClockShows(timeZone, day, from);
    const end = whenClockShows(timeZone, whenClockShows(timeZone, day, to) > start ? day : day + 1, to);
    const span = { from: Math.max(start, within.from), until: Math.min(end - MINUTE_SEC, within.until) };
    if (span.from <= span.until) spans.push(span);
  }
  return spans;
}
