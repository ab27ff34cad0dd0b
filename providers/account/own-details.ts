import { useState } from 'react';

import type { Booking } from '@/lib/domain/booking/booking';
import { differsFromProfile, ownPickups } from '@/lib/domain/booking/trips';
import type { ProfileChange } from '@/lib/domain/contact/profile';

import { serverNow } from '../server/service';
import { updateProfile, userProfile } from '../session/session';
import { trips, updateOwnPickups } from '../trips/trips';

export type PickupQuestion =
  | { about: 'clearing'; bookings: Booking[]; answer: (goAhead: boolean) => void }
  | { about: 'updating'; bookings: Booking[]; phone: string; update: () => Promise<void>; close: () => void };

/** Read afresh, since a taxi may have been booked on another device. */
async function upcomingPickups(): Promise<Booking[]> {
  await trips.refresh();
  return ownPickups(trips.get(), serverNow());
}

/** Saves the profile, asking what a new or cleared number should mean for the pickups already booked. */
export function useOwnDetails(): {
  save: (change: ProfileChange) => Promise<boolean>;
  question: PickupQuestion | null;
} {
  const [question, setQuestion] = useState<PickupQuestion | null>(null);
  const close = (): void => setQuestion(null);

  async function mayClear(): Promise<boolean> {
    const bookings = await upcomingPickups();
    if (bookings.length === 0) return true;
    return new Promise<boolean>((answer) => setQuestion({ about: 'clearing', bookings, answer })).finally(close);
  }

  async function offerUpdate(): Promise<void> {
    const profile = userProfile.get();
    if (!profile?.phone) return;
    const { phone } = profile;
    const bookings = (await upcomingPickups()).filter((booking) => differsFromProfile(booking, profile));
    const update = (): Promise<void> => updateOwnPickups().then(close);
    if (bookings.length > 0) setQuestion({ about: 'updating', bookings, phone, update, close });
  }

  async function save(change: ProfileChange): Promise<boolean> {
    if (change.phone === null && !(await mayClear())) return false;
    await updateProfile(change);
    if (change.phone || change.reachBy || change.displayName) await offerUpdate();
    return true;
  }
  return { save, question };
}
