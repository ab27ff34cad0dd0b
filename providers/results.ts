import { useIsFocused, type Href } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { searchJourneys } from '@/lib/api/journeys';
import type { Sort } from '@/lib/domain/comparison/order';
import { adjoiningPage, type Direction, type Page } from '@/lib/domain/comparison/paging';
import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import { wayKey } from '@/lib/domain/comparison/ways';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import {
  queryFor,
  searchFromLink,
  searchQueryString,
  type LinkParams,
  type Search,
} from '@/lib/domain/journey/search-link';
import type { Mode } from '@/lib/domain/mode';

import { useRecovery, type Failure } from './failure';
import { supersedeLive } from './live';
import { refreshService, serverNow } from './service';
import { travellerLeft } from './session';

/** An option exactly as the server signed it, with the query that found it. */
export interface Found {
  journey: JourneyOption;
  query: JourneyQuery;
}

/** One search, and everything that the traveller has done with its results. */
export interface Results {
  search: Search;
  /** By steps from the first page: 1 is later, and -1 earlier. */
  pages: Record<number, Page | undefined>;
  step: number;
  loading: boolean;
  failure: Failure | null;
  sort: Sort;
  hiddenModes: Mode[];
  /** The departure that each way shows, as journey ids by way key. */
  chosen: Record<string, string>;
  picked: Found[];
}

const SEARCHES_KEPT = 12;

/** By each search's link, as several can be open at once behind the Back button. */
const useSearches = create<{ searches: Record<string, Results | undefined> }>(() => ({ searches: {} }));

travellerLeft.listen(() => useSearches.setState({ searches: {} }));

function resultsOf(search: Search): Results | undefined {
  const results = useSearches.getState().searches[searchQueryString(search)];
  // The same link may since have been searched afresh, and a late reply must not land in that search.
  return results?.search === search ? results : undefined;
}

function update(search: Search, change: (results: Results) => Partial<Results>): void {
  const results = resultsOf(search);
  if (!results) return;
  const changed = { [searchQueryString(search)]: { ...results, ...change(results) } };
  useSearches.setState(({ searches }) => ({ searches: { ...searches, ...changed } }));
}

async function loadPage(search: Search, step: number, fetchPage: () => Promise<Page | null>): Promise<void> {
  update(search, () => ({ loading: true, failure: null }));
  try {
    const page = await fetchPage();
    if (!page) return update(search, () => ({ loading: false }));
    supersedeLive(page.options);
    update(search, ({ pages }) => ({ pages: { ...pages, [step]: page }, step, loading: false }));
  } catch (error) {
    const retry = (): void => void loadPage(search, step, fetchPage);
    update(search, () => ({ loading: false, failure: { error, retry } }));
  }
}

export function resultsPath(search: Search): `/results?${string}` {
  return `/results?${searchQueryString(search)}`;
}

function begin(search: Search, clockKnown: Promise<void> | null, kept: Partial<Results> = {}): Href {
  const link = searchQueryString(search);
  const others = Object.entries(useSearches.getState().searches).filter(([key]) => key !== link);
  const fresh: Results = {
    search,
    pages: {},
    step: 0,
    loading: true,
    failure: null,
    sort: 'fastest',
    hiddenModes: [],
    chosen: {},
    picked: [],
    ...kept,
  };
  useSearches.setState({ searches: { ...Object.fromEntries(others.slice(1 - SEARCHES_KEPT)), [link]: fresh } });
  void loadPage(search, 0, async () => {
    if (clockKnown) await clockKnown;
    const query = queryFor(search, serverNow());
    return { query, options: await searchJourneys(query) };
  });
  return resultsPath(search);
}

/** Starts the search at once, and gives the link to its results. The exact ends stay here, out of the link. */
export function startSearch(search: Search): Href {
  return begin({ ...search }, null);
}

/** The results that a link names: those in hand, or else a new search. Undefined at first, and null for a damaged link. */
export function useResults(params: LinkParams): Results | null | undefined {
  const focused = useIsFocused();
  const search = searchFromLink(params);
  const link = search && searchQueryString(search);
  const results = useSearches((state) => (link === null ? null : state.searches[link]));
  useEffect(() => {
    // A link may open the app before it has heard the server's time.
    if (focused && search && !results) begin(search, refreshService());
  });
  useRecovery(results?.failure);
  return results;
}

export function refreshResults({ search, sort, hiddenModes }: Results): void {
  begin({ ...search }, null, { sort, hiddenModes });
}

export function turnPage(search: Search, direction: Direction): void {
  const results = resultsOf(search);
  const from = results?.pages[results.step];
  if (!results || !from || results.loading) return;
  const step = results.step + (direction === 'later' ? 1 : -1);
  if (results.pages[step]) return update(search, () => ({ step, failure: null }));
  const shown = Object.values(results.pages).filter((page) => page !== undefined);
  void loadPage(search, step, () =>
    adjoiningPage({ from, direction, shown, search: searchJourneys, nowMs: serverNow() }),
  );
}

export function setSort(search: Search, sort: Sort): void {
  update(search, () => ({ sort }));
}

export function setHiddenModes(search: Search, hiddenModes: Mode[]): void {
  update(search, () => ({ hiddenModes }));
}

/** Shows this departure on its way's card. If the card was ticked, the tick moves with it. */
export function chooseDeparture(search: Search, found: Found, insteadOfId?: string): void {
  update(search, ({ chosen, picked }) => ({
    chosen: { ...chosen, [wayKey(found.journey)]: found.journey.id },
    picked: picked.map((pick) => (pick.journey.id === insteadOfId ? found : pick)),
  }));
}

export function togglePick(search: Search, found: Found): void {
  chooseDeparture(search, found);
  update(search, ({ picked }) => {
    const others = picked.filter(({ journey }) => journey.id !== found.journey.id);
    return { picked: others.length < picked.length ? others : [...picked, found].slice(0, MAX_COMPARED) };
  });
}

export function clearPicks(search: Search): void {
  update(search, () => ({ picked: [] }));
}
