import { create } from 'zustand';

import { fetchBooking, fetchBookings, postCancellation, postOwnContact, putContact } from '@/lib/api/bookings';
import { ticketCache } from '@/lib/device/ticket-cache';
import type { Booking } from '@/lib/domain/booking/booking';
import { isUpcoming } from '@/lib/domain/booking/trips';
import type { ContactInput } from '@/lib/domain/contact/phone';

import { ownList, UNLOADED, type ListStatus } from './own-list';
import { serverNow } from './service';

export const useTrips = create<ListStatus & { bookings: Booking[] }>(() => ({ ...UNLOADED, bookings: [] }));

const list = ownList<Booking>({
  fetch: fetchBookings,
  publish: (bookings) => useTrips.setState({ bookings }),
  report: useTrips.setState,
  copy: ticketCache((booking) => isUpcoming(booking, serverNow())),
});

export const refreshTrips = list.refresh;

/** A booking is never guessed at: it shows only as the server has it. */
function take(call: () => Promise<Booking | Booking[]>): Promise<void> {
  return list.change(async (bookings) => {
    const fresh = [await call()].flat();
    return [...bookings.filter((held) => !fresh.some(({ id }) => id === held.id)), ...fresh];
  });
}

export function refreshBooking(id: string): Promise<void> {
  return take(() => fetchBooking(id));
}

/** `refundPence` is what the traveller was shown. The server refuses to give less. */
export async function cancelBooking(id: string, refundPence: number): Promise<void> {
  try {
    await take(() => postCancellation(id, refundPence));
  } catch (error) {
    // One operator may have accepted before another refused, or the reply may have been lost.
    refreshBooking(id).catch(() => undefined);
    throw error;
  }
}

export function changeContact(id: string, contact: ContactInput): Promise<void> {
  return take(() => putContact(id, contact));
}

export function updateOwnPickups(): Promise<void> {
  return take(postOwnContact);
}
