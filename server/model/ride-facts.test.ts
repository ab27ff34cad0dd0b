import { expect, it } from 'vitest';

import { scheduleOf } from '../testing/timetable-text';
import { rideFacts } from './ride-facts';
import { dayOfDate } from './schedule';

const day = dayOfDate('2027-06-01');

it('says nothing of an ordinary bus but where to read more', async () => {
  const schedule = await scheduleOf('1  A 10:00  B 10:10');
  expect(rideFacts(schedule, { trip: 0, day, fromPosition: 0, toPosition: 1 })).toStrictEqual({
    headsign: null,
    operatorPhone: null,
    bookBy: null,
    infoUrl: 'https://example.org',
  });
});

it('gives what holds at the two ends of the ride, and not elsewhere on the trip', async () => {
  const schedule = await scheduleOf('1  A 10:00  B 10:10  C 10:20', {
    files: {
      'agency.txt': 'agency_name,agency_timezone,agency_phone\nUs,Europe/London,01632 960000',
      'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon,platform_code\nA,A,55.6,-3,14W\nB,B,55.6,-3.1\nC,C,55.6,-3.2,2',
      'trips.txt': 'trip_id,route_id,service_id,trip_headsign,trip_short_name\nt,1,daily,Oban,1Y21',
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nt,10:00,10:10,600',
      'booking_rules.txt':
        'booking_rule_id,booking_type,prior_notice_duration_min,phone_number\nring,1,60,01632 960001',
      'stop_times.txt': `trip_id,stop_sequence,stop_id,departure_time,arrival_time,pickup_type,drop_off_type,timepoint,stop_headsign,pickup_booking_rule_id
        t,1,A,10:00,,0,0,1,Oban and Mallaig
        t,2,B,10:10,,2,0,0,,ring
        t,3,C,10:20,,0,3,1`,
    },
  });
  const always = { tripName: '1Y21', headwayMin: 10 };
  expect(rideFacts(schedule, { trip: 0, day, fromPosition: 0, toPosition: 1 })).toStrictEqual({
    ...always,
    headsign: 'Oban and Mallaig',
    operatorPhone: '01632 960000',
    bookBy: null,
    platform: '14W',
  });
  expect(rideFacts(schedule, { trip: 0, day, fromPosition: 1, toPosition: 2 })).toStrictEqual({
    ...always,
    headsign: 'Oban',
    operatorPhone: '01632 960001',
    bookBy: '2027-06-01T08:10:00.000Z',
    arrivalPlatform: '2',
    boarding: 'phone',
    alighting: 'ask',
    approximate: true,
  });
});
