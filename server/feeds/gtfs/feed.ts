import type { LatLon } from '@/lib/domain/geo';

import type { Agency, Route } from '../../model/schedule';
import type { ImportReport } from '../import-report';
import type { Archive, ReadProgress } from '../zip/archive';

// One feed's records while it is being read. Each `index` is the record's place in the schedule, and is NONE
// until the feeds are merged, or for good if the record is left out.

export interface GtfsOptions {
  /** The coverage area. A trip that calls nowhere in it is dropped, and one that does is kept whole. */
  covers?: (lat: number, lon: number) => boolean;
  /** Keeps metros, ferries and every other route type, which the product otherwise skips. */
  allRouteTypes?: boolean;
  onProgress?: (progress: ReadProgress) => void;
}

export interface Reading {
  feedId: string;
  archive: Archive;
  options: GtfsOptions;
  report: ImportReport;
}

export interface FeedAgency extends Agency {
  id: string;
  timeZone: string;
}

export interface FeedRoute {
  id: string;
  name: string;
  agency: FeedAgency;
  /** Null for a route type that is skipped. */
  kind: Pick<Route, 'mode' | 'vehicle'> | null;
  networkId: string;
  index: number;
}

export interface FeedStop extends LatLon {
  id: string;
  name: string;
  /** Its place in `Feed.stops`, by which runs name it. */
  ordinal: number;
  /** False for an entrance, a node of a pathway or a boarding area. */
  isStopOrStation: boolean;
  located: boolean;
  covered: boolean;
  parent: FeedStop | null;
  zoneId: string;
  wheelchair: number;
  index: number;
}

export interface FeedService {
  weeks: { firstDay: number; lastDay: number; weekdays: number }[];
  /** Whether it runs, by day. */
  exceptions: Map<number, boolean>;
}

/** Of `pickup_type` and `drop_off_type`. Where the traveller has to phone or hail, the stop is still served. */
export const NOT_AVAILABLE = 1;

/** The fields of one call in `Run.calls`. */
export const Call = { stop: 0, arriveSec: 1, departSec: 2, rules: 3, sequence: 4, size: 5 } as const;

/** The calls that like trips share, timed from the first departure. */
export interface Run {
  calls: Int32Array;
  shapeId: string;
}

export interface FeedTrip {
  id: string;
  ordinal: number;
  route: FeedRoute;
  service: FeedService;
  headsign: string;
  blockId: string;
  shapeId: string;
  wheelchair: number;
  bikes: number;
  /** Why it is left out of the timetable, as the report says it. */
  skipped: string | null;
  /** What was put right in its times, as the report says it. */
  mended: string[];
  run: Run | null;
  /** More than one where `frequencies.txt` repeats the trip. */
  startsSec: number[];
  /** Of its first departure. */
  index: number;
}

/** Latitudes and longitudes in turn, in millionths of a degree. */
export type Shape = Int32Array;

export interface Feed {
  id: string;
  agencies: Map<string, FeedAgency>;
  routes: Map<string, FeedRoute>;
  stops: FeedStop[];
  stopsById: Map<string, FeedStop>;
  services: Map<string, FeedService>;
  trips: Map<string, FeedTrip>;
  runs: Run[];
  shapes: Map<string, Shape>;
  /** Those with a row of `stop_times.txt` that names a zone or a time window, as GTFS-Flex does. */
  onDemandTrips: Set<FeedTrip>;
  hasFares: boolean;
}

export function stopsOf(run: Run, stops: readonly FeedStop[]): FeedStop[] {
  const called: FeedStop[] = [];
  for (let at = 0; at < run.calls.length; at += Call.size) called.push(stops[run.calls[at + Call.stop]]);
  return called;
}
