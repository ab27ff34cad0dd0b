import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { metresPerDegreeOfLongitude, METRES_PER_DEGREE } from '@/lib/domain/geo';

import { readStreets } from '../../../network/read-streets';
import { realData, withoutRealData } from '../../../testing/real-data';
import { StreetMap } from '../../../testing/street-map';
import { buildStreetData } from '../street-data';
import type { StreetRoute } from '../street-route';
import { StreetRouter } from '../street-router';

const street = (name: string) => `highway=residential, name=${name}`;

function told(route: StreetRoute | null): string[] {
  return (route?.directions?.() ?? []).map(({ turn, heading, street, path, stairs, distanceM }) =>
    [heading ?? turn, street, path && 'path', stairs && 'stairs', Math.round(distanceM / 10) * 10]
      .filter(Boolean)
      .join(' '),
  );
}

/** A map whose letters are at so many metres east and north. */
async function walk(places: Record<string, [number, number]>, features: Record<string, string>, ends: string) {
  const map = new StreetMap(Object.keys(places).join(''), features);
  for (const node of map.elements) {
    if (node.type !== 'node') continue;
    const letter = String.fromCharCode(node.id - 2 ** 33);
    const [east, north] = places[letter];
    const point = { lat: 55.6 + north / METRES_PER_DEGREE, lon: -2.8 + east / metresPerDegreeOfLongitude(55.6) };
    Object.assign(node, (map.points[letter] = point));
  }
  return told((await map.load()).route('walk', ends));
}

describe('directions', () => {
  it('name each street once, with the turn onto it', async () => {
    const drawing = `
      A   B   C   G
              D   E   F`;
    const features = {
      AB: street('High Street'),
      BCG: street('High Street'),
      CD: street('Brae Wynd'),
      DE: 'highway=primary, ref=A7',
      EF: 'highway=steps',
    };
    const map = await new StreetMap(drawing, features).load();
    expect(told(map.route('walk', 'AF'))).toEqual([
      'east High Street 400',
      'right Brae Wynd 200',
      'left A7 200',
      'straight path stairs 200',
    ]);
    expect(told(map.route('cycle', 'EA'))).toEqual(['west A7 200', 'right Brae Wynd 200', 'left High Street 400']);
  });

  it('tell of a turn within a street only where there is a choice', async () => {
    const drawing = `
      A   B   E
          C   D`;
    const map = await new StreetMap(drawing, { ABCD: street('Rue Éloi'), BE: street('Close') }).load();
    expect(told(map.route('walk', 'AD'))).toEqual(['east Rue Éloi 200', 'right Rue Éloi 400']);
  });

  it('call a pavement by its road, and say nothing of crossing to the other', async () => {
    const places = {
      A: [0, 0],
      B: [150, 0],
      C: [300, 0],
      p: [0, 8],
      q: [150, 8],
      r: [150, -8],
      s: [300, -8],
      t: [300, -200],
    } as const;
    const features = {
      ABC: `${street('Queen Street')}, foot=no`,
      pq: 'highway=footway',
      qBr: 'highway=footway, footway=crossing',
      rst: 'highway=footway',
    };
    expect(await walk(structuredClone(places) as never, features, 'pt')).toEqual([
      'east Queen Street 320',
      'right path 190',
    ]);
  });

  it('take a roundabout as one turn', async () => {
    const places: Record<string, [number, number]> = {
      A: [0, -200],
      s: [0, -15],
      w: [-15, 0],
      n: [0, 15],
      e: [15, 0],
      B: [200, 0],
    };
    const features = { As: street('In Road'), swnes: 'highway=primary, junction=roundabout', eB: street('Out Road') };
    expect(await walk(places, features, 'AB')).toEqual(['north In Road 210', 'right Out Road 190']);
  });

  it('are not given for an estimate', async () => {
    const map = await new StreetMap('A   B                                        C', {
      AB: street('High Street'),
    }).load();
    expect(map.route('walk', 'AC')?.estimated).toBe(true);
    expect(told(map.route('walk', 'AC'))).toEqual([]);
  });
});

it.skipIf(withoutRealData)('directions in Edinburgh are short, mostly by name, and add up', async () => {
  const { graph } = await readStreets(realData('osm/edinburgh-centre.osm.pbf'));
  const router = new StreetRouter(buildStreetData(null, graph));
  const { south, north, west, east } = graph.bounds;
  const point = fc.tuple(fc.nat(1000), fc.nat(1000)).map(([up, across]) => ({
    lat: south + ((north - south) * up) / 1000,
    lon: west + ((east - west) * across) / 1000,
  }));
  const all = fc
    .sample(fc.tuple(fc.constantFrom('walk', 'cycle'), point, point), { seed: 17, numRuns: 300, unbiased: true })
    .flatMap(([mode, from, to]) => {
      const route = router.route(mode, from, to);
      if (!route || route.estimated) return [];
      const directions = route.directions?.() ?? [];
      expect(directions.reduce((sum, { distanceM }) => sum + distanceM, 0)).toBe(route.distanceM);
      expect(directions.findLastIndex(({ turn }) => turn === 'start')).toBe(0);
      expect(directions.every(({ distanceM }) => distanceM >= 0)).toBe(true);
      return directions;
    });
  const metres = (some: typeof all) => some.reduce((sum, { distanceM }) => sum + distanceM, 0);
  expect(metres(all) / all.length).toBeGreaterThan(120);
  expect(metres(all.filter(({ street }) => street)) / metres(all)).toBeGreaterThan(0.75);
});
