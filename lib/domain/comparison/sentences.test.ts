import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { tradeOffText } from '@/lib/format/card';
import { summarySentences } from '@/lib/format/comparison';
import { arbitraryOptions, SEEDED } from '@/testing/arbitrary-options';
import { journeyOf } from '@/testing/journeys';

import { knownPricePence } from '../journey/totals';
import { assess, type Assessment } from './assessment';
import { summarise } from './summary';
import { weighUp } from './trade-off';

const TRAIN_AND_BUS = 'rail 09:06-10:08 £14.10 56km | bus 67 10:14-10:27 £2.10 3km';
const X62 = 'bus X62 09:10-11:34 £5.80 69km';

const assessed = (...texts: string[]) => texts.map((text) => assess(journeyOf(text)));
const tradeOffs = (...texts: string[]) => [...weighUp(assessed(...texts)).values()].map((each) => tradeOffText(each));

describe('the trade-off on a card', () => {
  test('is against the first bus or train, which is named by its time', () => {
    expect(tradeOffs('car 09:00-10:08 ~£9.50', TRAIN_AND_BUS, X62)).toEqual([
      '£10.40 less, 1 h 3 longer than the 09:06',
    ]);
  });

  test('never calls a partly known price the lower', () => {
    expect(
      tradeOffs(
        'rail 09:05-10:05 £6.40',
        'bus 09:00-09:30 £2 | taxi 09:30-09:40 £?',
        'bus 2 09:00-09:30 £9 | taxi 09:30-09:41 £?',
      ),
    ).toEqual(['20 min quicker than the 09:05', 'at least £2.60 more, 19 min quicker than the 09:05']);
  });

  test('names the way as well when two cards leave together', () => {
    expect(tradeOffs('bus 44 09:00-09:30 £2.40', 'bus 26 09:00-09:38 £2.40')).toEqual([
      '8 min longer than Bus 44 at 09:00',
    ]);
  });

  test('is true of the data', () => {
    fc.assert(
      fc.property(arbitraryOptions(2, 6), (options) => {
        for (const [id, { against, price, minutes }] of weighUp(options)) {
          const option = options.find(({ journey }) => journey.id === id)!;
          expect(against).not.toBe(option);
          expect(against.disruption).toBeNull();
          expect(against.durationMin + minutes).toBe(option.durationMin);
          if (!price) continue;
          expect(knownPricePence(against.journey.legs) + price.pence).toBe(knownPricePence(option.journey.legs));
          const [lower, higher] = price.pence < 0 ? [option, against] : [against, option];
          expect(lower.journey.totalPricePence).not.toBeNull();
          expect(higher.journey.totalPricePence === null).toBe(price.precision === 'atLeast');
        }
      }),
      SEEDED,
    );
  });
});

describe('the summary of a comparison', () => {
  test('gives each side its strongest points', () => {
    expect(summarySentences(assessed(TRAIN_AND_BUS, X62), 'depart')).toEqual([
      'B costs £10.40 less and has no change.',
      'A gets there 1 h 7 sooner and gives off 67% less CO₂.',
    ]);
  });

  test('speaks of leaving later to someone who must arrive by a time', () => {
    expect(summarySentences(assessed('bus 09:00-10:00 £2', 'bus 09:20-10:00 £2'), 'arrive')).toEqual([
      'B lets you leave 20 min later.',
    ]);
  });

  test('gives the lead over the nearest of two rivals', () => {
    expect(
      summarySentences(assessed('bus 09:00-10:00 £2', 'bus 09:00-10:00 £3', 'bus 09:00-10:00 £9'), 'depart'),
    ).toEqual(['A is the cheapest by £1.00.']);
  });

  test('says when there is nothing in it, and when an option is off', () => {
    expect(summarySentences(assessed(X62, X62), 'depart')).toEqual(['There is little to choose between them.']);
    expect(summarySentences(assessed(`${X62} cancelled`, TRAIN_AND_BUS), 'depart')).toEqual([
      'A can no longer be made as planned.',
    ]);
  });

  test('makes only claims that hold against every rival', () => {
    const leads = {
      price: (ours: Assessment, theirs: Assessment) =>
        knownPricePence(theirs.journey.legs) - (ours.journey.totalPricePence ?? Infinity),
      arrival: (ours: Assessment, theirs: Assessment) => (theirs.arriveMs - ours.arriveMs) / 60_000,
      departure: (ours: Assessment, theirs: Assessment) => (ours.departMs - theirs.departMs) / 60_000,
      duration: (ours: Assessment, theirs: Assessment) => theirs.durationMin - ours.durationMin,
      changes: (ours: Assessment, theirs: Assessment) => theirs.journey.changes - ours.journey.changes,
      co2: (ours: Assessment, theirs: Assessment) =>
        100 - (100 * ours.journey.co2Grams) / theirs.journey.co2Grams + 1e-9,
      walking: (ours: Assessment, theirs: Assessment) => theirs.walkM - ours.walkM,
    };
    fc.assert(
      fc.property(arbitraryOptions(2, 3), fc.constantFrom('depart', 'arrive'), (options, timeType) => {
        expect(summarySentences(options, timeType).length).toBeOneOf([1, 2]);
        for (const { index, claims } of summarise(options, timeType)) {
          expect(options[index].disruption).toBeNull();
          const rivals = options.filter((other) => other !== options[index] && !other.disruption);
          for (const { about, by } of claims) {
            expect(by).toBeGreaterThan(0);
            expect(Math.floor(Math.min(...rivals.map((rival) => leads[about](options[index], rival))))).toBe(by);
          }
        }
      }),
      SEEDED,
    );
  });
});
