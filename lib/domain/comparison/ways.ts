import type { JourneyOption } from '../journey/journey';
import { MODES, type Mode } from '../mode';
import type { Assessment } from './assessment';
import { hasFixedTime } from './kinds';
import type { Sort } from './order';
import { isBeyondWindow, type Asked } from './paging';

/** One way of going: a card, with its departures folded in. */
export interface Way {
  key: string;
  shown: Assessment;
  /** In order of time, with the one that is shown. */
  departures: Assessment[];
  /** The date of a way that lies beyond the window. */
  beyondOn: string | null;
}

/** The server's instants are by the network's clocks, so they start with its date. */
function beyondOn(asked: Asked, journey: JourneyOption): string | null {
  if (!journey.legs.some(hasFixedTime) || !isBeyondWindow(asked, journey)) return null;
  return (asked.timeType === 'depart' ? journey.departAt : journey.arriveAt).slice(0, 10);
}

/**
 * The best for the sort, and then the soonest. It goes by the timetable, so that a delay or a cancellation is told on
 * the card, and never swaps it for another. Only the clock moves a card on.
 */
function usualDeparture(departures: readonly Assessment[], { timeType }: Asked, sort: Sort): Assessment {
  const figure = ({ journey, co2Grams }: Assessment): number =>
    sort === 'fastest' ? journey.durationMin : sort === 'greenest' ? co2Grams : 0;
  const wait = ({ journey }: Assessment): number =>
    timeType === 'depart' ? Date.parse(journey.arriveAt) : -Date.parse(journey.departAt);
  const ahead = departures.filter(({ lapse }) => lapse === null);
  return ahead.sort((a, b) => figure(a) - figure(b) || wait(a) - wait(b))[0] ?? departures[departures.length - 1];
}

/**
 * Ways in the order of their options. A departure at another price, or beyond the window, is a choice of its own, and
 * is never folded out of sight. A way shows the last of its departures in `chosenIds`, if it has one there.
 */
export function foldWays(
  options: readonly Assessment[],
  asked: Asked,
  sort: Sort = 'best',
  chosenIds: readonly string[] = [],
): Way[] {
  const byKey = new Map<string, Assessment[]>();
  for (const option of options) {
    const { journey, price } = option;
    const key = [journey.wayId, price.kind, price.pence, beyondOn(asked, journey)].join(' ');
    byKey.set(key, [...(byKey.get(key) ?? []), option]);
  }
  const turnOf = ({ journey }: Assessment): number => chosenIds.indexOf(journey.id);
  return [...byKey].map(([key, departures]) => {
    departures.sort((a, b) => a.departMs - b.departMs);
    const chosen = departures.filter((option) => turnOf(option) >= 0).sort((a, b) => turnOf(b) - turnOf(a));
    const shown = chosen[0] ?? usualDeparture(departures, asked, sort);
    return { key, shown, departures, beyondOn: beyondOn(asked, shown.journey) };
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
