import { useEffect } from 'react';

import type { Purchase } from '@/lib/domain/booking/purchase';
import { areAlike, upToDate, type Roster } from '@/lib/domain/journey/members';

import { useRoster } from '../travellers/roster';
import { changePurchase } from './checkout';

/** The purchase follows what its known travellers hold, which signing in or an edit may change. */
export function useCheckoutRoster({ travellers: priced }: Purchase): Roster {
  const roster = useRoster();
  useEffect(() => {
    const travellers = upToDate(priced, roster.known);
    if (!areAlike(travellers, priced)) changePurchase({ travellers });
  });
  return roster;
}
