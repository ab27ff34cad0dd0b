import type { Href } from 'expo-router';
import { z } from 'zod';
import { create } from 'zustand';

import { kept } from '@/lib/device/kept';
import type { Booking } from '@/lib/domain/booking/booking';
import { contactSchema } from '@/lib/domain/contact/contact';
import { journeyOptionSchema, type JourneyOption } from '@/lib/domain/journey/journey';
import { partySchema } from '@/lib/domain/journey/party';
import { journeyQuerySchema } from '@/lib/domain/journey/query';
import { queryFinding } from '@/lib/domain/journey/recheck';

import { useGoBack } from './go-back';
import { currentUid, onTravellerChange, travellerLeft } from './session';

const draftSchema = z.object({
  // Checked but not parsed: dropping a field that this release doesn't know would break the signature.
  journey: z.custom<JourneyOption>((journey) => journeyOptionSchema.safeParse(journey).success),
  query: journeyQuerySchema,
  fromName: z.string(),
  toName: z.string(),
  /** The query string of its Journey Detail, for a Back that has nothing behind it. */
  link: z.string().optional(),
  party: partySchema,
  /** Bookable legs that the traveller will pay for some other way. */
  skippedLegIds: z.array(z.string()),
  /** From the booking that is being tried again, or from an earlier visit to Checkout. */
  earlier: z.object({ contact: contactSchema, forSomeoneElse: z.boolean() }).nullable(),
});
export type CheckoutDraft = z.infer<typeof draftSchema>;

const keptDraft = kept('checkout', draftSchema);

/** The journey in hand. It is kept on the device, since a sign-in link may open a new tab. */
export const useCheckout = create<{ draft: CheckoutDraft | null }>(() => ({ draft: keptDraft.read() }));

export function holdDraft(draft: CheckoutDraft | null): void {
  if (draft) keptDraft.write(draft);
  else keptDraft.clear();
  useCheckout.setState({ draft });
}

// Whoever signs in is the one who chose the journey, but may not be the one who typed its contact.
travellerLeft.listen((how) => {
  const { draft } = useCheckout.getState();
  holdDraft(how === 'replaced' && draft ? { ...draft, earlier: null } : null);
});
onTravellerChange((uid) =>
  useCheckout.setState(({ draft }) => ({ draft: uid ? draft && { ...draft, earlier: null } : keptDraft.read() })),
);

/** Going back for another look at the journey loses nothing that was typed. */
export function keepTyped(uid: string, earlier: CheckoutDraft['earlier']): void {
  const { draft } = useCheckout.getState();
  if (draft && uid === currentUid()) useCheckout.setState({ draft: { ...draft, earlier } });
}

/** Takes the journey in hand, and says which screen comes next. */
export function beginCheckout(chosen: Pick<CheckoutDraft, 'journey' | 'query' | 'fromName' | 'toName' | 'link'>): Href {
  const { draft } = useCheckout.getState();
  const earlier = draft?.journey.id === chosen.journey.id ? draft.earlier : null;
  holdDraft({ ...chosen, party: chosen.journey.party, skippedLegIds: [], earlier });
  return currentUid() ? '/checkout' : '/sign-in?next=checkout';
}

/** A new tab has no history, so there Back finds the journey in hand by its link. */
export function useBackToJourney(): () => void {
  const link = useCheckout((state) => state.draft?.link);
  return useGoBack(link ? `/journey?${link}` : '/');
}

/** Takes a failed or expired booking in hand again, with everything that was chosen and typed for it. */
export function retryCheckout(booking: Booking): void {
  const { journeySnapshot: journey, fromName, toName, party, legIds, contact, forSomeoneElse } = booking;
  const skippedLegIds = journey.legs.map((leg) => leg.id).filter((id) => !legIds.includes(id));
  const earlier = contact && { contact, forSomeoneElse };
  holdDraft({ journey, query: queryFinding(journey), fromName, toName, party, skippedLegIds, earlier });
}
