import type { Party } from '@/lib/domain/journey/party';

import { type Fares, RIDERS } from '../../model/fares';
import type { Schedule } from '../../model/schedule';
import type { Pricing, RideOrder } from '../../routing/transit/pricing';
import { type FareNode, FareGraph } from './fare-graph';

/** One search's view of a memo. A basket is a node and a price so far, numbered as the search meets it. */
class SearchPricing implements Pricing {
  /** By basket. */
  private readonly nodes: FareNode[] = [];
  private readonly paidPence: number[] = [];
  private readonly baskets = new Map<FareNode, Map<number, number>>();

  constructor(
    private readonly memo: FareGraph,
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
    const step = memo.step(this.nodes[basket], memo.kinds.kindOf(trip, fromPosition, toPosition, departAt, arriveAt));
    let pence = this.paidPence[basket];
    for (let rider = 0; rider < headcounts.length; rider++) pence += headcounts[rider] * step.pence[rider];
    return this.basketOf(step.node, pence);
  }

  private basketOf(node: FareNode, pence: number): number {
    let byPence = this.baskets.get(node);
    if (!byPence) this.baskets.set(node, (byPence = new Map<number, number>()));
    let basket = byPence.get(pence);
    if (basket === undefined) {
      this.nodes.push(node);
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

  /** Whichever of `b`'s fare states turns out best, `a` can follow with the one of its own that is nearest. */
  worstGap(a: number, b: number): number {
    let total = this.paidPence[a] - this.paidPence[b];
    for (let rider = 0; rider < this.headcounts.length; rider++) {
      let worst = -Infinity;
      for (const theirs of this.nodes[b].states[rider]) {
        let nearest = Infinity;
        for (const ours of this.nodes[a].states[rider]) {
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
      for (const state of this.nodes[basket].states[rider]) {
        least = Math.min(least, this.memo.best[rider].floor(state, flatRides));
      }
      total += this.headcounts[rider] * least;
    }
    return total;
  }
}

const memosByFares = new WeakMap<Fares, Map<string, FareGraph>>();

/** Prices for the router. Each rider on each ride with no known fare counts one `UNKNOWN_PENCE`. */
export function pricingFor(fares: Fares, schedule: Schedule, party: Party): (order: RideOrder) => Pricing {
  const riders = RIDERS.filter((rider) => party[rider] > 0);
  const headcounts = riders.map((rider) => party[rider]);
  const memos = memosByFares.get(fares) ?? new Map<string, FareGraph>();
  memosByFares.set(fares, memos);
  return (order) => {
    const key = `${order} ${riders.join()}`;
    let memo = memos.get(key);
    if (!memo || memo.isFull) memos.set(key, (memo = new FareGraph(fares, schedule, riders, order)));
    return new SearchPricing(memo, headcounts);
  };
}
