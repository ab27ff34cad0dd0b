import { Region } from '@/lib/domain/region/region';

import type { Schedule } from '../model/schedule';
import { StreetRouter } from '../routing/streets/street-router';
import { TransitRouter } from '../routing/transit/transit-router';
import { Instants } from './options/instants';
import type { PlanningData } from './planning-data';
import { RideFinder } from './ride-finder';
import { Drt } from './services/drt';
import { StopIndex } from './stop-index';

/** One thread's routers and indexes over the shared data. */
export interface OpenNetwork {
  data: PlanningData;
  schedule: Schedule;
  transit: TransitRouter;
  streets: StreetRouter;
  stops: StopIndex;
  region: Region;
  drt: Drt;
  instants: Instants;
  rides: RideFinder;
}

export function openNetwork(data: PlanningData): OpenNetwork {
  const { schedule } = data.timetable;
  return {
    data,
    schedule,
    transit: new TransitRouter(data.timetable),
    streets: new StreetRouter(data.streets),
    stops: new StopIndex(data.timetable),
    region: new Region(data.boundaries),
    drt: new Drt(data.flex, schedule),
    instants: new Instants(schedule.timeZone),
    rides: new RideFinder(schedule),
  };
}
