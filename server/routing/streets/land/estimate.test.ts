import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type LatLon, between, distanceM } from '@/lib/domain/geo';
import { LAND } from '@/lib/domain/region/land';
import { Outline } from '@/lib/domain/region/outline';

import { BUNDLED_GEOGRAPHY } from '../../../feeds/land/bundled-geography';
import { STREET_MODES, type StreetMode } from '../../../model/streets/street-mode';
import { realData, withoutRealData } from '../../../testing/real-data';
import { buildStreetData } from '../street-data';
import { StreetRouter } from '../street-router';

const router = new StreetRouter(structuredClone(buildStreetData(BUNDLED_GEOGRAPHY, null)));
const at = (lat: number, lon: number): LatLon => ({ lat, lon });

const WAVERLEY = at(55.952, -3.189);
const PLACES: Record<string, LatLon> = {
  Waverley: WAVERLEY,
  Leith: at(55.975, -3.17),
  Granton: at(55.982, -3.222),
  Burntisland: at(56.0571, -3.233),
  Melrose: at(55.599, -2.72),
  Peebles: at(55.651, -3.19),
  'St Andrews': at(56.34, -2.796),
  Leuchars: at(56.375, -2.893),
  Dundee: at(56.457, -2.97),
  Alloa: at(56.118, -3.79),
  Falkirk: at(56, -3.784),
  Fallin: at(56.105, -3.875),
  Cambus: at(56.125, -3.845),
  Berwick: at(55.774, -2.011),
  Tweedmouth: at(55.762, -2.01),
};

function pathOf(mode: StreetMode, from: LatLon, to: LatLon) {
  return router
    .route(mode, from, to)!
    .path()
    .map(([lat, lon]) => at(lat, lon));
}

describe('estimates over land', () => {
  it.each([
    ['Waverley', 'Melrose', [57, 63], [64, 71]],
    ['Waverley', 'Peebles', [36, 43], [47, 57]],
    ['Waverley', 'St Andrews', [78, 88], [78, 92]],
    ['Waverley', 'Leith', [3, 4.2], [9, 15]],
    ['St Andrews', 'Leuchars', [9, 12], [11, 16]],
    ['St Andrews', 'Dundee', [21, 26], [24, 32]],
    ['Alloa', 'Falkirk', [17, 22], [21, 28]],
    ['Fallin', 'Cambus', [11, 16], [15, 24]],
    ['Berwick', 'Tweedmouth', [1.5, 2.6], [3, 7]],
  ])('drives from %s to %s in %j km and %j minutes', (from, to, km, minutes) => {
    const route = router.route('drive', PLACES[from], PLACES[to])!;
    expect(route).toMatchObject({ estimated: true, stepFree: 'unknown' });
    expect(route.distanceM / 1000).toSatisfy((value: number) => value >= km[0] && value <= km[1]);
    expect(route.seconds / 60).toSatisfy((value: number) => value >= minutes[0] && value <= minutes[1]);
  });

  it('goes from Burntisland to Granton on foot by the Forth Road Bridge, and by car by the Queensferry Crossing', () => {
    const passes = (mode: StreetMode, point: LatLon) =>
      pathOf(mode, PLACES.Burntisland, PLACES.Granton).some((bend) => distanceM(bend, point) < 300);
    const [roadBridge, crossing] = [at(55.9895, -3.4036), at(55.9915, -3.4215)];
    expect([passes('walk', roadBridge), passes('walk', crossing)]).toEqual([true, false]);
    expect([passes('drive', roadBridge), passes('drive', crossing)]).toEqual([false, true]);
    expect(router.route('walk', PLACES.Burntisland, PLACES.Granton, 4 * 3600)).toBeNull();
  });

  it.each([
    ['the open firth', at(56.08, -3), false],
    ['the Isle of May', at(56.1856, -2.5575), false],
    ['Inchcolm', at(56.03, -3.301), false],
    ['Anstruther harbour', at(56.2208, -2.6975), true],
    ['Portobello beach', at(55.9555, -3.1085), true],
    ['Newhaven pier', at(55.9822, -3.1966), true],
    ['the middle of the Forth Road Bridge', at(56.001, -3.4042), true],
    ['Cramond Island, by its causeway', at(55.9935, -3.29), true],
  ])('reaches %s: %j, %s', (_, point, reached) => {
    expect(router.reaches(point)).toBe(reached);
    expect(router.route('walk', WAVERLEY, point) !== null).toBe(reached);
    expect(router.route('cycle', point, WAVERLEY) !== null).toBe(reached);
  });

  it('does not drive over a causeway for walkers', () => {
    expect(router.route('drive', WAVERLEY, at(55.9935, -3.29))).toBeNull();
  });

  it.each([
    [at(51.57, -2.995), at(51.57, -2.98)],
    [at(45.63, -122.67), at(45.635, -122.66)],
  ])('counts %j as land, far from the known coast', (from, to) => {
    expect(router.route('walk', from, to)?.distanceM).toBe(Math.round(1.3 * distanceM(from, to)));
  });

  const land = new Outline([LAND.coordinates]);
  const nearTheFirths = fc
    .noBias(fc.tuple(fc.integer({ min: 55_900, max: 56_500 }), fc.integer({ min: -3900, max: -2500 })))
    .map(([lat, lon]) => at(lat / 1000, lon / 1000))
    .filter((point) => land.indexAt(point) === 0 && router.reaches(point));

  it('never leaves the land by more than the outline is simplified, except on a bridge', () => {
    const isBridge = (a: LatLon, b: LatLon) =>
      BUNDLED_GEOGRAPHY.crossings.some(({ from, to }) => distanceM(between(from, to, 0.5), between(a, b, 0.5)) < 400);
    fc.assert(
      fc.property(fc.constantFrom(...STREET_MODES), nearTheFirths, nearTheFirths, (mode, from, to) => {
        const path = pathOf(mode, from, to);
        const samples = path.slice(1).flatMap((b, leg) => {
          const count = isBridge(path[leg], b) ? 0 : Math.ceil(distanceM(path[leg], b) / 300);
          return Array.from({ length: count }, (_, step) => between(path[leg], b, step / count));
        });
        expect(samples.filter((point) => land.indexAt(point) < 0 && !land.nearestEdge(point, 250))).toEqual([]);
        expect(router.route(mode, to, from)?.seconds).toBe(router.route(mode, from, to)?.seconds);
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it.skipIf(withoutRealData)('reaches every Scottish postcode in and round the region', () => {
    const points = readFileSync(realData('region/postcodes.csv'), 'utf8')
      .split('\n')
      .map((row) => row.trim().split(','))
      .filter(([, , , council, quality]) => council?.startsWith('S') && quality !== '60')
      .map(([, lat, lon]) => at(Number(lat), Number(lon)));
    expect(points.length).toBeGreaterThan(40_000);
    expect(points.filter((point) => !router.reaches(point))).toEqual([]);
    const some = points.filter((_, index) => index % 25 === 0);
    expect(router.trips('drive', WAVERLEY, router.link(some), true, { maxSeconds: 4 * 3600 }).site).toHaveLength(
      some.length,
    );
  });
});
