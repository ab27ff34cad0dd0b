import { describe, expect, it } from 'vitest';

import { Allowed, CallRule, dateOfDay, dayOfDate, NONE, runsOn } from '../../model/schedule';
import { gtfsOf } from '../../testing/timetable-text';
import { tripsOn } from '../../testing/trips-on';
import type { GtfsOptions } from './feed';
import { readGtfs } from './read-gtfs';

type Files = Record<string, string>;

const TIMETABLE = `
  X62  Peebles 10:00  Innerleithen 10:15-10:17 (no pickup)  Galashiels 10:50
  X62  Peebles 23:45  Innerleithen 24:00-24:02 (no pickup)  Galashiels 24:35
  67   Galashiels 10:56  Melrose 11:05`;
const FILES = gtfsOf(TIMETABLE);

const read = (files: Files, options?: GtfsOptions) => readGtfs([{ id: 'bus', files }], options);

describe('a plain feed', () => {
  it('has its trips, with like ones sharing their calls', async () => {
    const { schedule } = await read(FILES);
    expect(tripsOn(schedule)).toEqual([
      'Peebles 10:00 Innerleithen 10:17 Galashiels 10:50',
      'Peebles 23:45 Innerleithen 24:02 Galashiels 24:35',
      'Galashiels 10:56 Melrose 11:05',
    ]);
    expect([...schedule.calls.rules]).toEqual([0, CallRule.noPickup, 0, 0, 0]);
    expect(schedule.agencies).toEqual([
      { operatorId: 'bus:test', name: 'Test Transport', phone: null, url: 'https://example.org', nationalCode: null },
    ]);
  });

  it.each<[string, (text: string) => string]>([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['LF', (text) => text.replaceAll('\r\n', '\n')],
    ['blank rows', (text) => text.replaceAll('\r\n', '\r\n\r\n,,\r\n')],
    ['spaces round cells', (text) => text.replaceAll(',', ' , ').replaceAll('\r\n', ' \r\n ')],
    ['semicolons', (text) => text.replaceAll(',', ';')],
  ])('is the same with %s', async (_, change) => {
    const changed = Object.fromEntries(Object.entries(FILES).map(([name, text]) => [name, change(text)]));
    expect(await read(changed)).toEqual(await read(FILES));
  });

  it('is the same with its files in a folder, or its stop times in any order', async () => {
    const inFolder = Object.fromEntries(Object.entries(FILES).map(([name, text]) => [`gtfs/${name}`, text]));
    expect(await read(inFolder)).toEqual(await read(FILES));
    const [header, ...rows] = FILES['stop_times.txt'].split('\r\n');
    for (const order of [
      [7, 6, 5, 4, 3, 2, 1, 0],
      [0, 1, 3, 6, 2, 4, 7, 5],
    ]) {
      const shuffled = [header, ...order.map((row) => rows[row])].join('\n');
      expect(await read({ ...FILES, 'stop_times.txt': shuffled })).toEqual(await read(FILES));
    }
  });
});

it.each(['stops.txt', 'stop_times.txt', 'calendar.txt'])('ignores a row that %s repeats exactly', async (name) => {
  const repeated = { ...FILES, [name]: `${FILES[name]}\n${FILES[name].split('\n')[1]}` };
  expect((await read(repeated)).schedule).toEqual((await read(FILES)).schedule);
});

describe('times', () => {
  it.each([
    ['A 10:00  B -  C 10:10', 'A 10:00 B 10:05 C 10:10'],
    ['A 10:00  B -  C -  D 10:00:10', 'A 10:00 B 10:00:03 C 10:00:06 D 10:00:10'],
    ['A 23:50  B 00:05  C 00:20', 'A 23:50 B 24:05 C 24:20'],
    ['A 10:00  B 10:10  C 10:09  D 10:20', 'A 10:00 B 10:10 C 10:10 D 10:20'],
  ])('mends %s, and says so', async (calls, expected) => {
    const { schedule, report } = await read(gtfsOf(`1  ${calls}`));
    expect(tripsOn(schedule)).toEqual([expected]);
    expect(report.mended).toMatchObject([{ file: 'bus/stop_times.txt', count: 1, examples: ['1-1'] }]);
  });

  it.each([
    ['A 10:00  B 09:00  C 10:10', 'trips whose times go backwards'],
    ['A 10:00  B 10:05  C -', 'trips with no time at their first or last stop'],
    ['A 10:00', 'trips with one call, or over 2000'],
  ])('skips %s, and says why', async (calls, what) => {
    const { schedule, report } = await read(gtfsOf(`1  ${calls}\n2  A 11:00  B 11:10`));
    expect(schedule.trips.id).toEqual(['2-1']);
    expect(report.skipped).toEqual([{ file: 'bus/trips.txt', what, count: 1, examples: ['1-1'] }]);
  });

  it('repeats a trip at each headway, up to but not at the end', async () => {
    const frequencies =
      'trip_id,start_time,end_time,headway_secs\n1-1,07:00:00,08:00:00,1800\n1-1,08:00:00,08:30:00,3600';
    const { schedule } = await read(gtfsOf('1  A 00:10  B 00:15', { files: { 'frequencies.txt': frequencies } }));
    expect(tripsOn(schedule)).toEqual(['A 7:00 B 7:05', 'A 7:30 B 7:35', 'A 8:00 B 8:05']);
  });
});

describe('calendars', () => {
  const WEEK = 'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
  const withCalendar = async (week: string, dates: string) => {
    const files = {
      'calendar.txt': `${WEEK}\n${week}`,
      'calendar_dates.txt': `service_id,date,exception_type\n${dates}`,
    };
    const { services } = (await read(gtfsOf('1  A 10:00  B 10:10', { files }))).schedule;
    return {
      runsOn: (...dates: string[]) => dates.map((date) => runsOn(services, 0, dayOfDate(date))),
      range: [dateOfDay(services.firstDay), dateOfDay(services.lastDay)],
      size: services.weekdays.length,
    };
  };

  it('keeps weekdays, holidays and extra days over any span, in a few bytes', async () => {
    const calendar = await withCalendar('daily,1,1,1,1,1,0,0,19000101,99991231', 'daily,20270101,2\ndaily,20270103,1');
    expect(calendar.runsOn('2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04')).toEqual([
      true,
      false,
      false,
      true,
      true,
    ]);
    expect(calendar.runsOn('1899-12-29', '1900-01-01', '9999-12-25', '9999-12-31')).toEqual([false, true, false, true]);
    expect(calendar.size).toBeLessThan(10);
  });

  it('reads calendar_dates.txt alone', async () => {
    const calendar = await withCalendar('', 'daily,20270601,1\ndaily,20270615,1');
    expect(calendar.runsOn('2027-06-01', '2027-06-08', '2027-06-15', '2027-06-22')).toEqual([true, false, true, false]);
  });

  it('promises nothing where a calendar contradicts itself', async () => {
    const dates = 'daily,20270601,2\ndaily,20270601,1\ndaily,20270602,1';
    const calendar = await withCalendar('daily,1,1,1,1,1,1,1,20271231,20270101', dates);
    expect(calendar.runsOn('2027-06-01', '2027-06-02', '2027-06-03')).toEqual([false, true, false]);
  });

  it('starts and ends on days with a trip', async () => {
    expect((await withCalendar('daily,0,0,1,0,0,0,0,20270101,20270331', 'daily,20270331,2')).range).toEqual([
      '2027-01-06',
      '2027-03-24',
    ]);
  });
});

describe('routes and stops', () => {
  const STATION = {
    'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding
      P1,,55.95,-3.19,,EDB,
      P2,Platform 2,55.95,-3.19,,EDB,2
      EDB,Waverley,55.95,-3.19,1,,1
      door,Steps,,,3,EDB,
      B,Haymarket,55.94,-3.22,,,`,
    'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id
      P1,P2,2,60
      EDB,EDB,2,600
      ,,4,,1-1,2-1
      B,gone,2,60`,
  };

  it("hands a station's name, access and transfers down to its stops", async () => {
    const { schedule, report } = await read(
      gtfsOf('1 [block=7 bikes]  B 10:00  P1 10:05\n2 [block=7]  P2 10:10  B 10:15', { files: STATION }),
    );
    const { stops, trips, transfers } = schedule;
    expect(stops.name).toEqual(['Waverley', 'Platform 2', 'Waverley', 'Haymarket']);
    expect([...stops.parent]).toEqual([2, 2, NONE, NONE]);
    expect([...stops.wheelchair]).toEqual([Allowed.yes, Allowed.no, Allowed.yes, Allowed.unknown]);
    expect([[...trips.block], [...trips.bikes]]).toEqual([
      [0, 0],
      [Allowed.yes, Allowed.unknown],
    ]);
    const between = (from: number, to: number) => transfers.filter((t) => t.fromStop === from && t.toStop === to);
    expect([between(0, 1), between(1, 0), between(NONE, NONE)]).toMatchObject([
      [{ kind: 'minimum_time', minSec: 60 }],
      [{ minSec: 600 }],
      [{ kind: 'stay_aboard', fromTrip: 0, toTrip: 1 }],
    ]);
    expect(report.skipped).toMatchObject([{ file: 'bus/transfers.txt', examples: ['gone'] }]);
  });

  it('keeps whole the trips that touch the coverage area, and drops the rest with their stops', async () => {
    const westOfInnerleithen = { covers: (_: number, lon: number) => lon < -3.25 };
    const { schedule, report } = await read(FILES, westOfInnerleithen);
    expect([schedule.trips.id, schedule.stops.name]).toEqual([
      ['X62-1', 'X62-2'],
      ['Peebles', 'Innerleithen', 'Galashiels'],
    ]);
    expect(report.skipped).toMatchObject([{ what: 'trips outside the coverage area', count: 1 }]);
    await expect(read(FILES, { covers: () => false })).rejects.toThrow(
      'no trip can be used: 3 trips outside the coverage area',
    );
  });
});

describe('several feeds', () => {
  const own = gtfsOf('X62 [weekdays id=own]  Peebles 10:00:30  Innerleithen 10:17  Galashiels 10:50');

  it('runs a trip that is in two of them once, and keeps both ids for live data', async () => {
    const { schedule } = await readGtfs([
      { id: 'national', files: FILES },
      { id: 'own', files: own },
    ]);
    expect(tripsOn(schedule)).toEqual(tripsOn((await read(FILES)).schedule));
    expect([schedule.trips.id[3], schedule.trips.sameAs[3]]).toEqual(['own', 0]);
  });

  it('prefers the copy with fares, on the days that it runs', async () => {
    const { schedule } = await readGtfs([
      { id: 'national', files: FILES },
      { id: 'own', files: own, fares: [{ adultPence: 500 }] },
    ]);
    const at10 = (date: string) =>
      tripsOn(schedule, date)
        .filter((trip) => trip.startsWith('Peebles 10'))
        .map((trip) => trip.split(' ')[1]);
    expect([at10('2027-06-04'), at10('2027-06-05')]).toEqual([['10:00:30'], ['10:00']]);
  });

  it("keeps a rival's trip at the same times", async () => {
    const rival = gtfsOf('M1  Peebles 10:00  Innerleithen 10:17  Galashiels 10:50', {
      files: { 'agency.txt': 'agency_id,agency_name,agency_timezone\ntest,Rival,GB' },
    });
    expect(
      tripsOn(
        (
          await readGtfs([
            { id: 'a', files: FILES },
            { id: 'b', files: rival },
          ])
        ).schedule,
      ),
    ).toHaveLength(4);
  });

  it("lets an invented feed take the network's time zone", async () => {
    const paris = { id: 'paris', files: gtfsOf(TIMETABLE, { timeZone: 'Europe/Paris' }) };
    const { schedule } = await readGtfs([{ id: 'invented', files: own, takesNetworkTimeZone: true }, paris]);
    expect(schedule.timeZone).toBe('Europe/Paris');
  });

  it('refuses two feeds of one id', async () => {
    await expect(
      readGtfs([
        { id: 'a', files: FILES },
        { id: 'a', files: FILES },
      ]),
    ).rejects.toThrow('two timetables have this id');
  });
});
