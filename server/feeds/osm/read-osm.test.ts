import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scratchFolder } from '../../testing/scratch-folder';
import { StreetMap } from '../../testing/street-map';
import { FeedError } from '../feed-error';
import { describeReport } from '../import-report';
import { readStreets } from '../../network/read-streets';

const STREET = 'highway=residential';
const BLOCK = new StreetMap(
  `A   B   C   H
   D   E   F   I`.replace(/\n +/, '\n'),
  {
    ABC: `${STREET}, name=High Street`,
    ADEFC: `${STREET}, name=Back Row`,
    CHIFC: 'amenity=hospital, name=Borders General Hospital, short_name=BGH',
    B: 'place=suburb, name=Darnick',
    E: 'amenity=cafe, name=The Kettle',
  },
);

function fileOf(bytes: string | Uint8Array): string {
  return join(scratchFolder({ 'streets.pbf': bytes }), 'streets.pbf');
}

describe('readStreets', () => {
  it('names streets, suburbs and landmarks, but not cafés', async () => {
    const { places, report } = await readStreets(BLOCK.file());
    expect(places.map(({ name, kind }) => `${name}: ${kind}`).sort()).toEqual([
      'Back Row: street',
      'Borders General Hospital: landmark',
      'Darnick: suburb',
      'High Street: street',
    ]);
    const hospital = places.find(({ alsoKnownAs }) => alsoKnownAs === 'BGH');
    expect(hospital?.lon).toBeCloseTo((BLOCK.points.C.lon + BLOCK.points.H.lon) / 2, 5);
    expect(describeReport(report)).toContain('Read 4 named streets and places in map.osm.pbf');
  });

  it('reads the same streets whatever the order of the elements, and with some twice', async () => {
    const jumbled = BLOCK.file([...BLOCK.elements.toReversed(), ...BLOCK.elements]);
    expect((await readStreets(jumbled, { clip: () => true })).graph.modes.walk.edges.lengthM.toSorted()).toEqual(
      (await readStreets(BLOCK.file())).graph.modes.walk.edges.lengthM.toSorted(),
    );
  });

  it('cuts a street at a missing node, and does not jump the gap', async () => {
    const withoutB = BLOCK.elements.filter(({ tags }) => tags?.name !== 'Darnick');
    expect((await BLOCK.load(BLOCK.file(withoutB))).via('walk', 'AC')).toBe('ADEFC');
  });

  it('clips streets and places to the coverage area', async () => {
    const clip = (lat: number) => lat < BLOCK.points.A.lat - 0.0001;
    const { graph, places } = await readStreets(BLOCK.file(), { clip });
    expect(Math.round(graph.modes.walk.edges.lengthM[0])).toBe(400);
    expect(places.map(({ name }) => name)).not.toContain('Darnick');
    await expect(readStreets(BLOCK.file(), { clip: () => false })).rejects.toThrow('no streets in the coverage area');
  });

  it('snaps past a stray path and a one-way trap to the connected streets', async () => {
    const map = await new StreetMap('A       B       C       D\n        qr      T\n                        U', {
      ABCDU: STREET,
      qr: 'highway=footway',
      CT: `${STREET}, oneway=yes`,
    }).load();
    expect(map.route('walk', 'qA')?.distanceM).toBe(600);
    expect(map.route('drive', 'TA')?.distanceM).toBe(1000);
  });

  it('estimates a route that the edge of the extract makes absurd or impossible', async () => {
    const drawing = `A   B${'\n'.repeat(20)}C   D${' '.repeat(60)}E${' '.repeat(60)}F`;
    const map = await new StreetMap(drawing, { ACDB: STREET, EF: STREET }).load();
    expect(map.route('drive', 'AB')).toMatchObject({ estimated: true, distanceM: 284 });
    expect(map.via('drive', 'AF')).toBe('estimate');
    expect(map.via('drive', 'AD')).toBe('ACD');
    expect(map.via('walk', 'AB')).toBe('estimate');
  });

  it('works where there is nothing to drive on', async () => {
    const map = await new StreetMap('A   B', { AB: 'highway=footway' }).load();
    expect([map.via('walk', 'AB'), map.via('drive', 'AB')]).toEqual(['AB', 'estimate']);
  });

  it.each([
    ['', 'it is not an OpenStreetMap PBF file'],
    ['<!doctype html><title>Not found</title>', 'it is not an OpenStreetMap PBF file'],
    ['<?xml version="1.0"?><osm/>', 'convert XML'],
  ])('refuses %j', async (content, cause) => {
    await expect(readStreets(fileOf(content))).rejects.toThrow(cause);
  });

  it('names a file that is missing or cut short', async () => {
    await expect(readStreets(join(scratchFolder(), 'gone.pbf'))).rejects.toThrow('gone.pbf: there is no such file');
    await expect(readStreets(fileOf(readFileSync(BLOCK.file()).subarray(0, -9)))).rejects.toThrow('cut off');
  });

  it('either reads a damaged file or refuses it by name', async () => {
    const bytes = readFileSync(BLOCK.file());
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, byte) => {
        const outcome = await readStreets(fileOf(bytes.with(at, byte))).catch((error) => error);
        expect(outcome instanceof FeedError || 'graph' in outcome).toBe(true);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});
