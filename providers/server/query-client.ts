import {
  noop,
  notifyManager,
  onlineManager,
  QueryClient,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { failureKind, LostInOutage } from '@/lib/api/failure';

/** Starts the key of what is the same for everyone. Every other query is personal, and leaves with the traveller. */
export const PUBLIC = 'public';

/** The catching up passed it by, as it was still waiting then. */
const missedTheSignal = (_tries: number, error: Error): boolean =>
  error instanceof LostInOutage && onlineManager.isOnline();

// A call is tried even when the last one failed, as only a call can show that the server is back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: missedTheSignal, retryDelay: 0 },
    mutations: { networkMode: 'always' },
  },
});
queryClient.setQueryDefaults([PUBLIC], { gcTime: Infinity });

// A form hears that its save has failed only after the screen has the record that was rolled back.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** For an answer that must not change under the traveller's thumb. It is asked again only if the signal failed. */
export const ASKED_ONCE = {
  staleTime: Infinity,
  retryOnMount: false,
  refetchOnWindowFocus: false,
  refetchOnReconnect: ({ state }: { state: { error: Error | null } }): boolean =>
    failureKind(state.error) === 'offline',
};

/** Asks now, or joins a read that is under way. Never rejects: what was last known stands. */
export function refresh<T, Key extends QueryKey>(query: UseQueryOptions<T, Error, T, Key>): Promise<void> {
  return queryClient.query({ ...query, staleTime: 0 }).then(noop, noop);
}

/** Why a request failed, and how to make it again. */
export interface Failure {
  error: unknown;
  retry: () => void;
}

export function failureOf({ error, refetch }: UseQueryResult): Failure | null {
  return error && { error, retry: () => void refetch() };
}

interface Pool<T> {
  use(): T;
  get(): T;
  update(change: (held: T) => T): void;
}

/** An entry that gathers the replies to several queries, so that what one screen learns shows on the others. */
export function pool<T>(name: string, empty: T): Pool<T> {
  const queryKey = [name];
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  const get = (): T => queryClient.getQueryData<T>(queryKey) ?? empty;
  return {
    use: function usePool() {
      return useQuery<T>({ queryKey, queryFn: skipToken }).data ?? empty;
    },
    get,
    update: (change) => void queryClient.setQueryData(queryKey, change(get())),
  };
}
