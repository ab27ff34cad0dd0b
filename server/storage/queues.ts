import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';

import type { Database, Query } from './database';

const NEVER_GIVE_UP = { retryLimit: 1e9, retentionMinutes: 1e7 };
/** A job that has run for this long is taken to have died with its instance, and is given out again. */
const expireInSeconds = 60;

export const FRESH = { name: 'forthway', ...NEVER_GIVE_UP, expireInSeconds, retryDelay: 1, retryBackoff: true };
/** pg-boss's backoff grows to a day, and an outage must not hold up fresh work, so what keeps failing moves here. */
export const FAILING = { ...FRESH, name: 'forthway-failing', retryDelay: 60, retryBackoff: false };

export async function installQueues(query: Query): Promise<void> {
  const boss = await new PgBoss({ db: { executeSql: query }, supervise: false, schedule: false }).start();
  for (const queue of [FRESH, FAILING]) {
    await boss.createQueue(queue.name, { ...queue });
    await boss.updateQueue(queue.name, { ...queue });
  }
}

/** Has a pg-boss call join a transaction, by binding each `$n` of its statement. */
export function within(db: Database): PgBoss.ConnectionOptions {
  const executeSql: PgBoss.Db['executeSql'] = (text, values) => {
    const chunks = text.split(/\$(\d+)/).map((chunk, at) => (at % 2 ? sql.param(values[+chunk - 1]) : sql.raw(chunk)));
    return db.execute(sql.join(chunks)) as ReturnType<typeof executeSql>;
  };
  return { db: { executeSql } };
}
