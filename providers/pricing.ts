import { create } from 'zustand';

import { fetchQuote } from '@/lib/api/bookings';
import { failureKind, failureMessage } from '@/lib/api/failure';
import { searchJourneys } from '@/lib/api/journeys';
import type { Quote } from '@/lib/domain/booking/booking';
import { advertisedPence, quoteRequestOf, type Order, type Pricing } from '@/lib/domain/booking/order';
import { isStale, queryAgain, recheck } from '@/lib/domain/journey/recheck';

import { holdDraft, useCheckout, type CheckoutDraft } from './checkout';
import { serverNow } from './service';

const PRICING: Pricing = { is: 'pricing' };

/** The firm price of the journey in hand. */
export const usePricing = create<{ pricing: Pricing }>(() => ({ pricing: PRICING }));

/** Only the latest request may answer, so a price is never shown against another order. */
let latest = 0;

useCheckout.subscribe(() => {
  latest += 1;
  usePricing.setState({ pricing: PRICING });
});

export function showQuote(quote: Quote, seenPence: number | null): void {
  usePricing.setState({
    pricing: { is: 'quoted', quote, wasPence: seenPence === quote.totalPence ? null : seenPence },
  });
}

export function showFailure(error: unknown): void {
  const refused = failureKind(error) === 'refusal';
  usePricing.setState({ pricing: { is: 'failed', message: failureMessage(error), refused } });
}

interface PriceOptions {
  /** Search again even though the journey is fresh, as when the server has refused it. */
  again?: boolean;
  seenPence?: number;
}

/** Gets a firm price, after searching again if the journey is more than five minutes old. Never rejects. */
export async function priceOrder({ again, seenPence }: PriceOptions = {}): Promise<void> {
  let draft = useCheckout.getState().draft;
  if (!draft) return;
  let turn = (latest += 1);
  usePricing.setState({ pricing: PRICING });
  try {
    if (again || isStale(draft.journey, serverNow())) {
      // A refusal may be about the party, such as one that has outgrown its taxi.
      const query = { ...draft.query, party: again ? draft.party : draft.journey.party };
      const found = recheck(draft.journey, await searchJourneys(queryAgain(query, serverNow())));
      if (turn !== latest) return;
      if (found.outcome === 'gone') return usePricing.setState({ pricing: { is: 'gone' } });
      if (found.outcome === 'changed')
        return usePricing.setState({ pricing: { is: 'changed', journey: found.journey } });
      draft = { ...draft, journey: found.journey };
      holdDraft(draft);
      turn = latest;
    }
    const quote = await fetchQuote(quoteRequestOf(draft));
    if (turn === latest) showQuote(quote, seenPence ?? advertisedPence(draft));
  } catch (error) {
    if (turn === latest) showFailure(error);
  }
}

export function changeOrder(change: Partial<Pick<CheckoutDraft, keyof Order>>): void {
  const { draft } = useCheckout.getState();
  if (!draft) return;
  holdDraft({ ...draft, ...change });
  void priceOrder();
}

/** For when Checkout appears, or the signal comes back. A price or a change that is on show stays there. */
export async function ensurePriced(): Promise<void> {
  const { is } = usePricing.getState().pricing;
  if (is === 'pricing' || is === 'failed') await priceOrder();
}
