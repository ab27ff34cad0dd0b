import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchBooking } from '@/lib/api/bookings';
import { failureMessage, isNotFound, refusalOf } from '@/lib/api/failure';
import type { Booking } from '@/lib/domain/booking/booking';
import { pollEveryMs } from '@/lib/domain/booking/trips';
import { t } from '@/lib/i18n';

import { queryClient, refresh } from '../server/query-client';
import { including } from '../session/own-record';
import { signedInUid } from '../session/signed-in';
import { BOOKING, trips } from './trips';

interface WatchedBooking {
  booking: Booking | undefined;
  /** Why the last read failed. */
  failure: string | null;
  refresh: () => Promise<void>;
}

function whyUnread(error: unknown): string {
  const unknownId = isNotFound(error) || refusalOf(error)?.field === 'id';
  return unknownId ? t('booking.result.notFound') : failureMessage(error);
}

/** What it reads joins the trips, and so the tickets on the device. */
function bookingQuery(id: string): UseQueryOptions<Booking> {
  return {
    queryKey: [BOOKING, id],
    async queryFn({ signal }) {
      const booking = await fetchBooking(id);
      if (!signal.aborted) trips.amend(including(booking));
      return booking;
    },
  };
}

export function refreshBooking(id: string): Promise<void> {
  void queryClient.cancelQueries({ queryKey: [BOOKING, id] });
  return refresh(bookingQuery(id));
}

/** One booking, from the device at once, and then from the server for as long as it may change. */
export function useBooking(id: string, now: number): WatchedBooking {
  const listed = trips.use().find((each) => each.id === id);
  const signedIn = signedInUid.use() !== null;
  const { data, error } = useQuery({
    ...bookingQuery(id),
    enabled: useIsFocused() && signedIn,
    refetchInterval: ({ state }) => pollEveryMs([listed ?? state.data ?? []].flat(), now),
  });
  // It may lie beyond the pages that Trips has read.
  const booking = listed ?? data;
  return { booking, failure: error && whyUnread(error), refresh: () => refreshBooking(id) };
}
