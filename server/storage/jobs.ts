import { setTimeout as sleep } from 'node:timers/promises';

import { DrizzleQueryError } from 'drizzle-orm';

import type { Clock } from '../clock';
import type { Database, StorageLog } from './database';
import type { JobQueue, TakenJob } from './job-queue';

const POLL_MS = 250;
const POLLS_PER_RECLAIM = 40;
const MAX_RUNNING = 32;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Must be safe to run twice. It throws to be retried, or returns the time at which to run again. */
type Handler<Data> = (data: Data) => Promise<Date | void>;

/** Pass the transaction that makes the job necessary: then both happen or neither does. Data holds ids only. */
export type Enqueue<Data> = (db: Database, data: Data, runAt?: Date) => Promise<void>;

/** A failed query's own message lists its parameters, which may be personal. */
function failureReason(error: unknown): string {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** Work that survives restarts, shared between instances, and retried with a growing pause until it succeeds. */
export class Jobs {
  private readonly handlers = new Map<string, Handler<never>>();
  private readonly recurring: string[] = [];
  private readonly running = new Set<Promise<void>>();
  private seeded?: Promise<unknown>;
  private polling?: Promise<void>;
  private launching = Promise.resolve(0);
  private stopping = false;

  constructor(
    private readonly queue: JobQueue,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: StorageLog,
  ) {}

  define<Data>(name: string, handler: Handler<Data>): Enqueue<Data> {
    this.handlers.set(name, handler);
    return (db, data, runAt = this.clock.now()) => this.queue.add(db, { name, data, failures: 0 }, runAt);
  }

  /** Runs on one instance at a time. Call it before `start`. */
  every(name: string, intervalMs: number, work: () => Promise<void>): void {
    this.recurring.push(name);
    this.handlers.set(name, async () => {
      await work();
      return new Date(this.clock.now().getTime() + intervalMs);
    });
  }

  async start(): Promise<void> {
    await this.seedRecurring();
    this.polling ??= this.poll();
  }

  async stop(): Promise<void> {
    this.stopping = true;
    await this.polling;
    await Promise.all(this.running);
  }

  /** Runs everything that is due by the clock, and whatever that makes due. It needs no `start`. */
  async runDue(): Promise<void> {
    await this.seedRecurring();
    await this.queue.reclaimAbandoned();
    do await Promise.all(this.running);
    while ((await this.launchDue()) > 0 || this.running.size > 0);
  }

  private seedRecurring(): Promise<unknown> {
    this.seeded ??= Promise.all(
      this.recurring.map((name) =>
        this.queue.add(this.db, { name, data: null, failures: 0, key: name }, this.clock.now()),
      ),
    );
    return this.seeded;
  }

  private async poll(): Promise<void> {
    for (let polls = 0; !this.stopping; polls += 1) {
      if (polls % POLLS_PER_RECLAIM === 0) await this.queue.reclaimAbandoned().catch((error) => this.warn(error));
      await this.launchDue();
      await (this.running.size < MAX_RUNNING ? sleep(POLL_MS) : Promise.race(this.running));
    }
  }

  /** One taking at a time, so that `runDue` never misses a job that the poll has taken but not yet started. */
  private launchDue(): Promise<number> {
    this.launching = this.launching.then(() => this.takeAndLaunch());
    return this.launching;
  }

  private async takeAndLaunch(): Promise<number> {
    const room = MAX_RUNNING - this.running.size;
    const jobs = room > 0 ? await this.queue.take(room) : [];
    for (const job of jobs) {
      const run: Promise<void> = this.run(job)
        .catch((error) => this.warn(error, job))
        .finally(() => this.running.delete(run));
      this.running.add(run);
    }
    return jobs.length;
  }

  private async run(job: TakenJob): Promise<void> {
    try {
      const handler = this.handlers.get(job.name);
      if (!handler) throw new Error('this instance has no handler for it');
      const again = await handler(job.data as never);
      await (again ? this.queue.putBack({ ...job, failures: 0 }, again) : this.queue.finish(job));
    } catch (error) {
      this.warn(error, job);
      const pauseMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** job.failures);
      await this.queue.putBack({ ...job, failures: job.failures + 1 }, new Date(this.clock.now().getTime() + pauseMs));
    }
  }

  private warn(error: unknown, job?: TakenJob): void {
    this.log.warn({ job: job?.name, failures: job?.failures, reason: failureReason(error) }, 'a job will be retried');
  }
}
