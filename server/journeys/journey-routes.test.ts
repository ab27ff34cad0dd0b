import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { journeyOptionSchema } from '@/lib/domain/journey/journey';
import { MODES } from '@/lib/domain/mode';

import { callerOf } from '../testing/api-caller';
import { startTestServer, TEST_START } from '../testing/test-server';

const server = await startTestServer();
afterAll(() => server.close());
const call = callerOf(server.api);

const WAVERLEY = { lat: 55.952, lon: -3.189 };
const MELROSE = { lat: 55.5986, lon: -2.7209 };
const GLASGOW = { lat: 55.8622, lon: -4.2512 };
const STIRLING = { lat: 56.1198, lon: -3.9356 };
const search = (change = {}) =>
  call('POST /journeys/search', {
    from: WAVERLEY,
    to: MELROSE,
    time: TEST_START,
    timeType: 'depart',
    modes: MODES,
    ...change,
  });

test('a search answers in the published form', async () => {
  const { body } = await search();
  expect(body.length).toBeGreaterThan(3);
  expect(body.map((option) => journeyOptionSchema.parse(option))).toEqual(body);
});

test('a time may leave out its seconds', async () => {
  expect(await search({ time: '2027-06-01T09:00+01:00' })).toEqual(await search());
});

test.each([
  [{ from: GLASGOW, to: STIRLING, modes: [] }, 'outside_region'],
  [{ to: WAVERLEY, modes: [] }, 'too_close'],
  [{ time: '2027-06-01T07:54:00Z', modes: [] }, 'time_out_of_range'],
  [{ time: '2027-08-01T08:00:00Z' }, 'time_out_of_range'],
  [{ modes: [] }, 'no_modes'],
  [{ to: { lat: 51.5074, lon: -0.1278 } }, 'outside_coverage'],
  [{ to: { lat: 56.08, lon: -3 } }, 'unreachable'],
])('%j is refused as %s', async (change, code) => {
  expect(await search(change)).toMatchObject({ status: 422, body: { code } });
});

test.each([
  [{ to: undefined }, 'to', '“to” is missing.'],
  [{ from: { lat: 95, lon: 0 } }, 'from.lat', '“from.lat” is too high: the most is 90.'],
  [{ time: 'tomorrow' }, 'time', expect.stringContaining('must be a date and time with its offset')],
  [{ modes: ['ferry'] }, 'modes.0', expect.stringContaining('must be one of: bus, rail')],
  [{ party: { adults: 4, children: 3 } }, 'party', 'Choose between 1 and 6 travellers.'],
])('%j is refused with its cause', async (change, field, message) => {
  expect(await search(change)).toMatchObject({ status: 422, body: { field, message } });
});

describe('a signed journey', () => {
  const outlook = (journey) => call('POST /journeys/outlook', { journeys: [journey], modes: MODES });
  const backwards = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test('survives a client that orders its keys another way, but no edit', async () => {
    const [journey] = (await search()).body;
    expect((await outlook(JSON.parse(JSON.stringify(journey, backwards)))).status).toBe(200);

    journey.legs[0].pricePence += 1;
    expect((await outlook(journey)).body.code).toBe('journey_invalid');
  });

  test('can be re-planned from outside the region, to its own destination only', async () => {
    const options = (await search({ to: GLASGOW, modes: ['rail', 'walk'] })).body;
    const stops = options[0].legs.findLast((leg) => leg.mode === 'rail').stops;
    const { lat, lon } = stops.at(-1);
    const from = { lat, lon };
    const farther = { lat: 55.8642, lon: -4.2612 };
    const [replanOf] = (await search({ to: farther, modes: ['rail', 'walk'] })).body;

    expect((await search({ from, to: farther })).body.code).toBe('outside_region');
    expect((await search({ from, to: farther, replanOf })).status).toBe(200);
    expect((await search({ from, to: STIRLING, replanOf })).body.code).toBe('journey_invalid');
  });

  test('can be re-planned to the sands that it ends beside', async () => {
    const query = { to: { lat: 56.355, lon: -2.805 }, modes: ['rail', 'taxi', 'walk'] };
    const [replanOf] = (await search(query)).body;
    expect((await search({ ...query, from: replanOf.legs.at(-1).from, replanOf })).status).toBe(200);
  });
});

test('a search does not wait behind another address’s backlog', async () => {
  const order: string[] = [];
  const payload = { from: WAVERLEY, to: MELROSE, time: TEST_START, timeType: 'depart', modes: ['walk'] };
  const answer = vi.spyOn(server.network, 'answer').mockImplementation(() => sleep(2, { status: 200, json: '[]' }));
  onTestFinished(() => answer.mockRestore());
  const searchFrom = async (remoteAddress: string) => {
    const reply = await server.api.inject({ method: 'POST', url: '/journeys/search', payload, remoteAddress });
    order.push(remoteAddress);
    return reply.statusCode;
  };

  const statuses = await Promise.all([...Array(99).fill('192.0.2.1'), '192.0.2.2'].map(searchFrom));
  expect(new Set(statuses)).toEqual(new Set([200]));
  expect(order.indexOf('192.0.2.2')).toBeLessThan(5);
});
