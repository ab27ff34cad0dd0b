import { Piscina } from 'piscina';

import type { Source } from '../../feeds/source';
import type { Footpaths, Timetable } from '../../routing/transit/timetable/timetable';
import type { SharedValue } from '../../shared-value';
import type { Snapshot } from '../../snapshot';
import type { Delivery, LiveState } from './merger';

export type ThreadData = Snapshot<{ planning: { timetable: Timetable; footpaths: { walk: Footpaths } } }>;

export type Order = Omit<Delivery, 'bytes'> & { location: Source };

export interface Published extends LiveState {
  /** A `SearchData`. Only a thread makes one. */
  forSearches?: SharedValue;
}

/** A `Merger` in a thread of its own, which also lays out the runs that searches will need. */
export class MergerThread {
  private readonly thread: Piscina;

  constructor(snapshot: ThreadData, onError: (error: Error) => void) {
    this.thread = new Piscina({
      filename: new URL('./live-worker.mjs', import.meta.url).href,
      workerData: snapshot,
      minThreads: 1,
      maxThreads: 1,
      // It goes on with the other sources while it waits for one.
      concurrentTasksPerWorker: 1000,
      atomics: 'disabled',
    });
    this.thread.on('error', onError);
  }

  read(delivery: Delivery): Promise<string | undefined> {
    return this.thread.run(delivery);
  }

  /** Fetches there too, since even to receive a national feed would keep the main thread busy. */
  fetch(order: Order): Promise<string | undefined> {
    return this.thread.run(order);
  }

  state(now: number): Promise<Published> {
    return this.thread.run(now);
  }

  close(): Promise<void> {
    return this.thread.destroy();
  }
}
