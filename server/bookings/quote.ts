import type { Quote, QuotedLeg, QuoteRequest } from '@/lib/domain/booking/booking';
import { backLegId, isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Leg } from '@/lib/domain/journey/journey';
import type { Party } from '@/lib/domain/journey/party';
import { coveringLegs } from '@/lib/domain/journey/tickets';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { partyOf, type Traveller, travellersIn } from '@/lib/domain/journey/travellers';
import { hasPickup, isTimetabled } from '@/lib/domain/mode';

import { append } from '../model/groups';
import type { Sale } from '../operators/directory';
import { leavesAtMs, type Prices } from '../operators/protocol';
import { OperatorSilence, type Seller } from '../operators/seller';
import { STAND_IN_ID } from '../operators/settings';
import { pounds } from '../pages/words';
import { LEAST_CHARGE_PENCE } from '../payments/gateway';
import { Refusal } from '../refusal';
import type { BookingContext } from './context';
import { askOperator } from './orders/ask-operator';
import { orderLeg } from './orders/messages';
import type { Part } from './record/record';

const ON_DEMAND_GRACE_MS = 15 * MINUTE_MS;

export type QuotedPart = Sale &
  Pick<Part, 'operatorName' | 'legs' | 'pricePence'> & {
    hasPickup: boolean;
  };

function invalid(code: string, field: string, message: string): Refusal {
  return new Refusal(422, { code, message, field });
}

function travellersFor({ passengers, party, travellers: given }: QuoteRequest): Traveller[] {
  const travellers = travellersIn({
    party: party ?? { adults: passengers, children: 0, busPass: 0 },
    travellers: given,
  });
  if (travellers.length === passengers) return travellers;
  const message = `The party has ${travellers.length} travellers, not ${passengers}.`;
  throw invalid('invalid_input', given ? 'travellers' : 'party', message);
}

function checkChosen(
  { verifyJourney }: BookingContext,
  { journey, legIds }: Pick<QuoteRequest, 'journey' | 'legIds'>,
  path: string,
): void {
  if (!verifyJourney(journey)) {
    throw invalid('journey_invalid', `${path}journey`, 'This journey can’t be booked as it is. Search for it again.');
  }
  if (journey.legs.filter((leg) => legIds.includes(leg.id)).length !== legIds.length) {
    throw invalid('journey_invalid', `${path}legIds`, 'Choose each leg once, and only from this journey.');
  }
}

/** The legs to book, in the order of travel, from journeys that this server made. */
export function chosenLegs(context: BookingContext, request: QuoteRequest): Leg[] {
  const { journey, back } = request;
  const legIds = [...request.legIds, ...(back?.legIds.map(backLegId) ?? [])];
  if (legIds.length === 0) throw invalid('invalid_input', 'legIds', 'Choose at least one part of the journey to book.');
  checkChosen(context, request, '');
  if (back) checkChosen(context, back, 'back.');
  if (back && Date.parse(back.journey.departAt) < Date.parse(journey.arriveAt)) {
    throw invalid('journey_invalid', 'back.journey', 'The way back leaves before the way out arrives.');
  }
  return legsBothWays(request).filter((leg) => legIds.includes(leg.id));
}

/** A ride that has no timetable can start a little later than planned, and its operator will say when. */
function checkNotGone(leg: Leg, now: Date): void {
  const graceMs = isTimetabled(leg.mode) ? 0 : ON_DEMAND_GRACE_MS;
  if (now.getTime() <= leavesAtMs(leg) + graceMs) return;
  const message = `The time for ${leg.operatorName ?? 'this leg'} has passed. Search again for a later one.`;
  throw new Refusal(409, { code: 'journey_unavailable', message, legId: leg.id, cause: 'departed' });
}

export type RepricedLeg = Leg & Pick<QuotedLeg, 'coveredBy'>;

export function withCover(legs: readonly Leg[]): RepricedLeg[] {
  return legs.map((leg) => {
    const coveredBy = coveringLegs(legs, leg).map(({ id }) => id);
    return coveredBy.length > 0 ? { ...leg, coveredBy } : leg;
  });
}

/**
 * An operator's legs are one order. Its way back is an order apart, which can be driven or cancelled by itself, unless
 * that would split a ticket or add a payment page.
 */
function ordersOf(legs: readonly RepricedLeg[], { paidTo }: Sale): RepricedLeg[][] {
  const isOwnOut = (legId: string): boolean => !isBackLeg(legId) && legs.some(({ id }) => id === legId);
  const isWhole = paidTo === 'operator' || legs.some(({ id, coveredBy }) => isBackLeg(id) && coveredBy?.some(isOwnOut));
  const orders = new Map<boolean, RepricedLeg[]>();
  for (const leg of legs) append(orders, !isWhole && isBackLeg(leg.id), leg);
  return [...orders.values()];
}

/** The working of a published fare stays only where the operator's price is that fare. */
export function atFirmPrices(
  legs: (Omit<QuotedLeg, 'pricePence'> & Pick<Leg, 'pricePence'>)[],
  prices: Prices,
  sellerId: string,
): QuotedLeg[] {
  return legs.map((leg) => {
    const pricePence = prices.legs.find(({ id }) => id === leg.legId)?.pricePence;
    if (pricePence === undefined) throw new OperatorSilence(`${sellerId} left a leg unpriced`);
    return { ...leg, pricePence, ...(pricePence !== leg.pricePence && { included: false, priceLines: [] }) };
  });
}

async function firmPrices(seller: Seller, operatorId: string, legs: RepricedLeg[], party: Party): Promise<QuotedLeg[]> {
  const published = legs.map(({ id, pricePence, priceKind, coveredBy, priceLines }) => ({
    legId: id,
    pricePence,
    included: priceKind === 'included',
    coveredBy,
    priceLines,
  }));
  const prices = await seller.quote({
    operatorId,
    party,
    legs: legs.map((leg, index) => orderLeg(leg, published[index])),
  });
  return atFirmPrices(published, prices, seller.id);
}

function saleOf({ operators }: BookingContext, { bookable, operatorId, mode }: Leg): Sale {
  const sale = bookable && operatorId && operators.saleOf(operatorId, mode);
  if (!sale) throw invalid('not_bookable', 'legIds', 'Part of this journey can’t be booked here. Pay on the day.');
  return sale;
}

export function checkBookable(context: BookingContext, legs: Leg[]): void {
  for (const leg of legs) saleOf(context, leg);
  for (const leg of legs) checkNotGone(leg, context.clock.now());
}

export function checkChargeable(cardPence: number): void {
  if (cardPence === 0 || cardPence >= LEAST_CHARGE_PENCE) return;
  const message = `A card can’t be charged less than ${pounds(LEAST_CHARGE_PENCE)}. Pay on the day.`;
  throw invalid('not_bookable', 'legIds', message);
}

/** Has each operator make its price firm. The parts are in the order of travel. */
export function quotedParts(context: BookingContext, legs: RepricedLeg[], party: Party): Promise<QuotedPart[]> {
  const sales = new Map(legs.map((leg) => [leg.operatorId, saleOf(context, leg)]));
  const orders = [...sales.values()].flatMap((sale) => {
    const own = legs.filter((leg) => leg.operatorId === sale.operatorId);
    return ordersOf(own, sale).map((order) => ({ sale, own: order }));
  });
  orders.sort((a, b) => legs.indexOf(a.own[0]) - legs.indexOf(b.own[0]));
  return Promise.all(
    orders.map(async ({ sale, own }): Promise<QuotedPart> => {
      const { operatorId } = sale;
      const operatorName = own[0].operatorName ?? operatorId;
      const quoted = await askOperator(context.log, operatorName, 'operator_refused', () =>
        firmPrices(context.operators.seller(sale), operatorId, own, party),
      );
      return {
        ...sale,
        operatorName,
        legs: quoted,
        pricePence: knownPricePence(quoted),
        hasPickup: own.some((leg) => hasPickup(leg.mode)),
      };
    }),
  );
}

/** Prices the legs again, and has those prices made firm. */
export async function quoteFor(
  context: BookingContext,
  request: QuoteRequest,
  legs: Leg[],
): Promise<{ quote: Quote; parts: QuotedPart[] }> {
  const travellers = travellersFor(request);
  const party = partyOf(travellers);
  checkBookable(context, legs);

  const legIds = legs.map(({ id }) => id);
  const bothWays = { ...request.journey, legs: legsBothWays(request) };
  const parts = await quotedParts(context, withCover(await context.reprice(bothWays, legIds, travellers)), party);
  const paidTo = (payee: Sale['paidTo']): QuotedPart[] =>
    parts.filter((part) => part.paidTo === payee && part.pricePence > 0);
  const cardPence = knownPricePence(paidTo('forthway'));
  checkChargeable(cardPence);

  const quote: Quote = {
    totalPence: knownPricePence(parts),
    currency: 'GBP',
    party,
    travellers,
    legs: parts.flatMap((part) => part.legs).sort((a, b) => legIds.indexOf(a.legId) - legIds.indexOf(b.legId)),
    needsPhone: parts.some((part) => part.hasPickup),
    payments: Math.sign(cardPence) + paidTo('operator').length,
    inVehiclePence: knownPricePence(paidTo('driver')),
    standIn: parts.some((part) => part.sellerId === STAND_IN_ID),
  };
  return { quote, parts };
}
