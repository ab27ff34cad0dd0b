import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import { NO_WEIGHTS, type TransitJourney } from '../../routing/transit/request';
import { type Objective, OBJECTIVES } from '../cost';
import {
  isInWindow,
  isPublicTransport,
  type Itinerary,
  lastSettingOff,
  liveArrival,
  liveDeparture,
  rankOf,
  reachSec,
  waitSec,
} from '../itinerary';
import { TIERS } from '../modes/mode';
import { STREET_MODES } from '../modes/modes';
import type { PlanRequest } from '../request';
import type { StreetPath } from '../streets/street-path';
import { HORIZON_SEC, HOUR_SEC, LOOK_AHEAD_SEC, travelDayAt, WINDOW_SEC } from '../time';
import type { Ends, Goal, TransitSearch } from './transit-search';

// For each tier of traveller, the soonest, the cheapest and the most direct journey are always found, and always listed.

/** A wait this long, in a journey that runs into another day, is a night on a bench. */
const NIGHT_WAIT_SEC = 3 * HOUR_SEC;
/** Time alone, with fewer vehicles and then less effort to settle ties. */
const BY_TIME = { ...NO_WEIGHTS, second: 1, secondAtDoor: 1, vehicle: 2 ** -4, effort: 2 ** -20 };
/** Vehicles first, as one outweighs the longest journey, and then time. */
const BY_VEHICLES = { ...BY_TIME, vehicle: 2 ** 18 };
/** A search by price that has this many tickets to follow settles for the cheapest by singles. */
const MOST_LABELS = 30_000;

type Journey = TransitJourney<StreetPath>;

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

function vehiclesOf({ access, patterns, egress }: Journey): number {
  return access.vehicles + patterns.length + egress.vehicles;
}

/** A vehicle reaches nearly every stop and few of them can win, which the search that has bounds is quick to see. */
function quickest(search: TransitSearch, ends: Ends, goal: Goal): Journey | undefined {
  const isPublic = [...ends.near, ...ends.far].every((mode) => STREET_MODES[mode].tier === 'public');
  return search.journeys(isPublic ? 'soonest' : 'best', ends, { weights: BY_TIME, ...goal })[0];
}

/** The soonest may set off at once, only to wait on the way. Searching back from its end finds the last to set off. */
export function withLeastWaiting(search: TransitSearch, ends: Ends, found: Itinerary): Itinerary {
  const { timeType } = search.request;
  const [start, end] = [lastSettingOff(found), found.arriveAt];
  const back: Goal =
    timeType === 'depart'
      ? { timeType: 'arrive', time: end, limit: start }
      : { timeType: 'depart', time: start, limit: end };
  const last = quickest(search, ends, {
    ...back,
    windowSec: undefined,
    maxCost: end - start + 1,
    maxVehicles: found.vehicles,
  });
  return last ? search.itineraryOf(last) : found;
}

/** It may leave after the window, by up to a day. */
function soonest(search: TransitSearch, ends: Ends, toBeat: number): Itinerary | undefined {
  const { request } = search;
  const { timeType, time, now, network } = request;
  const sign = timeType === 'depart' ? 1 : -1;
  const today = travelDayAt(network.schedule.timeZone, time);
  const furthest = time + sign * Math.min(HORIZON_SEC, toBeat - 1);
  const limit = sign > 0 ? furthest : Math.max(now, furthest);
  // Today's runs are fewer, and mostly enough.
  const limits = new Set([sign * Math.min(sign * limit, sign * search.limitFor(request.window)), limit]);
  for (const start of [time, sign > 0 ? today.until : today.from]) {
    const passedSec = Math.abs(start - time);
    let found: Journey | undefined;
    for (const each of limits) {
      if (found || sign * (each - start) <= 0) continue;
      const goal = { time: start, windowSec: LOOK_AHEAD_SEC - passedSec, limit: each, maxCost: toBeat - passedSec };
      found = quickest(search, ends, goal);
    }
    if (!found) return undefined;
    const first = search.itineraryOf(found);
    const itinerary = reachSec(request, first) > WINDOW_SEC ? withLeastWaiting(search, ends, first) : first;
    if (waitSec(request, itinerary) <= LOOK_AHEAD_SEC && !spendsNight(search, itinerary)) return itinerary;
  }
  return undefined;
}

/** Of those that do better than a score, by price or by vehicles. */
function bestBy(
  search: TransitSearch,
  ends: Ends,
  objective: Objective,
  toBeat: number,
  goal: Goal,
): Journey | undefined {
  if (objective === 'cheapest') {
    return search.journeys('cheapest', ends, { maxCost: toBeat, maxLabels: MOST_LABELS, ...goal })[0];
  }
  const maxCost = BY_VEHICLES.vehicle * toBeat;
  return search.journeys('best', ends, { weights: BY_VEHICLES, maxCost, ...goal })[0];
}

/** A journey that one just past the window beats outright belongs to the next page, and is only a longer way to make it. */
function bestInWindow(search: TransitSearch, ends: Ends, objective: Objective, toBeat: number): Itinerary | undefined {
  const { request } = search;
  const { timeType, time, window } = request;
  const sign = timeType === 'depart' ? 1 : -1;
  const windowSec = window.until - window.from + 1;
  for (let limit = search.limitFor(window); ;) {
    const found = bestBy(search, ends, objective, toBeat, { limit });
    const itinerary = found && search.itineraryOf(found);
    if (!itinerary || reachSec(request, itinerary) < windowSec) return itinerary;

    const past = {
      time: time + sign * windowSec,
      windowSec: undefined,
      limit: time + sign * reachSec(request, itinerary),
    };
    const later = bestBy(
      search,
      ends,
      objective,
      (objective === 'cheapest' ? found.cost : vehiclesOf(found)) + 1,
      past,
    );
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
  const none = objective === 'cheapest' ? UNKNOWN_PENCE : Infinity;
  const toBeat = holder ? scoreOf(search.request, objective, holder) : none;
  // Nothing is cheaper than free, or more direct than one vehicle.
  if (toBeat <= Number(objective === 'mostDirect')) return undefined;
  return objective === 'soonest' ? soonest(search, ends, toBeat) : bestInWindow(search, ends, objective, toBeat);
}
