import { profileFile } from '@/lib/device/kept-files';
import { readTokens } from '@/lib/device/tokens';
import type { UserProfile } from '@/lib/domain/contact/profile';

import { personal } from '../personal/store';

/** An iPhone's keychain outlives the app, so tokens count only beside their owner's profile. */
export function restoredProfile(): UserProfile | null {
  const profile = profileFile.read();
  return profile && readTokens()?.uid === profile.uid ? profile : null;
}

/** Null for a guest. */
export const signedInUid = personal<string | null>(null);
signedInUid.set(restoredProfile()?.uid ?? null);
