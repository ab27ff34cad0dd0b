import { followedFile } from '@/lib/device/followed-file';
import { canBeFollowed, type Followed } from '@/lib/domain/under-way/step-in-hand';

import { personal } from '../personal/store';
import { serverNow, useMinute } from '../server/service';

const followed = personal<Followed | null>(null, followedFile);

export const follow = followed.set;

// It holds where someone was going, so it is not kept once it is over.
const kept = followed.get();
if (kept && !canBeFollowed(kept.journey, serverNow())) follow(null);

/** The journey that the traveller is making without a booking. */
export function useFollowed(): Followed | null {
  const [held, nowMs] = [followed.use(), useMinute()];
  return held && canBeFollowed(held.journey, nowMs) ? held : null;
}
