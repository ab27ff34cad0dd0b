import { create } from 'zustand';

import { fetchDisclosures } from '@/lib/api/bookings';
import type { Disclosure } from '@/lib/domain/booking/booking';

import { ownList, UNLOADED, type ListStatus } from './own-list';

export const useDisclosures = create<ListStatus & { disclosures: Disclosure[] }>(() => ({
  ...UNLOADED,
  disclosures: [],
}));

export const refreshDisclosures = ownList<Disclosure>({
  fetch: fetchDisclosures,
  publish: (disclosures) => useDisclosures.setState({ disclosures }),
  report: useDisclosures.setState,
}).refresh;
