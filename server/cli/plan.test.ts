import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { serveOnLoopback } from '../testing/loopback-server';
import { scratchFolder } from '../testing/scratch-folder';
import { gtfsOf } from '../testing/timetable-text';
import { readTime } from './plan';

// The bundle is what users run, and starts in half the time of the source.
const BUNDLE = 'node_modules/.cache/forthway';
const FORTHWAY = ['--liftoff-only', `${BUNDLE}/forthway.mjs`];
execFileSync(process.execPath, ['scripts/build-server.mjs', BUNDLE]);

function forthway(args, env) {
  const command = [...FORTHWAY, ...args];
  return new Promise((done) =>
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      done({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test.each([
  ['09:00', '2027-06-01T08:00:00Z'],
  ['8:59', '2027-06-02T07:59:00Z'],
  ['2027-12-01 09:00', '2027-12-01T09:00:00Z'],
])('%s is a time in Scotland, and the next to come', (text, instant) => {
  expect(readTime(text, new Date('2027-06-01T08:00:30Z'), 'Europe/London')).toEqual(new Date(instant));
});

test.each(['9am', '24:30', '2027-02-30 09:00', '01/06/2027 09:00'])('%s is refused', (text) => {
  expect(() => readTime(text, new Date(), 'Europe/London')).toThrow('is not a time');
});

test('plan prints a row for each way, and says when the timetables are samples', async () => {
  const env = { DATA_DIR: scratchFolder(), CLOCK_START: '2027-06-01T08:00:00Z' };
  const { stdout, stderr } = await forthway(['plan', 'Peebles', 'Kirkcaldy'], env);

  expect(stderr).toContain('Sample timetables: not for real travel');
  expect(stdout).toContain('Peebles (Scottish Borders) to Kirkcaldy (Fife)');
  expect(stdout).toMatch(/^\d\d:\d\d +\d\d:\d\d +\d+ +£\d+\.\d\d .* bus \w+ > rail/m);
});

test('a broken feed stops the start, naming the file, line and cause', async () => {
  const files = gtfsOf('X62  Peebles 10:00  Galashiels 10:50');
  files['stop_times.txt'] = files['stop_times.txt'].replaceAll('10:50:00', 'soon');
  const folder = scratchFolder({ ...files, 'network.json': '{ "timetables": [{ "id": "bus", "gtfs": "." }] }' });

  const { code, stderr } = await forthway(['serve'], {
    DATA_DIR: scratchFolder(),
    NETWORK: join(folder, 'network.json'),
    PORT: '0',
  });

  expect(code).toBe(1);
  expect(stderr).toMatch(/stop_times.txt, line 3: .*soon.*\n$/);
});

test('import and plan both say that one timetable of two has ended', async () => {
  const places = { Peebles: { lat: 55.652, lon: -3.19 }, Galashiels: { lat: 55.617, lon: -2.807 } };
  const running = gtfsOf('X62  Peebles 10:00  Galashiels 10:50', { places });
  const ended = { ...running, 'calendar.txt': running['calendar.txt'].replaceAll('20301231', '20270531') };
  const timetables = Object.entries({ running, ended }).map(([id, files]) => ({ id, gtfs: scratchFolder(files) }));
  const folder = scratchFolder({ 'network.json': JSON.stringify({ timetables }) });
  const env = { DATA_DIR: folder, NETWORK: join(folder, 'network.json'), CLOCK_START: '2027-06-01T08:00:00Z' };

  const { stdout } = await forthway(['import'], env);
  expect(stdout).toContain('Warning: The timetable "ended" ended on 2027-05-31, so its services are missing.');
  expect(stdout).not.toContain('ready');
  const { stderr } = await forthway(['plan', 'Peebles', 'Galashiels'], env);
  expect(stderr).toBe('Services may be missing: our timetable for Test Transport ends on 2027-05-31.\n');
});

test('SIGHUP does not end a server that is starting', async () => {
  // The signal comes in the middle of the first download, which is then refused: only a live server says so.
  const url = await serveOnLoopback((_, reply) => {
    server.kill('SIGHUP');
    reply.writeHead(404).end();
  });
  const folder = scratchFolder({ 'network.json': JSON.stringify({ timetables: [{ id: 'bus', gtfs: url }] }) });
  const env = { DATA_DIR: folder, NETWORK: join(folder, 'network.json'), PORT: '0' };
  const server = spawn(process.execPath, [...FORTHWAY, 'serve'], { env, stdio: 'ignore' });
  onTestFinished(() => void server.kill('SIGKILL'));

  expect(await once(server, 'exit')).toEqual([1, null]);
});
