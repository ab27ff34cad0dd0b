import { TZDate } from '@date-fns/tz';
import { z } from 'zod';

import { type Mode, modeSchema } from './mode';

/** One of the server's timetables, and the days that it covers. */
export const timetableSchema = z.object({
  id: z.string(),
  /** The names of the busiest few, out of `operatorCount`. */
  operators: z.array(z.string()),
  operatorCount: z.number().int(),
  modes: z.array(modeSchema),
  firstDay: z.iso.date(),
  lastDay: z.iso.date(),
});
export type Timetable = z.infer<typeof timetableSchema>;

export interface TimetableGap {
  timetable: Timetable;
  reason: 'ended' | 'not_begun';
}

/** The date, as YYYY-MM-DD. */
function dateIn(timeZone: string, instantMs: number): string {
  return new TZDate(instantMs, timeZone).toISOString().slice(0, 10);
}

/** The timetables whose services a search would have used, but that don't cover the day that it asks about. */
export function timetableGaps(
  { timetables, timeZone }: { timetables: readonly Timetable[]; timeZone: string },
  query: { time: string; modes: readonly Mode[] },
): TimetableGap[] {
  const date = dateIn(timeZone, Date.parse(query.time));
  return timetables
    .filter(({ modes }) => modes.some((mode) => query.modes.includes(mode)))
    .filter(({ firstDay, lastDay }) => date < firstDay || date > lastDay)
    .map((timetable) => ({ timetable, reason: date > timetable.lastDay ? 'ended' : 'not_begun' }));
}
