import { useEffect } from 'react';

import type { Kept } from '@/lib/device/kept';
import type { ProfileChange } from '@/lib/domain/contact/profile';

import { personal, type Personal } from '../personal/store';
import { useOnline } from '../server/connection';
import { updateProfile, userProfile } from './session';

/**
 * What was chosen on this device and is not in an account yet: a guest's choice, or one made with no signal. While it
 * is in use, it is taken to the account. If that fails it holds on the device, and is sent when there is next a signal.
 */
export function unsent<T extends object>(file: Kept<T>, changeOf: (chosen: T) => ProfileChange): Personal<T | null> {
  const choice = personal<T | null>(null, file);
  async function send(chosen: T): Promise<void> {
    await updateProfile(changeOf(chosen));
    if (choice.get() === chosen) choice.set(null);
  }
  return {
    ...choice,
    use: function useUnsent() {
      const [uid, chosen, online] = [userProfile.use()?.uid, choice.use(), useOnline()];
      useEffect(() => {
        if (uid && chosen && online) send(chosen).catch(() => undefined);
      }, [uid, chosen, online]);
      return chosen;
    },
  };
}
