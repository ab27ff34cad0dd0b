import { append } from '../../model/groups';
import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import { COST } from '../cost';
import { isPublicTransport, needsNoMore } from '../itinerary';
import { TIERS } from '../modes/mode';
import type { Half } from './halves';
import type { Pair } from './pair';

export interface Listed {
  pair: Pair;
  isMarginal: boolean;
}

/** What a traveller calls a way of going: by train, by bus and train, by car and bus, by taxi. */
function kindOf({ request, itinerary: { needs, rides } }: Half): string {
  const { routes, trips } = request.network.schedule;
  return [needs, ...new Set(rides.map(({ trip }) => routes[trips.route[trip]].mode).sort())].join();
}

function needsOf({ out, back }: Pair): { needs: number } {
  return { needs: out.itinerary.needs | back.itinerary.needs };
}

function isPublic({ out, back }: Pair): boolean {
  return isPublicTransport(out.itinerary) && isPublicTransport(back.itinerary);
}

function isOfOneKind({ out, back }: Pair): boolean {
  return kindOf(out) === kindOf(back);
}

/** The first by some measures in turn, and then by rank. */
function firstBy(pairs: readonly Pair[], ...measures: ((pair: Pair) => number | boolean)[]): Pair | undefined {
  const behind = (a: Pair, b: Pair): number =>
    measures.reduce((gap, measure) => gap || Number(measure(a)) - Number(measure(b)), 0) || a.rank - b.rank;
  return pairs.reduce<Pair | undefined>((best, pair) => (best && behind(best, pair) <= 0 ? best : pair), undefined);
}

function cheapestOf(pairs: readonly Pair[]): Pair | undefined {
  return firstBy(
    pairs.filter(({ pence, isSoon }) => isSoon && pence < UNKNOWN_PENCE),
    ({ pence }) => pence,
  );
}

/** The best that goes out by each kind of way. It comes back the same way if it can, and else needs as little more as it can. */
function bestOfEachKind(pairs: readonly Pair[]): Pair[] {
  const byKind = new Map<string, Pair[]>();
  for (const pair of pairs) if (!pair.out.way?.isMarginal) append(byKind, kindOf(pair.out), pair);
  return [...byKind.values()].flatMap((ofKind) => {
    const alike = ofKind.filter((pair) => pair.isSoon && isOfOneKind(pair));
    const needsMore = ({ out, back }: Pair): boolean => !needsNoMore(back.itinerary, out.itinerary);
    const best = firstBy(alike) ?? firstBy(ofKind, ({ isSoon }) => !isSoon, needsMore);
    // An off-peak return, say, that is worth a later train.
    const cheapest = cheapestOf(alike);
    const isWorthIt = best && cheapest && cheapest.pence < best.pence && cheapest.rank < COST.slack(best.rank);
    return best ? (isWorthIt ? [best, cheapest] : [best]) : [];
  });
}

/** For each tier of traveller. One with no fare to pay is still owed the best by public transport. */
function winnersOf(pairs: readonly Pair[]): { best: Pair[]; extremes: Pair[] } {
  const tiers = TIERS.map((_, tier) =>
    pairs.filter(
      (pair) => Math.max(pair.out.itinerary.tier, pair.back.itinerary.tier) <= tier && (tier > 0 || isPublic(pair)),
    ),
  );
  const isLate = ({ isSoon }: Pair): boolean => !isSoon;
  const found = (winners: (Pair | undefined)[]): Pair[] => winners.filter((winner) => winner !== undefined);
  return {
    best: found([firstBy(tiers[0], isLate)]),
    extremes: found(tiers.flatMap((own) => [cheapestOf(own), firstBy(own, isLate, ({ seconds }) => seconds)])),
  };
}

/** A car or a taxi to the stop that saves neither time nor money, over the whole day. */
function gainsNothing(pair: Pair, other: Pair): boolean {
  const needsLess = needsNoMore(needsOf(other), needsOf(pair)) && !needsNoMore(needsOf(pair), needsOf(other));
  const isNoWorse = other.pence <= pair.pence && other.pence < UNKNOWN_PENCE && other.seconds <= pair.seconds;
  return needsLess && isNoWorse && other.isSoon && isPublic(other) && pair.out.itinerary.rides.length > 0;
}

/** The outings worth a row, in Best order: in the two groups that the ways out have, and those that are not soon last. */
export function listingOf(pairs: readonly Pair[], publicLeads: boolean): Listed[] {
  const { best, extremes } = winnersOf(pairs);
  const candidates = [...new Set([...bestOfEachKind(pairs), ...best])];
  const isNeedless = (pair: Pair): boolean =>
    candidates.some(
      (other) =>
        other !== pair &&
        other.isSoon &&
        isPublicTransport(other.out.itinerary) === isPublicTransport(pair.out.itinerary) &&
        needsNoMore(needsOf(other), needsOf(pair)) &&
        (!pair.isSoon || (!isOfOneKind(pair) && other.rank <= pair.rank)),
    );
  const chosen = new Set(candidates.filter((pair) => best.includes(pair) || !isNeedless(pair)));
  const listed = [...new Set([...chosen, ...extremes])].map((pair) => ({
    pair,
    isMarginal: !chosen.has(pair) || [...chosen].some((other) => gainsNothing(pair, other)),
  }));
  const placeOf = ({ pair, isMarginal }: Listed): number =>
    4 * Number(!pair.isSoon) + 2 * Number(isMarginal) + Number(isPublicTransport(pair.out.itinerary) !== publicLeads);
  return listed.sort((a, b) => placeOf(a) - placeOf(b) || a.pair.rank - b.pair.rank);
}
