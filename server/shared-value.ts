import { randomUUID } from 'node:crypto';
import { DefaultSerializer, Deserializer } from 'node:v8';

/** Data that changes now and then, in shared memory, so that it can go with every task at no cost. */
export interface SharedValue {
  /** Unlike that of any other value. */
  version: string;
  /** Its typed arrays, end to end, and then the rest of it. */
  memory: SharedArrayBuffer;
  structure: [offset: number, length: number];
}

/**
 * A thread frees shared memory only at a full garbage collection, which its size does nothing to bring on. So memory is
 * used again instead, once it has been out of date for far longer than any search may take.
 */
const RETIRED_MS = 45_000;
const SPARE_SHARE = 0.25;
const ALIGNMENT = 8;

export class SharedValueWriter<Data> {
  private last?: { data: Data; shared: SharedValue };
  private readonly retired: { memory: SharedArrayBuffer; at: number }[] = [];

  /** Data that is the same object as last time is the same version. */
  write(data: Data): SharedValue {
    if (this.last?.data === data) return this.last.shared;
    const arrays = new Map<number, Uint8Array>();
    let end = 0;
    const writer: DefaultSerializer = Object.assign(new DefaultSerializer(), {
      _writeHostObject: (array: Uint8Array): void => {
        writer.writeValue([array[Symbol.toStringTag], end, array.length]);
        arrays.set(end, new Uint8Array(array.buffer, array.byteOffset, array.byteLength));
        end += Math.ceil(array.byteLength / ALIGNMENT) * ALIGNMENT;
      },
    });
    writer.writeHeader();
    writer.writeValue(data);
    const structure = writer.releaseBuffer();

    const memory = this.memoryFor(end + structure.length);
    for (const [offset, bytes] of arrays.set(end, structure)) new Uint8Array(memory).set(bytes, offset);
    if (this.last) this.retired.push({ memory: this.last.shared.memory, at: performance.now() });
    this.last = { data, shared: { version: randomUUID(), memory, structure: [end, structure.length] } };
    return this.last.shared;
  }

  private memoryFor(bytes: number): SharedArrayBuffer {
    while (this.retired.length > 0 && this.retired[0].at < performance.now() - RETIRED_MS) {
      const [{ memory }] = this.retired.splice(0, 1);
      if (memory.byteLength >= bytes) return memory;
    }
    return new SharedArrayBuffer(Math.ceil(bytes * (1 + SPARE_SHARE)));
  }
}

export class SharedValueReader<Data> {
  private last?: { version: string; data: Data };

  /** The same version gives the same object, which lets the planner keep what it derived from it. No array is copied. */
  read({ version, memory, structure }: SharedValue): Data {
    if (this.last?.version !== version) {
      const reader: Deserializer = Object.assign(new Deserializer(new Uint8Array(memory, ...structure)), {
        _readHostObject: (): ArrayBufferView => {
          const [type, offset, length] = reader.readValue() as ['Uint8Array', number, number];
          return new globalThis[type](memory, offset, length);
        },
      });
      reader.readHeader();
      this.last = { version, data: reader.readValue() as Data };
    }
    return this.last.data;
  }
}
