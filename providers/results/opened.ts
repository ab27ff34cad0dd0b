import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams, useRouter, type Href } from 'expo-router';

import { refusalOf } from '@/lib/api/failure';
import { openJourney, searchJourneys } from '@/lib/api/journeys';
import {
  findPick,
  optionsFromLink,
  optionsQueryString,
  searchOf,
  type WayPick,
} from '@/lib/domain/comparison/option-link';
import { HOUR_MS } from '@/lib/domain/instant';
import { openingOf } from '@/lib/domain/journey/query';
import {
  isWithheld,
  queryFor,
  searchFromLink,
  searchQueryString,
  type LinkParams,
  type Search,
} from '@/lib/domain/journey/search-link';

import { useGoBack } from '../navigation/go-back';
import { ASKED_ONCE, failureOf, queryClient, type Failure } from '../server/query-client';
import { refreshService, serverNow } from '../server/service';
import { currentPreferences } from '../session/preferences';
import { supersedeLive } from './live';
import { withOwnEnds } from './own-ends';
import { resultsPath, type Found } from './results';

/** The options on Journey Detail or Compare. */
export interface Opened {
  search: Search;
  /** Null while a link is being reopened. */
  found: Found[] | null;
  /** Something that a link named is no longer on offer as it was. */
  changed: boolean;
  failure: Failure | null;
}

type Held = Pick<Opened, 'search' | 'found' | 'changed'>;
type Reopened = { found: Found; changed: boolean } | null;

/** Once this long off every screen, a link is opened afresh. */
const OPENED_KEPT_MS = HOUR_MS;

function keyOf(search: Search, named: readonly (string | WayPick)[]): unknown[] {
  return ['opened', searchQueryString(search), named];
}

/** Journey Detail for one option, and Compare for more. */
export function optionsPath(search: Search, found: readonly Found[]): `/${'journey' | 'compare'}?${string}` {
  const journeys = found.map(({ journey }) => journey);
  return `/${found.length === 1 ? 'journey' : 'compare'}?${optionsQueryString(search, journeys)}`;
}

/** Takes the options in hand, and gives the link to them. */
export function openOptions(search: Search, found: Found[]): Href {
  const refs = found.map(({ journey }) => journey.ref);
  queryClient.setQueryData<Held>(keyOf(search, refs), { search, found, changed: false });
  return optionsPath(search, found);
}

/** At an end that the link withholds, a journey starts or ends at its own stop. One with no stops uses the stand-in. */
async function openRef(search: Search, ref: string): Promise<Reopened> {
  const asked = queryFor(search, serverNow());
  const withheld = (['from', 'to'] as const).filter((end) => isWithheld(search[end]));
  const request = { ...openingOf(asked), ref };
  const journey = await openJourney({ ...request, ...Object.fromEntries(withheld.map((end) => [end, null])) }).catch(
    (error: unknown) => (refusalOf(error)?.code === 'journey_invalid' ? openJourney(request) : Promise.reject(error)),
  );
  if (!journey) return null;
  const { from, to } = queryFor(searchOf(search, journey), serverNow());
  return { found: { journey, query: { ...asked, from, to } }, changed: withheld.length === 0 && journey.ref !== ref };
}

async function searchForPick(search: Search, pick: WayPick): Promise<Reopened> {
  const query = queryFor({ ...search, time: new Date(pick.departMs).toISOString(), timeType: 'depart' }, serverNow());
  const match = findPick(pick, await searchJourneys(query));
  return match && { found: { journey: match.journey, query }, changed: !match.sure };
}

async function reopen(linked: Search, named: readonly (string | WayPick)[]): Promise<Held> {
  await refreshService();
  const search = { ...withOwnEnds(linked), preferences: currentPreferences() };
  const all = await Promise.all(
    named.map((each) => (typeof each === 'string' ? openRef(search, each) : searchForPick(search, each))),
  );
  const found = [...new Map(all.flatMap((each) => (each ? [[each.found.journey.id, each.found]] : []))).values()];
  supersedeLive(found.map(({ journey }) => journey));
  return { search, found, changed: found.length < named.length || all.some((each) => each?.changed) };
}

/** The options that a link names: those in hand, or else opened afresh. Null for a damaged link. */
function useOpened(params: LinkParams): Opened | null {
  const named = optionsFromLink(params);
  const search = named.length > 0 ? searchFromLink(params) : null;
  const query = useQuery({
    ...ASKED_ONCE,
    queryKey: search ? keyOf(search, named) : ['opened'],
    queryFn: search ? () => reopen(search, named) : skipToken,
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
