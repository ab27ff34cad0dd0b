import { expect, it } from 'vitest';

import type { Mode } from './mode';
import { type Timetable, timetableGaps } from './timetables';

const timetable = (id: string, mode: Mode, firstDay: string, lastDay: string): Timetable => {
  return { id, operators: [id], operatorCount: 1, modes: [mode], firstDay, lastDay };
};
const TIMETABLES = [
  timetable('buses', 'bus', '2027-01-01', '2027-06-01'),
  timetable('trains', 'rail', '2027-05-16', '2027-12-11'),
];

it.each<[string, Mode[], string[]]>([
  ['2027-06-01', ['bus', 'rail'], []],
  ['2027-06-02', ['bus', 'rail'], ['buses ended 2027-06-01']],
  ['2027-06-02', ['rail', 'walk'], []],
  ['2027-05-15', ['bus', 'rail'], ['trains not_begun 2027-05-16']],
])('on %s, by %j, misses %j', (date, modes, expected) => {
  const gaps = timetableGaps(TIMETABLES, date, modes);
  expect(gaps.map((gap) => `${gap.timetable.id} ${gap.reason} ${gap.date}`)).toEqual(expected);
});
