import { expect, test } from 'vitest';

import { at, journeyOf, outlookOf } from '@/testing/journeys';

import { assess, canBeBooked } from '../domain/comparison/assessment';
import type { JourneyOption, PriceLine } from '../domain/journey/journey';
import type { LineTicket } from '../domain/journey/line-ticket';
import type { Member } from '../domain/journey/members';
import { billOf } from '../domain/outing/bill';
import { dayOf, isFarFrom, lastMissed, type Day } from '../domain/outing/day';
import { bookLabel, costText, outingFacts, outingName, sharedLines, ticketsText } from './outing';

const MEMBERS: Member[] = [
  { id: 'me', age: 'adult', railcard: 'TST' },
  { name: 'Dad', age: 'adult', busPass: true },
];

function lineOf(traveller: number, name: string | null, pence: number, ticket: Partial<LineTicket> = {}): PriceLine {
  const blank = { railcard: null, between: null, savingPence: null, aheadPence: null, hasAdvance: false };
  return {
    ...{ kind: name ? 'adult' : 'bus_pass', name, quantity: 1, unitPence: pence, pence },
    ticket: { ...blank, travellers: [traveller], use: name ? 'bought' : 'shown', conditions: [], ...ticket },
  };
}

/** `lines` are those of each leg in turn. */
function wayOf(text: string, ...lines: PriceLine[][]): JourneyOption {
  const journey = journeyOf(text, { travellers: MEMBERS });
  return {
    ...journey,
    legs: journey.legs.map((leg, index) => ({ ...leg, priceLines: lines[index] ?? leg.priceLines })),
  };
}

function day(out: JourneyOption, back: JourneyOption, now = '08:00'): Day {
  const [there, home] = [out, back].map((journey) => assess(journey, { nowMs: Date.parse(at(now)) }));
  return dayOf({ id: 'day', out, back, totalPricePence: null, marginal: false }, there, home);
}

const RETURN = { conditions: ['Come back the same day.'], savingPence: 400 };
const included = { use: 'included' } as const;
const MIXED = day(
  wayOf(
    'rail 10:00-11:00 £35 | bus 67 11:10-11:30 £2.20',
    [lineOf(0, 'Day Return', 1400, { ...RETURN, railcard: 'TST' }), lineOf(1, 'Day Return', 2100, RETURN)],
    [lineOf(0, 'Single', 220), lineOf(1, null, 0)],
  ),
  wayOf(
    'taxi 16:30-16:45 ~£8 | rail 17:00-18:00 £0',
    [],
    [lineOf(0, 'Day Return', 0, included), lineOf(1, 'Day Return', 0, included)],
  ),
);

test('each traveller’s tickets and the taxi add up to the day', () => {
  const { shares, others, savingPence } = billOf(MIXED.whole.journey);
  expect(shares.map((share) => [share.price, ticketsText(share)])).toEqual([
    [{ kind: 'exact', pence: 1620 }, 'Day Return, Single. Come back the same day. Carry the railcard.'],
    [{ kind: 'exact', pence: 2100 }, 'Day Return, Show your pass. Come back the same day.'],
  ]);
  expect(others.flat().map(({ pricePence }) => pricePence)).toEqual([800]);
  expect([MIXED.whole.price, savingPence]).toEqual([{ kind: 'estimate', pence: 1620 + 2100 + 800 }, 800]);
});

test('a day is named for both ways only where they differ, and its time leaves out the stay', () => {
  expect([outingName(MIXED), MIXED.whole.durationMin]).toEqual(['Train + Bus 67, back by Taxi + Train', 180]);
  const retraced = day(wayOf('rail 10:00-11:00 | bus 67 11:10-11:30'), wayOf('bus 60 16:00-16:20 | rail 17:00-18:00'));
  expect(outingName(retraced)).toBe('Train + Bus 67');
});

test('nobody rides free while a fare is unknown', () => {
  const byBus = (back: string, ...lines: PriceLine[][]): Day =>
    day(wayOf('bus X95 10:00-11:00 £6', [lineOf(0, 'Single', 600), lineOf(1, null, 0)]), wayOf(back, ...lines));
  const known = byBus('bus X95 17:00-18:00 £6', [lineOf(0, 'Single', 600), lineOf(1, null, 0)]);
  expect(outingFacts(known, MEMBERS)).toBe('Out 10:00, back 17:00 · 1 h each way · Dad rides free');
  expect(ticketsText(billOf(known.whole.journey).shares[0])).toBe('2 × Single.');

  const unknown = byBus('rail 17:00-18:00 £?');
  expect(outingFacts(unknown, MEMBERS)).not.toContain('free');
  expect(billOf(unknown.whole.journey).others.map(costText)).toEqual([expect.stringMatching(/^No published price/)]);
  expect(bookLabel(unknown)).toBe('Book both ways · from £6.00');
});

test('Book says which way it books', () => {
  expect(bookLabel(day(wayOf('walk 10:00-11:00'), wayOf('taxi 17:00-17:10 ~£9')))).toBe(
    'Book the way back · about £9.00',
  );
});

test.each([
  ['both ways run', 'rail 10:00-11:00 £5', 'rail 12:00-13:00', '08:00', true],
  ['the way back is cancelled', 'rail 10:00-11:00 £5', 'rail 12:00-13:00 cancelled', '08:00', false],
  ['the way out has gone', 'rail 10:00-11:00 £5', 'rail 12:00-13:00', '10:05', false],
  ['the way out is too late for the way back', 'rail 10:00-11:00 £5 +70', 'rail 12:00-13:00', '08:00', false],
])('whether a day can be booked when %s', (_, out, back, now, expected) => {
  expect(canBeBooked(day(wayOf(out), wayOf(back), now).whole)).toBe(expected);
});

test('the morning’s first bus is far from the night before', () => {
  const asked = { time: at('23:50'), timeType: 'depart' } as const;
  const [night, morning] = ['bus N44 24:23-25:10', 'bus X95 30:18-31:50'].map((text) => assess(journeyOf(text)));
  expect([isFarFrom(asked, night), isFarFrom(asked, morning)]).toEqual([false, true]);
});

test('the last bus is offered to someone who has just missed it, and not to one who comes back days later', () => {
  const out = wayOf('bus X95 10:00-11:30');
  const outlook = outlookOf(out, {}, { lastBackAt: at('22:18') });
  const missed = (asked: string, back: string): string | null =>
    lastMissed({ ...day(out, wayOf(back)), out: assess(out, { outlook }) }, { time: at(asked), timeType: 'depart' });
  expect(missed('23:50', 'bus X95 30:18-31:50')).toBe(at('22:18'));
  expect(missed('75:00', 'bus X95 78:18-79:50')).toBeNull();
});

test('a message gives the price once, for the whole day', () => {
  const [from, to] = ['Edinburgh', 'Melrose'].map((name) => ({ name, lat: 55.9, lon: -3 }));
  const when = { time: at('16:00'), timeType: 'depart' } as const;
  expect(sharedLines(MIXED, { from, to, ...when, back: when, modes: [], travellers: MEMBERS }, 0)).toEqual([
    'Out: 10:00–11:30, Train + Bus 67, 1 h 30',
    'Back: 16:30–18:00, Taxi + Train, 1 h 30',
    'In all, about £45.20',
  ]);
});
