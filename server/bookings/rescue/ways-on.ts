import type { Booking } from '@/lib/domain/booking/booking';
import { legsBothWays } from '@/lib/domain/booking/both-ways';
import { minutesBetween, type TimedLeg } from '@/lib/domain/comparison/timing';
import type { Leg } from '@/lib/domain/journey/journey';
import { partySize } from '@/lib/domain/journey/party';
import type { Preferences } from '@/lib/domain/journey/preferences';
import { asTheyStand, claimableLegIds, troubleOf } from '@/lib/domain/rescue/trouble';
import { type Choice, type Stop, type Terms, type WayOn, type WaysOn } from '@/lib/domain/rescue/ways-on';

import { Refusal } from '../../refusal';
import type { BookingContext } from '../context';
import { sumOf } from '../money/ledger';
import { type OwnedBooking, partOf } from '../record/record';
import { bookingView } from '../view';
import { type Exchange, Exchanger } from './exchange';
import { forksOf, hasRidden, type Mended, mendedBy, type Plight, stoppedAt } from './mending';
import { liveOf } from './news';
import { costOf, lostSecOf, outlayPence } from './ranking';
import { plannedOf, queriesFrom } from './searching';

const WAYS_PRICED = 10;
const LEAST_WAYS_SHOWN = 3;

interface Candidate {
  choice: Choice;
  mended: Mended & { ahead: TimedLeg[] };
  /** How far it is from what was booked. */
  lostSec: number;
  /** It is by the means that were booked. */
  isAsChosen: boolean;
}

function byLeast<Item>(measure: (item: Item) => number): (a: Item, b: Item) => number {
  return (a, b) => measure(a) - measure(b);
}

function modesOf(legs: TimedLeg[]): string {
  return legs.flatMap(({ leg }) => (leg.mode === 'walk' ? [] : leg.mode)).join();
}

function likenessOf(plight: Plight, fork: number, ahead: TimedLeg[]): Pick<Candidate, 'lostSec' | 'isAsChosen'> {
  const isAsChosen = modesOf(ahead) === modesOf(plight.trouble.legs.slice(fork));
  const times = { departMs: ahead[0].departMs, arriveMs: ahead[ahead.length - 1].arriveMs };
  return { isAsChosen, lostSec: lostSecOf(plannedOf(plight), times, isAsChosen) };
}

/** Keeping a ride is another way from changing it for a later one. */
function linesOf({ mended }: Candidate, mark: string): string {
  const rides = mended.legs.filter(({ mode }) => mode !== 'walk');
  return rides.map(({ id, mode, operatorId, routeId }) => [mode, operatorId, routeId, id.includes(mark)]).join();
}

/** What can be done about one booking, as it was seen at one moment. */
export class Remedies {
  readonly view: Booking;
  readonly plight: Plight | null;
  private readonly exchanger: Exchanger;

  constructor(
    private readonly context: BookingContext,
    private readonly booking: OwnedBooking,
  ) {
    const [live, nowMs, mark] = [liveOf(context), context.clock.now().getTime(), `r${booking.rescues.length + 1}-`];
    this.view = bookingView(context, booking);
    const trouble = troubleOf(this.view, live, nowMs);
    this.plight = trouble && { booking: this.view, trouble, live, nowMs, mark };
    this.exchanger = new Exchanger(context, booking, mark);
  }

  /** The ways on that are best, by the same means, cheapest and soonest, and each place to stop at. */
  async all(preferences: Preferences | null | undefined, hasPhone: boolean, ip: string): Promise<WaysOn> {
    const candidates = this.plight ? await this.candidates(this.plight, preferences, ip) : [];
    const priced = await Promise.all(candidates.map((candidate) => this.priced(candidate, hasPhone)));
    const size = partySize(this.view.party);
    const ranked = priced.flat().sort(byLeast(({ way, lostSec }) => costOf(way, lostSec, size)));
    const ways = ranked.map(({ way }) => way);
    const leaders = [(way: WayOn) => outlayPence(way, size), (way: WayOn) => way.lateMin].flatMap((measure) =>
      ways.toSorted(byLeast(measure)).slice(0, 1),
    );
    const asChosen = ranked.find(({ isAsChosen }) => isAsChosen)?.way ?? [];
    const musts = new Set([...ways.slice(0, 1), ...[asChosen].flat(), ...leaders]);
    const stops = this.stops().map(async ({ mended, ...stop }) => ({
      ...stop,
      ...this.termsOf(await this.exchanger.exchangeFor(mended), hasPhone),
    }));
    return {
      ways: [...new Set([...musts, ...ways])].slice(0, Math.max(musts.size, LEAST_WAYS_SHOWN)),
      stops: await Promise.all(stops),
    };
  }

  /** Null if the choice is not open now. */
  async exchangeFor({ afterLegId, onward }: Choice): Promise<Exchange | null> {
    const { plight } = this;
    const fork = plight && forksOf(plight).find((each) => this.legBefore(each) === afterLegId);
    const mended = onward
      ? plight && typeof fork === 'number' && mendedBy(plight, fork, onward)
      : this.stops().find(({ choice }) => choice.afterLegId === afterLegId)?.mended;
    return mended ? this.exchanger.exchangeFor(mended) : null;
  }

  private legBefore(fork: number): string | null {
    return this.plight?.trouble.legs[fork - 1]?.leg.id ?? null;
  }

  /** Once a journey is over, only the fares of services that did not run can be had back. */
  private stops(): (Pick<Stop, 'choice' | 'atName'> & { mended: Mended })[] {
    const { plight, view } = this;
    if (view.status !== 'confirmed') return [];
    if (!plight) {
      const mended = { legs: legsBothWays(view), givenUpLegIds: claimableLegIds(view) };
      return mended.givenUpLegIds.length > 0
        ? [{ choice: { afterLegId: null, onward: null }, atName: null, mended }]
        : [];
    }
    return forksOf(plight)
      .reverse()
      .map((fork) => ({
        choice: { afterLegId: this.legBefore(fork), onward: null },
        atName: hasRidden(plight, fork) ? plight.trouble.legs[fork - 1].leg.toName : null,
        mended: stoppedAt(plight, fork),
      }));
  }

  /** The departure of each way that loses least time. Among equals, the one that changes least comes first. */
  private async candidates(
    plight: Plight,
    preferences: Preferences | null | undefined,
    ip: string,
  ): Promise<Candidate[]> {
    const found: Candidate[] = [];
    for (const fork of forksOf(plight).reverse()) {
      for (const query of queriesFrom(plight, fork, preferences)) {
        const options = await this.context.search(query, ip);
        // Any other way would leave the car behind.
        const fetching = options.filter(({ needs }) => needs === 'parked_car');
        for (const onward of fetching.length > 0 ? fetching : options) {
          const mended = mendedBy(plight, fork, onward);
          if (!mended) continue;
          found.push({
            choice: { afterLegId: this.legBefore(fork), onward },
            mended,
            ...likenessOf(plight, fork, mended.ahead),
          });
        }
      }
    }
    found.sort(byLeast(({ lostSec }) => lostSec));
    const lines = found.map((candidate) => linesOf(candidate, plight.mark));
    return found.filter((_, index) => lines.indexOf(lines[index]) === index).slice(0, WAYS_PRICED);
  }

  /** Nothing, if an operator won't sell it or can't be reached. */
  private async priced(candidate: Candidate, hasPhone: boolean): Promise<(Candidate & { way: WayOn })[]> {
    const { choice, mended } = candidate;
    const { ahead } = mended;
    const { arriveMs } = ahead[ahead.length - 1];
    try {
      const way = {
        ...this.termsOf(await this.exchanger.exchangeFor(mended), hasPhone),
        choice,
        legs: ahead.map(({ leg }) => leg),
        departAt: new Date(ahead[0].departMs).toISOString(),
        arriveAt: new Date(arriveMs).toISOString(),
        lateMin: this.plight ? minutesBetween(plannedOf(this.plight).arriveMs, arriveMs) : 0,
      };
      return [{ ...candidate, way }];
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  }

  private termsOf({ legs, surrenders, keptLegs, buys, extraPence }: Exchange, hasPhone: boolean): Terms {
    const standing = asTheyStand(this.view, liveOf(this.context)).flat();
    const known = [...standing.map(({ leg }) => leg), ...legs];
    const ticketFor = (legId: string): Terms['keeps'][number] => {
      const { mode, vehicle, line, operatorId, operatorName, departAt } = known.find(({ id }) => id === legId) as Leg;
      return { mode, vehicle, line, operatorId, operatorName, departAt };
    };
    const aheadOf = this.plight?.trouble.legs.filter(({ departMs }) => departMs > this.context.clock.now().getTime());
    const isAhead = (legId: string): boolean => aheadOf?.some(({ leg }) => leg.id === legId) ?? false;
    return {
      extraPence,
      toPayPence: sumOf(buys, (buy) => (buy.paidTo === 'driver' ? 0 : buy.pricePence - buy.carriedPence)),
      keeps: Object.values(keptLegs)
        .flatMap((kept) => kept.find(({ legId }) => isAhead(legId)) ?? [])
        .map(({ legId }) => ticketFor(legId)),
      givesUp: surrenders.map(({ partId, legIds, refundPence, isUnasked }) => ({
        ...ticketFor(legIds.at(0) ?? partOf(this.booking, partId).legs[0].legId),
        pence: refundPence,
        isUnasked,
      })),
      buys: buys.map((buy) => ({ ...ticketFor(buy.legs[0].legId), pence: buy.pricePence })),
      needsPhone: !hasPhone && buys.some((buy) => buy.hasPickup),
    };
  }
}
