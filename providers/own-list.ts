import { failureMessage, isNotFound } from '@/lib/api/failure';
import { Replica } from '@/lib/api/replica';
import type { Kept } from '@/lib/device/kept';

import { currentUid, onTravellerChange, travellerLeft } from './session';

export interface ListStatus {
  /** False until the server, or the copy on the device, has said what the list holds. */
  loaded: boolean;
  /** Why the last read failed. */
  failure: string | null;
}

export const UNLOADED: ListStatus = { loaded: false, failure: null };

interface Source<T> {
  fetch(): Promise<T[]>;
  publish(items: T[]): void;
  report(status: Partial<ListStatus>): void;
  copy?: Kept<{ uid: string; items: T[] }>;
}

interface OwnList<T> {
  /** Never rejects: a failure is reported, and what was known stands. */
  refresh(): Promise<void>;
  change(call: (items: T[]) => Promise<T[]>, guess?: (items: T[]) => T[]): Promise<void>;
  remove(id: string, call: (id: string) => Promise<void>): Promise<void>;
}

/** A list that belongs to the signed-in traveller. It empties when they leave, and nobody else sees its copy. */
export function ownList<T extends { id: string }>({ fetch, publish, report, copy }: Source<T>): OwnList<T> {
  const replica = new Replica<T[]>([], publish);

  function restore(uid: string | null): void {
    const held = copy?.read();
    const items = held?.uid === uid ? held.items : null;
    replica.reset(items ?? []);
    report({ loaded: items !== null, failure: null });
  }

  function change(call: (items: T[]) => Promise<T[]>, guess?: (items: T[]) => T[]): Promise<void> {
    const uid = currentUid();
    return replica.sync(async (confirmed) => {
      const items = await call(confirmed);
      if (uid !== null && uid === currentUid()) copy?.write({ uid, items });
      return items;
    }, guess);
  }

  function remove(id: string, call: (id: string) => Promise<void>): Promise<void> {
    const remaining = (items: T[]): T[] => items.filter((item) => item.id !== id);
    return change(async (items) => {
      await call(id).catch((error: unknown) => {
        // It has gone already: from another device, or by a try whose reply was lost.
        if (!isNotFound(error)) throw error;
      });
      return remaining(items);
    }, remaining);
  }

  async function refresh(): Promise<void> {
    const uid = currentUid();
    if (uid === null) return;
    const status = await change(fetch).then(
      () => ({ loaded: true, failure: null }),
      (error: unknown) => ({ failure: failureMessage(error) }),
    );
    if (uid === currentUid()) report(status);
  }

  restore(currentUid());
  onTravellerChange(restore);
  travellerLeft.listen(() => copy?.clear());
  return { refresh, change, remove };
}
