import type { UseQueryOptions } from '@tanstack/react-query';

import { searchOutings } from '@/lib/api/journeys';
import { HOUR_MS } from '@/lib/domain/instant';
import { searchQueryString } from '@/lib/domain/journey/search-link';
import type { Outing, OutingQuery } from '@/lib/domain/outing/outing';
import { outingQueryFor, type ReturnSearch } from '@/lib/domain/outing/outing-link';

import { supersedeLive } from './live';
import { ASKED_ONCE, queryClient, refresh } from '../server/query-client';
import { serverNow } from '../server/service';
import { currentPreferences } from '../session/preferences';

/** Once an answer has been an hour off every screen, its link asks afresh. */
export const KEPT_A_WHILE = { ...ASKED_ONCE, gcTime: HOUR_MS };

export function queryNow(search: ReturnSearch): OutingQuery {
  return outingQueryFor({ ...search, preferences: currentPreferences() }, serverNow());
}

/** Starts the key of all that is known of one search. */
export function keyOf(search: ReturnSearch, ...rest: string[]): string[] {
  return ['outings', searchQueryString(search), ...rest];
}

export function listQuery(search: ReturnSearch, knowClock?: () => Promise<void>): UseQueryOptions<Outing[]> {
  return {
    ...KEPT_A_WHILE,
    queryKey: keyOf(search, 'list'),
    async queryFn() {
      await knowClock?.();
      const outings = await searchOutings(queryNow(search));
      supersedeLive(outings.flatMap(({ out, back }) => [out, back]));
      return outings;
    },
  };
}

/** Starts the search afresh, and gives the link to it. */
export function startOutings(search: ReturnSearch): `/outing?${string}` {
  queryClient.removeQueries({ queryKey: keyOf(search) });
  void refresh(listQuery(search));
  return `/outing?${searchQueryString(search)}`;
}
