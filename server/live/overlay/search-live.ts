import { NO_LIVE_RUNS } from '../../model/live';
import type { Schedule } from '../../model/schedule';
import type { LaidOut, RoutedLiveRuns } from '../../routing/transit/runs/runs-cache';
import type { Timetable } from '../../routing/transit/timetable/timetable';
import { type SharedValue, SharedValueReader } from '../../shared-value';
import { type Extension, extendedBy } from './extension';
import { Overlay, type OverlayData } from './overlay';

/** The overlay, and the runs of the coming days as they were laid out with it at one instant. */
export interface SearchData {
  overlay: OverlayData;
  laidOut: LaidOut;
  laidOutAt: number;
}

/** What goes to a search thread with each task. */
export interface PostedLive {
  data: SharedValue;
  extension: SharedValue | null;
  asOf: number;
}

/** The timetable with its added trips, as the same object for as long as they are the same. */
export class ExtensionReader {
  private readonly reader = new SharedValueReader<Extension>();
  private last?: { extension: Extension; timetable: Timetable };

  constructor(private readonly base: Schedule) {}

  read(shared: SharedValue | null): Timetable | undefined {
    if (!shared) return undefined;
    const extension = this.reader.read(shared);
    if (this.last?.extension !== extension) this.last = { extension, timetable: extendedBy(this.base, extension) };
    return this.last.timetable;
  }
}

/** A search thread's view of the live data. It reads shared memory in place, and builds nothing that grows with the network. */
export class PostedLiveReader {
  private readonly data = new SharedValueReader<SearchData>();
  private readonly extension: ExtensionReader;
  private last?: { data: SearchData; live: Overlay & RoutedLiveRuns };

  constructor(private readonly base: Schedule) {
    this.extension = new ExtensionReader(base);
  }

  read(posted: PostedLive | null): { live: RoutedLiveRuns; timetable?: Timetable } {
    if (!posted) return { live: NO_LIVE_RUNS };
    const { asOf } = posted;
    const data = this.data.read(posted.data);
    const timetable = this.extension.read(posted.extension);
    if (this.last?.data !== data || this.last.live.asOf !== asOf) {
      const overlay = new Overlay(timetable?.schedule ?? this.base, this.base.trips.count, data.overlay, asOf);
      this.last = { data, live: Object.assign(overlay, asOf === data.laidOutAt ? { laidOut: data.laidOut } : {}) };
    }
    return { live: this.last.live, timetable };
  }
}
