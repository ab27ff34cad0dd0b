import { serviceDayAt, serviceDayStart } from './service-day';

const MAX_TEXT_LENGTH = 1000;

/** It includes its start, and not its end. */
export interface Period {
  from: number;
  until: number;
}

export const ALWAYS: Period = { from: -Infinity, until: Infinity };

/** What an alert is about. Every part that is there must fit, and there is at least one besides `direction`. */
export interface Subject {
  routes?: number[];
  direction?: number;
  trips?: number[];
  /** With `trips`: their runs of this one service day, whatever the alert's periods. */
  day?: number;
  /** A station comes with its platforms. */
  stops?: number[];
}

export interface Alert {
  text: string;
  reportedAt: number;
  subjects: Subject[];
  periods: Period[];
  /** When its subjects have no service. Most alerts only inform, and have none. */
  closedIn: Period[];
}

/** On one line, without repeating a heading that the next part begins with. */
export function alertTextOf(parts: readonly string[]): string {
  const said = parts.map((part) => part.replace(/\s+/g, ' ').trim()).filter(Boolean);
  const text = said
    .filter((part, index) => !said[index + 1]?.startsWith(part))
    .reduce((before, part) => before + (before && (/[.!?:]$/.test(before) ? ' ' : '. ')) + part, '');
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH - 1).toWellFormed()}…` : text;
}

/** A closure with no end lasts through the next day. Beyond that it is a notice: today's snow cancels nothing in May. */
export function closedPeriods(periods: readonly Period[], timeZone: string, reportedAt: number): Period[] {
  return periods.map(({ from, until }) => {
    if (until < Infinity) return { from, until };
    return { from, until: serviceDayStart(timeZone, serviceDayAt(timeZone, Math.max(from, reportedAt)) + 2) };
  });
}

export function isWithin(periods: readonly Period[], instant: number): boolean {
  return periods.some(({ from, until }) => from <= instant && instant < until);
}
