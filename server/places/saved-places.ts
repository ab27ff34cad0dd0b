import { and, asc, eq, type SQL } from 'drizzle-orm';

import type { LatLon } from '@/lib/domain/geo';
import { isSameLabel, MAX_SAVED_PLACES, type NewPlace, type SavedPlace } from '@/lib/domain/places/saved-place';
import type { CouncilArea } from '@/lib/domain/region/council-area';

import type { Clock } from '../clock';
import { recordNotFound } from '../http/records';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { savedPlaces, users } from '../storage/schema/accounts';

type Row = typeof savedPlaces.$inferSelect;

function ownedBy(uid: string, id: string): SQL | undefined {
  return and(eq(savedPlaces.uid, uid), eq(savedPlaces.id, id));
}

function checkLabel(label: string, others: readonly Row[]): void {
  const taken = others.find((other) => isSameLabel(other.label, label));
  if (!taken) return;
  const message = `You already have a place called ${taken.label}. Choose another label.`;
  throw new Refusal(409, { code: 'label_taken', field: 'label', message });
}

export class SavedPlaces {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly areaOf: (point: LatLon) => CouncilArea | null,
  ) {}

  async list(uid: string): Promise<SavedPlace[]> {
    const rows = await this.db
      .select()
      .from(savedPlaces)
      .where(eq(savedPlaces.uid, uid))
      .orderBy(asc(savedPlaces.position));
    return rows.map((row) => this.shown(row));
  }

  add(uid: string, place: NewPlace): Promise<SavedPlace> {
    return this.write(uid, (tx, held) => {
      if (held.length >= MAX_SAVED_PLACES) {
        const message = `You can save ${MAX_SAVED_PLACES} places. Delete one first.`;
        throw new Refusal(422, { code: 'too_many_places', message });
      }
      checkLabel(place.label, held);
      return tx
        .insert(savedPlaces)
        .values({ ...place, uid, createdAt: this.clock.now() })
        .returning();
    });
  }

  change(uid: string, id: string, change: Partial<NewPlace>): Promise<SavedPlace> {
    return this.write(uid, (tx, held) => {
      const place = held.find((row) => row.id === id.toLowerCase());
      // Places from before labels had to differ may share one, and keep it.
      if (place && change.label && !isSameLabel(change.label, place.label)) checkLabel(change.label, held);
      // Setting the id to itself lets an empty change through, as the read that it is.
      return tx
        .update(savedPlaces)
        .set({ ...change, id })
        .where(ownedBy(uid, id))
        .returning();
    });
  }

  async remove(uid: string, id: string): Promise<void> {
    const removed = await this.db.delete(savedPlaces).where(ownedBy(uid, id)).returning();
    if (removed.length === 0) throw recordNotFound('place');
  }

  /** One traveller's writes go one at a time, so that two at once can't pass the same check. */
  private async write(uid: string, write: (tx: Database, held: Row[]) => Promise<Row[]>): Promise<SavedPlace> {
    const [row] = await this.db.transaction(async (tx) => {
      await tx.select({ id: users.id }).from(users).where(eq(users.id, uid)).for('no key update');
      return write(tx, await tx.select().from(savedPlaces).where(eq(savedPlaces.uid, uid)));
    });
    if (!row) throw recordNotFound('place');
    return this.shown(row);
  }

  /** The area is looked up each time, as the boundaries can be replaced. */
  private shown({ id, uid, label, name, lat, lon, createdAt }: Row): SavedPlace {
    return { id, uid, label, name, lat, lon, area: this.areaOf({ lat, lon }), createdAt: createdAt.toISOString() };
  }
}
