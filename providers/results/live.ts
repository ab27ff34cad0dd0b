import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { fetchRealtime } from '@/lib/api/journeys';
import { cancellationsFile } from '@/lib/device/kept-files';
import { DAY_MS } from '@/lib/domain/instant';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import {
  LIVE_DATA_LIFE_MS,
  liveLeg,
  MAX_REALTIME_TRIPS,
  withoutLapsed,
  withRealtime,
  type LiveJourney,
  type RealtimeUpdate,
} from '@/lib/domain/journey/realtime';
import { dateOf } from '@/lib/format/time';

import { personal } from '../personal/store';
import { pool } from '../server/query-client';
import { serverNow } from '../server/service';

const POLL_EVERY_MS = 30_000;

/** The latest reply about each trip, shared by every screen. A trip that is absent stands as its search found it. */
export type Trips = ReadonlyMap<string, readonly RealtimeUpdate[]>;

export const liveTrips = pool<Trips>('live', new Map());

/** When each cancelled ride was to leave, by `rideKey`. It is kept on the device, and only newer word takes one off. */
type Cancellations = Record<string, number>;
const NO_CANCELLATIONS: Cancellations = {};
const cancellations = personal(NO_CANCELLATIONS, cancellationsFile);

function rideKey({ operatorId, tripId, departAt, arriveAt }: Leg): string {
  return [operatorId, tripId, Date.parse(departAt), Date.parse(arriveAt)].join(' ');
}

function noteCancellations(rides: readonly Leg[]): void {
  const known = { ...cancellations.get() };
  const news = rides.filter((ride) => ride.cancelled !== rideKey(ride) in known);
  if (news.length === 0) return;
  for (const ride of news) known[rideKey(ride)] = ride.cancelled ? Date.parse(ride.departAt) : -Infinity;
  const standing = Object.entries(known).filter(([, departMs]) => serverNow() - departMs < DAY_MS);
  cancellations.set(standing.length > 0 ? Object.fromEntries(standing) : NO_CANCELLATIONS);
}

type Ride = Leg & { tripId: string };

function ridesOf(journeys: readonly JourneyOption[]): Ride[] {
  return journeys.flatMap(({ legs }) => legs.filter((leg): leg is Ride => leg.tripId !== null));
}

/** With no reply, what was known stands until it is too old to trust. */
function withoutStale(trips: Trips, journeys: readonly JourneyOption[]): Trips {
  const nowMs = serverNow();
  const unchecked = ridesOf(journeys.filter(({ fetchedAt }) => nowMs - Date.parse(fetchedAt) > LIVE_DATA_LIFE_MS));
  return new Map<string, readonly RealtimeUpdate[]>([
    ...unchecked.map(({ tripId }) => [tripId, []] as const),
    ...[...trips].map(([tripId, updates]) => [tripId, updates.map((each) => withoutLapsed(each, nowMs))] as const),
  ]);
}

async function poll(
  tripIds: readonly string[],
  dates: readonly string[],
  journeys: readonly JourneyOption[],
): Promise<null> {
  const rides = ridesOf(journeys);
  try {
    const replies = new Map(tripIds.map((tripId): [string, RealtimeUpdate[]] => [tripId, []]));
    for (let first = 0; first < tripIds.length; first += MAX_REALTIME_TRIPS) {
      const updates = await fetchRealtime(tripIds.slice(first, first + MAX_REALTIME_TRIPS), dates);
      for (const update of updates) replies.get(update.tripId)?.push(update);
    }
    liveTrips.update((trips) => {
      // The same trip may be watched on another day too.
      const otherDays = (tripId: string): RealtimeUpdate[] =>
        trips.get(tripId)?.filter(({ serviceDate }) => !dates.includes(serviceDate)) ?? [];
      return new Map([
        ...trips,
        ...[...replies].map(([tripId, updates]) => [tripId, [...updates, ...otherDays(tripId)]] as const),
      ]);
    });
    noteCancellations(rides.map((ride) => withRealtime(ride, replies.get(ride.tripId) ?? [])));
  } catch {
    liveTrips.update((trips) => withoutStale(trips, journeys));
  }
  return null;
}

/** A search's own delays and cancellations are newer than any reply from before it. */
export function supersedeLive(journeys: readonly JourneyOption[]): void {
  const rides = ridesOf(journeys);
  const trips = new Map(liveTrips.get());
  if (rides.filter(({ tripId }) => trips.delete(tripId)).length > 0) liveTrips.update(() => trips);
  noteCancellations(rides);
}

/** Asks at once, and every 30 s while the screen can be seen, about the journeys' trips and any others. */
export function useLivePolling(journeys: readonly JourneyOption[], otherTripIds: readonly string[] = []): void {
  const rides = ridesOf(journeys);
  const tripIds = [...new Set([...rides.map(({ tripId }) => tripId), ...otherTripIds])].sort();
  // The way back is on the day asked about, which need not be the day of the way out.
  const dates = [
    ...new Set([
      ...rides.flatMap(({ serviceDate }) => serviceDate ?? []),
      ...[...new Set(journeys.map(({ askedFor }) => askedFor))].map(dateOf),
    ]),
  ].sort();
  useQuery({
    queryKey: ['live-request', tripIds, dates],
    queryFn: () => poll(tripIds, dates, journeys),
    enabled: useIsFocused() && tripIds.length > 0,
    refetchInterval: POLL_EVERY_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  });
}

function overlay(journey: JourneyOption, trips: Trips, cancelled: Cancellations): LiveJourney {
  const legs = journey.legs.map((leg) => {
    if (leg.tripId === null) return leg;
    const updates = trips.get(leg.tripId);
    const live = updates ? liveLeg(leg, updates) : leg;
    return rideKey(leg) in cancelled ? { ...live, cancelled: true } : live;
  });
  return { ...journey, legs };
}

/** The journeys with the latest news. They are for showing: only the originals match their signatures. */
export function useWithDelays(journeys: readonly JourneyOption[]): LiveJourney[] {
  const [trips, cancelled] = [liveTrips.use(), cancellations.use()];
  return useMemo(() => journeys.map((journey) => overlay(journey, trips, cancelled)), [journeys, trips, cancelled]);
}

/** One journey, kept up to date while the screen can be seen. */
export function useLiveJourney(journey: JourneyOption): LiveJourney {
  const journeys = useMemo(() => [journey], [journey]);
  useLivePolling(journeys);
  return useWithDelays(journeys)[0];
}
