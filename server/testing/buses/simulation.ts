import { readFileSync } from 'node:fs';

import { TZDate } from '@date-fns/tz';
import { strFromU8, unzipSync } from 'fflate';
import bindings from 'gtfs-realtime-bindings';

import { readGtfs } from '../../feeds/gtfs/read-gtfs';
import { LiveFeeds } from '../../live/live-feeds';
import { NO_DATA, runKey } from '../../model/live';
import { dayOfDate } from '../../model/schedule';
import { SettableClock } from '../settable-clock';
import { type Bus, busesFor, type Drive, type Fix, fixOf, truthOf } from './driving';
import { type Files, type Journey, journeysOn, type Plane } from './journeys';

/** How the feed names a bus's trip: by its id, in GTFS-Realtime; or in SIRI, with or without its start. */
export type Naming = 'trip id' | 'start time' | 'line and destination';

interface Report extends Fix {
  bus: Bus;
  /** Seconds into the day. */
  time: number;
}

export interface Tally {
  /** A bus is judged at each poll at which it has a journey still to finish. */
  judged: number;
  within90: number;
  off: number;
  unanswered: number;
  /** Times that a trip was given the position of a bus that was neither on it nor signed on to it. */
  wrongTrip: number;
}

export function filesOf(zipPath: string): Files {
  return Object.fromEntries(
    Object.entries(unzipSync(readFileSync(zipPath))).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
}

export function messageOf(
  reports: readonly Report[],
  naming: Naming,
  plane: Plane,
  dayStart: number,
  now: number,
): Uint8Array {
  if (naming === 'trip id') {
    const entity = reports.map(({ bus, time, point, bearing, drive }) => {
      const { lat, lon } = plane.degrees(point);
      const position = { latitude: lat, longitude: lon, bearing };
      return {
        id: bus.id,
        vehicle: { trip: { tripId: drive.journey.id }, vehicle: { id: bus.id }, position, timestamp: dayStart + time },
      };
    });
    return bindings.transit_realtime.FeedMessage.encode({
      header: { gtfsRealtimeVersion: '2.0', timestamp: dayStart + now },
      entity,
    }).finish();
  }
  const iso = (time: number): string => new Date(1000 * (dayStart + time)).toISOString();
  const tags = (values: Record<string, string | number | null>): string =>
    Object.entries(values)
      .map(([name, value]) => (value === null ? '' : `<${name}>${value}</${name}>`))
      .join('');
  const activities = reports.map(({ bus, time, point, bearing, drive: { journey } }) => {
    const { lat, lon } = plane.degrees(point);
    const isTimed = naming === 'start time';
    const MonitoredVehicleJourney = tags({
      LineRef: journey.routeId,
      PublishedLineName: journey.line,
      OperatorRef: journey.operator,
      OriginRef: isTimed ? journey.calls[0].stopId : null,
      DestinationRef: journey.calls[journey.calls.length - 1].stopId,
      OriginAimedDepartureTime: isTimed ? iso(journey.calls[0].depart) : null,
      VehicleLocation: tags({ Longitude: lon, Latitude: lat }),
      Bearing: bearing,
      VehicleRef: bus.id,
    });
    return tags({
      VehicleActivity: tags({
        RecordedAtTime: iso(time),
        ItemIdentifier: `${bus.id}-${time}`,
        ValidUntilTime: iso(now + 300),
        MonitoredVehicleJourney,
      }),
    });
  });
  const delivery = tags({ ResponseTimestamp: iso(now), VehicleMonitoringDelivery: activities.join('') });
  return Buffer.from(
    `<Siri xmlns="http://www.siri.org.uk/siri" version="2.0">${tags({ ServiceDelivery: delivery })}</Siri>`,
  );
}

/** Each bus's latest fix, which is up to 25 seconds old. */
export function reportsAt(buses: readonly Bus[], now: number, random: () => number): Report[] {
  return buses.flatMap((bus) => {
    const time = now - Math.floor(25 * random());
    const fix = fixOf(bus, time, random);
    return fix ? { ...fix, bus, time } : [];
  });
}

export function dayStartOf(date: string, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, 12, 0, timeZone).getTime() / 1000 - 12 * 3600;
}

interface Trial {
  naming: Naming;
  /** Seconds into the day. The server starts cold, with buses already on the road. */
  from: number;
  polls: number;
  random: () => number;
}

/** Buses drive a feed's trips along its shapes, whether or not the server is given those. */
export async function simulationOf(
  files: Files,
  date: string,
  { withShapes = true } = {},
): Promise<(trial: Trial) => Promise<Tally>> {
  const { journeys, plane } = journeysOn(files, date);
  const { 'shapes.txt': _, ...shapeless } = files;
  const { schedule } = await readGtfs([{ id: 'simulated', files: withShapes ? files : shapeless }]);
  const { trips, routes, agencies, calls, stops } = schedule;
  const tripOf = new Map(trips.id.map((id, trip) => [id, trip]));
  // A feed may list one journey twice.
  const likenessOf = (journey: Journey): string =>
    journey.calls.map(({ stopId, depart }) => `${stopId} ${depart}`).join();
  const likenesses = new Map(journeys.map((journey) => [journey.id, likenessOf(journey)]));
  const dayStart = dayStartOf(date, schedule.timeZone);

  return async ({ naming, from, polls, random }) => {
    const buses = busesFor(
      [...new Map(journeys.map((journey) => [likenesses.get(journey.id), journey])).values()],
      random,
    );
    const clock = new SettableClock(new Date(1000 * (dayStart + from)));
    let message: Uint8Array;
    const source = {
      feedId: 'simulated',
      format: naming === 'trip id' ? undefined : ('siri' as const),
      read: () => Promise.resolve(message),
    };
    const feeds = new LiveFeeds({
      schedule,
      sources: [source],
      clock,
      log: { info: () => undefined, warn: () => undefined },
    });
    const tally: Tally = { judged: 0, within90: 0, off: 0, unanswered: 0, wrongTrip: 0 };
    const sent = new Map<string, Drive[]>();

    for (let now = from; now < from + 30 * polls; now += 30, clock.advance(30_000)) {
      const reports = reportsAt(buses, now, random);
      for (const { point, drive, driven } of reports)
        sent.set(Object.values(plane.degrees(point)).join(), [drive, driven]);
      message = messageOf(reports, naming, plane, dayStart, now);
      await feeds.poll();

      for (const { drive, time } of reports) {
        const truth = truthOf(drive, time);
        if (!truth) continue;
        const run = feeds.runs().get(runKey(tripOf.get(drive.journey.id)!, dayOfDate(date)));
        const delays = truth.event === 'arrive' ? run?.arriveDelaySec : run?.departDelaySec;
        // A bus that is just short of a stop may be taken to be just past it.
        const answer = [delays?.[truth.call], run?.arriveDelaySec[truth.call + 1]].find(
          (sec) => sec !== undefined && sec !== NO_DATA,
        );
        tally.judged++;
        tally[answer === undefined ? 'unanswered' : Math.abs(answer - truth.delaySec) <= 90 ? 'within90' : 'off']++;
      }
      for (const { trip } of feeds.runs().values()) {
        const vehicle = feeds.vehicle({
          tripId: trips.id[trip],
          operatorId: agencies[routes[trips.route[trip]].agency].operatorId,
          serviceDate: date,
          stopId: stops.id[calls.stop[trips.firstCall[trip]]],
          departAt: new Date(1000 * (dayStart + trips.startSec[trip])).toISOString(),
        });
        const worked = vehicle && sent.get(`${vehicle.lat},${vehicle.lon}`);
        if (worked?.every(({ journey }) => likenesses.get(journey.id) !== likenesses.get(trips.id[trip])))
          tally.wrongTrip++;
      }
    }
    return tally;
  };
}
