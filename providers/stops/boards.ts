import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { isNotFound } from '@/lib/api/failure';
import { fetchBoard, fetchCalls } from '@/lib/api/stops';
import type { Board, DepartureCalls } from '@/lib/domain/stops/board';
import { BOARD_POLL_MS, type Currency, currencyOf } from '@/lib/domain/stops/standing';

import { useOnline } from '../server/connection';
import { type Failure, failureOf } from '../server/query-client';
import { useNow } from '../server/service';

const TICK_MS = 5000;
/** A board is still of use from the timetable, long after the signal has gone. */
const KEPT_MS = 12 * 3_600_000;

interface Polled<Reply> {
  /** The last that was had. It stays through a failure, unless the server says that there is no such thing. */
  known: { reply: Reply; currency: Currency } | null;
  failure: Failure | null;
}

function usePolled<Reply extends { fetchedAt: string }>(key: unknown[], ask: () => Promise<Reply>): Polled<Reply> {
  const query = useQuery({
    queryKey: key,
    queryFn: ask,
    enabled: useIsFocused(),
    refetchInterval: BOARD_POLL_MS,
    gcTime: KEPT_MS,
  });
  const [nowMs, online] = [useNow(TICK_MS), useOnline()];
  const { data: reply, error } = query;
  const known =
    reply && !isNotFound(error)
      ? { reply, currency: currencyOf(reply.fetchedAt, error !== null || !online, nowMs) }
      : null;
  return { known, failure: failureOf(query) };
}

export function useBoard(stopId: string, time: string | undefined): Polled<Board> {
  return usePolled(['board', stopId, time], () => fetchBoard(stopId, time));
}

export function useCalls(stopId: string, tripId: string, departAt: string): Polled<DepartureCalls> {
  return usePolled(['calls', stopId, tripId, departAt], () => fetchCalls(stopId, { tripId, departAt }));
}
