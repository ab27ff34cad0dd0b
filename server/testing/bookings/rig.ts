import type { InjectOptions } from 'fastify';

import type { BookingPrivacy } from '../../accounts/privacy-routes';
import type { BookingEvent } from '../../bookings/record/events';
import { registerBookings } from '../../bookings/register';
import { type Api, createApi } from '../../http/api';
import { isAuthentic } from '../../journeys/signature';
import type { OperatorSettings } from '../../operators/settings';
import type { StandIns } from '../../operators/stand-in/stand-ins';
import { SettableClock } from '../settable-clock';
import { createTestDatabase, type TestDatabase, type TestStorage } from '../test-storage';
import { repriced, SIGNING_KEY } from './journeys';

export const RIG_URL = 'https://forthway.invalid';

/** A call to an operator, or a callback from one. */
export interface Message {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export const isCallback = ({ url }: Message): boolean => url.endsWith('/callbacks');

interface Instance {
  api: Api;
  storage: TestStorage;
  standIns: StandIns;
  privacy: BookingPrivacy;
  crash(): void;
  crashed: Promise<never>;
}

export class Crash extends Error {}

/** Bookings and the stand-ins alone, joined by a wire that a test controls. A request's user is its `uid` header. */
export class Rig {
  readonly clock = new SettableClock('2027-06-01T08:00:00Z');
  /** Added to every published price. */
  risePence = 0;
  wire: (message: Message) => Promise<Response> = this.deliver;
  instance!: Instance;
  /** As a job that follows them was given them. */
  readonly events: BookingEvent[] = [];

  private constructor(
    private readonly database: TestDatabase,
    private readonly operators: OperatorSettings[],
  ) {}

  static async start(operators: OperatorSettings[] = []): Promise<Rig> {
    const rig = new Rig(await createTestDatabase(), operators);
    await rig.boot();
    return rig;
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
  async deliver({ method, url, headers, body }: Message): Promise<Response> {
    const { api, crashed } = this.instance;
    const request = { method: method as InjectOptions['method'], url: url.replace(RIG_URL, ''), headers, body };
    const reply = await Promise.race([api.inject(request), crashed]);
    return new Response(reply.body || null, {
      status: reply.statusCode,
      headers: reply.headers as Record<string, string>,
    });
  }

  /** Lets time pass, and runs the jobs that fall due. */
  async pass(ms = 0): Promise<void> {
    this.clock.advance(ms);
    const { storage, crashed } = this.instance;
    await Promise.race([storage.jobs.runDue(), crashed.catch(() => undefined)]);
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

    const { standIns, privacy } = await registerBookings(api, {
      storage,
      clock,
      log: api.log,
      operators: this.operators,
      standIns: true,
      followers: [storage.jobs.define('note-event', async (event: BookingEvent) => void this.events.push(event))],
      publicUrl: () => RIG_URL,
      authenticate: async (request) => String(request.headers.uid),
      verifyJourney: (journey) => isAuthentic(journey, SIGNING_KEY),
      reprice: async (journey, legIds, party) => repriced(journey, legIds, party, this.risePence),
      send: async (url, init) => {
        if (isDead) return forever;
        return this.wire({ ...(init as Message), url: String(url) }).finally(() => (isDead ? forever : undefined));
      },
    });
    await api.ready();
    this.instance = { api, storage, standIns: standIns!, privacy, crash, crashed };
  }
}
