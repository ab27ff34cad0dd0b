import type Stripe from 'stripe';
import { z } from 'zod';

import { type Api, NO_CONTENT } from '../http/api';
import { keepBodiesAsText } from '../http/raw-json';
import { Refusal } from '../refusal';
import { askStripe } from './stripe';
import { idOf } from './stripe-objects';

/** Queues a read of a booking's payments. */
export type OnNews = (bookingId: string) => Promise<void>;

async function bookingOf(stripe: Stripe, event: Stripe.Event): Promise<string | undefined> {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.expired':
    case 'payment_intent.canceled':
      return event.data.object.metadata?.booking;
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
    case 'charge.dispute.created':
    case 'charge.dispute.updated':
    case 'charge.dispute.closed': {
      const intentId = idOf(event.data.object.payment_intent);
      return intentId && (await askStripe(() => stripe.paymentIntents.retrieve(intentId))).metadata.booking;
    }
    default:
      return undefined;
  }
}

/**
 * An event is believed for one thing only: which booking to look at. So it may come twice, late, out of order, or in
 * another version of Stripe's API.
 */
export function registerStripeWebhook(scope: Api, stripe: Stripe, secret: string, onNews: OnNews): void {
  function verified(body: unknown, signature: string | string[] = ''): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(String(body), signature, secret);
    } catch {
      throw new Refusal(400, { code: 'bad_signature', message: 'The signature is wrong, or over five minutes old.' });
    }
  }

  keepBodiesAsText(scope);
  const options = { schema: { hide: true, response: NO_CONTENT }, config: { rateLimit: false } } as const;
  scope.post('/payments/stripe', options, async ({ body, headers }) => {
    // The account may take other payments than ours.
    const bookingId = z.uuid().safeParse(await bookingOf(stripe, verified(body, headers['stripe-signature']))).data;
    if (bookingId) await onNews(bookingId);
  });
}
