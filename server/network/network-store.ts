import { createHash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { FeedError } from '../feeds/feed-error';
import type { Source } from '../feeds/source';
import type { Schedule } from '../model/schedule';
import { openSnapshot, readSnapshot, writeSnapshot, type Snapshot } from '../snapshot';
import type { NetworkData } from './build-network';
import { importAside } from './import-aside';
import { LocalCopy } from './local-copy';
import type { NetworkFile } from './network-file';
import type { OnProgress } from './progress';
import { type Copies, copiesOf, faresSources, ownFiles } from './sources';
import { stampOf } from './stamp';
import { refuseIfWorse } from './timetable-dates';

/** The network in use, which a new import must not make worse. */
export interface Current {
  snapshot: Snapshot<NetworkData>;
  now: Date;
}

export interface Imported {
  snapshot: Snapshot<NetworkData>;
  /** Why the last copy of a source was used: it could not be fetched, or what came was refused. */
  unfetched: FeedError[];
  refused: FeedError[];
}

function scheduleOf(snapshot: Snapshot<NetworkData>): Schedule {
  return openSnapshot(snapshot).planning.timetable.schedule;
}

function feedFault(error: unknown): FeedError {
  if (error instanceof FeedError) return error;
  throw error;
}

/** Imports a network file's sources, and keeps the last good import, and each source's last good download, on disk. */
export class NetworkStore {
  private readonly folder: string;
  private readonly cachePath: string;
  private readonly downloadOf: Map<Source, Copies>;
  private readonly downloads: Copies[];

  constructor(
    private readonly file: NetworkFile,
    dataFolder: string,
    private readonly onProgress: OnProgress,
    private readonly runImport = importAside,
  ) {
    this.folder = join(dataFolder, 'network');
    this.cachePath = join(this.folder, 'network.bin');
    this.downloadOf = copiesOf(file, join(this.folder, 'downloads'));
    this.downloads = [...new Set(this.downloadOf.values())];
  }

  /** The last good network, with any changes to files on this machine. So a start depends on no other server. */
  async load(now = new Date(), onRefused?: (fault: FeedError) => void): Promise<Snapshot<NetworkData>> {
    const lastGood = await this.lastGood();
    const local = this.downloads.filter((download) => download instanceof LocalCopy);
    const { snapshot, refused } = await (lastGood
      ? this.takeIn(local, { snapshot: lastGood, now })
      : this.import(null));
    for (const fault of refused) onRefused?.(fault);
    return snapshot;
  }

  /** From the cache, or else from the last good copies. */
  async lastGood(): Promise<Snapshot<NetworkData> | null> {
    const missing = this.downloads.filter((download) => !download.good);
    const cached = missing.length === 0 ? await this.cached() : null;
    if (cached || missing.length === this.downloads.length) return cached;
    await this.update(missing);
    const built = await this.build(missing, null).catch(feedFault);
    if (!(built instanceof FeedError)) return built;
    await Promise.all(this.suspects(built).map((download) => download.distrust()));
    return null;
  }

  async cached(): Promise<Snapshot<NetworkData> | null> {
    return readSnapshot(this.cachePath, await this.cacheKey());
  }

  /**
   * Downloads what has changed, and imports again only if a source differs from those that `current` was made of.
   * One bad source holds up no other. With `isStart`, what was fetched moments ago is not fetched again.
   */
  async import(current: Current | null, { isStart = false } = {}): Promise<Imported> {
    const spared = await Promise.all(this.downloads.map((download) => isStart && download.isJustFetched()));
    const unfetched = await this.update(this.downloads.filter((_, index) => !spared[index]));
    return { ...(await this.takeIn(this.downloads, current)), unfetched };
  }

  /** Imports the untried copies of these sources, holding back each that is refused. */
  private async takeIn(sources: readonly Copies[], current: Current | null): Promise<Omit<Imported, 'unfetched'>> {
    const refused: FeedError[] = [];
    for (let untried = sources.filter((download) => download.untried); ;) {
      const built = await this.build(untried, current).catch(feedFault);
      if (!(built instanceof FeedError)) return { snapshot: built, refused };

      const suspects = this.suspects(built);
      const heldBack = suspects.filter((download) => download.good && untried.includes(download));
      if (heldBack.length === 0) {
        await Promise.all(suspects.map((download) => download.distrust()));
        throw built;
      }
      refused.push(built);
      untried = untried.filter((download) => !heldBack.includes(download));
    }
  }

  /** Gives the failures. One that leaves a source with no copy at all is thrown. */
  private async update(downloads: readonly Copies[]): Promise<FeedError[]> {
    const faults: FeedError[] = [];
    for (const download of downloads) {
      const fault = await download.update(this.onProgress).catch(feedFault);
      if (fault && !download.good && !download.untried) {
        const advice = 'Try again, or give it another address or a path in a network file of your own';
        throw new FeedError(fault.file, null, `${fault.cause}. There is no earlier copy to use. ${advice}`);
      }
      if (fault) faults.push(fault);
    }
    return faults;
  }

  /** From these downloads' untried copies, and the others' good ones. If it succeeds, they are all good. */
  private async build(untried: readonly Copies[], current: Current | null): Promise<Snapshot<NetworkData>> {
    const key = await this.cacheKey();
    const files = ownFiles(this.file);
    for (const [source, download] of this.downloadOf) {
      files.set(source, ((untried.includes(download) && download.untried) || download.good) as string);
    }
    const stamp = await stampOf(files.values());
    if (current && openSnapshot(current.snapshot).stamp === stamp) return current.snapshot;

    const snapshot = await this.runImport(
      { file: this.file, files, stamp, previous: current?.snapshot },
      this.onProgress,
    );
    if (current) refuseIfWorse(scheduleOf(snapshot), scheduleOf(current.snapshot), current.now);
    await Promise.all(untried.map((download) => download.accept()));
    await mkdir(this.folder, { recursive: true });
    await writeSnapshot(this.cachePath, key, snapshot);
    return snapshot;
  }

  /** Readers name a timetable and its fares by its id, and other files by their own names. Where neither fits, any may be at fault. */
  private suspects({ file: name }: FeedError): Copies[] {
    const labelled = this.file.timetables.flatMap((timetable): [string, Source][] => [
      [timetable.id, timetable.gtfs],
      ...[...faresSources(timetable)].map(([key, source]): [string, Source] => [`${timetable.id} ${key}`, source]),
    ]);
    const [, source] = labelled.find(([label]) => name === label || name.startsWith(`${label}/`)) ?? [];
    if (source) return this.downloads.filter((download) => download === this.downloadOf.get(source));
    const isNamed = (path: string | undefined): boolean => path !== undefined && [path, basename(path)].includes(name);
    const named = this.downloads.filter((download) => isNamed(download.untried) || isNamed(download.good));
    return named.length > 0 || [...ownFiles(this.file).values()].some(isNamed) ? named : this.downloads;
  }

  /** Sources that have a last good copy are no part of it, so that a bad one can't stop a restart on the last good import. */
  private async cacheKey(): Promise<string> {
    const program = [process.versions.v8, await stampOf([import.meta.dirname])];
    const uncopied = [...ownFiles(this.file)].flatMap(([source, path]) => (this.downloadOf.has(source) ? [] : path));
    const inputs = [this.file, await stampOf(uncopied)];
    return createHash('sha256')
      .update(JSON.stringify([program, inputs]))
      .digest('hex');
  }
}
