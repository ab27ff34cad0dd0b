import { fetchBookings, postCancellation, postOwnContact, putContact } from '@/lib/api/bookings';
import { ticketCache } from '@/lib/device/ticket-cache';
import type { Booking } from '@/lib/domain/booking/booking';
import { isUpcoming } from '@/lib/domain/booking/trips';
import type { ContactInput } from '@/lib/domain/contact/phone';

import { queryClient } from '../server/query-client';
import { serverNow } from '../server/service';
import { including, ownRecord } from '../session/own-record';

export const trips = ownRecord<Booking[]>({
  name: 'trips',
  blank: [],
  fetch: fetchBookings,
  copy: ticketCache((booking) => isUpcoming(booking, serverNow())),
});

/** Starts the key of each booking's own read. */
export const BOOKING = 'booking';

/** A booking is never guessed at: it shows only as the server has it. */
async function changeBookings(call: () => Promise<Booking | Booking[]>): Promise<void> {
  try {
    await trips.change(async () => including(...[await call()].flat()));
  } finally {
    // A read from before the change would undo it. After a failure, one operator may have acted, or the reply been lost.
    void queryClient.cancelQueries({ queryKey: [BOOKING] });
    void queryClient.invalidateQueries({ queryKey: [BOOKING] });
  }
}

/** `refundPence` is what the traveller was shown. The server refuses to give less. */
export function cancelBooking(id: string, refundPence: number): Promise<void> {
  return changeBookings(() => postCancellation(id, refundPence));
}

export function changeContact(id: string, contact: ContactInput): Promise<void> {
  return changeBookings(() => putContact(id, contact));
}

export function updateOwnPickups(): Promise<void> {
  return changeBookings(postOwnContact);
}
