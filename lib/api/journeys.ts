import type { JourneyOption } from '../domain/journey/journey';
import type { Outlook, OutlookRequestBody } from '../domain/journey/outlook';
import type { JourneyQuery, OpenRequest } from '../domain/journey/query';
import type { RealtimeUpdate } from '../domain/journey/realtime';
import { request } from './client';

export function searchJourneys(query: JourneyQuery): Promise<JourneyOption[]> {
  return request({ method: 'POST', url: '/journeys/search', data: query });
}

export function openJourney(data: OpenRequest): Promise<JourneyOption> {
  return request({ method: 'POST', url: '/journeys/open', data });
}

export function fetchOutlooks(data: OutlookRequestBody): Promise<Outlook[]> {
  return request({ method: 'POST', url: '/journeys/outlook', data });
}

export function fetchRealtime(tripIds: readonly string[]): Promise<RealtimeUpdate[]> {
  return request({ method: 'GET', url: '/realtime', params: { tripIds: tripIds.join(',') } });
}
