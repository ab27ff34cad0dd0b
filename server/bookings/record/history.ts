import { dayAndTime, pounds } from '../../pages/words';
import type { LedgerEntry, Payment } from '../../storage/schema/payments';
import { totalOf } from '../money/ledger';
import { type BookingRecord, type Part, partOf } from './record';

// A booking's history outlives its account, so it is written from states and sums, and never from anyone's own words.

export function entryWords(booking: BookingRecord, { kind, pence, partId, status, ref, reason }: LedgerEntry): string {
  const what = `${kind} of ${pounds(pence)} for ${partOf(booking, partId).operatorName}`;
  const outcome =
    kind === 'chargeback' ? { owed: '', pending: 'disputed', made: 'lost', failed: 'won' }[status] : status;
  const details = [ref, reason].filter(Boolean).join(', ');
  return `${what[0].toUpperCase()}${what.slice(1)}: ${outcome}${details && ` (${details})`}`;
}

export function paymentWords(payment: Payment): string {
  return `Payment of ${pounds(totalOf(payment))}: ${payment.status}${payment.ref ? ` (${payment.gateway} ${payment.ref})` : ''}`;
}

function* partLines(was: Part | undefined, part: Part): Generator<string> {
  if (part.cancelRequest && !was?.cancelRequest)
    yield `asked to cancel, refunding ${pounds(part.cancelRequest.refundPence)}`;
  if (part.cancelRefusal && !was?.cancelRefusal) yield 'refused to cancel';
  if (part.status !== (was?.status ?? null)) {
    yield `order ${part.status}${part.status === 'offered' && part.answerBy ? `, to answer by ${dayAndTime(part.answerBy)}` : ''}`;
  }
  if (!was) return;
  if (part.paidTo === 'operator') {
    if (part.paidPence > was.paidPence) yield `took ${pounds(part.paidPence - was.paidPence)} on its own checkout`;
    if (part.refundedPence > was.refundedPence) yield `refunded ${pounds(part.refundedPence - was.refundedPence)}`;
  }
  if (JSON.stringify(part.movedPickups) !== JSON.stringify(was.movedPickups)) yield 'moved a pickup';
  const [had, has] = [was, part].map(({ disclosures }) => disclosures.findLast(({ deliveredAt }) => deliveredAt));
  if (has && has.id !== had?.id) yield `was given: ${has.fields.join(', ').replace('_', ' ')}`;
  if (part.erasedByOperator && !was.erasedByOperator) yield 'erased the traveller’s details';
}

export function* historyBetween(before: BookingRecord, after: BookingRecord): Generator<string> {
  const paymentsBefore = new Map(before.payments.map((payment) => [payment.id, payment]));
  for (const payment of after.payments) {
    if (payment.status !== paymentsBefore.get(payment.id)?.status) yield paymentWords(payment);
  }
  for (const part of after.parts) {
    for (const line of partLines(
      before.parts.find(({ id }) => id === part.id),
      part,
    ))
      yield `${part.operatorName}: ${line}`;
  }
  for (const [index, { status, buys }] of after.rescues.entries()) {
    if (status === before.rescues[index]?.status) continue;
    yield `Rescue ${status}`;
    for (const { partId, carriedPence } of status === 'made' ? buys : []) {
      if (carriedPence > 0) yield `${pounds(carriedPence)} carried over to ${partOf(after, partId).operatorName}`;
    }
  }
  if (after.status !== before.status) yield `Booking ${after.status}`;
  const statuses = new Map(before.payments.flatMap(({ entries }) => entries.map(({ id, status }) => [id, status])));
  for (const entry of after.payments.flatMap(({ entries }) => entries)) {
    if (entry.status !== statuses.get(entry.id)) yield entryWords(after, entry);
  }
}
