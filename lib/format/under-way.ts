import { minutesBetween } from '../domain/comparison/timing';
import type { Leg } from '../domain/journey/journey';
import { hasPickup, isTimetabled } from '../domain/mode';
import { isCarried, type Ride, type StepInHand } from '../domain/under-way/step-in-hand';
import { t } from '../i18n';
import { joinFacts, platformName, serviceName } from './journey';
import { formatClock, formatDuration } from './time';

/** The journey's two ends, which its legs leave blank. */
export type EndNames = Record<'from' | 'to', string>;

function startOf({ first: { leg } }: Ride, ends: EndNames): string {
  return leg.stops[0]?.name || leg.fromName || ends.from || t('journey.underWay.start');
}

function endOf({ last: { leg } }: Ride, ends: EndNames): string {
  return leg.stops.at(-1)?.name || leg.toName || ends.to || t('journey.underWay.end');
}

/** "Train to Tweedbank", as its front says, or "Taxi · Reiver Taxis". */
function vehicleText(leg: Leg): string {
  const vehicle = serviceName(leg);
  if (!isTimetabled(leg.mode)) return joinFacts(vehicle, leg.operatorName);
  return leg.headsign ? t('journey.towards', { vehicle, headsign: leg.headsign }) : vehicle;
}

function goText(ride: Ride, ends: EndNames): string {
  const { mode } = ride.first.leg;
  const way = mode === 'walk' ? mode : mode === 'cycle' || mode === 'bike_hire' ? 'cycle' : 'drive';
  return t(`journey.underWay.go.${way}`, { place: endOf(ride, ends) });
}

function withCountdown(when: string, atMs: number, nowMs: number): string {
  const minutes = minutesBetween(nowMs, atMs);
  return minutes > 0 ? t('journey.underWay.leavesIn', { when, duration: formatDuration(minutes) }) : when;
}

/** A driver keeps the time that was agreed, however late the traveller is. */
function dueMs({ first: { leg, departMs } }: Ride): number {
  return hasPickup(leg.mode) ? Date.parse(leg.departAt) : departMs;
}

/** What to do now, and then the facts that go with it. */
export function stepText(step: StepInHand, ends: EndNames, nowMs: number): [headline: string, ...facts: string[]] {
  const { ride } = step;
  const [{ leg }, departMs] = [ride.first, dueMs(ride)];
  const [time, arrival] = [formatClock(departMs), formatClock(ride.last.arriveMs)];
  const thereBy = t('journey.underWay.thereBy', { time: arrival });
  switch (step.is) {
    case 'leave':
      return [withCountdown(t('journey.underWay.leave', { time }), departMs, nowMs), goText(ride, ends)];
    case 'go':
      return [goText(ride, ends), thereBy];
    case 'wait':
      return [
        joinFacts(t('journey.underWay.waitAt', { place: startOf(ride, ends) }), platformName(leg, leg.platform)),
        vehicleText(leg),
        withCountdown(t(`journey.underWay.${isTimetabled(leg.mode) ? 'leaves' : 'comes'}`, { time }), departMs, nowMs),
      ];
    case 'ride': {
      const { length: count, 0: next } = step.stopsAhead;
      const place = endOf(ride, ends);
      if (count === 0) return [t('journey.underWay.arrives', { service: serviceName(leg), place }), thereBy];
      const getOff = joinFacts(
        t('journey.getOff', { stop: place, time: arrival }),
        platformName(leg, ride.last.leg.arrivalPlatform),
      );
      if (count === 1) return [t('journey.underWay.getOffNext'), getOff];
      return [t('journey.underWay.stopsToGo', { count }), getOff, t('journey.underWay.nextStop', { stop: next })];
    }
  }
}

export function thenText(ride: Ride, ends: EndNames): string {
  if (!isCarried(ride)) return goText(ride, ends);
  const { leg } = ride.first;
  const from = t('journey.underWay.thenFrom', { time: formatClock(dueMs(ride)), place: startOf(ride, ends) });
  return joinFacts(vehicleText(leg), from, platformName(leg, leg.platform));
}
