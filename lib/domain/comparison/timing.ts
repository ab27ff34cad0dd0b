import { MINUTE_MS } from '../instant';
import type { Leg } from '../journey/journey';
import type { Outlook } from '../journey/outlook';
import type { LiveLeg } from '../journey/realtime';
import { isTimetabled } from '../mode';

/** A leg with the times that live delays lead one to expect, in epoch milliseconds. */
export interface TimedLeg {
  leg: LiveLeg;
  departMs: number;
  arriveMs: number;
}

/** A change onto a vehicle that will not wait. */
export interface Change {
  /** The leg to be caught. */
  leg: Leg;
  /** When the traveller reaches its boarding point. */
  readyMs: number;
  /** What is left after any walk. Negative when the vehicle will have gone. */
  slackMin: number;
  /** `tight` is less than the planner allows for a change, which only a delay brings about. */
  state: 'fine' | 'tight' | 'broken';
  /** The arrival after missing it. `stranded`: it is the last connection today. Null: not yet known. */
  ifMissed: Fallback | 'stranded' | null;
}

/** The way on after a missed change. */
interface Fallback {
  arriveMs: number;
  laterMin: number;
  /** Null where the fare that way is not known. */
  extraPence: number | null;
  /** Its longest walk, where that is long, and longer than any that was planned. */
  longWalkMin: number | null;
}

export const LONG_WALK_MIN = 15;
const LEAST_DELAY_SHOWN_MIN = 2;

export function minutesBetween(fromMs: number, toMs: number): number {
  // By the clock faces, so that a duration always agrees with the two times shown beside it.
  return Math.floor(toMs / MINUTE_MS) - Math.floor(fromMs / MINUTE_MS);
}

/** The delay that earns a badge, or null. A vehicle may leave on time and lose time on the way. */
export function notableDelayMin(leg: Leg): number | null {
  return [leg.delayMin, leg.arrivalDelayMin].find((delay) => (delay ?? 0) >= LEAST_DELAY_SHOWN_MIN) ?? null;
}

/** A timetabled leg keeps to its own vehicle. Any other starts once the traveller is there. */
export function timeLegs(legs: readonly LiveLeg[]): TimedLeg[] {
  let freeMs = -Infinity;
  return legs.map((leg) => {
    const departMs = Date.parse(leg.departAt);
    const timetabled = isTimetabled(leg.mode);
    const lateMs = timetabled ? (leg.delayMin ?? 0) * MINUTE_MS : Math.max(0, freeMs - departMs);
    const arrivalLateMs = timetabled && leg.arrivalDelayMin !== null ? leg.arrivalDelayMin * MINUTE_MS : lateMs;
    freeMs = Math.max(departMs + lateMs, Date.parse(leg.arriveAt) + arrivalLateMs);
    return { leg, departMs: departMs + lateMs, arriveMs: freeMs };
  });
}

/** When a ride is expected at each of its stops. One with no news of its own keeps the delay of the stop before. */
export function timeStops({ leg, departMs, arriveMs }: TimedLeg): number[] {
  let lateMs = departMs - Date.parse(leg.departAt);
  return leg.stops.map(({ arriveAt }, index) => {
    const delayMin = leg.stopDelaysMin?.[index] ?? null;
    if (index > 0 && delayMin !== null) lateMs = delayMin * MINUTE_MS;
    return index === leg.stops.length - 1 ? arriveMs : Math.min(arriveMs, Date.parse(arriveAt) + lateMs);
  });
}

/** Each vehicle boarded after another, with the moment that the traveller has walked to it. */
export function boardings(legs: readonly TimedLeg[]): (TimedLeg & { readyMs: number })[] {
  const found = [];
  let readyMs: number | null = null;
  for (const timed of legs) {
    if (timed.leg.mode === 'walk') {
      if (readyMs !== null) readyMs += timed.arriveMs - timed.departMs;
      continue;
    }
    if (readyMs !== null && !timed.leg.staysAboard) found.push({ ...timed, readyMs });
    readyMs = timed.arriveMs;
  }
  return found;
}

function ifMissed(leg: Leg, legs: readonly TimedLeg[], outlook: Outlook | null): Change['ifMissed'] {
  const missed = outlook?.missedChanges.find((change) => change.legId === leg.id);
  if (!missed) return null;
  if (missed.arriveAt === null) return 'stranded';
  const arriveMs = Date.parse(missed.arriveAt);
  const walksMin = legs.map((each) => (each.leg.mode === 'walk' ? minutesBetween(each.departMs, each.arriveMs) : 0));
  return {
    arriveMs,
    laterMin: Math.max(0, minutesBetween(legs[legs.length - 1].arriveMs, arriveMs)),
    extraPence: missed.extraPence,
    longWalkMin: missed.walkMin >= LONG_WALK_MIN && missed.walkMin > Math.max(...walksMin) ? missed.walkMin : null,
  };
}

export function changesOf(legs: readonly TimedLeg[], outlook: Outlook | null): Change[] {
  return boardings(legs)
    .filter(({ leg }) => isTimetabled(leg.mode))
    .map(({ leg, departMs, readyMs }) => {
      const slackMs = departMs - readyMs;
      return {
        leg,
        readyMs,
        slackMin: Math.floor(slackMs / MINUTE_MS),
        state: slackMs < 0 ? 'broken' : slackMs < leg.changeSec * 1000 ? 'tight' : 'fine',
        ifMissed: ifMissed(leg, legs, outlook),
      };
    });
}

/** Minutes lost by missing the change: endless when stranded, and null until it is known. */
export function costOfMissingMin({ ifMissed }: Change): number | null {
  return ifMissed === 'stranded' ? Infinity : (ifMissed?.laterMin ?? null);
}

/** The first that is broken, else the first that is tight, else the costliest to miss, else the shortest. */
export function worstChange(changes: readonly Change[]): Change | null {
  const cost = (change: Change): number => costOfMissingMin(change) ?? 0;
  return (
    changes.find((change) => change.state === 'broken') ??
    changes.find((change) => change.state === 'tight') ??
    [...changes].sort((a, b) => cost(b) - cost(a) || a.slackMin - b.slackMin)[0] ??
    null
  );
}
