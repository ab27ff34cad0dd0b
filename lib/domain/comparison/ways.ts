import type { JourneyOption } from '../journey/journey';
import type { JourneyQuery } from '../journey/query';
import { MODES, type Mode } from '../mode';
import type { Assessment } from './assessment';
import { awardBadges, type Badge } from './badges';
import { orderBy, timelinessFor } from './order';
import { weighUp, type TradeOff } from './trade-off';

/** One way of going: a card, with its departures folded in. */
export interface Way {
  key: string;
  shown: Assessment;
  /** Its other departures, in order. */
  others: Assessment[];
}

/** A way with what it wins and gives up against the others on show. */
export interface ComparedWay extends Way {
  badges: Badge[];
  tradeOff: TradeOff | null;
}

/** A departure at another price is a choice of its own, so it is never folded out of sight. */
export function wayKey(journey: JourneyOption): string {
  return `${journey.wayId} ${journey.totalPricePence}`;
}

/** Each way shows the departure in `chosen` (journey ids by way key), or else its soonest that still runs. */
export function foldWays(
  options: readonly Assessment[],
  timeType: JourneyQuery['timeType'],
  chosen: Readonly<Record<string, string>> = {},
): Way[] {
  const departures = new Map<string, Assessment[]>();
  for (const option of [...options].sort(orderBy(timelinessFor(timeType)))) {
    const key = wayKey(option.journey);
    departures.set(key, [...(departures.get(key) ?? []), option]);
  }
  return [...departures].map(([key, all]) => {
    const shown = all.find((option) => option.journey.id === chosen[key]) ?? all[0];
    const others = all.filter((option) => option !== shown && option.disruption === null);
    return { key, shown, others: others.sort((a, b) => a.departMs - b.departMs) };
  });
}

export function compareWays(ways: readonly Way[], timeType: JourneyQuery['timeType']): ComparedWay[] {
  const shown = ways.map((way) => way.shown);
  const badges = awardBadges(shown, timeType);
  const tradeOffs = weighUp(shown);
  return ways.map((way) => {
    const { id } = way.shown.journey;
    return { ...way, badges: badges.get(id) ?? [], tradeOff: tradeOffs.get(id) ?? null };
  });
}

/** Nearly every journey has a walk in it, so walking counts only when it is the whole way. */
function modesOf({ shown }: Way): Mode[] {
  const vehicles = shown.journey.legs.map((leg) => leg.mode).filter((mode) => mode !== 'walk');
  return vehicles.length > 0 ? vehicles : ['walk'];
}

export function withoutModes(ways: readonly Way[], hidden: readonly Mode[]): Way[] {
  return ways.filter((way) => !modesOf(way).some((mode) => hidden.includes(mode)));
}

/** The modes on offer, each with the number of ways that hiding it hides. */
export function countWaysByMode(ways: readonly Way[]): { mode: Mode; count: number }[] {
  return MODES.map((mode) => ({ mode, count: ways.filter((way) => modesOf(way).includes(mode)).length })).filter(
    ({ count }) => count > 0,
  );
}
