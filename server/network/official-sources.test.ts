import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { COUNCIL_AREAS } from '@/lib/domain/region/council-area';
import { Region } from '@/lib/domain/region/region';
import scotland from '@/networks/scotland.json' with { type: 'json' };

import { NATIONAL_GRID } from '../feeds/national-grid';
import { Gazetteer } from '../places/gazetteer';
import { openSnapshot, takeSnapshot } from '../snapshot';
import { serveOnLoopback } from '../testing/loopback-server';
import { scratchFolder } from '../testing/scratch-folder';
import { gtfsOf } from '../testing/timetable-text';
import { buildNetwork } from './build-network';
import { readNetworkFile } from './network-file';
import { NetworkStore } from './network-store';

const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

/** As the ONS's feature service answers a query for GeoJSON on the National Grid. */
const DISTRICTS = JSON.stringify({
  type: 'FeatureCollection',
  crs: { type: 'name', properties: { name: 'EPSG:27700' } },
  features: BUNDLED_BOUNDARIES.features.map(({ properties, geometry }, id) => ({
    type: 'Feature',
    id,
    geometry: {
      ...geometry,
      coordinates: geometry.coordinates.map((rings) =>
        rings.map((ring) => ring.map((at) => NATIONAL_GRID.forward(at))),
      ),
    },
    properties: { LAD25CD: properties.code, LAD25NM: properties.name },
  })),
});

/** Laid out as the Ordnance Survey's zip is. The positions are invented: the first is Edinburgh Castle's square. */
const CODE_POINT = zipOf({
  'Data/CSV/eh.csv':
    '"EH1 2NG",10,325200,673500,"S92000003","","S08000024","","S12000036","S13002929"\r\n' +
    '"EH991ZZ",90,0,0,"S92000003","","","","",""\r\n',
  'Data/CSV/td.csv': '"TD6 9LG",10,354800,634200,"S92000003","","S08000016","","S12000026","S13002765"',
  'Data/CSV/w.csv': '"W1A 1AA",10,528887,181593,"E92000001","E19000003","E18000007","","E09000033","E05013806"\r\n',
  'Doc/Code-Point_Open_Column_Headers.csv':
    'PC,PQ,EA,NO,CY,RH,LH,CC,DC,WC\r\nPostcode,Positional_quality_indicator,Eastings,Northings,Country_code,' +
    'NHS_regional_HA_code,NHS_HA_code,Admin_county_code,Admin_district_code,Admin_ward_code\r\n',
  'Doc/licence.txt': 'Open Government Licence',
});

/** The Scotland network's boundaries and postcodes, from their own paths on loopback. */
async function firstStart(districts: string | number) {
  const url = await serveOnLoopback(({ url: path = '' }, reply) => {
    if (path.endsWith('&redirect')) return void reply.writeHead(307, { location: '/codepo_gb.zip' }).end();
    const body = path === '/codepo_gb.zip' ? CODE_POINT : districts;
    if (typeof body === 'number') reply.writeHead(body).end();
    else reply.end(body);
  });
  const folder = scratchFolder({ 'bus.zip': zipOf(gtfsOf('X62  Peebles 10:00  Galashiels 10:50')) });
  const [region, postcodes] = [scotland.region, scotland.postcodes].map((at) => at.replace(/^https:\/\/[^/]+/, url));
  const network = { timetables: [{ id: 'bus', gtfs: 'bus.zip' }], coverage: scotland.coverage, region, postcodes };
  writeFileSync(join(folder, 'network.json'), JSON.stringify(network));
  const file = await readNetworkFile(join(folder, 'network.json'));
  const quiet = () => undefined;
  const store = new NetworkStore(file, folder, quiet, async (job) => takeSnapshot(await buildNetwork(job, quiet)));
  return openSnapshot(await store.load());
}

test('the Scotland network takes the official boundaries and postcodes as they are published', async () => {
  for (const { code } of COUNCIL_AREAS) expect(scotland.region).toContain(code);
  const { planning, gazetteer } = await firstStart(DISTRICTS);
  expect(planning.boundaries.knownError).toBeNull();
  const places = new Gazetteer(gazetteer, new Region(planning.boundaries));
  expect(['eh12ng', 'TD6 9LG', 'EH99 1ZZ', 'W1A 1AA'].flatMap((text) => places.search(text))).toMatchObject([
    { name: 'EH1 2NG', lat: expect.closeTo(55.949, 3), lon: expect.closeTo(-3.199, 3), area: { code: 'S12000036' } },
    { name: 'TD6 9LG', area: { name: 'Scottish Borders' } },
  ]);
});

test.each([
  [503, /FeatureServer\/0\/query: could not be downloaded: .*503.* There is no earlier copy to use\. Try again, or/],
  ['{"error":{"code":400,"message":"Invalid URL"}}', /"Invalid URL".* check the address of "region"/],
])('a first start says why it has no boundaries: %s', async (reply, message) => {
  await expect(firstStart(reply)).rejects.toThrow(message);
});
