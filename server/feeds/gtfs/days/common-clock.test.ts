import { TZDate } from '@date-fns/tz';
import { expect, it } from 'vitest';

import { startOf } from '../../../model/live';
import { dayOfDate, runsOn, type Schedule } from '../../../model/schedule';
import { serviceDayStart } from '../../../model/service-day';
import { gtfsOf } from '../../../testing/timetable-text';
import { TripFinder } from '../../gtfs-realtime/trip-finder';
import { ScheduleNames } from '../../live/schedule-names';
import { readGtfs } from '../read-gtfs';

const HOME = { id: 'home', files: gtfsOf('1  A 12:34  B 12:45') };
const STARTS_MIN = [10, 90, 10 * 60, 23 * 60 + 50, 25 * 60];
const COACHES = STARTS_MIN.map((min) => {
  const clock = (after: number) => `${Math.floor((min + after) / 60)}:${String((min + after) % 60).padStart(2, '0')}`;
  return `M [coach ${min === 90 ? 'sunday' : 'daily'}]  C ${clock(0)}  D ${clock(5)}`;
}).join('\n');
const HOLIDAY = '2027-03-28';
const YEAR = Array.from({ length: 365 }, (_, index) => dayOfDate('2027-01-01') + index);

/** Each departure of the year as the coach feed names it, with its instant. */
function departures({ trips, routes, services, timeZone }: Schedule): string[] {
  return trips.id.flatMap((_, trip) =>
    YEAR.filter(
      (day) =>
        routes[trips.route[trip]].name === 'M' && runsOn(services, trips.service[trip], day - trips.daysEarlier[trip]),
    ).map((day) => {
      const instant = serviceDayStart(timeZone, day - trips.daysEarlier[trip]) + trips.startSec[trip];
      return `${day} ${(trips.startSec[trip] - trips.shiftSec[trip]) / 60} ${instant}`;
    }),
  );
}

it.each(['UTC', 'Europe/Paris', 'America/New_York', 'Australia/Sydney'])(
  'a feed in %s runs at its own instants, through the clock changes of both zones',
  async (timeZone) => {
    const files = gtfsOf(COACHES, {
      timeZone,
      files: { 'calendar_dates.txt': `service_id,date,exception_type\nsunday,${HOLIDAY},2` },
    });
    const { schedule } = await readGtfs([{ id: 'coach', files }, HOME]);

    const expected = YEAR.flatMap((day, index) => {
      const noon = new TZDate(2027, 0, 1 + index, 12, timeZone);
      const starts = STARTS_MIN.filter((min) => min !== 90 || (noon.getDay() === 0 && day !== dayOfDate(HOLIDAY)));
      return starts.map((min) => `${day} ${min} ${noon.getTime() / 1000 + (min - 12 * 60) * 60}`);
    });
    expect(schedule.timeZone).toBe('Europe/London');
    expect(departures(schedule).sort()).toEqual(expected.sort());
    expect(Math.min(...schedule.trips.startSec)).toBeGreaterThanOrEqual(0);
  },
);

it("moves an on-demand service's hours too", async () => {
  const calls = `trip_id,stop_sequence,stop_id,start_pickup_drop_off_window,end_pickup_drop_off_window
    M-1,1,C,08:00,18:00
    M-1,2,D,08:00,18:00`;
  const files = gtfsOf('M  C 10:00  D 10:10', { timeZone: 'UTC', files: { 'stop_times.txt': calls } });
  const { schedule, flex } = await readGtfs([HOME, { id: 'drt', files }]);
  const opensOn = (date: string) =>
    flex[0].trips
      .filter(({ service }) => runsOn(schedule.services, service, dayOfDate(date)))
      .map(({ calls }) => calls[0].fromSec / 3600);
  expect([opensOn('2027-01-15'), opensOn('2027-07-15')]).toEqual([[8], [9]]);
});

it('is still found by the date and time that its live feed gives', async () => {
  const { schedule } = await readGtfs([HOME, { id: 'coach', files: gtfsOf(COACHES, { timeZone: 'Europe/Paris' }) }]);
  const finder = new TripFinder(new ScheduleNames(schedule), 1);
  const run = finder.find({ routeId: 'M', startDate: '20270601', startTime: '00:10:00' }, 0);
  expect(startOf(schedule, run!)).toBe(Date.parse('2027-06-01T00:10:00+02:00') / 1000);
});
