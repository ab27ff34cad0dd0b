import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import type { JourneyOption } from '@/lib/domain/journey/journey';

import { Alert, TripDescriptor } from '../../feeds/gtfs-realtime/message';
import { encode, type Entity, liveOn } from '../../testing/live';
import { scratchFolder } from '../../testing/scratch-folder';
import { startTestServer, TEST_START } from '../../testing/test-server';
import { gtfsOf } from '../../testing/timetable-text';

const { ADDED, CANCELED, DUPLICATED, NEW, REPLACEMENT } = TripDescriptor.ScheduleRelationship;

const TIMETABLE = 'T [rail]  A 10:00  B 10:10  C 10:20\n9  C 11:00  D 11:10';
const files = {
  'routes.txt': 'route_id,agency_id,route_short_name,route_type\nT,test,T,2\n9,test,9,3\nRR,test,Rail bus,714',
};

const instant = (time: string): number => Date.parse(`2027-06-01T${time}:00+01:00`) / 1000;

function extra(calls: string, trip: object = {}): Entity {
  const stopTimeUpdate = calls.split(', ').map((call) => {
    const [stopId, time] = call.split(' ');
    return { stopId, departure: { time: instant(time) } };
  });
  return {
    tripUpdate: { trip: { tripId: 'extra', routeId: 'RR', scheduleRelationship: NEW, ...trip }, stopTimeUpdate },
  };
}

it.each([NEW, ADDED])(
  'an added trip is planned on its own day, with changes, until it is withdrawn',
  async (scheduleRelationship) => {
    const live = await liveOn(TIMETABLE, '09:55', { files });
    const closed = { alert: { effect: Alert.Effect.NO_SERVICE, informedEntity: [{ routeId: 'T' }, { stopId: 'A' }] } };
    await live.publish(closed, extra('A 10:05, nowhere 10:20, C 10:45', { scheduleRelationship }));
    expect(live.plan('A', 'D')).toEqual(['A 10:05 ~ Rail bus ~ C ~ 9 ~ D 11:10']);
    expect(live.plan('A', 'C', '11:00', { timeType: 'arrive' })).toEqual(['A 10:05 ~ Rail bus ~ C 10:45']);
    expect(live.plan('A', 'C', '2027-06-08 09:55')).toEqual(['A 10:00 ~ T ~ C 10:20']);
    await live.publish(closed);
    expect(live.plan('A', 'D')).toEqual([]);
  },
);

it('keeps its first times as its timetable, while its predictions move and its calls drop away', async () => {
  const live = await liveOn(TIMETABLE, '09:55', { files });
  await live.publish(extra('A 10:05, B 10:25, C 10:45'));
  const timetable = live.feeds.timetable();
  await live.publish(extra('B 10:29, C 10:48'));
  expect(live.feeds.timetable()).toBe(timetable);
  expect(live.delays('extra')).toEqual(['B 240', 'C 180']);
  await live.publish({ tripUpdate: { trip: { tripId: 'extra', scheduleRelationship: CANCELED } } });
  expect(live.feeds.updates(['extra'])).toMatchObject(Array(3).fill({ cancelled: true }));
});

it('a duplicate runs as well as the trip that it copies', async () => {
  const live = await liveOn(TIMETABLE, '09:55', { files });
  const tripProperties = { tripId: 'again', startDate: '20270601', startTime: '10:30:00' };
  await live.publish({
    tripUpdate: { trip: { tripId: 'T-1', scheduleRelationship: DUPLICATED }, tripProperties, delay: 60 },
  });
  expect(live.plan('A', 'C')).toEqual(['A 10:00 ~ T ~ C 10:20', 'A 10:31 ~ T ~ C 10:51']);
});

it('a replacement leaves out the calls that it does not list, and makes those that it adds', async () => {
  const live = await liveOn(TIMETABLE, '09:55', { files });
  const trip = { tripId: 'T-1', routeId: 'T', scheduleRelationship: REPLACEMENT };
  await live.publish(extra('A 10:02, C 10:19', trip));
  expect([live.delays('T-1'), live.feeds.timetable()]).toEqual([['A 120', 'B skipped', 'C -60'], undefined]);
  await live.publish(extra('A 10:02, D 10:15, C 10:30', trip));
  expect(['B', 'C', 'D'].map((to) => live.plan('A', to)[0])).toEqual([
    undefined,
    'A 10:02 ~ T ~ C 10:30',
    'A 10:02 ~ T ~ D 10:15',
  ]);
});

it.each([
  extra('A 10:05, C 10:45', { routeId: 'unknown' }),
  extra('A 10:05'),
  extra('A 10:05, C 10:45', { startDate: 'soon' }),
])('a trip that cannot be placed is left out', async (entity) => {
  const live = await liveOn(TIMETABLE, '09:55', { files });
  await live.publish(entity);
  expect([live.feeds.timetable(), live.log.warn.mock.calls.length]).toEqual([undefined, 1]);
});

it('from a thread of its own, live data reaches searches in other threads, reopened journeys and quotes', async () => {
  const folder = scratchFolder();
  const write = (name: string, data: string | Uint8Array) => writeFile(join(folder, name), data);
  const places = {
    A: { lat: 55.652, lon: -3.19 },
    B: { lat: 55.62, lon: -3.06 },
    C: { lat: 55.617, lon: -2.807 },
    D: { lat: 55.598, lon: -2.72 },
  };
  const tables = Object.entries(gtfsOf(TIMETABLE, { files, places })).map(([name, text]) => [name, strToU8(text)]);
  await write('test.zip', zipSync(Object.fromEntries(tables)));
  await write('live.pb', encode([], Date.parse(TEST_START) / 1000));
  await write(
    'network.json',
    JSON.stringify({ timetables: [{ id: 'test', gtfs: 'test.zip', realtime: ['live.pb'] }] }),
  );
  const server = await startTestServer({ settings: { NETWORK: join(folder, 'network.json'), SEARCH_WORKERS: '1' } });
  onTestFinished(() => server.close());
  const post = async (url: string, payload: object) =>
    (await server.api.inject({ method: 'POST', url, payload })).json();
  const ridesOf = ({ legs }: JourneyOption) =>
    legs.filter((leg) => leg.tripId).map((leg) => [leg.tripId, leg.vehicle, leg.delayMin, leg.cancelled]);
  const query = { from: places.A, to: places.D, time: TEST_START, timeType: 'depart', modes: ['bus', 'rail', 'walk'] };
  const [usual] = await post('/journeys/search', query);

  const cancelled = { tripUpdate: { trip: { tripId: 'T-1', scheduleRelationship: CANCELED } } };
  await write(
    'live.pb',
    encode(
      [cancelled, extra('A 10:05, C 10:45'), { tripUpdate: { trip: { tripId: '9-1' }, delay: 240 } }],
      Date.parse(TEST_START) / 1000,
    ),
  );
  await server.network.live.poll();
  const [mended] = await post('/journeys/search', query);
  expect(ridesOf(mended)).toEqual([
    ['extra', 'replacement_bus', 0, false],
    ['9-1', null, 4, false],
  ]);
  expect(ridesOf(await post('/journeys/open', { ref: mended.ref }))).toEqual(ridesOf(mended));
  expect(ridesOf(await post('/journeys/open', { ref: usual.ref }))[0]).toEqual(['T-1', null, null, true]);
  expect(server.network.reprice(mended, [mended.legs.find((leg) => leg.tripId).id], mended.travellers)).toMatchObject([
    { tripId: 'extra' },
  ]);
}, 60_000);
