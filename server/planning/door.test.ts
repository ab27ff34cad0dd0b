import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, it } from 'vitest';

import { circleAround, distanceM, type LatLon } from '@/lib/domain/geo';
import { LAND } from '@/lib/domain/region/land';

import { samplePlanner } from '../testing/sample-planner';
import { doorOf } from './door';
import { openNetwork } from './network';

const { data, search } = await samplePlanner();
const DUNDEE = { lat: 56.457, lon: -2.971 };
const TIME = '2027-06-02T09:00:00+01:00';

const isLand = ({ lat, lon }: LatLon) => booleanPointInPolygon([lon, lat], LAND);
const isAshore = (point: LatLon) => isLand(point) || circleAround(point, 10).some(isLand);

describe('a journey to a point offshore', () => {
  it.each([
    ['West Sands', 56.355, -2.805, 300],
    ['Gullane Sands', 56.03, -2.88, 900],
    ['the Forth Bridge', 56.0, -3.388, 700],
    ['the Queensferry Crossing', 56.0035, -3.414, 1000],
  ])('ends at the shore by %s, and starts there coming back', (_where, lat, lon, shoreM) => {
    const point = { lat, lon };
    const modes = ['bus', 'rail', 'taxi', 'walk'];
    const [out, back] = [search(DUNDEE, point, TIME, { modes }), search(point, DUNDEE, TIME, { modes })];
    const ends = [...out.map(({ legs }) => legs.at(-1).to), ...back.map(({ legs }) => legs[0].from)];
    expect(Math.min(out.length, back.length)).toBeGreaterThan(1);
    expect(ends).toEqual(ends.map(() => ends[0]));
    expect([isAshore(ends[0]), distanceM(ends[0], point) < shoreM]).toEqual([true, true]);
  });

  it.each([
    ['Cramond Island', 55.996, -3.2875],
    ['the Forth Road Bridge', 56.001, -3.4042],
  ])('goes all the way to %s, but not by car', (_where, lat, lon) => {
    const last = search(DUNDEE, { lat, lon }, TIME).map(({ legs }) => legs.at(-1));
    expect(last.length).toBeGreaterThan(0);
    for (const leg of last) expect(leg).toMatchObject({ mode: expect.stringMatching(/walk|cycle/), to: { lat, lon } });
  });

  it.each([
    ['the Isle of May', 56.1856, -2.5575],
    ['the water beside it', 56.18, -2.57],
    ['Fidra, 500 m from the shore', 56.0733, -2.7845],
    ['Inchcolm', 56.0298, -3.301],
  ])('is refused for %s', (_where, lat, lon) => {
    expect(() => search(DUNDEE, { lat, lon }, TIME)).toThrow('No road or path reaches the To point');
  });

  it('is refused from the shore at which it would end', () => {
    const sands = { lat: 56.355, lon: -2.805 };
    expect(() => search(doorOf(openNetwork(data), sands), sands, TIME)).toThrow('the same place on the shore');
  });

  it('can be walked and driven from any shore of the firths', () => {
    const network = openNetwork(data);
    const doors: LatLon[] = [];
    for (let lat = 55.9; lat < 56.47; lat += 0.011) {
      for (let lon = -3.9; lon < -2; lon += 0.017) {
        const door = network.region.locate({ lat, lon }) && doorOf(network, { lat, lon });
        if (door && door.lat !== lat) doors.push(door);
      }
    }
    const isCutOff = (door: LatLon) => ['walk', 'drive'].some((mode) => !network.streets.route(mode, DUNDEE, door));
    expect(doors.length).toBeGreaterThan(200);
    expect(doors.filter(isCutOff)).toEqual([]);
  });
});
