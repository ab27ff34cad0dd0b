import { expect, test } from 'vitest';

import { journeyOf } from '@/testing/journeys';

import type { LineTicket } from '../domain/journey/line-ticket';
import { legPriceText, priceWorking } from './working';

const TICKET: LineTicket = {
  travellers: [0],
  use: 'bought',
  railcard: null,
  between: null,
  conditions: [],
  savingPence: null,
  aheadPence: null,
  hasAdvance: false,
};

test("the working names a ticket's railcard, conditions and saving", () => {
  const journey = journeyOf('rail 09:20-09:40 £18.50 20km');
  const ticket: LineTicket = {
    ...TICKET,
    travellers: [0, 1],
    railcard: '2TR',
    between: { fromName: 'Galashiels', toName: 'Edinburgh' },
    conditions: ['Come back the same day.'],
    savingPence: 815,
    hasAdvance: true,
  };
  journey.legs[0].priceLines = [
    { kind: 'adult', name: 'Off-Peak Day Return', quantity: 2, unitPence: 925, pence: 1850, ticket },
  ];
  expect(priceWorking(journey)[1]).toMatchObject({
    label: 'Adult with Two Together Railcard, Off-Peak Day Return',
    detail:
      '2 × £9.25\nGalashiels to Edinburgh. Come back the same day. Carry the railcard. Each saves £8.15 against singles. ' +
      'An Advance fare, for one booked train, may be cheaper.',
    amount: '£18.50',
  });
});

test('a ride on a pass says to show it, and not that it costs nothing', () => {
  const [leg] = journeyOf('bus 09:20-09:40 £0 20km').legs;
  leg.priceLines = [
    { kind: 'bus_pass', name: null, quantity: 1, unitPence: 0, pence: 0, ticket: { ...TICKET, use: 'shown' } },
  ];
  expect(legPriceText(leg)).toBe('Show your pass');
});

test('the working says whose each ticket is', () => {
  const journey = journeyOf('rail 09:20-09:40 £20 20km');
  const line = { kind: 'adult', name: 'Single', quantity: 1, unitPence: 500, pence: 500 } as const;
  journey.legs[0].priceLines = [
    { ...line, ticket: { ...TICKET, railcard: 'TST' } },
    { ...line, ticket: { ...TICKET, travellers: [1, 2] } },
  ];
  const members = [
    { id: 'me', age: 'adult', railcard: 'TST' },
    { id: 'p1', name: 'Dad', age: 'adult' },
    { age: 'adult' },
  ] as const;
  expect(priceWorking(journey, members).slice(1)).toMatchObject([
    { label: 'You · 26-30 Railcard · Single' },
    { label: 'Dad and Adult 3 · Single' },
  ]);
});
