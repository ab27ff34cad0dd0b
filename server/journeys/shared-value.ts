import { deserialize, serialize } from 'node:v8';

/** Data that changes now and then, in shared memory, so that it can go with every task at no cost. */
export interface SharedValue {
  version: number;
  bytes: Uint8Array;
}

export class SharedValueWriter<Data> {
  private data?: Data;
  private shared: SharedValue = { version: 0, bytes: new Uint8Array() };

  /** Data that is the same object as last time is the same version. */
  write(data: Data): SharedValue {
    if (data !== this.data) {
      const written = serialize(data);
      const bytes = new Uint8Array(new SharedArrayBuffer(written.length));
      bytes.set(written);
      this.data = data;
      this.shared = { version: this.shared.version + 1, bytes };
    }
    return this.shared;
  }
}

export class SharedValueReader<Data> {
  private last?: { version: number; data: Data };

  /** The same version gives the same object, which lets the planner keep what it derived from it. */
  read({ version, bytes }: SharedValue): Data {
    if (this.last?.version !== version) this.last = { version, data: deserialize(bytes) as Data };
    return this.last.data;
  }
}
