import type { FareBook } from '../tickets/fare-book';
import type { FareState } from '../tickets/fare-state';
import type { FareLeg } from '../tickets/leg';
import type { ThroughTickets } from './through-tickets';

/** The least that things can cost one kind of rider, whatever the hour or the route. */
export class PriceFloors {
  private readonly byTariff: (number | undefined)[] = [];
  private readonly byGroup = new Map<number, number>();

  constructor(
    readonly book: FareBook,
    private readonly through: ThroughTickets,
  ) {}

  /** What a fare state can come to, after any further rides. */
  ofState({ pence, held, open }: FareState): number {
    let floor = pence + (open ? Math.min(...open.tariffs.map((tariff) => this.ofOpenLeg(tariff, open))) : 0);
    for (const { group, refundPence } of held) floor -= Math.max(0, refundPence - this.toReplace(group));
    return floor;
  }

  /** Where rides come last to first, a pass is given back only to be bought again on an earlier ride. */
  private toReplace(group: number): number {
    const { book } = this;
    if (!book.entitlement(group)?.isPass) return 0;
    let least = this.byGroup.get(group);
    if (least !== undefined) return least;
    const own = book.fares.tariffs.flatMap((each, tariff) => (each.group === group ? this.ofRows(tariff) : []));
    this.byGroup.set(group, (least = Math.min(...own)));
    return least;
  }

  private ofOpenLeg(tariff: number, leg: FareLeg): number {
    if (!this.book.fares.tariffs[tariff].isRailway) return this.ofTariff(tariff);
    return leg.changes.length > 0 ? this.through.reachOf(tariff, leg).leastPence : 0;
  }

  private ofTariff(tariff: number): number {
    const { group } = this.book.fares.tariffs[tariff];
    const isReplaceable = this.book.isTransferredTo(group) || this.book.entitlement(group)?.isRefundable;
    return isReplaceable ? 0 : this.ofRows(tariff);
  }

  private ofRows(tariff: number): number {
    const { firstRow, endRow } = this.book.fares.tariffs[tariff];
    let least = this.byTariff[tariff];
    if (least !== undefined) return least;
    least = Infinity;
    for (let row = firstRow; row < endRow; row++) least = Math.min(least, this.book.leastPence(row, false));
    return (this.byTariff[tariff] = least);
  }
}
