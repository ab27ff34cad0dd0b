import { useState } from 'react';

import type { Booking } from '@/lib/domain/booking/booking';
import { differsFromProfile, operatorsUntold, ownPickups, pollEveryMs } from '@/lib/domain/booking/trips';
import type { ProfileChange } from '@/lib/domain/contact/profile';

import { serverNow } from '../server/service';
import { updateProfile, userProfile } from '../session/session';
import { trips, updateOwnPickups } from '../trips/trips';

export type PickupQuestion =
  | { about: 'clearing'; bookings: Booking[]; answer: (goAhead: boolean) => void }
  | { about: 'updating'; bookings: Booking[]; phone: string; update: () => Promise<void>; close: () => void };

/** What the last save did for the pickups already booked. `told` holds only while `untold` is empty. */
type Outcome = 'saved' | 'told' | 'left';

/** Read afresh, since a taxi may have been booked on another device. */
async function upcomingPickups(): Promise<Booking[]> {
  await trips.refresh();
  return ownPickups(trips.get(), serverNow());
}

/** Saves the profile, asking what a new or cleared number should mean for the pickups already booked. */
export function useOwnDetails(): {
  save: (change: ProfileChange) => Promise<boolean>;
  question: PickupQuestion | null;
  outcome: Outcome;
  /** Operators that have yet to acknowledge a change. */
  untold: string[];
} {
  const [question, setQuestion] = useState<PickupQuestion | null>(null);
  const [outcome, setOutcome] = useState<Outcome>('saved');
  const close = (): void => setQuestion(null);
  const untoldIn = (bookings: Booking[]): string[] => operatorsUntold(bookings, serverNow());
  const untold = untoldIn(
    trips.useFresh((held) => (untoldIn(held).length > 0 ? pollEveryMs(held, serverNow()) : undefined)).data,
  );

  async function mayClear(): Promise<boolean> {
    const bookings = await upcomingPickups();
    if (bookings.length === 0) return true;
    return new Promise<boolean>((answer) => setQuestion({ about: 'clearing', bookings, answer })).finally(close);
  }

  async function offerUpdate(): Promise<Outcome> {
    const profile = userProfile.get();
    if (!profile?.phone) return 'saved';
    const { phone } = profile;
    const bookings = (await upcomingPickups()).filter((booking) => differsFromProfile(booking, profile));
    if (bookings.length === 0) return 'saved';
    return new Promise<Outcome>((answer) => {
      const update = (): Promise<void> => updateOwnPickups().then(() => answer('told'));
      setQuestion({ about: 'updating', bookings, phone, update, close: () => answer('left') });
    }).finally(close);
  }

  async function save(change: ProfileChange): Promise<boolean> {
    if (change.phone === null && !(await mayClear())) return false;
    await updateProfile(change);
    setOutcome(change.phone || change.reachBy || change.displayName ? await offerUpdate() : 'saved');
    return true;
  }
  return { save, question, outcome, untold };
}
