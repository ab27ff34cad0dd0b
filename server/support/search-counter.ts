import { sql } from 'drizzle-orm';

import type { Clock } from '../clock';
import { dayOf } from '../pages/words';
import type { Database, StorageLog } from '../storage/database';
import { searchCounts } from '../storage/schema/server';

const SAVE_AFTER_MS = 5000;
const ROWS_AT_ONCE = 5000;

/** Counts searches for the report, and keeps nothing else of them. No search waits for it, and a crash loses seconds. */
export class SearchCounter {
  private readonly counts = new Map<string, number>();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: StorageLog,
  ) {}

  /** `offered` are the legs of its results. A search counts once in each row that it belongs to. */
  count(area: string, offered: { mode: string; operatorId: string | null }[]): void {
    const day = dayOf(this.clock.now());
    const pairs = offered.flatMap(({ mode, operatorId }) => [
      [mode, ''],
      ['', operatorId ?? ''],
      [mode, operatorId ?? ''],
    ]);
    for (const key of new Set([['', ''], ...pairs].map((pair) => JSON.stringify([day, area, ...pair])))) {
      this.counts.set(key, (this.counts.get(key) ?? 0) + 1);
    }
    this.timer ??= setTimeout(() => void this.save(), SAVE_AFTER_MS).unref();
  }

  async save(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    // In one order on every instance, so that two can't deadlock.
    const rows = [...this.counts].sort().map(([key, searches]) => {
      const [day, area, mode, operatorId] = JSON.parse(key) as string[];
      return { day, area, mode, operatorId, searches };
    });
    this.counts.clear();
    const { day, area, mode, operatorId, searches } = searchCounts;
    while (rows.length > 0) {
      await this.db
        .insert(searchCounts)
        .values(rows.splice(0, ROWS_AT_ONCE))
        .onConflictDoUpdate({
          target: [day, area, mode, operatorId],
          set: { searches: sql`${searches} + excluded.searches` },
        })
        .catch((err: unknown) => this.log.warn({ err }, 'some searches went uncounted'));
    }
  }
}
