import type { Href } from 'expo-router';
import { useState } from 'react';

import { failureMessage, isNotFound, refusalOf } from '@/lib/api/failure';
import type { Booking } from '@/lib/domain/booking/booking';
import { pollEveryMs, searchBehind } from '@/lib/domain/booking/trips';
import { replanSearch } from '@/lib/domain/comparison/replan';
import type { Leg } from '@/lib/domain/journey/journey';
import { t } from '@/lib/i18n';

import { startSearch } from './results';
import { refreshBooking, useTrips } from './trips';
import { useRefreshWhileShown } from './while-shown';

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

/** One booking, from the device at once, and then from the server for as long as it may change. */
export function useBooking(id: string, now: number): WatchedBooking {
  const booking = useTrips((state) => state.bookings.find((each) => each.id === id));
  const [failure, setFailure] = useState<string | null>(null);
  const refresh = (): Promise<void> =>
    refreshBooking(id)
      .then(() => null, whyUnread)
      .then(setFailure);
  useRefreshWhileShown(refresh, booking && pollEveryMs([booking], now));
  return { booking, failure, refresh };
}

/** Searches for the rest of a booked journey, from the leg that will not be caught. */
export function replanTrip(booking: Booking, failure: { leg: Leg; atMs: number }): Href {
  return startSearch(replanSearch(searchBehind(booking), booking.journeySnapshot, failure));
}
