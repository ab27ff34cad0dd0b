import { fetchBookings, postCancellation, postOwnContact, putContact } from '@/lib/api/bookings';
import { opensOffline } from '@/lib/device/offline-copy';
import { ticketCache } from '@/lib/device/ticket-cache';
import type { Booking, CancelScope } from '@/lib/domain/booking/booking';
import { pickupNotesOf, type Passenger } from '@/lib/domain/booking/purchase';
import { isUpcoming, pickupsAhead } from '@/lib/domain/booking/trips';

import { personal } from '../personal/store';
import { queryClient } from '../server/query-client';
import { serverNow } from '../server/service';
import { including, ownRecord } from '../session/own-record';
import { pagedList } from '../session/paged-list';

const idOf = ({ id }: Booking): string => id;
/** The first page is what is kept for when there is no signal. */
export const upcomingTrips = pagedList(50, (page) => fetchBookings({ when: 'upcoming', ...page }), idOf);
export const pastTrips = pagedList(20, (page) => fetchBookings({ when: 'past', ...page }), idOf);

const cache = ticketCache((booking) => isUpcoming(booking, serverNow()));
const lastWriteWorked = personal(true);

/** False when the device would not take the tickets, or can't open the app without a signal. */
export function useTicketsKept(): boolean {
  return lastWriteWorked.use() && opensOffline();
}

export const trips = ownRecord<Booking[]>({
  name: 'trips',
  blank: [],
  // In this order, since a booking can become past between the two reads, and never upcoming.
  fetch: async () => including(...(await upcomingTrips.read()), ...(await pastTrips.read()))([]),
  copy: {
    read: cache.read,
    write(held) {
      lastWriteWorked.set(cache.write(held));
      return lastWriteWorked.get();
    },
  },
});

/** Starts the key of each booking's own read. */
export const BOOKING = 'booking';

/** A booking is never guessed at: it shows only as the server has it. */
export async function changeBookings(call: () => Promise<Booking | Booking[]>): Promise<void> {
  try {
    await trips.change(async () => including(...[await call()].flat()));
  } finally {
    // A read from before the change would undo it. After a failure, one operator may have acted, or the reply been lost.
    void queryClient.cancelQueries({ queryKey: [BOOKING] });
    void queryClient.invalidateQueries({ queryKey: [BOOKING] });
  }
}

/** `refundPence` is what the traveller was shown. The server refuses to give less. */
export function cancelBooking(id: string, refundPence: number, scope?: CancelScope): Promise<void> {
  return changeBookings(() => postCancellation(id, refundPence, scope));
}

export function changeContact(booking: Booking, passenger: Passenger): Promise<void> {
  const { contact, forSomeoneElse } = passenger;
  const pickupNotes = pickupNotesOf(passenger, pickupsAhead(booking, serverNow()));
  return changeBookings(() => putContact(booking.id, { contact, pickupNotes, forSomeoneElse }));
}

export function updateOwnPickups(): Promise<void> {
  return changeBookings(() => postOwnContact(upcomingTrips.pageSize));
}
