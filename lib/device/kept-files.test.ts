import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { bookingSchema } from '../domain/booking/booking';
import { followedFile } from './followed-file';
import * as files from './kept-files';
import { ticketCache } from './ticket-cache';

const device = vi.hoisted(() => ({ holds: {} }));
vi.mock('./files', () => ({ readFile: (name) => JSON.stringify(device.holds[name]) }));

const READERS = {
  service: files.serviceFile,
  profile: files.profileFile,
  places: files.savedPlacesFile,
  'recent-places': files.recentPlacesFile,
  checkout: files.checkoutFile,
  stops: files.savedStopsFile,
  preferences: files.preferencesFile,
  'own-ends': files.ownEndsFile,
  cancellations: files.cancellationsFile,
  'recent-journeys': files.recentJourneysFile,
  traveller: files.ownTravellerFile,
  'own-parties': files.ownPartiesFile,
  followed: followedFile,
};

// Each holds what a release's web build left in a browser. Never rewrite one: travellers' devices hold its like.
const FIXTURES = new URL('fixtures/', import.meta.url);

describe.each(readdirSync(FIXTURES).filter((name) => name.startsWith('files-')))('%s', (fixture) => {
  const written = JSON.parse(readFileSync(new URL(fixture, FIXTURES), 'utf8'));
  const { tickets, ...others } = written;

  it.each(Object.keys(others))('opens its %s whole', (name) => {
    device.holds = written;
    expect(READERS[name].read()).toMatchObject(others[name]);
  });

  it('opens its tickets whole, as bookings of today, and one of them can be cancelled', () => {
    device.holds = written;
    const { uid, items } = ticketCache(() => true).read()!;
    expect({ uid, items }).toMatchObject({ uid: tickets.uid, items: tickets.bookings });
    expect(bookingSchema.array().safeParse(items).error).toBeUndefined();
    expect(items).toContainEqual(expect.objectContaining({ status: 'confirmed', cancellable: true }));
  });
});
