import type { Railcard } from '@/lib/domain/journey/travellers';

import type { Condition, Discount } from '../../model/fares';
import { MONDAY_TO_FRIDAY, starting } from './times';

const A_THIRD = 334;
/** 60% off the child's fare, which is half the adult's. */
const CHILD_WITH_CARD = { age: 'child', perMille: 800, minPence: 100 } as const;
const MORNING_MINIMUM_PENCE = 1200;
const HOUR_SEC = 3600;

export const NO_DISCOUNT: Discount = {
  age: 'adult',
  railcard: null,
  perMille: 0,
  minPence: 0,
  maxPence: Infinity,
  bars: [],
  backBars: [],
  isEstimate: false,
};

export const CHILD_HALF_FARE: Discount = { ...NO_DISCOUNT, age: 'child', perMille: 500 };

/**
 * What the railcards' own terms promise, for fares that come with no railcard records. The terms leave the rounding,
 * the public holidays and each route's exceptions open, so these prices are estimates.
 */
export function publishedDiscounts(addCondition: (condition: Condition) => number): Record<Railcard, Discount[]> {
  const mornings = (untilHour: number, days = MONDAY_TO_FRIDAY): Pick<Discount, 'bars' | 'backBars'> => {
    const bars = [addCondition([starting([days], { startSec: 4.5 * HOUR_SEC, endSec: untilHour * HOUR_SEC })])];
    return { bars, backBars: bars };
  };
  const butInSummer = { ...MONDAY_TO_FRIDAY, fromMonthDay: 901, toMonthDay: 630 };
  const of = (railcard: Railcard, ...rules: Partial<Discount>[]): Discount[] =>
    rules.map((rule) => ({ ...NO_DISCOUNT, railcard, perMille: A_THIRD, isEstimate: true, ...rule }));
  const minimum = { minPence: MORNING_MINIMUM_PENCE };
  return {
    YNG: of('YNG', mornings(10, butInSummer), minimum),
    TST: of('TST', mornings(10), minimum),
    SRN: of('SRN', {}),
    DIS: of('DIS', {}),
    '2TR': of('2TR', mornings(9.5)),
    FAM: of('FAM', {}, CHILD_WITH_CARD),
    VET: of('VET', mornings(10, butInSummer), minimum, CHILD_WITH_CARD),
  };
}
