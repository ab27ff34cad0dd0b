import { fetchDisclosures } from '@/lib/api/bookings';
import type { Disclosure } from '@/lib/domain/booking/booking';

import { ownRecord, type Reading } from '../session/own-record';
import { pagedList } from '../session/paged-list';

const WHILE_UNSETTLED_MS = 10_000;

const pages = pagedList(20, fetchDisclosures, ({ bookingId }) => bookingId);
const disclosures = ownRecord<Disclosure[]>({ name: 'disclosures', blank: [], fetch: pages.read });

function isUnsettled({ retrying, contact, erasedByOperator }: Disclosure): boolean {
  return retrying || (!contact && !erasedByOperator);
}

export function useDisclosures(): Omit<Reading<unknown>, 'data'> & {
  sent: Disclosure[];
  showMore: (() => void) | null;
} {
  const { data, ...status } = disclosures.useFresh((held) => (held.some(isUnsettled) ? WHILE_UNSETTLED_MS : undefined));
  const { items, showMore } = pages.useShown(data, disclosures);
  return { ...status, sent: items, showMore };
}
