import { create } from 'zustand';

import { deletePassenger, fetchPassengers, postPassenger } from '@/lib/api/account';
import type { NewPassenger, SavedPassenger } from '@/lib/domain/contact/profile';

import { ownList, UNLOADED, type ListStatus } from './own-list';

export const usePassengers = create<ListStatus & { passengers: SavedPassenger[] }>(() => ({
  ...UNLOADED,
  passengers: [],
}));

const list = ownList<SavedPassenger>({
  fetch: fetchPassengers,
  publish: (passengers) => usePassengers.setState({ passengers }),
  report: usePassengers.setState,
});

export const refreshPassengers = list.refresh;

export function savePassenger(passenger: NewPassenger): Promise<void> {
  return list.change(async (passengers) => {
    const saved = await postPassenger(passenger);
    return [...passengers.filter(({ id }) => id !== saved.id), saved];
  });
}

export function removePassenger(id: string): Promise<void> {
  return list.remove(id, deletePassenger);
}
