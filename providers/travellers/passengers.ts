import { deletePassenger, fetchPassengers, patchPassenger, postPassenger } from '@/lib/api/account';
import type { NewPassenger, SavedPassenger } from '@/lib/domain/contact/profile';

import { including, ownRecord, removeFrom } from '../session/own-record';

export const savedPassengers = ownRecord<SavedPassenger[]>({ name: 'passengers', blank: [], fetch: fetchPassengers });

export function savePassenger(passenger: NewPassenger): Promise<void> {
  return savedPassengers.change(async () => including(await postPassenger(passenger)));
}

export function editPassenger(id: string, change: Partial<NewPassenger>): Promise<void> {
  const { traveller } = change;
  return savedPassengers.change(
    async () => including(await patchPassenger(id, change)),
    (held) => held.map((each) => (each.id === id && traveller ? { ...each, traveller } : each)),
  );
}

export function removePassenger(id: string): Promise<void> {
  return removeFrom(savedPassengers, id, deletePassenger);
}
