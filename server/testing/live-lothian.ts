import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import type { Leg } from '@/lib/domain/journey/journey';
import { realData } from './real-data';
import type { TestServer } from './test-server';

const { FeedMessage, TripDescriptor } = bindings.transit_realtime;

export interface Lothian {
  /** For the `NETWORK` setting. */
  networkFile: string;
  /** Publishes a delay in minutes, or a cancellation, and has the server read it. */
  announce(server: TestServer, ride: Leg, news: number | 'cancelled'): Promise<void>;
  close(): Promise<void>;
}

function updateOf({ tripId, serviceDate, stops }: Leg, news: number | 'cancelled'): transit_realtime.ITripUpdate {
  const trip = { tripId, startDate: serviceDate?.replaceAll('-', '') };
  if (news === 'cancelled')
    return { trip: { ...trip, scheduleRelationship: TripDescriptor.ScheduleRelationship.CANCELED } };
  const late = { delay: news * 60 };
  return { trip, stopTimeUpdate: [{ stopId: stops[0].stopId, arrival: late, departure: late }] };
}

/** Lothian's timetable with its streets, postcodes and precise boundaries, and a GTFS-Realtime source on loopback. */
export async function startLothian(): Promise<Lothian> {
  const updates = new Map<string | null, transit_realtime.ITripUpdate>();
  let timestamp = 0;
  const source = createServer((_, response) => {
    const entity = [...updates.values()].map((tripUpdate, index) => ({ id: String(index), tripUpdate }));
    response.end(FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity }).finish());
  });
  await new Promise<void>((ready) => source.listen(0, '127.0.0.1', ready));

  const folder = await mkdtemp(join(tmpdir(), 'forthway-lothian-'));
  const networkFile = join(folder, 'network.json');
  const realtime = [`http://127.0.0.1:${(source.address() as AddressInfo).port}/trip-updates.pb`];
  const network = {
    timetables: [{ id: 'lothian', gtfs: realData('gtfs/lothian.zip'), realtime }],
    streets: realData('osm/edinburgh-centre.osm.pbf'),
    region: realData('region/councils-precise.geojson'),
    postcodes: realData('region/postcodes.csv'),
    standIns: true,
  };
  await writeFile(networkFile, JSON.stringify(network));

  return {
    networkFile,
    async announce(server, ride, news) {
      updates.set(ride.tripId, updateOf(ride, news));
      timestamp = Math.floor(server.clock.now().getTime() / 1000);
      await server.network.live.poll();
    },
    async close() {
      source.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
