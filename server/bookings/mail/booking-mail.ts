import { and, desc, eq, like } from 'drizzle-orm';

import type { Trouble } from '@/lib/domain/rescue/trouble';
import type { SupportContact } from '@/lib/domain/service-info';

import type { Clock } from '../../clock';
import { wordsOf } from '../../mail/letter';
import type { Outbox, Post } from '../../mail/outbox';
import { isClosed } from '../../operators/protocol';
import { hashToken } from '../../secrets';
import type { Database } from '../../storage/database';
import { users } from '../../storage/schema/accounts';
import { bookingHistory } from '../../storage/schema/bookings';
import type { Storage } from '../../storage/storage';
import { refundOwedPence, sumOf } from '../money/ledger';
import { type BookingEvent, bouncedRefunds, type Follower } from '../record/events';
import { currentParts, isCancelling, isOwned, type OwnedBooking } from '../record/record';
import type { BookingStore } from '../record/store';
import { BOOKING_MAILS, bookingLetter, type BookingMail, calendarOf } from './letters';

interface MailDeps {
  storage: Storage;
  clock: Clock;
  outbox: Outbox;
  store(): BookingStore;
  troubleWith(booking: OwnedBooking): Trouble | null;
  publicUrl(): string;
  support: SupportContact;
}

type Kind = `booking_${BookingMail}`;
type About = { bookingId: string; kind: BookingMail };

/** Posts it whatever has been sent before. */
export type PostBookingMail = (tx: Database, booking: OwnedBooking, kind: BookingMail) => Promise<void>;

/** Follows bookings, and mails their travellers. */
export const BOOKING_MAIL_JOB = 'booking-mail';

export function queueBookingMail(queue: Post<Kind, About>): PostBookingMail {
  return async (tx, { id: bookingId, uid }, kind) => {
    const [user] = await tx.select({ email: users.email }).from(users).where(eq(users.id, uid));
    if (user) await queue(tx, { uid, address: user.email, kind: `booking_${kind}`, about: { bookingId, kind } });
  };
}

/** The mail that says how a booking stands, if it has any to say. */
export function standingMail({ status, confirmedAt }: OwnedBooking): BookingMail | null {
  if (status === 'pending') return null;
  return status === 'confirmed' ? 'confirmed' : confirmedAt || status === 'cancelled' ? 'cancelled' : 'not_booked';
}

/**
 * The mail that an event calls for, and the facts that it would tell. One act makes several events, and each may be
 * heard twice, so a mail goes only if these facts differ from the last of its kind.
 */
function newsOf({ type }: BookingEvent, booking: OwnedBooking): [BookingMail, unknown] | null {
  const { parts, payments } = booking;
  const wasUnderWay =
    payments.some((one) => one.authorisedAt) || parts.some((part) => part.paidPence > 0 || part.answerBy);
  const isSettling = isCancelling(booking) || parts.some((part) => refundOwedPence(booking, part) > 0);
  switch (type) {
    case 'confirmed':
      return [type, null];
    case 'cancelled':
      return booking.confirmedAt || wasUnderWay ? [type, null] : null;
    case 'failed':
    case 'expired':
      return wasUnderWay ? ['not_booked', null] : null;
    case 'rescue_failed':
      return booking.travel.rescueFailure ? [type, booking.rescues.length] : null;
    case 'changed':
    case 'rescued':
    case 'part_cancelled': {
      const standing = currentParts(booking).map((part) => [
        isClosed(part.status),
        part.movedPickups,
        part.notice,
        part.tickets,
        part.disclosures.at(-1)?.version,
      ]);
      return booking.status === 'confirmed' && !isCancelling(booking) ? ['changed', standing] : null;
    }
    case 'refunded':
      return isSettling ? null : [type, [sumOf(parts, (part) => part.refundedPence), bouncedRefunds(booking)]];
    case 'refund_failed':
      return [type, null];
  }
}

export function defineBookingMail({
  storage,
  clock,
  outbox,
  store,
  troubleWith,
  publicUrl,
  support,
}: MailDeps): Follower {
  const kinds = BOOKING_MAILS.map((kind) => `booking_${kind}` as const);
  const queue = outbox.define<Kind, About>(kinds, async ({ about }) => {
    const booking = await store().find(about.bookingId);
    if (!booking || !isOwned(booking)) return null;
    const [user] = await storage.db.select().from(users).where(eq(users.id, booking.uid));
    const audience = {
      url: `${publicUrl()}/booking/${booking.id}`,
      support,
      isConfirmed: user?.emailConfirmed ?? false,
    };
    const letter = bookingLetter(about.kind, booking, audience, about.kind === 'changed' ? troubleWith(booking) : null);
    const hasCalendar = booking.confirmedAt && ['confirmed', 'changed', 'cancelled'].includes(about.kind);
    return (
      letter && { ...wordsOf(letter), attachments: hasCalendar ? [calendarOf(booking, audience, clock.now())] : [] }
    );
  });

  const post = queueBookingMail(queue);

  return storage.jobs.define(BOOKING_MAIL_JOB, async (event: BookingEvent) => {
    const booking = await store().find(event.bookingId);
    const news = booking && isOwned(booking) && newsOf(event, booking);
    if (!news) return;
    const [kind, told] = news;
    const mailed = `${kind} ${hashToken(JSON.stringify(told))}`;
    await storage.db.transaction(async (tx) => {
      // The account's row makes this booking's mails take turns, and keeps the account until this one is queued.
      await tx.select({ id: users.id }).from(users).where(eq(users.id, booking.uid)).for('no key update');
      const ofKind = and(eq(bookingHistory.bookingId, booking.id), like(bookingHistory.mailed, `${kind} %`));
      const [last] = await tx
        .select()
        .from(bookingHistory)
        .where(ofKind)
        .orderBy(desc(bookingHistory.position))
        .limit(1);
      if (last?.mailed === mailed) return;
      await post(tx, booking, kind);
      const text = `Mail queued: ${kind.replace('_', ' ')}`;
      await tx.insert(bookingHistory).values({ bookingId: booking.id, at: clock.now(), text, mailed });
    });
  });
}
