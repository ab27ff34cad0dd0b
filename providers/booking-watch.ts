import { useCallback, useState } from 'react';

import { failureMessage } from '@/lib/api/failure';
import type { Booking } from '@/lib/domain/booking';
import { pollEveryMs } from '@/lib/domain/trips';

import { refreshBooking, useTrips } from './trips';
import { useRefreshWhileShown } from './while-shown';

interface WatchedBooking {
  booking: Booking | undefined;
  /** Why the last read failed. */
  failure: string | null;
  refresh: () => Promise<void>;
}

/** One booking, from the device at once, and then from the server for as long as it may change. */
export function useBooking(id: string, now: number): WatchedBooking {
  const booking = useTrips((state) => state.bookings.find((each) => each.id === id));
  const [failure, setFailure] = useState<string | null>(null);
  const refresh = useCallback(
    () =>
      refreshBooking(id)
        .then(() => null, failureMessage)
        .then(setFailure),
    [id],
  );
  useRefreshWhileShown(refresh, booking && pollEveryMs([booking], now));
  return { booking, failure, refresh };
}
