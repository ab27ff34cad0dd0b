import type { QuotedLeg } from '@/lib/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import { knownPricePence } from '@/lib/domain/journey/totals';
import { hasPickup } from '@/lib/domain/mode';

import { clockTime } from '../../pages/words';
import type { hostedOrders } from '../../storage/schema/hosted';
import { HAS_LEFT, hasLeft, movePassedPickups, setTraveller } from '../conduct';
import { isClosed, type OrderLeg, type Traveller } from '../protocol';
import { type HostedHold, type Offer, OperatorRefusal } from '../seller';
import type { Firm } from './firms';

// How a hosted order moves. Each rule changes the order that it is given, and does nothing if it comes too late.
//
//   held ─offer─▶ offered ─accept─▶ accepted ─commit─▶ committed ─cancel─▶ cancelled
//
// Before commit its firm can fail it, and until it has closed Forthway can release it.

export type HostedOrder = typeof hostedOrders.$inferSelect;
type Ending = NonNullable<HostedOrder['ending']>;

const TIME_TO_ANSWER_MS = 10 * MINUTE_MS;
const LEAST_TIME_TO_ANSWER_MS = MINUTE_MS;
/** Any further, and it is another journey. */
const MOST_MOVED_HOURS = 3;
/** A firm can still cancel a job that it did not drive. After this, its fare is its own. */
export const SETTLED_AFTER_MS = DAY_MS;

export interface Ride extends OrderLeg {
  /** When it now leaves. */
  atMs: number;
}

export function ridesOf({ hold, movedPickups }: HostedOrder): Ride[] {
  return (hold?.legs ?? []).map((leg) => ({
    ...leg,
    atMs: Date.parse(movedPickups.find(({ legId }) => legId === leg.id)?.at ?? leg.departAt),
  }));
}

export function arrivalMs({ atMs, departAt, arriveAt }: Ride): number {
  return atMs + Date.parse(arriveAt) - Date.parse(departAt);
}

/** A job is an order that a driver must turn up for. */
export function isJob({ hold }: HostedOrder): boolean {
  return hold?.legs.some((leg) => hasPickup(leg.mode)) ?? false;
}

/** An order that falls through before its firm is asked or told is none of the firm's business. */
export function isKnownToFirm({ answerBy, committedAt }: HostedOrder): boolean {
  return answerBy !== null || committedAt !== null;
}

export function canCancel(order: HostedOrder, now: Date): boolean {
  const isUnsettled = ridesOf(order).some((ride) => now.getTime() < arrivalMs(ride) + SETTLED_AFTER_MS);
  return (order.status === 'accepted' || order.status === 'committed') && isUnsettled;
}

export function canMove(order: HostedOrder, ride: Ride, now: Date): boolean {
  return order.status === 'committed' && hasPickup(ride.mode) && now.getTime() < arrivalMs(ride);
}

/** A firm keeps nothing of a passenger whom it won't carry. */
function close(order: HostedOrder, ending: Ending, notice: string | null, now: Date): void {
  if (isClosed(order.status)) return;
  const status = ending === 'released' ? ending : order.status === 'committed' ? 'cancelled' : 'failed';
  Object.assign(order, { status, ending, notice, closedAt: now, traveller: null } satisfies Partial<HostedOrder>);
  order.offer &&= { ...order.offer, assistance: [] };
}

/** Runs before every other rule, so that no answer counts after its deadline. */
export function lapse(order: HostedOrder, now: Date): void {
  if (order.status !== 'offered' || !order.answerBy || now < order.answerBy) return;
  close(order, 'unanswered', 'We had no answer in time.', order.answerBy);
}

export function hold(order: HostedOrder, request: HostedHold, now: Date): void {
  if (order.version > 0) return;
  Object.assign(order, { hold: request, reference: request.reference });
  if (hasLeft(request.legs, now)) close(order, 'too_late', HAS_LEFT, now);
}

export function offer(order: HostedOrder, made: Offer, firm: Firm | undefined, now: Date): void {
  if (order.status !== 'held' || !order.hold) return;
  if (!firm) return close(order, 'by_firm', 'It no longer takes bookings here.', now);
  if (hasLeft(order.hold.legs, now)) return close(order, 'too_late', HAS_LEFT, now);
  if (firm.acceptsAutomatically || !isJob(order)) {
    Object.assign(order, { status: 'offered', offer: { ...made, assistance: [] } });
    return accept(order, now);
  }

  const latestMs = Math.min(now.getTime() + TIME_TO_ANSWER_MS, Date.parse(made.usefulUntil));
  // It is shown to the minute, and must hold for all that it says.
  const answerBy = new Date(Math.floor(latestMs / MINUTE_MS) * MINUTE_MS);
  if (answerBy.getTime() - now.getTime() < LEAST_TIME_TO_ANSWER_MS) {
    return close(order, 'too_late', 'There was no time left to ask for a driver.', now);
  }
  Object.assign(order, { status: 'offered', offer: made, answerBy });
  movePassedPickups(order, order.hold.legs, now);
}

export function accept(order: HostedOrder, now: Date): void {
  if (order.status !== 'offered' || !order.hold) return;
  order.status = 'accepted';
  movePassedPickups(order, order.hold.legs, now);
}

export function decline(order: HostedOrder, now: Date): void {
  if (order.status === 'offered') close(order, 'by_firm', 'We can’t take this job.', now);
}

export function commit(order: HostedOrder, traveller: Traveller, now: Date): void {
  if (order.status === 'accepted') Object.assign(order, { status: 'committed', committedAt: now });
  setTraveller(order, traveller);
}

export function release(order: HostedOrder, now: Date): void {
  close(order, 'released', null, now);
}

export function checkUnused({ checkedAt }: HostedOrder): void {
  if (checkedAt) throw new OperatorRefusal('This ticket has been used.');
}

export function cancelForTraveller(order: HostedOrder, now: Date): void {
  if (order.status !== 'committed') return;
  checkUnused(order);
  close(order, 'by_passenger', null, now);
}

/** Its fare has already gone to the ticket that replaces it, so it can't be refused. */
export function exchange(order: HostedOrder, now: Date): void {
  if (order.status === 'committed') close(order, 'exchanged', null, now);
}

/** Leaves the order with these legs alone, at these prices. No leg ever comes back, so a late call undoes nothing. */
export function trim(order: HostedOrder, kept: QuotedLeg[]): void {
  const isKept = (id: string): boolean => kept.some(({ legId }) => legId === id);
  const { hold, traveller } = order;
  if (order.status !== 'committed' || !hold || hold.legs.every(({ id }) => isKept(id))) return;
  const legs = hold.legs.flatMap((leg) =>
    kept.flatMap(({ legId, pricePence, coveredBy }) => (legId === leg.id ? { ...leg, pricePence, coveredBy } : [])),
  );
  order.hold = { ...hold, legs, totalPence: knownPricePence(legs) };
  order.movedPickups = order.movedPickups.filter(({ legId }) => isKept(legId));
  if (traveller?.pickup) traveller.pickup.legs = traveller.pickup.legs.filter(({ id }) => isKept(id));
}

export function cancelForFirm(order: HostedOrder, reason: string, now: Date): void {
  if (canCancel(order, now)) close(order, 'by_firm', reason || 'We can no longer take this job.', now);
}

/** Moves a pickup to the moment nearest its booked one at which the clocks show `time`, or says why not. */
export function move(order: HostedOrder, legId: string, time: string, now: Date): string | null {
  const ride = ridesOf(order).find(({ id }) => id === legId);
  if (!ride || !canMove(order, ride, now)) return 'This pickup can no longer be moved.';
  const bookedMs = Math.floor(Date.parse(ride.departAt) / MINUTE_MS) * MINUTE_MS;
  const [hours, minutes] = time.split(':').map(Number);
  // Clocks differ from UTC by whole hours, so only the hour need be searched for.
  const atMs = Array.from({ length: 2 * MOST_MOVED_HOURS + 3 }, (_, index) => index - MOST_MOVED_HOURS - 1)
    .map((shift) => (Math.floor(bookedMs / HOUR_MS) + shift) * HOUR_MS + minutes * MINUTE_MS)
    .filter((ms) => parseInt(clockTime(ms), 10) === hours && Math.abs(ms - bookedMs) <= MOST_MOVED_HOURS * HOUR_MS)
    .sort((a, b) => Math.abs(a - bookedMs) - Math.abs(b - bookedMs))
    .at(0);
  if (atMs === undefined) return `Choose a time within ${MOST_MOVED_HOURS} hours of ${clockTime(bookedMs)}.`;
  if (atMs <= now.getTime()) return 'That time has passed.';
  if (clockTime(atMs) === clockTime(ride.atMs)) return null;

  const others = order.movedPickups.filter((moved) => moved.legId !== legId);
  order.movedPickups = atMs === bookedMs ? others : [...others, { legId, at: new Date(atMs).toISOString() }];
  order.notice = `We have moved your pickup from ${clockTime(ride.atMs)} to ${clockTime(atMs)}.`;
  return null;
}

/** Leaves the accounts: when, what for, and how it ended. */
export function erase(order: HostedOrder): void {
  Object.assign(order, {
    erased: true,
    traveller: null,
    offer: null,
    feederNews: null,
    movedPickups: [],
    notice: null,
  });
  order.hold &&= { ...order.hold, legs: [] };
}
