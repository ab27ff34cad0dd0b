// `npm run fixtures`: keeps a database and a device's files as the changelog's newest release writes them, for every
// later release to open.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { sql } from 'drizzle-orm';

import type { Quote } from '@/lib/domain/booking/booking';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Traveller } from '@/lib/domain/journey/travellers';
import { Customer, GALASHIELS, LEITH, MELROSE, PASSWORD, WAVERLEY } from '@/server/testing/bookings/customer';
import { startTestServer } from '@/server/testing/test-server';

import { button, chooseJourney, openTab, signIn, tickets } from '../e2e/booking-steps';
import { chooseEnd, search } from '../e2e/plan-steps';
import { findBrowser } from './find-browser.mjs';

const [, version] = /^## (\S+)/m.exec(readFileSync('CHANGELOG.md', 'utf8')) ?? [];
/** Secrets, and a large copy of public data. */
const LEFT_OUT = ['tokens', 'boundaries'];
const NAME = 'Seònaid O’Example';
const SENIOR: Traveller = { age: 'adult', railcard: 'SRN' };
const STAY_MS = 300 * MINUTE_MS;
const FOLDER = `server/storage/releases/${version}`;

const serverUrl = process.env.TEST_DATABASE_URL;
if (!serverUrl) throw new Error('Run this under scripts/with-postgres.sh.');

const server = await startTestServer({ webFolder: 'dist/web' });
const customer = await new Customer(server, 'traveller@example.com').register(NAME);
await customer.call('POST /places', { label: 'Home', name: 'Melrose', ...MELROSE });
await customer.call('POST /places', { label: 'Work', name: 'Edinburgh Waverley', ...WAVERLEY });
await customer.call('POST /me/passengers', { name: 'Łucja', phone: '0131 496 0456', traveller: { age: 'child' } });
await customer.call('PATCH /me', { traveller: SENIOR, preferences: { walkSpeed: 'slow' } });

const bus = await customer.order(WAVERLEY, LEITH, ['bus']);
const taxi = await customer.order(GALASHIELS, MELROSE, ['taxi']);
await customer.book(taxi, 'silent');
server.clock.advance(21 * MINUTE_MS);
await customer.signIn();
await customer.book(taxi, 'fail');
await customer.call(`POST /bookings/${(await customer.book(bus)).id}/cancel`);
const out = await customer.order(WAVERLEY, MELROSE, ['rail', 'taxi']);
server.clock.advance(STAY_MS);
const { journey, legIds } = await customer.order(MELROSE, WAVERLEY, ['rail', 'taxi']);
server.clock.advance(-STAY_MS);
const day = {
  journey: out.journey,
  legIds: out.legIds,
  back: { journey, legIds },
  travellers: [SENIOR],
  passengers: 1,
};
const { totalPence } = (await customer.call<Quote>('POST /bookings/quote', day)).body;
const confirmed = await customer.book({ ...day, totalPence });
await customer.book(taxi, 'silent');

const leaver = await new Customer(server).register();
await leaver.call(`POST /bookings/${(await leaver.book(taxi)).id}/cancel`);
await leaver.call('DELETE /account', { password: PASSWORD });

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage({ baseURL: server.url, viewport: { width: 390, height: 844 } });
await signIn(page, { email: customer.email, password: PASSWORD, displayName: NAME });
await openTab(page, 'Saved');
await button(page, /^Home/).waitFor();
await openTab(page, 'Plan');
await chooseEnd(page, 'From', 'Leith');
await chooseEnd(page, 'To', 'Peebles');
await search(page);
await page.getByRole('listitem').getByRole('button', { name: /Bus/ }).first().click();
await button(page, 'Follow this journey').click();
await button(page, 'Stop following').waitFor();
const { body: stops } = await customer.call<{ id: string }[]>(`GET /stops/nearby?lat=${LEITH.lat}&lon=${LEITH.lon}`);
await page.goto(`/stop?id=${encodeURIComponent(stops[0].id)}`);
await button(page, 'Save this stop').click();
await page.goto(`/booking/${confirmed.id}`);
await tickets(page).first().waitFor();
await chooseJourney(page, 'trainAndTaxi', '2027-06-02T08:30:00Z');
await button(page, /^Pay £/).waitFor();
const [{ localStorage }] = (await page.context().storageState()).origins;
await browser.close();
const files = localStorage
  .map(({ name, value }) => [name.replace('forthway.', ''), JSON.parse(value) as unknown] as const)
  .filter(([name]) => !LEFT_OUT.includes(name));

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
writeFileSync(`lib/device/fixtures/files-${version}.json`, `${JSON.stringify(Object.fromEntries(files))}\n`);
