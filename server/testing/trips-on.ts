import { dayOfDate, runsOn, type Schedule } from '../model/schedule';

const clock = (seconds: number): string =>
  new Date(seconds * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^\d\d/, String(Math.floor(seconds / 3600)))
    .replace(/:00$/, '');

/** The trips that run on a date, each as its stops and departures. */
export function tripsOn({ trips, calls, stops, services }: Schedule, date = '2027-06-01'): string[] {
  return trips.id.flatMap((_, trip) => {
    if (!runsOn(services, trips.service[trip], dayOfDate(date))) return [];
    const own = Array.from({ length: trips.callCount[trip] }, (_, position) => trips.firstCall[trip] + position);
    return own
      .map((call) => `${stops.name[calls.stop[call]]} ${clock(trips.startSec[trip] + calls.departSec[call])}`)
      .join(' ');
  });
}
