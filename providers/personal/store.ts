// Everything personal on the device: the fields of this store, the query cache and the kept files. Erasing goes by
// what is there, not by a list, so it reaches what a screen that has not been loaded left on an earlier visit.
import { create } from 'zustand';

import { discardDownload } from '@/lib/device/download';
import { clearKept, type Kept } from '@/lib/device/kept';
import { PUBLIC_FILES } from '@/lib/device/kept-files';

import { PUBLIC, queryClient } from '../server/query-client';

export const EXPORT_FILE = 'forthway-data.json';

const useStore = create<Record<symbol, unknown>>(() => ({}));

export interface Personal<T> {
  use(): T;
  get(): T;
  /** The blank value leaves no file behind. */
  set(value: T): void;
}

/** Adds a field to the store. With a `file`, it outlives the app. */
export function personal<T>(blank: T, file?: Kept<NonNullable<T>>): Personal<T> {
  const key = Symbol();
  const valueIn = (state: Record<symbol, unknown>): T => (state[key] as T | undefined) ?? blank;
  if (file) useStore.setState({ [key]: file.read() });
  return {
    use: function usePersonal() {
      return useStore(valueIn);
    },
    get: () => valueIn(useStore.getState()),
    set(value) {
      if (value === blank || value === null || value === undefined) file?.clear();
      else file?.write(value);
      useStore.setState({ [key]: value });
    },
  };
}

/** Leaves the files alone, for when another of the browser's tabs has seen to them. */
export function forgetPersonal(): void {
  useStore.setState({}, true);
  queryClient.getMutationCache().clear();
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ predicate: ({ queryKey }) => queryKey[0] !== PUBLIC })) {
    // Removal alone does not tell the screens that show it.
    query.reset();
    cache.remove(query);
  }
}

export function erasePersonal(sparedFiles: readonly string[] = []): void {
  forgetPersonal();
  clearKept([...PUBLIC_FILES, ...sparedFiles]);
  discardDownload(EXPORT_FILE);
}
