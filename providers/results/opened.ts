import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams, useRouter, type Href } from 'expo-router';

import { searchJourneys } from '@/lib/api/journeys';
import {
  findPick,
  pickOf,
  picksFromLink,
  picksQueryString,
  type LinkedOption,
} from '@/lib/domain/comparison/pick-link';
import { HOUR_MS } from '@/lib/domain/instant';
import { queryFor, searchFromLink, type LinkParams, type Search } from '@/lib/domain/journey/search-link';

import { useGoBack } from '../navigation/go-back';
import { ASKED_ONCE, failureOf, queryClient, type Failure } from '../server/query-client';
import { refreshService, serverNow } from '../server/service';
import { supersedeLive } from './live';
import { resultsPath, type Found } from './results';

/** The options on Journey Detail or Compare. */
export interface Opened {
  search: Search;
  /** Null while a link is being reopened. */
  found: Found[] | null;
  /** A link named a departure that is no longer on offer. */
  changed: boolean;
  failure: Failure | null;
}

type Picked = Pick<Opened, 'search' | 'found' | 'changed'>;

/** Once this long off every screen, a link is searched for afresh. */
const OPENED_KEPT_MS = HOUR_MS;

export function linkTo(search: Search, found: readonly Found[]): string {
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
  queryClient.setQueryData<Picked>(['opened', linkTo(search, found)], { search, found, changed: false });
  return optionsPath(search, found);
}

async function findAgain(search: Search, pick: LinkedOption): Promise<Found[]> {
  const query = queryFor({ ...search, time: new Date(pick.departMs).toISOString(), timeType: 'depart' }, serverNow());
  const journey = findPick(pick, await searchJourneys(query));
  return journey ? [{ journey, query }] : [];
}

async function reopen(search: Search, picks: LinkedOption[]): Promise<Picked> {
  await refreshService();
  const all = (await Promise.all(picks.map((pick) => findAgain(search, pick)))).flat();
  const found = all.filter(({ journey }, index) => all.findIndex((other) => other.journey.id === journey.id) === index);
  supersedeLive(found.map(({ journey }) => journey));
  return { search, found, changed: linkTo(search, found) !== picksQueryString(search, picks) };
}

/** The options that a link names: those in hand, or else found afresh. Null for a damaged link. */
function useOpened(params: LinkParams): Opened | null {
  const picks = picksFromLink(params);
  const search = picks.length > 0 ? searchFromLink(params) : null;
  const query = useQuery({
    ...ASKED_ONCE,
    queryKey: ['opened', search && picksQueryString(search, picks)],
    queryFn: search ? () => reopen(search, picks) : skipToken,
    enabled: useIsFocused(),
    gcTime: OPENED_KEPT_MS,
  });
  return search && { search, found: null, changed: false, ...query.data, failure: failureOf(query) };
}

interface OpenedRoute {
  opened: Opened | null;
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
