import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';

import { ONE_ADULT } from '@/lib/domain/journey/party';

import { createLog } from '../log';
import { serveOnLoopback } from '../testing/loopback-server';
import { scratchFolder } from '../testing/scratch-folder';
import { SettableClock } from '../testing/settable-clock';
import { gtfsOf } from '../testing/timetable-text';
import { readNetworkFile } from './network-file';
import { NetworkStore } from './network-store';
import { RefreshingNetwork } from './refreshing-network';

const places = { Peebles: { lat: 55.652, lon: -3.19 }, Galashiels: { lat: 55.617, lon: -2.807 } };

function feedLeavingAt(time, damage = (files) => files) {
  const files = damage(gtfsOf(`X62  Peebles ${time}  Galashiels 11:00`, { places }));
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
}

test('a new timetable is swapped in, a bad one is not, and a restart needs no download', async () => {
  let published = feedLeavingAt('10:00');
  let downloads = 0;
  const url = await serveOnLoopback((_, reply) => {
    downloads++;
    reply.end(published);
  });
  const folder = scratchFolder({ 'network.json': JSON.stringify({ timetables: [{ id: 'bus', gtfs: url }] }) });
  const file = await readNetworkFile(join(folder, 'network.json'));
  const logged = [];
  const log = createLog('info', { write: (line) => logged.push(JSON.parse(line)) });
  const clock = new SettableClock('2027-06-01T08:30:00Z');
  const start = async (workers) => {
    const store = new NetworkStore(file, folder, () => {});
    const network = await RefreshingNetwork.start(store, { file, clock, log, workers });
    onTestFinished(() => network.close());
    return network;
  };
  const query = { from: places.Peebles, to: places.Galashiels, timeType: 'depart', modes: ['bus'], party: ONE_ADULT };
  const search = (network) =>
    network.current.answer({ query: { ...query, time: clock.now().toISOString() }, signingKey: 'k' });
  const busLeaves = async (network) => {
    const [{ legs }] = JSON.parse((await search(network)).json);
    return new Date(legs.find((leg) => leg.mode === 'bus').departAt).toISOString().slice(11, 16);
  };

  const network = await start(1);
  expect(await busLeaves(network)).toBe('09:00');

  published = feedLeavingAt('10:15');
  const seen = new Set();
  let swapping = true;
  void network.refresh().then(() => (swapping = false));
  while (swapping) seen.add(await busLeaves(network));
  expect(seen.has('09:00')).toBe(true);
  expect(await busLeaves(network)).toBe('09:15');

  published = feedLeavingAt('10:30', (files) => ({
    ...files,
    'stop_times.txt': files['stop_times.txt'].replaceAll('11:00:00', 'eleven'),
  }));
  await network.refresh();
  expect(logged.at(-1)).toMatchObject({ reason: expect.stringMatching(/stop_times.txt, line 3: .*eleven/) });
  expect(await busLeaves(network)).toBe('09:15');

  const downloadsBefore = downloads;
  expect(await busLeaves(await start(0))).toBe('09:15');
  expect(downloads).toBe(downloadsBefore);
}, 120_000);
