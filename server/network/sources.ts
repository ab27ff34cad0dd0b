import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { unreadable } from '../feeds/feed-error';
import type { Source } from '../feeds/source';
import { download } from './download';
import { locate, type NetworkFile } from './network-file';
import type { OnProgress } from './progress';

/** Where each source that is read at import lies on this machine. */
export type LocalFiles = Map<Source, string>;

function importedSources({ timetables, streets, region, postcodes, naptan }: NetworkFile): Source[] {
  const tables = timetables.flatMap(({ gtfs, fares }) => (fares && 'source' in fares ? [gtfs, fares.source] : [gtfs]));
  return [...tables, streets, region, postcodes, naptan].filter((source) => source !== undefined);
}

/** The sources that the network file gives as paths. */
export function ownPaths(file: NetworkFile): string[] {
  return importedSources(file)
    .map((source) => locate(file, source))
    .flatMap((source) => ('path' in source ? [source.path] : []));
}

export async function fetchSources(file: NetworkFile, folder: string, onProgress: OnProgress): Promise<LocalFiles> {
  const files: LocalFiles = new Map();
  for (const source of importedSources(file)) {
    const located = locate(file, source);
    files.set(source, 'path' in located ? located.path : await download(located, folder, onProgress));
  }
  return files;
}

/** Text that changes whenever one of these files, or a file in one of these folders, does. */
export async function stampOf(paths: Iterable<string>): Promise<string> {
  const stamps = [...paths].map(async (path) => {
    const entry = await stat(path).catch((error: unknown) => Promise.reject(unreadable(path, error)));
    if (entry.isDirectory()) return stampOf((await readdir(path)).map((name) => join(path, name)));
    return `${path} ${entry.size} ${entry.mtimeMs}`;
  });
  return (await Promise.all(stamps)).join('\n');
}
