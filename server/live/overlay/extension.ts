import type { Calls, Schedule } from '../../model/schedule';
import type { Timetable } from '../../routing/transit/timetable/timetable';

/** A timetable with added trips, less the names and stops that every thread has already. */
export interface Extension extends Pick<Schedule, 'trips' | 'services'> {
  calls: Omit<Calls, 'details'>;
  arranged: Omit<Timetable, 'schedule'>;
}

export function extensionOf(base: Schedule, { schedule, ...arranged }: Timetable): Extension {
  const { trips, services } = schedule;
  const { details: _, ...calls } = schedule.calls;
  const names = {
    id: trips.id.slice(base.trips.count),
    shortName: trips.shortName.slice(base.trips.count),
    headsigns: trips.headsigns.slice(base.trips.headsigns.length),
  };
  return { arranged, services, calls, trips: { ...trips, ...names } };
}

export function extendedBy(base: Schedule, { arranged, services, calls, trips }: Extension): Timetable {
  const names = {
    id: base.trips.id.concat(trips.id),
    shortName: base.trips.shortName.concat(trips.shortName),
    headsigns: base.trips.headsigns.concat(trips.headsigns),
  };
  const schedule = {
    ...base,
    services,
    calls: { ...calls, details: base.calls.details },
    trips: { ...trips, ...names },
  };
  return { ...arranged, schedule };
}
