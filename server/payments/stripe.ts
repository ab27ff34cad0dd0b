import Stripe from 'stripe';

import {
  type Gateway,
  GatewayRefusal,
  GatewaySilence,
  type Instruction,
  type Movement,
  type NewPayment,
  type PaymentState,
} from './gateway';
import { disputeMovement, idOf, refundMovement, statusOf, transferMovement, uncapturedRest } from './stripe-objects';

export interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  /** In place of Stripe's own. */
  apiUrl?: string;
}

/** As long as an operator gets. Jobs do the retrying. */
const TIMEOUT_MS = 5000;
const PAGE = { limit: 100 };
const ALL = { limit: 10_000 };

type Session = Omit<Stripe.Checkout.Session, 'payment_intent'> & { payment_intent: Stripe.PaymentIntent | null };

export function stripeClient({ secretKey, apiUrl }: StripeSettings, send?: typeof fetch): Stripe {
  const url = apiUrl ? new URL(apiUrl) : undefined;
  return new Stripe(secretKey, {
    ...(url && { protocol: url.protocol === 'http:' ? 'http' : 'https', host: url.hostname, port: url.port }),
    httpClient: Stripe.createFetchHttpClient(send),
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 0,
    telemetry: false,
  });
}

/** Stripe judged the request and said no. Its other errors leave the outcome unknown, or are our settings' fault. */
function isRefusal(error: unknown): error is Stripe.errors.StripeError {
  return error instanceof Stripe.errors.StripeInvalidRequestError || error instanceof Stripe.errors.StripeCardError;
}

export async function askStripe<Answer>(call: () => Promise<Answer>): Promise<Answer> {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof Stripe.errors.StripeError)) throw error;
    throw new GatewaySilence(`${error.type}: ${error.message}`);
  }
}

/**
 * Checkout with manual capture, and Connect's separate charges and transfers. A payment's `ref` is its Checkout
 * Session, whose page also runs 3-D Secure: until that passes, the payment is simply still open.
 */
export class StripeGateway implements Gateway {
  readonly name = 'stripe';

  constructor(private readonly stripe: Stripe) {}

  /** A session can't be made to end within 30 minutes, so it is released instead. It gets no e-mail address to show. */
  async open({ id, bookingId, reference, lines, returnUrl }: NewPayment): Promise<PaymentState> {
    const metadata = { booking: bookingId };
    const session: Stripe.Checkout.SessionCreateParams = {
      mode: 'payment',
      submit_type: 'book',
      locale: 'en-GB',
      allowed_payment_method_types: ['card'],
      adaptive_pricing: { enabled: false },
      line_items: lines.map(({ name, pence }) => ({
        quantity: 1,
        price_data: { currency: 'gbp', unit_amount: pence, product_data: { name } },
      })),
      payment_intent_data: {
        capture_method: 'manual',
        description: `Booking ${reference}`,
        transfer_group: id,
        metadata,
      },
      metadata,
      success_url: returnUrl,
      cancel_url: returnUrl,
    };
    const made = await askStripe(() => this.stripe.checkout.sessions.create(session, { idempotencyKey: id }));
    return { ref: made.id, status: 'open', wasAuthorised: false, pageUrl: made.url, movements: [] };
  }

  read(ref: string): Promise<PaymentState> {
    return askStripe(async () => this.stateOf(await this.session(ref)));
  }

  capture(ref: string): Promise<PaymentState> {
    return askStripe(async () => {
      const session = await this.session(ref);
      if (session.payment_intent?.status !== 'requires_capture') return this.stateOf(session);
      const intent = await this.stripe.paymentIntents.capture(session.payment_intent.id);
      return { ref, status: statusOf(session, intent), wasAuthorised: true, pageUrl: null, movements: [] };
    });
  }

  /** If the card is authorised between the read and the expiry, Stripe refuses that, and the next try cancels. */
  release(ref: string): Promise<PaymentState> {
    return askStripe(async () => {
      const session = await this.session(ref);
      const intent = session.payment_intent;
      if (intent?.status === 'requires_capture') await this.stripe.paymentIntents.cancel(intent.id);
      else if (session.status === 'open') await this.stripe.checkout.sessions.expire(ref);
      else return this.stateOf(session);
      return {
        ref,
        status: 'released',
        wasAuthorised: intent?.status === 'requires_capture',
        pageUrl: null,
        movements: [],
      };
    });
  }

  move(ref: string, instruction: Instruction): Promise<Movement> {
    return askStripe(async () => {
      const intent = (await this.session(ref)).payment_intent;
      if (!intent) throw new GatewayRefusal('Nothing was paid.');
      return this.carryOut(intent, instruction).catch((error: unknown) => {
        throw isRefusal(error) ? new GatewayRefusal(error.message) : error;
      });
    });
  }

  private async carryOut(intent: Stripe.PaymentIntent, instruction: Instruction): Promise<Movement> {
    const { refunds, transfers } = this.stripe;
    const sum = { amount: instruction.pence, metadata: { entry: instruction.entryId } };
    const once = { idempotencyKey: instruction.entryId };
    switch (instruction.kind) {
      case 'refund':
        return refundMovement(await refunds.create({ ...sum, payment_intent: intent.id }, once));
      case 'reversal':
        return transferMovement(await transfers.createReversal(instruction.transferRef, sum, once));
      case 'transfer': {
        if (!instruction.account) throw new GatewayRefusal('The network file gives this operator no stripeAccount.');
        // Tied to its charge, a transfer needn't wait for the money to clear, and joins the charge's group.
        const route = { destination: instruction.account, source_transaction: idOf(intent.latest_charge) };
        return transferMovement(await transfers.create({ ...sum, ...route, currency: 'gbp' }, once));
      }
    }
  }

  private async session(ref: string): Promise<Session> {
    return (await this.stripe.checkout.sessions.retrieve(ref, { expand: ['payment_intent'] })) as Session;
  }

  private async stateOf(session: Session): Promise<PaymentState> {
    const intent = session.payment_intent;
    const movements = intent?.status === 'succeeded' ? await this.movementsOf(intent) : [];
    const status = statusOf(session, intent);
    const wasAuthorised = status !== 'open' && session.status !== 'expired';
    return { ref: session.id, status, wasAuthorised, pageUrl: session.url, movements };
  }

  private async movementsOf(intent: Stripe.PaymentIntent): Promise<Movement[]> {
    const { stripe } = this;
    const [refunds, disputes, transfers] = await Promise.all([
      stripe.refunds.list({ ...PAGE, payment_intent: intent.id }).autoPagingToArray(ALL),
      stripe.disputes.list({ ...PAGE, payment_intent: intent.id }).autoPagingToArray(ALL),
      stripe.transfers.list({ ...PAGE, transfer_group: intent.transfer_group ?? intent.id }).autoPagingToArray(ALL),
    ]);
    const reversals = await Promise.all(
      transfers.map(({ id, reversals }) =>
        reversals.has_more ? stripe.transfers.listReversals(id, PAGE).autoPagingToArray(ALL) : reversals.data,
      ),
    );
    return [
      ...uncapturedRest(intent),
      ...refunds.map(refundMovement),
      ...disputes.flatMap(disputeMovement),
      ...[...transfers, ...reversals.flat()].map(transferMovement),
    ];
  }
}
