import { isDeepStrictEqual } from 'node:util';

import { isClosed } from '../../operators/protocol';
import type { Database } from '../../storage/database';
import { type BookingRecord, currentParts, openParts, type Part, partOf } from './record';

/** It holds no personal data, so it can be a job's. */
export type BookingEvent = { bookingId: string } & (
  | { type: 'confirmed' | 'cancelled' | 'failed' | 'expired' | 'refund_failed' | 'rescued' | 'rescue_failed' }
  | { type: 'changed' | 'part_cancelled'; partId: string }
  | { type: 'refunded'; partId: string; pence: number }
);

/** Called once for each event, inside the change's transaction, so it only queues work. An `Enqueue` is one. */
export type Follower = (tx: Database, event: BookingEvent) => Promise<void>;

function arrangements({ tickets, movedPickups, notice, disclosures }: Part): unknown[] {
  return [tickets, movedPickups, notice, disclosures.at(-1)?.version];
}

/** A refund that is withdrawn or refused never left, and is no news to the traveller. */
export function bouncedRefunds({ payments }: BookingRecord): number {
  const entries = payments.flatMap((payment) => payment.entries);
  return entries.filter(({ kind, status, ref }) => kind === 'refund' && status === 'failed' && ref).length;
}

export function* eventsBetween(before: BookingRecord, after: BookingRecord): Generator<BookingEvent> {
  const bookingId = after.id;
  for (const was of before.parts) {
    const [part, about] = [partOf(after, was.id), { bookingId, partId: was.id }];
    if (before.status === 'confirmed' && openParts(before).includes(was) && currentParts(after).includes(part)) {
      // Erasure alters the arrangements too, and is not news.
      const isChanged = after.contact && !isDeepStrictEqual(arrangements(was), arrangements(part));
      if (isClosed(part.status)) yield { type: 'part_cancelled', ...about };
      else if (isChanged) yield { type: 'changed', ...about };
    }
    const pence = part.refundedPence - was.refundedPence;
    if (pence > 0) yield { type: 'refunded', ...about, pence };
  }
  for (const [index, { status }] of after.rescues.entries()) {
    const isNews = status !== 'pending' && status !== before.rescues[index]?.status;
    if (isNews) yield { type: status === 'made' ? 'rescued' : 'rescue_failed', bookingId };
  }
  if (bouncedRefunds(after) > bouncedRefunds(before)) yield { type: 'refund_failed', bookingId };
  if (after.status !== before.status && after.status !== 'pending') yield { type: after.status, bookingId };
}
