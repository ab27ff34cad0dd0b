import { MINUTE_MS } from '@/lib/domain/instant';
import type { Departure } from '@/lib/domain/stops/board';
import type { Currency, Standing } from '@/lib/domain/stops/standing';
import { formatClock } from '@/lib/format/time';
import { t } from '@/lib/i18n';

/** The specification's least delay worth a badge. */
const LATE_MIN = 2;
const COUNTDOWN_MIN = 60;

export interface Status {
  text: string;
  tone: 'success' | 'warning' | 'danger' | 'muted';
}

/** Only what is live now has a colour, or a cancellation. */
export function statusOf({ kind, delayMin }: Standing, { fetchedMs }: Currency): Status {
  if (kind === 'cancelled') return { text: t('journey.live.cancelled'), tone: 'danger' };
  if (kind === 'timetabled' || kind === 'lapsed') return { text: t(`stops.${kind}`), tone: 'muted' };
  // "On time" would contradict the struck time beside it, where "Live" does not.
  const late = delayMin >= (kind === 'live' ? LATE_MIN : 1) && t('journey.live.late', { count: delayMin });
  const astray = late || (delayMin < 0 && t('stops.early', { count: -delayMin }));
  if (kind === 'live') return astray ? { text: astray, tone: 'warning' } : { text: t('stops.live'), tone: 'success' };
  const status = astray || t('stops.onTime');
  return { text: t('stops.remembered', { status, time: formatClock(fetchedMs) }), tone: 'muted' };
}

/** Minutes to go, which only live data can promise. */
export function countdownOf({ kind, expectedMs }: Standing, nowMs: number): string | null {
  const minutes = Math.floor((expectedMs - nowMs) / MINUTE_MS);
  if (kind !== 'live' || minutes >= COUNTDOWN_MIN) return null;
  return minutes < 1 ? t('stops.due') : t('common.time.minutes', { minutes });
}

export function onwardTexts({ onward }: Departure): string[] {
  return onward.map(({ at, headsign, divides }) => t(divides ? 'stops.divides' : 'stops.goesOn', { at, headsign }));
}
