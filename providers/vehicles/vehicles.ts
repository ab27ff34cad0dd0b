import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { fetchVehicle } from '@/lib/api/journeys';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { isStale, type SeenVehicle, vehicleQueryOf } from '@/lib/domain/journey/vehicle-position';

import { useNow, useServiceInfo } from '../server/service';

const POLL_EVERY_MS = 30_000;

/** The vehicles of a journey's rides, asked after while the screen can be seen. With no signal, each stands until it is stale. */
export function useVehicles({ legs }: JourneyOption): { seen: SeenVehicle[]; nowMs: number; isSample: boolean } {
  const nowMs = useNow(POLL_EVERY_MS);
  const enabled = useIsFocused();
  const watched = legs.flatMap((leg) => {
    const query = vehicleQueryOf(leg, nowMs);
    return query ? { leg, query } : [];
  });
  const replies = useQueries({
    queries: watched.map(({ query }) => ({
      queryKey: ['vehicle', query],
      queryFn: () => fetchVehicle(query),
      enabled,
      refetchInterval: POLL_EVERY_MS,
    })),
  });
  const seen = watched.flatMap(({ leg }, index) => {
    const vehicle = replies[index].data?.vehicle;
    return vehicle && !isStale(vehicle, nowMs) ? { ...vehicle, leg } : [];
  });
  return { seen, nowMs, isSample: useServiceInfo()?.sampleTimetables === true };
}
