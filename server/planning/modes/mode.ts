import type { Leg, LegPrice } from '@/lib/domain/journey/journey';

import { Refusal } from '../../refusal';
import type { RouteMode, Travel } from '../../routing/streets/street-route';
import type { PlanRequest } from '../request';
import type { Offered } from '../streets/fan';
import type { StreetSearch } from '../streets/street-search';
import { secondsOf } from '../time';

/** What a journey asks of a traveller, least first: nothing but fares, a vehicle to hire, or one of their own. */
export const TIERS = ['public', 'hired', 'own'] as const;
type Tier = (typeof TIERS)[number];

/** All that the planner knows of a way to travel that has no timetable. */
export interface StreetModeRules {
  tier: Tier;
  streets: RouteMode;
  /** Every path worth having between a search's door and its targets, each able to price itself. */
  paths(search: StreetSearch): Offered[];
  /** Of a mode that drives: no drive longer than this costs less than a price. */
  reachM?(request: PlanRequest, pence: number): number;
  /** A leg's price as things now stand. It throws if the leg can no longer be had. */
  reprice?(leg: Leg, request: PlanRequest): LegPrice;
}

type Cause = 'gone' | 'cancelled' | 'seats' | 'no_vehicle' | 'no_dock' | 'too_late';

export function unavailable(leg: Leg, cause: Cause, problem: string): Refusal {
  const message = `${problem} Search again for another way.`;
  return new Refusal(409, { code: 'journey_unavailable', message, legId: leg.id, cause });
}

export function travelOf(leg: Leg): Travel {
  return { seconds: secondsOf(leg.arriveAt) - secondsOf(leg.departAt), distanceM: leg.distanceM };
}
