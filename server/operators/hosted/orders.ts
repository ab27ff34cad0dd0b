import { isDeepStrictEqual } from 'node:util';

import { and, between, count, eq, gte, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Ticket } from '@/lib/domain/booking/booking';

import type { Clock } from '../../clock';
import { isSameSecret, keyedHash } from '../../secrets';
import type { Database } from '../../storage/database';
import type { Enqueue } from '../../storage/jobs';
import { hostedOrders } from '../../storage/schema/hosted';
import type { Storage } from '../../storage/storage';
import type { HostedOrderState } from '../seller';
import { isStandInFirm } from './firms';
import { type HostedOrder, isKnownToFirm, lapse, ridesOf } from './rules';
import { readCode, signedTickets } from './tickets';

export type Rule = (order: HostedOrder, now: Date) => void;
export type Span = { from: Date; until: Date };

interface OrdersDeps {
  storage: Storage;
  clock: Clock;
  key: string;
  publicUrl(): string;
  /** Has an order's booking take note of how it now stands. Safe to repeat. */
  tellBooking(orderId: string): Promise<void>;
  /** Queues whatever mail a change calls for. */
  tellFirm(tx: Database, before: HostedOrder, after: HostedOrder): Promise<void>;
}

const { firmId, firstAt, lastAt, status } = hostedOrders;

/** Hosted operators' own records. They hold only what each firm was told, and its page reads nothing else of a booking. */
export class HostedOrders {
  private readonly announce: Enqueue<string>;

  constructor(private readonly deps: OrdersDeps) {
    this.announce = deps.storage.jobs.define('hosted-order-news', async (id: string) => {
      await deps.tellBooking(id);
      const order = await this.find(id);
      if (order?.status === 'offered' && order.answerBy) return order.answerBy;
    });
  }

  async find(id: string): Promise<HostedOrder | undefined> {
    return (await this.select(eq(hostedOrders.id, id)))[0];
  }

  /** Those that the firm knows of, with a ride that leaves in the span. */
  ofFirm(id: string, { from, until }: Span): Promise<HostedOrder[]> {
    const isKnown = or(isNotNull(hostedOrders.answerBy), isNotNull(hostedOrders.committedAt));
    return this.select(and(eq(firmId, id), isKnown, gte(lastAt, from), lt(firstAt, until)));
  }

  /** What stands booked, by the day of its first ride. */
  async totals(id: string, { from, until }: Span): Promise<{ orders: number; pence: number }> {
    const pence = sql`coalesce(sum((${hostedOrders.hold} ->> 'totalPence')::int), 0)`.mapWith(Number);
    const inSpan = and(gte(lastAt, from), between(firstAt, from, new Date(until.getTime() - 1)));
    const [totals] = await this.deps.storage.db
      .select({ orders: count(), pence })
      .from(hostedOrders)
      .where(and(eq(firmId, id), eq(status, 'committed'), inSpan));
    return totals;
  }

  /** The firm's own ticket with this code, whether or not it still stands. */
  async withTicket(id: string, typed: string): Promise<{ order: HostedOrder; ticket: Ticket } | undefined> {
    const { reference, whole } = readCode(typed);
    const orders = await this.select(and(eq(firmId, id), eq(hostedOrders.reference, reference)));
    return orders
      .filter(isKnownToFirm)
      .flatMap((order) => signedTickets(order, this.deps.key).map((ticket) => ({ order, ticket })))
      .find(({ ticket }) => isSameSecret(whole, readCode(ticket.code).whole));
  }

  /** Applies a rule under the order's lock. With `firmId`, it makes the order if that is new. */
  change(
    id: string,
    rule: Rule,
    options: { firmId?: string; announce?: boolean } = {},
  ): Promise<HostedOrder | undefined> {
    return this.deps.storage.db.transaction(async (tx) => {
      if (options.firmId) await tx.insert(hostedOrders).values({ id, firmId: options.firmId }).onConflictDoNothing();
      const [before] = await tx.select().from(hostedOrders).where(eq(hostedOrders.id, id)).for('update');
      if (!before) return undefined;
      const order = structuredClone(before);
      const now = this.deps.clock.now();
      lapse(order, now);
      rule(order, now);
      if (isDeepStrictEqual(order, before)) return order;

      order.version += 1;
      const times = ridesOf(order).map(({ atMs }) => atMs);
      if (times.length > 0)
        [order.firstAt, order.lastAt] = [new Date(Math.min(...times)), new Date(Math.max(...times))];
      await tx.update(hostedOrders).set(order).where(eq(hostedOrders.id, id));
      if (order.answerBy && !before.answerBy) await this.announce(tx, id, order.answerBy);
      if (options.announce) await this.announce(tx, id);
      await this.deps.tellFirm(tx, before, order);
      return order;
    });
  }

  /** The firm's own act. Its booking hears at once if it can, and from a job for certain. */
  async act(id: string, rule: Rule): Promise<void> {
    await this.change(id, rule, { announce: true });
    await this.deps.tellBooking(id);
  }

  /** It opens one stand-in job on its firm's page, so that whoever booked it can play the firm. */
  trialToken(order: HostedOrder): string | null {
    return isStandInFirm(order.firmId) && isKnownToFirm(order) ? keyedHash(this.deps.key, `trial ${order.id}`) : null;
  }

  stateOf(order: HostedOrder): HostedOrderState {
    const { id, version, status, reference, movedPickups, notice, answerBy } = order;
    const token = this.trialToken(order);
    const orderUrl = token && `${this.deps.publicUrl()}/operator/jobs/${id}?trial=${token}`;
    const tickets = status === 'committed' ? signedTickets(order, this.deps.key) : [];
    return { id, version, status, reference, tickets, movedPickups, notice, answerBy, orderUrl };
  }

  /** Whatever it returns has been judged by the clock. */
  private async select(where: SQL | undefined): Promise<HostedOrder[]> {
    const orders = await this.deps.storage.db.select().from(hostedOrders).where(where).orderBy(firstAt);
    const now = this.deps.clock.now();
    for (const [index, { id, status, answerBy }] of orders.entries()) {
      if (status === 'offered' && answerBy && now >= answerBy)
        orders[index] = (await this.change(id, lapse)) ?? orders[index];
    }
    return orders;
  }
}
