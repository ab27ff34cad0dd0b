import { type BothWays, journeysOf } from '@/lib/domain/booking/both-ways';
import { isSameRide } from '@/lib/domain/booking/same-ride';
import { UPCOMING_AFTER_ARRIVAL_MS } from '@/lib/domain/booking/trips';
import { namesSamePerson } from '@/lib/domain/contact/contact';
import type { Leg } from '@/lib/domain/journey/journey';
import { standsInFor, type Trouble, troubleOf } from '@/lib/domain/rescue/trouble';

import { Refusal } from '../refusal';
import type { BookingContext } from './context';
import { eraseAtAfter } from './record/erasure';
import { stillOpen } from './record/listings';
import { awaitedParts, legsOf } from './record/record';
import { liveOf } from './rescue/news';
import { bookingView } from './view';

/**
 * Refuses legs of which the same person already has one, with any operator. A pending booking counts: it can still be
 * paid. So does one that has gone wrong on its way to the same place, which a rescue mends for less.
 * A cancelled journey that they are `inPlaceOf` needs only one other way, by whatever rides.
 */
export async function checkNotBooked(
  context: BookingContext,
  who: { uid: string; name: string; forSomeoneElse: boolean },
  ways: BothWays,
  legs: Leg[],
  inPlaceOf?: Trouble,
): Promise<void> {
  const sinceMs = Date.parse(legs[0].departAt) - UPCOMING_AFTER_ARRIVAL_MS;
  const own = (await context.store.allOwned(who.uid, stillOpen(eraseAtAfter(sinceMs)))).filter(
    ({ travel, contact }) =>
      travel.forSomeoneElse === who.forSomeoneElse &&
      (!who.forSomeoneElse || namesSamePerson(contact?.name ?? '', who.name)),
  );
  const broken = own.find((booking) => {
    const trouble = troubleOf(bookingView(context, booking), liveOf(context), context.clock.now().getTime());
    return trouble && journeysOf(ways).some((journey) => standsInFor(journey, trouble));
  });
  if (broken) {
    const message = `You have paid for this journey in booking ${broken.reference}. Switch from there, and pay only any difference.`;
    throw new Refusal(409, { code: 'already_booked', message, bookingId: broken.id });
  }
  const earlier = own.find(
    (booking) =>
      (inPlaceOf && standsInFor(booking.travel.journey, inPlaceOf)) ||
      awaitedParts(booking)
        .flatMap((part) => legsOf(booking, part))
        .some((booked) => legs.some((leg) => isSameRide(booked, leg))),
  );
  if (!earlier) return;
  const state =
    earlier.status === 'pending' ? 'That booking is not finished yet.' : `Its reference is ${earlier.reference}.`;
  const message = `You already have this journey, or a ride of it. ${state}`;
  throw new Refusal(409, { code: 'already_booked', message, bookingId: earlier.id });
}
