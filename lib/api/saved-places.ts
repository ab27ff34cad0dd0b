import type { NewPlace, SavedPlace } from '../domain/places/saved-place';
import { request } from './client';

export function fetchPlaces(): Promise<SavedPlace[]> {
  return request({ url: '/places', signedIn: true });
}

export function postPlace(place: NewPlace): Promise<SavedPlace> {
  return request({ method: 'POST', url: '/places', data: place, signedIn: true });
}

export function patchPlace(id: string, change: Partial<NewPlace>): Promise<SavedPlace> {
  return request({ method: 'PATCH', url: `/places/${id}`, data: change, signedIn: true });
}

export function deletePlace(id: string): Promise<void> {
  return request({ method: 'DELETE', url: `/places/${id}`, signedIn: true });
}
