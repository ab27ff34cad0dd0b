import { legsBothWays } from '@/lib/domain/booking/both-ways';
import { withRealtime } from '@/lib/domain/journey/realtime';
import type { Live } from '@/lib/domain/rescue/trouble';

import type { BookingContext } from '../context';
import { type BookingRecord, isOwned } from '../record/record';

export function liveOf({ liveUpdates }: BookingContext): Live {
  return (leg) => withRealtime(leg, leg.tripId && leg.serviceDate ? liveUpdates(leg.tripId, leg.serviceDate) : []);
}

/** Puts on record the services that are still cancelled when they should have left, so that their fares can be claimed. */
export async function noteNotRun(context: BookingContext, seen: BookingRecord): Promise<void> {
  if (seen.status !== 'confirmed' || !isOwned(seen)) return;
  const due = legsBothWays(seen.travel).filter(
    ({ id, departAt }) => new Date(departAt) <= context.clock.now() && !seen.travel.notRunLegIds.includes(id),
  );
  const notRun = due.map(liveOf(context)).flatMap(({ id, cancelled }) => (cancelled ? id : []));
  if (notRun.length === 0) return;
  await context.store.change(seen.id, (booking) => {
    booking.travel &&= { ...booking.travel, notRunLegIds: [...new Set([...booking.travel.notRunLegIds, ...notRun])] };
  });
}
