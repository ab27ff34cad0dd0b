import { afterAll, expect, it } from 'vitest';

import { boardSchema, departureCallsSchema } from '@/lib/domain/stops/board';

import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const get = (url: string, headers = {}) => server.api.inject({ url, headers });
const [stop] = (await get('/stops/nearby?lat=55.6172&lon=-2.8085')).json();
const path = `/stops/${encodeURIComponent(stop.id)}`;

it('leads from a point to its stop, its board and the calls of a departure', async () => {
  expect(stop.name).toContain('Galashiels');
  const reply = await get(path);
  expect(reply.headers['cache-control']).toBe('no-store');
  const { departures } = boardSchema.parse(reply.json());
  expect((await get(`${path}/departures?time=`)).json()).toEqual(departures);
  const { tripId, departAt } = departures[0];
  const { calls, position } = departureCallsSchema.parse(
    (await get(`${path}/calls?${new URLSearchParams({ tripId, departAt })}`)).json(),
  );
  expect(calls[position].at).toBe(departAt);
});

it('reads a time however its offset is written, and refuses what it cannot find or read', async () => {
  const times = ['2027-06-02T12:00:00Z', '2027-06-02T13:00+01:00', '2027-06-02T13:00:00%2B01:00'];
  const boards = await Promise.all(times.map(async (time) => (await get(`${path}/departures?time=${time}`)).json()));
  expect(boards[0][0].departAt).toMatch(/^2027-06-02T13:/);
  expect(boards.slice(1)).toEqual([boards[0], boards[0]]);
  for (const time of ['0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])
    expect((await get(`${path}/departures?time=${time}`)).json()).toEqual([]);
  expect((await get(`${path}/departures?time=noon`)).json()).toMatchObject({
    field: 'time',
    message: expect.stringContaining('like 2027'),
  });
  expect((await get('/stops/nearby?lat=&lon=-3')).json()).toMatchObject({ field: 'lat' });
  expect((await get('/stops/nowhere/departures')).statusCode).toBe(404);
  expect((await get(`${path}/calls?tripId=none&departAt=${times[0]}`)).statusCode).toBe(404);
});

it('serves tiles compressed, empty where there is nothing, and none off the map', async () => {
  const { headers } = await get('/tiles/8/125/79.pbf', { 'accept-encoding': 'gzip, br' });
  expect(headers).toMatchObject({ 'content-type': 'application/vnd.mapbox-vector-tile', 'content-encoding': 'gzip' });
  expect(await get('/tiles/14/0/0.pbf')).toMatchObject({ statusCode: 200, body: '' });
  for (const tile of ['8/256/0', '23/0/0', '8/-1/0', '8/1.5/0'])
    expect((await get(`/tiles/${tile}.pbf`)).statusCode).toBe(404);
});
