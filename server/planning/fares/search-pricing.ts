import type { Party } from '@/lib/domain/party';

import type { Pricing, RideOrder } from '../../routing/transit/pricing';
import type { Schedule } from '../../routing/transit/schedule';
import { type Basket, BasketMemo } from './basket-memo';
import { settled } from './best-wallets';
import { type Fares, RIDERS } from './fares';

/** One search's view of a memo, which numbers just the baskets that it meets. */
class SearchPricing implements Pricing {
  private readonly baskets: Basket[];
  private readonly numbers = new Map<Basket, number>();

  constructor(
    private readonly memo: BasketMemo,
    private readonly headcounts: readonly number[],
  ) {
    this.baskets = [memo.empty];
    this.numbers.set(memo.empty, 0);
  }

  add(
    basket: number,
    trip: number,
    fromPosition: number,
    toPosition: number,
    departAt: number,
    arriveAt: number,
  ): number {
    const ride = this.memo.kinds.kindOf(trip, fromPosition, toPosition, departAt, arriveAt);
    const next = this.memo.after(this.baskets[basket], ride);
    let number = this.numbers.get(next);
    if (number === undefined) {
      number = this.baskets.push(next) - 1;
      this.numbers.set(next, number);
    }
    return number;
  }

  isFlat(route: number): boolean {
    return this.memo.kinds.isFlat(route);
  }

  pence(basket: number): number {
    const { wallets } = this.baskets[basket];
    return this.headcounts.reduce((sum, count, rider) => sum + count * settled(wallets[rider]).pence, 0);
  }

  /** Whichever of `b`'s wallets turns out best, `a` can follow with the one of its own that is nearest. */
  worstGap(a: number, b: number): number {
    let total = 0;
    for (let rider = 0; rider < this.headcounts.length; rider++) {
      let worst = -Infinity;
      for (const theirs of this.baskets[b].wallets[rider]) {
        let nearest = Infinity;
        for (const ours of this.baskets[a].wallets[rider]) {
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
    let total = 0;
    for (let rider = 0; rider < this.headcounts.length; rider++) {
      let least = Infinity;
      for (const wallet of this.baskets[basket].wallets[rider]) {
        least = Math.min(least, this.memo.best[rider].floor(wallet, flatRides));
      }
      total += this.headcounts[rider] * least;
    }
    return total;
  }
}

const memosByFares = new WeakMap<Fares, Map<string, BasketMemo>>();

/** Prices for the router. Each rider on each ride with no known fare counts one `UNKNOWN_PENCE`. */
export function pricingFor(fares: Fares, schedule: Schedule, party: Party): (order: RideOrder) => Pricing {
  const riders = RIDERS.filter((rider) => party[rider] > 0);
  const headcounts = riders.map((rider) => party[rider]);
  const memos = memosByFares.get(fares) ?? new Map<string, BasketMemo>();
  memosByFares.set(fares, memos);
  return (order) => {
    const key = `${order} ${riders.join()}`;
    let memo = memos.get(key);
    if (!memo || memo.isFull) memos.set(key, (memo = new BasketMemo(fares, schedule, riders, order)));
    return new SearchPricing(memo, headcounts);
  };
}
