import type { Fares, FareTransfer, Product, RiderPrices, Validity } from '../../model/fares';
import { append } from '../../model/groups';
import { NONE } from '../../model/schedule';
import { oncePer } from '../memo';
import { areEqual, unionOf } from '../rides/ascending';
import { NOTHING_MET } from '../rides/conditions';
import type { FareRide } from '../rides/fare-ride';
import type { FareLeg } from './leg';
import { type PriceTable, priceTableOf, type Rows, standingOf } from './price-table';
import type { Rider } from './riders';
import { meetsAny, type Share, sharesOf, totalPence, type Ways } from './shares';

/** What one rider pays at once. */
export interface Price {
  name: string | null;
  pence: number;
  /** One for each person that they buy for. */
  shares: Share[];
  isEstimate: boolean;
}

/** A ticket that can be bought for a leg. */
export interface Offer extends Price {
  tariff: number;
  row: number;
  product: Product;
  /** The conditions that the leg meets. */
  met: readonly number[];
  /** The same ticket as it is sold in the other way, on board or ahead. */
  alternative: Offer | null;
}

/** What follows from holding a ticket of one group. */
export interface Entitlement {
  transfers: FareTransfer[];
  /** Its one right is to ride on free in the same group, so buying it afresh is never worse than holding it. */
  isPass: boolean;
  /** A pass for any number of rides, such as a day ticket, which stays good across rides that it does not cover. */
  lasts: boolean;
  isTimed: boolean;
  isCounted: boolean;
  /** A transfer may stand in for the fare already paid. */
  isRefundable: boolean;
}

export interface BookOptions {
  /** The fares are those of `mirrored`, and rides come last to first with their ends swapped. */
  isMirrored?: boolean;
  /** Leaves out returns and day tickets. */
  isSinglesOnly?: boolean;
}

export function isValid({ needs, bars }: Validity, met: readonly number[]): boolean {
  return !meetsAny(met, bars) && needs.every((condition) => met.includes(condition));
}

const transfersByGroup = oncePer(({ transfers }: Fares) => {
  const byGroup = new Map<number, FareTransfer[]>();
  for (const rule of transfers) append(byGroup, rule.fromGroup, rule);
  return byGroup;
});

const groupsTransferredTo = oncePer(({ transfers }: Fares) => new Set(transfers.map((rule) => rule.toGroup)));

/** The fares as one kind of rider sees them. */
export class FareBook {
  readonly isMirrored: boolean;
  private readonly isSinglesOnly: boolean;
  private readonly table: PriceTable;
  private readonly entitlements = new Map<number, Entitlement>();

  constructor(
    readonly fares: Fares,
    readonly rider: Rider,
    { isMirrored = false, isSinglesOnly = false }: BookOptions = {},
  ) {
    this.isMirrored = isMirrored;
    this.isSinglesOnly = isSinglesOnly;
    this.table = priceTableOf(fares);
    for (const [group, rules] of transfersByGroup(fares))
      this.entitlements.set(group, entitlementOf(rules, isMirrored));
  }

  entitlement(group: number): Entitlement | undefined {
    return this.entitlements.get(group);
  }

  isTransferredTo(group: number): boolean {
    return groupsTransferredTo(this.fares).has(group);
  }

  hasTransfers(group: number): boolean {
    return this.entitlements.has(group) || this.isTransferredTo(group);
  }

  /** A return or a day ticket. */
  isMoreThanSingle(tariff: number, product: Product): boolean {
    const entitlement = this.entitlement(this.fares.tariffs[tariff].group);
    return product.back !== null || (entitlement !== undefined && entitlement.lasts && entitlement.isTimed);
  }

  /** Null where it cannot be had. */
  fee({ name, pence: prices }: RiderPrices): Price | null {
    const { age, busPass } = this.rider;
    const own = (busPass ? prices.bus_pass : undefined) ?? prices[age];
    const pence = own ?? prices.adult;
    if (pence === undefined) return null;
    const isEstimate = own === undefined && pence !== 0;
    return { name, pence, shares: [{ pence, card: null, isEstimate }], isEstimate };
  }

  /** What can be bought for a leg that ends with this ride. */
  offers(leg: FareLeg, ride: FareRide): Offer[] {
    if (leg.tariffs.length === 0) return [];
    const { takesRailcards, isSoldAhead } = this.fares.routeClasses[ride.routeClass];
    const met = unionOf(leg.met, ride.to.met);
    const ways = { out: met, back: NOTHING_MET };
    let offers: Offer[] = [];
    let priority = -Infinity;
    for (const index of leg.tariffs) {
      const tariff = this.fares.tariffs[index];
      if (tariff.priority < priority || (tariff.through && !areEqual(tariff.through, leg.through))) continue;
      if (!this.isReasonable(index, leg.from.place, leg.changes, ride.to.place)) continue;
      const rows = this.onSale(index, leg.from.place, ride.to.place, met);
      for (const row of rows) {
        const product = this.productAt(row);
        if (!isValid(product, met) || (!product.allowsChanges && leg.changes.length > 0)) continue;
        if (tariff.priority > priority) offers = [];
        priority = tariff.priority;
        const offer = this.offerOf(index, rows, row, ways, takesRailcards);
        if (offer) offers.push(offer);
      }
    }
    return hasRivals(offers) ? withoutRivals(offers, isSoldAhead) : offers;
  }

  /** The price of a return that is used both ways, which may lose it a discount. */
  bothWays(offer: Offer, out: FareLeg, ride: FareRide, back: readonly number[]): Offer | null {
    const rows = this.onSale(offer.tariff, out.from.place, ride.to.place, offer.met);
    const { takesRailcards } = this.fares.routeClasses[ride.routeClass];
    const both = this.offerOf(offer.tariff, rows, offer.row, { out: offer.met, back }, takesRailcards);
    return both && { ...both, isEstimate: both.isEstimate || offer.isEstimate, alternative: offer.alternative };
  }

  /**
   * The routeing guide is not in the fares feed, so its fares check stands for it: a through ticket is good by way of a
   * station only if neither part of the journey, up to there or on from there, is worth more than the whole.
   */
  isReasonable(tariff: number, from: number, changes: readonly number[], to: number): boolean {
    const { isRailway, isNational } = this.fares.tariffs[tariff];
    if (changes.length === 0 || !isRailway) return true;
    const worth = (one: number, other: number): number => this.between(tariff, one, other).worthPence;
    const whole = worth(from, to);
    const isLess = (part: number): boolean => (part === NONE ? !isNational : part <= whole);
    return changes.every((change) => isLess(worth(from, change)) && isLess(worth(change, to)));
  }

  /** The rows between two places, less those that are out of date or overridden. */
  onSale(tariff: number, fromPlace: number, toPlace: number, met: readonly number[]): readonly number[] {
    const { all, standing } = this.between(tariff, fromPlace, toPlace);
    if (met.length === 0) return standing;
    const hasLapsed = (row: number): boolean => met.includes(this.productAt(row).lapse);
    return all.some(hasLapsed)
      ? standingOf(
          this.fares,
          all.filter((row) => !hasLapsed(row)),
        )
      : standing;
  }

  between(tariff: number, fromPlace: number, toPlace: number): Rows {
    return this.isMirrored
      ? this.table.between(tariff, toPlace, fromPlace)
      : this.table.between(tariff, fromPlace, toPlace);
  }

  /** What a row costs where no condition takes a discount away. It is infinite if the row cannot be had. */
  leastPence(row: number, takesRailcards: boolean): number {
    return this.offerOf(NONE, [], row, { out: NOTHING_MET, back: NOTHING_MET }, takesRailcards)?.pence ?? Infinity;
  }

  productAt(row: number): Product {
    return this.fares.products[this.fares.prices.product[row]];
  }

  private offerOf(
    tariff: number,
    rows: readonly number[],
    row: number,
    ways: Ways,
    takesRailcards: boolean,
  ): Offer | null {
    const product = this.productAt(row);
    if (product.sold === 'advance' || (this.isSinglesOnly && this.isMoreThanSingle(tariff, product))) return null;
    const { age, busPass, railcard, buysFor } = this.rider;
    const ages = takesRailcards ? buysFor : [age];
    const hasCard = product.card === 'bus_pass' ? busPass && ages.length === 1 : product.card === railcard;
    if (product.card !== null && !hasCard) return null;

    // A fare that is set for a railcard takes the place of the usual discount.
    const isSet = (other: number): boolean =>
      this.productAt(other).card === railcard && this.productAt(other).kind === product.kind;
    const discounting = takesRailcards && railcard !== null && !rows.some(isSet) ? railcard : null;
    const shares = sharesOf(this.fares, row, ages, discounting, ways);
    if (!shares) return null;
    const isEstimate = product.isEstimate || shares.some((share) => share.isEstimate);
    const pence = totalPence(shares);
    return { name: product.name, pence, shares, isEstimate, tariff, row, product, met: ways.out, alternative: null };
  }
}

function areRivals({ product: a }: Offer, { product: b }: Offer): boolean {
  return a.kind !== NONE && a.kind === b.kind && a.card === b.card;
}

function hasRivals(offers: readonly Offer[]): boolean {
  for (let at = 1; at < offers.length; at++) {
    for (let other = 0; other < at; other++) if (areRivals(offers[at], offers[other])) return true;
  }
  return false;
}

/** Leaves one offer of each kind. */
function withoutRivals(offers: Offer[], isSoldAhead: boolean): Offer[] {
  return offers.flatMap((offer, at) => {
    const alike = offers.filter((other) => areRivals(offer, other));
    if (alike.length <= 1) return offer;
    if (offers.indexOf(alike[0]) < at) return [];
    const rivals = alike.filter(({ product }) => alike.every((other) => other.product.rank <= product.rank));
    const ahead = surest(rivals.filter(({ product }) => product.sold === 'ahead'));
    const onBoard = surest(rivals.filter(({ product }) => product.sold !== 'ahead'));
    if (!ahead || !onBoard || ahead.pence >= onBoard.pence) return onBoard ?? ahead ?? [];
    return isSoldAhead ? { ...ahead, alternative: onBoard } : { ...onBoard, alternative: ahead };
  });
}

/** A stop on the edge of two zones takes the lower fare. Between two products nothing chooses, so the dearer is a guess. */
function surest(rivals: Offer[]): Offer | undefined {
  const [dearest, ...others] = rivals
    .filter((offer) => !rivals.some((other) => other.product === offer.product && other.pence < offer.pence))
    .sort((a, b) => b.pence - a.pence);
  return others.some(({ pence }) => pence < dearest.pence) ? { ...dearest, isEstimate: true } : dearest;
}

function entitlementOf(transfers: FareTransfer[], isMirrored: boolean): Entitlement {
  const [first] = transfers;
  const isFree = first.fee === null && first.pays === (isMirrored ? 'later' : 'earlier');
  const isPass = transfers.length === 1 && first.toGroup === first.fromGroup && isFree;
  return {
    transfers,
    isPass,
    lasts: isPass && first.maxTransfers === Infinity,
    isTimed: transfers.some(({ limit, sameDay }) => limit !== null || sameDay),
    isCounted: transfers.some(({ maxTransfers }) => maxTransfers !== Infinity),
    isRefundable: transfers.some(({ pays }) => pays === 'later' || pays === 'neither'),
  };
}
