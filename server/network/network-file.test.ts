import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { scratchFolder } from '../testing/scratch-folder';
import { locate, readNetworkFile } from './network-file';

const read = (text) => readNetworkFile(join(scratchFolder({ 'network.json': text }), 'network.json'));
const BUS = '"timetables": [{ "id": "bus", "gtfs": "bus.zip" }]';

test('paths start at the file, which may have a byte-order mark', async () => {
  const file = await read(`\uFEFF{\r\n${BUS}\r\n}`);
  expect(locate(file, file.timetables[0].gtfs)).toEqual({ path: join(file.folder, 'bus.zip') });
  expect(file).toMatchObject({ sample: false, standIns: false });
});

test('a key comes from the environment', async () => {
  const text = '{ "timetables": [{ "id": "bus", "gtfs": "https://example.org/bus.zip?key=${BUS_KEY}" }] }';
  await expect(read(text)).rejects.toThrow('network.json: it needs the environment variable BUS_KEY');
  vi.stubEnv('BUS_KEY', 'secret');
  expect((await read(text)).timetables[0].gtfs.url).toBe('https://example.org/bus.zip?key=secret');
});

test.each([
  [`{ ${BUS}, }`, /network.json: .*JSON/],
  [`{ ${BUS}, "standins": true }`, /Unrecognized key: "standins"/],
  ['{ "timetables": [{ "id": "bus" }] }', /timetables\[0\].gtfs: Give a path/],
  [`{ ${BUS}, "parkAndRide": [{ "name": "Ferrytoll\\u0000", "lat": 56, "lon": -3.4 }] }`, /name: .*control characters/],
  [
    '{ "timetables": [{ "id": "bus", "gtfs": "bus.zip", "fares": [{ "adultPence": "240" }] }] }',
    /timetables\[0\].fares\[0\].adultPence: .*(expected number|whole pence)/,
  ],
  ['{ "timetables": [{ "id": "bus", "gtfs": { "url": "ftp://example.org" } }] }', /gtfs.url: Invalid URL/],
  ['{}', /timetables: List the timetables/],
])('%s is refused with its cause', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a file that is not there is named as missing, and a folder as a folder', async () => {
  await expect(readNetworkFile('lothain.json')).rejects.toThrow('lothain.json: there is no such file');
  await expect(readNetworkFile(scratchFolder({}))).rejects.toThrow('it is a folder, not a file');
});

test('the ready file for Scotland is valid, and clipped', async () => {
  const { timetables, coverage } = await readNetworkFile('scotland');
  expect(timetables.map(({ id }) => id)).toEqual(['bus', 'rail', 'ember']);
  expect(coverage.south).toBeLessThan(54.89); // Carlisle
});

test('the Scotland network takes its fares feeds from the environment, where they are set', async () => {
  vi.stubEnv('RAIL_FARES', 'RJFAF123.ZIP');
  const { timetables } = await readNetworkFile('scotland');
  expect(timetables.flatMap(({ railFares, netexFares }) => railFares ?? netexFares ?? [])).toEqual([
    { path: 'RJFAF123.ZIP' },
  ]);
});
