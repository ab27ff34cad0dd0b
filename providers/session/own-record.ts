import { useMutationState, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { ApiFailure, failureMessage, isNotFound } from '@/lib/api/failure';
import type { Kept } from '@/lib/device/kept';

import { queryClient, refresh } from '../server/query-client';
import { signedInUid } from './signed-in';

/** It may be made twice over, so the second time it must change nothing. */
export type Edit<T> = (held: T) => T;

interface Source<T> {
  name: string;
  /** Stands for the record until it is known. */
  blank: T;
  fetch(): Promise<T>;
  copy?: Pick<Kept<{ uid: string; items: T }>, 'read' | 'write'>;
}

export interface Reading<T> {
  data: T;
  /** False until the server, or the copy on the device, has said what the record holds. */
  loaded: boolean;
  /** Why the last read failed. */
  failure: string | null;
  onRetry: () => Promise<void>;
}

export interface OwnRecord<T> {
  queryOf(uid: string | null): UseQueryOptions<T>;
  get(): T;
  /** As last known. */
  use(): T;
  /** Reads when the screen appears, when the app or the signal comes back, and at the interval that is given. */
  useFresh(everyMs?: (held: T) => number | undefined): Reading<T>;
  refresh(): Promise<void>;
  /** Takes in what the server has just said. */
  amend(edit: Edit<T>): void;
  /** Calls go one at a time. `guess` is laid over the record until its call ends, so a failure undoes no other. */
  change(call: (held: T) => Promise<Edit<T>>, guess?: Edit<T>): Promise<void>;
}

/** A record on the server that belongs to the signed-in traveller. */
export function ownRecord<T>({ name, blank, fetch, copy }: Source<T>): OwnRecord<T> {
  const queryOf: OwnRecord<T>['queryOf'] = (uid) => ({
    queryKey: [name, uid],
    enabled: uid !== null,
    gcTime: Infinity,
    initialData() {
      const held = uid === null ? null : copy?.read();
      return held?.uid === uid ? held.items : undefined;
    },
    async queryFn({ signal }) {
      const items = await fetch();
      if (uid !== null && !signal.aborted) copy?.write({ uid, items });
      return items;
    },
  });
  const confirmed = (): T | undefined =>
    queryClient.getQueryCache().build(queryClient, queryOf(signedInUid.get())).state.data;

  const underWay = { mutationKey: [name], status: 'pending' } as const;
  const guessOf = ({ state }: { state: { variables: unknown } }): Edit<T> => state.variables as Edit<T>;
  const withGuesses = (held: T | undefined, guesses: Edit<T>[]): T =>
    guesses.reduce((shown, guess) => guess(shown), held ?? blank);

  function useRecord(options: Partial<UseQueryOptions<T>>): [T, UseQueryResult<T>] {
    const query = useQuery({ ...queryOf(signedInUid.use()), ...options });
    return [withGuesses(query.data, useMutationState({ filters: underWay, select: guessOf })), query];
  }

  async function reread(): Promise<void> {
    const query = queryOf(signedInUid.get());
    if (query.enabled) await refresh(query);
  }

  function amend(edit: Edit<T>): void {
    const uid = signedInUid.get();
    if (uid === null) return;
    const { queryKey } = queryOf(uid);
    // A read that began before this news would undo it, so it starts again.
    const unsure = confirmed() === undefined || queryClient.isFetching({ queryKey, exact: true }) > 0;
    void queryClient.cancelQueries({ queryKey, exact: true });
    const items = edit(confirmed() ?? blank);
    copy?.write({ uid, items });
    queryClient.setQueryData(queryKey, items);
    if (unsure) void reread();
  }

  return {
    queryOf,
    get: () => withGuesses(confirmed(), queryClient.getMutationCache().findAll(underWay).map(guessOf)),
    use: function useLastKnown() {
      return useRecord({ enabled: false })[0];
    },
    useFresh(everyMs) {
      const signedIn = signedInUid.use() !== null;
      const [data, query] = useRecord({
        enabled: useIsFocused() && signedIn,
        refetchInterval: ({ state }) => everyMs?.(state.data ?? blank),
      });
      const failure = query.error && failureMessage(query.error);
      return { data, loaded: query.data !== undefined, failure, onRetry: reread };
    },
    refresh: reread,
    amend,
    change(call, guess = (held) => held) {
      const uid = signedInUid.get();
      async function mutationFn(): Promise<void> {
        const edit = await call(confirmed() ?? blank);
        if (uid !== signedInUid.get()) throw new ApiFailure('cancelled');
        amend(edit);
      }
      const options = { mutationKey: [name], scope: { id: name }, mutationFn };
      return queryClient.getMutationCache().build<void, Error, Edit<T>, unknown>(queryClient, options).execute(guess);
    },
  };
}

/** Puts each in the place of the one with its id, or else last. */
export function including<T extends { id: string }>(...fresh: T[]): Edit<T[]> {
  return (held) => [...new Map([...held, ...fresh].map((item) => [item.id, item])).values()];
}

export function removeFrom<T extends { id: string }>(
  list: OwnRecord<T[]>,
  id: string,
  call: (id: string) => Promise<void>,
): Promise<void> {
  const remaining: Edit<T[]> = (items) => items.filter((item) => item.id !== id);
  return list.change(async () => {
    await call(id).catch((error: unknown) => {
      // It has gone already: from another device, or by a try whose reply was lost.
      if (!isNotFound(error)) throw error;
    });
    return remaining;
  }, remaining);
}
