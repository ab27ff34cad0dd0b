import { type TimedLeg, timeStops } from '../comparison/timing';
import { MINUTE_MS } from '../instant';
import type { JourneyOption } from '../journey/journey';
import type { Search } from '../journey/search-link';
import { hasPickup, isTimetabled } from '../mode';

/** A journey is in hand from this long before it starts. */
const GETTING_READY_MS = 60 * MINUTE_MS;
/** One that is followed is kept for this long after it should have ended, in case it runs late. */
const KEPT_AFTER_MS = 180 * MINUTE_MS;

/** A journey that is not booked, kept on the device to be travelled. */
export interface Followed {
  journey: JourneyOption;
  search: Search;
}

/** One vehicle from boarding to getting off, which may be several legs. */
export interface Ride {
  first: TimedLeg;
  last: TimedLeg;
}

export type StepInHand = { then: Ride | undefined } & (
  | { is: 'leave' | 'go' | 'wait'; ride: Ride }
  /** `stopsAhead` ends with the one to get off at, and is empty in a taxi. */
  | { is: 'ride'; ride: Ride; stopsAhead: string[] }
);

function ridesOf(legs: readonly TimedLeg[]): Ride[] {
  const rides: Ride[] = [];
  for (const timed of legs) {
    if (timed.leg.staysAboard && rides.length > 0) rides[rides.length - 1].last = timed;
    else rides.push({ first: timed, last: timed });
  }
  return rides;
}

function stopsAhead(legs: readonly TimedLeg[], { first, last }: Ride, nowMs: number): string[] {
  const stops = legs.slice(legs.indexOf(first), legs.indexOf(last) + 1).flatMap((timed) => {
    const timesMs = timeStops(timed);
    return timed.leg.stops.map(({ name }, index) => ({ name, atMs: timesMs[index] })).slice(1);
  });
  const next = stops.findIndex(({ atMs }) => !isPast(atMs, nowMs));
  return stops.slice(next).map(({ name }) => name);
}

/** Times are shown to the minute, so each holds for the whole of its minute. */
function isPast(atMs: number, nowMs: number): boolean {
  return Math.floor(nowMs / MINUTE_MS) > Math.floor(atMs / MINUTE_MS);
}

/** Somebody else drives, so there is a place to wait. */
export function isCarried({ first: { leg } }: Ride): boolean {
  return isTimetabled(leg.mode) || hasPickup(leg.mode);
}

/**
 * What the traveller should be doing, by the clock alone. `lostLegId` is the first leg that they will not get: they are
 * guided as far as the vehicle before it, and never towards it.
 */
export function stepInHand(legs: readonly TimedLeg[], nowMs: number, lostLegId?: string): StepInHand | null {
  const lost = legs.findIndex(({ leg }) => leg.id === lostLegId);
  const usable = ridesOf(lost < 0 ? legs : legs.slice(0, lost));
  const rides = lost < 0 ? usable : usable.slice(0, usable.findLastIndex(isCarried) + 1);
  const at = rides.findIndex((ride) => !isPast(ride.last.arriveMs - (isCarried(ride) ? 0 : MINUTE_MS), nowMs));
  if (at < 0 || nowMs < legs[0].departMs - GETTING_READY_MS) return null;

  const ride = rides[at];
  const later = rides.slice(at + 1);
  const step = { ride, then: later.find(({ first }) => first.leg.mode !== 'walk') ?? later.at(0) };
  if (!isCarried(ride)) return { is: at === 0 && nowMs < ride.first.departMs ? 'leave' : 'go', ...step };
  if (!isPast(ride.first.departMs, nowMs)) return { is: 'wait', ...step };
  return { is: 'ride', ...step, stopsAhead: stopsAhead(legs, ride, nowMs) };
}

export function canBeFollowed({ arriveAt }: JourneyOption, nowMs: number): boolean {
  return nowMs < Date.parse(arriveAt) + KEPT_AFTER_MS;
}
