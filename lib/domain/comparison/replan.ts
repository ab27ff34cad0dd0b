import type { JourneyOption, Leg } from '../journey/journey';
import type { Search } from '../journey/search-link';
import type { Assessment } from './assessment';

/** The first leg that the traveller will not get, and when they are at its start. */
export interface PointOfFailure {
  leg: Leg;
  atMs: number;
}

export function pointOfFailure({ legs, changes }: Assessment): PointOfFailure | null {
  for (const { leg } of legs) {
    const change = changes.find((each) => each.leg === leg);
    if (!leg.cancelled && change?.state !== 'broken') continue;
    return { leg, atMs: Math.max(Date.parse(leg.departAt), change?.readyMs ?? 0) };
  }
  return null;
}

/** The whole journey afresh, by the same deadline if it had one. */
export function searchFromDoor(search: Search, { departAt, arriveAt }: JourneyOption): Search {
  if (search.timeType === 'depart') return { ...search, time: departAt };
  return search.time !== null && Date.parse(search.time) >= Date.parse(arriveAt)
    ? search
    : { ...search, time: arriveAt };
}

/**
 * "Re-plan from here": from the door for someone who has yet to set out, and otherwise from where the journey fails.
 * `signed` is the journey as the server gave it.
 */
export function replanSearch(
  search: Search,
  signed: JourneyOption,
  { leg, atMs }: PointOfFailure,
  nowMs: number,
): Search {
  if (nowMs < Date.parse(signed.departAt)) return searchFromDoor(search, signed);
  // Someone who set out without their car or bike, or has parked it, can't go on by it.
  const modes = search.modes.filter((mode) => mode !== 'car' && mode !== 'cycle');
  return {
    ...search,
    from: leg.fromName === '' ? search.from : { name: leg.fromName, ...leg.from },
    time: new Date(atMs).toISOString(),
    timeType: 'depart',
    modes,
    replanOf: signed,
  };
}
