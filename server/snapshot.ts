import { open, rename, rm, writeFile } from 'node:fs/promises';
import { DefaultSerializer, deserialize, Deserializer, serialize } from 'node:v8';
import { crc32 } from 'node:zlib';

/**
 * Plain data with its typed arrays moved to shared memory. Posting one to a worker copies nothing,
 * and each thread that opens it gets objects of its own over the same arrays.
 */
export interface Snapshot<Data> {
  structure: SharedArrayBuffer;
  arrays: ArrayBufferView<SharedArrayBuffer>[];
  /** Never set: it carries the type. */
  data?: Data;
}

const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
  BigInt64Array,
  BigUint64Array,
};
type ArrayType = keyof typeof ARRAY_TYPES;
type ArrayOver = new (buffer: SharedArrayBuffer) => ArrayBufferView<SharedArrayBuffer>;

interface FileHeader {
  key: string;
  structureBytes: number;
  arrays: { type: ArrayType; bytes: number }[];
}

function typeOf(array: ArrayBufferView): ArrayType {
  return (array as Uint8Array)[Symbol.toStringTag];
}

function bytesOf(array: ArrayBufferView): Uint8Array {
  return new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
}

/** Given no bytes at all, zlib starts its checksum afresh. */
function checksumWith(checksum: number, bytes: Uint8Array): number {
  return bytes.length === 0 ? checksum : crc32(bytes, checksum);
}

/** The largest arrays are made in shared memory to begin with, so that they are never held twice. */
function shared(array: ArrayBufferView): SharedArrayBuffer {
  if (array.buffer instanceof SharedArrayBuffer && array.byteLength === array.buffer.byteLength) return array.buffer;
  const buffer = new SharedArrayBuffer(array.byteLength);
  new Uint8Array(buffer).set(bytesOf(array));
  return buffer;
}

function arrayOver(type: ArrayType, buffer: SharedArrayBuffer): ArrayBufferView<SharedArrayBuffer> {
  return new (ARRAY_TYPES[type] as ArrayOver)(buffer);
}

export function takeSnapshot<Data>(data: Data): Snapshot<Data> {
  const arrays: Snapshot<Data>['arrays'] = [];
  const writer: DefaultSerializer = Object.assign(new DefaultSerializer(), {
    _writeHostObject: (array: ArrayBufferView): void => {
      writer.writeUint32(arrays.push(arrayOver(typeOf(array), shared(array))) - 1);
    },
  });
  writer.writeHeader();
  writer.writeValue(data);
  return { structure: shared(writer.releaseBuffer()), arrays };
}

export function openSnapshot<Data>({ structure, arrays }: Snapshot<Data>): Data {
  const reader: Deserializer = Object.assign(new Deserializer(new Uint8Array(structure)), {
    _readHostObject: (): ArrayBufferView => arrays[reader.readUint32()],
  });
  reader.readHeader();
  return reader.readValue() as Data;
}

/** Written aside and renamed, so that a reader finds the old file or the new, never a part. It ends with a checksum. */
export async function writeSnapshot(
  path: string,
  key: string,
  { structure, arrays }: Snapshot<unknown>,
): Promise<void> {
  const header = serialize({
    key,
    structureBytes: structure.byteLength,
    arrays: arrays.map((array) => ({ type: typeOf(array), bytes: array.byteLength })),
  } satisfies FileHeader);
  const part = `${path}.${process.pid}.part`;
  const parts = [Uint32Array.of(header.length), header, new Uint8Array(structure), ...arrays].map(bytesOf);
  const checksum = parts.reduce(checksumWith, 0);
  try {
    await writeFile(part, [...parts, bytesOf(Uint32Array.of(checksum))], { flush: true });
    await rename(part, path);
  } finally {
    await rm(part, { force: true });
  }
}

/** Null unless the file is there, whole and undamaged, and was written under `key`. */
export async function readSnapshot<Data>(path: string, key: string): Promise<Snapshot<Data> | null> {
  const file = await open(path).catch(() => null);
  if (!file) return null;
  const { size } = await file.stat();
  let checksum = 0;
  const next = async (bytes: number): Promise<SharedArrayBuffer> => {
    const buffer = new SharedArrayBuffer(Math.min(bytes, size));
    const { bytesRead } = await file.read(new Uint8Array(buffer));
    if (bytesRead < bytes) throw new RangeError('The file is cut short.');
    checksum = checksumWith(checksum, new Uint8Array(buffer));
    return buffer;
  };
  try {
    const [headerBytes] = new Uint32Array(await next(Uint32Array.BYTES_PER_ELEMENT));
    const header = deserialize(new Uint8Array(await next(headerBytes))) as FileHeader;
    if (header.key !== key) return null;
    const snapshot: Snapshot<Data> = { structure: await next(header.structureBytes), arrays: [] };
    for (const { type, bytes } of header.arrays) snapshot.arrays.push(arrayOver(type, await next(bytes)));
    const expected = checksum;
    return new Uint32Array(await next(Uint32Array.BYTES_PER_ELEMENT))[0] === expected ? snapshot : null;
  } catch {
    return null;
  } finally {
    await file.close();
  }
}
