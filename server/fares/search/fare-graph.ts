import type { Fares, Rider } from '../../model/fares';
import type { Schedule } from '../../model/schedule';
import type { RideOrder } from '../../routing/transit/pricing';
import { BestStates, settled } from '../best-states';
import { FareBook } from '../fare-book';
import type { FareRide } from '../fare-ride';
import type { FareState } from '../fare-state';
import { RideKinds } from './ride-kinds';
import { mirrored, mirroredRide, withoutLongLimits } from './search-fares';

/** Past this many steps, a memo is dropped before the next search. */
const MAX_REMEMBERED = 100_000;
const MANY_PRICES = 400;

/**
 * The best fare states of each kind of rider after some rides, less what the cheapest of them has paid. What comes next
 * does not depend on that sum, so journeys of many different prices share one node.
 */
export interface FareNode {
  id: number;
  states: (readonly FareState[])[];
  steps: Map<FareRide, Step>;
}

export interface Step {
  node: FareNode;
  /** By kind of rider: what the ride adds to the price. */
  pence: number[];
}

/** Nodes and the steps between them, kept from one search to the next. They hold for any numbers of these riders. */
export class FareGraph {
  readonly best: BestStates[];
  readonly kinds: RideKinds;
  /** By id. The first holds no tickets. */
  readonly nodes: FareNode[] = [];
  private readonly byKey = new Map<string, FareNode>();
  private stepCount = 0;

  constructor(published: Fares, schedule: Schedule, riders: readonly Rider[], order: RideOrder) {
    const isMirrored = order === 'last_to_first';
    const fares = withoutLongLimits(published);
    const seen = isMirrored ? mirrored(fares) : fares;
    this.best = riders.map((rider) => new BestStates(new FareBook(seen, rider, isMirrored)));
    this.kinds = new RideKinds(
      this.best.map(({ book }) => book),
      schedule,
      isMirrored ? mirroredRide : (ride) => ride,
    );
    this.intern(riders.map(() => BestStates.AT_START));
  }

  get isFull(): boolean {
    return this.stepCount + this.kinds.count > MAX_REMEMBERED;
  }

  step(from: FareNode, ride: FareRide): Step {
    return from.steps.get(ride) ?? this.newStep(from, ride);
  }

  private newStep(from: FareNode, ride: FareRide): Step {
    const states = this.best.map((best, rider) =>
      withoutSplitTickets(best.book.fares, best.after(from.states[rider], ride, 0)),
    );
    const pence = states.map((own) => settled(own).pence);
    const step = {
      node: this.intern(states.map((own, rider) => own.map((state) => less(state, pence[rider])))),
      pence,
    };
    from.steps.set(ride, step);
    this.stepCount++;
    return step;
  }

  private intern(states: FareNode['states']): FareNode {
    const key = states.map((own) => own.map(keyOf).join(';')).join('|');
    let node = this.byKey.get(key);
    if (!node) {
      this.nodes.push((node = { id: this.nodes.length, states, steps: new Map<FareRide, Step>() }));
      this.byKey.set(key, node);
    }
    return node;
  }
}

function less({ pence, held, open }: FareState, paidPence: number): FareState {
  return { pence: pence - paidPence, held, open, paid: null, estimates: 0 };
}

function keyOf({ pence, held, open }: FareState): string {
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
function withoutSplitTickets({ tickets }: Fares, states: FareState[]): FareState[] {
  const isWide = ({ open }: FareState): boolean =>
    open !== null && open.tickets.some((ticket) => tickets[ticket].prices.size > MANY_PRICES);
  const first = states.find(isWide);
  return first ? states.filter((state) => state === first || !isWide(state)) : states;
}
