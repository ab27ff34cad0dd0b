import { z } from 'zod';

import { FeedError, unreadable } from './feed-error';
import { describeSource, readSource, type Source } from './source';

export function parseJson(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FeedError(file, null, `it is not JSON (${(error as Error).message})`);
  }
}

export async function readJson(source: Source, maxBytes: number, file = describeSource(source)): Promise<unknown> {
  try {
    return parseJson(file, new TextDecoder().decode(await readSource(source, maxBytes)));
  } catch (error) {
    throw unreadable(file, error);
  }
}

/** The document as the schema reads it, or a `FeedError` that names the first place at fault. */
export function parseDocument<Value>(file: string, schema: z.ZodType<Value>, json: unknown): Value {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new FeedError(file, null, `at ${z.core.toDotPath(path) || 'the top'}: ${message}`);
}
