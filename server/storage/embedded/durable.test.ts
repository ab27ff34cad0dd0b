import fs, { fstatSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { scratchFolder } from '../../testing/scratch-folder';
import { type DiskWatcher, openDurably } from './durable';

const watcher: DiskWatcher = { onFull: expect.fail, onFatal: expect.fail };

/** Keeps only what was synced: a file's bytes, and a folder's names, as they were at that moment. */
function diskThatForgets(root: string): (copy: string) => void {
  const paths = new Map<number, string>();
  const synced = new Map<number, Buffer | [name: string, inode: number][]>();
  const inodeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.ino as number;

  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    const entry = fstatSync(descriptor);
    if (inodeOf(paths.get(entry.ino) ?? '') !== entry.ino) {
      for (const name of ['', ...readdirSync(root, { recursive: true })])
        paths.set(inodeOf(join(root, name)), join(root, name));
    }
    const path = paths.get(entry.ino);
    const names = () => readdirSync(path).map((name) => [name, inodeOf(join(path, name))]);
    synced.set(entry.ino, entry.isDirectory() ? names() : readFileSync(path));
  });

  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });

  const restore = (inode: number, path: string): void => {
    const kept = synced.get(inode) ?? Buffer.alloc(0);
    if (!Array.isArray(kept)) return writeFileSync(path, kept);
    mkdirSync(path, { recursive: true, mode: 0o700 });
    for (const [name, child] of kept) restore(child, join(path, name));
  };
  return (copy) => {
    spy.mockImplementation(() => undefined);
    restore(inodeOf(root), copy);
  };
}

test('a commit survives a power cut, before a checkpoint or after one', async () => {
  const [root, afterCut] = [scratchFolder(), scratchFolder()];
  const cutPower = diskThatForgets(root);
  mkdirSync(join(root, 'database'));

  const before = await openDurably(join(root, 'database'), watcher);
  for (const statement of [
    'create table bookings (id int)',
    'insert into bookings values (1)',
    'checkpoint',
    'insert into bookings values (2)',
  ]) {
    await before.exec(statement);
  }
  cutPower(afterCut);
  await before.close();

  const after = await openDurably(join(afterCut, 'database'), watcher);
  expect((await after.query('select id from bookings order by id')).rows).toEqual([{ id: 1 }, { id: 2 }]);
  await after.close();
});
