import type { Booking } from '../domain/booking/booking';
import type { ContactInput } from '../domain/contact/phone';
import type { Preferences } from '../domain/journey/preferences';
import type { RescueRequest, WaysOn } from '../domain/rescue/ways-on';
import { pathOf } from './bookings';
import { request } from './client';

export function fetchWaysOn(id: string, preferences: Preferences | null | undefined): Promise<WaysOn> {
  return request({ method: 'POST', url: `${pathOf(id)}/ways-on`, data: { preferences }, signedIn: true });
}

export function postRescue(
  id: string,
  data: RescueRequest & { contact?: ContactInput },
  key: string,
): Promise<Booking> {
  const headers = { 'Idempotency-Key': key };
  return request({ method: 'POST', url: `${pathOf(id)}/rescue`, data, headers, signedIn: true });
}

export function deleteRescue(id: string): Promise<Booking> {
  return request({ method: 'DELETE', url: `${pathOf(id)}/rescue`, signedIn: true });
}
