import type { Boundaries } from '@/lib/domain/region/boundaries';

import type { Fares } from '../model/fares';
import type { FlexFeed } from '../model/flex';
import type { Schedule } from '../model/schedule';
import type { ServiceSettings } from '../model/services';
import { buildFootpaths, type StopFootpaths } from '../routing/streets/footpaths';
import type { Sites } from '../routing/streets/sites';
import type { StreetData } from '../routing/streets/street-data';
import { StreetRouter } from '../routing/streets/street-router';
import { buildTimetable } from '../routing/transit/timetable/build-timetable';
import type { Timetable } from '../routing/transit/timetable/timetable';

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
  footpaths: Record<'walk' | 'step_free', StopFootpaths>;
}

export function buildPlanningData({ schedule, ...parts }: PlanningParts): PlanningData {
  const router = new StreetRouter(parts.streets);
  const stopSites = router.link(schedule.stops);
  const walk = buildFootpaths(router, stopSites, 'walk');
  const footpaths = { walk, step_free: parts.streets.graph ? buildFootpaths(router, stopSites, 'step_free') : walk };
  return { ...parts, stopSites, footpaths, timetable: buildTimetable(schedule, walk) };
}
