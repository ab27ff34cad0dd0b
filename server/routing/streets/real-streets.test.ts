import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { type LatLon, distanceM, haversineM } from '@/lib/domain/geo';

import { BUNDLED_GEOGRAPHY } from '../../feeds/land/bundled-geography';
import { readStreets } from '../../network/read-streets';
import { STREET_MODES } from '../../model/streets/street-mode';
import { realData, withoutRealData } from '../../testing/real-data';
import { buildFootpaths } from './footpaths';
import { AStar } from './graph/a-star';
import { rampsOff, rampsOn } from './graph/ramps';
import { snapToStreet } from './graph/snap';
import { BARRED, type ModeGraph, type StreetGraph, UNREACHED } from './graph/street-graph';
import { buildStreetData } from './street-data';
import type { StreetRoute } from './street-route';
import { StreetRouter } from './street-router';

const modes = fc.constantFrom(...STREET_MODES);

function pointsIn({ bounds }: StreetGraph, margin = 0) {
  const share = fc.noBias(fc.integer({ min: -margin * 1e6, max: (1 + margin) * 1e6 })).map((parts) => parts / 1e6);
  return fc.tuple(share, share).map(([north, east]) => ({
    lat: bounds.south + north * (bounds.north - bounds.south),
    lon: bounds.west + east * (bounds.east - bounds.west),
  }));
}

function pathLengthM(route: StreetRoute) {
  return route.path().reduce((sum, point, at, path) => sum + haversineM(...(path[at - 1] ?? point), ...point), 0);
}

/** Dijkstra's algorithm as the textbook has it, sharing nothing with the product's searches. */
function plainDijkstra({ edges, cost }: ModeGraph, seeds: { junction: number; cost: number }[]) {
  const leaving: number[][] = Array.from({ length: edges.junctionCount }, () => []);
  cost.forEach((each, step) => each !== BARRED && leaving[edges.tail[step]].push(step));
  const settled = new Map<number, number>();
  const frontier = [...seeds];
  while (frontier.length > 0) {
    const least = frontier.reduce((best, entry, at) => (entry.cost < frontier[best].cost ? at : best), 0);
    const [{ junction, cost: soFar }] = frontier.splice(least, 1);
    if (settled.has(junction)) continue;
    settled.set(junction, soFar);
    for (const step of leaving[junction]) frontier.push({ junction: edges.tail[step ^ 1], cost: soFar + cost[step] });
  }
  return settled;
}

describe.skipIf(withoutRealData).each(['newport', 'edinburgh-centre'])('the streets of %s', (name) => {
  let graph: StreetGraph;
  let router: StreetRouter;
  beforeAll(async () => {
    ({ graph } = await readStreets(realData(`osm/${name}.osm.pbf`)));
    router = new StreetRouter(structuredClone(buildStreetData(BUNDLED_GEOGRAPHY, graph)));
  });

  it.each(STREET_MODES)('finds routes to %s that cost exactly what plain Dijkstra finds', (mode) => {
    const streets = graph.modes[mode];
    const search = new AStar(streets);
    const snaps = pointsIn(graph).map((point) => snapToStreet(streets, graph.geometry, point, 20_000)!);
    fc.assert(
      fc.property(snaps, fc.array(snaps, { minLength: 60, maxLength: 60 }), (from, targets) => {
        const settled = plainDijkstra(streets, rampsOn(streets, from));
        for (const to of targets.filter(({ edge }) => edge !== from.edge)) {
          const costs = rampsOff(streets, to).map(({ junction, cost }) => cost + (settled.get(junction) ?? Infinity));
          expect(search.search(from, to, UNREACHED - 1)?.cost ?? Infinity).toBe(Math.min(...costs));
        }
      }),
      { seed: 8, numRuns: 6 },
    );
  });

  it('always has a route, whose path joins the two points and is as long as it says', () => {
    fc.assert(
      fc.property(modes, pointsIn(graph), pointsIn(graph), (mode, from, to) => {
        const route = router.route(mode, from, to)!;
        expect([route.path()[0], route.path().at(-1)]).toEqual([from, to].map(({ lat, lon }) => [lat, lon]));
        expect(route.distanceM).toBeGreaterThanOrEqual(distanceM(from, to) - 1);
        if (!route.estimated) expect(Math.abs(pathLengthM(route) - route.distanceM)).toBeLessThan(2);
        expect(router.route(mode, from, to, { maxSeconds: route.seconds })?.seconds).toBe(route.seconds);
        expect(router.route(mode, from, to, { maxSeconds: route.seconds - 1 })).toBeNull();
      }),
      { seed: 8, numRuns: 600 },
    );
  });

  it('gives the same times one to many, many to one and one by one, in the extract and past its edge', () => {
    const points = fc.sample(pointsIn(graph, 0.25), { seed: 3, numRuns: 60 });
    const sites = router.link(points);
    fc.assert(
      fc.property(modes, pointsIn(graph, 0.25), fc.integer({ min: 300, max: 3000 }), (mode, hub, maxSeconds) => {
        const table = (trips: { site: number; seconds: number }[]) =>
          points.map((_, site) => trips.find((trip) => trip.site === site)?.seconds);
        expect(table(router.trips(mode, hub, sites, true, { maxSeconds }).all())).toEqual(
          points.map((point) => router.route(mode, hub, point, { maxSeconds })?.seconds),
        );
        expect(table(router.trips(mode, hub, sites, false, { maxSeconds }).all())).toEqual(
          points.map((point) => router.route(mode, point, hub, { maxSeconds })?.seconds),
        );
      }),
      { seed: 8, numRuns: 60 },
    );
  });

  it('joins stops by the walks of up to 800 m between them, and leaves out a stop with no position', () => {
    const stops = fc.sample(pointsIn(graph), { seed: 5, numRuns: 120 });
    const located = stops.map((_, stop) => Number(stop !== 7));
    const columns = { lat: stops.map(({ lat }) => lat), lon: stops.map(({ lon }) => lon), located };
    const { first, toStop, seconds } = buildFootpaths(router, router.link(columns), 'walk');
    expect(toStop.length).toBeGreaterThan(50);
    stops.forEach((from, stop) => {
      const expected = stops.flatMap((to, other) => {
        const route =
          other !== stop && located[stop] && located[other]
            ? router.route('walk', from, to, { maxSeconds: 750 })
            : null;
        return route && route.distanceM <= 800 ? [[other, route.seconds] as const] : [];
      });
      const found = [...toStop.subarray(first[stop], first[stop + 1])];
      expect(new Map(found.map((other, at) => [other, seconds[first[stop] + at]]))).toEqual(new Map(expected));
    });
  });
});

describe.skipIf(withoutRealData)('known journeys', () => {
  const routerOn = async (name: string) =>
    new StreetRouter(buildStreetData(BUNDLED_GEOGRAPHY, (await readStreets(realData(`osm/${name}.osm.pbf`))).graph));
  const at = (lat: number, lon: number): LatLon => ({ lat, lon });

  it('crosses the Usk by a bridge', async () => {
    const router = await routerOn('newport');
    const [westBank, eastBank] = [at(51.5705, -2.9895), at(51.5715, -2.9825)];
    expect(distanceM(westBank, eastBank)).toBeLessThan(500);
    expect(router.route('drive', westBank, eastBank)?.distanceM).toBeGreaterThan(1500);
  });

  it('goes from Waverley to Haymarket as a local would', async () => {
    const router = await routerOn('edinburgh-centre');
    const [waverley, haymarket] = [at(55.9521, -3.1915), at(55.9458, -3.2183)];
    const [walk, cycle, drive] = STREET_MODES.map((mode) => router.route(mode, waverley, haymarket)!);
    expect([walk.estimated, cycle.estimated, drive.estimated]).toEqual([false, false, false]);
    expect(walk.distanceM).toBeCloseTo(2000, -3);
    expect(walk.seconds / 60).toBeCloseTo(26, -1);
    expect(cycle.seconds / 60).toBeCloseTo(10, -1);
    expect(drive.seconds / 60).toBeCloseTo(10, -1);
    expect(router.route('drive', waverley, at(55.599, -2.72))?.estimated).toBe(true);
  });
});
