import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { TransformCallback } from 'node:stream';
import { inflateSync } from 'node:zlib';

import { type OSMOptions, OSMTransform, parse } from 'osm-pbf-parser-node';

import { FeedError, unreadable } from '../feed-error';

export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: Tags;
}

type Element = OsmNode | OsmWay | OsmRelation;

interface Header {
  required_features: string[];
}

/** The format's own limit. */
const MAX_BLOCK_BYTES = 32 * 1024 ** 2;
const READ_BYTES = 1024 ** 2;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** The parser throws from inside its stream, where nothing else could catch it. */
class BlockSplitter extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch {
      done(new Error('it ends in the middle of a block, as a download that was cut off does'));
    }
  }
}

async function checkSignature(path: string): Promise<void> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(64)).finally(() => file.close());
  if (buffer.includes('OSMHeader')) return;
  const hint = buffer.includes('<?xml') || buffer.includes('<osm') ? ': convert XML with "osmium cat"' : '';
  throw new FeedError(path, null, `it is not an OpenStreetMap PBF file${hint}`);
}

export interface BlockVisitor {
  withTags: OSMOptions['withTags'];
  /** Blocks are counted from 0. One that is not wanted is never unpacked. */
  wants?(block: number): boolean;
  visit(element: Element, block: number): void;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** Streams every element of a PBF file through a visitor. A broken file throws a `FeedError`. */
export async function visitElements(path: string, visitor: BlockVisitor): Promise<void> {
  try {
    await checkSignature(path);
    const { size } = await stat(path);
    const file = createReadStream(path, { highWaterMark: READ_BYTES });
    let block = -1;
    await pipeline(file, new BlockSplitter({ writeRaw: true }), async (blocks: AsyncIterable<Buffer | [Header]>) => {
      for await (const packed of blocks) {
        if (Array.isArray(packed)) {
          const unknown = packed[0].required_features.find((feature) => !KNOWN_FEATURES.includes(feature));
          if (unknown) throw new FeedError(path, null, `it needs ${unknown}, which a plain extract does not`);
          continue;
        }
        block++;
        if (visitor.wants?.(block) === false) continue;
        const bytes = inflateSync(packed, { maxOutputLength: MAX_BLOCK_BYTES });
        for (const element of parse(bytes, { withTags: visitor.withTags })) visitor.visit(element as Element, block);
        visitor.onProgress(file.bytesRead / size);
      }
    });
  } catch (error) {
    throw unreadable(path, error);
  }
}
