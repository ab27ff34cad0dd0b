import { eq, inArray, or } from 'drizzle-orm';
import { z } from 'zod';

import { followForAlerts } from '../alerts/register';
import { BOOKING_MAIL_JOB, type PostBookingMail, queueBookingMail, standingMail } from '../bookings/mail/booking-mail';
import { allOwing } from '../bookings/money/owing';
import { type BookingRecord, isOwned } from '../bookings/record/record';
import { BookingStore } from '../bookings/record/store';
import type { Clock } from '../clock';
import { queueMail } from '../mail/outbox';
import { readCode } from '../operators/hosted/tickets';
import { local, pounds } from '../pages/words';
import { SetupError } from '../setup-error';
import type { Database } from '../storage/database';
import { bookingHistory, bookingParts, bookings } from '../storage/schema/bookings';
import type { Storage } from '../storage/storage';
import { enterRefund } from './refund';
import { reportOf } from './report';
import type { Act, RefundRequest, StaffRequest } from './requests';
import { storyOf } from './story';
import { tableOf } from '../pages/table';

/** The support desk. It changes only the record: a running server makes the calls and sends the mail. */
export class Desk {
  private readonly db: Database;
  private readonly store: BookingStore;
  private readonly post: PostBookingMail;

  constructor(
    { db, jobs }: Storage,
    private readonly clock: Clock,
  ) {
    this.db = db;
    this.store = new BookingStore(db, clock, jobs, [jobs.queueFor(BOOKING_MAIL_JOB), followForAlerts(jobs)]);
    this.post = queueBookingMail(queueMail(jobs, clock));
  }

  /** A mistake in the request is a `SetupError`. */
  async answer(request: StaffRequest): Promise<string> {
    switch (request.command) {
      case 'booking': {
        const stories = await Promise.all((await this.find(request.reference)).map((found) => storyOf(this.db, found)));
        return stories.join('\n\n');
      }
      case 'refund':
        return this.refund(request);
      case 'resend':
        return this.resend(request);
      case 'report':
        return reportOf(this.db, this.store, request);
      case 'owed':
        return this.owed();
    }
  }

  /** By its own reference or id, an operator's reference or order id, or a hosted ticket's code. */
  private async find(typed: string): Promise<BookingRecord[]> {
    const text = typed.trim();
    const id = z.guid().safeParse(text).data;
    const { reference, whole } = readCode(text);
    const references = [text, text.toUpperCase(), ...([8, 16].includes(whole.length) ? [reference] : [])];
    const isPart = id ? eq(bookingParts.id, id) : inArray(bookingParts.reference, references);
    const ofPart = this.db.select({ id: bookingParts.bookingId }).from(bookingParts).where(isPart);
    const found: BookingRecord[] = [];
    const isBooking = id ? eq(bookings.id, id) : inArray(bookings.reference, references);
    for await (const booking of this.store.each(or(isBooking, inArray(bookings.id, ofPart)))) found.push(booking);
    if (found.length === 0) throw new SetupError(`No booking has the reference "${text}".`);
    return found;
  }

  /** Does something to one booking, and records who did it, in one transaction. */
  private async act(
    { reference, by }: Act,
    work: (tx: Database, booking: BookingRecord) => Promise<string>,
  ): Promise<string> {
    const [booking, ...others] = await this.find(reference);
    if (others.length > 0) throw new SetupError('Several bookings have that reference. Give the id of one.');
    return this.db.transaction(async (tx) => {
      const text = `${by} ${await work(tx, booking)}`;
      await tx.insert(bookingHistory).values({ bookingId: booking.id, at: this.clock.now(), text: `Staff: ${text}` });
      return `${text}.\nThe server carries it out. Follow it with: forthway booking ${booking.reference}`;
    });
  }

  private refund(request: RefundRequest): Promise<string> {
    return this.act(request, async (tx, { id }) => {
      let done = '';
      await this.store.within(tx).change(id, (booking, now) => (done = enterRefund(booking, request, now)));
      return `${done} (${request.reason})`;
    });
  }

  private resend(request: Act): Promise<string> {
    return this.act(request, async (tx, booking) => {
      if (!isOwned(booking)) throw new SetupError('Its account is deleted, so there is nobody to write to.');
      const kind = standingMail(booking);
      if (!kind) throw new SetupError('It is still pending, so there is nothing to send yet.');
      await this.post(tx, booking, kind);
      return `sent the "${kind.replace('_', ' ')}" mail again`;
    });
  }

  private async owed(): Promise<string> {
    const rows = (await allOwing(this.store)).map(
      ({ reference, since, refundPence, transferPence, reversalPence, disputes }) => [
        reference,
        local(since, 'yyyy-MM-dd HH:mm'),
        ...[refundPence, transferPence, reversalPence].map(pounds),
        disputes > 0 ? 'yes' : 'no',
      ],
    );
    const headings = ['Booking', 'Since', 'To the traveller', 'To operators', 'From operators', 'Disputed'];
    return rows.length > 0 ? tableOf([headings, ...rows], 2) : 'Nothing is owed.';
  }
}
