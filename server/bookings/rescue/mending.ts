import type { Booking } from '@/lib/domain/booking/booking';
import { backLegId, isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import { isSameRide } from '@/lib/domain/booking/same-ride';
import { minutesBetween, type TimedLeg, timeLegs } from '@/lib/domain/comparison/timing';
import { distanceM } from '@/lib/domain/geo';
import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { co2Grams, countChanges, totalPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled, needsNoOperator } from '@/lib/domain/mode';
import { type Live, missedRides, SAME_END_M, type Trouble } from '@/lib/domain/rescue/trouble';

import type { Proposal } from '../../storage/schema/formats';

// Joins a way on to what is left of a journey. It knows nothing of money.

/** A booked journey that has gone wrong, at one moment. */
export interface Plight {
  booking: Booking;
  trouble: Trouble;
  live: Live;
  nowMs: number;
  /** Marks the ids of the legs that this try would add. */
  mark: string;
}

/** A booking's travel as a choice would leave it. */
export interface Mended {
  /** Of both ways. A leg that is kept has its old id. */
  legs: Leg[];
  givenUpLegIds: string[];
}

/** Where the traveller can leave the journey, as counts of its legs: at the next chance, and where it fails. */
export function forksOf({ trouble: { legs, leg }, nowMs }: Plight): number[] {
  const failure = legs.findIndex((each) => each.leg === leg);
  const next = legs.findIndex(({ departMs }, index) => index === failure || departMs > nowMs);
  const lastRide = legs.findLastIndex((each, index) => index < failure && each.leg.mode !== 'walk');
  return [...new Set([next, Math.max(next, lastRide + 1)])];
}

export function hasRidden({ trouble }: Plight, fork: number): boolean {
  return trouble.legs.slice(0, fork).some(({ leg }) => leg.mode !== 'walk');
}

/** Someone who has not set out has no use for their way back either. */
export function stoppedAt(plight: Plight, fork: number): Mended {
  const { booking, trouble } = plight;
  const legs = legsBothWays(booking);
  const rest = trouble.legs.slice(fork).map(({ leg }) => leg.id);
  const back = hasRidden(plight, fork) || isBackLeg(trouble.leg.id) ? [] : legs.filter(({ id }) => isBackLeg(id));
  return { legs, givenUpLegIds: [...rest, ...back.map(({ id }) => id)] };
}

export function newLegId(mark: string, legId: string, isBack: boolean): string {
  return isBack ? backLegId(mark + legId) : mark + legId;
}

function isSameLeg(old: Leg, fresh: Leg): boolean {
  if (old.operatorId !== fresh.operatorId || needsNoOperator(old.mode)) return false;
  if (!isTimetabled(old.mode)) return isSameRide(old, fresh);
  const times = (leg: Leg): string => [leg.tripId, Date.parse(leg.departAt), Date.parse(leg.arriveAt)].join();
  return times(old) === times(fresh);
}

function joins({ legs }: Trouble, fork: number, onward: JourneyOption): boolean {
  const starts = distanceM(legs[fork].leg.from, onward.legs[0].from) <= SAME_END_M;
  return starts && distanceM(legs[legs.length - 1].leg.to, onward.legs[onward.legs.length - 1].to) <= SAME_END_M;
}

function canBeTravelled({ booking, trouble, nowMs }: Plight, fork: number, legs: TimedLeg[]): boolean {
  const ahead = legs.slice(fork);
  const backMs = booking.back && !isBackLeg(trouble.leg.id) ? Date.parse(booking.back.journey.departAt) : Infinity;
  return (
    ahead.every(({ leg, departMs }) => !leg.cancelled && (!isTimetabled(leg.mode) || departMs >= nowMs)) &&
    missedRides(legs).every(({ leg }) => !ahead.some((each) => each.leg === leg)) &&
    legs[legs.length - 1].arriveMs <= backMs
  );
}

/**
 * The journey by `onward` from the fork, with every ride that it has in common with the old one kept. `ahead` is that
 * stretch as it would run. Null if it can't be travelled.
 */
export function mendedBy(plight: Plight, fork: number, onward: JourneyOption): (Mended & { ahead: TimedLeg[] }) | null {
  const { booking, trouble, live, nowMs, mark } = plight;
  if (!joins(trouble, fork, onward)) return null;
  const standing = trouble.legs.map(({ leg }) => leg);
  const withdrawn = booking.parts.flatMap(({ status, legs }) => (status === 'cancelled' ? legs : []));
  const isLost = ({ id }: Leg): boolean =>
    booking.givenUpLegIds.includes(id) || withdrawn.some(({ legId }) => legId === id);
  const rest = standing.slice(fork);
  // An operator that has cancelled a ticket for a ride is not asked for another.
  if (onward.legs.some((fresh) => rest.some((old) => isLost(old) && isSameLeg(old, fresh)))) return null;

  const added = onward.legs.map((leg, index) => ({
    ...live(leg),
    id: newLegId(mark, leg.id, isBackLeg(trouble.leg.id)),
    fromName: leg.fromName || (index === 0 && fork > 0 ? standing[fork - 1].toName : ''),
  }));
  const keeping = (mayKeep: (old: Leg) => boolean): TimedLeg[] => {
    const ahead = added.map((fresh) => rest.find((old) => mayKeep(old) && isSameLeg(old, fresh)) ?? fresh);
    return timeLegs([...standing.slice(0, fork), ...ahead]);
  };
  // A pickup that is only a few minutes out is kept if the journey still works with it.
  const timed = [
    keeping(({ mode, departAt }) => isTimetabled(mode) || Date.parse(departAt) >= nowMs),
    keeping(({ mode }) => isTimetabled(mode)),
  ].find((legs) => canBeTravelled(plight, fork, legs));
  if (!timed) return null;

  const booked = legsBothWays(booking);
  const way = timed.map(({ leg }) => booked.find(({ id }) => id === leg.id) ?? leg);
  const other = booked.filter(({ id }) => isBackLeg(id) !== isBackLeg(trouble.leg.id));
  const legs = isBackLeg(trouble.leg.id) ? [...other, ...way] : [...way, ...other];
  return { legs, givenUpLegIds: [], ahead: timed.slice(fork) };
}

/** Nobody signed it and no ref names it, so it can't be booked again or shared. */
function journeyWith(old: JourneyOption, legs: Leg[]): JourneyOption {
  if (legs.length === old.legs.length && legs.every(({ id }, index) => id === old.legs[index].id)) return old;
  const [departAt, arriveAt] = [legs[0].departAt, legs[legs.length - 1].arriveAt];
  return {
    ...old,
    ref: '',
    signature: '',
    legs,
    departAt,
    arriveAt,
    durationMin: Math.max(0, minutesBetween(Date.parse(departAt), Date.parse(arriveAt))),
    totalPricePence: totalPricePence(legs),
    changes: countChanges(legs),
    co2Grams: co2Grams(legs),
  };
}

type Ways = Pick<Proposal, 'journey' | 'back'>;

/** These legs as a booking stores them. */
export function waysOf({ journey, back }: Ways, legs: Leg[]): Ways {
  const out = legs.filter(({ id }) => !isBackLeg(id));
  const home = legs.slice(out.length).map((leg) => ({ ...leg, id: leg.id.slice(backLegId('').length) }));
  return { journey: journeyWith(journey, out), back: back && { journey: journeyWith(back.journey, home) } };
}
