import { createHash } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { FeedError } from '../feeds/feed-error';
import { atMost, describeSource, fetchSource, type UrlSource } from '../feeds/source';
import type { OnProgress } from './progress';

/** Several times Great Britain's streets. */
const MAX_DOWNLOAD_BYTES = 8e9;
const WEB_PAGE = /^\s*<(!doctype html|html)/i;

async function save(response: Response, path: string, name: string, onProgress: OnProgress): Promise<void> {
  if (!response.body) throw new Error('the reply was empty');
  const totalBytes = Number(response.headers.get('content-length'));
  if (totalBytes > MAX_DOWNLOAD_BYTES) throw new Error(`it is larger than the limit of ${MAX_DOWNLOAD_BYTES / 1e9} GB`);

  async function* watched(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let bytesRead = 0;
    for await (const chunk of chunks) {
      if (bytesRead === 0 && WEB_PAGE.test(new TextDecoder().decode(chunk.subarray(0, 200)))) {
        throw new Error('the server sent a web page, not the data. Check the address, and whether it needs a key');
      }
      bytesRead += chunk.length;
      onProgress({ step: `Downloading ${name}`, bytesRead, totalBytes });
      yield chunk;
    }
  }
  await pipeline(watched(atMost(MAX_DOWNLOAD_BYTES, response.body)), createWriteStream(path));
}

/** The headers that ask for a file only if it differs from this reply's. */
function conditionsFor(response: Response): Record<string, string> {
  const etag = response.headers.get('etag');
  const modified = response.headers.get('last-modified');
  return { ...(etag && { 'if-none-match': etag }), ...(modified && { 'if-modified-since': modified }) };
}

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.message === 'terminated') return 'the connection was cut before the end';
  return error.cause instanceof Error ? error.cause.message : error.message;
}

/** Brings the copy in `folder` up to date, and gives its path. A failure leaves the last copy as it was. */
export async function download(source: UrlSource, folder: string, onProgress: OnProgress): Promise<string> {
  const name = describeSource(source);
  const home = join(folder, createHash('sha256').update(source.url).digest('hex').slice(0, 16));
  const path = join(home, basename(name).replace(/[^\w.-]|^\./g, '_'));
  const conditionsPath = `${path}.conditions`;
  const partPath = `${path}.${process.pid}.part`;
  await mkdir(home, { recursive: true });
  try {
    const held = existsSync(path) && existsSync(conditionsPath);
    const headers = held ? (JSON.parse(await readFile(conditionsPath, 'utf8')) as Record<string, string>) : {};
    const response = await fetchSource(source, { headers });
    if (response.status === 304) return path;
    await save(response, partPath, name, onProgress);
    await rename(partPath, path);
    await writeFile(conditionsPath, JSON.stringify(conditionsFor(response)));
    return path;
  } catch (error) {
    await rm(partPath, { force: true });
    throw new FeedError(name, null, `could not be downloaded: ${causeOf(error)}`);
  }
}
