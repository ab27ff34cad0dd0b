import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { between, circleAround, type LatLon } from '../geo';
import { fixInRegion } from '../places/position';
import { BRIDGES } from './bridges';
import { BUNDLED_BOUNDARIES } from './bundled';
import { LAND } from './land';
import { Outline } from './outline';
import { packBoundaries, unpackBoundaries } from './packing';
import { Region } from './region';

const region = new Region(BUNDLED_BOUNDARIES);
const { features } = BUNDLED_BOUNDARIES;
const areaAt = (lat: number, lon: number) => region.locate({ lat, lon })?.name ?? 'outside';

const edges = features.flatMap(({ properties, geometry }) =>
  geometry.coordinates.flat().flatMap((ring) => {
    const points = ring.map(([lon, lat]) => ({ lat, lon }));
    return points.slice(1).map((end, i) => ({ area: properties.name, start: points[i], end }));
  }),
);

describe('locating a point', () => {
  it.each([
    ['Anstruther harbour', 56.2208, -2.6975, 'Fife'],
    ['Portobello beach', 55.9555, -3.1085, 'City of Edinburgh'],
    ['Isle of May', 56.1856, -2.5575, 'Fife'],
    ['Cramond Island', 55.9935, -3.29, 'City of Edinburgh'],
    ['Bass Rock', 56.0775, -2.6405, 'East Lothian'],
    ['Eyemouth harbour', 55.8715, -2.0865, 'Scottish Borders'],
    ['Linlithgow Bridge', 55.978, -3.624, 'West Lothian'],
    ['Whitecross', 55.9735, -3.654, 'Falkirk'],
    ['Blackness', 56.003, -3.522, 'Falkirk'],
    ['Pool of Muckhart', 56.187, -3.611, 'Clackmannanshire'],
    ['Kennet', 56.1, -3.727, 'Clackmannanshire'],
    ['Skirling', 55.636, -3.47, 'Scottish Borders'],
    ['Coldstream', 55.651, -2.253, 'Scottish Borders'],
    ['Harthill', 55.861, -3.752, 'outside'],
    ['Cornhill-on-Tweed', 55.647, -2.223, 'outside'],
    ['Kinross', 56.205, -3.421, 'outside'],
    ['Rumbling Bridge', 56.176, -3.584, 'outside'],
    ['Crook of Devon', 56.185, -3.555, 'outside'],
    ['Biggar', 55.623, -3.524, 'outside'],
    ['West Sands', 56.355, -2.805, 'Fife'],
    ['Tentsmuir Sands', 56.41, -2.795, 'Fife'],
    ['Gullane Sands', 56.03, -2.88, 'East Lothian'],
    ['Drum Sands', 55.995, -3.325, 'City of Edinburgh'],
    ['the Eden estuary', 56.365, -2.85, 'Fife'],
    ['the Tay off Newport', 56.443, -2.95, 'Fife'],
    ['the Tay off Dundee', 56.455, -2.96, 'outside'],
    ['the Tay at Broughty Ferry, 1.1 km from Fife', 56.461, -2.875, 'outside'],
    ['the sea off Marshall Meadows, in England', 55.806, -2.024, 'outside'],
    ['2 km off West Sands', 56.36, -2.775, 'outside'],
    ['the open firth', 56.08, -3.0, 'outside'],
    ['the North Pole', 90, 0, 'outside'],
    ['the date line', 55.9, 180, 'outside'],
  ])('%s', (_place, lat, lon, area) => {
    expect(areaAt(lat, lon)).toBe(area);
  });

  it('takes in the Forth bridges from shore to shore', () => {
    expect(areaAt(56.001, -3.4042)).not.toBe('outside');
    for (const { from, to } of BRIDGES.filter(({ insideShare }) => insideShare === 1)) {
      for (let share = 0; share <= 1; share += 0.05) expect(region.locate(between(from, to, share))).not.toBeNull();
    }
  });

  it('takes in only the Fife half of the Tay bridges', () => {
    for (const { from, to } of BRIDGES.filter(({ name }) => name.startsWith('Tay'))) {
      const areas = [0.1, 0.45, 0.6, 1].map((share) => region.locate(between(from, to, share))?.name);
      expect(areas).toEqual(['Fife', 'Fife', undefined, undefined]);
    }
  });

  it('puts every vertex and midpoint of a line in an area that the line bounds', () => {
    const key = ({ lat, lon }: LatLon) => `${lat},${lon}`;
    const areasAt = new Map<string, string[]>();
    for (const { area, start } of edges) areasAt.set(key(start), [...(areasAt.get(key(start)) ?? []), area]);
    const astray = edges.filter(({ start, end }) =>
      [start, between(start, end, 0.5)].some(({ lat, lon }) => !areasAt.get(key(start))?.includes(areaAt(lat, lon))),
    );
    expect(astray).toEqual([]);
  });

  it('agrees with Turf about which polygon holds a point', () => {
    const outline = new Outline(features.map(({ geometry }) => geometry.coordinates));
    const offset = fc.integer({ min: -2000, max: 2000 }).map((steps) => (steps + 0.37) * 1e-6);
    fc.assert(
      fc.property(fc.nat(edges.length - 1), offset, offset, (edge, north, east) => {
        const point = { lat: edges[edge].start.lat + north, lon: edges[edge].start.lon + east };
        const holders = features.flatMap((area, i) => (booleanPointInPolygon([point.lon, point.lat], area) ? [i] : []));
        expect([outline.indexAt(point)]).toEqual(holders.length > 0 ? holders : [-1]);
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});

describe('the bundled boundaries', () => {
  it('share their edges exactly, with no gap or overlap between neighbours', () => {
    const key = (a: LatLon, b: LatLon) => `${a.lat},${a.lon} ${b.lat},${b.lon}`;
    const known = new Set(edges.map(({ start, end }) => key(start, end)));
    expect(known.size).toBe(edges.length);

    // An edge that no neighbour shares must have the outside just beside it. Along a gap, it would have another area.
    const outer = edges.filter(({ start, end }) => !known.has(key(end, start)));
    const outline = new Outline(features.map(({ geometry }) => geometry.coordinates));
    const besideAnother = outer.filter(({ area, start, end }) =>
      circleAround(between(start, end, 0.5), 2).some((point) => {
        const index = outline.indexAt(point);
        return index >= 0 && features[index].properties.name !== area;
      }),
    );
    expect(besideAnother).toEqual([]);
    expect(features.flatMap(({ geometry }) => geometry.coordinates).filter((rings) => rings.length > 1)).toEqual([]);
    expect(edges.length - outer.length).toBeGreaterThan(2000);
  });

  it('lie on land that leaves the firths as water', () => {
    const land = new Outline([LAND.coordinates]);
    const isLand = ([lat, lon]: number[]) => land.indexAt({ lat, lon }) === 0;
    expect(
      [
        [55.95, -3.19],
        [55.86, -4.25],
        [54.97, -1.61],
        [51.51, -0.13],
      ].every(isLand),
    ).toBe(true);
    expect(
      [
        [56.02, -3.22],
        [56.035, -3.66],
        [56.44, -2.98],
        [54.9, -3.45],
      ].some(isLand),
    ).toBe(false);
  });

  it('lose nothing when packed for keeping', () => {
    expect(unpackBoundaries(packBoundaries(BUNDLED_BOUNDARIES))).toEqual(BUNDLED_BOUNDARIES);
  });
});

describe('doubt', () => {
  it.each([
    ['just past the cut at Rumbling Bridge', 56.176, -3.584, 1200],
    ['just past the cut in Tweeddale', 55.55, -3.5, 1200],
    ['just short of the cut at Linlithgow Bridge', 55.978, -3.624, 1200],
    ['a few paces into England', 55.6545, -2.2405, 150],
    ['Harthill', 55.861, -3.752, 0],
    ['Biggar', 55.623, -3.524, 0],
    ['on a beach', 55.9555, -3.1085, 0],
  ])('%s', (_where, lat, lon, doubtM) => {
    expect(region.doubtM({ lat, lon })).toBe(doubtM);
    expect(new Region({ ...BUNDLED_BOUNDARIES, knownError: null }).doubtM({ lat, lon })).toBe(0);
  });
});

describe('distances and paths', () => {
  it('measures how far outside a point is', () => {
    expect(region.distanceOutsideM({ lat: 55.95, lon: -3.19 })).toBe(0);
    expect(region.distanceOutsideM({ lat: 55.861, lon: -3.752 }) / 1000).toBeCloseTo(0.25, 1);
    expect(region.distanceOutsideM({ lat: 55.647, lon: -2.223 }) / 1000).toBeCloseTo(0.6, 1);
  });

  it('measures over the globe, however far off the point is', () => {
    const newYorkKm = region.distanceOutsideM({ lat: 40.71, lon: -74.01 }) / 1000;
    expect(Math.abs(newYorkKm - 5195)).toBeLessThan(60);
  });

  it('lists the areas that a path crosses between its points, in order', () => {
    const [stirling, edinburgh, melrose] = [
      { lat: 56.119, lon: -3.937 },
      { lat: 55.952, lon: -3.19 },
      { lat: 55.599, lon: -2.728 },
    ];
    const names = (path: LatLon[]) => region.areasAlong(path).map(({ name }) => name);
    expect(names([edinburgh, melrose])).toEqual(['City of Edinburgh', 'Midlothian', 'Scottish Borders']);
    expect(names([melrose, edinburgh, melrose])).toEqual(['Scottish Borders', 'Midlothian', 'City of Edinburgh']);
    expect(names([stirling])).toEqual([]);
  });
});

describe("the device's position", () => {
  it.each([
    ['in a city', 55.953, -3.188, 20, 'inside', ['City of Edinburgh']],
    ['on a beach, with a circle out to sea', 55.9555, -3.1085, 450, 'inside', ['City of Edinburgh']],
    ['with a circle across two areas', 55.978, -3.629, 400, 'inside', ['West Lothian', 'Falkirk']],
    ['with a circle across the boundary', 55.861, -3.752, 400, 'on_edge', ['West Lothian']],
    ['just outside, and sure of it', 55.861, -3.752, 20, 'outside', []],
    ['just outside a rough line', 56.176, -3.584, 20, 'unsure', []],
    ['known only roughly', 55.953, -3.188, 3000, 'approximate', ['City of Edinburgh']],
  ])('%s', (_where, lat, lon, accuracyM, kind, areas) => {
    const placed = fixInRegion({ lat, lon, accuracyM }, region);
    expect([placed.kind, placed.areas.map(({ name }) => name)]).toEqual([kind, areas]);
  });
});
