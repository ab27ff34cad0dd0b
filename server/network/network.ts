import { crc32 } from 'node:zlib';

import type { Logger } from 'pino';

import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import type { Traveller } from '@/lib/domain/journey/travellers';
import { Region } from '@/lib/domain/region/region';

import type { Clock } from '../clock';
import { loadJson } from '../feeds/gbfs/gbfs-feed';
import { type Sales, salesOf } from '../journeys/sales';
import { SearchPool } from '../journeys/search-pool';
import { answer, type SearchReply, type SearchTask } from '../journeys/search-task';
import { warmUpSearches } from '../journeys/warm-up';
import { HirePoller } from '../live/hire-poller';
import { LiveFeeds } from '../live/live-feeds';
import { liveSourceAt, type LiveSource } from '../live/live-source';
import type { Schedule } from '../model/schedule';
import { Gazetteer } from '../places/gazetteer';
import { Planner } from '../planning/planner';
import type { PlanningContext } from '../planning/request';
import { SampleHireFeeds } from '../sample/hire-feeds';
import { SampleLiveFeed } from '../sample/live-feed';
import { openSnapshot, type Snapshot } from '../snapshot';
import { Boards } from '../stops/boards';
import { StopDirectory } from '../stops/directory';
import { Tiles } from '../tiles/tiles';
import type { NetworkData } from './build-network';
import { knownOperators } from './known-operators';
import { connectedOperators, locate, type NetworkFile } from './network-file';

export interface NetworkDeps {
  file: NetworkFile;
  clock: Clock;
  log: Logger;
  /** With none, searches run on this thread. */
  workers: number;
}

/** One import in service: its searches, and the live data that is laid over it. A refresh replaces it whole. */
export class Network {
  readonly schedule: Schedule;
  readonly region: Region;
  readonly gazetteer: Gazetteer;
  readonly operators: ReturnType<typeof knownOperators>;
  readonly stops: StopDirectory;
  readonly boards: Boards;
  readonly tiles: Tiles;
  /** Changes whenever the sources do. */
  readonly version: string;
  readonly live: LiveFeeds;
  readonly hire: HirePoller;
  readonly sampleHire: SampleHireFeeds;
  readonly sampleLive: SampleLiveFeed | undefined;
  /** Of the last refresh, whether that brought this network in or left it in place. */
  refreshFaultCount = 0;
  private readonly planner: Planner;
  private readonly sales: Sales;
  private readonly pool: SearchPool | undefined;
  private readonly connected: PlanningContext['connected'];

  private constructor(
    readonly snapshot: Snapshot<NetworkData>,
    private readonly deps: NetworkDeps,
  ) {
    const { file, clock, log, workers } = deps;
    const { planning, gazetteer, tiles, stamp } = openSnapshot(snapshot);
    const { schedule } = planning.timetable;
    this.schedule = schedule;
    this.region = new Region(planning.boundaries);
    this.gazetteer = new Gazetteer(gazetteer, this.region);
    this.sales = salesOf(file.operators);
    this.operators = knownOperators(planning);
    this.planner = new Planner(planning);
    this.connected = connectedOperators(file);

    const sources: LiveSource[] = file.timetables.flatMap(({ id, realtime, siri }) => [
      ...realtime.map((source) => liveSourceAt(id, locate(file, source))),
      ...siri.map((source) => liveSourceAt(id, locate(file, source), 'siri')),
    ]);
    this.sampleLive = file.sample ? new SampleLiveFeed(clock) : undefined;
    this.live = new LiveFeeds({
      schedule,
      sources: this.sampleLive ? [this.sampleLive] : sources,
      clock,
      log,
      footpaths: planning.footpaths.walk,
      snapshot: workers > 0 ? snapshot : undefined,
    });
    this.stops = new StopDirectory(planning.timetable);
    this.boards = new Boards(this.stops, this.live);
    this.tiles = new Tiles(tiles, { schedule, graph: planning.streets.graph }, (stop) => this.stops.idOf(stop));
    this.version = crc32(stamp).toString(36);
    this.sampleHire = new SampleHireFeeds(clock);
    this.hire = new HirePoller(planning.services.hire, {
      clock,
      log,
      load: (location, headers) =>
        this.sampleHire.has(location) ? this.sampleHire.load(location) : loadJson(location, headers),
    });
    if (workers > 0)
      this.pool = new SearchPool(
        snapshot,
        workers,
        () => this.live.posted(),
        (err) => log.error({ err }, 'a search worker failed'),
      );
  }

  /** Resolves once it can answer searches, with the first live data in. */
  static async start(snapshot: Snapshot<NetworkData>, deps: NetworkDeps): Promise<Network> {
    const network = new Network(snapshot, deps);
    network.live.start();
    await Promise.all([network.live.poll(), network.hire.start()]);
    try {
      await network.pool?.warmUp(warmUpSearches(network.schedule, deps.clock.now()), network.context());
    } catch (error) {
      // After a failed refresh the server goes on, and these pollers and threads must not go on with it.
      await network.close();
      throw error;
    }
    return network;
  }

  async answer(asked: SearchTask): Promise<SearchReply> {
    const task = { ...asked, sales: this.sales };
    return this.pool
      ? this.pool.run(task, this.context())
      : answer(task, this.planner.on(this.live.timetable()), this.context());
  }

  /** On this thread, so that a booking never waits behind searches. */
  reprice(journey: JourneyOption, legIds: string[], travellers: Traveller[]): Leg[] {
    return this.planner.on(this.live.timetable()).reprice(journey, legIds, travellers, this.context());
  }

  async close(): Promise<void> {
    this.hire.stop();
    await Promise.all([this.live.stop(), this.pool?.close()]);
  }

  private context(): PlanningContext {
    const now = this.deps.clock.now().getTime();
    return { now, live: this.live.runs(), hire: this.hire.hire, connected: this.connected };
  }
}
