import { expect, it } from 'vitest';

import type { Mode } from './mode';
import { type Timetable, timetableGaps } from './timetables';

const timetable = (id: string, mode: Mode, firstDay: string, lastDay: string): Timetable => {
  return { id, operators: [id], operatorCount: 1, modes: [mode], firstDay, lastDay };
};
const INFO = {
  timeZone: 'Europe/London',
  timetables: [
    timetable('buses', 'bus', '2027-01-01', '2027-06-01'),
    timetable('trains', 'rail', '2027-05-16', '2027-12-11'),
  ],
};

it.each<[string, Mode[], string[]]>([
  ['2027-06-01T22:59:00Z', ['bus', 'rail'], []],
  ['2027-06-01T23:00:00Z', ['bus', 'rail'], ['buses ended']],
  ['2027-06-02T09:00:00+01:00', ['rail', 'walk'], []],
  ['2027-05-15T09:00:00+01:00', ['bus', 'rail'], ['trains not_begun']],
])('at %s, by %j, misses %j', (time, modes, expected) => {
  expect(timetableGaps(INFO, { time, modes }).map(({ timetable: { id }, reason }) => `${id} ${reason}`)).toEqual(
    expected,
  );
});
