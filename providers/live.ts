import { useMemo } from 'react';
import { create } from 'zustand';

import { fetchRealtime } from '@/lib/api/journeys';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import {
  alertsFor,
  LIVE_DATA_LIFE_MS,
  MAX_REALTIME_TRIPS,
  withRealtime,
  type RealtimeUpdate,
} from '@/lib/domain/journey/realtime';

import { serverNow } from './service';
import { useWhileVisible } from './while-visible';

const POLL_EVERY_MS = 30_000;

/** The latest reply about each trip, shared by every screen. A trip that is absent stands as its search found it. */
type Trips = ReadonlyMap<string, readonly RealtimeUpdate[]>;

const useLive = create<{ trips: Trips }>(() => ({ trips: new Map() }));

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

async function poll(journeys: readonly JourneyOption[]): Promise<void> {
  const tripIds = tripIdsOf(journeys).slice(0, MAX_REALTIME_TRIPS);
  try {
    const updates = await fetchRealtime(tripIds);
    const replies = tripIds.map((tripId) => [tripId, updates.filter((update) => update.tripId === tripId)] as const);
    useLive.setState(({ trips }) => ({ trips: new Map([...trips, ...replies]) }));
  } catch {
    useLive.setState(({ trips }) => ({ trips: withoutStale(trips, journeys) }));
  }
}

/** A search's own delays are newer than any reply from before it. */
export function supersedeLive(journeys: readonly JourneyOption[]): void {
  const trips = new Map(useLive.getState().trips);
  const removed = tripIdsOf(journeys).filter((tripId) => trips.delete(tripId));
  if (removed.length > 0) useLive.setState({ trips });
}

/** Asks every 30 s while the screen can be seen. `atOnce` is for journeys that may not be fresh from a search. */
export function useLivePolling(journeys: readonly JourneyOption[], { atOnce }: { atOnce: boolean }): void {
  const subject = tripIdsOf(journeys).sort().join() || null;
  useWhileVisible(() => poll(journeys), { subject, everyMs: POLL_EVERY_MS, atOnce });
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
  const trips = useLive((state) => state.trips);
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
  const trips = useLive((state) => state.trips);
  return (leg) => alertsFor(leg, trips.get(leg.tripId ?? '') ?? []);
}
