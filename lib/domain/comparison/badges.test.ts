import fc from 'fast-check';
import { expect, test } from 'vitest';

import { badgeLabels } from '@/lib/format/comparison';
import { arbitraryOptions, SEEDED } from '@/testing/arbitrary-options';
import { journeyOf } from '@/testing/journeys';

import { assess, type Assessment } from './assessment';
import { awardBadges } from './badges';

function labels(texts: string[], timeType: 'depart' | 'arrive' = 'depart') {
  const options = texts.map((text) => assess(journeyOf(text)));
  return [...awardBadges(options, timeType).values()].map(badgeLabels);
}

test('only a whole price can be the cheapest', () => {
  const [whole, partial, unknown] = labels([
    'rail 09:00-10:00 £6.40',
    'bus 09:00-09:30 £2.00 | taxi 09:30-09:40 £?',
    'bus 09:00-09:20 £?',
  ]);
  expect(whole).toContain('Cheapest');
  expect([...partial, ...unknown]).not.toContain('Cheapest');
  expect(labels(['bus 09:00-09:20 £?', 'rail 09:00-09:15 £?']).flat()).not.toContain('Cheapest');
});

test('when a car or bike wins, the best that needs neither is marked too', () => {
  expect(
    labels([
      'car 09:00-10:08 ~£9.50 60km',
      'cycle 09:00-13:00 60km',
      'rail 09:11-10:08 £14.10 56km | bus 67 10:14-10:27 £2.10 3km',
      'bus X62 09:10-11:34 £5.80 69km',
    ]),
  ).toEqual([
    ['Fastest'],
    ['Cheapest', 'Greenest'],
    ['Fastest without your car', 'Greenest without your bike'],
    ['Cheapest without your bike'],
  ]);
});

test('the timeliest is marked when it is not the fastest', () => {
  const options = ['rail 09:40-10:10 £7 20km', 'bus 09:05-09:50 £2.20 20km'];
  expect(labels(options)[1]).toContain('Arrives first');
  expect(labels(['rail 09:00-09:30', 'bus 09:10-09:55'], 'arrive')[1]).toContain('Leaves last');
});

test('a lone option wears nothing, and nor does a car left at a car park', () => {
  expect(labels(['bus 09:00-09:20 £2'])).toEqual([[]]);
  const parked = assess(journeyOf('rail 09:00-09:10 £1 | car 09:10-09:15', { needs: 'parked_car' }));
  const badges = awardBadges([parked, assess(journeyOf('bus 09:00-10:00 £5'))], 'depart');
  expect(badges.get(parked.journey.id)).toEqual([]);
});

const FIGURES = {
  fastest: (option: Assessment) => option.durationMin,
  cheapest: ({ journey }: Assessment) => journey.totalPricePence ?? Infinity,
  greenest: ({ journey }: Assessment) => journey.co2Grams,
  fewestChanges: ({ journey }: Assessment) => journey.changes,
  arrivesFirst: (option: Assessment) => option.arriveMs,
  leavesLast: (option: Assessment) => -option.departMs,
};

test('every badge is true of the data', () => {
  fc.assert(
    fc.property(arbitraryOptions(2, 7), fc.constantFrom('depart', 'arrive'), (options, timeType) => {
      const badges = awardBadges(options, timeType);
      const rivals = options.filter(({ journey, disruption }) => !disruption && journey.needs !== 'parked_car');
      for (const option of options) {
        for (const { measure, without } of badges.get(option.journey.id)!) {
          const figure = FIGURES[measure];
          const betterNeed = new Set(
            rivals.filter((rival) => figure(rival) < figure(option)).map(({ journey }) => journey.needs),
          );
          expect(rivals).toContain(option);
          expect(figure(option)).toBeLessThan(Infinity);
          expect([...betterNeed].sort()).toEqual(
            without === null ? [] : without === 'either' ? ['own_bike', 'own_car'] : [without],
          );
          if (without) expect(option.journey.needs).toBeNull();
        }
      }
      const outrightFastest = [...badges.values()]
        .flat()
        .filter(({ measure, without }) => measure === 'fastest' && !without);
      expect(outrightFastest.length > 0).toBe(rivals.length > 0);
    }),
    SEEDED,
  );
});
