import type { Search } from '../search';
import { PICKUP_NOTICE_MS } from '../services/pickup';
import { type Span, upToMinute } from '../time';

/** When a passage may start, if its vehicle is met `walkSec` later and has to be booked first. */
export function afterNotice({ context }: Search, walkSec = 0): Span[] {
  return [{ from: upToMinute((context.now + PICKUP_NOTICE_MS) / 1000) - walkSec, until: Infinity }];
}
