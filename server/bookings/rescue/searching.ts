import { isBackLeg } from '@/lib/domain/booking/both-ways';
import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import type { Preferences } from '@/lib/domain/journey/preferences';
import type { JourneyQuery, Parked } from '@/lib/domain/journey/query';
import type { Mode } from '@/lib/domain/mode';

import type { Plight } from './mending';

const OPEN_TO_ALL: Mode[] = ['bus', 'rail', 'taxi', 'drt', 'walk'];
const TO_ALIGHT_MS = 2 * MINUTE_MS;
/** With enough warning, an earlier service will do as well as a later. */
const EARLIER_MS = HOUR_MS;

/** The times that were booked for the journey in trouble. */
export function plannedOf({ booking, trouble }: Plight): { departMs: number; arriveMs: number } {
  const { departAt, arriveAt } =
    isBackLeg(trouble.leg.id) && booking.back ? booking.back.journey : booking.journeySnapshot;
  return { departMs: Date.parse(departAt), arriveMs: Date.parse(arriveAt) };
}

/** By any means, and by those that the traveller chose, which a search by any may leave out as second best. */
function scopesOf(plight: Plight, fork: number): { startMs: number; modes: Mode[] }[] {
  const { legs } = plight.trouble;
  const before = legs[fork - 1];
  const startMs = before
    ? before.arriveMs + (before.leg.mode === 'walk' ? 0 : TO_ALIGHT_MS)
    : plannedOf(plight).departMs;
  const chosen = legs.slice(fork).map(({ leg }) => leg.mode);
  return [
    { startMs, modes: [...OPEN_TO_ALL, ...chosen] },
    { startMs: before ? startMs : startMs - EARLIER_MS, modes: ['walk', ...chosen] },
  ];
}

/** Firms that have cancelled or declined, and one that has just said that it can't come at the time that was booked. */
function firmsToAvoid({ booking, trouble }: Plight, fork: number): string[] {
  const rest = trouble.legs.slice(fork).map(({ leg }) => leg.id);
  const failed = booking.parts.filter(
    ({ status, pickups }) =>
      pickups.some(({ legId, moved }) => rest.includes(legId) && moved && legId === trouble.after?.leg.id) ||
      (status === 'cancelled' && pickups.some(({ legId }) => !booking.givenUpLegIds.includes(legId))),
  );
  const unwilling = booking.formerParts.filter(({ declined }) => declined);
  return [...failed, ...unwilling].map(({ operatorId }) => operatorId);
}

/** The searches for ways on from a fork. A car, a bike or a hire is used only by someone who was going to use one. */
export function queriesFrom(plight: Plight, fork: number, preferences?: Preferences | null): JourneyQuery[] {
  const { booking, trouble } = plight;
  const rest = trouble.legs.slice(fork).map(({ leg }) => leg);
  const rides = trouble.legs.map(({ leg }) => leg).filter(({ mode }) => mode !== 'walk');
  const last = rides[rides.length - 1];
  const isFetched = rides.length > 1 && (last.mode === 'car' || last.mode === 'cycle');
  const needsRamp = booking.contact?.assistance.includes('wheelchair');
  return scopesOf(plight, fork).map(({ startMs, modes }) => ({
    from: rest[0].from,
    to: rest[rest.length - 1].to,
    time: new Date(Math.max(startMs, plight.nowMs)).toISOString(),
    timeType: 'depart',
    modes: [...new Set(modes)],
    party: booking.party,
    travellers: booking.travellers,
    preferences: needsRamp ? { ...preferences, stepFree: true } : preferences,
    parked: isFetched ? ({ ...last.from, mode: last.mode } as Parked) : null,
    avoidOperators: firmsToAvoid(plight, fork),
  }));
}
