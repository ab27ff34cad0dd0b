import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';

import { DAY_MS } from '../instant';
import type { JourneyOption } from '../journey/journey';
import type { Search } from '../journey/search-link';
import type { Booking } from './booking';
import { lastArrivalMs } from './both-ways';
import { searchBehind } from './trips';

export type FurtherTrip = 'again' | 'back';

/** Someone who went one way is taken to be home after this. */
const AWAY_MS = 14 * DAY_MS;

/** What a booking may lead to. One that is going ahead is not offered again until it is over. */
export function furtherTrips(booking: Booking, nowMs: number): FurtherTrip[] {
  const sinceMs = nowMs - lastArrivalMs(booking);
  const isConfirmed = booking.status === 'confirmed';
  const again = isConfirmed ? sinceMs > 0 : booking.status !== 'pending';
  const back = isConfirmed && !booking.back && sinceMs < AWAY_MS;
  return (['back', 'again'] as const).filter((trip) => ({ again, back })[trip]);
}

/** The same trip, and any way back, at the same times by the clock on the first day that it can still be made. */
export function searchAgain(booking: Booking, nowMs: number, timeZone: string): Search {
  const { journeySnapshot: out, back, travellers } = booking;
  const later = ({ departAt }: JourneyOption, days: number): number =>
    addDays(new TZDate(departAt, timeZone), days).getTime();
  let days = Math.max(0, Math.floor((nowMs - Date.parse(out.departAt)) / DAY_MS));
  while (later(out, days) < nowMs) days++;
  const when = (journey: JourneyOption): { time: string; timeType: 'depart' } => ({
    time: new Date(later(journey, days)).toISOString(),
    timeType: 'depart',
  });
  return { ...searchBehind(booking), ...when(out), back: back && when(back.journey), travellers };
}

/** From when they get there. A car or bike can start it only if it came all the way. */
export function searchBack(booking: Booking, nowMs: number): Search {
  const { journeySnapshot: out, travellers } = booking;
  const { from, to, modes } = searchBehind(booking);
  const cameBy = out.legs.findLast(({ mode }) => mode !== 'walk')?.mode;
  return {
    from: to,
    to: from,
    time: Date.parse(out.arriveAt) > nowMs ? out.arriveAt : null,
    timeType: 'depart',
    back: null,
    modes: modes.filter((mode) => mode === cameBy || (mode !== 'car' && mode !== 'cycle')),
    travellers,
  };
}
