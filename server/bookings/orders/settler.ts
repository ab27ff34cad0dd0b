import { OperatorRefusal, OperatorSilence } from '../../operators/client';
import type { OperatorDirectory } from '../../operators/directory';
import type { Order, Traveller } from '../../operators/protocol';
import type { StorageLog } from '../../storage/database';
import { type BookingRecord, isOwned, type Part, partOf } from '../record/record';
import { noteOrder } from '../record/states';
import { type Step, stepKey, stepsOwed } from '../record/steps';
import type { BookingStore } from '../record/store';
import type { BookingUrls } from '../urls';
import { holdMessage, travellerMessage } from './messages';

/** Makes the calls that a booking owes its operators. No lock is held during a call, and each is safe to repeat. */
export class Settler {
  constructor(
    private readonly store: BookingStore,
    private readonly operators: OperatorDirectory,
    private readonly urls: BookingUrls,
    private readonly log: StorageLog,
  ) {}

  /** Tries once each call that is owed, and each that those lead to. Says whether nothing is left. */
  async settle(id: string): Promise<boolean> {
    const tried = new Set<string>();
    for (let booking; (booking = await this.store.find(id));) {
      const owed = stepsOwed(booking);
      const untried = owed.filter((step) => !tried.has(stepKey(step)));
      if (untried.length === 0) return owed.length === 0;
      for (const step of untried) tried.add(stepKey(step));
      const current = booking;
      await Promise.all(untried.map((step) => this.attempt(() => this.take(current, step))));
    }
    return true;
  }

  /** Asks how the parts' orders stand, in case a callback was lost. */
  async refresh(parts: Part[]): Promise<void> {
    const refreshOne = async (part: Part): Promise<void> => {
      const order = await this.operators.seller(part.sellerId).order(part.id);
      if (order.version > part.version) await this.note(part, order);
    };
    await Promise.all(parts.filter((part) => part.status).map((part) => this.attempt(() => refreshOne(part))));
  }

  private async attempt(call: () => Promise<void>): Promise<void> {
    try {
      await call();
    } catch (error) {
      if (!(error instanceof OperatorSilence || error instanceof OperatorRefusal)) throw error;
      const reason = error instanceof OperatorSilence ? error.message : 'a 409 where the protocol allows none';
      this.log.warn({ reason }, 'an operator’s answer is unknown');
    }
  }

  private async take(booking: BookingRecord, { kind, part }: Step): Promise<void> {
    const seller = this.operators.seller(part.sellerId);
    switch (kind) {
      case 'hold':
        if (!isOwned(booking)) return;
        return this.note(part, await seller.hold(part.id, holdMessage(booking, part, this.urls)));
      case 'commit':
        return this.disclose({ kind, part }, (traveller) => seller.commit(part.id, traveller));
      case 'update_traveller':
        return this.disclose({ kind, part }, (traveller) => seller.updateTraveller(part.id, traveller));
      case 'release':
        return this.note(part, await seller.release(part.id));
      case 'cancel':
        return this.cancel(part);
      case 'erase_traveller':
        await seller.eraseTraveller(part.id);
        await this.store.change(part.bookingId, (current) => (partOf(current, part.id).erasedByOperator = true));
    }
  }

  private async cancel(part: Part): Promise<void> {
    if (!part.cancelRequest) return;
    try {
      await this.note(part, await this.operators.seller(part.sellerId).cancel(part.id, part.cancelRequest));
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
  private async disclose({ kind, part }: Step, send: (traveller: Traveller) => Promise<Order | void>): Promise<void> {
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

  private async note(part: Part, order: Order): Promise<void> {
    await this.store.change(part.bookingId, (booking) => noteOrder(booking, order));
  }
}
