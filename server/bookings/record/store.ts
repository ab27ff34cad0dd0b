import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { and, asc, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Page } from '@/lib/domain/booking/booking';

import type { Clock } from '../../clock';
import { recordNotFound } from '../../http/records';
import type { Database } from '../../storage/database';
import type { Enqueue, Jobs } from '../../storage/jobs';
import { bookingHistory, bookingParts, bookings } from '../../storage/schema/bookings';
import { nextLookAtMoney } from '../money/balancing';
import { NO_OWNER, NO_TRAVEL_DETAILS } from './erasure';
import { eventsBetween, type Follower } from './events';
import { historyBetween } from './history';
import { type Listing, NEWEST_FIRST } from './listings';
import { type BookingRecord, isOwned, type OwnedBooking, type Part, purchaseUnderWay } from './record';
import { judge } from './states';
import { allOwed, stepKey } from './steps';

/** Makes the calls that a booking owes. */
export const SETTLE_JOB = 'settle-booking';
/** Reads a booking's payments from their gateway. */
export const MONEY_JOB = 'read-payments';

/** However many bookings an account had, its operators are told at a pace that holds nobody up. */
const ERASURE_GAP_MS = 100;
const READ_AT_ONCE = 25;

function changedFields<Row extends object>(before: Row, after: Row): Partial<Row> | null {
  const changed = Object.entries(after).filter(([key, value]) => !isDeepStrictEqual(value, before[key as keyof Row]));
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Row>) : null;
}

/** Reads and changes bookings. Whatever it returns has been judged by the clock. */
export class BookingStore {
  readonly lookAtMoney: Enqueue<string>;
  private readonly settleLater: Enqueue<string>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly followers: Follower[],
  ) {
    this.settleLater = jobs.queueFor(SETTLE_JOB);
    this.lookAtMoney = jobs.queueFor(MONEY_JOB);
  }

  /** The same store, inside someone else's transaction. */
  within(tx: Database): BookingStore {
    return new BookingStore(tx, this.clock, this.jobs, this.followers);
  }

  async find(id: string): Promise<BookingRecord | undefined> {
    return (await this.select(eq(bookings.id, id)))[0];
  }

  async findByKey(uid: string, key: string): Promise<BookingRecord | undefined> {
    return (await this.select(and(eq(bookings.uid, uid), eq(bookings.idempotencyKey, key))))[0];
  }

  async owned(uid: string, id: string): Promise<OwnedBooking> {
    const booking = await this.find(id);
    if (!booking || !isOwned(booking) || booking.uid !== uid) throw recordNotFound('booking');
    return booking;
  }

  async allOwned(uid: string, listing: Listing = NEWEST_FIRST, page: Page = {}): Promise<OwnedBooking[]> {
    const found: BookingRecord[] = [];
    for await (const booking of this.inPieces(await this.idsOwned(uid, listing, page))) found.push(booking);
    return found.filter(isOwned);
  }

  async idsOwned(uid: string, { where, by, descending }: Listing, { limit, after }: Page = {}): Promise<string[]> {
    const own = eq(bookings.uid, uid);
    const key = sql.join(by, sql`, `);
    const last = sql`select ${key} from ${bookings} where ${own} and ${bookings.id} = ${after}`;
    const beyond = after ? sql`(${key}) ${descending ? sql`<` : sql`>`} (${last})` : undefined;
    const listed = this.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(own, where, beyond))
      .orderBy(...by.map(descending ? desc : asc));
    return (await (limit ? listed.limit(limit) : listed)).map(({ id }) => id);
  }

  /** Any number of them, in the order in which they were made. */
  async *each(where: SQL | undefined): AsyncGenerator<BookingRecord> {
    const ids = await this.db.select({ id: bookings.id }).from(bookings).where(where).orderBy(bookings.position);
    yield* this.inPieces(ids.map(({ id }) => id));
  }

  async findPart(id: string): Promise<Part | undefined> {
    return (await this.db.select().from(bookingParts).where(eq(bookingParts.id, id)))[0];
  }

  async insert(booking: typeof bookings.$inferInsert, parts: (typeof bookingParts.$inferInsert)[]): Promise<void> {
    await this.db.insert(bookings).values(booking);
    await this.db.insert(bookingParts).values(parts);
    await this.settleLater(this.db, booking.id);
  }

  /**
   * The one way in which a booking moves on: `edit` alters it in place, under the row's lock. Its history, its
   * events, and the job for any call that is newly owed, are part of the same transaction.
   */
  change(id: string, edit: (booking: BookingRecord, now: Date) => void): Promise<BookingRecord> {
    return this.db.transaction(async (tx) => {
      const [row] = await tx.select().from(bookings).where(eq(bookings.id, id)).for('no key update');
      if (!row) throw recordNotFound('booking');
      const parts = await tx
        .select()
        .from(bookingParts)
        .where(eq(bookingParts.bookingId, id))
        .orderBy(bookingParts.position);

      const before = { ...row, parts };
      const booking = { ...row, ...structuredClone({ parts, payments: row.payments, rescues: row.rescues }) };
      const now = this.clock.now();
      judge(booking, now);
      edit(booking, now);
      judge(booking, now);

      const changes = changedFields(before, booking);
      if (!changes) return booking;
      booking.updatedAt = now;
      const { parts: _, ...rowChanges } = changes;
      await tx
        .update(bookings)
        .set({ ...rowChanges, updatedAt: now })
        .where(eq(bookings.id, id));
      for (const [index, part] of parts.entries()) {
        const partChanges = changedFields(part, booking.parts[index]);
        if (partChanges) await tx.update(bookingParts).set(partChanges).where(eq(bookingParts.id, part.id));
      }
      if (booking.parts.length > parts.length) await tx.insert(bookingParts).values(booking.parts.slice(parts.length));
      const alreadyOwed = new Set(allOwed(before).map(stepKey));
      if (allOwed(booking).some((step) => !alreadyOwed.has(stepKey(step)))) await this.settleLater(tx, id);
      const nextLook = nextLookAtMoney(booking);
      if (nextLook) await this.lookAtMoney(tx, id, nextLook);
      const history = [...historyBetween(before, booking)].map((text) => ({ bookingId: id, at: now, text }));
      if (history.length > 0) await tx.insert(bookingHistory).values(history);
      for (const event of eventsBetween(before, booking)) for (const follow of this.followers) await follow(tx, event);
      return booking;
    });
  }

  /** As `change`, for the traveller whose booking it is. */
  async changeOwned(uid: string, id: string, edit: (booking: OwnedBooking, now: Date) => void): Promise<void> {
    await this.change(id, (booking, now) => {
      if (!isOwned(booking) || booking.uid !== uid) throw recordNotFound('booking');
      edit(booking, now);
    });
  }

  /** All of an account's at once, so without `change`. No state moves, so there is no event. */
  async anonymiseAll(uid: string): Promise<void> {
    const own = eq(bookings.uid, uid);
    const now = this.clock.now();
    const rows = await this.db
      .select({ id: bookings.id, isHeld: isNotNull(bookings.contact) })
      .from(bookings)
      .where(own)
      .orderBy(desc(bookings.position))
      .for('no key update');
    const ids = this.db.select({ id: bookings.id }).from(bookings).where(own);
    await this.db.update(bookingParts).set(NO_TRAVEL_DETAILS).where(inArray(bookingParts.bookingId, ids));
    await this.db
      .update(bookings)
      .set({ ...NO_OWNER, eraseAt: now, updatedAt: now })
      .where(own);
    for (const [index, { id }] of rows.filter(({ isHeld }) => isHeld).entries()) {
      await this.settleLater(this.db, id, new Date(now.getTime() + index * ERASURE_GAP_MS));
    }
  }

  /** A long list is read in pieces, so that other queries get their turn. */
  private async *inPieces(ids: string[]): AsyncGenerator<BookingRecord> {
    for (let start = 0; start < ids.length; start += READ_AT_ONCE) {
      const some = ids.slice(start, start + READ_AT_ONCE);
      const records = await this.select(inArray(bookings.id, some));
      yield* records.sort((a, b) => some.indexOf(a.id) - some.indexOf(b.id));
      await setImmediate();
    }
  }

  private async select(where: SQL | undefined): Promise<BookingRecord[]> {
    // One statement, so that a booking and its parts are seen at the same moment.
    const rows = await this.db
      .select({ row: bookings, part: bookingParts })
      .from(bookings)
      .innerJoin(bookingParts, eq(bookingParts.bookingId, bookings.id))
      .where(where)
      .orderBy(bookingParts.position);

    const found = new Map<string, BookingRecord>();
    for (const { row, part } of rows) {
      found.set(row.id, { ...row, parts: [...(found.get(row.id)?.parts ?? []), part] });
    }
    for (const booking of found.values()) {
      const purchase = purchaseUnderWay(booking);
      const isOverdue = purchase !== undefined && this.clock.now() >= purchase.expiresAt;
      if (isOverdue) found.set(booking.id, await this.change(booking.id, judge));
    }
    return [...found.values()];
  }
}
