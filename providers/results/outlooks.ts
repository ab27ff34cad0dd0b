import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { fetchOutlooks } from '@/lib/api/journeys';
import { isDoorToDoor } from '@/lib/domain/comparison/kinds';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { MAX_OUTLOOKS, type Outlook } from '@/lib/domain/journey/outlook';
import { openingOf, type JourneyQuery } from '@/lib/domain/journey/query';
import { delayMinutes } from '@/lib/domain/journey/realtime';

import { useOnline } from '../server/connection';
import { failureOf, pool } from '../server/query-client';
import { liveTrips, useWithDelays, type Trips } from './live';
import type { Found } from './results';

const RETRY_AFTER_MS = 10_000;

/** An outlook, with the live state that it was worked out in. */
interface Entry {
  outlook: Outlook | null;
  /** Every trip that it has relied on, since one that was cancelled may be put back. */
  tripIds: string[];
  state: string;
  /** Those of its own trips that were already off at some stop. */
  offTripIds: string[];
}

/** By signature, which tells apart the same journey in two searches. */
const outlooks = pool<Record<string, Entry | undefined>>('outlooks', {});

function stateOf({ legs }: JourneyOption, tripIds: readonly string[], trips: Trips): string {
  const own = legs.map((leg) => (leg.cancelled ? 'x' : `${leg.delayMin ?? 0}/${leg.arrivalDelayMin ?? 0}`));
  const relied = tripIds
    .flatMap((tripId) => trips.get(tripId) ?? [])
    .map(({ cancelled, skipped, delaySec }) => (cancelled || skipped ? 'x' : delayMinutes(delaySec)));
  return [...own, ...relied.filter(Boolean)].join();
}

function offAmong(outlook: Outlook | null, trips: Trips): string[] {
  return outlook?.tripIds.filter((id) => trips.get(id)?.some(({ cancelled, skipped }) => cancelled || skipped)) ?? [];
}

/** Gives a journey's outlook. One that counts on a trip that has since been cancelled is withdrawn. */
export function useOutlooks(): (journey: JourneyOption) => Outlook | null {
  const [known, trips] = [outlooks.use(), liveTrips.use()];
  return useCallback(
    ({ signature }) => {
      const entry = known[signature];
      return entry && offAmong(entry.outlook, trips).every((id) => entry.offTripIds.includes(id))
        ? entry.outlook
        : null;
    },
    [known, trips],
  );
}

export interface OutlookLoading {
  /** An answer is on its way. */
  pending: boolean;
  /** Set after a failure, which is also tried again by itself. */
  retry: (() => void) | null;
  /** What the outlooks rely on, to be watched. */
  tripIds: string[];
}

async function load(query: JourneyQuery, journeys: JourneyOption[], signal: AbortSignal): Promise<void> {
  // News that comes while the answer is on its way may be newer than it.
  const trips = liveTrips.get();
  const reply = await fetchOutlooks({ ...openingOf(query), refs: journeys.map(({ ref }) => ref), modes: query.modes });
  if (signal.aborted) return;
  outlooks.update((known) => {
    const entries = journeys.map((journey): [string, Entry] => {
      const outlook = reply.find(({ journeyId }) => journeyId === journey.id) ?? null;
      const tripIds = [...new Set([...(known[journey.signature]?.tripIds ?? []), ...(outlook?.tripIds ?? [])])];
      const state = stateOf(journey, tripIds, trips);
      return [journey.signature, { outlook, tripIds, state, offTripIds: offAmong(outlook, trips) }];
    });
    return { ...known, ...Object.fromEntries(entries) };
  });
}

/** Loads "if you miss it" and "last one back", and again on news of a journey or of any trip that they rely on. */
export function useOutlookLoading(found: readonly Found[]): OutlookLoading {
  const [known, trips] = [outlooks.use(), liveTrips.use()];
  const live = useWithDelays(found.map(({ journey }) => journey));
  const wanted = found.flatMap(({ query }, index) => {
    const journey = live[index];
    const entry = known[journey.signature];
    const state = stateOf(journey, entry?.tripIds ?? [], trips);
    return isDoorToDoor(journey) || entry?.state === state ? [] : [{ query, journey, state }];
  });

  const loading = useQuery({
    queryKey: ['outlook-request', wanted.map(({ journey, state }) => [journey.signature, state])],
    enabled: [useOnline(), useIsFocused(), wanted.length > 0].every(Boolean),
    gcTime: 0,
    refetchInterval: RETRY_AFTER_MS,
    async queryFn({ signal }) {
      const requests = [...new Set(wanted.map(({ query }) => query))].map((query) => {
        const journeys = wanted.filter((each) => each.query === query).map(({ journey }) => journey);
        return load(query, journeys.slice(0, MAX_OUTLOOKS), signal);
      });
      await Promise.all(requests);
      return null;
    },
  });
  return {
    pending: loading.isFetching,
    retry: failureOf(loading)?.retry ?? null,
    tripIds: found.flatMap(({ journey }) => known[journey.signature]?.tripIds ?? []),
  };
}
