import type { LatLon } from '@/lib/domain/geo';

import type { Agency } from '../../../model/schedule';
import type { Feed } from '../feed';
import type { ServiceDays } from '../service-days';

interface OnDemandTrip {
  id: string;
  route: { id: string; name: string; agency: Agency };
  /** Indexes into the schedule's services, each with how far the trip's times move on its days. */
  services: { service: number; shiftSec: number }[];
}

/** What the GTFS-Flex reader needs from the tables that it shares with timetables. */
export interface OnDemandTables {
  trips: OnDemandTrip[];
  timetabledTripCount: number;
  stops: ReadonlyMap<string, LatLon & { name: string; located: boolean }>;
  /** The schedule's index for a `service_id`, such as a booking rule's. */
  serviceIndex(serviceId: string): number | undefined;
}

export function onDemandTables(feed: Feed, serviceDays: ServiceDays): OnDemandTables {
  const trips = [...feed.onDemandTrips].map(({ id, route, onDemand }) => {
    const services = onDemand.map(({ service, shiftSec }) => ({ service: serviceDays.indexOf(service), shiftSec }));
    return { id, route, services };
  });
  return {
    trips,
    timetabledTripCount: feed.trips.size - trips.length,
    stops: feed.stopsById,
    serviceIndex: (id) => serviceDays.indexOfId(feed, id),
  };
}
