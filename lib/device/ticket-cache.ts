import { z } from 'zod';

import type { Booking } from '../domain/booking/booking';
import { lastArrivalMs } from '../domain/booking/both-ways';
import { storedBooking, upgradeBooking } from '../domain/stored/booking';
import { storedFormat } from '../domain/stored/format';
import { kept, type Kept } from './kept';

/** A release that changes the format must go on reading this one: the traveller may be offline when it arrives. */
const VERSION = 1;
/** With every upcoming booking, this many others are kept. A browser gives the app about 5 MB. */
const MOST_KEPT = 40;

export const TICKETS_FILE = 'tickets';

const bookingFormat = storedFormat(storedBooking, upgradeBooking);
const file = kept(
  TICKETS_FILE,
  z.object({ version: z.literal(VERSION), uid: z.string(), bookings: z.array(z.unknown()) }),
);

export const clearTickets = file.clear;

export function ticketsOwner(): string | undefined {
  return file.read()?.uid;
}

function latestFirst(a: Booking, b: Booking): number {
  return lastArrivalMs(b) - lastArrivalMs(a);
}

/** One traveller's bookings, for when there is no signal. */
export function ticketCache(isUpcoming: (booking: Booking) => boolean): Kept<{ uid: string; items: Booking[] }> {
  return {
    ...file,
    read() {
      const cache = file.read();
      // One damaged booking must not take the other tickets with it.
      const items = cache?.bookings.flatMap((booking) => bookingFormat.safeParse(booking).data ?? []) ?? [];
      return cache && { uid: cache.uid, items };
    },
    write({ uid, items }) {
      const upcoming = items.filter(isUpcoming);
      const past = items.filter((booking) => !isUpcoming(booking)).sort(latestFirst);
      const store = (bookings: Booking[]): boolean => file.write({ version: VERSION, uid, bookings });
      return store([...upcoming, ...past.slice(0, MOST_KEPT)]) || store(upcoming);
    },
  };
}
