import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';

import { fileAt, type TableFile } from '../csv/table-file';
import { FeedError } from '../feed-error';
import { listZip } from '../zip/zip';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** A CSV file, or the largest one in a zip: the ONS zips its directory with extracts and look-up tables. */
export function csvAt(path: string): TableFile {
  const name = basename(path);
  return {
    name,
    async *open() {
      const start = await text(createReadStream(path, { end: ZIP_SIGNATURE.length - 1 }));
      if (start !== ZIP_SIGNATURE) return yield* fileAt(path).open();
      const zip = await listZip(path, name);
      try {
        const [largest] = zip.files.filter((file) => /\.csv$/i.test(file.path)).sort((a, b) => b.size - a.size);
        if (!largest) throw new FeedError(name, null, 'the zip holds no CSV file');
        yield* largest.open();
      } finally {
        await zip.close();
      }
    },
  };
}
