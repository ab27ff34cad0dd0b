import { dirname, resolve } from 'node:path';

import { z } from 'zod';

import scotland from '@/networks/scotland.json' with { type: 'json' };

import { FeedError, unreadable } from '../feeds/feed-error';
import { inlineFaresSchema } from '../feeds/gtfs/fares/inline';
import { parseJson } from '../feeds/json-document';
import { readSource, sourceSchema, type Source } from '../feeds/source';
import { serviceSettingsSchema } from '../model/services';
import { operatorsSchema, sellsHere } from '../operators/settings';

const MAX_FILE_BYTES = 5e6;

const coverageSchema = z
  .strictObject({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })
  .refine((box) => box.west < box.east && box.south < box.north, 'West must be less than east, and south than north.');

const timetableSchema = z.strictObject({
  id: z.string().regex(/^[\w.-]+$/, 'Use letters, digits, dots and dashes.'),
  gtfs: sourceSchema,
  fares: z
    .union([sourceSchema.transform((source) => ({ source })), inlineFaresSchema], 'Give a source, or a list of fares.')
    .optional(),
  railFares: sourceSchema.optional(),
  netexFares: sourceSchema.optional(),
  realtime: z.array(sourceSchema).default([]),
  siri: z.array(sourceSchema).default([]),
});

const networkFileSchema = z.strictObject({
  timetables: z
    .array(timetableSchema, 'List the timetables, each with an "id" and a "gtfs".')
    .min(1, 'List at least one timetable.')
    .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'Two timetables have the same id.'),
  streets: sourceSchema.optional(),
  region: sourceSchema.optional(),
  postcodes: sourceSchema.optional(),
  naptan: sourceSchema.optional(),
  coverage: coverageSchema.optional(),
  refreshHours: z.number().min(0.01).max(500).default(24),
  standIns: z.boolean().default(false),
  operators: operatorsSchema,
  mapStyle: z.url({ protocol: /^https$/ }).optional(),
  credits: z.array(z.string()).default([]),
  ...serviceSettingsSchema.shape,
});

export type NetworkFile = z.output<typeof networkFileSchema> & {
  /** Its timetables are the sample's. */
  sample: boolean;
  /** Where its relative paths start. */
  folder: string;
};

/** Where a key may take several forms, the fault is in the one that its value got furthest into. */
function innermost(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const depthOf = (issues: z.core.$ZodIssue[]): number => Math.max(0, ...issues.map(({ path }) => path.length));
  const [deepest = []] = issue.errors.map((form) => form.flatMap(innermost)).sort((a, b) => depthOf(b) - depthOf(a));
  if (depthOf(deepest) === 0) return [issue];
  return deepest.map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }));
}

function parse(name: string, json: unknown, folder: string): NetworkFile {
  const { data, error } = networkFileSchema.safeParse(json);
  if (!error) return { ...data, sample: false, folder };
  const faults = error.issues
    .flatMap(innermost)
    .map(({ path, message }) => [z.core.toDotPath(path), message].filter(Boolean).join(': '));
  throw new FeedError(name, null, faults.join('\n'));
}

/**
 * Keys stay out of the file: `${NAME}` in any text stands for that environment variable. A key whose whole value is
 * `${NAME?}` is left out where the variable is not set.
 */
function withVariables(path: string, json: unknown): unknown {
  const filled = (text: string): string =>
    text.replace(/\$\{(\w+)\??\}/g, (_, name: string) => {
      if (!process.env[name]) throw new FeedError(path, null, `it needs the environment variable ${name}`);
      return process.env[name];
    });
  return JSON.parse(JSON.stringify(json), (_, value: unknown) => {
    if (typeof value !== 'string') return value;
    const optional = /^\$\{(\w+)\?\}$/.exec(value)?.[1];
    return optional && !process.env[optional] ? undefined : filled(value);
  });
}

/** Variables go in once the text is known to be JSON, since a syntax error quotes the text around it. */
async function readWithVariables(path: string): Promise<unknown> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readSource({ path }, MAX_FILE_BYTES));
    return withVariables(path, parseJson(path, text));
  } catch (error) {
    throw unreadable(path, error);
  }
}

/** The network that the `NETWORK` setting names: a file, the ready one for Scotland, or by default the sample. */
export async function readNetworkFile(setting: string | undefined): Promise<NetworkFile> {
  if (setting === undefined) {
    const defaults = networkFileSchema.omit({ timetables: true }).parse({ standIns: true });
    return { ...defaults, timetables: [], sample: true, folder: '.' };
  }
  if (setting === 'scotland') return parse(setting, withVariables(setting, scotland), '.');
  return parse(setting, await readWithVariables(setting), dirname(resolve(setting)));
}

/** The operators whose tickets are sold here. */
export function connectedOperators({ standIns, operators }: NetworkFile): 'all' | Set<string> {
  return standIns ? 'all' : new Set(operators.filter(sellsHere).flatMap((operator) => operator.serves));
}

export function locate(file: NetworkFile, source: Source): Source {
  return 'path' in source ? { path: resolve(file.folder, source.path) } : source;
}
