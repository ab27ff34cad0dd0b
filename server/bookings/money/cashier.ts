import type { Clock } from '../../clock';
import type { OperatorDirectory } from '../../operators/directory';
import { MODE_WORDS } from '../../pages/words';
import {
  type Gateway,
  GatewayRefusal,
  type Instruction,
  type NewPayment,
  type PaymentState,
} from '../../payments/gateway';
import type { Gateways } from '../../payments/gateways';
import type { LedgerEntry, Payment } from '../../storage/schema/payments';
import { type BookingRecord, legsOf, partOf } from '../record/record';
import type { MoneyStep } from '../record/steps';
import type { BookingStore } from '../record/store';
import type { BookingUrls } from '../urls';
import { isDisputed, paymentOf } from './ledger';
import { noteMovement, notePayment } from './notes';

/** All that a gateway is told of a booking: its reference, and each operator's name, modes and sum. */
function paymentMessage(booking: BookingRecord, { id, shares }: Payment, urls: BookingUrls): NewPayment {
  const lines = shares.map(({ partId, pence }) => {
    const part = partOf(booking, partId);
    const modes = new Set(legsOf(booking, part).map(({ mode }) => MODE_WORDS[mode]));
    return { name: `${[...modes].join(' and ')}, ${part.operatorName}`, pence };
  });
  return { id, bookingId: booking.id, reference: booking.reference, lines, returnUrl: urls.checkout(booking.id, id) };
}

/** Makes the calls that a booking owes its gateway. As with operators, no lock is held, and each is safe to repeat. */
export class Cashier {
  constructor(
    private readonly store: BookingStore,
    private readonly gateways: Gateways,
    private readonly operators: OperatorDirectory,
    private readonly urls: BookingUrls,
    private readonly clock: Clock,
  ) {}

  async take(booking: BookingRecord, step: MoneyStep): Promise<void> {
    const { kind, payment } = step;
    const { ref } = payment;
    if (kind === 'move') await this.move(booking, payment, step.entry.id);
    else if (kind === 'open' || !ref)
      await this.ask(booking, payment, (gateway) => gateway.open(paymentMessage(booking, payment, this.urls)));
    else await this.ask(booking, payment, (gateway) => gateway[kind](ref));
  }

  /** Asks how a payment stands, and gives the booking as it then is. */
  async read(booking: BookingRecord, payment: Payment): Promise<BookingRecord> {
    const { ref } = payment;
    return ref ? this.ask(booking, payment, (gateway) => gateway.read(ref)) : booking;
  }

  private async ask(
    { id }: BookingRecord,
    payment: Payment,
    call: (gateway: Gateway) => Promise<PaymentState>,
  ): Promise<BookingRecord> {
    const askedAt = this.clock.now();
    const state = await call(this.gateways.named(payment.gateway));
    return this.store.change(id, (booking, now) => notePayment(booking, payment.id, state, askedAt, now));
  }

  /** It reads first. An earlier try may have got through, longer ago than the gateway remembers. */
  private async move(seen: BookingRecord, seenPayment: Payment, entryId: string): Promise<void> {
    const booking = await this.read(seen, seenPayment);
    const payment = paymentOf(booking, seenPayment.id);
    const entry = payment.entries.find(({ id, status }) => id === entryId && status === 'owed');
    if (!entry || !payment.ref || isDisputed(payment)) return;
    try {
      const movement = await this.gateways
        .named(payment.gateway)
        .move(payment.ref, this.instructionFor(booking, entry));
      await this.store.change(booking.id, (current, now) =>
        noteMovement(current, paymentOf(current, payment.id), movement, now),
      );
    } catch (error) {
      if (!(error instanceof GatewayRefusal)) throw error;
      await this.store.change(booking.id, (current, now) => {
        const refused = paymentOf(current, payment.id).entries.find(
          ({ id, status }) => id === entryId && status === 'owed',
        );
        if (refused) Object.assign(refused, { status: 'failed', reason: error.message, at: now.toISOString() });
      });
    }
  }

  /** An operator's account is looked up each time, so that a wrong one can be mended in the network file. */
  private instructionFor(
    booking: BookingRecord,
    { id: entryId, kind, pence, partId, transferRef }: LedgerEntry,
  ): Instruction {
    if (kind === 'refund') return { kind, entryId, pence };
    if (transferRef) return { kind: 'reversal', entryId, pence, transferRef };
    const account = this.operators.hosted(partOf(booking, partId)).firm?.stripeAccount ?? null;
    return { kind: 'transfer', entryId, pence, account };
  }
}
