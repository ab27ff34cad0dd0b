import { isOnOffer, type Assessment } from './assessment';
import { awardBadges, type Badge } from './badges';
import { isDoorToDoor, isPublicTransport } from './kinds';
import { orderBy, type Sort } from './order';
import type { Asked } from './paging';
import { weighUp, type TradeOff } from './trade-off';
import type { Way } from './ways';

/** A way with what it wins and gives up against the others on show. */
export interface ComparedWay extends Way {
  badges: Badge[];
  tradeOff: TradeOff | null;
}

/** One group of Best, or the whole of any other sort. */
export interface Section {
  key: string;
  kind: 'sorted' | 'public' | 'doorToDoor' | 'beyond';
  ways: ComparedWay[];
  /** Listed only for what they win, so folded away until asked for. */
  marginal: ComparedWay[];
}

function compareWays(ways: readonly Way[], { timeType }: Asked, sort: Sort): ComparedWay[] {
  const badges = awardBadges(ways, timeType);
  const tradeOffs = weighUp(ways.map(({ shown }) => shown));
  const sortFirst = (a: Badge, b: Badge): number => Number(b.measure === sort) - Number(a.measure === sort);
  return ways.map((way) => ({
    ...way,
    badges: badges.get(way.key)?.sort(sortFirst) ?? [],
    tradeOff: tradeOffs.get(way.shown.journey.id) ?? null,
  }));
}

function kindOf({ shown, beyondOn }: Way): Section['kind'] {
  return beyondOn ? 'beyond' : isDoorToDoor(shown.journey) ? 'doorToDoor' : 'public';
}

function bestSections(ways: readonly ComparedWay[]): Section[] {
  const keyOf = (way: Way): string => way.beyondOn ?? kindOf(way);
  const inOrder = [...ways].sort((a, b) => Number(a.beyondOn !== null) - Number(b.beyondOn !== null));
  return [...new Set(inOrder.map(keyOf))].map((key) => {
    const all = ways.filter((way) => keyOf(way) === key);
    const usual = all.filter(({ shown }) => !shown.journey.marginal);
    // With nothing better left to take, a marginal way is the way to go.
    const open = usual.some(({ departures }) => departures.some(isOnOffer)) ? usual : all;
    return { key, kind: kindOf(all[0]), ways: open, marginal: all.filter((way) => !open.includes(way)) };
  });
}

/** Results as they are shown. `ways` come in the server's order. */
export function listWays(ways: readonly Way[], asked: Asked, sort: Sort): Section[] {
  const compared = compareWays(ways, asked, sort);
  if (sort === 'best' || ways.length === 0) return bestSections(compared);
  const order = orderBy(sort, asked.timeType);
  return [{ key: 'sorted', kind: 'sorted', ways: compared.sort((a, b) => order(a.shown, b.shown)), marginal: [] }];
}

/** Why a list runs beyond its window: there is `nothing` in it, or nothing without a taxi, car or bike. */
export function gapInWindow(ways: readonly Way[]): 'nothing' | 'nothingAlone' | null {
  const within = ways.filter(({ beyondOn }) => beyondOn === null).map(({ shown }) => shown.journey);
  if (within.every(isDoorToDoor)) return 'nothing';
  return within.some(isPublicTransport) ? null : 'nothingAlone';
}

/** The card whose last way back speaks for the list: the first to arrive, by public transport alone if there is one. */
export function wayBackFrom(ways: readonly Way[]): Assessment | undefined {
  const shown = ways.map((way) => way.shown).filter(({ journey }) => !isDoorToDoor(journey));
  const byPublic = shown.filter(({ journey }) => isPublicTransport(journey));
  return (byPublic.length > 0 ? byPublic : shown).sort((a, b) => a.arriveMs - b.arriveMs)[0];
}
