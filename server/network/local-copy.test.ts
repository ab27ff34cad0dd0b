import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { openSnapshot, type Snapshot, takeSnapshot } from '../snapshot';
import { railFeedOf } from '../testing/rail-feed';
import { scratchFolder } from '../testing/scratch-folder';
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
