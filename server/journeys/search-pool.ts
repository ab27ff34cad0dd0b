import { Piscina } from 'piscina';

import type { PostedLive } from '../live/overlay/search-live';
import type { PlanningData } from '../planning/planning-data';
import type { PlanningContext } from '../planning/request';
import { busy } from '../refusal';
import { type SharedValue, SharedValueWriter } from '../shared-value';
import type { Snapshot } from '../snapshot';
import type { SearchReply, SearchTask } from './search-task';

export interface PostedTask {
  task: SearchTask;
  context: Omit<PlanningContext, 'live' | 'hire'> & { live: PostedLive | null; hire: SharedValue };
}

/** A search that takes this long has run away, and its thread is replaced. */
const GIVE_UP_MS = 12_000;

/** Worker threads that search one network in shared memory, leaving the main thread free for bookings. */
export class SearchPool {
  private readonly threads: Piscina<PostedTask, SearchReply>;
  private readonly hire = new SharedValueWriter<PlanningContext['hire']>();

  constructor(
    snapshot: Snapshot<{ planning: PlanningData }>,
    private readonly workers: number,
    private readonly live: () => PostedLive | null,
    onError: (error: Error) => void,
  ) {
    this.threads = new Piscina({
      filename: new URL('./search-worker.mjs', import.meta.url).href,
      workerData: snapshot,
      minThreads: workers,
      maxThreads: workers,
    });
    this.threads.on('error', onError);
  }

  /** Resolves once the workers have each had a turn at the tasks, and rejects if they can't open the network. */
  async warmUp(tasks: SearchTask[], context: PlanningContext): Promise<void> {
    for (const task of tasks) {
      await Promise.all(Array.from({ length: this.workers }, () => this.threads.run(this.post(task, context))));
    }
  }

  async run(task: SearchTask, context: PlanningContext): Promise<SearchReply> {
    const signal = AbortSignal.timeout(GIVE_UP_MS);
    try {
      return await this.threads.run(this.post(task, context), { signal });
    } catch (error) {
      throw signal.aborted ? busy() : error;
    }
  }

  /** Finishes the searches in hand first. */
  close(): Promise<void> {
    return this.threads.close();
  }

  private post(task: SearchTask, context: PlanningContext): PostedTask {
    return { task, context: { ...context, live: this.live(), hire: this.hire.write(context.hire) } };
  }
}
