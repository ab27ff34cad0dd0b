import { useMemo } from 'react';

import { preferencesFile } from '@/lib/device/kept-files';
import type { Preferences } from '@/lib/domain/journey/preferences';

import { userProfile } from './session';
import { unsent } from './unsent';

const ownChoices = unsent(preferencesFile, () => ({ preferences: currentPreferences() }));

export function currentPreferences(): Preferences {
  return { ...userProfile.get()?.preferences, ...ownChoices.get() };
}

export function changePreferences(change: Preferences): void {
  ownChoices.set({ ...ownChoices.get(), ...change });
}

export function usePreferences(): Preferences {
  const [profile, chosen] = [userProfile.use(), ownChoices.use()];
  return useMemo(() => ({ ...profile?.preferences, ...chosen }), [profile, chosen]);
}
