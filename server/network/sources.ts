import type { Source } from '../feeds/source';
import { Download } from './download';
import { LocalCopy } from './local-copy';
import { locate, type NetworkFile } from './network-file';

/** Where each source that is read at import lies on this machine. */
export type LocalFiles = Map<Source, string>;

/** One timetable's, by their keys in the network file, which is how their readers name them. */
export function faresSources({ fares, railFares, netexFares }: NetworkFile['timetables'][number]): Map<string, Source> {
  const all = Object.entries({ fares: fares && 'source' in fares ? fares.source : undefined, railFares, netexFares });
  return new Map(all.flatMap(([key, source]) => (source ? [[key, source]] : [])));
}

function tablesOf({ timetables }: NetworkFile): Source[] {
  return timetables.flatMap((timetable) => [timetable.gtfs, ...faresSources(timetable).values()]);
}

function importedSources(file: NetworkFile): Source[] {
  const { streets, region, postcodes, naptan } = file;
  return [...tablesOf(file), streets, region, postcodes, naptan].filter((source) => source !== undefined);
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

/** A source's newest copy on this machine, and the last that was imported. */
export type Copies = Pick<Download, 'good' | 'untried' | 'isJustFetched' | 'update' | 'accept' | 'distrust'>;

/** Of the sources that it gives as URLs, and of its timetables and fares wherever they are. One that is named twice is held once. */
export function copiesOf(file: NetworkFile, folder: string): Map<Source, Copies> {
  const tables = new Set(tablesOf(file));
  const byLocation = new Map<string, Copies>();
  const copies = new Map<Source, Copies>();
  for (const source of importedSources(file).filter((each) => 'url' in each || tables.has(each))) {
    const located = locate(file, source);
    const location = 'url' in located ? located.url : located.path;
    const own =
      byLocation.get(location) ?? ('url' in located ? new Download(located, folder) : new LocalCopy(location, folder));
    byLocation.set(location, own);
    copies.set(source, own);
  }
  return copies;
}
