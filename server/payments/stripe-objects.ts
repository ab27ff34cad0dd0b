import type Stripe from 'stripe';

import type { Movement, PaymentStatus } from './gateway';

// Stripe's objects, in the gateway's terms.

export function idOf(linked: string | { id: string } | null): string | undefined {
  return typeof linked === 'string' ? linked : linked?.id;
}

/** The intent has the last word. There is none until a card has been tried. */
export function statusOf(
  session: Pick<Stripe.Checkout.Session, 'status'>,
  intent: Stripe.PaymentIntent | null,
): PaymentStatus {
  if (intent?.status === 'succeeded') return 'captured';
  if (intent?.status === 'requires_capture') return 'authorised';
  return intent?.status === 'canceled' || session.status === 'expired' ? 'released' : 'open';
}

/** Staff can capture part of a payment in Stripe's Dashboard. The rest is as good as refunded. */
export function uncapturedRest({ id, amount, amount_received }: Stripe.PaymentIntent): Movement[] {
  const pence = amount - amount_received;
  return pence > 0 ? [{ kind: 'refund', ref: id, entryId: null, pence, status: 'made', reason: 'not captured' }] : [];
}

export function refundMovement({ id, amount, status, metadata, failure_reason }: Stripe.Refund): Movement {
  const hasFailed = status === 'failed' || status === 'canceled';
  return {
    kind: 'refund',
    ref: id,
    entryId: metadata?.entry ?? null,
    pence: amount,
    status: hasFailed ? 'failed' : status === 'succeeded' ? 'made' : 'pending',
    reason: failure_reason ?? null,
  };
}

export function transferMovement({
  object,
  id,
  amount,
  metadata,
}: Stripe.Transfer | Stripe.TransferReversal): Movement {
  const kind = object === 'transfer' ? 'transfer' : 'reversal';
  return { kind, ref: id, entryId: metadata?.entry ?? null, pence: amount, status: 'made', reason: null };
}

function outcomeOf({ status, balance_transactions }: Stripe.Dispute): Movement['status'] {
  if (status === 'won') return 'failed';
  if (status === 'lost') return 'made';
  if (status !== 'prevented') return 'pending';
  // A dispute is prevented either by blocking it or by paying it.
  return balance_transactions.reduce((sum, { amount }) => sum + amount, 0) < 0 ? 'made' : 'failed';
}

/** A bank's inquiry moves no money and stops no refund, so it is left out until it becomes a dispute. */
export function disputeMovement(dispute: Stripe.Dispute): Movement[] {
  const { id: ref, amount: pence, reason, status } = dispute;
  if (status.startsWith('warning_')) return [];
  return [{ kind: 'chargeback', ref, entryId: null, pence, status: outcomeOf(dispute), reason }];
}
