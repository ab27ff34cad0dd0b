import type { Href } from 'expo-router';
import { z } from 'zod';
import { create } from 'zustand';

import { kept } from '@/lib/device/kept';
import { journeyOptionSchema, type JourneyOption } from '@/lib/domain/journey';
import { journeyQuerySchema } from '@/lib/domain/query';

import { currentUid, travellerLeft } from './session';

const draftSchema = z.object({
  // Checked but not parsed: dropping a field that this release doesn't know would break the signature.
  journey: z.custom<JourneyOption>((journey) => journeyOptionSchema.safeParse(journey).success),
  query: journeyQuerySchema,
  fromName: z.string(),
  toName: z.string(),
});
export type CheckoutDraft = z.infer<typeof draftSchema>;

const keptDraft = kept('checkout', draftSchema);

/** The journey in hand. It is kept on the device, since a sign-in link may open a new tab. */
export const useCheckout = create<{ draft: CheckoutDraft | null }>(() => ({ draft: keptDraft.read() }));

travellerLeft.listen(() => keptDraft.clear());

/** Takes the journey in hand, and says which screen comes next. */
export function beginCheckout(draft: CheckoutDraft): Href {
  keptDraft.write(draft);
  useCheckout.setState({ draft });
  return currentUid() ? '/checkout' : '/sign-in?next=checkout';
}
