import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { type Connection, MIGRATIONS_FOLDER, type StorageLog } from './database';

const MIGRATION_LOCK = 0x46_6f_72_74;

export function connectThrough(config: pg.PoolConfig, log: StorageLog): Connection {
  const pool = new pg.Pool(config);
  // A restart of the database breaks every connection, idle or in use, and an unheard error would end the process.
  pool.on('error', (error) => log.warn({ reason: error.message }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db = drizzle(pool);
  // Drizzle's own never gives a connection back when BEGIN fails on it, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause) => Promise.reject(new DrizzleQueryError('begin', [], cause)));
    try {
      return await drizzle(client).transaction(work, config);
    } finally {
      client.release();
    }
  };

  return {
    db,
    query: (text, values) => pool.query(text, values),
    migrate: async (install) => {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
        await install((text, values) => client.query(text, values));
      } finally {
        // Ending the session gives up its lock.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}

export function connectToServer(url: string, log: StorageLog): Connection {
  return connectThrough(
    {
      connectionString: url,
      application_name: 'forthway',
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      // An instance that hangs or vanishes must not keep a booking's row locked.
      idle_in_transaction_session_timeout: 30_000,
    },
    log,
  );
}
