import { isNotNull, sql } from 'drizzle-orm';
import { Gauge, type Registry } from 'prom-client';

import type { Clock } from '../../clock';
import type { Takings } from '../../operators/hosted/statement';
import { bookingParts, bookings } from '../../storage/schema/bookings';
import type { BookingRecord, Part } from '../record/record';
import type { BookingStore } from '../record/store';
import { payoutOwedPence } from './balancing';
import { accountsOf, isDisputed, refundablePence, refundOwedPence, sumOf, transferredPence } from './ledger';

export interface Owing {
  reference: string;
  since: Date;
  refundPence: number;
  transferPence: number;
  reversalPence: number;
  disputes: number;
}

/** Every booking whose money has not come to rest, the oldest first. */
export async function allOwing(store: BookingStore): Promise<Owing[]> {
  const found: Owing[] = [];
  for await (const booking of store.each(isNotNull(bookings.owingSince))) {
    const payouts = accountsOf(booking).map((account) => payoutOwedPence(booking, account));
    found.push({
      reference: booking.reference,
      since: booking.owingSince ?? booking.updatedAt,
      refundPence: sumOf(booking.parts, (part) => refundOwedPence(booking, part)),
      transferPence: sumOf(payouts, (pence) => Math.max(0, pence)),
      reversalPence: sumOf(payouts, (pence) => Math.max(0, -pence)),
      disputes: booking.payments.filter(isDisputed).length,
    });
  }
  return found.sort((a, b) => a.since.getTime() - b.since.getTime());
}

export function takingsOf(booking: BookingRecord, part: Part): Takings {
  const { paidTo, paidPence, refundedPence } = part;
  const givenBackPence =
    paidTo === 'operator' ? refundedPence + refundOwedPence(booking, part) : paidPence - refundablePence(booking, part);
  return { paidPence, givenBackPence, transferredPence: sumOf(accountsOf(booking, part), transferredPence) };
}

export async function takingsOfOrders(store: BookingStore, orderIds: string[]): Promise<Map<string, Takings>> {
  const takings = new Map<string, Takings>();
  const withOrder = sql`${bookings.id} in
    (select ${bookingParts.bookingId} from ${bookingParts} where ${bookingParts.id} = any(${sql.param(orderIds)}::uuid[]))`;
  for await (const booking of store.each(withOrder)) {
    for (const part of booking.parts) takings.set(part.id, takingsOf(booking, part));
  }
  return takings;
}

/** Each is for all instances together, and is NaN while the database can't be reached. */
export function registerMoneyMetrics(registry: Registry, store: BookingStore, clock: Clock): void {
  let reading: Promise<Owing[]> | undefined;
  const gauge = (name: string, help: string, measure: (owing: Owing[]) => number): void => {
    const metric: Gauge = new Gauge({
      name: `forthway_${name}`,
      help,
      registers: [registry],
      async collect() {
        reading ??= allOwing(store).finally(() => (reading = undefined));
        metric.set(await reading.then(measure, () => NaN));
      },
    });
  };
  gauge('refunds_owed_pence', 'Owed to travellers, and not yet refunded', (all) =>
    sumOf(all, (one) => one.refundPence),
  );
  gauge('oldest_refund_owed_seconds', 'How long the oldest such booking has waited', (all) => {
    const oldest = all.find(({ refundPence }) => refundPence > 0);
    return oldest ? (clock.now().getTime() - oldest.since.getTime()) / 1000 : 0;
  });
  gauge('transfers_owed_pence', 'Due to operators, and not yet sent', (all) => sumOf(all, (one) => one.transferPence));
  gauge('reversals_owed_pence', 'Due back from operators', (all) => sumOf(all, (one) => one.reversalPence));
  gauge('open_disputes', 'Card payments in dispute', (all) => sumOf(all, (one) => one.disputes));
}
