import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';

import { fileAt, type TableFile } from '../csv/table-file';
import { listZip, type ZipListing } from './zip';

const ZIP_SIGNATURE = 'PK\x03\x04';

export type ZipMembers = ZipListing['files'];

/** A file, or what `unzip` takes out of it if it is a zip. A download's name says nothing of that. */
export function perhapsZipped(path: string, unzip: (members: ZipMembers) => ReturnType<TableFile['open']>): TableFile {
  const name = basename(path);
  return {
    name,
    async *open() {
      const start = await text(createReadStream(path, { end: ZIP_SIGNATURE.length - 1 }));
      if (start !== ZIP_SIGNATURE) return yield* fileAt(path).open();
      const zip = await listZip(path, name);
      try {
        yield* unzip(zip.files);
      } finally {
        await zip.close();
      }
    },
  };
}

/** Publishers zip their data with extracts, look-up tables and notes. */
export function largestOf(members: ZipMembers, name: RegExp): ZipMembers[number] | undefined {
  return members.filter(({ path }) => name.test(path)).sort((a, b) => b.size - a.size)[0];
}
