import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import type { TransitJourney } from '../../routing/transit/request';
import { type Objective, OBJECTIVE_WEIGHTS, OBJECTIVES, withTieBreak } from '../cost';
import {
  isInWindow,
  isPublicTransport,
  type Itinerary,
  liveArrival,
  liveDeparture,
  rankOf,
  reachSec,
  waitSec,
} from '../itinerary';
import { TIERS } from '../modes/mode';
import type { PlanRequest } from '../request';
import type { StreetPath } from '../streets/street-path';
import { HORIZON_SEC, HOUR_SEC, LOOK_AHEAD_SEC, travelDayAt, WINDOW_SEC } from '../time';
import { type Ends, ENOUGH_LABELS, type Goal, type TransitSearch } from './transit-search';

// For each tier of traveller, the soonest, the cheapest and the most direct journey are always found, and always listed.

/** A wait this long, in a journey that runs into another day, is a night on a bench. */
const NIGHT_WAIT_SEC = 3 * HOUR_SEC;

export function scoreOf(request: PlanRequest, objective: Objective, itinerary: Itinerary): number {
  if (objective === 'soonest') return reachSec(request, itinerary);
  return objective === 'cheapest' ? itinerary.pence : Math.max(1, itinerary.vehicles);
}

/** The best that a traveller of some tier can do. One with no fare to pay is still owed the best by public transport. */
export function winnerOf(
  request: PlanRequest,
  itineraries: readonly Itinerary[],
  objective: Objective,
  tier: number,
): Itinerary | undefined {
  let best: Itinerary | undefined;
  for (const itinerary of itineraries) {
    if (itinerary.tier > tier || (tier === 0 && !isPublicTransport(itinerary))) continue;
    if (objective !== 'soonest' && !isInWindow(request, itinerary)) continue;
    if (objective === 'cheapest' && itinerary.pence >= UNKNOWN_PENCE) continue;
    const behind =
      best &&
      (scoreOf(request, objective, itinerary) - scoreOf(request, objective, best) ||
        rankOf(request, itinerary) - rankOf(request, best));
    if (behind === undefined || behind < 0) best = itinerary;
  }
  return best;
}

export function winnersOf(request: PlanRequest, itineraries: readonly Itinerary[]): Set<Itinerary> {
  const winners = TIERS.flatMap((_, tier) =>
    OBJECTIVES.map((objective) => winnerOf(request, itineraries, objective, tier)),
  );
  return new Set(winners.filter((winner) => winner !== undefined));
}

function spendsNight(search: TransitSearch, { rides, departAt, arriveAt, egressAt }: Itinerary): boolean {
  const waits = rides.map(
    (ride, at) => (at + 1 < rides.length ? liveDeparture(rides[at + 1]) : egressAt) - liveArrival(ride),
  );
  return (
    Math.max(...waits) > NIGHT_WAIT_SEC &&
    arriveAt > travelDayAt(search.request.network.schedule.timeZone, departAt).until
  );
}

/** Weighing the objective alone is quick, and mostly finds that nothing beats the holder. Only then are ties looked into. */
function bestBy(
  search: TransitSearch,
  ends: Ends,
  objective: Objective,
  goal: Partial<Goal>,
): TransitJourney<StreetPath> | undefined {
  const isExactInPrice = objective === 'cheapest';
  const pricing = isExactInPrice ? search.request.pricing : undefined;
  return search.journeys(ends, {
    weights: OBJECTIVE_WEIGHTS[objective],
    isExactInPrice,
    pricing,
    maxLabels: isExactInPrice ? ENOUGH_LABELS : Infinity,
    ...goal,
  })[0];
}

function withTiesSettled(
  search: TransitSearch,
  ends: Ends,
  objective: Objective,
  goal: Partial<Goal>,
  found: TransitJourney<StreetPath>,
): Itinerary {
  const { weights, pricing } = search.request;
  const tied = {
    ...goal,
    weights: withTieBreak(OBJECTIVE_WEIGHTS[objective], weights),
    pricing,
    maxCost: found.cost + 1,
    maxLabels: ENOUGH_LABELS,
  };
  return search.itineraryOf(bestBy(search, ends, objective, tied) ?? found);
}

/** It may leave after the window, by up to a day. */
function soonest(search: TransitSearch, ends: Ends, toBeat: number): Itinerary | undefined {
  const { timeType, time, now, network } = search.request;
  const isDepart = timeType === 'depart';
  const today = travelDayAt(network.schedule.timeZone, time);
  const limit = isDepart ? time + HORIZON_SEC : Math.max(now, time - HORIZON_SEC);
  for (const start of [time, isDepart ? today.until : today.from]) {
    const passedSec = Math.abs(start - time);
    const goal = { time: start, windowSec: LOOK_AHEAD_SEC - passedSec, limit, maxCost: toBeat - passedSec };
    let found = bestBy(search, ends, 'soonest', goal);
    if (!found) return undefined;
    const far = isDepart ? found.arriveAt : found.departAt;
    if (found.cost > WINDOW_SEC) {
      // The first to be found may set off at once, only to wait for hours. Searching back from its end finds the last.
      const back = { timeType: isDepart ? 'arrive' : 'depart', time: far, windowSec: undefined, limit: start } as const;
      const last = bestBy(search, ends, 'soonest', back) ?? found;
      goal.time = isDepart ? Math.max(start, last.departAt - HOUR_SEC) : Math.min(start, last.arriveAt + HOUR_SEC);
      found = { ...last, cost: Math.abs(far - goal.time) };
    }
    const itinerary = withTiesSettled(search, ends, 'soonest', { ...goal, windowSec: undefined }, found);
    if (waitSec(search.request, itinerary) <= LOOK_AHEAD_SEC && !spendsNight(search, itinerary)) return itinerary;
  }
  return undefined;
}

/** A journey that one just past the window beats outright belongs to the next page, and is only a longer way to make it. */
function bestInWindow(search: TransitSearch, ends: Ends, objective: Objective, toBeat: number): Itinerary | undefined {
  const { request } = search;
  const { timeType, time, window } = request;
  const sign = timeType === 'depart' ? 1 : -1;
  const windowSec = window.until - window.from + 1;
  for (let limit = search.limitFor(window); ;) {
    const found = bestBy(search, ends, objective, { limit, maxCost: toBeat });
    const itinerary = found && withTiesSettled(search, ends, objective, { limit }, found);
    if (!itinerary || reachSec(request, itinerary) < windowSec) return itinerary;

    const past = {
      time: time + sign * windowSec,
      windowSec: undefined,
      limit: time + sign * reachSec(request, itinerary),
    };
    const later = bestBy(search, ends, objective, { ...past, maxCost: found.cost + 1 });
    if (!later) return itinerary;
    limit = (sign > 0 ? later.arriveAt : later.departAt) - sign;
  }
}

/** The best journey between some modes by one measure alone, if it is better than the winner so far. */
export function findWinner(
  search: TransitSearch,
  ends: Ends,
  objective: Objective,
  holder?: Itinerary,
): Itinerary | undefined {
  const toBeat = holder
    ? scoreOf(search.request, objective, holder)
    : objective === 'cheapest'
      ? UNKNOWN_PENCE
      : Infinity;
  // Nothing is cheaper than free, or more direct than one vehicle.
  if (toBeat <= Number(objective === 'mostDirect')) return undefined;
  return objective === 'soonest' ? soonest(search, ends, toBeat) : bestInWindow(search, ends, objective, toBeat);
}
