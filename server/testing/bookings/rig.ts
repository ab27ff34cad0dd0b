import type { InjectOptions } from 'fastify';
import { Registry } from 'prom-client';

import { partyOf } from '@/lib/domain/journey/travellers';
import { MODES } from '@/lib/domain/mode';

import type { BookingPrivacy } from '../../accounts/privacy-routes';
import type { BookingEvent } from '../../bookings/record/events';
import { registerBookings } from '../../bookings/register';
import { type Api, createApi } from '../../http/api';
import { isAuthentic } from '../../journeys/signature';
import type { Mail } from '../../mail/mailer';
import { Outbox } from '../../mail/outbox';
import { type OperatorSettings, operatorsSchema } from '../../operators/settings';
import type { StandIns } from '../../operators/stand-in/stand-ins';
import { Desk } from '../../support/desk';
import { SettableClock } from '../settable-clock';
import { type Message, StripeApi } from '../stripe/api';
import { createTestDatabase, type TestDatabase, type TestStorage } from '../test-storage';
import { Disruption } from './disruption';
import { repriced, SIGNING_KEY } from './journeys';

export const RIG_URL = 'https://forthway.invalid';

export type { Message };
export const STRIPE_URL = 'http://stripe.invalid:8000';

/** Any other operator is a stand-in with a checkout of its own. */
const HOSTED = operatorsSchema.parse(
  [
    { id: 'railway', stripeAccount: 'acct_railway' },
    { id: 'coaches', stripeAccount: 'acct_coaches' },
    { id: 'handcabs', stripeAccount: 'acct_handcabs' },
    { id: 'othercabs', stripeAccount: 'acct_othercabs' },
    { id: 'autocabs', stripeAccount: 'acct_autocabs', acceptsAutomatically: true },
    { id: 'cashcabs', paidInVehicle: true },
  ].map((firm) => ({ ...firm, email: `${firm.id}@example.org` })),
);
const KNOWN = new Map(HOSTED.map(({ id }) => [id, { name: `The ${id} company`, hasPickups: id.endsWith('cabs') }]));

export const isCallback = ({ url }: Message): boolean => url.endsWith('/callbacks') || url.endsWith('/payments/stripe');

interface Instance {
  api: Api;
  storage: TestStorage;
  standIns: StandIns;
  privacy: BookingPrivacy;
  metrics: Registry;
  crash(): void;
  crashed: Promise<never>;
}

export class Crash extends Error {}

/** Bookings, the stand-ins and a stand-in for Stripe, joined by a wire that a test controls. A request's user is its `uid` header. */
export class Rig {
  readonly clock = new SettableClock('2027-06-01T08:00:00Z');
  /** Added to every published price. */
  risePence = 0;
  wire: (message: Message) => Promise<Response> = this.deliver;
  instance!: Instance;
  /** As a job that follows them was given them. */
  readonly events: BookingEvent[] = [];
  readonly disruption = new Disruption();
  readonly mails: Mail[] = [];
  readonly stripe = new StripeApi(this.clock, () => STRIPE_URL, `${RIG_URL}/payments/stripe`);

  private constructor(
    private readonly database: TestDatabase,
    private readonly operators: OperatorSettings[],
  ) {}

  static async start(operators: OperatorSettings[] = []): Promise<Rig> {
    const rig = new Rig(await createTestDatabase(), operators);
    await rig.boot();
    return rig;
  }

  get desk(): Desk {
    return new Desk(this.instance.storage, this.clock);
  }

  /** As after `kill -9`: whatever the old instance was doing stops dead at its next message. */
  async restart(): Promise<void> {
    const old = this.instance;
    await this.boot();
    old.crash();
  }

  async stop(): Promise<void> {
    this.instance.standIns.faults.clear();
    await this.instance.storage.close();
    await this.database.drop();
  }

  /** A request that is in hand when its instance crashes throws `Crash`. */
  async deliver(message: Message): Promise<Response> {
    const { method, url, headers, body } = message;
    if (url.startsWith(STRIPE_URL)) return this.stripe.answer(message);
    const { api, crashed } = this.instance;
    const request = { method: method as InjectOptions['method'], url: url.replace(RIG_URL, ''), headers, body };
    const reply = await Promise.race([api.inject(request), crashed]);
    return new Response(reply.body || null, {
      status: reply.statusCode,
      headers: reply.headers as Record<string, string>,
    });
  }

  /** Lets time pass, sends Stripe's webhooks, and runs the jobs that fall due. */
  async pass(ms = 0): Promise<void> {
    this.clock.advance(ms);
    const { storage, crashed } = this.instance;
    do {
      await this.stripe.sendWebhooks((message) => this.wire(message));
      await Promise.race([storage.jobs.runDue(), crashed.catch(() => undefined)]);
    } while (this.stripe.hasNews);
  }

  private async boot(): Promise<void> {
    const { clock } = this;
    const api = createApi();
    const storage = await this.database.open(clock);
    let isDead = false;
    let crash = (): void => undefined;
    const crashed = new Promise<never>((_, reject) => (crash = () => reject(new Crash())));
    crashed.catch(() => (isDead = true));
    const forever = new Promise<never>(() => undefined);

    const metrics = new Registry();
    const { standIns, privacy } = await registerBookings(api, {
      storage,
      clock,
      log: api.log,
      metrics,
      outbox: new Outbox(storage, clock, async (mail) => void this.mails.push(mail)),
      support: { email: 'help@example.org', phone: null },
      limitsRate: false,
      stripe: { ...this.stripe.keys, apiUrl: STRIPE_URL },
      operators: [...this.operators, ...HOSTED],
      knownOperators: () => KNOWN,
      standIns: true,
      followers: [storage.jobs.define('note-event', async (event: BookingEvent) => void this.events.push(event))],
      publicUrl: () => RIG_URL,
      authenticate: async (request) => String(request.headers.uid),
      verifyJourney: (journey) => isAuthentic(journey, SIGNING_KEY),
      reprice: async (journey, legIds, travellers) => repriced(journey, legIds, partyOf(travellers), this.risePence),
      search: async (query) => this.disruption.search(query),
      liveUpdates: (tripId) => this.disruption.updates(tripId),
      send: async (url, init) => {
        if (isDead) return forever;
        const headers = Object.fromEntries(new Headers(init?.headers));
        return this.wire({ ...(init as Message), headers, url: String(url) }).finally(() =>
          isDead ? forever : undefined,
        );
      },
    });
    standIns!.checkoutModes = MODES;
    await api.ready();
    this.instance = { api, storage, standIns: standIns!, privacy, metrics, crash, crashed };
  }
}
