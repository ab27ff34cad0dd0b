import type { LatLon } from '@/lib/domain/geo';

import type { Agency } from '../../../model/schedule';
import type { Feed } from '../feed';
import type { ServiceDays } from '../service-days';

interface OnDemandTrip {
  id: string;
  route: { id: string; name: string; agency: Agency };
  /** An index into the schedule's services. */
  service: number;
}

/** What the GTFS-Flex reader needs from the tables that it shares with timetables. */
export interface OnDemandTables {
  trips: OnDemandTrip[];
  stops: ReadonlyMap<string, LatLon & { name: string; located: boolean }>;
  /** The schedule's index for a `service_id`, such as a booking rule's. */
  serviceIndex(serviceId: string): number | undefined;
}

export function onDemandTables(feed: Feed, serviceDays: ServiceDays): OnDemandTables {
  const trips = [...feed.onDemandTrips].map(({ id, route, service }) => {
    const { operatorId, name, phone } = route.agency;
    const agency = { operatorId, name, phone };
    return { id, route: { id: route.id, name: route.name, agency }, service: serviceDays.indexOf(service) };
  });
  return { trips, stops: feed.stopsById, serviceIndex: (id) => serviceDays.indexOfId(feed, id) };
}
