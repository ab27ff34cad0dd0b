import { randomUUID } from 'node:crypto';

import PgBoss from 'pg-boss';

import type { Clock } from '../clock';
import type { Connection, Database } from './database';

const QUEUE = 'forthway';

/** A job that has run for this long is taken to have died with its instance, and is given out again. */
const ABANDONED_AFTER_SEC = 60;

/** Priorities. An operator's outage fills the queue with retries and polls, which must not hold up fresh work. */
const [REPEATED, FRESH] = [0, 1];

interface QueuedJob {
  name: string;
  data: unknown;
  failures: number;
  /** At most one job with a given key waits at a time. */
  key?: string;
}

export interface TakenJob extends QueuedJob {
  id: string;
}

/** The pg-boss queue, which keeps time by the server's clock and holds no finished jobs. */
export class JobQueue {
  private readonly boss: PgBoss;
  private installed = false;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
  ) {
    this.boss = new PgBoss({ db: this.executor(connection.db), supervise: false, schedule: false });
  }

  async install(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE, {
      name: QUEUE,
      policy: 'short',
      expireInSeconds: ABANDONED_AFTER_SEC,
      retryLimit: 1_000_000,
    });
    this.installed = true;
  }

  async add(db: Database, job: QueuedJob, runAt: Date, priority = FRESH): Promise<void> {
    await this.boss.send(QUEUE, job, {
      db: this.executor(db),
      // pg-boss starts a job strictly after its time.
      startAfter: new Date(runAt.getTime() - 1),
      singletonKey: job.key ?? randomUUID(),
      priority,
    });
  }

  async take(count: number): Promise<TakenJob[]> {
    const jobs = await this.boss.fetch<QueuedJob>(QUEUE, { batchSize: count });
    return jobs.map(({ id, data }) => ({ ...data, id }));
  }

  async finish({ id }: TakenJob): Promise<void> {
    await this.boss.deleteJob(QUEUE, id);
  }

  async putBack({ id, ...job }: TakenJob, runAt: Date): Promise<void> {
    await this.connection.db.transaction(async (tx) => {
      await this.boss.deleteJob(QUEUE, id, { db: this.executor(tx) });
      await this.add(tx, job, runAt, REPEATED);
    });
  }

  reclaimAbandoned(): Promise<void> {
    return this.boss.expire();
  }

  private executor(db: Database): PgBoss.Db {
    return {
      executeSql: (text, params?: unknown[]) => {
        // pg-boss asks the database for the time, but the server's clock may be replaying another day.
        const sql = this.installed
          ? text.replaceAll('now()', `'${this.clock.now().toISOString()}'::timestamptz`)
          : text;
        if (!params) return this.connection.script(sql);
        return db._.session.prepareQuery({ sql, params }, undefined, undefined, false).execute() as Promise<{
          rows: unknown[];
        }>;
      },
    };
  }
}
