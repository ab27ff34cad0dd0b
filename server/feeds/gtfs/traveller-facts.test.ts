import { describe, expect, it } from 'vitest';

import { CallRule, dateOfDay, headsignAt, isTrain, NONE } from '../../model/schedule';
import { gtfsOf, type TextOptions } from '../../testing/timetable-text';
import { describeReport } from '../import-report';
import { readGtfs } from './read-gtfs';

const read = (text: string, files: TextOptions['files'] = {}, places: TextOptions['places'] = {}) =>
  readGtfs([{ id: 'bus', files: gtfsOf(text, { files, places }) }]);
const A_TO_B = '1  A 10:00  B 10:10';

describe('a route', () => {
  it.each([
    [[3, 11, 704, 713, 715, 800], 'bus', null],
    [[200, 202], 'bus', 'coach'],
    [[4, 1000, 1200], 'bus', 'ferry'],
    [[110, 714], 'bus', 'replacement_bus'],
    [[712], 'bus', 'school_bus'],
    [[2, 109, 300], 'rail', null],
    [[0, 5, 900], 'rail', 'tram'],
    [[1, 12, 401, 402], 'rail', 'metro'],
    [[6, 1300], 'rail', 'cable_car'],
    [[7, 1400], 'rail', 'funicular'],
  ])('of types %j is ridden as %s, and called %s', async (types, mode, vehicle) => {
    const routes = ['route_id,route_type', ...types.map((type) => `${type},${type}`)].join('\n');
    const { schedule } = await read(types.map((type) => `${type}  A 10:00  B 10:10`).join('\n'), {
      'routes.txt': routes,
    });
    expect(schedule.routes).toMatchObject(types.map(() => ({ mode, vehicle })));
    expect(schedule.routes.some(isTrain)).toBe(types.includes(2));
  });

  it('by air is skipped, and a demand responsive bus must be phoned for', async () => {
    const routes = 'route_id,route_type\n1,715\n2,1100\n3,1100';
    const { schedule, report } = await read(`${A_TO_B}\n2  A 10:00  B 10:10\n3  A 10:00  B 10:10`, {
      'routes.txt': routes,
    });
    expect(report.skipped).toMatchObject([{ what: expect.stringContaining('by air'), count: 2 }]);
    expect([...schedule.calls.rules]).toEqual([CallRule.phoneToBoard, CallRule.phoneToBoard]);
  });

  it.each([
    ['E1,Test Transport,Dundee to Edinburgh', 'E1'],
    ['40395,Test Transport,Dundee to Edinburgh', 'Test Transport'],
    ['R1,X62,Peebles to Melrose', 'X62'],
    ['R1,,Borders Railway', 'Borders Railway'],
  ])('%s is called %s', async (row, name) => {
    const routes = `route_id,route_short_name,route_long_name,route_type\n${row},3`;
    const { schedule } = await read(`${row.split(',')[0]}  A 10:00  B 10:10`, { 'routes.txt': routes });
    expect(schedule.routes[0].name).toBe(name);
  });

  it("has its own and its operator's details, but only a link that is safe", async () => {
    const { schedule } = await read(`${A_TO_B}\n2  A 10:00  B 10:10`, {
      'agency.txt':
        'agency_name,agency_timezone,agency_url,agency_phone,agency_noc\nUs,GB,www.example.org,0131 496 0000,USUS',
      'routes.txt': 'route_id,route_type,route_url\n1,3,https://example.org/1\n2,3,javascript:alert(1)',
    });
    expect(schedule.agencies).toMatchObject([
      { url: 'https://www.example.org', phone: '0131 496 0000', nationalCode: 'USUS' },
    ]);
    expect(schedule.routes.map(({ url }) => url)).toEqual(['https://example.org/1', null]);
  });
});

describe('a call', () => {
  it('says where to phone or ask, and which times are rough', async () => {
    const { schedule } = await read('1  A 10:00  B 10:10 (phone)  C 10:20 (request)  D -  E 10:40');
    const { phoneToBoard, phoneToAlight, askToBoard, askToAlight, approximate } = CallRule;
    expect([...schedule.calls.rules]).toEqual([
      0,
      phoneToBoard | phoneToAlight,
      askToBoard | askToAlight,
      approximate,
      0,
    ]);
  });

  it('has its own headsign and booking rule, in any feed of several', async () => {
    const files = gtfsOf('1  A 10:00  B 10:10  C 10:20', {
      files: {
        'trips.txt': 'trip_id,route_id,service_id,trip_headsign,trip_short_name,direction_id\nt,1,daily,Oban,1Y21,1',
        'booking_rules.txt':
          'booking_rule_id,booking_type,prior_notice_duration_min,phone_number\nring,1,60,01632 960000',
        'stop_times.txt': `trip_id,stop_sequence,stop_id,arrival_time,departure_time,stop_headsign,timepoint,pickup_booking_rule_id
          t,1,A,11:00,11:00,"Oban, and Mallaig",1
          t,2,B,11:10,11:10,,0,ring
          t,3,C,11:20,11:20`,
      },
    });
    const { schedule } = await readGtfs([
      { id: 'first', files: gtfsOf(A_TO_B) },
      { id: 'second', files },
    ]);
    const { trips, calls } = schedule;
    const atB = trips.firstCall[1] + 1;
    expect([headsignAt(schedule, 0, 0), headsignAt(schedule, 1, 0), headsignAt(schedule, 1, 1)]).toEqual([
      null,
      'Oban, and Mallaig',
      'Oban',
    ]);
    expect([trips.shortName, [...trips.direction]]).toEqual([
      ['', '1Y21'],
      [NONE, 1],
    ]);
    expect([...calls.rules.subarray(atB - 1)]).toEqual([0, CallRule.approximate, 0]);
    expect(calls.details[calls.detail[atB]].pickupRule).toMatchObject({ noticeMin: 60, phone: '01632 960000' });
  });

  it('is at a platform of a station, which is named once', async () => {
    const { schedule } = await read(A_TO_B, {
      'stops.txt': `stop_id,stop_code,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code
        A,EDB,EDINBURGH Platform 14W,55.95,-3.19,0,S,14W
        S,EDB,Edinburgh Waverley,55.95,-3.19,1
        B,,Bus Station,55.94,-3.22,0,,C`,
    });
    const { name, platform, code } = schedule.stops;
    expect([name, platform, code]).toEqual([
      ['Edinburgh Waverley', 'Edinburgh Waverley', 'Bus Station'],
      ['14W', '', 'C'],
      ['EDB', 'EDB', ''],
    ]);
  });
});

it.each([
  ['', 1800],
  ['0', 1800],
  ['1', 0],
])('a frequency with exact_times "%s" promises only a headway of %i', async (exact, headwaySec) => {
  const frequencies = `trip_id,start_time,end_time,headway_secs,exact_times\n1-1,07:00:00,08:00:00,1800,${exact}`;
  const { schedule } = await read(A_TO_B, { 'frequencies.txt': frequencies });
  expect([...schedule.trips.headwaySec]).toEqual([headwaySec, headwaySec]);
});

it.each([
  [60, '2,5400,', false],
  [60, '0,,', false],
  [2, '2,300,', false],
  [0.4, '2,600,FERRY', false],
  [0.4, '2,600,BUS|WALK', true],
  [2, '2,1800,', true],
  [0.3, '1,0,', true],
  [60, '3,,', true],
])('a transfer over %s km, of type, time and mode %s, is kept: %s', async (km, rest, isKept) => {
  const places = { A: { lat: 55.5, lon: -3 }, B: { lat: 55.5 + km / 111.2, lon: -3 } };
  const transfers = `from_stop_id,to_stop_id,transfer_type,min_transfer_time,mode\nA,B,${rest}`;
  const { schedule, report } = await read('1  A 10:00  B 11:00', { 'transfers.txt': transfers }, places);
  expect(schedule.transfers).toHaveLength(Number(isKept));
  expect(describeReport(report).includes('Skipped 1 links that are not on foot in bus/transfers.txt (A to B)')).toBe(
    !isKept,
  );
});

describe('a feed', () => {
  const lastDayOf = async (services: string[], files = {}) => {
    const trips = services.map((_, index) => `t${index},1,s${index}`);
    const calls = services.flatMap((_, index) => [`t${index},1,A,10:00,10:00`, `t${index},2,B,10:10,10:10`]);
    const { schedule } = await read(A_TO_B, {
      'calendar.txt': [
        'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
        ...services.map((days, index) => `s${index},${days}`),
      ].join('\n'),
      'trips.txt': ['trip_id,route_id,service_id', ...trips].join('\n'),
      'stop_times.txt': ['trip_id,stop_sequence,stop_id,arrival_time,departure_time', ...calls].join('\n'),
      ...files,
    });
    return dateOfDay(schedule.feeds[0].lastDay);
  };
  const TO_JUNE = Array<string>(20).fill('1,1,1,1,1,0,0,20270101,20270606');
  const FOR_EVER = '1,1,1,1,1,1,1,20270101,20991231';

  it('ends with its last trip, unless that is one of a few that run on long after', async () => {
    expect(await lastDayOf(TO_JUNE)).toBe('2027-06-04');
    expect(await lastDayOf([...TO_JUNE, '0,0,0,0,0,0,1,20270101,20270606'])).toBe('2027-06-06');
    expect(await lastDayOf([...TO_JUNE, FOR_EVER])).toBe('2027-06-04');
    expect(await lastDayOf([...TO_JUNE, FOR_EVER, FOR_EVER, FOR_EVER])).toBe('2099-12-31');
  });

  it('ends when it says that it stops being complete', async () => {
    expect(await lastDayOf([FOR_EVER], { 'feed_info.txt': 'feed_end_date\n20270901' })).toBe('2027-09-01');
    expect(await lastDayOf([FOR_EVER], { 'feed_info.txt': 'feed_end_date\n20200901' })).toBe('2099-12-31');
  });

  it('names its operators, its modes and those to be credited', async () => {
    const attributions =
      'organization_name,attribution_url,attribution_licence\nRail Group,https://example.org,CC BY 4.0';
    const { schedule } = await read(`${A_TO_B}\n2 [tram]  A 10:00  B 10:10`, { 'attributions.txt': attributions });
    expect(schedule.feeds).toMatchObject([
      {
        operators: ['Test Transport'],
        modes: ['bus', 'rail'],
        credits: ['Rail Group, CC BY 4.0, https://example.org'],
      },
    ]);
  });
});
