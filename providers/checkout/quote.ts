import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchQuote } from '@/lib/api/bookings';
import { failureKind, failureMessage } from '@/lib/api/failure';
import { searchJourneys } from '@/lib/api/journeys';
import type { Quote } from '@/lib/domain/booking/booking';
import { journeysOf, legsBothWays } from '@/lib/domain/booking/both-ways';
import {
  advertisedPence,
  queryOf,
  quoteRequestOf,
  type CheckoutDraft,
  type QuoteState,
  type Ways,
} from '@/lib/domain/booking/purchase';
import { assess, canBeBooked } from '@/lib/domain/comparison/assessment';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { hasSameTerms, isStale, nearestOfWay, queryAgain } from '@/lib/domain/journey/recheck';
import type { Traveller } from '@/lib/domain/journey/travellers';

import { checkoutDraft } from '../personal/checkout-draft';
import { queryClient, refresh } from '../server/query-client';
import { serverNow } from '../server/service';
import { signedInUid } from '../session/signed-in';
import { usesFirmThatDeclined, withNextFirm } from './next-firm';
import { reopenWays } from './reopen';

const WAITING: QuoteState = { is: 'waiting' };
const queryKey = ['quote'];

export function quoted(quote: Quote, seenPence: number | null): QuoteState {
  return { is: 'quoted', quote, wasPence: seenPence === quote.totalPence ? null : seenPence };
}

export function unquoted(error: unknown): QuoteState {
  return { is: 'failed', message: failureMessage(error), refused: failureKind(error) === 'refusal' };
}

interface QuoteOptions {
  /** Open it again even though the journey is fresh, as when the server has refused it. */
  again?: boolean;
  seenPence?: number;
}

/** The journey in hand, opened afresh from its ref. Only if that can't be had does a search offer another, of one way. */
async function asItStands(draft: CheckoutDraft, travellers: Traveller[]): Promise<Ways | undefined> {
  const { journey: held, skippedLegIds } = draft;
  const query = queryOf(draft, travellers);
  const isOnSale = (journey: JourneyOption): boolean => canBeBooked(assess(journey, { nowMs: serverNow() }));
  const opened = await reopenWays(draft, query);
  // A ride that comes before all that is being bought may well have left.
  const bought = (opened ? journeysOf(opened) : []).flatMap((way) => {
    const first = way.legs.findIndex(({ id, bookable }) => bookable && !skippedLegIds.includes(id));
    return first < 0 ? [] : { ...way, legs: way.legs.slice(first) };
  });
  if (opened && bought.length > 0 && bought.every(isOnSale)) return opened;
  if (draft.back) return undefined;
  const journey = nearestOfWay(held, (await searchJourneys(queryAgain(query, serverNow()))).filter(isOnSale));
  return journey && { journey };
}

/** Gets a firm price, after opening the journey again if it is more than five minutes old. */
async function askForQuote({ again, seenPence }: QuoteOptions, signal: AbortSignal): Promise<QuoteState> {
  let draft = checkoutDraft.get();
  if (!draft) return WAITING;
  if (usesFirmThatDeclined(draft)) {
    const ways = await withNextFirm(draft);
    return ways ? { is: 'changed', ways, nextFirm: true } : { is: 'gone', nextFirm: true };
  }
  if (again || isStale(draft.journey, serverNow())) {
    // A refusal may be about the party, such as one that has outgrown its taxi.
    const ways = await asItStands(draft, again ? draft.travellers : draft.journey.travellers);
    if (signal.aborted) return WAITING;
    if (!ways) return { is: 'gone' };
    if (!hasSameTerms({ legs: legsBothWays(draft) }, { legs: legsBothWays(ways) })) return { is: 'changed', ways };
    draft = { ...draft, ...ways };
    checkoutDraft.set(draft);
  }
  return quoted(await fetchQuote(quoteRequestOf(draft)), seenPence ?? advertisedPence(draft));
}

/** A price or a change that is on show stays there. Only a failure is asked about again by itself. */
function quoteQuery(options: QuoteOptions = {}): UseQueryOptions<QuoteState> {
  return {
    queryKey,
    queryFn: ({ signal }) => askForQuote(options, signal).catch(unquoted),
    staleTime: ({ state }) => (state.data?.is === 'failed' ? 0 : Infinity),
    gcTime: 0,
  };
}

/** The firm price of the journey in hand. */
export function useQuote(): QuoteState {
  const signedIn = signedInUid.use() !== null;
  const { data, isFetching } = useQuery({ ...quoteQuery(), enabled: useIsFocused() && signedIn });
  return isFetching || !data ? WAITING : data;
}

export function requote(options: QuoteOptions): Promise<void> {
  return refresh(quoteQuery(options));
}

export function firmQuote(): Quote | null {
  const state = queryClient.isFetching({ queryKey }) ? WAITING : queryClient.getQueryData<QuoteState>(queryKey);
  return state?.is === 'quoted' ? state.quote : null;
}

export function showQuote(state: QuoteState): void {
  queryClient.setQueryData(queryKey, state);
}

/** The price goes at once, and so does a request for it, so that it is never shown against another purchase. */
export function holdDraft(draft: CheckoutDraft | null): void {
  checkoutDraft.set(draft);
  void queryClient.resetQueries({ queryKey });
}
