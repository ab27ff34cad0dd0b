import type { TimedLeg } from '@/lib/domain/comparison/timing';
import { MINUTE_MS } from '@/lib/domain/instant';

const REMIND_BEFORE_MS = 15 * MINUTE_MS;

export interface Reminder {
  dueMs: number;
  leaveMs: number;
  /** The first vehicle of the journey. */
  ride: TimedLeg;
  /** The journey begins with the way to it. */
  hasAccess: boolean;
}

/** By the timetable, since a late bus may make up time, and earlier if a driver now comes earlier. */
function reminderOf(legs: TimedLeg[]): Reminder {
  const first = legs.findIndex(({ leg }) => leg.operatorId !== null);
  const ride = legs[Math.max(0, first)];
  const accessMs = legs.slice(0, Math.max(0, first)).reduce((sum, each) => sum + each.arriveMs - each.departMs, 0);
  const leaveMs = Math.min(Date.parse(legs[0].leg.departAt), Date.parse(ride.leg.departAt) - accessMs);
  return { dueMs: leaveMs - REMIND_BEFORE_MS, leaveMs, ride, hasAccess: first > 0 };
}

/** Those still to be given, soonest first. Someone who has only just booked needs none. */
export function remindersOf(
  journeys: TimedLeg[][],
  { confirmedMs, remindedMs, nowMs }: Record<'confirmedMs' | 'remindedMs' | 'nowMs', number>,
): Reminder[] {
  return journeys
    .map(reminderOf)
    .filter(({ dueMs, leaveMs }) => dueMs > confirmedMs && dueMs >= remindedMs && leaveMs > nowMs);
}
