import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { stampOf } from './stamp';

/** Fares on this machine, with a copy of the last that were imported, to fall back on as a download's are. */
export class LocalCopy {
  private readonly home: string;

  constructor(
    readonly untried: string,
    folder: string,
  ) {
    this.home = join(folder, createHash('sha256').update(untried).digest('hex').slice(0, 16));
  }

  get good(): string | undefined {
    const path = join(this.home, 'good', basename(this.untried));
    return existsSync(path) ? path : undefined;
  }

  // There is nothing to fetch.
  readonly isJustFetched = (): Promise<boolean> => Promise.resolve(false);
  readonly update = (): Promise<void> => Promise.resolve();
  readonly distrust = this.update;

  async accept(): Promise<void> {
    const [stampPath, part, good] = ['stamp', `${process.pid}.part`, 'good'].map((name) => join(this.home, name));
    const stamp = await stampOf([this.untried]);
    if (this.good && stamp === (await readFile(stampPath, 'utf8').catch(() => null))) return;
    await cp(this.untried, join(part, basename(this.untried)), { recursive: true, dereference: true });
    await rm(good, { recursive: true, force: true });
    await rename(part, good);
    await writeFile(stampPath, stamp);
  }
}
