import { append } from '../../../model/groups';
import { dayOfDate } from '../../../model/schedule';
import { DAY_SEC, serviceDayStart } from '../../../model/service-day';
import type { FeedService } from '../feed';

/** Calendars run to the year 9999, but nobody knows when the clocks will change even this far ahead. */
const FIRST_DAY = dayOfDate('2000-01-01');
const LAST_DAY = dayOfDate('2099-12-31');
/** No zone changes its clocks twice in this many days. */
const STEADY_DAYS = 28;

/** The days that start at another time, by UTC, than the day before. */
function clockChanges(timeZone: string): number[] {
  const offsetOn = (day: number): number => serviceDayStart(timeZone, day) - day * DAY_SEC;
  const days: number[] = [];
  for (let from = FIRST_DAY; from < LAST_DAY; from += STEADY_DAYS) {
    let [before, after] = [from, from + STEADY_DAYS];
    if (offsetOn(before) === offsetOn(after)) continue;
    while (after - before > 1) {
      const middle = (before + after) >> 1;
      if (offsetOn(middle) === offsetOn(from)) before = middle;
      else after = middle;
    }
    days.push(after);
  }
  return days;
}

interface Period {
  firstDay: number;
  lastDay: number;
}

/** The days of a service on which its times move by one amount. */
export interface ShiftedService {
  service: FeedService;
  shiftSec: number;
}

/** Counts times from the start of another day: the same one or an earlier one, in the same zone or another. */
export class DayShift {
  private readonly periodsByShift = new Map<number, Period[]>();
  private readonly shifted = new Map<FeedService, ShiftedService[]>();

  constructor(
    fromZone: string,
    toZone: string,
    readonly daysEarlier: number,
  ) {
    const changes = [...clockChanges(fromZone), ...clockChanges(toZone).map((day) => day + daysEarlier)];
    const starts = Int32Array.from(new Set([FIRST_DAY, ...changes])).sort();
    starts.forEach((firstDay, index) => {
      const shiftSec = serviceDayStart(fromZone, firstDay) - serviceDayStart(toZone, firstDay - daysEarlier);
      append(this.periodsByShift, shiftSec, { firstDay, lastDay: (starts.at(index + 1) ?? LAST_DAY + 1) - 1 });
    });
  }

  get leastSec(): number {
    return Math.min(...this.periodsByShift.keys());
  }

  /** All that `of` has made. */
  get services(): FeedService[] {
    return [...this.shifted.values()].flat().map(({ service }) => service);
  }

  of(service: FeedService): ShiftedService[] {
    let parts = this.shifted.get(service);
    if (!parts) {
      parts = [...this.periodsByShift]
        .map(([shiftSec, periods]) => ({ shiftSec, service: this.during(service, periods) }))
        .filter(({ service: { weeks, exceptions } }) => weeks.length + exceptions.size > 0);
      this.shifted.set(service, parts);
    }
    return parts;
  }

  private during({ weeks, exceptions }: FeedService, periods: readonly Period[]): FeedService {
    const back = this.daysEarlier;
    const isWithin = (day: number): boolean =>
      periods.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
    return {
      weeks: weeks
        .flatMap((week) =>
          periods.map((period) => ({
            firstDay: Math.max(week.firstDay, period.firstDay) - back,
            lastDay: Math.min(week.lastDay, period.lastDay) - back,
            weekdays: ((week.weekdays >> back) | (week.weekdays << (7 - back))) & 0x7f,
          })),
        )
        .filter(({ firstDay, lastDay }) => firstDay <= lastDay),
      exceptions: new Map([...exceptions].filter(([day]) => isWithin(day)).map(([day, runs]) => [day - back, runs])),
    };
  }
}
