import type { z } from 'zod';

import { listFiles, readFile, removeFile, watchFile, writeFile } from './files';

export interface Kept<T> {
  /** Null when nothing is kept, or what is kept can't be understood. */
  read(): T | null;
  /** False when the device had no room, or keeps nothing. */
  write(value: T): boolean;
  clear(): void;
  watch(onChange: () => void): () => void;
}

function attempt<T>(work: () => T): T | null {
  try {
    return work();
  } catch {
    return null;
  }
}

/** A value that outlives the app. It is a copy or a convenience, so a full or damaged disk never stops the app. */
export function kept<T>(name: string, schema: z.ZodType<T>): Kept<T> {
  return {
    read: () => attempt(() => schema.parse(JSON.parse(readFile(name) ?? ''))),
    write: (value) => attempt(() => writeFile(name, JSON.stringify(value))) !== null,
    clear: () => void attempt(() => removeFile(name)),
    watch: (onChange) => watchFile(name, onChange),
  };
}

export function clearKept(except: readonly string[]): void {
  for (const name of attempt(listFiles) ?? []) if (!except.includes(name)) attempt(() => removeFile(name));
}
