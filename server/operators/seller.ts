import type { AssistanceNeed } from '@/lib/domain/contact/contact';

import type {
  CancelOrder,
  FeederNews,
  Hold,
  Order,
  OrderStatus,
  PriceRequest,
  Prices,
  RefundOffer,
  Traveller,
} from './protocol';

/** The operator said no, in words meant for the traveller. */
export class OperatorRefusal extends Error {}

/** No usable answer came, so the call may or may not have taken effect. Its message holds nothing that was sent. */
export class OperatorSilence extends Error {}

/** A hosted order is never `paid`. It is `offered` to its firm once the money is safe, and then `accepted`. */
type HostedStatus = Exclude<OrderStatus, 'paid'> | 'offered' | 'accepted';

/** A hosted operator takes no payment, so its orders say nothing of money. */
export type HostedOrderState = Omit<Order, 'status' | 'paidPence' | 'refundedPence' | 'checkoutUrl'> & {
  status: HostedStatus;
  /** Set if its firm was asked by hand. */
  answerBy: Date | null;
};
export type OrderState = Order | HostedOrderState;

/** What a firm needs to know to say yes or no. It names nobody. */
export interface Offer {
  /** A later answer would be of no use. */
  usefulUntil: string;
  assistance: AssistanceNeed[];
  rides: { legId: string; fromName: string; toName: string; connection: string | null }[];
}

/** Whoever takes orders for an operator: its own system, over the protocol, or Forthway. Every call is safe to repeat. */
export interface Seller {
  readonly id: string;
  quote(request: PriceRequest): Promise<Prices>;
  order(orderId: string): Promise<OrderState>;
  commit(orderId: string, traveller: Traveller): Promise<OrderState>;
  release(orderId: string): Promise<OrderState>;
  refundOffer(orderId: string, cause?: CancelOrder['cause']): Promise<RefundOffer>;
  cancel(orderId: string, request: CancelOrder): Promise<OrderState>;
  updateTraveller(orderId: string, traveller: Traveller): Promise<void>;
  eraseTraveller(orderId: string): Promise<void>;
  /** False if the operator takes no such news. */
  tellFeeders(orderId: string, news: FeederNews): Promise<boolean>;
}

export type HostedHold = Omit<Hold, 'callbackUrl' | 'returnUrl' | 'expiresAt'> & {
  reference: string;
  paidInVehicle: boolean;
};
