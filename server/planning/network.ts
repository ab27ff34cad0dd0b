import { Region } from '@/lib/domain/region/region';

import type { Fares } from '../model/fares';
import type { Schedule } from '../model/schedule';
import { StreetRouter } from '../routing/streets/street-router';
import type { Timetable } from '../routing/transit/timetable/timetable';
import { TransitRouter } from '../routing/transit/transit-router';
import { BookingDeadlines } from './booking-deadlines';
import { DrtTimetable } from './modes/drt-timetable';
import { Parking } from './modes/parking';
import { Instants } from './options/instants';
import type { PlanningData } from './planning-data';
import { RideFinder } from './ride-finder';
import { StopIndex } from './stop-index';
import { Depots } from './streets/depots';
import { Walkers } from './streets/walker';

/** One thread's routers and indexes over the shared data. */
export interface OpenNetwork {
  data: PlanningData;
  schedule: Schedule;
  fares: Fares;
  transit: TransitRouter;
  streets: StreetRouter;
  stops: StopIndex;
  depots: Depots;
  walkers: Walkers;
  region: Region;
  drt: DrtTimetable;
  parking: Parking;
  instants: Instants;
  rides: RideFinder;
  deadlines: BookingDeadlines;
}

/** The parts that depend on which trips there are. Live data can add some, though never a stop or a route. */
function overTimetable(
  data: PlanningData,
  region: Region,
): Pick<OpenNetwork, 'data' | 'schedule' | 'fares' | 'transit' | 'stops' | 'rides' | 'deadlines'> {
  const { timetable } = data;
  return {
    data,
    schedule: timetable.schedule,
    fares: data.fares,
    transit: new TransitRouter(timetable),
    stops: new StopIndex(timetable, region),
    rides: new RideFinder(timetable.schedule),
    deadlines: new BookingDeadlines(timetable.schedule),
  };
}

export function withTimetable(network: OpenNetwork, timetable: Timetable): OpenNetwork {
  // What is worked out from the fares and the trips together is kept by the identity of the fares.
  const fares = { ...network.data.fares };
  return { ...network, ...overTimetable({ ...network.data, timetable, fares }, network.region) };
}

export function openNetwork(data: PlanningData): OpenNetwork {
  const { schedule } = data.timetable;
  const streets = new StreetRouter(data.streets);
  const region = new Region(data.boundaries);
  return {
    ...overTimetable(data, region),
    streets,
    depots: new Depots(streets, data.stopSites),
    walkers: new Walkers(data),
    region,
    drt: new DrtTimetable(data.flex, schedule),
    parking: new Parking(data.services, schedule.timeZone),
    instants: new Instants(schedule.timeZone),
  };
}
