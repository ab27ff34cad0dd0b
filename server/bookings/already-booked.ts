import { namesSamePerson } from '@/lib/domain/contact/contact';
import { distanceM } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Leg } from '@/lib/domain/journey/journey';

import { Refusal } from '../refusal';
import { eraseAtAfter } from './record/erasure';
import { stillOpen } from './record/listings';
import { legsOf, openParts } from './record/record';
import type { BookingStore } from './record/store';

/** A second search puts the same taxi a little later, or at the station's other door. */
const SAME_TIME_MS = 15 * MINUTE_MS;
const SAME_PLACE_M = 300;

function isSameRide(a: Leg, b: Leg): boolean {
  if (a.mode !== b.mode) return false;
  const [aLeavesMs, bLeavesMs] = [Date.parse(a.departAt), Date.parse(b.departAt)];
  if (a.tripId || b.tripId) {
    return a.tripId === b.tripId && aLeavesMs < Date.parse(b.arriveAt) && bLeavesMs < Date.parse(a.arriveAt);
  }
  const isSameWay = distanceM(a.from, b.from) <= SAME_PLACE_M && distanceM(a.to, b.to) <= SAME_PLACE_M;
  return isSameWay && Math.abs(aLeavesMs - bLeavesMs) <= SAME_TIME_MS;
}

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
