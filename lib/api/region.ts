import type { PlaceKind, PlaceMatch } from '../domain/places/place';
import type { Boundaries } from '../domain/region/boundaries';
import { request, send } from './client';

const NOT_MODIFIED = 304;
/** Official boundaries are a large download on a weak signal, and nothing waits for them. */
const BOUNDARIES_TIMEOUT_MS = 120_000;

/** Null when the server's boundaries are still those of `etag`. */
export async function fetchBoundaries(etag?: string): Promise<{ boundaries: Boundaries; etag?: string } | null> {
  const { status, data, headers } = await send<Boundaries>({
    url: '/region',
    headers: { 'If-None-Match': etag },
    timeout: BOUNDARIES_TIMEOUT_MS,
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  return status === NOT_MODIFIED ? null : { boundaries: data, etag: headers.etag };
}

export function searchPlaces(text: string, signal: AbortSignal): Promise<PlaceMatch[]> {
  return request({ url: '/places/search', params: { q: text }, signal });
}

export function fetchPlaceKinds(): Promise<PlaceKind[]> {
  return request({ url: '/places/kinds' });
}
