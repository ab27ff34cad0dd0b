import type { TravelLimit } from '../../routing/streets/street-route';
import { COST, type Objective, OBJECTIVES } from '../cost';
import { isInWindow, type Itinerary, needsNoMore, needsOf, rankOf, waitSec } from '../itinerary';
import { type StreetModeRules, TIERS } from '../modes/mode';
import { STREET_LEG_MODES, STREET_MODES } from '../modes/modes';
import type { StreetLegMode } from '../streets/street-path';
import { MINUTE_SEC } from '../time';
import type { Ends, Goal, TransitSearch } from './transit-search';
import { findWinner, scoreOf, winnerOf, withLeastWaiting } from './winners';

/** A search for ways stops at this, as no winner depends on it. */
const MOST_LABELS = 20_000;
/** A line's departures are all found later. A few are enough to tell which lines connect well. */
const DEPARTURE_STEP_SEC = 30 * MINUTE_SEC;

/** The best journey on each run of lines between some modes, least in cost first. */
export function modelsOf(search: TransitSearch, ends: Ends, goal: Goal): Itinerary[] {
  const { lineOfPattern } = search.request.network.stops;
  const models = new Map<string, Itinerary>();
  const asked = { maxLabels: MOST_LABELS, departureStepSec: DEPARTURE_STEP_SEC, ...goal };
  for (const journey of search.journeys('best', ends, asked)) {
    const lines = journey.patterns.map((pattern) => lineOfPattern[pattern]).join();
    if (!models.has(lines)) models.set(lines, search.itineraryOf(journey));
  }
  return [...models.values()];
}

/** Gathers the journeys by bus and train that may deserve a card. Each search is bounded by what the others have found. */
class Itineraries {
  readonly found: Itinerary[];
  private readonly modes: StreetLegMode[];
  private readonly rough = new Map<Itinerary, Ends>();

  constructor(
    private readonly search: TransitSearch,
    direct: readonly Itinerary[],
  ) {
    this.found = [...direct];
    this.modes = STREET_LEG_MODES.filter((mode) => mode === 'walk' || search.request.modes.has(mode));
  }

  addWinner(objective: Objective, tier: number): void {
    const ends = this.endsFor(tier);
    const holder = winnerOf(this.search.request, this.found, objective, tier);
    const winner = ends && findWinner(this.search, ends, objective, holder);
    if (!winner) return;
    this.found.push(winner);
    if (objective === 'mostDirect') {
      this.addWays(ends, { maxVehicles: winner.vehicles, maxCost: rankOf(this.search.request, winner) });
    }
    if (objective === 'soonest') this.rough.set(winner, ends);
  }

  /** Where no way that was found since is as soon, the soonest is worth a search of its own for a later start. */
  polishSoonest(): void {
    const { search, found } = this;
    for (const [first, ends] of this.rough) {
      const winners = TIERS.map((_, tier) => winnerOf(search.request, found, 'soonest', tier));
      if (winners.includes(first)) found.push(withLeastWaiting(search, ends, first));
    }
  }

  /** Every way that walks to and from its stops, and costs little more than the best. */
  addWaysOnFoot(): void {
    const { request } = this.search;
    const soonest = winnerOf(request, this.found, 'soonest', 0);
    const maxCost = soonest?.needs === 0 ? COST.slack(rankOf(request, soonest)) : Infinity;
    // Searching on past the window lets a later departure displace a roundabout way to catch the same vehicle.
    const goal = { maxCost, slack: COST.slack, windowSec: undefined };
    const isNext = soonest !== undefined && !isInWindow(request, soonest);
    const start = request.time + (isNext ? (request.timeType === 'depart' ? 1 : -1) * waitSec(request, soonest) : 0);
    this.addWays(
      { near: ['walk'], far: ['walk'] },
      { ...goal, time: start, limit: this.search.limitFor({ from: start, until: start }) },
    );
  }

  /** Those who would rather take the train, or would rather not, are shown the best by each alone unless it is far worse. */
  addWaysByOneMode(): void {
    const { request } = this.search;
    const onFoot = this.found.filter(({ rides, needs }) => rides.length > 0 && needs === 0);
    const maxCost = COST.slack(COST.slack(Math.min(...onFoot.map((other) => rankOf(request, other)))));
    for (const mode of request.filter.modes) {
      if (onFoot.length === 0 || onFoot.some(({ lineMode }) => lineMode === mode)) continue;
      this.addWays({ near: ['walk'], far: ['walk'] }, { maxCost, filter: { ...request.filter, modes: [mode] } });
    }
  }

  /** For each vehicle, or pair of them, the best way that it feeds, if that beats every way that needs less. */
  addWaysWithVehicles(): void {
    const { request } = this.search;
    const pairs = this.modes.flatMap((far) => this.modes.map((near) => [near, far])).slice(1);
    const isPublic = (pair: StreetLegMode[]): number =>
      Number(pair.every((mode) => STREET_MODES[mode].tier === 'public'));
    for (const [near, far] of pairs.sort((a, b) => isPublic(b) - isPublic(a))) {
      const needs = needsOf([near, far]);
      const rivals = this.found.filter((other) => needsNoMore(other, { needs }) && other.vehicles > 0);
      const maxCost = Math.min(...rivals.map((other) => rankOf(request, other)));
      this.addWays({ near: [near], far: [far] }, { maxCost });
    }
  }

  /**
   * A drive to or from a stop can win only if it takes less time than the soonest whole journey, or costs less than
   * the cheapest. With no more direct way in hand than two vehicles, any drive might.
   */
  driveLimit(): TravelLimit {
    const { request } = this.search;
    const score = (objective: Objective, { tier }: StreetModeRules): number => {
      const winner = winnerOf(request, this.found, objective, TIERS.indexOf(tier));
      return winner ? scoreOf(request, objective, winner) : Infinity;
    };
    const driven = this.modes.map((mode) => STREET_MODES[mode]).filter(({ reachM }) => reachM);
    if (driven.some((mode) => score('mostDirect', mode) > 2)) return { maxSeconds: Infinity };
    const reaches = driven.map((mode) => mode.reachM?.(request, score('cheapest', mode)) ?? 0);
    return {
      maxSeconds: Math.max(0, ...driven.map((mode) => score('soonest', mode))),
      orWithinM: Math.max(0, ...reaches),
    };
  }

  /** Null where a tier has nothing that the one below lacks. */
  private endsFor(tier: number): Ends | null {
    const modes = this.modes.filter((mode) => TIERS.indexOf(STREET_MODES[mode].tier) <= tier);
    return modes.some((mode) => STREET_MODES[mode].tier === TIERS[tier]) ? { near: modes, far: modes } : null;
  }

  private addWays(ends: Ends, goal: Goal): void {
    this.found.push(...modelsOf(this.search, ends, goal));
  }
}

export function withTransitItineraries(search: TransitSearch, direct: readonly Itinerary[]): Itinerary[] {
  const itineraries = new Itineraries(search, direct);
  itineraries.addWinner('soonest', 0);
  itineraries.addWaysOnFoot();
  search.streets.access.driveLimit = search.streets.egress.driveLimit = itineraries.driveLimit();
  itineraries.addWaysWithVehicles();
  itineraries.addWaysByOneMode();
  for (const objective of OBJECTIVES) {
    TIERS.forEach((_, tier) => (objective !== 'soonest' || tier > 0) && itineraries.addWinner(objective, tier));
  }
  itineraries.polishSoonest();
  return itineraries.found;
}
