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
  /** Its last day, or its first. */
  date: string;
}

/** The timetables that a search by these modes would have used, but that don't cover its date (YYYY-MM-DD). */
export function timetableGaps(timetables: readonly Timetable[], date: string, modes: readonly Mode[]): TimetableGap[] {
  return timetables.flatMap((timetable): TimetableGap[] => {
    if (!timetable.modes.some((mode) => modes.includes(mode))) return [];
    if (date > timetable.lastDay) return [{ timetable, reason: 'ended', date: timetable.lastDay }];
    return date < timetable.firstDay ? [{ timetable, reason: 'not_begun', date: timetable.firstDay }] : [];
  });
}
