import { useIsFocused, type Href } from 'expo-router';
import { useEffect } from 'react';

import type { Sort } from '@/lib/domain/comparison/order';
import type { Direction } from '@/lib/domain/comparison/paging';
import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import {
  isWithheld,
  searchFromLink,
  searchQueryString,
  type LinkParams,
  type Search,
  type SearchEnd,
} from '@/lib/domain/journey/search-link';
import type { Mode } from '@/lib/domain/mode';

import { personal } from '../personal/store';
import { refreshService } from '../server/service';
import { currentPreferences } from '../session/preferences';
import { startOutings } from './outings';
import { withKeys, withOwnEnds } from './own-ends';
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
  /** The departures that the traveller has put on their cards, as journey ids, the latest last. */
  chosenIds: string[];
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

function begin(asked: Search, clockKnown?: Promise<void>, kept: Partial<Results> = {}): Href {
  const search = { ...withKeys(asked), preferences: currentPreferences() };
  const link = searchQueryString(search);
  const others = Object.entries(searches.get()).filter(([key]) => key !== link);
  const fresh: Results = {
    search,
    step: 0,
    sort: 'best',
    hiddenModes: [],
    chosenIds: [],
    picked: [],
    ...kept,
  };
  const remaining = Object.fromEntries(others.slice(1 - SEARCHES_KEPT));
  dropPages((of) => !(of in remaining));
  searches.set({ ...remaining, [link]: fresh });
  loadPage(search, 0, clockKnown);
  return resultsPath(search);
}

/** Starts the search at once, and gives the link to its results. Personal ends stay on the device. */
export function startSearch(search: Search): Href {
  return search.back ? startOutings({ ...withKeys(search), back: search.back }) : begin(search);
}

/** To anyone but its sender, a link's stand-in for a personal end is a place like any other. */
function searchNamedBy(params: LinkParams): Search | null {
  const linked = searchFromLink(params);
  if (!linked) return null;
  const search = withOwnEnds(linked);
  const plain = (end: SearchEnd): SearchEnd => (isWithheld(end) ? { ...end, key: undefined } : end);
  return { ...search, from: plain(search.from), to: plain(search.to) };
}

/** The results that a link names: those in hand, or else a new search. Undefined at first, and null for a damaged link. */
export function useResults(params: LinkParams): Results | null | undefined {
  const focused = useIsFocused();
  const search = searchNamedBy(params);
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
  const { id } = found.journey;
  update(search, ({ chosenIds, picked }) => ({
    chosenIds: [...chosenIds.filter((other) => other !== id), id],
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
