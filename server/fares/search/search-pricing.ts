import type { Traveller } from '@/lib/domain/journey/travellers';

import type { Fares } from '../../model/fares';
import type { FareStep, Pricing, RideOrder } from '../../routing/transit/pricing';
import { oncePer } from '../memo';
import type { FareNetwork } from '../rides/fare-ride';
import { mayCover } from '../rides/held-tickets';
import { AT_START, BestStates } from '../tickets/best-states';
import { FareBook } from '../tickets/fare-book';
import { type FareState, NOTHING_PAID } from '../tickets/fare-state';
import { type Riders, ridersOf } from '../tickets/riders';
import { mirrored, withoutLongLimits } from './mirror';
import { PriceFloors } from './price-floors';
import { type RideKind, RideKinds } from './ride-kinds';
import { ThroughTickets } from './through-tickets';

/** Past this many steps and kinds of ride, a party's are forgotten before its next search. */
const MAX_REMEMBERED = 100_000;
const MAX_PARTIES = 24;
/** As the `firstRide` of an open leg: it began before the ride in hand, or with it. */
const [EARLIER, THIS_RIDE] = [0, 1];

/**
 * One of the router's fare states: each kind of rider's tickets in hand and through ticket in view, less what is paid.
 * What comes next does not depend on that sum, so journeys of many different prices share one node.
 */
interface FareNode {
  states: (readonly FareState[])[];
  refundPence: number;
  steps: Map<RideKind, FareStep>;
  /** By the other node's number. */
  handicaps: Map<number, number>;
}

/** One way for one rider to go on, and what it adds. */
interface Choice {
  pence: number;
  states: FareState[];
}

/** One party's prices, with the steps between its fare states kept from one search to the next. */
class PartyPricing implements Pricing {
  private readonly best: BestStates[];
  private readonly through: ThroughTickets[];
  private readonly floors: PriceFloors[];
  private readonly kinds: RideKinds;
  /** By rider: the first who is offered the same off the railway. */
  private readonly leaders: number[];
  private readonly nodes: FareNode[] = [];
  private readonly numbers = new Map<string, number>();
  private readonly leastByClass: (number | undefined)[] = [];
  private stepCount = 0;

  constructor(
    private readonly network: FareNetwork,
    private readonly party: readonly Riders[],
    order: RideOrder,
  ) {
    const isMirrored = order === 'last_to_first';
    const fares = withoutLongLimits(network.fares);
    const books = party.map(({ rider }) => new FareBook(isMirrored ? mirrored(fares) : fares, rider, { isMirrored }));
    this.best = books.map((book) => new BestStates(book));
    this.through = books.map((book) => new ThroughTickets(book));
    this.floors = books.map((book, rider) => new PriceFloors(book, this.through[rider]));
    this.kinds = new RideKinds(network, party, books);
    const likes = party.map(({ rider, tickets }) => JSON.stringify([rider.age, rider.busPass, tickets]));
    this.leaders = likes.map((like) => likes.indexOf(like));
    this.numberOf(party.map(() => AT_START));
  }

  get isFull(): boolean {
    return this.stepCount + this.kinds.count > MAX_REMEMBERED;
  }

  ride(
    state: number,
    trip: number,
    from: number,
    to: number,
    departAt: number,
    arriveAt: number,
    joins: number,
  ): FareStep {
    const kind = this.kinds.kindOf(trip, from, to, departAt, arriveAt, joins);
    return this.nodes[state].steps.get(kind) ?? this.newStep(this.nodes[state], kind);
  }

  dependsOn(route: number): ReturnType<Pricing['dependsOn']> {
    return this.kinds.basisOf(this.network.fares.classOfRoute[route]).dependsOn;
  }

  leastPence(route: number): number {
    const { network, party, floors } = this;
    const routeClass = network.fares.classOfRoute[route];
    return (this.leastByClass[routeClass] ??= this.forParty((rider) => {
      const isHeld = party[rider].tickets.some((held) =>
        mayCover(network, held, network.fares.routeClasses[routeClass]),
      );
      return isHeld ? 0 : floors[rider].ofRide(routeClass);
    }));
  }

  refundPence(state: number): number {
    return this.nodes[state].refundPence;
  }

  /** Whichever of `b`'s ways to pay turns out best, `a` can follow with the one of its own that is nearest. */
  handicapPence(a: number, b: number): number {
    const { best, nodes } = this;
    let pence = nodes[a].handicaps.get(b);
    if (pence !== undefined) return pence;
    pence = this.forParty((rider) => {
      const nearest = (theirs: FareState): number =>
        Math.min(...nodes[a].states[rider].map((ours) => best[rider].worstGap(ours, theirs)));
      return Math.max(0, ...nodes[b].states[rider].map(nearest));
    });
    nodes[a].handicaps.set(b, pence);
    this.stepCount++;
    return pence;
  }

  /** Riders whose choices are alike make the same one. On the railway, everyone is taken to split at the same changes. */
  private newStep(from: FareNode, kind: RideKind): FareStep {
    const { rides, mayFall } = kind;
    const choices = this.best.map((best, rider) => {
      const after = best.after(from.states[rider], {
        book: best.book,
        ride: rides[rider],
        index: THIS_RIDE,
        waysBack: null,
      });
      return choicesAmong(
        after.filter((state) => this.floors[rider].ofState(state) < Infinity),
        this.through[rider],
      );
    });
    const { takesRailcards } = this.network.fares.routeClasses[rides[0].routeClass];
    const leaders = takesRailcards ? choices.map(() => 0) : this.leaders;
    let picks = [choices.map(() => 0)];
    for (const leader of new Set(leaders)) {
      const count = Math.max(...choices.map((own, rider) => (leaders[rider] === leader ? own.length : 0)));
      picks = Array.from({ length: count }, (_, choice) =>
        picks.map((pick) => pick.map((each, rider) => (leaders[rider] === leader ? choice : each))),
      ).flat();
    }

    const [first, ...others] = picks.map((pick): FareStep => {
      const chosen = pick.map((choice, rider) => choices[rider][choice] ?? choices[rider][0]);
      const state = this.numberOf(chosen.map(({ states }) => states));
      return { state, pence: this.forParty((rider) => chosen[rider].pence), mayFall, others: undefined };
    });
    if (others.length > 0) first.others = others;
    from.steps.set(kind, first);
    this.stepCount += picks.length;
    return first;
  }

  private numberOf(states: FareNode['states']): number {
    const key = states.map((own) => own.map(keyOf).join(';')).join('|');
    let number = this.numbers.get(key);
    if (number !== undefined) return number;
    const refundPence = this.forParty(
      (rider) => 0 - Math.min(...states[rider].map((own) => this.floors[rider].ofState(own))),
    );
    number = this.nodes.push({ states, refundPence, steps: new Map(), handicaps: new Map() }) - 1;
    this.numbers.set(key, number);
    return number;
  }

  private forParty(pence: (rider: number) => number): number {
    return this.party.reduce((sum, { places }, rider) => sum + places.length * pence(rider), 0);
  }
}

/**
 * The sets of ways to pay far outnumber the journeys, so each is followed apart, the cheapest first. That one also keeps
 * a through ticket in view: the one that was open before, or as another choice, the one that this ride begins.
 */
function choicesAmong(states: readonly FareState[], through: ThroughTickets): Choice[] {
  const [cheapest, ...dearer] = states.filter(({ open }) => open === null);
  const legs = [EARLIER, THIS_RIDE].map((began) => states.filter(({ open }) => open?.firstRide === began));
  const begun = legs.filter((some) => some.length > 0);
  const choiceOf = (paid: FareState, unpaid: readonly FareState[]): Choice => ({
    pence: paid.pence,
    states: [paid, ...unpaid].map(({ pence, held, open }) => {
      return {
        ...NOTHING_PAID,
        pence: pence - paid.pence,
        held,
        open: open && { ...open, changes: through.tellingChanges(open), firstRide: EARLIER },
      };
    }),
  });
  return [
    ...(begun.length > 0 ? begun : [[]]).map((some) => choiceOf(cheapest, some)),
    ...dearer.map((paid) => choiceOf(paid, [])),
  ];
}

function keyOf({ pence, held, open }: FareState): string {
  let key = `${pence}`;
  for (const { group, departAt, arriveAt, transfers, refundPence } of held) {
    key += ` ${group} ${departAt} ${arriveAt} ${transfers} ${refundPence}`;
  }
  if (!open) return key;
  const { tariffs, from, met, through, changes, rides, departAt, arriveAt } = open;
  return `${key}/${[tariffs, from.place, met, through, changes, rides, departAt, arriveAt].join(' ')}`;
}

/** The most recently used is last. */
const pricingsOf = oncePer((_: Fares) => new Map<string, PartyPricing>());

/** Prices for the router. Each rider on each ride with no known fare counts one `UNKNOWN_PENCE`. */
export function pricingFor(network: FareNetwork, travellers: readonly Traveller[]): (order: RideOrder) => Pricing {
  const party = ridersOf(travellers, (place) => !travellers[place].tickets?.some(({ kind }) => kind === 'rail_season'));
  const partyKey = JSON.stringify(party.map(({ key, tickets, places }) => [key, tickets, places.length]));
  const pricings = pricingsOf(network.fares);
  return (order) => {
    const key = order + partyKey;
    const known = pricings.get(key);
    const pricing = known && !known.isFull ? known : new PartyPricing(network, party, order);
    pricings.delete(key);
    pricings.set(key, pricing);
    if (pricings.size > MAX_PARTIES) pricings.delete(pricings.keys().next().value as string);
    return pricing;
  };
}
