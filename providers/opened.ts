import { useIsFocused, useLocalSearchParams, useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { searchJourneys } from '@/lib/api/journeys';
import {
  findPick,
  pickOf,
  picksFromLink,
  picksQueryString,
  type LinkedOption,
} from '@/lib/domain/comparison/pick-link';
import { publicEnd, queryFor, searchFromLink, type LinkParams, type Search } from '@/lib/domain/journey/search-link';

import { beginCheckout } from './checkout';
import { useRecovery, type Failure } from './failure';
import { useGoBack } from './go-back';
import { supersedeLive } from './live';
import { resultsPath, type Found } from './results';
import { refreshService, serverNow } from './service';
import { travellerLeft } from './session';

/** The options on Journey Detail or Compare. */
export interface Opened {
  search: Search;
  /** Null while a link is being reopened. */
  found: Found[] | null;
  /** A link named a departure that is no longer on offer. */
  changed: boolean;
  failure: Failure | null;
}

const OPENED_KEPT = 20;

const useOpenedByLink = create<{ byLink: Record<string, Opened | undefined> }>(() => ({ byLink: {} }));

travellerLeft.listen(() => useOpenedByLink.setState({ byLink: {} }));

function keep(link: string, opened: Opened): void {
  useOpenedByLink.setState(({ byLink }) => {
    const others = Object.entries(byLink).filter(([key]) => key !== link);
    return { byLink: { ...Object.fromEntries(others.slice(1 - OPENED_KEPT)), [link]: opened } };
  });
}

function linkTo(search: Search, found: readonly Found[]): string {
  return picksQueryString(
    search,
    found.map(({ journey }) => pickOf(journey)),
  );
}

/** Journey Detail for one option, and Compare for more. */
export function optionsPath(search: Search, found: readonly Found[]): `/${'journey' | 'compare'}?${string}` {
  return `/${found.length === 1 ? 'journey' : 'compare'}?${linkTo(search, found)}`;
}

/** Takes the options in hand, and gives the link to them. */
export function openOptions(search: Search, found: Found[]): Href {
  keep(linkTo(search, found), { search, found, changed: false, failure: null });
  return optionsPath(search, found);
}

/** The ends go by their public names, as drivers see them and tickets show them. */
export function bookOption(search: Search, found: Found): Href {
  const names = { fromName: publicEnd(search.from).name, toName: publicEnd(search.to).name };
  return beginCheckout({ ...found, ...names, link: linkTo(search, [found]) });
}

async function findAgain(search: Search, pick: LinkedOption): Promise<Found[]> {
  const query = queryFor({ ...search, time: new Date(pick.departMs).toISOString(), timeType: 'depart' }, serverNow());
  const journey = findPick(pick, await searchJourneys(query));
  return journey ? [{ journey, query }] : [];
}

async function reopen(link: string, search: Search, picks: LinkedOption[]): Promise<void> {
  const pending: Opened = { search, found: null, changed: false, failure: null };
  keep(link, pending);
  try {
    await refreshService();
    const all = (await Promise.all(picks.map((pick) => findAgain(search, pick)))).flat();
    const found = all.filter(
      ({ journey }, index) => all.findIndex((other) => other.journey.id === journey.id) === index,
    );
    supersedeLive(found.map(({ journey }) => journey));
    keep(link, { ...pending, found, changed: linkTo(search, found) !== link });
  } catch (error) {
    keep(link, { ...pending, failure: { error, retry: () => void reopen(link, search, picks) } });
  }
}

/** The options that a link names: those in hand, or else found afresh. Undefined at first, and null for a damaged link. */
function useOpened(params: LinkParams): Opened | null | undefined {
  const focused = useIsFocused();
  const search = searchFromLink(params);
  const picks = picksFromLink(params);
  const link = search && picks.length > 0 ? picksQueryString(search, picks) : null;
  const opened = useOpenedByLink((state) => (link === null ? null : state.byLink[link]));
  useEffect(() => {
    if (focused && link && search && !opened) void reopen(link, search, picks);
  });
  useRecovery(opened?.failure);
  return opened;
}

interface OpenedRoute {
  opened: Opened | null | undefined;
  onBack: () => void;
  onPlan: () => void;
  onSeeOptions: () => void;
}

/** What this screen's link names, and the ways out when it names nothing that can be shown. */
export function useOpenedRoute(): OpenedRoute {
  const router = useRouter();
  const opened = useOpened(useLocalSearchParams());
  const results = opened ? resultsPath(opened.search) : '/';
  return {
    opened,
    onBack: useGoBack(results),
    onPlan: () => router.dismissTo('/'),
    onSeeOptions: () => router.replace(results),
  };
}
