import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { priceJourneys } from '../../fares/price-journeys';
import { rideDistanceM, ridePath } from '../../model/ride-path';
import { buildTimetable } from '../../routing/transit/timetable/build-timetable';
import { scratchFolder } from '../../testing/scratch-folder';
import { gtfsOf } from '../../testing/timetable-text';
import { FeedError } from '../feed-error';
import { type GtfsSource, readGtfs } from './read-gtfs';

const FILES = gtfsOf('1  A 10:00  B -  C 10:50\n2 [rail]  C 11:00  D 11:20-11:21  A 24:10', {
  places: { C: { lat: 55.6, lon: -3.1, station: 'Central' } },
  files: {
    'trips.txt': 'trip_id,route_id,service_id,shape_id,block_id\n1-1,1,daily,s,b\n2-1,2,weekdays,,b',
    'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20270101,2\nweekdays,20270102,1',
    'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\n1-1,07:00:00,09:00:00,1800',
    'transfers.txt':
      'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id\nCentral,B,2,300,,\n,,4,,1-1,2-1',
    'shapes.txt':
      'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,55.6,-3.3,1\ns,55.61,-3.25,2\ns,55.6,-3.2,3\ns,55.6,-3.1,4',
    'fare_attributes.txt': 'fare_id,price,currency_type,transfers,transfer_duration\nf,2.40,GBP,1,3600\ng,9,GBP,,',
    'fare_rules.txt': 'fare_id,route_id,origin_id,destination_id,contains_id\nf,1,,,\ng,,A,C,B',
    'route_networks.txt': 'network_id,route_id\nrail,2',
    'stop_areas.txt': 'area_id,stop_id\ncity,Central',
    'timeframes.txt': 'timeframe_group_id,start_time,end_time,service_id\nall,00:00:00,24:00:00,daily',
    'fare_products.txt': 'fare_product_id,rider_category_id,amount,currency\np,,5,GBP\np,child,2.5,GBP\nq,,-1,GBP',
    'fare_leg_rules.txt':
      'leg_group_id,network_id,from_area_id,from_timeframe_group_id,fare_product_id\nr,rail,city,all,p\nr,rail,,,p',
    'fare_transfer_rules.txt':
      'from_leg_group_id,to_leg_group_id,transfer_count,duration_limit,duration_limit_type,fare_transfer_type,fare_product_id\nr,r,-1,600,1,1,q',
  },
});

const CELLS = [
  '',
  '0',
  '1',
  '2',
  '4',
  '-1',
  '1e308',
  '2147483647',
  '999:59:59',
  '00:00:00',
  '00010101',
  '99991231',
  'NaN',
  '"',
  '\0',
  '__proto__',
  'A',
  'Central',
  '1-1',
  '90',
  '-180',
];

const mutation = fc.record({
  file: fc.constantFrom(...Object.keys(FILES)),
  kind: fc.constantFrom('cell', 'cell', 'cell', 'cell', 'drop row', 'repeat row', 'cut', 'drop file'),
  row: fc.nat(),
  column: fc.nat(),
  cell: fc.constantFrom(...CELLS),
});

/** Whatever is read must be fit to route, draw and price. */
async function expectUsableOrRefused(source: GtfsSource): Promise<'read' | 'refused'> {
  const gtfs = await readGtfs([source]).catch((error) => {
    expect(error).toBeInstanceOf(FeedError);
  });
  if (!gtfs) return 'refused';
  const { schedule, fares } = gtfs;
  const { trips, calls } = schedule;
  buildTimetable(schedule);
  const rides = [0, trips.count - 1].map((trip) => ({
    trip,
    fromPosition: 0,
    toPosition: trips.callCount[trip] - 1,
    departAt: 1.8e9,
    arriveAt: 1.8e9,
  }));
  for (const { trip, toPosition } of rides) {
    const times = [...calls.departSec.subarray(trips.firstCall[trip], trips.firstCall[trip] + toPosition + 1)];
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(rideDistanceM(schedule, trip, 0, toPosition)).toBeGreaterThanOrEqual(0);
    expect(
      ridePath(schedule, trip, 0, toPosition).every(([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    ).toBe(true);
  }
  const [prices] = priceJourneys(
    { fares, schedule },
    [rides],
    [{ age: 'adult' }, { age: 'child' }, { age: 'adult', busPass: true }],
  );
  expect(
    prices.every(({ pricePence }) => pricePence === null || (Number.isInteger(pricePence) && pricePence >= 0)),
  ).toBe(true);
  return 'read';
}

it('reads or refuses a feed with mutated tables', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
    const files = { ...FILES };
    for (const { file, kind, row, column, cell } of mutations) {
      const rows = (files[file] ?? '').split(/\r?\n/).map((line) => line.split(','));
      const chosen = rows[row % rows.length];
      if (kind === 'cell') chosen[column % chosen.length] = cell;
      if (kind === 'drop row') rows.splice(row % rows.length, 1);
      if (kind === 'repeat row') rows.push(chosen);
      files[file] = rows.join('\n');
      if (kind === 'cut') files[file] = files[file].slice(0, column % (files[file].length + 1));
      if (kind === 'drop file') delete files[file];
    }
    outcomes.add(await expectUsableOrRefused({ id: 'bus', files }));
  });
  await fc.assert(property, { seed: 9, numRuns: 500 });
  expect(outcomes.size).toBe(2);
});

it('reads or refuses a zip with mutated bytes', async () => {
  const path = join(scratchFolder(), 'feed.zip');
  const zip = zipSync(Object.fromEntries(Object.entries(FILES).map(([name, text]) => [name, strToU8(text)])));
  const change = fc.tuple(fc.nat(zip.length - 1), fc.nat(255));
  const property = fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), async (changes) => {
    const mutated = zip.slice();
    for (const [at, byte] of changes) mutated[at] = byte;
    await writeFile(path, mutated);
    await expectUsableOrRefused({ id: 'bus', path });
  });
  await fc.assert(property, { seed: 9, numRuns: 60 });
});
