import { useIsFocused, type Href } from 'expo-router';
import { useEffect } from 'react';

import type { Sort } from '@/lib/domain/comparison/order';
import type { Direction } from '@/lib/domain/comparison/paging';
import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import { wayKey } from '@/lib/domain/comparison/ways';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import { searchFromLink, searchQueryString, type LinkParams, type Search } from '@/lib/domain/journey/search-link';
import type { Mode } from '@/lib/domain/mode';

import { personal } from '../personal/store';
import { refreshService } from '../server/service';
import { dropPages, loadPage, stepBeside } from './pages';

/** An option exactly as the server signed it, with the query that found it. */
export interface Found {
  journey: JourneyOption;
  query: JourneyQuery;
}

/** One search, and everything that the traveller has done with its results. */
export interface Results {
  search: Search;
  /** The page last turned to, in steps from the first: 1 is later, and -1 earlier. */
  step: number;
  sort: Sort;
  hiddenModes: Mode[];
  /** The departure that each way shows, as journey ids by way key. */
  chosen: Record<string, string>;
  picked: Found[];
}

const SEARCHES_KEPT = 12;

/** By each search's link, as several can be open at once behind the Back button. */
const searches = personal<Record<string, Results | undefined>>({});

function update(search: Search, change: (results: Results) => Partial<Results>): void {
  const link = searchQueryString(search);
  const results = searches.get()[link];
  if (results) searches.set({ ...searches.get(), [link]: { ...results, ...change(results) } });
}

export function resultsPath(search: Search): `/results?${string}` {
  return `/results?${searchQueryString(search)}`;
}

function begin(search: Search, clockKnown?: Promise<void>, kept: Partial<Results> = {}): Href {
  const link = searchQueryString(search);
  const others = Object.entries(searches.get()).filter(([key]) => key !== link);
  const fresh: Results = {
    search,
    step: 0,
    sort: 'fastest',
    hiddenModes: [],
    chosen: {},
    picked: [],
    ...kept,
  };
  const remaining = Object.fromEntries(others.slice(1 - SEARCHES_KEPT));
  dropPages((of) => !(of in remaining));
  searches.set({ ...remaining, [link]: fresh });
  loadPage(search, 0, clockKnown);
  return resultsPath(search);
}

/** Starts the search at once, and gives the link to its results. The exact ends stay here, out of the link. */
export function startSearch(search: Search): Href {
  return begin(search);
}

/** The results that a link names: those in hand, or else a new search. Undefined at first, and null for a damaged link. */
export function useResults(params: LinkParams): Results | null | undefined {
  const focused = useIsFocused();
  const search = searchFromLink(params);
  const link = search && searchQueryString(search);
  const all = searches.use();
  const results = link === null ? null : all[link];
  useEffect(() => {
    // A link may open the app before it has heard the server's time.
    if (focused && search && !results) begin(search, refreshService());
  });
  return results;
}

export function refreshResults({ search, sort, hiddenModes }: Results): void {
  begin(search, undefined, { sort, hiddenModes });
}

export function turnPage(search: Search, direction: Direction): void {
  update(search, ({ step }) => ({ step: stepBeside(search, step, direction) }));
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
