import { randomUUID } from 'node:crypto';

import type { Booking, CreatedBooking, NewBooking, Quote } from '@/lib/domain/booking/booking';
import type { ContactInput } from '@/lib/domain/contact/phone';
import { HOUR_MS } from '@/lib/domain/instant';
import type { RefusalBody } from '@/lib/domain/refusal';
import type { Stop, WayOn, WaysOn } from '@/lib/domain/rescue/ways-on';

import type { StandInOrder } from '../../operators/stand-in/order-rules';
import { users } from '../../storage/schema/accounts';
import { journeyOf } from './journeys';
import { type Rig, RIG_URL, STRIPE_URL } from './rig';

export type Outcome = 'succeed' | 'fail' | 'silent';
export type BookingRequest = NewBooking & { contact?: ContactInput };
export interface Reply<Body> {
  status: number;
  body: Body & Partial<RefusalBody>;
}

export function isPaymentPage(url: string): boolean {
  return url.startsWith(`${RIG_URL}/stand-in/`) || url.startsWith(STRIPE_URL);
}

/** A signed-in user of a `Rig`, with a browser. */
export class Traveller {
  private constructor(
    private readonly rig: Rig,
    readonly uid: string,
  ) {}

  static async of(rig: Rig, profile: Partial<typeof users.$inferInsert> = {}): Promise<Traveller> {
    const id = randomUUID();
    const defaults = { displayName: 'Ailsa Example', phone: '+441314960123', defaultModes: [] };
    await rig.instance.storage.db
      .insert(users)
      .values({ ...defaults, id, email: `${id}@example.org`, createdAt: rig.clock.now(), ...profile });
    return new Traveller(rig, id);
  }

  async call<Body = Booking>(route: string, body?: object, headers?: Record<string, string>): Promise<Reply<Body>> {
    const [method, url] = route.split(' ');
    const response = await this.rig.deliver({
      method,
      url,
      headers: { uid: this.uid, ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: (await response.json()) as Reply<Body>['body'] };
  }

  /** Every bookable leg of the journey, at the price quoted. */
  async order(line: string, choices: Partial<BookingRequest> = {}, leavesInMs = 2 * HOUR_MS): Promise<BookingRequest> {
    const journey = journeyOf(line, new Date(this.rig.clock.now().getTime() + leavesInMs));
    const legIds = journey.legs.filter((leg) => leg.bookable).map((leg) => leg.id);
    const request = { journey, legIds, passengers: 1, ...choices };
    const { body } = await this.call<Quote>('POST /bookings/quote', request);
    return { totalPence: body.totalPence ?? 0, ...request };
  }

  place(order: BookingRequest, key: string = randomUUID()): Promise<Reply<CreatedBooking>> {
    return this.call('POST /bookings', order, { 'idempotency-key': key });
  }

  async start(...order: Parameters<Traveller['order']>): Promise<CreatedBooking> {
    return (await this.place(await this.order(...order))).body;
  }

  /** Books and pays. */
  async book(...order: Parameters<Traveller['order']>): Promise<Booking> {
    const { id, checkoutUrl } = await this.start(...order);
    await this.checkOut(checkoutUrl);
    return this.read(id);
  }

  async read(id: string): Promise<Booking> {
    return (await this.call(`GET /bookings/${id}`)).body;
  }

  async waysOn(id: string): Promise<WaysOn> {
    return (await this.call<WaysOn>(`POST /bookings/${id}/ways-on`, {})).body;
  }

  switchTo(id: string, { choice, extraPence }: WayOn | Stop, key: string = randomUUID()): Promise<Reply<Booking>> {
    return this.call(`POST /bookings/${id}/rescue`, { choice, extraPence }, { 'idempotency-key': key });
  }

  /** Where a link redirects to, or where a payment page's form does when given an outcome. */
  async follow(url: string, outcome?: Outcome): Promise<string> {
    const form = { headers: { 'content-type': 'application/x-www-form-urlencoded' }, body: `outcome=${outcome}` };
    const response = await this.rig.deliver({
      url,
      method: outcome ? 'POST' : 'GET',
      ...(outcome ? form : { headers: {} }),
    });
    return response.headers.get('location') ?? `status ${response.status}`;
  }

  /** Goes through checkout, pressing these buttons and then Pay, and gives the address at which it ends. */
  async checkOut(checkoutUrl: string, ...outcomes: Outcome[]): Promise<string> {
    const next = await this.follow(checkoutUrl);
    if (!isPaymentPage(next)) return next;
    return this.checkOut(await this.follow(next, outcomes[0] ?? 'succeed'), ...outcomes.slice(1));
  }

  /** The operators' own records of a booking, in the order of its parts. */
  async atOperators(id: string): Promise<StandInOrder[]> {
    const ids = (await this.read(id)).parts.map((part) => part.id);
    const orders = await this.rig.instance.standIns.orders(ids);
    return orders.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }

  /** Each operator's ledger, like `released +1410 -1410`. */
  async ledgers(id: string): Promise<string[]> {
    return (await this.atOperators(id)).map(({ status, ledger }) =>
      [status, ...ledger.map(({ kind, pence }) => `${kind === 'charge' ? '+' : '-'}${pence}`)].join(' '),
    );
  }
}
