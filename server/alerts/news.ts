import type { Booking } from '@/lib/domain/booking/booking';
import { legsBothWays } from '@/lib/domain/booking/both-ways';
import type { TimedLeg } from '@/lib/domain/comparison/timing';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Leg } from '@/lib/domain/journey/journey';
import { type RealtimeUpdate, updatesAtEnds, withRealtime } from '@/lib/domain/journey/realtime';
import { asTheyStand, type Booked, type Live, type Trouble, troubleOf } from '@/lib/domain/rescue/trouble';

import type { bookingWatches } from '../storage/schema/alerts';

// News is the difference between how a booking stands and what its traveller was last told. So it matters neither which
// instance looks, nor how often, and a delay that creeps is told once it has added up.

export type Told = (typeof bookingWatches.$inferSelect)['told'];
type RideNews = Told['rides'][string];

export const NOTHING_TOLD: Told = { rides: {}, trouble: null, pickups: {}, remindedMs: 0, firms: {} };

/** A delay must move this far to be worth a message. */
export const REAL_DELAY_MIN = 5;
/** A lost connection is called safe again only with this to spare, so that a wavering delay doesn't waver the messages. */
const SAFE_MARGIN_MIN = 2;

/** What this instance has heard of a ride's run, and how new that is. */
export type Hear = (ride: Leg) => { updates: RealtimeUpdate[]; atMs: number };

export type Change =
  | { kind: 'cancelled' | 'running' | 'delay' | 'platform' | 'pickup'; ride: TimedLeg }
  | { kind: 'trouble'; trouble: Trouble }
  | { kind: 'mended' };

export interface News {
  /** The gravest first. */
  changes: Change[];
  /** Whether or not it is new. */
  trouble: Trouble | null;
  /** The way out and any way back, as they stand. */
  journeys: TimedLeg[][];
  /** Those of their legs that the traveller has not given up. */
  wanted: TimedLeg[];
  /** Once these changes have been told. */
  told: Told;
}

function asBooked({ cancelled, delayMin, arrivalDelayMin, platform }: Leg): RideNews {
  return { cancelled, delayMin, arrivalDelayMin, platform, atMs: 0 };
}

/** The leg as its traveller has been told of it. */
export function asTold(told: Pick<Told, 'rides'>, leg: Leg): Leg {
  const { cancelled, delayMin, arrivalDelayMin, platform } = told.rides[leg.id] ?? leg;
  // A copy that gains a field leaves V8 long-lived garbage, which in a sweep adds up to long pauses.
  const live = { ...leg, cancelled, delayMin, arrivalDelayMin };
  return platform === leg.platform ? live : { ...live, platform };
}

function hasArrived(leg: Leg, { delayMin, arrivalDelayMin }: RideNews, nowMs: number): boolean {
  return nowMs > Date.parse(leg.arriveAt) + (arrivalDelayMin ?? delayMin ?? 0) * MINUTE_MS;
}

function latest(leg: Leg, known: RideNews, hear: Hear, nowMs: number): RideNews {
  const { updates, atMs } = hear(leg);
  // Another instance has told of something that this one has yet to hear.
  if (atMs < known.atMs) return known;
  const live = withRealtime(leg, updates);
  const news = {
    // A feed also stops listing a cancelled run once its time has gone.
    cancelled: live.cancelled || (known.cancelled && updates.length === 0 && nowMs > Date.parse(leg.departAt)),
    // No data is not "on time".
    delayMin: live.delayMin ?? known.delayMin,
    arrivalDelayMin: live.arrivalDelayMin ?? live.delayMin ?? known.arrivalDelayMin,
    platform: updates.length > 0 ? (updatesAtEnds(leg, updates)[0]?.platform ?? leg.platform) : known.platform,
    atMs,
  };
  return hasArrived(leg, known, nowMs) && hasArrived(leg, news, nowMs) ? known : news;
}

function rideChanges(known: RideNews, ride: TimedLeg, nowMs: number): Change[] {
  const { leg } = ride;
  if (leg.cancelled || known.cancelled) {
    return leg.cancelled === known.cancelled ? [] : [{ kind: leg.cancelled ? 'cancelled' : 'running', ride }];
  }
  const hasMoved = (was: number | null, is: number | null): boolean =>
    Math.abs(Math.max(0, is ?? 0) - Math.max(0, was ?? 0)) >= REAL_DELAY_MIN;
  const isAhead = nowMs < ride.departMs;
  const isDelayed =
    (isAhead && hasMoved(known.delayMin, leg.delayMin)) ||
    hasMoved(known.arrivalDelayMin ?? known.delayMin, leg.arrivalDelayMin ?? leg.delayMin);
  const isMoved = isAhead && !leg.staysAboard && leg.platform !== undefined && leg.platform !== known.platform;
  return [
    ...(isDelayed ? [{ kind: 'delay' as const, ride }] : []),
    ...(isMoved ? [{ kind: 'platform' as const, ride }] : []),
  ];
}

/** A connection that was lost, and is so near to being lost again that nothing should be said. */
function isStillAtRisk(booking: Booked, { trouble }: Told, live: Live, nowMs: number): boolean {
  if (trouble?.kind !== 'missed') return false;
  const later: Live = (leg) => {
    const { delayMin, arrivalDelayMin } = live(leg);
    return { ...live(leg), arrivalDelayMin: (arrivalDelayMin ?? delayMin ?? 0) + SAFE_MARGIN_MIN };
  };
  const feared = troubleOf(booking, later, nowMs);
  return feared?.kind === 'missed' && feared.leg.id === trouble.legId;
}

/** Neither trouble that comes to light after its ride, nor trouble that time or the traveller has ended, is news. */
function troubleChanges(
  { trouble: known }: Told,
  trouble: Trouble | null,
  wanted: TimedLeg[],
  nowMs: number,
): Change[] {
  if (!trouble) {
    return wanted.some(({ leg, departMs }) => leg.id === known?.legId && nowMs < departMs) ? [{ kind: 'mended' }] : [];
  }
  const isKnown = trouble.kind === known?.kind && trouble.leg.id === known.legId;
  const isOver = nowMs > Math.max(trouble.readyMs, Date.parse(trouble.leg.arriveAt));
  return isKnown || isOver ? [] : [{ kind: 'trouble', trouble }];
}

export function newsOf(booking: Booking, told: Told, hear: Hear, nowMs: number): News {
  const booked = legsBothWays(booking);
  const known = (leg: Leg): RideNews => told.rides[leg.id] ?? asBooked(leg);
  const heard = (leg: Leg): RideNews =>
    booking.notRunLegIds.includes(leg.id) ? { ...known(leg), cancelled: true } : latest(leg, known(leg), hear, nowMs);
  const rides = Object.fromEntries(booked.filter(({ tripId }) => tripId).map((leg) => [leg.id, heard(leg)]));
  const live: Live = (leg) => asTold({ rides }, leg);
  const journeys = asTheyStand(booking, live);
  const isWanted = ({ leg }: TimedLeg): boolean =>
    booking.status === 'confirmed' && !booking.givenUpLegIds.includes(leg.id);
  const wanted = journeys.flat().filter(isWanted);
  const trouble = troubleOf(booking, live, nowMs);
  const next = { ...told, rides: { ...told.rides }, pickups: { ...told.pickups } };
  const changes: Change[] = [];

  if (!isStillAtRisk(booking, told, live, nowMs)) {
    changes.push(...troubleChanges(told, trouble, wanted, nowMs));
    next.trouble = trouble && { kind: trouble.kind, legId: trouble.leg.id };
  }
  // A message about the whole journey speaks for each of its rides.
  if (changes.length > 0) Object.assign(next.rides, rides);

  const pickups = booking.parts.flatMap((part) => (part.status === 'confirmed' ? part.pickups : []));
  for (const ride of wanted) {
    const leg = booked.find(({ id }) => id === ride.leg.id)!;
    const at = pickups.find(({ legId }) => legId === leg.id)?.at;
    if (at && Date.parse(at) > nowMs && Date.parse(at) !== Date.parse(told.pickups[leg.id] ?? leg.departAt)) {
      changes.push({ kind: 'pickup', ride });
      next.pickups[leg.id] = at;
    }
    const own = leg.id in rides ? rideChanges(known(leg), ride, nowMs) : [];
    if (own.length > 0) next.rides[leg.id] = rides[leg.id];
    changes.push(...own);
  }
  return { changes, trouble, journeys, wanted, told: next };
}
