import { COST } from './cost';
import {
  isInWindow,
  isPublicTransport,
  type Itinerary,
  lastSettingOff,
  needsNoMore,
  rankOf,
  reachSec,
  waitSec,
} from './itinerary';
import type { PlanRequest } from './request';
import { MINUTE_SEC } from './time';

/** As many as anyone reads, besides winners and the ways from door to door. */
const MOST_WAYS = 6;
/** An extra fare or change must save more than this. */
const WORTHWHILE_SEC = 10 * MINUTE_SEC;
/** And a journey that is worse in every other way must save more than this share of its price. */
const WORTHWHILE_SAVING = 0.05;

/** Whether one itinerary gives a reason to leave another out, beside the better ones that are being kept. */
type Filter = (itinerary: Itinerary, kept: readonly Itinerary[], request: PlanRequest) => boolean;

/** Whether `a` is at least as good in every way. */
export function beats(a: Itinerary, b: Itinerary, graceSec = 0): boolean {
  if (a === b || !needsNoMore(a, b) || a.pence > b.pence || a.vehicles > b.vehicles || a.cost > b.cost) return false;
  if (a.vehicles === 0 && b.rides.length > 0) return a.arriveAt - a.departAt <= b.arriveAt - b.departAt + graceSec;
  return lastSettingOff(a) >= lastSettingOff(b) - graceSec && a.arriveAt <= b.arriveAt + graceSec;
}

/** The train beside a bus, or the bus beside a train, is a choice of its own, unless most of its time goes on getting to it and away. */
function isOtherMode(a: Itinerary, b: Itinerary): boolean {
  if (b.lineMode === null || b.lineMode === a.lineMode || a.rides.length === 0 || b.vehicles > a.vehicles) return false;
  return b.access.seconds + (b.egress?.seconds ?? 0) <= (b.arriveAt - b.departAt) / 2;
}

/** Whether it costs more, or takes another vehicle, for a few minutes at most. */
export function gainsLittle(a: Itinerary, b: Itinerary): boolean {
  return (
    isPublicTransport(b) &&
    !isOtherMode(a, b) &&
    (a.pence < b.pence || a.vehicles < b.vehicles) &&
    beats(a, b, WORTHWHILE_SEC)
  );
}

function savesLittle(a: Itinerary, b: Itinerary): boolean {
  return !isOtherMode(a, b) && beats(a, { ...b, pence: b.pence * (1 + WORTHWHILE_SAVING) });
}

function linesOf({ lines }: Itinerary): string[] {
  return lines.split(' ').slice(1, -1);
}

/** Each reason to leave a way by bus or train off the list. */
const FILTERS = {
  not_soon: (itinerary, kept, request) =>
    !isInWindow(request, itinerary) &&
    kept.some((other) => isPublicTransport(other) && needsNoMore(other, itinerary) && isInWindow(request, other)),
  too_costly: (itinerary, kept, request) =>
    kept.some((other) => {
      const most = COST.slack(rankOf(request, other));
      return (
        isPublicTransport(other) &&
        needsNoMore(other, itinerary) &&
        rankOf(request, itinerary) > (isOtherMode(other, itinerary) ? COST.slack(most) : most)
      );
    }),
  beaten: (itinerary, kept) =>
    kept.some((other) => [beats, gainsLittle, savesLittle].some((test) => test(other, itinerary))),
  /** It takes a taxi, bike or car to be no sooner than a better way without. */
  needless_vehicle: (itinerary, kept, request) =>
    kept.some(
      (other) =>
        isPublicTransport(other) &&
        other.tier < itinerary.tier &&
        needsNoMore(other, itinerary) &&
        rankOf(request, other) <= rankOf(request, itinerary) &&
        reachSec(request, other) <= reachSec(request, itinerary),
    ),
  /** It is a better way with more vehicles added, or has a line that two better ways have. */
  similar: (itinerary, kept, request) => {
    const better = kept.filter(
      (other) =>
        other.rides.length > 0 &&
        other.needs === itinerary.needs &&
        rankOf(request, other) <= rankOf(request, itinerary),
    );
    const isPart = (other: Itinerary): boolean => linesOf(other).every((line) => linesOf(itinerary).includes(line));
    return (
      better.some(isPart) ||
      linesOf(itinerary).some((line) => better.filter((other) => linesOf(other).includes(line)).length >= 2)
    );
  },
  list_full: (_, kept) => kept.filter(isPublicTransport).length >= MOST_WAYS,
} satisfies Record<string, Filter>;

export type Reason = keyof typeof FILTERS;

/** The first reason to leave out each itinerary, or null to keep it. The best are judged first. */
export function judge(request: PlanRequest, itineraries: readonly Itinerary[]): Map<Itinerary, Reason | null> {
  const kept = itineraries
    .filter((itinerary) => !isPublicTransport(itinerary))
    .sort((a, b) => waitSec(request, a) - waitSec(request, b) || a.cost - b.cost);
  const reasons = new Map<Itinerary, Reason | null>(
    kept.map((itinerary) => [
      itinerary,
      kept.find(({ lines }) => lines === itinerary.lines) === itinerary ? null : 'similar',
    ]),
  );
  const order = (a: Itinerary, b: Itinerary): number =>
    Number(isInWindow(request, b)) - Number(isInWindow(request, a)) || rankOf(request, a) - rankOf(request, b);
  for (const itinerary of itineraries.filter(isPublicTransport).sort(order)) {
    const reason = (Object.keys(FILTERS) as Reason[]).find((name) => FILTERS[name](itinerary, kept, request)) ?? null;
    reasons.set(itinerary, reason);
    if (reason === null) kept.push(itinerary);
  }
  return reasons;
}
