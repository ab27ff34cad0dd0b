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
  const { covered, partings, labels } = findOverlap([straight, detour]);

  expect(covered.map(({ length }) => length)).toEqual([2, 0]);
  expect(partings).toHaveLength(2);
  expect(distanceM(partings[0], km(10, 0))).toBeLessThan(400);
  expect(distanceM(partings[1], km(20, 0))).toBeLessThan(400);
  expect(distanceM(labels[0], km(15, 0))).toBeLessThan(400);
  expect(labels[1].lat).toBeCloseTo(km(0, 5).lat);
});

test('routes that only cross share nothing', () => {
  expect(findOverlap([straight, [km(15, -15), km(15, 15)]])).toMatchObject({ covered: [[], []], partings: [] });
});

test('a sketched route covers another as any does, but is not said to part from it', () => {
  const { covered, partings } = findOverlap([straight, [km(0, 0), km(15, 0), km(30, 9)]], [false, true]);
  expect([covered[0].length, partings.length]).toEqual([1, 0]);
});

test.each([
  ['on one road', [straight, straight, straight]],
  ['that differ only at one end', [straight, [km(0, 1.5), km(1, 0), km(30, 0)], [km(0, -1.5), km(1, 0), km(30, 0)]]],
  ['of different lengths', [[km(0, 0), km(20, 0)], [km(0, 0), km(10, 0), km(10, 3), km(10, 0), km(20, 0)], straight]],
])('the letters of routes %s cover neither each other nor the ends', (_, paths) => {
  const points = [paths[0][0], paths[0].at(-1)!, ...findOverlap(paths).labels];
  const gapsM = points.flatMap((point, index) => points.slice(0, index).map((other) => distanceM(point, other)));
  expect(Math.min(...gapsM)).toBeGreaterThan(2500);
});

test('a route of no length still has a place for its letter', () => {
  expect(findOverlap([[km(0, 0), km(0, 0)], straight]).labels[0]).toEqual(km(0, 0));
});
