import type { Party } from '@/lib/domain/party';

import type { Pricing, RideOrder } from '../../routing/transit/pricing';
import type { Schedule } from '../../routing/transit/schedule';
import { type Fares, RIDERS } from './fares';
import { type Prospect, ProspectMemo } from './prospects';

/** One search's view of a memo. A basket is a prospect and a price so far, numbered as the search meets it. */
class SearchPricing implements Pricing {
  /** By basket. */
  private readonly prospects: Prospect[] = [];
  private readonly paidPence: number[] = [];
  private readonly baskets = new Map<Prospect, Map<number, number>>();

  constructor(
    private readonly memo: ProspectMemo,
    private readonly headcounts: readonly number[],
  ) {
    this.basketOf(memo.empty, 0);
  }

  add(
    basket: number,
    trip: number,
    fromPosition: number,
    toPosition: number,
    departAt: number,
    arriveAt: number,
  ): number {
    const { memo, headcounts } = this;
    const step = memo.step(
      this.prospects[basket],
      memo.kinds.kindOf(trip, fromPosition, toPosition, departAt, arriveAt),
    );
    let pence = this.paidPence[basket];
    for (let rider = 0; rider < headcounts.length; rider++) pence += headcounts[rider] * step.pence[rider];
    return this.basketOf(step.prospect, pence);
  }

  private basketOf(prospect: Prospect, pence: number): number {
    let byPence = this.baskets.get(prospect);
    if (!byPence) this.baskets.set(prospect, (byPence = new Map<number, number>()));
    let basket = byPence.get(pence);
    if (basket === undefined) {
      this.prospects.push(prospect);
      byPence.set(pence, (basket = this.paidPence.push(pence) - 1));
    }
    return basket;
  }

  isFlat(route: number): boolean {
    return this.memo.kinds.isFlat(route);
  }

  pence(basket: number): number {
    return this.paidPence[basket];
  }

  /** Whichever of `b`'s wallets turns out best, `a` can follow with the one of its own that is nearest. */
  worstGap(a: number, b: number): number {
    let total = this.paidPence[a] - this.paidPence[b];
    for (let rider = 0; rider < this.headcounts.length; rider++) {
      let worst = -Infinity;
      for (const theirs of this.prospects[b].wallets[rider]) {
        let nearest = Infinity;
        for (const ours of this.prospects[a].wallets[rider]) {
          nearest = Math.min(nearest, this.memo.best[rider].worstGap(ours, theirs));
        }
        if (nearest === Infinity) return Infinity;
        worst = Math.max(worst, nearest);
      }
      total += this.headcounts[rider] * worst;
    }
    return total;
  }

  floor(basket: number, flatRides: number): number {
    let total = this.paidPence[basket];
    for (let rider = 0; rider < this.headcounts.length; rider++) {
      let least = Infinity;
      for (const wallet of this.prospects[basket].wallets[rider]) {
        least = Math.min(least, this.memo.best[rider].floor(wallet, flatRides));
      }
      total += this.headcounts[rider] * least;
    }
    return total;
  }
}

const memosByFares = new WeakMap<Fares, Map<string, ProspectMemo>>();

/** Prices for the router. Each rider on each ride with no known fare counts one `UNKNOWN_PENCE`. */
export function pricingFor(fares: Fares, schedule: Schedule, party: Party): (order: RideOrder) => Pricing {
  const riders = RIDERS.filter((rider) => party[rider] > 0);
  const headcounts = riders.map((rider) => party[rider]);
  const memos = memosByFares.get(fares) ?? new Map<string, ProspectMemo>();
  memosByFares.set(fares, memos);
  return (order) => {
    const key = `${order} ${riders.join()}`;
    let memo = memos.get(key);
    if (!memo || memo.isFull) memos.set(key, (memo = new ProspectMemo(fares, schedule, riders, order)));
    return new SearchPricing(memo, headcounts);
  };
}
