import { logOut } from '@/lib/api/auth';
import { fetchBookings } from '@/lib/api/bookings';
import { signInEnded } from '@/lib/api/client';
import { ApiFailure, failureMessage } from '@/lib/api/failure';
import { listFiles, readFile, writeFile } from '@/lib/device/files';
import cache from '@/lib/device/fixtures/tickets-v1.json';
import { writeTokens } from '@/lib/device/tokens';
import { signInAs } from '@/testing/sign-in';

import { retryCheckout } from '../checkout/checkout';
import { checkoutDraft } from '../personal/checkout-draft';
import { personal } from '../personal/store';
import { PUBLIC, queryClient, refresh } from '../server/query-client';
import { trips } from '../trips/trips';
import { signOut } from './session';
import { signOutsQuery } from './sign-outs';

jest.mock('@/lib/api/account');
jest.mock('@/lib/api/bookings');
jest.mock('@/lib/api/auth');

const ticketsShown = () => trips.get().map(({ ticketCode }) => ticketCode);
const [booking] = cache.bookings;
const TICKETS = [booking.ticketCode];

beforeEach(async () => {
  jest.mocked(logOut).mockReset();
  signOut();
  await refresh(signOutsQuery);
  writeFile('tickets', JSON.stringify(cache));
  await signInAs(cache.uid);
});

test('the kept tickets stand through a read that fails', async () => {
  jest.mocked(fetchBookings).mockRejectedValue(new ApiFailure('timeout'));
  await trips.refresh();
  expect(ticketsShown()).toEqual(TICKETS);
  const { error } = queryClient.getQueryState(trips.queryOf(cache.uid).queryKey)!;
  expect(failureMessage(error)).toMatch(/took too long/);
});

test('a sign-in that the server ends hides the tickets until their owner is back', async () => {
  signInEnded.emit(cache.uid);
  expect([ticketsShown(), listFiles()]).toEqual([[], ['tickets']]);
  await signInAs(cache.uid);
  expect(ticketsShown()).toEqual(TICKETS);
});

test('someone else who signs in finds no ticket, on screen or on disk', async () => {
  signInEnded.emit(cache.uid);
  await signInAs('someone-else');
  expect([ticketsShown(), readFile('tickets')]).toEqual([[], null]);
});

test.each([
  [cache.uid, booking.contact.phone],
  ['someone-else', undefined],
])('after a lapse the checkout is off the disk, and %s signs in to the number %s', async (uid, phone) => {
  retryCheckout(trips.get()[0]);
  signInEnded.emit(cache.uid);
  expect([checkoutDraft.get(), listFiles()]).toEqual([null, ['tickets']]);
  await signInAs(uid);
  expect(checkoutDraft.get()?.earlier?.contact.phone).toBe(phone);
});

test('a swap of accounts leaves nothing of the first, and a guest’s journey becomes theirs', async () => {
  const [ticket] = trips.get();
  retryCheckout(ticket);
  await signInAs('someone-else');
  expect([checkoutDraft.get(), listFiles()]).toEqual([null, ['profile']]);

  signOut();
  retryCheckout(ticket);
  await signInAs('a-guest');
  expect(checkoutDraft.get()?.journey).toEqual(ticket.journeySnapshot);
});

test('a reply that lands after signing out is not kept', async () => {
  jest.mocked(fetchBookings).mockImplementation(async () => {
    signOut();
    return cache.bookings;
  });
  await trips.refresh();
  expect([ticketsShown(), readFile('tickets')]).toEqual([[], null]);
});

test('signing out erases every field, query and file that is not public, known to it or not', async () => {
  const field = personal('blank');
  field.set('Gran');
  queryClient.setQueryData(['unheard-of'], 'Gran');
  queryClient.setQueryData([PUBLIC, 'stops'], 'Melrose');
  ['unheard-of', 'torn.draft', 'boundaries'].forEach((name) => writeFile(name, '"Gran"'));

  signOut();
  expect(field.get()).toBe('blank');
  expect(queryClient.getQueriesData({})).toEqual([
    [signOutsQuery.queryKey, null],
    [[PUBLIC, 'stops'], 'Melrose'],
  ]);
  await refresh(signOutsQuery);
  expect(listFiles()).toEqual(['boundaries']);
});

test('sign-outs made with no signal reach the server later, whoever has signed in and out since', async () => {
  jest.mocked(logOut).mockRejectedValue(new ApiFailure('offline'));
  signOut();
  await signInAs('someone-else');
  writeTokens({ uid: 'someone-else', accessToken: 'access', refreshToken: 'abc' });
  signOut();
  await refresh(signOutsQuery);

  jest.mocked(logOut).mockReset();
  await refresh(signOutsQuery);
  const sha256OfAbc = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
  expect(jest.mocked(logOut).mock.calls).toEqual([[expect.not.stringMatching(sha256OfAbc)], [sha256OfAbc]]);
  expect(readFile('sign-outs')).toBeNull();
});
