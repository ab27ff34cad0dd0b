import type { OperatorDirectory } from '../../operators/directory';
import type { Traveller } from '../../operators/protocol';
import { OperatorRefusal, OperatorSilence, type OrderState } from '../../operators/seller';
import { GatewaySilence } from '../../payments/gateway';
import type { StorageLog } from '../../storage/database';
import type { Cashier } from '../money/cashier';
import { type BookingRecord, isOwned, type OwnedBooking, type Part, partOf } from '../record/record';
import { noteOrder } from '../record/states';
import { allOwed, type Step, stepKey, stepsOwed } from '../record/steps';
import type { BookingStore } from '../record/store';
import type { BookingUrls } from '../urls';
import { holdMessage, hostedHoldMessage, travellerMessage, trimMessage } from './messages';
import { offerMessage, recordNeedsOffered } from './offer';

/** Makes the calls that a booking owes. No lock is held during a call, and each is safe to repeat. */
export class Settler {
  constructor(
    private readonly store: BookingStore,
    private readonly operators: OperatorDirectory,
    private readonly cashier: Cashier,
    private readonly urls: BookingUrls,
    private readonly log: StorageLog,
  ) {}

  /** Tries once each call that is owed, and each that those lead to. Says whether nothing is left. */
  async settle(id: string): Promise<boolean> {
    const tried = new Set<string>();
    for (let found; (found = await this.store.find(id));) {
      const booking = found;
      const owed = allOwed(booking);
      const untried = owed.filter((step) => !tried.has(stepKey(step)));
      if (untried.length === 0) return owed.length === 0;
      for (const step of untried) tried.add(stepKey(step));
      await Promise.all(
        untried.map((step) =>
          this.attempt('part' in step ? this.take(booking, step) : this.cashier.take(booking, step)),
        ),
      );
    }
    return true;
  }

  /** Asks how the parts' orders stand, in case a callback was lost. Says whether all answered. */
  async refresh(parts: Part[]): Promise<boolean> {
    const refreshOne = async (part: Part): Promise<void> => {
      const order = await this.operators.seller(part).order(part.id);
      if (order.version > part.version) await this.note(part, order);
    };
    const asked = parts.filter((part) => part.status).map((part) => this.attempt(refreshOne(part)));
    return (await Promise.all(asked)).every(Boolean);
  }

  /** Asks whether the card has been given yet. */
  async refreshPayments(booking: BookingRecord): Promise<void> {
    const open = booking.payments.filter(({ status }) => status === 'open');
    await Promise.all(open.map((payment) => this.attempt(this.cashier.read(booking, payment))));
  }

  /** A hosted order's callback. */
  async hearOf(orderId: string): Promise<void> {
    const part = await this.store.findPart(orderId);
    if (!part) return;
    await this.refresh([part]);
    await this.settle(part.bookingId);
  }

  private async attempt(call: Promise<unknown>): Promise<boolean> {
    try {
      await call;
      return true;
    } catch (error) {
      const isSilence = error instanceof OperatorSilence || error instanceof GatewaySilence;
      if (!isSilence && !(error instanceof OperatorRefusal)) throw error;
      const reason = isSilence ? error.message : 'a 409 where the protocol allows none';
      this.log.warn({ reason }, `${error instanceof GatewaySilence ? 'a gateway' : 'an operator'}’s answer is unknown`);
      return false;
    }
  }

  private async take(booking: BookingRecord, { kind, part }: Step): Promise<void> {
    const seller = this.operators.seller(part);
    switch (kind) {
      case 'hold':
        return isOwned(booking) ? this.hold(booking, part) : undefined;
      case 'offer':
        return isOwned(booking) ? this.offer(booking, part) : undefined;
      case 'commit':
        return this.disclose({ kind, part }, (traveller) => seller.commit(part.id, traveller));
      case 'update_traveller':
        return this.disclose({ kind, part }, (traveller) => seller.updateTraveller(part.id, traveller));
      case 'release':
        return this.note(part, await seller.release(part.id));
      case 'cancel':
        return this.cancel(part);
      case 'trim':
        return this.trim(part);
      case 'erase_traveller':
        await seller.eraseTraveller(part.id);
        await this.store.change(part.bookingId, (current) => (partOf(current, part.id).erasedByOperator = true));
    }
  }

  private async hold(booking: OwnedBooking, part: Part): Promise<void> {
    const order = await (part.paidTo === 'operator'
      ? this.operators.client(part).hold(part.id, holdMessage(booking, part, this.urls))
      : this.operators.hosted(part).hold(part.id, hostedHoldMessage(booking, part)));
    await this.note(part, order);
  }

  private async offer(booking: OwnedBooking, part: Part): Promise<void> {
    const [seller, offer] = [this.operators.hosted(part), offerMessage(booking, part)];
    if (offer.assistance.length > 0 && !seller.firm?.acceptsAutomatically) {
      await this.store.change(booking.id, (current, now) => recordNeedsOffered(partOf(current, part.id), offer, now));
    }
    await this.note(part, await seller.offer(part.id, offer));
  }

  private async trim(part: Part): Promise<void> {
    const order = await (part.paidTo === 'operator'
      ? this.operators.client(part).trim(part.id, trimMessage(part.legs, part.pricePence))
      : this.operators.hosted(part).trim(part.id, part.legs));
    await this.note(part, order);
  }

  private async cancel(part: Part): Promise<void> {
    if (!part.cancelRequest) return;
    const { refundPence, requestedAt, cause } = part.cancelRequest;
    const request = { refundPence, requestedAt, cause: cause === 'disruption' ? cause : undefined };
    try {
      await this.note(part, await this.operators.seller(part).cancel(part.id, request));
    } catch (error) {
      if (!(error instanceof OperatorRefusal)) throw error;
      await this.store.change(part.bookingId, (booking) => {
        const current = partOf(booking, part.id);
        // The traveller may have asked again since, and that request deserves its own answer.
        if (current.cancelRequest?.requestedAt !== part.cancelRequest?.requestedAt) return;
        Object.assign(current, { cancelRequest: null, cancelRefusal: isOwned(booking) ? error.message : null });
      });
    }
  }

  /** Personal details are put on record before they are sent, and go only if the step is still owed under the lock. */
  private async disclose(
    { kind, part }: Step,
    send: (traveller: Traveller) => Promise<OrderState | void>,
  ): Promise<void> {
    let traveller: Traveller | undefined;
    await this.store.change(part.bookingId, (booking, now) => {
      const step = stepsOwed(booking).find((owed) => owed.kind === kind && owed.part.id === part.id);
      const disclosure = step?.part.disclosures.at(-1);
      if (!step || !disclosure?.contact || !isOwned(booking)) return;
      disclosure.sentAt ??= now.toISOString();
      traveller = travellerMessage(booking, step.part, disclosure.contact, disclosure.version);
    });
    if (!traveller) return;

    const { version } = traveller;
    const order = await send(traveller);
    await this.store.change(part.bookingId, (booking, now) => {
      if (order) noteOrder(booking, order);
      const disclosure = partOf(booking, part.id).disclosures.find((sent) => sent.version === version);
      if (disclosure) disclosure.deliveredAt ??= now.toISOString();
    });
  }

  private async note(part: Part, order: OrderState): Promise<void> {
    await this.store.change(part.bookingId, (booking) => noteOrder(booking, order));
  }
}
