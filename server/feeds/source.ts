import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { z } from 'zod';

export interface UrlSource {
  url: string;
  /** Often a key. They go to the URL's own origin alone. */
  headers: Record<string, string>;
}
export type Source = { path: string } | UrlSource;

const MAX_REDIRECTS = 10;
const POLL_TIMEOUT_MS = 10_000;

/** A path, a URL, or a URL with headers, as a network file writes it. */
export const sourceSchema = z
  .union(
    [
      z.string().trim().min(1),
      z.strictObject({ url: z.url({ protocol: /^https?$/ }), headers: z.record(z.string(), z.string()).default({}) }),
    ],
    'Give a path, a URL, or { "url", "headers" }.',
  )
  .transform((source): Source => {
    if (typeof source !== 'string') return source;
    return /^https?:\/\//i.test(source) ? { url: source, headers: {} } : { path: source };
  });

/** For messages and logs: a query string may hold a key. */
export function describeSource(source: Source): string {
  return 'path' in source ? source.path : source.url.replace(/[?#].*/, '').replace(/\/\/[^/]*@/, '//');
}

/** A reply of 200 or 304. Follows redirects itself, because `fetch` would pass a key's header on to another host. */
export async function fetchSource(
  source: UrlSource,
  init: { headers?: Record<string, string>; signal?: AbortSignal } = {},
): Promise<Response> {
  let url = new URL(source.url);
  const { origin } = url;
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    const headers = { ...(url.origin === origin ? source.headers : {}), ...init.headers };
    const response = await fetch(url, { headers, signal: init.signal, redirect: 'manual' });
    if (response.status === 200 || response.status === 304) return response;
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location) {
      const hint = [401, 403].includes(response.status) ? '. It may need a key, in the URL or in "headers"' : '';
      throw new Error(`the server answered ${response.status} ${response.statusText}${hint}`);
    }
    url = new URL(location, url);
  }
  throw new Error('it redirects too many times');
}

export async function* atMost(maxBytes: number, chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new Error(`it is larger than the limit of ${Math.round(maxBytes / 1e6)} MB`);
    yield chunk;
  }
}

/** The whole of a small source, such as a live feed. */
export async function readSource(source: Source, maxBytes: number): Promise<Uint8Array> {
  if ('path' in source) return buffer(atMost(maxBytes, createReadStream(source.path)));
  const { body } = await fetchSource(source, { signal: AbortSignal.timeout(POLL_TIMEOUT_MS) });
  return body ? buffer(atMost(maxBytes, body)) : new Uint8Array();
}
