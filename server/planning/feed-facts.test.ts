import { expect, test } from 'vitest';

import { journeyOptionSchema } from '@/lib/domain/journey/journey';

import { A, at, B, C, D, networkOf, on, TRANSIT } from '../testing/text-network';

test('a bus that must be phoned for says so, with its stance and the number', async () => {
  const stop = (name: string, { lat, lon }: typeof A, platform = '') => [name, name, lat, lon, platform].join();
  const network = await networkOf(
    '1  A 10:00  B 10:20 (phone)  C 10:40',
    {},
    {
      files: {
        'agency.txt': 'agency_name,agency_timezone,agency_phone\nUs,Europe/London,01632 960000',
        'stops.txt': [
          'stop_id,stop_name,stop_lat,stop_lon,platform_code',
          stop('A', A),
          stop('B', B, '14W'),
          stop('C', C),
        ].join('\n'),
      },
    },
  );
  const [option] = network.search(B, C, on('10:00'), TRANSIT);
  const { legs } = journeyOptionSchema.omit({ signature: true }).parse(option);
  expect(legs).toMatchObject([{ boarding: 'phone', operatorPhone: '01632 960000', platform: '14W' }]);
});

test('the portion of a train that divides is no change', async () => {
  const network = await networkOf(
    `Main [rail]     A 10:00  C 10:20-10:22  D 10:40
     Portion [rail]  C 10:24  F 10:50`,
    { A, C, D, F: at(20, 20) },
    {
      files: {
        'transfers.txt': 'from_stop_id,to_stop_id,transfer_type,from_trip_id,to_trip_id\nC,C,4,Main-1,Portion-1',
      },
    },
  );
  expect(network.search(A, at(20, 20), on('09:50'), TRANSIT)).toMatchObject([{ changes: 0, arriveAt: on('10:50') }]);
});

test('a metro and a ferry are ridden, and named', async () => {
  const network = await networkOf('Subway [metro]  A 10:00  B 10:20\nF [ferry]  B 10:23  C 11:00', { A, B, C });
  const [{ legs }] = network.search(A, C, on('09:50'), TRANSIT);
  expect(legs.map(({ mode, vehicle }) => `${mode} ${vehicle}`)).toEqual(['rail metro', 'bus ferry']);
});
