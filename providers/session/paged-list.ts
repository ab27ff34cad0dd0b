import { MAX_PAGE_SIZE, type Page } from '@/lib/domain/booking/booking';

import { personal } from '../personal/store';
import { queryClient } from '../server/query-client';
import type { OwnRecord } from './own-record';
import { signedInUid } from './signed-in';

interface PagedList<T> {
  pageSize: number;
  /** Those of the bookings on show, and of one more, by which to know that there are more. */
  read(): Promise<T[]>;
  /** `record` is where what is read ends up. */
  useShown(held: T[], record: OwnRecord<T[]>): { items: T[]; showMore: (() => void) | null };
}

/** A list that the server pages by booking, of which the app reads only as much as the traveller has asked to see. */
export function pagedList<T>(
  pageSize: number,
  fetchPage: (page: Page) => Promise<T[]>,
  bookingOf: (item: T) => string,
): PagedList<T> {
  const shown = personal(pageSize);
  const bookingsIn = (items: T[]): string[] => [...new Set(items.map(bookingOf))];
  return {
    pageSize,
    async read() {
      const items: T[] = [];
      for (let left = shown.get() + 1; left > 0; left -= MAX_PAGE_SIZE) {
        const limit = Math.min(left, MAX_PAGE_SIZE);
        const page = await fetchPage({ limit, after: bookingsIn(items).at(-1) });
        items.push(...page);
        if (bookingsIn(page).length < limit) break;
      }
      return items;
    },
    useShown(held, record) {
      const count = shown.use();
      const beyond = new Set(bookingsIn(held).slice(count));
      function showMore(): void {
        shown.set(count + pageSize);
        void queryClient.invalidateQueries(record.queryOf(signedInUid.get()));
      }
      return {
        items: held.filter((item) => !beyond.has(bookingOf(item))),
        showMore: beyond.size > 0 ? showMore : null,
      };
    },
  };
}
