import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished, vi } from 'vitest';

import { MINUTE_MS } from '@/lib/domain/instant';

import { Customer, WAVERLEY } from '../testing/bookings/customer';
import { PushServiceStandIn } from '../testing/push-service';
import { SettableClock } from '../testing/settable-clock';
import { startTestServer, TEST_START, type TestServer } from '../testing/test-server';
import { createTestDatabase } from '../testing/test-storage';
import { LOOK_JOB } from './watcher';

// Two whole servers on one database, each with its own reading of the live feed. Neither does anything until it is told to.

const SELKIRK = { lat: 55.547, lon: -2.839 };
const ONCE: string[] = [expect.stringContaining('is cancelled')];
const CANCELLED = { notified: ONCE, mailed: ONCE, firmMailed: ONCE };
const NOTHING = { notified: [], mailed: [], firmMailed: [] };

async function start() {
  const expo = new PushServiceStandIn();
  const shared = { database: await createTestDatabase(), clock: new SettableClock(TEST_START) };
  const { clock } = shared;
  expo.clock = clock;
  const options = { shared, settings: { EXPO_PUSH_URL: await expo.listen() } };
  const both = [await startTestServer(options), await startTestServer(options)];
  onTestFinished(() => Promise.all(both.map(({ close }) => close())).then(shared.database.drop));

  const [one] = both;
  const customer = await new Customer(one).register();
  await customer.call('PUT /me/push-token', { token: `ExponentPushToken[${randomUUID()}]` });
  const booking = await customer.book(await customer.order(WAVERLEY, SELKIRK, ['rail', 'taxi']));
  const [tripId] = booking.journeySnapshot.legs.flatMap((leg) => leg.tripId ?? []);
  await work(...both);
  const mails = await Promise.all(both.map(({ mailbox }) => mailbox.all()));
  for (const earlier of mails) earlier.length = 0;

  /** Half a minute on, these instances read that the train is cancelled, or so many minutes late. */
  async function hear(news: 'cancelled' | number, ...servers: TestServer[]): Promise<void> {
    clock.advance(MINUTE_MS / 2);
    for (const { network } of servers) {
      if (news === 'cancelled') network.sampleLive!.cancel(tripId);
      else network.sampleLive!.delay(tripId, news);
      await network.live.poll();
    }
  }

  function sent(): typeof CANCELLED {
    const subjects = (isTravellers: boolean): string[] =>
      mails.flat().flatMap(({ to, subject }) => ((to === customer.email) === isTravellers ? subject : []));
    return { notified: expo.delivered.map(({ title }) => title), mailed: subjects(true), firmMailed: subjects(false) };
  }

  const look = ({ storage }: TestServer): Promise<void> => storage.jobs.queueFor(LOOK_JOB)(storage.db, booking.id);
  return { both, clock, hear, sent, look };
}

async function work(...servers: TestServer[]): Promise<void> {
  await Promise.all(servers.map(({ storage }) => storage.jobs.runDue()));
}

it('tells of a change once, when both instances find it at the same moment', async () => {
  const { both, hear, sent, look } = await start();
  await hear('cancelled', ...both);
  await Promise.all(both.map(look));
  await work(...both);
  await hear('cancelled', ...both);
  await work(...both);
  expect(sent()).toEqual(CANCELLED);
});

it('tells what only one has heard, and lets neither silence nor an older message take it back', async () => {
  const { both, clock, hear, sent, look } = await start();
  const [behind, ahead] = both;
  const older = await behind.network.sampleLive!.read();
  await hear('cancelled', ahead);
  await work(behind);
  await work(ahead);
  expect(sent()).toEqual(CANCELLED);

  await look(behind);
  await work(behind);
  // As from a cache in front of the feed.
  vi.spyOn(behind.network.sampleLive!, 'read').mockResolvedValueOnce(older);
  clock.advance(MINUTE_MS / 2);
  await behind.network.live.poll();
  await look(behind);
  await work(behind);
  await hear('cancelled', behind);
  await work(behind);
  expect(sent()).toEqual(CANCELLED);
});

it('tells once when the instance that found the change dies with the messages in its hands, and watches on', async () => {
  const { both, hear, sent } = await start();
  const [dying, living] = both;
  const hanging: (() => void)[] = [];
  onTestFinished(() => hanging.forEach((end) => end()));
  const taken = ['send-push', 'send-mail', 'tell-firm'].map(
    (name) => new Promise((has) => dying.storage.jobs.define(name, () => new Promise((end) => has(hanging.push(end))))),
  );
  await hear('cancelled', dying);
  void work(dying);
  await Promise.all(taken);
  expect(sent()).toEqual(NOTHING);

  for (let poll = 0; poll < 6; poll += 1) {
    await hear('cancelled', living);
    await work(living);
  }
  expect(sent()).toEqual(CANCELLED);
  await hear(0, living);
  await work(living);
  expect(sent().notified).toEqual([...CANCELLED.notified, 'Your journey works as booked again']);
});
