import fc from 'fast-check';

import { assess, type Assessment } from '@/lib/domain/comparison/assessment';
import { MODES } from '@/lib/domain/mode';

import { journeyOf } from './journeys';

function clock(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

// Few distinct values, so that ties are common.
const leg = fc.record({
  mode: fc.constantFrom(...MODES, 'bus', 'rail'),
  waitMin: fc.constantFrom(5, 10, 20),
  minutes: fc.constantFrom(10, 20, 45),
  price: fc.constantFrom('£0', '£2.20', '£2.20', '£7', '~£9.50', '£?'),
  km: fc.constantFrom(1, 10, 35),
  live: fc.constantFrom('', '', '', '', '', '', ' +1', ' +12', ' cancelled'),
});

const option = fc.record({
  leavesMin: fc.constantFrom(540, 550, 600),
  legs: fc.array(leg, { minLength: 1, maxLength: 3 }),
  parked: fc.constantFrom(false, false, false, false, true),
});

/** Lists of options with distinct ids, mixing prices known and unknown, delays and cancellations. */
export function arbitraryOptions(minLength: number, maxLength: number): fc.Arbitrary<Assessment[]> {
  return fc.array(option, { minLength, maxLength }).map((options) =>
    options.map(({ leavesMin, legs, parked }, index) => {
      let now = leavesMin;
      const text = legs.map(({ mode, waitMin, minutes, price, km, live }) => {
        const leaves = now + waitMin;
        now = leaves + minutes;
        return `${mode} ${clock(leaves)}-${clock(now)} ${price} ${km}km${mode === 'bus' || mode === 'rail' ? live : ''}`;
      });
      return assess(journeyOf(text.join('|'), { id: `option-${index}`, ...(parked && { needs: 'parked_car' }) }));
    }),
  );
}

export const SEEDED = { seed: 2027, numRuns: 300 };
