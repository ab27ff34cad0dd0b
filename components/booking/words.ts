import type { Booking, Pickup, QuotedLeg } from '@/lib/domain/booking/booking';
import { endsFor, isBackCancelled, type Ends } from '@/lib/domain/booking/both-ways';
import type { Feeder } from '@/lib/domain/booking/feeder';
import { isEndOfHire, type JourneyOption, type Leg } from '@/lib/domain/journey/journey';
import { needsNoBooking } from '@/lib/domain/journey/line-ticket';
import { needsNoOperator } from '@/lib/domain/mode';
import { formatPence } from '@/lib/format/amounts';
import { serviceName } from '@/lib/format/journey';
import { formatClock, formatDay } from '@/lib/format/time';
import { legPriceText } from '@/lib/format/working';
import { t } from '@/lib/i18n';

/** The traveller's own label for an end, such as Home, is shown in place of its name. */
export function between({ fromName, toName, fromLabel, toLabel }: Ends): string {
  return t('booking.between', {
    from: fromLabel || fromName || t('booking.start'),
    to: toLabel || toName || t('booking.destination'),
  });
}

/** A leg leaves the journey's own ends unnamed. Legs that follow one another read as one ride. */
export function rideName(legs: readonly Leg[], endsOut: Ends): string {
  const ends = endsFor(legs[0]?.id ?? '', endsOut);
  return between({
    ...ends,
    fromLabel: legs[0]?.fromName || ends.fromLabel,
    toLabel: legs.at(-1)?.toName || ends.toLabel,
  });
}

export function dayAndTime(instant: string, now: number): string {
  return t('booking.dayAndTime', { day: formatDay(instant, now), time: formatClock(instant) });
}

/** When a booking leaves, and when any way back does. */
export function bookedTimes(booking: Booking, now: number): string {
  const { journeySnapshot, back } = booking;
  const out = dayAndTime(journeySnapshot.departAt, now);
  return back && !isBackCancelled(booking)
    ? t('booking.ticket.outAndBack', { out, back: dayAndTime(back.journey.departAt, now) })
    : out;
}

export function pickupPlace({ placeName, placeLabel }: Pick<Pickup, 'placeName' | 'placeLabel'>): string {
  return placeLabel || placeName || t('booking.pickup.unnamed');
}

export function feederTold(feeder: Feeder, operator: string): string {
  const { status, delayMin: count } = feeder;
  const service = serviceName({ ...feeder, line: null }).toLowerCase();
  return t(`booking.pickup.feeder.${status === 'running' && count > 0 ? 'late' : status}`, {
    operator,
    service,
    count,
  });
}

export function quotedPrice({ included, pricePence }: QuotedLeg): string {
  return included ? t('booking.checkout.included') : formatPence(pricePence);
}

/** Stands for the price of a ride that is no part of a booking. */
export function unbookedPrice(leg: Leg): string {
  if (isEndOfHire(leg)) return t('booking.checkout.sameHire');
  return needsNoBooking(leg) ? legPriceText(leg) : t('booking.checkout.payOnTheDay');
}

/** The legs that an operator is paid for, here or on the day. */
export function ridesOf({ legs }: JourneyOption): Leg[] {
  return legs.filter(({ mode }) => !needsNoOperator(mode));
}

/** These legs, split wherever another ride of the journey comes between two of them. */
export function unbrokenRides(journey: JourneyOption, legs: readonly Leg[]): Leg[][] {
  const rides: Leg[][] = [[]];
  for (const leg of ridesOf(journey)) {
    if (legs.some(({ id }) => id === leg.id)) rides[rides.length - 1].push(leg);
    else rides.push([]);
  }
  return rides.filter((ride) => ride.length > 0);
}
