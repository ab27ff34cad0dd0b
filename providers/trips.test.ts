import { fetchProfileOf } from '@/lib/api/account';
import { fetchBookings } from '@/lib/api/bookings';
import { reachability, signInEnded } from '@/lib/api/client';
import { ApiFailure } from '@/lib/api/failure';
import { readFile, writeFile } from '@/lib/device/files';
import cache from '@/lib/device/fixtures/tickets-v1.json';

import { onReconnect } from './connection';
import { beginSession, signOut } from './session';
import { refreshTrips, useTrips } from './trips';

jest.mock('@/lib/api/account');
jest.mock('@/lib/api/bookings');
jest.mock('@/lib/api/auth', () => ({ logOut: async () => undefined }));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => undefined }));

const ticketsShown = () => useTrips.getState().bookings.map(({ ticketCode }) => ticketCode);
const TICKETS = [cache.bookings[0].ticketCode];

async function signInAs(uid: string) {
  jest.mocked(fetchProfileOf).mockResolvedValue({
    ...{ uid, displayName: 'Ann', email: 'ann@example.com', emailConfirmed: true, hasPassword: true },
    ...{ phone: null, reachBy: 'call', assistance: [], defaultModes: ['bus'], createdAt: '2027-06-01T08:00:00Z' },
  });
  await beginSession({ accessToken: 'access', refreshToken: 'refresh' });
}

beforeEach(async () => {
  signOut();
  writeFile('tickets', JSON.stringify(cache));
  await signInAs(cache.uid);
});

test('the kept tickets stand through a read that fails', async () => {
  jest.mocked(fetchBookings).mockRejectedValue(new ApiFailure('timeout'));
  await refreshTrips();
  expect(ticketsShown()).toEqual(TICKETS);
  expect(useTrips.getState().failure).toMatch(/took too long/);
});

test('a sign-in that the server ends hides the tickets until their owner is back', async () => {
  signInEnded.emit();
  expect(ticketsShown()).toEqual([]);
  await signInAs(cache.uid);
  expect(ticketsShown()).toEqual(TICKETS);
});

test('someone else who signs in finds no ticket, on screen or on disk', async () => {
  signInEnded.emit();
  await signInAs('someone-else');
  expect([ticketsShown(), readFile('tickets')]).toEqual([[], null]);
});

test('a reply that lands after signing out is not kept', async () => {
  jest.mocked(fetchBookings).mockImplementation(async () => {
    signOut();
    return cache.bookings;
  });
  await refreshTrips();
  expect([ticketsShown(), readFile('tickets')]).toEqual([[], null]);
});

test('a connection that comes and goes is caught up with at most every 3 seconds', () => {
  jest.useFakeTimers();
  const catchUp = jest.fn();
  const stop = onReconnect(catchUp);
  for (let flicker = 0; flicker < 50; flicker += 1) [false, true].forEach(reachability.emit);
  expect(catchUp).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(3000);
  expect(catchUp).toHaveBeenCalledTimes(2);
  stop();
});
