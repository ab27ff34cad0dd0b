import type { QuotedLeg } from '@/lib/domain/booking/booking';
import { isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import type { Leg } from '@/lib/domain/journey/journey';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled } from '@/lib/domain/mode';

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
import { type Deal, Offers, REFUSED } from './offers';

/** All that a choice would do to a booking's tickets and money. */
export interface Exchange extends Mended {
  surrenders: (Surrender & { legIds: string[]; isUnasked: boolean })[];
  keptLegs: Record<string, QuotedLeg[]>;
  buys: (QuotedPart & { carriedPence: number })[];
  extraPence: number;
}

/** Works out exchanges for one booking as it was seen. It changes nothing. */
export class Exchanger {
  private readonly parts: Part[];
  private readonly offers: Offers;

  constructor(
    private readonly context: BookingContext,
    private readonly booking: OwnedBooking,
    private readonly mark: string,
  ) {
    this.parts = openParts(booking).filter(({ cancelRequest }) => !cancelRequest);
    this.offers = new Offers(context.operators, booking);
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

    const dropped = paid.filter(({ legId }) => !isKept(legId));
    const keptOf = ({ legs }: Part): QuotedLeg[] =>
      legs.filter(({ legId }) => isKept(legId)).map((leg) => keptLeg(leg, freshOf(leg), dropped));

    const uncovered = paid.filter((leg) => isKept(leg.legId) && losesCover(leg, freshOf(leg), (id) => !isKept(id)));
    const takenAlong = await Promise.all(this.parts.map((part) => this.takenAlong(part, keptOf(part))));
    const stranded = [...uncovered, ...takenAlong.flat()].filter((leg) => this.isAhead(leg));
    if (stranded.length > 0)
      return this.exchangeFor(
        this.without(
          mended,
          stranded.map(({ legId }) => legId),
        ),
      );

    const keptLegs: Exchange['keptLegs'] = {};
    const surrenders: Exchange['surrenders'] = [];
    for (const part of this.parts) {
      const legIds = part.legs.flatMap(({ legId }) => (isKept(legId) ? [] : legId));
      const { kept, ...terms } = await this.dealFor(part, keptOf(part));
      if (kept.length > 0) keptLegs[part.id] = kept;
      if (legIds.length === 0 && knownPricePence(kept) === part.pricePence) continue;
      surrenders.push({ ...terms, partId: part.id, isWhole: legIds.length === part.legs.length, legIds });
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

  /** Where an operator will take back a whole order and no less, the rides that still serve go with the others. */
  private async takenAlong(part: Part, kept: QuotedLeg[]): Promise<QuotedLeg[]> {
    const isSplit = part.paidTo === 'operator' && kept.length > 0 && kept.length < part.legs.length;
    if (!isSplit || !kept.every((leg) => this.isAhead(leg))) return [];
    const [trimmed, whole] = await Promise.all([this.offers.for(part, kept), this.offers.for(part, [])]);
    return trimmed.refundPence === null && whole.refundPence ? kept : [];
  }

  /** Someone who goes on buys these rides afresh. Someone who stops gives them up too. */
  private without({ legs, givenUpLegIds }: Mended, legIds: string[]): Mended {
    if (givenUpLegIds.length > 0) return { legs, givenUpLegIds: [...givenUpLegIds, ...legIds] };
    const afresh = (leg: Leg): Leg => ({ ...leg, id: newLegId(this.mark, `again-${leg.id}`, isBackLeg(leg.id)) });
    return { legs: legs.map((leg) => (legIds.includes(leg.id) ? afresh(leg) : leg)), givenUpLegIds };
  }

  private async dealFor(part: Part, kept: QuotedLeg[]): Promise<Deal> {
    if (part.paidTo === 'operator') {
      if (kept.length < part.legs.length) return this.offers.for(part, kept);
      const asPaid = part.legs.map((leg, index) => ({ ...leg, coveredBy: kept[index].coveredBy }));
      return { refundPence: 0, isUnasked: false, kept: asPaid };
    }
    if (kept.at(0)?.legId !== part.legs[0].legId && (await this.wasUsed(part))) return REFUSED;
    const heldPence = part.paidTo === 'driver' ? part.pricePence : refundablePence(this.booking, part);
    return { refundPence: Math.min(part.pricePence - knownPricePence(kept), heldPence), isUnasked: false, kept };
  }

  /** A check at the barrier is no use of a train that then does not run. */
  private async wasUsed(part: Part): Promise<boolean> {
    const checkedAt = await this.context.operators.hosted(part).checkedAt(part.id);
    const [first] = legsOf(this.booking, part);
    const isOff = liveOf(this.context)(first).cancelled || this.booking.travel.notRunLegIds.includes(first.id);
    return checkedAt !== null && !(isOff && checkedAt <= new Date(first.departAt));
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
