import { isSameRide, SAME_TIME_MS } from '@/lib/domain/booking/same-ride';
import { namesSamePerson } from '@/lib/domain/contact/contact';
import type { Leg } from '@/lib/domain/journey/journey';

import { Refusal } from '../refusal';
import { eraseAtAfter } from './record/erasure';
import { stillOpen } from './record/listings';
import { legsOf, openParts } from './record/record';
import type { BookingStore } from './record/store';

/** Refuses legs of which the same person already has one, with any operator. A pending booking counts: it can still be paid. */
export async function checkNotBooked(
  store: BookingStore,
  who: { uid: string; name: string; forSomeoneElse: boolean },
  legs: Leg[],
): Promise<void> {
  const own = await store.allOwned(who.uid, stillOpen(eraseAtAfter(Date.parse(legs[0].departAt) - SAME_TIME_MS)));
  const earlier = own.find(
    (booking) =>
      booking.travel.forSomeoneElse === who.forSomeoneElse &&
      (!who.forSomeoneElse || namesSamePerson(booking.contact?.name ?? '', who.name)) &&
      openParts(booking)
        .flatMap((part) => legsOf(booking, part))
        .some((booked) => legs.some((leg) => isSameRide(booked, leg))),
  );
  if (!earlier) return;
  const state =
    earlier.status === 'pending' ? 'That booking is not finished yet.' : `Its reference is ${earlier.reference}.`;
  const message = `You already have this journey, or a ride of it. ${state}`;
  throw new Refusal(409, { code: 'already_booked', message, bookingId: earlier.id });
}
