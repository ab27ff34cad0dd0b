import { expect, test } from 'vitest';

import { distanceM, METRES_PER_DEGREE } from '../geo';
import { findOverlap } from './overlap';

/** Kilometres east and north, at the equator. */
const km = (east: number, north: number) => ({
  lon: (east * 1000) / METRES_PER_DEGREE,
  lat: (north * 1000) / METRES_PER_DEGREE,
});
const straight = [km(0, 0), km(30, 0)];

test('finds where two routes part and where they join again', () => {
  const detour = [km(0, 0), km(10, 0), km(10, 5), km(20, 5), km(20, 0), km(30, 0)];
  const { shared, partings, labels } = findOverlap([straight, detour]);

  expect(shared).toHaveLength(2);
  expect(partings).toHaveLength(2);
  expect(distanceM(partings[0], km(10, 0))).toBeLessThan(400);
  expect(distanceM(partings[1], km(20, 0))).toBeLessThan(400);
  expect(distanceM(labels[0], km(15, 0))).toBeLessThan(400);
  expect(labels[1].lat).toBeCloseTo(km(0, 5).lat);
});

test('routes that only cross share nothing', () => {
  expect(findOverlap([straight, [km(15, -15), km(15, 15)]])).toMatchObject({ shared: [], partings: [] });
});

test('a sketched route shares nothing, however close it runs', () => {
  expect(findOverlap([straight, straight], [false, true]).shared).toEqual([]);
});

test('routes on one road never part, and their letters do not collide', () => {
  const { shared, partings, labels } = findOverlap([straight, straight]);
  expect(shared).toHaveLength(1);
  expect(partings).toEqual([]);
  expect(distanceM(labels[0], labels[1])).toBeGreaterThan(5000);
});

test('a route of no length still has a place for its letter', () => {
  expect(findOverlap([[km(0, 0), km(0, 0)], straight]).labels[0]).toEqual(km(0, 0));
});
