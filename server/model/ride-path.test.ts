import { describe, expect, it } from 'vitest';

import { distanceM, type LatLon } from '@/lib/domain/geo';

import { readGtfs } from '../feeds/gtfs/read-gtfs';
import { gtfsOf } from '../testing/timetable-text';
import { rideDistanceM, ridePath } from './ride-path';

/** Kilometres north and east of a point near Melrose. */
const at = (north: number, east: number): LatLon => ({ lat: 55.6 + north / 111.195, lon: -2.7 + east / 62.82 });
const kilometres = ([lat, lon]: [number, number]) =>
  `${Math.round((lat - 55.6) * 111.195) + 0},${Math.round((lon + 2.7) * 62.82) + 0}`;

async function tripThrough(places: Record<string, LatLon>, calls: string, shape: LatLon[] = []) {
  const files = {
    'trips.txt': `trip_id,route_id,service_id,shape_id\n1-1,1,daily,${shape.length > 0 ? 's' : ''}`,
    'shapes.txt': [
      'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
      ...shape.map(({ lat, lon }, point) => `s,${lat},${lon},${point}`).reverse(),
    ].join('\n'),
  };
  const timetable = [...calls].map((stop, position) => `${stop} 10:${position}0`).join('  ');
  const { schedule, report } = await readGtfs([{ id: 'bus', files: gtfsOf(`1  ${timetable}`, { places, files }) }]);
  return {
    schedule,
    report,
    path: (from: number, to: number) => ridePath(schedule, 0, from, to).map(kilometres).join(' '),
    km: (from: number, to: number) => Math.round(rideDistanceM(schedule, 0, from, to) / 100) / 10,
  };
}

describe('shapes', () => {
  const places = { A: at(0, 0), B: at(0, 2), C: at(3, 4) };

  it('goes from stop to stop without one', async () => {
    const trip = await tripThrough(places, 'ABC');
    expect([trip.path(0, 2), trip.km(0, 2)]).toEqual(['0,0 0,2 3,4', 5.6]);
  });

  it('follows one between the two stops, and leaves out a point at 0,0', async () => {
    const trip = await tripThrough(places, 'ABC', [at(0, -1), { lat: 0, lon: 0 }, at(0, 4), at(5, 4)]);
    expect([trip.path(0, 2), trip.km(0, 2)]).toEqual(['0,0 0,4 3,4', 7]);
    expect([trip.path(1, 2), trip.km(1, 2)]).toEqual(['0,2 0,4 3,4', 5]);
  });

  it('tells the way out from the way back on the same road', async () => {
    const trip = await tripThrough(places, 'ABCBA', [at(0, 0), at(0, 4), at(3, 4), at(0, 4), at(0, 0)]);
    expect([trip.km(0, 1), trip.km(1, 3), trip.km(3, 4), trip.path(3, 4)]).toEqual([2, 10, 2, '0,2 0,0']);
  });

  it('goes straight to a stop past the end of one', async () => {
    const trip = await tripThrough(places, 'ABC', [at(0, 0), at(1, 1), at(0, 2.1)]);
    expect(trip.path(0, 2)).toBe('0,0 1,1 0,2 3,4');
  });
});

describe('a stop in the wrong place', () => {
  const [A, B, C] = [at(0, 0), at(0, 2), at(0, 4)];

  it.each([
    ['at 0,0', { lat: 0, lon: 0 }, 0],
    ["at the National Grid's origin", { lat: 49.7668, lon: -7.5571 }, 0],
    ['off the globe', { lat: 634_000, lon: 354_000 }, 0],
    ['with its sign lost', { lat: B.lat, lon: -B.lon }, 1],
    ['with latitude and longitude swapped', { lat: B.lon, lon: B.lat }, 1],
  ])('%s is named in the report, and bends no distance or map', async (_, position, located) => {
    const { schedule, report, path, km } = await tripThrough({ A, B: position, C }, 'ABC');
    expect(report.mended).toMatchObject([{ file: 'bus/stops.txt', count: 1, examples: ['B'] }]);
    expect([path(0, 2), km(0, 2), schedule.stops.located[1]]).toEqual(['0,0 0,2 0,4', 4, located]);
  });

  it('is put at its station, and a station at one of its stops', async () => {
    const stops = `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
      A,A,0,0,0,S
      S,S,55.6,-2.7,1,
      B,B,55.7,-2.7,0,T
      T,T,,,1,`;
    const { schedule } = await readGtfs([
      { id: 'bus', files: gtfsOf('1  A 10:00  B 10:10', { files: { 'stops.txt': stops } }) },
    ]);
    expect([[...schedule.stops.lat], [...schedule.stops.located]]).toEqual([
      [55.6, 55.6, 55.7, 55.7],
      [1, 1, 1, 1],
    ]);
  });

  it('is put by its neighbour at the end of a trip', async () => {
    expect((await tripThrough({ A, B, C: { lat: 0, lon: 0 } }, 'ABC')).km(0, 2)).toBe(2);
  });

  it('is put right by the coverage area when the whole feed is swapped', async () => {
    const places = { A: { lat: A.lon, lon: A.lat }, B: { lat: B.lon, lon: B.lat } };
    const source = { id: 'bus', files: gtfsOf('1  A 10:00  B 10:10', { places }) };
    const { stops } = (await readGtfs([source], { covers: (lat) => lat > 54 })).schedule;
    expect(distanceM({ lat: stops.lat[1], lon: stops.lon[1] }, B)).toBe(0);
  });
});
