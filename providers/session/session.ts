import { fetchProfile, fetchProfileOf, patchProfile } from '@/lib/api/account';
import { logIn, register } from '@/lib/api/auth';
import { profileFile } from '@/lib/device/kept-files';
import { clearTickets, ticketsOwner } from '@/lib/device/ticket-cache';
import { clearTokens, readTokens, watchTokens, writeTokens } from '@/lib/device/tokens';
import type { Credentials, Registration, Tokens } from '@/lib/domain/contact/account';
import type { ProfileChange, UserProfile } from '@/lib/domain/contact/profile';

import { erasePersonal, forgetPersonal } from '../personal/store';
import { queryClient } from '../server/query-client';
import { resumeAfterLapse } from './lapse';
import { ownRecord } from './own-record';
import { endOnServer } from './sign-outs';
import { restoredProfile, signedInUid } from './signed-in';

/** Null for a guest. */
export const userProfile = ownRecord<UserProfile | null>({
  name: 'profile',
  blank: null,
  fetch: fetchProfile,
  copy: {
    read() {
      const profile = profileFile.read();
      return profile && { uid: profile.uid, items: profile };
    },
    write: ({ items }) => items !== null && profileFile.write(items),
  },
});

function become(profile: UserProfile): void {
  queryClient.setQueryData(userProfile.queryOf(profile.uid).queryKey, profile);
  signedInUid.set(profile.uid);
  resumeAfterLapse(profile.uid);
}

export async function beginSession(tokens: Tokens): Promise<void> {
  const profile = await fetchProfileOf(tokens);
  // A guest's journey and places become theirs. Tickets that wait for someone else do not.
  if (signedInUid.get() !== null && signedInUid.get() !== profile.uid) erasePersonal();
  if (ticketsOwner() !== profile.uid) clearTickets();
  writeTokens({ uid: profile.uid, accessToken: tokens.accessToken, refreshToken: tokens.refreshToken });
  profileFile.write(profile);
  void queryClient.cancelQueries(userProfile.queryOf(profile.uid));
  become(profile);
}

export async function signIn(credentials: Credentials): Promise<void> {
  await beginSession(await logIn(credentials));
}

export async function createAccount(registration: Registration): Promise<void> {
  await beginSession(await register(registration));
}

export function clearDevice(): void {
  clearTokens();
  erasePersonal();
}

/** Clears the device at once, and tells the server as soon as it can be reached. */
export function signOut(): void {
  const tokens = readTokens();
  clearDevice();
  if (tokens) endOnServer(tokens.refreshToken);
}

/** Follows a sign-in, a sign-out or an edit in another of the browser's tabs. */
export function followOtherTabs(): () => void {
  function follow(): void {
    const profile = restoredProfile();
    const uid = signedInUid.get();
    if (uid !== null && uid !== profile?.uid) forgetPersonal();
    if (profile) become(profile);
  }
  const stops = [profileFile.watch(follow), watchTokens(follow)];
  return () => stops.forEach((stop) => stop());
}

/** Shows at once, and is rolled back if it fails. */
export function updateProfile(change: ProfileChange): Promise<void> {
  return userProfile.change(
    () => patchProfile(change).then((saved) => () => saved),
    (profile) => profile && { ...profile, ...change },
  );
}
