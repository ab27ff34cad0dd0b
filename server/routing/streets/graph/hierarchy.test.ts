import fc from 'fast-check';
import { expect, test } from 'vitest';

import { StreetMap } from '../../../testing/street-map';

const ROWS = ['ABCDE', 'FGHIJ', 'KLMNO', 'PQRST'];
const DRAWING = ROWS.map((row) => [...row].join('   ')).join('\n');
const BLOCKS = ROWS.flatMap((row, y) =>
  [...row].flatMap((letter, x) => [row[x + 1], ROWS[y + 1]?.[x]].filter(Boolean).map((next) => letter + next)),
);
const street = fc
  .tuple(fc.constantFrom('primary', 'residential', 'service', 'footway'), fc.constantFrom('no', 'no', 'yes', '-1'))
  .map(([highway, oneway]) => `highway=${highway}, oneway=${oneway}`);
const towns = fc.record(Object.fromEntries(BLOCKS.map((block) => [block, street])));
const BANS = { 'FG G GL': 'restriction=no_right_turn', 'HM M MN': 'restriction=only_left_turn' };

test('drives by the hierarchy take as long as those found one by one, past one-way streets and banned turns', () =>
  fc.assert(
    fc.asyncProperty(towns, async (town) => {
      const map = new StreetMap(DRAWING, { ...town, ...BANS });
      const { router } = await map.load();
      const points = Object.values(map.points);
      const sites = router.link(points);
      for (const hub of points) {
        for (const isLeaving of [true, false]) {
          const found = new Map(
            router
              .trips('drive', hub, sites, isLeaving, { maxSeconds: Infinity })
              .all()
              .map((trip) => [trip.site, trip.seconds]),
          );
          expect(points.map((_, site) => found.get(site))).toEqual(
            points.map((point) => router.route('drive', isLeaving ? hub : point, isLeaving ? point : hub)?.seconds),
          );
          const near = router.trips('drive', hub, sites, isLeaving, { maxSeconds: 60 }).site;
          expect(new Set(near)).toEqual(
            new Set([...found].flatMap(([site, seconds]) => (seconds <= 60 ? [site] : []))),
          );
        }
      }
    }),
    { seed: 5, numRuns: 20 },
  ));
