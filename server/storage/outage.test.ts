import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { runningClock } from '../clock';
import { createApi } from '../http/api';
import { createLog } from '../log';
import { testStorage } from '../testing/test-storage';
import type { Database } from './database';
import { connectToPglite } from './embedded/wire';

const log = createLog('silent');

async function replyTo(work: () => Promise<unknown>): Promise<[number, string]> {
  const api = createApi();
  api.get('/', work);
  const reply = await api.inject('/');
  return [reply.statusCode, reply.json().code];
}

test('a database that can’t be reached gives 503, to a query and to a transaction', async () => {
  const { db, close } = connectToPglite(() => () => Promise.reject(new Error('connect ECONNREFUSED')), log);
  onTestFinished(close);
  expect(await replyTo(() => db.execute('select 1'))).toEqual([503, 'unavailable']);
  expect(await replyTo(() => db.transaction((tx) => tx.execute('select 1')))).toEqual([503, 'unavailable']);
});

test('so does one that is full or shutting down, but a fault in a query is still ours', async () => {
  const { db, close } = await testStorage(runningClock());
  onTestFinished(close);
  const raise = (on: Database, condition: string) => on.execute(sql.raw(`do $$ begin raise ${condition}; end $$`));

  expect(await replyTo(() => raise(db, 'disk_full'))).toEqual([503, 'unavailable']);
  expect(await replyTo(() => db.transaction((tx) => raise(tx, 'admin_shutdown')))).toEqual([503, 'unavailable']);
  expect(await replyTo(() => raise(db, 'unique_violation'))).toEqual([500, 'server_error']);
});
