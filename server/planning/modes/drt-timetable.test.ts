import { describe, expect, it } from 'vitest';

import { priceJourneys } from '../../fares/price-journeys';
import { readGtfs } from '../../feeds/gtfs/read-gtfs';
import { realData, withoutRealData } from '../../testing/real-data';
import { HOUR_SEC, secondsOf } from '../time';
import { DrtTimetable } from './drt-timetable';

const square = (half: number) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([east, north]) => [-2.8 + east * half, 56.3 + north * half]);
const ZONE = { type: 'Feature', id: 'neuk', geometry: { type: 'Polygon', coordinates: [square(0.05), square(0.005)] } };
const [FARM, VILLAGE] = [
  { lat: 56.28, lon: -2.82 },
  { lat: 56.33, lon: -2.77 },
];
const STATION = { lat: 56.375, lon: -2.893 };
const DRIVE_SEC = 960;

const STOP_TIMES =
  'trip_id,stop_sequence,location_id,location_group_id,stop_id,start_pickup_drop_off_window,end_pickup_drop_off_window,arrival_time,pickup_type,drop_off_type,pickup_booking_rule_id';
const RULES =
  'booking_rule_id,booking_type,prior_notice_duration_min,prior_notice_last_day,prior_notice_last_time,prior_notice_service_id,phone_number';

function inZone(window: string, rule = '') {
  return `t,1,neuk,,,${window},,2,1,${rule}\nt,2,neuk,,,${window},,1,2,`;
}

async function drtOf(rows: string, { service = 'daily', files = {} } = {}) {
  const feed = {
    'agency.txt': 'agency_id,agency_name,agency_timezone,agency_phone\ngo,Go Neuk,Europe/London,0131 496 0000',
    'routes.txt': 'route_id,route_short_name,route_type\nr,Neuk,715',
    'stops.txt': `stop_id,stop_name,stop_lat,stop_lon\nleu,Leuchars,${STATION.lat},${STATION.lon}`,
    'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
      daily,1,1,1,1,1,1,1,20270101,20271231
      office,1,1,1,1,1,0,0,20270101,20271231
      saturday,0,0,0,0,0,1,0,20270101,20271231`,
    'trips.txt': `route_id,service_id,trip_id\nr,${service},t`,
    'stop_times.txt': `${STOP_TIMES}\n${rows}`,
    'booking_rules.txt': `${RULES}\nhour,1,60,,,,0131 496 0111\neve,2,,1,16:00:00,,\noffice,2,,1,16:00:00,office,`,
    'locations.geojson': JSON.stringify({ type: 'FeatureCollection', features: [ZONE] }),
    'location_groups.txt': 'location_group_id\nhubs',
    'location_group_stops.txt': 'location_group_id,stop_id\nhubs,leu',
    ...files,
  };
  const { flex, schedule } = await readGtfs([{ id: 'flex', files: feed }]);
  const drt = new DrtTimetable(structuredClone(flex), schedule);
  const windows = (time: string, now = '2027-01-01T00:00Z', from = FARM, to = VILLAGE) =>
    drt.windows(
      from,
      to,
      DRIVE_SEC,
      {
        from: secondsOf(time),
        until: secondsOf(time) + 2 * HOUR_SEC,
      },
      secondsOf(now),
    );
  const clock = (instant: number) =>
    new Date(1000 * instant).toLocaleTimeString('en-GB', { timeZone: 'Europe/London' }).slice(0, 5);
  const pickups = (...args: Parameters<typeof windows>) =>
    windows(...args).map(({ from, until }) => `${clock(from)}-${clock(until)}`);
  return { drt, windows, pickups };
}

describe('demand responsive transport', () => {
  it('serves its zone, but not a hole in it or anywhere outside', async () => {
    const { drt } = await drtOf(inZone('07:00:00,19:00:00'));
    expect([VILLAGE, { lat: 56.3, lon: -2.8 }, STATION].map((to) => drt.connects(FARM, to))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('picks up within its hours, early enough to set down within them too', async () => {
    const { pickups, windows } = await drtOf(inZone('07:00:00,19:00:00'));
    expect(windows('2027-06-01T06:00+01:00')[0].seconds).toBe(22 * 60);
    expect(pickups('2027-06-01T06:00+01:00')).toEqual(['07:00-08:00']);
    expect(pickups('2027-06-01T18:00+01:00')).toEqual(['18:00-18:38']);
    expect(pickups('2027-06-01T18:39+01:00')).toEqual([]);
  });

  it("plans on the feed's safe duration", async () => {
    const files = {
      'trips.txt': 'route_id,service_id,trip_id,safe_duration_factor,safe_duration_offset\nr,daily,t,1.5,300',
    };
    expect((await drtOf(inZone('07:00:00,19:00:00'), { files })).windows('2027-06-01T09:00Z')[0].seconds).toBe(1740);
  });

  it("finds Saturday's window of 22:00 to 26:00 on Sunday at 00:10, and not on Saturday at 00:10", async () => {
    const { pickups } = await drtOf(inZone('22:00:00,26:00:00'), { service: 'saturday' });
    expect(pickups('2027-06-06T00:10+01:00')).toEqual(['00:10-01:38']);
    expect(pickups('2027-06-05T00:10+01:00')).toEqual([]);
  });

  it('keeps its hours when the clocks change', async () => {
    const { pickups } = await drtOf(inZone('07:00:00,19:00:00'));
    expect(pickups('2027-03-28T06:00+01:00')).toEqual(['07:00-08:00']);
    expect(pickups('2027-10-31T06:00Z')).toEqual(['07:00-08:00']);
  });

  it("needs its hour's notice, and gives the number to book on", async () => {
    const { drt, windows, pickups } = await drtOf(inZone('07:00:00,19:00:00', 'hour'));
    expect(pickups('2027-06-01T09:00+01:00', '2027-06-01T08:45+01:00')).toEqual(['09:45-11:00']);
    const [window] = windows('2027-06-01T09:00Z');
    expect(drt.bookBy(window, secondsOf('2027-06-01T09:30Z'))).toBe(secondsOf('2027-06-01T08:30Z'));
    expect(window.operator).toEqual({ id: 'flex:go', name: 'Go Neuk', phone: '0131 496 0111' });
  });

  it('leaves time to book even when it asks for no notice', async () => {
    const { pickups } = await drtOf(inZone('07:00:00,19:00:00'));
    expect(pickups('2027-06-01T09:00+01:00', '2027-06-01T09:00+01:00')).toEqual(['09:10-11:00']);
  });

  it('is not offered at 16:01 when it must be booked by 16:00 the day before', async () => {
    const { pickups } = await drtOf(inZone('07:00:00,19:00:00', 'eve'));
    expect(pickups('2027-06-02T09:00+01:00', '2027-06-01T16:00+01:00')).toEqual(['09:00-11:00']);
    expect(pickups('2027-06-02T09:00+01:00', '2027-06-01T16:01+01:00')).toEqual([]);
  });

  it('is booked on Friday for Monday when the office shuts at weekends', async () => {
    const { drt, windows } = await drtOf(inZone('07:00:00,19:00:00', 'office'));
    const [monday] = windows('2027-06-07T09:00+01:00');
    expect(drt.bookBy(monday, monday.from)).toBe(secondsOf('2027-06-04T16:00+01:00'));
  });

  it('goes only one way between a zone and a group of stops, in the order of its rows', async () => {
    const { drt } = await drtOf('t,2,,hubs,,07:00:00,19:00:00,,1,2,\nt,1,neuk,,,07:00:00,19:00:00,,2,1,');
    expect([drt.connects(FARM, STATION), drt.connects(STATION, FARM)]).toEqual([true, false]);
    expect(drt.stops).toMatchObject([{ name: 'Leuchars' }]);
  });

  it('reaches a timed stop at its time', async () => {
    const { pickups } = await drtOf('t,1,neuk,,,07:00:00,08:00:00,,2,1,\nt,2,,,leu,,,08:10:00,1,0,');
    expect(pickups('2027-06-01T07:00+01:00', undefined, FARM, STATION)).toEqual(['07:48-07:48']);
  });

  it.each([
    [inZone('22:00:00,02:00:00'), {}, 'stop_times.txt, line 2: its window ends before it starts'],
    [inZone('07:00:00,'), {}, 'end_pickup_drop_off_window is blank'],
    [inZone('07:00:00,19:00:00', 'gone'), {}, '"gone" is not in booking_rules.txt'],
    [inZone('07:00:00,19:00:00'), { 'locations.geojson': '{"features":[]}' }, '"neuk" is not in locations.geojson'],
    [inZone('07:00:00,19:00:00'), { 'locations.geojson': '{' }, 'locations.geojson: it is not JSON'],
    [
      inZone('07:00:00,19:00:00'),
      { 'locations.geojson': JSON.stringify({ features: [ZONE] }).replace('56.25', '712000') },
      'in degrees',
    ],
    [
      inZone('07:00:00,19:00:00', 'hour'),
      { 'booking_rules.txt': `${RULES}\nhour,1,,,,,` },
      'prior_notice_duration_min is blank',
    ],
  ])('refuses a broken feed by its cause (%#)', async (rows, files, cause) => {
    await expect(drtOf(rows, { files })).rejects.toThrow(cause);
  });

  it.skipIf(withoutRealData)("plans a ride in C-TRAN's Rose Village zone, whose fare is not in pounds", async () => {
    const { flex, fares, schedule } = await readGtfs([{ id: 'ctran', path: realData('gtfs/ctran-flex.zip') }]);
    const drt = new DrtTimetable(flex, schedule);
    const [from, until] = ['2025-10-01T04:00-07:00', '2025-10-01T23:00-07:00'].map(secondsOf);
    const windows = drt.windows(
      { lat: 45.642, lon: -122.66 },
      { lat: 45.645, lon: -122.65 },
      240,
      {
        from,
        until,
      },
      from,
    );
    expect(windows).toMatchObject([
      {
        trip: { route: { name: 'Rose Village' } },
        operator: { phone: '360-695-0123' },
        from: secondsOf('2025-10-01T05:30-07:00'),
      },
    ]);
    const [{ trip, fromId, toId, from: pickupAt }] = windows;
    const ride = {
      feedId: trip.feedId,
      routeId: trip.route.id,
      fromId,
      toId,
      departAt: pickupAt,
      arriveAt: pickupAt + 420,
    };
    expect(priceJourneys({ fares, schedule }, [[ride]], [{ age: 'adult' }])[0][0].priceKind).toBe('unknown');
    expect(drt.stops.length).toBeGreaterThan(200);
  });
});
