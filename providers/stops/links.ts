import type { Href } from 'expo-router';

import type { Departure } from '@/lib/domain/stops/board';

export function boardLink(id: string): Href {
  return { pathname: '/stop', params: { id } };
}

export function departureLink(stop: string, { tripId, departAt }: Departure): Href {
  // In UTC, as the plus of an offset does not survive every address bar.
  return { pathname: '/departure', params: { stop, trip: tripId, at: new Date(departAt).toISOString() } };
}
