import { and, desc, eq, gt, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';

import { JOURNEY_CHANNEL } from '@/lib/domain/notifications';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';

import { agoBy, type Clock } from '../../clock';
import type { Database, StorageLog } from '../../storage/database';
import type { Enqueue } from '../../storage/jobs';
import { sessions } from '../../storage/schema/accounts';
import { pushes } from '../../storage/schema/alerts';
import type { Storage } from '../../storage/storage';
import { MAX_RECEIPTS, type Outcome, type PushService } from './push-service';

type Push = typeof pushes.$inferSelect;
type Notification = Pick<Push, 'title' | 'body' | 'path' | 'expiresAt'>;

const MAX_PHONES = 10;
/** As the service advises. It clears a receipt after a day. */
const RECEIPT_AFTER_MS = 15 * MINUTE_MS;

/** Notifications are queued with the change that calls for them, retried until they expire, and followed to their receipts. */
export class Pushes {
  private readonly db: Database;
  private readonly sendLater: Enqueue<string>;

  constructor(
    { db, jobs }: Storage,
    private readonly clock: Clock,
    private readonly service: PushService,
    private readonly log: StorageLog,
  ) {
    this.db = db;
    this.sendLater = jobs.define('send-push', (id: string) => this.send(id));
    jobs.every('read-push-receipts', RECEIPT_AFTER_MS, () => this.readReceipts());
  }

  /** To each of the user's phones, in place of any about the same screen that has yet to leave. False if there are none. */
  async queue(tx: Database, uid: string, notification: Notification): Promise<boolean> {
    const phones = await tx
      .select({ sessionId: sessions.id, token: sessions.pushToken })
      .from(sessions)
      .where(and(eq(sessions.uid, uid), isNotNull(sessions.pushToken)))
      .orderBy(desc(sessions.refreshedAt))
      .limit(MAX_PHONES)
      .for('key share');
    for (const { sessionId, token } of phones) {
      const overtaken = and(eq(pushes.sessionId, sessionId), eq(pushes.path, notification.path), isNull(pushes.sentAt));
      await tx.delete(pushes).where(overtaken);
      const [{ id }] = await tx
        .insert(pushes)
        .values({ ...notification, sessionId, token: token! })
        .returning({ id: pushes.id });
      // As a timer, so that a storm's worth waits behind payments.
      await this.sendLater(tx, id, this.clock.now());
    }
    return phones.length > 0;
  }

  private async send(id: string): Promise<void> {
    const [found] = await this.db
      .select({ push: pushes, token: sessions.pushToken })
      .from(pushes)
      .innerJoin(sessions, eq(sessions.id, pushes.sessionId))
      .where(and(eq(pushes.id, id), isNull(pushes.sentAt)));
    if (!found) return;
    const { push, token } = found;
    const ttl = Math.floor((push.expiresAt.getTime() - this.clock.now().getTime()) / 1000);
    // The phone may since have become someone else's.
    if (ttl <= 0 || token !== push.token) return this.forget([id]);

    const { title, body, path } = push;
    const delivery = { ttl, channelId: JOURNEY_CHANNEL, priority: 'high', sound: 'default' } as const;
    const ticket = await this.service.send({ to: token, title, body, data: { path }, ...delivery });
    if (ticket.id) {
      await this.db.update(pushes).set({ ticketId: ticket.id, sentAt: this.clock.now() }).where(eq(pushes.id, id));
    } else if (await this.isWorthRepeating(push, ticket)) throw new Error('the push service asks us to slow down');
    else await this.forget([id]);
  }

  private async readReceipts(): Promise<void> {
    const { db, clock } = this;
    await db.delete(pushes).where(lte(pushes.sentAt, agoBy(clock, DAY_MS)));
    for (let after: string | undefined, isMore = true; isMore;) {
      const sent = await db
        .select()
        .from(pushes)
        .where(and(lte(pushes.sentAt, agoBy(clock, RECEIPT_AFTER_MS)), after ? gt(pushes.id, after) : undefined))
        .orderBy(pushes.id)
        .limit(MAX_RECEIPTS);
      if (sent.length === 0) return;
      const receipts = await this.service.receipts(sent.map(({ ticketId }) => ticketId!));
      const done: string[] = [];
      for (const push of sent) {
        const receipt = receipts[push.ticketId!];
        if (!receipt) continue;
        if (await this.isWorthRepeating(push, receipt)) await this.repeat(push);
        else done.push(push.id);
      }
      await this.forget(done);
      [after, isMore] = [sent.at(-1)?.id, sent.length === MAX_RECEIPTS];
    }
  }

  /** It also acts on whatever else went wrong. */
  private async isWorthRepeating({ token }: Push, { status, details }: Outcome): Promise<boolean> {
    const error = details?.error;
    if (status === 'ok' || error === 'MessageRateExceeded') return status !== 'ok';
    if (error === 'DeviceNotRegistered') {
      await this.db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
    } else this.log.error({ error }, 'a notification was not delivered');
    return false;
  }

  /** Unless there has been later news of the same thing. */
  private repeat({ id, sessionId, path, sentAt }: Push): Promise<void> {
    return this.db.transaction(async (tx) => {
      const isLater = or(isNull(pushes.sentAt), gt(pushes.sentAt, sentAt!));
      const later = await tx.$count(pushes, and(eq(pushes.sessionId, sessionId), eq(pushes.path, path), isLater));
      if (later > 0) return void (await tx.delete(pushes).where(eq(pushes.id, id)));
      await tx.update(pushes).set({ ticketId: null, sentAt: null }).where(eq(pushes.id, id));
      await this.sendLater(tx, id);
    });
  }

  private async forget(ids: string[]): Promise<void> {
    await this.db.delete(pushes).where(inArray(pushes.id, ids));
  }
}
