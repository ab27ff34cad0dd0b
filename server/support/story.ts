import { eq } from 'drizzle-orm';

import { takingsOf } from '../bookings/money/owing';
import { refundOwedPence, sumOf } from '../bookings/money/ledger';
import { entryWords, paymentWords } from '../bookings/record/history';
import { type BookingRecord, legsOf, type Part } from '../bookings/record/record';
import { dayAndTime, facts, local, MODE_WORDS, partyWords, pounds } from '../pages/words';
import type { Database } from '../storage/database';
import { users } from '../storage/schema/accounts';
import { bookingHistory } from '../storage/schema/bookings';
import { tableOf } from '../pages/table';

const PAYEES = {
  forthway: 'paid through Forthway',
  operator: 'paid on its own checkout',
  driver: 'paid to the driver',
};

function partLines(booking: BookingRecord, part: Part): string[] {
  const reference = part.reference !== booking.reference && part.reference;
  const rides = legsOf(booking, part).map(({ id, mode, departAt, fromName, toName }) => {
    const moved = part.movedPickups.find(({ legId }) => legId === id);
    const when = dayAndTime(departAt) + (moved ? `, moved to ${dayAndTime(moved.at)}` : '');
    return `  ${when}: ${MODE_WORDS[mode]}, ${fromName || 'their start'} to ${toName || 'their destination'}`;
  });
  const price = `${pounds(part.pricePence)} ${PAYEES[part.paidTo]}`;
  const said = [part.notice, part.cancelRefusal].flatMap((words) => (words ? `  It said: ${words}` : []));
  return [
    facts(part.operatorName, part.status ?? 'not yet held', price, reference && `its reference ${reference}`),
    ...rides,
    ...said,
  ];
}

function moneyTable(booking: BookingRecord): string {
  const columns: [string, (part: Part) => number][] = [
    ['Price', (part) => part.pricePence],
    ['Taken', (part) => part.paidPence],
    ['Refunded', (part) => part.refundedPence],
    ['Refund owed', (part) => refundOwedPence(booking, part)],
    ['Transferred', (part) => takingsOf(booking, part).transferredPence],
  ];
  const row = (name: string, parts: Part[]): string[] => [
    name,
    ...columns.map(([, pence]) => pounds(sumOf(parts, pence))),
  ];
  const rows = [...booking.parts.map((part) => row(part.operatorName, [part])), row('Total', booking.parts)];
  return tableOf([['Money', ...columns.map(([heading]) => heading)], ...rows], 1);
}

/** All that support needs to answer for a booking. It leaves out the phone, the note, the needs and the exact places. */
export async function storyOf(db: Database, booking: BookingRecord): Promise<string> {
  const { id, uid, reference, status, failureReason, travel, createdAt } = booking;
  const [user] = uid ? await db.select().from(users).where(eq(users.id, uid)) : [];
  const history = await db
    .select()
    .from(bookingHistory)
    .where(eq(bookingHistory.bookingId, id))
    .orderBy(bookingHistory.position);
  const ledger = booking.payments.flatMap((payment) => [
    paymentWords(payment),
    ...payment.entries.map((entry) => `  ${entryWords(booking, entry)}`),
  ]);
  const sections = [
    [
      `Booking ${reference} is ${status}.${failureReason ? ` ${failureReason}` : ''}`,
      facts(id, user?.email ?? 'its account is deleted', travel && partyWords(travel.party)),
    ],
    booking.parts.flatMap((part) => partLines(booking, part)),
    [moneyTable(booking)],
    ledger,
    [
      {
        at: createdAt,
        text: booking.rescues.length > 0 ? 'Booking made' : `Booking made, for ${pounds(booking.totalPence)}`,
      },
      ...history,
    ].map(({ at, text }) => `${local(at, 'yyyy-MM-dd HH:mm:ss')}  ${text}`),
  ];
  return sections.flatMap((lines) => lines.join('\n') || []).join('\n\n');
}
