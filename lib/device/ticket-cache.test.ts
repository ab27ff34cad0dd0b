import { readFileSync } from 'node:fs';

import { beforeEach, expect, it, vi } from 'vitest';

import { bookingSchema } from '../domain/booking/booking';
import { ticketCache } from './ticket-cache';

const disk = vi.hoisted(() => ({ text: null as string | null, room: Infinity }));
vi.mock('./files', () => ({
  readFile: () => disk.text,
  writeFile(_name: string, text: string) {
    if (text.length > disk.room) throw new Error('The disk is full');
    disk.text = text;
  },
}));

// Never rewrite this file: it is on travellers' phones. A new format gets a fixture of its own beside it.
const VERSION_1 = readFileSync(new URL('fixtures/tickets-v1.json', import.meta.url), 'utf8');
const { uid, bookings } = JSON.parse(VERSION_1);
const [booking] = bookings;
const cache = ticketCache(({ status }) => status === 'confirmed');
const cancelled = Array.from({ length: 50 }, () => ({ ...booking, id: crypto.randomUUID(), status: 'cancelled' }));

beforeEach(() => {
  Object.assign(disk, { text: VERSION_1, room: Infinity });
});

it('opens the tickets and the pickup that version 1 wrote', () => {
  expect(cache.read()).toMatchObject({
    uid,
    items: [
      {
        status: 'confirmed',
        toName: 'Selkirk',
        parts: [
          { operatorName: 'Saltire Rail', tickets: [{ code: booking.ticketCode }] },
          { pickups: [{ placeName: 'Galashiels' }], driverContact: { phone: '+441314960123' } },
        ],
      },
    ],
  });
});

it('opens version 1 whole, as a booking of today', () => {
  const { items } = cache.read()!;
  expect(items).toMatchObject(bookings);
  expect(bookingSchema.array().safeParse(items).error).toBeUndefined();
});

it('keeps the fields and words that a later server has added', () => {
  const { journeySnapshot } = booking;
  const legs = journeySnapshot.legs.map((leg) => ({ ...leg, vehicle: 'hovercraft', deck: 2 }));
  const later = { ...booking, loyaltyPoints: 3, journeySnapshot: { ...journeySnapshot, legs } };
  cache.write({ uid, items: [later] });
  expect(cache.read()?.items).toMatchObject([later]);
});

it('loses only the booking that is damaged', () => {
  disk.text = JSON.stringify({ version: 1, uid, bookings: [{ id: 7 }, booking] });
  expect(cache.read()?.items.map(({ id }) => id)).toEqual([booking.id]);
});

it.each([null, VERSION_1.slice(0, 500), JSON.stringify({ version: 99, uid, bookings })])(
  'takes a missing, torn or later file as no file (%#)',
  (text) => {
    disk.text = text;
    expect(cache.read()).toBeNull();
  },
);

it('keeps upcoming bookings ahead of the 40 latest others, and alone when room is short', () => {
  cache.write({ uid, items: [...cancelled, booking] });
  expect(cache.read()?.items.map(({ status }) => status)).toEqual(['confirmed', ...Array(40).fill('cancelled')]);

  disk.room = VERSION_1.length;
  cache.write({ uid, items: [...cancelled, booking] });
  expect(cache.read()?.items).toHaveLength(1);
});
