import { deserialize, serialize } from 'node:v8';

/** Data that changes now and then, in shared memory, so that it can go with every task at no cost. */
export interface Bulletin {
  edition: number;
  bytes: Uint8Array;
}

export class BulletinWriter<Data> {
  private data?: Data;
  private bulletin: Bulletin = { edition: 0, bytes: new Uint8Array() };

  /** Data that is the same object as last time is the same edition. */
  write(data: Data): Bulletin {
    if (data !== this.data) {
      const written = serialize(data);
      const bytes = new Uint8Array(new SharedArrayBuffer(written.length));
      bytes.set(written);
      this.data = data;
      this.bulletin = { edition: this.bulletin.edition + 1, bytes };
    }
    return this.bulletin;
  }
}

export class BulletinReader<Data> {
  private last?: { edition: number; data: Data };

  /** The same edition gives the same object, which lets the planner keep what it derived from it. */
  read({ edition, bytes }: Bulletin): Data {
    if (this.last?.edition !== edition) this.last = { edition, data: deserialize(bytes) as Data };
    return this.last.data;
  }
}
