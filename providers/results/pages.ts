import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { openJourney, searchJourneys } from '@/lib/api/journeys';
import { adjoiningPage, type Direction, type Page } from '@/lib/domain/comparison/paging';
import { queryFor, searchQueryString, type Search } from '@/lib/domain/journey/search-link';

import { ASKED_ONCE, failureOf, queryClient, refresh, type Failure } from '../server/query-client';
import { serverNow } from '../server/service';
import { supersedeLive } from './live';

const PAGES = 'pages';

function keyOf(search: Search, ...step: number[]): unknown[] {
  return [PAGES, searchQueryString(search), ...step];
}

function pageAt(search: Search, step: number): Page | undefined {
  return queryClient.getQueryData<Page | null>(keyOf(search, step)) ?? undefined;
}

/** Each page is reached from its neighbour on the side of the first. */
function stepBefore(step: number): number {
  return step - Math.sign(step);
}

/** The journey that a re-plan's link names, signed afresh. */
async function continuedBy(search: Search): Promise<Search['replanOf']> {
  const [ref, { to, party, travellers }] = [search.replanRef, queryFor(search, serverNow())];
  return (ref && (await openJourney({ ref, to, party, travellers }))) || undefined;
}

/** Null when the page's time has passed. */
async function fetchPage(search: Search, step: number): Promise<Page | null> {
  const from = step !== 0 && pageAt(search, stepBefore(step));
  if (!from) {
    const query = queryFor({ ...search, replanOf: search.replanOf ?? (await continuedBy(search)) }, serverNow());
    return { query, options: await searchJourneys(query) };
  }
  const shown = queryClient.getQueriesData<Page | null>({ queryKey: keyOf(search) }).flatMap(([, page]) => page ?? []);
  const direction = step > 0 ? 'later' : 'earlier';
  return adjoiningPage({ from, direction, shown, search: searchJourneys, nowMs: serverNow() });
}

function pageQuery(search: Search, step: number, clockKnown?: Promise<void>): UseQueryOptions<Page | null> {
  return {
    ...ASKED_ONCE,
    queryKey: keyOf(search, step),
    gcTime: Infinity,
    async queryFn() {
      if (clockKnown) await clockKnown;
      const page = await fetchPage(search, step);
      supersedeLive(page?.options ?? []);
      return page;
    },
  };
}

export function loadPage(search: Search, step: number, clockKnown?: Promise<void>): void {
  void refresh(pageQuery(search, step, clockKnown));
}

/** Drops the pages of some searches, by their links, with any reply that is still to come. */
export function dropPages(isDropped: (link: string) => boolean): void {
  queryClient.removeQueries({ queryKey: [PAGES], predicate: ({ queryKey }) => isDropped(String(queryKey[1])) });
}

/** The step beside the page on show, which is fetched if need be. One page is turned at a time. */
export function stepBeside(search: Search, step: number, direction: Direction): number {
  if (queryClient.isFetching({ queryKey: keyOf(search) })) return step;
  const next = (pageAt(search, step) ? step : stepBefore(step)) + (direction === 'later' ? 1 : -1);
  if (!pageAt(search, next)) loadPage(search, next);
  return next;
}

/** Until the page at `step` comes, the one that it was turned from stays on show. */
export function usePage(search: Search, step: number): { page?: Page; loading: boolean; failure: Failure | null } {
  const query = useQuery(pageQuery(search, step));
  return { page: query.data ?? pageAt(search, stepBefore(step)), loading: query.isFetching, failure: failureOf(query) };
}
