import { useMemo } from 'react';

import { queryFor } from '@/lib/domain/journey/search-link';
import { dayOf, type Day } from '@/lib/domain/outing/day';
import type { Direction, Outing } from '@/lib/domain/outing/outing';
import { searchBack, type ReturnSearch } from '@/lib/domain/outing/outing-link';

import { bookOption } from '../checkout/checkout';
import { useWatched } from '../results/comparison';
import type { OutlookLoading } from '../results/outlooks';
import type { Found } from '../results/results';
import { serverNow } from '../server/service';

function useWays(search: ReturnSearch, outings: readonly Outing[], direction: Direction): Found[] {
  return useMemo(() => {
    const query = queryFor(direction === 'out' ? search : searchBack(search), serverNow());
    return outings.map((outing) => ({ journey: outing[direction], query }));
  }, [search, outings, direction]);
}

/** Outings, kept up to date. The first `detailed` of them also get their outlooks. */
export function useDays(
  search: ReturnSearch,
  outings: readonly Outing[],
  nowMs: number,
  detailed = outings.length,
): { days: Day[]; outlooks: OutlookLoading } {
  const [outs, backs] = [useWays(search, outings, 'out'), useWays(search, outings, 'back')];
  const found = useMemo(() => outs.flatMap((out, index) => [out, backs[index]]), [outs, backs]);
  const { options, outlooks } = useWatched(search, found, nowMs, found.slice(0, 2 * detailed));
  const days = useMemo(
    () => outings.map((outing, index) => dayOf(outing, options[2 * index], options[2 * index + 1])),
    [outings, options],
  );
  return { days, outlooks };
}

/** Takes both ways in hand, and says which screen comes next. */
export function bookOuting(search: ReturnSearch, { out, back }: Outing): ReturnType<typeof bookOption> {
  return bookOption(search, { journey: out, back: { journey: back }, query: queryFor(search, serverNow()) });
}
