import type { Booking } from '@/lib/domain/booking/booking';
import { endsFor } from '@/lib/domain/booking/both-ways';
import { asTheyStand, type Live, troubleOf } from '@/lib/domain/rescue/trouble';
import { stepInHand, type StepInHand } from '@/lib/domain/under-way/step-in-hand';
import type { EndNames } from '@/lib/format/under-way';

import { useMinute } from '../server/service';
import { useLiveWays } from '../trips/live-ways';

/** Of the way out, and then of any way back. Null unless one of them is in hand. */
export function useBookedStep(booking: Booking): { step: StepInHand; ends: EndNames; nowMs: number } | null {
  const nowMs = useMinute();
  const liveLegs = useLiveWays(booking).flatMap(({ legs }) => legs);
  const live: Live = (leg) => liveLegs.find(({ id }) => id === leg.id) ?? leg;
  const trouble = troubleOf(booking, live, nowMs);
  for (const legs of booking.status === 'confirmed' ? asTheyStand(booking, live) : []) {
    const lost = legs.find(({ leg }) => leg.id === trouble?.leg.id || booking.givenUpLegIds.includes(leg.id));
    const step = stepInHand(legs, nowMs, lost?.leg.id);
    const { fromName, fromLabel, toName, toLabel } = endsFor(legs[0].leg.id, booking);
    if (step) return { step, ends: { from: fromLabel || fromName, to: toLabel || toName }, nowMs };
  }
  return null;
}
