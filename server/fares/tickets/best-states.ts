import { NONE } from '../../model/schedule';
import type { FareRide } from '../rides/fare-ride';
import type { FareBook } from './fare-book';
import { addStatesAfter, betweenJourneys, type FareState, type Held, NOTHING_PAID, type Step } from './fare-state';
import { isAsGood } from './leg';
import { WaysBack } from './ways-back';

const AT_START: readonly FareState[] = [NOTHING_PAID];

/** Keeps, ride by ride, the fare states that may yet turn out cheapest. */
export class BestStates {
  private readonly mostPenceOfGroup = new Map<number, number>();

  constructor(readonly book: FareBook) {
    const { tariffs, prices } = book.fares;
    for (const { group, firstRow, endRow } of tariffs) {
      if (!book.entitlement(group)?.isPass) continue;
      let most = this.mostPenceOfGroup.get(group) ?? NONE;
      for (let row = firstRow; row < endRow; row++)
        most = Math.max(most, prices.adultPence[row], prices.childPence[row]);
      this.mostPenceOfGroup.set(group, most);
    }
  }

  /** The cheapest way to pay for some rides, of which those from `firstRideBack` on are the way home. */
  cheapest(rides: readonly FareRide[], firstRideBack: number): FareState {
    const { book } = this;
    const waysBack = firstRideBack < rides.length ? new WaysBack(book, rides, firstRideBack) : null;
    let states = AT_START;
    for (let index = 0; index < rides.length; index++) {
      if (index === firstRideBack) states = states.map((state) => betweenJourneys(book, state));
      states = this.after(states, { book, ride: rides[index], index, waysBack });
    }
    return settled(states);
  }

  /** Cheapest first. */
  after(states: readonly FareState[], step: Step): FareState[] {
    const candidates: FareState[] = [];
    for (const state of states) addStatesAfter(step, state, candidates);
    if (candidates.length === 1) return candidates;
    candidates.sort((a, b) => a.pence - b.pence || a.estimates - b.estimates);
    const best: FareState[] = [];
    for (const state of candidates) if (!best.some((kept) => this.worstGap(kept, state) <= 0)) best.push(state);
    return best;
  }

  /** The most by which `a` can end up dearer than `b`, after the same further rides. */
  worstGap(a: FareState, b: FareState): number {
    if (a.ridesBack !== b.ridesBack || !isAsGood(this.book.fares, a.open, b.open)) return Infinity;
    let gap = a.pence - b.pence;
    for (const wanted of b.held) {
      const passPence = this.mostPenceOfGroup.get(wanted.group);
      if (!a.held.some((held) => standsInFor(held, wanted, passPence !== undefined))) gap += passPence ?? Infinity;
    }
    return gap;
  }
}

/** The cheapest of those that have paid for every ride. There is always one. */
function settled(states: readonly FareState[]): FareState {
  return states.find((state) => state.open === null) ?? NOTHING_PAID;
}

function standsInFor(a: Held, b: Held, isPass: boolean): boolean {
  const hasAsMuchRoom = isPass ? a.transfers <= b.transfers : a.transfers === b.transfers;
  const isAsNew = a.departAt >= b.departAt && a.arriveAt >= b.arriveAt;
  return a.group === b.group && hasAsMuchRoom && isAsNew && a.refundPence >= b.refundPence;
}
