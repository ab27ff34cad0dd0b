import type { SavedPassenger, UserProfile } from '@/lib/domain/contact/profile';

import { savedPassengers } from '../travellers/passengers';
import { userProfile } from '../session/session';
import { changeContact } from '../trips/trips';

/** Who can be put on a booking, and how. Null for a guest. */
export function useContactChanger(): {
  profile: UserProfile;
  saved: SavedPassenger[];
  save: typeof changeContact;
} | null {
  const profile = userProfile.use();
  const saved = savedPassengers.useFresh().data;
  return profile && { profile, saved, save: changeContact };
}
