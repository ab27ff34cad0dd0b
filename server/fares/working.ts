import type { PriceLine } from '@/lib/domain/journey/journey';
import type { LineTicket } from '@/lib/domain/journey/line-ticket';

import { areasOfPair } from '../model/fares';
import { NONE } from '../model/schedule';
import type { FareNetwork, FareRide } from './rides/fare-ride';
import { stationOf } from './rides/railway';
import type { BestStates } from './tickets/best-states';
import type { Offer, Price } from './tickets/fare-book';
import type { FareState, Payment } from './tickets/fare-state';
import type { Riders } from './tickets/riders';
import { hasRide } from './tickets/ways-back';

export interface RideWorking {
  lines: PriceLine[];
  isUnknown: boolean;
  isEstimate: boolean;
}

/** One rider's fares, and the same without returns and day tickets. */
export interface Books {
  all: BestStates;
  singles: BestStates;
}

interface Travel {
  network: FareNetwork;
  riders: Riders;
  books: Books;
  rides: readonly FareRide[];
  firstRideBack: number;
}

/** Something paid, and the rides that it covers, ascending. */
interface Purchase {
  payment: Payment;
  price: Price;
  rides: number[];
}

type Bought = Extract<Payment, { by: 'ticket' }>;

const NO_CONDITIONS: string[] = [];
const SOLD = { on_board: 'paid on board', ahead: 'bought ahead' };

function paymentsOf({ paid }: FareState): Payment[] {
  const payments: Payment[] = [];
  for (let payment = paid; payment; payment = payment.before) payments.push(payment);
  return payments.reverse();
}

function purchasesOf({ network, rides }: Travel, payments: readonly Payment[]): Purchase[] {
  const purchases: Purchase[] = [];
  for (const payment of payments) {
    if (payment.by !== 'ticket' && payment.by !== 'transfer') continue;
    const covered: number[] = [];
    for (let ride = payment.firstRide; ride < rides.length; ride++) {
      if (ride <= payment.lastRide || (payment.by === 'ticket' && hasRide(payment.ridesBack, ride))) covered.push(ride);
    }
    if (payment.by === 'ticket') purchases.push({ payment, price: payment.offer, rides: covered });
    else if (payment.price) purchases.push({ payment, price: payment.price, rides: covered });
    else {
      const isHeld = ({ payment: earlier }: Purchase): boolean =>
        earlier.by === 'ticket' && network.fares.tariffs[earlier.offer.tariff].group === payment.fromGroup;
      (purchases.findLast(isHeld) ?? purchases.at(-1))?.rides.push(...covered);
    }
  }
  return purchases;
}

/** By person bought for: what singles for the same rides come to. Null where one has no known fare. */
function singlesPence(travel: Travel, { price, rides: covered }: Purchase): number[] | null {
  const rides = covered.map((ride, at) =>
    covered[at + 1] === ride + 1 ? travel.rides[ride] : { ...travel.rides[ride], isLast: true },
  );
  const ridesOut = covered.filter((ride) => ride < travel.firstRideBack).length;
  const totals = price.shares.map(() => 0);
  for (const payment of paymentsOf(travel.books.singles.cheapest(rides, ridesOut))) {
    const paid = payment.by === 'ticket' ? payment.offer : payment.by === 'transfer' ? payment.price : null;
    if (payment.by === 'no_known_fare' || (paid?.isEstimate && !price.isEstimate)) return null;
    paid?.shares.forEach((share, person) => (totals[person] += share.pence));
  }
  return totals;
}

function nameOf({ name, product, alternative }: Offer): string | null {
  return alternative ? `${name ?? 'Single'}, ${SOLD[product.sold === 'ahead' ? 'ahead' : 'on_board']}` : name;
}

function hasAdvance({ network, books: { all } }: Travel, { offer, from, to, ridesBack }: Bought): boolean {
  const { tariffs, prices } = network.fares;
  if (!tariffs[offer.tariff].isNational) return false;
  const ways = ridesBack === 0 ? 1 : 2;
  return all.book
    .onSale(offer.tariff, from.place, to.place, offer.met)
    .some(
      (row) =>
        all.book.productAt(row).sold === 'advance' && ways * prices.adultPence[row] < prices.adultPence[offer.row],
    );
}

function endsOf({ fares, schedule }: FareNetwork, { offer, from, to }: Bought): LineTicket['between'] {
  const [fromArea, toArea] = areasOfPair(fares.prices.pair[offer.row]);
  const isFlat = fromArea === toArea && fares.tariffs[offer.tariff].stages === null;
  if (isFlat || from.stop === NONE || to.stop === NONE) return null;
  const { name } = schedule.stops;
  return { fromName: name[stationOf(schedule, from.stop)], toName: name[stationOf(schedule, to.stop)] };
}

function ticketOf(travellers: number[], use: LineTicket['use']): LineTicket {
  return {
    travellers,
    use,
    railcard: null,
    between: null,
    conditions: NO_CONDITIONS,
    savingPence: null,
    aheadPence: null,
    hasAdvance: false,
  };
}

function isSameTicket(a: LineTicket, b: LineTicket): boolean {
  const isSameWay = a.between?.fromName === b.between?.fromName && a.between?.toName === b.between?.toName;
  const isSameOffer = a.conditions === b.conditions && a.savingPence === b.savingPence && a.aheadPence === b.aheadPence;
  return a.use === b.use && a.railcard === b.railcard && isSameWay && isSameOffer;
}

/** Travellers who pay the same for the same share a line. */
function addLine(
  { lines }: RideWorking,
  kind: PriceLine['kind'],
  name: string | null,
  unitPence: number,
  ticket: LineTicket,
): void {
  const isAlike = (line: PriceLine): boolean =>
    line.kind === kind &&
    line.name === name &&
    line.unitPence === unitPence &&
    line.ticket !== undefined &&
    isSameTicket(line.ticket, ticket);
  const at = lines.findIndex(isAlike);
  if (at !== -1) ticket.travellers = [...(lines[at].ticket?.travellers ?? []), ...ticket.travellers].sort();
  const quantity = ticket.travellers.length;
  lines[at === -1 ? lines.length : at] = { kind, name, quantity, unitPence, pence: quantity * unitPence, ticket };
}

function addPurchase(workings: RideWorking[], travel: Travel, purchase: Purchase): void {
  const { network, riders, books } = travel;
  const { payment, price, rides } = purchase;
  const bought = payment.by === 'ticket' ? payment : null;
  const name = bought ? nameOf(bought.offer) : price.name;
  const isSaver = bought && books.all.book.isMoreThanSingle(bought.offer.tariff, bought.offer.product);
  const singles = isSaver ? singlesPence(travel, purchase) : null;
  workings[rides[0]].isEstimate ||= price.isEstimate;

  price.shares.forEach(({ pence, card }, person) => {
    const kind = card === 'bus_pass' ? card : person === 0 ? riders.rider.age : riders.rider.buysFor[person];
    const travellers = riders.places.map((places) => places[person]);
    for (const ride of rides) {
      const ticket = ticketOf(travellers, ride === rides[0] ? 'bought' : 'included');
      ticket.railcard = card === 'bus_pass' ? null : card;
      if (bought) ticket.between = endsOf(network, bought);
      if (bought && ride === rides[0]) {
        const { product, alternative } = bought.offer;
        ticket.conditions = product.terms;
        ticket.savingPence = singles && singles[person] > pence ? singles[person] - pence : null;
        ticket.aheadPence = alternative?.product.sold === 'ahead' ? alternative.shares[person].pence : null;
        ticket.hasAdvance = hasAdvance(travel, bought);
      }
      addLine(workings[ride], kind, name, ride === rides[0] ? pence : 0, ticket);
    }
  });
}

/** Whether a ticket leaves one end of a ride to the ticket that the rider holds. */
function leansOnCover({ rides }: Travel, { payment, rides: covered }: Purchase): boolean {
  if (payment.by !== 'ticket') return false;
  return covered.some(
    (ride) => rides[ride].cover?.rest?.from === payment.from || rides[ride].cover?.rest?.to === payment.to,
  );
}

/** Finds the cheapest tickets for travellers who pay alike, and adds their lines to each ride's working. */
export function addWorking(workings: RideWorking[], travel: Travel): void {
  const { riders, books, rides, firstRideBack } = travel;
  const payments = paymentsOf(books.all.cheapest(rides, firstRideBack));
  const show = (ride: number, kind: PriceLine['kind'], name: string | null): void =>
    addLine(
      workings[ride],
      kind,
      name,
      0,
      ticketOf(
        riders.places.map(([own]) => own),
        'shown',
      ),
    );

  for (const { by, firstRide } of payments) {
    if (by === 'no_known_fare') workings[firstRide].isUnknown = true;
    else if (by === 'bus_pass') show(firstRide, by, null);
    else if (by === 'held_ticket') show(firstRide, riders.rider.age, rides[firstRide].cover?.name ?? null);
  }
  for (const purchase of purchasesOf(travel, payments)) {
    addPurchase(workings, travel, purchase);
    if (!leansOnCover(travel, purchase)) continue;
    for (const ride of purchase.rides) {
      const { cover } = rides[ride];
      if (cover?.rest) show(ride, riders.rider.age, cover.name);
    }
  }
}
