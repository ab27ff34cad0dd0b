import { randomUUID } from 'node:crypto';

import type Stripe from 'stripe';

// A Stripe account's state and rules, from Stripe's types and docs. It shares nothing with server/payments.

type Metadata = Record<string, string>;
export type Session = Pick<Stripe.Checkout.Session, 'id' | 'object' | 'status' | 'url' | 'success_url'> & {
  amount_total: number;
  metadata: Metadata;
  payment_intent: string | null;
};
export type Intent = Pick<
  Stripe.PaymentIntent,
  'id' | 'object' | 'status' | 'amount' | 'amount_received' | 'transfer_group'
> & {
  metadata: Metadata;
  latest_charge: string | null;
};
export type Refund = Pick<Stripe.Refund, 'id' | 'object' | 'amount' | 'status' | 'failure_reason'> & {
  metadata: Metadata;
  payment_intent: string;
};
type Reversal = Pick<Stripe.TransferReversal, 'id' | 'object' | 'amount' | 'metadata'>;
export type Transfer = Pick<
  Stripe.Transfer,
  'id' | 'object' | 'amount' | 'amount_reversed' | 'metadata' | 'transfer_group'
> & {
  destination: string;
  source_transaction: string;
  reversals: { data: Reversal[]; has_more: boolean };
};
export type Dispute = Pick<
  Stripe.Dispute,
  'id' | 'object' | 'amount' | 'status' | 'reason' | 'balance_transactions'
> & {
  payment_intent: string;
};

/** The test tokens of https://docs.stripe.com/testing that it knows. */
export type Card =
  | 'tok_visa'
  | 'tok_chargeDeclined'
  | 'tok_threeDSecure2Required'
  | 'tok_createDispute'
  | 'tok_pendingRefund'
  | 'tok_refundFail';

export class ApiError extends Error {
  constructor(
    message: string,
    readonly code?: string,
    readonly status = 400,
    readonly type = 'invalid_request_error',
  ) {
    super(message);
  }
}

export const newId = (prefix: string): string => `${prefix}_${randomUUID().replaceAll('-', '')}`;
export const total = (all: { amount: number }[]): number => all.reduce((sum, { amount }) => sum + amount, 0);

export function found<Found>(one: Found | undefined): Found {
  if (!one) throw new ApiError('No such object.', 'resource_missing', 404);
  return one;
}

/** One Checkout Session, and all that has come of it. */
export class Sale {
  intent?: Intent;
  card?: Card;
  wasAuthorised = false;
  readonly refunds: Refund[] = [];
  readonly transfers: Transfer[] = [];
  readonly disputes: Dispute[] = [];

  constructor(
    readonly session: Session,
    private readonly intentData: Pick<Intent, 'metadata' | 'transfer_group'> & { isManual: boolean },
    private readonly emit: (type: Stripe.Event.Type, object: object) => void,
  ) {}

  /** The intent is made when a card is first tried. A declined card leaves the page open for another. */
  pay(card: Card): void {
    if (this.session.status !== 'open') throw new ApiError('This Checkout Session is no longer active.');
    const { metadata, transfer_group } = this.intentData;
    const unpaid = { amount: this.session.amount_total, amount_received: 0, latest_charge: null };
    this.intent ??= {
      ...unpaid,
      id: newId('pi'),
      object: 'payment_intent',
      status: 'requires_payment_method',
      metadata,
      transfer_group,
    };
    this.session.payment_intent = this.intent.id;
    this.card = card;
    if (card === 'tok_chargeDeclined')
      throw new ApiError('Your card was declined.', 'card_declined', 402, 'card_error');
    if (card === 'tok_threeDSecure2Required') this.intent.status = 'requires_action';
    else this.authorise();
  }

  /** Also the end of a 3-D Secure challenge that is passed. */
  authorise(): void {
    const intent = found(this.intent);
    Object.assign(intent, { status: 'requires_capture', latest_charge: newId('ch') });
    Object.assign(this.session, { status: 'complete', url: null });
    this.wasAuthorised = true;
    if (!this.intentData.isManual) this.capture();
    this.emit('checkout.session.completed', this.session);
  }

  expire(): Session {
    if (this.session.status !== 'open')
      throw new ApiError('Only Checkout Sessions with a status of open can be expired.');
    Object.assign(this.session, { status: 'expired', url: null });
    if (this.intent) this.intent.status = 'canceled';
    this.emit('checkout.session.expired', this.session);
    return this.session;
  }

  capture(pence?: number): Intent {
    const intent = this.intentIn('requires_capture');
    Object.assign(intent, { status: 'succeeded', amount_received: pence ?? intent.amount });
    if (this.card === 'tok_createDispute') this.dispute();
    return intent;
  }

  cancel(): Intent {
    const intent = Object.assign(this.intentIn('requires_capture'), { status: 'canceled' });
    this.emit('payment_intent.canceled', intent);
    return intent;
  }

  refund(amount: number, metadata: Metadata = {}): Refund {
    const intent = this.intentIn('succeeded');
    if (this.disputes.some(({ status }) => status === 'needs_response' || status === 'lost')) {
      throw new ApiError('This charge has been charged back; cannot issue a refund.', 'charge_disputed');
    }
    if (amount > intent.amount_received - total(this.refunds.filter(({ status }) => status !== 'failed'))) {
      throw new ApiError('Refund amount is greater than unrefunded amount on charge.', 'amount_too_large');
    }
    const status = this.card === 'tok_pendingRefund' ? 'pending' : 'succeeded';
    const refund: Refund = { id: newId('re'), object: 'refund', amount, status, metadata, payment_intent: intent.id };
    this.refunds.push(refund);
    this.emit('refund.created', refund);
    return refund;
  }

  /** What Stripe does some time after a refund, by the card. */
  settleRefunds(): void {
    for (const refund of this.refunds) {
      if (refund.status === 'pending') this.emit('refund.updated', Object.assign(refund, { status: 'succeeded' }));
      else if (refund.status === 'succeeded' && this.card === 'tok_refundFail') {
        this.emit(
          'refund.failed',
          Object.assign(refund, { status: 'failed', failure_reason: 'expired_or_canceled_card' }),
        );
      }
    }
  }

  transfer(amount: number, destination: string, metadata: Metadata): Transfer {
    const { amount_received, transfer_group, latest_charge } = this.intentIn('succeeded');
    if (amount + total(this.transfers) > amount_received) {
      throw new ApiError('Transfers using this transaction as a source must not exceed the source amount.');
    }
    const route = { destination, transfer_group, source_transaction: latest_charge ?? '' };
    const unreversed = { amount_reversed: 0, reversals: { data: [], has_more: false } };
    this.transfers.push({ id: newId('tr'), object: 'transfer', amount, metadata, ...route, ...unreversed });
    return this.transfers[this.transfers.length - 1];
  }

  reverse(transfer: Transfer, amount: number, metadata: Metadata): Reversal {
    if (amount > transfer.amount - transfer.amount_reversed)
      throw new ApiError('That is more than is left on the transfer.');
    transfer.amount_reversed += amount;
    transfer.reversals.data.unshift({ id: newId('trr'), object: 'transfer_reversal', amount, metadata });
    return transfer.reversals.data[0];
  }

  dispute(status: Dispute['status'] = 'needs_response'): void {
    const { id: payment_intent, amount_received: amount } = this.intentIn('succeeded');
    const dispute = { amount, status, payment_intent, reason: 'fraudulent', balance_transactions: [] };
    this.disputes.push({ id: newId('du'), object: 'dispute', ...dispute });
    this.emit('charge.dispute.created', this.disputes[this.disputes.length - 1]);
  }

  closeDispute(status: 'won' | 'lost'): Dispute {
    const dispute = Object.assign(found(this.disputes.at(-1)), { status });
    this.emit('charge.dispute.closed', dispute);
    return dispute;
  }

  private intentIn(status: Intent['status']): Intent {
    if (this.intent?.status === status) return this.intent;
    throw new ApiError(`This PaymentIntent has a status of ${this.intent?.status}.`, 'payment_intent_unexpected_state');
  }
}
