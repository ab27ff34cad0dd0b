import { MINUTE_MS } from '../instant';
import type { JourneyOption, Leg } from '../journey/journey';
import type { Outlook } from '../journey/outlook';
import { priceOf, type Price } from '../journey/price';
import { boardings, changesOf, minutesBetween, timeLegs, type Change, type TimedLeg } from './timing';

/** Everything that options are compared on, as it stands with live delays. */
export interface Assessment {
  journey: JourneyOption;
  legs: TimedLeg[];
  /** As planned, since a late bus may make up time before it reaches the stop. */
  departMs: number;
  arriveMs: number;
  durationMin: number;
  price: Price;
  changes: Change[];
  /** Why the journey can no longer be made as planned. */
  disruption: 'cancelled' | 'broken' | null;
  walkM: number;
  longestWaitMin: number;
  stepFree: Leg['stepFree'];
  /** Null until it has loaded. */
  outlook: Outlook | null;
}

function stepFreeOf(legs: readonly Leg[]): Leg['stepFree'] {
  if (legs.some((leg) => leg.stepFree === 'no')) return 'no';
  return legs.every((leg) => leg.stepFree === 'yes') ? 'yes' : 'unknown';
}

export function assess(journey: JourneyOption, outlook: Outlook | null = null): Assessment {
  const legs = timeLegs(journey.legs);
  const changes = changesOf(legs, outlook);
  const broken = changes.find((change) => change.state === 'broken');
  const fallback = broken?.ifMissed === 'stranded' ? null : broken?.ifMissed;
  const departMs = Math.min(Date.parse(journey.departAt), legs[0].departMs);
  const arriveMs = fallback?.arriveMs ?? legs[legs.length - 1].arriveMs;
  const waitsMs = boardings(legs).map(({ departMs, readyMs }) => departMs - readyMs);
  return {
    journey,
    legs,
    departMs,
    arriveMs,
    durationMin: Math.max(0, minutesBetween(departMs, arriveMs)),
    price: priceOf(journey.legs),
    changes,
    disruption: journey.legs.some((leg) => leg.cancelled) ? 'cancelled' : broken ? 'broken' : null,
    walkM: journey.legs.reduce((sum, leg) => sum + (leg.mode === 'walk' ? leg.distanceM : 0), 0),
    longestWaitMin: Math.floor(Math.max(0, ...waitsMs) / MINUTE_MS),
    stepFree: stepFreeOf(journey.legs),
    outlook,
  };
}

export function canBeBooked({ journey, disruption }: Assessment): boolean {
  return disruption === null && journey.legs.some((leg) => leg.bookable);
}
