import type { Href } from 'expo-router';

import type { Booking } from '@/lib/domain/booking/booking';
import type { CheckoutDraft, Purchase } from '@/lib/domain/booking/purchase';
import { queryFinding } from '@/lib/domain/journey/recheck';
import { publicEnd, type Search } from '@/lib/domain/journey/search-link';

import { useGoBack } from '../navigation/go-back';
import { checkoutDraft } from '../personal/checkout-draft';
import { linkTo } from '../results/opened';
import type { Found } from '../results/results';
import { signedInUid } from '../session/signed-in';
import { holdDraft } from './quote';

/** Takes the journey in hand, and says which screen comes next. */
export function bookOption(search: Search, found: Found): Href {
  const draft = checkoutDraft.get();
  holdDraft({
    ...found,
    // The ends go by their public names, as drivers see them and tickets show them.
    fromName: publicEnd(search.from).name,
    toName: publicEnd(search.to).name,
    link: linkTo(search, [found]),
    party: found.journey.party,
    skippedLegIds: [],
    earlier: draft?.journey.id === found.journey.id ? draft.earlier : null,
  });
  return signedInUid.get() ? '/checkout' : '/sign-in?next=checkout';
}

export function changePurchase(change: Partial<Purchase>): void {
  const draft = checkoutDraft.get();
  if (draft) holdDraft({ ...draft, ...change });
}

/** Going back for another look at the journey loses nothing that was typed. */
export function keepTyped(uid: string, earlier: CheckoutDraft['earlier']): void {
  const draft = checkoutDraft.get();
  if (draft && uid === signedInUid.get()) checkoutDraft.set({ ...draft, earlier });
}

/** A new tab has no history, so there Back finds the journey in hand by its link. */
export function useBackToJourney(): () => void {
  const link = checkoutDraft.use()?.link;
  return useGoBack(link ? `/journey?${link}` : '/');
}

/** Takes a failed or expired booking in hand again, with everything that was chosen and typed for it. */
export function retryCheckout(booking: Booking): void {
  const { journeySnapshot: journey, fromName, toName, party, legIds, contact, forSomeoneElse } = booking;
  const skippedLegIds = journey.legs.map((leg) => leg.id).filter((id) => !legIds.includes(id));
  const earlier = contact && { contact, forSomeoneElse };
  holdDraft({ journey, query: queryFinding(journey), fromName, toName, party, skippedLegIds, earlier });
}
