import { randomUUID } from 'node:crypto';

import type { Booking, CreatedBooking, Quote } from '@/lib/domain/booking/booking';
import type { Tokens } from '@/lib/domain/contact/account';
import type { LatLon } from '@/lib/domain/geo';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { ONE_ADULT, partySize } from '@/lib/domain/journey/party';
import type { Mode } from '@/lib/domain/mode';

import { callerOf } from '../api-caller';
import type { TestServer } from '../test-server';
import type { BookingRequest, Outcome, Reply } from './traveller';

export const WAVERLEY = { lat: 55.952, lon: -3.189 };
export const LEITH = { lat: 55.9755, lon: -3.1665 };
export const MELROSE = { lat: 55.5986, lon: -2.7209 };
export const GALASHIELS = { lat: 55.6178, lon: -2.8054 };
export const PASSWORD = 'the last bus home';

/** A user of the whole server, who searches the sample network and pays over HTTP. */
export class Customer {
  private device?: Tokens;

  constructor(
    private readonly server: TestServer,
    readonly email = `${randomUUID()}@example.com`,
  ) {}

  async register(displayName = 'Sample Traveller', phone = '0131 496 0123'): Promise<this> {
    const user = { email: this.email, password: PASSWORD, displayName };
    this.device = (await this.call<Tokens>('POST /auth/register', user)).body;
    await this.call('PATCH /me', { phone });
    return this;
  }

  async signIn(): Promise<this> {
    this.device = (await this.call<Tokens>('POST /auth/login', { email: this.email, password: PASSWORD })).body;
    return this;
  }

  call<Body = Booking>(route: `${string} /${string}`, body?: object): Promise<Reply<Body>> {
    const headers = { 'idempotency-key': randomUUID() };
    return callerOf(this.server.api)(route, body, this.device, headers) as Promise<Reply<Body>>;
  }

  /** The first journey that uses all these modes, and leaves in an hour and a half or more. */
  async order(from: LatLon, to: LatLon, modes: Mode[], party = ONE_ADULT): Promise<BookingRequest> {
    const time = new Date(this.server.clock.now().getTime() + 90 * MINUTE_MS);
    const query = { from, to, time, timeType: 'depart', modes: [...modes, 'walk'] };
    const { body: options } = await this.call<JourneyOption[]>('POST /journeys/search', query);
    const journey = options.find(({ legs }) => modes.every((mode) => legs.some((leg) => leg.mode === mode)));
    if (!journey) throw new Error(`No journey uses ${modes.join(' and ')}.`);
    const legIds = journey.legs.filter((leg) => leg.bookable).map((leg) => leg.id);
    const request = { journey, legIds, party, passengers: partySize(party) };
    return { ...request, totalPence: (await this.call<Quote>('POST /bookings/quote', request)).body.totalPence };
  }

  /** Presses the same button on each operator's page. */
  async book(order: BookingRequest, outcome: Outcome = 'succeed'): Promise<Booking> {
    const { id, checkoutUrl } = (await this.call<CreatedBooking>('POST /bookings', order)).body;
    await this.pay(checkoutUrl, outcome);
    return (await this.call(`GET /bookings/${id}`)).body;
  }

  async pay(checkoutUrl: string, outcome: Outcome = 'succeed'): Promise<void> {
    let page = await fetch(checkoutUrl);
    while (page.url.includes('/stand-in/')) {
      page = await fetch(page.url, { method: 'POST', body: new URLSearchParams({ outcome }) });
    }
  }
}
