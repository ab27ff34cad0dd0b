import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { Registry } from 'prom-client';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createLog } from '../log';
import { takeSnapshot } from '../snapshot';
import { serveOnLoopback } from '../testing/loopback-server';
import { scratchFolder } from '../testing/scratch-folder';
import { SettableClock } from '../testing/settable-clock';
import { gtfsOf } from '../testing/timetable-text';
import { buildNetwork } from './build-network';
import { readNetworkFile } from './network-file';
import { registerNetworkMetrics } from './network-metrics';
import { NetworkStore } from './network-store';
import { RefreshingNetwork } from './refreshing-network';

function feedOf(line: string, { trips = 4, from = '20260101', until = '20301231' } = {}): Uint8Array {
  const files = gtfsOf(
    Array.from({ length: trips }, (_, n) => `${line}  A${line} 1${n}:00  B${line} 1${n}:30`).join('\n'),
  );
  files['calendar.txt'] = files['calendar.txt'].replaceAll('20260101,20301231', `${from},${until}`);
  files['agency.txt'] = files['agency.txt'].replace('Test Transport', line);
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
}

/** Two timetables on a server that sends no `ETag`. A number is a status to answer with. */
async function twoSources({ etag = false } = {}) {
  const published: Record<string, Uint8Array | number> = { bus: feedOf('X62'), rail: feedOf('Borders') };
  const fetched: string[] = [];
  const url = await serveOnLoopback((request, reply) => {
    const id = request.url!.slice(1);
    const body = published[id];
    if (typeof body === 'number') return void reply.writeHead(body).end();
    if (etag && request.headers['if-none-match']) return void reply.writeHead(304).end();
    fetched.push(id);
    reply.writeHead(200, etag ? { etag: '"1"' } : {}).end(body);
  });
  const folder = scratchFolder();
  const clock = new SettableClock('2027-06-01T08:30:00Z');
  const logged: { msg: string; reason?: string }[] = [];
  const log = createLog('warn', { write: (line) => logged.push(JSON.parse(line)) });
  const metrics = new Registry();
  // On this thread, as another takes seconds to start under the test runner.
  const imports = vi.fn(async (job) => takeSnapshot(await buildNetwork(job, () => {})));

  async function start(credits: string[] = []) {
    const timetables = ['bus', 'rail'].map((id) => ({ id, gtfs: `${url}/${id}` }));
    writeFileSync(join(folder, 'network.json'), JSON.stringify({ timetables, credits }));
    const file = await readNetworkFile(join(folder, 'network.json'));
    const network = await RefreshingNetwork.start(new NetworkStore(file, folder, () => {}, imports), {
      file,
      clock,
      log,
      workers: 0,
    });
    onTestFinished(() => network.close());
    metrics.clear();
    registerNetworkMetrics(metrics, { file, clock, network: () => network.current });
    await network.refresh({ isStart: true });
    return Object.assign(network, { lines: () => network.current.schedule.routes.map(({ name }) => name) });
  }
  return { published, fetched, imports, folder: join(folder, 'network'), logged, metrics, start };
}

function zeroTheMiddle(path: string): void {
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.fill(0, bytes.length >> 2, bytes.length >> 1));
}

test('bytes that have not changed are fetched once at start, and never imported again', async () => {
  const { fetched, imports, start } = await twoSources();
  await start();
  const restarted = await start();
  expect(fetched).toEqual(['bus', 'rail']);

  await restarted.refresh();
  expect(fetched).toHaveLength(4);
  expect(imports).toHaveBeenCalledTimes(1);
});

test('a changed network file starts from the last good downloads while their server is down', async () => {
  const { published, logged, start } = await twoSources();
  published.bus = feedOf('X95');
  const first = await start();
  published.bus = feedOf('X62', { trips: 1 });
  await first.refresh();
  Object.assign(published, { bus: 503, rail: 503 });

  const network = await start(['A new credit']);
  await network.refresh();
  expect(network.lines()).toEqual(['X95', 'Borders']);
  expect(logged).toContainEqual(expect.objectContaining({ reason: expect.stringContaining('answered 503') }));
});

test('a damaged cache is rebuilt, and a damaged download is fetched again', async () => {
  const { folder, fetched, start } = await twoSources({ etag: true });
  await start();
  zeroTheMiddle(join(folder, 'network.bin'));
  const copies = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  zeroTheMiddle(
    join(
      folder,
      copies.find((path) => path.endsWith('rail'))!,
    ),
  );

  expect((await start()).lines()).toEqual(['X62', 'Borders']);
  expect(fetched).toEqual(['bus', 'rail', 'rail']);
});

test.each([
  ['has ended', feedOf('X95', { until: '20270531' }), 'the new timetable ended on 2027-05-31'],
  ['has not begun', feedOf('X95', { from: '20270603' }), 'the new timetable does not begin until 2027-06-03'],
  ['is gutted', feedOf('X95', { trips: 1 }), 'at most 1 trips a day, and the one in use has 4'],
  ['is no zip', strToU8('Try again later'), 'it is not a zip file'],
])('a feed that %s is not swapped in, and holds up no other', async (_, bad, reason) => {
  const { published, logged, metrics, start } = await twoSources();
  const network = await start();
  Object.assign(published, { bus: bad, rail: feedOf('Fife', { trips: 2 }) });
  await network.refresh();

  expect(network.lines()).toEqual(['X62', 'Fife']);
  expect(logged).toMatchObject([{ reason: expect.stringContaining(reason) }]);
  expect(await metrics.metrics()).toContain('forthway_network_refresh_faults 1');
});

test('the log and metrics warn before a timetable ends, and after, until its successor comes', async () => {
  const { published, logged, metrics, start } = await twoSources();
  Object.assign(published, {
    bus: feedOf('X62', { until: '20270530' }),
    rail: feedOf('Borders', { until: '20270610' }),
  });
  const network = await start();
  expect(logged.map(({ msg }) => msg)).toEqual([
    'The timetable "bus" ended on 2027-05-30, so its services are missing.',
    'The timetable "rail" ends on 2027-06-10.',
  ]);
  expect(await metrics.metrics()).toMatch(/days_left{timetable="bus"} -2\n.*days_left{timetable="rail"} 9\n/);

  published.bus = feedOf('X95', { trips: 1 });
  await network.refresh();
  expect(network.lines()).toEqual(['X95', 'Borders']);
});
