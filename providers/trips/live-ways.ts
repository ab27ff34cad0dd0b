import { useMemo } from 'react';

import type { Booking } from '@/lib/domain/booking/booking';
import { journeysOf } from '@/lib/domain/booking/both-ways';
import type { LiveJourney } from '@/lib/domain/journey/realtime';

import { useLivePolling, useWithDelays } from '../results/live';

/** A booking's way out and any way back, kept up to date while the screen can be seen. */
export function useLiveWays(booking: Booking): LiveJourney[] {
  const journeys = useMemo(() => journeysOf(booking), [booking]);
  useLivePolling(journeys);
  return useWithDelays(journeys);
}
