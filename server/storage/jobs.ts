import { setTimeout as sleep } from 'node:timers/promises';

import { inArray, lte } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { Clock } from '../clock';
import type { Connection, Database, StorageLog } from './database';
import { FAILING, FRESH, within } from './queues';
import { type Job, timers } from './schema/server';

const WORKERS_PER_QUEUE = 24;
const QUICK_RETRIES = 4;
const TICK_MS = 250;
/** After this many ticks with no job queued or found, the database is asked only once in as many. */
const LULL_TICKS = 8;
const TIMERS_PER_TICK = 200;

/** Must be safe to run twice. It throws to be retried, or returns the time at which to run again. */
type Handler<Data> = (data: Data) => Promise<Date | void>;

/**
 * Pass the transaction that makes the job necessary: then both happen or neither does. Data holds ids only.
 * The same data has one timer, which another `runAt` moves.
 */
export type Enqueue<Data> = (db: Database, data: Data, runAt?: Date) => Promise<void>;

interface Chore {
  name: string;
  intervalMs: number;
  work(): Promise<void>;
  /** Its last run, which the next waits for. */
  turn: Promise<void>;
  /** By `performance.now()`. */
  dueAtMs: number;
}

/**
 * Work that survives restarts, is shared between instances, and is retried until it succeeds. pg-boss goes by the
 * database's clock, and the server's may be replaying another day, so a job for later waits in `timers` until it is due.
 */
export class Jobs {
  protected readonly boss: PgBoss;
  protected ticking?: Promise<void>;
  private readonly handlers = new Map<string, Handler<never>>();
  private readonly recurring: Job[] = [];
  private readonly chores: Chore[] = [];
  private stopping = false;
  private quietTicks = 0;

  constructor(
    protected readonly connection: Connection,
    protected readonly clock: Clock,
    private readonly log: StorageLog,
  ) {
    // A worker doesn't await its record of a job's end, so a lost connection would end the process. The job expires.
    const executeSql: PgBoss.Db['executeSql'] = (...call) => connection.query(...call).catch(() => undefined as never);
    this.boss = new PgBoss({ db: { executeSql }, schedule: false, migrate: false, maintenanceIntervalSeconds: 10 });
    this.boss.on('error', (err) => log.warn({ err }, 'the job queue could not be maintained'));
  }

  define<Data>(name: string, handler: Handler<Data>): Enqueue<Data> {
    this.handlers.set(name, handler);
    return this.queueFor(name);
  }

  /** For a job that is defined elsewhere, perhaps by another process. */
  queueFor<Data>(name: string): Enqueue<Data> {
    return (db, data, runAt) => {
      if (runAt) return this.setTimer(db, { name, data }, runAt);
      this.quietTicks = 0;
      return this.boss.insert([{ name: FRESH.name, data: { name, data }, priority: 1 }], within(db));
    };
  }

  /** Runs on one instance at a time. Call it before `start`. */
  every(name: string, intervalMs: number, work: () => Promise<void>): void {
    this.recurring.push({ name, data: null });
    this.handlers.set(name, () => work().then(() => new Date(this.clock.now().getTime() + intervalMs)));
  }

  /** Runs on every instance, for work on what only that instance knows. Any one of them runs it if it is queued. */
  everyHere(name: string, intervalMs: number, work: () => Promise<void>): void {
    const chore = { name, intervalMs, work, turn: Promise.resolve(), dueAtMs: 0 };
    this.chores.push(chore);
    this.handlers.set(name, () => this.runChore(chore));
  }

  /** Runs each of those now, due or not. */
  async runChores(): Promise<void> {
    await Promise.all(this.chores.map((chore) => this.runChore(chore)));
  }

  /** How many have used up their quick retries, and not yet succeeded. NaN while the database can't be reached. */
  async countFailing(): Promise<number> {
    return (await this.boss.getQueueSize(FAILING.name, { before: 'completed' })) ?? NaN;
  }

  async start(): Promise<void> {
    await this.setRecurringTimers();
    await this.boss.start();
    await this.startWorkers(FAILING.name);
    this.ticking = this.tick(await this.startWorkers(FRESH.name));
  }

  async stop(): Promise<void> {
    this.stopping = true;
    await this.ticking;
    await Promise.all(this.chores.map(({ turn }) => turn));
    await this.boss.stop();
  }

  protected async setRecurringTimers(): Promise<void> {
    for (const job of this.recurring.splice(0)) {
      await this.connection.db.insert(timers).values({ job, dueAt: this.clock.now() }).onConflictDoNothing();
    }
  }

  /** One plain read, which is far cheaper than trying to take a job. */
  private async isAnyDue(): Promise<boolean> {
    const { rows } = await this.connection.query(
      `select from timers where due_at <= $1 union all
       select from pgboss.job where name = $2 and state < 'active' and start_after <= now() limit 1`,
      [this.clock.now(), FRESH.name],
    );
    return rows.length > 0;
  }

  /** They queue behind jobs that were asked for at once, on which a traveller may be waiting. */
  protected queueDueTimers(): Promise<void> {
    return this.connection.db.transaction(async (tx) => {
      const due = tx.select({ job: timers.job }).from(timers).where(lte(timers.dueAt, this.clock.now()));
      const taken = due.orderBy(timers.dueAt).limit(TIMERS_PER_TICK).for('update', { skipLocked: true });
      const rows = await tx.delete(timers).where(inArray(timers.job, taken)).returning();
      const jobs = rows.map(({ job }) => ({ name: FRESH.name, data: job }));
      if (jobs.length > 0) await this.boss.insert(jobs, within(tx));
    });
  }

  protected async run({ id, name: queue, data: job, retryCount }: PgBoss.JobWithMetadata<Job>): Promise<void> {
    const { db } = this.connection;
    try {
      const handler = this.handlers.get(job.name);
      if (!handler) throw new Error('this instance has no handler for it');
      const again = await handler(job.data as never);
      if (again) await this.setTimer(db, job, again);
    } catch (err) {
      this.log.warn({ job: job.name, queue, err }, 'a job will be retried');
      // pg-boss stores what is thrown, and the handler's own error may hold personal data.
      if (queue === FAILING.name || retryCount < QUICK_RETRIES) throw new Error('See the log.');
      await this.boss.insert([{ name: FAILING.name, data: job, startAfter: `${FAILING.retryDelay}` }], within(db));
    }
    await this.boss.deleteJob(queue, id);
  }

  private runChore(chore: Chore): Promise<void> {
    chore.dueAtMs = Infinity;
    chore.turn = chore.turn
      .then(chore.work)
      .catch((err) => this.log.warn({ job: chore.name, err }, 'a job will be retried'))
      .then(() => void (chore.dueAtMs = performance.now() + chore.intervalMs));
    return chore.turn;
  }

  private async setTimer(db: Database, job: Job, dueAt: Date): Promise<void> {
    await db.insert(timers).values({ job, dueAt }).onConflictDoUpdate({ target: timers.job, set: { dueAt } });
  }

  /** Idle workers seldom ask the database. One that finds a job wakes another, and asks again as soon as it is done. */
  private async startWorkers(queue: string): Promise<() => void> {
    const idle = new Set<string>();
    const wakeOne = (): void => this.boss.notifyWorker([...idle][0]);
    for (let count = 0; count < WORKERS_PER_QUEUE; count += 1) {
      const id = await this.boss.work<Job>(queue, { includeMetadata: true, pollingIntervalSeconds: 30 }, ([job]) => {
        idle.delete(id);
        wakeOne();
        this.boss.notifyWorker(id);
        return this.run(job).finally(() => idle.add(id));
      });
      idle.add(id);
    }
    return wakeOne;
  }

  private async tick(wakeWorker: () => void): Promise<void> {
    let isDown = false;
    for (; !this.stopping; await sleep(TICK_MS)) {
      for (const chore of this.chores) if (chore.dueAtMs <= performance.now()) void this.runChore(chore);
      if (++this.quietTicks > LULL_TICKS && this.quietTicks % LULL_TICKS > 0) continue;
      try {
        if (await this.isAnyDue()) {
          this.quietTicks = 0;
          await this.queueDueTimers().finally(wakeWorker);
        }
        isDown = false;
      } catch (err) {
        if (!isDown) this.log.warn({ err }, 'jobs are waiting for the database');
        isDown = true;
      }
    }
  }
}
