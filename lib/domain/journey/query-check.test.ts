import { describe, expect, it } from 'vitest';

import { METRES_PER_DEGREE } from '../geo';
import { remediesFor } from '../places/refusal-help';
import { atlasOf } from '../region/geography';
import { checkQuery } from './query-check';

const atlas = atlasOf();
const now = new Date('2027-06-01T08:00:00Z');
const [waverley, glasgow, perth, firth] = [
  { lat: 55.9519, lon: -3.1904 },
  { lat: 55.8652, lon: -4.2576 },
  { lat: 56.3952, lon: -3.4314 },
  { lat: 56.08, lon: -3.0 },
];
const northOf = ({ lat, lon }, metres: number) => ({ lat: lat + metres / METRES_PER_DEGREE, lon });
const valid = { from: waverley, to: glasgow, time: now.toISOString(), modes: ['rail'] };
const check = (change: object) => checkQuery({ ...valid, ...change }, { region: atlas.region, now });
const rumblingBridge = { lat: 56.176, lon: -3.584 };

describe('checking a search', () => {
  it.each([
    ['one end inside', {}],
    ['the other end inside', { from: glasgow, to: waverley }],
    ['an end in open water', { to: firth }],
    ['exactly 50 m', { to: northOf(waverley, 50) }],
    ['five minutes ago', { time: '2027-06-01T08:55:00+01:00' }],
    ['exactly 60 days ahead', { time: '2027-07-31T08:00:00Z' }],
    ['a re-plan that is all outside', { from: perth, replanOf: {} }],
  ])('passes %s', (_what, change) => {
    expect(check(change)).toBeNull();
  });

  it.each([
    [{ to: northOf(waverley, 49.9) }, 'too_close'],
    [{ time: '2027-06-01T07:54:59Z' }, 'time_out_of_range'],
    [{ time: '2027-07-31T08:00:01Z' }, 'time_out_of_range'],
    [{ time: 'soon' }, 'time_out_of_range'],
  ])('refuses %j', (change, code) => {
    expect(check(change)?.code).toBe(code);
  });

  it('gives the first of several faults: missing end, region, distance, time, modes', () => {
    const mends = [
      { from: glasgow },
      { to: glasgow },
      { from: waverley, to: waverley },
      { to: perth },
      { time: valid.time },
    ];
    let query = { from: null, to: null, time: '2020-01-01T00:00:00Z', modes: [] };
    const codes = [{}, ...mends].map((mend) => check((query = { ...query, ...mend }))?.code);
    expect(codes).toEqual([
      'missing_from',
      'missing_to',
      'outside_region',
      'too_close',
      'time_out_of_range',
      'no_modes',
    ]);
  });

  it("uses the specification's sentence", () => {
    expect(check({ from: perth })?.message).toBe('Journeys must start or end in the region');
  });

  it('says so when an end that it refuses may be inside after all', () => {
    expect(check({ from: perth })).not.toHaveProperty('unsure');
    expect(check({ from: rumblingBridge })).toMatchObject({
      code: 'outside_region',
      unsure: true,
      message: expect.stringMatching(/^Journeys must .* unsure of the From point, .* 1200 m out\.$/),
    });
  });
});

describe('remedies', () => {
  const offers = (refusal: object, from, to) =>
    remediesFor({ message: '', ...refusal }, { from, to }, atlas).map(
      ({ field, outsideM, instead }) => `${field} ${Math.round(outsideM / 1000)} km: ${instead?.name}`,
    );

  it('offers a station or town inside for either end', () => {
    expect(offers({ code: 'outside_region' }, glasgow, perth)).toEqual([
      'from 21 km: Camelon station',
      'to 11 km: Newburgh',
    ]);
  });

  it('offers the edge itself for an end that may be inside, and keeps it out of links', () => {
    const [{ instead }] = remediesFor(
      { code: 'outside_region', message: '' },
      { from: rumblingBridge, to: perth },
      atlas,
    );
    expect(instead).toMatchObject({ name: 'Edge of Clackmannanshire', personal: true });
    expect(check({ from: instead })).toBeNull();
  });

  it('offers places that pass the region rule', () => {
    for (let lat = 54; lat < 57.5; lat += 0.25) {
      for (let lon = -5; lon < -1; lon += 0.4)
        expect(atlas.region.locate(atlas.nearestInside({ lat, lon }))).not.toBeNull();
    }
  });

  it("offers the server's nearest station where coverage ends", () => {
    const nearest = { name: 'Newcastle', lat: 54.968, lon: -1.617 };
    expect(offers({ code: 'outside_coverage', field: 'to', nearest }, waverley, { lat: 51.5, lon: -0.12 })).toEqual([
      'to 440 km: Newcastle',
    ]);
  });

  it('offers dry land for a point at sea', () => {
    expect(offers({ code: 'unreachable', field: 'to' }, waverley, firth)).toEqual(['to 8 km: Kinghorn station']);
  });
});
