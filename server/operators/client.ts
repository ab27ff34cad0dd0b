import { Webhook } from 'standardwebhooks';
import type { z } from 'zod';

import {
  type CancelOrder,
  type FeederNews,
  type Hold,
  operatorRefusalSchema,
  type Order,
  orderSchema,
  type PriceRequest,
  type Prices,
  pricesSchema,
  type RefundOffer,
  refundOfferSchema,
  type Traveller,
  type Trim,
} from './protocol';
import { OperatorRefusal, OperatorSilence, type Seller } from './seller';

/** Two calls in a row must fit in the 15 s that the app waits. */
export const OPERATOR_TIMEOUT_MS = 5000;

/** How an operator answers an optional call that it does not provide. */
const NOT_PROVIDED = [404, 405, 501];

class NotProvided extends OperatorSilence {}

export interface OperatorAddress {
  id: string;
  url(): string;
  secret: string;
}

/** Our side of the operator protocol. */
export class OperatorClient implements Seller {
  readonly id: string;
  private readonly webhook: Webhook;

  constructor(
    private readonly address: OperatorAddress,
    private readonly send: typeof fetch = fetch,
  ) {
    this.id = address.id;
    this.webhook = new Webhook(address.secret);
  }

  async quote(request: PriceRequest): Promise<Prices> {
    return this.read(pricesSchema, await this.call('POST', '/quotes', request));
  }

  hold(orderId: string, hold: Hold): Promise<Order> {
    return this.orderCall('PUT', orderId, '', hold);
  }

  order(orderId: string): Promise<Order> {
    return this.orderCall('GET', orderId, '');
  }

  commit(orderId: string, traveller: Traveller): Promise<Order> {
    return this.orderCall('POST', orderId, '/commit', traveller);
  }

  release(orderId: string): Promise<Order> {
    return this.orderCall('POST', orderId, '/release');
  }

  async refundOffer(orderId: string, cause?: CancelOrder['cause']): Promise<RefundOffer> {
    const query = cause ? `?cause=${cause}` : '';
    return this.read(refundOfferSchema, await this.call('GET', `/orders/${orderId}/cancellation${query}`));
  }

  cancel(orderId: string, request: CancelOrder): Promise<Order> {
    return this.orderCall('POST', orderId, '/cancel', request);
  }

  /** Null if the operator takes an order back whole or not at all. */
  async quoteTrim(orderId: string, trim: Trim): Promise<Prices | null> {
    const text = await this.optionalCall('POST', `/orders/${orderId}/trim-quote`, trim);
    return text === null ? null : this.read(pricesSchema, text);
  }

  trim(orderId: string, trim: Trim): Promise<Order> {
    return this.orderCall('POST', orderId, '/trim', trim);
  }

  async updateTraveller(orderId: string, traveller: Traveller): Promise<void> {
    await this.call('PUT', `/orders/${orderId}/traveller`, traveller);
  }

  async eraseTraveller(orderId: string): Promise<void> {
    await this.call('DELETE', `/orders/${orderId}/traveller`);
  }

  async tellFeeders(orderId: string, news: FeederNews): Promise<boolean> {
    return (await this.optionalCall('PUT', `/orders/${orderId}/feeders`, news)) !== null;
  }

  /** Whether this operator signed a callback's body within the last five minutes. */
  signed(body: string, headers: Record<string, string>): boolean {
    try {
      this.webhook.verify(body, headers, { jsonParse: false });
      return true;
    } catch {
      return false;
    }
  }

  private async orderCall(method: string, orderId: string, action: string, body?: object): Promise<Order> {
    const order = this.read(orderSchema, await this.call(method, `/orders/${orderId}${action}`, body));
    if (order.id !== orderId) throw new OperatorSilence(`${this.id} answered about another order`);
    return order;
  }

  /** Null if the operator does not provide it. */
  private async optionalCall(method: string, path: string, body: object): Promise<string | null> {
    try {
      return await this.call(method, path, body);
    } catch (error) {
      if (error instanceof NotProvided) return null;
      throw error;
    }
  }

  private async call(method: string, path: string, body?: object): Promise<string> {
    const { status, text } = await this.send(this.address.url() + path, {
      method,
      headers: { authorization: `Bearer ${this.address.secret}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(OPERATOR_TIMEOUT_MS),
    })
      .then(async (response) => ({ status: response.status, text: await response.text() }))
      .catch((error: Error) => {
        throw new OperatorSilence(`${this.id} gave no answer to ${method} ${path}: ${error.message}`);
      });
    if (status === 409) throw new OperatorRefusal(this.read(operatorRefusalSchema, text).message);
    const Silence = NOT_PROVIDED.includes(status) ? NotProvided : OperatorSilence;
    if (status >= 300) throw new Silence(`${this.id} answered ${method} ${path} with ${status}`);
    return text;
  }

  private read<Schema extends z.ZodType>(schema: Schema, text: string): z.output<Schema> {
    let json: unknown;
    try {
      json = JSON.parse(text);
    } catch {
      throw new OperatorSilence(`${this.id} gave a reply that is not JSON`);
    }
    const { data, error } = schema.safeParse(json);
    if (!error) return data;
    const [{ path, message }] = error.issues;
    throw new OperatorSilence(`${this.id} gave a reply that breaks the protocol at “${path.join('.')}”: ${message}`);
  }
}
