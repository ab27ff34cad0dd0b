import type { QuotedLeg } from '@/lib/domain/booking/booking';
import { isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import type { Leg } from '@/lib/domain/journey/journey';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled } from '@/lib/domain/mode';

import { OperatorRefusal, OperatorSilence } from '../../operators/seller';
import { LEAST_CHARGE_PENCE } from '../../payments/gateway';
import type { Surrender } from '../../storage/schema/rescues';
import type { BookingContext } from '../context';
import { refundablePence, sumOf } from '../money/ledger';
import { checkBookable, checkChargeable, type QuotedPart, quotedParts } from '../quote';
import { legsOf, openParts, type OwnedBooking, type Part, spansOf } from '../record/record';
import { carriablePence } from './carrying';
import { keptLeg, losesCover, priceTogether, withExcess } from './fares';
import { type Mended, newLegId } from './mending';
import { liveOf } from './news';

/** All that a choice would do to a booking's tickets and money. */
export interface Exchange extends Mended {
  surrenders: (Surrender & { legIds: string[]; isUnasked: boolean })[];
  keptLegs: Record<string, QuotedLeg[]>;
  buys: (QuotedPart & { carriedPence: number })[];
  extraPence: number;
}

/** What an operator says of giving up one of its orders. `mostPence` is null if it won't. */
interface Offer {
  mostPence: number | null;
  isUnasked: boolean;
}

/** Works out exchanges for one booking as it was seen. It changes nothing, and asks each operator once. */
export class Exchanger {
  private readonly parts: Part[];
  private readonly offers = new Map<string, Promise<Offer>>();

  constructor(
    private readonly context: BookingContext,
    private readonly booking: OwnedBooking,
    private readonly mark: string,
  ) {
    this.parts = openParts(booking).filter(({ cancelRequest }) => !cancelRequest);
  }

  async exchangeFor(mended: Mended): Promise<Exchange> {
    const { context, booking } = this;
    const old = new Set(legsBothWays(booking.travel).map(({ id }) => id));
    const paid = this.parts.flatMap((part) => part.legs);
    const isWanted = (legId: string): boolean =>
      mended.legs.some(({ id }) => id === legId) && !mended.givenUpLegIds.includes(legId);
    const isKept = (id: string): boolean => isWanted(id) && paid.some(({ legId }) => legId === id);
    const added = mended.legs.filter(({ id, bookable }) => bookable && !old.has(id));
    checkBookable(context, added);
    const legIds = mended.legs.filter((leg) => added.includes(leg) || (isKept(leg.id) && isTimetabled(leg.mode)));
    const priced = await priceTogether(
      context,
      booking,
      mended.legs,
      isKept,
      legIds.map(({ id }) => id),
    );
    const freshOf = ({ legId }: QuotedLeg): (typeof priced)[number] | undefined =>
      priced.find(({ id }) => id === legId);

    const uncovered = paid.filter((leg) => isKept(leg.legId) && losesCover(leg, freshOf(leg), (id) => !isKept(id)));
    const stranded = [...uncovered, ...(await this.keptOfOwnCheckouts(isKept))].filter((leg) => this.isAhead(leg));
    if (stranded.length > 0)
      return this.exchangeFor(
        this.without(
          mended,
          stranded.map(({ legId }) => legId),
        ),
      );

    const dropped = paid.filter(({ legId }) => !isKept(legId));
    const keptLegs: Exchange['keptLegs'] = {};
    const surrenders: Exchange['surrenders'] = [];
    for (const part of this.parts) {
      const still = part.legs.filter(({ legId }) => isKept(legId));
      const kept = still.map((leg) => keptLeg(leg, freshOf(leg), part.paidTo === 'operator' ? [] : dropped));
      const surrender = await this.surrenderOf(part, kept);
      if (surrender) surrenders.push(surrender);
      if (kept.length === 0 || surrender?.refundPence === null) continue;
      keptLegs[part.id] =
        part.paidTo === 'operator' ? still.map((leg, index) => ({ ...leg, coveredBy: kept[index].coveredBy })) : kept;
    }

    const toBuy = withExcess(
      priced.filter(({ id }) => !old.has(id)),
      paid.filter(({ legId }) => isKept(legId)),
      priced,
    );
    const buys = this.withCarry(await quotedParts(context, toBuy, booking.travel.party), surrenders);
    const extraPence = knownPricePence(buys) - sumOf(surrenders, ({ refundPence }) => refundPence ?? 0);
    return { ...mended, surrenders, keptLegs, buys, extraPence };
  }

  private isAhead({ legId }: QuotedLeg): boolean {
    const parts = this.parts.map((part) => ({ ...part, legs: part.legs.filter((leg) => leg.legId === legId) }));
    return spansOf(this.booking, parts)[0].departMs > this.context.clock.now().getTime();
  }

  /** An operator with its own checkout takes back an order whole or not at all, so its other rides go with the one. */
  private async keptOfOwnCheckouts(isKept: (legId: string) => boolean): Promise<QuotedLeg[]> {
    const found: QuotedLeg[] = [];
    for (const part of this.parts.filter(({ paidTo }) => paidTo === 'operator')) {
      const kept = part.legs.filter(({ legId }) => isKept(legId));
      if (kept.length === 0 || kept.length === part.legs.length || !kept.every((leg) => this.isAhead(leg))) continue;
      if ((await this.offerFor(part)).mostPence) found.push(...kept);
    }
    return found;
  }

  /** Someone who goes on buys these rides afresh. Someone who stops gives them up too. */
  private without({ legs, givenUpLegIds }: Mended, legIds: string[]): Mended {
    if (givenUpLegIds.length > 0) return { legs, givenUpLegIds: [...givenUpLegIds, ...legIds] };
    const afresh = (leg: Leg): Leg => ({ ...leg, id: newLegId(this.mark, `again-${leg.id}`, isBackLeg(leg.id)) });
    return { legs: legs.map((leg) => (legIds.includes(leg.id) ? afresh(leg) : leg)), givenUpLegIds };
  }

  private async surrenderOf(part: Part, kept: QuotedLeg[]): Promise<Exchange['surrenders'][number] | null> {
    const going = part.legs.filter(({ legId }) => !kept.some((leg) => leg.legId === legId));
    const isOwnCheckout = part.paidTo === 'operator';
    const lessPence = part.pricePence - knownPricePence(kept);
    if (going.length === 0 && (isOwnCheckout || lessPence === 0)) return null;

    const isWhole = kept.length === 0;
    const about = { partId: part.id, isWhole, legIds: going.map(({ legId }) => legId), isUnasked: false };
    if (isOwnCheckout) {
      const { mostPence, isUnasked } = isWhole ? await this.offerFor(part) : { mostPence: null, isUnasked: false };
      return { ...about, refundPence: mostPence, isUnasked };
    }
    if (going[0] === part.legs[0] && (await this.wasUsed(part))) return { ...about, refundPence: null };
    const heldPence = part.paidTo === 'driver' ? part.pricePence : refundablePence(this.booking, part);
    return { ...about, refundPence: Math.min(lessPence, heldPence) };
  }

  /** A check at the barrier is no use of a train that then does not run. */
  private async wasUsed(part: Part): Promise<boolean> {
    const checkedAt = await this.context.operators.hosted(part).checkedAt(part.id);
    const [first] = legsOf(this.booking, part);
    const isOff = liveOf(this.context)(first).cancelled || this.booking.travel.notRunLegIds.includes(first.id);
    return checkedAt !== null && !(isOff && checkedAt <= new Date(first.departAt));
  }

  private offerFor(part: Part): Promise<Offer> {
    const offer = this.offers.get(part.id) ?? this.ask(part);
    this.offers.set(part.id, offer);
    return offer;
  }

  /** One operator's silence must not strand the traveller. It is asked to cancel all the same, for whatever it gives. */
  private async ask(part: Part): Promise<Offer> {
    try {
      const { refundPence } = await this.context.operators.seller(part).refundOffer(part.id, 'disruption');
      return { mostPence: refundPence, isUnasked: false };
    } catch (error) {
      if (error instanceof OperatorRefusal) return { mostPence: null, isUnasked: false };
      if (error instanceof OperatorSilence) return { mostPence: 0, isUnasked: true };
      throw error;
    }
  }

  /** Less is carried where the rest would be too little for a card. */
  private withCarry(parts: QuotedPart[], surrenders: Surrender[]): Exchange['buys'] {
    const cardPence = knownPricePence(parts.filter(({ paidTo }) => paidTo === 'forthway'));
    const fundsPence = carriablePence(this.booking, surrenders);
    if (fundsPence < cardPence) checkChargeable(cardPence);
    let leftPence = fundsPence >= cardPence ? cardPence : Math.min(fundsPence, cardPence - LEAST_CHARGE_PENCE);
    return parts.map((part) => {
      const carriedPence = part.paidTo === 'forthway' ? Math.min(leftPence, part.pricePence) : 0;
      leftPence -= carriedPence;
      return { ...part, carriedPence };
    });
  }
}
