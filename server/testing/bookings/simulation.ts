import type { Booking } from '@/lib/domain/booking/booking';
import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import { Crash, isCallback, type Message, type Rig } from './rig';
import { type BookingRequest, type Outcome, Traveller } from './traveller';

const JOURNEYS = [
  'rail 1410',
  'taxi ?',
  'bus 240, bus 0 trams',
  'rail 1410, taxi 860',
  'drt 300, rail 1080, bike_hire 150',
  'car_club 2200, walk, bus ?',
];
const ROUNDS = 7;
const LEAVES_IN_MS = 8 * HOUR_MS;

/** One traveller's attempt at one booking, and all that they saw of it. */
export interface Attempt {
  traveller: Traveller;
  order: BookingRequest;
  acknowledgedIds: string[];
  seen: Booking[];
  /** A payment page left open, whose button may be pressed at any time. */
  openPage?: string;
}

/** Travellers who tap twice, wander off and change their minds, over a wire that loses, repeats and delays. */
export class Simulation {
  /** How often each thing happened. */
  readonly tally: Record<string, number> = {};
  private delayed: Message[] = [];
  private messagesUntilRestart = 0;
  private restarting?: Promise<void>;

  constructor(
    private readonly rig: Rig,
    private readonly random: () => number,
  ) {}

  count(event: string): void {
    this.tally[event] = (this.tally[event] ?? 0) + 1;
  }

  /** Runs that many attempts side by side. Then it mends the wire, and leaves time for everything to settle. */
  async wave(size: number): Promise<Attempt[]> {
    const { rig } = this;
    const attempts = await Promise.all(Array.from({ length: size }, () => this.newAttempt()));
    this.messagesUntilRestart = Math.ceil(this.random() * size * 10);
    rig.wire = (message) => this.unreliably(message);
    for (let round = 0; round < ROUNDS; round += 1) {
      const work = [...attempts.map((attempt) => this.act(attempt)), this.deliverDelayed(0.5), rig.pass()];
      await Promise.all(work.map((promise) => promise.catch(ignoreCrash)));
      await this.restarting;
      rig.clock.advance(this.random() * 8 * MINUTE_MS);
    }
    rig.wire = rig.deliver;
    for (const attempt of attempts) if (attempt.acknowledgedIds.length === 0) await this.place(attempt);
    await this.deliverDelayed(1);
    await rig.pass(2 * MINUTE_MS);
    await rig.pass(LEAVES_IN_MS / 2);
    return attempts;
  }

  private pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)];
  }

  private async newAttempt(): Promise<Attempt> {
    const [line, passengers] = [this.pick(JOURNEYS), this.pick([1, 1, 2, 6])];
    const traveller = await Traveller.of(this.rig);
    const order = await traveller.order(line, { passengers }, LEAVES_IN_MS);
    return { traveller, order, acknowledgedIds: [], seen: [] };
  }

  private async unreliably(message: Message): Promise<Response> {
    const kind = isCallback(message) ? 'callback' : 'call';
    this.messagesUntilRestart -= 1;
    if (this.messagesUntilRestart === 0) {
      this.count('restart');
      this.restarting = this.rig.restart();
    }
    if (this.random() > (kind === 'callback' ? 0.5 : 0.16)) return this.rig.deliver(message);

    const fate = this.pick(['lost', 'late', 'repeated', 'unanswered']);
    this.count(`${kind} ${fate}`);
    if (fate === 'late' || fate === 'repeated') this.delayed.push(message);
    if (fate === 'repeated') return this.rig.deliver(message);
    if (fate === 'unanswered') await this.rig.deliver(message);
    // An operator that believes its callback arrived never sends it again.
    else if (kind === 'callback') return new Response(null, { status: 204 });
    throw new Error('timed out');
  }

  private async deliverDelayed(share: number): Promise<void> {
    const due = this.delayed.filter(() => this.random() < share);
    this.delayed = this.delayed.filter((message) => !due.includes(message));
    await Promise.all(due.reverse().map((message) => this.rig.deliver(message)));
  }

  private async place({ traveller, order, acknowledgedIds }: Attempt): Promise<void> {
    const { status, body } = await traveller.place(order, 'the one key');
    if (status === 200) acknowledgedIds.push(body.id);
    else if (status !== 503) throw new Error(`Booking was answered with ${status}: ${body.message}`);
  }

  /** Does it once, or now and then twice at once. */
  private async tap(action: () => Promise<unknown>): Promise<void> {
    const isDouble = this.random() < 0.2;
    if (isDouble) this.count('double tap');
    await Promise.all([action(), isDouble && action()]);
  }

  private async pay(attempt: Attempt, checkoutUrl: string): Promise<void> {
    const { traveller } = attempt;
    const page = attempt.openPage ?? (await traveller.follow(checkoutUrl));
    if (!page.includes('/stand-in/')) return;
    attempt.openPage = this.random() < 0.2 ? page : undefined;
    if (attempt.openPage) return;
    const outcome = this.random() < 0.9 ? 'succeed' : this.pick<Outcome>(['fail', 'silent']);
    let returnUrl = '';
    await this.tap(async () => (returnUrl = await traveller.follow(page, outcome)));
    const closesBrowser = this.random() < 0.3;
    if (!closesBrowser) await this.pay(attempt, returnUrl);
  }

  private async send(attempt: Attempt, route: string, body?: object): Promise<void> {
    const { status } = await attempt.traveller.call(route, body);
    if (![200, 409, 503].includes(status)) throw new Error(`${route} was answered with ${status}.`);
  }

  private async act(attempt: Attempt): Promise<void> {
    if (attempt.acknowledgedIds.length === 0 || this.random() < 0.05) await this.tap(() => this.place(attempt));
    const [id] = attempt.acknowledgedIds;
    if (!id) return;
    const booking = await attempt.traveller.read(id);
    attempt.seen.push(booking);

    const actions: Promise<unknown>[] = [];
    if ((booking.checkoutUrl || attempt.openPage) && this.random() < 0.75) {
      if (!booking.checkoutUrl) this.count('page used after the booking ended');
      actions.push(this.pay(attempt, booking.checkoutUrl ?? ''));
    }
    if (this.random() < 0.05) {
      this.count(`cancel while ${booking.status}`);
      actions.push(this.tap(() => this.send(attempt, `POST /bookings/${id}/cancel`)));
    }
    if (this.random() < 0.02) {
      this.count('operator cancels');
      actions.push(this.rig.instance.standIns.cancel(this.pick(booking.parts).id, 'It has broken down.'));
    }
    if (booking.contactEditableUntil && this.random() < 0.15) {
      this.count('contact changed');
      const contact = { name: 'Ailsa Example', phone: `0131 496 0${100 + Math.floor(this.random() * 900)}` };
      actions.push(this.send(attempt, `PUT /bookings/${id}/contact`, { contact }));
    }
    await Promise.all(actions.map((action) => action.catch(ignoreCrash)));
  }
}

function ignoreCrash(error: unknown): void {
  if (!(error instanceof Crash)) throw error;
}
