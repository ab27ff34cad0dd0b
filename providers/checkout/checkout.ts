import type { Href } from 'expo-router';
import { z } from 'zod';

import { kept } from '@/lib/device/kept';
import type { Booking } from '@/lib/domain/booking/booking';
import { journeysOf, legsBothWays } from '@/lib/domain/booking/both-ways';
import { notesOf, pickupKey, type CheckoutDraft, type Purchase, type Ways } from '@/lib/domain/booking/purchase';
import { firmsThatDeclined } from '@/lib/domain/booking/same-ride';
import { optionsQueryString } from '@/lib/domain/comparison/option-link';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { areAlike, withMe } from '@/lib/domain/journey/members';
import { queryFinding } from '@/lib/domain/journey/recheck';
import type { Search } from '@/lib/domain/journey/search-link';

import { useGoBack } from '../navigation/go-back';
import { checkoutDraft } from '../personal/checkout-draft';
import { personal } from '../personal/store';
import type { Found } from '../results/results';
import { currentPreferences } from '../session/preferences';
import { userProfile } from '../session/session';
import { signedInUid } from '../session/signed-in';
import { knownTravellers } from '../travellers/roster';
import { trips } from '../trips/trips';
import { bookedEnds } from './ends';
import { holdDraft } from './quote';

/** Whether to save the number that the traveller gives for themselves. A no stands for every later checkout. */
export const savesOwnNumber = personal<boolean>(true, kept('saves-number', z.boolean()));

function endsOf({ legs }: JourneyOption): string {
  return [legs[0].from, legs[legs.length - 1].to].map(pickupKey).join();
}

function idOf(ways: Ways): string {
  return journeysOf(ways)
    .map(({ id }) => id)
    .join();
}

/** Takes the journey and any way back in hand, and says which screen comes next. */
export async function bookOption(search: Search, found: Found & Ways): Promise<Href> {
  const ends = await bookedEnds(search);
  const held = checkoutDraft.get();
  // Another look at the same two places loses nothing that was chosen or typed.
  const draft = held && endsOf(held.journey) === endsOf(found.journey) ? held : null;
  const isSameSearch = draft && areAlike(draft.journey.travellers, found.journey.travellers);
  holdDraft({
    ...found,
    ...ends,
    link: optionsQueryString(search, journeysOf(found)),
    travellers: isSameSearch ? draft.travellers : search.travellers,
    skippedLegIds: draft && idOf(draft) === idOf(found) ? draft.skippedLegIds : [],
    earlier: draft?.earlier ?? null,
  });
  return signedInUid.get() ? '/checkout' : '/sign-in?next=checkout';
}

export function changePurchase(change: Partial<Purchase & Pick<CheckoutDraft, 'bookAgain'>>): void {
  const draft = checkoutDraft.get();
  if (draft) holdDraft({ ...draft, ...change });
}

/** Neither a reload nor going back loses what was typed. */
export function keepTyped(uid: string, earlier: CheckoutDraft['earlier']): void {
  const draft = checkoutDraft.get();
  if (draft && uid === signedInUid.get()) checkoutDraft.set({ ...draft, earlier });
}

/** A new tab has no history, so there Back finds the journey in hand by its link. */
export function useBackToJourney(): () => void {
  const draft = checkoutDraft.use();
  return useGoBack(draft?.link ? `/${draft.back ? 'outing' : 'journey'}?${draft.link}` : '/');
}

/** Takes a failed or expired booking in hand again, with everything that was chosen and typed for it. */
export function retryCheckout(booking: Booking): void {
  const {
    journeySnapshot: journey,
    fromName,
    toName,
    fromLabel,
    toLabel,
    travellers,
    contact,
    forSomeoneElse,
  } = booking;
  const back = booking.back && { journey: booking.back.journey };
  const booked = booking.parts.flatMap((part) => part.legs.map(({ legId }) => legId));
  const skippedLegIds = legsBothWays(booking).flatMap(({ id }) => (booked.includes(id) ? [] : id));
  const earlier = contact && { contact, forSomeoneElse, notes: notesOf(booking.parts.flatMap((part) => part.pickups)) };
  // A number that was to be saved is on the account by now, whichever device the booking was made on.
  if (contact?.phone && !forSomeoneElse && !userProfile.get()?.phone) savesOwnNumber.set(false);
  const ends = { fromName, toName, fromLabel, toLabel };
  const query = {
    ...queryFinding(journey),
    preferences: currentPreferences(),
    avoidOperators: firmsThatDeclined(booking, trips.get()),
  };
  const members = forSomeoneElse ? travellers : withMe(travellers, knownTravellers()[0]);
  holdDraft({ journey, back, query, ...ends, travellers: members, skippedLegIds, earlier });
}
