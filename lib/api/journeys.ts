import type { JourneyOption } from '../domain/journey/journey';
import type { Outlook, OutlookRequestBody } from '../domain/journey/outlook';
import type { JourneyQuery, OpenRequest } from '../domain/journey/query';
import type { RealtimeUpdate } from '../domain/journey/realtime';
import type { VehiclePosition, VehicleQuery } from '../domain/journey/vehicle-position';
import { request } from './client';
import { isNotFound } from './failure';

export function searchJourneys(query: JourneyQuery): Promise<JourneyOption[]> {
  return request({ method: 'POST', url: '/journeys/search', data: query });
}

/** Null for a journey that has gone. */
export function openJourney(data: OpenRequest): Promise<JourneyOption | null> {
  const opening = request<JourneyOption>({ method: 'POST', url: '/journeys/open', data });
  return opening.catch((error: unknown) => (isNotFound(error) ? null : Promise.reject(error)));
}

export function fetchOutlooks(data: OutlookRequestBody): Promise<Outlook[]> {
  return request({ method: 'POST', url: '/journeys/outlook', data });
}

export function fetchRealtime(tripIds: readonly string[], dates: readonly string[]): Promise<RealtimeUpdate[]> {
  return request({ method: 'GET', url: '/realtime', params: { tripIds: tripIds.join(','), dates: dates.join(',') } });
}

export function fetchVehicle(params: VehicleQuery): Promise<{ vehicle: VehiclePosition | null }> {
  return request({ method: 'GET', url: '/vehicle', params });
}
