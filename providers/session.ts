import { create } from 'zustand';

import { fetchProfile, fetchProfileOf, patchProfile } from '@/lib/api/account';
import { logIn, logOut, register } from '@/lib/api/auth';
import { signInEnded } from '@/lib/api/client';
import { Replica } from '@/lib/api/replica';
import { createSignal } from '@/lib/api/signal';
import { kept } from '@/lib/device/kept';
import { clearTokens, readTokens, watchTokens, writeTokens } from '@/lib/device/tokens';
import type { Credentials, Registration, Tokens } from '@/lib/domain/contact/account';
import { userProfileSchema, type ProfileChange, type UserProfile } from '@/lib/domain/contact/profile';

interface SessionState {
  /** Null for a guest. */
  profile: UserProfile | null;
  /** The server ended the sign-in, rather than the traveller. */
  ended: boolean;
}

const keptProfile = kept('profile', userProfileSchema);

/** An iPhone's keychain outlives the app, so tokens count only beside their owner's profile. */
function restoredProfile(): UserProfile | null {
  const profile = keptProfile.read();
  return profile && readTokens()?.uid === profile.uid ? profile : null;
}

export const useSession = create<SessionState>(() => ({ profile: restoredProfile(), ended: false }));

const replica = new Replica(useSession.getState().profile, (profile) => useSession.setState({ profile }));

/** Whatever keeps a traveller's data on the device erases it on this signal. */
export const travellerLeft = createSignal<'signed_out' | 'replaced'>();

export function currentUid(): string | null {
  return useSession.getState().profile?.uid ?? null;
}

export function onTravellerChange(listener: (uid: string | null) => void): () => void {
  return useSession.subscribe((state, before) => {
    if (state.profile?.uid !== before.profile?.uid) listener(currentUid());
  });
}

function keep(profile: UserProfile): UserProfile {
  keptProfile.write(profile);
  return profile;
}

export async function beginSession(tokens: Tokens): Promise<void> {
  const profile = await fetchProfileOf(tokens);
  const previous = keptProfile.read();
  if (previous && previous.uid !== profile.uid) travellerLeft.emit('replaced');
  writeTokens({ uid: profile.uid, accessToken: tokens.accessToken, refreshToken: tokens.refreshToken });
  useSession.setState({ ended: false });
  replica.reset(keep(profile));
}

export async function signIn(credentials: Credentials): Promise<void> {
  await beginSession(await logIn(credentials));
}

export async function createAccount(registration: Registration): Promise<void> {
  await beginSession(await register(registration));
}

/** Clears the device at once. With no signal the server is not told, but the tokens are gone all the same. */
export function signOut(): void {
  const tokens = readTokens();
  clearTokens();
  keptProfile.clear();
  replica.reset(null);
  travellerLeft.emit('signed_out');
  if (tokens) logOut(tokens.refreshToken).catch(() => undefined);
}

signInEnded.listen(() => {
  useSession.setState({ ended: true });
  replica.reset(null);
});

/** Follows a sign-in, a sign-out or an edit in another of the browser's tabs. */
export function followOtherTabs(): () => void {
  function follow(): void {
    const profile = restoredProfile();
    if ((profile?.uid ?? null) !== currentUid()) replica.reset(profile);
    else replica.sync(() => Promise.resolve(restoredProfile())).catch(() => undefined);
  }
  const stops = [keptProfile.watch(follow), watchTokens(follow)];
  return () => stops.forEach((stop) => stop());
}

/** Never rejects: what was last known stands. */
export function refreshProfile(): Promise<void> {
  return replica.sync(async () => keep(await fetchProfile())).catch(() => undefined);
}

/** Shows at once, and is rolled back if it fails. */
export function updateProfile(change: ProfileChange): Promise<void> {
  return replica.sync(
    async () => keep(await patchProfile(change)),
    (profile) => profile && { ...profile, ...change },
  );
}
