import { eq, lte } from 'drizzle-orm';

import { DAY_MS, HOUR_MS } from '@/lib/domain/instant';

import { agoBy, type Clock } from '../clock';
import type { Database } from '../storage/database';
import type { Enqueue } from '../storage/jobs';
import { outbox } from '../storage/schema/accounts';
import type { Storage } from '../storage/storage';
import type { Mailer, Words } from './mailer';

type Unsent<Kind> = { uid: string; address: string; kind: Kind };

/** Pass the transaction of the change that calls for the mail. */
export type Post<Kind> = (db: Database, mail: Unsent<Kind>) => Promise<void>;

/** Mail is queued with the change that calls for it, worded as it leaves, and retried for a day. */
export class Outbox {
  private readonly composers = new Map<string, (mail: never) => Promise<Words>>();
  private readonly enqueue: Enqueue<{ id: string }>;

  constructor(
    { db, jobs }: Storage,
    private readonly clock: Clock,
    mailer: Mailer,
  ) {
    this.enqueue = jobs.define('send-mail', async ({ id }) => {
      const [unsent] = await db.select().from(outbox).where(eq(outbox.id, id));
      if (!unsent) return;
      const compose = this.composers.get(unsent.kind);
      if (!compose) throw new Error(`this instance has no words for ${unsent.kind}`);
      await mailer({ to: unsent.address, ...(await compose(unsent as never)) });
      await db.delete(outbox).where(eq(outbox.id, id));
    });
    jobs.every('sweep-outbox', HOUR_MS, async () => {
      await db.delete(outbox).where(lte(outbox.createdAt, agoBy(clock, DAY_MS)));
    });
  }

  /** Each part of the server words its own kinds of mail. A kind's name is stored. */
  define<Kind extends string>(kinds: Kind[], compose: (mail: Unsent<Kind>) => Promise<Words>): Post<Kind> {
    for (const kind of kinds) this.composers.set(kind, compose);
    return async (db, mail) => {
      const row = { ...mail, createdAt: this.clock.now() };
      const [{ id }] = await db.insert(outbox).values(row).returning();
      await this.enqueue(db, { id });
    };
  }
}
