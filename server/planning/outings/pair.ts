import { fareKeyOf } from '../../fares/fare-key';
import { priceJourneys } from '../../fares/price-journeys';
import { append } from '../../model/groups';
import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import { completed, isInWindow, rankOf } from '../itinerary';
import type { Half } from './halves';
import { pathsForStay } from './kept';

/** An outing as bare numbers. Each half's itinerary has its share of the whole price. */
export interface Pair {
  out: Half;
  back: Half;
  /** `UNKNOWN_PENCE` unless all of it is known. */
  pence: number;
  /** What Best is in order of. */
  rank: number;
  /** The time on the way. */
  seconds: number;
  /** Both halves are within their windows. */
  isSoon: boolean;
}

function secondsOf({ itinerary }: Half): number {
  return itinerary.arriveAt - itinerary.departAt;
}

function isSoon({ request, itinerary }: Half): boolean {
  return isInWindow(request, itinerary);
}

export function staySec(out: Half, back: Half): number {
  return back.itinerary.departAt - out.itinerary.arriveAt;
}

export function pairOf(out: Half, back: Half): Pair {
  const { network, travellers } = out.request;
  const fares = priceJourneys(network, [out.itinerary.rides, back.itinerary.rides], travellers);
  const paths = pathsForStay(out.request, out.itinerary, back.itinerary);
  const [there, home] = [out, back].map((half, at): Half => {
    return { ...half, itinerary: completed(half.request, { ...half.itinerary, ...paths[at], fares: fares[at] }) };
  });
  return {
    out: there,
    back: home,
    pence: Math.min(UNKNOWN_PENCE, there.itinerary.pence + home.itinerary.pence),
    rank: rankOf(there.request, there.itinerary) + rankOf(home.request, home.itinerary),
    seconds: secondsOf(out) + secondsOf(back),
    isSoon: isSoon(out) && isSoon(back),
  };
}

/** Groups of halves that differ in little but their times, so that any of a group makes an outing at much the same price. */
function alike(halves: readonly Half[]): Half[][] {
  const groups = new Map<string, Half[]>();
  for (const half of halves) {
    const { needs, pence, rides } = half.itinerary;
    const key = [needs, pence, isSoon(half), half.way?.isMarginal, fareKeyOf(half.request.network, rides)];
    append(groups, key.join(' '), half);
  }
  return [...groups.values()];
}

/** The best, the quickest, and the shortest stay, which is the cheapest wherever a ticket or a car is paid by the hour. */
const MEASURES: ((out: Half, back: Half) => number)[] = [
  (out, back) => rankOf(out.request, out.itinerary) + rankOf(back.request, back.itinerary),
  (out, back) => secondsOf(out) + secondsOf(back),
  staySec,
];

function worthPricing(outs: readonly Half[], backs: readonly Half[]): [Half, Half][] {
  const best = MEASURES.map((): { halves?: [Half, Half]; least: number } => ({ least: Infinity }));
  for (const out of outs) {
    for (const back of backs) {
      if (staySec(out, back) <= 0) continue;
      const halves: [Half, Half] = [out, back];
      MEASURES.forEach((measure, at) => {
        const least = measure(out, back);
        if (least < best[at].least) best[at] = { halves, least };
      });
    }
  }
  return [...new Set(best.flatMap(({ halves }) => (halves ? [halves] : [])))];
}

/** Of all the outings that some ways out make with some ways back, those that could be the best, quickest or cheapest. */
export function pairsOf(outs: readonly Half[], backs: readonly Half[]): Pair[] {
  const groupsBack = alike(backs);
  return alike(outs).flatMap((groupOut) =>
    groupsBack.flatMap((groupBack) => worthPricing(groupOut, groupBack).map(([out, back]) => pairOf(out, back))),
  );
}
