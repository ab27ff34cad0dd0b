import { eq, lte } from 'drizzle-orm';

import { DAY_MS } from '@/lib/domain/instant';

import { agoBy, type Clock } from '../clock';
import { hashToken, newToken } from '../secrets';
import type { Database } from '../storage/database';
import type { Enqueue } from '../storage/jobs';
import { emailLinks, outbox } from '../storage/schema/accounts';
import type { Storage } from '../storage/storage';
import { linkMail, NOTICES } from './mail-text';
import type { Mail, Mailer } from './mailer';

type Unsent = typeof outbox.$inferSelect;

/** Mail is queued with the change that calls for it, and retried for a day. */
export class Outbox {
  private readonly enqueue: Enqueue<{ id: string }>;

  constructor(
    private readonly storage: Storage,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly publicUrl: () => string,
  ) {
    this.enqueue = storage.jobs.define('send-mail', ({ id }) => this.send(id));
  }

  async post(db: Database, mail: Pick<Unsent, 'uid' | 'address' | 'kind'>): Promise<void> {
    const [{ id }] = await db
      .insert(outbox)
      .values({ ...mail, createdAt: this.clock.now() })
      .returning();
    await this.enqueue(db, { id });
  }

  async sweep(): Promise<void> {
    await this.storage.db.delete(outbox).where(lte(outbox.createdAt, agoBy(this.clock, DAY_MS)));
  }

  private async send(id: string): Promise<void> {
    const { db } = this.storage;
    const [unsent] = await db.select().from(outbox).where(eq(outbox.id, id));
    if (!unsent) return;
    await this.mailer({ to: unsent.address, ...(await this.compose(unsent)) });
    await db.delete(outbox).where(eq(outbox.id, id));
  }

  /** A link's code is made as the mail leaves, so that it is stored nowhere and its minutes start then. */
  private async compose({ uid, address, kind }: Unsent): Promise<Omit<Mail, 'to'>> {
    if (kind === 'email_change_asked' || kind === 'password_changed') return NOTICES[kind];
    const code = newToken();
    await this.storage.db
      .insert(emailLinks)
      .values({ uid, address, purpose: kind, codeHash: hashToken(code), createdAt: this.clock.now() });
    return linkMail(kind, code, this.publicUrl());
  }
}
