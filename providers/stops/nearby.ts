import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchNearbyStops } from '@/lib/api/stops';
import { distanceM, type LatLon } from '@/lib/domain/geo';
import { HOUR_MS } from '@/lib/domain/instant';
import { MOST_NEARBY_STOPS, type NearbyStop } from '@/lib/domain/stops/stop';

const LISTED = 12;

/** To about 100 m, so that the server is not told just where the traveller is until they search. */
function rounded({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

function useStopsAround(point: LatLon | null, count: number, keepsLast: boolean): NearbyStop[] | undefined {
  const near = point && rounded(point);
  return useQuery({
    queryKey: ['stops', near, count],
    queryFn: near ? () => fetchNearbyStops(near, count) : skipToken,
    staleTime: HOUR_MS,
    placeholderData: near && keepsLast ? keepPreviousData : undefined,
  }).data;
}

/** Nearest first. None until they are known. */
export function useNearbyStops(point: LatLon | null): NearbyStop[] {
  const stops = useStopsAround(point, LISTED, false);
  const { lat = 0, lon = 0 } = point ?? {};
  return useMemo(
    () =>
      (stops ?? [])
        .map((stop) => ({ ...stop, distanceM: Math.round(distanceM({ lat, lon }, stop)) }))
        .sort((a, b) => a.distanceM - b.distanceM),
    [stops, lat, lon],
  );
}

/** Enough to fill a map that is zoomed in on a point. Those last shown stay while the next are fetched. */
export function useMapStops(centre: LatLon | null): NearbyStop[] | undefined {
  return useStopsAround(centre, MOST_NEARBY_STOPS, true);
}
