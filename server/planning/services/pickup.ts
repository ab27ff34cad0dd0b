import { MINUTE_MS } from '@/lib/domain/instant';

/** A taxi or club car is never offered sooner than this, so that there is time to book it. */
export const PICKUP_NOTICE_MS = 10 * MINUTE_MS;
