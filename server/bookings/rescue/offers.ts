import type { QuotedLeg } from '@/lib/domain/booking/booking';
import { knownPricePence } from '@/lib/domain/journey/totals';

import type { OperatorDirectory } from '../../operators/directory';
import { OperatorRefusal, OperatorSilence } from '../../operators/seller';
import { mostRefundPence } from '../money/ledger';
import { trimMessage } from '../orders/messages';
import { atFirmPrices } from '../quote';
import type { BookingRecord, Part } from '../record/record';

/** What giving up a part, or some of its legs, would come to. */
export interface Deal {
  /** Null if its operator won't take them back, and the part stands as it is. */
  refundPence: number | null;
  /** Its operator gave no answer. */
  isUnasked: boolean;
  /** What would be left of it, at the prices that it would then have. */
  kept: QuotedLeg[];
}

export const REFUSED: Deal = { refundPence: null, isUnasked: false, kept: [] };

/** What operators with their own checkouts would give back. Each question is asked once. */
export class Offers {
  private readonly asked = new Map<string, Promise<Deal>>();

  constructor(
    private readonly operators: OperatorDirectory,
    private readonly booking: BookingRecord,
  ) {}

  /** For all of a part but `kept`, which has Forthway's own prices for those legs. */
  for(part: Part, kept: QuotedLeg[]): Promise<Deal> {
    const question = JSON.stringify([part.id, kept]);
    const deal = this.asked.get(question) ?? this.ask(part, kept);
    this.asked.set(question, deal);
    return deal;
  }

  /**
   * One operator's silence must not strand the traveller. It is asked to cancel all the same, for whatever it gives.
   * It is never asked to trim, which it may not know how to do.
   */
  private async ask(part: Part, kept: QuotedLeg[]): Promise<Deal> {
    try {
      return await (kept.length === 0 ? this.toCancel(part) : this.toTrim(part, kept));
    } catch (error) {
      if (error instanceof OperatorRefusal) return REFUSED;
      if (error instanceof OperatorSilence)
        return { refundPence: kept.length === 0 ? 0 : null, isUnasked: true, kept: [] };
      throw error;
    }
  }

  private async toCancel(part: Part): Promise<Deal> {
    const { refundPence } = await this.operators.client(part).refundOffer(part.id, 'disruption');
    return { refundPence: Math.min(refundPence, mostRefundPence(this.booking, part)), isUnasked: false, kept: [] };
  }

  private async toTrim(part: Part, wanted: QuotedLeg[]): Promise<Deal> {
    const prices = await this.operators.client(part).quoteTrim(part.id, trimMessage(wanted));
    const kept = prices && atFirmPrices(wanted, prices, part.sellerId);
    if (!kept || knownPricePence(kept) > part.pricePence) return REFUSED;
    const heldPence = Math.min(part.pricePence, part.paidPence - part.refundedPence);
    return { refundPence: Math.max(0, heldPence - knownPricePence(kept)), isUnasked: false, kept };
  }
}
