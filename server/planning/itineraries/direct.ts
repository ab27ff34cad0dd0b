import { directPassages } from '../passages/passages';
import type { Search } from '../search';
import { downToMinute, firstOpen, lastOpen, LOOK_AHEAD_SEC, upToMinute } from '../time';
import { directItinerary, type Itinerary } from './itinerary';

/** Each way that needs no bus or train, once, as near to the time asked for as it can be had. */
export function directItineraries(search: Search): Itinerary[] {
  const { timeType, window, now } = search;
  return directPassages(search).flatMap((passage) => {
    const wanted = timeType === 'depart' ? upToMinute(window.from) : downToMinute(window.until) - passage.seconds;
    const departAt = (timeType === 'depart' ? firstOpen : lastOpen)(passage.hours, wanted);
    return departAt >= now && Math.abs(departAt - wanted) <= LOOK_AHEAD_SEC ? [directItinerary(passage, departAt)] : [];
  });
}
