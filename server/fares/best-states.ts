import { ANYWHERE } from '../model/fares';
import { UNKNOWN_PENCE } from '../routing/transit/pricing';
import type { FareBook } from './fare-book';
import type { FareRide } from './fare-ride';
import { NOTHING_PAID, type Held, type OpenLeg, type FareState, statesAfter } from './fare-state';

/** Keeps, ride by ride, the fare states that may yet turn out cheapest, and bounds what each can come to. */
export class BestStates {
  static readonly AT_START: readonly FareState[] = [NOTHING_PAID];

  /** By ticket. */
  private readonly leastPence: number[] = [];
  private readonly groupPence = new Map<number, { least: number; most: number }>();
  /** By ticket: whether it can pay for a ride on a flat route, itself or by a transfer. */
  private readonly paysFlat: boolean[] = [];
  /** Of those, the cheapest fare that covers one ride only, and the cheapest that may cover more. */
  private leastForOne = UNKNOWN_PENCE;
  private leastForMany = Infinity;

  constructor(readonly book: FareBook) {
    for (const { prices, group, maxRides } of book.fares.tickets) {
      const range = this.groupPence.get(group) ?? { least: Infinity, most: 0 };
      let least = Infinity;
      for (const product of new Set([...prices.values()].flat())) {
        least = Math.min(least, book.price(product)?.pence ?? Infinity);
        range.most = Math.max(range.most, book.price(product)?.pence ?? 0);
      }
      this.groupPence.set(group, { least: Math.min(range.least, least), most: range.most });

      const entitlement = book.entitlement(group);
      // A transfer can replace a fare with a lower one.
      if (entitlement && !entitlement.isPass) least = 0;
      this.leastPence.push(least);
      const paysFlat = Boolean(entitlement) || prices.has(ANYWHERE);
      this.paysFlat.push(paysFlat);
      if (!paysFlat) continue;
      if (entitlement || maxRides > 1) this.leastForMany = Math.min(this.leastForMany, least);
      else this.leastForOne = Math.min(this.leastForOne, least);
    }
    if (book.rider === 'busPass') this.leastForOne = 0;
  }

  /** Cheapest first. */
  after(states: readonly FareState[], ride: FareRide, index: number): FareState[] {
    const candidates: FareState[] = [];
    for (const state of states) for (const next of statesAfter(this.book, state, ride, index)) candidates.push(next);
    candidates.sort((a, b) => a.pence - b.pence || a.estimates - b.estimates);
    const best: FareState[] = [];
    for (const state of candidates) if (!best.some((kept) => this.worstGap(kept, state) <= 0)) best.push(state);
    return best;
  }

  /** The most by which `a` can end up dearer than `b`, after the same further rides. */
  worstGap(a: FareState, b: FareState): number {
    if (!isAsGood(a.open, b.open)) return Infinity;
    let gap = a.pence - b.pence;
    for (const wanted of b.held) {
      const isPass = this.book.entitlement(wanted.group)?.isPass === true;
      if (a.held.some((held) => standsInFor(held, wanted, isPass))) continue;
      if (!isPass) return Infinity;
      gap += this.groupPence.get(wanted.group)?.most ?? Infinity;
    }
    return gap;
  }

  /** The least that a fare state can come to, after at least this many further rides on flat routes, and any others. */
  floor({ pence, held, open }: FareState, flatRides: number): number {
    if (held.length === 0) {
      const forRides = Math.min(flatRides * this.leastForOne, this.leastForMany);
      if (!open) return pence + forRides;
      const forOpen = Math.min(...open.tickets.map((ticket) => this.leastPence[ticket]));
      return pence + forOpen + (open.tickets.some((ticket) => this.paysFlat[ticket]) ? 0 : forRides);
    }
    let floor = pence;
    for (const { group, refundPence } of held) {
      const replacedBy = this.book.entitlement(group)?.isPass ? (this.groupPence.get(group)?.least ?? 0) : 0;
      floor -= Math.max(0, refundPence - replacedBy);
    }
    return floor;
  }
}

/** The cheapest of those that have paid for every ride. There is always one. */
export function settled(states: readonly FareState[]): FareState {
  return states.find((state) => state.open === null) ?? NOTHING_PAID;
}

function standsInFor(a: Held, b: Held, isPass: boolean): boolean {
  const hasAsMuchRoom = isPass ? a.transfers <= b.transfers : a.transfers === b.transfers;
  const isAsNew = a.departAt >= b.departAt && a.arriveAt >= b.arriveAt;
  return a.group === b.group && hasAsMuchRoom && isAsNew && a.refundPence >= b.refundPence;
}

function isAsGood(a: OpenLeg | null, b: OpenLeg | null): boolean {
  if (a === null || b === null) return a === b;
  return (
    a.from.place === b.from.place &&
    a.rides <= b.rides &&
    a.departAt >= b.departAt &&
    a.arriveAt >= b.arriveAt &&
    areEqual(a.tickets, b.tickets) &&
    areEqual(a.through, b.through) &&
    areEqual(a.from.timeframes, b.from.timeframes)
  );
}

function areEqual(one: readonly number[], other: readonly number[]): boolean {
  return one.length === other.length && one.every((value, index) => value === other[index]);
}
