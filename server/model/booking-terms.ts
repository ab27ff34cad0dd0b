import type { BookingRule } from './flex';
import { runsOn, type Schedule } from './schedule';
import { serviceDayStart } from './service-day';

const LONGEST_CLOSURE_DAYS = 31;

type Calendar = Pick<Schedule, 'timeZone' | 'services'>;

export interface BookingTerms {
  phone: string | null;
  noticeSec: number;
  /** An instant, in seconds. Null where notice alone counts. */
  deadline: number | null;
}

function deadlineOn(
  { timeZone, services }: Calendar,
  serviceDay: number,
  deadline: NonNullable<BookingRule['deadline']>,
): number {
  const { daysBefore, timeSec, countedDays } = deadline;
  const isClosed = (day: number): boolean => countedDays !== null && !runsOn(services, countedDays, day);
  let day = serviceDay;
  for (let counted = 0; counted < daysBefore; counted++) {
    const earliest = day - LONGEST_CLOSURE_DAYS;
    do day--;
    while (isClosed(day) && day > earliest);
  }
  return serviceDayStart(timeZone, day) + timeSec;
}

/** What the rules at a ride's two ends come to, for a ride on a service day. */
export function bookingTerms(
  calendar: Calendar,
  serviceDay: number,
  atEnds: readonly (BookingRule | null)[],
): BookingTerms {
  const rules = atEnds.filter((rule) => rule !== null);
  const deadlines = rules.flatMap(({ deadline }) => (deadline ? [deadlineOn(calendar, serviceDay, deadline)] : []));
  return {
    phone: rules.find((rule) => rule.phone)?.phone ?? null,
    noticeSec: Math.max(0, ...rules.map((rule) => rule.noticeMin)) * 60,
    deadline: deadlines.length > 0 ? Math.min(...deadlines) : null,
  };
}

/** The last instant at which to book, under some rules, a ride that boards a run at one of its calls. */
export function bookByAt(
  schedule: Schedule,
  { trip, day, position }: { trip: number; day: number; position: number },
  rules: readonly (BookingRule | null)[],
): number {
  const { timeZone, trips, calls } = schedule;
  const { noticeSec, deadline } = bookingTerms(schedule, day + trips.daysEarlier[trip], rules);
  const departSec = trips.startSec[trip] + calls.departSec[trips.firstCall[trip] + position];
  return Math.min(serviceDayStart(timeZone, day) + departSec - noticeSec, deadline ?? Infinity);
}
