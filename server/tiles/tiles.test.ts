import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';

import type { LatLon } from '@/lib/domain/geo';

import { readStreets } from '../network/read-streets';
import type { StreetGraph } from '../routing/streets/graph/street-graph';
import { openSnapshot, takeSnapshot } from '../snapshot';
import { StreetMap } from '../testing/street-map';
import { at } from '../testing/text-network';
import { scheduleOf } from '../testing/timetable-text';
import { buildTileIndex } from './tile-index';
import { Tiles } from './tiles';

/** Gives the features of the tile that holds a point, found by the formula on OpenStreetMap's wiki. */
async function tilesOf(text: string, places: Record<string, LatLon>, graph: StreetGraph | null) {
  const schedule = await scheduleOf(text, { places });
  const index = openSnapshot(takeSnapshot(buildTileIndex(schedule, graph)));
  const tiles = new Tiles(index, { schedule, graph }, (stop) => schedule.stops.id[stop]);
  return (z: number, { lat, lon }: LatLon): Record<string, Feature[]> => {
    const radians = (lat * Math.PI) / 180;
    const x = Math.floor(((lon + 180) / 360) * 2 ** z);
    const y = Math.floor(((1 - Math.log(Math.tan(radians) + 1 / Math.cos(radians)) / Math.PI) / 2) * 2 ** z);
    const { layers } = new VectorTile(new PbfReader(tiles.cut(z, x, y)));
    return Object.fromEntries(
      Object.values(layers).map((layer) => [
        layer.name,
        Array.from({ length: layer.length }, (_, i) => layer.feature(i).toGeoJSON(x, y, z)),
      ]),
    );
  };
}

const properties = (features: Feature[] = []) => features.map((feature) => ({ ...feature.properties }));

describe('tiles', () => {
  const map = new StreetMap('A   B\nC   D', {
    AB: 'highway=primary, name=High Street',
    BD: 'highway=residential, name=Wynd',
    ACD: 'highway=footway',
  });
  const { A, B, C, D } = map.points;
  const inTown = {
    P: { lat: (A.lat + C.lat) / 2, lon: A.lon + 0.001 },
    Q: { lat: (A.lat + C.lat) / 2, lon: D.lon - 0.001 },
  };
  const withStreets = async () =>
    tilesOf(
      '1  P 10:00  Q 10:05\n2  Y 10:00  Z 10:05',
      { ...inTown, Y: at(0), Z: at(0.1) },
      (await readStreets(map.file())).graph,
    );

  it('have the streets where they are, the lesser from further in, and their names from zoom 14', async () => {
    const tileAt = await withStreets();
    expect(properties(tileAt(9, A).streets)).toEqual([{ kind: 'primary' }]);
    expect(properties(tileAt(13, A).streets)).toEqual([{ kind: 'primary' }, { kind: 'street' }, { kind: 'path' }]);
    const { streets } = tileAt(14, A);
    expect(properties(streets)).toEqual([
      { kind: 'primary', name: 'High Street' },
      { kind: 'street', name: 'Wynd' },
      { kind: 'path' },
    ]);
    const near = ({ lat, lon }: LatLon) => [expect.closeTo(lon, 4), expect.closeTo(lat, 4)];
    expect(streets[0].geometry).toEqual({ type: 'LineString', coordinates: [near(A), near(B)] });
    expect(tileAt(14, { lat: 51.5, lon: 0 })).toEqual({});
  });

  it('cut a street at their edge', async () => {
    const [high] = (await withStreets())(20, { lat: A.lat, lon: (A.lon + B.lon) / 2 }).streets;
    const [[west], [east]] = (high.geometry as { coordinates: number[][] }).coordinates;
    expect(east - west).toBeCloseTo((360 / 2 ** 20) * (1 + 1 / 32), 6);
  });

  it('have the lines and stops where there are no streets', async () => {
    const tileAt = await withStreets();
    expect(Object.keys(tileAt(14, A))).toEqual(['streets']);
    expect(Object.keys(tileAt(14, at(0)))).toEqual(['lines', 'stops']);

    const bare = await tilesOf('1  P 10:00  Q 10:05\n1  Q 11:00  P 11:05\nT [rail]  P 10:00  Q 10:02', inTown, null);
    expect(bare(8, A).lines.map(({ properties, geometry }) => `${properties?.kind} ${geometry.type}`)).toEqual([
      'rail LineString',
      'bus LineString',
    ]);
    expect(properties(bare(14, A).stops)).toContainEqual({ kind: 'bus', stopId: 'P', name: 'P' });
  });
});
