import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { DAY_MS } from '../domain/instant';
import { t } from '../i18n';

/** An ISO 8601 string, or milliseconds since the epoch. */
type Moment = string | number;

function clockFaceIn(timeZone: string): Intl.DateTimeFormat {
  const two = '2-digit';
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: two,
    month: two,
    year: 'numeric',
    hour: two,
    minute: two,
    hour12: false,
  });
}

let timeZone = 'Europe/London';
/** Made when first needed: loading the zones is slow, and Plan opens without showing a time. */
let clockFace: Intl.DateTimeFormat | undefined;

/** Every time on every screen is in the network's zone, whatever the device's. The server names it. */
export function setNetworkTimeZone(zone: string): void {
  if (zone !== timeZone) clockFace = undefined;
  timeZone = zone;
}

export function networkTimeZone(): string {
  return timeZone;
}

/** For the web alone: `TZDate` asks `Intl` for offsets in a form that Hermes does not give. */
export function inNetworkZone(moment: Moment): TZDate {
  return new TZDate(new Date(moment).getTime(), timeZone);
}

/** The minute, moved so that it reads in UTC as it does on the network's clocks. */
function wallMs(moment: Moment): number {
  clockFace ??= clockFaceIn(timeZone);
  const [day, month, year, hours, minutes] = clockFace.format(new Date(moment)).split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, hours % 24, minutes);
}

export function formatClock(moment: Moment): string {
  return new Date(wallMs(moment)).toISOString().slice(11, 16);
}

/** As YYYY-MM-DD. */
export function dateOf(moment: Moment): string {
  return new Date(wallMs(moment)).toISOString().slice(0, 10);
}

/** For a date written YYYY-MM-DD. */
export function formatCalendarDate(date: string): string {
  const [year, month, day] = date.split('-').map(Number);
  return format(new Date(year, month - 1, day), 'EEE d MMM');
}

export function formatDate(moment: Moment): string {
  return formatCalendarDate(dateOf(moment));
}

/** Calendar days from one moment to another. */
export function daysLater(from: Moment, to: Moment): number {
  return Math.floor(wallMs(to) / DAY_MS) - Math.floor(wallMs(from) / DAY_MS);
}

export function formatDay(moment: Moment, nowMs: number): string {
  const days = daysLater(nowMs, moment);
  if (days === 0) return t('common.time.today');
  if (days === 1) return t('common.time.tomorrow');
  return days === -1 ? t('common.time.yesterday') : formatDate(moment);
}

/** "09:38", "16:00 tomorrow" or "16:00 on Sat 9 Jan". */
export function formatWhen(moment: Moment, nowMs: number): string {
  const days = daysLater(nowMs, moment);
  const time = formatClock(moment);
  if (days === 0) return time;
  return days === 1
    ? t('common.time.atTomorrow', { time })
    : t('common.time.atOnDate', { time, date: formatDate(moment) });
}

/** The clock time, with "+1" when it falls on the day after `start`. */
export function formatClockAfter(start: Moment, moment: Moment): string {
  const days = daysLater(start, moment);
  const time = formatClock(moment);
  return days > 0 ? t('common.time.laterDay', { time, days }) : time;
}

export function formatTimeRange(from: Moment, to: Moment): string {
  return t('common.time.range', { from: formatClock(from), to: formatClockAfter(from, to) });
}

export function formatDuration(totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return t('common.time.minutes', { minutes });
  return minutes === 0 ? t('common.time.hours', { hours }) : t('common.time.hoursAndMinutes', { hours, minutes });
}

/** In full words, as a screen reader would stumble over "1 h 8". */
export function spokenDuration(totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = t('common.time.spokenMinutes', { count: totalMin % 60 });
  if (hours === 0) return minutes;
  const wholeHours = t('common.time.spokenHours', { count: hours });
  return totalMin % 60 === 0 ? wholeHours : `${wholeHours} ${minutes}`;
}
