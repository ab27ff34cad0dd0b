import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';

import type { Schedule } from '../../model/schedule';
import { chunksOf } from '../csv/table';
import { fileAt, fileOf, type TableFile } from '../csv/table-file';
import { FeedError, unreadable } from '../feed-error';
import type { ImportReport } from '../import-report';
import type { ArchiveSource } from '../zip/archive';
import { listZip } from '../zip/zip';
import type { FaresBuilder } from './builder';

/** A national download is a zip of operators' zips. */
const MAX_ZIP_DEPTH = 3;

/** Fares that are published apart from the timetable that they price. */
export interface FaresReading {
  /** As errors and the import report name the source. */
  label: string;
  schedule: Schedule;
  feed: number;
  builder: FaresBuilder;
  report: ImportReport;
}

async function isZip(file: TableFile): Promise<boolean> {
  for await (const chunk of chunksOf(file)) return chunk.subarray(0, 2).toString('latin1') === 'PK';
  return false;
}

/** Opens a file, folder or zip for as long as `read` takes, with the files of any zips inside it. */
export async function withFiles<T>(
  source: ArchiveSource,
  label: string,
  read: (files: TableFile[]) => Promise<T>,
): Promise<T> {
  const closers: (() => Promise<void>)[] = [];
  const isHidden = (path: string): boolean => /(^|[\\/])(\.|__MACOSX)/.test(path);

  async function inZip(path: string, name: string, depth: number): Promise<TableFile[]> {
    if (depth > MAX_ZIP_DEPTH) throw new FeedError(name, null, `it is inside more than ${MAX_ZIP_DEPTH} zips`);
    const listing = await listZip(path, name);
    closers.push(listing.close);
    const files: TableFile[] = [];
    for (const member of listing.files.filter((each) => !isHidden(each.path) && !each.path.endsWith('/'))) {
      const file = { name: `${name}/${member.path}`, open: member.open };
      if (!/\.zip$/i.test(member.path)) files.push(file);
      else {
        const folder = await mkdtemp(join(tmpdir(), 'forthway-'));
        closers.push(() => rm(folder, { recursive: true }));
        await writeFile(join(folder, 'inner.zip'), chunksOf(file));
        for (const inner of await inZip(join(folder, 'inner.zip'), file.name, depth + 1)) files.push(inner);
      }
    }
    return files;
  }

  async function at(path: string): Promise<TableFile[]> {
    if (!(await stat(path)).isDirectory()) {
      return (await isZip(fileAt(path))) ? inZip(path, label, 1) : [fileAt(path, `${label}/${basename(path)}`)];
    }
    const files: TableFile[][] = [];
    for (const entry of await readdir(path, { recursive: true })) {
      const inside = join(path, entry);
      if (isHidden(entry) || !(await stat(inside)).isFile()) continue;
      const name = `${label}/${relative(path, inside)}`;
      files.push(/\.zip$/i.test(entry) ? await inZip(inside, name, 1) : [fileAt(inside, name)]);
    }
    return files.flat();
  }

  try {
    if ('files' in source) {
      return await read(Object.entries(source.files).map(([name, text]) => fileOf(`${label}/${name}`, text)));
    }
    const files = await at(source.path).catch((error: unknown) => Promise.reject(unreadable(source.path, error)));
    return await read(files.sort((a, b) => (a.name < b.name ? -1 : 1)));
  } finally {
    for (const close of closers.reverse()) await close();
  }
}
