import type { LatLon } from '../domain/geo';
import type { Board, Departure, DepartureCalls } from '../domain/stops/board';
import type { NearbyStop } from '../domain/stops/stop';
import { request } from './client';

export function fetchNearbyStops({ lat, lon }: LatLon, limit: number): Promise<NearbyStop[]> {
  return request({ url: '/stops/nearby', params: { lat, lon, limit } });
}

export function fetchBoard(stopId: string, time: string | undefined): Promise<Board> {
  return request({ url: `/stops/${encodeURIComponent(stopId)}`, params: { time } });
}

export function fetchCalls(stopId: string, params: Pick<Departure, 'tripId' | 'departAt'>): Promise<DepartureCalls> {
  return request({ url: `/stops/${encodeURIComponent(stopId)}/calls`, params });
}
