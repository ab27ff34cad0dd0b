import type { RideOrder } from '../../routing/transit/pricing';
import type { Schedule } from '../../routing/transit/schedule';
import { BestWallets } from './best-wallets';
import { FareBook } from './fare-book';
import type { FareRide } from './fare-ride';
import type { Fares, Rider } from './fares';
import { RideKinds } from './ride-kinds';
import { mirrored, mirroredRide, withoutLongLimits } from './search-fares';
import type { Wallet } from './wallet';

/** Past this many steps, a memo is dropped before the next search. */
const MAX_REMEMBERED = 100_000;
const MANY_PRICES = 400;

/** The best wallets of each kind of rider in the party, after some rides. */
export interface Basket {
  wallets: (readonly Wallet[])[];
  next: Map<FareRide, Basket>;
}

/** Baskets and the steps between them, kept from one search to the next. They hold for any numbers of these riders. */
export class BasketMemo {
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
      next = this.intern(
        this.best.map((best, rider) =>
          withoutSplitTickets(best.book.fares, best.after(basket.wallets[rider], ride, 0)),
        ),
      );
      basket.next.set(ride, next);
      this.steps++;
    }
    return next;
  }

  private intern(wallets: Basket['wallets']): Basket {
    const key = wallets.map((own) => own.map(keyOf).join(';')).join('|');
    const basket = this.baskets.get(key) ?? { wallets, next: new Map<FareRide, Basket>() };
    this.baskets.set(key, basket);
    return basket;
  }
}

function keyOf({ pence, held, open }: Wallet): string {
  let key = `${pence}`;
  for (const { group, departAt, arriveAt, transfers, refundPence } of held) {
    key += ` ${group} ${departAt} ${arriveAt} ${transfers} ${refundPence}`;
  }
  if (!open) return key;
  const { tickets, from, through, rides, departAt, arriveAt } = open;
  return `${key}/${tickets.join()} ${from.place} ${from.timeframes.join()} ${through.join()} ${rides} ${departAt} ${arriveAt}`;
}

/**
 * On a railway with fares between every two stations, each change could start another through ticket, and the ways
 * to split a journey outnumber the ways to make it. There the search follows only the ticket that began first.
 */
function withoutSplitTickets({ tickets }: Fares, wallets: Wallet[]): Wallet[] {
  const isWide = ({ open }: Wallet): boolean =>
    open !== null && open.tickets.some((ticket) => tickets[ticket].prices.size > MANY_PRICES);
  const first = wallets.find(isWide);
  return first ? wallets.filter((wallet) => wallet === first || !isWide(wallet)) : wallets;
}
