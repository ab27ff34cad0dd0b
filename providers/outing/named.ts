import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { fetchChoices, openOuting } from '@/lib/api/journeys';
import { openingOf } from '@/lib/domain/journey/query';
import { isWithheld, searchFromLink, searchQueryString, type LinkParams } from '@/lib/domain/journey/search-link';
import type { Choice, Direction, OpenOuting, Outing, OutingRefs, When } from '@/lib/domain/outing/outing';
import { refsFromLink, refsOf, refsText, type ReturnSearch } from '@/lib/domain/outing/outing-link';

import { supersedeLive } from '../results/live';
import { withOwnEnds } from '../results/own-ends';
import { failureOf, queryClient, type Failure } from '../server/query-client';
import { refreshService, serverNow } from '../server/service';
import { currentPreferences } from '../session/preferences';
import { KEPT_A_WHILE, keyOf, listQuery, queryNow } from '../results/outings';

/** What a link names: a search, and perhaps some of its outings. */
export interface Named {
  search: ReturnSearch;
  refs: OutingRefs[];
  /** One of its ends stands in for the sender's own place. */
  withheld: boolean;
}

/** `found` is null until it has come. */
interface Answer<Item> {
  found: Item[] | null;
  failure: Failure | null;
}

function answerOf<Item>(query: UseQueryResult<Item[]>): Answer<Item> {
  return { found: query.data ?? null, failure: failureOf(query) };
}

/** Null for a damaged link. */
export function useNamed(): Named | null {
  const link = JSON.stringify(useLocalSearchParams());
  return useMemo(() => {
    const params = JSON.parse(link) as LinkParams;
    const [linked, refs] = [searchFromLink(params), refsFromLink(params)];
    if (!linked?.back || !refs) return null;
    const search = { ...withOwnEnds(linked), back: linked.back, preferences: currentPreferences() };
    return { search, refs, withheld: [search.from, search.to].some(isWithheld) };
  }, [link]);
}

export function useListed(search: ReturnSearch): Answer<Outing> {
  // A link may open the app before it has heard the server's time.
  return answerOf(useQuery({ ...listQuery(search, refreshService), enabled: useIsFocused() }));
}

function opening(search: ReturnSearch, refs: OutingRefs): OpenOuting {
  const query = queryNow(search);
  return { ...openingOf(query), from: query.from, to: query.to, refs };
}

async function reopen({ search, refs }: Named): Promise<Outing[]> {
  await refreshService();
  const opened = await Promise.all(refs.map((each) => openOuting(opening(search, each))));
  const outings = opened.filter((outing) => outing !== null);
  supersedeLive(outings.flatMap(({ out, back }) => [out, back]));
  return outings;
}

/** The outings that a link names: those in hand, or else opened afresh. Any that has gone is left out. */
export function useOpenedOutings(named: Named | null): Answer<Outing> {
  const query = useQuery({
    ...KEPT_A_WHILE,
    queryKey: named ? keyOf(named.search, 'opened', refsText(named.refs)) : ['outings'],
    queryFn: named ? () => reopen(named) : skipToken,
    enabled: useIsFocused(),
    initialData: named?.refs.length ? undefined : [],
  });
  return answerOf(query);
}

/** Takes outings in hand, and gives the `ref` by which a link names them. */
export function holdOutings(search: ReturnSearch, outings: Outing[]): string {
  const ref = refsText(outings.map(refsOf));
  queryClient.setQueryData(keyOf(search, 'opened', ref), outings);
  return ref;
}

type Screen = '/outing' | '/outing/way' | '/outing/compare';

export function outingPath(screen: Screen, search: ReturnSearch, extra: Record<string, string>): `${Screen}?${string}` {
  return `${screen}?${searchQueryString(search, extra)}`;
}

/** What could stand in for one way of an outing, about a time, or from now if that has passed. */
export function useChoices(search: ReturnSearch, outing: Outing, direction: Direction, when: When): Answer<Choice> {
  const refs = refsOf(outing);
  const query = useQuery({
    ...KEPT_A_WHILE,
    queryKey: keyOf(search, 'choices', refsText([refs]), direction, when.time),
    enabled: useIsFocused(),
    async queryFn() {
      const time = new Date(Math.max(Date.parse(when.time), serverNow())).toISOString();
      return (await fetchChoices({ ...opening(search, refs), ...when, time, direction, modes: search.modes })) ?? [];
    },
  });
  return answerOf(query);
}
