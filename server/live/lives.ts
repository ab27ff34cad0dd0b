import { LIVE_DATA_LIFE_MS } from '@/lib/domain/journey/realtime';

/** How long a delay or a position lasts without news, and how long an alert. */
export const DELAY_LIFE_SEC = LIVE_DATA_LIFE_MS / 1000;
export const ALERT_LIFE_SEC = 2 * DELAY_LIFE_SEC;
