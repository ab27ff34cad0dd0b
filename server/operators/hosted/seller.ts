import type { QuotedLeg } from '@/lib/domain/booking/booking';

import { setFeederNews, setTraveller } from '../conduct';
import type { CancelOrder, FeederNews, OrderLeg, PriceRequest, Prices, RefundOffer, Traveller } from '../protocol';
import {
  type HostedHold,
  type HostedOrderState,
  type Offer,
  OperatorRefusal,
  OperatorSilence,
  type Seller,
} from '../seller';
import { firmPricePence } from '../stand-in/order-rules';
import type { Firm } from './firms';
import type { HostedOrders, Rule } from './orders';
import * as rules from './rules';

function publishedPence({ pricePence }: OrderLeg): number {
  if (pricePence === null) throw new OperatorRefusal('This ride has no published fare, so pay for it on the day.');
  return pricePence;
}

/** The operator's side of an order, which Forthway runs for a firm. It sells at published prices, and refunds in full. */
export class HostedSeller implements Seller {
  constructor(
    readonly id: string,
    readonly firm: Firm | undefined,
    private readonly orders: HostedOrders,
  ) {}

  async quote({ legs, party }: PriceRequest): Promise<Prices> {
    const priceOf = (leg: OrderLeg): number => (this.firm?.standIn ? firmPricePence(leg, party) : publishedPence(leg));
    return { legs: legs.map((leg) => ({ id: leg.id, pricePence: priceOf(leg) })) };
  }

  hold(orderId: string, hold: HostedHold): Promise<HostedOrderState> {
    return this.apply(orderId, (order, now) => rules.hold(order, hold, now), this.id);
  }

  offer(orderId: string, offer: Offer): Promise<HostedOrderState> {
    return this.apply(orderId, (order, now) => rules.offer(order, offer, this.firm, now));
  }

  async order(orderId: string): Promise<HostedOrderState> {
    return this.orders.stateOf(this.found(await this.orders.find(orderId)));
  }

  commit(orderId: string, traveller: Traveller): Promise<HostedOrderState> {
    return this.apply(orderId, (order, now) => rules.commit(order, traveller, now));
  }

  release(orderId: string): Promise<HostedOrderState> {
    return this.apply(orderId, rules.release, this.id);
  }

  async refundOffer(orderId: string): Promise<RefundOffer> {
    const order = this.found(await this.orders.find(orderId));
    rules.checkUnused(order);
    return { refundPence: order.hold?.totalPence ?? 0 };
  }

  /** When its ticket was checked, if it has been. */
  async checkedAt(orderId: string): Promise<Date | null> {
    return this.found(await this.orders.find(orderId)).checkedAt;
  }

  cancel(orderId: string, { cause }: CancelOrder): Promise<HostedOrderState> {
    return this.apply(orderId, cause ? rules.exchange : rules.cancelForTraveller);
  }

  trim(orderId: string, kept: QuotedLeg[]): Promise<HostedOrderState> {
    return this.apply(orderId, (order) => rules.trim(order, kept));
  }

  async updateTraveller(orderId: string, traveller: Traveller): Promise<void> {
    await this.apply(orderId, (order) => setTraveller(order, traveller));
  }

  async eraseTraveller(orderId: string): Promise<void> {
    await this.orders.change(orderId, rules.erase);
  }

  async tellFeeders(orderId: string, news: FeederNews): Promise<boolean> {
    await this.apply(orderId, (order) => setFeederNews(order, news));
    return this.firm !== undefined;
  }

  private async apply(orderId: string, rule: Rule, firmId?: string): Promise<HostedOrderState> {
    return this.orders.stateOf(this.found(await this.orders.change(orderId, rule, { firmId })));
  }

  private found(order: rules.HostedOrder | undefined): rules.HostedOrder {
    if (!order) throw new OperatorSilence(`${this.id} has no such order`);
    return order;
  }
}
