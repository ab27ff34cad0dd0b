import type { LatLon } from '@/lib/domain/geo';

import type { Agency, Route } from '../../model/schedule';
import type { ImportReport } from '../import-report';
import type { Archive, ReadProgress } from '../zip/archive';

// One feed's records while it is being read. Each `index` is the record's place in the schedule, and is NONE
// until the feeds are merged, or for good if the record is left out.

export interface GtfsOptions {
  /** The coverage area. A trip that calls nowhere in it is dropped, and one that does is kept whole. */
  covers?: (lat: number, lon: number) => boolean;
  /** Keeps what the product skips: flights and taxis as buses, and transfers by some vehicle as walks. */
  allRouteTypes?: boolean;
  /** Whether an operator's tickets are sold here, so that its prices for buying ahead can be had. */
  isSoldAhead?: (operatorId: string) => boolean;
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
  /** Its trips have times, but pick up only those who phone. */
  mustBeBooked: boolean;
  url: string | null;
  networkId: string;
  index: number;
}

export interface FeedStop extends LatLon {
  id: string;
  name: string;
  code: string;
  platform: string;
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

/** The fields of one call in `Run.calls`. Above its `CallRule` bits, `rules` holds an index into `Feed.callDetails`. */
export const Call = { stop: 0, arriveSec: 1, departSec: 2, rules: 3, sequence: 4, size: 5 } as const;
export const RULE_BITS = 8;

/** Each is empty where the row does not say. */
export interface FeedCallDetail {
  headsign: string;
  pickupRuleId: string;
  dropOffRuleId: string;
}

/** The calls that like trips share, timed from the first departure. */
export interface Run {
  calls: Int32Array;
  shapeId: string;
}

/** One row of the schedule's `Trips`, where its fields are described. */
export interface Departure {
  startSec: number;
  service: FeedService;
  headwaySec: number;
  shiftSec: number;
  daysEarlier: number;
}

export function departureAt(startSec: number, service: FeedService, headwaySec = 0): Departure {
  return { startSec, service, headwaySec, shiftSec: 0, daysEarlier: 0 };
}

/** The reasons to skip a trip that are no fault of its feed. */
export const Unwanted = {
  outside: 'trips outside the coverage area',
  otherMode: 'trips by air, taxi or some other means that is not planned',
} as const;

export interface FeedTrip {
  id: string;
  ordinal: number;
  route: FeedRoute;
  service: FeedService;
  headsign: string;
  shortName: string;
  direction: number;
  blockId: string;
  shapeId: string;
  wheelchair: number;
  bikes: number;
  /** Why it is left out of the timetable, as the report says it. */
  skipped: string | null;
  /** What was put right in its times, as the report says it. */
  mended: readonly string[];
  run: Run | null;
  /** None if it is skipped. */
  departures: readonly Departure[];
  /** The days on which it is offered on demand, as departures at 0. */
  onDemand: readonly Departure[];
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
  /** The first says nothing. */
  callDetails: FeedCallDetail[];
  shapes: Map<string, Shape>;
  /** Those with a row of `stop_times.txt` that names a zone or a time window, as GTFS-Flex does. */
  onDemandTrips: Set<FeedTrip>;
  /** Those that go on from, or into, a trip of the service day before. */
  nextDayTrips: Set<FeedTrip>;
  /** The last day for which `feed_info.txt` says that the feed is complete, or `Infinity`. */
  completeUntilDay: number;
  credits: string[];
  hasFares: boolean;
}

export function stopsOf(run: Run, stops: readonly FeedStop[]): FeedStop[] {
  const called: FeedStop[] = [];
  for (let at = 0; at < run.calls.length; at += Call.size) called.push(stops[run.calls[at + Call.stop]]);
  return called;
}
