import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { unreadable } from '../feeds/feed-error';

/** Text that changes whenever one of these files, or a file in one of these folders, does. */
export async function stampOf(paths: Iterable<string>): Promise<string> {
  const stamps = [...paths].map(async (path) => {
    const entry = await stat(path).catch((error: unknown) => Promise.reject(unreadable(path, error)));
    if (entry.isDirectory()) return stampOf((await readdir(path)).map((name) => join(path, name)));
    return `${basename(path)} ${entry.size} ${entry.mtime.getTime()}`;
  });
  return (await Promise.all(stamps)).join('\n');
}
