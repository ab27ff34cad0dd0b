import type { RideOrder } from '../../routing/transit/pricing';
import type { Schedule } from '../../routing/transit/schedule';
import { BestWallets, settled } from './best-wallets';
import { FareBook } from './fare-book';
import type { FareRide } from './fare-ride';
import type { Fares, Rider } from './fares';
import { RideKinds } from './ride-kinds';
import { mirrored, mirroredRide, withoutLongLimits } from './search-fares';
import type { Wallet } from './wallet';

/** Past this many steps, a memo is dropped before the next search. */
const MAX_REMEMBERED = 100_000;
const MANY_PRICES = 400;

/**
 * The best wallets of each kind of rider after some rides, less what the cheapest of them has paid. What comes next
 * does not depend on that sum, so journeys of many different prices share one prospect.
 */
export interface Prospect {
  wallets: (readonly Wallet[])[];
  steps: Map<FareRide, Step>;
}

export interface Step {
  prospect: Prospect;
  /** By kind of rider: what the ride adds to the price. */
  pence: number[];
}

/** Prospects and the steps between them, kept from one search to the next. They hold for any numbers of these riders. */
export class ProspectMemo {
  readonly best: BestWallets[];
  readonly kinds: RideKinds;
  readonly empty: Prospect;
  private readonly prospects = new Map<string, Prospect>();
  private stepCount = 0;

  constructor(published: Fares, schedule: Schedule, riders: readonly Rider[], order: RideOrder) {
    const isMirrored = order === 'last_to_first';
    const fares = withoutLongLimits(published);
    const seen = isMirrored ? mirrored(fares) : fares;
    this.best = riders.map((rider) => new BestWallets(new FareBook(seen, rider, isMirrored)));
    this.kinds = new RideKinds(
      this.best.map(({ book }) => book),
      schedule,
      isMirrored ? mirroredRide : (ride) => ride,
    );
    this.empty = this.intern(riders.map(() => BestWallets.AT_START));
  }

  get isFull(): boolean {
    return this.stepCount + this.kinds.count > MAX_REMEMBERED;
  }

  step(from: Prospect, ride: FareRide): Step {
    return from.steps.get(ride) ?? this.newStep(from, ride);
  }

  private newStep(from: Prospect, ride: FareRide): Step {
    const wallets = this.best.map((best, rider) =>
      withoutSplitTickets(best.book.fares, best.after(from.wallets[rider], ride, 0)),
    );
    const pence = wallets.map((own) => settled(own).pence);
    const step = {
      prospect: this.intern(wallets.map((own, rider) => own.map((wallet) => less(wallet, pence[rider])))),
      pence,
    };
    from.steps.set(ride, step);
    this.stepCount++;
    return step;
  }

  private intern(wallets: Prospect['wallets']): Prospect {
    const key = wallets.map((own) => own.map(keyOf).join(';')).join('|');
    const prospect = this.prospects.get(key) ?? { wallets, steps: new Map<FareRide, Step>() };
    this.prospects.set(key, prospect);
    return prospect;
  }
}

function less({ pence, held, open }: Wallet, paidPence: number): Wallet {
  return { pence: pence - paidPence, held, open, paid: null, estimates: 0 };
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
