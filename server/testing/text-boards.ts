import { type GtfsSource, readGtfs } from '../feeds/gtfs/read-gtfs';
import { LiveFeeds } from '../live/live-feeds';
import { buildTimetable } from '../routing/transit/timetable/build-timetable';
import { Boards } from '../stops/boards';
import { StopDirectory } from '../stops/directory';
import { encode, type Entity } from './live';
import { SettableClock } from './settable-clock';

export interface TestBoards {
  stops: StopDirectory;
  boards: Boards;
  clock: SettableClock;
  /** Has the first feed's operator say this, in GTFS-Realtime. */
  report(entities: Entity[]): Promise<void>;
}

export async function boardsOf(sources: GtfsSource[], start = '2027-06-01T09:00:00+01:00'): Promise<TestBoards> {
  const { schedule } = await readGtfs(sources);
  const clock = new SettableClock(start);
  let reported: Entity[] = [];
  const read = async (): Promise<Uint8Array> => encode(reported, clock.now().getTime() / 1000);
  const quiet = (): void => undefined;
  const live = new LiveFeeds({
    schedule,
    sources: [{ feedId: sources[0].id, read }],
    clock,
    log: { warn: quiet, info: quiet },
  });
  const stops = new StopDirectory(buildTimetable(schedule));
  const report = (entities: Entity[]): Promise<void> => {
    reported = entities;
    return live.poll();
  };
  return { stops, boards: new Boards(stops, live), clock, report };
}
