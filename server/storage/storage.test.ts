import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createLog } from '../log';
import { SettableClock } from '../testing/settable-clock';
import { createTestDatabase, type TestDatabase, type TestStorage } from '../testing/test-storage';
import { secrets } from './schema/server';

const clock = new SettableClock('2020-06-01T09:00:00Z');
const warnings: string[] = [];
let database: TestDatabase;
let one: TestStorage;
let other: TestStorage;

beforeAll(async () => {
  database = await createTestDatabase();
  [one, other] = await Promise.all([
    database.open(clock, createLog('warn', { write: (line) => warnings.push(line) })),
    database.open(clock),
  ]);
});

afterAll(async () => {
  await Promise.all([one.close(), other.close()]);
  await database.drop();
});

describe('instances that start together', () => {
  it('agree on each secret', async () => {
    const [a, b, c] = await Promise.all([one.secret('signing'), other.secret('signing'), one.secret('other')]);
    expect(a).toBe(b);
    expect(a).not.toBe(c);
    expect(Buffer.from(a, 'base64')).toHaveLength(32);
  });

  it('run a recurring job once between them', async () => {
    const work = vi.fn(async () => {});
    for (const { jobs } of [one, other]) jobs.every('sweep', 86_400_000, work);
    const runBoth = () => one.jobs.runDue().then(() => other.jobs.runDue());
    await runBoth();
    await runBoth();
    expect(work).toHaveBeenCalledTimes(1);
    clock.advance(86_400_000);
    await runBoth();
    expect(work).toHaveBeenCalledTimes(2);
  });
});

describe('a job', () => {
  it('exists only if its transaction commits', async () => {
    const seen: number[] = [];
    const enqueue = one.jobs.define('count', async (n: number) => void seen.push(n));
    await one.db.transaction((tx) => enqueue(tx, 1));
    await expect(one.db.transaction((tx) => enqueue(tx, 2).then(() => tx.rollback()))).rejects.toThrow();
    await one.jobs.runDue();
    expect(seen).toEqual([1]);
  });

  it('waits for its time by the server’s clock', async () => {
    const work = vi.fn(async () => {});
    await one.jobs.define('later', work)(one.db, null, new Date(clock.now().getTime() + 60_000));
    clock.advance(59_999);
    await one.jobs.runDue();
    expect(work).not.toHaveBeenCalled();
    clock.advance(1);
    await one.jobs.runDue();
    expect(work).toHaveBeenCalledTimes(1);
  });

  it('has one timer, which the latest time moves', async () => {
    const work = vi.fn(async () => {});
    const enqueue = one.jobs.define('moved', work);
    for (const ms of [1000, 2000]) await enqueue(one.db, 'same', new Date(clock.now().getTime() + ms));
    for (const calls of [0, 1]) {
      clock.advance(1000);
      await one.jobs.runDue();
      expect(work).toHaveBeenCalledTimes(calls);
    }
  });

  it('is retried, at most a minute apart, counts as failing meanwhile, and leaves nothing behind', async () => {
    let tries = 0;
    const enqueue = one.jobs.define('flaky', async () => {
      if (++tries < 15) throw new Error('not yet');
    });
    await enqueue(one.db, null);
    for (let round = 1; round <= 16; round += 1) {
      await one.jobs.runDue();
      expect(tries).toBe(Math.min(round, 15));
      expect(await other.jobs.countFailing()).toBe(round >= 5 && round < 15 ? 1 : 0);
      clock.advance(60_001);
    }
    const left = await one.db.execute(sql`select from pgboss.job where data->>'name' = 'flaky'`);
    expect(left).toMatchObject({ rows: [] });
  });

  it('is taken over when its instance dies', async () => {
    const stuck = new Promise<() => void>((started) => {
      void one.jobs
        .define('handed-over', () => new Promise<void>(started))(one.db, null)
        .then(() => one.jobs.runDue());
    });
    const release = await stuck;
    const work = vi.fn(async () => {});
    other.jobs.define('handed-over', work);
    await other.jobs.runDue();
    expect(work).not.toHaveBeenCalled();
    clock.advance(61_000);
    await other.jobs.runDue();
    clock.advance(2001);
    await other.jobs.runDue();
    expect(work).toHaveBeenCalledTimes(1);
    release();
  });

  it('logs no value from a query that failed', async () => {
    let first = true;
    const enqueue = one.jobs.define('clash', async () => {
      if (!first) return;
      first = false;
      await one.db.insert(secrets).values({ name: 'signing', value: 'personal' });
    });
    await enqueue(one.db, null);
    await one.jobs.runDue();
    expect(JSON.stringify(warnings)).toContain('duplicate key');
    expect(JSON.stringify([warnings, await one.db.execute('select * from pgboss.job')])).not.toContain('personal');
  });
});

describe('the workers, once started', () => {
  const until = (value: () => unknown) => expect.poll(value, { timeout: 20_000 });
  beforeAll(() => one.jobs.start());

  it('run a job by themselves, and one for later when the server’s clock reaches it', async () => {
    const seen: string[] = [];
    const enqueue = one.jobs.define('prompt', async (when: string) => void seen.push(when));
    await enqueue(one.db, 'later', new Date(clock.now().getTime() + 3_600_000));
    await enqueue(one.db, 'now');
    await until(() => seen).toEqual(['now']);
    clock.advance(3_600_000);
    await until(() => seen).toEqual(['now', 'later']);
  });

  it('retry a job, and work through a backlog while others are stuck', async () => {
    const stuck: (() => void)[] = [];
    const stick = one.jobs.define('stuck', () => new Promise<void>((release) => stuck.push(release)));
    const work = vi.fn(async () => {}).mockRejectedValueOnce(new Error('not yet'));
    const enqueue = one.jobs.define('backlog', work);
    for (let count = 0; count < 5; count += 1) await stick(one.db, count);
    for (let count = 0; count < 100; count += 1) await enqueue(one.db, count);
    await until(() => [stuck.length, work.mock.calls.length]).toEqual([5, 101]);
    stuck.forEach((release) => release());
  });
});
