import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';

import { type Clock, runningClock } from '../clock';
import { type Connection, MIGRATIONS_FOLDER, type StorageLog } from '../storage/database';
import { START_PARAMS } from '../storage/embedded/durable';
import { connectToPglite, exchangeWith } from '../storage/embedded/wire';
import { connectToServer } from '../storage/postgres';
import { type Storage, storageOn } from '../storage/storage';
import { TestJobs } from './test-jobs';

const ROOT = resolve(import.meta.dirname, '../..');
const SILENT: StorageLog = { warn: () => undefined, error: () => undefined };

export type TestStorage = Storage & { jobs: TestJobs };

export interface TestDatabase {
  /** Each call is another instance of the server, or the same one after a restart. */
  open(clock: Clock, log?: StorageLog): Promise<TestStorage>;
  drop(): Promise<void>;
}

function opener(connect: (log: StorageLog) => Connection): TestDatabase['open'] {
  let caughtUp: { toMs: number };
  return async (clock, log = SILENT) => {
    caughtUp ??= { toMs: clock.now().getTime() };
    const connection = connect(log);
    const jobs = new TestJobs(connection, clock, log, caughtUp);
    return { ...(await storageOn(connection, jobs)), jobs };
  };
}

function connectTo(pglite: PGlite): Connection {
  return connectToPglite(() => (messages) => exchangeWith(pglite, messages), SILENT);
}

/** PGlite takes seconds to create a database, so a migrated one is kept until the schema or a package changes. */
async function migratedSnapshot(): Promise<Blob> {
  const version = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })))
    .update(await readFile(resolve(ROOT, 'server/package.json')))
    .update(await readFile(resolve(ROOT, 'server/storage/queues.ts')))
    .digest('hex');
  const path = resolve(ROOT, `node_modules/.cache/test-database-${version.slice(0, 16)}.tar`);
  if (!existsSync(path)) {
    const pglite = await PGlite.create();
    const storage = await opener(() => connectTo(pglite))(runningClock());
    const draft = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, await (await pglite.dumpDataDir('none')).arrayBuffer().then(Buffer.from));
    await rename(draft, path);
    await storage.close();
    await pglite.close();
  }
  return new Blob([await readFile(path)]);
}

/** Databases that earlier tests have finished with. Emptying one is far quicker than starting another. */
const spares: PGlite[] = [];

async function emptyPglite(): Promise<PGlite> {
  const spare = spares.pop();
  if (!spare) return PGlite.create({ loadDataDir: await migratedSnapshot(), startParams: START_PARAMS });
  const { rows } = await spare.query<{ name: string }>(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  await spare.exec(`truncate ${rows.map(({ name }) => name).join()}, pgboss.job, pgboss.archive restart identity`);
  return spare;
}

async function onPglite(dump?: string): Promise<TestDatabase> {
  const pglite = await emptyPglite();
  if (dump) await pglite.exec(`drop schema public, drizzle, pgboss cascade; create schema public; ${dump}; reset all`);
  const connection = connectTo(pglite);
  return {
    open: opener(() => ({ ...connection, close: () => Promise.resolve() })),
    drop: () => connection.close().then(() => (dump ? pglite.close() : void spares.push(pglite))),
  };
}

async function runOn(url: string, statements: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

async function onServer(serverUrl: string, dump?: string): Promise<TestDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  if (dump) await runOn(url, dump);
  return {
    open: opener((log) => connectToServer(url, log)),
    drop: () => runOn(serverUrl, `drop database ${name} with (force)`),
  };
}

/** A database that is empty, or holds an SQL dump: in memory, or on the PostgreSQL server at TEST_DATABASE_URL. */
export function createTestDatabase(dump?: string): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? onServer(serverUrl, dump) : onPglite(dump);
}

/** Fresh storage, which is thrown away when closed. */
export async function testStorage(clock: Clock, log?: StorageLog, dump?: string): Promise<TestStorage> {
  const database = await createTestDatabase(dump);
  const storage = await database.open(clock, log);
  return { ...storage, close: () => storage.close().then(database.drop) };
}
