import type { LatLon } from '@/lib/domain/geo';
import { ONE_ADULT } from '@/lib/domain/journey/party';
import { MODES } from '@/lib/domain/mode';

import type { Schedule } from '../model/schedule';
import type { SearchTask } from './search-task';

const SEARCHES = 6;

/**
 * Searches for a new worker to run before it takes a traveller's, each from end to end of some trip. Its first are
 * ten times slower than the rest, while its code is compiled and the day's runs are laid out.
 */
export function warmUpSearches({ trips, calls, stops }: Schedule, now: Date): SearchTask[] {
  const pointAt = (call: number): LatLon => ({ lat: stops.lat[calls.stop[call]], lon: stops.lon[calls.stop[call]] });
  return Array.from({ length: Math.min(SEARCHES, trips.count) }, (_, index) => {
    const trip = Math.floor((index * trips.count) / SEARCHES);
    const first = trips.firstCall[trip];
    const ends = { from: pointAt(first), to: pointAt(first + trips.callCount[trip] - 1) };
    const query = {
      ...ends,
      time: now.toISOString(),
      timeType: 'depart' as const,
      modes: [...MODES],
      party: ONE_ADULT,
    };
    return { query, signingKey: 'warm-up' };
  });
}
