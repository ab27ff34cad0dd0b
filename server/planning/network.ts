import { Region } from '@/lib/domain/region/region';

import type { Schedule } from '../model/schedule';
import { StreetRouter } from '../routing/streets/street-router';
import { TransitRouter } from '../routing/transit/transit-router';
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
}

export function openNetwork(data: PlanningData): OpenNetwork {
  const { schedule } = data.timetable;
  const streets = new StreetRouter(data.streets);
  const region = new Region(data.boundaries);
  return {
    data,
    schedule,
    transit: new TransitRouter(data.timetable),
    streets,
    stops: new StopIndex(data.timetable, region),
    depots: new Depots(streets, data.stopSites),
    walkers: new Walkers(data),
    region,
    drt: new DrtTimetable(data.flex, schedule),
    parking: new Parking(data.services, schedule.timeZone),
    instants: new Instants(schedule.timeZone),
    rides: new RideFinder(schedule),
  };
}
