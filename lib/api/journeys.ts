import type { JourneyOption } from '../domain/journey/journey';
import type { Outlook, OutlookRequestBody } from '../domain/journey/outlook';
import type { JourneyQuery, OpenRequest } from '../domain/journey/query';
import type { RealtimeUpdate } from '../domain/journey/realtime';
import type { VehiclePosition, VehicleQuery } from '../domain/journey/vehicle-position';
import type { Choice, ChoicesRequest, OpenOuting, Outing, OutingQuery } from '../domain/outing/outing';
import { request } from './client';
import { isNotFound } from './failure';

export function searchJourneys(query: JourneyQuery): Promise<JourneyOption[]> {
  return request({ method: 'POST', url: '/journeys/search', data: query });
}

function nullIfGone(error: unknown): null | Promise<never> {
  return isNotFound(error) ? null : Promise.reject(error);
}

export function openJourney(data: OpenRequest): Promise<JourneyOption | null> {
  return request<JourneyOption>({ method: 'POST', url: '/journeys/open', data }).catch(nullIfGone);
}

export function searchOutings(data: OutingQuery): Promise<Outing[]> {
  return request({ method: 'POST', url: '/journeys/there-and-back', data });
}

export function openOuting(data: OpenOuting): Promise<Outing | null> {
  return request<Outing>({ method: 'POST', url: '/journeys/there-and-back/open', data }).catch(nullIfGone);
}

export function fetchChoices(data: ChoicesRequest): Promise<Choice[] | null> {
  return request<Choice[]>({ method: 'POST', url: '/journeys/there-and-back/choices', data }).catch(nullIfGone);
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
