import { readFileSync } from 'node:fs';

import { gzipSync, zipSync } from 'fflate';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { realtimeUpdateSchema } from '@/lib/domain/journey/realtime';

import { Alert, FeedMessage, TripDescriptor, TripUpdate } from '../feeds/gtfs-realtime/message';
import { readGtfs } from '../feeds/gtfs/read-gtfs';
import { createApi } from '../http/api';
import { runKey } from '../model/live';
import { serveOnLoopback } from '../testing/loopback-server';
import { encode, type Entity, liveOn } from '../testing/live';
import { realData, withoutRealData } from '../testing/real-data';
import { SettableClock } from '../testing/settable-clock';
import { TextRouter } from '../testing/text-router';
import { gtfsOf } from '../testing/timetable-text';
import { LiveFeeds } from './live-feeds';
import { liveSourceAt } from './live-source';
import { registerRealtimeRoutes } from './realtime-routes';

const { CANCELED, DELETED, DUPLICATED, UNSCHEDULED } = TripDescriptor.ScheduleRelationship;
const { SKIPPED, NO_DATA } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

const BUS = '1  A 10:00  B 10:10  C 10:20  D 10:30';
const TRIP = { tripId: '1-1' };

function late(delay: number, trip: transit_realtime.ITripDescriptor = TRIP, stopId = 'A'): Entity {
  return { tripUpdate: { trip, stopTimeUpdate: [{ stopId, departure: { delay } }] } };
}

describe('delays', () => {
  it('carry past a skipped stop, where nobody boards or alights', async () => {
    const live = await liveOn(BUS, '09:55');
    const stopTimeUpdate = [
      { stopId: 'A', departure: { delay: 180 } },
      { stopId: 'B', scheduleRelationship: SKIPPED },
    ];
    await live.publish({ tripUpdate: { trip: TRIP, stopTimeUpdate } });
    expect(live.delays()).toEqual(['A 180', 'B skipped', 'C 180', 'D 180']);
    expect([...live.plan('B', 'C'), ...live.plan('A', 'B')]).toEqual([]);
    expect(live.plan('A', 'C')).toEqual(['A 10:03 ~ 1 ~ C 10:23']);
    expect(live.plan('A', 'C', '10:22', { timeType: 'arrive' })).toEqual([]);
    expect(live.network.journeys('A', 'C', '09:55', { live: live.feeds.runs() })[0].rides()).toMatchObject([
      { departAt: live.network.instant('10:00'), departDelaySec: 180, arriveDelaySec: 180 },
    ]);
  });

  it('are unknown before the first report, and after the feed says that it has none', async () => {
    const live = await liveOn(BUS, '10:05');
    const stopTimeUpdate = [
      { stopId: 'B', arrival: { delay: 0 } },
      { stopId: 'D', scheduleRelationship: NO_DATA },
    ];
    await live.publish({ tripUpdate: { trip: TRIP, stopTimeUpdate } });
    expect(live.delays()).toEqual(['B 0', 'C 0']);
  });

  it('come from a time before a delay, and from the trip where a stop has neither', async () => {
    const live = await liveOn(BUS, '09:55');
    const stopTimeUpdate = [
      { stopId: 'B', arrival: { uncertainty: 30 } },
      { stopId: 'C', arrival: { delay: 60, time: live.network.instant('10:24') } },
      { stopId: 'D', arrival: { time: live.network.instant('10:30') * 1000 } },
    ];
    await live.publish({ tripUpdate: { trip: TRIP, delay: 120, stopTimeUpdate } });
    expect(live.delays()).toEqual(['A 120', 'B 120', 'C 240', 'D 240']);
  });

  it('belong to the right call of a loop, and trust a stop id over a stray sequence number', async () => {
    const live = await liveOn('1  A 10:00  B 10:05  C 10:15  B 10:25  D 10:30', '09:55');
    await live.publish({
      tripUpdate: { trip: TRIP, stopTimeUpdate: [{ stopId: 'B', stopSequence: 4, departure: { delay: 60 } }] },
    });
    expect(live.delays()).toEqual(['B 60', 'D 60']);
    await live.publish({
      tripUpdate: { trip: TRIP, stopTimeUpdate: [{ stopId: 'C', stopSequence: 2, departure: { delay: 60 } }] },
    });
    expect(live.delays()).toEqual(['C 60', 'B 60', 'D 60']);
  });

  it.each([
    ['B 10:13, C 10:16', ['B 480 180', 'C 180 180', 'D 180 180']],
    ['B 10:13', ['B 480 480', 'C 480 480', 'D 480 480']],
    ['B 10:03', ['B -120 0', 'C 0 0', 'D 0 0']],
    ['A 10:12, D 10:21', ['A 720 720', 'B 420 120', 'C 60 60', 'D 60 60']],
  ])('from the arrivals %s never override the times of the feed', async (arrivals, expected) => {
    const live = await liveOn('1  A 10:00  B 10:05-10:10  C 10:13  D 10:20', '09:55');
    const stopTimeUpdate = arrivals.split(', ').map((arrival) => {
      const [stopId, time] = arrival.split(' ');
      return { stopId, arrival: { time: live.network.instant(time) } };
    });
    await live.publish({ tripUpdate: { trip: TRIP, stopTimeUpdate } });
    expect(live.feeds.updates(['1-1']).map((row) => `${row.stopId} ${row.arrivalDelaySec} ${row.delaySec}`)).toEqual(
      expected,
    );
  });

  it.each([
    ['its station', { stopId: 'Station' }, undefined],
    ['its code', { stopId: 'glp' }, undefined],
    ['its id, with spaces and in another case', { stopId: ' b ' }, undefined],
    ['a stop that the timetable lacks, and its number', { stopId: 'new', stopSequence: 2 }, undefined],
    ['another platform', { stopId: 'B2' }, '2'],
    [
      'its number, with another platform assigned',
      { stopSequence: 2, stopTimeProperties: { assignedStopId: 'B2' } },
      '2',
    ],
  ])('reach a call that is named by %s', async (_, call, platform) => {
    const stops = `stop_id,stop_name,stop_code,platform_code,stop_lat,stop_lon,location_type,parent_station
      A,A,,,55.6,-3.3,0,\nB,B,GLP,1,55.6,-3.2,0,Station\nB2,B,GLP,2,55.6,-3.2,0,Station\nStation,B,,,55.6,-3.2,1,\nC,C,,,55.6,-3.1,0,`;
    const live = await liveOn('1  A 10:00  B 10:10  C 10:20', '09:55', { files: { 'stops.txt': stops } });
    await live.publish({ tripUpdate: { trip: TRIP, stopTimeUpdate: [{ ...call, departure: { delay: 120 } }] } });
    expect(live.delays()).toEqual(['B 120', 'C 120']);
    expect(live.feeds.updates(['1-1'])[0].platform).toBe(platform);
  });

  it('may be out of order, and name the second visit to a stop by its time alone', async () => {
    const live = await liveOn('1  A 10:00  B 10:05  C 10:15  B 10:25  D 10:30', '09:55');
    const [atA, atC] = [
      { stopId: 'A', departure: { delay: 60 } },
      { stopId: 'C', departure: { delay: 120 } },
    ];
    await live.publish({ tripUpdate: { trip: TRIP, stopTimeUpdate: [atC, atA] } });
    expect(live.delays()).toEqual(['A 60', 'B 60', 'C 120', 'B 120', 'D 120']);
    await live.publish({
      tripUpdate: { trip: TRIP, stopTimeUpdate: [{ stopId: 'B', departure: { time: live.network.instant('10:27') } }] },
    });
    expect(live.delays()).toEqual(['B 120', 'D 120']);
  });

  it('reach the trip of one direction when both leave together, and neither without it', async () => {
    const live = await liveOn('1 [direction=0]  A 10:00  B 10:10\n1 [direction=1]  B 10:00  A 10:10', '09:55');
    const trip = { routeId: '1', startTime: '10:00:00' };
    await live.publish(late(180, trip, 'B'));
    expect([live.delays('1-1'), live.delays('1-2')]).toEqual([[], []]);
    await live.publish(late(180, { ...trip, directionId: 1 }, 'B'));
    expect([live.delays('1-1'), live.delays('1-2')]).toEqual([[], ['B 180', 'A 180']]);
  });

  it.each([
    { routeId: '1', startTime: '00:30:00', startDate: '20270602' },
    { routeId: '1', startTime: '0:30', startDate: '20270601' },
    { tripId: 'of an older export', routeId: '1', startTime: '24:30:20' },
  ])('find the 24:30 as %j', async (trip) => {
    const live = await liveOn('1  A 24:30  B 24:50', '2027-06-02 00:20');
    await live.publish(late(120, trip));
    expect(live.feeds.updates(['1-1'])).toMatchObject(Array(2).fill({ serviceDate: '2027-06-01', delaySec: 120 }));
  });

  it('give a vehicle that keeps only to a frequency the nearest departure', async () => {
    const files = { 'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\n1-1,10:00:00,10:30:00,900' };
    const live = await liveOn(BUS, '09:55', { files });
    const stopTimeUpdate = [{ stopId: 'A', departure: { time: live.network.instant('10:18') } }];
    await live.publish({
      tripUpdate: { trip: { ...TRIP, startTime: '10:18:00', scheduleRelationship: UNSCHEDULED }, stopTimeUpdate },
    });
    expect(live.plan('A', 'B')).toEqual(['A 10:00 ~ 1 ~ B 10:10', 'A 10:18 ~ 1 ~ B 10:28']);
  });

  it('break one connection and make another', async () => {
    const live = await liveOn(`${BUS}\n2  D 10:35  E 10:50\n2  D 11:05  E 11:20`, '10:04');
    expect(live.plan('A', 'E')).toEqual([]);
    await live.publish(late(360));
    expect(live.plan('A', 'E')).toEqual(['A 10:06 ~ 1 ~ D ~ 2 ~ E 11:20']);
  });

  it('let the next bus overtake', async () => {
    const live = await liveOn(`${BUS}\n1  A 10:10  B 10:20  C 10:30  D 10:40`, '09:55');
    await live.publish(late(1200, TRIP, 'B'));
    expect(live.plan('A', 'D')).toEqual(['A 10:10 ~ 1 ~ D 10:40']);
  });

  it("keep last night's bus running after its timetable has ended", async () => {
    const live = await liveOn('1  A 23:40  B 23:55', '2027-06-02 00:05');
    await live.publish(late(1800));
    expect(live.plan('A', 'B')).toEqual(['A 00:10 ~ 1 ~ B 00:25']);
  });

  it('find one departure of a repeating trip, or a trip with no id, by its start', async () => {
    const files = {
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs,exact_times\n1-1,10:00:00,11:00:00,1800,1',
    };
    const live = await liveOn(BUS, '09:55', { files });
    await live.publish(
      late(300, { ...TRIP, startTime: '10:30:00' }),
      late(60, { routeId: '1', startTime: '10:00:00' }),
    );
    expect(live.plan('A', 'D')).toEqual(['A 10:01 ~ 1 ~ D 10:31', 'A 10:35 ~ 1 ~ D 11:05']);
  });

  it("reach another feed's copy of the trip", async () => {
    const { schedule } = await readGtfs(['national', 'test'].map((id) => ({ id, files: gtfsOf(BUS) })));
    const live = await liveOn(new TextRouter(schedule), '09:55');
    await live.publish(late(180));
    expect(live.plan('A', 'D')).toEqual(['A 10:03 ~ 1 ~ D 10:33']);
  });

  it('leave a trip alone when the report is of an extra copy', async () => {
    const live = await liveOn(BUS, '09:55');
    await live.publish(late(600, { ...TRIP, scheduleRelationship: DUPLICATED }), late(60, { tripId: 'unknown' }));
    expect(live.delays()).toEqual([]);
  });
});

describe('cancellations', () => {
  it.each([{ startDate: '20270605' }, {}])(
    "take Saturday's 24:30 from this Sunday and not the next, given %o",
    async (date) => {
      const live = await liveOn('1 [saturday]  A 24:30  B 24:50', '2027-06-06 00:10');
      await live.publish({ tripUpdate: { trip: { ...TRIP, ...date, scheduleRelationship: CANCELED } } });
      expect(live.plan('A', 'B')).toEqual([]);
      expect(live.plan('A', 'B', '2027-06-13 00:10')).toEqual(['A 00:30 ~ 1 ~ B 00:50']);
      expect(live.feeds.updates(['1-1'])).toMatchObject(
        Array(2).fill({ serviceDate: '2027-06-05', cancelled: true, delaySec: null }),
      );
    },
  );

  it('are not announced for a deleted trip', async () => {
    const live = await liveOn(BUS, '09:55');
    await live.publish({ tripUpdate: { trip: { ...TRIP, scheduleRelationship: DELETED } } });
    expect([live.plan('A', 'B'), live.delays()]).toEqual([[], []]);
  });

  it('end a through journey with its second trip', async () => {
    const live = await liveOn('1 [block=7]  A 10:00  B 10:10\n2 [block=7]  B 10:10  C 10:20', '09:55');
    await live.publish({ tripUpdate: { trip: { tripId: '2-1', scheduleRelationship: CANCELED } } });
    expect([live.plan('A', 'B'), live.plan('A', 'C')]).toEqual([['A 10:00 ~ 1 ~ B 10:10'], []]);
  });

  it('outlast the age at which a prediction is dropped', async () => {
    const live = await liveOn(`${BUS}\n2  A 10:05  D 10:35`, '09:55');
    const timestamp = live.network.instant('09:00');
    await live.publish(
      { tripUpdate: { trip: { ...TRIP, scheduleRelationship: CANCELED }, timestamp } },
      { tripUpdate: { trip: { tripId: '2-1' }, delay: 600, timestamp } },
    );
    expect(live.plan('A', 'D')).toEqual(['A 10:05 ~ 2 ~ D 10:35']);
  });
});

describe('polling', () => {
  it('keeps the last message for five minutes while the feed is down, and says so once', async () => {
    const live = await liveOn(BUS, '09:50');
    await live.publish(late(180));
    live.read
      .mockResolvedValueOnce(Buffer.from('<html>Down for maintenance</html>'))
      .mockRejectedValue(new Error('refused'));
    for (let poll = 0; poll < 3; poll++) await live.feeds.poll();
    const runs = live.feeds.runs();

    live.clock.advance(300_000);
    expect(live.feeds.runs()).toBe(runs);
    expect(live.plan('A', 'B')).toEqual(['A 10:03 ~ 1 ~ B 10:13']);
    live.clock.advance(1000);
    expect([live.plan('A', 'B'), live.delays()]).toEqual([['A 10:00 ~ 1 ~ B 10:10'], []]);
    expect(live.log.warn.mock.calls.map(([{ problem }]) => problem)).toEqual([
      'it is not a GTFS-Realtime message',
      'refused',
    ]);
  });

  it('keeps a cancellation while the feed is down or behind, until a newer message withdraws it', async () => {
    const live = await liveOn(BUS, '09:00');
    await live.publish({ tripUpdate: { trip: { ...TRIP, scheduleRelationship: CANCELED } } });
    live.clock.advance(40 * 60_000);
    live.read
      .mockRejectedValueOnce(new Error('refused'))
      .mockResolvedValueOnce(encode([], live.network.instant('08:59')));
    for (let poll = 0; poll < 2; poll++) {
      await live.feeds.poll();
      expect(live.plan('A', 'B')).toEqual([]);
    }
    await live.publish();
    expect(live.plan('A', 'B')).toEqual(['A 10:00 ~ 1 ~ B 10:10']);
  });

  it('tells which trips have really changed', async () => {
    const live = await liveOn(`${BUS}\n2  A 10:05  D 10:35`, '09:55');
    const changedBy = async (...entities: Entity[]) => {
      await live.publish(...entities);
      return [...live.feeds.takeChanged()].sort();
    };
    const other = late(0, { tripId: '2-1' });
    const closed = { alert: { effect: Alert.Effect.NO_SERVICE, informedEntity: [{ stopId: 'B' }] } };
    expect(await changedBy(late(100), other)).toEqual(['1-1', '2-1']);
    expect(await changedBy(late(140), other)).toEqual([]);
    expect(await changedBy(late(170), other)).toEqual(['1-1']);
    expect(await changedBy(late(170, TRIP, 'C'), other)).toEqual([]);
    expect(await changedBy(late(170), other, closed)).toEqual(['1-1']);
    expect(await changedBy(late(170), closed)).toEqual(['2-1']);
    expect(await changedBy(late(170))).toEqual(['1-1']);
  });

  it.each([gzipSync, (bytes: Uint8Array) => zipSync({ 'gtfsrt.bin': bytes })])(
    'reads a packed message',
    async (pack) => {
      const live = await liveOn(BUS, '09:55');
      live.read.mockResolvedValue(pack(encode([late(180)], live.network.instant('09:55'))));
      await live.feeds.poll();
      expect(live.plan('A', 'B')).toEqual(['A 10:03 ~ 1 ~ B 10:13']);
    },
  );

  it('drops what a frozen feed keeps repeating', async () => {
    const live = await liveOn(BUS, '09:55');
    live.read.mockResolvedValue(encode([late(180)], live.network.instant('09:45')));
    await live.feeds.poll();
    expect(live.delays()).toEqual([]);
    expect(live.log.warn).toHaveBeenCalledOnce();
  });

  it('reads a URL with its key, every 30 seconds until stopped', async () => {
    const { network, clock, log } = await liveOn(BUS, '09:55');
    const url = await serveOnLoopback((request, response) => {
      response
        .writeHead(request.headers['x-key'] === 'secret' ? 200 : 401)
        .end(encode([late(180)], network.instant('09:55')));
    });
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const source = liveSourceAt('test', {
      url,
      headers: { 'x-key': 'secret' },
    });
    const read = vi.spyOn(source, 'read');
    const feeds = new LiveFeeds({ schedule: network.schedule, sources: [source], clock, log });

    feeds.start();
    await feeds.poll();
    expect(feeds.runs().size).toBe(1);
    vi.advanceTimersByTime(30_000);
    await feeds.poll();
    await feeds.stop();
    vi.advanceTimersByTime(60_000);
    expect(read).toHaveBeenCalledTimes(2);
  });
});

describe('GET /realtime', () => {
  async function get(query: string) {
    const live = await liveOn('1 [id=a,b]  A 10:00  B 10:10\n2  A 10:00  B 10:10', '09:55');
    await live.publish(late(180, { tripId: 'a,b' }, 'B'), late(60, { tripId: '2-1' }, 'B'));
    const api = createApi();
    registerRealtimeRoutes(api, { live: () => live.feeds });
    return api.inject(`/realtime${query}`);
  }

  it.each(['?tripIds=a,b,2-1,none', '?tripIds=a,b&tripIds=2-1&tripIds=2-1'])('answers %s', async (query) => {
    const updates = realtimeUpdateSchema.array().parse((await get(query)).json());
    expect(updates).toMatchObject([
      { tripId: 'a,b', stopId: 'B', delaySec: 180, operatorId: 'test:test', departAt: '2027-06-01T09:10:00.000Z' },
      { tripId: '2-1', delaySec: 60, alertText: null, receivedAt: '2027-06-01T08:55:00.000Z' },
    ]);
  });

  it.each(['', '?tripIds=', `?tripIds=${'x,'.repeat(101)}`])('refuses too few trips, or too many', async (query) => {
    const reply = await get(query);
    expect([reply.statusCode, reply.json().field]).toEqual([422, 'tripIds']);
  });
});

describe.skipIf(withoutRealData)('real feeds', () => {
  async function replay(timetable: string, updates: string, now: string) {
    const { schedule } = await readGtfs([{ id: 'real', path: realData(`gtfs/${timetable}`) }]);
    const sources = [liveSourceAt('real', { path: realData(`realtime/${updates}`) })];
    const feeds = new LiveFeeds({
      schedule,
      sources,
      clock: new SettableClock(now),
      log: { warn: vi.fn(), info: vi.fn() },
    });
    await feeds.poll();
    return { feeds, network: new TextRouter(schedule) };
  }

  it("gives Caltrain's delays", async () => {
    const { feeds, network } = await replay('caltrain.zip', 'caltrain-trip-updates.pb', '2023-11-08T01:06:00Z');
    expect(feeds.runs().size).toBe(19);
    // Due at 17:03, 17:09, 17:16 and 17:21, and predicted for 17:05:04, 17:10:01, 17:16:16 and 17:21:58.
    expect(feeds.updates(['124']).map(({ stopId, delaySec }) => [stopId, delaySec])).toEqual([
      ['70232', 124],
      ['70242', 61],
      ['70262', 16],
      ['70272', 58],
    ]);
    const [first] = network.journeys('70242', '70272', '2023-11-07 17:10', { live: feeds.runs() });
    expect([first.departAt, first.arriveAt]).toEqual([1699405801, 1699406518]);
  });

  it("works out from Ember's positions alone much the same delays as Ember does", async () => {
    const { feeds, network } = await replay('ember.zip', 'ember-2024-01-18.pb', '2024-01-18T15:48:00Z');
    const { entity } = FeedMessage.decode(readFileSync(realData('realtime/ember-2024-01-18.pb')));
    const read = async () =>
      encode(
        entity.filter(({ vehicle }) => vehicle),
        1705592841,
      );
    const clock = new SettableClock('2024-01-18T15:48:00Z');
    const positions = new LiveFeeds({
      schedule: network.schedule,
      sources: [{ feedId: 'real', read }],
      clock,
      log: { warn: vi.fn(), info: vi.fn() },
    });
    await positions.poll();
    const errors = [...positions.runs().values()].map(({ trip, day, departDelaySec }) => {
      const next = departDelaySec.findIndex((sec) => Math.abs(sec) < 1e6);
      const theirs = feeds.runs().get(runKey(trip, day))!.departDelaySec;
      return Math.min(...[next - 1, next].map((call) => Math.abs(theirs[call] - departDelaySec[next])));
    });
    expect(errors).toHaveLength(3);
    expect(Math.max(...errors)).toBeLessThan(90);
  });

  it("uses those of Ember's trips that its timetable has, and says which stops must be booked", async () => {
    const { feeds, network } = await replay('ember.zip', 'ember-2024-01-18.pb', '2024-01-18T15:48:00Z');
    const { trips, stops } = network.schedule;
    expect(feeds.runs().size).toBe(6);
    const rows = feeds.updates([...feeds.runs().values()].map(({ trip }) => trips.id[trip]));
    const toBook = new Set(
      rows
        .filter((row) => row.stopAlertText?.includes('at least 10 minutes'))
        .map((row) => stops.name[stops.id.indexOf(row.stopId)]),
    );
    expect([toBook.size, toBook.has('Kinross P&R'), toBook.has('St Andrew Square')]).toEqual([10, true, false]);
  });
});
