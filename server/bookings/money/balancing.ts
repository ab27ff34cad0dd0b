import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/lib/domain/instant';

import { SETTLED_AFTER_MS } from '../../operators/hosted/rules';
import { STAND_IN_ID } from '../../operators/settings';
import type { LedgerEntry } from '../../storage/schema/payments';
import { type BookingRecord, fellThrough, spansOf, wasConfirmed } from '../record/record';
import {
  type Account,
  accountsOf,
  entriesOf,
  isDisputed,
  keptPence,
  penceIn,
  promisedPence,
  refundOwedPence,
  returnedPence,
  returningPence,
  sumOf,
  transferredPence,
} from './ledger';

// Money follows from the record: each account is compared with what it should be, and the difference becomes an entry.
// Whatever waits for a time goes by when its payment was last read, so it always acts on the gateway's latest word.

/** A bank can send a refund back for this long. */
const REFUND_MAY_FAIL_MS = 30 * DAY_MS;

type NewEntry = Pick<LedgerEntry, 'kind' | 'pence'> & Partial<LedgerEntry>;

export function addEntry({ payment, part }: Account, entry: NewEntry, now: Date): void {
  const blank = { status: 'owed', ref: null, transferRef: null, reason: null } as const;
  payment.entries.push({ ...blank, id: randomUUID(), partId: part.id, at: now.toISOString(), ...entry });
}

function readAtMs({ payment }: Account): number {
  return payment.readAt ? Date.parse(payment.readAt) : -Infinity;
}

/** A day after the first failure, two after the second, and so on for ever. */
function retryAtMs(entries: LedgerEntry[]): number {
  const failed = entries.filter(({ status }) => status === 'failed');
  return Math.max(...failed.map(({ at }) => Date.parse(at))) + failed.length * DAY_MS;
}

function mayTry(account: Account, entries: LedgerEntry[]): boolean {
  return readAtMs(account) >= retryAtMs(entries) && entries.every(({ status }) => status !== 'owed');
}

function earnedAtMs(booking: BookingRecord, { part }: Account): number {
  return Math.max(...spansOf(booking, [part]).map(({ arriveMs }) => arriveMs)) + SETTLED_AFTER_MS;
}

/** What the operator should have, less what it has. A stand-in has no account at Stripe. */
function payoutGapPence(booking: BookingRecord, account: Account): number {
  if (account.payment.gateway === 'stripe' && account.part.sellerId === STAND_IN_ID) return 0;
  return keptPence(booking, account) - transferredPence(account);
}

/** As `payoutGapPence`, once it has fallen due. */
export function payoutOwedPence(booking: BookingRecord, account: Account): number {
  const gapPence = payoutGapPence(booking, account);
  const isEarned = wasConfirmed(booking, account.part) && readAtMs(account) >= earnedAtMs(booking, account);
  return gapPence < 0 || isEarned ? gapPence : 0;
}

function balanceRefunds(booking: BookingRecord, account: Account, now: Date): void {
  const refunds = entriesOf(account, 'refund');
  const shortPence = promisedPence(booking, account) - returningPence(account);
  // The money has gone back by another way since this was entered.
  for (const entry of refunds.filter(({ status, pence }) => status === 'owed' && pence > shortPence)) {
    Object.assign(entry, { status: 'failed', reason: 'no longer owed', at: now.toISOString() });
  }
  if (shortPence > 0 && mayTry(account, refunds)) addEntry(account, { kind: 'refund', pence: shortPence }, now);
}

function balancePayout(booking: BookingRecord, account: Account, now: Date): void {
  const owedPence = payoutOwedPence(booking, account);
  if (owedPence === 0 || !mayTry(account, entriesOf(account, 'transfer', 'reversal'))) return;
  if (owedPence > 0) return addEntry(account, { kind: 'transfer', pence: owedPence }, now);

  const reversals = entriesOf(account, 'reversal');
  for (const { ref, pence } of entriesOf(account, 'transfer').filter(({ status }) => status === 'made')) {
    const leftPence =
      pence -
      penceIn(
        reversals.filter(({ transferRef }) => transferRef === ref),
        'made',
      );
    if (leftPence === 0) continue;
    return addEntry(account, { kind: 'reversal', pence: Math.min(leftPence, -owedPence), transferRef: ref }, now);
  }
}

function needsStaffsEye(booking: BookingRecord): boolean {
  return (
    booking.parts.some((part) => refundOwedPence(booking, part) > 0) ||
    booking.payments.some(isDisputed) ||
    accountsOf(booking).some((account) => payoutOwedPence(booking, account) !== 0)
  );
}

/** Enters whatever is newly owed, and brings each hosted part's totals up to date. Nothing moves during a dispute. */
export function balance(booking: BookingRecord, now: Date): void {
  for (const payment of booking.payments) {
    if (payment.status === 'new' && fellThrough(booking, payment)) payment.status = 'released';
  }
  for (const account of accountsOf(booking).filter(({ payment }) => !isDisputed(payment))) {
    balanceRefunds(booking, account, now);
    balancePayout(booking, account, now);
  }
  for (const part of booking.parts.filter(({ paidTo }) => paidTo === 'forthway')) {
    const accounts = accountsOf(booking, part);
    part.paidPence = sumOf(accounts, ({ chargedPence }) => chargedPence);
    // A bank may charge back the whole of a payment that was already partly refunded.
    part.refundedPence = Math.min(part.paidPence, sumOf(accounts, returnedPence));
  }
  booking.owingSince = needsStaffsEye(booking) ? (booking.owingSince ?? now) : null;
}

function looksAt(booking: BookingRecord, account: Account): number[] {
  const lastMs = readAtMs(account);
  const refunds = entriesOf(account, 'refund');
  const agesMs = refunds.filter(({ status, ref }) => status === 'made' && ref).map(({ at }) => lastMs - Date.parse(at));
  const isUndecided = entriesOf(account, 'refund', 'chargeback').some(({ status }) => status === 'pending');
  return [
    payoutGapPence(booking, account) > 0 ? earnedAtMs(booking, account) : -Infinity,
    retryAtMs(refunds),
    retryAtMs(entriesOf(account, 'transfer', 'reversal')),
    isUndecided ? lastMs + DAY_MS : -Infinity,
    ...agesMs.filter((ageMs) => ageMs < REFUND_MAY_FAIL_MS).map((ageMs) => lastMs + Math.max(DAY_MS, ageMs)),
  ].filter((atMs) => atMs > lastMs);
}

/** When the payments should next be read: to pay an operator, to try again, or in case a webhook was lost. */
export function nextLookAtMoney(booking: BookingRecord): Date | undefined {
  const times = accountsOf(booking).flatMap((account) => looksAt(booking, account));
  return times.length > 0 ? new Date(Math.min(...times)) : undefined;
}
