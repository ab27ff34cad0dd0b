import { MAX_MESSAGE_BYTES } from '../feeds/live/unpacked';
import { readSource, type Source } from '../feeds/source';

export type LiveFormat = 'gtfs-realtime' | 'siri';

/** Gives the latest message about one timetable. */
export interface LiveSource {
  feedId: string;
  /** GTFS-Realtime, unless it says otherwise. */
  format?: LiveFormat;
  /** Where `read` goes, so that another thread can go there instead. */
  location?: Source;
  read(): Promise<Uint8Array>;
}

export function liveSourceAt(feedId: string, source: Source, format?: LiveFormat): LiveSource {
  return { feedId, format, location: source, read: () => readSource(source, MAX_MESSAGE_BYTES) };
}
