import { eq, lte } from 'drizzle-orm';

import { DAY_MS, HOUR_MS } from '@/lib/domain/instant';

import { agoBy, type Clock } from '../clock';
import type { Database } from '../storage/database';
import type { Jobs } from '../storage/jobs';
import { outbox } from '../storage/schema/accounts';
import type { Storage } from '../storage/storage';
import type { Mailer, Words } from './mailer';

/** Mail with a `uid` goes with that account. `about` is stored, so it holds ids only. */
type Unsent<Kind, About> = { address: string; kind: Kind } & ([About] extends [void]
  ? { uid: string }
  : { uid: string | null; about: About });

/** Gives null for mail that has been overtaken. */
type Compose<Mail> = (mail: Mail) => Promise<Words | null>;

/** Pass the transaction of the change that calls for the mail. */
export type Post<Kind, About = void> = (db: Database, mail: Unsent<Kind, About>) => Promise<void>;

const SEND_JOB = 'send-mail';

/** For a process that sends no mail itself. The kinds are those that the server defines. */
export function queueMail<Kind extends string, About>(jobs: Jobs, clock: Clock): Post<Kind, About> {
  return async (db, mail) => {
    const [{ id }] = await db
      .insert(outbox)
      .values({ ...mail, createdAt: clock.now() })
      .returning();
    await jobs.queueFor(SEND_JOB)(db, { id });
  };
}

/** Mail is queued with the change that calls for it, worded as it leaves, and retried for a day. */
export class Outbox {
  private readonly composers = new Map<string, Compose<never>>();

  constructor(
    private readonly storage: Storage,
    private readonly clock: Clock,
    mailer: Mailer,
  ) {
    const { db, jobs } = storage;
    jobs.define(SEND_JOB, async ({ id }: { id: string }) => {
      const [unsent] = await db.select().from(outbox).where(eq(outbox.id, id));
      if (!unsent) return;
      const compose = this.composers.get(unsent.kind);
      if (!compose) throw new Error(`this instance has no words for ${unsent.kind}`);
      const words = await compose(unsent as never);
      if (words) await mailer({ to: unsent.address, ...words });
      await db.delete(outbox).where(eq(outbox.id, id));
    });
    jobs.every('sweep-outbox', HOUR_MS, async () => {
      await db.delete(outbox).where(lte(outbox.createdAt, agoBy(clock, DAY_MS)));
    });
  }

  /** Each part of the server words its own kinds of mail. A kind's name is stored. */
  define<Kind extends string, About = void>(kinds: Kind[], compose: Compose<Unsent<Kind, About>>): Post<Kind, About> {
    for (const kind of kinds) this.composers.set(kind, compose);
    return queueMail(this.storage.jobs, this.clock);
  }
}
