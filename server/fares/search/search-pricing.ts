import type { Party } from '@/lib/domain/journey/party';

import { type Fares, RIDERS } from '../../model/fares';
import type { Schedule } from '../../model/schedule';
import { type FareStep, type Pricing, type RideOrder, UNKNOWN_PENCE } from '../../routing/transit/pricing';
import type { FareBook } from '../fare-book';
import { FareGraph } from './fare-graph';

/** What a ride adds at least, for one rider. Where one ticket can cover two rides, it may add nothing. */
function leastPence(book: FareBook, routeClass: number): number {
  const { tickets, routeClasses, transfers } = book.fares;
  if (book.rider === 'busPass' && routeClasses[routeClass].isBus) return 0;
  let least = UNKNOWN_PENCE;
  for (const { prices, maxRides, group } of routeClasses[routeClass].tickets.map((ticket) => tickets[ticket])) {
    if (maxRides > 1 || transfers.some(({ toGroup }) => toGroup === group)) return 0;
    for (const products of prices.values()) {
      for (const product of products) least = Math.min(least, book.price(product)?.pence ?? least);
    }
  }
  return least;
}

/** A fare graph's prices for one party. The router's fare states are the graph's nodes. */
class PartyPricing implements Pricing {
  private readonly leastByClass: number[];
  private readonly handicaps: number[][] = [];
  private readonly refunds: number[] = [];

  constructor(
    readonly graph: FareGraph,
    private readonly fares: Fares,
    private readonly headcounts: readonly number[],
  ) {
    this.leastByClass = fares.routeClasses.map((_, routeClass) =>
      this.forParty((rider) => leastPence(graph.best[rider].book, routeClass)),
    );
  }

  ride(state: number, trip: number, from: number, to: number, departAt: number, arriveAt: number): FareStep {
    const { graph } = this;
    const step = graph.step(graph.nodes[state], graph.kinds.kindOf(trip, from, to, departAt, arriveAt));
    let pence = 0;
    for (let rider = 0; rider < this.headcounts.length; rider++) pence += this.headcounts[rider] * step.pence[rider];
    return { state: step.node.id, pence };
  }

  dependsOn(route: number): ReturnType<Pricing['dependsOn']> {
    return this.graph.kinds.dependsOn(route);
  }

  leastPence(route: number): number {
    return this.leastByClass[this.fares.classOfRoute[route]];
  }

  refundPence(state: number): number {
    if (this.refunds[state] !== undefined) return this.refunds[state];
    const { best, nodes } = this.graph;
    return (this.refunds[state] ??= this.forParty(
      (rider) => -Math.min(...nodes[state].states[rider].map((own) => best[rider].floor(own, 0))),
    ));
  }

  /** Whichever of `b`'s ways to pay turns out best, `a` can follow with the one of its own that is nearest. */
  handicapPence(a: number, b: number): number {
    const { best, nodes } = this.graph;
    return ((this.handicaps[a] ??= [])[b] ??= this.forParty((rider) => {
      let worst = 0;
      for (const theirs of nodes[b].states[rider]) {
        let nearest = Infinity;
        for (const ours of nodes[a].states[rider]) nearest = Math.min(nearest, best[rider].worstGap(ours, theirs));
        worst = Math.max(worst, nearest);
      }
      return worst;
    }));
  }

  private forParty(pence: (rider: number) => number): number {
    return this.headcounts.reduce((sum, headcount, rider) => sum + headcount * pence(rider), 0);
  }
}

const keptByFares = new WeakMap<Fares, Map<string, PartyPricing>>();

/** Prices for the router, kept from one search to the next. */
export function pricingFor(fares: Fares, schedule: Schedule, party: Party): (order: RideOrder) => Pricing {
  const riders = RIDERS.filter((rider) => party[rider] > 0);
  const headcounts = riders.map((rider) => party[rider]);
  const kept = keptByFares.get(fares) ?? new Map<string, PartyPricing>();
  keptByFares.set(fares, kept);
  return (order) => {
    const key = `${order} ${riders.join()} ${headcounts.join()}`;
    let pricing = kept.get(key);
    if (!pricing || pricing.graph.isFull) {
      pricing = new PartyPricing(new FareGraph(fares, schedule, riders, order), fares, headcounts);
      kept.set(key, pricing);
    }
    return pricing;
  };
}
