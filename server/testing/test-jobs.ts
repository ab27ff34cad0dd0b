import { setTimeout as sleep } from 'node:timers/promises';

import type { Clock } from '../clock';
import type { Connection, StorageLog } from '../storage/database';
import { Jobs } from '../storage/jobs';
import { FAILING, FRESH } from '../storage/queues';
import type { Job } from '../storage/schema/server';

const BATCH = { batchSize: 24, includeMetadata: true } as const;

/** Jobs that a test can run to their end, with or without `start`, by a clock that it moves. */
export class TestJobs extends Jobs {
  private turn = Promise.resolve();

  /** `caughtUp` is shared by a database's instances: the time by `clock` when any of them last ran its jobs. */
  constructor(
    connection: Connection,
    clock: Clock,
    log: StorageLog,
    private readonly caughtUp: { toMs: number },
  ) {
    super(connection, clock, log);
  }

  /** Runs this instance's chores, everything that is due by the clock, and whatever that makes due. */
  runDue(): Promise<void> {
    const running = this.turn.then(async () => {
      await this.setRecurringTimers();
      await this.catchUp();
      await this.runChores();
      while (await this.isAnyLeft()) {
        await this.queueDueTimers();
        const counts = await Promise.all([FRESH, FAILING].map(({ name }) => this.runBatch(name)));
        if (!counts.some(Boolean)) await sleep(5);
      }
    });
    this.turn = running.catch(() => undefined);
    return running;
  }

  override async stop(): Promise<void> {
    await Promise.all([this.turn, super.stop()]);
  }

  /** pg-boss times retries and takeovers by the database's clock, so its rows are aged by as much as ours has moved. */
  private async catchUp(): Promise<void> {
    const nowMs = this.clock.now().getTime();
    const passedMs = nowMs - this.caughtUp.toMs;
    this.caughtUp.toMs = nowMs;
    if (passedMs <= 0) return;
    // A job in the hands of our own workers has not been abandoned.
    const columns = this.ticking ? ['start_after'] : ['start_after', 'started_on'];
    const aged = columns.map((column) => `${column} = ${column} - interval '${passedMs} milliseconds'`);
    await this.connection.query(`update pgboss.job set ${aged.join(', ')}`);
    await this.boss.expire();
  }

  private async isAnyLeft(): Promise<boolean> {
    const { rows } = await this.connection.query(
      `select from timers where due_at <= $1 union all
       select from pgboss.job where (state < 'active' and start_after <= now()) or (state = 'active' and $2) limit 1`,
      [this.clock.now(), this.ticking !== undefined],
    );
    return rows.length > 0;
  }

  private async runBatch(queue: string): Promise<number> {
    const jobs = await this.boss.fetch<Job>(queue, BATCH);
    await Promise.all(jobs.map((job) => this.run(job).catch((error) => this.boss.fail(queue, job.id, error))));
    return jobs.length;
  }
}
