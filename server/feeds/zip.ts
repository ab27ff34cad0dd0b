import { posix } from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { FeedError } from './feed-error';
import { CHUNK_BYTES, type TableFile } from './table-file';

const MAX_ENTRIES = 2000;
/** Timetables shrink about tenfold, and a zip bomb about a thousandfold. */
const MAX_COMPRESSION = 200;
const HARMLESS_BYTES = 4 * 1024 * 1024;

export interface ZipListing {
  /** By path inside the zip. */
  files: { path: string; size: number; open: TableFile['open'] }[];
  close(): void;
}

export async function listZip(path: string, label: string): Promise<ZipListing> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch((error: Error) => {
    throw new FeedError(label, null, `${posix.basename(path)} is not a zip file, or is cut short (${error.message})`);
  });
  try {
    if (zip.entryCount > MAX_ENTRIES) throw new FeedError(label, null, `the zip holds over ${MAX_ENTRIES} files`);
    const files: ZipListing['files'] = [];
    for await (const entry of zip.eachEntry()) {
      const size = entry.uncompressedSize;
      if (size > HARMLESS_BYTES && size > entry.compressedSize * MAX_COMPRESSION) {
        const cause = `it unpacks to over ${MAX_COMPRESSION} times its size, as a zip bomb does`;
        throw new FeedError(`${label}/${entry.fileName}`, null, cause);
      }
      files.push({ path: entry.fileName, size, open: () => unpack(zip, entry) });
    }
    return { files, close: () => zip.close() };
  } catch (error) {
    zip.close();
    throw error;
  }
}

/** Inflates here rather than in yauzl, which works in small chunks and does not test the checksum. */
async function* unpack(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  if (!entry.canDecodeFileData()) throw new Error('it is encrypted, or not compressed with Deflate');
  const stored = await zip.openReadStreamPromise(entry, { decodeFileData: false });
  const chunks: AsyncIterable<Buffer> =
    entry.compressionMethod === 0 ? stored : pipeline(stored, createInflateRaw({ chunkSize: CHUNK_BYTES }), () => {});
  let size = 0;
  let checksum = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > entry.uncompressedSize) throw new Error('it is larger than the zip says');
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('the zip is damaged');
}
