import { type Agency, NONE, type Route, type Schedule, type Stops, type Trips } from '../../../model/schedule';
import {
  Call,
  type Departure,
  type Feed,
  type FeedRoute,
  type FeedStop,
  type FeedTrip,
  type Run,
  stopsOf,
} from '../feed';
import type { ServiceDays } from '../service-days';
import { mergeCalls } from './merge-calls';

export type MergedFeeds = Omit<Schedule, 'feeds' | 'services' | 'transfers'>;

/** Lays the feeds' records out as columns, and gives each record that is kept its `index`. */
export function mergeFeeds(feeds: readonly Feed[], timeZone: string, serviceDays: ServiceDays): MergedFeeds {
  const stops = mergeStops(feeds);
  const { calls, shapes, firstCalls } = mergeCalls(feeds);
  const { agencies, routes } = mergeRoutes(feeds);
  const trips = mergeTrips(feeds, firstCalls, serviceDays);
  const feedIds = feeds.map((feed) => feed.id);
  return { timeZone, feedIds, agencies, routes, stops, trips, calls, shapes };
}

function mergeStops(feeds: readonly Feed[]): Stops {
  const kept: FeedStop[] = [];
  const feedOfStop: number[] = [];
  feeds.forEach((feed, feedIndex) => {
    const wanted = new Set(feed.stops.filter((stop) => stop.isStopOrStation && stop.covered));
    if (wanted.size < feed.stops.length) {
      for (const run of feed.runs) for (const stop of stopsOf(run, feed.stops)) wanted.add(stop);
    }
    for (const { parent } of wanted) if (parent) wanted.add(parent);
    for (const stop of feed.stops) {
      if (!wanted.has(stop)) continue;
      stop.index = kept.push(stop) - 1;
      feedOfStop.push(feedIndex);
    }
  });
  return {
    count: kept.length,
    feed: Uint16Array.from(feedOfStop),
    id: kept.map((stop) => stop.id),
    name: kept.map((stop) => stop.name),
    code: kept.map((stop) => stop.code),
    platform: kept.map((stop) => stop.platform),
    lat: new Float64Array(kept.map((stop) => stop.lat)),
    lon: new Float64Array(kept.map((stop) => stop.lon)),
    located: new Uint8Array(kept.map((stop) => Number(stop.located))),
    parent: new Int32Array(kept.map((stop) => stop.parent?.index ?? NONE)),
    wheelchair: new Uint8Array(kept.map((stop) => stop.wheelchair)),
  };
}

/** A route is left out if none of its trips is kept. One that has none at all stays, for the trips that live data adds. */
function mergeRoutes(feeds: readonly Feed[]): { agencies: Agency[]; routes: Route[] } {
  const all = feeds.flatMap((feed) => [...feed.agencies.values()]);
  const agencyIndexes = new Map(all.map((agency, index) => [agency, index]));
  const routes: Route[] = [];
  feeds.forEach(({ trips, routes: listed }, feed) => {
    const [kept, spare] = [new Set<FeedRoute>(), new Set(listed.values())];
    for (const { route, run } of trips.values()) {
      spare.delete(route);
      if (run !== null) kept.add(route);
    }
    for (const route of [...kept, ...spare]) {
      if (route.kind === null) continue;
      const agency = agencyIndexes.get(route.agency) ?? NONE;
      route.index = routes.push({ feed, id: route.id, agency, name: route.name, url: route.url, ...route.kind }) - 1;
    }
  });
  const agencies = all.map(({ operatorId, name, phone, url, nationalCode }) => ({
    operatorId,
    name,
    phone,
    url,
    nationalCode,
  }));
  return { agencies, routes };
}

function mergeTrips(feeds: readonly Feed[], firstCalls: ReadonlyMap<Run, number>, serviceDays: ServiceDays): Trips {
  let count = 0;
  for (const feed of feeds) for (const trip of feed.trips.values()) count += trip.departures.length;
  const trips: Omit<Trips, 'headsigns'> = {
    count,
    id: [],
    route: new Int32Array(count),
    service: new Int32Array(count),
    startSec: new Int32Array(count),
    shiftSec: new Int32Array(count),
    daysEarlier: new Uint8Array(count),
    headwaySec: new Int32Array(count),
    firstCall: new Int32Array(count),
    callCount: new Int32Array(count),
    headsign: new Int32Array(count),
    shortName: [],
    direction: new Int8Array(count),
    block: new Int32Array(count),
    wheelchair: new Uint8Array(count),
    bikes: new Uint8Array(count),
    sameAs: new Int32Array(count).fill(NONE),
  };
  const headsigns = new Map<string, number>();
  const blocks = new Map<string, number>();
  const add = (trip: FeedTrip, run: Run, block: number, departure: Departure): void => {
    const index = trips.id.push(trip.id) - 1;
    trips.route[index] = trip.route.index;
    trips.service[index] = serviceDays.indexOf(departure.service);
    trips.startSec[index] = departure.startSec;
    trips.shiftSec[index] = departure.shiftSec;
    trips.daysEarlier[index] = departure.daysEarlier;
    trips.headwaySec[index] = departure.headwaySec;
    trips.firstCall[index] = firstCalls.get(run) ?? NONE;
    trips.callCount[index] = run.calls.length / Call.size;
    trips.headsign[index] = trip.headsign === '' ? NONE : numberOf(headsigns, trip.headsign);
    trips.shortName.push(trip.shortName);
    trips.direction[index] = trip.direction;
    trips.block[index] = block;
    trips.wheelchair[index] = trip.wheelchair;
    trips.bikes[index] = trip.bikes;
  };
  for (const feed of feeds) {
    feed.trips.forEach((trip) => {
      const { run, departures, blockId } = trip;
      if (run === null || departures.length === 0) return;
      // The departures of a repeated trip are not all one vehicle's.
      const isInBlock = blockId !== '' && !isRepeated(trip);
      const block = isInBlock ? numberOf(blocks, `${trip.route.agency.operatorId} ${blockId}`) : NONE;
      trip.index = trips.id.length;
      for (let at = 0; at < departures.length; at++) add(trip, run, block, departures[at]);
    });
  }
  return { ...trips, headsigns: [...headsigns.keys()] };
}

function isRepeated({ departures }: FeedTrip): boolean {
  const [first] = departures;
  return departures.some(({ startSec, shiftSec }) => startSec - shiftSec !== first.startSec - first.shiftSec);
}

/** Numbers keys in the order in which they are first met. */
function numberOf<Key>(numbers: Map<Key, number>, key: Key): number {
  if (!numbers.has(key)) numbers.set(key, numbers.size);
  return numbers.get(key) ?? NONE;
}
