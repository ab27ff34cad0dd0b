import { expect, test } from 'vitest';

import { A, B, C, networkOf, on, TRANSIT } from '../testing/text-network';

/** The 10:00 must be phoned for, at A or to C, by a rule. The 11:00 is slower, and needs no booking. */
async function busesWith(rule: string, { pickup = '', dropOff = '' }) {
  const network = await networkOf(
    '1  A 10:00  B 10:10  C 10:20',
    { A, B, C },
    {
      files: {
        'trips.txt': 'trip_id,route_id,service_id\nphoned,1,daily\nplain,1,daily',
        'booking_rules.txt': `booking_rule_id,booking_type,prior_notice_duration_min,prior_notice_last_day,prior_notice_last_time\nring,${rule}`,
        'stop_times.txt': `trip_id,stop_sequence,stop_id,arrival_time,departure_time,pickup_booking_rule_id,drop_off_booking_rule_id
          phoned,1,A,10:00,10:00,${pickup},
          phoned,2,B,10:10,10:10,,
          phoned,3,C,10:20,10:20,,${dropOff}
          plain,1,A,11:00,11:00,,
          plain,2,B,11:20,11:20,,
          plain,3,C,11:40,11:40,,`,
      },
    },
  );
  const search = (now: string, from = A, to = C, query = {}) =>
    network.search(from, to, on('09:45'), { ...TRANSIT, ...query }, { now: Date.parse(now) });
  const leaving = (...asked: Parameters<typeof search>) =>
    search(...asked).flatMap(({ legs }) =>
      legs.filter(({ mode }) => mode === 'bus').map((leg) => leg.departAt.slice(11, 16)),
    );
  return { leaving };
}

test('a bus is offered until its notice runs out, and then the next one is, at that stop alone', async () => {
  const { leaving } = await busesWith('1,60,,', { pickup: 'ring' });
  expect(leaving(on('09:00'))).toEqual(['10:00', '11:00']);
  expect(leaving(on('09:01'))).toEqual(['11:00']);
  expect(leaving(on('09:01'), A, C, { timeType: 'arrive', time: on('11:45') })).toEqual(['11:00']);
  expect(leaving(on('09:01'), B)).toEqual(['10:10', '11:20']);
});

test('a set-down that had to be booked the day before is not offered on the day', async () => {
  const { leaving } = await busesWith('2,,1,17:00:00', { dropOff: 'ring' });
  expect(leaving(on('16:59', '2027-05-31'))).toEqual(['10:00', '11:00']);
  expect(leaving(on('17:01', '2027-05-31'))).toEqual(['11:00']);
  expect(leaving(on('09:00'), A, B)).toEqual(['10:00', '11:00']);
});
