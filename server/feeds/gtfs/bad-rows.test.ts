import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { scratchFolder } from '../../testing/scratch-folder';
import { gtfsOf } from '../../testing/timetable-text';
import { tripsOn } from '../../testing/trips-on';
import { describeReport } from '../import-report';
import type { GtfsOptions } from './feed';
import { readGtfs } from './read-gtfs';

type Files = Record<string, string>;

const FILES = gtfsOf(`
  1 [weekdays]  A 10:00  B 10:15  C 10:50
  2  C 11:00  D 11:05`);
const [ONE, TWO] = ['A 10:00 B 10:15 C 10:50', 'C 11:00 D 11:05'];
const WITHOUT_B = 'A 10:00 C 10:50';
const FREQUENCIES = 'trip_id,start_time,end_time,headway_secs\n';

const edited = (name: string, from: string | RegExp, to: string, files = FILES): Files => ({
  ...files,
  [name]: files[name].replace(from, to),
});

async function read(files: Files, options?: GtfsOptions) {
  const { schedule, report, flex } = await readGtfs([{ id: 'bus', files }], options);
  return { schedule, flex, trips: tripsOn(schedule), report: describeReport(report).join('\n') };
}

describe('a bad row costs that row, and is reported', () => {
  it.each<[string, string | RegExp, string, string[], string]>([
    ['stop_times.txt', ',B,', ',Z,', [WITHOUT_B, TWO], 'line 3: stop_id "Z" is not in stops.txt'],
    ['stop_times.txt', '10:15:00', '10:1O:00', [WITHOUT_B, TWO], 'line 3: arrival_time "10:1O:00" is not a time'],
    ['stop_times.txt', '10:15:00,0', '10:15:00,no', [WITHOUT_B, TWO], 'line 3: pickup_type "no"'],
    ['stop_times.txt', ',B,', ',"B,', [WITHOUT_B, TWO], 'line 3: a quote is never closed'],
    ['stop_times.txt', ',B,', ',"B"x,', [WITHOUT_B, TWO], 'line 3: there is text after a closing quote'],
    ['stop_times.txt', ',B,', ',B,High St,', [WITHOUT_B, TWO], 'line 3: the row has 8 cells and the header 7'],
    ['stop_times.txt', /1-1/g, '9-1', [TWO], '1 trips that trips.txt lacks in bus/stop_times.txt (9-1)'],
    ['stop_times.txt', '1-1,3', '1-1,2', [TWO], '1 trips with two different calls at one stop_sequence'],
    ['stops.txt', /\nB,/, '\nA,', [WITHOUT_B, TWO], 'line 3: stop_id "A" is on an earlier line too'],
    ['stops.txt', /B,55.6/, 'B,n/a', [ONE, TWO], 'line 3: stop_lat "n/a" is not a number'],
    ['trips.txt', '1-1,1,', '1-1,68,', [TWO], 'line 2: route_id "68" is not in routes.txt'],
    ['routes.txt', ',test,', ',other,', [TWO], 'line 2: agency_id "other" is not in agency.txt'],
    ['routes.txt', ',1,3', ',1,bus', [TWO], 'line 2: route_type "bus"'],
    ['calendar.txt', '0,0,20260101', '0,0,20260132', [TWO], 'line 3: start_date "20260132" is not a date'],
    ['agency.txt', /$/, '\nx,Other,javascript:go(),Scotland', [ONE, TWO], '1 operators with no usable time zone'],
  ])('%s with %s as %j', async (name, from, to, trips, finding) => {
    const result = await read(edited(name, from, to));
    expect(result.trips).toEqual(trips);
    expect(result.report).toContain(finding);
  });

  it.each([
    ['trips.txt', 'trip_id,route_id,service_id,bikes_allowed\n1-1,1,daily,yes\n2-1,2,daily', 'bikes_allowed "yes"'],
    ['calendar_dates.txt', 'service_id,date,exception_type\ndaily,someday,2', 'line 2: date "someday"'],
    ['calendar_dates.txt', 'service_id,date,exception_type\nDaily,20270601,2', 'but none to remove them from'],
    ['transfers.txt', 'from_stop_id,to_stop_id,transfer_type\nC,C,9', 'line 2: transfer_type "9"'],
    ['transfers.txt', 'from,to\nC,C', 'line 1: there is no transfer_type column'],
    ['feed_info.txt', 'feed_end_date\nsoon', 'line 2: feed_end_date "soon"'],
    ['attributions.txt', 'name\nUs', 'line 1: there is no organization_name column'],
    ['frequencies.txt', `${FREQUENCIES}gone,07:00:00,08:00:00,600`, 'line 2: trip_id "gone" is not in trips.txt'],
  ])('%s (%#) loses no trip', async (name, text, finding) => {
    const { trips, report } = await read({ ...FILES, [name]: text });
    expect(trips).toEqual([ONE, TWO]);
    expect(report).toContain(finding);
  });

  it.each([
    ['07:00:00,08:00:00,0', ['C 7:00 D 7:05']],
    ['23:00:00,00:30:00,3600', ['C 23:00 D 23:05', 'C 24:00 D 24:05']],
    ['10:00:00,09:00:00,600', []],
    ['07:00:00,08:00:00,often', []],
  ])('a frequency of %s', async (period, departures) => {
    const files = { ...FILES, 'frequencies.txt': `${FREQUENCIES}2-1,${period}` };
    expect((await read(files)).trips).toEqual([ONE, ...departures]);
    expect((await read(files, { covers: (_, lon) => lon < -3.25 })).trips).toEqual([ONE]);
  });

  it('an on-demand zone or call loses its own trip', async () => {
    const square = { type: 'Polygon', coordinates: [[[-3, 55], [-2, 55], [-2, 56], [-3, 55]]] }; // prettier-ignore
    const zones = [{ id: 'good', geometry: square }, { id: 'bad', geometry: { type: 'Point' } }]; // prettier-ignore
    const calls = ['1-1,1,good', '1-1,2,good', '2-1,1,bad', '2-1,2,bad'].map((call) => `${call},08:00:00,18:00:00`);
    const header = 'trip_id,stop_sequence,location_id,start_pickup_drop_off_window,end_pickup_drop_off_window';
    const { flex, report } = await read({
      ...FILES,
      'locations.geojson': JSON.stringify({ features: zones }),
      'stop_times.txt': [header, ...calls].join('\n'),
    });
    expect(flex[0].trips.map(({ id }) => id)).toEqual(['1-1']);
    expect(report).toContain('features[1]: a zone must be a Polygon or a MultiPolygon');
  });
});

describe('a feed is refused', () => {
  const HUNDRED = gtfsOf(
    Array.from({ length: 100 }, (_, n) => `${n}  A${n} 10:00  B${n} 10:10  C${n} 10:20`).join('\n'),
    {
      places: Object.fromEntries(
        Array.from({ length: 300 }, (_, n) => ['ABC'[n % 3] + Math.floor(n / 3), { lat: 55.6, lon: -3 - n / 1000 }]),
      ),
    },
  );
  const cutTo = (name: string, percent: number): Files => {
    const [header, ...rows] = HUNDRED[name].split('\n');
    return { ...HUNDRED, [name]: [header, ...rows.slice(0, (rows.length * percent) / 100)].join('\n') };
  };

  it.each(['stops.txt', 'stop_times.txt', 'trips.txt', 'routes.txt'])(
    'once over a fifth of %s is lost',
    async (name) => {
      expect((await read(cutTo(name, 80))).trips).toHaveLength(80);
      await expect(read(cutTo(name, 79))).rejects.toThrow(/21% of its \w+ can't be used, so the rest would mislead: ./);
    },
  );

  it('not for what is lost outside the coverage area', async () => {
    const files = edited('trips.txt', /^([5-9]\d-1,\d+),daily/gm, '$1,gone', HUNDRED);
    await expect(read(files)).rejects.toThrow('50 trips whose service is in neither calendar file');
    expect((await read(files, { covers: (lat, lon) => lat > 55 && lon > -3.1495 })).trips).toHaveLength(50);
  });

  it.each<[string, string | RegExp, string, string]>([
    ['stop_times.txt', /:00/g, ' am', 'bus/stop_times.txt, line 2: arrival_time "10 am am" is not a time'],
    ['stop_times.txt', 'stop_sequence', 'order', 'bus/stop_times.txt, line 1: there is no stop_sequence column'],
    ['stops.txt', /55\.6/g, 'north', 'bus/stops.txt, line 2: stop_lat "north" is not a number'],
    ['stops.txt', /,-/g, ',', 'its longitudes have lost their minus sign (A has stop_lon 3.3)'],
    ['calendar.txt', /20260101/g, '01/01/2026', 'bus/calendar.txt, line 2: start_date "01/01/2026" is not a date'],
    ['calendar.txt', /,1(?=,)/g, ',0', 'no trip runs on any day'],
    [
      'agency.txt',
      'Europe/London',
      'Scotland',
      'bus/agency.txt, line 2: agency_timezone "Scotland" is not a time zone',
    ],
  ])('where %s has %s as %j throughout, naming the cause', async (name, from, to, message) => {
    await expect(read(edited(name, from, to))).rejects.toThrow(message);
  });

  it('with no minus signs in any time zone or part of Britain, but not for being in Belgium', async () => {
    const at = (lat: number, timeZone: string) =>
      read(gtfsOf('1  A 10:00  B 10:10', { timeZone, places: { A: { lat, lon: 3.2 }, B: { lat, lon: 3.3 } } }));
    await expect(at(55.9, 'UTC')).rejects.toThrow('minus sign');
    await expect(at(51.5, 'Europe/London')).rejects.toThrow('minus sign');
    expect((await at(51.2, 'Europe/Brussels')).trips).toHaveLength(1);
  });

  const zipped = (files: Record<string, Uint8Array>) =>
    readGtfs([{ id: 'bus', path: join(scratchFolder({ 'feed.zip': zipSync(files) }), 'feed.zip') }]);

  it.each([
    ['SVR62.xml', 'XML, such as TransXChange'],
    ['Borders/buses.zip', 'more zips'],
    ['RJTTF918.MCA', 'a CIF timetable'],
  ])('where it holds %s', async (name, holds) => {
    await expect(zipped({ [name]: strToU8('x') })).rejects.toThrow(
      new RegExp(`^bus: it holds ${holds}.*GTFS is needed`),
    );
  });

  it('for one name that is not UTF-8', async () => {
    const files = Object.entries(edited('stops.txt', 'B,B', 'B,Café')).map(([name, text]) => [
      name,
      Buffer.from(text, 'latin1'),
    ]);
    await expect(zipped(Object.fromEntries(files))).rejects.toThrow(
      'bus/stops.txt, line 3: stop_name "Caf\uFFFD" is not UTF-8',
    );
  });
});
