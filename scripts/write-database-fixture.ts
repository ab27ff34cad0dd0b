// Keeps a database as this release writes it, for every later release to open. Run it once for each release:
// scripts/with-postgres.sh npx tsx --tsconfig server/tsconfig.json scripts/write-database-fixture.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { MINUTE_MS } from '@/lib/domain/instant';
import { version } from '@/package.json';
import { Customer, GALASHIELS, LEITH, MELROSE, PASSWORD, WAVERLEY } from '@/server/testing/bookings/customer';
import { startTestServer } from '@/server/testing/test-server';

const FOLDER = `server/storage/releases/${version}`;

const serverUrl = process.env.TEST_DATABASE_URL;
if (!serverUrl) throw new Error('Run this under scripts/with-postgres.sh.');

const server = await startTestServer();
const customer = await new Customer(server, 'traveller@example.com').register('Seònaid O’Example');
await customer.call('POST /places', { label: 'Home', name: 'Melrose', ...MELROSE });
await customer.call('POST /places', { label: 'Work', name: 'Edinburgh Waverley', ...WAVERLEY });
await customer.call('POST /me/passengers', { name: 'Łucja', phone: '0131 496 0456' });

const bus = await customer.order(WAVERLEY, LEITH, ['bus']);
const taxi = await customer.order(GALASHIELS, MELROSE, ['taxi']);
await customer.book(taxi, 'silent');
server.clock.advance(21 * MINUTE_MS);
await customer.signIn();
await customer.book(taxi, 'fail');
await customer.call(`POST /bookings/${(await customer.book(bus)).id}/cancel`);
await customer.book(await customer.order(WAVERLEY, MELROSE, ['rail', 'taxi']));
await customer.book(taxi, 'silent');

const leaver = await new Customer(server).register();
await leaver.call(`POST /bookings/${(await leaver.book(taxi)).id}/cancel`);
await leaver.call('DELETE /account', { password: PASSWORD });

await server.storage.jobs.runDue();
await server.storage.jobs.stop();
const { body: exported } = await customer.call('GET /me/export');
const [{ name }] = await server.storage.db.select({ name: sql<string>`current_database()` }).from(sql`(select) as one`);
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', new URL(name, serverUrl).href]);
await server.close();

mkdirSync(FOLDER, { recursive: true });
// Comments and psql's own commands go, so that any client can run it.
writeFileSync(`${FOLDER}/database.sql`, String(dump).replace(/^(--.*|\\.*|)\n/gm, ''));
writeFileSync(`${FOLDER}/export.json`, `${JSON.stringify(exported)}\n`);
