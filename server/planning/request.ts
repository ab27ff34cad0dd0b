import { type Party, partySize } from '@/lib/domain/journey/party';
import { type Preferences, USUAL_LONGEST_WALK_MIN } from '@/lib/domain/journey/preferences';
import type { JourneyQuery, Parked } from '@/lib/domain/journey/query';
import { partyOf, type Traveller, travellersIn } from '@/lib/domain/journey/travellers';
import { isTimetabled, type Mode } from '@/lib/domain/mode';
import type { NamedPoint } from '@/lib/domain/places/place';

import { pricingFor } from '../fares/search/search-pricing';
import type { HireData } from '../model/hire';
import type { LiveRuns } from '../model/live';
import type { Span } from '../model/span';
import type { RideFilter, TransitRequest, Weights } from '../routing/transit/request';
import { weightsFor } from './cost';
import { doorOf } from './door';
import type { OpenNetwork } from './network';
import type { StreetLeg } from './streets/street-path';
import type { Walker } from './streets/walker';
import { downToMinute, HORIZON_SEC, MINUTE_SEC, secondsOf, WINDOW_SEC } from './time';

/** What changes while the network stays the same. It is plain data, so it can be posted to a worker. */
export interface PlanningContext {
  /** Epoch milliseconds. */
  now: number;
  live: LiveRuns;
  hire: HireData;
  /** The ids of the operators that take bookings. */
  connected: ReadonlySet<string> | 'all';
}

/** Which end of a journey: the way to its first ride, or the way from its last. */
export type End = 'access' | 'egress';

export interface PlanQuery extends Omit<JourneyQuery, 'replanOf'> {
  /** How long the traveller stays at the destination, where that is known. */
  staySec?: number;
  /** The drive that took a club car from its bay. It must go back there, and no other is hired. */
  hired?: StreetLeg;
  /** When the journey is arranged, if not now: nothing leaves before it, and notice counts from it. */
  arrangedAt?: number;
  /** Lifts the usual limits on walking and cycling. */
  isUncapped?: boolean;
}

/** One query, as every part of the planner reads it. */
export class PlanRequest {
  readonly from: NamedPoint;
  readonly to: NamedPoint;
  readonly timeType: JourneyQuery['timeType'];
  readonly time: number;
  /** When vehicles are booked, and the minute before which nothing departs. */
  readonly arrangedAt: number;
  readonly now: number;
  /** The departures, or the arrivals, that were asked for. */
  readonly window: Span;
  /** When any part of a journey could be. */
  readonly horizon: Span;
  readonly modes: ReadonlySet<Mode>;
  readonly travellers: Traveller[];
  readonly party: Party;
  readonly preferences: Preferences;
  readonly parked: Parked | null;
  readonly staySec: number | null;
  readonly walker: Walker;
  /** Someone who has turned off all else means to walk or cycle, however far. */
  readonly isUncapped: boolean;
  readonly longestWalkSec: number;
  readonly weights: Weights;
  readonly filter: RideFilter;
  readonly pricing: TransitRequest['pricing'];

  constructor(
    readonly network: OpenNetwork,
    readonly query: PlanQuery,
    readonly context: PlanningContext,
  ) {
    const preferences = (this.preferences = query.preferences ?? {});
    const isOut = (mode: Mode): boolean => preferences.stepFree === true && (mode === 'cycle' || mode === 'bike_hire');
    [this.from, this.to] = [query.from, query.to].map((point) => {
      const { lat, lon } = doorOf(network, point) ?? point;
      return { name: '', lat, lon };
    });
    this.timeType = query.timeType;
    this.arrangedAt = query.arrangedAt ?? context.now / 1000;
    this.now = downToMinute(this.arrangedAt);
    const asked = secondsOf(query.time);
    this.time = query.timeType === 'depart' ? Math.max(this.now, Math.ceil(asked)) : Math.floor(asked);
    this.window =
      query.timeType === 'depart'
        ? { from: this.time, until: Math.ceil(asked) + WINDOW_SEC - 1 }
        : { from: this.time - WINDOW_SEC + 1, until: this.time };
    this.horizon = { from: downToMinute(this.time - HORIZON_SEC), until: downToMinute(this.time + HORIZON_SEC) };
    this.modes = new Set(query.modes.filter((mode) => !isOut(mode)));
    this.travellers = travellersIn(query);
    this.party = partyOf(this.travellers);
    this.parked = query.parked ?? null;
    this.staySec = query.staySec ?? null;
    this.walker = network.walkers.of(preferences);
    this.isUncapped = query.isUncapped ?? query.modes.every((mode) => mode === 'walk' || mode === 'cycle');
    this.longestWalkSec =
      MINUTE_SEC * (preferences.maxWalkMin ?? (this.isUncapped ? Infinity : USUAL_LONGEST_WALK_MIN));
    this.weights = weightsFor(partySize(this.party));
    this.filter = {
      modes: query.modes.filter(isTimetabled) as RideFilter['modes'],
      withWheelchair: preferences.stepFree === true,
      changeRule: this.walker.changeRule,
      live: network.deadlines.over(context.live, this.arrangedAt, this.horizon),
    };
    this.pricing = pricingFor(network, this.travellers, this.time);
  }

  doorAt(end: End): NamedPoint {
    return end === 'access' ? this.from : this.to;
  }
}
