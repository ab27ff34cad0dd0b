import type { Booking } from '@/lib/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import type { Stop, WayOn } from '@/lib/domain/rescue/ways-on';

import { clockTime } from '../../pages/words';
import { SetupError } from '../../setup-error';
import { ApiError, type Card } from '../stripe/account';
import { onTrips } from './disruption';
import { FirmUser } from './firm';
import { Crash, isCallback, type Message, type Rig, STRIPE_URL } from './rig';
import { type BookingRequest, isPaymentPage, type Outcome, Traveller } from './traveller';

/** A leg that names no operator is sold on its operator's own checkout. */
const JOURNEYS = [
  'rail 1410',
  'taxi ?',
  'bus 240, bus 0 trams',
  'rail 1410, taxi 860',
  'drt 300, rail 1080, bike_hire 150',
  'car_club 2200, walk, bus ?',
  'rail 1310 railway',
  'rail 1310 railway, taxi 1865 handcabs',
  'rail 1310 railway, taxi 1865 autocabs',
  'taxi 700 handcabs, bus 240 coaches, taxi 900 handcabs',
  'taxi 700 autocabs, rail 1080 railway, taxi 900 handcabs',
  'bus 0 coaches, taxi 1200 cashcabs',
  'rail 1080 railway, bike_hire 150',
  'rail 1410, taxi 860 handcabs',
  'car_club 2200, rail 1080 railway, taxi 900 cashcabs',
  'taxi 700, rail 1080 railway, taxi 900',
  'bus 240, bus 310, bus 190',
];
const FIRMS = ['handcabs', 'autocabs', 'cashcabs'];
const ODD_CARDS: Card[] = ['tok_threeDSecure2Required', 'tok_pendingRefund', 'tok_refundFail'];
const WAYS_ON = [
  'rail 1310 railway, taxi 1865 handcabs',
  'bus 760 coaches',
  'taxi 4200 autocabs',
  'rail 1410, taxi 900 cashcabs',
  'rail 1320 railway',
];
const ROUNDS = 7;
/** Further rounds, in which journeys go wrong and travellers try to mend them. */
const RESCUE_ROUNDS = 5;
/** After the booking itself: the days in which operators are paid, and banks change their minds. */
const TROUBLED_DAYS = 2;
const CALM_DAYS = [1, 1, 2, 4];
const LEAVES_IN_MS = 8 * HOUR_MS;

/** One traveller's attempt at one booking, and all that they saw of it. */
export interface Attempt {
  traveller: Traveller;
  /** None, for the way on from a booking that its operators cancelled whole. */
  order?: BookingRequest;
  /** The price shown for each way on that the traveller has chosen, for any of their bookings. */
  chosenPence: number[];
  acknowledgedIds: string[];
  seen: Booking[];
  /** A payment page left open, whose button may be pressed at any time. */
  openPage?: string;
  /** The parts on which a firm pressed Accept. */
  accepted: string[];
  cancelledByFirm?: boolean;
  /** Someone has asked for a part to be cancelled, or disputed its payment. */
  mayLoseTickets?: boolean;
  /** What staff gave back, by part, and in Stripe's Dashboard. */
  goodwill: Map<string, number>;
  byHandPence: number;
}

/** Travellers who tap twice, wander off and change their minds, over a wire that loses, repeats and delays. */
export class Simulation {
  /** How often each thing happened. */
  readonly tally: Record<string, number> = {};
  private readonly firms: FirmUser[];
  private delayed: Message[] = [];
  private messagesUntilRestart = 0;
  private restarting?: Promise<void>;

  constructor(
    private readonly rig: Rig,
    private readonly random: () => number,
  ) {
    this.firms = FIRMS.map((id) => new FirmUser(rig, id));
  }

  count(event: string, by = 1): void {
    this.tally[event] = (this.tally[event] ?? 0) + by;
  }

  /** Runs that many attempts side by side. Then it mends the wire, and leaves time for everything to settle. */
  async wave(size: number): Promise<Attempt[]> {
    const { rig } = this;
    for (const firm of this.firms) await firm.signIn();
    const attempts = await Promise.all(Array.from({ length: size }, () => this.newAttempt()));
    this.messagesUntilRestart = Math.ceil(this.random() * size * 15);
    rig.wire = (message) => this.unreliably(message);
    rig.stripe.breaks = () =>
      this.random() < 0.02 && (this.count('Stripe answers 500'), this.pick(['before', 'after'] as const));
    for (let round = 0; round < ROUNDS; round += 1) {
      await this.together(attempts.map((attempt) => this.act(attempt)));
      rig.clock.advance(this.random() * 6 * MINUTE_MS);
    }
    for (let round = 0; round < RESCUE_ROUNDS; round += 1) {
      rig.disruption.waysOn = [this.pick(WAYS_ON), this.pick(WAYS_ON)];
      const booked = attempts.filter(({ seen }) => seen.some(({ status }) => status === 'confirmed'));
      if (round === 1) this.messagesUntilRestart = Math.ceil(this.random() * booked.length * 2);
      const rebooking = attempts.filter((attempt) => !attempt.order && !booked.includes(attempt));
      await this.together([...booked.map((one) => this.actInTrouble(one)), ...rebooking.map((one) => this.act(one))]);
      await this.takeUpRebookings(attempts).catch(ignoreCrash);
      rig.clock.advance(this.random() * 10 * MINUTE_MS);
    }
    rig.wire = rig.deliver;
    await this.restarting;
    for (const attempt of attempts) if (attempt.acknowledgedIds.length === 0) await this.place(attempt);
    await this.takeUpRebookings(attempts);

    rig.wire = (message) => this.unreliably(message);
    if (this.random() < 0.3) rig.stripe.blockedAccounts.add('acct_handcabs');
    for (let day = 0; day < TROUBLED_DAYS; day += 1) {
      await this.together(attempts.filter(({ seen }) => seen.length > 0).map((attempt) => this.meddle(attempt)));
      await this.deliverDelayedCalls();
      rig.clock.advance(1.5 * DAY_MS);
    }
    await this.together([]);

    rig.wire = rig.deliver;
    rig.stripe.breaks = () => false;
    rig.stripe.blockedAccounts.clear();
    await this.deliverDelayed(1);
    for (const attempt of attempts) this.calmDown(attempt);
    for (const days of [0, ...CALM_DAYS]) await rig.pass(days * DAY_MS);
    return attempts;
  }

  private async together(acts: Promise<void>[]): Promise<void> {
    await Promise.all(
      [...acts, this.deliverDelayed(0.5), this.rig.pass()].map((promise) => promise.catch(ignoreCrash)),
    );
    await this.restarting;
  }

  private pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)];
  }

  private async newAttempt(): Promise<Attempt> {
    const [line, passengers] = [this.pick(JOURNEYS), this.pick([1, 1, 2, 6])];
    const traveller = await Traveller.of(this.rig);
    const journey = onTrips(line, new Date(this.rig.clock.now().getTime() + LEAVES_IN_MS));
    return { ...blankAttempt(traveller), order: await traveller.order(line, { passengers, journey }) };
  }

  /** From Trips, since the reply that named one may have been lost. */
  private async takeUpRebookings(attempts: Attempt[]): Promise<void> {
    for (const { traveller, chosenPence } of attempts.filter(
      (attempt) => attempt.order && attempt.chosenPence.length,
    )) {
      for (const booking of (await traveller.call<Booking[]>('GET /bookings')).body) {
        if (attempts.some(({ acknowledgedIds }) => acknowledgedIds.includes(booking.id))) continue;
        if (!chosenPence.includes(booking.totalPence)) throw new Error('A way on was booked at a price never shown.');
        this.count('rebooked after a whole cancellation');
        attempts.push({ ...blankAttempt(traveller), chosenPence, acknowledgedIds: [booking.id], seen: [booking] });
      }
    }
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

  /** A callback can be days late, as its sender keeps it. A call in transit can't outlast Stripe's idempotency keys. */
  private async deliverDelayedCalls(): Promise<void> {
    const calls = this.delayed.filter((message) => !isCallback(message));
    this.delayed = this.delayed.filter(isCallback);
    await Promise.all(calls.map((message) => this.rig.deliver(message)));
  }

  private async deliverDelayed(share: number): Promise<void> {
    const due = this.delayed.filter(() => this.random() < share);
    this.delayed = this.delayed.filter((message) => !due.includes(message));
    await Promise.all(due.reverse().map((message) => this.rig.deliver(message)));
  }

  private async place({ traveller, order, acknowledgedIds }: Attempt): Promise<void> {
    if (!order) return;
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
    if (!isPaymentPage(page)) return;
    attempt.openPage = this.random() < 0.2 ? page : undefined;
    if (attempt.openPage) return;
    if (page.startsWith(STRIPE_URL) && this.random() < 0.3) return this.payWithOddCard(attempt);
    const outcome = this.random() < 0.9 ? 'succeed' : this.pick<Outcome>(['fail', 'silent']);
    let returnUrl = '';
    await this.tap(async () => (returnUrl = await traveller.follow(page, outcome)));
    const closesBrowser = this.random() < 0.3;
    if (!closesBrowser) await this.pay(attempt, returnUrl);
  }

  /** The browser never comes back. A 3-D Secure challenge is passed later, or never. */
  private payWithOddCard({ acknowledgedIds }: Attempt): void {
    const card = this.pick(ODD_CARDS);
    const sale = this.rig.stripe.salesOf(acknowledgedIds[0]).find(({ session }) => session.status === 'open');
    if (sale) this.count(`card ${card}`);
    sale?.pay(card);
  }

  private async actAsFirm(
    attempt: Attempt,
    { id, operatorId, answerBy, status, pickups }: Booking['parts'][number],
  ): Promise<void> {
    const firm = this.firms.find((each) => each.id === operatorId);
    const dice = this.random();
    if (!firm) return;
    if (answerBy && dice < 0.85) {
      const action = dice < 0.75 ? 'accept' : 'decline';
      this.count(`firm: ${action}`);
      if (action === 'accept') attempt.accepted.push(id);
      await this.tap(() => firm.act(id, action));
    } else if (dice > 0.98) {
      this.count(`firm: cancel while ${status}`);
      attempt.cancelledByFirm = attempt.mayLoseTickets = true;
      await firm.act(id, 'cancel');
    } else if (status === 'confirmed' && dice > 0.95) {
      this.count('firm: move');
      await firm.act(id, 'move', {
        legId: pickups[0].legId,
        time: clockTime(Date.parse(pickups[0].at) + 20 * MINUTE_MS),
      });
    }
  }

  /** What banks and staff do, at any time after payment. */
  private async meddle(attempt: Attempt): Promise<void> {
    const [id] = attempt.acknowledgedIds;
    const sale = this.rig.stripe.salesOf(id).find(({ intent }) => intent);
    if (sale?.intent?.status === 'requires_action' && this.random() < 0.6) sale.authorise();
    if (sale?.intent?.status !== 'succeeded') return;
    if (this.random() < 0.3) sale.settleRefunds();
    const dice = this.random();
    try {
      if (dice < 0.015 && sale.disputes.length === 0) {
        attempt.mayLoseTickets = true;
        sale.dispute();
        this.count('dispute');
      } else if (dice < 0.3 && sale.disputes[0]?.status === 'needs_response') {
        sale.closeDispute(this.pick(['won', 'lost'] as const));
      } else if (dice > 0.99) {
        attempt.byHandPence += sale.refund(100).amount;
        this.count('refund in the Dashboard');
      } else if (dice > 0.96) {
        const part = this.pick(attempt.seen[0].parts);
        await this.rig.desk.answer({
          command: 'refund',
          reference: id,
          operator: part.operatorName,
          pence: 150,
          by: 'a',
          reason: 'b',
        });
        attempt.goodwill.set(part.id, (attempt.goodwill.get(part.id) ?? 0) + 150);
        this.count('refund by staff');
      }
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof SetupError)) throw error;
    }
  }

  /** Every dispute ends, every card works, and the last webhooks of the wave arrive. */
  private calmDown({ acknowledgedIds }: Attempt): void {
    for (const sale of this.rig.stripe.salesOf(acknowledgedIds[0])) {
      if (sale.disputes[0]?.status === 'needs_response') sale.closeDispute(this.pick(['won', 'lost'] as const));
      sale.settleRefunds();
      sale.card = 'tok_visa';
    }
  }

  private async send(attempt: Attempt, route: string, body?: object): Promise<void> {
    const { status } = await attempt.traveller.call(route, body);
    if (![200, 409, 503].includes(status)) throw new Error(`${route} was answered with ${status}.`);
  }

  private breakJourney(attempt: Attempt, { journeySnapshot, parts }: Booking): Promise<unknown> | void {
    const trips = journeySnapshot.legs.filter(({ tripId }) => tripId);
    if (trips.length > 0 && this.random() < 0.8) {
      return this.rig.disruption.tell(this.pick(trips), this.pick(['cancelled', 'cancelled', 40] as const));
    }
    attempt.mayLoseTickets = attempt.cancelledByFirm = true;
    const part = parts.at(-1);
    const firm = this.firms.find(({ id }) => id === part?.operatorId);
    return part && (firm ? firm.act(part.id, 'cancel') : this.rig.instance.standIns.cancel(part.id, 'No driver.'));
  }

  /** Takes a way on, and then pays, waits, gives up or cancels, while everything else goes on around it. */
  private async actInTrouble(attempt: Attempt): Promise<void> {
    const { traveller } = attempt;
    const [id] = attempt.acknowledgedIds;
    const booking = await traveller.read(id);
    attempt.seen.push(booking);
    const { rescue } = booking;
    if (booking.status !== 'confirmed' && !booking.failureReason) return;
    if (rescue?.status === 'pending') {
      const abandons = this.random() < 0.15 || !this.tally['rescue abandoned'];
      if (abandons) this.count('rescue abandoned');
      await Promise.all(
        [
          rescue.checkoutUrl && this.random() < 0.8 ? this.pay(attempt, rescue.checkoutUrl) : undefined,
          abandons ? this.send(attempt, `DELETE /bookings/${id}/rescue`) : undefined,
          this.random() < 0.3 ? this.act(attempt) : undefined,
          ...rescue.parts.map((part) => this.actAsFirm(attempt, part)),
        ].map((action) => action?.catch(ignoreCrash)),
      );
      return;
    }

    const { ways, stops } = await traveller.waysOn(id);
    if (ways.length + stops.length === 0) {
      return booking.status === 'confirmed' ? void (await this.breakJourney(attempt, booking)) : undefined;
    }
    const stopsHere = ways.length === 0 || (stops.length > 0 && this.random() < 0.1);
    if (stopsHere) attempt.mayLoseTickets = true;
    const [option, key] = [this.pick<WayOn | Stop>(stopsHere ? stops : ways), String(this.random())];
    attempt.openPage = undefined;
    attempt.chosenPence.push(option.extraPence);
    await this.tap(async () => {
      const { status, body } = await traveller.switchTo(id, option, this.random() < 0.5 ? key : undefined);
      if (![200, 409, 503].includes(status)) throw new Error(`A rescue was answered with ${status}: ${body.message}`);
    });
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
      attempt.mayLoseTickets = true;
      this.count(`cancel while ${booking.status}`);
      actions.push(this.tap(() => this.send(attempt, `POST /bookings/${id}/cancel`)));
    }
    actions.push(this.meddle(attempt), ...booking.parts.map((part) => this.actAsFirm(attempt, part)));
    if (this.random() < 0.02 && booking.parts.length > 0) {
      attempt.mayLoseTickets = true;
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

function blankAttempt(traveller: Traveller): Attempt {
  return {
    traveller,
    chosenPence: [],
    acknowledgedIds: [],
    seen: [],
    accepted: [],
    goodwill: new Map(),
    byHandPence: 0,
  };
}

function ignoreCrash(error: unknown): void {
  if (!(error instanceof Crash)) throw error;
}
