import type { Boundaries } from '@/lib/domain/region-boundaries';

import { buildFootpaths } from '../routing/streets/footpaths';
import type { Sites } from '../routing/streets/sites';
import type { StreetData } from '../routing/streets/street-data';
import { StreetRouter } from '../routing/streets/street-router';
import { buildTimetable } from '../routing/transit/build-timetable';
import type { Schedule } from '../routing/transit/schedule';
import type { Timetable } from '../routing/transit/timetable';
import type { Fares } from './fares/fares';
import type { FlexFeed } from './services/drt-service';
import type { ServiceSettings } from './services/settings';

export interface PlanningParts {
  schedule: Schedule;
  fares: Fares;
  flex: FlexFeed[];
  streets: StreetData;
  boundaries: Boundaries;
  services: ServiceSettings;
}

/** Plain data, built once at import: it can be cached on disk and shared between threads. */
export interface PlanningData extends Omit<PlanningParts, 'schedule'> {
  timetable: Timetable;
  /** Every stop, joined to the streets. */
  stopSites: Sites;
}

export function buildPlanningData({ schedule, ...parts }: PlanningParts): PlanningData {
  const router = new StreetRouter(parts.streets);
  const stopSites = router.link(schedule.stops);
  return { ...parts, stopSites, timetable: buildTimetable(schedule, buildFootpaths(router, stopSites)) };
}
