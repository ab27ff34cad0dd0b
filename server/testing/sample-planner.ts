import type { LatLon } from '@/lib/domain/geo';
import { DAY_MS } from '@/lib/domain/instant';
import type { UnsignedOption } from '@/lib/domain/journey/journey';
import { ONE_ADULT } from '@/lib/domain/journey/party';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import { type Mode, MODES } from '@/lib/domain/mode';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';

import { runningClock } from '../clock';
import { GbfsFeed } from '../feeds/gbfs/gbfs-feed';
import { type GtfsSource, readGtfs } from '../feeds/gtfs/read-gtfs';
import { BUNDLED_GEOGRAPHY } from '../feeds/land/bundled-geography';
import type { HireData } from '../model/hire';
import { NO_LIVE_RUNS } from '../model/live';
import { type ServiceSettings, serviceSettingsSchema } from '../model/services';
import type { Geography } from '../model/streets/geography';
import { readStreets } from '../network/read-streets';
import { Planner } from '../planning/planner';
import { buildPlanningData, type PlanningData } from '../planning/planning-data';
import type { PlanningContext } from '../planning/request';
import type { StreetGraph } from '../routing/streets/graph/street-graph';
import { buildStreetData } from '../routing/streets/street-data';
import { SampleHireFeeds } from '../sample/hire-feeds';
import { sampleOnDemand } from '../sample/on-demand-feed';
import { SAMPLE_SERVICES } from '../sample/services';
import { sampleTimetables } from '../sample/timetable-feed';
import { realData } from './real-data';

export interface TestPlanner {
  planner: Planner;
  data: PlanningData;
  /** No live delays, every operator connected, and hire counts that never go stale. */
  context(now: string | number): PlanningContext;
  /** Asks a day ahead, with every mode and one adult, unless told otherwise. */
  search(
    from: LatLon,
    to: LatLon,
    time: string,
    query?: Partial<JourneyQuery>,
    context?: Partial<PlanningContext>,
  ): UnsignedOption[];
}

interface Parts {
  services?: ServiceSettings;
  /** Without one, everywhere is land. */
  geography?: Geography;
  graph?: StreetGraph;
  hire?: HireData;
}

export async function plannerOf(
  sources: GtfsSource[],
  { services, geography, graph, hire = [] }: Parts = {},
): Promise<TestPlanner> {
  const { schedule, fares, flex } = await readGtfs(sources);
  const data = buildPlanningData({
    schedule,
    fares,
    flex,
    streets: buildStreetData(geography ?? null, graph ?? null),
    boundaries: BUNDLED_BOUNDARIES,
    services: services ?? serviceSettingsSchema.parse({}),
  });
  const planner = new Planner(data);
  const fleets = hire.map((fleet) => ({ ...fleet, staleAt: Infinity }));
  const context = (now: string | number): PlanningContext => ({
    now: new Date(now).getTime(),
    live: NO_LIVE_RUNS,
    hire: fleets,
    connected: 'all',
  });
  return {
    planner,
    data,
    context,
    search: (from, to, time, query, given) =>
      planner.search(
        { from, to, time, timeType: 'depart', modes: [...MODES], party: ONE_ADULT, ...query },
        { ...context(Date.parse(time) - DAY_MS), ...given },
      ),
  };
}

export function sampleHire(feeds = new SampleHireFeeds(runningClock())): Promise<HireData> {
  return Promise.all(
    SAMPLE_SERVICES.hire.map((scheme) => new GbfsFeed(scheme, (location) => feeds.load(location)).read(0)),
  );
}

/** The sample's taxis, DRT, bikes and club cars, over its own timetables or others. */
export async function samplePlanner(timetables = sampleTimetables(), graph?: StreetGraph): Promise<TestPlanner> {
  return plannerOf([timetables, sampleOnDemand()], {
    services: SAMPLE_SERVICES,
    geography: BUNDLED_GEOGRAPHY,
    graph,
    hire: await sampleHire(),
  });
}

let lothian: Promise<TestPlanner> | undefined;

/** Lothian's timetable with central Edinburgh's streets, read once for all the tests of a process. */
export function lothianPlanner(): Promise<TestPlanner> {
  return (lothian ??= readStreets(realData('osm/edinburgh-centre.osm.pbf')).then(({ graph }) =>
    samplePlanner({ id: 'lothian', path: realData('gtfs/lothian.zip') }, graph),
  ));
}

/** The vehicles of an option in order, such as `taxi rail bus`. A walk all the way is `walk`. */
export function modesOf({ legs }: UnsignedOption): string {
  return legs.flatMap((leg): Mode[] => (leg.mode === 'walk' ? [] : [leg.mode])).join(' ') || 'walk';
}

/** An option on one line, such as `10:00 X62 Galashiels 67 11:05`: its lines or modes, and where they change. */
export function told({ legs, departAt, arriveAt }: UnsignedOption): string {
  const vehicles = legs.filter((leg) => leg.mode !== 'walk');
  const parts = vehicles.flatMap((leg, i) => [...(i > 0 ? [leg.fromName] : []), leg.tripId ? leg.line : leg.mode]);
  return [departAt.slice(11, 16), parts.join(' ') || 'walk', arriveAt.slice(11, 16)].join(' ');
}

/** The options as the app folds them: one list of departures for each card. */
export function cardsOf(options: readonly UnsignedOption[]): UnsignedOption[][] {
  const wayIds = new Set(options.map(({ wayId }) => wayId));
  return [...wayIds].map((wayId) => options.filter((option) => option.wayId === wayId));
}
