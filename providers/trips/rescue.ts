import type { Booking } from '@/lib/domain/booking/booking';
import { standsInFor, type Trouble, troubleOf } from '@/lib/domain/rescue/trouble';

import { useLiveWays } from './live-ways';
import { trips } from './trips';

/** The same traveller's other ways there, in place of a booking that its operators cancelled. */
export function rebookingsOf(booking: Booking, trouble: Trouble | null, all: readonly Booking[]): Booking[] {
  if (!trouble || booking.status !== 'cancelled') return [];
  return all.filter(
    ({ forSomeoneElse, journeySnapshot }) =>
      forSomeoneElse === booking.forSomeoneElse && standsInFor(journeySnapshot, trouble),
  );
}

function unlessRebooked(booking: Booking, trouble: Trouble | null, all: readonly Booking[]): Trouble | null {
  return rebookingsOf(booking, trouble, all).some(({ status }) => status === 'confirmed') ? null : trouble;
}

/** Those that have been cancelled whole by their operators, and leave the traveller with no way there. */
export function strandingTrips(all: readonly Booking[], now: number): Booking[] {
  const cancelled = all.filter(({ status }) => status === 'cancelled');
  return cancelled.filter((booking) =>
    unlessRebooked(
      booking,
      troubleOf(booking, (leg) => leg, now),
      all,
    ),
  );
}

/** Watches the booking's services for as long as the screen can be seen. */
export function useTrouble(booking: Booking, now: number): Trouble | null {
  const legs = useLiveWays(booking).flatMap((journey) => journey.legs);
  const trouble = troubleOf(booking, (leg) => legs.find(({ id }) => id === leg.id) ?? leg, now);
  return unlessRebooked(booking, trouble, trips.use());
}
