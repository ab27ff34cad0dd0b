import { distanceM } from '@/lib/domain/geo';
import type { NamedPoint } from '@/lib/domain/places/place';

import { secondsAt, TOP_KMH } from '../../model/streets/speeds';
import type { Search } from '../search';
import { carPrice, canDrive } from '../services/own-car';
import { HOUR_SEC, MINUTE_SEC } from '../time';
import { type Hop, type Passage, passageOf, routedHop, type Stretch } from './passage';

export const LONGEST_WALK_SEC = 45 * MINUTE_SEC;
const LONGEST_RIDE_SEC = 2 * HOUR_SEC;
const PARKING_SEC = 3 * MINUTE_SEC;
const LOCKING_SEC = 2 * MINUTE_SEC;

/** Someone who has turned off all else means to walk or cycle, however far. */
function isCapped({ modes }: Search): boolean {
  return [...modes].some((mode) => mode !== 'walk' && mode !== 'cycle');
}

function underOwnPower(search: Search, mode: 'walk' | 'cycle', stretch: Stretch, longestSec: number): Passage[] {
  const limitSec = isCapped(search) ? longestSec : Infinity;
  if (secondsAt(TOP_KMH[mode], distanceM(stretch.from, stretch.to)) > limitSec) return [];
  const hop = routedHop(search, mode, stretch, mode === 'cycle' ? LOCKING_SEC : 0);
  return hop && hop.seconds <= limitSec ? [passageOf(mode, [hop])] : [];
}

export function onFoot(search: Search, stretch: Stretch): Passage[] {
  return underOwnPower(search, 'walk', stretch, LONGEST_WALK_SEC);
}

export function byCycle(search: Search, stretch: Stretch): Passage[] {
  return underOwnPower(search, 'cycle', stretch, LONGEST_RIDE_SEC);
}

export function drive(search: Search, from: NamedPoint, to: NamedPoint): Hop | null {
  const { car } = search.network.data.services;
  const hop = canDrive(car, search.party) ? routedHop(search, 'car', { from, to }, PARKING_SEC) : null;
  return hop && { ...hop, service: { price: () => carPrice(car, hop) } };
}

export function byCar(search: Search, { from, to }: Stretch): Passage[] {
  const hop = drive(search, from, to);
  return hop ? [passageOf('car', [hop])] : [];
}
