import { MINUTE_MS } from '../instant';
import type { Leg } from '../journey/journey';
import type { Outlook } from '../journey/outlook';
import { priceOf, type Price } from '../journey/price';
import type { LiveJourney } from '../journey/realtime';
import { partyCo2Grams } from '../journey/totals';
import { hasFixedTime } from './kinds';
import { boardings, changesOf, minutesBetween, timeLegs, type Change, type TimedLeg } from './timing';

/** Everything that options are compared on, as it stands with live delays. */
export interface Assessment {
  journey: LiveJourney;
  legs: TimedLeg[];
  /** As planned, since a late bus may make up time before it reaches the stop. */
  departMs: number;
  arriveMs: number;
  /** False when `arriveMs` is withdrawn: a ride is off or missed, and no other way on is known. */
  arrives: boolean;
  durationMin: number;
  price: Price;
  /** For the whole party. */
  co2Grams: number;
  changes: Change[];
  /** Why the journey can no longer be made as planned. */
  disruption: 'cancelled' | 'broken' | null;
  /** What the clock has done to it: its first vehicle has `gone`, a booking has `closed`, or it should have `begun`. */
  lapse: 'gone' | 'closed' | 'begun' | null;
  /** The time to arrive by, when it was to meet that and now will not. */
  missedDeadlineMs: number | null;
  walkM: number;
  longestWaitMin: number;
  stepFree: Leg['stepFree'];
  /** Null until it has loaded. */
  outlook: Outlook | null;
}

/** What is known of a journey besides its legs. */
export interface Circumstances {
  outlook?: Outlook | null;
  nowMs?: number;
  deadlineMs?: number | null;
}

function stepFreeOf(legs: readonly Leg[]): Leg['stepFree'] {
  if (legs.some((leg) => leg.stepFree === 'no')) return 'no';
  return legs.every((leg) => leg.stepFree === 'yes') ? 'yes' : 'unknown';
}

/** A journey that keeps to nobody's times is never missed. Once its start has passed, it starts now. */
function noEarlierThan(nowMs: number, journey: LiveJourney): LiveJourney {
  const lateMs = minutesBetween(Date.parse(journey.departAt), nowMs) * MINUTE_MS;
  if (lateMs <= 0 || journey.legs.some(hasFixedTime)) return journey;
  const moved = <Span extends Pick<Leg, 'departAt' | 'arriveAt'>>(span: Span): Span => ({
    ...span,
    departAt: new Date(Date.parse(span.departAt) + lateMs).toISOString(),
    arriveAt: new Date(Date.parse(span.arriveAt) + lateMs).toISOString(),
  });
  return { ...moved(journey), legs: journey.legs.map(moved) };
}

function lapseOf(legs: readonly TimedLeg[], nowMs: number): Assessment['lapse'] {
  const first = legs.findIndex(({ leg }) => hasFixedTime(leg));
  if (first < 0) return null;
  const hasPassed = (ms: number): boolean => minutesBetween(ms, nowMs) > 0;
  if (hasPassed(legs[first].departMs)) return 'gone';
  if (legs.some(({ leg }) => leg.bookBy !== null && hasPassed(Date.parse(leg.bookBy)))) return 'closed';
  const accessMs = legs.slice(0, first).reduce((sum, { departMs, arriveMs }) => sum + arriveMs - departMs, 0);
  return hasPassed(legs[first].departMs - accessMs) ? 'begun' : null;
}

export function assess(
  planned: LiveJourney,
  { outlook = null, nowMs = -Infinity, deadlineMs = null }: Circumstances = {},
): Assessment {
  const journey = noEarlierThan(nowMs, planned);
  const legs = timeLegs(journey.legs);
  const changes = changesOf(legs, outlook);
  const cancelled = journey.legs.some((leg) => leg.cancelled);
  const broken = changes.find((change) => change.state === 'broken');
  const fallback = cancelled || broken?.ifMissed === 'stranded' ? null : broken?.ifMissed;
  const departMs = Math.min(Date.parse(journey.departAt), legs[0].departMs);
  const arriveMs = fallback?.arriveMs ?? legs[legs.length - 1].arriveMs;
  const arrives = !cancelled && (!broken || Boolean(fallback));
  const isInTime = (ms: number): boolean => deadlineMs !== null && minutesBetween(deadlineMs, ms) <= 0;
  const waitsMs = boardings(legs).map(({ departMs, readyMs }) => departMs - readyMs);
  return {
    journey,
    legs,
    departMs,
    arriveMs,
    arrives,
    durationMin: Math.max(0, minutesBetween(departMs, arriveMs)),
    price: priceOf(journey.legs),
    co2Grams: partyCo2Grams(journey.legs, journey.party),
    changes,
    disruption: cancelled ? 'cancelled' : broken ? 'broken' : null,
    lapse: lapseOf(legs, nowMs),
    missedDeadlineMs: arrives && isInTime(Date.parse(planned.arriveAt)) && !isInTime(arriveMs) ? deadlineMs : null,
    walkM: journey.legs.reduce((sum, leg) => sum + (leg.mode === 'walk' ? leg.distanceM : 0), 0),
    longestWaitMin: Math.floor(Math.max(0, ...waitsMs) / MINUTE_MS),
    stepFree: stepFreeOf(journey.legs),
    outlook,
  };
}

/** Someone at the door can still make it, and it still does what they asked. Nothing else is ever called best. */
export function isOnOffer({ disruption, lapse, missedDeadlineMs }: Assessment): boolean {
  return disruption === null && lapse === null && missedDeadlineMs === null;
}

/** Someone who has set off can still buy a ticket on the way to the stop. */
export function canBeBooked({ journey, disruption, lapse }: Assessment): boolean {
  return disruption === null && (lapse === null || lapse === 'begun') && journey.legs.some((leg) => leg.bookable);
}
