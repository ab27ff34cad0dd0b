import { describe, expect, test } from 'vitest';

import { ONE_ADULT } from '@/lib/domain/journey/party';

import { modesOf, told } from '../testing/sample-planner';
import { A, at, D, networkOf, on, TAXIS } from '../testing/text-network';

describe('opening a ref', async () => {
  const HOME = at(-6);
  const TRAIN = 'T [rail]  A 10:30  D 10:45';
  const network = await networkOf(TRAIN, { A, D }, { taxis: TAXIS });
  const options = network.search(HOME, D, on('10:00'), { modes: ['taxi', 'rail'] });
  const [combined, taxi] = ['taxi rail', 'taxi'].map((modes) => options.find((option) => modesOf(option) === modes));
  const open = (ref, now, ends = { from: HOME, to: D }, { planner, context } = network) =>
    planner.open({ ref, party: ONE_ADULT, ...ends }, context(on(now)));
  const refusalOf = (...asked) => {
    try {
      return open(...asked);
    } catch ({ status, body }) {
      return `${status} ${body.code}`;
    }
  };

  test('it is the same from any door, and fit for a link', () => {
    const [other] = network
      .search(at(-7, 1), D, on('09:50'), { modes: ['taxi', 'rail'] })
      .filter((option) => option.changes === 1);
    expect(other.ref).toBe(combined.ref);
    expect(combined.ref).toMatch(/^[\w.]{20,50}$/);
  });

  test('it opens with less than a taxi’s notice, and on the way, and has gone once it has arrived', () => {
    expect(['10:12', '10:40'].map((now) => told(open(combined.ref, now)))).toEqual([told(combined), told(combined)]);
    expect(refusalOf(combined.ref, '10:46')).toBe('404 journey_gone');
  });

  test('door to door, it keeps its time while that is ahead, and is then the next that can be had', () => {
    expect(['09:55', '10:05'].map((now) => open(taxi.ref, now).departAt)).toEqual([on('10:00'), on('10:15')]);
    expect(refusalOf(taxi.ref, '09:00', {})).toBe('422 journey_invalid');
  });

  test('it outlasts a change of trip ids, but not of times', async () => {
    const reissued = (text) => networkOf(text, { A, D }, { taxis: TAXIS });
    expect(open(combined.ref, '09:00', {}, await reissued(TRAIN.replace('rail', 'rail id=new'))).legs[0].tripId).toBe(
      'new',
    );
    expect(refusalOf(combined.ref, '09:00', {}, await reissued(TRAIN.replace('10:30', '10:31')))).toBe(
      '404 journey_gone',
    );
  });

  test.each(['', 'nonsense', '1.w.zzzzzzz', `1.w.${'0'.repeat(23)}.w`, '1.x.0000000'])('%j has gone', (ref) => {
    expect(refusalOf(ref, '09:00')).toBe('404 journey_gone');
  });

  test('it is no way round the region rule', () => {
    expect(refusalOf(taxi.ref, '09:00', { from: { lat: 55.86, lon: -4.25 }, to: { lat: 56.12, lon: -3.94 } })).toBe(
      '422 outside_region',
    );
  });
});
