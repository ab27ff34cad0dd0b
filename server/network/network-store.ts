import { createHash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { openSnapshot, readSnapshot, writeSnapshot, type Snapshot } from '../snapshot';
import type { NetworkData } from './build-network';
import { importAside } from './import-aside';
import type { NetworkFile } from './network-file';
import type { OnProgress } from './progress';
import { fetchSources, ownPaths, stampOf } from './sources';

/** Imports a network file's sources, and keeps the last good import on disk. */
export class NetworkStore {
  private readonly folder: string;
  private readonly cachePath: string;

  constructor(
    private readonly file: NetworkFile,
    dataFolder: string,
    private readonly onProgress: OnProgress,
  ) {
    this.folder = join(dataFolder, 'network');
    this.cachePath = join(this.folder, 'network.bin');
  }

  /** From the cache where it can be, which takes no download. */
  async load(): Promise<Snapshot<NetworkData>> {
    return (await this.cached()) ?? this.import();
  }

  async cached(): Promise<Snapshot<NetworkData> | null> {
    return readSnapshot(this.cachePath, await this.cacheKey());
  }

  /** Downloads what has changed, and imports again only if a source differs from those that `current` was made of. */
  async import(current?: Snapshot<NetworkData> | null): Promise<Snapshot<NetworkData>> {
    await mkdir(this.folder, { recursive: true });
    const key = await this.cacheKey();
    const files = await fetchSources(this.file, join(this.folder, 'downloads'), this.onProgress);
    const stamp = await stampOf(files.values());
    if (current && openSnapshot(current).stamp === stamp) return current;

    const snapshot = await importAside({ file: this.file, files, stamp }, this.onProgress);
    await writeSnapshot(this.cachePath, key, snapshot);
    return snapshot;
  }

  /** Downloads are no part of it, so that a bad one can't stop a restart on the last good import. */
  private async cacheKey(): Promise<string> {
    const program = [process.versions.v8, await stampOf([import.meta.dirname])];
    const inputs = [this.file, await stampOf(ownPaths(this.file))];
    return createHash('sha256')
      .update(JSON.stringify([program, inputs]))
      .digest('hex');
  }
}
