import { readdir, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { text } from 'node:stream/consumers';

import { chunksOf, readTable, type TableReader } from '../csv/table';
import { fileAt, fileOf, type TableFile } from '../csv/table-file';
import { FeedError, unreadable } from '../feed-error';
import { listZip, type ZipListing } from './zip';

const MAX_TABLE_BYTES = 8 * 1024 ** 3;
const MAX_TEXT_BYTES = 128 * 1024 ** 2;

/** A zip or folder, or texts by file name. */
export type ArchiveSource = { path: string } | { files: Readonly<Record<string, string>> };

export interface ReadProgress {
  file: string;
  bytesRead: number;
  totalBytes: number;
}

type Member = ZipListing['files'][number];

/** The files of one feed, by lower-case name. */
export class Archive {
  private readonly members: Map<string, Member>;

  constructor(
    readonly label: string,
    private readonly listing: Member[],
    private readonly onProgress?: (progress: ReadProgress) => void,
  ) {
    this.members = membersOfFeed(label, listing);
  }

  has(name: string): boolean {
    return this.members.has(name);
  }

  /** Of every file, in whichever folder. */
  get paths(): string[] {
    return this.listing.map(({ path }) => path);
  }

  /** As errors and the import report name it. */
  nameOf(name: string): string {
    return `${this.label}/${name}`;
  }

  file(name: string, maxBytes = MAX_TABLE_BYTES): TableFile {
    const file = this.nameOf(name);
    const member = this.members.get(name);
    if (!member) throw new FeedError(file, null, 'the feed has no such file');
    if (member.size > maxBytes) throw new FeedError(file, null, `it is larger than ${maxBytes / 1024 ** 2} MB`);
    const { onProgress } = this;
    return {
      name: file,
      async *open() {
        let bytesRead = 0;
        for await (const chunk of member.open()) {
          bytesRead += chunk.length;
          onProgress?.({ file, bytesRead, totalBytes: member.size });
          yield chunk;
        }
      },
    };
  }

  text(name: string): Promise<string> {
    return text(chunksOf(this.file(name, MAX_TEXT_BYTES)));
  }

  /** Reads a table that a feed may leave out, and returns the number of rows. */
  async read(name: string, reader: TableReader): Promise<number> {
    return this.has(name) ? readTable(this.file(name), reader) : 0;
  }
}

/** People zip the folder as often as its files, so the feed is the shallowest folder with tables in it. */
function membersOfFeed(label: string, listing: Member[]): Map<string, Member> {
  const tables = listing.filter(({ path }) => /(^|\/)(agency|stop_times|fare_\w+)\.txt$/i.test(path));
  const depthOf = (folder: string): number => (folder === '.' ? 0 : folder.split('/').length);
  const folders = [...new Set(tables.map(({ path }) => posix.dirname(path)))].sort((a, b) => depthOf(a) - depthOf(b));
  if (folders.length > 1 && depthOf(folders[0]) === depthOf(folders[1])) {
    throw new FeedError(label, null, `it holds more than one feed (${folders[0]} and ${folders[1]}): name each apart`);
  }
  const members = listing.filter(({ path }) => posix.dirname(path) === (folders[0] ?? '.'));
  return new Map(members.map((member) => [posix.basename(member.path).toLowerCase(), member]));
}

async function list(source: ArchiveSource, label: string): Promise<ZipListing> {
  if ('files' in source) {
    const files = Object.entries(source.files).map(([path, content]) => {
      return { path, size: Buffer.byteLength(content), open: fileOf(path, content).open };
    });
    return { files, async close() {} };
  }
  if (!(await stat(source.path)).isDirectory()) return listZip(source.path, label);
  const names = (await readdir(source.path)).filter((name) => !name.startsWith('.'));
  const files = names.map(async (name) => {
    const path = join(source.path, name);
    return { path: name, size: (await stat(path)).size, open: fileAt(path).open };
  });
  return { files: await Promise.all(files), async close() {} };
}

/** Opens a source for as long as `read` takes. */
export async function withArchive<T>(
  source: ArchiveSource,
  options: { label: string; onProgress?: (progress: ReadProgress) => void },
  read: (archive: Archive) => Promise<T>,
): Promise<T> {
  const listing = await list(source, options.label).catch((error: unknown) => {
    throw unreadable('path' in source ? source.path : options.label, error);
  });
  try {
    return await read(new Archive(options.label, listing.files, options.onProgress));
  } finally {
    await listing.close();
  }
}
