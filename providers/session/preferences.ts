import { useEffect, useMemo } from 'react';

import { preferencesFile } from '@/lib/device/kept-files';
import type { Preferences } from '@/lib/domain/journey/preferences';

import { personal } from '../personal/store';
import { useOnline } from '../server/connection';
import { updateProfile, userProfile } from './session';

/** What was chosen on this device and is not in an account yet: a guest's choices, or those made with no signal. */
const unsent = personal<Preferences | null>(null, preferencesFile);

export function currentPreferences(): Preferences {
  return { ...userProfile.get()?.preferences, ...unsent.get() };
}

export function changePreferences(change: Preferences): void {
  unsent.set({ ...unsent.get(), ...change });
}

/** If it fails, the choices hold on the device, and are sent when there is next a signal. */
async function send(chosen: Preferences): Promise<void> {
  await updateProfile({ preferences: currentPreferences() });
  if (unsent.get() === chosen) unsent.set(null);
}

/** The traveller's preferences. While it is in use, it takes the device's choices to the account. */
export function usePreferences(): Preferences {
  const [profile, chosen, online] = [userProfile.use(), unsent.use(), useOnline()];
  const uid = profile?.uid;
  useEffect(() => {
    if (uid && chosen && online) send(chosen).catch(() => undefined);
  }, [uid, chosen, online]);
  return useMemo(() => ({ ...profile?.preferences, ...chosen }), [profile, chosen]);
}
