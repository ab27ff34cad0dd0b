import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join, resolve, sep } from 'node:path';

import { stampOf } from './stamp';

const WITH_SAME_STAMP = { recursive: true, dereference: true, preserveTimestamps: true };

/** A timetable or fares on this machine, with a copy of the last that was imported, to fall back on as a download's are. */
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
    // A feed's folder may hold the data folder, and so this copy.
    const entries = (await stat(this.untried)).isDirectory() ? await readdir(this.untried) : [''];
    for (const entry of entries.filter((name) => !resolve(this.home).startsWith(resolve(this.untried, name) + sep))) {
      await cp(join(this.untried, entry), join(part, basename(this.untried), entry), WITH_SAME_STAMP);
    }
    await rm(good, { recursive: true, force: true });
    await rename(part, good);
    await writeFile(stampPath, stamp);
  }
}
