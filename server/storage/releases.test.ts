import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eq, isNotNull, isNull } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { bookingSchema } from '@/lib/domain/booking/booking';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';

import { Customer, GALASHIELS, MELROSE } from '../testing/bookings/customer';
import { startTestServer } from '../testing/test-server';
import { bookings } from './schema/bookings';

const RELEASES = join(import.meta.dirname, 'releases');

it.each(readdirSync(RELEASES))('a database written by release %s opens whole, and carries on', async (release) => {
  const read = (name: string) => readFileSync(join(RELEASES, release, name), 'utf8');
  const then = JSON.parse(read('export.json'));
  const server = await startTestServer({ dump: read('database.sql'), start: then.exportedAt });
  onTestFinished(server.close);
  const customer = await new Customer(server, then.profile.email).signIn();

  const { body: now } = await customer.call('GET /me/export');
  const { profile, places, passengers, disclosures } = then;
  // A checkout link holds the server's port, which differs from run to run.
  const kept = then.bookings.map(({ checkoutUrl, ...booking }) => booking);
  expect(now).toMatchObject({ profile, places, passengers, disclosures, bookings: kept });
  const [pending, confirmed] = now.bookings.map((booking) => bookingSchema.parse(booking));
  expect(now.bookings.map(({ status }) => status)).toEqual(['pending', 'confirmed', 'cancelled', 'failed', 'expired']);
  expect(await server.storage.db.select().from(bookings).where(isNull(bookings.uid))).toHaveLength(1);

  const cancelled = await customer.call(`POST /bookings/${confirmed.id}/cancel`);
  expect(cancelled.body).toMatchObject({ status: 'cancelled', refundedPence: confirmed.totalPence });
  expect((await customer.book(await customer.order(GALASHIELS, MELROSE, ['taxi']))).status).toBe('confirmed');

  // The old release's job, and nothing else, expires the pending booking.
  server.clock.advance(20 * MINUTE_MS);
  await server.storage.jobs.runDue();
  const [stored] = await server.storage.db.select().from(bookings).where(eq(bookings.id, pending.id));
  expect(stored.status).toBe('expired');
  // Its taxi firm had a checkout of its own in the first release, and has been hosted since.
  const orders = await server.standIns!.orders([pending.parts[0].id]);
  expect(orders.map(({ status }) => status)).toEqual(release === '0.1.0' ? ['released'] : []);
  // So do its jobs for much later, which erase the contacts.
  server.clock.advance(40 * DAY_MS);
  await server.storage.jobs.runDue();
  expect(await server.storage.db.select().from(bookings).where(isNotNull(bookings.contact))).toEqual([]);
});
