import { describe, expect, it } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import { advertisedPence, quoteRequestOf } from '../booking/purchase';
import { hasSameTerms, isStale, nearestOfWay, queryAgain, queryFinding } from './recheck';

const held = journeyOf('rail 09:11-10:08 £14.10 | taxi 10:12-10:20 ~£8');
const ms = (clock: string) => Date.parse(at(clock));

it('holds results for exactly five minutes', () => {
  expect([ms('09:05'), ms('09:05') + 1].map((now) => isStale(held, now))).toEqual([false, true]);
});

it('searches again from now once the time asked for has passed', () => {
  const query = { ...queryFinding(held), timeType: 'arrive' as const };
  expect(query).toMatchObject({ time: at('09:11'), modes: ['rail', 'taxi', 'walk'] });
  expect(queryAgain(query, ms('09:06'))).toBe(query);
  expect(queryAgain(query, ms('09:30'))).toMatchObject({ time: at('09:30'), timeType: 'depart' });
});

it('finds a journey again by its deadline, if it had one', () => {
  expect(queryFinding({ ...held, askedFor: at('10:30') })).toMatchObject({ time: at('10:30'), timeType: 'arrive' });
});

describe('the check before paying', () => {
  const later = journeyOf('rail 09:41-10:38 £14.10 | taxi 10:42-10:50 ~£8');
  const latest = journeyOf('rail 10:11-11:08 £14.10 | taxi 11:12-11:20 ~£8');
  const bus = journeyOf('bus X62 09:10-11:34 £5.80');

  it('takes a fresh copy of the same journey without asking, a small delay included', () => {
    const fresh = journeyOf('rail 09:11-10:08 £14.10 +1 | taxi 10:12-10:20 ~£8', { fetchedAt: at('09:06') });
    expect(hasSameTerms(held, fresh)).toBe(true);
  });

  it.each([
    ['fare', 'rail 09:11-10:08 £15.00 | taxi 10:12-10:20 ~£8'],
    ['pickup time', 'rail 09:11-10:08 £14.10 | taxi 10:20-10:28 ~£8'],
  ])('asks about a changed %s', (_what, text) => {
    expect(hasSameTerms(held, journeyOf(text))).toBe(false);
  });

  it('offers the nearest departure of the same way, and never another way of going', () => {
    expect([nearestOfWay(held, [latest, bus, later]), nearestOfWay(held, [bus])]).toEqual([later, undefined]);
  });

  it('knows a journey from before refs by its terms', () => {
    expect(nearestOfWay({ ...held, id: 'old', ref: '', wayId: 'old' }, [later, bus, held])).toBe(held);
  });
});

describe('an order', () => {
  const journey = journeyOf('walk 09:00-09:11 | rail 09:11-10:08 £14.10 | bus 67 10:14-10:25 £2.10');
  const order = { journey, travellers: journey.travellers, skippedLegIds: [] };

  it('asks for the bookable legs that were not skipped', () => {
    const travellers = [{ age: 'adult', railcard: 'SRN' } as const, { age: 'child' } as const];
    expect(
      quoteRequestOf({
        journey,
        travellers: travellers.map((each) => ({ ...each, name: 'Jo' })),
        skippedLegIds: ['leg-1'],
      }),
    ).toEqual({
      journey,
      travellers,
      legIds: ['leg-2'],
      passengers: 2,
    });
  });

  it('was promised a price only if it is whole, exact and for the same party', () => {
    expect(advertisedPence(order)).toBe(1620);
    expect(advertisedPence({ ...order, skippedLegIds: ['leg-1'] })).toBeNull();
    expect(advertisedPence({ ...order, travellers: [{ age: 'adult', railcard: 'YNG' }] })).toBeNull();
    expect(advertisedPence({ ...order, journey: held })).toBeNull();
  });
});
