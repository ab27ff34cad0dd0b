import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { COUNCIL_AREAS } from '@/lib/domain/region/council-area';
import { Region } from '@/lib/domain/region/region';

import { realData, withoutRealData } from '../../testing/real-data';
import { scratchFolder } from '../../testing/scratch-folder';
import { FeedError } from '../feed-error';
import { describeReport, emptyReport } from '../import-report';
import { boundariesFrom, readBoundaries } from './read-boundaries';

const { features } = BUNDLED_BOUNDARIES;
const AS_READ = { ...BUNDLED_BOUNDARIES, knownError: null };
const collection = (list: object[]) => ({ type: 'FeatureCollection', features: list });
const read = (list: object[]) => boundariesFrom(collection(list), 'councils.geojson');
const readText = (text: string | Uint8Array) => readBoundaries(join(scratchFolder({ 'c.geojson': text }), 'c.geojson'));
const relabelled = (properties) => features.map((area) => ({ ...area, properties: properties(area.properties) }));
const moved = (move) =>
  features.map(({ geometry, ...area }) => ({
    ...area,
    geometry: { ...geometry, coordinates: geometry.coordinates.map((rings) => rings.map((ring) => ring.map(move))) },
  }));

describe('reading a boundary file', () => {
  it('takes the eight areas out of an ONS download of the whole UK', () => {
    const others = [
      { properties: { LAD24CD: 'E06000001', LAD24NM: 'Hartlepool' }, geometry: { type: 'Polygon', coordinates: [] } },
      { properties: null, geometry: null },
    ];
    const ons = relabelled(({ code, name }) => ({ FID: 1, LAD24CD: code, LAD24NM: name, LAD24NMW: ' ' })).reverse();
    expect(read([...others, ...ons])).toEqual(AS_READ);
  });

  it.each([
    ["Fife's old code", ({ code }) => ({ lad16cd: code.replace('S12000047', 'S12000015') })],
    ['names alone', ({ name }) => ({ NAME: name.replace('City of Edinburgh', 'Edinburgh, City of').toUpperCase() })],
    ['codes typed loosely', ({ code }) => ({ code: ` ${code.toLowerCase()} ` })],
  ])('knows the areas by %s', (_how, properties) => {
    expect(read(relabelled(properties))).toEqual(AS_READ);
  });

  it('joins an area that comes as several features, or twice, and drops heights', () => {
    const pieces = moved((position) => [...position, 0]).flatMap(({ properties, geometry }) =>
      geometry.coordinates.map((coordinates) => ({ properties, geometry: { type: 'Polygon', coordinates } })),
    );
    expect(read([...pieces, ...pieces])).toEqual(AS_READ);
  });

  it('reads a file with a byte-order mark', async () => {
    expect(await readText(`\uFEFF${JSON.stringify(collection(features))}`)).toEqual(AS_READ);
  });

  it('reads a zip, whatever braces and quotes its other features have in their names', async () => {
    const other = { properties: { code: 'E06000001', name: 'a "}}" \\' }, geometry: null };
    const json = JSON.stringify(collection([other, ...features, other]));
    const zip = zipSync({ 'notes.json': strToU8('{}'), 'LAD.geojson': strToU8(json) }, { level: 1 });
    expect(await readText(zip)).toEqual(AS_READ);
    await expect(readText(zipSync({ 'LAD.shp': strToU8('') }))).rejects.toThrow('the zip holds no GeoJSON');
  });

  it.each([
    ['a speck', 0.00008],
    ['a strip', 0.008],
  ])('reports %s 5 m wide and 2 km offshore, and leaves the water round it outside', (_shape, length) => {
    const [lat, lon] = [56.075, -3.1];
    const sliver = (south: number, west: number) => {
      const [north, east] = [south + 0.000045, west + length];
      const ring = [west, south, east, south, east, north, west, north, west, south];
      const coordinates = [[0, 2, 4, 6, 8].map((at) => ring.slice(at, at + 2))];
      return { properties: { name: 'Fife' }, geometry: { type: 'Polygon', coordinates } };
    };
    const [shoreLon, shoreLat] = features[4].geometry.coordinates[0][0][0];
    const report = emptyReport();
    const file = collection([...features, sliver(lat, lon), sliver(shoreLat, shoreLon)]);
    const region = new Region(boundariesFrom(file, 'councils.geojson', report));
    expect(region.locate({ lat: lat + 0.00135, lon })).toBeNull();
    expect(describeReport(report)).toEqual([
      'Read 8 council areas in councils.geojson',
      'Skipped 1 slivers under 10 m wide that touch no land in councils.geojson (Fife at 56.0750 -3.1000)',
    ]);
  });

  it.each([
    [features.filter((area) => area.properties.name !== 'Falkirk'), 'it has no boundary for Falkirk (S12000014)'],
    [moved(() => [-355_000, 7_548_000]), 'in WGS 84 (EPSG:4326) or on the British National Grid'],
    [moved(([lon, lat]) => [lat, lon]), 'has latitude first'],
    [moved(([lon, lat]) => [-lon, lat]), 'is not in south-east Scotland'],
    [moved(([lon, lat]) => [String(lon), lat]), 'City of Edinburgh is not a well-formed Polygon or MultiPolygon'],
  ])('refuses a faulty file with the cause: %#', (list, cause) => {
    expect(() => read(list)).toThrow(cause);
  });

  it.each([
    ['{"type":"Topology"}', 'c.geojson: it is not a GeoJSON FeatureCollection'],
    ['{"error":{"code":400,"message":"Invalid URL"}}', 'c.geojson: the boundary service sent an error ("Invalid URL")'],
    ['{"type":"FeatureCollection","features":[{"properties":{', 'c.geojson: it is not JSON'],
    ['<html>Sign in</html>', 'c.geojson: it is not JSON'],
    ['', 'c.geojson: it is not JSON'],
  ])('refuses %j', async (text, message) => {
    await expect(readText(text)).rejects.toThrow(message);
  });

  it('gives a usable region or a named fault, however the file is damaged', () => {
    const square = (i: number) => [
      [
        [-3, 55 + i / 8],
        [-2, 55 + i / 8],
        [-2, 55.1 + i / 8],
        [-3, 55 + i / 8],
      ],
    ];
    const text = JSON.stringify(
      collection(
        COUNCIL_AREAS.map((properties, i) => ({ properties, geometry: { type: 'Polygon', coordinates: square(i) } })),
      ),
    );
    const damaged = (at: number, value: unknown) => {
      let seen = 0;
      return JSON.parse(text, (_key, old) => (seen++ === at ? value : old));
    };
    fc.assert(
      fc.property(fc.nat(170), fc.jsonValue({ maxDepth: 2 }), (at, value) => {
        try {
          expect(new Region(boundariesFrom(damaged(at, value), 'c')).locate({ lat: 51, lon: 0 })).toBeNull();
        } catch (error) {
          expect(error).toBeInstanceOf(FeedError);
        }
      }),
      { seed: 5, numRuns: 400 },
    );
  });
});

describe.skipIf(withoutRealData)('against real postcodes and stops', () => {
  const rows = (file: string) =>
    readFileSync(realData(`region/${file}`), 'utf8')
      .trim()
      .split(/\r?\n/)
      .slice(1)
      .map((line) => line.split(','));
  const misjudged = (region: Region, points: string[][]) =>
    points.filter(([lat, lon, council]) => {
      const truth = COUNCIL_AREAS.find(({ code }) => code === council)?.code;
      return region.locate({ lat: Number(lat), lon: Number(lon) })?.code !== truth;
    }).length;
  const postcodes = () =>
    rows('postcodes.csv')
      .filter((row) => row[4] !== '60')
      .map((row) => row.slice(1));
  const precise = async () => new Region(await readBoundaries(realData('region/councils-precise.geojson')));

  it('misjudges at most 0.1% with the bundled boundaries', () => {
    for (const points of [postcodes(), rows('naptan-stops.csv').map((row) => row.slice(-3))]) {
      expect(points.length).toBeGreaterThan(12_000);
      expect(misjudged(new Region(BUNDLED_BOUNDARIES), points) / points.length).toBeLessThanOrEqual(0.001);
    }
  });

  it('misjudges no postcode with precise boundaries', async () => {
    expect(misjudged(await precise(), postcodes())).toBe(0);
  });

  it('is unsure of every point that the bundled boundaries wrongly refuse', async () => {
    const [bundled, { boundaries }] = [new Region(BUNDLED_BOUNDARIES), await precise()];
    const corners = boundaries.features.flatMap(({ geometry }) => geometry.coordinates.flat(2));
    const refused = corners.map(([lon, lat]) => ({ lat, lon })).filter((point) => !bundled.locate(point));
    expect(refused.length).toBeGreaterThan(1000);
    expect(refused.filter((point) => bundled.doubtM(point) === 0)).toEqual([]);
  });

  it('keeps the tolerance to water with precise boundaries', async () => {
    const region = await precise();
    const inside = ([lat, lon]: number[]) => region.locate({ lat, lon }) !== null;
    const harboursBridgesAndRivers = [
      [56.2208, -2.6975],
      [55.9555, -3.1085],
      [56.355, -2.805],
      [56.001, -3.4042],
      [56.0205, -3.752],
      [55.9795, -3.3015],
    ];
    expect(harboursBridgesAndRivers.filter((point) => !inside(point))).toEqual([]);
    expect(
      [
        [55.861, -3.752],
        [55.647, -2.223],
        [56.205, -3.421],
        [56.08, -3],
      ].filter(inside),
    ).toEqual([]);
  });
});
