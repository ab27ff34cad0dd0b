import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { expect, test } from 'vitest';

import { openSnapshot, type Snapshot, takeSnapshot } from '../snapshot';
import { railFeedOf } from '../testing/rail-feed';
import { scratchFolder } from '../testing/scratch-folder';
import { StreetMap } from '../testing/street-map';
import { gtfsOf } from '../testing/timetable-text';
import { buildNetwork, type NetworkData } from './build-network';
import { readNetworkFile } from './network-file';
import { NetworkStore } from './network-store';

const under = (folder: string, files: Record<string, string>) =>
  Object.fromEntries(Object.entries(files).map(([name, text]) => [`${folder}/${name}`, text]));

test('a damaged fares file is named, and the last good fares stay, after a restart too', async () => {
  const { files } = railFeedOf({ stations: ['GAL', 'EDB'], flows: ['GAL>EDB SDS 1310'] });
  const folder = scratchFolder({
    'network.json': JSON.stringify({ timetables: [{ id: 'rail', gtfs: 'gtfs', railFares: 'fares' }] }),
    ...under('gtfs', gtfsOf('Borders [rail]  GAL 11:00  EDB 11:55')),
    ...under('fares', files),
  });
  const publish = (fare: string) =>
    writeFileSync(join(folder, 'fares/RJFAF001.FFL'), files['RJFAF001.FFL'].replace('00001310', fare));
  const file = await readNetworkFile(join(folder, 'network.json'));
  const store = () =>
    new NetworkStore(
      file,
      folder,
      () => {},
      async (job) => takeSnapshot(await buildNetwork(job, () => {})),
    );
  const faresIn = (snapshot: Snapshot<NetworkData>) => [...openSnapshot(snapshot).planning.fares.prices.adultPence];

  expect(faresIn(await store().load())).toEqual([1310]);
  publish('fourteen pounds');
  const { snapshot, refused } = await store().import(null);
  expect(refused.map(({ message }) => message)).toEqual([
    'rail railFares/RJFAF001.FFL, line 3: the fare "fourteen" is not 8 digits',
  ]);
  expect(faresIn(snapshot)).toEqual([1310]);
  publish('thirteen');
  expect(faresIn(await store().load())).toEqual([1310]);
  publish('00001400  ');
  expect(faresIn(await store().load())).toEqual([1400]);
});

async function ownTimetable(more: object = {}) {
  const folder = scratchFolder();
  const publish = (trips: number) => {
    const lines = Array.from({ length: trips }, (_, n) => `X62  A 1${n}:00  B 1${n}:30`);
    for (const [name, text] of Object.entries(gtfsOf(lines.join('\n'))))
      writeFileSync(join(folder, 'gtfs', name), text);
  };
  const seen = { imports: 0, steps: [] as string[], refusals: [] as string[] };
  async function start(credits: string[] = []) {
    writeFileSync(
      join(folder, 'network.json'),
      JSON.stringify({ timetables: [{ id: 'bus', gtfs: 'gtfs' }], credits, ...more }),
    );
    const file = await readNetworkFile(join(folder, 'network.json'));
    const store = new NetworkStore(
      file,
      join(folder, 'data'),
      ({ step }) => seen.steps.push(step),
      async (job, onProgress) => {
        seen.imports++;
        return takeSnapshot(await buildNetwork(job, onProgress));
      },
    );
    return openSnapshot(await store.load(new Date('2027-06-01'), ({ message }) => seen.refusals.push(message)));
  }
  mkdirSync(join(folder, 'gtfs'));
  return { publish, start, seen };
}

test('a gutted timetable at a path is held back at a restart, even one that rebuilds the cache', async () => {
  const { publish, start, seen } = await ownTimetable();
  const tripsAfterStart = async (credits?: string[]) => (await start(credits)).planning.timetable.schedule.trips.count;
  publish(6);
  expect([await tripsAfterStart(), await tripsAfterStart(), await tripsAfterStart(['New'])]).toEqual([6, 6, 6]);
  expect(seen.imports).toBe(2);

  publish(1);
  expect([await tripsAfterStart(['New']), await tripsAfterStart(['Newer'])]).toEqual([6, 6]);
  expect(seen.refusals).toEqual(Array(2).fill(expect.stringContaining('at most 1 trips a day')));
  publish(5);
  expect(await tripsAfterStart(['Newer'])).toBe(5);
});

test('a new timetable reuses unchanged streets, and comes out as a fresh import would', async () => {
  const streets = new StreetMap('A   B', {
    AB: 'highway=residential, name=High Street',
    A: 'place=village, name=Stow',
  }).file();
  const [reusing, fresh] = [await ownTimetable({ streets }), await ownTimetable({ streets })];
  reusing.publish(4);
  await reusing.start();
  expect(reusing.seen.steps.splice(0).join()).toContain('map.osm.pbf');

  for (const { publish } of [reusing, fresh]) publish(5);
  const [reused, whole] = [await reusing.start(), await fresh.start()];
  expect(reusing.seen.steps.join()).not.toContain('map.osm.pbf');
  expect(isDeepStrictEqual({ ...reused, stamp: '', osm: null }, { ...whole, stamp: '', osm: null })).toBe(true);
});
