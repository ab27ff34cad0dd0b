import { ANY_AREA, type DateBand, type Days, type TimeClause } from '../../model/fares';

export const EVERY_DAY: DateBand = {
  firstDay: -Infinity,
  lastDay: Infinity,
  fromMonthDay: 101,
  toMonthDay: 1231,
  weekdays: 0b1111111,
};
export const MONDAY_TO_FRIDAY: DateBand = { ...EVERY_DAY, weekdays: 0b0011111 };

/** A leg that starts on these days, anywhere and at any hour, unless `more` says otherwise. */
export function starting(days: Days, more: Partial<TimeClause> = {}): TimeClause {
  return { kind: 'time', at: 'start', area: ANY_AREA, operatorIds: null, startSec: 0, endSec: Infinity, days, ...more };
}

/** Hours that may run past midnight. */
export function inHours(clause: TimeClause, startSec: number, endSec: number): TimeClause[] {
  if (startSec < endSec) return [{ ...clause, startSec, endSec }];
  return [
    { ...clause, startSec, endSec: Infinity },
    { ...clause, startSec: 0, endSec },
  ];
}
