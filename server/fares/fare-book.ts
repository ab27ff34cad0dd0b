import {
  ANY_AREA,
  areaPair,
  type Fares,
  type FareTransfer,
  type Product,
  type Rider,
  type Ticket,
} from '../model/fares';
import { NONE } from '../model/schedule';
import { isIn, type RideEnd } from './fare-ride';

/** A product as one kind of rider pays for it. */
export interface Price {
  name: string | null;
  pence: number;
  /** A child is charged as an adult, for want of a published child fare. */
  isEstimate: boolean;
}

export interface Offer extends Price {
  group: number;
}

/** What follows from holding a ticket of one group. */
export interface Entitlement {
  transfers: FareTransfer[];
  /** Its one right is to ride on free in the same group, so buying it afresh is never worse than holding it. */
  isPass: boolean;
  /** A pass for any number of rides, such as a day ticket, which stays good across rides that it does not cover. */
  lasts: boolean;
  isTimed: boolean;
  isCounted: boolean;
  /** A transfer may stand in for the fare already paid. */
  isRefundable: boolean;
}

export const FREE: Price = { name: null, pence: 0, isEstimate: false };

/** The fares as one kind of rider sees them. */
export class FareBook {
  private readonly prices: (Price | null)[];
  private readonly areasOrAny: number[][];
  private readonly entitlements = new Map<number, Entitlement>();

  constructor(
    readonly fares: Fares,
    readonly rider: Rider,
    /** The fares are those of `mirrored`, and rides come last to first. */
    readonly isMirrored = false,
  ) {
    this.areasOrAny = fares.places.map((areas) => [...areas, ANY_AREA]);
    this.prices = fares.products.map((product) => priceOf(product, rider));
    for (const group of new Set(fares.transfers.map((transfer) => transfer.fromGroup))) {
      const transfers = fares.transfers.filter((transfer) => transfer.fromGroup === group);
      this.entitlements.set(group, entitlementOf(transfers, isMirrored));
    }
  }

  entitlement(group: number): Entitlement | undefined {
    return this.entitlements.get(group);
  }

  price(product: number): Price | null {
    return product === NONE ? FREE : this.prices[product];
  }

  /** What can be bought for one leg, out of the tickets that its routes take. */
  offers(tickets: readonly number[], from: RideEnd, to: RideEnd, through: readonly number[]): Offer[] {
    let offers: Offer[] = [];
    let priority = -Infinity;
    for (const index of tickets) {
      const ticket = this.fares.tickets[index];
      if (ticket.priority < priority || !isIn(ticket.fromTimeframe, from) || !isIn(ticket.toTimeframe, to)) continue;
      if (ticket.through && ticket.through.join() !== through.join()) continue;
      for (const product of this.productsBetween(ticket, from.place, to.place)) {
        if (ticket.priority > priority) offers = [];
        priority = ticket.priority;
        const price = this.prices[product];
        if (price)
          offers.push({ name: price.name, pence: price.pence, isEstimate: price.isEstimate, group: ticket.group });
      }
    }
    return offers;
  }

  private productsBetween(ticket: Ticket, fromPlace: number, toPlace: number): readonly number[] {
    let products: readonly number[] = [];
    const toAreas = this.areasOf(toPlace, ticket.anyToExcludes);
    for (const fromArea of this.areasOf(fromPlace, ticket.anyFromExcludes)) {
      for (const toArea of toAreas) {
        const found = ticket.prices.get(areaPair(fromArea, toArea));
        if (found) products = products.length === 0 ? found : products.concat(found);
      }
    }
    return products;
  }

  private areasOf(place: number, anyExcludes: readonly number[]): number[] {
    const areas = this.fares.places[place];
    return areas.some((area) => anyExcludes.includes(area)) ? areas : this.areasOrAny[place];
  }
}

function priceOf({ name, pence }: Product, rider: Rider): Price | null {
  const own = pence[rider];
  if (own !== undefined) return { name, pence: own, isEstimate: false };
  if (pence.adults === undefined) return null;
  return { name, pence: pence.adults, isEstimate: rider === 'children' && pence.adults !== 0 };
}

function entitlementOf(transfers: FareTransfer[], isMirrored: boolean): Entitlement {
  const [first] = transfers;
  const isFree = first.product === NONE && first.pays === (isMirrored ? 'later' : 'earlier');
  const isPass = transfers.length === 1 && first.toGroup === first.fromGroup && isFree;
  return {
    transfers,
    isPass,
    lasts: isPass && first.maxTransfers === Infinity,
    isTimed: transfers.some(({ limit, sameDay }) => limit !== null || sameDay),
    isCounted: transfers.some(({ maxTransfers }) => maxTransfers !== Infinity),
    isRefundable: transfers.some(({ pays }) => pays === 'later' || pays === 'neither'),
  };
}
