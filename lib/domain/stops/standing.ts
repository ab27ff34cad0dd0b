import { DAY_MS, MINUTE_MS } from '../instant';
import { LIVE_DATA_LIFE_MS } from '../journey/realtime';
import { type Board, BOARD_LENGTH, type Call, type Departure } from './board';

export const BOARD_POLL_MS = 30_000;
/** A reply stops being the present once it is plain that the next has not come. */
const CURRENT_MS = 2 * BOARD_POLL_MS;
const ALERT_LIFE_MS = 2 * LIVE_DATA_LIFE_MS;

/** How far a reply can still be trusted. */
export interface Currency {
  nowMs: number;
  fetchedMs: number;
  /** It is the latest that there is, and was had just now. */
  isCurrent: boolean;
}

export function currencyOf(fetchedAt: string, hasFailed: boolean, nowMs: number): Currency {
  const fetchedMs = Date.parse(fetchedAt);
  return { nowMs, fetchedMs, isCurrent: !hasFailed && nowMs - fetchedMs <= CURRENT_MS };
}

export interface Standing {
  /** `remembered` was live when it was last heard, and `lapsed` was so too long ago. A cancellation stands. */
  kind: 'cancelled' | 'live' | 'remembered' | 'lapsed' | 'timetabled';
  delayMin: number;
  expectedMs: number;
}

export function standingOf(
  { delayMin, cancelled }: Pick<Call, 'delayMin' | 'cancelled'>,
  scheduledAt: string,
  reportedAt: string | null,
  { nowMs, isCurrent }: Currency,
): Standing {
  const scheduled = { delayMin: 0, expectedMs: Date.parse(scheduledAt) };
  if (cancelled) return { ...scheduled, kind: 'cancelled' };
  if (delayMin === null || reportedAt === null) return { ...scheduled, kind: 'timetabled' };
  if (nowMs - Date.parse(reportedAt) > LIVE_DATA_LIFE_MS) return { ...scheduled, kind: 'lapsed' };
  return { kind: isCurrent ? 'live' : 'remembered', delayMin, expectedMs: scheduled.expectedMs + delayMin * MINUTE_MS };
}

/** By the last that was heard, even if that has lapsed: a late bus must not leave the board before it may have come. */
export function hasGone({ departAt, delayMin }: Departure, nowMs: number): boolean {
  return nowMs >= Date.parse(departAt) + ((delayMin ?? 0) + 1) * MINUTE_MS;
}

export function alertsStand({ nowMs, fetchedMs }: Currency): boolean {
  return nowMs - fetchedMs <= ALERT_LIFE_MS;
}

/** The time from which the board goes on. It starts at its last departure, as others may leave at the same moment. */
export function nextPageAt({ departures, fetchedAt }: Board, time = fetchedAt): string {
  const fromMs = Date.parse(time);
  const last = departures.at(BOARD_LENGTH - 1);
  const nextMs = last ? Date.parse(last.departAt) + (last.delayMin ?? 0) * MINUTE_MS : fromMs + DAY_MS;
  return new Date(Math.max(nextMs, fromMs + MINUTE_MS)).toISOString();
}
