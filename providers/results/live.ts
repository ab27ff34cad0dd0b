import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { fetchRealtime } from '@/lib/api/journeys';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import {
  alertsFor,
  LIVE_DATA_LIFE_MS,
  MAX_REALTIME_TRIPS,
  withRealtime,
  type RealtimeUpdate,
} from '@/lib/domain/journey/realtime';

import { pool } from '../server/query-client';
import { serverNow } from '../server/service';

const POLL_EVERY_MS = 30_000;

/** The latest reply about each trip, shared by every screen. A trip that is absent stands as its search found it. */
type Trips = ReadonlyMap<string, readonly RealtimeUpdate[]>;

const live = pool<Trips>('live', new Map());

function tripIdsOf(journeys: readonly JourneyOption[]): string[] {
  return [...new Set(journeys.flatMap(({ legs }) => legs.flatMap((leg) => leg.tripId ?? [])))];
}

function isFresh(instant: string): boolean {
  return serverNow() - Date.parse(instant) <= LIVE_DATA_LIFE_MS;
}

/** With no reply, what was known stands until it is too old to trust. */
function withoutStale(trips: Trips, journeys: readonly JourneyOption[]): Trips {
  const unchecked = tripIdsOf(journeys.filter(({ fetchedAt }) => !isFresh(fetchedAt)));
  return new Map<string, readonly RealtimeUpdate[]>([
    ...unchecked.map((tripId) => [tripId, []] as const),
    ...[...trips].map(
      ([tripId, updates]) => [tripId, updates.filter(({ receivedAt }) => isFresh(receivedAt))] as const,
    ),
  ]);
}

async function poll(journeys: readonly JourneyOption[]): Promise<null> {
  const tripIds = tripIdsOf(journeys).slice(0, MAX_REALTIME_TRIPS);
  try {
    const updates = await fetchRealtime(tripIds);
    const replies = tripIds.map((tripId) => [tripId, updates.filter((update) => update.tripId === tripId)] as const);
    live.update((trips) => new Map([...trips, ...replies]));
  } catch {
    live.update((trips) => withoutStale(trips, journeys));
  }
  return null;
}

/** A search's own delays are newer than any reply from before it. */
export function supersedeLive(journeys: readonly JourneyOption[]): void {
  const trips = new Map(live.get());
  const removed = tripIdsOf(journeys).filter((tripId) => trips.delete(tripId));
  if (removed.length > 0) live.update(() => trips);
}

/** Asks every 30 s while the screen can be seen. `atOnce` is for journeys that may not be fresh from a search. */
export function useLivePolling(journeys: readonly JourneyOption[], { atOnce }: { atOnce: boolean }): void {
  const tripIds = tripIdsOf(journeys).sort();
  useQuery({
    queryKey: ['live-request', tripIds],
    queryFn: () => poll(journeys),
    enabled: useIsFocused() && tripIds.length > 0,
    refetchInterval: POLL_EVERY_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
    ...(!atOnce && { initialData: null, staleTime: Infinity }),
  });
}

function overlay(journey: JourneyOption, trips: Trips): JourneyOption {
  const legs = journey.legs.map((leg) => {
    const updates = leg.tripId === null ? undefined : trips.get(leg.tripId);
    return updates ? withRealtime(leg, updates) : leg;
  });
  return { ...journey, legs };
}

/** The journeys with the latest delays. They are for showing: only the originals match their signatures. */
export function useWithDelays(journeys: readonly JourneyOption[]): JourneyOption[] {
  const trips = live.use();
  return useMemo(() => journeys.map((journey) => overlay(journey, trips)), [journeys, trips]);
}

/** One journey, kept up to date while the screen can be seen. */
export function useLiveJourney(journey: JourneyOption): JourneyOption {
  const journeys = useMemo(() => [journey], [journey]);
  useLivePolling(journeys, { atOnce: true });
  return useWithDelays(journeys)[0];
}

/** Gives the operator's notices for a leg. */
export function useAlerts(): (leg: Leg) => string[] {
  const trips = live.use();
  return (leg) => alertsFor(leg, trips.get(leg.tripId ?? '') ?? []);
}
