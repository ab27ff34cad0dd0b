import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { between } from '@/lib/domain/geo';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { atlasOf } from '@/lib/domain/region/geography';
import { packBoundaries, unpackBoundaries } from '@/lib/domain/region/packing';
import { Region } from '@/lib/domain/region/region';

import { readBoundaries } from '../feeds/boundaries/read-boundaries';
import { createApi } from '../http/api';
import { realData, withoutRealData } from '../testing/real-data';
import { registerRegionRoutes } from './routes';

function serve(region: () => Region) {
  const api = createApi();
  registerRegionRoutes(api, { region });
  return api;
}

const bundled = new Region(BUNDLED_BOUNDARIES);
const api = serve(() => bundled);

describe('GET /region', () => {
  it('gives the eight areas, and nothing again until they change', async () => {
    let region = bundled;
    const changing = serve(() => region);
    const first = await changing.inject('/region');
    expect(first.json().features.map(({ properties }) => properties)).toContainEqual({
      code: 'S12000047',
      name: 'Fife',
    });
    expect(first.json().features).toHaveLength(8);

    const again = () => changing.inject({ url: '/region', headers: { 'if-none-match': `W/${first.headers.etag}` } });
    expect(await again()).toMatchObject({ statusCode: 304, body: '' });
    region = new Region({ ...BUNDLED_BOUNDARIES, features: BUNDLED_BOUNDARIES.features.toReversed() });
    expect((await again()).statusCode).toBe(200);
  });
});

describe('GET /region/locate', () => {
  it.each([
    ['lat=56.34&lon=-2.8', { inside: true, area: { code: 'S12000047', name: 'Fife' } }],
    ['lat=56.176&lon=-3.584', { inside: false, area: null, unsure: true }],
    ['lat=0&lon=0', { inside: false, area: null }],
  ])('%s', async (query, reply) => {
    expect((await api.inject(`/region/locate?${query}`)).json()).toEqual(reply);
  });

  it.each([
    ['lat=&lon=-3', 'lat'],
    ['lat=91&lon=-3', 'lat'],
    ['lat=0x38&lon=-3', 'lat'],
    ['lat=56&lat=55&lon=-3', 'lat'],
    ['lat=56', 'lon'],
    ['lat=56&lon=NaN', 'lon'],
  ])('refuses %s', async (query, field) => {
    const reply = await api.inject(`/region/locate?${query}`);
    expect([reply.statusCode, reply.json()]).toMatchObject([
      422,
      { field, message: expect.stringContaining('degrees') },
    ]);
  });
});

describe('app and server', () => {
  async function expectAgreement(region: Region) {
    const server = serve(() => region);
    const keptOnDevice = JSON.stringify(packBoundaries((await server.inject('/region')).json()));
    const app = atlasOf(unpackBoundaries(JSON.parse(keptOnDevice))).region;
    const rings = region.boundaries.features.flatMap(({ geometry }) => geometry.coordinates.flat());
    const edges = rings.flatMap((ring) =>
      ring.slice(1).map((end, i) => [ring[i], end].map(([lon, lat]) => ({ lat, lon }))),
    );

    const onLines = edges.flatMap(([start, end]) => [start, between(start, end, 0.5)]);
    expect(
      onLines.filter((point) => !app.locate(point) || app.locate(point)?.code !== region.locate(point)?.code),
    ).toEqual([]);

    // From a millimetre to past the tolerance at sea.
    const offset = fc
      .tuple(fc.integer({ min: -500, max: 500 }), fc.constantFrom(1e-10, 1e-8, 1e-6, 5e-5))
      .map(([n, unit]) => n * unit);
    await fc.assert(
      fc.asyncProperty(fc.nat(onLines.length - 1), offset, offset, async (at, north, east) => {
        const [lat, lon] = [onLines[at].lat + north, onLines[at].lon + east];
        const { area } = (await server.inject(`/region/locate?lat=${lat}&lon=${lon}`)).json();
        expect(app.locate({ lat, lon })).toEqual(area);
      }),
      { seed: 8, numRuns: 1500 },
    );
  }

  it('agree on and near every bundled edge', () => expectAgreement(bundled));

  it.skipIf(withoutRealData)('agree on and near every edge of an official file', async () => {
    await expectAgreement(new Region(await readBoundaries(realData('region/councils-precise.geojson'))));
  });
});
