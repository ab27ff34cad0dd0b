import { HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';

import type { BookingContext } from '../context';
import { noteNews } from '../rescue/news';
import { eraseContact } from '../record/erasure';
import {
  awaitedParts,
  type BookingRecord,
  openParts,
  purchaseUnderWay,
  rescueUnderWay,
  spansOf,
} from '../record/record';

export const FIRST_LOOK_MS = 10_000;
const LONGEST_PENDING_GAP_MS = MINUTE_MS;
const SHORTEST_CONFIRMED_GAP_MS = 5 * MINUTE_MS;
const LONGEST_CONFIRMED_GAP_MS = 24 * HOUR_MS;

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/**
 * Often while the traveller waits for an answer, and ever more often as a departure nears. An operator can also
 * cancel a ride that did not run, so there is a last look after travel, until it is answered.
 */
function nextLook(booking: BookingRecord, nowMs: number, wasAnswered: boolean): Date {
  const purchase = purchaseUnderWay(booking);
  if (purchase) {
    const startedMs = new Date(rescueUnderWay(booking)?.startedAt ?? booking.createdAt).getTime();
    const gapMs = clamp((nowMs - startedMs) / 4, FIRST_LOOK_MS, LONGEST_PENDING_GAP_MS);
    return new Date(Math.min(nowMs + gapMs, purchase.expiresAt.getTime()));
  }
  const spans = spansOf(booking, openParts(booking));
  const nextDepartMs = Math.min(...spans.map(({ departMs }) => departMs).filter((departMs) => departMs > nowMs));
  if (nextDepartMs === Infinity) {
    const lastLookMs = Math.max(...spans.map(({ arriveMs }) => arriveMs)) + LONGEST_CONFIRMED_GAP_MS;
    const nextMs = nowMs < lastLookMs ? lastLookMs : wasAnswered ? Infinity : nowMs + LONGEST_CONFIRMED_GAP_MS;
    return new Date(Math.min(nextMs, booking.eraseAt.getTime()));
  }
  return new Date(nowMs + clamp((nextDepartMs - nowMs) / 2, SHORTEST_CONFIRMED_GAP_MS, LONGEST_CONFIRMED_GAP_MS));
}

/**
 * One job follows each booking through its life. It expires it, makes up for lost callbacks, and at last
 * erases its contact. It returns when to look again.
 */
export async function watch(context: BookingContext, id: string): Promise<Date | void> {
  const { store, settler, clock } = context;
  const seen = await store.find(id);
  if (!seen?.contact) return;
  if (clock.now() >= seen.eraseAt) {
    await store.change(id, eraseContact);
    return;
  }
  const isRunningLate = await noteNews(context, seen);
  const [wasAnswered] = await Promise.all([settler.refresh(awaitedParts(seen)), settler.refreshPayments(seen)]);
  // A rescue may have begun meanwhile.
  const next = nextLook((await store.find(id)) ?? seen, clock.now().getTime(), wasAnswered);
  return isRunningLate ? new Date(Math.min(next.getTime(), clock.now().getTime() + SHORTEST_CONFIRMED_GAP_MS)) : next;
}
