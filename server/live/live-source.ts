import { readSource, type Source } from '../feeds/source';

const MAX_MESSAGE_BYTES = 50_000_000;

/** Gives the latest GTFS-Realtime message about one timetable. */
export interface LiveSource {
  feedId: string;
  read(): Promise<Uint8Array>;
}

export function liveSourceAt(feedId: string, source: Source): LiveSource {
  return { feedId, read: () => readSource(source, MAX_MESSAGE_BYTES) };
}
