import type { Leg, LegPrice } from '@/lib/domain/journey/journey';
import type { Mode } from '@/lib/domain/mode';
import type { NamedPoint } from '@/lib/domain/places/place';

import type { StreetMode } from '../../model/streets/street-mode';
import { LONGEST_CHANGE_WALK_M } from '../../routing/streets/footpaths';
import type { Search } from '../search';
import { type Span, upToMinute } from '../time';

export type PassageMode = Exclude<Mode, 'bus' | 'rail'>;

export const STREET_MODE: Record<PassageMode, StreetMode> = {
  walk: 'walk',
  cycle: 'cycle',
  bike_hire: 'cycle',
  car: 'drive',
  car_club: 'drive',
  taxi: 'drive',
  drt: 'drive',
};

/** Who provides a hop's vehicle, and on what terms. Its functions take the moment of departure. */
interface Service extends Partial<Pick<Leg, 'stationId' | 'routeId' | 'line'>> {
  operator?: { id: string; name: string; phone: string | null };
  price(departAt: number): LegPrice;
  bookBy?(departAt: number): number;
}

/** What will be one leg by street, before it has a time. */
export interface Hop {
  mode: PassageMode;
  from: NamedPoint;
  to: NamedPoint;
  seconds: number;
  distanceM: number;
  /** Absent where the hop is free. */
  service?: Service;
}

/** Ground to be covered without a timetable: the whole journey, or the part before or after its rides. */
export interface Stretch {
  from: NamedPoint;
  to: NamedPoint;
}

/** One way over a stretch: a walk, or one vehicle with the walks to and from it. */
export interface Passage {
  mode: PassageMode;
  hops: Hop[];
  seconds: number;
  /** When it may be started, in order. Any time, if absent. */
  hours?: Span[];
}

/** Closer than this, the traveller is already there. */
const THERE_M = 15;
/** The longest walk to, from or between vehicles that is offered with walking turned off. */
export const SHORT_WALK_M = LONGEST_CHANGE_WALK_M;

/** Street times are whole minutes, so that the times shown add up. */
export function hopOf(
  mode: PassageMode,
  { from, to }: Stretch,
  trip: Pick<Hop, 'seconds' | 'distanceM'>,
  extraSec = 0,
): Hop {
  return { mode, from, to, seconds: upToMinute(Math.max(1, trip.seconds + extraSec)), distanceM: trip.distanceM };
}

export function routedHop(search: Search, mode: PassageMode, stretch: Stretch, extraSec = 0): Hop | null {
  const route = search.route(STREET_MODE[mode], stretch.from, stretch.to);
  return route && hopOf(mode, stretch, route, extraSec);
}

/** No hop at all for a walk of a few steps. */
export function unlessThere(walk: Hop): Hop[] {
  return walk.distanceM < THERE_M ? [] : [walk];
}

/** The walk to or from a vehicle, or null if it is too far. */
export function shortWalk(search: Search, from: NamedPoint, to: NamedPoint): Hop[] | null {
  const walk = routedHop(search, 'walk', { from, to });
  return walk && walk.distanceM <= SHORT_WALK_M ? unlessThere(walk) : null;
}

export function secondsOfHops(hops: readonly Hop[]): number {
  return hops.reduce((sum, hop) => sum + hop.seconds, 0);
}

export function passageOf(mode: PassageMode, hops: Hop[], hours?: Span[]): Passage {
  return { mode, hops, seconds: secondsOfHops(hops), hours };
}

export function walkSecOf({ hops }: Passage): number {
  return hops.reduce((sum, hop) => sum + (hop.mode === 'walk' ? hop.seconds : 0), 0);
}

export function vehicleOf({ hops }: Passage): Hop | undefined {
  return hops.find((hop) => hop.mode !== 'walk');
}

/** For the vehicle of a passage that starts at that time. Null when unknown. */
export function passagePence({ hops }: Passage, startAt: number): number | null {
  const index = hops.findIndex((hop) => hop.service);
  const price = hops[index]?.service?.price(startAt + secondsOfHops(hops.slice(0, index)));
  return price ? price.pricePence : 0;
}
