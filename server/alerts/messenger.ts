import { eq, sql } from 'drizzle-orm';

import { MINUTE_MS } from '@/lib/domain/instant';

import type { BookingContext } from '../bookings/context';
import { openParts, type OwnedBooking, partOf } from '../bookings/record/record';
import { wordsOf } from '../mail/letter';
import type { Words } from '../mail/mailer';
import type { Outbox, Post } from '../mail/outbox';
import { STAND_IN_ID } from '../operators/settings';
import type { Database } from '../storage/database';
import type { Enqueue } from '../storage/jobs';
import { users } from '../storage/schema/accounts';
import { bookingWatches as watches } from '../storage/schema/alerts';
import { bookingHistory } from '../storage/schema/bookings';
import type { Change, News, Told } from './news';
import type { Pushes } from './push/pushes';
import type { Reminder } from './reminders';
import { type Message, newsMessage, reminderMessage } from './words';

type About = { bookingId: string; number: number };
type FirmJob = { bookingId: string; partId: string };

interface Telling {
  news: News;
  reminder: Reminder | undefined;
  firmsHad: Told['firms'];
  /** When news of the booking is of no more use. */
  until: Date;
}

/** Someone who is running late can still use a reminder. */
const REMINDER_GRACE_MS = 5 * MINUTE_MS;

/** What an operator does to a booking, and what follows from that, is in the booking's own mail. */
function isMailedAlready(changes: Change[]): boolean {
  const isOperators = (change: Change): boolean =>
    change.kind === 'pickup' || (change.kind === 'trouble' && change.trouble.kind === 'withdrawn');
  return changes.some(isOperators) && changes.every((change) => isOperators(change) || !('ride' in change));
}

/** Queues what the watcher finds: notifications and mail for the traveller, and calls to their firms. */
export class Messenger {
  private readonly post: Post<'journey_news', About>;
  private readonly tellFirmLater: Enqueue<FirmJob>;

  constructor(
    private readonly context: BookingContext,
    outbox: Outbox,
    private readonly pushes: Pushes,
  ) {
    this.post = outbox.define<'journey_news', About>(['journey_news'], ({ about }) => this.compose(about));
    this.tellFirmLater = context.storage.jobs.define('tell-firm', (job: FirmJob) => this.tellFirm(job));
  }

  /** Pass the transaction that records it as told. A reminder is mailed only to someone with no phone to notify. */
  async tell(tx: Database, booking: OwnedBooking, { news, reminder, firmsHad, until }: Telling): Promise<void> {
    if (reminder) {
      const [message, expiresAt] = [reminderMessage(reminder), new Date(reminder.leaveMs + REMINDER_GRACE_MS)];
      if (!(await this.notify(tx, booking, message, expiresAt))) await this.mail(tx, booking, message);
      await this.note(tx, booking, 'Reminder queued');
    }
    if (news.changes.length > 0) {
      const message = newsMessage(news, this.context.clock.now().getTime());
      await this.notify(tx, booking, message, until);
      if (!isMailedAlready(news.changes)) await this.mail(tx, booking, message);
      await this.note(
        tx,
        booking,
        `Journey news queued: ${[...new Set(news.changes.map(({ kind }) => kind))].join(', ')}`,
      );
    }
    for (const [partId, { version }] of Object.entries(news.told.firms)) {
      if (version !== firmsHad[partId]?.version) await this.tellFirmLater(tx, { bookingId: booking.id, partId });
    }
  }

  private notify(tx: Database, booking: OwnedBooking, message: Message, expiresAt: Date): Promise<boolean> {
    return this.pushes.queue(tx, booking.uid, {
      ...marked(booking, message),
      path: `/booking/${booking.id}`,
      expiresAt,
    });
  }

  private async mail(tx: Database, booking: OwnedBooking, message: Message): Promise<void> {
    const { id: bookingId, uid } = booking;
    const [{ number }] = await tx
      .update(watches)
      .set({ message: marked(booking, message), messages: sql`${watches.messages} + 1` })
      .where(eq(watches.bookingId, bookingId))
      .returning({ number: watches.messages });
    const [{ email }] = await tx.select({ email: users.email }).from(users).where(eq(users.id, uid));
    await this.post(tx, { uid, address: email, kind: 'journey_news', about: { bookingId, number } });
  }

  private async note(tx: Database, { id }: OwnedBooking, text: string): Promise<void> {
    await tx.insert(bookingHistory).values({ bookingId: id, at: this.context.clock.now(), text });
  }

  /** Null once there has been a later one. */
  private async compose({ bookingId, number }: About): Promise<Words | null> {
    const { storage, store, publicUrl } = this.context;
    const [watch] = await storage.db.select().from(watches).where(eq(watches.bookingId, bookingId));
    const booking = await store.find(bookingId);
    if (!watch?.message || watch.messages !== number || booking?.status !== 'confirmed') return null;
    const { title, body } = watch.message;
    return wordsOf({
      subject: `${title} (${booking.reference})`,
      title,
      opening: [body],
      link: { label: 'Open your trip', url: `${publicUrl()}/booking/${bookingId}` },
    });
  }

  /** Sends the latest, so an outage ends in one call. */
  private async tellFirm({ bookingId, partId }: FirmJob): Promise<void> {
    const { storage, store, operators } = this.context;
    const [watch] = await storage.db.select().from(watches).where(eq(watches.bookingId, bookingId));
    const booking = await store.find(bookingId);
    const [news, part] = [watch?.told.firms[partId], booking && openParts(booking).find(({ id }) => id === partId)];
    if (!news || !part || !(await operators.seller(part).tellFeeders(partId, news))) return;
    await store.change(bookingId, (record) => {
      const told = partOf(record, partId);
      if (record.uid && news.version > (told.feederNews?.version ?? 0)) told.feederNews = news;
    });
  }
}

function marked({ parts }: OwnedBooking, { title, body }: Message): Message {
  const isTrial = parts.some(({ sellerId }) => sellerId === STAND_IN_ID);
  return { title, body: isTrial ? `${body} This is a trial booking, not valid for travel.`.trim() : body };
}
