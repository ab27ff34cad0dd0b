import { expect, it } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import { legsBothWays } from '../booking/both-ways';
import { type Booked, troubleOf } from './trouble';

interface Case extends Partial<Pick<Booked, 'status' | 'failureReason' | 'givenUpLegIds' | 'notRunLegIds'>> {
  back?: string;
  off?: string;
  moved?: Record<string, string>;
  now?: string;
}

function wrongWith(out: string, { back, off, moved = {}, now = '09:00', ...rest }: Case = {}): string | undefined {
  const ways = { journey: journeyOf(out), back: back ? { journey: journeyOf(back) } : null };
  const parts = legsBothWays(ways).map(({ id: legId }) => ({
    status: legId === off ? ('cancelled' as const) : ('confirmed' as const),
    legs: [{ legId }],
    pickups: legId in moved ? [{ legId, at: at(moved[legId]) }] : [],
  }));
  const booking: Booked = {
    status: 'confirmed',
    failureReason: null,
    givenUpLegIds: [],
    notRunLegIds: [],
    parts,
    ...ways,
    ...rest,
  };
  const trouble = troubleOf(booking, (leg) => leg, Date.parse(at(now)));
  return trouble ? `${trouble.leg.id} ${trouble.kind}` : undefined;
}

const SELKIRK = 'rail 10:13-11:03 | taxi 11:05-11:22';

it('finds a cancelled service, even once the feed has forgotten it', () => {
  expect(wrongWith(SELKIRK)).toBeUndefined();
  expect(wrongWith('rail 10:13-11:03 cancelled | taxi 11:05-11:22')).toBe('leg-0 cancelled');
  expect(wrongWith(SELKIRK, { notRunLegIds: ['leg-0'], now: '10:30' })).toBe('leg-0 cancelled');
});

it('tells what an operator cancelled from what the traveller gave up', () => {
  expect(wrongWith(SELKIRK, { off: 'leg-1' })).toBe('leg-1 withdrawn');
  expect(wrongWith(SELKIRK, { off: 'leg-1', givenUpLegIds: ['leg-1'] })).toBeUndefined();
  const only = { off: 'leg-0', status: 'cancelled' } as const;
  expect(wrongWith('taxi 11:05-11:22', { ...only, failureReason: 'No driver.' })).toBe('leg-0 withdrawn');
  expect(wrongWith('taxi 11:05-11:22', only)).toBeUndefined();
});

it('counts on a driver to wait ten minutes, and on a train not to wait at all', () => {
  expect(wrongWith('rail 10:13-11:03 +12 | taxi 11:05-11:22')).toBeUndefined();
  expect(wrongWith('rail 10:13-11:03 +13 | taxi 11:05-11:22')).toBe('leg-1 missed');
  expect(wrongWith('rail 10:13-11:03 +40 | taxi 11:05-11:22', { moved: { 'leg-1': '11:45' } })).toBeUndefined();
  const toTrain = 'taxi 10:55-11:12 | rail 11:20-12:15';
  expect(wrongWith(toTrain, { moved: { 'leg-0': '11:03' } })).toBeUndefined();
  expect(wrongWith(toTrain, { moved: { 'leg-0': '11:12' } })).toBe('leg-1 missed');
});

it('turns to the way back once the way out is over', () => {
  const out = 'rail 10:13-11:03 cancelled';
  const back = 'rail 17:00-18:00 cancelled';
  expect(wrongWith('rail 10:13-11:03', { back })).toBe('back-leg-0 cancelled');
  expect(['14:02', '14:03', '21:00'].map((now) => wrongWith(out, { back, now }))).toEqual([
    'leg-0 cancelled',
    'back-leg-0 cancelled',
    undefined,
  ]);
});
