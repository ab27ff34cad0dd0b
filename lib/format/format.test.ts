import { expect, test } from 'vitest';

import { at, journeyOf } from '@/testing/journeys';

import { priceOf } from '../domain/journey/price';
import { assess } from '../domain/comparison/assessment';
import { formatCo2, formatDistance, formatPrice } from './amounts';
import { provisos } from './card';
import { formatClock, formatDay, formatDuration, formatTimeRange, spokenDuration } from './time';
import { formatParty } from './words';
import { co2Working, priceWorking } from './working';

test.each([
  ['bus 09:00-09:30 £0', '£0.00'],
  ['bus 09:00-09:30 £2.20 | rail 09:40-10:00 £7', '£9.20'],
  ['rail 09:00-09:30 £7 | taxi 09:30-09:40 ~£8.60', 'about £15.60'],
  ['rail 09:00-09:30 £14.10 | taxi 09:30-09:40 £?', 'from £14.10'],
  ['walk 09:00-09:05 | bus 09:05-09:30 £?', 'Price on booking'],
])('%s costs %s', (text, price) => {
  expect(formatPrice(priceOf(journeyOf(text).legs))).toBe(price);
});

test('times are the network’s, through both clock changes', () => {
  expect(formatClock('2027-06-01T04:00:00-04:00')).toBe('09:00');
  expect(formatTimeRange('2027-10-31T00:40:00Z', '2027-10-31T01:10:00Z')).toBe('01:40–01:10');
  expect(formatTimeRange('2027-03-28T00:50:00Z', '2027-03-28T01:10:00Z')).toBe('00:50–02:10');
});

test('later days are marked by the network’s midnight', () => {
  expect(formatTimeRange(at('23:30'), at('24:15'))).toBe('23:30–00:15 +1');
  const nowMs = Date.parse(at('21:30'));
  expect([at('23:59'), at('24:00'), at('96:00')].map((moment) => formatDay(moment, nowMs))).toEqual([
    'Today',
    'Tomorrow',
    'Sat 5 Jun',
  ]);
});

test('amounts are short, and never round into the wrong unit', () => {
  expect([5, 60, 68].map(formatDuration)).toEqual(['5 min', '1 h', '1 h 8']);
  expect([1, 120, 68].map(spokenDuration)).toEqual(['1 minute', '2 hours', '1 hour 8 minutes']);
  expect([384, 996, 3449, 9960, 60_200].map(formatDistance)).toEqual(['380 m', '1.0 km', '3.4 km', '10 km', '60 km']);
  expect([0, 99, 640, 2400].map((grams) => formatCo2(grams))).toEqual(['0 g', '99 g', '0.6 kg', '2.4 kg']);
  expect(formatParty({ adults: 2, children: 1, busPass: 0 })).toBe('2 adults, 1 child');
});

test('the working shows each sum', () => {
  const journey = journeyOf('car 09:00-09:15 ~£1.55 10km | rail 09:20-09:40 £? 20km');
  journey.legs[0].priceLines = [{ kind: 'per_km', name: null, quantity: 10, unitPence: 15.5, pence: 155 }];
  expect(priceWorking(journey)).toMatchObject([
    { label: 'Car to Waverley', amount: 'about £1.55' },
    { label: 'Distance', detail: '10 km × 15.5p', amount: '£1.55' },
    { label: 'Train', amount: 'On booking' },
  ]);
  expect(co2Working(journey)).toMatchObject([
    { detail: '10 km × 170 g/km', amount: '1.7 kg' },
    { detail: '20 km × 35 g/km', amount: '700 g' },
  ]);
  expect(journey.co2Grams).toBe(2400);
});

test('a party’s working counts a car once, and a train for each traveller', () => {
  const party = { adults: 2, children: 1, busPass: 0 };
  expect(co2Working(journeyOf('car 09:00-09:20 10km | rail 09:30-10:00 20km', { party }))).toMatchObject([
    { detail: '10 km × 170 g/km', amount: '1.7 kg' },
    { detail: '20 km × 35 g/km × 3 travellers', amount: '2.1 kg' },
  ]);
});

test('a drive into a parking zone is priced from its running cost, and says that parking is extra', () => {
  const journey = journeyOf('car 09:00-09:20 £?');
  journey.legs[0].fromPence = 66;
  expect(priceWorking(journey)[0]).toMatchObject({
    amount: 'from £0.66',
    detail: expect.stringMatching(/Parking .* extra/),
  });
  expect(provisos(assess(journey))).toEqual(['parking extra']);
});
