import { backLegId, journeysOf, legsBothWays } from '@/lib/domain/booking/both-ways';
import { timeLegs } from '@/lib/domain/comparison/timing';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { withRealtime } from '@/lib/domain/journey/realtime';
import { type Live, troubleOf } from '@/lib/domain/rescue/trouble';

import type { BookingContext } from '../context';
import { type BookingRecord, isOwned, type OwnedBooking } from '../record/record';
import { bookingView } from '../view';

export function liveOf({ liveUpdates }: BookingContext): Live {
  return (leg) => withRealtime(leg, leg.tripId && leg.serviceDate ? liveUpdates(leg.tripId, leg.serviceDate) : []);
}

function notRunLegIds(context: BookingContext, { travel }: OwnedBooking): string[] {
  const due = legsBothWays(travel).filter(
    ({ id, departAt }) => new Date(departAt) <= context.clock.now() && !travel.notRunLegIds.includes(id),
  );
  return due.map(liveOf(context)).flatMap(({ id, cancelled }) => (cancelled ? id : []));
}

/** Rides under way whose delay is breaking a connection, or has been noted for that before. */
function lateLegs(context: BookingContext, booking: OwnedBooking): Leg[] {
  const [live, nowMs] = [liveOf(context), context.clock.now().getTime()];
  const trouble = troubleOf(bookingView(context, booking), live, nowMs);
  const culpritId = trouble?.kind === 'missed' && trouble.after?.leg.id;
  return journeysOf(booking.travel)
    .flatMap(({ legs, signature }) => legs.filter((leg) => leg.id === culpritId || (!signature && leg.arrivalDelayMin)))
    .map(live)
    .filter(({ departAt, arrivalDelayMin }) => Date.parse(departAt) <= nowMs && arrivalDelayMin !== null);
}

/**
 * Puts on record what a live feed soon forgets: that a service did not run, and how late one was for its connection.
 * Says whether such a late one has yet to arrive.
 */
export async function noteNews(context: BookingContext, seen: BookingRecord): Promise<boolean> {
  if (seen.status !== 'confirmed' || !isOwned(seen)) return false;
  const [notRun, late] = [notRunLegIds(context, seen), lateLegs(context, seen)];
  if (notRun.length + late.length === 0) return false;
  const withDelays = (journey: JourneyOption, idOf: (id: string) => string): JourneyOption => {
    const legs = journey.legs.map((leg) => {
      const news = late.find(({ id }) => id === idOf(leg.id));
      return news ? { ...leg, delayMin: news.delayMin, arrivalDelayMin: news.arrivalDelayMin } : leg;
    });
    return legs.some((leg) => !journey.legs.includes(leg)) ? { ...journey, legs, signature: '' } : journey;
  };
  await context.store.change(seen.id, (booking) => {
    const { travel } = booking;
    booking.travel = travel && {
      ...travel,
      journey: withDelays(travel.journey, String),
      back: travel.back && { journey: withDelays(travel.back.journey, backLegId) },
      notRunLegIds: [...new Set([...travel.notRunLegIds, ...notRun])],
    };
  });
  return late.some((leg) => timeLegs([leg])[0].arriveMs > context.clock.now().getTime());
}
