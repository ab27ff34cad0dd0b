import type { transit_realtime } from 'gtfs-realtime-bindings';
import { type Mock, vi } from 'vitest';

import { FeedMessage } from '../feeds/gtfs-realtime/message';
import { LiveFeeds } from '../live/live-feeds';
import { SettableClock } from './settable-clock';
import { TextRouter } from './text-router';
import type { TextOptions } from './timetable-text';

export type Entity = Omit<transit_realtime.IFeedEntity, 'id'>;

export function encode(entities: Entity[], timestamp: number): Uint8Array {
  const entity = entities.map((each, index) => ({ id: String(index), ...each }));
  return FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity }).finish();
}

function siriOf(records: string, at: Date): Buffer {
  return Buffer.from(
    `<Siri><ServiceDelivery><ResponseTimestamp>${at.toISOString()}</ResponseTimestamp>${records}</ServiceDelivery></Siri>`,
  );
}

interface TextLive {
  network: TextRouter;
  clock: SettableClock;
  feeds: LiveFeeds;
  read: Mock<() => Promise<Uint8Array>>;
  readSiri: Mock<() => Promise<Uint8Array>>;
  log: { warn: Mock; info: Mock };
  publish(...entities: Entity[]): Promise<void>;
  publishSiri(...records: string[]): Promise<void>;
  plan(from: string, to: string, when?: string, rest?: object): string[];
  delays(tripId?: string): string[];
  alerts(tripId?: string): string[];
}

/** Live data over a timetable written as text, with a GTFS-Realtime source and a SIRI one. */
export async function liveOn(timetable: string | TextRouter, now: string, options?: TextOptions): Promise<TextLive> {
  const network = typeof timetable === 'string' ? await TextRouter.of(timetable, options) : timetable;
  const clock = new SettableClock(new Date(network.instant(now) * 1000));
  const read = vi.fn(async () => encode([], clock.now().getTime() / 1000));
  const readSiri = vi.fn(async (): Promise<Uint8Array> => siriOf('', clock.now()));
  const log = { warn: vi.fn(), info: vi.fn() };
  const sources = [
    { feedId: 'test', read },
    { feedId: 'test', format: 'siri' as const, read: readSiri },
  ];
  const feeds = new LiveFeeds({ schedule: network.schedule, sources, clock, log });
  return {
    network,
    clock,
    feeds,
    read,
    readSiri,
    log,
    async publish(...entities: Entity[]) {
      read.mockResolvedValue(encode(entities, clock.now().getTime() / 1000));
      await feeds.poll();
    },
    async publishSiri(...records: string[]) {
      readSiri.mockResolvedValue(siriOf(records.join(''), clock.now()));
      await feeds.poll();
    },
    plan: (from: string, to: string, when = now, rest = {}) =>
      (feeds.timetable() ? new TextRouter(feeds.schedule()) : network).plan(from, to, when, {
        live: feeds.runs(),
        ...rest,
      }),
    delays: (tripId = '1-1') =>
      feeds.updates([tripId]).map(({ stopId, delaySec, skipped }) => `${stopId} ${skipped ? 'skipped' : delaySec}`),
    alerts: (tripId = '1-1') => feeds.updates([tripId]).map(({ stopId, alertText }) => `${stopId}: ${alertText}`),
  };
}
