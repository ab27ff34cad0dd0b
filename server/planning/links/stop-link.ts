import type { Link } from '../../routing/transit/request';
import { UNKNOWN_PENCE } from '../../routing/transit/pricing';
import {
  type Passage,
  type PassageMode,
  passagePence,
  SHORT_WALK_M,
  type Stretch,
  walkSecOf,
} from '../passages/passage';
import type { Search } from '../search';
import type { End } from '../stop-index';
import { MINUTE_SEC } from '../time';

/** A passage to the first stop of a journey or from its last, as the router sees it. */
export interface StopLink extends Link {
  passage: Passage;
  /** The time to change, between leaving the last ride and starting the passage. */
  leadSec: number;
}

export const NEEDS: Record<PassageMode, number> = {
  walk: 0,
  cycle: 1,
  bike_hire: 2,
  taxi: 4,
  drt: 8,
  car: 16,
  car_club: 32,
};

const CHANGE_SEC = 2 * MINUTE_SEC;

export function isShortWalk({ needs, passage }: StopLink): boolean {
  return needs === 0 && (passage.hops[0]?.distanceM ?? 0) <= SHORT_WALK_M;
}

export function stretchAt(search: Search, end: End, stop: number): Stretch {
  const point = search.network.stops.point(stop);
  return end === 'access' ? { from: search.from, to: point } : { from: point, to: search.to };
}

export function stopLink(search: Search, end: End, stop: number, passage: Passage): StopLink {
  const byVehicle = passage.mode !== 'walk';
  const leadSec = end === 'egress' && byVehicle && passage.hops[0].mode !== 'walk' ? CHANGE_SEC : 0;
  return {
    stop,
    passage,
    leadSec,
    seconds: leadSec + passage.seconds,
    pence: byVehicle ? (passagePence(passage, search.window.from) ?? UNKNOWN_PENCE) : 0,
    vehicles: Number(byVehicle),
    needs: NEEDS[passage.mode],
    walkSec: walkSecOf(passage),
    hours: passage.hours?.map(({ from, until }) => ({ from: from - leadSec, until: until - leadSec })),
  };
}
