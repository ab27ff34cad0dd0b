import type { Booking, BookingPart, Pickup } from '../booking/booking';
import { type BothWays, journeysOf } from '../booking/both-ways';
import { UPCOMING_AFTER_ARRIVAL_MS } from '../booking/trips';
import { boardings, type TimedLeg, timeLegs } from '../comparison/timing';
import { distanceM } from '../geo';
import { MINUTE_MS } from '../instant';
import type { JourneyOption, Leg } from '../journey/journey';
import type { LiveLeg } from '../journey/realtime';
import { hasPickup, isTimetabled } from '../mode';

/** A driver is counted on to wait this long. */
const DRIVER_WAITS_MS = 10 * MINUTE_MS;
/** Two searches for one place can end this far apart. */
export const SAME_END_M = 1000;

/** All of a `Booking` that says how it can be travelled. */
export type Booked = BothWays &
  Pick<Booking, 'status' | 'failureReason' | 'givenUpLegIds' | 'notRunLegIds'> & {
    parts: (Pick<BookingPart, 'status'> & { legs: { legId: string }[]; pickups: Pick<Pickup, 'legId' | 'at'>[] })[];
  };

/** A leg with the latest news of its trip, in place of what its search found. */
export type Live = (leg: Leg) => LiveLeg;

export interface Trouble {
  /** The service is `cancelled`, its operator has `withdrawn` the ticket or the driver, or the ride will be `missed`. */
  kind: 'cancelled' | 'withdrawn' | 'missed';
  /** The first ride that can't be had. A pickup's `departAt` is the time that its driver now has. */
  leg: LiveLeg;
  /** The ride before, which for a missed one is late or has been moved. */
  after: TimedLeg | undefined;
  /** When the traveller reaches the ride's start. */
  readyMs: number;
  /** The whole journey that it is in, out or back, as that now stands. */
  legs: TimedLeg[];
}

/** The same ride, starting at another time. */
function movedTo(leg: Leg, at: string): Leg {
  const byMs = Date.parse(at) - Date.parse(leg.departAt);
  return byMs === 0 ? leg : { ...leg, departAt: at, arriveAt: new Date(Date.parse(leg.arriveAt) + byMs).toISOString() };
}

/** The way out and any way back, by live delays and the times that drivers now have. */
export function asTheyStand(booking: Booked, live: Live): TimedLeg[][] {
  const pickups = booking.parts.flatMap((part) => part.pickups);
  const standing = (leg: Leg): LiveLeg => {
    const pickup = pickups.find(({ legId }) => legId === leg.id);
    if (pickup) return movedTo(leg, pickup.at);
    return booking.notRunLegIds.includes(leg.id) ? { ...leg, cancelled: true } : live(leg);
  };
  return journeysOf(booking).map(({ legs }) => timeLegs(legs.map(standing)));
}

/** The rides that will have gone when the traveller gets to them, each with when that is. */
export function missedRides(legs: readonly TimedLeg[]): (TimedLeg & { readyMs: number })[] {
  return boardings(legs).filter(({ leg, departMs, readyMs }) =>
    isTimetabled(leg.mode)
      ? readyMs > departMs
      : hasPickup(leg.mode) && readyMs > Date.parse(leg.departAt) + DRIVER_WAITS_MS,
  );
}

function firstTrouble({ status, parts, givenUpLegIds }: Booked, legs: TimedLeg[], nowMs: number): Trouble | null {
  if (status === 'cancelled' && legs.some(({ leg }) => givenUpLegIds.includes(leg.id))) return null;
  const withdrawn = parts.flatMap((part) => (part.status === 'cancelled' ? [part.legs.map(({ legId }) => legId)] : []));
  const missed = missedRides(legs);
  for (const [index, { leg, departMs, arriveMs }] of legs.entries()) {
    if (givenUpLegIds.includes(leg.id)) continue;
    const after = legs.slice(0, index).findLast((each) => each.leg.mode !== 'walk');
    // Nobody knows how someone who gave up the ride before is getting here.
    const late = givenUpLegIds.includes(after?.leg.id ?? '') ? undefined : missed.find((each) => each.leg === leg);
    // An order is cancelled whole, even when its earlier rides have been made.
    const isWithdrawn = withdrawn.some((ids) => ids.includes(leg.id) && (nowMs < arriveMs || ids.at(-1) === leg.id));
    const kind = leg.cancelled ? 'cancelled' : isWithdrawn ? 'withdrawn' : late && 'missed';
    if (kind) return { kind, leg, after, readyMs: late?.readyMs ?? departMs, legs };
  }
  return null;
}

/** A feed forgets a trip once it has run, which neither makes nor breaks a connection. So the booking's own figure stands. */
function lastKnown(booked: Leg, live: LiveLeg): LiveLeg {
  if (live.delayMin !== null) return live;
  return { ...live, delayMin: booked.delayMin, arrivalDelayMin: live.arrivalDelayMin ?? booked.arrivalDelayMin };
}

/**
 * What is wrong with a booked journey now: the first ride, out or back, that the traveller still wants and can't have.
 * A booking that its operators have cancelled whole is in trouble too.
 */
export function troubleOf(booking: Booked, live: Live, nowMs: number): Trouble | null {
  const { status, failureReason } = booking;
  if (status !== 'confirmed' && !(status === 'cancelled' && failureReason)) return null;
  const journeys = asTheyStand(booking, (leg) => lastKnown(leg, live(leg)));
  for (const [index, legs] of journeys.entries()) {
    const overMs = legs[legs.length - 1].arriveMs + UPCOMING_AFTER_ARRIVAL_MS;
    const trouble =
      nowMs < Math.min(overMs, journeys[index + 1]?.[0].departMs ?? Infinity) && firstTrouble(booking, legs, nowMs);
    if (trouble) return trouble;
  }
  return null;
}

/** Services that did not run, and whose tickets the traveller still holds. */
export function claimableLegIds({ parts, notRunLegIds, givenUpLegIds }: Booked): string[] {
  const held = parts.flatMap(({ status, legs }) => (status === 'confirmed' ? legs.map(({ legId }) => legId) : []));
  return notRunLegIds.filter((id) => held.includes(id) && !givenUpLegIds.includes(id));
}

/** It goes to the same place, at about the time of the journey that has gone wrong. */
export function standsInFor(journey: JourneyOption, { legs }: Trouble): boolean {
  const [last, end] = [legs[legs.length - 1], journey.legs[journey.legs.length - 1]];
  const isNear = Math.abs(Date.parse(journey.arriveAt) - last.arriveMs) <= UPCOMING_AFTER_ARRIVAL_MS;
  return isNear && distanceM(last.leg.to, end.to) <= SAME_END_M;
}
