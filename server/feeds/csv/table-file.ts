import { createReadStream } from 'node:fs';
import { basename } from 'node:path';

/** Large reads keep the cost of each turn of the event loop small beside the parsing. */
export const CHUNK_BYTES = 1024 * 1024;

/** A file that can be streamed, as often as needed. */
export interface TableFile {
  /** As errors and the import report name it. */
  name: string;
  open(): AsyncIterable<Buffer> | Iterable<Buffer>;
}

export function fileAt(path: string, name = basename(path)): TableFile {
  return { name, open: () => createReadStream(path, { highWaterMark: CHUNK_BYTES }) };
}

export function fileOf(name: string, text: string): TableFile {
  return { name, open: () => [Buffer.from(text)] };
}
