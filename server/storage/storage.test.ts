import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { SettableClock } from '../testing/settable-clock';
import { createTestDatabase, type TestDatabase } from '../testing/test-storage';
import { secrets } from './schema/secrets';
import type { Storage } from './storage';

const clock = new SettableClock('2020-06-01T09:00:00Z');
const warnings: object[] = [];
let database: TestDatabase;
let one: Storage;
let other: Storage;

beforeAll(async () => {
  database = await createTestDatabase();
  [one, other] = await Promise.all([
    database.open(clock, { warn: (details) => warnings.push(details) }),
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

  it('is retried, at most five minutes apart, and leaves nothing behind', async () => {
    let tries = 0;
    const enqueue = one.jobs.define('flaky', async () => {
      if (++tries < 15) throw new Error('not yet');
    });
    await enqueue(one.db, null);
    for (let round = 1; round <= 16; round += 1) {
      await one.jobs.runDue();
      expect(tries).toBe(Math.min(round, 15));
      clock.advance(300_000);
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
    clock.advance(1);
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
    expect(JSON.stringify(warnings)).not.toContain('personal');
  });

  it('runs by itself once jobs are started', async () => {
    const work = vi.fn(async () => {});
    await one.jobs.start();
    await one.jobs.define('prompt', work)(one.db, null);
    await expect.poll(() => work.mock.calls.length, { timeout: 20_000 }).toBe(1);
  });
});
