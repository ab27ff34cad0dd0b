import { type FileHandle, open } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { CHUNK_BYTES, type TableFile } from '../csv/table-file';
import { FeedError } from '../feed-error';

/** A country's TransXChange or NeTEx has a file for each route. */
const MAX_ENTRIES = 50_000;
/** Timetables shrink about tenfold, and a zip bomb about a thousandfold. */
const MAX_COMPRESSION = 200;
const HARMLESS_BYTES = 4 * 1024 * 1024;
const END_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;

export interface ZipListing {
  /** By path inside the zip. */
  files: { path: string; size: number; open: TableFile['open'] }[];
  close(): Promise<void>;
}

/** A file that reads as zeros past its end. */
class PaddedFile extends yauzl.RandomAccessReader {
  constructor(private readonly file: FileHandle) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.chunks(start, end), { objectMode: false });
  }

  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    done: (error: Error | null) => void,
  ): void {
    this.file.read(buffer.fill(0, offset, offset + length), offset, length, position).then(() => done(null), done);
  }

  private async *chunks(start: number, end: number): AsyncGenerator<Buffer> {
    for (let position = start; position < end; position += CHUNK_BYTES) {
      const chunk = Buffer.alloc(Math.min(CHUNK_BYTES, end - position));
      await this.file.read(chunk, 0, chunk.length, position);
      yield chunk;
    }
  }
}

/**
 * The size that a zip's closing record implies, or null if it has none. Agencies publish zips whose closing comment
 * is cut off, which other tools open, but yauzl wants the file to end exactly where the comment does.
 */
async function statedSize(file: FileHandle): Promise<number | null> {
  const { size } = await file.stat();
  const tail = Buffer.alloc(Math.min(size, END_RECORD_BYTES + 0xffff));
  await file.read(tail, 0, tail.length, size - tail.length);
  const record = tail.length < END_RECORD_BYTES ? -1 : tail.lastIndexOf(END_SIGNATURE, -END_RECORD_BYTES);
  if (record === -1) return null;
  return size - tail.length + record + END_RECORD_BYTES + tail.readUInt16LE(record + END_RECORD_BYTES - 2);
}

export async function listZip(path: string, label: string): Promise<ZipListing> {
  const file = await open(path);
  try {
    const zipSize = await statedSize(file);
    if (zipSize === null) throw new FeedError(path, null, 'it is not a zip file, or it is cut short');
    const zip = await yauzl.fromRandomAccessReaderPromise(new PaddedFile(file), zipSize, { autoClose: false });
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
    return { files, close: () => file.close() };
  } catch (error) {
    await file.close();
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
