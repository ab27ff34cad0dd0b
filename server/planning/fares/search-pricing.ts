import type { Party } from '@/lib/domain/party';

import type { Pricing, RideOrder } from '../../routing/transit/pricing';
import type { Schedule } from '../../routing/transit/schedule';
import { BestWallets, settled } from './best-wallets';
import { FareBook } from './fare-book';
import type { FareRide } from './fare-ride';
import { type Fares, type Rider, RIDERS } from './fares';
import { RideKinds } from './ride-kinds';
import { mirrored, mirroredRide, withoutLongLimits } from './search-fares';
import type { Wallet } from './wallet';

/** Past this many steps, a memo is dropped before the next search. */
const MAX_REMEMBERED = 50_000;

/** The best wallets of each kind of rider in the party, after some rides. */
interface Basket {
  wallets: (readonly Wallet[])[];
  next: Map<FareRide, Basket>;
}

/** Baskets and the steps between them, kept from one search to the next. They hold for any numbers of these riders. */
class BasketMemo {
  readonly best: BestWallets[];
  readonly kinds: RideKinds;
  readonly empty: Basket;
  private readonly baskets = new Map<string, Basket>();
  private steps = 0;

  constructor(published: Fares, schedule: Schedule, riders: readonly Rider[], order: RideOrder) {
    const isMirrored = order === 'last_to_first';
    const fares = withoutLongLimits(published);
    const seen = isMirrored ? mirrored(fares) : fares;
    this.best = riders.map((rider) => new BestWallets(new FareBook(seen, rider, isMirrored)));
    this.kinds = new RideKinds(fares, schedule, isMirrored ? mirroredRide : (ride) => ride);
    this.empty = this.intern(riders.map(() => BestWallets.AT_START));
  }

  get isFull(): boolean {
    return this.steps + this.kinds.count > MAX_REMEMBERED;
  }

  after(basket: Basket, ride: FareRide): Basket {
    let next = basket.next.get(ride);
    if (!next) {
      next = this.intern(this.best.map((best, rider) => best.after(basket.wallets[rider], ride, 0)));
      basket.next.set(ride, next);
      this.steps++;
    }
    return next;
  }

  private intern(wallets: Basket['wallets']): Basket {
    const key = JSON.stringify(wallets.map((own) => own.map(({ pence, held, open }) => [pence, held, open])));
    const basket = this.baskets.get(key) ?? { wallets, next: new Map<FareRide, Basket>() };
    this.baskets.set(key, basket);
    return basket;
  }
}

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

  floor(basket: number, rides: number): number {
    let total = 0;
    for (let rider = 0; rider < this.headcounts.length; rider++) {
      let least = Infinity;
      for (const wallet of this.baskets[basket].wallets[rider]) {
        least = Math.min(least, this.memo.best[rider].floor(wallet, rides));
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
