import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { unreadable } from '../feeds/feed-error';
import type { Source } from '../feeds/source';
import { Download } from './download';
import { locate, type NetworkFile } from './network-file';

/** Where each source that is read at import lies on this machine. */
export type LocalFiles = Map<Source, string>;

function importedSources({ timetables, streets, region, postcodes, naptan }: NetworkFile): Source[] {
  const tables = timetables.flatMap(({ gtfs, fares }) => (fares && 'source' in fares ? [gtfs, fares.source] : [gtfs]));
  return [...tables, streets, region, postcodes, naptan].filter((source) => source !== undefined);
}

/** The sources that the network file gives as paths. */
export function ownFiles(file: NetworkFile): LocalFiles {
  const files: LocalFiles = new Map();
  for (const source of importedSources(file)) {
    const located = locate(file, source);
    if ('path' in located) files.set(source, located.path);
  }
  return files;
}

/** Those that it gives as URLs. One that is named twice is fetched once. */
export function downloadsOf(file: NetworkFile, folder: string): Map<Source, Download> {
  const byUrl = new Map<string, Download>();
  const downloads = new Map<Source, Download>();
  for (const source of importedSources(file)) {
    if ('path' in source) continue;
    const download = byUrl.get(source.url) ?? new Download(source, folder);
    byUrl.set(source.url, download);
    downloads.set(source, download);
  }
  return downloads;
}

/** Text that changes whenever one of these files, or a file in one of these folders, does. */
export async function stampOf(paths: Iterable<string>): Promise<string> {
  const stamps = [...paths].map(async (path) => {
    const entry = await stat(path).catch((error: unknown) => Promise.reject(unreadable(path, error)));
    if (entry.isDirectory()) return stampOf((await readdir(path)).map((name) => join(path, name)));
    return `${basename(path)} ${entry.size} ${entry.mtimeMs}`;
  });
  return (await Promise.all(stamps)).join('\n');
}
