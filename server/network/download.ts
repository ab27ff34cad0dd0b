import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { HOUR_MS } from '@/lib/domain/instant';

import { FeedError } from '../feeds/feed-error';
import { atMost, describeSource, fetchSource, type UrlSource } from '../feeds/source';
import type { OnProgress } from './progress';

/** Several times Great Britain's streets. */
const MAX_DOWNLOAD_BYTES = 8e9;
const WEB_PAGE = /^\s*<(!doctype html|html)/i;

/** A server may build its file before it replies. After that, each step must bring its bytes. */
const USUAL_PACE = { replyMs: 120_000, stepMs: 30_000, stepBytes: 500_000 };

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

async function digestOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function areSameBytes(one: string, other: string): Promise<boolean> {
  if (!existsSync(other) || statSync(one).size !== statSync(other).size) return false;
  return (await digestOf(one)) === (await digestOf(other));
}

/**
 * The copies of one URL on this machine: the last that was imported, and any that has been fetched since.
 * Bytes that are already held never replace their copy, so a copy's size and time say whether it has changed.
 */
export class Download {
  private readonly name: string;
  private readonly goodPath: string;
  private readonly newPath: string;
  /** For the newest copy. */
  private readonly conditionsPath: string;

  constructor(
    private readonly source: UrlSource,
    folder: string,
    private readonly pace = USUAL_PACE,
  ) {
    this.name = describeSource(source);
    const home = join(folder, createHash('sha256').update(source.url).digest('hex').slice(0, 16));
    const fileName = basename(this.name).replace(/[^\w.-]|^\./g, '_');
    this.goodPath = join(home, fileName);
    this.newPath = join(home, '.new', fileName);
    this.conditionsPath = `${this.goodPath}.conditions`;
  }

  get good(): string | undefined {
    return existsSync(this.goodPath) ? this.goodPath : undefined;
  }

  get untried(): string | undefined {
    return existsSync(this.newPath) ? this.newPath : undefined;
  }

  /** Whether it was fetched within the hour, from a server that can't be asked what has changed. */
  async isJustFetched(): Promise<boolean> {
    const conditions = await this.conditions();
    if (!conditions || Object.keys(conditions).length > 0) return false;
    return Date.now() - statSync(this.conditionsPath).mtimeMs < HOUR_MS;
  }

  /** Fetches the file if it may have changed. A failure leaves the copies as they were. */
  async update(onProgress: OnProgress): Promise<void> {
    const partPath = `${this.newPath}.${process.pid}.part`;
    try {
      await mkdir(dirname(partPath), { recursive: true });
      const conditions = await this.fetchTo(partPath, onProgress);
      if (!conditions) return;
      if (await areSameBytes(partPath, this.goodPath)) await rm(this.newPath, { force: true });
      else if (!(await areSameBytes(partPath, this.newPath))) await rename(partPath, this.newPath);
      await writeFile(this.conditionsPath, JSON.stringify(conditions));
    } catch (error) {
      throw new FeedError(this.name, null, `could not be downloaded: ${causeOf(error)}`);
    } finally {
      await rm(partPath, { force: true });
    }
  }

  /** The untried copy has been imported. */
  async accept(): Promise<void> {
    if (this.untried) await rename(this.newPath, this.goodPath);
  }

  /** Makes the next update fetch the whole file, in case the copy here is damaged. */
  async distrust(): Promise<void> {
    await rm(this.conditionsPath, { force: true });
  }

  private async conditions(): Promise<Record<string, string> | null> {
    if (!this.good && !this.untried) return null;
    return readFile(this.conditionsPath, 'utf8')
      .then(JSON.parse)
      .catch(() => null);
  }

  /** Gives the new file's conditions, or null if the server says that there is no new file. */
  private async fetchTo(path: string, onProgress: OnProgress): Promise<Record<string, string> | null> {
    const { name, pace } = this;
    const abort = new AbortController();
    const giveUpAfter = (ms: number, cause: string): NodeJS.Timeout =>
      setTimeout(() => abort.abort(new Error(cause)), ms);
    let timer = giveUpAfter(pace.replyMs, 'it timed out, with no reply');
    try {
      const headers = (await this.conditions()) ?? {};
      const response = await fetchSource(this.source, { headers, signal: abort.signal });
      if (response.status === 304 && Object.keys(headers).length > 0) return null;
      if (!response.body) throw new Error('the reply was empty');
      const totalBytes = Number(response.headers.get('content-length'));
      if (totalBytes > MAX_DOWNLOAD_BYTES)
        throw new Error(`it is larger than the limit of ${MAX_DOWNLOAD_BYTES / 1e9} GB`);

      clearTimeout(timer);
      timer = giveUpAfter(pace.stepMs, 'it timed out, as it came too slowly');
      const watched = async function* (chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
        let [bytesRead, bytesAtStep] = [0, 0];
        for await (const chunk of chunks) {
          if (bytesRead === 0 && WEB_PAGE.test(new TextDecoder().decode(chunk.subarray(0, 200)))) {
            throw new Error('the server sent a web page, not the data. Check the address, and whether it needs a key');
          }
          bytesRead += chunk.length;
          if (bytesRead - bytesAtStep >= pace.stepBytes) {
            bytesAtStep = bytesRead;
            timer.refresh();
          }
          onProgress({ step: `Downloading ${name}`, bytesRead, totalBytes });
          yield chunk;
        }
      };
      await pipeline(watched(atMost(MAX_DOWNLOAD_BYTES, response.body)), createWriteStream(path, { flush: true }));
      return conditionsFor(response);
    } finally {
      clearTimeout(timer);
      abort.abort();
    }
  }
}
