import type { Traveller } from '@/lib/domain/journey/travellers';

import type { Fares } from '../../model/fares';
import { NONE } from '../../model/schedule';
import type { FareChoice, FareStep, Payer, Pricing, RideOrder, TicketRange } from '../../routing/transit/pricing';
import { oncePer } from '../memo';
import type { FareNetwork } from '../rides/fare-ride';
import { hasRunOut } from '../rides/held-tickets';
import { BestStates } from '../tickets/best-states';
import { FareBook } from '../tickets/fare-book';
import { type FareState, NOTHING_PAID } from '../tickets/fare-state';
import { type Riders, ridersOf } from '../tickets/riders';
import { mirrored, withoutLongLimits } from './mirror';
import { RiderPayer } from './rider-payer';
import { PriceFloors } from './price-floors';
import { type RideKind, RideKinds } from './ride-kinds';
import { ThroughTickets } from './through-tickets';
import { ticketRangesOf } from './ticket-ranges';

/** Past this many steps and kinds of ride, a party's are forgotten before its next search. */
const MAX_REMEMBERED = 100_000;
const MAX_PARTIES = 24;

/**
 * One of the router's fare states: what each kind of rider has in hand. What comes next does not depend on what they
 * have paid, so journeys of many different prices share one node.
 */
interface FareNode {
  states: FareState[];
  /** The place where its through ticket began, or `NONE`. */
  origin: number;
  steps: Map<RideKind, FareStep>;
  /** By the other node's number. */
  handicaps: Map<number, number>;
}

/** Most steps are wanted only for their price, and the states that they lead to take much more work. */
class LazyStep implements FareStep {
  constructor(
    readonly pence: number,
    readonly mayFall: boolean,
    private found: FareChoice[] | (() => FareChoice[]),
  ) {}

  get choices(): FareChoice[] {
    return typeof this.found === 'function' ? (this.found = this.found()) : this.found;
  }
}

/** One party's prices, with the steps between its fare states kept from one search to the next. */
class PartyPricing implements Pricing {
  readonly ranges: readonly TicketRange[];
  readonly payers: Payer[];
  private readonly best: BestStates[];
  private readonly through: ThroughTickets[];
  /** By rider: the first who is offered the same off the railway. */
  private readonly leaders: number[];
  private readonly floors: PriceFloors[];
  private readonly kinds: RideKinds;
  private readonly nodes: FareNode[] = [];
  private readonly numbers = new Map<string, number>();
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
    const likes = party.map(({ rider, tickets }) => JSON.stringify([rider.age, rider.busPass, tickets]));
    this.leaders = likes.map((like) => likes.indexOf(like));
    this.kinds = new RideKinds(network, party, books);
    this.ranges = ticketRangesOf(network).all;
    const size = this.forParty(() => 1);
    this.payers = party.map(
      (riders, at) => new RiderPayer(network, riders, size, this.floors[at], (state) => this.nodes[state].states[at]),
    );
    this.numberOf(party.map(() => NOTHING_PAID));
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

  isFlat(route: number): boolean {
    return this.kinds.basisOf(this.network.fares.classOfRoute[route]).isAlike;
  }

  handicapPence(a: number, b: number): number {
    const { best, nodes } = this;
    if (nodes[a].origin !== nodes[b].origin) return Infinity;
    let pence = nodes[a].handicaps.get(b);
    if (pence !== undefined) return pence;
    pence = this.forParty((rider) => best[rider].worstGap(nodes[a].states[rider], nodes[b].states[rider]));
    nodes[a].handicaps.set(b, pence);
    this.stepCount++;
    return pence;
  }

  private newStep(from: FareNode, kind: RideKind): FareStep {
    const after = this.best.map((best, rider) =>
      best.after([from.states[rider]], { book: best.book, ride: kind.rides[rider], index: 0, waysBack: null }),
    );
    const pence = this.forParty((rider) => after[rider].find(({ open }) => open === null)?.pence ?? Infinity);
    const step = new LazyStep(pence, kind.mayFall, () =>
      [false, true].flatMap((isOpen) => this.choices(after, kind, isOpen)),
    );
    from.steps.set(kind, step);
    this.stepCount++;
    return step;
  }

  /** All who can go on with a through ticket do so together. Off the railway, those offered the same choose alike. */
  private choices(after: readonly FareState[][], { rides }: RideKind, isOpen: boolean): FareChoice[] {
    const { takesRailcards } = this.network.fares.routeClasses[rides[0].routeClass];
    const own = after.map((states, rider) => {
      const open = states.filter((state) => state.open !== null && this.floors[rider].ofState(state) < Infinity);
      return isOpen && open.length > 0 ? open : states.filter((state) => state.open === null);
    });
    let picks: FareState[][] = [[]];
    own.forEach((states, rider) => {
      const leader = takesRailcards ? rider : this.leaders[rider];
      picks = picks.flatMap((chosen) => {
        const alike = leader < rider ? states[own[leader].indexOf(chosen[leader])] : undefined;
        return (alike ? [alike] : states).map((state) => [...chosen, state]);
      });
    });
    return picks
      .filter((states) => !isOpen || states.some(({ open }) => open !== null))
      .map((states) => ({
        state: this.numberOf(states),
        pence: this.forParty((rider) => states[rider].pence),
        isOpen,
      }));
  }

  private numberOf(paid: readonly FareState[]): number {
    const states = paid.map(({ held, open }, rider) => ({
      ...NOTHING_PAID,
      held,
      open: open && this.through[rider].essentialsOf(open),
    }));
    const key = states.map(keyOf).join('|');
    let number = this.numbers.get(key);
    if (number !== undefined) return number;
    const origin = states.find(({ open }) => open)?.open?.from.place ?? NONE;
    number = this.nodes.push({ states, origin, steps: new Map(), handicaps: new Map() }) - 1;
    this.numbers.set(key, number);
    return number;
  }

  private forParty(pence: (rider: number) => number): number {
    return this.party.reduce((sum, { places }, rider) => sum + places.length * pence(rider), 0);
  }
}

function keyOf({ held, open }: FareState): string {
  let key = '';
  for (const { group, departAt, arriveAt, transfers, refundPence } of held) {
    key += ` ${group} ${departAt} ${arriveAt} ${transfers} ${refundPence}`;
  }
  if (!open) return key;
  const { tariffs, from, met, through, changes, rides, departAt, arriveAt } = open;
  return `${key}/${[tariffs, from.place, met, through, changes, rides, departAt, arriveAt].join(' ')}`;
}

/** The most recently used is last. */
const pricingsOf = oncePer((_: Fares) => new Map<string, PartyPricing>());

/**
 * Prices for the router. Each rider on each ride with no known fare counts one `UNKNOWN_PENCE`. A held ticket that is
 * good at `instant` is good throughout, so that rides on any day are priced alike.
 */
export function pricingFor(
  network: FareNetwork,
  holders: readonly Traveller[],
  instant: number,
): (order: RideOrder) => Pricing {
  const travellers = holders.map((holder) => ({
    ...holder,
    tickets: holder.tickets?.flatMap((held) =>
      hasRunOut(network.fares, held, instant) ? [] : { ...held, until: null },
    ),
  }));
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
