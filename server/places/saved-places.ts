import { and, asc, eq, type SQL } from 'drizzle-orm';

import type { LatLon } from '@/lib/domain/geo';
import { MAX_SAVED_PLACES, type NewPlace, type SavedPlace } from '@/lib/domain/places/saved-place';
import type { CouncilArea } from '@/lib/domain/region/council-area';

import type { Clock } from '../clock';
import { recordNotFound } from '../http/records';
import { Refusal } from '../refusal';
import type { Database } from '../storage/database';
import { savedPlaces } from '../storage/schema/accounts';

type Row = typeof savedPlaces.$inferSelect;

function ownedBy(uid: string, id: string): SQL | undefined {
  return and(eq(savedPlaces.uid, uid), eq(savedPlaces.id, id));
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

  async add(uid: string, place: NewPlace): Promise<SavedPlace> {
    if ((await this.db.$count(savedPlaces, eq(savedPlaces.uid, uid))) >= MAX_SAVED_PLACES) {
      const message = `You can save ${MAX_SAVED_PLACES} places. Delete one first.`;
      throw new Refusal(422, { code: 'too_many_places', message });
    }
    const [row] = await this.db
      .insert(savedPlaces)
      .values({ ...place, uid, createdAt: this.clock.now() })
      .returning();
    return this.shown(row);
  }

  async change(uid: string, id: string, change: Partial<NewPlace>): Promise<SavedPlace> {
    // Setting the id to itself lets an empty change through, as the read that it is.
    const [row] = await this.db
      .update(savedPlaces)
      .set({ ...change, id })
      .where(ownedBy(uid, id))
      .returning();
    if (!row) throw recordNotFound('place');
    return this.shown(row);
  }

  async remove(uid: string, id: string): Promise<void> {
    const removed = await this.db.delete(savedPlaces).where(ownedBy(uid, id)).returning();
    if (removed.length === 0) throw recordNotFound('place');
  }

  /** The area is looked up each time, as the boundaries can be replaced. */
  private shown({ id, uid, label, name, lat, lon, createdAt }: Row): SavedPlace {
    return { id, uid, label, name, lat, lon, area: this.areaOf({ lat, lon }), createdAt: createdAt.toISOString() };
  }
}
